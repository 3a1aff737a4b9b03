import type { Adapters } from "@/adapters/adapters";
import type { PhotoStorage } from "@/adapters/photo-storage";
import type { Size } from "@/domain/viewport";

export interface SourceImage extends Size {
  /** Stored unchanged by `encodeImage`. Needed only by tests that decode the stored file. */
  bytes?: Uint8Array;
}

export interface MemoryPhotoStorage extends PhotoStorage {
  /** Makes `uri` decodable, by default as a 12-megapixel portrait photo. `encodeImage` rejects every other URI. */
  addSourceImage(uri: string, image?: SourceImage): void;
  /** A write that is larger than `byteCount` fails with ENOSPC. */
  setAvailableBytes(byteCount: number | null): void;
  /** Returns the names of the stored files, sorted. */
  getFileNames(): string[];
}

export function createMemoryPhotoStorage(clock: Adapters["clock"]): MemoryPhotoStorage {
  const files = new Map<string, { bytes: Uint8Array; modifiedAt: number }>();
  const sourceImages = new Map<string, SourceImage>();
  let availableBytes: number | null = 64 * 1024 ** 3;

  const getUri = (fileName: string): string => `file:///photos/${fileName}`;

  async function readFile(fileName: string): Promise<Uint8Array> {
    const file = files.get(fileName);
    if (!file) {
      throw new Error(`ENOENT: ${fileName} does not exist`);
    }
    return file.bytes;
  }

  async function writeFile(fileName: string, bytes: Uint8Array): Promise<void> {
    if (availableBytes !== null && bytes.length > availableBytes) {
      throw new Error(`ENOSPC: no space left to write ${fileName}`);
    }
    files.set(fileName, { bytes, modifiedAt: clock.getCurrentTime().getTime() });
  }

  return {
    getUri,
    readFile,
    writeFile,
    getAvailableBytes: () => availableBytes,
    async encodeImage(sourceUri, fileName, { maxEdge }) {
      const source = sourceImages.get(sourceUri);
      if (!source) {
        throw new Error(`Cannot decode ${sourceUri}`);
      }
      const scale = Math.min(1, maxEdge / Math.max(source.width, source.height));
      const size = { width: Math.round(source.width * scale), height: Math.round(source.height * scale) };
      const bytes = source.bytes ?? new TextEncoder().encode(`${sourceUri} at ${size.width}x${size.height}`);
      await writeFile(fileName, bytes);
      sourceImages.set(getUri(fileName), { ...size, bytes: source.bytes });
      return size;
    },
    hasFile: (fileName) => files.has(fileName),
    copyFile: async (sourceFileName, targetFileName) => writeFile(targetFileName, await readFile(sourceFileName)),
    async deleteFile(fileName) {
      files.delete(fileName);
      sourceImages.delete(getUri(fileName));
    },
    listFileNames: async () => [...files.keys()],
    getModifiedTime: (fileName) => files.get(fileName)?.modifiedAt ?? null,
    addSourceImage(uri, image = { width: 3024, height: 4032 }) {
      sourceImages.set(uri, image);
    },
    setAvailableBytes(byteCount) {
      availableBytes = byteCount;
    },
    getFileNames: () => [...files.keys()].sort(),
  };
}
