import { clampNumber, getDistance, type Point, type Size } from "@/domain/viewport";

export const LOUPE_RADIUS = 56;
/** The distance from the sampled point to the loupe's center, which keeps the loupe clear of the finger. */
const LOUPE_DISTANCE = 96;
/** The least distance from the loupe's center to an edge of the viewport. */
const LOUPE_INSET = LOUPE_RADIUS + 8;
const MARKER_TOUCH_RADIUS = 36;

/** Returns a position above `marker`. Near the top edge, the loupe moves along an arc toward the horizontal center. */
export function getLoupeCenter(marker: Point, viewport: Size): Point {
  "worklet";
  const y = Math.max(marker.y - LOUPE_DISTANCE, LOUPE_INSET);
  const sideOffset = Math.sqrt(Math.max(0, LOUPE_DISTANCE ** 2 - (marker.y - y) ** 2));
  const x = marker.x < viewport.width / 2 ? marker.x + sideOffset : marker.x - sideOffset;
  return { x: clampNumber(x, LOUPE_INSET, viewport.width - LOUPE_INSET), y };
}

/** The loupe and its marker are hidden once the image is panned so far that `marker` leaves the viewport. */
export function isMarkerVisible(marker: Point, viewport: Size): boolean {
  "worklet";
  return marker.x >= -1 && marker.x <= viewport.width + 1 && marker.y >= -1 && marker.y <= viewport.height + 1;
}

/** Returns true when `touch` is on the marker or on its loupe. */
export function isTouchOnLoupe(touch: Point, marker: Point, viewport: Size): boolean {
  "worklet";
  return (
    isMarkerVisible(marker, viewport) &&
    (getDistance(touch, marker) <= MARKER_TOUCH_RADIUS ||
      getDistance(touch, getLoupeCenter(marker, viewport)) <= LOUPE_RADIUS)
  );
}
