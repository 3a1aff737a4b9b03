import type { Adapters } from "@/adapters/adapters";
import type { DatabaseOperation, Transaction } from "@/adapters/database";
import { deleteDraft } from "@/db/drafts";
import { listFileNamesOfOtherOwners, listFileNamesOfOwner, readFileNamesByPhotoId } from "@/db/photos";
import { UserError } from "@/domain/errors";
import { getPhotoFileName, getStoredFileNames, getThumbnailFileName, type Photo } from "@/domain/photo";
import { assertDiskSpace } from "@/services/disk-space";
import { releasePhotoFiles } from "@/services/photo-cleanup";

/**
 * Runs `operation` and deletes the draft of the record or idea `ownerId` in one transaction. Then deletes the files
 * that the owner or its draft used and that nothing references anymore.
 */
export async function commitAndReleasePhotos(
  adapters: Pick<Adapters, "database" | "photoStorage">,
  ownerId: string,
  operation: DatabaseOperation<void>,
): Promise<void> {
  const previousFileNames = await adapters.database.write(async (transaction) => {
    const fileNames = await listFileNamesOfOwner(transaction, ownerId);
    await operation(transaction);
    await deleteDraft(transaction, ownerId);
    return fileNames;
  });
  await releasePhotoFiles(adapters, previousFileNames);
}

/**
 * Saves the record or idea `owner` through `writeRows`. A photo whose file belongs to another owner is first copied
 * to a new file, so no two owners share one.
 * Throws a `UserError` when the file of a new photo is missing. On failure the copies are deleted and the draft is kept.
 */
export async function commitWithPhotos(
  adapters: Pick<Adapters, "database" | "photoStorage" | "generateId">,
  owner: { id: string; photos: readonly Photo[] },
  writeRows: (transaction: Transaction, photos: Photo[]) => Promise<void>,
): Promise<void> {
  assertDiskSpace(adapters);
  await assertNewPhotoFiles(adapters, owner);
  const fileNames = owner.photos.map((photo) => photo.fileName);
  const sharedFileNames = await adapters.database.read((transaction) =>
    listFileNamesOfOtherOwners(transaction, owner.id, fileNames),
  );
  const copyFileNames = new Map([...sharedFileNames].map((name) => [name, getPhotoFileName(adapters.generateId())]));

  try {
    for (const [sourceFileName, targetFileName] of copyFileNames) {
      await adapters.photoStorage.copyFile(sourceFileName, targetFileName);
      await adapters.photoStorage.copyFile(getThumbnailFileName(sourceFileName), getThumbnailFileName(targetFileName));
    }
    await commitAndReleasePhotos(adapters, owner.id, async (transaction) => {
      // A stored photo keeps its file: after a first save of the same draft, the file in the draft can be deleted.
      const storedFileNames = await readFileNamesByPhotoId(transaction, owner.id);
      const photos = owner.photos.map((photo) => ({
        ...photo,
        fileName: storedFileNames.get(photo.id) ?? copyFileNames.get(photo.fileName) ?? photo.fileName,
      }));
      await writeRows(transaction, photos);
    });
  } finally {
    await releasePhotoFiles(adapters, copyFileNames.values());
  }
}

/** A stored photo is exempt: its missing file must not block an edit, and a restore can bring the file back. */
async function assertNewPhotoFiles(
  { database, photoStorage }: Pick<Adapters, "database" | "photoStorage">,
  owner: { id: string; photos: readonly Photo[] },
): Promise<void> {
  const storedFileNames = await database.read((transaction) => readFileNamesByPhotoId(transaction, owner.id));
  const missingIndex = owner.photos.findIndex(
    ({ id, fileName }) =>
      !storedFileNames.has(id) && !getStoredFileNames(fileName).every((name) => photoStorage.hasFile(name)),
  );
  if (missingIndex !== -1) {
    throw new UserError(`Photo ${missingIndex + 1} is no longer on this phone. Remove it, then save again.`);
  }
}
