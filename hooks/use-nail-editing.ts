import { useEffect, useState } from "react";
import { getNail, type Hand, isNailSet, type NailEntry, type NailPosition } from "@/domain/nail";
import { applyToAllNails, mirrorHand, type NailContent, updateNail } from "@/domain/nail-operations";
import { updateDraftFields } from "@/store/record-draft";
import { hideToast, showToast, useToastStore } from "@/store/toast";

const INITIAL_POSITION: NailPosition = { hand: "left", finger: "pinky" };
const OPPOSITE_HANDS: Record<Hand, Hand> = { left: "right", right: "left" };
const UNDO_LABEL = "Undo";

interface NailEditing {
  selectedNail: NailEntry;
  selectNail: (position: NailPosition) => void;
  changeSelectedNail: (changes: Partial<NailContent>) => void;
  applyToAll: () => void;
  mirrorHands: () => void;
}

/** Edits `nails`, which must be the nails of the open record draft. Each change applies to the draft at once. */
export function useNailEditing(nails: NailEntry[]): NailEditing {
  const [position, setPosition] = useState(INITIAL_POSITION);
  const selectedNail = getNail(nails, position);

  useEffect(() => dismissUndo, []);

  function replaceNails(newNails: NailEntry[], message: string): void {
    updateDraftFields(() => ({ nails: newNails }));
    showToast({ message, action: { label: UNDO_LABEL, onPress: () => updateDraftFields(() => ({ nails })) } });
  }

  return {
    selectedNail,
    selectNail: setPosition,
    changeSelectedNail(changes) {
      dismissUndo();
      updateDraftFields((fields) => ({ nails: updateNail(fields.nails, position, changes) }));
    },
    applyToAll() {
      if (isNailSet(selectedNail)) {
        replaceNails(applyToAllNails(nails, position), "Applied to all nails");
      } else {
        showToast({ message: "Give this nail a color or a note first.", isError: true });
      }
    },
    mirrorHands() {
      // A blank hand is never the source, since copying it would only erase the other hand.
      const sourceHand = [position.hand, OPPOSITE_HANDS[position.hand]].find((hand) =>
        nails.some((nail) => nail.hand === hand),
      );
      if (sourceHand === undefined) {
        showToast({ message: "Set the nails of one hand first.", isError: true });
      } else {
        replaceNails(mirrorHand(nails, sourceHand), `Copied ${sourceHand} hand to ${OPPOSITE_HANDS[sourceHand]}`);
      }
    },
  };
}

/** Undo restores all ten nails, so it would also discard any later change. */
export function dismissUndo(): void {
  if (useToastStore.getState().toast?.action?.label === UNDO_LABEL) {
    hideToast();
  }
}
