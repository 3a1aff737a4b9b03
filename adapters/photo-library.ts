import type { LibraryAsset } from "@/domain/library-asset";

export type LibraryPermission = "undetermined" | "granted" | "limited" | "denied";

export interface AssetQuery {
  offset: number;
  limit: number;
  /** Epoch milliseconds, `start` inclusive and `end` exclusive. No range matches an asset without a creation time. */
  timeRange?: { start: number; end: number };
}

/** Read-only access to the still images in the device's photo library. */
export interface PhotoLibrary {
  /** Never prompts. */
  getPermission(): Promise<LibraryPermission>;
  requestPermission(): Promise<LibraryPermission>;
  /** Lets the user change which photos a "limited" permission covers. Can resolve before the user has finished. */
  presentAccessPicker(): Promise<void>;
  /** Returns assets newest first and undated last. A result shorter than `limit` is the last page. */
  listAssets(query: AssetQuery): Promise<LibraryAsset[]>;
  /** Returns epoch milliseconds, or null when no asset has a creation time. */
  getOldestCreationTime(): Promise<number | null>;
  /** Calls `listener` when the accessible assets change. Returns the function that unsubscribes. */
  subscribe(listener: () => void): () => void;
}
