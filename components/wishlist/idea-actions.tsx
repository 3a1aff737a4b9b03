import type { ReactNode } from "react";
import { Footnote } from "@/components/ui/footnote";
import { ListGroup } from "@/components/ui/list-group";
import { ListRow } from "@/components/ui/list-row";
import { Section } from "@/components/ui/section";
import { hasIdeaChanges, type IdeaDraft } from "@/domain/idea-draft";

interface IdeaActionsProps {
  draft: IdeaDraft;
  isDone: boolean;
  onMarkDone: () => void;
  onShowAtSalon: () => void;
  onFindByColor: () => void;
}

/** The actions that save the idea and continue on another screen. Renders nothing for a new idea without a photo. */
export function IdeaActions({ draft, isDone, onMarkDone, onShowAtSalon, onFindByColor }: IdeaActionsProps): ReactNode {
  const hasPhotos = draft.fields.photos.length > 0;
  if (draft.isNew && !hasPhotos) {
    return null;
  }
  return (
    <Section title="Use this idea">
      <ListGroup>
        {!draft.isNew && !isDone && <ListRow title="Mark as done" icon="check-circle" onPress={onMarkDone} />}
        {!draft.isNew && <ListRow title="Show at salon" icon="expand" onPress={onShowAtSalon} />}
        {hasPhotos && <ListRow title="Find by color" icon="eyedropper" onPress={onFindByColor} />}
      </ListGroup>
      {hasIdeaChanges(draft) && <Footnote>Your changes are saved first.</Footnote>}
    </Section>
  );
}
