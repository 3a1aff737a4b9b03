import type { Photo } from "@/domain/photo";
import { storePickedImages } from "@/services/store-picked-images";
import { buildPickedImage } from "@/test/support/builders";
import { createTestAdapters } from "@/test/support/test-adapters";

const UNREADABLE_IMAGE = { uri: "file:///cache/unreadable.jpg", exifDateTime: null };

let adapters;
beforeEach(async () => {
  adapters = await createTestAdapters();
});

async function storeImages(images, { maxCount = 12, signal = new AbortController().signal } = {}) {
  const photos: Photo[] = [];
  const onImageSettled = (photo) => photo && photos.push(photo);
  const message = await storePickedImages(adapters, images, { maxCount, signal, onImageSettled });
  return { photos, message };
}

test("stores a photo at 2048 pixels with its capture time", async () => {
  const { photos } = await storeImages([buildPickedImage(adapters, { exifDateTime: "2023:05:14 10:00:00" })]);
  expect(photos).toMatchObject([{ width: 1536, height: 2048, takenAt: new Date(2023, 4, 14, 10).toISOString() }]);
});

test("an unreadable image does not affect the others", async () => {
  const { photos, message } = await storeImages([
    buildPickedImage(adapters),
    UNREADABLE_IMAGE,
    buildPickedImage(adapters),
  ]);
  expect(photos).toHaveLength(2);
  expect(message).toBe("1 of 3 photos couldn’t be read. The rest were added.");
});

test("releases every temporary file, also of a failed or surplus image", async () => {
  const images = [UNREADABLE_IMAGE, buildPickedImage(adapters), buildPickedImage(adapters)];
  await storeImages(images, { maxCount: 2 });
  expect(adapters.photoPicker.releasedUris).toEqual(images.map((image) => image.uri));
});

test("reports low disk space rather than an unreadable image", async () => {
  adapters.photoStorage.setAvailableBytes(0);
  const { message } = await storeImages([buildPickedImage(adapters), buildPickedImage(adapters)]);
  expect(message).toMatch(/low on storage/);
});

test("leaves no file when the thumbnail fails", async () => {
  const { encodeImage } = adapters.photoStorage;
  jest
    .spyOn(adapters.photoStorage, "encodeImage")
    .mockImplementationOnce(encodeImage)
    .mockRejectedValueOnce(new Error("ENOSPC"));
  await storeImages([buildPickedImage(adapters)]);
  expect(adapters.photoStorage.getFileNames()).toEqual([]);
});

test("leaves no file after an abort", async () => {
  const controller = new AbortController();
  const result = storeImages([buildPickedImage(adapters), buildPickedImage(adapters)], { signal: controller.signal });
  controller.abort();
  expect((await result).photos).toEqual([]);
  expect(adapters.photoStorage.getFileNames()).toEqual([]);
});
