import type { Transaction } from "@/adapters/database";
import { getIdea } from "@/db/ideas";
import { listRecordSummaries, type RecordSummary } from "@/db/journal";
import { getRecord } from "@/db/record-queries";
import type { Idea } from "@/domain/idea";
import type { ManicureRecord } from "@/domain/record";

export interface RecordDetail {
  record: ManicureRecord;
  sourceRecord: RecordSummary | null;
  idea: Idea | null;
}

/** Returns the record with the record and the idea that it came from, or null when `recordId` does not exist. */
export async function getRecordDetail(transaction: Transaction, recordId: string): Promise<RecordDetail | null> {
  const record = await getRecord(transaction, recordId);
  if (record === null) {
    return null;
  }
  const { sourceRecordId, fromIdeaId } = record;
  const [sourceRecord = null] = sourceRecordId === null ? [] : await listRecordSummaries(transaction, [sourceRecordId]);
  const idea = fromIdeaId === null ? null : await getIdea(transaction, fromIdeaId);
  return { record, sourceRecord, idea };
}
