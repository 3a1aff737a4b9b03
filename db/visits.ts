import type { Transaction } from "@/adapters/database";
import { selectColumn } from "@/db/rows";
import { MAX_VISIT_COUNT } from "@/domain/next-visit";

/** Returns the distinct record dates that `suggestNextVisit` uses, newest first. */
export function listRecentVisitDates(transaction: Transaction): Promise<string[]> {
  return selectColumn(transaction, "SELECT DISTINCT date FROM records ORDER BY date DESC LIMIT ?", [MAX_VISIT_COUNT]);
}
