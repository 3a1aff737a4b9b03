import { FlashList } from "@shopify/flash-list";
import { type ReactNode, useDeferredValue, useState } from "react";
import { View, type ViewStyle } from "react-native";
import { NAME_LABELS } from "@/components/settings/name-labels";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { ListGroupItem } from "@/components/ui/list-group-item";
import { ListRow } from "@/components/ui/list-row";
import { SearchField } from "@/components/ui/search-field";
import { Text } from "@/components/ui/text";
import type { NameTable } from "@/db/names";
import { formatUsage, type NameUsage } from "@/domain/name-usage";
import { createSearchMatcher } from "@/domain/text";

const MIN_SEARCHABLE_COUNT = 8;

interface NameListProps {
  table: NameTable;
  usages: readonly NameUsage[];
  /** Says what a tap on a row does. */
  hint: string;
  contentContainerStyle?: ViewStyle;
  onPress: (usage: NameUsage) => void;
}

export function NameList({ table, usages, hint, contentContainerStyle, onPress }: NameListProps): ReactNode {
  const { noun } = NAME_LABELS[table];
  const [searchText, setSearchText] = useState("");
  const deferredSearchText = useDeferredValue(searchText);
  const isMatch = createSearchMatcher(deferredSearchText);
  const matches = deferredSearchText === "" ? usages : usages.filter(({ name }) => isMatch(name));

  return (
    <FlashList
      data={matches}
      keyExtractor={(usage) => usage.id}
      renderItem={({ item, index }) => (
        <ListGroupItem index={index} itemCount={matches.length}>
          <ListRow title={item.name} subtitle={formatUsage(item) ?? "Not in use"} onPress={() => onPress(item)} />
        </ListGroupItem>
      )}
      ListHeaderComponent={
        <View className="gap-3 pb-3">
          <Text variant="subhead" color="muted" className="px-1">
            {hint}
          </Text>
          {/* A deletion can shorten the list while a search is active, and the search must remain clearable. */}
          {(usages.length >= MIN_SEARCHABLE_COUNT || searchText !== "") && (
            <SearchField
              aria-label={`Search ${noun}s`}
              placeholder={`Search ${noun}s`}
              value={searchText}
              onChangeText={setSearchText}
            />
          )}
        </View>
      }
      ListEmptyComponent={
        <EmptyState icon="search" title="No matches" message="Try just part of the name.">
          <Button label={`Show all ${noun}s`} variant="secondary" onPress={() => setSearchText("")} />
        </EmptyState>
      }
      // When enabled, the list scrolls to follow a renamed row to its new position.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={contentContainerStyle}
    />
  );
}
