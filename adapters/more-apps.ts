import type { StoreListing } from "@/domain/store-listing";

export interface MoreApps {
  /** Resolves to the developer's other apps. Rejects when offline, on a timeout and on an invalid response. */
  list(): Promise<StoreListing[]>;
}
