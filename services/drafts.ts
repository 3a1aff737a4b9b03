import type { Adapters } from "@/adapters/adapters";
import { type DraftRow, upsertDraft } from "@/db/drafts";
import { listFileNamesOfOwner } from "@/db/photos";
import { commitAndReleasePhotos } from "@/services/commit-with-photos";
import { releasePhotoFiles } from "@/services/photo-cleanup";

/** Stores `draft`, and deletes the files that only its previous version used. */
export async function persistDraft(
  adapters: Pick<Adapters, "database" | "photoStorage" | "clock">,
  draft: Omit<DraftRow, "updatedAt">,
): Promise<void> {
  const updatedAt = adapters.clock.getCurrentTime().toISOString();
  const removedFileNames = await adapters.database.writeDraft(async (transaction) => {
    const fileNames = await listFileNamesOfOwner(transaction, draft.id);
    await upsertDraft(transaction, { ...draft, updatedAt });
    return fileNames;
  });
  draft.photos.forEach((photo) => removedFileNames.delete(photo.fileName));
  if (removedFileNames.size > 0) {
    await releasePhotoFiles(adapters, removedFileNames);
  }
}

/** Deletes the draft and the files that only it used. The stored record or idea does not change. */
export function discardDraft(adapters: Pick<Adapters, "database" | "photoStorage">, draftId: string): Promise<void> {
  return commitAndReleasePhotos(adapters, draftId, () => Promise.resolve());
}
