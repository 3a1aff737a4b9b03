import type { ReactNode } from "react";
import { View } from "react-native";
import { Text } from "@/components/ui/text";
import { mergeClassNames } from "@/components/ui/theme";
import { PHOTO_ROLE_LABELS, type Photo } from "@/domain/photo";

/** Returns the name of `photos[index]` for screen readers, such as "Finished photo, 1 of 3". */
export function getPhotoLabel(photos: readonly Photo[], index: number): string {
  return `${PHOTO_ROLE_LABELS[photos[index]?.role ?? "other"]} photo, ${index + 1} of ${photos.length}`;
}

interface PhotoCaptionProps {
  photos: readonly Photo[];
  index: number;
  className?: string;
}

/** Shows the role and position of `photos[index]`. Screen readers get both from the photo's own label. */
export function PhotoCaption({ photos, index, className }: PhotoCaptionProps): ReactNode {
  const role = photos[index]?.role ?? "other";
  const parts = [
    ...(role === "other" ? [] : [PHOTO_ROLE_LABELS[role]]),
    ...(photos.length > 1 ? [`${index + 1} of ${photos.length}`] : []),
  ];
  if (parts.length === 0) {
    return null;
  }
  return (
    <View
      aria-hidden
      className={mergeClassNames("pointer-events-none rounded-full bg-scrim/60 px-2.5 py-1", className)}
    >
      <Text variant="footnote" weight="semibold" color="on-scrim" maxFontSizeMultiplier={1.5}>
        {parts.join(" · ")}
      </Text>
    </View>
  );
}
