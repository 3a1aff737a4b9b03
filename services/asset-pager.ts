import type { Adapters } from "@/adapters/adapters";
import { formatCalendarDate } from "@/domain/calendar-date";
import { appendAssets, type AssetSection } from "@/domain/library-asset";

const PAGE_SIZE = 120;
/** For loads that the user waits for and that can span many pages. */
const BULK_PAGE_SIZE = 1_000;

/** The pages loaded so far. */
export interface AssetList {
  sections: readonly AssetSection[];
  nextOffset: number;
  isComplete: boolean;
}

export interface AssetPager {
  loadNextPage(): Promise<AssetList>;
  /** Loads pages until the section of `month` has all its assets. */
  loadMonth(month: string): Promise<AssetList>;
  /** Loads the first page, or as many assets as were loaded before, so that the scroll position survives. */
  reload(): Promise<AssetList>;
}

const EMPTY_LIST: AssetList = { sections: [], nextOffset: 0, isComplete: false };

/** Pages through the library, or through its assets of `year`. Loads run one at a time, in the order of the calls. */
export function createAssetPager(
  { photoLibrary, clock }: Pick<Adapters, "photoLibrary" | "clock">,
  year: number | null,
): AssetPager {
  const timeRange =
    year === null ? undefined : { start: new Date(year, 0).getTime(), end: new Date(year + 1, 0).getTime() };
  let queueTail = Promise.resolve(EMPTY_LIST);

  function enqueueLoad(loadList: (list: AssetList) => Promise<AssetList>): Promise<AssetList> {
    const previousTail = queueTail;
    const result = previousTail.then(loadList);
    // After a failure, the next load continues from the last list that loaded.
    queueTail = result.catch(() => previousTail);
    return result;
  }

  async function appendPage(list: AssetList, limit: number): Promise<AssetList> {
    const assets = await photoLibrary.listAssets({ offset: list.nextOffset, limit, timeRange });
    return {
      sections: appendAssets(list.sections, assets, formatCalendarDate(clock.getCurrentTime())),
      nextOffset: list.nextOffset + assets.length,
      isComplete: assets.length < limit,
    };
  }

  async function completeMonth(list: AssetList, month: string): Promise<AssetList> {
    return isMonthComplete(list, month) ? list : completeMonth(await appendPage(list, BULK_PAGE_SIZE), month);
  }

  return {
    loadNextPage: () => enqueueLoad(async (list) => (list.isComplete ? list : appendPage(list, PAGE_SIZE))),
    loadMonth: (month) => enqueueLoad((list) => completeMonth(list, month)),
    reload: () =>
      enqueueLoad((list) =>
        appendPage(EMPTY_LIST, Math.max(PAGE_SIZE, list.nextOffset + (list.isComplete ? PAGE_SIZE : 0))),
      ),
  };
}

/** Assets arrive sorted by time, so only the last section can continue on the next page. */
export function isMonthComplete({ sections, isComplete }: AssetList, month: string): boolean {
  return isComplete || sections.at(-1)?.month !== month;
}
