import type { PhotoPicker, PickedImage } from "@/adapters/photo-picker";
import { getPreviewParameters } from "@/dev/preview-parameters";
import { chooseFiles } from "@/dev/stand-ins/choose-files";
import { readExifDateTime } from "@/dev/stand-ins/read-exif-date-time";

async function chooseImages(selectionLimit: number): Promise<PickedImage[]> {
  const files = await chooseFiles({ accept: "image/*,.heic,.heif", multiple: selectionLimit > 1 });
  // The browser's chooser cannot limit the selection, as the phone's does.
  return Promise.all(
    files
      .slice(0, selectionLimit)
      .map(async (file) => ({ uri: URL.createObjectURL(file), exifDateTime: await readExifDateTime(file) })),
  );
}

export const fileChooserPhotoPicker: PhotoPicker = {
  pickFromLibrary: chooseImages,
  takePhoto: async () => (getPreviewParameters().cameraPermission === "denied" ? "denied" : chooseImages(1)),
  getPendingImages: async () => [],
  releaseImage: async (image) => URL.revokeObjectURL(image.uri),
};
