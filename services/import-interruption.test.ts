import range from "lodash-es/range";
import { createDatabase } from "@/db/database";
import { getStoredFileNames } from "@/domain/photo";
import { type ImportJob, importPhotos } from "@/services/import-photos";
import { deleteOrphanedFiles } from "@/services/photo-cleanup";
import { reconcileReminders } from "@/services/reminders";
import { buildImportJob, listStoredRecords, seedLibrary } from "@/test/support/library";
import { openSqlJsConnection } from "@/test/support/sql-js-connection";
import { createTestAdapters, type TestAdapters } from "@/test/support/test-adapters";

const CAPTURE_TIMES = ["2023-05-06T10:00", "2023-05-07T10:00", "2023-05-07T11:00", "2023-05-08T10:00"];
const EXPECTED_RECORDS = ["2023-05-06: 1", "2023-05-07: 2", "2023-05-08: 1"];

/** A step is one SQL statement or one encoding. `interrupt` runs before the step at `stepIndex`. */
async function startImport(stepIndex: number, interrupt: (controller: AbortController) => Promise<void>) {
  const connection = await openSqlJsConnection();
  const adapters = await createTestAdapters({ database: createDatabase(async () => connection) });
  await adapters.database.open();
  const assets = seedLibrary(adapters, CAPTURE_TIMES);
  const controller = new AbortController();
  const counts = { stepCount: 0, commitCount: 0 };

  async function runStep<Result>(operation: () => Promise<Result>): Promise<Result> {
    if (counts.stepCount++ === stepIndex) {
      await interrupt(controller);
    }
    return operation();
  }

  const database = createDatabase(async () => ({
    execute: (sql, parameters) => runStep(() => connection.execute(sql, parameters)),
    executeScript: (sql) => runStep(() => connection.executeScript(sql)),
  }));
  database.subscribe(() => counts.commitCount++);
  const photoStorage: TestAdapters["photoStorage"] = {
    ...adapters.photoStorage,
    encodeImage: (...parameters) => runStep(() => adapters.photoStorage.encodeImage(...parameters)),
  };
  const job = buildImportJob(adapters, assets, { combinesSameDay: true });
  const result = importPhotos({ ...adapters, database, photoStorage }, job, {
    signal: controller.signal,
    onProgress() {},
  });
  return { adapters, assets, connection, counts, result };
}

async function listStepIndexes() {
  const { result, counts } = await startImport(-1, async () => {});
  await result;
  expect(counts.stepCount).toBeGreaterThan(30);
  return range(counts.stepCount);
}

function runJob(adapters: TestAdapters, job: ImportJob) {
  return importPhotos(adapters, job, { signal: new AbortController().signal, onProgress() {} });
}

async function describeRecords(adapters: TestAdapters) {
  return (await listStoredRecords(adapters)).map((record) => `${record.date}: ${record.photos.length}`);
}

async function expectFilesToMatchRecords(adapters: TestAdapters) {
  const photos = (await listStoredRecords(adapters)).flatMap((record) => record.photos);
  expect(adapters.photoStorage.getFileNames()).toEqual(
    photos.flatMap((photo) => getStoredFileNames(photo.fileName)).sort(),
  );
}

const flushPromises = () => new Promise((resolve) => setImmediate(resolve));

test("a process killed at any step keeps each committed record whole, and a new import adds only the rest", async () => {
  for (const stepIndex of await listStepIndexes()) {
    jest.useFakeTimers({ doNotFake: ["setImmediate"] });
    const { adapters, assets, connection, counts } = await startImport(stepIndex, () => new Promise(() => {}));
    await flushPromises();
    jest.useRealTimers();
    // SQLite rolls back an open transaction when the next process opens the file.
    await connection.executeScript("ROLLBACK").catch(() => {});
    adapters.clock.setCurrentTime(new Date("2025-03-12T12:00"));
    await Promise.all([deleteOrphanedFiles(adapters), reconcileReminders(adapters)]);

    expect(await describeRecords(adapters)).toEqual(EXPECTED_RECORDS.slice(0, counts.commitCount));
    expect(adapters.reminderScheduler.pendingReminders.size).toBe(counts.commitCount);
    await expectFilesToMatchRecords(adapters);

    await runJob(adapters, buildImportJob(adapters, assets, { combinesSameDay: true }));
    expect(await describeRecords(adapters)).toEqual(EXPECTED_RECORDS);
  }
});

test.each([
  ["Cancel", async (controller: AbortController) => controller.abort()],
  ["an I/O error", () => Promise.reject(new Error("disk I/O error"))],
  ["a full disk", () => Promise.reject(new Error("database or disk is full"))],
])(
  "%s at any step leaves only reported records, and a retry completes them without duplicates",
  async (_, interrupt) => {
    for (const stepIndex of await listStepIndexes()) {
      const { adapters, result } = await startImport(stepIndex, interrupt);
      const job = await result;
      await flushPromises();

      const records = await listStoredRecords(adapters);
      expect(records.map((record) => record.id)).toEqual(job.recordIds);
      expect(records.flatMap((record) => record.photos)).toHaveLength(job.importedCount);
      await expectFilesToMatchRecords(adapters);

      expect(await runJob(adapters, job)).toMatchObject({ importedCount: 4, failedGroups: [], pendingGroups: [] });
      expect(await describeRecords(adapters)).toEqual(EXPECTED_RECORDS);
      await expectFilesToMatchRecords(adapters);
    }
  },
);
