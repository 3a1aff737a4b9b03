import uniqBy from "lodash-es/uniqBy";
import { getPolishKey, type Polish } from "@/domain/color";
import { getNameKey, createSearchMatcher } from "@/domain/text";

const MAX_SUGGESTION_COUNT = 8;

/** Returns the first of `names` that complete `text`, or none once `text` is one of them. */
export function suggestNames(names: readonly string[], text: string): string[] {
  const uniqueNames = uniqBy(names, getNameKey).filter((name) => name !== "");
  if (uniqueNames.includes(text.trim())) {
    return [];
  }
  return uniqueNames.filter(createSearchMatcher(text)).slice(0, MAX_SUGGESTION_COUNT);
}

/** Returns the first of `polishes` whose brand and code complete the typed ones, or none once one is filled in. */
export function suggestPolishes(polishes: readonly Polish[], typedPolish: Polish): Polish[] {
  const { brand, code, hex } = typedPolish;
  const isBrandMatch = createSearchMatcher(brand);
  const isCodeMatch = createSearchMatcher(code);
  const matches = polishes.filter(
    (polish) => polish.code !== "" && isBrandMatch(polish.brand) && isCodeMatch(polish.code),
  );
  const isFilledIn = matches.some((polish) => getPolishKey(polish) === getPolishKey(typedPolish) && polish.hex === hex);
  return isFilledIn || (brand + code).trim() === "" ? [] : matches.slice(0, MAX_SUGGESTION_COUNT);
}

/** Returns the first of `polishes` that are not among `usedPolishes`. */
export function suggestUnusedPolishes(polishes: readonly Polish[], usedPolishes: readonly Polish[]): Polish[] {
  const usedKeys = new Set(usedPolishes.map(getPolishKey));
  return polishes.filter((polish) => !usedKeys.has(getPolishKey(polish))).slice(0, MAX_SUGGESTION_COUNT);
}
