import { File } from "expo-file-system";
import {
  getPendingResultAsync,
  type ImagePickerOptions,
  type ImagePickerResult,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from "expo-image-picker";
import { deleteFileIfPresent } from "@/adapters/expo/photo-storage";
import type { PhotoPicker, PickedImage } from "@/adapters/photo-picker";

const PICKER_OPTIONS: ImagePickerOptions = { mediaTypes: ["images"], exif: true };

function getPickedImages({ assets }: ImagePickerResult): PickedImage[] {
  return (assets ?? []).map(({ uri, exif }) => ({
    uri,
    exifDateTime: typeof exif?.DateTimeOriginal === "string" ? exif.DateTimeOriginal : null,
  }));
}

export const expoPhotoPicker: PhotoPicker = {
  // The system picker runs outside the app and needs no library permission.
  async pickFromLibrary(selectionLimit) {
    return getPickedImages(
      await launchImageLibraryAsync({
        ...PICKER_OPTIONS,
        allowsMultipleSelection: selectionLimit > 1,
        orderedSelection: true,
        selectionLimit,
      }),
    );
  },
  async takePhoto() {
    // Without the permission, iOS rejects `launchCameraAsync` and shows no prompt.
    const { granted } = await requestCameraPermissionsAsync();
    return granted ? getPickedImages(await launchCameraAsync(PICKER_OPTIONS)) : "denied";
  },
  async getPendingImages() {
    const result = await getPendingResultAsync();
    return result && "assets" in result ? getPickedImages(result) : [];
  },
  releaseImage: async ({ uri }) => deleteFileIfPresent(new File(uri)),
};
