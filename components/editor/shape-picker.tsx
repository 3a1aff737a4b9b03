import type { ReactNode } from "react";
import { Card } from "@/components/ui/card";
import { playHaptic } from "@/components/ui/haptics";
import { NailSwatch } from "@/components/ui/nail-swatch";
import { Pressable } from "@/components/ui/pressable";
import { Text } from "@/components/ui/text";
import { mergeClassNames, useScaledWidth, useThemeColor } from "@/components/ui/theme";
import { NAIL_SHAPE_LABELS, NAIL_SHAPES, type NailShape } from "@/domain/nail";

/** The window widths, at the default text size, that seven and four labeled choices need. */
const ONE_ROW_MIN_WIDTH = 375;
const TWO_ROW_MIN_WIDTH = 230;

interface ShapePickerProps {
  value: NailShape | null;
  onPress: (shape: NailShape) => void;
}

function getCellClassName(scaledWidth: number): string {
  if (scaledWidth >= ONE_ROW_MIN_WIDTH) {
    return "w-[14.28%]";
  }
  return scaledWidth >= TWO_ROW_MIN_WIDTH ? "w-1/4" : "w-[33.33%]";
}

export function ShapePicker({ value, onPress }: ShapePickerProps): ReactNode {
  const selectedColor = useThemeColor("primary");
  const unselectedColor = useThemeColor("border");
  const scaledWidth = useScaledWidth();
  return (
    <Card role="radiogroup" aria-label="Shape" className="flex-row flex-wrap p-1.5">
      {NAIL_SHAPES.map((shape) => {
        const isSelected = shape === value;
        return (
          <Pressable
            key={shape}
            role="radio"
            aria-label={NAIL_SHAPE_LABELS[shape]}
            aria-checked={isSelected}
            onPress={() => {
              playHaptic("selection");
              onPress(shape);
            }}
            className={mergeClassNames(
              "items-center gap-1.5 rounded-xl border-continuous py-2",
              getCellClassName(scaledWidth),
              isSelected && "bg-primary-tint",
            )}
          >
            <NailSwatch fill={isSelected ? selectedColor : unselectedColor} shape={shape} />
            <Text
              variant="caption"
              weight={isSelected ? "semibold" : undefined}
              color={isSelected ? "primary" : "muted"}
            >
              {NAIL_SHAPE_LABELS[shape]}
            </Text>
          </Pressable>
        );
      })}
    </Card>
  );
}
