import fc from "fast-check";
import { deleteRecordRow } from "@/db/records";
import { getPolishKey } from "@/domain/color";
import { formatMoney } from "@/domain/currency";
import { suggestNextVisit } from "@/domain/next-visit";
import { RATING_FIELDS } from "@/domain/record";
import { loadTrends } from "@/services/trends";
import { buildColor } from "@/test/support/builders";
import { computeWear, JOURNAL_ARBITRARY, queryJournal, sortNewestFirst } from "@/test/support/journal-queries";

const MONTHS = "2024-04 2024-05 2024-06 2024-07 2024-08 2024-09 2024-10 2024-11 2024-12 2025-01 2025-02 2025-03".split(
  " ",
);

function loadTrendsOf(records, currentDate = "2025-03-10") {
  return queryJournal(records, (transaction) => loadTrends(transaction, currentDate, "USD"));
}

function buildColors(...colors) {
  return colors.map((color) => buildColor(color));
}

function buildSalonRecords(salonName, wearRatings) {
  return wearRatings.map((wearRating) => ({ salonName, wearRating }));
}

describe("Colors count", () => {
  test("spellings of one brand and code count once, whatever their swatches", async () => {
    const colors = buildColors(
      { brand: "Éclat", code: "A 1", hex: "#FF0000" },
      { brand: "ÉCLAT", code: "ａ  1", hex: "#EE0000" },
    );
    expect((await loadTrendsOf([{ colors }])).polishCount).toBe(1);
  });

  test("colors without a code count by hex value", async () => {
    const colors = buildColors({ brand: "Éclat", hex: "#FF0000" }, { hex: "#FF0000" }, { hex: "#EE0000" });
    expect((await loadTrendsOf([{ colors }])).polishCount).toBe(2);
  });
});

describe("salons", () => {
  test("two records on one day are one visit", async () => {
    const records = ["2025-03-01", "2025-03-01", "2025-03-02"].map((date) => ({ date, salonName: "Iris" }));
    expect((await loadTrendsOf(records)).salonsByVisits).toMatchObject([{ name: "Iris", visitCount: 2 }]);
  });

  test("a record without a salon is in neither salon list", async () => {
    expect(await loadTrendsOf([{ wearRating: 5 }])).toMatchObject({ salonsByVisits: [], salonsByWear: [] });
  });

  test("a salon whose last record was deleted is not counted", async () => {
    const trends = await queryJournal([{ id: "record", salonName: "Iris" }], async (transaction) => {
      await deleteRecordRow(transaction, "record");
      return loadTrends(transaction, "2025-03-10", "USD");
    });
    expect(trends.salonsByVisits).toEqual([]);
  });

  test("salons rank by mean wear, then rated count, then name, and need a rating", async () => {
    const { salonsByWear } = await loadTrendsOf([
      ...buildSalonRecords("Bloom", [4]),
      ...buildSalonRecords("aura", [4, null]),
      ...buildSalonRecords("Cove", [3, 5]),
      ...buildSalonRecords("Dune", [5]),
      ...buildSalonRecords("Echo", [null]),
    ]);
    expect(salonsByWear.map((salon) => salon.name)).toEqual(["Dune", "Cove", "aura", "Bloom"]);
  });
});

describe("12-month windows", () => {
  test.each(["2025-03-01", "2025-03-31"])("on %s, both are calendar months, empty ones included", async (date) => {
    const { monthColors, spending } = await loadTrendsOf([], date);
    expect(monthColors).toEqual(MONTHS.map((month) => ({ month, hexes: [] })));
    expect(spending.months).toEqual(MONTHS.map((month) => ({ month, amount: null })));
  });

  test("a month's colors are in hue order, with grays last by lightness", async () => {
    const colors = buildColors(...["#FFFFFF", "#0000FF", "#000000", "#FF0000"].map((hex) => ({ hex })));
    const { monthColors } = await loadTrendsOf([{ colors }]);
    expect(monthColors.at(-1).hexes).toEqual(["#FF0000", "#0000FF", "#000000", "#FFFFFF"]);
  });

  test("records in other currencies are counted only when priced and inside the window", async () => {
    const { spending } = await loadTrendsOf([
      { date: "2024-04-01", currency: "EUR", price: 0 },
      { date: "2024-03-31", currency: "EUR", price: 4000 },
      { date: "2025-03-01", currency: "EUR", price: null },
    ]);
    expect(spending).toMatchObject({ totalAmount: 0, otherCurrencyRecordCount: 1 });
  });

  test("a sum of the largest prices is exact to the cent", async () => {
    const { spending } = await loadTrendsOf(Array.from({ length: 101 }, () => ({ price: 999_999_998_99 })));
    expect(formatMoney(spending.totalAmount, "USD", "en-US")).toBe("$100,999,999,897.99");
  });
});

