import { convertXyz50ToRgb, type Rgb, serializeHex } from "culori/fn";
import clamp from "lodash-es/clamp";
import meanBy from "lodash-es/meanBy";
import type { IccProfile } from "@/domain/icc-profile";
import type { Point, Size } from "@/domain/viewport";

/** The side of the square that a sample averages, in pixels. */
export const PATCH_SIZE = 5;
const BYTES_PER_PIXEL = 4;

export interface Bitmap extends Size {
  /** RGBA values in the color space of `profile`, row by row. */
  pixels: Uint8Array;
  /** Null stands for sRGB. */
  profile: IccProfile | null;
}

/**
 * Returns the mean sRGB color of the patch around `imagePoint`, as uppercase `#RRGGBB`.
 * `imagePoint` is a fraction of the bitmap's size. At an edge, only the part of the patch inside the bitmap counts.
 */
export function sampleColor(bitmap: Bitmap, imagePoint: Point): string {
  const columns = listPatchIndexes(imagePoint.x, bitmap.width);
  const colors = listPatchIndexes(imagePoint.y, bitmap.height).flatMap((row) =>
    columns.map((column) => readSrgbPixel(bitmap, (row * bitmap.width + column) * BYTES_PER_PIXEL)),
  );
  const meanColor: Rgb = { mode: "rgb", r: meanBy(colors, "r"), g: meanBy(colors, "g"), b: meanBy(colors, "b") };
  return serializeHex(meanColor).toUpperCase();
}

function listPatchIndexes(fraction: number, pixelCount: number): number[] {
  const firstIndex = clamp(Math.floor(fraction * pixelCount), 0, pixelCount - 1) - (PATCH_SIZE - 1) / 2;
  const indexes = Array.from({ length: PATCH_SIZE }, (_, offset) => firstIndex + offset);
  return indexes.filter((index) => index >= 0 && index < pixelCount);
}

/** Returns channels from 0 to 1. A color outside the sRGB gamut is clipped. */
function readSrgbPixel({ pixels, profile }: Bitmap, offset: number): Omit<Rgb, "mode"> {
  const values = pixels.subarray(offset, offset + 3);
  if (profile === null) {
    const [red = 0, green = 0, blue = 0] = values;
    return { r: red / 255, g: green / 255, b: blue / 255 };
  }
  const xyz = { x: 0, y: 0, z: 0 };
  profile.forEach((channel, index) => {
    const intensity = channel.intensities[values[index] ?? 0] ?? 0;
    xyz.x += channel.x * intensity;
    xyz.y += channel.y * intensity;
    xyz.z += channel.z * intensity;
  });
  const { r, g, b } = convertXyz50ToRgb(xyz);
  return { r: clamp(r, 0, 1), g: clamp(g, 0, 1), b: clamp(b, 0, 1) };
}
