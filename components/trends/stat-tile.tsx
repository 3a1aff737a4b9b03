import type { ReactNode } from "react";
import { View } from "react-native";
import { Icon } from "@/components/ui/icon";
import { Pressable } from "@/components/ui/pressable";
import { Stars } from "@/components/ui/stars";
import { Text } from "@/components/ui/text";
import { useScaledWidth } from "@/components/ui/theme";
import { formatNumber } from "@/domain/text";
import { formatMeanRating, formatRatedCount, type WearStatistics } from "@/domain/wear-statistics";

const TILE_CLASSES = "rounded-2xl border-continuous bg-card py-2.5 pr-2 pl-3.5";
/** Tiles are equally wide up to this value length. A longer value takes width from the other tiles. */
const BASE_VALUE_LENGTH = 4;
/** The window widths, in points at the default text size, that three tiles in a row need. */
const MIN_WIDTHS = { regular: 360, compact: 310 };

function useTileLayout(): "regular" | "compact" | "stacked" {
  const scaledWidth = useScaledWidth();
  if (scaledWidth < MIN_WIDTHS.compact) {
    return "stacked";
  }
  return scaledWidth < MIN_WIDTHS.regular ? "compact" : "regular";
}

interface StatTileProps {
  value: string;
  label: string;
  hasStar?: boolean;
  onPress?: () => void;
}

function StatTile({ value, label, hasStar = false, onPress }: StatTileProps): ReactNode {
  const accessibleLabel = `${value} ${label}`;
  const layout = useTileLayout();
  const style = layout === "stacked" ? undefined : { flex: Math.max(BASE_VALUE_LENGTH, value.length) };
  const content = (
    <>
      <View className="flex-row items-center">
        <Text variant={layout === "compact" ? "heading" : "title"}>{value}</Text>
        {hasStar && (
          <View className="ml-1.5">
            <Stars filledCount={1} totalCount={1} size={20} />
          </View>
        )}
        {onPress && (
          <View className="-mr-1 ml-auto">
            <Icon name="chevron-right" size={20} color="primary" />
          </View>
        )}
      </View>
      <Text variant="footnote" color="muted">
        {label}
      </Text>
    </>
  );

  if (onPress === undefined) {
    return (
      <View accessible role="group" aria-label={accessibleLabel} className={TILE_CLASSES} style={style}>
        {content}
      </View>
    );
  }
  return (
    <Pressable aria-label={accessibleLabel} onPress={() => onPress()} className={TILE_CLASSES} style={style}>
      {content}
    </Pressable>
  );
}

interface CountTileProps extends Pick<StatTileProps, "onPress"> {
  count: number;
  singular: string;
  plural?: string;
}

export function CountTile({ count, singular, plural, onPress }: CountTileProps): ReactNode {
  const label = count === 1 ? singular : (plural ?? `${singular}s`);
  return <StatTile value={formatNumber(count)} label={label} onPress={onPress} />;
}

/** A tile for the mean wear rating and the number of ratings behind it. */
export function WearTile({ meanWearRating, ratedCount }: WearStatistics): ReactNode {
  if (meanWearRating === null) {
    return <StatTile value="–" label="No wear rating" />;
  }
  return (
    <StatTile value={formatMeanRating(meanWearRating)} label={`Wear · ${formatRatedCount({ ratedCount })}`} hasStar />
  );
}

export function StatTileRow({ children }: { children: ReactNode }): ReactNode {
  return <View className={useTileLayout() === "stacked" ? "gap-2" : "flex-row gap-2"}>{children}</View>;
}
