import type { ReactNode } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { PhotoPager } from "@/components/photos/photo-pager";
import { Fade } from "@/components/ui/fade";
import type { Photo } from "@/domain/photo";
import { useScrollThreshold } from "@/hooks/use-scroll-threshold";

interface SalonLayoutProps {
  photos?: readonly Photo[];
  /** The fraction of the window's height that the photos take. */
  photoHeightFraction?: number;
  children: ReactNode;
}

/** Photos that extend under the status bar, above scrolling details. */
export function SalonLayout({ photos = [], photoHeightFraction = 0.4, children }: SalonLayoutProps): ReactNode {
  const topInset = useSafeAreaInsets().top;
  const photoHeight = Math.round(useWindowDimensions().height * photoHeightFraction);
  const { isPastThreshold, scrollProps } = useScrollThreshold(photoHeight - topInset);
  const hasPhotos = photos.length > 0;
  return (
    <>
      <ScrollView {...scrollProps} indicatorStyle="white" contentContainerClassName="grow">
        {hasPhotos ? (
          <PhotoPager photos={photos} height={photoHeight}>
            <Fade edge="bottom" className="-bottom-px h-12" />
          </PhotoPager>
        ) : (
          <View style={{ height: topInset }} />
        )}
        <View className="grow justify-center gap-5 px-4 pt-3 pb-6">{children}</View>
      </ScrollView>
      {hasPhotos && !isPastThreshold ? (
        <Fade edge="top" opacity={0.65} className="top-0 h-28" />
      ) : (
        <View className="absolute inset-x-0 top-0 bg-background" style={{ height: topInset }} />
      )}
    </>
  );
}
