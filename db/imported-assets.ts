import type { Transaction } from "@/adapters/database";
import { JSON_LIST_SQL } from "@/db/rows";

/** Returns the library ids of the photos in the journal, restricted to `assetIds` when it is given. */
export async function listImportedAssetIds(transaction: Transaction, assetIds?: readonly string[]): Promise<string[]> {
  const rows = await transaction.execute<{ asset_id: string }>(
    `SELECT DISTINCT asset_id FROM photos
     WHERE record_id IS NOT NULL AND asset_id ${assetIds ? `IN ${JSON_LIST_SQL}` : "IS NOT NULL"}`,
    assetIds ? [JSON.stringify(assetIds)] : [],
  );
  return rows.map((row) => row.asset_id);
}
