import fc from "fast-check";
import { sampleColor } from "@/domain/color-sample";
import { parseIccProfile } from "@/domain/icc-profile";
import { buildIccProfile, buildParametricCurve, buildSampledCurve } from "@/test/support/icc-fixtures";

const PROFILE = buildIccProfile();

test("reads the primaries", () => {
  expect(parseIccProfile(PROFILE)?.map(({ x }) => x.toFixed(4))).toEqual(["0.5151", "0.2920", "0.1571"]);
});

// The 8-bit values 51 and 204 are 0.2 and 0.8.
test.each([
  ["curv without entries", buildSampledCurve([]), 0.2, 0.8],
  ["curv with a gamma value", buildSampledCurve([2 * 256]), 0.04, 0.64],
  ["curv with a table", buildSampledCurve([0, 0x4000, 0xffff]), 0.1, 0.7],
  ["para type 0", buildParametricCurve(0, [2]), 0.04, 0.64],
  ["para type 1", buildParametricCurve(1, [2, 2, -1]), 0, 0.36],
  ["para type 2", buildParametricCurve(2, [2, 1, -0.5, 0.1]), 0.1, 0.19],
  ["para type 3", buildParametricCurve(3, [2, 1, 0, 0.5, 0.5]), 0.1, 0.64],
  ["para type 4", buildParametricCurve(4, [2, 0.5, 0, 0.25, 0.5, 0.3, 0.02]), 0.07, 0.46],
])("evaluates %s", (_, curve, expectedAt51, expectedAt204) => {
  const intensities = parseIccProfile(buildIccProfile({ curve }))?.[0].intensities;
  expect([intensities?.[51], intensities?.[204]]).toEqual([
    expect.closeTo(expectedAt51, 3),
    expect.closeTo(expectedAt204, 3),
  ]);
});

test.each([
  ["that is not RGB", { colorSpace: "CMYK" }],
  ["without a matrix", { primaries: null }],
  ["whose matrix is zero", { primaries: { r: [0, 0, 0], g: [0, 0, 0], b: [0, 0, 0] } }],
  ["with an unknown function type", { curve: buildParametricCurve(5, [1]) }],
  ["with a constant curve", { curve: buildSampledCurve([0, 0]) }],
])("a profile %s means sRGB", (_, options) => {
  expect(parseIccProfile(buildIccProfile(options))).toBeNull();
});

test("a tag count of four billion means sRGB", () => {
  expect(parseIccProfile(buildIccProfile({ primaries: null }).fill(0xff, 128, 132))).toBeNull();
});

test("every truncated profile means sRGB", () => {
  const lengths = [...PROFILE.keys()];
  expect(lengths.filter((length) => parseIccProfile(PROFILE.subarray(0, length)) !== null)).toEqual([]);
});

test("arbitrary bytes mean sRGB", () => {
  fc.assert(
    fc.property(fc.uint8Array({ maxLength: 600, size: "max" }), (bytes) => {
      expect(parseIccProfile(bytes)).toBeNull();
    }),
  );
});

test("a corrupted profile still gives a valid color", () => {
  const profiles = fc.constantFrom(PROFILE, buildIccProfile({ curve: buildSampledCurve([0, 0x4000, 0xffff]) }));
  const edits = fc.array(fc.tuple(fc.integer({ min: 128, max: PROFILE.length - 1 }), fc.nat(255)), { maxLength: 6 });
  fc.assert(
    fc.property(profiles, edits, fc.uint8Array({ minLength: 4, maxLength: 4 }), (profile, byteEdits, pixels) => {
      const corruptedProfile = profile.slice();
      for (const [offset, value] of byteEdits) {
        corruptedProfile[offset] = value;
      }
      const bitmap = { width: 1, height: 1, pixels, profile: parseIccProfile(corruptedProfile) };
      expect(sampleColor(bitmap, { x: 0, y: 0 })).toMatch(/^#[0-9A-F]{6}$/);
    }),
    { numRuns: 1000 },
  );
});
