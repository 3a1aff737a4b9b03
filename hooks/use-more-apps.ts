import { useEffect, useState } from "react";
import type { StoreListing } from "@/domain/store-listing";
import { useAdapters } from "@/hooks/use-adapters";

/** Requests the listings once, on mount. The result is empty while the request is pending, and after it fails. */
export function useMoreApps(): StoreListing[] {
  const { moreApps } = useAdapters();
  const [listings, setListings] = useState<StoreListing[]>([]);
  useEffect(() => {
    moreApps.list().then(setListings, () => undefined);
  }, [moreApps]);
  return listings;
}
