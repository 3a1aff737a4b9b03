import { collapseWhitespace, getNameKey, splitAtCommas } from "@/domain/text";

function findStoredName(text: string, storedNames: readonly string[]): string | undefined {
  const key = getNameKey(text);
  return storedNames.find((name) => getNameKey(name) === key);
}

/** Returns `text` as one name, spelled as in `storedNames`, or no name when it is blank. */
export function parseSingleName(text: string, storedNames: readonly string[]): string[] {
  const name = findStoredName(text, storedNames) ?? collapseWhitespace(text);
  return name === "" ? [] : [name];
}

/** Returns the comma-separated names of `text`, spelled as in `storedNames`. A stored name with a comma is not split. */
export function parseNameList(text: string, storedNames: readonly string[]): string[] {
  const entries = findStoredName(text, storedNames) === undefined ? splitAtCommas(text) : [text];
  return entries.flatMap((entry) => parseSingleName(entry, storedNames));
}
