import type { ReactNode } from "react";
import { View } from "react-native";
import { RecordCard } from "@/components/journal/record-card";
import { PolishRow } from "@/components/polishes/polish-row";
import { CollapsibleList } from "@/components/trends/collapsible-list";
import { Deferred } from "@/components/ui/deferred";
import { EmptyState } from "@/components/ui/empty-state";
import { QueryContent } from "@/components/ui/query-content";
import { Section } from "@/components/ui/section";
import { useIsLargeText } from "@/components/ui/theme";
import type { RecordSummary } from "@/db/journal";
import { formatWornCount } from "@/domain/polish-usage";
import { useDatabaseQuery } from "@/hooks/use-database-query";
import { findByColor, type PolishMatch } from "@/services/find-by-color";

/** The cards that can be on screen before scrolling. */
const INITIAL_CARD_COUNT = 4;
const MAX_SAME_SHADE_DISTANCE = 0.01;
const MAX_VERY_CLOSE_DISTANCE = 0.04;

/** The polishes and records whose colors are closest to `hex`. */
export function ColorMatchList({ hex }: { hex: string }): ReactNode {
  const query = useDatabaseQuery(findByColor, hex);
  return (
    <QueryContent query={query}>
      {({ polishes, records }) =>
        records.length === 0 ? (
          <EmptyState
            icon="sparkles"
            title="A new shade for you"
            message="Nothing you’ve worn comes close. Change the shade to look again."
          />
        ) : (
          <>
            {polishes.length > 0 && (
              <CollapsibleList
                title="Closest polishes"
                rows={polishes.map((match) => (
                  <PolishRow key={match.polish.key} polish={match.polish} detail={describeMatch(match)} />
                ))}
              />
            )}
            <Section title="Closest manicures">
              <RecordRows records={records} />
            </Section>
          </>
        )
      }
    </QueryContent>
  );
}

function RecordRows({ records }: { records: readonly RecordSummary[] }): ReactNode {
  const isLargeText = useIsLargeText();
  const cards = records.map((record) => (
    <View key={record.id} className={isLargeText ? "w-full px-1.5" : "w-1/2 px-1.5"}>
      <RecordCard record={record} dateStyle="medium" />
    </View>
  ));
  return (
    <View className="-mx-1.5 flex-row flex-wrap gap-y-3">
      {cards.slice(0, INITIAL_CARD_COUNT)}
      <Deferred>{cards.slice(INITIAL_CARD_COUNT)}</Deferred>
    </View>
  );
}

function describeMatch({ polish, distance }: PolishMatch): string {
  return `${describeDistance(distance)} · worn ${formatWornCount(polish)}`;
}

function describeDistance(distance: number): string {
  if (distance <= MAX_SAME_SHADE_DISTANCE) {
    return "Same shade";
  }
  return distance <= MAX_VERY_CLOSE_DISTANCE ? "Very close" : "Close";
}
