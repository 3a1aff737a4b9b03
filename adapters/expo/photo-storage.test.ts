import { File, Paths } from "expo-file-system";
import { readDirectoryAsync } from "expo-file-system/legacy";
import { ImageManipulator } from "expo-image-manipulator";
import { Platform } from "react-native";
import { deleteFileIfPresent, expoPhotoStorage, photoDirectory } from "@/adapters/expo/photo-storage";
import { isLowDiskSpaceError } from "@/domain/errors";

jest.mock("expo-image-manipulator", () => ({
  ...jest.requireActual("expo-image-manipulator"),
  ImageManipulator: { manipulate: jest.fn() },
}));

const JPEG_BYTES = Uint8Array.of(0xff, 0xd8, 0x01, 0xff, 0xd9);
const ENCODING = { maxEdge: 2048, quality: 0.85 };
const cacheFile = new File(Paths.cache, "encoded.jpg");

/** Makes the manipulator write `bytes` to the cache directory, and returns its native objects. */
function mockManipulator(bytes = JPEG_BYTES) {
  const image = {
    release: jest.fn(),
    saveAsync: jest.fn(async () => {
      await cacheFile.write(bytes);
      return { uri: cacheFile.uri, width: 1536, height: 2048 };
    }),
  };
  const context = { release: jest.fn(), renderAsync: jest.fn(async () => image) };
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context as never);
  return { context, image };
}

beforeEach(() => photoDirectory.create());

afterEach(() => {
  photoDirectory.delete();
  deleteFileIfPresent(cacheFile);
});

describe("encodeImage", () => {
  test("moves the encoded file out of the cache and returns its size", async () => {
    mockManipulator();

    const size = await expoPhotoStorage.encodeImage("ph://asset", "a.jpg", ENCODING);

    expect(size).toEqual({ width: 1536, height: 2048 });
    expect(await expoPhotoStorage.readFile("a.jpg")).toEqual(JPEG_BYTES);
    expect(cacheFile.exists).toBe(false);
  });

  test("limits both edges while decoding and saves a compressed JPEG", async () => {
    const { image } = mockManipulator();

    await expoPhotoStorage.encodeImage("ph://asset", "a.jpg", ENCODING);

    expect(ImageManipulator.manipulate).toHaveBeenCalledWith("ph://asset", { maxWidth: 2048, maxHeight: 2048 });
    expect(image.saveAsync).toHaveBeenCalledWith({ format: "jpeg", compress: 0.85 });
  });

  test("releases both bitmaps when saving fails", async () => {
    const { context, image } = mockManipulator();
    image.saveAsync.mockRejectedValue(new Error("Write failed"));

    await expect(expoPhotoStorage.encodeImage("ph://asset", "a.jpg", ENCODING)).rejects.toThrow("Write failed");

    expect(image.release).toHaveBeenCalledTimes(1);
    expect(context.release).toHaveBeenCalledTimes(1);
  });

  test("reports a truncated file on Android as a full disk and keeps none of it", async () => {
    jest.replaceProperty(Platform, "OS", "android");
    mockManipulator(JPEG_BYTES.slice(0, 3));

    const error = await expoPhotoStorage.encodeImage("content://1", "a.jpg", ENCODING).catch((cause) => cause);

    expect(isLowDiskSpaceError(error)).toBe(true);
    expect([cacheFile.exists, expoPhotoStorage.hasFile("a.jpg")]).toEqual([false, false]);
  });
});

test("a file name resolves against the document directory", () => {
  expect(expoPhotoStorage.getUri("a.jpg")).toBe(`${Paths.document.uri}photos/a.jpg`);
});

test("an interrupted write leaves no file in the photo directory", async () => {
  jest.spyOn(File.prototype, "write").mockImplementationOnce(async function (this: File) {
    this.create();
    throw new Error("ENOSPC");
  });

  await expect(expoPhotoStorage.writeFile("interrupted.jpg", JPEG_BYTES)).rejects.toThrow("ENOSPC");

  expect(expoPhotoStorage.hasFile("interrupted.jpg")).toBe(false);
});

test("a copy outlives its source", async () => {
  await expoPhotoStorage.writeFile("a.jpg", JPEG_BYTES);

  await expoPhotoStorage.copyFile("a.jpg", "b.jpg");
  await expoPhotoStorage.deleteFile("a.jpg");

  expect(expoPhotoStorage.hasFile("a.jpg")).toBe(false);
  expect(await expoPhotoStorage.readFile("b.jpg")).toEqual(JPEG_BYTES);
});

test("file names come from one asynchronous read of the photo directory", async () => {
  jest.mocked(readDirectoryAsync).mockImplementationOnce(async (uri) => (uri === photoDirectory.uri ? ["a.jpg"] : []));

  expect(await expoPhotoStorage.listFileNames()).toEqual(["a.jpg"]);
});

test("a stored file has a modification time", async () => {
  await expoPhotoStorage.writeFile("a.jpg", JPEG_BYTES);

  expect(expoPhotoStorage.getModifiedTime("a.jpg")).toEqual(expect.any(Number));
});

test("deleting a missing file succeeds", async () => {
  await expect(expoPhotoStorage.deleteFile("missing.jpg")).resolves.toBeUndefined();
});
