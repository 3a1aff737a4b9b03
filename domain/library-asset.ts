import groupBy from "lodash-es/groupBy";
import unionBy from "lodash-es/unionBy";
import { formatCalendarDate, formatMonth } from "@/domain/calendar-date";

/** A photo in the device's library. */
export interface LibraryAsset {
  id: string;
  /** Loadable by an image view and by `PhotoStorage.encodeImage`. */
  uri: string;
  /** Epoch milliseconds, within the years 1000 to 9999. */
  creationTime: number | null;
}

/** The assets of one local calendar month. `month` is `YYYY-MM`, or one of the two undated values. */
export interface AssetSection {
  month: string;
  assets: readonly LibraryAsset[];
}

/** The library sorts a future or corrupt time first and a missing time last, so undated assets can be at both ends. */
const LEADING_UNDATED_MONTH = "leading-undated";
const TRAILING_UNDATED_MONTH = "trailing-undated";

/** Returns the local calendar date of the capture, or null when the time is missing, zero or on a future day. */
export function getCaptureDate({ creationTime }: LibraryAsset, currentDate: string): string | null {
  if (!creationTime) {
    return null;
  }
  const date = formatCalendarDate(new Date(creationTime));
  return date <= currentDate ? date : null;
}

/** Returns the capture time as an ISO 8601 instant, or null when it is missing or zero. */
export function getCaptureTime({ creationTime }: LibraryAsset): string | null {
  return creationTime ? new Date(creationTime).toISOString() : null;
}

/**
 * Identifies a photo in the journal. Android numbers its assets, so after a restore to another phone the id alone can
 * match an unrelated photo. `assetId` is null for a photo from the system picker, which does not always report one.
 */
export function buildAssetKey(assetId: string | null, captureTime: string | null): string {
  return `${assetId} ${captureTime}`;
}

export function isAssetImported(asset: LibraryAsset, journalKeys: ReadonlySet<string>): boolean {
  return journalKeys.has(buildAssetKey(asset.id, getCaptureTime(asset)));
}

/** Also recognizes a picked photo, by its EXIF time. That has whole seconds, so the rest of a burst matches too. */
export function isAssetInJournal(asset: LibraryAsset, journalKeys: ReadonlySet<string>): boolean {
  const captureTime = getCaptureTime(asset);
  return (
    isAssetImported(asset, journalKeys) ||
    (captureTime !== null && journalKeys.has(buildAssetKey(null, captureTime.replace(/\d{3}Z$/, "000Z"))))
  );
}

export function formatMonthLabel(month: string): string {
  return month === LEADING_UNDATED_MONTH || month === TRAILING_UNDATED_MONTH
    ? "No date"
    : formatMonth(month, "monthAndYear");
}

/** Returns `sections` with `assets` added. A section that gains no asset keeps its identity. */
export function appendAssets(
  sections: readonly AssetSection[],
  assets: readonly LibraryAsset[],
  currentDate: string,
): AssetSection[] {
  const sectionsByMonth = new Map(sections.map((section) => [section.month, section]));
  let hasDatedAsset = sections.some((section) => section.month !== LEADING_UNDATED_MONTH);
  const assetsByMonth = groupBy(assets, (asset) => {
    const month = getCaptureDate(asset, currentDate)?.slice(0, "YYYY-MM".length);
    hasDatedAsset ||= month !== undefined;
    return month ?? (hasDatedAsset ? TRAILING_UNDATED_MONTH : LEADING_UNDATED_MONTH);
  });
  for (const [month, monthAssets] of Object.entries(assetsByMonth)) {
    // Offsets shift when a photo is added between two page requests, so a page can repeat an asset.
    sectionsByMonth.set(month, { month, assets: unionBy(sectionsByMonth.get(month)?.assets, monthAssets, "id") });
  }
  return [...sectionsByMonth.values()];
}
