import type { Transaction } from "@/adapters/database";
import type { PolishUsage } from "@/domain/polish-usage";

/** Returns every polish, most recently worn first. */
export function listPolishes(transaction: Transaction): Promise<PolishUsage[]> {
  return transaction.execute(
    `SELECT colors.polish_key AS key, brand, code, hex, wornCount, lastWornDate, ratedCount, meanWearRating
     FROM (
       SELECT record_id, sort_index, max(date || created_at || record_id) AS recency, date AS lastWornDate,
         count(*) AS wornCount, count(wear_rating) AS ratedCount, avg(wear_rating) AS meanWearRating
       FROM (SELECT polish_key, record_id, min(sort_index) AS sort_index FROM colors GROUP BY polish_key, record_id)
       JOIN records ON records.id = record_id
       GROUP BY polish_key)
     JOIN colors USING (record_id, sort_index)
     ORDER BY recency DESC, sort_index`,
  );
}
