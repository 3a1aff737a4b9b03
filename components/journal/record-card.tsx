import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { RecordCover } from "@/components/journal/record-cover";
import { openRecord } from "@/components/record/open-record";
import { Icon } from "@/components/ui/icon";
import { Pressable } from "@/components/ui/pressable";
import { Stars } from "@/components/ui/stars";
import { Text } from "@/components/ui/text";
import { useIsCompact, useIsLargeText } from "@/components/ui/theme";
import type { RecordSummary } from "@/db/journal";
import { formatDisplayDate } from "@/domain/calendar-date";
import { formatCount } from "@/domain/text";

const MAX_DOT_COUNT = 4;

interface RecordCardProps {
  record: RecordSummary;
  hasRateBadge?: boolean;
  /** "medium" includes the year, for a list without year headers. */
  dateStyle?: "short" | "medium";
}

export function RecordCard({ record, hasRateBadge = false, dateStyle = "short" }: RecordCardProps): ReactNode {
  const { id, date, salonName, wearRating, favorite } = record;
  const isCompact = useIsCompact();
  const hasSpaceForDots = dateStyle === "short" || !isCompact;
  const longDate = formatDisplayDate(date, "long");
  const labelParts = [longDate, salonName, wearRating && formatCount(wearRating, "star"), favorite && "favorite"];

  return (
    <View>
      <Pressable
        aria-label={labelParts.filter(Boolean).join(", ")}
        onPress={() => openRecord(id)}
        className="overflow-hidden rounded-2xl border-continuous bg-card"
      >
        <RecordCover record={record} className="aspect-square w-full" />
        {favorite && (
          <View className="absolute top-2 right-2 size-7 items-center justify-center rounded-full bg-scrim/55">
            <Icon name="heart-filled" size={16} color="on-scrim" />
          </View>
        )}
        <View className="gap-0.5 px-3 pt-2 pb-2.5">
          <View className="flex-row items-center justify-between gap-1">
            <Text variant="subhead" weight="semibold" numberOfLines={1} className="shrink">
              {formatDisplayDate(date, dateStyle)}
            </Text>
            {hasSpaceForDots && <ColorDots hexes={record.hexes} />}
          </View>
          <View className="flex-row items-center justify-between gap-1">
            <Text variant="footnote" color="muted" numberOfLines={1} className="shrink">
              {salonName ?? (record.imported ? "Imported" : "No salon")}
            </Text>
            {wearRating !== null && <WearStars rating={wearRating} />}
          </View>
        </View>
      </Pressable>
      {hasRateBadge && (
        <Pressable
          aria-label={`Rate ${longDate}`}
          onPress={() => router.navigate({ pathname: "/rate", params: { recordId: id } })}
          className="absolute top-0 left-0 min-h-11 p-2"
        >
          <View className="min-h-7 flex-row items-center gap-1 rounded-full bg-primary pr-3 pl-2">
            <Icon name="star" size={15} color="on-primary" />
            <Text variant="footnote" weight="semibold" color="on-primary">
              Rate
            </Text>
          </View>
        </Pressable>
      )}
    </View>
  );
}

/** In a narrow card, one star and a number leave space for the salon's name. */
function WearStars({ rating }: { rating: number }): ReactNode {
  const size = useIsLargeText() ? 22 : 12;
  if (!useIsCompact()) {
    return <Stars filledCount={rating} size={size} />;
  }
  return (
    <View className="flex-row items-center gap-0.5">
      <Stars filledCount={1} totalCount={1} size={size} />
      <Text variant="footnote" weight="medium">
        {rating}
      </Text>
    </View>
  );
}

function ColorDots({ hexes }: { hexes: readonly string[] }): ReactNode {
  const sizeClassName = useIsLargeText() ? "size-6" : "size-3.5";
  return (
    <View className="flex-row">
      {[...new Set(hexes)].slice(0, MAX_DOT_COUNT).map((hex) => (
        <View
          key={hex}
          className={`-ml-1 rounded-full border border-foreground/25 ${sizeClassName}`}
          style={{ backgroundColor: hex }}
        />
      ))}
    </View>
  );
}
