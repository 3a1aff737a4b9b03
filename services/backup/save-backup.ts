import { strToU8 } from "fflate";
import type { Adapters } from "@/adapters/adapters";
import type { BackupWriter } from "@/adapters/backup-storage";
import { readJournalSnapshot } from "@/db/backup";
import {
  assertEntryCount,
  assertEntrySizes,
  BACKUP_FORMAT,
  BACKUP_VERSION,
  type BackupContent,
  type BackupCounts,
  type BackupSettings,
  type BackupTaskOptions,
  getBackupFileName,
  getPhotoEntryName,
  listBackupDocuments,
  listJournalPhotos,
  MANIFEST_NAME,
  type ManifestEntry,
} from "@/domain/backup-format";
import { isLowDiskSpaceError, UserError } from "@/domain/errors";
import { getStoredFileNames } from "@/domain/photo";
import { createZipWriter } from "@/services/backup/zip-writer";

type SaveAdapters = Pick<Adapters, "database" | "photoStorage" | "backupStorage" | "clock">;

export interface SavedBackup extends BackupCounts {
  fileName: string;
  createdAt: string;
  /** Photos whose full-size file was missing from photo storage. `photoCount` excludes them. */
  missingPhotoCount: number;
}

/**
 * Writes the journal to a new file in a directory that the user picks. Resolves to null when the picker is cancelled.
 * Deletes the file when it fails or `options.signal` aborts.
 */
export async function saveBackup(
  adapters: SaveAdapters,
  { defaultCurrency, reminderDelayDays }: BackupSettings,
  options: BackupTaskOptions,
): Promise<SavedBackup | null> {
  const currentTime = adapters.clock.getCurrentTime();
  const fileName = getBackupFileName(currentTime);
  const output = await adapters.backupStorage.createFile(fileName);
  if (!output) {
    return null;
  }
  try {
    options.onProgress({ step: "preparing", completedCount: 0, totalCount: 0 });
    // One operation holds the connection, so no write comes between its statements.
    const snapshot = await adapters.database.read(readJournalSnapshot);
    const createdAt = currentTime.toISOString();
    const content = { createdAt, settings: { defaultCurrency, reminderDelayDays }, ...snapshot };
    const photoCounts = await writeArchive(adapters, output, content, options);
    options.signal.throwIfAborted();
    await output.commit();
    return {
      fileName,
      createdAt,
      recordCount: content.records.length,
      ideaCount: content.ideas.length,
      ...photoCounts,
    };
  } catch (cause) {
    // A directory that has become unreachable also refuses the deletion. `cause` is the error to report.
    await output.discard().catch(() => undefined);
    throw isLowDiskSpaceError(cause)
      ? new UserError("There isn’t enough space in that folder. Free some up, or choose another one.", { cause })
      : cause;
  }
}

async function writeArchive(
  { photoStorage }: SaveAdapters,
  output: BackupWriter,
  content: BackupContent,
  { signal, onProgress }: BackupTaskOptions,
): Promise<Pick<SavedBackup, "photoCount" | "missingPhotoCount">> {
  const documents = listBackupDocuments(content);
  const photos = listJournalPhotos(content);
  // A photo has two files, and the manifest is one more entry.
  assertEntryCount(documents.length + photos.length * 2 + 1);

  const zip = createZipWriter(output);
  const entries: ManifestEntry[] = [];
  for (const { name, value } of documents) {
    signal.throwIfAborted();
    entries.push(await zip.addEntry(name, strToU8(JSON.stringify(value))));
  }
  assertEntrySizes(entries);

  let missingPhotoCount = 0;
  for (const [index, photo] of photos.entries()) {
    signal.throwIfAborted();
    onProgress({ step: "photos", completedCount: index, totalCount: photos.length });
    const fileNames = getStoredFileNames(photo.fileName).filter((fileName) => photoStorage.hasFile(fileName));
    for (const fileName of fileNames) {
      entries.push(await zip.addEntry(getPhotoEntryName(fileName), await photoStorage.readFile(fileName)));
    }
    if (!fileNames.includes(photo.fileName)) {
      missingPhotoCount += 1;
    }
  }
  assertEntrySizes(entries);

  onProgress({ step: "finishing", completedCount: 1, totalCount: 1 });
  const manifest = { format: BACKUP_FORMAT, version: BACKUP_VERSION, entries };
  await zip.addEntry(MANIFEST_NAME, strToU8(JSON.stringify(manifest)));
  await zip.finishArchive();
  return { photoCount: photos.length - missingPhotoCount, missingPhotoCount };
}
