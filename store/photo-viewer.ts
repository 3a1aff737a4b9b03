import { create } from "zustand";
import type { Photo } from "@/domain/photo";

export interface PhotoViewerRequest {
  photos: readonly Photo[];
  initialIndex?: number;
  /** Suspends auto-lock, for a photo that Salon View opens. */
  keepsScreenAwake?: boolean;
}

/** Passes the request to the viewer's route, since the photos may belong to an unsaved draft. */
export const usePhotoViewerStore = create<{ request: PhotoViewerRequest | null }>(() => ({ request: null }));

export function clearPhotoViewerRequest(): void {
  usePhotoViewerStore.setState({ request: null });
}
