import type { ReactNode } from "react";
import { View } from "react-native";
import { Icon } from "@/components/ui/icon";
import { Pressable } from "@/components/ui/pressable";
import { Stars } from "@/components/ui/stars";
import { Text } from "@/components/ui/text";
import { useIsLargeText } from "@/components/ui/theme";
import { formatMeanRating, formatRatedCount, type WearStatistics } from "@/domain/wear-statistics";

/** A tile grows from the width of its text, so a long value takes space from its neighbors and never wraps. */
const TILE_CLASSES = "min-w-[27%] grow rounded-2xl border-continuous bg-card px-3.5 py-2.5";

interface StatTileProps {
  value: string;
  label: string;
  hasStar?: boolean;
  onPress?: () => void;
}

function StatTile({ value, label, hasStar = false, onPress }: StatTileProps): ReactNode {
  const accessibleLabel = `${value} ${label}`;
  const content = (
    <>
      <View className="flex-row items-center gap-1.5">
        <Text variant="title">{value}</Text>
        {hasStar && <Stars filledCount={1} totalCount={1} size={20} />}
        {onPress && (
          <View className="-mr-1.5 ml-auto">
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
      <View accessible role="group" aria-label={accessibleLabel} className={TILE_CLASSES}>
        {content}
      </View>
    );
  }
  return (
    <Pressable aria-label={accessibleLabel} onPress={() => onPress()} className={TILE_CLASSES}>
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
  return <StatTile value={count.toLocaleString("en-US")} label={label} onPress={onPress} />;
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
  return <View className={useIsLargeText() ? "gap-2" : "flex-row flex-wrap gap-2"}>{children}</View>;
}
