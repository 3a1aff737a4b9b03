import { AlphaType, ColorType, ImageFormat, Skia } from "@shopify/react-native-skia";
import { splitIccProfile } from "@/domain/jpeg";
import type { Size } from "@/domain/viewport";

export const QUADRANT_COLORS = {
  topLeft: "#D01020",
  topRight: "#20A040",
  bottomLeft: "#1030C0",
  bottomRight: "#F0D8C8",
};

function parseChannels(hex: string): number[] {
  return [...Buffer.from(hex.slice(1), "hex")];
}

/** Returns the largest difference between the same channel of two `#RRGGBB` colors, from 0 to 255. */
export function getChannelError(actualHex: string, expectedHex: string): number {
  const actualChannels = parseChannels(actualHex);
  return Math.max(...parseChannels(expectedHex).map((value, index) => Math.abs(value - actualChannels[index]!)));
}

/** Returns a JPEG file without a color profile, whose pixel at (`x`, `y`) has the raw value `getHex(x, y)`. */
export function encodeJpeg({ width, height }: Size, getHex: (x: number, y: number) => string): Uint8Array {
  const pixels = Buffer.alloc(width * height * 4, 255);
  for (let index = 0; index < width * height; index++) {
    pixels.write(getHex(index % width, Math.floor(index / width)).slice(1), index * 4, "hex");
  }
  const imageInfo = { width, height, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Opaque };
  const image = Skia.Image.MakeImage(imageInfo, Skia.Data.fromBytes(pixels), width * 4)!;
  const jpeg = image.encodeToBytes(ImageFormat.JPEG, 95);
  image.dispose();
  return splitIccProfile(jpeg).untaggedJpeg;
}

/** Returns a JPEG file that is divided into the four `QUADRANT_COLORS`. */
export function encodeQuadrantJpeg(size: Size): Uint8Array {
  return encodeJpeg(size, (x, y) => {
    const row = y < size.height / 2 ? "top" : "bottom";
    return QUADRANT_COLORS[`${row}${x < size.width / 2 ? "Left" : "Right"}`];
  });
}
