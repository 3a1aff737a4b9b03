import { createQueryStates } from "@/test/screenshots/query-states";
import type { ScreenState } from "@/test/screenshots/screen-state";
import { openRecord, pressControl, scrollToText, waitForText } from "@/test/screenshots/steps";

const openNewest = [openRecord("/record/"), waitForText(/^Wear$/)];

export const RECORD_STATES: ScreenState[] = [
  { name: "full", isPrimary: true, steps: openNewest },
  { name: "long-names", isPrimary: true, dataset: "extreme", steps: openNewest },
  { name: "bare-import", steps: [openRecord("/record/", "imported"), waitForText("Remember this set?")] },
  {
    name: "no-photo",
    dataset: "extreme",
    steps: [openRecord("/record/", "shape = 'coffin'"), waitForText(/^Wear$/)],
  },
  { name: "source-link", steps: [openRecord("/record/", "source_record_id NOTNULL"), scrollToText("Worn again from")] },
  { name: "idea-link", steps: [...openNewest, scrollToText("From your wishlist")] },
  { name: "delete-confirmation", steps: [...openNewest, pressControl("Delete manicure")] },
  { name: "missing-photos", parameters: { photoStorageState: "failing" }, steps: openNewest },
  {
    name: "photo-viewer",
    isPrimary: true,
    steps: [...openNewest, pressControl(/^Finished photo/), pressControl("Next photo")],
  },
  ...createQueryStates("/record/any"),
];
