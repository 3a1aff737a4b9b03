import type { ReactNode } from "react";
import { ActivityIndicator, View } from "react-native";
import { Icon } from "@/components/ui/icon";
import { PhotoImage } from "@/components/ui/photo-image";
import { Pressable } from "@/components/ui/pressable";
import { Text } from "@/components/ui/text";
import { useScaledWidth, useThemeColor } from "@/components/ui/theme";
import { type Photo, PHOTO_ROLE_LABELS } from "@/domain/photo";

const TILE_CLASSES = "aspect-5/6 overflow-hidden rounded-2xl border-continuous";
/** The window width, at the default text size, from which the longest role and a chevron fit on a tile. */
const CHEVRON_MIN_WIDTH = 350;

interface PhotoTileProps {
  photo: Photo;
  /** Such as "Photo 1 of 3". */
  positionLabel: string;
  showsRole: boolean;
  onPress: () => void;
}

export function PhotoTile({ photo, positionLabel, showsRole, onPress }: PhotoTileProps): ReactNode {
  const scaledWidth = useScaledWidth();
  const roleLabel = PHOTO_ROLE_LABELS[photo.role];
  return (
    <Pressable
      aria-label={showsRole ? `${positionLabel}, ${roleLabel}` : positionLabel}
      accessibilityHint="Shows options for this photo"
      onPress={() => onPress()}
      className={TILE_CLASSES}
    >
      <PhotoImage fileName={photo.fileName} className="absolute inset-0" />
      <View className="flex-1 items-start justify-end p-1.5">
        <View className="max-w-full flex-row items-center rounded-full bg-scrim/60 px-1.5 py-0.5">
          {showsRole && (
            <Text
              variant="footnote"
              weight="semibold"
              color="on-scrim"
              numberOfLines={1}
              maxFontSizeMultiplier={1.5}
              className="shrink px-0.5"
            >
              {roleLabel}
            </Text>
          )}
          {showsRole && scaledWidth >= CHEVRON_MIN_WIDTH && <Icon name="chevron-down" size={14} color="on-scrim" />}
          {!showsRole && <Icon name="more" size={18} color="on-scrim" />}
        </View>
      </View>
    </Pressable>
  );
}

export function PendingPhotoTile(): ReactNode {
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Adding photo"
      className={`${TILE_CLASSES} items-center justify-center bg-fill`}
    >
      <ActivityIndicator color={useThemeColor("muted")} aria-hidden />
    </View>
  );
}
