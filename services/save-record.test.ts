import { getIdea, upsertIdea } from "@/db/ideas";
import { listNames } from "@/db/names";
import { LowDiskSpaceError } from "@/domain/errors";
import { getStoredFileNames } from "@/domain/photo";
import { deleteRecord } from "@/services/delete-record";
import { saveRecord } from "@/services/save-record";
import { rateRecord, setFavorite } from "@/services/update-record";
import { buildColor, buildIdea, buildPhoto, buildRecord } from "@/test/support/builders";
import { failNextWrite, readDrafts, readRecords, seedDraft } from "@/test/support/drafts";
import { seedPhotoFiles, seedRecords } from "@/test/support/seed";
import { createTestAdapters } from "@/test/support/test-adapters";

let adapters;
beforeEach(async () => {
  adapters = await createTestAdapters();
});

async function seedRecord(fields = {}) {
  const record = buildRecord(fields);
  await seedRecords(adapters, [record]);
  return record;
}

describe("a new record", () => {
  const seedNewDraft = (changes = {}) => seedDraft(adapters, {}, { photos: [buildPhoto()], ...changes });

  test("is stored with the draft's fields", async () => {
    const changes = { salonName: "Studio Iris", tagNames: ["Work"], colors: [buildColor()], wearRating: 4 };
    await saveRecord(adapters, await seedNewDraft({ ...changes, priceText: "45.5" }));
    expect(await readRecords(adapters)).toMatchObject([{ ...changes, date: "2025-03-10", price: 4550 }]);
  });

  test("replaces its draft", async () => {
    await saveRecord(adapters, await seedNewDraft());
    expect(await readDrafts(adapters)).toEqual([]);
  });

  test("is stored once when saved twice at the same time", async () => {
    const draft = await seedNewDraft();
    await Promise.all([saveRecord(adapters, draft), saveRecord(adapters, draft)]);
    expect(await readRecords(adapters)).toHaveLength(1);
  });

  test("is not stored when it is invalid", async () => {
    const errors = await saveRecord(adapters, await seedNewDraft({ photos: [] }));
    expect(errors).toEqual({ photos: "Add a photo or a color" });
    expect(await readRecords(adapters)).toEqual([]);
  });

  test("joins the salon whose name differs only in case", async () => {
    await seedRecord({ salonName: "Café" });
    await saveRecord(adapters, await seedNewDraft({ salonName: " CAFÉ " }));
    expect(await adapters.database.read((transaction) => listNames(transaction, "salons"))).toEqual(["Café"]);
  });

  test.each([
    ["full-size file", 0],
    ["thumbnail", 1],
  ])("is refused with the photo's position when its %s is missing", async (_, fileIndex) => {
    const photos = [buildPhoto(), buildPhoto()];
    const draft = await seedNewDraft({ photos });
    await adapters.photoStorage.deleteFile(getStoredFileNames(photos[1].fileName)[fileIndex]);
    await expect(saveRecord(adapters, draft)).rejects.toThrow("Photo 2 is no longer on this phone");
    expect([await readRecords(adapters), await readDrafts(adapters)]).toEqual([[], [draft]]);
  });

  test("keeps its draft and files after a failed write", async () => {
    const draft = await seedNewDraft();
    failNextWrite(adapters);
    await expect(saveRecord(adapters, draft)).rejects.toThrow("disk I/O error");
    expect(await readDrafts(adapters)).toEqual([draft]);
    expect(adapters.photoStorage.getFileNames()).toHaveLength(2);
  });
});

