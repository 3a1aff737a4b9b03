import { subMonths } from "date-fns/subMonths";
import { formatCalendarDate, parseCalendarDate } from "@/domain/calendar-date";
import { getMinorUnitsPerMajorUnit } from "@/domain/currency";
import type { WearStatistics } from "@/domain/wear-statistics";

// A month is a `YYYY-MM` string.

export const TREND_MONTH_COUNT = 12;
export const TOP_RECORD_COUNT = 3;

export interface MonthColors {
  month: string;
  hexes: string[];
}

export interface MonthSpending {
  month: string;
  /** In minor units. Null when the month has no record priced in the currency. */
  amount: number | null;
}

export interface Spending {
  currency: string;
  /** Oldest first. */
  months: MonthSpending[];
  /** In minor units. */
  totalAmount: number;
  otherCurrencyRecordCount: number;
}

export interface SalonStatistics extends WearStatistics {
  id: string;
  name: string;
  /** The number of distinct days with a record. */
  visitCount: number;
}

/** Returns the 12 calendar months that end with the month of `currentDate`, oldest first. */
export function listTrendMonths(currentDate: string): string[] {
  return Array.from({ length: TREND_MONTH_COUNT }, (_, index) =>
    formatCalendarDate(subMonths(parseCalendarDate(currentDate), TREND_MONTH_COUNT - 1 - index)).slice(0, 7),
  );
}

/** Returns the mean over the months since the first price, in minor units, rounded to a whole major unit. */
export function getMonthlyAverage({ months, totalAmount, currency }: Spending): number {
  const monthCount = months.length - months.findIndex(({ amount }) => amount !== null);
  const scale = getMinorUnitsPerMajorUnit(currency);
  return Math.round(totalAmount / (monthCount * scale)) * scale;
}
