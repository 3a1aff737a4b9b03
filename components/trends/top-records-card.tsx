import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { RecordCover } from "@/components/journal/record-cover";
import { openRecord } from "@/components/record/open-record";
import { CardHint } from "@/components/trends/card-hint";
import { Card } from "@/components/ui/card";
import { Pressable } from "@/components/ui/pressable";
import { Section } from "@/components/ui/section";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { Stars } from "@/components/ui/stars";
import { Text } from "@/components/ui/text";
import { formatDisplayDate } from "@/domain/calendar-date";
import { RATING_FIELDS, RATING_LABELS, type RatingField } from "@/domain/record";
import { formatCount } from "@/domain/text";
import { TOP_RECORD_COUNT } from "@/domain/trends";
import type { TopRecord, Trends } from "@/services/trends";

const FIELD_OPTIONS: readonly RatingField[] = ["finishRating", "wearRating", "designRating"];

export function TopRecordsCard({ topRecords }: Pick<Trends, "topRecords">): ReactNode {
  const [selectedField, setSelectedField] = useState<RatingField | null>(null);
  const field = selectedField ?? RATING_FIELDS.find((option) => topRecords[option].length > 0) ?? "wearRating";
  const fieldName = RATING_LABELS[field].toLowerCase();

  return (
    <Section title="Top 3">
      <Card className="gap-3 p-3">
        <SegmentedControl
          aria-label="Top 3 by"
          options={FIELD_OPTIONS}
          labels={RATING_LABELS}
          value={field}
          onChange={setSelectedField}
        />
        {topRecords[field].length === 0 ? (
          <View className="p-1">
            <CardHint
              icon="star"
              title={`No ${fieldName} ratings yet`}
              message={`Open a manicure and rate its ${fieldName} to see your best here.`}
            />
          </View>
        ) : (
          <View className="flex-row gap-2">
            {Array.from({ length: TOP_RECORD_COUNT }, (_, index) => {
              const topRecord = topRecords[field][index];
              return (
                <View key={index} className="flex-1">
                  {topRecord ? <RankedRecord rank={index + 1} {...topRecord} /> : <EmptyRank rank={index + 1} />}
                </View>
              );
            })}
          </View>
        )}
      </Card>
    </Section>
  );
}

function RankedRecord({ rank, record, rating }: TopRecord & { rank: number }): ReactNode {
  return (
    <Pressable
      aria-label={`Number ${rank}, ${formatDisplayDate(record.date, "long")}, ${formatCount(rating, "star")}`}
      onPress={() => openRecord(record.id)}
      className="items-center gap-1.5"
    >
      <RecordCover record={record} className="aspect-square w-full rounded-xl border-continuous" />
      <View className="absolute top-1.5 left-1.5 min-h-6 min-w-6 items-center justify-center rounded-full bg-scrim/65 px-1.5">
        <Text variant="footnote" weight="semibold" color="on-scrim" maxFontSizeMultiplier={1.4}>
          {rank}
        </Text>
      </View>
      <Stars filledCount={rating} size={14} />
    </Pressable>
  );
}

function EmptyRank({ rank }: { rank: number }): ReactNode {
  return (
    <View aria-hidden className="items-center gap-1.5">
      <View className="aspect-square w-full items-center justify-center rounded-xl border border-dashed border-border">
        <Text variant="heading" color="muted">
          {rank}
        </Text>
      </View>
      <Stars filledCount={0} size={14} />
    </View>
  );
}
