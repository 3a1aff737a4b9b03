import type { Transaction } from "@/adapters/database";
import { buildPhotosSql, insertPhotoRows } from "@/db/photos";
import { insertRows, selectColumn, selectJsonRows } from "@/db/rows";
import { buildTagNamesSql, insertTagLinks } from "@/db/tag-links";
import type { Idea } from "@/domain/idea";
import type { IdeaMove } from "@/domain/wishlist";

const IDEA_JSON_SQL = `json_object(
  'id', id, 'title', title, 'notes', notes, 'pin', pin, 'status', status, 'sortIndex', sort_index,
  'recordId', record_id, 'createdAt', created_at,
  'tagNames', ${buildTagNamesSql("idea")}, 'photos', ${buildPhotosSql("idea")})`;

const IDEA_ORDER_SQL = "sort_index, created_at, id";

export async function getIdea(transaction: Transaction, ideaId: string): Promise<Idea | null> {
  const sql = `SELECT ${IDEA_JSON_SQL} AS json FROM ideas WHERE id = ?`;
  const [idea] = await selectJsonRows<Idea>(transaction, sql, [ideaId]);
  return idea ?? null;
}

/** Returns the ideas with `status`, ordered by `sortIndex`. */
export function listIdeas(transaction: Transaction, status: Idea["status"]): Promise<Idea[]> {
  const sql = `SELECT ${IDEA_JSON_SQL} AS json FROM ideas WHERE status = ? ORDER BY ${IDEA_ORDER_SQL}`;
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
  await insertPhotoRows(transaction, "idea", [idea]);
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

export async function countDoneIdeas(transaction: Transaction): Promise<number> {
  const [row] = await transaction.execute<{ count: number }>(
    "SELECT count(*) AS count FROM ideas WHERE status = 'done'",
  );
  return row?.count ?? 0;
}

/** Applies `move`, and renumbers `sort_index` of the open ideas with the target pin. Ignores a done idea. */
export async function updateIdeaPosition(transaction: Transaction, { ideaId, pin, index }: IdeaMove): Promise<void> {
  const ideaIds = await selectColumn<string>(
    transaction,
    `SELECT id FROM ideas WHERE status = 'open' AND pin = ? AND id <> ? ORDER BY ${IDEA_ORDER_SQL}`,
    [pin, ideaId],
  );
  ideaIds.splice(index, 0, ideaId);
  await transaction.execute(
    `UPDATE ideas SET pin = ?, sort_index = positions.key FROM json_each(?) AS positions
     WHERE ideas.id = positions.value AND status = 'open'`,
    [pin, JSON.stringify(ideaIds)],
  );
}

/** Foreign keys delete the idea's photo rows and tag links, and clear `from_idea_id` of its record. */
export async function deleteIdeaRow(transaction: Transaction, ideaId: string): Promise<void> {
  await transaction.execute("DELETE FROM ideas WHERE id = ?", [ideaId]);
}
