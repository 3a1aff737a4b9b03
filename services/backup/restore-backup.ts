import type { Adapters } from "@/adapters/adapters";
import { insertJournal, readJournalKeys } from "@/db/backup";
import { listPendingReminders } from "@/db/reminders";
import type { BackupCounts, BackupSettings, BackupTaskOptions } from "@/domain/backup-format";
import { isJournalEmpty, planRestore, renamePhotoFiles } from "@/domain/restore-plan";
import { extractPhotos } from "@/services/backup/extract-photos";
import { type BackupArchive, openArchive } from "@/services/backup/open-archive";
import { reconcileReminders } from "@/services/reminders";

type RestoreAdapters = Pick<
  Adapters,
  "database" | "photoStorage" | "backupStorage" | "clock" | "generateId" | "reminderScheduler" | "reminderRegistry"
>;

/** The counts are of what the restore added. */
export interface RestoredBackup extends BackupCounts {
  /** When the backup was saved. */
  createdAt: string;
  /** Records and ideas that the journal already had. */
  existingCount: number;
  missingPhotoCount: number;
  /** The settings to apply. Null unless the journal was empty. */
  settings: BackupSettings | null;
}

/**
 * Adds to the journal what it lacks from a file that the user picks. Resolves to null when the picker is cancelled.
 * Leaves the database and photo storage unchanged when it fails or `options.signal` aborts.
 */
export async function restoreBackup(
  adapters: RestoreAdapters,
  options: BackupTaskOptions,
): Promise<RestoredBackup | null> {
  const file = await adapters.backupStorage.pickFile();
  if (!file) {
    return null;
  }
  try {
    options.onProgress({ step: "preparing", completedCount: 0, totalCount: 0 });
    const result = await restoreArchive(adapters, await openArchive(file, options.signal), options);
    // The restore is committed, and the next launch repeats a reconciliation that fails.
    await scheduleRestoredReminders(adapters, result).catch(() => undefined);
    return result;
  } finally {
    // The system clears a temporary copy that could not be deleted.
    await file.close().catch(() => undefined);
  }
}

/** A new phone has not granted the notification permission yet, and without it each reminder would be dropped. */
async function scheduleRestoredReminders(adapters: RestoreAdapters, { recordCount }: BackupCounts): Promise<void> {
  const { database, clock, reminderScheduler } = adapters;
  const reminders = await database.read((transaction) => listPendingReminders(transaction, clock.getCurrentTime()));
  if (recordCount > 0 && reminders.length > 0) {
    await reminderScheduler.permission();
    await reconcileReminders(adapters);
  }
}

async function restoreArchive(
  adapters: RestoreAdapters,
  archive: BackupArchive,
  { signal, onProgress }: BackupTaskOptions,
): Promise<RestoredBackup> {
  const { database, photoStorage } = adapters;
  const { content } = archive;
  const keys = await database.read(readJournalKeys);
  const additions = planRestore(content, keys, adapters.generateId);
  const recordCount = additions.records.length;
  const ideaCount = additions.ideas.length;

  // The rows are committed last. If the process ends before that, `deleteOrphanedFiles` removes these files.
  const createdFileNames: string[] = [];
  try {
    const { newFileNames, ...photoCounts } = await extractPhotos(adapters, {
      archive,
      keys,
      additions,
      signal,
      onProgress,
      onFileCreate: (fileName) => createdFileNames.push(fileName),
    });
    await database.write(async (transaction) => {
      await insertJournal(transaction, renamePhotoFiles(additions, newFileNames), (completedCount) => {
        signal.throwIfAborted();
        onProgress({ step: "finishing", completedCount, totalCount: recordCount });
      });
      signal.throwIfAborted();
    });
    return {
      ...photoCounts,
      recordCount,
      ideaCount,
      createdAt: content.createdAt,
      existingCount: content.records.length + content.ideas.length - recordCount - ideaCount,
      settings: isJournalEmpty(keys) ? content.settings : null,
    };
  } catch (error) {
    await Promise.allSettled(createdFileNames.map((fileName) => photoStorage.deleteFile(fileName)));
    throw error;
  }
}
