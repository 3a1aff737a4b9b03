import type { PolishColor } from "@/domain/color";
import { LIMITS } from "@/domain/limits";
import { isNailSet, type NailEntry, type NailPosition } from "@/domain/nail";
import { updateNail } from "@/domain/nail-operations";
import type { RecordFields } from "@/domain/record";

type ColorFields = Pick<RecordFields, "colors" | "nails">;

export function isColorLimitReached({ colors }: Pick<ColorFields, "colors">): boolean {
  return colors.length >= LIMITS.colorsPerRecord;
}

/** Inserts `color` at `index` and assigns it to the nails at `positions`, which keep their notes. */
export function insertColor(
  { colors, nails }: ColorFields,
  color: PolishColor,
  positions: readonly NailPosition[],
  index = colors.length,
): ColorFields {
  return {
    colors: [...colors.slice(0, index), color, ...colors.slice(index)],
    nails: positions.reduce(
      (result: NailEntry[], position) => updateNail(result, position, { colorId: color.id }),
      nails,
    ),
  };
}

/** Removes the color from the list and from the nails, which keep their notes. */
export function removeColor({ colors, nails }: ColorFields, colorId: string): ColorFields {
  return {
    colors: colors.filter((color) => color.id !== colorId),
    nails: nails.map((nail) => (nail.colorId === colorId ? { ...nail, colorId: null } : nail)).filter(isNailSet),
  };
}

export function replaceColor({ colors }: ColorFields, changedColor: PolishColor): Pick<ColorFields, "colors"> {
  return { colors: colors.map((color) => (color.id === changedColor.id ? changedColor : color)) };
}
