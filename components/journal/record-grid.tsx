import { FlashList } from "@shopify/flash-list";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { GridSkeleton } from "@/components/journal/grid-skeleton";
import { RecordCard } from "@/components/journal/record-card";
import { QueryContent } from "@/components/ui/query-content";
import { useBottomPadding } from "@/components/ui/screen";
import { SectionLabel } from "@/components/ui/section";
import { useIsLargeText } from "@/components/ui/theme";
import type { RecordSummary } from "@/db/journal";
import type { JournalFilter } from "@/domain/journal-filter";
import { isRatingDue } from "@/domain/record";
import { useCurrentMinute } from "@/hooks/use-clock";
import { useJournalRecords } from "@/hooks/use-journal-records";

/** With the 6-point padding of each cell, this gives the screen margin at the edges and 12 points between cards. */
const GRID_PADDING = 10;

type GridItem = { type: "year"; key: string } | { type: "record"; key: string; record: RecordSummary };

interface RecordGridProps {
  filter: JournalFilter;
  /** Scrolls with the grid, inside the screen margin. */
  header?: ReactElement;
  emptyState: ReactNode;
}

/** The records that match `filter`, newest first, grouped by year and loaded as the user scrolls. */
export function RecordGrid({ filter, header, emptyState }: RecordGridProps): ReactNode {
  const query = useJournalRecords(filter);
  const currentTime = useCurrentMinute();
  const columnCount = useIsLargeText() ? 1 : 2;
  const bottomPadding = useBottomPadding();

  return (
    <FlashList
      data={buildGridItems(query.data ?? [])}
      numColumns={columnCount}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      overrideItemLayout={(layout, item) => {
        layout.span = item.type === "year" ? columnCount : 1;
      }}
      renderItem={({ item }) =>
        item.type === "year" ? (
          <View className="px-1.5 pt-1">
            <SectionLabel title={item.key} />
          </View>
        ) : (
          <View className="px-1.5 pb-3">
            <RecordCard record={item.record} hasRateBadge={isRatingDue(item.record, currentTime)} />
          </View>
        )
      }
      ListHeaderComponent={<View className="px-1.5">{header}</View>}
      ListEmptyComponent={
        <QueryContent query={query} skeleton={<GridSkeleton className="px-1.5 pt-9" />}>
          {() => emptyState}
        </QueryContent>
      }
      onEndReached={query.loadNextPage}
      onEndReachedThreshold={2}
      // When enabled, a record that is inserted at the top stays off screen.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingHorizontal: GRID_PADDING, paddingBottom: bottomPadding }}
    />
  );
}

function buildGridItems(records: readonly RecordSummary[]): GridItem[] {
  return records.flatMap((record, index): GridItem[] => {
    const year = record.date.slice(0, 4);
    const item = { type: "record", key: record.id, record } as const;
    return records[index - 1]?.date.startsWith(year) ? [item] : [{ type: "year", key: year }, item];
  });
}
