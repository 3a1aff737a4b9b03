import type { ReactNode } from "react";
import { DraftCard } from "@/components/fields/draft-card";
import { openIdeaEditor } from "@/components/wishlist/open-idea-editor";
import { formatIdeaTitle } from "@/domain/idea";
import { useDatabaseQuery } from "@/hooks/use-database-query";
import { listIdeaDrafts } from "@/services/idea-drafts";

/** Offers the most recently changed idea draft. An older one appears once that is saved or discarded. */
export function IdeaDraftBanner(): ReactNode {
  const draft = useDatabaseQuery(listIdeaDrafts).data?.[0];
  return (
    draft && (
      <DraftCard
        draftId={draft.id}
        title={draft.isNew ? "Unfinished idea" : "Unsaved changes"}
        summary={formatIdeaTitle(draft.fields)}
        cover={draft.fields.photos[0]}
        discardMessage={draft.isNew ? "What you entered won’t be saved." : "The saved idea stays as it was."}
        onContinue={() => openIdeaEditor(draft.id)}
      />
    )
  );
}
