import { clear, createStore, delMany, entries, get, set } from "idb-keyval";
import memoize from "lodash-es/memoize";
import type { Adapters } from "@/adapters/adapters";
import type { PhotoStorage } from "@/adapters/photo-storage";
import { getPreviewParameters } from "@/dev/preview-parameters";
import { encodeJpeg } from "@/dev/stand-ins/encode-jpeg";

const INDEX_KEY = "photo-index";
const AVAILABLE_BYTES = 64 * 1024 ** 3;
/** Fails to load as a missing file does, without a network error in the console. */
const MISSING_FILE_URI = "data:image/jpeg;base64,";

/** Several file names can refer to one blob, so a copy costs one index entry. */
type FileIndex = Map<string, { blobId: string; modifiedAt: number }>;

export interface IndexedDbPhotoStorage extends PhotoStorage {
  /** Deletes every file, runs `seedFiles` with unlimited disk space, and persists the index once at the end. */
  replaceFiles(seedFiles: () => Promise<void>): Promise<void>;
}

const blobStore = createStore("photo-blobs", "blobs");
const getObjectUrl = memoize((blob: Blob): string => URL.createObjectURL(blob));

/** Loads the stored blobs, and deletes those that `index` no longer references. */
async function loadBlobs(index: FileIndex): Promise<Map<string, Blob>> {
  const blobs = new Map(await entries<string, Blob>(blobStore));
  const referencedIds = new Set(Array.from(index.values(), (file) => file.blobId));
  await delMany(
    [...blobs.keys()].filter((blobId) => !referencedIds.has(blobId)),
    blobStore,
  );
  return blobs;
}

export async function openIndexedDbPhotoStorage(clock: Adapters["clock"]): Promise<IndexedDbPhotoStorage> {
  const index: FileIndex = (await get<FileIndex>(INDEX_KEY)) ?? new Map();
  const blobs = await loadBlobs(index);
  let isSeeding = false;

  function getAvailableBytes(): number {
    return !isSeeding && getPreviewParameters().diskState === "full" ? 0 : AVAILABLE_BYTES;
  }

  function getFile(fileName: string): { blobId: string; blob: Blob } {
    const blobId = index.get(fileName)?.blobId;
    const blob = blobId && blobs.get(blobId);
    if (!blob) {
      throw new Error(`File not found: ${fileName}`);
    }
    return { blobId, blob };
  }

  async function persistIndex(): Promise<void> {
    if (!isSeeding) {
      await set(INDEX_KEY, index);
    }
  }

  async function addFile(fileName: string, blobId: string): Promise<void> {
    if (getAvailableBytes() === 0) {
      throw new Error(`No space left on device: ${fileName}`);
    }
    index.set(fileName, { blobId, modifiedAt: clock.getCurrentTime().getTime() });
    await persistIndex();
  }

  async function writeBlob(fileName: string, blob: Blob): Promise<void> {
    const blobId = crypto.randomUUID();
    await set(blobId, blob, blobStore);
    blobs.set(blobId, blob);
    await addFile(fileName, blobId);
  }

  return {
    getAvailableBytes,
    getUri: (fileName) => (index.has(fileName) ? getObjectUrl(getFile(fileName).blob) : MISSING_FILE_URI),
    hasFile: (fileName) => index.has(fileName),
    async encodeImage(sourceUri, fileName, options) {
      const { blob, size } = await encodeJpeg(sourceUri, options);
      await writeBlob(fileName, blob);
      return size;
    },
    readFile: async (fileName) => new Uint8Array(await getFile(fileName).blob.arrayBuffer()),
    writeFile: (fileName, bytes) => writeBlob(fileName, new Blob([bytes.slice()], { type: "image/jpeg" })),
    copyFile: async (sourceFileName, targetFileName) => addFile(targetFileName, getFile(sourceFileName).blobId),
    async deleteFile(fileName) {
      index.delete(fileName);
      await persistIndex();
    },
    listFileNames: async () => [...index.keys()],
    getModifiedTime: (fileName) => index.get(fileName)?.modifiedAt ?? null,
    async replaceFiles(seedFiles) {
      index.clear();
      blobs.clear();
      await clear(blobStore);
      isSeeding = true;
      await seedFiles();
      isSeeding = false;
      await persistIndex();
    },
  };
}
