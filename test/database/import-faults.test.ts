import { type ImportJob, importPhotos } from "@/services/import-photos";
import {
  CANCELLATION,
  FULL_DISK,
  expectRecoveryAtEachStep,
  IO_ERROR,
  PROCESS_EXIT,
} from "@/test/support/fault-injection";
import { readJournalState } from "@/test/support/journal-state";
import { buildAsset, buildImportJob } from "@/test/support/library";
import { cloneDevice, createTestDevice, type TestDevice } from "@/test/support/test-device";

const ASSETS = ["2023-05-06T10:00", "2023-05-07T10:00", "2023-05-07T11:00"].map(buildAsset);
const EXPECTED_RECORDS = ["2023-05-06: 1", "2023-05-07: 2"];

let emptyDevice: TestDevice;

beforeAll(async () => {
  emptyDevice = await createTestDevice();
});

async function createDevice() {
  const device = await cloneDevice(emptyDevice);
  ASSETS.forEach((asset) => device.photoStorage.addSourceImage(asset.uri));
  return device;
}

function runJob(device: TestDevice, job: ImportJob, signal = new AbortController().signal) {
  return importPhotos(device, job, { signal, onProgress() {} });
}

function startImport(device: TestDevice, signal?: AbortSignal) {
  return runJob(device, buildImportJob(device, ASSETS, { combinesSameDay: true }), signal);
}

/** Asserts that the stored records have exactly the stored files, and returns them. */
async function readImportedRecords(device: TestDevice) {
  const { records, orphanedFileNames } = await readJournalState(device);
  expect(orphanedFileNames).toEqual([]);
  return records;
}

async function describeRecords(device: TestDevice) {
  return (await readImportedRecords(device)).map((record) => `${record.date}: ${record.photos.length}`).sort();
}

function getJob(outcome: PromiseSettledResult<ImportJob>): ImportJob {
  if (outcome.status === "rejected") {
    throw outcome.reason;
  }
  return outcome.value;
}

test("a process exit at any step keeps each committed record whole, and a new import adds only the rest", () =>
  expectRecoveryAtEachStep({
    fault: PROCESS_EXIT,
    createDevice,
    runOperation: startImport,
    async verifyState(device, outcome) {
      const { recordIds } = getJob(outcome);
      expect(await describeRecords(device)).toEqual(EXPECTED_RECORDS.slice(0, recordIds.length));
      expect(new Set(device.reminderScheduler.pendingReminders.keys())).toEqual(new Set(recordIds));

      await startImport(device);
      expect(await describeRecords(device)).toEqual(EXPECTED_RECORDS);
    },
  }));

test.each([CANCELLATION, IO_ERROR, FULL_DISK])(
  "$name at any step leaves only reported records, and a retry completes them without duplicates",
  (fault) =>
    expectRecoveryAtEachStep({
      fault,
      createDevice,
      runOperation: startImport,
      async verifyState(device, outcome) {
        const job = getJob(outcome);
        const records = await readImportedRecords(device);
        expect(new Set(records.map((record) => record.id))).toEqual(new Set(job.recordIds));
        expect(records.flatMap((record) => record.photos)).toHaveLength(job.importedCount);

        expect(await runJob(device, job)).toMatchObject({ importedCount: 3, failedGroups: [], pendingGroups: [] });
        expect(await describeRecords(device)).toEqual(EXPECTED_RECORDS);
      },
    }),
);
