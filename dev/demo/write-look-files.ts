import type { PhotoStorage } from "@/adapters/photo-storage";
import { DEMO_PHOTO_SIZE, type Look } from "@/dev/demo/look";
import { renderLook } from "@/dev/demo/render-look";
import { getStoredFileNames } from "@/domain/photo";

/** Stores a photo of `look` as `fileName`. It is small enough to be its own thumbnail, which halves the encoding time. */
export async function writeLookFiles(photoStorage: PhotoStorage, look: Look, fileName: string): Promise<void> {
  const [fullSizeName, thumbnailName] = getStoredFileNames(fileName);
  await photoStorage.writeFile(fullSizeName, await renderLook(look, DEMO_PHOTO_SIZE));
  await photoStorage.copyFile(fullSizeName, thumbnailName);
}
