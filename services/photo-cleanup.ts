import { millisecondsInDay } from "date-fns/constants";
import type { Adapters } from "@/adapters/adapters";
import { resolveFirstLaunchTime } from "@/db/installation";
import { listUnreferencedFileNames } from "@/db/photos";
import { getFullSizeFileName, getStoredFileNames } from "@/domain/photo";

/** Deletes each photo's full-size file and thumbnail. Never rejects: `deleteOrphanedFiles` retries what remains. */
export async function deletePhotoFiles(
  { photoStorage }: Pick<Adapters, "photoStorage">,
  fileNames: Iterable<string>,
): Promise<void> {
  const storedFileNames = [...fileNames].flatMap(getStoredFileNames);
  await Promise.allSettled(storedFileNames.map((fileName) => photoStorage.deleteFile(fileName)));
}

/** Deletes the files of those of `fileNames` that no photo row and no draft references. Never rejects. */
export async function releasePhotoFiles(
  adapters: Pick<Adapters, "database" | "photoStorage">,
  fileNames: Iterable<string>,
): Promise<void> {
  await deletePhotoFiles(adapters, await findUnreferencedFiles(adapters, fileNames));
}

/** Returns no name when the references cannot be read. */
function findUnreferencedFiles(
  { database }: Pick<Adapters, "database">,
  fileNames: Iterable<string>,
): Promise<Iterable<string>> {
  return database.read((transaction) => listUnreferencedFileNames(transaction, [...fileNames])).catch(() => []);
}

/**
 * Deletes the files that an interrupted operation left. Keeps a file under a day old, which can belong to a running
 * operation, and a file from before the first launch with this database, which belongs to a database that was lost.
 */
export async function deleteOrphanedFiles(
  adapters: Pick<Adapters, "database" | "photoStorage" | "clock">,
): Promise<void> {
  const currentTime = adapters.clock.getCurrentTime();
  const firstLaunchTime = await adapters.database.writeDraft((transaction) =>
    resolveFirstLaunchTime(transaction, currentTime),
  );
  const cutoffTime = currentTime.getTime() - millisecondsInDay;
  const fileNames = new Set((await adapters.photoStorage.listFileNames()).map(getFullSizeFileName));
  const unreferencedFileNames = await findUnreferencedFiles(adapters, fileNames);

  // Each time is a synchronous native call, so only those of unreferenced files are read.
  function isExpired(storedFileName: string): boolean {
    const modifiedTime = adapters.photoStorage.getModifiedTime(storedFileName);
    return modifiedTime !== null && modifiedTime >= firstLaunchTime.getTime() && modifiedTime < cutoffTime;
  }

  await deletePhotoFiles(
    adapters,
    [...unreferencedFileNames].filter((fileName) => getStoredFileNames(fileName).some(isExpired)),
  );
}
