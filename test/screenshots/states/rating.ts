import { createQueryStates } from "@/test/screenshots/query-states";
import type { ScreenState } from "@/test/screenshots/screen-state";
import { openPath, pressControl, waitForText } from "@/test/screenshots/steps";

const openQueue = [openPath("/rate"), waitForText("How well did it last?")];
const pressSkip = pressControl("Skip this one");

export const RATING_STATES: ScreenState[] = [
  { name: "queue", isPrimary: true, steps: openQueue },
  {
    name: "one-record",
    dataset: "sparse",
    changesData: true,
    steps: [...openQueue, pressControl("Wear: 4 stars"), waitForText("Held up well")],
  },
  {
    name: "rated-or-deleted",
    dataset: "empty",
    steps: [openPath("/rate?recordId=deleted"), waitForText("All caught up")],
  },
  { name: "finished", dataset: "extreme", steps: [...openQueue, pressSkip, waitForText("2 of 2"), pressSkip] },
  { name: "missing-photo", parameters: { photoStorageState: "failing" }, steps: openQueue },
  ...createQueryStates("/rate"),
];
