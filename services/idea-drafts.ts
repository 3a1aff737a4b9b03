import type { Adapters } from "@/adapters/adapters";
import type { Transaction } from "@/adapters/database";
import { listDrafts } from "@/db/drafts";
import { getIdea, updateIdeaPosition, upsertIdea } from "@/db/ideas";
import { listRecordSummaries, type RecordSummary } from "@/db/journal";
import { getFieldErrors } from "@/domain/field-schemas";
import { type Idea, ideaFieldsSchema } from "@/domain/idea";
import { createIdeaDraft, hasIdeaChanges, type IdeaDraft, type IdeaFieldErrors } from "@/domain/idea-draft";
import { commitWithPhotos } from "@/services/commit-with-photos";
import { discardDraft } from "@/services/drafts";

export interface OpenedIdeaDraft {
  draft: IdeaDraft;
  /** True when `draft` continues a stored draft. */
  isRestored: boolean;
  /** The record of a done idea. */
  record: RecordSummary | null;
}

export function listIdeaDrafts(transaction: Transaction): Promise<IdeaDraft[]> {
  return listDrafts(transaction, "idea");
}

/** Returns the draft to edit, without storing anything. Resolves to null when no idea and no draft has `ideaId`. */
export async function openIdeaDraft(transaction: Transaction, ideaId: string): Promise<OpenedIdeaDraft | null> {
  const idea = await getIdea(transaction, ideaId);
  const storedDraft = (await listIdeaDrafts(transaction)).find((draft) => draft.id === ideaId);
  if (idea === null) {
    return storedDraft ? { draft: { ...storedDraft, isNew: true }, isRestored: true, record: null } : null;
  }
  const [record = null] = idea.recordId === null ? [] : await listRecordSummaries(transaction, [idea.recordId]);
  return { draft: createIdeaDraft(idea, storedDraft), isRestored: storedDraft !== undefined, record };
}

/**
 * Validates and saves `draft`. A new idea, or one whose pin changed, becomes the first of its section.
 * Resolves to the field errors, or to null once the idea is saved.
 */
export async function saveIdea(
  adapters: Pick<Adapters, "database" | "photoStorage" | "clock" | "generateId">,
  draft: IdeaDraft,
): Promise<IdeaFieldErrors | null> {
  const { id } = draft;
  if (!draft.isNew && !hasIdeaChanges(draft)) {
    // Skips the disk space check, so that an unchanged idea can be shown at the salon on a full phone.
    await discardDraft(adapters, id);
    return null;
  }
  const { data: fields, error } = ideaFieldsSchema.safeParse(draft.fields);
  if (error) {
    return getFieldErrors(error);
  }

  const createdAt = adapters.clock.getCurrentTime().toISOString();
  const newIdea: Idea = { ...fields, id, status: "open", sortIndex: 0, recordId: null, createdAt };
  await commitWithPhotos(adapters, { id, photos: fields.photos }, async (transaction, photos) => {
    const storedIdea = await getIdea(transaction, id);
    await upsertIdea(transaction, { ...(storedIdea ?? newIdea), ...fields, photos });
    if (storedIdea?.pin !== fields.pin) {
      await updateIdeaPosition(transaction, { ideaId: id, pin: fields.pin, index: 0 });
    }
  });
  return null;
}
