import type { ReactNode } from "react";
import { EditorHeader } from "@/components/editor/editor-header";
import { EDITOR_TITLES, RecordForm } from "@/components/editor/record-form";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { closeScreen } from "@/components/ui/navigation";
import { LoadFailure } from "@/components/ui/query-content";
import { ScrollScreen } from "@/components/ui/scroll-screen";
import { Skeleton, SkeletonGroup } from "@/components/ui/skeleton";
import { useRecordDraft } from "@/hooks/use-record-draft";
import type { EditorTarget } from "@/services/open-record-draft";

export function EditorScreen({ target }: { target: EditorTarget }): ReactNode {
  const state = useRecordDraft(target);
  if (state.status === "open") {
    return <RecordForm draft={state.draft} isRestored={state.isRestored} />;
  }

  const origin = target.recordId ? "edit" : target.sourceRecordId ? "wear-again" : "new";
  return (
    <ScrollScreen header={<EditorHeader title={EDITOR_TITLES[origin]} />}>
      {state.status === "loading" && (
        <SkeletonGroup>
          <Skeleton className="h-34" />
          <Skeleton className="h-36" />
          <Skeleton className="mt-8 h-24" />
        </SkeletonGroup>
      )}
      {state.status === "failed" && <LoadFailure onRetry={state.retry} />}
      {state.status === "missing" && (
        <EmptyState icon="info" title="Nothing to edit" message={getMissingMessage(target)}>
          <Button label="Close" onPress={closeScreen} />
        </EmptyState>
      )}
    </ScrollScreen>
  );
}

function getMissingMessage({ draftId, ideaId }: EditorTarget): string {
  if (draftId !== undefined) {
    return "This draft was discarded.";
  }
  return ideaId === undefined ? "This manicure was deleted." : "This idea was deleted, or it’s already done.";
}
