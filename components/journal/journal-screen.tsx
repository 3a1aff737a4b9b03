import { router } from "expo-router";
import type { ReactNode } from "react";
import { DraftBanner } from "@/components/editor/draft-banner";
import { EmptyJournal } from "@/components/journal/empty-journal";
import { GridSkeleton } from "@/components/journal/grid-skeleton";
import { SearchableJournal } from "@/components/journal/searchable-journal";
import { TabHeader } from "@/components/ui/headers";
import { IconButton } from "@/components/ui/icon-button";
import { ListScreen } from "@/components/ui/list-screen";
import { Skeleton } from "@/components/ui/skeleton";
import { useDatabaseQuery } from "@/hooks/use-database-query";
import { getJournalOverview } from "@/services/journal-overview";

export function JournalScreen(): ReactNode {
  const query = useDatabaseQuery(getJournalOverview);
  const header = (
    <TabHeader title="Journal">
      <IconButton icon="settings" aria-label="Settings" onPress={() => router.navigate("/settings")} />
      <IconButton icon="add" variant="primary" aria-label="New manicure" onPress={() => router.navigate("/editor")} />
    </TabHeader>
  );

  const emptyState = (
    <>
      <DraftBanner />
      <EmptyJournal />
    </>
  );

  return (
    <ListScreen header={header} query={query} skeleton={<JournalSkeleton />} emptyState={emptyState}>
      {(overview) => <SearchableJournal overview={overview} />}
    </ListScreen>
  );
}

function JournalSkeleton(): ReactNode {
  return (
    <GridSkeleton>
      <Skeleton className="h-11" />
      <Skeleton className="h-8.5 w-3/4 rounded-full" />
      <Skeleton className="mb-6 h-21" />
    </GridSkeleton>
  );
}
