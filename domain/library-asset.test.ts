import fc from "fast-check";
import { groupAssets } from "@/domain/import-plan";
import {
  appendAssets,
  buildAssetKey,
  formatMonthLabel,
  getCaptureDate,
  isAssetInJournal,
} from "@/domain/library-asset";
import { buildAsset, listCaptureTimes } from "@/test/support/library";

const currentDate = "2025-03-10";

test.each([
  ["just after local midnight", "2023-05-01T00:05", "2023-05-01"],
  ["just before local midnight", "2023-05-31T23:55", "2023-05-31"],
  ["late today", "2025-03-10T23:59", "2025-03-10"],
  ["tomorrow", "2025-03-11T00:00", null],
  ["at time zero", "1970-01-01T00:00Z", null],
  ["at an unknown time", null, null],
])("the capture date of a photo taken %s", (_, localTime, expectedDate) => {
  expect(getCaptureDate(buildAsset(localTime), currentDate)).toBe(expectedDate);
});

test("a page continues the last month, without the asset that it repeats", () => {
  const [june, may, earlierMay, undated] = ["2023-06-01T00:05", "2023-05-31T23:55", "2023-05-02T10:00", null].map(
    buildAsset,
  );

  expect(appendAssets(appendAssets([], [june, may], currentDate), [may, earlierMay, undated], currentDate)).toEqual([
    { month: "2023-06", assets: [june] },
    { month: "2023-05", assets: [may, earlierMay] },
    { month: "trailing-undated", assets: [undated] },
  ]);
});

test("photos with a corrupt or future time are listed as undated, in the library's order", () => {
  const [corrupt, tomorrow, today, undated] = [null, "2025-03-11T00:00", "2025-03-10T23:59", null].map(buildAsset);

  const sections = appendAssets(appendAssets([], [corrupt], currentDate), [tomorrow, today, undated], currentDate);

  expect(sections.map(({ month, assets }) => [formatMonthLabel(month), assets])).toEqual([
    ["No date", [corrupt, tomorrow]],
    ["March 2025", [today]],
    ["No date", [undated]],
  ]);
});

test("combining 14 photos of one day gives records of 12 and 2, in capture order", () => {
  const assets = listCaptureTimes("2023-05-06T10:00", 14).map(buildAsset);

  const groups = groupAssets(assets.toReversed(), { currentDate, combinesSameDay: true });

  expect(groups.map((group) => group.assets)).toEqual([assets.slice(0, 12), assets.slice(12)]);
});

test("undated photos are never combined", () => {
  const assets = [null, null, "2030-01-01T10:00"].map(buildAsset);

  expect(groupAssets(assets, { currentDate, combinesSameDay: true })).toHaveLength(3);
});

test("grouping puts every asset in exactly one group of its own date", () => {
  const localTime = fc.constantFrom(
    null,
    "2023-05-06T00:00",
    "2023-05-06T23:59",
    "2023-05-07T00:00",
    "2030-01-01T10:00",
  );
  fc.assert(
    fc.property(fc.array(localTime, { maxLength: 60, size: "max" }), fc.boolean(), (localTimes, combinesSameDay) => {
      const assets = localTimes.map(buildAsset);
      const groups = groupAssets(assets, { currentDate, combinesSameDay });

      const actual = groups.flatMap((group) => group.assets.map((asset) => `${asset.id} ${group.captureDate}`));
      const expected = assets.map((asset) => `${asset.id} ${getCaptureDate(asset, currentDate)}`);
      expect(actual.sort()).toEqual(expected.sort());
    }),
  );
});

test("an undated picked photo does not match an undated asset", () => {
  expect(isAssetInJournal(buildAsset(null), new Set([buildAssetKey(null, null)]))).toBe(false);
});
