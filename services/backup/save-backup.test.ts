import { BACKUP_LIMITS } from "@/domain/backup-format";
import { saveBackup } from "@/services/backup/save-backup";
import { BACKUP_SETTINGS, buildAbortingOptions, buildTaskOptions, createJournal } from "@/test/support/backup";
import { buildIdea, buildPhoto, buildRecord } from "@/test/support/builders";

function createSmallJournal() {
  const photos = [buildPhoto({ id: "a" }), buildPhoto({ id: "b" })];
  return createJournal({ records: [buildRecord({ photos })], ideas: [buildIdea()] });
}

const runBackup = (adapters, options = buildTaskOptions()) => saveBackup(adapters, BACKUP_SETTINGS, options);

test("the file is named after the local date and time", async () => {
  const adapters = await createSmallJournal();
  await runBackup(adapters);
  expect([...adapters.backupStorage.files.keys()]).toEqual(["topcoat-backup-2025-03-10-120000.zip"]);
});

test("a photo whose file is missing is counted, and the rest is saved", async () => {
  const adapters = await createSmallJournal();
  await adapters.photoStorage.deleteFile("a.jpg");
  expect(await runBackup(adapters)).toMatchObject({
    recordCount: 1,
    ideaCount: 1,
    photoCount: 1,
    missingPhotoCount: 1,
  });
});

test("each photo file is written before the next one is read", async () => {
  const adapters = await createSmallJournal();
  await adapters.photoStorage.writeFile("a.jpg", new Uint8Array(100_000));
  adapters.backupStorage.setAvailableBytes(50_000);
  const readFile = jest.spyOn(adapters.photoStorage, "readFile");
  await runBackup(adapters).catch(() => undefined);
  expect(readFile.mock.calls).toEqual([["a.jpg"]]);
});

test.each(["preparing", "photos", "finishing"])("cancelling at the %s step leaves no file", async (step) => {
  const adapters = await createSmallJournal();
  await expect(runBackup(adapters, buildAbortingOptions(step))).rejects.toMatchObject({ name: "AbortError" });
  expect(adapters.backupStorage.files.size).toBe(0);
});

test("a full destination is named as the cause and leaves no file", async () => {
  const adapters = await createSmallJournal();
  adapters.backupStorage.setAvailableBytes(500);
  await expect(runBackup(adapters)).rejects.toThrow("There isn’t enough space in that folder.");
  expect(adapters.backupStorage.files.size).toBe(0);
});

test.each([
  ["entryCount", 7, "too-many-entries"],
  ["entryBytes", 500, "entry-too-large"],
  ["documentBytes", 500, "documents-too-large"],
] as const)("a journal past the %s limit is refused before any photo is read", async (limit, value, reason) => {
  const adapters = await createSmallJournal();
  const readFile = jest.spyOn(adapters.photoStorage, "readFile");
  jest.replaceProperty(BACKUP_LIMITS as Record<string, number>, limit, value);

  await expect(runBackup(adapters)).rejects.toMatchObject({ reason });

  expect(readFile).not.toHaveBeenCalled();
  expect(adapters.backupStorage.files.size).toBe(0);
});
