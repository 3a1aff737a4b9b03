import { router } from "expo-router";
import type { ReactNode } from "react";
import { PolishList } from "@/components/polishes/polish-list";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { StackHeader } from "@/components/ui/headers";
import { IconButton } from "@/components/ui/icon-button";
import { QueryContent } from "@/components/ui/query-content";
import { Screen } from "@/components/ui/screen";
import { ScrollScreen } from "@/components/ui/scroll-screen";
import { listPolishes } from "@/db/polishes";
import { useDatabaseQuery } from "@/hooks/use-database-query";

const TITLE = "My polishes";

export function PolishesScreen(): ReactNode {
  const query = useDatabaseQuery(listPolishes);

  if (!query.data?.length) {
    return (
      <ScrollScreen header={<StackHeader title={TITLE} />}>
        <QueryContent query={query}>
          {() => (
            <EmptyState
              icon="palette"
              title="No polishes yet"
              message="Each color you add to a manicure shows up here, with how well it lasts."
            >
              <Button label="Add a manicure" icon="add" onPress={() => router.navigate("/editor")} />
            </EmptyState>
          )}
        </QueryContent>
      </ScrollScreen>
    );
  }
  return (
    <Screen
      header={
        <StackHeader title={TITLE}>
          <IconButton icon="palette" aria-label="Find by color" onPress={() => router.navigate("/find-by-color")} />
        </StackHeader>
      }
    >
      <PolishList polishes={query.data} />
    </Screen>
  );
}
