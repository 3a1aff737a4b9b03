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
  const unreferencedFileNames = await adapters.database
    .read((transaction) => listUnreferencedFileNames(transaction, [...fileNames]))
    .catch(() => []);
  await deletePhotoFiles(adapters, unreferencedFileNames);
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
  const files = await adapters.photoStorage.listFiles();
  const fileNames = files
    .filter(({ modifiedAt }) => modifiedAt >= firstLaunchTime.getTime() && modifiedAt < cutoffTime)
    .map((file) => getFullSizeFileName(file.fileName));
  await releasePhotoFiles(adapters, new Set(fileNames));
}
