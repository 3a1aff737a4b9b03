import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue } from "react-native-reanimated";
import { getPhotoLabel, PhotoCaption } from "@/components/photos/photo-caption";
import { useViewerGestures } from "@/components/photos/use-viewer-gestures";
import { useZoom } from "@/components/photos/use-zoom";
import { ZoomButton } from "@/components/photos/zoom-button";
import { ZoomedPhoto } from "@/components/photos/zoomed-photo";
import { IconButton } from "@/components/ui/icon-button";
import { closeScreen } from "@/components/ui/navigation";
import { clampNumber, fitImage, IDENTITY_TRANSFORM, type Size } from "@/domain/viewport";
import type { PhotoViewerRequest } from "@/store/photo-viewer";

const PAGE_GAP = 16;

/** Uncropped, zoomable photos side by side, with a button for each gesture. */
export function PhotoGallery({
  photos,
  initialIndex = 0,
  viewport,
}: PhotoViewerRequest & { viewport: Size }): ReactNode {
  const [index, setIndex] = useState(clampNumber(initialIndex, 0, photos.length - 1));
  const zoom = useZoom(fitImage(photos[index] ?? viewport, viewport));
  const neighborTransform = useSharedValue(IDENTITY_TRANSFORM);
  const pageWidth = viewport.width + PAGE_GAP;
  const { gesture, position, dismissOffset, showPhoto } = useViewerGestures({
    zoom,
    index,
    photoCount: photos.length,
    pageWidth,
    onIndexChange: setIndex,
    onDismiss: closeScreen,
  });
  const pagesStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: -position.get() * pageWidth }, { translateY: dismissOffset.get() }],
  }));

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View accessible role="img" aria-label={getPhotoLabel(photos, index)} collapsable={false} style={viewport}>
          <Animated.View style={[styles.pages, { width: photos.length * pageWidth }, pagesStyle]}>
            {photos.map((photo, photoIndex) => (
              <View key={photo.id} className="overflow-hidden" style={viewport}>
                {Math.abs(photoIndex - index) <= 1 && (
                  <ZoomedPhoto
                    fileName={photo.fileName}
                    size={fitImage(photo, viewport).content}
                    transform={photoIndex === index ? zoom.transform : neighborTransform}
                  />
                )}
              </View>
            ))}
          </Animated.View>
        </View>
      </GestureDetector>
      <PhotoCaption photos={photos} index={index} className="absolute top-4 self-center" />
      {photos.length > 1 && (
        <View className="absolute bottom-3 left-4 flex-row gap-2">
          <IconButton
            icon="chevron-left"
            aria-label="Previous photo"
            variant="overlay"
            className="bg-fill/80"
            disabled={index === 0}
            onPress={() => showPhoto(index - 1)}
          />
          <IconButton
            icon="chevron-right"
            aria-label="Next photo"
            variant="overlay"
            className="bg-fill/80"
            disabled={index === photos.length - 1}
            onPress={() => showPhoto(index + 1)}
          />
        </View>
      )}
      <ZoomButton
        isZoomed={zoom.isZoomed}
        onPress={() => zoom.toggleZoom({ x: viewport.width / 2, y: viewport.height / 2 })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  pages: { flexDirection: "row", gap: PAGE_GAP, pointerEvents: "none" },
});
