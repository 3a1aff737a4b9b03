import type { LibraryPermission, PhotoLibrary } from "@/adapters/photo-library";
import type { LibraryAsset } from "@/domain/library-asset";

export interface MemoryPhotoLibrary extends PhotoLibrary {
  /** Replaces the accessible assets and notifies the subscribers. */
  setAssets(assets: readonly LibraryAsset[]): void;
  /** Changes the permission as the system settings do. */
  setPermission(permission: LibraryPermission): void;
}

/** Returns an empty library with full access. Its prompt grants full access, and its access picker changes nothing. */
export function createMemoryPhotoLibrary(): MemoryPhotoLibrary {
  const listeners = new Set<() => void>();
  let sortedAssets: LibraryAsset[] = [];
  let permission: LibraryPermission = "granted";

  return {
    getPermission: async () => permission,
    async requestPermission() {
      permission = permission === "undetermined" ? "granted" : permission;
      return permission;
    },
    presentAccessPicker: async () => undefined,
    async listAssets({ offset, limit, timeRange }) {
      const matches = timeRange
        ? sortedAssets.filter(
            ({ creationTime: time }) => time !== null && time >= timeRange.start && time < timeRange.end,
          )
        : sortedAssets;
      return matches.slice(offset, offset + limit);
    },
    getOldestCreationTime: async () => sortedAssets.findLast((asset) => asset.creationTime)?.creationTime ?? null,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setAssets(assets) {
      sortedAssets = [...assets].sort((first, second) => (second.creationTime ?? 0) - (first.creationTime ?? 0));
      listeners.forEach((listener) => listener());
    },
    setPermission(newPermission) {
      permission = newPermission;
    },
  };
}
