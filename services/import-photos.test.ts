import { countAssets } from "@/domain/import-plan";
import { type ImportJob, importPhotos, type ImportProgress } from "@/services/import-photos";
import { ASSET_TIMEOUT_MS } from "@/services/store-asset";
import { readRecords } from "@/test/support/drafts";
import { buildAsset, buildImportJob, seedLibrary } from "@/test/support/library";
import { createTestAdapters, type TestAdapters } from "@/test/support/test-adapters";

let adapters: TestAdapters;

beforeEach(async () => {
  jest.useRealTimers();
  adapters = await createTestAdapters();
});

function runJob(
  job: ImportJob,
  { signal = new AbortController().signal, onProgress = (_: ImportProgress) => {} } = {},
) {
  return importPhotos(adapters, job, { signal, onProgress });
}

/** Makes the next encoding take `milliseconds`, as the download of an iCloud asset does. */
function delayNextEncoding(milliseconds: number) {
  jest.useFakeTimers();
  const storage = { ...adapters.photoStorage };
  jest.spyOn(adapters.photoStorage, "encodeImage").mockImplementationOnce(async (...parameters) => {
    await new Promise((resolve) => setTimeout(resolve, milliseconds));
    return storage.encodeImage(...parameters);
  });
}

test("a photo becomes a record with its capture date and no invented value", async () => {
  const [asset] = seedLibrary(adapters, ["2023-05-06T23:30"]);

  await runJob(buildImportJob(adapters, [asset]));

  expect(await readRecords(adapters)).toMatchObject([
    {
      date: "2023-05-06",
      imported: true,
      type: null,
      shape: null,
      length: null,
      wearRating: null,
      photos: [{ assetId: asset.id, role: "finished", takenAt: new Date("2023-05-06T23:30").toISOString() }],
    },
  ]);
});

test("undated and future photos are dated today and counted", async () => {
  const assets = seedLibrary(adapters, ["2023-05-06T10:00", null, "2031-01-01T10:00"]);

  const job = await runJob(buildImportJob(adapters, assets));

  expect(job).toMatchObject({ importedCount: 3, undatedCount: 2 });
  expect((await readRecords(adapters)).map(({ date }) => date)).toEqual(["2025-03-10", "2025-03-10", "2023-05-06"]);
});

test("the reminder time counts calendar days from the start, and is the same for every record", async () => {
  adapters.clock.setCurrentTime(new Date("2025-03-01T12:00"));
  const job = buildImportJob(adapters, seedLibrary(adapters, ["2023-05-06T10:00", "2023-05-07T10:00"]));

  await runJob(job, { onProgress: ({ index }) => adapters.clock.setCurrentTime(new Date(2025, 2, 1, 13 + index)) });

  const expectedTime = new Date("2025-03-15T12:00").toISOString();
  expect((await readRecords(adapters)).map((record) => record.ratingReminderAt)).toEqual([expectedTime, expectedTime]);
});

test("progress counts photos, also when they are combined", async () => {
  const assets = seedLibrary(adapters, ["2023-05-06T10:00", "2023-05-06T11:00", "2023-05-07T10:00"]);
  const onProgress = jest.fn();

  await runJob(buildImportJob(adapters, assets, { combinesSameDay: true }), { onProgress });

  expect(onProgress.mock.calls).toEqual(assets.map((asset, index) => [{ asset, index, totalCount: 3 }]));
});

test("a photo that is already in the journal is not imported again", async () => {
  const assets = seedLibrary(adapters, ["2023-05-06T10:00"]);
  await runJob(buildImportJob(adapters, assets));

  const job = await runJob(buildImportJob(adapters, assets));

  expect(job.importedCount).toBe(0);
  expect(await readRecords(adapters)).toHaveLength(1);
});

test("a different photo that has the id of an imported photo from another phone is imported", async () => {
  const [asset] = seedLibrary(adapters, ["2023-05-06T10:00"]);
  await runJob(buildImportJob(adapters, [asset]));

  await runJob(buildImportJob(adapters, [{ ...asset, creationTime: new Date("2024-08-01T10:00").getTime() }]));

  expect(await readRecords(adapters)).toMatchObject([{ date: "2024-08-01" }, { date: "2023-05-06" }]);
});

test("an unreadable photo fails by itself", async () => {
  const unreadableAsset = buildAsset("2023-05-07T10:00");
  const assets = [...seedLibrary(adapters, ["2023-05-06T10:00", "2023-05-08T10:00"]), unreadableAsset];

  const job = await runJob(buildImportJob(adapters, assets));

  expect(job).toMatchObject({ importedCount: 2, failedGroups: [{ assets: [unreadableAsset] }], stopReason: null });
});

test("a retried photo joins the combined record of its day", async () => {
  const cloudAsset = buildAsset("2023-05-06T11:00");
  const assets = [...seedLibrary(adapters, ["2023-05-06T10:00"]), cloudAsset];
  const firstAttempt = await runJob(buildImportJob(adapters, assets, { combinesSameDay: true }));
  adapters.photoStorage.addSourceImage(cloudAsset.uri);

  const job = await runJob(firstAttempt);

  expect(job).toMatchObject({ importedCount: 2, failedGroups: [], recordIds: firstAttempt.recordIds });
  expect(await readRecords(adapters)).toMatchObject([{ photos: assets.map(({ id }) => ({ assetId: id })) }]);
});

test("low disk space stops the import and keeps the finished records", async () => {
  const assets = seedLibrary(adapters, ["2023-05-06T10:00", "2023-05-07T10:00", "2023-05-08T10:00"]);

  const job = await runJob(buildImportJob(adapters, assets), {
    onProgress: ({ index }) => adapters.photoStorage.setAvailableBytes(index === 0 ? null : 1024),
  });

  expect([job.stopReason, countAssets(job.pendingGroups)]).toEqual(["low-disk", 2]);
  expect(await readRecords(adapters)).toMatchObject([{ date: "2023-05-06" }]);
});

test("a photo that times out fails, and the next one is imported", async () => {
  const assets = seedLibrary(adapters, ["2023-05-06T10:00", "2023-05-07T10:00"]);
  delayNextEncoding(2 * ASSET_TIMEOUT_MS);

  const result = runJob(buildImportJob(adapters, assets));
  await jest.advanceTimersByTimeAsync(ASSET_TIMEOUT_MS);

  expect(await result).toMatchObject({ importedCount: 1, failedGroups: [{ assets: [assets[0]] }] });
});

test("a photo that finishes after its timeout leaves no file and no record", async () => {
  delayNextEncoding(2 * ASSET_TIMEOUT_MS);

  void runJob(buildImportJob(adapters, seedLibrary(adapters, ["2023-05-06T10:00"])));
  await jest.runAllTimersAsync();

  expect(jest.spyOn(adapters.photoStorage, "encodeImage")).toHaveBeenCalledTimes(2);
  expect(adapters.photoStorage.getFileNames()).toEqual([]);
  expect(await readRecords(adapters)).toEqual([]);
});

test("canceling does not wait for the photo in progress", async () => {
  delayNextEncoding(ASSET_TIMEOUT_MS / 2);
  const controller = new AbortController();
  const result = runJob(buildImportJob(adapters, seedLibrary(adapters, ["2023-05-06T10:00"])), {
    signal: controller.signal,
  });
  await jest.advanceTimersByTimeAsync(1);

  controller.abort();

  expect(await result).toMatchObject({ stopReason: "cancelled", importedCount: 0, failedGroups: [] });
});
