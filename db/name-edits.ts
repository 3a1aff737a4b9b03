import type { Transaction } from "@/adapters/database";
import type { NameTable } from "@/db/names";
import { selectJsonRows } from "@/db/rows";
import { replaceDraftName } from "@/domain/name-usage";
import { getNameKey } from "@/domain/text";

const RECORD_IDS_SQL: Record<NameTable, string> = {
  salons: "SELECT json_group_array(id) AS json FROM records WHERE salon_id = ?",
  tags: "SELECT json_group_array(record_id) AS json FROM record_tags WHERE tag_id = ?",
};

/** OR IGNORE skips an owner that already has the target tag. Its link to the source is deleted with the source. */
const MOVE_REFERENCES_SQL: Record<NameTable, string[]> = {
  salons: ["UPDATE records SET salon_id = ? WHERE salon_id = ?"],
  tags: [
    "UPDATE OR IGNORE record_tags SET tag_id = ? WHERE tag_id = ?",
    "UPDATE OR IGNORE idea_tags SET tag_id = ? WHERE tag_id = ?",
  ],
};

const DRAFT_FIELDS = { salons: "salonName", tags: "tagNames" } as const;

export async function listRecordIdsOfName(transaction: Transaction, table: NameTable, id: string): Promise<string[]> {
  const [recordIds = []] = await selectJsonRows<string[]>(transaction, RECORD_IDS_SQL[table], [id]);
  return recordIds;
}

/** Returns false, and changes nothing, when another row has the key of `name`. */
export async function updateNameRow(
  transaction: Transaction,
  table: NameTable,
  id: string,
  name: string,
): Promise<boolean> {
  const rows = await transaction.execute<{ id: string }>(
    `UPDATE OR IGNORE ${table} SET name = ?, name_key = ? WHERE id = ? RETURNING id`,
    [name, getNameKey(name), id],
  );
  return rows.length > 0;
}

export async function moveNameReferences(
  transaction: Transaction,
  table: NameTable,
  { sourceId, targetId }: { sourceId: string; targetId: string },
): Promise<void> {
  for (const sql of MOVE_REFERENCES_SQL[table]) {
    await transaction.execute(sql, [targetId, sourceId]);
  }
}

/** Foreign keys clear the salon of its records, and delete the links of a tag. */
export async function deleteNameRow(transaction: Transaction, table: NameTable, id: string): Promise<void> {
  await transaction.execute(`DELETE FROM ${table} WHERE id = ?`, [id]);
}

/** Drafts hold names instead of ids, so saving one that kept `oldName` would create that salon or tag again. */
export async function replaceNameInDrafts(
  transaction: Transaction,
  table: NameTable,
  oldName: string,
  newName: string | null,
): Promise<void> {
  const drafts = await transaction.execute<{ id: string; content: string }>("SELECT id, content FROM drafts");
  for (const { id, content } of drafts) {
    const newContent = replaceDraftName(JSON.parse(content), DRAFT_FIELDS[table], oldName, newName);
    await transaction.execute("UPDATE drafts SET content = ? WHERE id = ?", [JSON.stringify(newContent), id]);
  }
}
