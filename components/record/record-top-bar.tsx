import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Fade } from "@/components/ui/fade";
import { playHaptic } from "@/components/ui/haptics";
import { IconButton } from "@/components/ui/icon-button";
import { closeScreen } from "@/components/ui/navigation";
import { useLightStatusBar } from "@/components/ui/status-bar";
import { Text } from "@/components/ui/text";
import { useIsLargeText } from "@/components/ui/theme";
import { formatDisplayDate } from "@/domain/calendar-date";
import type { ManicureRecord } from "@/domain/record";

/** Excludes the status bar. */
export const TOP_BAR_HEIGHT = 60;
const FADE_DURATION_MS = 150;

interface RecordTopBarProps {
  record: ManicureRecord;
  /** True once the cover has scrolled out from under the bar. */
  isOpaque: boolean;
  onToggleFavorite: () => void;
  onEdit: () => void;
}

/** Floats over the cover, and becomes an opaque header above the details. */
export function RecordTopBar({ record, isOpaque, onToggleFavorite, onEdit }: RecordTopBarProps): ReactNode {
  const topInset = useSafeAreaInsets().top;
  const isLargeText = useIsLargeText();
  const isOverPhoto = !isOpaque && record.photos.length > 0;
  const variant = isOverPhoto ? "overlay" : "secondary";
  const backgroundStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isOpaque ? 1 : 0, { duration: FADE_DURATION_MS }),
  }));

  useLightStatusBar(isOverPhoto);

  return (
    <View pointerEvents="box-none" className="absolute inset-x-0 top-0 z-10" style={{ paddingTop: topInset }}>
      {isOverPhoto && <Fade edge="top" color="scrim" opacity={0.75} className="inset-y-0" />}
      <Animated.View pointerEvents={isOpaque ? "auto" : "none"} style={[StyleSheet.absoluteFill, backgroundStyle]}>
        <View className="flex-1 border-b border-border/70 bg-background" />
      </Animated.View>
      <View pointerEvents="box-none" className="flex-row items-center gap-2 px-4" style={{ height: TOP_BAR_HEIGHT }}>
        <IconButton icon="chevron-left" variant={variant} aria-label="Back" onPress={closeScreen} />
        <View aria-hidden className="pointer-events-none flex-1 pl-1">
          {isOpaque && !isLargeText && (
            <Text variant="heading" numberOfLines={1} adjustsFontSizeToFit>
              {formatDisplayDate(record.date, "medium")}
            </Text>
          )}
        </View>
        <IconButton
          icon={record.favorite ? "heart-filled" : "heart"}
          variant={isOverPhoto && record.favorite ? "primary" : variant}
          className={isOverPhoto ? "rounded-full" : undefined}
          role="checkbox"
          aria-label="Favorite"
          aria-checked={record.favorite}
          onPress={() => {
            playHaptic("impact");
            onToggleFavorite();
          }}
        />
        <IconButton icon="edit" variant={variant} aria-label="Edit" onPress={onEdit} />
      </View>
    </View>
  );
}
