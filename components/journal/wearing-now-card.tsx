import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { RecordCover } from "@/components/journal/record-cover";
import { openRecord } from "@/components/record/open-record";
import { Card } from "@/components/ui/card";
import { IconButton } from "@/components/ui/icon-button";
import { Pressable } from "@/components/ui/pressable";
import { Text } from "@/components/ui/text";
import { useIsLargeText } from "@/components/ui/theme";
import type { RecordSummary } from "@/db/journal";
import { countDaysBetween, formatDisplayDate } from "@/domain/calendar-date";
import { useCurrentDate } from "@/hooks/use-clock";

const MAX_WEAR_DAYS = 60;

interface WearingNowCardProps {
  /** The newest record. */
  record: RecordSummary;
  nextVisitDate: string | null;
}

/** Renders nothing once `record` is `MAX_WEAR_DAYS` old. */
export function WearingNowCard({ record, nextVisitDate }: WearingNowCardProps): ReactNode {
  const currentDate = useCurrentDate();
  const isLargeText = useIsLargeText();
  const wornDayCount = countDaysBetween(record.date, currentDate);
  if (wornDayCount >= MAX_WEAR_DAYS) {
    return null;
  }
  const title = wornDayCount > 0 ? `Day ${wornDayCount}` : "Fresh today";
  const subtitle =
    nextVisitDate === null
      ? `Since ${formatDisplayDate(record.date, "weekday")}`
      : describeNextVisit(nextVisitDate, currentDate);

  return (
    <Card className="flex-row items-center pr-3">
      <Pressable
        aria-label={`Wearing now, ${title}, ${subtitle}`}
        onPress={() => openRecord(record.id)}
        className="flex-1 flex-row items-center gap-3 p-2.5"
      >
        {!isLargeText && <RecordCover record={record} className="size-16 rounded-xl" />}
        <View className={isLargeText ? "flex-1 pl-1.5" : "flex-1"}>
          <Text variant="label" color="primary">
            Wearing now
          </Text>
          <Text variant="heading">{title}</Text>
          <Text variant="footnote" color="muted">
            {subtitle}
          </Text>
        </View>
      </Pressable>
      <IconButton
        icon="expand"
        aria-label="Show at salon"
        onPress={() => router.navigate({ pathname: "/salon-view", params: { recordId: record.id } })}
      />
    </Card>
  );
}

function describeNextVisit(visitDate: string, currentDate: string): string {
  if (visitDate === currentDate) {
    return "Next visit is due today";
  }
  // The no-break space keeps the month and the day on one line.
  const displayDate = formatDisplayDate(visitDate, "short").replace(" ", "\u00A0");
  return visitDate > currentDate ? `Next visit around ${displayDate}` : `Next visit was due ${displayDate}`;
}
