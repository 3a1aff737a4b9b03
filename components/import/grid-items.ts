import chunk from "lodash-es/chunk";
import type { AssetSection, LibraryAsset } from "@/domain/library-asset";

export const COLUMN_COUNT = 3;

export type GridItem =
  | { type: "header"; key: string; section: AssetSection }
  | { type: "row"; key: string; assets: readonly LibraryAsset[] };

/** The list retains several earlier values of `data`. They share these items, so that each row exists only once. */
const gridItemsBySection = new WeakMap<AssetSection, GridItem[]>();

export function getGridItems(section: AssetSection): GridItem[] {
  const items = gridItemsBySection.get(section) ?? buildGridItems(section);
  gridItemsBySection.set(section, items);
  return items;
}

function buildGridItems(section: AssetSection): GridItem[] {
  const rows = chunk(section.assets, COLUMN_COUNT).map((assets, index): GridItem => ({
    type: "row",
    key: `${section.month}/${index}`,
    assets,
  }));
  return [{ type: "header", key: section.month, section }, ...rows];
}
