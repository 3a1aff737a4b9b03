import { createQueryStates } from "@/test/screenshots/query-states";
import type { ScreenState, Step } from "@/test/screenshots/screen-state";
import { fillField, openKeyboard, openPath, pressControl, waitForText } from "@/test/screenshots/steps";

const waitForGrid = waitForText(/^\d{4}$/);
const remountApp: Step = (page) => page.evaluate(() => window.previewControls.remountApp({}));

export const JOURNAL_STATES: ScreenState[] = [
  { name: "demo", isPrimary: true, steps: [waitForGrid] },
  { name: "empty", isPrimary: true, dataset: "empty", steps: [waitForText("No manicures yet")] },
  { name: "long-names-and-badges", isPrimary: true, dataset: "extreme", steps: [waitForGrid] },
  { name: "many-tags", dataset: "extreme", steps: [pressControl("Trip 1"), waitForGrid] },
  { name: "no-matches", steps: [fillField("Search", "zebra"), waitForText("No matches")] },
  { name: "keyboard", steps: [openKeyboard("Search"), fillField("Search", "red")] },
  { name: "missing-photos", parameters: { photoStorageState: "failing" }, steps: [waitForGrid] },
  {
    name: "draft",
    isPrimary: true,
    steps: [openPath("/editor"), fillField("Technique", "French tips"), remountApp, waitForText("Unfinished manicure")],
  },
  ...createQueryStates("/"),
];
