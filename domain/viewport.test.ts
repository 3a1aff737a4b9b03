import fc from "fast-check";
import {
  fitImage,
  IDENTITY_TRANSFORM,
  MAX_ZOOM_SCALE,
  panTransform,
  toImagePoint,
  toViewportPoint,
  zoomTransform,
} from "@/domain/viewport";

const TOLERANCE = 1e-6;
const LAYOUT = fitImage({ width: 1500, height: 2000 }, { width: 300, height: 600 });

const generateNumber = (min, max) => fc.double({ min, max, noNaN: true });
const generatePoint = (min, max) => fc.record({ x: generateNumber(min, max), y: generateNumber(min, max) });
const generateSize = (min, max) => fc.record({ width: fc.integer({ min, max }), height: fc.integer({ min, max }) });

/** A layout, and its transform after any sequence of pinches and pans. */
const zoomStates = fc
  .tuple(
    generateSize(1, 2048),
    generateSize(200, 1200),
    fc.array(fc.tuple(generateNumber(0, 20), generatePoint(-100, 1300), generatePoint(-5000, 5000))),
  )
  .map(([image, viewport, steps]) => {
    const layout = fitImage(image, viewport);
    let transform = IDENTITY_TRANSFORM;
    for (const [scale, focus, offset] of steps) {
      transform = panTransform(layout, zoomTransform(layout, transform, scale, focus), offset);
    }
    return { layout, transform };
  });

const matchPoint = ({ x, y }) => ({ x: expect.closeTo(x, 6), y: expect.closeTo(y, 6) });

test("an image is fitted without cropping", () => {
  expect(LAYOUT.content).toEqual({ width: 300, height: 400 });
});

test("a point beside the image maps to the nearest edge", () => {
  expect(toImagePoint(LAYOUT, IDENTITY_TRANSFORM, { x: 75, y: 10 })).toEqual({ x: 0.25, y: 0 });
});

test("a point on a zoomed and panned image maps to the pixel drawn there", () => {
  expect(toImagePoint(LAYOUT, { scale: 4, x: 300, y: -400 }, { x: 150, y: 300 })).toEqual({ x: 0.25, y: 0.75 });
});

test("toImagePoint inverts toViewportPoint", () => {
  fc.assert(
    fc.property(zoomStates, generatePoint(0, 1), ({ layout, transform }, imagePoint) => {
      const viewportPoint = toViewportPoint(layout, transform, imagePoint);
      expect(toImagePoint(layout, transform, viewportPoint)).toEqual(matchPoint(imagePoint));
    }),
  );
});

test("the scale stays between 1 and MAX_ZOOM_SCALE", () => {
  fc.assert(
    fc.property(zoomStates, ({ transform }) => {
      expect(transform.scale).toBeGreaterThanOrEqual(1);
      expect(transform.scale).toBeLessThanOrEqual(MAX_ZOOM_SCALE);
    }),
  );
});

test("on each axis, the image covers the viewport or is centered", () => {
  fc.assert(
    fc.property(zoomStates, fc.constantFrom(["x", "width"], ["y", "height"]), ({ layout, transform }, [axis, side]) => {
      const startGap = toViewportPoint(layout, transform, { x: 0, y: 0 })[axis];
      const endGap = layout.viewport[side] - toViewportPoint(layout, transform, { x: 1, y: 1 })[axis];
      expect(Math.min(Math.max(startGap, endGap), Math.abs(startGap - endGap))).toBeLessThan(TOLERANCE);
    }),
  );
});

test("zooming in keeps the image still under the focus", () => {
  fc.assert(
    fc.property(generatePoint(0, 300), generateNumber(2, MAX_ZOOM_SCALE), (focus, scale) => {
      const initialTransform = { scale: 2, x: 40, y: -60 };
      const transform = zoomTransform(LAYOUT, initialTransform, scale, focus);
      expect(toImagePoint(LAYOUT, transform, focus)).toEqual(matchPoint(toImagePoint(LAYOUT, initialTransform, focus)));
    }),
  );
});

test("zooming out fully centers the image", () => {
  fc.assert(
    fc.property(zoomStates, generatePoint(0, 1200), ({ layout, transform }, focus) => {
      expect(zoomTransform(layout, transform, 1, focus)).toEqual({ scale: 1, ...matchPoint({ x: 0, y: 0 }) });
    }),
  );
});
