import { inflateSync, ZipPassThrough } from "fflate";
import type { BackupReader } from "@/adapters/backup-storage";
import { BackupError } from "@/domain/backup-errors";
import { BACKUP_LIMITS } from "@/domain/backup-format";
import { LOCAL_HEADER, readHeader, readRange, type ZipEntry } from "@/services/backup/zip-directory";

const METHOD_STORED = 0;
const METHOD_DEFLATE = 8;

/** fflate exposes its CRC-32 only through the classes that write an entry. */
function computeCrc32(bytes: Uint8Array): number {
  const stream = new ZipPassThrough("");
  stream.ondata = () => undefined;
  stream.push(bytes, true);
  return stream.crc >>> 0;
}

/** The output buffer is fixed, so data that expands past `size` allocates no more memory. */
function inflateBytes(bytes: Uint8Array, size: number): Uint8Array {
  try {
    return inflateSync(bytes, { out: new Uint8Array(size) });
  } catch (cause) {
    throw new BackupError("corrupt", { cause });
  }
}

/**
 * Returns the uncompressed bytes of `entry`, verified against its size and CRC-32. fflate's streaming `Unzip` is not
 * usable here: it finds the end of an entry by scanning for signatures, which also occur inside JPEG data.
 */
export async function readZipEntry(file: BackupReader, entry: ZipEntry): Promise<Uint8Array> {
  if (entry.isEncrypted || ![METHOD_STORED, METHOD_DEFLATE].includes(entry.compressionMethod)) {
    throw new BackupError("unsupported-encoding");
  }
  if (Math.max(entry.size, entry.compressedSize) > BACKUP_LIMITS.entryBytes) {
    throw new BackupError("entry-too-large");
  }
  // The local header's name and extra field lengths can differ from those in the central directory.
  const header = await readHeader(file, entry.headerOffset, LOCAL_HEADER);
  const dataOffset = entry.headerOffset + LOCAL_HEADER.size + header.getUint16(26, true) + header.getUint16(28, true);
  const data = await readRange(file, dataOffset, entry.compressedSize);
  const bytes = entry.compressionMethod === METHOD_STORED ? data : inflateBytes(data, entry.size);
  if (bytes.length !== entry.size || computeCrc32(bytes) !== entry.crc32) {
    throw new BackupError("corrupt");
  }
  return bytes;
}
