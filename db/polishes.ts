import type { SqlValue, Transaction } from "@/adapters/database";
import { JSON_LIST_SQL, selectJsonRows } from "@/db/rows";
import type { PolishUsage } from "@/domain/polish-usage";

/** Returns every polish, most recently worn first. */
export function listPolishes(transaction: Transaction): Promise<PolishUsage[]> {
  return selectPolishes(transaction, "true");
}

/** Returns the polishes that have one of `hexes` in any record, most recently worn first. */
export function listPolishesWithHexes(transaction: Transaction, hexes: readonly string[]): Promise<PolishUsage[]> {
  return selectPolishes(transaction, `polish_key IN (SELECT polish_key FROM colors WHERE hex IN ${JSON_LIST_SQL})`, [
    JSON.stringify(hexes),
  ]);
}

/** Returns every polish of the records that use `polishKey`, itself included, with statistics over those records. */
export function listPolishesWornWith(transaction: Transaction, polishKey: string): Promise<PolishUsage[]> {
  return selectPolishes(transaction, "record_id IN (SELECT record_id FROM colors WHERE polish_key = ?)", [polishKey]);
}

/** Aggregates the rows of `colors` that match `conditionSql`. */
function selectPolishes(
  transaction: Transaction,
  conditionSql: string,
  parameters: readonly SqlValue[] = [],
): Promise<PolishUsage[]> {
  // In `totals`, SQLite takes the bare columns from the row that holds max(), which is the newest record.
  // Without INDEXED BY, the planner prefers the primary key and reads the table for each use.
  return selectJsonRows(
    transaction,
    `WITH totals AS (
       SELECT max(date || created_at || record_id) AS recency, record_id, sort_index, date,
         count(*) AS worn_count, count(wear_rating) AS rated_count, avg(wear_rating) AS mean_wear_rating
       FROM colors JOIN records INDEXED BY records_by_id_with_wear ON records.id = record_id
       WHERE polish_key IS NOT NULL AND ${conditionSql} GROUP BY polish_key
     )
     SELECT json_object(
       'key', polish_key, 'brand', brand, 'code', code, 'hex', hex, 'lastWornDate', date,
       'wornCount', worn_count, 'ratedCount', rated_count, 'meanWearRating', mean_wear_rating) AS json
     FROM totals JOIN colors USING (record_id, sort_index)
     ORDER BY recency DESC, sort_index`,
    parameters,
  );
}
