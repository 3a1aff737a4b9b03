import { createQueryStates } from "@/test/screenshots/query-states";
import type { ScreenState } from "@/test/screenshots/screen-state";
import { openIdea, openRecord, scrollToText, waitForText } from "@/test/screenshots/steps";

const PATH_PREFIX = "/salon-view?recordId=";

export const SALON_VIEW_STATES: ScreenState[] = [
  { name: "full", isPrimary: true, steps: [openRecord(PATH_PREFIX), waitForText("Left")] },
  { name: "no-photo", dataset: "extreme", steps: [openRecord(PATH_PREFIX, "shape = 'coffin'"), waitForText("Coffin")] },
  { name: "no-codes", dataset: "extreme", steps: [openRecord(PATH_PREFIX, "wear_rating = 2"), waitForText("#")] },
  { name: "photo-only", steps: [openRecord(PATH_PREFIX, "imported")] },
  { name: "twenty-colors", dataset: "extreme", steps: [openRecord(PATH_PREFIX), waitForText("Left")] },
  { name: "ten-long-notes", dataset: "extreme", steps: [openRecord(PATH_PREFIX), scrollToText("Design 1:")] },
  { name: "idea", steps: [openIdea("/salon-view?ideaId="), waitForText("Rose chrome")] },
  {
    name: "missing-photos",
    parameters: { photoStorageState: "failing" },
    steps: [openRecord(PATH_PREFIX), waitForText("Left")],
  },
  ...createQueryStates(`${PATH_PREFIX}any`),
];
