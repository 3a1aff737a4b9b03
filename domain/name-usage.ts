import cloneDeepWith from "lodash-es/cloneDeepWith";
import uniqBy from "lodash-es/uniqBy";
import { formatCount, formatList, getNameKey } from "@/domain/text";

/** A salon or a tag, with the number of records and ideas that use it. An idea has no salon. */
export interface NameUsage {
  id: string;
  name: string;
  /** The result of `getNameKey` for `name`. */
  key: string;
  recordCount: number;
  ideaCount: number;
}

/** Returns text such as "3 manicures and 1 idea", or null when nothing uses the name. */
export function formatUsage({ recordCount, ideaCount }: NameUsage): string | null {
  const counts = [
    recordCount > 0 && formatCount(recordCount, "manicure"),
    ideaCount > 0 && formatCount(ideaCount, "idea"),
  ];
  return formatList(counts) || null;
}

/** Returns a copy of `draft` in which every `field`, at any depth, has `newName` for `oldName`. Null removes the name. */
export function replaceDraftName(
  draft: unknown,
  field: "salonName" | "tagNames",
  oldName: string,
  newName: string | null,
): unknown {
  const replaceName = (name: string): string | null => (getNameKey(name) === getNameKey(oldName) ? newName : name);
  return cloneDeepWith(draft, (value: string | string[] | null, key) => {
    if (key !== field || value === null) {
      return undefined;
    }
    return Array.isArray(value)
      ? uniqBy(
          value.flatMap((name) => replaceName(name) ?? []),
          getNameKey,
        )
      : replaceName(value);
  });
}
