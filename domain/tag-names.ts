import { getNameKey, splitAtCommas } from "@/domain/text";

/** Returns the comma-separated tags of `text`, spelled as in `storedNames`. A stored name with a comma is not split. */
export function parseTagNames(text: string, storedNames: readonly string[]): string[] {
  const storedNamesByKey = new Map(storedNames.map((name) => [getNameKey(name), name]));
  const names = storedNamesByKey.has(getNameKey(text)) ? [text] : splitAtCommas(text);
  return names.map((name) => storedNamesByKey.get(getNameKey(name)) ?? name);
}
