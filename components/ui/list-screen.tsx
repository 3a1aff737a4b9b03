import type { ReactNode } from "react";
import { QueryContent } from "@/components/ui/query-content";
import { Screen } from "@/components/ui/screen";
import { ScrollContent } from "@/components/ui/scroll-screen";
import type { QueryResult } from "@/hooks/use-database-query";

interface ListScreenProps<Data> {
  header: ReactNode;
  query: QueryResult<Data | null>;
  skeleton?: ReactNode;
  /** Shown when the query's result is null or an empty array. */
  emptyState?: ReactNode;
  /** Must render its own scroll view or list. */
  children: (data: Data) => ReactNode;
}

/** A screen whose content scrolls by itself, with the loading, failure and empty states of its query. */
export function ListScreen<Data>({ header, query, skeleton, emptyState, children }: ListScreenProps<Data>): ReactNode {
  const { data } = query;
  const hasContent = data !== undefined && data !== null && !(Array.isArray(data) && data.length === 0);
  // One `Screen` serves every state: a header that remounted would drop a press in progress.
  return (
    <Screen header={header}>
      {hasContent ? (
        children(data)
      ) : (
        <ScrollContent>
          <QueryContent query={query} skeleton={skeleton}>
            {() => emptyState}
          </QueryContent>
        </ScrollContent>
      )}
    </Screen>
  );
}
