import chunk from "lodash-es/chunk";
import groupBy from "lodash-es/groupBy";
import sortBy from "lodash-es/sortBy";
import sumBy from "lodash-es/sumBy";
import { getCaptureDate, type LibraryAsset } from "@/domain/library-asset";
import { LIMITS } from "@/domain/limits";

/** The assets that become one record. */
export interface ImportGroup {
  recordId: string;
  /** Null for an undated asset. */
  captureDate: string | null;
  assets: readonly LibraryAsset[];
}

interface GroupingOptions {
  currentDate: string;
  combinesSameDay: boolean;
}

/** Returns the assets of each record in capture order. Undated assets are never combined: their day is unknown. */
export function groupAssets(
  assets: readonly LibraryAsset[],
  { currentDate, combinesSameDay }: GroupingOptions,
): Omit<ImportGroup, "recordId">[] {
  const assetsByDate = groupBy(sortBy(assets, "creationTime"), (asset) => getCaptureDate(asset, currentDate) ?? "");
  return Object.entries(assetsByDate).flatMap(([date, dayAssets]) => {
    const groupSize = combinesSameDay && date !== "" ? LIMITS.photosPerRecord : 1;
    return chunk(dayAssets, groupSize).map((groupedAssets) => ({ captureDate: date || null, assets: groupedAssets }));
  });
}

export function countAssets(groups: readonly ImportGroup[]): number {
  return sumBy(groups, (group) => group.assets.length);
}

export function countCombinedRecords(assets: readonly LibraryAsset[], currentDate: string): number {
  return groupAssets(assets, { currentDate, combinesSameDay: true }).length;
}
