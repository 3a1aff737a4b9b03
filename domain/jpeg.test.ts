import fc from "fast-check";
import { hasEndOfImage, splitIccProfile } from "@/domain/jpeg";
import { buildIccProfile, buildIccSegments, buildSegment, insertSegments } from "@/test/support/icc-fixtures";

const UNTAGGED_JPEG = Uint8Array.from([0xff, 0xd8, ...buildSegment(0xe0, [1, 2]), ...buildSegment(0xda, [3]), 4, 5]);
const PROFILE = buildIccProfile();

test("a file without a profile is unchanged", () => {
  expect(splitIccProfile(UNTAGGED_JPEG)).toEqual({ untaggedJpeg: UNTAGGED_JPEG, iccProfile: null });
});

test("any profile, in any number and order of chunks, is separated from the image", () => {
  const cases = fc
    .tuple(fc.uint8Array({ minLength: 1, maxLength: 500 }), fc.integer({ min: 1, max: 8 }))
    .chain(([profile, chunkCount]) =>
      fc.tuple(
        fc.constant(profile),
        fc.shuffledSubarray(buildIccSegments(profile, chunkCount), { minLength: chunkCount }),
      ),
    );
  fc.assert(
    fc.property(cases, ([iccProfile, segments]) => {
      expect(splitIccProfile(insertSegments(UNTAGGED_JPEG, segments))).toEqual({
        untaggedJpeg: UNTAGGED_JPEG,
        iccProfile,
      });
    }),
  );
});

test("an APP2 segment that is not a profile is kept", () => {
  const jpeg = insertSegments(UNTAGGED_JPEG, [buildSegment(0xe2, [...Buffer.from("MPF\0")])]);
  expect(splitIccProfile(jpeg).untaggedJpeg).toEqual(jpeg);
});

test("a profile after fill bytes and stray bytes is found", () => {
  const jpeg = insertSegments(UNTAGGED_JPEG, [[0x00, 0x12, 0xff, 0xff], ...buildIccSegments(PROFILE)]);
  expect(splitIccProfile(jpeg).iccProfile).toEqual(PROFILE);
});

test("image data that resembles a profile segment is kept", () => {
  const jpeg = Uint8Array.from([...UNTAGGED_JPEG, ...buildIccSegments(PROFILE).flat()]);
  expect(splitIccProfile(jpeg)).toEqual({ untaggedJpeg: jpeg, iccProfile: null });
});

test("a profile with a missing chunk is removed and ignored", () => {
  const jpeg = insertSegments(UNTAGGED_JPEG, buildIccSegments(PROFILE, 3).slice(1));
  expect(splitIccProfile(jpeg)).toEqual({ untaggedJpeg: UNTAGGED_JPEG, iccProfile: null });
});

test("the result owns its whole buffer when the input is a view", () => {
  const view = Uint8Array.from([9, 9, ...UNTAGGED_JPEG, 9]).subarray(2, -1);
  expect(new Uint8Array(splitIccProfile(view).untaggedJpeg.buffer)).toEqual(UNTAGGED_JPEG);
});

test("arbitrary bytes without a profile signature are copied unchanged", () => {
  const byte = fc.oneof(fc.constantFrom(0xff, 0xe2, 0xda, 0, 1, 2), fc.nat(255));
  fc.assert(
    fc.property(fc.array(byte, { maxLength: 200, size: "max" }), (bytes) => {
      const jpeg = Uint8Array.from([0xff, 0xd8, ...bytes]);
      expect(splitIccProfile(jpeg)).toEqual({ untaggedJpeg: jpeg, iccProfile: null });
    }),
    { numRuns: 500 },
  );
});

test("an end marker is found before trailing data", () => {
  expect(hasEndOfImage(Uint8Array.from([...UNTAGGED_JPEG, 0xff, 0xd9, 0, 0]))).toBe(true);
});

test("the end marker of an embedded thumbnail does not end the image", () => {
  expect(hasEndOfImage(insertSegments(UNTAGGED_JPEG, [buildSegment(0xe1, [0xff, 0xd8, 0xff, 0xd9])]))).toBe(false);
});
