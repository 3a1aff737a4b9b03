import type { Transaction } from "@/adapters/database";
import { JOURNAL_ORDER_SQL } from "@/db/journal";
import { RATING_COLUMNS } from "@/db/records";
import { selectJsonRows } from "@/db/rows";
import type { Rating, RatingField } from "@/domain/record";
import { sortByName } from "@/domain/text";
import type { MonthColors, SalonStatistics } from "@/domain/trends";

const SALON_STATISTICS_SQL = `
  SELECT salons.id, name, count(DISTINCT date) AS visitCount, count(wear_rating) AS ratedCount,
    avg(wear_rating) AS meanWearRating
  FROM salons LEFT JOIN records ON salon_id = salons.id`;

export async function countRecordsAndPolishes(
  transaction: Transaction,
): Promise<{ recordCount: number; polishCount: number }> {
  const [counts] = await transaction.execute<{ recordCount: number; polishCount: number }>(
    `SELECT (SELECT count(*) FROM records) AS recordCount,
       (SELECT count(DISTINCT polish_key) FROM colors) AS polishCount`,
  );
  return counts ?? { recordCount: 0, polishCount: 0 };
}

/** Returns the salons that have a record, in alphabetical order. */
export async function listSalonStatistics(transaction: Transaction): Promise<SalonStatistics[]> {
  const sql = `${SALON_STATISTICS_SQL} GROUP BY name_key HAVING visitCount > 0 ORDER BY name_key`;
  return sortByName(await transaction.execute<SalonStatistics>(sql));
}

/** Returns null when `salonId` has no record. */
export async function getSalonStatistics(transaction: Transaction, salonId: string): Promise<SalonStatistics | null> {
  const sql = `${SALON_STATISTICS_SQL} WHERE salons.id = ? GROUP BY salons.id HAVING visitCount > 0`;
  const [salon] = await transaction.execute<SalonStatistics>(sql, [salonId]);
  return salon ?? null;
}

/** Returns the distinct hex values of each of the consecutive `months` that has any. */
export function listMonthColors(transaction: Transaction, months: readonly string[]): Promise<MonthColors[]> {
  return selectJsonRows(
    transaction,
    `SELECT json_object('month', substr(date, 1, 7), 'hexes', json_group_array(DISTINCT hex)) AS json
     FROM records JOIN colors ON record_id = records.id WHERE date BETWEEN ? AND ? GROUP BY substr(date, 1, 7)`,
    getDateRange(months),
  );
}

export interface PriceTotal {
  month: string;
  currency: string;
  /** In minor units. */
  amount: number;
  recordCount: number;
}

/** Returns one total for each of the consecutive `months` and each currency that has a price in it. */
export function listPriceTotals(transaction: Transaction, months: readonly string[]): Promise<PriceTotal[]> {
  return transaction.execute(
    `SELECT substr(date, 1, 7) AS month, currency, sum(price) AS amount, count(*) AS recordCount
     FROM records WHERE price IS NOT NULL AND date BETWEEN ? AND ? GROUP BY month, currency`,
    getDateRange(months),
  );
}

/** Returns up to `limit` records that have a `field` rating, the highest first and then in Journal order. */
export function listTopRatings(
  transaction: Transaction,
  field: RatingField,
  limit: number,
): Promise<{ recordId: string; rating: Rating }[]> {
  const column = RATING_COLUMNS[field];
  return transaction.execute(
    `SELECT id AS recordId, ${column} AS rating FROM records WHERE ${column} IS NOT NULL
     ORDER BY ${column} DESC, ${JOURNAL_ORDER_SQL} LIMIT ?`,
    [limit],
  );
}

/** Dates compare as text, so day 31 is the upper bound of any month. */
function getDateRange(months: readonly string[]): [firstDate: string, lastDate: string] {
  return [`${months[0]}-01`, `${months.at(-1)}-31`];
}
