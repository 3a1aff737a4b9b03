import { File, Paths } from "expo-file-system";
import * as ImagePicker from "expo-image-picker";
import { expoPhotoPicker } from "@/adapters/expo/photo-picker";

jest.mock("expo-image-picker", () => ({
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));

const nativePicker = jest.mocked(ImagePicker);
const ASSET = { uri: "file:///cache/a.heic", width: 3024, height: 4032 };

test("a picked image keeps its capture time and no other EXIF tag", async () => {
  const exif = { DateTimeOriginal: "2023:05:04 10:00:00", GPSLatitude: 48.85 };
  nativePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets: [{ ...ASSET, exif }, ASSET] });

  expect(await expoPhotoPicker.pickFromLibrary(12)).toEqual([
    { uri: ASSET.uri, exifDateTime: "2023:05:04 10:00:00" },
    { uri: ASSET.uri, exifDateTime: null },
  ]);
});

test("the library opens for an ordered selection of still images, up to the limit", async () => {
  nativePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  await expoPhotoPicker.pickFromLibrary(3);

  expect(nativePicker.launchImageLibraryAsync).toHaveBeenCalledWith({
    mediaTypes: ["images"],
    exif: true,
    allowsMultipleSelection: true,
    orderedSelection: true,
    selectionLimit: 3,
  });
});

test("a cancelled camera gives no image", async () => {
  nativePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true } as never);
  nativePicker.launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await expoPhotoPicker.takePhoto()).toEqual([]);
});

test("the camera stays closed without permission", async () => {
  nativePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false } as never);

  expect(await expoPhotoPicker.takePhoto()).toBe("denied");
  expect(nativePicker.launchCameraAsync).not.toHaveBeenCalled();
});

test("a photo taken while Android destroyed the activity is recovered", async () => {
  nativePicker.getPendingResultAsync.mockResolvedValue({ canceled: false, assets: [ASSET] });

  expect(await expoPhotoPicker.getPendingImages()).toEqual([{ uri: ASSET.uri, exifDateTime: null }]);
});

test.each([null, { code: "E_FAILED", message: "Failed" }])("the pending result %j gives no image", async (result) => {
  nativePicker.getPendingResultAsync.mockResolvedValue(result);

  expect(await expoPhotoPicker.getPendingImages()).toEqual([]);
});

test("releasing an image deletes its temporary file", async () => {
  const file = new File(Paths.cache, "picked.jpg");
  file.create();

  await expoPhotoPicker.releaseImage({ uri: file.uri, exifDateTime: null });

  expect(file.exists).toBe(false);
});
