import type { ReactNode } from "react";
import { View } from "react-native";
import { CardHint } from "@/components/trends/card-hint";
import { ChartCanvas } from "@/components/trends/chart-canvas";
import { ColorColumn } from "@/components/trends/color-column";
import { getMonthColumn, MonthAxis } from "@/components/trends/month-axis";
import { Card } from "@/components/ui/card";
import { Section } from "@/components/ui/section";
import { useThemeColor } from "@/components/ui/theme";
import { formatMonth } from "@/domain/calendar-date";
import { getColorFamily } from "@/domain/color-family";
import { formatCount } from "@/domain/text";
import type { MonthColors } from "@/domain/trends";

export function ColorStripCard({ monthColors }: { monthColors: readonly MonthColors[] }): ReactNode {
  const hasColors = monthColors.some(({ hexes }) => hexes.length > 0);
  return (
    <Section title="Your year in color">
      <Card className={hasColors ? "px-2.5 pt-3.5 pb-2.5" : "p-4"}>
        {hasColors ? (
          <ColorStrip monthColors={monthColors} />
        ) : (
          <CardHint
            icon="palette"
            title="No colors in the last 12 months"
            message="Add a color to a recent manicure to start painting your year."
          />
        )}
      </Card>
    </Section>
  );
}

function ColorStrip({ monthColors }: { monthColors: readonly MonthColors[] }): ReactNode {
  const emptyColor = useThemeColor("fill");
  const outlineColor = useThemeColor("foreground");
  return (
    <>
      <View className="h-26 flex-row">
        <ChartCanvas>
          {(size) =>
            monthColors.map(({ month, hexes }, index) => (
              <ColorColumn
                key={month}
                {...getMonthColumn(index, size.width)}
                height={size.height}
                hexes={hexes}
                emptyColor={emptyColor}
                outlineColor={outlineColor}
              />
            ))
          }
        </ChartCanvas>
        {monthColors.map((colors) => (
          <View key={colors.month} accessible role="img" aria-label={describeMonth(colors)} className="flex-1" />
        ))}
      </View>
      <MonthAxis months={monthColors} />
    </>
  );
}

function describeMonth({ month, hexes }: MonthColors): string {
  const families = [...new Set(hexes.map(getColorFamily))].join(", ").toLowerCase();
  const description = hexes.length === 0 ? "no colors" : `${formatCount(hexes.length, "color")}: ${families}`;
  return `${formatMonth(month, "monthAndYear")}, ${description}`;
}
