import type { ReactNode } from "react";
import { View } from "react-native";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { useIsLargeText } from "@/components/ui/theme";
import { countDaysBetween, formatDisplayDate } from "@/domain/calendar-date";
import { MIN_VISIT_COUNT, suggestNextVisit } from "@/domain/next-visit";
import { formatCount } from "@/domain/text";

/** Beyond this many days from today, a date shows its year in place of its weekday. */
const MAX_WEEKDAY_DISTANCE = 180;

interface NextVisitCardProps {
  visitDates: readonly string[];
  currentDate: string;
}

export function NextVisitCard({ visitDates, currentDate }: NextVisitCardProps): ReactNode {
  const isLargeText = useIsLargeText();
  const { title, detail } = describeSuggestion(visitDates, currentDate);
  return (
    <Card
      accessible
      role="group"
      aria-label={`Suggested next visit, ${title}, ${detail}`}
      className="flex-row items-center gap-3.5 bg-primary-tint px-4 py-3"
    >
      {!isLargeText && <Icon name="calendar" size={28} color="primary" />}
      <View className="flex-1">
        <Text variant="footnote" color="muted">
          Suggested next visit
        </Text>
        <Text variant="heading">{title}</Text>
        <Text variant="footnote" color="muted">
          {detail}
        </Text>
      </View>
    </Card>
  );
}

function describeSuggestion(visitDates: readonly string[], currentDate: string): { title: string; detail: string } {
  const nextVisit = suggestNextVisit(visitDates);
  if (nextVisit === null) {
    return {
      title: `${formatCount(MIN_VISIT_COUNT - visitDates.length, "more visit")} to go`,
      detail: `Add manicures from ${MIN_VISIT_COUNT} different days to see your pace.`,
    };
  }
  const { date, intervalDays } = nextVisit;
  const dayCount = countDaysBetween(currentDate, date);
  const interval = intervalDays === 1 ? "day" : formatCount(intervalDays, "day");
  return {
    title: formatDisplayDate(date, Math.abs(dayCount) > MAX_WEEKDAY_DISTANCE ? "long" : "weekday"),
    detail: `${formatRelativeDays(dayCount)} · you go about every ${interval}`,
  };
}

function formatRelativeDays(dayCount: number): string {
  if (dayCount === 0) {
    return "Due today";
  }
  const duration = formatCount(Math.abs(dayCount), "day");
  return dayCount > 0 ? `In ${duration}` : `${duration} ago`;
}