test("the next visit uses the last 7 distinct days, however many records one day has", async () => {
  const dates = ["2025-01-01", "2025-01-29", ...Array(8).fill("2025-02-26")];
  const { recentVisitDates } = await loadTrendsOf(dates.map((date) => ({ date })));
  expect(suggestNextVisit(recentVisitDates).date).toBe("2025-03-26");
});

test("the SQL aggregates equal a naive calculation over any journal", async () => {
  await fc.assert(
    fc.asyncProperty(JOURNAL_ARBITRARY, async (records) => {
      const trends = await loadTrendsOf(records);
      expect({
        ...trends,
        monthColors: trends.monthColors.map(({ hexes }) => [...hexes].sort()),
        topRecords: RATING_FIELDS.map((field) =>
          trends.topRecords[field].map(({ record, rating }) => [record.id, rating]),
        ),
      }).toEqual(computeTrends(records));
    }),
    { numRuns: 60 },
  );
});

function computeTrends(records) {
  const newestFirst = sortNewestFirst(records);
  const recordsByMonth = MONTHS.map((month) => records.filter((record) => record.date.startsWith(month)));
  const salons = computeSalons(records);
  return {
    recordCount: records.length,
    polishCount: new Set(records.flatMap((record) => record.colors.map(getPolishKey))).size,
    recentVisitDates: [...new Set(newestFirst.map((record) => record.date))].slice(0, 7),
    monthColors: recordsByMonth.map((monthRecords) =>
      [...new Set(monthRecords.flatMap((record) => record.colors.map((color) => color.hex)))].sort(),
    ),
    topRecords: RATING_FIELDS.map((field) =>
      newestFirst
        .filter((record) => record[field] !== null)
        .sort((first, second) => second[field] - first[field])
        .slice(0, 3)
        .map((record) => [record.id, record[field]]),
    ),
    salonsByVisits: [...salons].sort((first, second) => second.visitCount - first.visitCount),
    salonsByWear: salons
      .filter((salon) => salon.ratedCount > 0)
      .sort((first, second) => second.meanWearRating - first.meanWearRating || second.ratedCount - first.ratedCount),
    spending: computeSpending(recordsByMonth),
  };
}

function computeSalons(records) {
  const names = [...new Set(records.flatMap((record) => record.salonName ?? []))];
  return names
    .sort((first, second) => first.localeCompare(second))
    .map((name) => {
      const salonRecords = records.filter((record) => record.salonName === name);
      const visitCount = new Set(salonRecords.map((record) => record.date)).size;
      return { id: expect.any(String), name, visitCount, ...computeWear(salonRecords) };
    });
}

function computeSpending(recordsByMonth) {
  const sumPrices = (records) =>
    records
      .filter(({ price, currency }) => price !== null && currency === "USD")
      .reduce((total, { price }) => (total ?? 0) + price, null);
  const windowRecords = recordsByMonth.flat();
  return {
    currency: "USD",
    months: MONTHS.map((month, index) => ({ month, amount: sumPrices(recordsByMonth[index]) })),
    totalAmount: sumPrices(windowRecords) ?? 0,
    otherCurrencyRecordCount: windowRecords.filter(({ price, currency }) => price !== null && currency !== "USD")
      .length,
  };
}
