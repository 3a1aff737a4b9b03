import { RoundedRect } from "@shopify/react-native-skia";
import type { ReactNode } from "react";
import { View } from "react-native";
import { CardHint } from "@/components/trends/card-hint";
import { ChartCanvas } from "@/components/trends/chart-canvas";
import { openSalon } from "@/components/trends/open-salon";
import { Card } from "@/components/ui/card";
import { Pressable } from "@/components/ui/pressable";
import { Section } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import { useIsLargeText, useThemeColor } from "@/components/ui/theme";
import { formatCount } from "@/domain/text";
import type { SalonStatistics } from "@/domain/trends";

const MAX_BAR_COUNT = 5;
const BAR_HEIGHT = 10;
const ROW_PADDING = { horizontal: 16, bottom: 8 };
const MIN_BAR_OPACITY = 0.3;

/** `salons` are ordered by visit count, highest first. */
export function SalonVisitsCard({ salons }: { salons: readonly SalonStatistics[] }): ReactNode {
  return (
    <Section title="Most visited">
      <Card className={salons.length > 0 ? "py-2" : "p-4"}>
        {salons.length > 0 ? (
          <VisitChart salons={salons.slice(0, MAX_BAR_COUNT)} />
        ) : (
          <CardHint icon="salon" title="No salons yet" message="Add a salon to a manicure to see where you go most." />
        )}
      </Card>
    </Section>
  );
}

/** One canvas draws every bar. It relies on the rows having equal heights, so their text never wraps. */
function VisitChart({ salons }: { salons: readonly SalonStatistics[] }): ReactNode {
  const barColor = useThemeColor("primary");
  const isLargeText = useIsLargeText();
  const maxVisitCount = Math.max(...salons.map((salon) => salon.visitCount));
  return (
    <View>
      {salons.map(({ id, name, visitCount }) => (
        <Pressable
          key={id}
          aria-label={`${name}, ${formatCount(visitCount, "visit")}`}
          feedback="highlight"
          onPress={() => openSalon(id)}
          style={{ paddingHorizontal: ROW_PADDING.horizontal, paddingBottom: ROW_PADDING.bottom + BAR_HEIGHT }}
        >
          <View className={isLargeText ? "py-1.5" : "flex-row items-center justify-between gap-3 py-1.5"}>
            <Text variant="callout" numberOfLines={1} className="shrink">
              {name}
            </Text>
            <Text variant="footnote" color="muted" numberOfLines={1} className="shrink-0">
              {formatCount(visitCount, "visit")}
            </Text>
          </View>
        </Pressable>
      ))}
      <ChartCanvas>
        {({ width, height }) =>
          salons.map(({ id, visitCount }, index) => {
            const fraction = visitCount / maxVisitCount;
            return (
              <RoundedRect
                key={id}
                x={ROW_PADDING.horizontal}
                y={((index + 1) * height) / salons.length - ROW_PADDING.bottom - BAR_HEIGHT}
                width={Math.max(BAR_HEIGHT, fraction * (width - 2 * ROW_PADDING.horizontal))}
                height={BAR_HEIGHT}
                r={BAR_HEIGHT / 2}
                color={barColor}
                opacity={MIN_BAR_OPACITY + (1 - MIN_BAR_OPACITY) * fraction}
              />
            );
          })
        }
      </ChartCanvas>
    </View>
  );
}
