import orderBy from "lodash-es/orderBy";
import type { Polish } from "@/domain/color";
import { getColorFamily } from "@/domain/color-family";
import { sortByHue } from "@/domain/color-space";
import { formatCount, createSearchMatcher } from "@/domain/text";
import { sortByWear, type WearStatistics } from "@/domain/wear-statistics";

/** A polish, as it was entered in its newest record, and its statistics over the records that use it. */
export interface PolishUsage extends Polish, WearStatistics {
  /** The result of `getPolishKey`. */
  key: string;
  /** The number of records, however many times each one lists the polish. */
  wornCount: number;
  lastWornDate: string;
}

export const POLISH_ORDERS = ["hue", "use", "wear"] as const;
export type PolishOrder = (typeof POLISH_ORDERS)[number];

/** Ties keep their order in `polishes`. */
export function sortPolishes(polishes: readonly PolishUsage[], order: PolishOrder): PolishUsage[] {
  switch (order) {
    case "hue":
      return sortByHue(polishes, (polish) => polish.hex);
    case "use":
      return orderBy(polishes, "wornCount", "desc");
    case "wear":
      return sortByWear(polishes);
  }
}

/** Matches every term of `searchText` against the brand, the color family, and the code or else the hex value. */
export function searchPolishes(polishes: readonly PolishUsage[], searchText: string): readonly PolishUsage[] {
  if (searchText.trim() === "") {
    return polishes;
  }
  const isMatch = createSearchMatcher(searchText);
  return polishes.filter(({ brand, code, hex }) => isMatch(`${brand} ${code || hex} ${getColorFamily(hex)}`));
}

/** Returns the text that accompanies `getPolishName`: the brand when the name is the code, else the color family. */
export function getPolishSubtitle({ brand, code, hex }: Polish): string {
  return (code && brand) || getColorFamily(hex);
}

export function formatWornCount({ wornCount }: PolishUsage): string {
  return wornCount === 1 ? "once" : formatCount(wornCount, "time");
}
