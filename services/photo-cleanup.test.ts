import { addHours } from "date-fns/addHours";
import { persistDraft } from "@/services/drafts";
import { deleteOrphanedFiles } from "@/services/photo-cleanup";
import { buildPhoto, buildRecord } from "@/test/support/builders";
import { seedPhotoFiles, seedRecords } from "@/test/support/seed";
import { createTestAdapters } from "@/test/support/test-adapters";
import { DEFAULT_TIME } from "@/test/support/test-clock";

const photo = buildPhoto({ id: "photo" });
const PHOTO_FILE_NAMES = ["photo.jpg", "thumbnail-photo.jpg"];
let adapters;

beforeEach(async () => {
  adapters = await createTestAdapters();
  await deleteOrphanedFiles(adapters);
  await seedPhotoFiles(adapters, [photo]);
});

async function cleanUpAfterHours(hourCount) {
  adapters.clock.setCurrentTime(addHours(DEFAULT_TIME, hourCount));
  await deleteOrphanedFiles(adapters);
  return adapters.photoStorage.getFileNames();
}

test("unreferenced files older than a day are deleted", async () => {
  expect(await cleanUpAfterHours(25)).toEqual([]);
});

test("unreferenced files younger than a day are kept", async () => {
  expect(await cleanUpAfterHours(23)).toEqual(PHOTO_FILE_NAMES);
});

test("the files of a record are kept", async () => {
  await seedRecords(adapters, [buildRecord({ photos: [photo] })]);
  expect(await cleanUpAfterHours(25)).toEqual(PHOTO_FILE_NAMES);
});

test("the files of a draft are kept", async () => {
  await persistDraft(adapters, { id: "draft", kind: "record", content: {}, photos: [photo] });
  expect(await cleanUpAfterHours(25)).toEqual(PHOTO_FILE_NAMES);
});

test("no file is deleted when the references cannot be read", async () => {
  jest.spyOn(adapters.database, "read").mockRejectedValue(new Error("disk I/O error"));
  expect(await cleanUpAfterHours(25)).toEqual(PHOTO_FILE_NAMES);
});

test("the files of a lost database are kept at every later launch", async () => {
  adapters = await createTestAdapters({ photoStorage: adapters.photoStorage });
  await cleanUpAfterHours(25);
  expect(await cleanUpAfterHours(1000)).toEqual(PHOTO_FILE_NAMES);
});

test("the modification time of a referenced file is not read", async () => {
  await seedRecords(adapters, [buildRecord({ photos: [photo] })]);
  const getModifiedTime = jest.spyOn(adapters.photoStorage, "getModifiedTime");
  await cleanUpAfterHours(25);
  expect(getModifiedTime).not.toHaveBeenCalled();
});
