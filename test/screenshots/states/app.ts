import type { ScreenState } from "@/test/screenshots/screen-state";
import { openPath, waitForText } from "@/test/screenshots/steps";

export const APP_STATES: ScreenState[] = [
  { name: "splash", parameters: { launchState: "stalled" }, steps: [] },
  {
    name: "database-failure",
    isPrimary: true,
    parameters: { launchState: "failing" },
    steps: [waitForText("didn’t open")],
  },
  { name: "crash", parameters: { launchState: "crashing" }, steps: [waitForText("Something went wrong")] },
  { name: "unknown-route", isPrimary: true, steps: [openPath("/unknown"), waitForText("Nothing here")] },
  { name: "deleted-record", steps: [openPath("/record/deleted"), waitForText("was deleted")] },
];
