import type { Adapters } from "@/adapters/adapters";
import type { Transaction } from "@/adapters/database";
import { completeIdea } from "@/db/ideas";
import { getRecord } from "@/db/record-queries";
import { upsertRecord } from "@/db/records";
import { formatCalendarDate } from "@/domain/calendar-date";
import type { ManicureRecord, RecordFields } from "@/domain/record";
import {
  pickChangedFields,
  type RecordDraft,
  type RecordFieldErrors,
  validateRecordDraft,
} from "@/domain/record-draft";
import { cancelReminder } from "@/services/cancel-reminder";
import { commitWithPhotos } from "@/services/commit-with-photos";

type SaveAdapters = Pick<
  Adapters,
  "database" | "photoStorage" | "reminderScheduler" | "clock" | "locale" | "generateId"
>;

/**
 * Validates and saves `draft` under the id of its initial record, so saving it twice creates one record.
 * Resolves to the field errors, or to null once the record is saved.
 */
export async function saveRecord(adapters: SaveAdapters, draft: RecordDraft): Promise<RecordFieldErrors | null> {
  const currentTime = adapters.clock.getCurrentTime();
  const { fields, errors } = validateRecordDraft(draft, {
    currentDate: formatCalendarDate(currentTime),
    decimalSeparator: adapters.locale.decimalSeparator,
  });
  if (errors) {
    return errors;
  }

  const { initialRecord } = draft;
  const savedAt = currentTime.toISOString();
  await commitWithPhotos(adapters, { id: initialRecord.id, photos: fields.photos }, async (transaction, photos) => {
    const baseRecord =
      (await getRecord(transaction, initialRecord.id)) ?? (await prepareNewRecord(transaction, initialRecord, savedAt));
    // A field that the user did not change keeps its stored value, which can be newer than the draft.
    const record = { ...baseRecord, ...pickChangedFields<RecordFields>(fields, initialRecord), photos };
    const ratingReminderAt = record.wearRating === null ? record.ratingReminderAt : null;
    await upsertRecord(transaction, { ...record, ratingReminderAt, updatedAt: savedAt });
  });

  if (fields.wearRating !== null && initialRecord.imported) {
    cancelReminder(adapters, initialRecord.id);
  }
  return null;
}

/** Completes the record's idea, and drops a link whose target was deleted after the draft was started. */
async function prepareNewRecord(
  transaction: Transaction,
  record: ManicureRecord,
  createdAt: string,
): Promise<ManicureRecord> {
  const { sourceRecordId, fromIdeaId } = record;
  const hasSource = sourceRecordId !== null && (await getRecord(transaction, sourceRecordId)) !== null;
  const hasIdea = fromIdeaId !== null && (await completeIdea(transaction, fromIdeaId, record.id));
  return {
    ...record,
    createdAt,
    sourceRecordId: hasSource ? sourceRecordId : null,
    fromIdeaId: hasIdea ? fromIdeaId : null,
  };
}
