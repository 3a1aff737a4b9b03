import upperFirst from "lodash-es/upperFirst";
import { getPolishName, type PolishColor } from "@/domain/color";
import {
  type Finger,
  FINGERS,
  getNail,
  HANDS,
  isSamePosition,
  NAIL_POSITIONS,
  type NailEntry,
  type NailPosition,
} from "@/domain/nail";
import { formatList, getNameKey, trimText } from "@/domain/text";

const FINGER_NAMES: Record<Finger, { singular: string; plural: string }> = {
  thumb: { singular: "thumb", plural: "thumbs" },
  index: { singular: "index finger", plural: "index fingers" },
  middle: { singular: "middle finger", plural: "middle fingers" },
  ring: { singular: "ring finger", plural: "ring fingers" },
  pinky: { singular: "pinky", plural: "pinkies" },
};

/** Up to this many missing nails, naming the missing ones is shorter than naming the rest. */
const MAX_EXCEPTION_COUNT = 3;

/** Names a set of nails, such as "Left thumb", "Ring fingers", "Right hand" or "All except thumbs". */
export function formatPositions(positions: readonly NailPosition[]): string {
  const missingPositions = NAIL_POSITIONS.filter((position) => !includesPosition(positions, position));
  if (missingPositions.length === 0) {
    return "All nails";
  }
  return missingPositions.length <= MAX_EXCEPTION_COUNT
    ? `All except ${joinPositionNames(missingPositions)}`
    : upperFirst(joinPositionNames(positions));
}

function joinPositionNames(positions: readonly NailPosition[]): string {
  const fullHand = HANDS.find((hand) => FINGERS.every((finger) => includesPosition(positions, { hand, finger })));
  const fingerNames = FINGERS.flatMap((finger) => {
    const hands = HANDS.filter((hand) => hand !== fullHand && includesPosition(positions, { hand, finger }));
    const { singular, plural } = FINGER_NAMES[finger];
    return hands.length === HANDS.length ? plural : hands.map((hand) => `${hand} ${singular}`);
  });
  return formatList([fullHand !== undefined && `${fullHand} hand`, ...fingerNames]);
}

function includesPosition(positions: readonly NailPosition[], position: NailPosition): boolean {
  return positions.some((candidate) => isSamePosition(candidate, position));
}

/** Names the nails that have the color `colorId`. Returns null when none has it. */
export function formatColorPositions(nails: readonly NailEntry[], colorId: string): string | null {
  const positions = nails.filter((nail) => nail.colorId === colorId);
  return positions.length === 0 ? null : formatPositions(positions);
}

/** Returns the screen reader label of `nail`: hand, finger, color and note. */
export function formatNailLabel(nail: NailEntry, colors: readonly PolishColor[]): string {
  const color = colors.find(({ id }) => id === nail.colorId);
  return [formatPositions([nail]), color ? getPolishName(color) : "no color", trimText(nail.note)]
    .filter(Boolean)
    .join(", ");
}

/** Returns "A" for the record's first color, "B" for its second, and so on. */
export function getColorLetter(colorIndex: number): string {
  return String.fromCharCode("A".charCodeAt(0) + colorIndex);
}

export interface NoteGroup {
  /** The number on the markers, from 1. */
  number: number;
  note: string;
  positions: NailPosition[];
}

/** Groups the nails whose notes are equal except for case and spacing, numbered in display order. */
export function groupNailNotes(nails: readonly NailEntry[]): NoteGroup[] {
  const groupsByKey = new Map<string, NoteGroup>();
  for (const position of NAIL_POSITIONS) {
    const note = trimText(getNail(nails, position).note);
    if (note !== "") {
      const key = getNameKey(note);
      const group = groupsByKey.get(key) ?? { number: groupsByKey.size + 1, note, positions: [] };
      group.positions.push(position);
      groupsByKey.set(key, group);
    }
  }
  return [...groupsByKey.values()];
}
