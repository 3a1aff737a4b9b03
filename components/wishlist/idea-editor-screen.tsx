import { type ReactNode, useState } from "react";
import { EditorHeader } from "@/components/editor/editor-header";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { closeScreen } from "@/components/ui/navigation";
import { QueryContent } from "@/components/ui/query-content";
import { ScrollScreen } from "@/components/ui/scroll-screen";
import { IdeaForm } from "@/components/wishlist/idea-form";
import { createBlankIdeaDraft } from "@/domain/idea-draft";
import { useAdapters } from "@/hooks/use-adapters";
import { useDatabaseQuery } from "@/hooks/use-database-query";
import { type OpenedIdeaDraft, openIdeaDraft } from "@/services/idea-drafts";

/** `ideaId` identifies an idea, a draft or both. Without it, the editor opens a blank idea. */
export function IdeaEditorScreen({ ideaId }: { ideaId?: string }): ReactNode {
  return ideaId === undefined ? <NewIdeaEditor /> : <StoredIdeaEditor key={ideaId} ideaId={ideaId} />;
}

function NewIdeaEditor(): ReactNode {
  const { generateId } = useAdapters();
  const [draft] = useState(() => createBlankIdeaDraft(generateId()));
  return <IdeaForm opened={{ draft, isRestored: false, record: null }} />;
}

function StoredIdeaEditor({ ideaId }: { ideaId: string }): ReactNode {
  const query = useDatabaseQuery(openIdeaDraft, ideaId);
  // Only the first result is used, so that the refetch after a save or a deletion does not replace the form.
  const [opened, setOpened] = useState<OpenedIdeaDraft | null>(null);
  if (opened !== null) {
    return <IdeaForm opened={opened} />;
  }
  if (query.data) {
    setOpened(query.data);
    return null;
  }
  return (
    <ScrollScreen header={<EditorHeader title="Edit idea" />}>
      <QueryContent query={query}>
        {() => (
          <EmptyState icon="info" title="Nothing to edit" message="This idea was deleted.">
            <Button label="Close" onPress={closeScreen} />
          </EmptyState>
        )}
      </QueryContent>
    </ScrollScreen>
  );
}
