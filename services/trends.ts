import orderBy from "lodash-es/orderBy";
import partition from "lodash-es/partition";
import sumBy from "lodash-es/sumBy";
import type { Transaction } from "@/adapters/database";
import { listRecordSummaries, type RecordSummary } from "@/db/journal";
import {
  countRecordsAndPolishes,
  listMonthColors,
  listPriceTotals,
  listSalonStatistics,
  listTopRatings,
} from "@/db/trends";
import { listRecentVisitDates } from "@/db/visits";
import { sortByHue } from "@/domain/color-space";
import type { Rating, RatingField } from "@/domain/record";
import {
  listTrendMonths,
  type MonthColors,
  type SalonStatistics,
  type Spending,
  TOP_RECORD_COUNT,
} from "@/domain/trends";
import { sortByWear } from "@/domain/wear-statistics";

export interface TopRecord {
  record: RecordSummary;
  rating: Rating;
}

export interface Trends {
  recordCount: number;
  polishCount: number;
  recentVisitDates: string[];
  /** Oldest month first, each in hue order. */
  monthColors: MonthColors[];
  topRecords: Record<RatingField, TopRecord[]>;
  /** Every salon with a record. Ties are in alphabetical order. */
  salonsByVisits: SalonStatistics[];
  /** Every salon with a wear rating. */
  salonsByWear: SalonStatistics[];
  spending: Spending;
}

/** Loads every figure of the Trends screen. `currency` selects the prices that spending adds up. */
export async function loadTrends(transaction: Transaction, currentDate: string, currency: string): Promise<Trends> {
  const months = listTrendMonths(currentDate);
  const salons = await listSalonStatistics(transaction);
  return {
    ...(await countRecordsAndPolishes(transaction)),
    recentVisitDates: await listRecentVisitDates(transaction),
    monthColors: await loadMonthColors(transaction, months),
    topRecords: {
      finishRating: await loadTopRecords(transaction, "finishRating"),
      wearRating: await loadTopRecords(transaction, "wearRating"),
      designRating: await loadTopRecords(transaction, "designRating"),
    },
    salonsByVisits: orderBy(salons, "visitCount", "desc"),
    salonsByWear: sortByWear(salons.filter((salon) => salon.ratedCount > 0)),
    spending: await loadSpending(transaction, months, currency),
  };
}

async function loadMonthColors(transaction: Transaction, months: readonly string[]): Promise<MonthColors[]> {
  const rows = await listMonthColors(transaction, months);
  return months.map((month) => ({
    month,
    hexes: sortByHue(rows.find((row) => row.month === month)?.hexes ?? [], (hex) => hex),
  }));
}

async function loadTopRecords(transaction: Transaction, field: RatingField): Promise<TopRecord[]> {
  const topRatings = await listTopRatings(transaction, field, TOP_RECORD_COUNT);
  const recordIds = topRatings.map(({ recordId }) => recordId);
  const records = await listRecordSummaries(transaction, recordIds);
  return topRatings.flatMap(({ rating }, index) => (records[index] ? { record: records[index], rating } : []));
}

async function loadSpending(transaction: Transaction, months: readonly string[], currency: string): Promise<Spending> {
  const [totals, otherTotals] = partition(await listPriceTotals(transaction, months), { currency });
  return {
    currency,
    months: months.map((month) => ({ month, amount: totals.find((total) => total.month === month)?.amount ?? null })),
    totalAmount: sumBy(totals, "amount"),
    otherCurrencyRecordCount: sumBy(otherTotals, "recordCount"),
  };
}
