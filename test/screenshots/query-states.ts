import type { ScreenState } from "@/test/screenshots/screen-state";
import { openPath, waitForText } from "@/test/screenshots/steps";

/** Returns the loading and failed states of the screen at `routePath`. */
export function createQueryStates(routePath: string): ScreenState[] {
  return [
    { name: "loading", parameters: { databaseState: "stalled" }, steps: [openPath(routePath)] },
    {
      name: "failed-load",
      parameters: { databaseState: "failing" },
      steps: [openPath(routePath), waitForText("Retry")],
    },
  ];
}
