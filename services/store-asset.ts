import type { Adapters } from "@/adapters/adapters";
import { getCaptureTime, type LibraryAsset } from "@/domain/library-asset";
import type { Photo } from "@/domain/photo";
import { deletePhotoFiles } from "@/services/photo-cleanup";
import { storePhoto } from "@/services/store-photo";

/** An asset that is only in iCloud is downloaded without progress, timeout or cancellation. */
export const ASSET_TIMEOUT_MS = 30_000;

/**
 * Stores `asset` as a photo. Rejects as `storePhoto` does, on timeout, and as soon as `signal` aborts.
 * The encoding cannot be stopped, so the files of one that finishes after the rejection are deleted then.
 */
export function storeAsset(
  adapters: Pick<Adapters, "photoStorage" | "generateId">,
  asset: LibraryAsset,
  signal: AbortSignal,
): Promise<Photo> {
  return new Promise((resolve, reject) => {
    let isAbandoned = false;
    const timeoutId = setTimeout(abandonAsset, ASSET_TIMEOUT_MS);
    signal.addEventListener("abort", abandonAsset);

    function removeListeners(): void {
      clearTimeout(timeoutId);
      signal.removeEventListener("abort", abandonAsset);
    }

    function abandonAsset(): void {
      isAbandoned = true;
      removeListeners();
      reject(new Error(`Storing asset ${asset.id} was aborted or exceeded ${ASSET_TIMEOUT_MS} ms`));
    }

    storePhoto(adapters, { uri: asset.uri, role: "finished", takenAt: getCaptureTime(asset), assetId: asset.id })
      .finally(removeListeners)
      .then((photo) => (isAbandoned ? deletePhotoFiles(adapters, [photo.fileName]) : resolve(photo)), reject);
  });
}
