import { crc32 } from "node:zlib";
import { strFromU8, strToU8, unzipSync, zipSync } from "fflate";
import { insertJournal, readJournalSnapshot } from "@/db/backup";
import { type BackupTaskOptions, type JournalSnapshot, listJournalPhotos } from "@/domain/backup-format";
import { restoreBackup } from "@/services/backup/restore-backup";
import { saveBackup } from "@/services/backup/save-backup";
import { seedPhotoFiles } from "@/test/support/seed";
import { createTestAdapters, type TestAdapters } from "@/test/support/test-adapters";

export const BACKUP_SETTINGS = { defaultCurrency: "EUR", reminderDelayDays: 21 };

export function buildTaskOptions(overrides: Partial<BackupTaskOptions> = {}): BackupTaskOptions {
  return { signal: new AbortController().signal, onProgress: () => undefined, ...overrides };
}

/** Returns options whose signal aborts when `step` first reports progress. */
export function buildAbortingOptions(step: string): BackupTaskOptions {
  const controller = new AbortController();
  return { signal: controller.signal, onProgress: (progress) => progress.step === step && controller.abort() };
}

/** Returns adapters whose database holds `content`, with the files of its photos. */
export async function createJournal(content: Partial<JournalSnapshot> = {}): Promise<TestAdapters> {
  const journal = { salonNames: [], tagNames: [], records: [], ideas: [], ...content };
  const adapters = await createTestAdapters();
  await seedPhotoFiles(adapters, listJournalPhotos(journal));
  await adapters.database.write((transaction) => insertJournal(transaction, journal, () => undefined));
  return adapters;
}

/** Returns the rows and the photo files. */
export async function readJournal({ database, photoStorage }: TestAdapters) {
  const files: Record<string, Uint8Array> = {};
  for (const fileName of photoStorage.getFileNames()) {
    files[fileName] = Uint8Array.from(await photoStorage.readFile(fileName));
  }
  return { ...(await database.read(readJournalSnapshot)), files };
}

export async function saveArchive(adapters: TestAdapters): Promise<Uint8Array> {
  const backup = await saveBackup(adapters, BACKUP_SETTINGS, buildTaskOptions());
  return adapters.backupStorage.files.get(backup!.fileName)!;
}

export async function buildArchive(content: Partial<JournalSnapshot>): Promise<Uint8Array> {
  return saveArchive(await createJournal(content));
}

export function restoreArchive(adapters: TestAdapters, archive: Uint8Array, options = buildTaskOptions()) {
  adapters.backupStorage.queueFile(archive);
  return restoreBackup(adapters, options);
}

/** Returns `archive` after `editDocument` has changed the JSON document `name`, with a manifest that matches. */
export function editArchiveDocument(archive: Uint8Array, name: string, editDocument: (document) => void): Uint8Array {
  const files = unzipSync(archive);
  const document = JSON.parse(strFromU8(files[name]!));
  editDocument(document);
  const bytes = strToU8(JSON.stringify(document));
  const editedArchive = zipSync({ ...files, [name]: bytes });
  if (name === "manifest.json") {
    return editedArchive;
  }
  return editArchiveDocument(editedArchive, "manifest.json", ({ entries }) =>
    Object.assign(
      entries.find((entry) => entry.name === name),
      { size: bytes.length, crc32: crc32(bytes) },
    ),
  );
}
