import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { NameEditorSheet } from "@/components/settings/name-editor-sheet";
import { NAME_LABELS } from "@/components/settings/name-labels";
import { NameList } from "@/components/settings/name-list";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { StackHeader } from "@/components/ui/headers";
import { ListScreen } from "@/components/ui/list-screen";
import { SCREEN_MARGIN, useBottomPadding } from "@/components/ui/screen";
import { listNameUsages, type NameTable } from "@/db/names";
import type { NameUsage } from "@/domain/name-usage";
import { useDatabaseQuery } from "@/hooks/use-database-query";

/** Lists the salons or the tags, to rename, merge or delete them. */
export function NamesScreen({ table }: { table: NameTable }): ReactNode {
  const { title, noun, icon, emptyMessage } = NAME_LABELS[table];
  const query = useDatabaseQuery(listNameUsages, table);
  const bottomPadding = useBottomPadding();
  const [selectedUsage, setSelectedUsage] = useState<NameUsage | null>(null);
  const emptyState = (
    <EmptyState icon={icon} title={`No ${noun}s yet`} message={emptyMessage}>
      <Button label="Add a manicure" icon="add" onPress={() => router.navigate("/editor")} />
    </EmptyState>
  );

  return (
    <ListScreen header={<StackHeader title={title} />} query={query} emptyState={emptyState}>
      {(usages) => (
        <>
          <NameList
            table={table}
            usages={usages}
            hint={`Tap a ${noun} to rename, merge or delete it.`}
            contentContainerStyle={{ paddingHorizontal: SCREEN_MARGIN, paddingBottom: bottomPadding }}
            onPress={setSelectedUsage}
          />
          {selectedUsage && (
            <NameEditorSheet
              table={table}
              usage={selectedUsage}
              otherUsages={usages.filter(({ id }) => id !== selectedUsage.id)}
              onClose={() => setSelectedUsage(null)}
            />
          )}
        </>
      )}
    </ListScreen>
  );
}
