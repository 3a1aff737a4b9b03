import { Directory, File, type FileHandle, FileMode, Paths } from "expo-file-system";
import { Platform } from "react-native";
import type { BackupReader, BackupStorage, BackupWriter } from "@/adapters/backup-storage";
import { deleteFileIfPresent } from "@/adapters/expo/photo-storage";

const ZIP_MIME_TYPE = "application/zip";
/** Android providers report a zip file under any of these types. */
const READABLE_MIME_TYPES = [ZIP_MIME_TYPE, "application/x-zip-compressed", "application/octet-stream"];

/** On Android, holds the URI of the backup file while it is incomplete. */
const markerFile = new File(Paths.cache, "incomplete-backup.txt");

async function pickDirectory(): Promise<Directory | null> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    // The two platforms reject with different error codes, and both messages have this phrase.
    if (error instanceof Error && error.message.includes("cancelled by the user")) {
      return null;
    }
    throw error;
  }
}

/** Calls `markComplete` once every byte is stored. */
function createWriter(file: File, markComplete: () => void): BackupWriter {
  let handle: FileHandle | undefined;
  let writtenByteCount = 0;
  return {
    async writeBytes(bytes) {
      // Opened here, so that a failure to open leads to `discard`.
      handle ??= file.open(FileMode.WriteOnly);
      await handle.writeBytes(bytes);
      writtenByteCount += bytes.length;
    },
    async commit() {
      handle?.close();
      if (file.size !== writtenByteCount) {
        throw new Error(`${file.name} has ${file.size} bytes after ${writtenByteCount} were written`);
      }
      markComplete();
    },
    async discard() {
      try {
        handle?.close();
      } finally {
        deleteFileIfPresent(file);
      }
    },
  };
}

/** Deletes the file of an Android backup during which the process ended. Access to its directory outlives the process. */
export async function deleteInterruptedBackup(): Promise<void> {
  if (markerFile.exists) {
    const uri = await markerFile.text();
    markerFile.delete();
    deleteFileIfPresent(new File(uri));
  }
}

function createReader(handle: FileHandle, temporaryFile?: File): BackupReader {
  return {
    size: handle.size ?? 0,
    readBytes(offset, length) {
      handle.offset = offset;
      return handle.readBytes(length);
    },
    async close() {
      handle.close();
      if (temporaryFile) {
        deleteFileIfPresent(temporaryFile);
      }
    },
  };
}

/** Returns null when the provider of `file` offers only a stream, as Android cloud providers can. */
function openSeekableHandle(file: File): FileHandle | null {
  try {
    const handle = file.open(FileMode.ReadOnly);
    if (handle.size) {
      return handle;
    }
    handle.close();
    return null;
  } catch {
    return null;
  }
}

async function openCacheCopy(file: File): Promise<BackupReader> {
  const cacheFile = new File(Paths.cache, "restore.zip");
  try {
    await file.copy(cacheFile, { overwrite: true });
    return createReader(cacheFile.open(FileMode.ReadOnly), cacheFile);
  } catch (error) {
    deleteFileIfPresent(cacheFile);
    throw error;
  }
}

export const expoBackupStorage: BackupStorage = {
  async createFile(fileName) {
    const directory = await pickDirectory();
    if (!directory) {
      return null;
    }
    if (Platform.OS === "ios") {
      const partialFile = directory.createFile(`${fileName}.partial`, ZIP_MIME_TYPE);
      return createWriter(partialFile, () => partialFile.rename(fileName));
    }
    // An Android content URI can be neither joined with a file name nor renamed.
    const file = directory.createFile(fileName, ZIP_MIME_TYPE);
    // A full phone can still save a backup to another drive.
    await markerFile.write(file.uri).catch(() => undefined);
    return createWriter(file, () => deleteFileIfPresent(markerFile));
  },
  async pickFile() {
    const { result: file } = await File.pickFileAsync({ mimeTypes: READABLE_MIME_TYPES });
    if (!file) {
      return null;
    }
    // The picker returns a temporary copy on iOS, and the user's own file on Android.
    if (Platform.OS === "ios") {
      return createReader(file.open(FileMode.ReadOnly), file);
    }
    const handle = openSeekableHandle(file);
    return handle ? createReader(handle) : openCacheCopy(file);
  },
};
