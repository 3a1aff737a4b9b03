import type { Transaction } from "@/adapters/database";
import { JOURNAL_ORDER_SQL } from "@/db/journal";
import { SALON_NAME_SQL } from "@/db/record-queries";
import { selectColumn } from "@/db/rows";
import type { VisitSetup } from "@/domain/draft-prefill";

/** Returns the `maxCount` tags with the most records, the most used first. */
export function listFrequentTagNames(transaction: Transaction, maxCount: number): Promise<string[]> {
  return selectColumn(
    transaction,
    "SELECT name FROM tags ORDER BY (SELECT count(*) FROM record_tags WHERE tag_id = tags.id) DESC, name_key LIMIT ?",
    [maxCount],
  );
}

/** Returns every technician's name, the most recently visited first. */
export function listTechnicians(transaction: Transaction): Promise<string[]> {
  return selectColumn(
    transaction,
    "SELECT technician FROM records WHERE technician <> '' GROUP BY technician ORDER BY max(date) DESC, technician",
  );
}

/** Returns the setup of the newest record that has any part of one, so a bare import does not hide it. */
export async function getLastVisitSetup(transaction: Transaction): Promise<VisitSetup | null> {
  const [setup] = await transaction.execute<VisitSetup>(
    `SELECT ${SALON_NAME_SQL} AS salonName, technician, type, shape, length FROM records
     WHERE coalesce(salon_id, nullif(technician, ''), type, shape, length) IS NOT NULL
     ORDER BY ${JOURNAL_ORDER_SQL} LIMIT 1`,
  );
  return setup ?? null;
}
