const EXIF_SIGNATURE = "Exif\0\0";
const EXIF_DIRECTORY_TAG = 0x8769;
const DATE_TIME_ORIGINAL_TAG = 0x9003;
const DIRECTORY_ENTRY_BYTES = 12;
const HEADER_BYTES = 256 * 1024;

/** Returns EXIF `DateTimeOriginal` of a JPEG `file`, or null when it is absent or malformed. */
export async function readExifDateTime(file: Blob): Promise<string | null> {
  const header = await file.slice(0, HEADER_BYTES).arrayBuffer();
  // A single-byte encoding keeps string indexes equal to byte offsets.
  const text = new TextDecoder("latin1").decode(header);
  const signatureIndex = text.indexOf(EXIF_SIGNATURE);
  if (signatureIndex === -1) {
    return null;
  }
  const tiffStart = signatureIndex + EXIF_SIGNATURE.length;
  const tiff = new DataView(header, tiffStart);
  const isLittleEndian = text.startsWith("II", tiffStart);

  function findTagValue(directoryOffset: number, tag: number): number | null {
    const entryCount = tiff.getUint16(directoryOffset, isLittleEndian);
    for (let index = 0; index < entryCount; index += 1) {
      const entryOffset = directoryOffset + 2 + index * DIRECTORY_ENTRY_BYTES;
      if (tiff.getUint16(entryOffset, isLittleEndian) === tag) {
        return tiff.getUint32(entryOffset + 8, isLittleEndian);
      }
    }
    return null;
  }

  try {
    const directoryOffset = findTagValue(tiff.getUint32(4, isLittleEndian), EXIF_DIRECTORY_TAG);
    const valueOffset = directoryOffset === null ? null : findTagValue(directoryOffset, DATE_TIME_ORIGINAL_TAG);
    return valueOffset === null ? null : (/^[\d: ]{19}/.exec(text.slice(tiffStart + valueOffset))?.[0] ?? null);
  } catch {
    // DataView throws on an offset outside the header.
    return null;
  }
}
