import type { ReactNode } from "react";
import { View } from "react-native";
import { LetteredSwatch } from "@/components/nails/color-letter";
import { NailSwatch } from "@/components/ui/nail-swatch";
import { Text } from "@/components/ui/text";
import { getPolishName, type PolishColor } from "@/domain/color";
import { getColorFamily } from "@/domain/color-family";
import { formatColorPositions } from "@/domain/nail-labels";
import type { RecordFields } from "@/domain/record";

const SWATCH_HEIGHT = 56;

interface ColorCodeProps {
  color: PolishColor;
  /** The letter that marks this color on the nail map. */
  letter?: string;
  record: Pick<RecordFields, "nails" | "shape">;
}

/** A color's name in large type, with its brand and the nails that it goes on. */
export function ColorCode({ color, letter, record }: ColorCodeProps): ReactNode {
  const name = getPolishName(color);
  // A hex value alone means little to a technician, so it is followed by its color family.
  const subtitle = name === color.hex ? getColorFamily(color.hex) : color.brand;
  const details = [subtitle !== name && subtitle, formatColorPositions(record.nails, color.id)].filter(Boolean);
  return (
    <View accessible role="group" aria-label={[name, ...details].join(", ")} className="flex-row items-center gap-3.5">
      {letter === undefined ? (
        <NailSwatch fill={color.hex} shape={record.shape} height={SWATCH_HEIGHT} />
      ) : (
        <LetteredSwatch letter={letter} hex={color.hex} shape={record.shape} height={SWATCH_HEIGHT} />
      )}
      <View className="flex-1">
        <Text variant="title" weight="semibold">
          {name}
        </Text>
        {details.length > 0 && (
          <Text variant="callout" color="muted">
            {details.join(" · ")}
          </Text>
        )}
      </View>
    </View>
  );
}
