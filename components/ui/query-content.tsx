import type { ReactNode } from "react";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { SkeletonGroup } from "@/components/ui/skeleton";
import type { QueryResult } from "@/hooks/use-database-query";

export function LoadFailure({ onRetry }: { onRetry: () => void }): ReactNode {
  return (
    <EmptyState icon="warning" title="Couldn’t load this" message={"Nothing was changed.\nGive it another try."}>
      <Button label="Retry" onPress={onRetry} />
    </EmptyState>
  );
}

interface QueryContentProps<Data> {
  query: QueryResult<Data>;
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Renders the loading and failure states of `query`, and `children` once it has data. */
export function QueryContent<Data>({ query, skeleton, children }: QueryContentProps<Data>): ReactNode {
  if (query.hasFailed) {
    return <LoadFailure onRetry={query.retry} />;
  }
  return query.data === undefined ? (skeleton ?? <SkeletonGroup />) : children(query.data);
}
