import type { ReactNode } from "react";
import { RecordGrid } from "@/components/journal/record-grid";
import { PolishSummary } from "@/components/polishes/polish-summary";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { StackHeader } from "@/components/ui/headers";
import { ListScreen } from "@/components/ui/list-screen";
import { closeScreen } from "@/components/ui/navigation";
import { useDatabaseQuery } from "@/hooks/use-database-query";
import { loadPolishDetail } from "@/services/polishes";

export function PolishScreen({ polishKey }: { polishKey: string }): ReactNode {
  const query = useDatabaseQuery(loadPolishDetail, polishKey);
  const emptyState = (
    <EmptyState icon="palette" title="Polish not in use" message="No manicure in your journal has it anymore.">
      <Button label="Go back" variant="secondary" onPress={closeScreen} />
    </EmptyState>
  );

  return (
    <ListScreen header={<StackHeader title="Polish" />} query={query} emptyState={emptyState}>
      {(detail) => <RecordGrid filter={{ polishKey }} header={<PolishSummary detail={detail} />} emptyState={null} />}
    </ListScreen>
  );
}
