import clamp from "lodash-es/clamp";
import { type ReactNode, useDeferredValue, useState } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";
import { openPhotoViewer } from "@/components/photos/open-photo-viewer";
import { getPhotoLabel, PhotoCaption } from "@/components/photos/photo-caption";
import { PhotoImage } from "@/components/ui/photo-image";
import { Pressable } from "@/components/ui/pressable";
import { mergeClassNames } from "@/components/ui/theme";
import type { Photo } from "@/domain/photo";

interface PhotoPagerProps {
  photos: readonly Photo[];
  height: number;
  /** Moves the caption from the bottom left corner. */
  captionClassName?: string;
  /** Suspends auto-lock in the viewer that a tap opens. */
  keepsViewerAwake?: boolean;
  /** Overlays, such as a `Fade`, drawn above the photos and below the caption. */
  children?: ReactNode;
}

/** Swipeable photos, cropped to fill `height`. A tap opens the viewer. */
export function PhotoPager({
  photos,
  height,
  captionClassName,
  keepsViewerAwake,
  children,
}: PhotoPagerProps): ReactNode {
  const windowWidth = useWindowDimensions().width;
  const [measuredWidth, setMeasuredWidth] = useState(0);
  const [scrolledIndex, setScrolledIndex] = useState(0);
  // The neighbors mount in a background render, so that the current photo decodes first.
  const preloadDistance = useDeferredValue(1, 0);
  const width = measuredWidth || windowWidth;
  const currentIndex = clamp(scrolledIndex, 0, photos.length - 1);

  return (
    <View style={{ height }} className="bg-fill" onLayout={(event) => setMeasuredWidth(event.nativeEvent.layout.width)}>
      <ScrollView
        horizontal
        pagingEnabled
        scrollEnabled={photos.length > 1}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={32}
        onScroll={(event) => setScrolledIndex(Math.round(event.nativeEvent.contentOffset.x / width))}
      >
        {photos.map((photo, index) => (
          <Pressable
            key={photo.id}
            aria-label={getPhotoLabel(photos, index)}
            accessibilityHint="Opens the photo full screen"
            onPress={() => openPhotoViewer({ photos, initialIndex: index, keepsScreenAwake: keepsViewerAwake })}
            className="active:scale-100 active:opacity-90"
            style={{ width, height }}
          >
            {/* A decoded photo takes about 12 MB, so only the current one and its neighbors are mounted. */}
            {Math.abs(index - currentIndex) <= preloadDistance && (
              <PhotoImage fileName={photo.fileName} resolution="full" className="flex-1" />
            )}
          </Pressable>
        ))}
      </ScrollView>
      {children}
      <PhotoCaption
        photos={photos}
        index={currentIndex}
        className={mergeClassNames("absolute bottom-3 left-4", captionClassName)}
      />
    </View>
  );
}
