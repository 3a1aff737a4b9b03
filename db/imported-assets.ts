import type { Transaction } from "@/adapters/database";
import { JSON_LIST_SQL } from "@/db/rows";
import { buildAssetKey } from "@/domain/library-asset";

/** Returns the `getAssetKey` of each imported photo in the journal, restricted to `assetIds` when it is given. */
export async function listImportedAssetKeys(transaction: Transaction, assetIds?: readonly string[]): Promise<string[]> {
  const rows = await transaction.execute<{ asset_id: string; taken_at: string | null }>(
    `SELECT asset_id, taken_at FROM photos
     WHERE record_id IS NOT NULL AND asset_id ${assetIds ? `IN ${JSON_LIST_SQL}` : "IS NOT NULL"}`,
    assetIds ? [JSON.stringify(assetIds)] : [],
  );
  return rows.map((row) => buildAssetKey(row.asset_id, row.taken_at));
}
