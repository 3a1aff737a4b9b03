import { type ReactNode, useEffect, useState } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { NoPhotoScreen } from "@/components/photos/no-photo-screen";
import { PhotoGallery } from "@/components/photos/photo-gallery";
import { Viewport } from "@/components/photos/viewport";
import { DarkScope } from "@/components/ui/dark-scope";
import { IconButton } from "@/components/ui/icon-button";
import { KeepAwake } from "@/components/ui/keep-awake";
import { closeScreen } from "@/components/ui/navigation";
import { Screen } from "@/components/ui/screen";
import { clearPhotoViewerRequest, usePhotoViewerStore } from "@/store/photo-viewer";

export function PhotoViewerScreen(): ReactNode {
  const [request] = useState(usePhotoViewerStore((state) => state.request));
  const bottomInset = useSafeAreaInsets().bottom;
  useEffect(() => clearPhotoViewerRequest, []);

  return (
    <DarkScope>
      {request && request.photos.length > 0 ? (
        <Screen>
          {request.keepsScreenAwake && <KeepAwake />}
          <View className="flex-1" style={{ paddingBottom: bottomInset }} onAccessibilityEscape={closeScreen}>
            <Viewport>{(viewport) => <PhotoGallery {...request} viewport={viewport} />}</Viewport>
            <IconButton
              icon="close"
              aria-label="Close photo"
              variant="overlay"
              className="absolute top-2 left-4 bg-fill/80"
              onPress={closeScreen}
            />
          </View>
        </Screen>
      ) : (
        <NoPhotoScreen icon="photo" message="Open a manicure and tap one of its photos to see it up close." />
      )}
    </DarkScope>
  );
}
