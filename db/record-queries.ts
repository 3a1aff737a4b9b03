import type { Transaction } from "@/adapters/database";
import { buildPhotosSql } from "@/db/photos";
import { buildJsonBooleanSql, JSON_LIST_SQL, selectJsonRows } from "@/db/rows";
import { buildTagNamesSql } from "@/db/tag-links";
import type { ManicureRecord } from "@/domain/record";

export const SALON_NAME_SQL = "(SELECT name FROM salons WHERE salons.id = records.salon_id)";

/** Builds a `ManicureRecord` in one statement, because each statement is a round trip to the native module. */
const RECORD_JSON_SQL = `json_object(
  'id', id, 'date', date, 'createdAt', created_at, 'updatedAt', updated_at,
  'salonName', ${SALON_NAME_SQL}, 'technician', technician,
  'type', type, 'shape', shape, 'length', length, 'technique', technique,
  'price', price, 'currency', currency, 'notes', notes,
  'wearRating', wear_rating, 'finishRating', finish_rating, 'designRating', design_rating,
  'favorite', ${buildJsonBooleanSql("favorite")}, 'imported', ${buildJsonBooleanSql("imported")},
  'sourceRecordId', source_record_id, 'fromIdeaId', from_idea_id, 'ratingReminderAt', rating_reminder_at,
  'tagNames', ${buildTagNamesSql("record")},
  'photos', ${buildPhotosSql("record")},
  'colors', json((
    SELECT json_group_array(json_object('id', colors.id, 'brand', brand, 'code', code, 'hex', hex) ORDER BY sort_index)
    FROM colors WHERE record_id = records.id)),
  'nails', json((
    SELECT json_group_array(
      json_object('hand', hand, 'finger', finger, 'colorId', color_id, 'note', note) ORDER BY nails.id)
    FROM nails WHERE record_id = records.id)))`;

/** Returns the records among `recordIds` that exist, in no particular order. */
export function listRecordsById(transaction: Transaction, recordIds: readonly string[]): Promise<ManicureRecord[]> {
  return selectJsonRows(transaction, `SELECT ${RECORD_JSON_SQL} AS json FROM records WHERE id IN ${JSON_LIST_SQL}`, [
    JSON.stringify(recordIds),
  ]);
}

export async function getRecord(transaction: Transaction, recordId: string): Promise<ManicureRecord | null> {
  const [record] = await listRecordsById(transaction, [recordId]);
  return record ?? null;
}
