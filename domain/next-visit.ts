import sum from "lodash-es/sum";
import { addCalendarDays, countDaysBetween } from "@/domain/calendar-date";

/** The number of distinct days that a suggestion needs. */
export const MIN_VISIT_COUNT = 3;
/** The number of most recent distinct days that a suggestion uses. */
export const MAX_VISIT_COUNT = 7;

export interface NextVisit {
  date: string;
  /** The weighted mean gap between visits, rounded to whole days. */
  intervalDays: number;
}

/**
 * Adds the mean gap between the recent `dates` to the last one. Gap k, counted from the newest, has the weight 0.6^k.
 * `dates` may be unordered and may repeat.
 */
export function suggestNextVisit(dates: readonly string[]): NextVisit | null {
  const recentDates = [...new Set(dates)].sort().reverse().slice(0, MAX_VISIT_COUNT);
  const [lastDate, ...earlierDates] = recentDates;
  if (lastDate === undefined || recentDates.length < MIN_VISIT_COUNT) {
    return null;
  }

  const gaps = earlierDates.map((date, index) => countDaysBetween(date, recentDates[index] ?? lastDate));
  // (3/5)^k scaled to integers. With fractional weights, a mean of exactly 25.5 becomes 25.4999… and rounds down.
  const weights = gaps.map((_, index) => 3 ** index * 5 ** (gaps.length - index));
  const intervalDays = Math.round(sum(gaps.map((gap, index) => gap * (weights[index] ?? 0))) / sum(weights));
  return { date: addCalendarDays(lastDate, intervalDays), intervalDays };
}
