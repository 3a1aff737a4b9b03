import { createQueryStates } from "@/test/screenshots/query-states";
import type { ScreenState } from "@/test/screenshots/screen-state";
import { openKeyboard, openPath, openRow, waitForText } from "@/test/screenshots/steps";

const openPolishes = [openPath("/polishes"), waitForText("Most worn")];

export const POLISHES_STATES: ScreenState[] = [
  { name: "list", isPrimary: true, steps: openPolishes },
  { name: "empty", dataset: "empty", steps: [openPath("/polishes"), waitForText("No polishes yet")] },
  { name: "keyboard", steps: [...openPolishes, openKeyboard("Search polishes")] },
  {
    name: "detail",
    isPrimary: true,
    steps: [openRow("/polish/", "SELECT polish_key FROM colors WHERE code LIKE 'M01%'"), waitForText("Find similar")],
  },
  {
    name: "find-by-color",
    isPrimary: true,
    steps: [openPath("/find-by-color"), waitForText("Match a wishlist photo")],
  },
  {
    name: "color-matches",
    isPrimary: true,
    steps: [openPath("/find-by-color?hex=C8142F"), waitForText("Closest manicures")],
  },
  { name: "no-color-matches", steps: [openPath("/find-by-color?hex=00FF00"), waitForText("A new shade")] },
  ...createQueryStates("/polishes"),
];
