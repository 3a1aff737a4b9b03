import { Zip, ZipPassThrough } from "fflate";
import type { BackupWriter } from "@/adapters/backup-storage";
import type { ManifestEntry } from "@/domain/backup-format";

export interface ZipWriter {
  /** Stores `bytes` uncompressed, and resolves once they are written. */
  addEntry(name: string, bytes: Uint8Array): Promise<ManifestEntry>;
  /** Writes the central directory, in Zip64 format past 4 GiB or 65,535 entries. */
  finishArchive(): Promise<void>;
}

export function createZipWriter(output: Pick<BackupWriter, "writeBytes">): ZipWriter {
  // fflate emits chunks synchronously and has no backpressure, so they are queued and written after each entry.
  const pendingChunks: Uint8Array[] = [];
  const zip = new Zip((error, bytes) => {
    if (error) {
      throw error;
    }
    pendingChunks.push(bytes);
  });

  async function flushChunks(): Promise<void> {
    for (const bytes of pendingChunks.splice(0)) {
      await output.writeBytes(bytes);
    }
  }

  return {
    async addEntry(name, bytes) {
      const entry = new ZipPassThrough(name);
      zip.add(entry);
      entry.push(bytes, true);
      await flushChunks();
      return { name, size: entry.size, crc32: entry.crc >>> 0 };
    },
    finishArchive() {
      zip.end();
      return flushChunks();
    },
  };
}
