import type { Finger, NailLength, NailPosition, NailShape } from "@/domain/nail";

/** Bounds of `HAND_PATH`, which outlines the right hand. The left hand is its horizontal mirror. */
export const HAND_SIZE = { width: 200, height: 250 } as const;

export const HAND_PATH =
  "M66 250C66 228 60 216 48 202C36 188 24 168 12 146C7 137 9 128 17 124C25 120 33 124 38 132C44 142 50 152 57 156" +
  "C61 158 63 155 62 149L54 60C53 49 59 43 67 42C75 41 82 47 83 57L89 116C89.5 120 93 120 93 116L93 42" +
  "C93 31 100 25 108 25C116 25 123 31 123 42L122 116C122 120 125.5 120 126 116L133 56C134 46 141 41 148 42" +
  "C156 43 162 49 161 60L153 128C152.5 132 156 133 157 129L168 90C170 82 177 78 184 80C191 82 194 89 192 97" +
  "L177 160C172 184 164 204 155 218C149 228 147 238 147 250";

interface NailTransform {
  x: number;
  y: number;
  /** Degrees, clockwise. */
  rotation: number;
  scale: number;
}

/** Position of each nail's origin, the center of its cuticle, on `HAND_PATH`. */
export const NAIL_TRANSFORMS: Record<Finger, NailTransform> = {
  thumb: { x: 30, y: 150, rotation: -29, scale: 1.04 },
  index: { x: 69.8, y: 71, rotation: -5, scale: 1 },
  middle: { x: 108, y: 54, rotation: 0, scale: 1.04 },
  ring: { x: 145.5, y: 71, rotation: 6.5, scale: 0.98 },
  pinky: { x: 177.5, y: 105, rotation: 14, scale: 0.82 },
};

/**
 * Widths of the vertical strips that divide `HAND_SIZE.width` among the fingers.
 * Each boundary is halfway between two nails, so a point belongs to the horizontally nearest nail.
 */
export const FINGER_STRIP_WIDTHS: Record<Finger, number> = { thumb: 48, index: 40, middle: 39, ring: 37, pinky: 36 };

/** Returns the point `distance` units from the cuticle toward the nail's tip. A negative `distance` is on the finger. */
export function getPointOnFinger({ hand, finger }: NailPosition, distance: number): { x: number; y: number } {
  const { x, y, rotation, scale } = NAIL_TRANSFORMS[finger];
  const angle = (rotation * Math.PI) / 180;
  const rightHandX = x + Math.sin(angle) * distance * scale;
  return { x: hand === "right" ? rightHandX : HAND_SIZE.width - rightHandX, y: y - Math.cos(angle) * distance * scale };
}

/** Returns the SVG transform that moves a nail from the origin onto its finger. The gloss stays on the left. */
export function getNailTransform(position: NailPosition): string {
  const { rotation, scale } = NAIL_TRANSFORMS[position.finger];
  const { x, y } = getPointOnFinger(position, 0);
  return `translate(${x} ${y}) rotate(${position.hand === "right" ? rotation : -rotation}) scale(${scale})`;
}

/** Drawn for a record that has no shape or no length. */
export const DEFAULT_NAIL_SHAPE: NailShape = "almond";
export const DEFAULT_NAIL_LENGTH: NailLength = "medium";

export const NAIL_WIDTH = 20;
export const NAIL_HEIGHTS: Record<NailLength, number> = { short: 28, medium: 36, long: 44, "extra-long": 52 };

/** Each free edge runs from the right side to the left side. `tipY` is the y coordinate of the nail's tip. */
const FREE_EDGE_PATHS: Record<NailShape, (tipY: number) => string> = {
  round: (tipY) => `V${tipY + 10}c0 -6 -4.5 -10 -10 -10s-10 4 -10 10`,
  square: (tipY) => `V${tipY + 1.5}q0 -1.5 -1.5 -1.5h-17q-1.5 0 -1.5 1.5`,
  squoval: (tipY) => `V${tipY + 6}q0 -6 -7 -6h-6q-7 0 -7 6`,
  oval: (tipY) => `V${tipY + 17}c0 -11 -4.5 -17 -10 -17s-10 6 -10 17`,
  almond: (tipY) => `V-15C10 -24 4 ${tipY} 0 ${tipY}S-10 -24 -10 -15`,
  coffin: (tipY) => `V-15L5.4 ${tipY + 1}q-0.2 -1 -1.4 -1h-8q-1.2 0 -1.4 1L-10 -15`,
  stiletto: (tipY) => `V-13C10 -21 4 ${tipY + 8} 0 ${tipY}C-4 ${tipY + 8} -10 -21 -10 -13`,
};

/** Returns the SVG outline of a nail with its cuticle at the origin and its tip toward negative y. */
export function getNailPath(shape: NailShape, length: NailLength): string {
  return `M-10 -8C-10 -2.5 -5.5 0 0 0C5.5 0 10 -2.5 10 -8${FREE_EDGE_PATHS[shape](-NAIL_HEIGHTS[length])}Z`;
}
