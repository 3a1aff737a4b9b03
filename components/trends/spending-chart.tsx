import { Rect, RoundedRect } from "@shopify/react-native-skia";
import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { ChartCanvas } from "@/components/trends/chart-canvas";
import { getMonthColumn, MonthAxis } from "@/components/trends/month-axis";
import { playHaptic } from "@/components/ui/haptics";
import { IconButton } from "@/components/ui/icon-button";
import { Pressable } from "@/components/ui/pressable";
import { Text } from "@/components/ui/text";
import { useThemeColor } from "@/components/ui/theme";
import { formatMonth } from "@/domain/calendar-date";
import type { MonthSpending } from "@/domain/trends";

const MIN_BAR_HEIGHT = 3;
const BAR_RADIUS = 6;
const UNSELECTED_BAR_OPACITY = 0.45;
/** The space between the amount label and the tallest bar. */
const TOP_MARGIN = 6;

interface SpendingChartProps {
  months: readonly MonthSpending[];
  formatAmount: (minorUnits: number) => string;
}

/** One bar per month. The amount of the selected bar, at first the latest with a price, is shown above it. */
export function SpendingChart({ months, formatAmount }: SpendingChartProps): ReactNode {
  const barColor = useThemeColor("primary");
  const emptyColor = useThemeColor("border");
  const [pressedMonth, setPressedMonth] = useState<string | null>(null);
  const pressedIndex = months.findIndex(({ month }) => month === pressedMonth);
  const selectedIndex = pressedIndex === -1 ? months.findLastIndex(({ amount }) => amount !== null) : pressedIndex;
  const maxAmount = Math.max(1, ...months.map(({ amount }) => amount ?? 0));
  const selectedMonth = months[selectedIndex]?.month;

  function selectMonth(index: number): void {
    playHaptic("selection");
    setPressedMonth(months[index]?.month ?? null);
  }

  return (
    <View>
      {/* The spacers keep a label of any width over its bar and inside the chart. */}
      <View className="flex-row">
        <View style={{ flexGrow: selectedIndex }} />
        <Text variant="footnote" weight="semibold" className="min-w-[8.33%] shrink text-center">
          {formatAmount(months[selectedIndex]?.amount ?? 0)}
        </Text>
        <View style={{ flexGrow: months.length - 1 - selectedIndex }} />
      </View>
      <View role="group" aria-label="Spending by month" className="h-31 flex-row">
        {months.map(({ month, amount }, index) => (
          <Pressable
            key={month}
            aria-label={`${formatMonth(month, "monthAndYear")}, ${formatAmount(amount ?? 0)}`}
            aria-selected={index === selectedIndex}
            feedback="highlight"
            onPress={() => selectMonth(index)}
            className="flex-1 rounded-lg"
          />
        ))}
        <ChartCanvas>
          {(size) =>
            months.flatMap(({ month, amount }, index) => {
              const { x, width } = getMonthColumn(index, size.width);
              const height = Math.max(MIN_BAR_HEIGHT, ((amount ?? 0) / maxAmount) * (size.height - TOP_MARGIN));
              const y = size.height - height;
              const isSelected = index === selectedIndex;
              return [
                isSelected && <Rect key="guide" x={x + width / 2 - 0.5} y={2} width={1} height={y} color={barColor} />,
                <RoundedRect
                  key={month}
                  x={x}
                  y={y}
                  width={width}
                  height={height}
                  r={BAR_RADIUS}
                  color={amount === null && !isSelected ? emptyColor : barColor}
                  opacity={isSelected || amount === null ? 1 : UNSELECTED_BAR_OPACITY}
                />,
              ];
            })
          }
        </ChartCanvas>
      </View>
      <MonthAxis months={months} selectedMonth={selectedMonth} />
      {/* A bar is narrower than 44 points, so these buttons reach every month too. */}
      <View className="-mb-2 flex-row items-center">
        <IconButton
          icon="chevron-left"
          variant="plain"
          aria-label="Previous month"
          disabled={selectedIndex === 0}
          onPress={() => selectMonth(selectedIndex - 1)}
        />
        <Text variant="subhead" weight="medium" aria-live="polite" className="flex-1 text-center">
          {selectedMonth && formatMonth(selectedMonth, "monthAndYear")}
        </Text>
        <IconButton
          icon="chevron-right"
          variant="plain"
          aria-label="Next month"
          disabled={selectedIndex === months.length - 1}
          onPress={() => selectMonth(selectedIndex + 1)}
        />
      </View>
    </View>
  );
}
