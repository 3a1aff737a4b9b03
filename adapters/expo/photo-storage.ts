import { Directory, File, Paths } from "expo-file-system";
import { readDirectoryAsync } from "expo-file-system/legacy";
import { ImageManipulator, type ImageRef, type ImageResult, SaveFormat } from "expo-image-manipulator";
import { Platform } from "react-native";
import type { EncodeOptions, PhotoStorage } from "@/adapters/photo-storage";

/** The iOS container path changes with each app update, so only file names are stored. */
export const photoDirectory = new Directory(Paths.document, "photos");

function getFile(fileName: string): File {
  return new File(photoDirectory, fileName);
}

export function deleteFileIfPresent(file: File): void {
  if (file.exists) {
    file.delete();
  }
}

/** Writes a JPEG to the cache directory. The manipulator applies the EXIF orientation and writes no metadata. */
async function encodeJpeg(sourceUri: string, { maxEdge, quality }: EncodeOptions): Promise<ImageResult> {
  // Load options downsample while decoding and never upscale, unlike `resize()`.
  const context = ImageManipulator.manipulate(sourceUri, { maxWidth: maxEdge, maxHeight: maxEdge });
  let image: ImageRef | undefined;
  try {
    image = await context.renderAsync();
    return await image.saveAsync({ format: SaveFormat.JPEG, compress: quality });
  } finally {
    // Each of the two retains a full bitmap until it is released.
    image?.release();
    context.release();
  }
}

/** Android ignores a failure of its encoder, so a full disk can leave a JPEG without its end-of-image marker. */
async function assertCompleteJpeg(file: File): Promise<void> {
  const bytes = await file.bytes();
  if (bytes.at(-2) !== 0xff || bytes.at(-1) !== 0xd9) {
    throw new Error(`ENOSPC: ${file.name} is truncated at ${bytes.length} bytes`);
  }
}

export const expoPhotoStorage: PhotoStorage = {
  getUri: (fileName) => getFile(fileName).uri,
  // Despite its type, the value can be null on iOS.
  getAvailableBytes: () => Paths.availableDiskSpace,
  async encodeImage(sourceUri, fileName, options) {
    const { uri, width, height } = await encodeJpeg(sourceUri, options);
    try {
      if (Platform.OS === "android") {
        await assertCompleteJpeg(new File(uri));
      }
      await new File(uri).move(getFile(fileName));
    } finally {
      deleteFileIfPresent(new File(uri));
    }
    return { width, height };
  },
  hasFile: (fileName) => getFile(fileName).exists,
  readFile: (fileName) => getFile(fileName).bytes(),
  async writeFile(fileName, bytes) {
    // A restore writes files that rows already reference, so an interrupted write must not leave a truncated one.
    try {
      await new File(Paths.cache, fileName).write(bytes);
      await new File(Paths.cache, fileName).move(getFile(fileName));
    } finally {
      deleteFileIfPresent(new File(Paths.cache, fileName));
    }
  },
  copyFile: (sourceFileName, targetFileName) => getFile(sourceFileName).copy(getFile(targetFileName)),
  deleteFile: async (fileName) => deleteFileIfPresent(getFile(fileName)),
  // `Directory.list` is synchronous and creates a native object for each file, which would stall a large journal.
  listFileNames: () => readDirectoryAsync(photoDirectory.uri),
  // For a missing file, Android reports 0.
  getModifiedTime: (fileName) => getFile(fileName).lastModified || null,
};
