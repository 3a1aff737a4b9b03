import type { ReactNode } from "react";
import { View } from "react-native";
import { RecordGrid } from "@/components/journal/record-grid";
import { CountTile, StatTileRow, WearTile } from "@/components/trends/stat-tile";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { StackHeader } from "@/components/ui/headers";
import { ListScreen } from "@/components/ui/list-screen";
import { closeScreen } from "@/components/ui/navigation";
import { getSalonStatistics } from "@/db/trends";
import { useDatabaseQuery } from "@/hooks/use-database-query";

export function SalonScreen({ salonId }: { salonId: string }): ReactNode {
  const query = useDatabaseQuery(getSalonStatistics, salonId);
  const emptyState = (
    <EmptyState icon="salon" title="No manicures here" message="This salon has no manicures in your journal.">
      <Button label="Go back" variant="secondary" onPress={closeScreen} />
    </EmptyState>
  );

  return (
    <ListScreen header={<StackHeader title={query.data?.name ?? "Salon"} />} query={query} emptyState={emptyState}>
      {(salon) => (
        <RecordGrid
          filter={{ salonId }}
          header={
            <View className="pb-2">
              <StatTileRow>
                <CountTile count={salon.visitCount} singular="Visit" />
                <WearTile meanWearRating={salon.meanWearRating} ratedCount={salon.ratedCount} />
              </StatTileRow>
            </View>
          }
          emptyState={null}
        />
      )}
    </ListScreen>
  );
}
