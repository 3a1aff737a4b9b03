import type * as SkiaModule from "@shopify/react-native-skia";
import type { Bitmap } from "@/domain/color-sample";
import { parseIccProfile } from "@/domain/icc-profile";
import { hasEndOfImage, splitIccProfile } from "@/domain/jpeg";

/** A parameter rather than an import, so that a Node script can pass Skia's headless build. */
export type SkiaApi = Pick<typeof SkiaModule, "Skia" | "AlphaType" | "ColorType">;

/**
 * Decodes `jpeg` to the file's own pixel values and its color profile. Throws when it cannot be decoded.
 *
 * For a tagged file, Skia returns those values on a phone but converts them to sRGB in WebAssembly. Without the
 * profile, both return the same values, so tests run the conversion that a phone runs.
 */
export function decodeBitmap({ Skia, AlphaType, ColorType }: SkiaApi, jpeg: Uint8Array): Bitmap {
  // Skia fills the missing rows of a truncated file with black, which would be sampled as a shade.
  if (!hasEndOfImage(jpeg)) {
    throw new Error(`jpeg (${jpeg.length} bytes) has no end-of-image marker`);
  }
  const { untaggedJpeg, iccProfile } = splitIccProfile(jpeg);
  const data = Skia.Data.fromBytes(untaggedJpeg);
  const image = Skia.Image.MakeImageFromEncoded(data);
  try {
    const size = { width: image?.width() ?? 0, height: image?.height() ?? 0 };
    // A phone decodes lazily into a cache that it may purge. One full read keeps later samples from decoding again.
    const pixels = image?.readPixels(0, 0, { ...size, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul });
    if (!pixels) {
      throw new Error(`Skia cannot decode jpeg (${jpeg.length} bytes)`);
    }
    return { ...size, pixels: new Uint8Array(pixels.buffer), profile: iccProfile && parseIccProfile(iccProfile) };
  } finally {
    image?.dispose();
    data.dispose();
  }
}
