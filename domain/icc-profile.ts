import clamp from "lodash-es/clamp";

/** One primary of a matrix-based RGB profile (ICC.1:2022, annex F.3). */
interface Channel {
  /** The linear intensity, from 0 to 1, of each 8-bit value. */
  intensities: number[];
  /** The D50 XYZ coordinates of the primary at full intensity. */
  x: number;
  y: number;
  z: number;
}

export type IccProfile = [red: Channel, green: Channel, blue: Channel];

type ToneCurve = (value: number) => number;

const TAG_TABLE_OFFSET = 128;
const TAG_ENTRY_LENGTH = 12;
/** The number of parameters of each `para` function type. */
const PARAMETER_COUNTS = [1, 3, 4, 5, 7];
/** The three primaries add up to white, whose luminance is 1. */
const WHITE_LUMINANCE_TOLERANCE = 0.1;

/** Returns null, which stands for sRGB, when `bytes` is malformed, is not an RGB profile or has no matrix. */
export function parseIccProfile(bytes: Uint8Array): IccProfile | null {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  try {
    if (
      readSignature(view, 16) !== "RGB " ||
      readSignature(view, 20) !== "XYZ " ||
      readSignature(view, 36) !== "acsp"
    ) {
      return null;
    }
    const profile: IccProfile = [readChannel(view, "r"), readChannel(view, "g"), readChannel(view, "b")];
    const whiteLuminance = profile[0].y + profile[1].y + profile[2].y;
    return Math.abs(whiteLuminance - 1) <= WHITE_LUMINANCE_TOLERANCE ? profile : null;
  } catch {
    // Includes the RangeError that DataView throws for any offset or count that points outside the profile.
    return null;
  }
}

function readChannel(view: DataView, prefix: "r" | "g" | "b"): Channel {
  const toneCurve = readToneCurve(view, findTagOffset(view, `${prefix}TRC`));
  const intensities = Array.from({ length: 256 }, (_, value) => clamp(toneCurve(value / 255), 0, 1));
  if (intensities.some(Number.isNaN) || toneCurve(1) <= toneCurve(0)) {
    throw new Error(`${prefix}TRC is not an increasing curve`);
  }
  const offset = findTagOffset(view, `${prefix}XYZ`);
  if (readSignature(view, offset) !== "XYZ ") {
    throw new Error(`${prefix}XYZ does not have the XYZ type`);
  }
  const [x = 0, y = 0, z = 0] = readFixedPointNumbers(view, offset + 8, 3);
  return { intensities, x, y, z };
}

function findTagOffset(view: DataView, signature: string): number {
  const tagCount = view.getUint32(TAG_TABLE_OFFSET);
  for (let index = 0; index < tagCount; index++) {
    const entryOffset = TAG_TABLE_OFFSET + 4 + index * TAG_ENTRY_LENGTH;
    if (readSignature(view, entryOffset) === signature) {
      return view.getUint32(entryOffset + 4);
    }
  }
  throw new Error(`The profile has no ${signature} tag`);
}

function readToneCurve(view: DataView, offset: number): ToneCurve {
  const type = readSignature(view, offset);
  if (type !== "curv" && type !== "para") {
    throw new Error(`Unknown curve type "${type}"`);
  }
  return type === "curv" ? readSampledCurve(view, offset) : readParametricCurve(view, offset);
}

/** A `curv` tag is the identity with no entry, a gamma value with one, and otherwise a table. */
function readSampledCurve(view: DataView, offset: number): ToneCurve {
  const entryCount = view.getUint32(offset + 8);
  const readEntry = (index: number): number => view.getUint16(offset + 12 + 2 * index);
  if (entryCount <= 1) {
    const gamma = entryCount === 0 ? 1 : readEntry(0) / 256;
    return (value) => value ** gamma;
  }
  return (value) => {
    const position = value * (entryCount - 1);
    const lowerEntry = readEntry(Math.floor(position));
    return (lowerEntry + (readEntry(Math.ceil(position)) - lowerEntry) * (position % 1)) / 0xffff;
  };
}

/** The parameter names are those of ICC.1:2022, section 10.18. */
function readParametricCurve(view: DataView, offset: number): ToneCurve {
  const functionType = view.getUint16(offset + 8);
  const parameterCount = PARAMETER_COUNTS[functionType];
  if (parameterCount === undefined) {
    throw new Error(`Unknown parametric function type ${functionType}`);
  }
  const [g = 1, a = 1, b = 0, c = 0, d = 0, e = 0, f = 0] = readFixedPointNumbers(view, offset + 12, parameterCount);
  const applyPower: ToneCurve = (value) => Math.max(a * value + b, 0) ** g;
  if (functionType <= 2) {
    return (value) => applyPower(value) + c;
  }
  return (value) => (value >= d ? applyPower(value) + e : c * value + f);
}

function readFixedPointNumbers(view: DataView, offset: number, count: number): number[] {
  return Array.from({ length: count }, (_, index) => view.getInt32(offset + 4 * index) / 0x10000);
}

function readSignature(view: DataView, offset: number): string {
  return String.fromCharCode(...[0, 1, 2, 3].map((index) => view.getUint8(offset + index)));
}
