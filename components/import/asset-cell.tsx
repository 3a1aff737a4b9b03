import { format } from "date-fns/format";
import type { ReactNode } from "react";
import { View } from "react-native";
import { addToSelection } from "@/components/import/add-to-selection";
import { Icon } from "@/components/ui/icon";
import { ImageFrame } from "@/components/ui/photo-image";
import { Pressable } from "@/components/ui/pressable";
import { Text } from "@/components/ui/text";
import { mergeClassNames } from "@/components/ui/theme";
import { getCaptureDate, isAssetImported, isAssetInJournal, type LibraryAsset } from "@/domain/library-asset";
import { deselectAssets, useImportSelectionStore } from "@/store/import-selection";

/** The cell has a fixed size, and the control's label carries the same text. */
const MAX_OVERLAY_FONT_SCALE = 1.5;

interface AssetCellProps {
  asset: LibraryAsset;
  journalKeys: ReadonlySet<string>;
  currentDate: string;
}

export function AssetCell({ asset, journalKeys, currentDate }: AssetCellProps): ReactNode {
  const isSelected = useImportSelectionStore((selection) => selection.assets.has(asset.id));
  const isInJournal = isAssetInJournal(asset, journalKeys);
  const captureTime = getCaptureDate(asset, currentDate) === null ? null : asset.creationTime;
  const label = captureTime ? `Photo, ${format(captureTime, "MMMM d, yyyy, h:mm a")}` : "Photo, no date";
  return (
    <Pressable
      role="checkbox"
      aria-label={isInJournal ? `${label}, in your journal` : label}
      aria-checked={isSelected}
      disabled={isAssetImported(asset, journalKeys)}
      onPress={() => (isSelected ? deselectAssets([asset]) : addToSelection([asset]))}
      className="flex-1"
    >
      <ImageFrame uri={asset.uri} className="flex-1" />
      {isInJournal && !isSelected ? (
        <View className="absolute inset-0 items-center justify-center bg-scrim/60 p-1">
          <Text
            variant="footnote"
            weight="semibold"
            color="on-scrim"
            maxFontSizeMultiplier={MAX_OVERLAY_FONT_SCALE}
            className="text-center"
          >
            In your journal
          </Text>
        </View>
      ) : (
        <View
          className={mergeClassNames(
            "absolute right-2 bottom-2 size-6.5 items-center justify-center rounded-full border-[1.5px] border-on-scrim",
            isSelected ? "bg-primary" : "bg-scrim/25",
          )}
        >
          {isSelected && <Icon name="check" size={16} color="on-primary" />}
        </View>
      )}
    </Pressable>
  );
}
