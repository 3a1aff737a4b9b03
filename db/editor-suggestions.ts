import type { Transaction } from "@/adapters/database";
import { SALON_NAME_SQL } from "@/db/record-queries";
import type { VisitSetup } from "@/domain/draft-prefill";

/** Returns the `maxCount` tags with the most records, the most used first. */
export async function listFrequentTagNames(transaction: Transaction, maxCount: number): Promise<string[]> {
  const rows = await transaction.execute<{ name: string }>(
    "SELECT name FROM tags ORDER BY (SELECT count(*) FROM record_tags WHERE tag_id = tags.id) DESC, name_key LIMIT ?",
    [maxCount],
  );
  return rows.map((row) => row.name);
}

/** Returns every technician's name, the most recently visited first. */
export async function listTechnicians(transaction: Transaction): Promise<string[]> {
  const rows = await transaction.execute<{ technician: string }>(
    "SELECT technician FROM records WHERE technician <> '' GROUP BY technician ORDER BY max(date) DESC, technician",
  );
  return rows.map((row) => row.technician);
}

/** Returns the setup of the newest record that has any part of one, so a bare import does not hide it. */
export async function getLastVisitSetup(transaction: Transaction): Promise<VisitSetup | null> {
  const [setup] = await transaction.execute<VisitSetup>(
    `SELECT ${SALON_NAME_SQL} AS salonName, technician, type, shape, length FROM records
     WHERE coalesce(salon_id, nullif(technician, ''), type, shape, length) IS NOT NULL
     ORDER BY date DESC, created_at DESC, id DESC LIMIT 1`,
  );
  return setup ?? null;
}
