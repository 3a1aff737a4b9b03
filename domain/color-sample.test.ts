import { convertP3ToXyz65, convertXyz65ToRgb } from "culori/fn";
import fc from "fast-check";
import { sampleColor } from "@/domain/color-sample";
import { parseIccProfile } from "@/domain/icc-profile";
import { buildIccProfile } from "@/test/support/icc-fixtures";

const SIZE = 20;
const CENTER = { x: 0.5, y: 0.5 };
const DISPLAY_P3 = parseIccProfile(buildIccProfile());

function buildBitmap(getChannels, profile = null) {
  const pixels = Array.from({ length: SIZE * SIZE }, (_, index) => [
    ...getChannels(index % SIZE, Math.floor(index / SIZE)),
    255,
  ]);
  return { width: SIZE, height: SIZE, pixels: Uint8Array.from(pixels.flat()), profile };
}

test("each pixel of the 5×5 patch has the same weight", () => {
  const bitmap = buildBitmap((x, y) => (x === 12 && y === 8 ? [250, 125, 25] : [0, 0, 0]));
  expect(sampleColor(bitmap, CENTER)).toBe("#0A0501");
});

test("pixels outside the patch have no effect", () => {
  const bitmap = buildBitmap((x, y) => (Math.abs(x - 10) <= 2 && Math.abs(y - 10) <= 2 ? [171, 0, 0] : [0, 255, 0]));
  expect(sampleColor(bitmap, CENTER)).toBe("#AB0000");
});

test.each([
  [{ x: 0, y: 0 }, "#010100"],
  [{ x: 1, y: 0 }, "#120100"],
  [{ x: 1, y: 1 }, "#121200"],
  [{ x: -3, y: 7 }, "#011200"],
])("the patch at %o is clamped to the bitmap", (imagePoint, expectedHex) => {
  expect(
    sampleColor(
      buildBitmap((x, y) => [x, y, 0]),
      imagePoint,
    ),
  ).toBe(expectedHex);
});

test("a Display P3 color outside sRGB is clipped", () => {
  expect(
    sampleColor(
      buildBitmap(() => [255, 0, 0], DISPLAY_P3),
      CENTER,
    ),
  ).toBe("#FF0000");
});

test("every Display P3 color converts as CSS Color 4 defines it", () => {
  fc.assert(
    fc.property(fc.tuple(fc.nat(255), fc.nat(255), fc.nat(255)), ([red, green, blue]) => {
      const bitmap = { width: 1, height: 1, pixels: Uint8Array.of(red, green, blue, 255), profile: DISPLAY_P3 };
      const channels = Buffer.from(sampleColor(bitmap, CENTER).slice(1), "hex");
      const { r, g, b } = convertXyz65ToRgb(convertP3ToXyz65({ r: red / 255, g: green / 255, b: blue / 255 }));
      const errors = [r, g, b].map((value, index) => Math.abs(channels[index] - 255 * Math.min(Math.max(value, 0), 1)));
      expect(Math.max(...errors)).toBeLessThan(1.5);
    }),
  );
});