describe("an edit", () => {
  test("deletes the files of a removed photo", async () => {
    const keptPhoto = buildPhoto();
    const record = await seedRecord({ photos: [buildPhoto(), keptPhoto] });
    await saveRecord(adapters, await seedDraft(adapters, { recordId: record.id }, { photos: [keptPhoto] }));
    expect(adapters.photoStorage.getFileNames()).toEqual(getStoredFileNames(keptPhoto.fileName).sort());
  });

  test("keeps a stored photo whose file is missing, which a restore can bring back", async () => {
    const record = await seedRecord();
    const draft = await seedDraft(adapters, { recordId: record.id }, { notes: "Edited" });
    await adapters.photoStorage.deleteFile(record.photos[0].fileName);
    await saveRecord(adapters, draft);
    expect(await readRecords(adapters)).toMatchObject([{ notes: "Edited", photos: record.photos }]);
  });

  test("keeps a rating and a favorite mark that were set after the draft started", async () => {
    const record = await seedRecord();
    const draft = await seedDraft(adapters, { recordId: record.id }, { notes: "Edited" });
    await rateRecord(adapters, record.id, "designRating", 5);
    await setFavorite(adapters, record.id, true);
    await saveRecord(adapters, draft);
    expect(await readRecords(adapters)).toMatchObject([{ notes: "Edited", designRating: 5, favorite: true }]);
  });

  test("that sets the wear rating cancels the reminder", async () => {
    const record = await seedRecord({ imported: true, ratingReminderAt: "2025-03-24T12:00:00.000Z" });
    const cancel = jest.spyOn(adapters.reminderScheduler, "cancel");
    await saveRecord(adapters, await seedDraft(adapters, { recordId: record.id }, { wearRating: 3 }));
    expect(cancel).toHaveBeenCalledWith(record.id);
    expect(await readRecords(adapters)).toMatchObject([{ ratingReminderAt: null }]);
  });
});

describe("Wear Again", () => {
  let source;
  let draft;
  beforeEach(async () => {
    source = await seedRecord();
    draft = await seedDraft(adapters, { sourceRecordId: source.id });
  });

  test("copies each photo's content to a new file", async () => {
    await saveRecord(adapters, draft);
    const [copy] = await readRecords(adapters);
    const [copyName, sourceName] = [copy, source].map((record) => record.photos[0].fileName);
    expect(copyName).not.toBe(sourceName);
    expect(await adapters.photoStorage.readFile(copyName)).toEqual(await adapters.photoStorage.readFile(sourceName));
  });

  test("keeps the draft when the disk is low", async () => {
    adapters.photoStorage.setAvailableBytes(1024);
    await expect(saveRecord(adapters, draft)).rejects.toThrow(LowDiskSpaceError);
    expect(await readDrafts(adapters)).toEqual([draft]);
  });

  test("leaves no copy after a failed write", async () => {
    failNextWrite(adapters);
    await expect(saveRecord(adapters, draft)).rejects.toThrow("disk I/O error");
    expect(adapters.photoStorage.getFileNames()).toHaveLength(2);
  });

  test("keeps the photos, and drops the link, when the source was deleted meanwhile", async () => {
    await deleteRecord(adapters, source.id);
    await saveRecord(adapters, draft);
    const [copy] = await readRecords(adapters);
    expect(copy.sourceRecordId).toBeNull();
    expect(adapters.photoStorage.hasFile(copy.photos[0].fileName)).toBe(true);
  });

  test("keeps its copies when the draft is saved again after the source was deleted", async () => {
    await saveRecord(adapters, draft);
    await deleteRecord(adapters, source.id);
    await saveRecord(adapters, draft);
    const [copy] = await readRecords(adapters);
    expect(adapters.photoStorage.getFileNames()).toEqual(getStoredFileNames(copy.photos[0].fileName).sort());
  });

  test("names the cause when a source file is missing", async () => {
    await adapters.photoStorage.deleteFile(source.photos[0].fileName);
    await expect(saveRecord(adapters, draft)).rejects.toThrow("no longer on this phone");
  });
});

describe("a record from an idea", () => {
  const idea = buildIdea({ photos: [buildPhoto()] });
  let draft;
  beforeEach(async () => {
    await seedPhotoFiles(adapters, idea.photos);
    await adapters.database.write((transaction) => upsertIdea(transaction, idea));
    draft = await seedDraft(adapters, { ideaId: idea.id });
  });
  const readIdea = () => adapters.database.read((transaction) => getIdea(transaction, idea.id));

  test("links to the idea, which becomes done", async () => {
    await saveRecord(adapters, draft);
    expect(await readRecords(adapters)).toMatchObject([{ fromIdeaId: idea.id }]);
    expect(await readIdea()).toMatchObject({ status: "done", recordId: draft.initialRecord.id });
  });

  test("leaves the idea open after a failed write", async () => {
    failNextWrite(adapters);
    await expect(saveRecord(adapters, draft)).rejects.toThrow("disk I/O error");
    expect(await readIdea()).toEqual(idea);
  });

  test("reopens the idea when it is deleted", async () => {
    await saveRecord(adapters, draft);
    await deleteRecord(adapters, draft.initialRecord.id);
    expect(await readIdea()).toEqual(idea);
  });
});
