import type { ReactNode } from "react";
import { View } from "react-native";
import { Text } from "@/components/ui/text";
import { useScaledWidth } from "@/components/ui/theme";
import { formatMonth } from "@/domain/calendar-date";
import { TREND_MONTH_COUNT } from "@/domain/trends";

const COLUMN_GAP = 5;
/** The window width, in points at the default text size, from which twelve three-letter labels fit. */
const MIN_FULL_LABEL_WIDTH = 375;
const MAX_FONT_SCALE = 1.6;

/** Returns the horizontal extent of the bar above label `index` in a chart of `chartWidth`. */
export function getMonthColumn(index: number, chartWidth: number): { x: number; width: number } {
  const columnWidth = chartWidth / TREND_MONTH_COUNT;
  return { x: index * columnWidth + COLUMN_GAP / 2, width: columnWidth - COLUMN_GAP };
}

interface MonthAxisProps {
  months: readonly { month: string }[];
  selectedMonth?: string;
}

/** The labels below a 12-month chart. Screen readers get the month from each column. */
export function MonthAxis({ months, selectedMonth }: MonthAxisProps): ReactNode {
  const scaledWidth = useScaledWidth();
  const letterCount = scaledWidth < MIN_FULL_LABEL_WIDTH ? 1 : 3;
  return (
    <View aria-hidden className="flex-row pt-1.5">
      {months.map(({ month }) => (
        <Text
          key={month}
          variant="caption"
          color={month === selectedMonth ? "foreground" : "muted"}
          weight={month === selectedMonth ? "medium" : undefined}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          className="flex-1 text-center"
        >
          {formatMonth(month, "month").slice(0, letterCount)}
        </Text>
      ))}
    </View>
  );
}
