import { create } from "zustand";
import type { LibraryAsset } from "@/domain/library-asset";
import { LIMITS } from "@/domain/limits";

/** The selected assets by id. Each grid cell subscribes to its own entry, so a tap renders one cell. */
export const useImportSelectionStore = create<{ assets: ReadonlyMap<string, LibraryAsset> }>(() => ({
  assets: new Map(),
}));

/** Returns false, and selects nothing, when the selection would exceed the limit of an import. */
export function selectAssets(newAssets: readonly LibraryAsset[]): boolean {
  const assets = new Map(useImportSelectionStore.getState().assets);
  newAssets.forEach((asset) => assets.set(asset.id, asset));
  if (assets.size > LIMITS.photosPerImport) {
    return false;
  }
  useImportSelectionStore.setState({ assets });
  return true;
}

export function deselectAssets(removedAssets: readonly LibraryAsset[]): void {
  const assets = new Map(useImportSelectionStore.getState().assets);
  removedAssets.forEach((asset) => assets.delete(asset.id));
  useImportSelectionStore.setState({ assets });
}

export function clearSelection(): void {
  useImportSelectionStore.setState({ assets: new Map() });
}

/** Deselects every asset that is not among `accessibleAssets`. */
export function retainSelection(accessibleAssets: readonly LibraryAsset[]): void {
  const { assets } = useImportSelectionStore.getState();
  const retainedAssets = accessibleAssets.filter((asset) => assets.has(asset.id));
  useImportSelectionStore.setState({ assets: new Map(retainedAssets.map((asset) => [asset.id, asset])) });
}
