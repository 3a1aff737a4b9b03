import { readFileSync } from "node:fs";
import { join } from "node:path";
import { AlphaType, ColorType, Skia } from "@shopify/react-native-skia";
import { sampleColor } from "@/domain/color-sample";
import { decodeBitmap } from "@/services/decode-bitmap";
import { buildIccProfile, buildIccSegments, insertSegments } from "@/test/support/icc-fixtures";
import { encodeJpeg, encodeQuadrantJpeg, getChannelError, QUADRANT_COLORS } from "@/test/support/jpeg-fixtures";

const SKIA_API = { Skia, AlphaType, ColorType };
const CENTER = { x: 0.5, y: 0.5 };
/** One orange, as sRGB and as Display P3 values. They differ by up to 13 per channel. */
const ORANGE = { srgb: "#F58D53", displayP3: "#E8935F" };

function encodeOrangeJpeg(iccSegments) {
  return insertSegments(
    encodeJpeg({ width: 16, height: 16 }, () => ORANGE.displayP3),
    iccSegments,
  );
}

test("a photo without a profile gives its own colors", () => {
  const bitmap = decodeBitmap(SKIA_API, encodeQuadrantJpeg({ width: 96, height: 64 }));
  expect(getChannelError(sampleColor(bitmap, { x: 0.25, y: 0.75 }), QUADRANT_COLORS.bottomLeft)).toBeLessThanOrEqual(2);
});

test.each([1, 3])("a Display P3 photo with %i profile chunks gives sRGB colors", (chunkCount) => {
  const bitmap = decodeBitmap(SKIA_API, encodeOrangeJpeg(buildIccSegments(buildIccProfile(), chunkCount)));
  expect(getChannelError(sampleColor(bitmap, CENTER), ORANGE.srgb)).toBeLessThanOrEqual(2);
});

test("the pixels of a Display P3 photo are unconverted, as on a phone", () => {
  const bitmap = decodeBitmap(SKIA_API, encodeOrangeJpeg(buildIccSegments(buildIccProfile())));
  expect(getChannelError(sampleColor({ ...bitmap, profile: null }, CENTER), ORANGE.displayP3)).toBeLessThanOrEqual(1);
});

test("a photo with a malformed profile is read as sRGB", () => {
  const bitmap = decodeBitmap(SKIA_API, encodeOrangeJpeg(buildIccSegments(buildIccProfile().subarray(0, 150))));
  expect(getChannelError(sampleColor(bitmap, CENTER), ORANGE.displayP3)).toBeLessThanOrEqual(1);
});

test("a truncated photo is rejected", () => {
  const jpeg = encodeQuadrantJpeg({ width: 96, height: 64 }).slice(0, -40);
  expect(() => decodeBitmap(SKIA_API, jpeg)).toThrow("no end-of-image marker");
});

test("a file without image data is rejected", () => {
  expect(() => decodeBitmap(SKIA_API, Uint8Array.of(0xff, 0xd8, 0xff, 0xd9))).toThrow("Skia cannot decode");
});

const corpusDirectory = process.env.PHOTO_CORPUS_DIR;
if (corpusDirectory) {
  const { files } = JSON.parse(readFileSync(join(corpusDirectory, "manifest.json"), "utf8"));
  const samples = files.flatMap(({ file, color_samples = [] }) => color_samples.map((sample) => ({ file, ...sample })));

  test.each(samples)("$file gives $expected_srgb_hex at $x, $y", ({ file, x, y, expected_srgb_hex }) => {
    const bitmap = decodeBitmap(SKIA_API, readFileSync(join(corpusDirectory, file)));
    const hex = sampleColor(bitmap, { x: (x + 0.5) / bitmap.width, y: (y + 0.5) / bitmap.height });
    expect(getChannelError(hex, expected_srgb_hex)).toBeLessThanOrEqual(2);
  });
}
