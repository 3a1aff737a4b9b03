import type { Transaction } from "@/adapters/database";
import type { OwnerType } from "@/db/photos";
import { insertRows, selectJsonRows } from "@/db/rows";
import type { Photo } from "@/domain/photo";
import type { RecordDraft } from "@/domain/record-draft";

export interface DraftRow {
  /** The id of the record or idea that the draft saves to. */
  id: string;
  kind: OwnerType;
  /** Any JSON-serializable value. */
  content: unknown;
  /** The photos whose files must outlive the process. */
  photos: readonly Photo[];
  updatedAt: string;
}

export async function upsertDraft(transaction: Transaction, draft: DraftRow): Promise<void> {
  const row = {
    id: draft.id,
    kind: draft.kind,
    content: JSON.stringify(draft.content),
    file_names: JSON.stringify(draft.photos.map((photo) => photo.fileName)),
    updated_at: draft.updatedAt,
  };
  await insertRows(transaction, "drafts", [row], "update");
}

export async function deleteDraft(transaction: Transaction, draftId: string): Promise<void> {
  await transaction.execute("DELETE FROM drafts WHERE id = ?", [draftId]);
}

/** Returns the content of each draft of `kind`, the most recently changed first. */
export function listDrafts<Content>(transaction: Transaction, kind: OwnerType): Promise<Content[]> {
  return selectJsonRows(transaction, "SELECT content AS json FROM drafts WHERE kind = ? ORDER BY updated_at DESC", [
    kind,
  ]);
}

export function listRecordDrafts(transaction: Transaction): Promise<RecordDraft[]> {
  return listDrafts(transaction, "record");
}
