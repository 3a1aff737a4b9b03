import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { addToSelection } from "@/components/import/add-to-selection";
import { Button } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import { isAssetInJournal, type AssetSection, formatMonthLabel } from "@/domain/library-asset";
import type { LibraryAssets } from "@/hooks/use-library-assets";
import { deselectAssets, useImportSelectionStore } from "@/store/import-selection";
import { showErrorToast } from "@/store/toast";

interface MonthHeaderProps extends Pick<LibraryAssets, "loadMonth"> {
  section: AssetSection;
  /** False while later pages can add assets to `section`. */
  isComplete: boolean;
  journalKeys: ReadonlySet<string>;
}

export function MonthHeader({ section, isComplete, journalKeys, loadMonth }: MonthHeaderProps): ReactNode {
  const { month } = section;
  // Holds the month, not a flag, because a recycled header keeps its state.
  const [loadingMonth, setLoadingMonth] = useState<string | null>(null);
  const selectableAssets = section.assets.filter((asset) => !isAssetInJournal(asset, journalKeys));
  const isAllSelected = useImportSelectionStore(
    (selection) => isComplete && selectableAssets.every((asset) => selection.assets.has(asset.id)),
  );

  function selectMonth(): void {
    if (isComplete) {
      addToSelection(selectableAssets);
      return;
    }
    setLoadingMonth(month);
    loadMonth(month)
      .then((assets) => addToSelection(assets.filter((asset) => !isAssetInJournal(asset, journalKeys))))
      .finally(() => setLoadingMonth(null))
      .catch((error: unknown) => showErrorToast(error, "Couldn’t load the rest of this month. Try again."));
  }

  const monthLabel = formatMonthLabel(month);
  const actionLabel = isAllSelected ? "Deselect all" : "Select all";
  return (
    <View className="min-h-11 flex-row flex-wrap items-center justify-between gap-x-2 bg-background pr-1 pl-4">
      <Text role="heading" variant="label" color="muted" className="shrink py-2">
        {monthLabel}
      </Text>
      {(selectableAssets.length > 0 || !isComplete) && (
        <Button
          label={actionLabel}
          aria-label={`${actionLabel}, ${monthLabel}`}
          variant="plain"
          size="small"
          className="ml-auto"
          isBusy={loadingMonth === month}
          onPress={isAllSelected ? () => deselectAssets(selectableAssets) : selectMonth}
        />
      )}
    </View>
  );
}
