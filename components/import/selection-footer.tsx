import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { Button } from "@/components/ui/button";
import { Icon } from "@/components/ui/icon";
import { Pressable } from "@/components/ui/pressable";
import { Text } from "@/components/ui/text";
import { mergeClassNames, useIsLargeText } from "@/components/ui/theme";
import { countCombinedRecords } from "@/domain/import-plan";
import type { LibraryAsset } from "@/domain/library-asset";
import { formatCount } from "@/domain/text";
import { useCurrentDate } from "@/hooks/use-clock";
import { useImportSelectionStore } from "@/store/import-selection";

const COMBINE_LABEL = "Combine photos from the same day";
/** The footer does not scroll, and must leave space for the grid. */
const MAX_FOOTER_FONT_SCALE = 1.4;

interface SelectionFooterProps {
  onImport: (assets: readonly LibraryAsset[], combinesSameDay: boolean) => void;
}

export function SelectionFooter({ onImport }: SelectionFooterProps): ReactNode {
  const assets = [...useImportSelectionStore((selection) => selection.assets).values()];
  const combinedCount = countCombinedRecords(assets, useCurrentDate());
  const [combinesSameDay, setCombinesSameDay] = useState(false);
  const isLargeText = useIsLargeText();
  return (
    <>
      {combinedCount < assets.length && (
        <Pressable
          role="checkbox"
          aria-label={COMBINE_LABEL}
          aria-checked={combinesSameDay}
          onPress={() => setCombinesSameDay(!combinesSameDay)}
          className="min-h-13 flex-row items-center gap-3 rounded-2xl border-continuous bg-card px-4 py-2"
        >
          <View className="flex-1">
            <Text variant="subhead" weight="medium" maxFontSizeMultiplier={MAX_FOOTER_FONT_SCALE}>
              {COMBINE_LABEL}
            </Text>
            {!isLargeText && (
              <Text variant="footnote" color="muted">
                {`Adds ${formatCount(combinesSameDay ? combinedCount : assets.length, "manicure")} to your journal`}
              </Text>
            )}
          </View>
          <View
            className={mergeClassNames(
              "size-6.5 items-center justify-center rounded-lg border-[1.5px]",
              combinesSameDay ? "border-primary bg-primary" : "border-muted",
            )}
          >
            {combinesSameDay && <Icon name="check" size={16} color="on-primary" />}
          </View>
        </Pressable>
      )}
      <Button
        label={assets.length > 0 ? `Import ${formatCount(assets.length, "photo")}` : "Select photos to import"}
        isDisabled={assets.length === 0}
        onPress={() => onImport(assets, combinesSameDay)}
      />
    </>
  );
}
