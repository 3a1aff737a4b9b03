import type { BackupStorage } from "@/adapters/backup-storage";
import { chooseFiles } from "@/dev/stand-ins/choose-files";

/** Saves a backup as a browser download, and restores from the browser's file chooser. */
export const downloadBackupStorage: BackupStorage = {
  async createFile(fileName) {
    // The browser can page a blob out to disk, unlike a typed array.
    const chunks: Blob[] = [];
    return {
      async writeBytes(bytes) {
        chunks.push(new Blob([bytes.slice()]));
      },
      async commit() {
        const href = URL.createObjectURL(new Blob(chunks, { type: "application/zip" }));
        Object.assign(document.createElement("a"), { href, download: fileName }).click();
        URL.revokeObjectURL(href);
      },
      async discard() {
        chunks.length = 0;
      },
    };
  },
  async pickFile() {
    const [file] = await chooseFiles({ accept: ".zip", multiple: false });
    if (!file) {
      return null;
    }
    return {
      size: file.size,
      readBytes: async (offset, length) => new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
      close: async () => undefined,
    };
  },
};
