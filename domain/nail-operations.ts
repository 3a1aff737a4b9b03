import { splitGraphemes } from "unicode-segmenter/grapheme";
import { LIMITS } from "@/domain/limits";
import {
  getNail,
  type Hand,
  isNailSet,
  isSamePosition,
  NAIL_POSITIONS,
  type NailEntry,
  type NailPosition,
} from "@/domain/nail";
import { exceedsLength, truncateGraphemes } from "@/domain/text";

export type NailContent = Pick<NailEntry, "colorId" | "note">;

/** Merges `changes` into the nail at `position`. The other entries keep their order. */
export function updateNail(
  nails: readonly NailEntry[],
  position: NailPosition,
  changes: Partial<NailContent>,
): NailEntry[] {
  const updatedNail = { ...getNail(nails, position), ...changes };
  const updatedNails = nails.some((nail) => isSamePosition(nail, position))
    ? nails.map((nail) => (isSamePosition(nail, position) ? updatedNail : nail))
    : [...nails, updatedNail];
  return updatedNails.filter(isNailSet);
}

/** Copies the color and note at `source` to the other nine nails. */
export function applyToAllNails(nails: readonly NailEntry[], source: NailPosition): NailEntry[] {
  return copyNails(nails, () => source);
}

/** Copies each nail of `sourceHand` to the same finger of the other hand. */
export function mirrorHand(nails: readonly NailEntry[], sourceHand: Hand): NailEntry[] {
  return copyNails(nails, ({ finger }) => ({ hand: sourceHand, finger }));
}

function copyNails(nails: readonly NailEntry[], getSource: (target: NailPosition) => NailPosition): NailEntry[] {
  return NAIL_POSITIONS.map((target) => ({ ...getNail(nails, getSource(target)), ...target })).filter(isNailSet);
}

/** Returns the nail `offset` steps to the right of `position` in display order, wrapping at both ends. */
export function getAdjacentPosition(position: NailPosition, offset: 1 | -1): NailPosition {
  const index = NAIL_POSITIONS.findIndex((candidate) => isSamePosition(candidate, position));
  return NAIL_POSITIONS.at((index + offset) % NAIL_POSITIONS.length) ?? position;
}

/**
 * Shortens `editedNote` to the note limit. It cuts the end of the inserted text, so an insertion in the middle
 * of `previousNote` never removes the text that follows it.
 */
export function limitNoteEdit(previousNote: string, editedNote: string): string {
  if (!exceedsLength(editedNote, LIMITS.nailNoteLength)) {
    return editedNote;
  }
  const previousGraphemes = [...splitGraphemes(previousNote)];
  const editedGraphemes = [...splitGraphemes(editedNote)];
  const prefixLength = countCommonPrefix(previousGraphemes, editedGraphemes);
  const suffixLength = countCommonPrefix(previousGraphemes.slice(prefixLength).reverse(), editedGraphemes.reverse());
  // When most of the note was replaced, an equal ending is a coincidence and belongs to the inserted text.
  if (prefixLength + suffixLength < previousGraphemes.length / 2) {
    return truncateGraphemes(editedNote, LIMITS.nailNoteLength);
  }
  const suffix = previousGraphemes.slice(previousGraphemes.length - suffixLength).join("");
  return truncateGraphemes(editedNote, LIMITS.nailNoteLength - suffixLength) + suffix;
}

function countCommonPrefix(first: readonly string[], second: readonly string[]): number {
  const mismatchIndex = first.findIndex((grapheme, index) => grapheme !== second[index]);
  return mismatchIndex === -1 ? first.length : mismatchIndex;
}
