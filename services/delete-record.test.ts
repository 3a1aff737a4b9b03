import { deleteRecord } from "@/services/delete-record";
import { buildPhoto, buildRecord } from "@/test/support/builders";
import { failNextWrite, readDrafts, readRecords, seedDraft } from "@/test/support/drafts";
import { seedRecords } from "@/test/support/seed";
import { createTestAdapters } from "@/test/support/test-adapters";

const record = buildRecord();
let adapters;
beforeEach(async () => {
  adapters = await createTestAdapters();
  await seedRecords(adapters, [record]);
});

test("deletes the record and its files", async () => {
  await deleteRecord(adapters, record.id);
  expect(await readRecords(adapters)).toEqual([]);
  expect(adapters.photoStorage.getFileNames()).toEqual([]);
});

test("deletes the record's unsaved edit with its files", async () => {
  await seedDraft(adapters, { recordId: record.id }, { photos: [buildPhoto()] });
  await deleteRecord(adapters, record.id);
  expect(await readDrafts(adapters)).toEqual([]);
  expect(adapters.photoStorage.getFileNames()).toEqual([]);
});

test("clears the link on a copy", async () => {
  await seedRecords(adapters, [buildRecord({ sourceRecordId: record.id })]);
  await deleteRecord(adapters, record.id);
  expect(await readRecords(adapters)).toMatchObject([{ sourceRecordId: null }]);
});

test("cancels the reminder", async () => {
  const cancel = jest.spyOn(adapters.reminderScheduler, "cancel");
  await deleteRecord(adapters, record.id);
  expect(cancel).toHaveBeenCalledWith(record.id);
});

test("keeps the record and its files after a failed write", async () => {
  failNextWrite(adapters);
  await expect(deleteRecord(adapters, record.id)).rejects.toThrow("disk I/O error");
  expect(await readRecords(adapters)).toEqual([record]);
  expect(adapters.photoStorage.getFileNames()).toHaveLength(2);
});
