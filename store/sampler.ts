import { create } from "zustand";
import type { Photo } from "@/domain/photo";

export interface SamplerRequest {
  photos: readonly Photo[];
  /** Defaults to the cover photo. */
  initialPhotoId?: string;
  confirmLabel: string;
  /** The `#RRGGBB` value that the sample will replace. It is shown beside the sample for comparison. */
  currentHex?: string;
  /** Receives uppercase sRGB `#RRGGBB`, once, after the sampler has started to close. It may navigate. */
  onConfirm: (hex: string) => void;
}

/** Passes the request to the sampler's route, since a URL cannot carry a callback or unsaved photos. */
export const useSamplerStore = create<{ request: SamplerRequest | null }>(() => ({ request: null }));

export function clearSamplerRequest(): void {
  useSamplerStore.setState({ request: null });
}
