import { Group, Rect, rect, RoundedRect, rrect } from "@shopify/react-native-skia";
import type { ReactNode } from "react";
import { View } from "react-native";
import { CardHint } from "@/components/trends/card-hint";
import { ChartCanvas } from "@/components/trends/chart-canvas";
import { getMonthColumn, MonthAxis } from "@/components/trends/month-axis";
import { Card } from "@/components/ui/card";
import { Section } from "@/components/ui/section";
import { useThemeColor } from "@/components/ui/theme";
import { getColorFamily } from "@/domain/color-family";
import { formatCount } from "@/domain/text";
import { formatMonth, type MonthColors } from "@/domain/trends";

/** Keeps the outline, which is centered on the edge of a column, inside the canvas. */
const OUTLINE_WIDTH = 1;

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
            monthColors.map(({ month, hexes }, monthIndex) => {
              const { x, width } = getMonthColumn(monthIndex, size.width);
              const height = size.height - 2 * OUTLINE_WIDTH;
              const capsule = rrect(rect(x, OUTLINE_WIDTH, width, height), width / 2, width / 2);
              const bandHeight = size.height / hexes.length;
              return hexes.length === 0 ? (
                <RoundedRect key={month} rect={capsule} color={emptyColor} />
              ) : (
                <Group key={month}>
                  <Group clip={capsule}>
                    {/* Each band extends under the next one, so that anti-aliasing leaves no seam between them. */}
                    {hexes.map((hex, index) => (
                      <Rect key={hex} x={x} y={index * bandHeight} width={width} height={bandHeight + 1} color={hex} />
                    ))}
                  </Group>
                  <RoundedRect
                    rect={capsule}
                    color={outlineColor}
                    opacity={0.14}
                    style="stroke"
                    strokeWidth={OUTLINE_WIDTH}
                  />
                </Group>
              );
            })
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
