import type { ReactNode } from "react";
import { ActivityIndicator, View } from "react-native";
import { Icon } from "@/components/ui/icon";
import { NailSwatch } from "@/components/ui/nail-swatch";
import { Text } from "@/components/ui/text";
import { useIsLargeText, useThemeColor } from "@/components/ui/theme";

const SWATCH_HEIGHT = 52;

interface SampleReadoutProps {
  hex: string | null;
  /** The shade that `hex` will replace. */
  currentHex?: string;
  isDecoding: boolean;
}

/** The sampled shade, or what to do to get one. Every state has the same height, so the photo does not move. */
export function SampleReadout({ hex, currentHex, isDecoding }: SampleReadoutProps): ReactNode {
  const emptyFill = useThemeColor("fill");
  const indicatorColor = useThemeColor("foreground");
  // The readout takes its height from the photo, so at large text sizes it is one line.
  const isLargeText = useIsLargeText();
  const prompt = isDecoding ? "Loading…" : "Tap a nail";
  const hint = hex === null ? "Pinch or double-tap to zoom" : "Drag the loupe to fine-tune";

  return (
    <View className="flex-row items-center gap-3.5 px-4 pt-3 pb-4">
      {currentHex !== undefined && (
        <View
          accessible
          role="img"
          aria-label={`Current shade ${currentHex}`}
          className="-mr-2 flex-row items-center gap-1.5"
        >
          <NailSwatch fill={currentHex} height={SWATCH_HEIGHT * 0.7} />
          <Icon name="arrow-right" size={16} color="muted" />
        </View>
      )}
      <NailSwatch fill={hex ?? emptyFill} height={SWATCH_HEIGHT} />
      <View className="flex-1">
        <Text variant={isLargeText ? "subhead" : "title"} weight="semibold" aria-live="polite" className="tabular-nums">
          {hex ?? prompt}
        </Text>
        {!isLargeText && (
          <Text variant="footnote" color="muted">
            {hint}
          </Text>
        )}
      </View>
      {isDecoding && <ActivityIndicator aria-label="Loading photo" color={indicatorColor} />}
    </View>
  );
}
