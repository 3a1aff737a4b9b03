import { type ReactNode, useEffect, useState } from "react";
import { View } from "react-native";
import { AssetGrid } from "@/components/import/asset-grid";
import { SelectionFooter } from "@/components/import/selection-footer";
import { ActionSheet } from "@/components/ui/action-sheet";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { ModalHeader } from "@/components/ui/headers";
import { closeScreen } from "@/components/ui/navigation";
import { Screen } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { useIsLargeText } from "@/components/ui/theme";
import type { LibraryAsset } from "@/domain/library-asset";
import { useAdapters } from "@/hooks/use-adapters";
import { useDiscardGuard } from "@/hooks/use-discard-guard";
import { useLibraryYears } from "@/hooks/use-library-assets";
import { clearSelection, useImportSelectionStore } from "@/store/import-selection";
import { showErrorToast } from "@/store/toast";

interface PhotoSelectionScreenProps {
  isLimited: boolean;
  onImport: (assets: readonly LibraryAsset[], combinesSameDay: boolean) => void;
}

export function PhotoSelectionScreen({ isLimited, onImport }: PhotoSelectionScreenProps): ReactNode {
  const years = useLibraryYears();
  const [year, setYear] = useState<number | null>(null);
  const [isYearMenuVisible, setIsYearMenuVisible] = useState(false);

  useDiscardGuard({ hasChanges: useImportSelectionStore((state) => state.assets.size > 0) });
  useEffect(() => {
    // A month that finishes loading after this screen has closed is still added to the selection.
    clearSelection();
    return clearSelection;
  }, []);

  const yearAction = { label: String(year ?? "Year"), onPress: () => setIsYearMenuVisible(true) };
  return (
    <Screen
      header={
        <ModalHeader
          title="Import"
          cancelAction={{ label: "Cancel", onPress: closeScreen }}
          confirmAction={years.length > 1 || year !== null ? yearAction : undefined}
        />
      }
      footer={<SelectionFooter onImport={onImport} />}
    >
      <AssetGrid key={year} year={year} header={isLimited ? <LimitedAccessNotice /> : null} />
      <ActionSheet
        isVisible={isYearMenuVisible}
        title="Show photos from"
        actions={[null, ...years].map((option) => ({
          label: String(option ?? "All years"),
          isSelected: option === year,
          onPress: () => setYear(option),
        }))}
        onClose={() => setIsYearMenuVisible(false)}
      />
    </Screen>
  );
}

function LimitedAccessNotice(): ReactNode {
  const { photoLibrary } = useAdapters();
  const isLargeText = useIsLargeText();

  function presentPicker(): void {
    photoLibrary
      .presentAccessPicker()
      .catch((error: unknown) => showErrorToast(error, "Allow more photos in your phone’s Settings."));
  }

  return (
    <Card className="mx-4 mb-1 py-2 pr-2 pl-4">
      <View className={isLargeText ? "items-start gap-2 py-1" : "flex-row items-center justify-between gap-2"}>
        <Text variant="subhead" color="muted" className="shrink">
          Topcoat sees only the photos you’ve allowed.
        </Text>
        <Button label="Choose more" variant="secondary" size="small" onPress={presentPicker} />
      </View>
    </Card>
  );
}
