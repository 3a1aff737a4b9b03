import { addDays } from "date-fns/addDays";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { format } from "date-fns/format";
import { isValid } from "date-fns/isValid";
import { lightFormat } from "date-fns/lightFormat";
import { parseISO } from "date-fns/parseISO";

// A calendar date is a `YYYY-MM-DD` string in the user's time zone. No function here converts one through UTC.

const DISPLAY_PATTERNS = {
  /** March 1, 2025 */
  long: "MMMM d, yyyy",
  /** Mar 1, 2025 */
  medium: "MMM d, yyyy",
  /** Mar 1 */
  short: "MMM d",
  /** Saturday, Mar 1 */
  weekday: "EEEE, MMM d",
  /** March 2025 */
  monthAndYear: "MMMM yyyy",
  /** Mar */
  month: "MMM",
} as const;

/** Returns the local calendar date of the instant `time`. */
export function formatCalendarDate(time: Date): string {
  return lightFormat(time, "yyyy-MM-dd");
}

/** Returns local noon on `date`. Midnight does not exist on some daylight saving transition days. */
export function parseCalendarDate(date: string): Date {
  return parseISO(`${date}T12:00`);
}

export function isCalendarDate(text: string): boolean {
  return /^\d{4}-\d{2}-\d{2}$/.test(text) && isValid(parseCalendarDate(text));
}

export function addCalendarDays(date: string, dayCount: number): string {
  return formatCalendarDate(addDays(parseCalendarDate(date), dayCount));
}

/** The result is negative when `endDate` is before `startDate`. */
export function countDaysBetween(startDate: string, endDate: string): number {
  return differenceInCalendarDays(parseCalendarDate(endDate), parseCalendarDate(startDate));
}

export function formatDisplayDate(date: string, style: keyof typeof DISPLAY_PATTERNS): string {
  return format(parseCalendarDate(date), DISPLAY_PATTERNS[style]);
}

/** Formats the local calendar date of the ISO 8601 `instant`. */
export function formatInstantAsDate(instant: string, style: keyof typeof DISPLAY_PATTERNS): string {
  return format(new Date(instant), DISPLAY_PATTERNS[style]);
}

/** `month` has the format `YYYY-MM`. */
export function formatMonth(month: string, style: "month" | "monthAndYear"): string {
  return formatDisplayDate(`${month}-01`, style);
}
