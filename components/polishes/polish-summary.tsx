import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { PolishRow } from "@/components/polishes/polish-row";
import { ShadeCard } from "@/components/polishes/shade-card";
import { CardHint } from "@/components/trends/card-hint";
import { CollapsibleList } from "@/components/trends/collapsible-list";
import { CountTile, StatTileRow, WearTile } from "@/components/trends/stat-tile";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Section } from "@/components/ui/section";
import { getPolishName } from "@/domain/color";
import { formatWornCount, getPolishSubtitle } from "@/domain/polish-usage";
import type { PolishDetail } from "@/services/polishes";

const COMPANIONS_TITLE = "Wear when paired with";

export function PolishSummary({ detail: { polish, companions } }: { detail: PolishDetail }): ReactNode {
  const companionRows = companions.map((companion) => (
    <PolishRow key={companion.key} polish={companion} detail={`Together ${formatWornCount(companion)}`} />
  ));
  return (
    <View className="gap-3 pb-2">
      <ShadeCard hex={polish.hex} title={getPolishName(polish)} subtitle={getPolishSubtitle(polish)}>
        <Button
          label="Find similar"
          icon="search"
          variant="secondary"
          size="small"
          onPress={() => router.navigate({ pathname: "/find-by-color", params: { hex: polish.hex.slice(1) } })}
        />
      </ShadeCard>
      <StatTileRow>
        <CountTile count={polish.wornCount} singular="Time worn" plural="Times worn" />
        <WearTile meanWearRating={polish.meanWearRating} ratedCount={polish.ratedCount} />
      </StatTileRow>
      {companions.length > 0 ? (
        <CollapsibleList title={COMPANIONS_TITLE} rows={companionRows} />
      ) : (
        <Section title={COMPANIONS_TITLE}>
          <Card className="p-4">
            <CardHint
              icon="sparkles"
              title="Always worn on its own"
              message="Add your base and top coats as colors to see which pairing lasts."
            />
          </Card>
        </Section>
      )}
    </View>
  );
}
