import { isValid } from "date-fns/isValid";
import { parseISO } from "date-fns/parseISO";

const EXIF_DATE_TIME_PATTERN = /^([12]\d{3})[:-](\d{2})[:-](\d{2})[ T](\d{2}:\d{2}:\d{2})/;

/** Reads EXIF `DateTimeOriginal` as local time and returns an ISO 8601 instant, or null when `text` is no valid time. */
export function parseExifDateTime(text: string | null): string | null {
  const [, year, month, day, time] = EXIF_DATE_TIME_PATTERN.exec(text ?? "") ?? [];
  const instant = parseISO(`${year}-${month}-${day}T${time}`);
  return isValid(instant) ? instant.toISOString() : null;
}
