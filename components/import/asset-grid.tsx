import { FlashList } from "@shopify/flash-list";
import range from "lodash-es/range";
import { type ReactElement, type ReactNode, useEffect } from "react";
import { ScrollView, View } from "react-native";
import { AssetCell } from "@/components/import/asset-cell";
import { COLUMN_COUNT, getGridItems, type GridItem } from "@/components/import/grid-items";
import { MonthHeader } from "@/components/import/month-header";
import { EmptyState } from "@/components/ui/empty-state";
import { LoadFailure } from "@/components/ui/query-content";
import { SCREEN_MARGIN } from "@/components/ui/screen";
import { Skeleton, SkeletonGroup } from "@/components/ui/skeleton";
import { useIsLargeText } from "@/components/ui/theme";
import { listJournalAssetKeys } from "@/db/journal-assets";
import { useCurrentDate } from "@/hooks/use-clock";
import { useDatabaseQuery } from "@/hooks/use-database-query";
import { type LibraryAssets, useLibraryAssets } from "@/hooks/use-library-assets";
import { type AssetList, isMonthComplete } from "@/services/asset-pager";
import { retainSelection } from "@/store/import-selection";

const COLUMN_INDEXES = range(COLUMN_COUNT);
const SKELETON_ROW_COUNT = 4;
/** An off-screen row keeps its images in memory, and the pool of such rows is unbounded by default. */
const MAX_RECYCLED_ROW_COUNT = 12;

/** The library's photos of `year`, or of all years, by month. Give it a new `key` when `year` changes. */
export function AssetGrid({ year, header }: { year: number | null; header: ReactElement | null }): ReactNode {
  const assets = useLibraryAssets(year);
  const journalKeys = useDatabaseQuery(listJournalAssetKeys);
  const list = assets.data;

  useEffect(() => {
    // A selected photo can be deleted, or removed from limited access, while this screen is open.
    if (year === null && list?.isComplete) {
      retainSelection(list.sections.flatMap((section) => section.assets));
    }
  }, [year, list]);

  if (list && journalKeys.data && list.sections.length > 0) {
    return <LoadedGrid list={list} journalKeys={new Set(journalKeys.data)} assets={assets} header={header} />;
  }
  const failedQuery = [journalKeys, assets].find((query) => query.hasFailed);
  if (!failedQuery && !(list && journalKeys.data)) {
    return <GridSkeleton />;
  }
  return (
    <ScrollView contentContainerStyle={{ flexGrow: 1 }}>
      {header}
      <View className="grow px-4">
        {failedQuery ? (
          <LoadFailure onRetry={failedQuery.retry} />
        ) : (
          <EmptyState
            icon="photos"
            title={year === null ? "No photos here yet" : `No photos from ${year}`}
            message={year === null ? "Add some to your library and they’ll show up here." : "Try another year."}
          />
        )}
      </View>
    </ScrollView>
  );
}

interface LoadedGridProps {
  list: AssetList;
  journalKeys: ReadonlySet<string>;
  assets: LibraryAssets;
  header: ReactElement | null;
}

function LoadedGrid({ list, journalKeys, assets, header }: LoadedGridProps): ReactNode {
  const { hasFailed, retry, loadMonth, loadNextPage } = assets;
  const items = list.sections.flatMap(getGridItems);
  const headerIndexes = range(items.length).filter((index) => items[index]?.type === "header");
  const isLargeText = useIsLargeText();
  const currentDate = useCurrentDate();

  function renderItem({ item }: { item: GridItem }): ReactElement {
    if (item.type === "header") {
      const { section } = item;
      const isComplete = isMonthComplete(list, section.month);
      return <MonthHeader section={section} isComplete={isComplete} journalKeys={journalKeys} loadMonth={loadMonth} />;
    }
    return (
      <View className="flex-row gap-0.5 pb-0.5">
        {COLUMN_INDEXES.map((index) => {
          const asset = item.assets[index];
          return (
            <View key={index} className="aspect-square flex-1">
              {asset && <AssetCell asset={asset} journalKeys={journalKeys} currentDate={currentDate} />}
            </View>
          );
        })}
      </View>
    );
  }

  return (
    <FlashList
      data={items}
      // At large text sizes, a sticky header would cover much of the grid.
      stickyHeaderIndices={isLargeText ? undefined : headerIndexes}
      maxItemsInRecyclePool={MAX_RECYCLED_ROW_COUNT}
      renderItem={renderItem}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      onEndReached={loadNextPage}
      onEndReachedThreshold={2}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={header}
      ListFooterComponent={hasFailed ? <LoadFailure onRetry={retry} /> : null}
      contentContainerStyle={{ paddingBottom: SCREEN_MARGIN }}
    />
  );
}

function GridSkeleton(): ReactNode {
  return (
    <SkeletonGroup className="flex-1 gap-0.5 overflow-hidden">
      <Skeleton className="m-4 h-3 w-28" />
      {range(SKELETON_ROW_COUNT).map((rowIndex) => (
        <View key={rowIndex} className="flex-row gap-0.5">
          {COLUMN_INDEXES.map((index) => (
            <Skeleton key={index} className="aspect-square flex-1 rounded-none" />
          ))}
        </View>
      ))}
    </SkeletonGroup>
  );
}
