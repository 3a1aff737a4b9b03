import { Directory, File, Paths } from "expo-file-system";
import { Platform } from "react-native";
import { deleteInterruptedBackup, expoBackupStorage } from "@/adapters/expo/backup-storage";

const directory = new Directory(Paths.document, "picked");
const file = new File(directory, "backup.zip");
const BYTES = Uint8Array.of(1, 2, 3, 4);

async function createWriter() {
  jest.spyOn(Directory, "pickDirectoryAsync").mockResolvedValue(directory);
  return (await expoBackupStorage.createFile(file.name))!;
}

async function pickStoredFile(platform: "ios" | "android") {
  jest.replaceProperty(Platform, "OS", platform);
  await file.write(BYTES);
  jest.spyOn(File, "pickFileAsync").mockResolvedValue({ canceled: false, result: file } as never);
  return (await expoBackupStorage.pickFile())!;
}

beforeEach(() => directory.create());
afterEach(() => [directory, ...Paths.cache.list()].forEach((entry) => entry.delete()));

test.each(["ios", "android"])("written chunks are stored in order in the picked directory on %s", async (platform) => {
  jest.replaceProperty(Platform, "OS", platform);
  const writer = await createWriter();
  await writer.writeBytes(BYTES.slice(0, 1));
  await writer.writeBytes(BYTES.slice(1));
  await writer.commit();
  expect(await file.bytes()).toEqual(BYTES);
});

test("commit rejects when the provider stored fewer bytes", async () => {
  const writer = await createWriter();
  await writer.writeBytes(BYTES);
  await (directory.list()[0] as File).write(BYTES.slice(1));
  await expect(writer.commit()).rejects.toThrow("has 3 bytes after 4 were written");
});

test("discard deletes the file", async () => {
  const writer = await createWriter();
  await writer.writeBytes(BYTES);
  await writer.discard();
  expect(directory.list()).toEqual([]);
});

test("an uncommitted file has the extension .partial on iOS", async () => {
  jest.replaceProperty(Platform, "OS", "ios");
  await (await createWriter()).writeBytes(BYTES);
  expect(directory.list().map(({ name }) => name)).toEqual(["backup.zip.partial"]);
});

describe("the next launch on Android", () => {
  let writer;
  beforeEach(async () => {
    jest.replaceProperty(Platform, "OS", "android");
    writer = await createWriter();
    await writer.writeBytes(BYTES);
  });

  test("deletes an uncommitted file", async () => {
    await deleteInterruptedBackup();
    expect(directory.list()).toEqual([]);
  });

  test("keeps a committed file", async () => {
    await writer.commit();
    await deleteInterruptedBackup();
    expect(await file.bytes()).toEqual(BYTES);
  });
});

test.each(["File picking was cancelled by the user", "The file picker was cancelled by the user"])(
  'the rejection "%s" counts as a cancelled picker',
  async (message) => {
    jest.spyOn(Directory, "pickDirectoryAsync").mockRejectedValue(new Error(message));
    expect(await expoBackupStorage.createFile(file.name)).toBeNull();
  },
);

test("closing deletes the picker's copy on iOS", async () => {
  await (await pickStoredFile("ios")).close();
  expect(file.exists).toBe(false);
});

test("closing keeps the user's own file on Android", async () => {
  await (await pickStoredFile("android")).close();
  expect(file.exists).toBe(true);
});

test("a file that Android cannot seek in is read from a copy that closing deletes", async () => {
  jest.spyOn(file, "open").mockImplementation(() => {
    throw new Error("Not seekable");
  });
  const reader = await pickStoredFile("android");

  expect(await reader.readBytes(1, 2)).toEqual(Uint8Array.of(2, 3));
  await reader.close();

  expect([file.exists, Paths.cache.list()]).toEqual([true, []]);
});
