import type { ReactNode } from "react";
import { IdeaSalonView } from "@/components/salon-view/idea-salon-view";
import { RecordSalonView } from "@/components/salon-view/record-salon-view";
import { SalonLayout } from "@/components/salon-view/salon-layout";
import { Button } from "@/components/ui/button";
import { DarkScope } from "@/components/ui/dark-scope";
import { EmptyState } from "@/components/ui/empty-state";
import { KeepAwake } from "@/components/ui/keep-awake";
import { closeScreen } from "@/components/ui/navigation";
import { QueryContent } from "@/components/ui/query-content";
import { Screen } from "@/components/ui/screen";
import { Skeleton, SkeletonGroup } from "@/components/ui/skeleton";
import { getIdea } from "@/db/ideas";
import { getRecord } from "@/db/record-queries";
import { type QueryResult, useDatabaseQuery } from "@/hooks/use-database-query";

/** Shows the idea when `ideaId` is given, else the record. */
export function SalonViewScreen({ recordId = "", ideaId }: { recordId?: string; ideaId?: string }): ReactNode {
  return (
    <DarkScope>
      <KeepAwake />
      <Screen isEdgeToEdge footer={<Button label="Close" icon="close" variant="secondary" onPress={closeScreen} />}>
        {ideaId === undefined ? <StoredRecord recordId={recordId} /> : <StoredIdea ideaId={ideaId} />}
      </Screen>
    </DarkScope>
  );
}

function StoredRecord({ recordId }: { recordId: string }): ReactNode {
  const query = useDatabaseQuery(getRecord, recordId);
  return query.data ? (
    <RecordSalonView record={query.data} />
  ) : (
    <Fallback query={query} deletedTitle="This manicure was deleted" />
  );
}

function StoredIdea({ ideaId }: { ideaId: string }): ReactNode {
  const query = useDatabaseQuery(getIdea, ideaId);
  return query.data ? (
    <IdeaSalonView idea={query.data} />
  ) : (
    <Fallback query={query} deletedTitle="This idea was deleted" />
  );
}

/** The loading, failed and deleted states. */
function Fallback({ query, deletedTitle }: { query: QueryResult<unknown>; deletedTitle: string }): ReactNode {
  return (
    <SalonLayout>
      <QueryContent query={query} skeleton={<SalonSkeleton />}>
        {() => <EmptyState icon="delete" title={deletedTitle} message="Close this view and pick another to show." />}
      </QueryContent>
    </SalonLayout>
  );
}

function SalonSkeleton(): ReactNode {
  return (
    <SkeletonGroup className="grow gap-4">
      <Skeleton className="grow rounded-3xl" />
      <Skeleton className="h-14 w-3/4" />
      <Skeleton className="h-14 w-2/3" />
      <Skeleton className="h-44" />
    </SkeletonGroup>
  );
}
