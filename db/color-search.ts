import type { Transaction } from "@/adapters/database";
import { JOURNAL_ORDER_SQL } from "@/db/journal";
import { selectColumn, selectJsonRows } from "@/db/rows";

/** Returns each hex value that a record uses, once. */
export async function listDistinctHexes(transaction: Transaction): Promise<string[]> {
  const sql = "SELECT json_group_array(hex) AS json FROM (SELECT DISTINCT hex FROM colors)";
  const [hexes = []] = await selectJsonRows<string[]>(transaction, sql);
  return hexes;
}

/**
 * Returns up to `limit` ids of the records that use a hex value in `distancesByHex`, ordered by the smallest distance
 * among each record's colors, then in Journal order.
 */
export function listClosestRecordIds(
  transaction: Transaction,
  distancesByHex: Readonly<Record<string, number>>,
  limit: number,
): Promise<string[]> {
  return selectColumn(
    transaction,
    `SELECT id
     FROM (SELECT record_id, min(value) AS distance FROM json_each(?) JOIN colors ON hex = key GROUP BY record_id)
     JOIN records INDEXED BY records_by_id_with_wear ON id = record_id
     ORDER BY distance, ${JOURNAL_ORDER_SQL} LIMIT ?`,
    [JSON.stringify(distancesByHex), limit],
  );
}
