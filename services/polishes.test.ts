import fc from "fast-check";
import orderBy from "lodash-es/orderBy";
import { loadPolishDetail } from "@/services/polishes";
import { computePolishes, filterByPolish, JOURNAL_ARBITRARY, queryJournal } from "@/test/support/journal-queries";

test("a polish that no record uses has no detail", async () => {
  expect(await queryJournal([{}], (transaction) => loadPolishDetail(transaction, "#FF0000"))).toBeNull();
});

test("a polish and its companions equal a naive calculation over any journal", async () => {
  await fc.assert(
    fc.asyncProperty(JOURNAL_ARBITRARY, async (records) => {
      const polish = computePolishes(records).at(-1);
      fc.pre(polish !== undefined);
      const companions = orderBy(
        computePolishes(filterByPolish(records, polish.key)).filter(({ key }) => key !== polish.key),
        ["wornCount", ({ meanWearRating }) => meanWearRating ?? 0, "ratedCount"],
        ["desc", "desc", "desc"],
      );
      const detail = await queryJournal(records, (transaction) => loadPolishDetail(transaction, polish.key));
      expect(detail).toEqual({ polish, companions });
    }),
    { numRuns: 40 },
  );
});
