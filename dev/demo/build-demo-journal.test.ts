import fc from "fast-check";
import { buildDemoJournal } from "@/dev/demo/build-demo-journal";
import { addCalendarDays } from "@/domain/calendar-date";
import { isRatingDue } from "@/domain/record";

const PROPERTY_OPTIONS = { seed: 1, numRuns: 30 };
const currentDates = fc.integer({ min: 0, max: 1500 }).map((dayCount) => addCalendarDays("2024-01-01", dayCount));
const { records, ideas, looksByFileName } = buildDemoJournal("2025-03-10", "GBP");

test("the newest record is 11 days old and has three photos on any date", () => {
  fc.assert(
    fc.property(currentDates, (currentDate) => {
      const [newest] = buildDemoJournal(currentDate, "USD").records;
      expect([newest.date, newest.photos.length]).toEqual([addCalendarDays(currentDate, -11), 3]);
    }),
    PROPERTY_OPTIONS,
  );
});

test("the Wear Again copy is later than its source on any date", () => {
  fc.assert(
    fc.property(currentDates, (currentDate) => {
      const journal = buildDemoJournal(currentDate, "USD");
      const copy = journal.records.find((record) => record.sourceRecordId !== null);
      const source = journal.records.find((record) => record.id === copy.sourceRecordId);
      expect(copy.date > source.date).toBe(true);
    }),
    PROPERTY_OPTIONS,
  );
});

test("done ideas and their records refer to each other", () => {
  const ideaLinks = ideas.filter((idea) => idea.status === "done").map((idea) => [idea.id, idea.recordId]);
  const recordLinks = records.filter((record) => record.fromIdeaId).map((record) => [record.fromIdeaId, record.id]);
  expect(ideaLinks).toHaveLength(2);
  expect(new Map(recordLinks)).toEqual(new Map(ideaLinks));
});

test("three imported records are due for a rating", () => {
  expect(records.filter((record) => isRatingDue(record, new Date(2025, 2, 10)))).toHaveLength(3);
});

test("prices are in the given currency, except for two visits abroad", () => {
  expect(records.map((record) => record.currency).filter((currency) => currency !== "GBP")).toEqual(["EUR", "EUR"]);
});

test("each cover photo shows the color that the record assigns to the ring fingers", () => {
  for (const { photos, colors, nails } of records.filter((record) => record.photos[0] && !record.imported)) {
    const { colorId } = nails.find((nail) => nail.finger === "ring");
    const look = looksByFileName.get(photos[0].fileName);
    expect(look.accentDesign.hex).toBe(colors.find((color) => color.id === colorId).hex);
  }
});
