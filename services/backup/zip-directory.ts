import { strFromU8 } from "fflate";
import type { BackupReader } from "@/adapters/backup-storage";
import { BackupError } from "@/domain/backup-errors";
import { assertEntryCount, BACKUP_LIMITS, type ManifestEntry } from "@/domain/backup-format";

// Field offsets follow PKWARE's APPNOTE.TXT, section 4.3. Integers are little-endian.

export const LOCAL_HEADER = { signature: 0x04034b50, size: 30 };
const CENTRAL_HEADER = { signature: 0x02014b50, size: 46 };
const END_RECORD = { signature: 0x06054b50, size: 22 };
const ZIP64_LOCATOR = { signature: 0x07064b50, size: 20 };
const ZIP64_END_RECORD = { signature: 0x06064b50, size: 56 };

const MAX_COMMENT_LENGTH = 0xffff;
const ZIP64_EXTRA_ID = 1;
/** A 32-bit field with this value has its real value in the Zip64 extra field. */
const ZIP64_SENTINEL = 0xffffffff;

export interface ZipEntry extends ManifestEntry {
  compressionMethod: number;
  compressedSize: number;
  isEncrypted: boolean;
  headerOffset: number;
}

interface DirectoryLocation {
  entryCount: number;
  size: number;
  offset: number;
}

/** Reads exactly `length` bytes. A range outside the file means that a header is corrupt. */
export async function readRange(file: BackupReader, offset: number, length: number): Promise<Uint8Array> {
  if (offset + length > file.size) {
    throw new BackupError("corrupt");
  }
  return file.readBytes(offset, length);
}

function createView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

export async function readHeader(
  file: BackupReader,
  offset: number,
  header: { signature: number; size: number },
): Promise<DataView> {
  const view = createView(await readRange(file, offset, header.size));
  if (view.getUint32(0, true) !== header.signature) {
    throw new BackupError("corrupt");
  }
  return view;
}

function getUint64(view: DataView, offset: number): number {
  return view.getUint32(offset, true) + view.getUint32(offset + 4, true) * 2 ** 32;
}

/** Returns the offset in `tail` of the end record, whose comment extends to the end of the file, or -1. */
function findEndRecord(tail: DataView): number {
  for (let offset = tail.byteLength - END_RECORD.size; offset >= 0; offset -= 1) {
    if (
      tail.getUint32(offset, true) === END_RECORD.signature &&
      offset + END_RECORD.size + tail.getUint16(offset + 20, true) === tail.byteLength
    ) {
      return offset;
    }
  }
  return -1;
}

async function locateDirectory(file: BackupReader): Promise<DirectoryLocation> {
  const tailLength = Math.min(file.size, ZIP64_LOCATOR.size + END_RECORD.size + MAX_COMMENT_LENGTH);
  const tail = createView(await readRange(file, file.size - tailLength, tailLength));
  const endOffset = findEndRecord(tail);
  if (endOffset < 0) {
    const hasZipPrefix = "PK".startsWith(strFromU8(await file.readBytes(0, 2), true));
    throw new BackupError(hasZipPrefix ? "truncated" : "unknown-format");
  }

  const locatorOffset = endOffset - ZIP64_LOCATOR.size;
  if (locatorOffset >= 0 && tail.getUint32(locatorOffset, true) === ZIP64_LOCATOR.signature) {
    const record = await readHeader(file, getUint64(tail, locatorOffset + 8), ZIP64_END_RECORD);
    return { entryCount: getUint64(record, 32), size: getUint64(record, 40), offset: getUint64(record, 48) };
  }
  return {
    entryCount: tail.getUint16(endOffset + 10, true),
    size: tail.getUint32(endOffset + 12, true),
    offset: tail.getUint32(endOffset + 16, true),
  };
}

/** Replaces the fields of `entry` that overflow 32 bits with their values from the extra fields in `extra`. */
function applyZip64Fields(entry: ZipEntry, extra: DataView): void {
  for (let offset = 0; offset + 4 <= extra.byteLength; offset += 4 + extra.getUint16(offset + 2, true)) {
    if (extra.getUint16(offset, true) === ZIP64_EXTRA_ID) {
      const fields = (["size", "compressedSize", "headerOffset"] as const).filter(
        (field) => entry[field] === ZIP64_SENTINEL,
      );
      for (const [index, field] of fields.entries()) {
        entry[field] = getUint64(extra, offset + 4 + index * 8);
      }
    }
  }
}

/** Throws a `RangeError` when a header extends past `bytes`. */
function parseDirectory(bytes: Uint8Array): ZipEntry[] {
  const view = createView(bytes);
  const entries: ZipEntry[] = [];
  let offset = 0;
  while (offset < bytes.length && view.getUint32(offset, true) === CENTRAL_HEADER.signature) {
    const nameOffset = offset + CENTRAL_HEADER.size;
    const extraOffset = nameOffset + view.getUint16(offset + 28, true);
    const commentOffset = extraOffset + view.getUint16(offset + 30, true);
    const entry = {
      // The format's own names are ASCII. Some Windows tools write backslashes as separators.
      name: strFromU8(bytes.subarray(nameOffset, extraOffset), true).replaceAll("\\", "/"),
      isEncrypted: (view.getUint16(offset + 8, true) & 1) === 1,
      compressionMethod: view.getUint16(offset + 10, true),
      crc32: view.getUint32(offset + 16, true),
      compressedSize: view.getUint32(offset + 20, true),
      size: view.getUint32(offset + 24, true),
      headerOffset: view.getUint32(offset + 42, true),
    };
    applyZip64Fields(entry, createView(bytes.subarray(extraOffset, commentOffset)));
    entries.push(entry);
    offset = commentOffset + view.getUint16(offset + 32, true);
  }
  return entries;
}

/** Lists the entries of a zip file from its central directory, without reading their data. */
export async function readZipDirectory(file: BackupReader): Promise<ZipEntry[]> {
  const { entryCount, size, offset } = await locateDirectory(file);
  assertEntryCount(entryCount);
  if (size > BACKUP_LIMITS.entryBytes) {
    throw new BackupError("corrupt");
  }
  const bytes = await readRange(file, offset, size);
  let entries: ZipEntry[];
  try {
    entries = parseDirectory(bytes);
  } catch (cause) {
    throw new BackupError("corrupt", { cause });
  }
  if (entries.length !== entryCount) {
    throw new BackupError("corrupt");
  }
  return entries;
}
