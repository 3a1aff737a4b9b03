import { differenceEuclidean } from "culori";
import fc from "fast-check";
import { findByColor, MAX_MATCH_COUNT, MAX_MATCH_DISTANCE } from "@/services/find-by-color";
import { buildColor } from "@/test/support/builders";
import {
  computePolishes,
  HEX_ARBITRARY,
  JOURNAL_ARBITRARY,
  queryJournal,
  sortNewestFirst,
} from "@/test/support/journal-queries";

const getDistance = differenceEuclidean("oklab");

function findMatches(records, hex) {
  return queryJournal(records, (transaction) => findByColor(transaction, hex));
}

function rankByDistance(items, getItemDistance) {
  return items
    .filter((item) => getItemDistance(item) <= MAX_MATCH_DISTANCE)
    .sort((first, second) => getItemDistance(first) - getItemDistance(second))
    .slice(0, MAX_MATCH_COUNT);
}

test("a pastel of another hue is not a match", async () => {
  const records = [{ colors: [buildColor({ hex: "#B4D3EE" })] }];
  expect(await findMatches(records, "#F6D3D6")).toEqual({ polishes: [], records: [] });
});

test("a record ranks by its closest color, and appears once", async () => {
  const records = [
    { id: "near", date: "2025-03-02", colors: [buildColor({ hex: "#C01030" })] },
    { id: "exact", date: "2025-03-01", colors: [buildColor({ hex: "#B01030" }), buildColor({ hex: "#C8102E" })] },
  ];
  expect((await findMatches(records, "#C8102E")).records).toMatchObject([{ id: "exact" }, { id: "near" }]);
});

test("the matches equal a naive ranking over any journal", async () => {
  await fc.assert(
    fc.asyncProperty(JOURNAL_ARBITRARY, HEX_ARBITRARY, async (records, targetHex) => {
      const getTargetDistance = ({ hex }) => getDistance(targetHex, hex);
      const expectedRecords = rankByDistance(sortNewestFirst(records), ({ colors }) =>
        Math.min(...colors.map(getTargetDistance)),
      );

      const matches = await findMatches(records, targetHex);

      expect(matches.polishes.map(({ polish }) => polish)).toEqual(
        rankByDistance(computePolishes(records), getTargetDistance),
      );
      expect(matches.records.map(({ id }) => id)).toEqual(expectedRecords.map(({ id }) => id));
    }),
    { numRuns: 40 },
  );
});
