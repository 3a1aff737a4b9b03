import type { Adapters } from "@/adapters/adapters";
import { reopenIdeaOfRecord } from "@/db/ideas";
import { deleteRecordRow } from "@/db/records";
import { cancelReminder } from "@/services/cancel-reminder";
import { commitAndReleasePhotos } from "@/services/commit-with-photos";

/** Deletes the record with its draft and files, cancels its reminder, and reopens the idea that it came from. */
export async function deleteRecord(
  adapters: Pick<Adapters, "database" | "photoStorage" | "reminderScheduler">,
  recordId: string,
): Promise<void> {
  await commitAndReleasePhotos(adapters, recordId, async (transaction) => {
    await reopenIdeaOfRecord(transaction, recordId);
    await deleteRecordRow(transaction, recordId);
  });
  cancelReminder(adapters, recordId);
}
