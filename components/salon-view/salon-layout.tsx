import type { ReactNode } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { PhotoPager } from "@/components/photos/photo-pager";
import { Fade } from "@/components/ui/fade";
import type { Photo } from "@/domain/photo";
import { useScrollThreshold } from "@/hooks/use-scroll-threshold";

/** Fractions of the window's height. The larger one shows a 3:4 photo almost uncropped. */
const PHOTO_HEIGHT_FRACTION = 0.6;
const COMPACT_PHOTO_HEIGHT_FRACTION = 0.36;

interface SalonLayoutProps {
  photos?: readonly Photo[];
  /** Makes the photos shorter, to leave space for a nail map or many colors. */
  hasCompactPhotos?: boolean;
  children: ReactNode;
}

/** Photos that extend under the status bar, above scrolling details. */
export function SalonLayout({ photos = [], hasCompactPhotos = false, children }: SalonLayoutProps): ReactNode {
  const topInset = useSafeAreaInsets().top;
  const photoHeightFraction = hasCompactPhotos ? COMPACT_PHOTO_HEIGHT_FRACTION : PHOTO_HEIGHT_FRACTION;
  const photoHeight = Math.round(useWindowDimensions().height * photoHeightFraction);
  const { isPastThreshold, scrollProps } = useScrollThreshold(photoHeight - topInset);
  const hasPhotos = photos.length > 0;
  return (
    <>
      <ScrollView {...scrollProps} indicatorStyle="white" contentContainerClassName="grow">
        {hasPhotos ? (
          <PhotoPager photos={photos} height={photoHeight} keepsViewerAwake>
            <Fade edge="bottom" className="-bottom-px h-12" />
          </PhotoPager>
        ) : (
          <View style={{ height: topInset }} />
        )}
        <View className="grow justify-center gap-5 px-4 pt-3 pb-6">{children}</View>
      </ScrollView>
      {hasPhotos && !isPastThreshold ? (
        <Fade edge="top" opacity={0.75} className="top-0 h-28" />
      ) : (
        <View className="absolute inset-x-0 top-0 bg-background" style={{ height: topInset }} />
      )}
    </>
  );
}
