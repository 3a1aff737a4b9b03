import { FlashList } from "@shopify/flash-list";
import { type ReactNode, useDeferredValue, useState } from "react";
import { View } from "react-native";
import { PolishRow } from "@/components/polishes/polish-row";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { ListGroupItem } from "@/components/ui/list-group-item";
import { SCREEN_MARGIN, useBottomPadding } from "@/components/ui/screen";
import { SearchField } from "@/components/ui/search-field";
import { SectionLabel } from "@/components/ui/section";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { formatDisplayDate } from "@/domain/calendar-date";
import { POLISH_ORDERS, type PolishOrder, type PolishUsage, searchPolishes, sortPolishes } from "@/domain/polish-usage";
import { formatCount } from "@/domain/text";

const ORDER_LABELS: Record<PolishOrder, string> = { hue: "Hue", use: "Most worn", wear: "Best wear" };

export function PolishList({ polishes }: { polishes: readonly PolishUsage[] }): ReactNode {
  const [searchText, setSearchText] = useState("");
  const [order, setOrder] = useState<PolishOrder>("hue");
  const bottomPadding = useBottomPadding();
  const deferredSearchText = useDeferredValue(searchText);
  const matches = sortPolishes(searchPolishes(polishes, deferredSearchText), order);

  return (
    <FlashList
      data={matches}
      keyExtractor={(polish) => polish.key}
      renderItem={({ item, index }) => (
        <ListGroupItem index={index} itemCount={matches.length}>
          <PolishRow polish={item} detail={describeUse(item)} />
        </ListGroupItem>
      )}
      ListHeaderComponent={
        <View className="gap-2">
          <SearchField
            aria-label="Search polishes"
            placeholder="Brand, code or color"
            value={searchText}
            onChangeText={setSearchText}
          />
          <SegmentedControl
            aria-label="Sort by"
            options={POLISH_ORDERS}
            labels={ORDER_LABELS}
            value={order}
            onChange={setOrder}
          />
          {matches.length > 0 && <SectionLabel title={formatCount(matches.length, "polish", "polishes")} />}
        </View>
      }
      ListEmptyComponent={
        <EmptyState icon="search" title="No matches" message="Try a brand, a code or a color like pink.">
          <Button label="Show all polishes" variant="secondary" onPress={() => setSearchText("")} />
        </EmptyState>
      }
      // When enabled, the list scrolls to follow its first visible row into the new order.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingHorizontal: SCREEN_MARGIN, paddingBottom: bottomPadding }}
    />
  );
}

function describeUse({ wornCount, lastWornDate }: PolishUsage): string {
  const date = formatDisplayDate(lastWornDate, "medium");
  return wornCount === 1 ? `Once, on ${date}` : `${formatCount(wornCount, "time")}, last ${date}`;
}
