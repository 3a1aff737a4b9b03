import fc from "fast-check";
import { getLoupeCenter, isTouchOnLoupe, LOUPE_RADIUS } from "@/domain/loupe";
import { getDistance } from "@/domain/viewport";

const VIEWPORT = { width: 390, height: 560 };
const FINGER_RADIUS = 24;

const placements = fc
  .record({ width: fc.integer({ min: 320, max: 1024 }), height: fc.integer({ min: 160, max: 1200 }) })
  .chain((viewport) =>
    fc.tuple(fc.record({ x: fc.nat(viewport.width), y: fc.nat(viewport.height) }), fc.constant(viewport)),
  );

test("the loupe is directly above the marker where it fits", () => {
  expect(getLoupeCenter({ x: 200, y: 300 }, VIEWPORT)).toEqual({ x: 200, y: 204 });
});

test("the loupe stays inside the viewport", () => {
  fc.assert(
    fc.property(placements, ([marker, viewport]) => {
      const { x, y } = getLoupeCenter(marker, viewport);
      expect(Math.min(x, y, viewport.width - x, viewport.height - y)).toBeGreaterThanOrEqual(LOUPE_RADIUS);
    }),
    { numRuns: 500 },
  );
});

test("the finger never covers the loupe", () => {
  fc.assert(
    fc.property(placements, ([marker, viewport]) => {
      expect(getDistance(marker, getLoupeCenter(marker, viewport))).toBeGreaterThan(LOUPE_RADIUS + FINGER_RADIUS);
    }),
    { numRuns: 500 },
  );
});

test.each([
  ["on the marker", { x: 220, y: 310 }, true],
  ["on the loupe", { x: 160, y: 200 }, true],
  ["beside both", { x: 280, y: 300 }, false],
])("isTouchOnLoupe for a touch %s", (_, touch, expected) => {
  expect(isTouchOnLoupe(touch, { x: 200, y: 300 }, VIEWPORT)).toBe(expected);
});

test("a marker outside the viewport cannot be grabbed", () => {
  expect(isTouchOnLoupe({ x: 5, y: 300 }, { x: -10, y: 300 }, VIEWPORT)).toBe(false);
});
