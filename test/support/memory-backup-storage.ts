import type { BackupReader, BackupStorage } from "@/adapters/backup-storage";

export interface MemoryBackupStorage extends BackupStorage {
  /** The content of the directory that the user picks. A file is empty until it is committed. */
  files: Map<string, Uint8Array>;
  /** Sets the content of the next picked file. With no queued file, the user cancels the picker. */
  queueFile(bytes: Uint8Array): void;
  /** A write that makes a file larger than `byteCount` fails with ENOSPC. */
  setAvailableBytes(byteCount: number): void;
}

export function createMemoryReader(bytes: Uint8Array): BackupReader {
  return {
    size: bytes.length,
    readBytes: async (offset, length) => Uint8Array.from(bytes.subarray(offset, offset + length)),
    close: async () => undefined,
  };
}

export function createMemoryBackupStorage(): MemoryBackupStorage {
  const files = new Map<string, Uint8Array>();
  const queuedFiles: Uint8Array[] = [];
  let availableBytes = Infinity;

  return {
    files,
    queueFile: (bytes) => queuedFiles.push(bytes),
    setAvailableBytes(byteCount) {
      availableBytes = byteCount;
    },
    async createFile(fileName) {
      const chunks: Uint8Array[] = [];
      let size = 0;
      files.set(fileName, new Uint8Array());
      return {
        async writeBytes(bytes) {
          size += bytes.length;
          if (size > availableBytes) {
            throw new Error(`ENOSPC: no space left to write ${fileName}`);
          }
          chunks.push(bytes);
        },
        async commit() {
          files.set(fileName, new Uint8Array(Buffer.concat(chunks)));
        },
        async discard() {
          files.delete(fileName);
        },
      };
    },
    async pickFile() {
      const bytes = queuedFiles.shift();
      return bytes ? createMemoryReader(bytes) : null;
    },
  };
}
