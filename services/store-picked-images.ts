import type { Adapters } from "@/adapters/adapters";
import type { PickedImage } from "@/adapters/photo-picker";
import { getUserMessage, isLowDiskSpaceError } from "@/domain/errors";
import { parseExifDateTime } from "@/domain/exif-date";
import type { Photo } from "@/domain/photo";
import { deletePhotoFiles } from "@/services/photo-cleanup";
import { storePhoto } from "@/services/store-photo";

interface StoreOptions {
  /** The images after the first `maxCount` are not stored. */
  maxCount: number;
  /** After an abort, the photo in progress is deleted and the remaining images are not stored. */
  signal: AbortSignal;
  /** `photo` is null for an image that failed. */
  onImageSettled: (photo: Photo | null) => void;
}

/**
 * Stores `images` one at a time, because each holds a bitmap in memory, and deletes all their temporary files.
 * A failed image does not affect the others. Resolves to the message for the failures, or to null without any.
 */
export async function storePickedImages(
  adapters: Pick<Adapters, "photoStorage" | "photoPicker" | "generateId">,
  images: readonly PickedImage[],
  { maxCount, signal, onImageSettled }: StoreOptions,
): Promise<string | null> {
  const acceptedImages = images.slice(0, maxCount);
  const errors: unknown[] = [];
  for (const { uri, exifDateTime } of acceptedImages) {
    const takenAt = parseExifDateTime(exifDateTime);
    const photo = await storePhoto(adapters, { uri, takenAt, role: "finished", assetId: null }).catch((error) => {
      errors.push(error);
      return null;
    });
    if (signal.aborted) {
      await deletePhotoFiles(adapters, photo ? [photo.fileName] : []);
      break;
    }
    onImageSettled(photo);
  }
  await Promise.allSettled(images.map((image) => adapters.photoPicker.releaseImage(image)));
  return errors.length === 0 ? null : formatFailureMessage(errors, acceptedImages.length);
}

function formatFailureMessage(errors: readonly unknown[], imageCount: number): string {
  const lowDiskSpaceError = errors.find(isLowDiskSpaceError);
  if (lowDiskSpaceError !== undefined || imageCount === 1) {
    return getUserMessage(lowDiskSpaceError ?? errors[0], "That photo couldn’t be added. Try again.");
  }
  return errors.length === imageCount
    ? "Those photos couldn’t be read. Try other ones."
    : `${errors.length} of ${imageCount} photos couldn’t be read. The rest were added.`;
}
