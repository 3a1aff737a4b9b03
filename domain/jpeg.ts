const MARKER_PREFIX = 0xff;
const FIRST_RESTART = 0xd0;
const START_OF_IMAGE = 0xd8;
const END_OF_IMAGE = 0xd9;
const START_OF_SCAN = 0xda;
const APP2 = 0xe2;
/** The marker and the length field. */
const SEGMENT_HEADER_LENGTH = 4;
const ICC_SIGNATURE = Array.from("ICC_PROFILE\0", (character) => character.charCodeAt(0));

interface Segment {
  marker: number;
  start: number;
  end: number;
}

export interface SplitJpeg {
  /** The file without its profile. Never a view, because Skia copies a view's whole backing buffer. */
  untaggedJpeg: Uint8Array;
  /** Null when the file has no profile, or its chunks are incomplete. */
  iccProfile: Uint8Array | null;
}

/** Separates the embedded ICC profile from `jpeg`. Bytes that are not a JPEG file are copied unchanged. */
export function splitIccProfile(jpeg: Uint8Array): SplitJpeg {
  const keptRanges: Uint8Array[] = [];
  const chunks: Uint8Array[] = [];
  let keptStart = 0;
  for (const { marker, start, end } of listHeaderSegments(jpeg)) {
    const payload = jpeg.subarray(start + SEGMENT_HEADER_LENGTH, end);
    if (marker === APP2 && ICC_SIGNATURE.every((byte, index) => payload[index] === byte)) {
      chunks.push(payload.subarray(ICC_SIGNATURE.length));
      keptRanges.push(jpeg.subarray(keptStart, start));
      keptStart = end;
    }
  }
  keptRanges.push(jpeg.subarray(keptStart));
  return { untaggedJpeg: concatenateBytes(keptRanges), iccProfile: joinChunks(chunks) };
}

/** Returns false for a truncated file. An end marker inside the header belongs to an embedded thumbnail. */
export function hasEndOfImage(jpeg: Uint8Array): boolean {
  const headerEnd = listHeaderSegments(jpeg).at(-1)?.end ?? 0;
  for (let offset = jpeg.length - 2; offset >= headerEnd; offset--) {
    if (jpeg[offset] === MARKER_PREFIX && jpeg[offset + 1] === END_OF_IMAGE) {
      return true;
    }
  }
  return false;
}

/** Returns the complete segments that precede the compressed image data. */
function listHeaderSegments(jpeg: Uint8Array): Segment[] {
  const segments: Segment[] = [];
  if (jpeg[0] !== MARKER_PREFIX || jpeg[1] !== START_OF_IMAGE) {
    return segments;
  }
  const view = new DataView(jpeg.buffer, jpeg.byteOffset, jpeg.byteLength);
  let start = 2;
  while (start + SEGMENT_HEADER_LENGTH <= jpeg.length) {
    const marker = view.getUint8(start + 1);
    // Decoders skip fill bytes and stray bytes between segments, and would still find a profile after them.
    if (jpeg[start] !== MARKER_PREFIX || !hasLengthField(marker)) {
      start += 1;
      continue;
    }
    const end = start + 2 + view.getUint16(start + 2);
    if (marker === START_OF_SCAN || end > jpeg.length) {
      break;
    }
    segments.push({ marker, start, end });
    start = end;
  }
  return segments;
}

function hasLengthField(marker: number): boolean {
  return marker > 0x01 && marker !== MARKER_PREFIX && (marker < FIRST_RESTART || marker > END_OF_IMAGE);
}

/** Each chunk starts with two bytes: its 1-based number and the chunk count. */
function joinChunks(chunks: readonly Uint8Array[]): Uint8Array | null {
  const sortedChunks = [...chunks].sort((first, second) => (first[0] ?? 0) - (second[0] ?? 0));
  const isComplete = sortedChunks.every((chunk, index) => chunk[0] === index + 1 && chunk[1] === chunks.length);
  return chunks.length > 0 && isComplete ? concatenateBytes(sortedChunks.map((chunk) => chunk.subarray(2))) : null;
}

function concatenateBytes(parts: readonly Uint8Array[]): Uint8Array {
  const result = new Uint8Array(parts.reduce((length, part) => length + part.length, 0));
  let offset = 0;
  for (const part of parts) {
    result.set(part, offset);
    offset += part.length;
  }
  return result;
}
