import fc from "fast-check";
import { listPolishes } from "@/db/polishes";
import { buildColor } from "@/test/support/builders";
import { computePolishes, JOURNAL_ARBITRARY, queryJournal } from "@/test/support/journal-queries";

test("a polish that one record lists twice is worn once and rated once", async () => {
  const records = [
    { wearRating: 5, colors: [buildColor({ code: "A1" }), buildColor({ code: "a1" })] },
    { wearRating: 2, colors: [buildColor({ code: "A1" })] },
  ];
  expect(await queryJournal(records, listPolishes)).toMatchObject([
    { wornCount: 2, ratedCount: 2, meanWearRating: 3.5 },
  ]);
});

test("a polish has the spelling and swatch of its newest record", async () => {
  const records = [
    { date: "2025-03-02", colors: [buildColor({ brand: "Mochi", code: "A1", hex: "#EE0000" })] },
    { date: "2025-03-01", colors: [buildColor({ brand: "MOCHI", code: "a1", hex: "#FF0000" })] },
  ];
  expect(await queryJournal(records, listPolishes)).toMatchObject([
    { brand: "Mochi", code: "A1", hex: "#EE0000", lastWornDate: "2025-03-02" },
  ]);
});

test("the polishes equal a naive calculation over any journal", async () => {
  await fc.assert(
    fc.asyncProperty(JOURNAL_ARBITRARY, async (records) => {
      expect(await queryJournal(records, listPolishes)).toEqual(computePolishes(records));
    }),
    { numRuns: 40 },
  );
});
