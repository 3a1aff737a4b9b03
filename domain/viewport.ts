// Gesture callbacks call these functions on the UI thread, so each one is a worklet and calls only worklets.
// A worklet is not hoisted: define it above its callers.

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** An image that is centered in a viewport. Both sizes are in points. */
export interface ImageLayout {
  viewport: Size;
  /** The image's size at scale 1. */
  content: Size;
}

/**
 * Scales the image about its center, then moves that center by `x` and `y` points.
 * Not an interface, which `withTiming` would reject for lack of an index signature.
 */
export type ZoomTransform = Record<"scale" | "x" | "y", number>;

export const IDENTITY_TRANSFORM: ZoomTransform = { scale: 1, x: 0, y: 0 };
export const MAX_ZOOM_SCALE = 8;

export function clampNumber(value: number, minimum: number, maximum: number): number {
  "worklet";
  return Math.min(Math.max(value, minimum), maximum);
}

export function getDistance(first: Point, second: Point): number {
  "worklet";
  return Math.hypot(first.x - second.x, first.y - second.y);
}

/** Returns the nearest point inside a rectangle of `size` whose top left corner is the origin. */
export function clampPoint(point: Point, size: Size): Point {
  "worklet";
  return { x: clampNumber(point.x, 0, size.width), y: clampNumber(point.y, 0, size.height) };
}

/** Returns the largest layout that shows all of `image` in `viewport`. */
export function fitImage(image: Size, viewport: Size): ImageLayout {
  "worklet";
  const ratio = Math.min(viewport.width / image.width, viewport.height / image.height);
  return { viewport, content: { width: image.width * ratio, height: image.height * ratio } };
}

/** Moves the image by `offset`, without opening a gap at an edge. An axis on which the image fits stays centered. */
export function panTransform(
  { viewport, content }: ImageLayout,
  transform: ZoomTransform,
  offset: Point,
): ZoomTransform {
  "worklet";
  const maxX = Math.max(0, (content.width * transform.scale - viewport.width) / 2);
  const maxY = Math.max(0, (content.height * transform.scale - viewport.height) / 2);
  return {
    scale: transform.scale,
    x: clampNumber(transform.x + offset.x, -maxX, maxX),
    y: clampNumber(transform.y + offset.y, -maxY, maxY),
  };
}

/** Zooms to `targetScale`, keeping the image still under the viewport point `focus` as far as the edges allow. */
export function zoomTransform(
  layout: ImageLayout,
  transform: ZoomTransform,
  targetScale: number,
  focus: Point,
): ZoomTransform {
  "worklet";
  const scale = clampNumber(targetScale, 1, MAX_ZOOM_SCALE);
  const growth = scale / transform.scale - 1;
  const offset = {
    x: (layout.viewport.width / 2 + transform.x - focus.x) * growth,
    y: (layout.viewport.height / 2 + transform.y - focus.y) * growth,
  };
  return panTransform(layout, { scale, x: transform.x, y: transform.y }, offset);
}

/** Returns the image point under `viewportPoint`, as fractions of the image's size clamped to the range 0 to 1. */
export function toImagePoint(
  { viewport, content }: ImageLayout,
  transform: ZoomTransform,
  viewportPoint: Point,
): Point {
  "worklet";
  const x = 0.5 + (viewportPoint.x - viewport.width / 2 - transform.x) / (content.width * transform.scale);
  const y = 0.5 + (viewportPoint.y - viewport.height / 2 - transform.y) / (content.height * transform.scale);
  return clampPoint({ x, y }, { width: 1, height: 1 });
}

/** The inverse of `toImagePoint`. The result is outside the viewport when that part of the image is not visible. */
export function toViewportPoint(
  { viewport, content }: ImageLayout,
  transform: ZoomTransform,
  imagePoint: Point,
): Point {
  "worklet";
  return {
    x: viewport.width / 2 + transform.x + (imagePoint.x - 0.5) * content.width * transform.scale,
    y: viewport.height / 2 + transform.y + (imagePoint.y - 0.5) * content.height * transform.scale,
  };
}
