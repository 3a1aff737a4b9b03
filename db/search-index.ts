import chunk from "lodash-es/chunk";
import type { Transaction } from "@/adapters/database";
import { SALON_NAME_SQL } from "@/db/record-queries";
import { JSON_LIST_SQL, selectJsonRows } from "@/db/rows";
import { buildTagNamesSql } from "@/db/tag-links";
import { buildSearchText, type SearchableFields } from "@/domain/search-text";

/** Bounds the memory in use, and the time for which one batch blocks the JavaScript thread. */
const BATCH_SIZE = 250;

/** Selects only the `SearchableFields`, which is much faster than selecting whole records. */
const SEARCHABLE_FIELDS_SQL = `
  SELECT json_object(
    'id', id, 'salonName', ${SALON_NAME_SQL}, 'technician', technician, 'technique', technique, 'notes', notes,
    'type', type, 'length', length, 'tagNames', ${buildTagNamesSql("record")},
    'colors', json((
      SELECT json_group_array(json_object('brand', brand, 'code', code) ORDER BY sort_index)
      FROM colors WHERE record_id = records.id)),
    'nails', json((
      SELECT json_group_array(json_object('note', note) ORDER BY nails.id)
      FROM nails WHERE record_id = records.id AND note <> ''))) AS json
  FROM records WHERE id IN ${JSON_LIST_SQL}`;

/** Recomputes `search_text` of each record in `recordIds` from its stored values. */
export async function rebuildSearchText(transaction: Transaction, recordIds: readonly string[]): Promise<void> {
  for (const batchIds of chunk(recordIds, BATCH_SIZE)) {
    const records = await selectJsonRows<SearchableFields & { id: string }>(transaction, SEARCHABLE_FIELDS_SQL, [
      JSON.stringify(batchIds),
    ]);
    const searchTextsById = Object.fromEntries(records.map((record) => [record.id, buildSearchText(record)]));
    await transaction.execute(
      `UPDATE records SET search_text = entries.value FROM json_each(?) AS entries
       WHERE records.id = entries.key AND search_text <> entries.value`,
      [JSON.stringify(searchTextsById)],
    );
  }
}
