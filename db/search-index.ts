import chunk from "lodash-es/chunk";
import type { Transaction } from "@/adapters/database";
import { listRecordsById } from "@/db/record-queries";
import { buildSearchText } from "@/domain/search-text";

/** Bounds the memory in use, and the time for which one batch blocks the JavaScript thread. */
const BATCH_SIZE = 250;

/** Recomputes `search_text` of each record in `recordIds` from its stored values. */
export async function rebuildSearchText(transaction: Transaction, recordIds: readonly string[]): Promise<void> {
  for (const batchIds of chunk(recordIds, BATCH_SIZE)) {
    const records = await listRecordsById(transaction, batchIds);
    const searchTextsById = Object.fromEntries(records.map((record) => [record.id, buildSearchText(record)]));
    await transaction.execute(
      `UPDATE records SET search_text = entries.value FROM json_each(?) AS entries
       WHERE records.id = entries.key AND search_text <> entries.value`,
      [JSON.stringify(searchTextsById)],
    );
  }
}
