import { getStoredFileNames } from "@/domain/photo";
import { buildColor, buildPhoto, buildRecord } from "@/test/support/builders";
import { pressControl } from "@/test/support/controls";
import { readDrafts, readRecords } from "@/test/support/drafts";
import { addLibraryPhotos, saveAndReadRecord } from "@/test/support/editor-screen";
import { renderApp } from "@/test/support/render-app";
import { seedRecords } from "@/test/support/seed";
import { createTestAdapters } from "@/test/support/test-adapters";

const source = buildRecord({
  date: "2025-01-15",
  photos: [buildPhoto(), buildPhoto({ role: "before" }), buildPhoto({ role: "closeup" })],
  tagNames: ["Wedding", "Office"],
  colors: [buildColor()],
  wearRating: 5,
  price: 4500,
});

async function startWearAgain() {
  const adapters = await createTestAdapters();
  await seedRecords(adapters, [source]);
  const app = await renderApp({ adapters, initialUrl: `/record/${source.id}` });
  await pressControl("Wear Again");
  return app;
}

test("the new record has today's date, copies of the photos, the same tags and no wear rating", async () => {
  const app = await startWearAgain();
  const copy = await saveAndReadRecord(app.adapters);
  expect(copy).toMatchObject({
    date: "2025-03-10",
    photos: [{ role: "finished" }, { role: "before" }, { role: "closeup" }],
    tagNames: ["Wedding", "Office"],
    wearRating: null,
    price: null,
    sourceRecordId: source.id,
  });
  expect(app.getPathname()).toBe(`/record/${copy.id}`);
});

test("deleting the original leaves the new record's photos intact", async () => {
  const { adapters } = await startWearAgain();
  const copy = await saveAndReadRecord(adapters);
  await pressControl("Back");
  adapters.dialogs.queueAnswer(true);
  await pressControl("Delete manicure");
  expect(await readRecords(adapters)).toEqual([{ ...copy, sourceRecordId: null }]);
  const expectedFileNames = copy.photos.flatMap((photo) => getStoredFileNames(photo.fileName));
  expect(adapters.photoStorage.getFileNames()).toEqual(expectedFileNames.sort());
});

test("cancelling leaves no file and no draft behind", async () => {
  const { adapters } = await startWearAgain();
  const initialFileNames = adapters.photoStorage.getFileNames();
  await addLibraryPhotos(adapters);
  adapters.dialogs.queueAnswer(true);
  await pressControl("Cancel");
  expect(adapters.photoStorage.getFileNames()).toEqual(initialFileNames);
  expect(await readDrafts(adapters)).toEqual([]);
});
