import { createMemoryPhotoLibrary } from "@/dev/stand-ins/memory-photo-library";
import { type AssetList, createAssetPager } from "@/services/asset-pager";
import { buildAsset, listCaptureTimes } from "@/test/support/library";

function createPager(localTimes: (string | null)[], year: number | null = null) {
  const photoLibrary = createMemoryPhotoLibrary();
  const assets = localTimes.map(buildAsset);
  photoLibrary.setAssets(assets);
  const clock = { getCurrentTime: () => new Date("2025-03-10T12:00") };
  return { assets, photoLibrary, pager: createAssetPager({ photoLibrary, clock }, year) };
}

const countByMonth = (list: AssetList) => list.sections.map(({ month, assets }) => [month, assets.length]);

test("overlapping requests load consecutive pages and stop at the short page", async () => {
  const { pager } = createPager(listCaptureTimes("2023-05-06T10:00", 250));

  const lists = await Promise.all([pager.reload(), pager.loadNextPage(), pager.loadNextPage(), pager.loadNextPage()]);

  expect(lists.map((list) => list.nextOffset)).toEqual([120, 240, 250, 250]);
});

test("loading a month fetches the pages that it spans", async () => {
  const { pager } = createPager([
    ...listCaptureTimes("2023-05-06T10:00", 1500),
    ...listCaptureTimes("2023-04-06T10:00", 3000),
  ]);
  await pager.reload();

  const list = await pager.loadMonth("2023-05");

  expect(countByMonth(list)[0]).toEqual(["2023-05", 1500]);
  expect(list.isComplete).toBe(false);
});

test("a failed page is requested again by the next load", async () => {
  const { pager, photoLibrary } = createPager(listCaptureTimes("2023-05-06T10:00", 200));
  await pager.reload();
  jest.spyOn(photoLibrary, "listAssets").mockRejectedValueOnce(new Error("Cursor is null"));
  await expect(pager.loadNextPage()).rejects.toThrow("Cursor is null");

  expect(countByMonth(await pager.loadNextPage())).toEqual([["2023-05", 200]]);
});

test("a reload keeps as many assets as were loaded", async () => {
  const { pager } = createPager(listCaptureTimes("2023-05-06T10:00", 500));
  await Promise.all([pager.reload(), pager.loadNextPage()]);

  expect(countByMonth(await pager.reload())).toEqual([["2023-05", 240]]);
});

test("a reload shows the changed date of an old photo", async () => {
  const { assets, pager, photoLibrary } = createPager([
    ...listCaptureTimes("2023-05-06T10:00", 1500),
    "2022-02-01T10:00",
  ]);
  await pager.loadNextPage();
  await pager.loadMonth("2023-05");
  photoLibrary.setAssets([...assets.slice(0, -1), { ...assets.at(-1)!, creationTime: new Date(2021, 6).getTime() }]);

  expect(countByMonth(await pager.reload())).toEqual([
    ["2023-05", 1500],
    ["2021-07", 1],
  ]);
});

test("a year spans the local calendar year", async () => {
  const { pager } = createPager(
    ["2024-01-01T00:00", "2023-12-31T23:59", "2023-01-01T00:00", "2022-12-31T23:59", null],
    2023,
  );

  expect(countByMonth(await pager.reload())).toEqual([
    ["2023-12", 1],
    ["2023-01", 1],
  ]);
});
