import type { ReactNode } from "react";
import { View } from "react-native";
import { NailSwatch } from "@/components/ui/nail-swatch";
import type { RecordFields } from "@/domain/record";

/** The tallest swatches that fit side by side on a 320-point screen, by their count. */
const SWATCH_HEIGHTS = [220, 170, 112];

/** Replaces a photo: the first colors as large nails, in the record's shape and length. */
export function ShadeShowcase({ colors, shape, length }: Pick<RecordFields, "colors" | "shape" | "length">): ReactNode {
  const shownColors = colors.slice(0, SWATCH_HEIGHTS.length);
  return (
    <View className="grow flex-row items-center justify-center gap-3 rounded-3xl border-continuous bg-card py-10">
      {shownColors.map(({ id, hex }) => (
        <NailSwatch key={id} fill={hex} shape={shape} length={length} height={SWATCH_HEIGHTS[shownColors.length - 1]} />
      ))}
    </View>
  );
}
