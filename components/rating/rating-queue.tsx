import difference from "lodash-es/difference";
import { type ReactNode, useState } from "react";
import { RatingPrompt, RatingSkeleton } from "@/components/rating/rating-prompt";
import { Button } from "@/components/ui/button";
import { DoubleTapGuard } from "@/components/ui/double-tap-guard";
import { EmptyState } from "@/components/ui/empty-state";
import { ModalHeader } from "@/components/ui/headers";
import { closeScreen } from "@/components/ui/navigation";
import { LoadFailure } from "@/components/ui/query-content";
import { ScrollScreen } from "@/components/ui/scroll-screen";
import { listRecordSummaries } from "@/db/journal";
import { formatCount } from "@/domain/text";
import { useDatabaseQuery } from "@/hooks/use-database-query";

/** A rating is saved as it is chosen. Advancing is a separate tap, so that a wrong star can be corrected. */
export function RatingQueue({ dueIds }: { dueIds: readonly string[] }): ReactNode {
  // `dueIds` shrinks with each rating. The queue only grows, so that its positions stay fixed.
  const [recordIds, setRecordIds] = useState(dueIds);
  const newIds = difference(dueIds, recordIds);
  if (newIds.length > 0) {
    setRecordIds([...recordIds, ...newIds]);
  }
  const [{ index, ratedCount }, setPosition] = useState({ index: 0, ratedCount: 0 });
  const query = useDatabaseQuery(listRecordSummaries, recordIds.slice(index, index + 1));

  if (index >= recordIds.length) {
    return <QueueResult ratedCount={ratedCount} skippedCount={dueIds.length} />;
  }

  // While the next record loads, `data` still holds the previous one.
  const record = query.data?.[0];
  const isStale = record !== undefined && record.id !== recordIds[index];
  const isRated = record !== undefined && !isStale && record.wearRating !== null;
  const isSingle = recordIds.length === 1;
  const dueIdSet = new Set(dueIds);
  const nextIndex = recordIds.findIndex((recordId, position) => position > index && dueIdSet.has(recordId));
  const nextLabel = nextIndex === -1 ? "Done" : "Next";

  function advanceQueue(): void {
    if (isSingle) {
      closeScreen();
    } else {
      setPosition({ index: nextIndex === -1 ? recordIds.length : nextIndex, ratedCount: ratedCount + Number(isRated) });
    }
  }

  return (
    <ScrollScreen
      header={
        <ModalHeader
          title={isSingle ? "Rate" : `${index + 1} of ${recordIds.length}`}
          cancelAction={{ label: "Later", onPress: closeScreen }}
        />
      }
      footer={
        <DoubleTapGuard contentKey={isStale ? null : String(index)}>
          <Button
            label={isRated ? nextLabel : "Skip this one"}
            variant={isRated ? "primary" : "secondary"}
            onPress={advanceQueue}
          />
        </DoubleTapGuard>
      }
    >
      {query.hasFailed && <LoadFailure onRetry={query.retry} />}
      {!query.hasFailed && (record ? <RatingPrompt record={record} /> : <RatingSkeleton />)}
    </ScrollScreen>
  );
}

function QueueResult({ ratedCount, skippedCount }: { ratedCount: number; skippedCount: number }): ReactNode {
  const sentences = [
    ratedCount > 0 && `You rated ${formatCount(ratedCount, "manicure")}.`,
    skippedCount > 0 && "The ones you skipped keep their Rate badge.",
  ].filter(Boolean);
  return (
    <ScrollScreen
      header={<ModalHeader title="Rate" />}
      footer={
        <DoubleTapGuard contentKey="result">
          <Button label="Close" onPress={closeScreen} />
        </DoubleTapGuard>
      }
    >
      <EmptyState
        icon="sparkles"
        title={skippedCount > 0 ? "That’s all for now" : "All caught up"}
        message={sentences.join(" ") || "There’s nothing waiting for a rating."}
      />
    </ScrollScreen>
  );
}
