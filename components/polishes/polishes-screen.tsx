import { router } from "expo-router";
import type { ReactNode } from "react";
import { PolishList } from "@/components/polishes/polish-list";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { StackHeader } from "@/components/ui/headers";
import { IconButton } from "@/components/ui/icon-button";
import { ListScreen } from "@/components/ui/list-screen";
import { listPolishes } from "@/db/polishes";
import { useDatabaseQuery } from "@/hooks/use-database-query";

export function PolishesScreen(): ReactNode {
  const query = useDatabaseQuery(listPolishes);
  const header = (
    <StackHeader title="My polishes">
      {query.data?.length ? (
        <IconButton icon="palette" aria-label="Find by color" onPress={() => router.navigate("/find-by-color")} />
      ) : null}
    </StackHeader>
  );
  const emptyState = (
    <EmptyState
      icon="palette"
      title="No polishes yet"
      message="Each color you add to a manicure shows up here, with how well it lasts."
    >
      <Button label="Add a manicure" icon="add" onPress={() => router.navigate("/editor")} />
    </EmptyState>
  );

  return (
    <ListScreen header={header} query={query} emptyState={emptyState}>
      {(polishes) => <PolishList polishes={polishes} />}
    </ListScreen>
  );
}
