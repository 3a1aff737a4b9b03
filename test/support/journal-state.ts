import { readJournalSnapshot } from "@/db/backup";
import { listDrafts } from "@/db/drafts";
import { listJournalPhotos } from "@/domain/backup-format";
import type { IdeaDraft } from "@/domain/idea-draft";
import { getStoredFileNames, type Photo } from "@/domain/photo";
import type { RecordDraft } from "@/domain/record-draft";
import type { TestAdapters } from "@/test/support/test-adapters";

/**
 * Returns everything that the user has stored, and the files that none of it references. Each photo has the content
 * of its two files in place of its file name, which differs between attempts. Rejects when a file is missing.
 */
export async function readJournalState({ database, photoStorage }: TestAdapters) {
  const { recordDrafts, ideaDrafts, ...rows } = await database.read(async (transaction) => ({
    ...(await readJournalSnapshot(transaction)),
    recordDrafts: await listDrafts<RecordDraft>(transaction, "record"),
    ideaDrafts: await listDrafts<IdeaDraft>(transaction, "idea"),
    searchTexts: await transaction.execute<{ id: string; text: string }>(
      "SELECT id, search_text AS text FROM records ORDER BY id",
    ),
    foreignKeyViolations: await transaction.execute("PRAGMA foreign_key_check"),
  }));

  async function readPhoto({ fileName, ...photo }: Photo) {
    const files = await Promise.all(getStoredFileNames(fileName).map((name) => photoStorage.readFile(name)));
    return { ...photo, contents: files.map((bytes) => Buffer.from(bytes).toString()) };
  }

  async function readPhotos<Owner extends { photos: Photo[] }>({ photos, ...owner }: Owner) {
    return { ...owner, photos: await Promise.all(photos.map(readPhoto)) };
  }

  async function readDraftPhotos<Draft extends RecordDraft | IdeaDraft>({ fields, ...draft }: Draft) {
    return { ...draft, fields: await readPhotos<Draft["fields"]>(fields) };
  }

  const draftPhotos = [...recordDrafts, ...ideaDrafts].flatMap((draft) => draft.fields.photos);
  const usedNames = [...listJournalPhotos(rows), ...draftPhotos].flatMap((photo) => getStoredFileNames(photo.fileName));
  return {
    ...rows,
    records: await Promise.all(rows.records.map(readPhotos)),
    ideas: await Promise.all(rows.ideas.map(readPhotos)),
    recordDrafts: await Promise.all(recordDrafts.map(readDraftPhotos)),
    ideaDrafts: await Promise.all(ideaDrafts.map(readDraftPhotos)),
    orphanedFileNames: photoStorage.getFileNames().filter((fileName) => !usedNames.includes(fileName)),
  };
}
