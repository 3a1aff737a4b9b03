import type { ReactNode } from "react";
import { View } from "react-native";
import { CardHint } from "@/components/trends/card-hint";
import { CollapsibleList } from "@/components/trends/collapsible-list";
import { MeanRating } from "@/components/trends/mean-rating";
import { openSalon } from "@/components/trends/open-salon";
import { Card } from "@/components/ui/card";
import { Pressable } from "@/components/ui/pressable";
import { Section } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import { mergeClassNames, useIsLargeText } from "@/components/ui/theme";
import type { SalonStatistics } from "@/domain/trends";
import { describeWear, formatRatedCount } from "@/domain/wear-statistics";

const TITLE = "Salons by wear rating";

export function SalonRatingsCard({ salons }: { salons: readonly SalonStatistics[] }): ReactNode {
  if (salons.length === 0) {
    return (
      <Section title={TITLE}>
        <Card className="p-4">
          <CardHint
            icon="clock"
            title="No rated salons yet"
            message="Rate the wear of a salon manicure to see whose work lasts."
          />
        </Card>
      </Section>
    );
  }
  return (
    <CollapsibleList
      title={TITLE}
      rows={salons.map((salon) => (
        <SalonRow key={salon.id} salon={salon} />
      ))}
    />
  );
}

function SalonRow({ salon }: { salon: SalonStatistics }): ReactNode {
  const isLargeText = useIsLargeText();
  return (
    <Pressable
      aria-label={`${salon.name}, ${describeWear(salon)}`}
      feedback="highlight"
      onPress={() => openSalon(salon.id)}
      className={mergeClassNames("min-h-12 px-4 py-2", !isLargeText && "flex-row items-center justify-between gap-3")}
    >
      <Text variant="callout" className="shrink">
        {salon.name}
      </Text>
      <View className="flex-row items-center gap-2">
        <Text variant="footnote" color="muted">
          {formatRatedCount(salon)}
        </Text>
        {salon.meanWearRating !== null && <MeanRating rating={salon.meanWearRating} />}
      </View>
    </Pressable>
  );
}
