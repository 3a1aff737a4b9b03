import type { MoreApps } from "@/adapters/more-apps";
import { getPreviewParameters } from "@/dev/preview-parameters";
import type { StoreListing } from "@/domain/store-listing";

const STORE_LISTINGS: StoreListing[] = [
  { name: "Sillage", description: "A diary for the perfumes you wear.", storeUrl: "https://example.com/sillage" },
  { name: "Fringe", description: "Every haircut, and what to ask for.", storeUrl: "https://example.com/fringe" },
];

export const previewMoreApps: MoreApps = {
  async list() {
    if (getPreviewParameters().networkState === "offline") {
      throw new Error("Network request failed: networkState is offline");
    }
    return STORE_LISTINGS;
  },
};
