import type { ScreenState } from "@/test/screenshots/screen-state";
import {
  fillField,
  openKeyboard,
  openPath,
  openRecord,
  pressControl,
  scrollToText,
  waitForText,
} from "@/test/screenshots/steps";

const openNails = [openRecord("/editor?recordId="), pressControl(/^Nails,/), waitForText("Apply to all")];
const openBlankNails = [openPath("/editor"), pressControl(/^Nails,/), waitForText("Apply to all")];

export const NAILS_STATES: ScreenState[] = [
  { name: "all-set", isPrimary: true, steps: openNails },
  { name: "no-colors", steps: openBlankNails },
  {
    name: "partly-set",
    steps: [...openNails, pressControl("No color"), pressControl("Next nail"), pressControl("No color")],
  },
  { name: "twenty-colors", dataset: "extreme", steps: openNails },
  {
    name: "note-limit",
    steps: [...openNails, fillField("Nail note", "Three tiny pearls. ".repeat(8)), scrollToText("left out")],
  },
  { name: "undo", steps: [...openNails, pressControl("Apply to all"), waitForText("Undo")] },
  { name: "keyboard", steps: [...openNails, openKeyboard("Nail note")] },
];
