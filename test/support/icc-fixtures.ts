type Primaries = Record<"r" | "g" | "b", [x: number, y: number, z: number]>;

/** The D50-adapted primaries of Display P3. */
const DISPLAY_P3_PRIMARIES: Primaries = {
  r: [0.51512, 0.2412, -0.00105],
  g: [0.29198, 0.69225, 0.04189],
  b: [0.1571, 0.06657, 0.78407],
};
const D50_WHITE = [0.9642, 1, 0.82491];
const SRGB_CURVE_PARAMETERS = [2.4, 1 / 1.055, 0.055 / 1.055, 1 / 12.92, 0.04045];

const encodeText = (text: string): number[] => [...Buffer.from(text, "latin1")];
const encodeUint16 = (value: number): number[] => [(value >> 8) & 0xff, value & 0xff];
const encodeUint32 = (value: number): number[] => [...encodeUint16(value >> 16), ...encodeUint16(value)];
const encodeFixedPoint = (value: number): number[] => encodeUint32(Math.round(value * 0x10000));

export function buildParametricCurve(functionType: number, parameters: number[]): number[] {
  return [...encodeText("para\0\0\0\0"), ...encodeUint16(functionType), 0, 0, ...parameters.flatMap(encodeFixedPoint)];
}

export function buildSampledCurve(entries: number[]): number[] {
  return [...encodeText("curv\0\0\0\0"), ...encodeUint32(entries.length), ...entries.flatMap(encodeUint16)];
}

interface ProfileOptions {
  /** Null omits the matrix tags. */
  primaries?: Primaries | null;
  curve?: number[];
  colorSpace?: string;
}

/** Returns a version 4 display profile, by default Display P3. */
export function buildIccProfile({
  primaries = DISPLAY_P3_PRIMARIES,
  curve = buildParametricCurve(3, SRGB_CURVE_PARAMETERS),
  colorSpace = "RGB ",
}: ProfileOptions = {}): Uint8Array {
  const tags = [
    ...Object.entries(primaries ?? {}).map(([prefix, xyz]) => ({
      signature: `${prefix}XYZ`,
      data: [...encodeText("XYZ \0\0\0\0"), ...xyz.flatMap(encodeFixedPoint)],
    })),
    ...["rTRC", "gTRC", "bTRC"].map((signature) => ({ signature, data: curve })),
  ];
  const table = encodeUint32(tags.length);
  let offset = 128 + 4 + 12 * tags.length;
  for (const { signature, data } of tags) {
    table.push(...encodeText(signature), ...encodeUint32(offset), ...encodeUint32(data.length));
    offset += data.length;
  }
  const profile = new Uint8Array(offset);
  profile.set(encodeUint32(offset), 0);
  profile.set(encodeText(`\x04\0\0\0mntr${colorSpace}XYZ `), 8);
  profile.set(encodeText("acsp"), 36);
  profile.set(D50_WHITE.flatMap(encodeFixedPoint), 68);
  profile.set([...table, ...tags.flatMap(({ data }) => data)], 128);
  return profile;
}

export function buildSegment(marker: number, payload: number[]): number[] {
  return [0xff, marker, ...encodeUint16(payload.length + 2), ...payload];
}

/** Returns the `chunkCount` APP2 segments that embed `profile` in a JPEG file. */
export function buildIccSegments(profile: Uint8Array, chunkCount = 1): number[][] {
  const chunkLength = Math.ceil(profile.length / chunkCount);
  return Array.from({ length: chunkCount }, (_, index) => {
    const chunk = profile.subarray(index * chunkLength, (index + 1) * chunkLength);
    return buildSegment(0xe2, [...encodeText("ICC_PROFILE\0"), index + 1, chunkCount, ...chunk]);
  });
}

/** Returns `jpeg` with `segments` directly after its start-of-image marker. */
export function insertSegments(jpeg: Uint8Array, segments: number[][]): Uint8Array {
  return new Uint8Array(Buffer.concat([jpeg.subarray(0, 2), Uint8Array.from(segments.flat()), jpeg.subarray(2)]));
}
