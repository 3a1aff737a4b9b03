import range from "lodash-es/range";
import { useEffect, useEffectEvent, useState } from "react";
import type { LibraryAsset } from "@/domain/library-asset";
import { useAdapters } from "@/hooks/use-adapters";
import type { QueryResult } from "@/hooks/use-database-query";
import { useForegroundEffect } from "@/hooks/use-foreground-effect";
import { type AssetList, createAssetPager } from "@/services/asset-pager";

/** A failed load keeps `data`, so the pages that did load stay on screen. */
export interface LibraryAssets extends QueryResult<AssetList> {
  loadNextPage: () => void;
  /** Resolves to every asset of `month`, including those that were not loaded yet. */
  loadMonth: (month: string) => Promise<readonly LibraryAsset[]>;
}

/** Pages through the assets of `year`, or of all years. `year` must not change while the component is mounted. */
export function useLibraryAssets(year: number | null): LibraryAssets {
  const adapters = useAdapters();
  const [pager] = useState(() => createAssetPager(adapters, year));
  const [list, setList] = useState<AssetList>();
  const [hasFailed, setHasFailed] = useState(false);

  function applyResult(result: Promise<AssetList>): void {
    result.then(
      (loadedList) => {
        setList(loadedList);
        setHasFailed(false);
      },
      () => setHasFailed(true),
    );
  }

  async function loadMonth(month: string): Promise<readonly LibraryAsset[]> {
    const loadedList = await pager.loadMonth(month);
    setList(loadedList);
    return loadedList.sections.find((section) => section.month === month)?.assets ?? [];
  }

  const loadNextPage = (): void => applyResult(pager.loadNextPage());
  // The failed load can be of either kind.
  const retry = (): void => applyResult(pager.reload().then(() => pager.loadNextPage()));
  useLibraryEffect(() => applyResult(pager.reload()));

  return { data: list, hasFailed, retry, loadNextPage, loadMonth };
}

/** Returns the years from the current one back to that of the oldest asset. Empty while loading and after a failure. */
export function useLibraryYears(): number[] {
  const { photoLibrary, clock } = useAdapters();
  const [oldestTime, setOldestTime] = useState<number | null>(null);
  useLibraryEffect(() => {
    photoLibrary.getOldestCreationTime().then(setOldestTime, () => setOldestTime(null));
  });
  return oldestTime === null
    ? []
    : range(clock.getCurrentTime().getFullYear(), new Date(oldestTime).getFullYear() - 1, -1);
}

/** Calls `effect` on mount and whenever the assets can have changed. Android reports no event for a change of access. */
function useLibraryEffect(effect: () => void): void {
  const { photoLibrary } = useAdapters();
  const runEffect = useEffectEvent(effect);
  useForegroundEffect(effect);
  useEffect(() => photoLibrary.subscribe(() => runEffect()), [photoLibrary]);
}
