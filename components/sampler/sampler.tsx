import { type ReactNode, useRef, useState } from "react";
import { ScrollView, View } from "react-native";
import { Viewport } from "@/components/photos/viewport";
import { PhotoChoices } from "@/components/sampler/photo-choices";
import { SampleReadout } from "@/components/sampler/sample-readout";
import { SamplerPhoto } from "@/components/sampler/sampler-photo";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { playHaptic } from "@/components/ui/haptics";
import { ModalHeader } from "@/components/ui/headers";
import { closeScreen } from "@/components/ui/navigation";
import { Screen } from "@/components/ui/screen";
import type { Photo } from "@/domain/photo";
import type { Point } from "@/domain/viewport";
import { usePhotoSample } from "@/hooks/use-photo-sample";
import type { SamplerRequest } from "@/store/sampler";

export function Sampler({ request, initialPhoto }: { request: SamplerRequest; initialPhoto: Photo }): ReactNode {
  const { photos, confirmLabel, currentHex, onConfirm } = request;
  const [photo, setPhoto] = useState(initialPhoto);
  const [imagePoint, setImagePoint] = useState<Point | null>(null);
  const { status, hex, retry } = usePhotoSample(photo.fileName, imagePoint);
  const isClosing = useRef(false);

  function selectPhoto(selectedPhoto: Photo): void {
    if (selectedPhoto.id !== photo.id) {
      setPhoto(selectedPhoto);
      setImagePoint(null);
    }
  }

  function retryDecoding(): void {
    setImagePoint(null);
    retry();
  }

  /** Ignores a second press, which would add the color twice and also close the screen below. */
  function closeSampler(confirmedHex: string | null): void {
    if (isClosing.current) {
      return;
    }
    isClosing.current = true;
    closeScreen();
    if (confirmedHex !== null) {
      playHaptic("success");
      onConfirm(confirmedHex);
    }
  }

  return (
    <Screen
      header={
        <ModalHeader title="Pick a shade" cancelAction={{ label: "Cancel", onPress: () => closeSampler(null) }} />
      }
      footer={<Button label={confirmLabel} isDisabled={hex === null} onPress={() => closeSampler(hex)} />}
    >
      {status === "failed" ? (
        <ScrollView contentContainerClassName="grow px-4">
          <EmptyState
            icon="photo"
            title="This photo won’t open"
            message="It may be damaged or no longer on this phone. Try again, or use another photo."
          >
            <Button label="Retry" variant="secondary" onPress={retryDecoding} />
          </EmptyState>
        </ScrollView>
      ) : (
        <Viewport>
          {(viewport) => (
            <SamplerPhoto
              key={photo.id}
              photo={photo}
              viewport={viewport}
              hex={hex}
              onImagePointChange={setImagePoint}
            />
          )}
        </Viewport>
      )}
      {photos.length > 1 && <PhotoChoices photos={photos} selectedPhotoId={photo.id} onSelect={selectPhoto} />}
      {status === "failed" ? (
        <View className="h-4" />
      ) : (
        <SampleReadout hex={hex} currentHex={currentHex} isDecoding={status === "decoding"} />
      )}
    </Screen>
  );
}
