import type { Transaction } from "@/adapters/database";
import { MAX_VISIT_COUNT } from "@/domain/next-visit";

/** Returns the distinct record dates that `suggestNextVisit` uses, newest first. */
export async function listRecentVisitDates(transaction: Transaction): Promise<string[]> {
  const rows = await transaction.execute<{ date: string }>(
    "SELECT DISTINCT date FROM records ORDER BY date DESC LIMIT ?",
    [MAX_VISIT_COUNT],
  );
  return rows.map((row) => row.date);
}
