import type { ReactNode } from "react";
import { RatingSkeleton } from "@/components/rating/rating-prompt";
import { RatingQueue } from "@/components/rating/rating-queue";
import { ModalHeader } from "@/components/ui/headers";
import { closeScreen } from "@/components/ui/navigation";
import { LoadFailure } from "@/components/ui/query-content";
import { ScrollScreen } from "@/components/ui/scroll-screen";
import { listDueRecordIds } from "@/db/reminders";
import { useAdapters } from "@/hooks/use-adapters";
import { useCurrentMinute } from "@/hooks/use-clock";
import { useDatabaseQuery } from "@/hooks/use-database-query";

/** Asks for the wear rating of each record that is due, starting with `recordId`. */
export function RatingScreen({ recordId }: { recordId: string | null }): ReactNode {
  const { clock } = useAdapters();
  // A reminder can fire while this screen is open, so the minute is a parameter that causes a refetch.
  const query = useDatabaseQuery(
    (transaction, _minute: Date) => listDueRecordIds(transaction, clock.getCurrentTime(), recordId),
    useCurrentMinute(),
  );
  if (query.data) {
    return <RatingQueue dueIds={query.data} />;
  }
  return (
    <ScrollScreen header={<ModalHeader title="Rate" cancelAction={{ label: "Later", onPress: closeScreen }} />}>
      {query.hasFailed ? <LoadFailure onRetry={query.retry} /> : <RatingSkeleton />}
    </ScrollScreen>
  );
}
