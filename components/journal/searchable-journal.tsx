import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { DraftBanner } from "@/components/editor/draft-banner";
import { FilterChips } from "@/components/journal/filter-chips";
import { RecordGrid } from "@/components/journal/record-grid";
import { WearingNowCard } from "@/components/journal/wearing-now-card";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { SearchField } from "@/components/ui/search-field";
import { isFilterActive, type JournalFilter } from "@/domain/journal-filter";
import { useAdapters } from "@/hooks/use-adapters";
import type { JournalOverview } from "@/services/journal-overview";

/** Each term adds a level to the SQL expression, whose depth SQLite limits to 1,000. */
const MAX_SEARCH_LENGTH = 500;

/** The grid of a journal that has records, with its search field and filter chips. */
export function SearchableJournal({ overview }: { overview: JournalOverview }): ReactNode {
  const { regionCode } = useAdapters().locale;
  const [selection, setSelection] = useState<JournalFilter>({});
  // A selected tag loses its chip when it is deleted, merged or no longer in use.
  const tagIds = selection.tagIds?.filter((tagId) => overview.tags.some((tag) => tag.id === tagId));
  const filter = { ...selection, tagIds, regionCode };

  function updateFilter(changes: JournalFilter): void {
    setSelection((previousSelection) => ({ ...previousSelection, ...changes }));
  }

  const header = (
    <View className="gap-1.5">
      <SearchField
        aria-label="Search"
        placeholder="Search salons, colors, notes"
        maxLength={MAX_SEARCH_LENGTH}
        value={filter.searchText ?? ""}
        onChangeText={(searchText) => updateFilter({ searchText })}
      />
      <FilterChips filter={filter} tags={overview.tags} onChange={updateFilter} />
      {!isFilterActive(filter) && (
        <View className="gap-3">
          <DraftBanner />
          <WearingNowCard record={overview.newestRecord} nextVisitDate={overview.nextVisitDate} />
        </View>
      )}
    </View>
  );
  const emptyState = (
    <EmptyState icon="search" title="No matches" message="Try fewer words, or turn off a filter.">
      <Button label="Clear search and filters" variant="secondary" onPress={() => setSelection({})} />
      <Button
        label="Look for a shade instead"
        icon="palette"
        variant="plain"
        size="small"
        onPress={() => router.navigate("/find-by-color")}
      />
    </EmptyState>
  );

  return <RecordGrid filter={filter} header={header} emptyState={emptyState} />;
}
