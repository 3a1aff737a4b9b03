import keyBy from "lodash-es/keyBy";
import type { Transaction } from "@/adapters/database";
import { buildJournalConditions } from "@/db/journal-conditions";
import { COVER_FILE_NAME_SQL } from "@/db/photos";
import { SALON_NAME_SQL } from "@/db/record-queries";
import { buildJsonBooleanSql, JSON_LIST_SQL, selectJsonRows } from "@/db/rows";
import type { JournalFilter } from "@/domain/journal-filter";
import type { ManicureRecord } from "@/domain/record";
import { sortByName } from "@/domain/text";

/** The Journal's sort key. All three columns sort descending. */
export type JournalCursor = Pick<ManicureRecord, "date" | "createdAt" | "id">;

/** What a card shows of a record. */
export interface RecordSummary
  extends
    JournalCursor,
    Pick<ManicureRecord, "salonName" | "shape" | "wearRating" | "favorite" | "imported" | "ratingReminderAt"> {
  coverFileName: string | null;
  /** The colors that are on the nails, by the rule of `getVisibleHexes`. */
  hexes: string[];
}

export const JOURNAL_ORDER_SQL = "date DESC, created_at DESC, id DESC";

const SUMMARY_JSON_SQL = `json_object(
  'id', id, 'date', date, 'createdAt', created_at, 'salonName', ${SALON_NAME_SQL}, 'shape', shape,
  'wearRating', wear_rating, 'ratingReminderAt', rating_reminder_at,
  'favorite', ${buildJsonBooleanSql("favorite")}, 'imported', ${buildJsonBooleanSql("imported")},
  'coverFileName', ${COVER_FILE_NAME_SQL},
  'hexes', json((
    SELECT json_group_array(hex ORDER BY sort_index) FROM colors
    WHERE record_id = records.id AND (
      EXISTS (SELECT 1 FROM nails WHERE color_id = colors.id)
      OR NOT EXISTS (SELECT 1 FROM nails WHERE nails.record_id = records.id AND color_id IS NOT NULL)))))`;

/** Returns up to `limit` matching records in Journal order, starting after `cursor` when one is given. */
export function listJournalPage(
  transaction: Transaction,
  filter: JournalFilter,
  { cursor, limit }: { cursor?: JournalCursor; limit: number },
): Promise<RecordSummary[]> {
  const conditions = buildJournalConditions(filter);
  if (cursor !== undefined) {
    conditions.push(["(date, created_at, id) < (?, ?, ?)", cursor.date, cursor.createdAt, cursor.id]);
  }
  const whereSql = conditions.map(([sql]) => sql).join(" AND ") || "true";

  // The inner query applies the limit first, so that summaries are built only for the rows of this page.
  return selectJsonRows(
    transaction,
    `SELECT ${SUMMARY_JSON_SQL} AS json FROM records
     WHERE rowid IN (SELECT rowid FROM records WHERE ${whereSql} ORDER BY ${JOURNAL_ORDER_SQL} LIMIT ?)
     ORDER BY ${JOURNAL_ORDER_SQL}`,
    [...conditions.flatMap(([, ...parameters]) => parameters), limit],
  );
}

/** Returns the records among `recordIds` that exist, in the order of `recordIds`. */
export async function listRecordSummaries(
  transaction: Transaction,
  recordIds: readonly string[],
): Promise<RecordSummary[]> {
  const summaries = await selectJsonRows<RecordSummary>(
    transaction,
    `SELECT ${SUMMARY_JSON_SQL} AS json FROM records WHERE id IN ${JSON_LIST_SQL}`,
    [JSON.stringify(recordIds)],
  );
  const summariesById = keyBy(summaries, "id");
  return recordIds.flatMap((recordId) => summariesById[recordId] ?? []);
}

export interface JournalTag {
  id: string;
  name: string;
}

/** Returns the tags that at least one record has, in alphabetical order. */
export async function listJournalTags(transaction: Transaction): Promise<JournalTag[]> {
  const tags = await transaction.execute<JournalTag>(
    "SELECT id, name FROM tags WHERE EXISTS (SELECT 1 FROM record_tags WHERE tag_id = tags.id) ORDER BY name_key",
  );
  return sortByName(tags);
}
