import sumBy from "lodash-es/sumBy";
import type { Adapters } from "@/adapters/adapters";
import { listUnreferencedFileNames } from "@/db/photos";
import {
  type BackupTaskOptions,
  getPhotoEntryName,
  type JournalSnapshot,
  listJournalPhotos,
} from "@/domain/backup-format";
import { getPhotoFileName, getStoredFileNames, getThumbnailFileName, type Photo } from "@/domain/photo";
import type { JournalKeys } from "@/domain/restore-plan";
import type { BackupArchive } from "@/services/backup/open-archive";
import { readZipEntry } from "@/services/backup/zip-entry";
import { assertDiskSpace } from "@/services/disk-space";

interface ExtractionRequest extends BackupTaskOptions {
  archive: BackupArchive;
  keys: JournalKeys;
  /** The records and ideas that the restore adds. */
  additions: JournalSnapshot;
  /** Called before each file is written, so that the caller can delete it after a failure. */
  onFileCreate: (fileName: string) => void;
}

export interface ExtractionResult {
  /** Maps the file name of each added photo in the archive to its name in photo storage. */
  newFileNames: Map<string, string>;
  /** The number of full-size files written. */
  photoCount: number;
  /** The number of added photos whose full-size file the archive lacks. */
  missingPhotoCount: number;
}

/**
 * Verifies every photo in the archive, one file at a time. Writes the files of added photos, and the files that an
 * existing photo has lost. Never replaces a file.
 */
export async function extractPhotos(
  adapters: Pick<Adapters, "database" | "photoStorage" | "generateId">,
  { archive, keys, additions, onFileCreate, signal, onProgress }: ExtractionRequest,
): Promise<ExtractionResult> {
  const { database, photoStorage } = adapters;
  const addedFileNames = new Set(listJournalPhotos(additions).map((photo) => photo.fileName));
  const addedStoredNames = [...addedFileNames].flatMap(getStoredFileNames);
  assertDiskSpace(
    adapters,
    sumBy(addedStoredNames, (name) => archive.entries.get(getPhotoEntryName(name))?.size ?? 0),
  );
  const unreferencedNames = await database.read((transaction) =>
    listUnreferencedFileNames(transaction, [...addedFileNames]),
  );

  /** Returns null for a photo that the user has removed from an existing record or idea. */
  function chooseFileName({ id, fileName }: Photo): string | null {
    if (!addedFileNames.has(fileName)) {
      return keys.fileNamesByPhotoId.get(id) === fileName ? fileName : null;
    }
    const isAvailable =
      unreferencedNames.has(fileName) && !getStoredFileNames(fileName).some((name) => photoStorage.hasFile(name));
    return isAvailable ? fileName : getPhotoFileName(adapters.generateId());
  }

  /** Resolves to true when it wrote `targetName`. */
  async function extractFile(sourceName: string, targetName: string | null): Promise<boolean> {
    const entry = archive.entries.get(getPhotoEntryName(sourceName));
    const bytes = entry && (await readZipEntry(archive.file, entry));
    if (!bytes || targetName === null || photoStorage.hasFile(targetName)) {
      return false;
    }
    onFileCreate(targetName);
    await photoStorage.writeFile(targetName, bytes);
    return true;
  }

  const result: ExtractionResult = { newFileNames: new Map(), photoCount: 0, missingPhotoCount: 0 };
  const photos = listJournalPhotos(archive.content);
  for (const [index, photo] of photos.entries()) {
    signal.throwIfAborted();
    onProgress({ step: "photos", completedCount: index, totalCount: photos.length });
    const targetName = chooseFileName(photo);
    const isWritten = await extractFile(photo.fileName, targetName);
    await extractFile(getThumbnailFileName(photo.fileName), targetName && getThumbnailFileName(targetName));
    result.photoCount += Number(isWritten);
    if (targetName !== null && addedFileNames.has(photo.fileName)) {
      result.newFileNames.set(photo.fileName, targetName);
      result.missingPhotoCount += Number(!isWritten);
    }
  }
  return result;
}
