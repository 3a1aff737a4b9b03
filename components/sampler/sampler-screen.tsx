import { type ReactNode, useEffect, useState } from "react";
import { NoPhotoScreen } from "@/components/photos/no-photo-screen";
import { Sampler } from "@/components/sampler/sampler";
import { DarkScope } from "@/components/ui/dark-scope";
import { findCoverPhoto } from "@/domain/photo";
import { clearSamplerRequest, useSamplerStore } from "@/store/sampler";

export function SamplerScreen(): ReactNode {
  const [request] = useState(useSamplerStore((state) => state.request));
  useEffect(() => clearSamplerRequest, []);

  const photos = request?.photos ?? [];
  const initialPhoto = photos.find(({ id }) => id === request?.initialPhotoId) ?? findCoverPhoto(photos);
  return (
    <DarkScope>
      {request && initialPhoto ? (
        <Sampler request={request} initialPhoto={initialPhoto} />
      ) : (
        <NoPhotoScreen icon="eyedropper" message="Add a photo to a manicure, then pick a shade straight from it." />
      )}
    </DarkScope>
  );
}
