import type { ReactNode } from "react";
import { View } from "react-native";
import { NailSwatch } from "@/components/ui/nail-swatch";
import type { RecordFields } from "@/domain/record";

const MAX_SWATCH_COUNT = 3;
const SWATCH_HEIGHT = 120;

/** Takes the place of a photo: the first colors as large nails, in the record's shape and length. */
export function ShadeShowcase({ colors, shape, length }: Pick<RecordFields, "colors" | "shape" | "length">): ReactNode {
  return (
    <View className="grow flex-row items-center justify-center gap-3 rounded-3xl border-continuous bg-card py-10">
      {colors.slice(0, MAX_SWATCH_COUNT).map(({ id, hex }) => (
        <NailSwatch key={id} fill={hex} shape={shape} length={length} height={SWATCH_HEIGHT} />
      ))}
    </View>
  );
}
