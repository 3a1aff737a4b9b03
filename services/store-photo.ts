import type { Adapters } from "@/adapters/adapters";
import { isLowDiskSpaceError, LowDiskSpaceError, UserError } from "@/domain/errors";
import { getPhotoFileName, getThumbnailFileName, type Photo, PHOTO_ENCODING, THUMBNAIL_ENCODING } from "@/domain/photo";
import { assertDiskSpace } from "@/services/disk-space";
import { deletePhotoFiles } from "@/services/photo-cleanup";

/**
 * Encodes the image at `uri` as a full-size file and a thumbnail. Leaves no file behind on failure.
 * Throws `LowDiskSpaceError`, or a `UserError` when the image is unreadable.
 */
export async function storePhoto(
  adapters: Pick<Adapters, "photoStorage" | "generateId">,
  { uri, ...metadata }: { uri: string } & Pick<Photo, "role" | "takenAt" | "assetId">,
): Promise<Photo> {
  const { photoStorage } = adapters;
  assertDiskSpace(adapters);
  const id = adapters.generateId();
  const fileName = getPhotoFileName(id);
  try {
    const { width, height } = await photoStorage.encodeImage(uri, fileName, PHOTO_ENCODING);
    await photoStorage.encodeImage(photoStorage.getUri(fileName), getThumbnailFileName(fileName), THUMBNAIL_ENCODING);
    return { id, fileName, width, height, ...metadata };
  } catch (cause) {
    await deletePhotoFiles(adapters, [fileName]);
    throw isLowDiskSpaceError(cause)
      ? new LowDiskSpaceError({ cause })
      : new UserError("That photo couldn’t be read. Try another one.", { cause });
  }
}
