import type { ReactNode } from "react";
import { RecordGrid } from "@/components/journal/record-grid";
import { PolishSummary } from "@/components/polishes/polish-summary";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { StackHeader } from "@/components/ui/headers";
import { closeScreen } from "@/components/ui/navigation";
import { QueryContent } from "@/components/ui/query-content";
import { Screen } from "@/components/ui/screen";
import { ScrollScreen } from "@/components/ui/scroll-screen";
import { useDatabaseQuery } from "@/hooks/use-database-query";
import { loadPolishDetail } from "@/services/polishes";

export function PolishScreen({ polishKey }: { polishKey: string }): ReactNode {
  const query = useDatabaseQuery(loadPolishDetail, polishKey);
  const header = <StackHeader title="Polish" />;

  if (!query.data) {
    return (
      <ScrollScreen header={header}>
        <QueryContent query={query}>
          {() => (
            <EmptyState icon="palette" title="Polish not in use" message="No manicure in your journal has it anymore.">
              <Button label="Go back" variant="secondary" onPress={closeScreen} />
            </EmptyState>
          )}
        </QueryContent>
      </ScrollScreen>
    );
  }
  return (
    <Screen header={header}>
      <RecordGrid filter={{ polishKey }} header={<PolishSummary detail={query.data} />} emptyState={null} />
    </Screen>
  );
}
