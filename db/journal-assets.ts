import type { Transaction } from "@/adapters/database";
import { JSON_LIST_SQL } from "@/db/rows";
import { buildAssetKey } from "@/domain/library-asset";

/** Returns the keys of the records' photos for `isAssetInJournal`, restricted to `assetIds` when it is given. */
export async function listJournalAssetKeys(transaction: Transaction, assetIds?: readonly string[]): Promise<string[]> {
  const conditionSql = assetIds ? `asset_id IN ${JSON_LIST_SQL}` : "coalesce(asset_id, taken_at) IS NOT NULL";
  const rows = await transaction.execute<{ asset_id: string | null; taken_at: string | null }>(
    `SELECT asset_id, taken_at FROM photos WHERE record_id IS NOT NULL AND ${conditionSql}`,
    assetIds ? [JSON.stringify(assetIds)] : [],
  );
  return rows.map((row) => buildAssetKey(row.asset_id, row.taken_at));
}
