import { upsertIdea } from "@/db/ideas";
import { deleteRecord } from "@/services/delete-record";
import { discardDraft } from "@/services/drafts";
import { openRecordDraft } from "@/services/open-record-draft";
import { saveRecord } from "@/services/save-record";
import { buildIdea, buildPhoto, buildRecord } from "@/test/support/builders";
import { readDrafts, readRecords, seedDraft, seedDraftPair } from "@/test/support/drafts";
import { seedRecords } from "@/test/support/seed";
import { createTestAdapters } from "@/test/support/test-adapters";

const record = buildRecord();
let adapters;
let recordFileNames;
beforeEach(async () => {
  adapters = await createTestAdapters();
  await seedRecords(adapters, [record]);
  recordFileNames = adapters.photoStorage.getFileNames();
});

describe("persistDraft", () => {
  test("changes neither the saved record nor its files", async () => {
    await seedDraft(adapters, { recordId: record.id }, { notes: "Unsaved", photos: [] });
    expect(await readRecords(adapters)).toEqual([record]);
    expect(adapters.photoStorage.getFileNames()).toEqual(recordFileNames);
  });

  test("deletes the files of a photo that was added and then removed", async () => {
    const draft = await seedDraft(adapters, {}, { photos: [buildPhoto()] });
    await seedDraft(adapters, { draftId: draft.initialRecord.id }, { photos: [] });
    expect(adapters.photoStorage.getFileNames()).toEqual(recordFileNames);
  });
});

describe("discardDraft", () => {
  test("deletes the draft and only the files that it added", async () => {
    await seedDraft(adapters, { recordId: record.id }, { photos: [...record.photos, buildPhoto()] });
    await discardDraft(adapters, record.id);
    expect(await readDrafts(adapters)).toEqual([]);
    expect(adapters.photoStorage.getFileNames()).toEqual(recordFileNames);
  });

  test("deletes the files that it kept of a deleted source", async () => {
    const draft = await seedDraft(adapters, { sourceRecordId: record.id });
    await deleteRecord(adapters, record.id);
    await discardDraft(adapters, draft.initialRecord.id);
    expect(adapters.photoStorage.getFileNames()).toEqual([]);
  });
});

describe("openRecordDraft", () => {
  test("a new record has the current date and the default currency", async () => {
    adapters.clock.setCurrentTime(new Date(2025, 2, 11, 0, 1));
    const opened = await openRecordDraft(adapters, {}, "EUR");
    expect(opened?.draft.fields).toMatchObject({ date: "2025-03-11", currency: "EUR" });
  });

  test("a record with a stored draft continues it", async () => {
    const draft = await seedDraft(adapters, { recordId: record.id }, { notes: "Unsaved" });
    expect(await openRecordDraft(adapters, { recordId: record.id }, "USD")).toEqual({ draft, isRestored: true });
  });

  test.each(["recordId", "draftId", "sourceRecordId", "ideaId"])("an unknown %s gives null", async (parameter) => {
    expect(await openRecordDraft(adapters, { [parameter]: "unknown" }, "USD")).toBeNull();
  });

  test("an idea that is already done gives null", async () => {
    const idea = buildIdea({ status: "done", recordId: record.id });
    await adapters.database.write((transaction) => upsertIdea(transaction, idea));
    expect(await openRecordDraft(adapters, { ideaId: idea.id }, "USD")).toBeNull();
  });
});

test("two drafts of a deleted source save to separate files", async () => {
  const drafts = await seedDraftPair(adapters, { sourceRecordId: record.id });
  await deleteRecord(adapters, record.id);
  for (const draft of drafts) {
    await saveRecord(adapters, draft);
  }
  expect(adapters.photoStorage.getFileNames()).toHaveLength(4);
});

describe("a prefilled draft is continued, so that saving cannot create two records", () => {
  test.each([
    ["Wear Again", { sourceRecordId: record.id }],
    ["Mark as done", { ideaId: "idea" }],
  ])("by %s", async (_, target) => {
    await adapters.database.write((transaction) => upsertIdea(transaction, buildIdea({ id: "idea" })));
    const draft = await seedDraft(adapters, target, { technique: "Typed" });
    expect(await openRecordDraft(adapters, target, "USD")).toEqual({ draft, isRestored: true });
  });
});
