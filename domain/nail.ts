export const HANDS = ["left", "right"] as const;
export type Hand = (typeof HANDS)[number];

export const FINGERS = ["thumb", "index", "middle", "ring", "pinky"] as const;
export type Finger = (typeof FINGERS)[number];

export const NAIL_SHAPES = ["round", "square", "squoval", "oval", "almond", "coffin", "stiletto"] as const;
export type NailShape = (typeof NAIL_SHAPES)[number];

export const NAIL_SHAPE_LABELS: Record<NailShape, string> = {
  round: "Round",
  square: "Square",
  squoval: "Squoval",
  oval: "Oval",
  almond: "Almond",
  coffin: "Coffin",
  stiletto: "Stiletto",
};

export const NAIL_LENGTHS = ["short", "medium", "long", "extra-long"] as const;
export type NailLength = (typeof NAIL_LENGTHS)[number];

export const NAIL_LENGTH_LABELS: Record<NailLength, string> = {
  short: "Short",
  medium: "Medium",
  long: "Long",
  "extra-long": "Extra long",
};

export interface NailPosition {
  hand: Hand;
  finger: Finger;
}

/** A nail with neither a color nor a note has no entry. */
export interface NailEntry extends NailPosition {
  colorId: string | null;
  note: string;
}

export function isNailSet(nail: NailEntry): boolean {
  return nail.colorId !== null || nail.note !== "";
}

/** Each hand's fingers from left to right, as seen from above with the palm down. */
export const FINGER_DISPLAY_ORDER: Record<Hand, readonly Finger[]> = { left: [...FINGERS].reverse(), right: FINGERS };

/** All ten nails in display order, from the left pinky to the right pinky. */
export const NAIL_POSITIONS: readonly NailPosition[] = HANDS.flatMap((hand) =>
  FINGER_DISPLAY_ORDER[hand].map((finger) => ({ hand, finger })),
);

export function isSamePosition(first: NailPosition, second: NailPosition): boolean {
  return first.hand === second.hand && first.finger === second.finger;
}

/** Returns the entry at `position`, or a blank entry when `nails` has none. */
export function getNail(nails: readonly NailEntry[], { hand, finger }: NailPosition): NailEntry {
  return nails.find((nail) => isSamePosition(nail, { hand, finger })) ?? { hand, finger, colorId: null, note: "" };
}
