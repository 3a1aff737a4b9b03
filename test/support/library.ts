import type { LibraryAsset } from "@/domain/library-asset";
import { createImportJob, type ImportJob } from "@/services/import-photos";
import { generateTestId } from "@/test/support/generate-test-id";
import type { TestAdapters } from "@/test/support/test-adapters";

/** Returns an asset captured at `localTime` (`YYYY-MM-DDTHH:MM`), or an undated one. No storage can decode it. */
export function buildAsset(localTime: string | null): LibraryAsset {
  const id = `ph://${generateTestId()}`;
  return { id, uri: id, creationTime: localTime === null ? null : new Date(localTime).getTime() };
}

/** Returns `count` capture times one minute apart, from `localTime` on. */
export function listCaptureTimes(localTime: string, count: number): string[] {
  return Array.from({ length: count }, (_, index) =>
    new Date(new Date(localTime).getTime() + index * 60_000).toISOString(),
  );
}

/** Fills the library with one decodable asset for each of `localTimes`, and returns them in that order. */
export function seedLibrary(
  { photoLibrary, photoStorage }: Pick<TestAdapters, "photoLibrary" | "photoStorage">,
  localTimes: readonly (string | null)[],
): LibraryAsset[] {
  const assets = localTimes.map(buildAsset);
  assets.forEach((asset) => photoStorage.addSourceImage(asset.uri));
  photoLibrary.setAssets(assets);
  return assets;
}

export function buildImportJob(
  adapters: Pick<TestAdapters, "clock" | "generateId">,
  assets: readonly LibraryAsset[],
  { combinesSameDay = false } = {},
): ImportJob {
  return createImportJob(adapters, assets, { combinesSameDay, defaultCurrency: "USD", reminderDelayDays: 14 });
}
