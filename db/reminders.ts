import type { Transaction } from "@/adapters/database";
import { JOURNAL_ORDER_SQL } from "@/db/journal";
import { JSON_LIST_SQL, selectColumn } from "@/db/rows";

const UNRATED_IMPORT_SQL = "imported = 1 AND wear_rating IS NULL";

export interface PendingReminder {
  recordId: string;
  /** ISO 8601 instant. */
  fireAt: string;
}

export function listPendingReminders(transaction: Transaction, currentTime: Date): Promise<PendingReminder[]> {
  return transaction.execute(
    `SELECT id AS recordId, rating_reminder_at AS fireAt FROM records
     WHERE ${UNRATED_IMPORT_SQL} AND rating_reminder_at > ?`,
    [currentTime.toISOString()],
  );
}

/** Sets the reminder time of those of `recordIds` that have no wear rating. */
export async function updateReminderTimes(
  transaction: Transaction,
  recordIds: readonly string[],
  fireAt: string | null,
): Promise<void> {
  await transaction.execute(
    `UPDATE records SET rating_reminder_at = ? WHERE id IN ${JSON_LIST_SQL} AND ${UNRATED_IMPORT_SQL}`,
    [fireAt, JSON.stringify(recordIds)],
  );
}

/**
 * Returns the records for which `isRatingDue` holds: `firstRecordId` first, then those whose reminder fired last,
 * each group in Journal order.
 */
export function listDueRecordIds(
  transaction: Transaction,
  currentTime: Date,
  firstRecordId: string | null,
): Promise<string[]> {
  return selectColumn(
    transaction,
    `SELECT id FROM records
     WHERE ${UNRATED_IMPORT_SQL} AND (rating_reminder_at IS NULL OR rating_reminder_at <= ?)
     ORDER BY id IS ? DESC, rating_reminder_at DESC, ${JOURNAL_ORDER_SQL}`,
    [currentTime.toISOString(), firstRecordId],
  );
}
