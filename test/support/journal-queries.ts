import fc from "fast-check";
import orderBy from "lodash-es/orderBy";
import type { DatabaseOperation } from "@/adapters/database";
import { insertRecords } from "@/db/records";
import { addCalendarDays } from "@/domain/calendar-date";
import { getPolishKey } from "@/domain/color";
import type { PolishUsage } from "@/domain/polish-usage";
import { type ManicureRecord, RATING_VALUES } from "@/domain/record";
import { buildColor, buildRecord } from "@/test/support/builders";
import { createTestAdapters } from "@/test/support/test-adapters";

/** Few enough values that salons, polishes, days and ratings often repeat and tie. */
export const HEX_ARBITRARY = fc.constantFrom(
  "#C8102E",
  "#C9122F",
  "#B01030",
  "#E5307F",
  "#0F5F48",
  "#808080",
  "#FFFFFF",
);

const ratingArbitrary = fc.constantFrom(null, ...RATING_VALUES);
const colorArbitrary = fc.record({
  brand: fc.constantFrom("", "Éclat", "ÉCLAT", "Mochi"),
  code: fc.constantFrom("", "A1", "a1", "Top coat"),
  hex: HEX_ARBITRARY,
});
const fieldsArbitrary = fc.record({
  date: fc.oneof(
    fc.constantFrom("2024-03-31", "2024-04-01", "2025-03-01", "2025-03-31", "2025-04-01"),
    fc.nat(450).map((dayCount) => addCalendarDays("2025-03-10", -dayCount)),
  ),
  createdAt: fc.constantFrom("2025-03-01T10:00:00.000Z", "2025-03-02T10:00:00.000Z"),
  salonName: fc.constantFrom(null, "Iris", "lune", "Opal"),
  price: fc.option(fc.nat(999_999_999_00), { freq: 3 }),
  currency: fc.constantFrom("USD", "USD", "EUR", "JPY"),
  wearRating: ratingArbitrary,
  finishRating: ratingArbitrary,
  designRating: ratingArbitrary,
  colors: fc.array(colorArbitrary, { maxLength: 4 }),
});

export const JOURNAL_ARBITRARY = fc
  .array(fieldsArbitrary, { maxLength: 40, size: "max" })
  .map((journal) =>
    journal.map((fields, index) =>
      buildRecord({ ...fields, id: `record-${index}`, colors: fields.colors.map((color) => buildColor(color)) }),
    ),
  );

/** Runs `query` on a new database that holds `records`. */
export async function queryJournal<Result>(
  records: readonly Partial<ManicureRecord>[],
  query: DatabaseOperation<Result>,
): Promise<Result> {
  const { database } = await createTestAdapters();
  await database.write((transaction) =>
    insertRecords(
      transaction,
      records.map((record) => buildRecord(record)),
    ),
  );
  return database.read(query);
}

// The functions below are naive equivalents of the SQL queries.

export function sortNewestFirst(records: readonly ManicureRecord[]): ManicureRecord[] {
  return orderBy(records, ["date", "createdAt", "id"], ["desc", "desc", "desc"]);
}

export function computeWear(records: readonly ManicureRecord[]) {
  const ratings = records.flatMap((record) => record.wearRating ?? []);
  const total = ratings.reduce((sum, rating) => sum + rating, 0);
  return { ratedCount: ratings.length, meanWearRating: ratings.length === 0 ? null : total / ratings.length };
}

export function filterByPolish(records: readonly ManicureRecord[], polishKey: string): ManicureRecord[] {
  return records.filter((record) => record.colors.some((color) => getPolishKey(color) === polishKey));
}

/** Returns every polish of `records`, most recently worn first. */
export function computePolishes(records: readonly ManicureRecord[]): PolishUsage[] {
  const polishes = new Map<string, PolishUsage>();
  for (const { date, colors } of sortNewestFirst(records)) {
    for (const { brand, code, hex } of colors) {
      const key = getPolishKey({ brand, code, hex });
      const uses = filterByPolish(records, key);
      if (!polishes.has(key)) {
        polishes.set(key, { key, brand, code, hex, lastWornDate: date, wornCount: uses.length, ...computeWear(uses) });
      }
    }
  }
  return [...polishes.values()];
}
