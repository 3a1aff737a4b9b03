import type { Transaction } from "@/adapters/database";
import { buildPhotosSql, insertPhotos } from "@/db/photos";
import { insertRows, selectJsonRows } from "@/db/rows";
import { buildTagNamesSql, insertTagLinks } from "@/db/tag-links";
import type { Idea } from "@/domain/idea";

const IDEA_JSON_SQL = `json_object(
  'id', id, 'title', title, 'notes', notes, 'pin', pin, 'status', status, 'sortIndex', sort_index,
  'recordId', record_id, 'createdAt', created_at,
  'tagNames', ${buildTagNamesSql("idea")}, 'photos', ${buildPhotosSql("idea")})`;

export async function getIdea(transaction: Transaction, ideaId: string): Promise<Idea | null> {
  const sql = `SELECT ${IDEA_JSON_SQL} AS json FROM ideas WHERE id = ?`;
  const [idea] = await selectJsonRows<Idea>(transaction, sql, [ideaId]);
  return idea ?? null;
}

/** Returns the ideas with `status`, ordered by `sortIndex`. */
export function listIdeas(transaction: Transaction, status: Idea["status"]): Promise<Idea[]> {
  const sql = `SELECT ${IDEA_JSON_SQL} AS json FROM ideas WHERE status = ? ORDER BY sort_index, created_at, id`;
  return selectJsonRows(transaction, sql, [status]);
}

/** Inserts `idea`, or replaces the stored idea with the same id. Creates the tags that are missing. */
export async function upsertIdea(transaction: Transaction, idea: Idea): Promise<void> {
  const row = {
    id: idea.id,
    title: idea.title,
    notes: idea.notes,
    pin: idea.pin,
    status: idea.status,
    sort_index: idea.sortIndex,
    record_id: idea.recordId,
    created_at: idea.createdAt,
  };
  await transaction.execute("DELETE FROM photos WHERE idea_id = ?", [idea.id]);
  await transaction.execute("DELETE FROM idea_tags WHERE idea_id = ?", [idea.id]);
  await insertRows(transaction, "ideas", [row], "update");
  await insertPhotos(transaction, "idea", [idea]);
  await insertTagLinks(transaction, "idea", [idea]);
}

/** Marks the idea as done by `recordId`. Returns false when the idea is deleted or already done. */
export async function completeIdea(transaction: Transaction, ideaId: string, recordId: string): Promise<boolean> {
  const rows = await transaction.execute(
    "UPDATE ideas SET status = 'done', record_id = ? WHERE id = ? AND status = 'open' RETURNING id",
    [recordId, ideaId],
  );
  return rows.length > 0;
}

export async function reopenIdeaOfRecord(transaction: Transaction, recordId: string): Promise<void> {
  await transaction.execute("UPDATE ideas SET status = 'open', record_id = NULL WHERE record_id = ?", [recordId]);
}
