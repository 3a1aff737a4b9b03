import type { Adapters } from "@/adapters/adapters";
import { listRecordDrafts } from "@/db/drafts";
import { listRecordsById } from "@/db/record-queries";
import type { IdeaFields } from "@/domain/idea";
import { createBlankIdeaDraft, type IdeaDraft } from "@/domain/idea-draft";
import type { ManicureRecord } from "@/domain/record";
import { createRecordDraft, type RecordDraft, type RecordDraftFields } from "@/domain/record-draft";
import { persistDraft } from "@/services/drafts";
import { openIdeaDraft } from "@/services/idea-drafts";
import { type EditorTarget, openRecordDraft } from "@/services/open-record-draft";
import { buildRecord } from "@/test/support/builders";
import { seedPhotoFiles } from "@/test/support/seed";

function changeDraft(draft: RecordDraft, changes: Partial<RecordDraftFields>): RecordDraft {
  return { ...draft, fields: { ...draft.fields, ...changes } };
}

/** Returns a draft of `initialRecord`, by default a blank new record dated 2025-03-10, with `changes` applied. */
export function buildDraft(
  changes: Partial<RecordDraftFields> = {},
  origin: RecordDraft["origin"] = "new",
  initialRecord = buildRecord({ date: "2025-03-10", photos: [] }),
): RecordDraft {
  return changeDraft(createRecordDraft(origin, initialRecord, "."), changes);
}

/** Opens `target` as the editor does, applies `changes` and stores the draft with its photo files. */
export async function seedDraft(
  adapters: Adapters,
  target: EditorTarget,
  changes: Partial<RecordDraftFields> = {},
): Promise<RecordDraft> {
  return storeRecordDraft(adapters, (await openRecordDraft(adapters, target, "USD"))!.draft, changes);
}

/** Applies `changes` to `openedDraft`, and stores the result with its photo files. */
export async function storeRecordDraft(
  adapters: Adapters,
  openedDraft: RecordDraft,
  changes: Partial<RecordDraftFields>,
): Promise<RecordDraft> {
  const draft = changeDraft(openedDraft, changes);
  const { photos } = draft.fields;
  await seedPhotoFiles(adapters, photos);
  await persistDraft(adapters, { id: draft.initialRecord.id, kind: "record", content: draft, photos });
  return draft;
}

/** Opens the stored or new idea `ideaId`, applies `changes` and stores the draft with its photo files. */
export async function seedIdeaDraft(
  adapters: Adapters,
  ideaId: string,
  changes: Partial<IdeaFields>,
): Promise<IdeaDraft> {
  const opened = await adapters.database.read((transaction) => openIdeaDraft(transaction, ideaId));
  const initialDraft = opened?.draft ?? createBlankIdeaDraft(ideaId);
  const draft = { ...initialDraft, fields: { ...initialDraft.fields, ...changes } };
  const { photos } = draft.fields;
  await seedPhotoFiles(adapters, photos);
  await persistDraft(adapters, { id: ideaId, kind: "idea", content: draft, photos });
  return draft;
}

/** Stores two drafts of `target`. Both are opened first, because opening it again would continue the stored one. */
export async function seedDraftPair(adapters: Adapters, target: EditorTarget): Promise<RecordDraft[]> {
  const openedDrafts = await Promise.all([0, 1].map(() => openRecordDraft(adapters, target, "USD")));
  const drafts = openedDrafts.map((openedDraft) => openedDraft!.draft);
  await Promise.all(drafts.map((draft) => storeRecordDraft(adapters, draft, {})));
  return drafts;
}

export function readDrafts({ database }: Pick<Adapters, "database">): Promise<RecordDraft[]> {
  return database.read(listRecordDrafts);
}

/** Returns every stored record, the newest date first. */
export function readRecords({ database }: Pick<Adapters, "database">): Promise<ManicureRecord[]> {
  return database.read(async (transaction) => {
    const rows = await transaction.execute<{ id: string }>("SELECT id FROM records");
    const records = await listRecordsById(
      transaction,
      rows.map((row) => row.id),
    );
    return records.sort((first, second) => second.date.localeCompare(first.date));
  });
}

/** Makes the next journal write fail after its statements ran, so that the transaction rolls back. */
export function failNextWrite({ database }: Pick<Adapters, "database">, message = "disk I/O error"): void {
  const { write } = database;
  jest.spyOn(database, "write").mockImplementationOnce((operation) =>
    write(async (transaction) => {
      await operation(transaction);
      throw new Error(message);
    }),
  );
}
