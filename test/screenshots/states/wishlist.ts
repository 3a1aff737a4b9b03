import { waitForDragHandle } from "@/test/browser/support/drag-handle";
import { createQueryStates } from "@/test/screenshots/query-states";
import type { ScreenState } from "@/test/screenshots/screen-state";
import { holdAndDrag, openIdea, openKeyboard, openPath, pressControl, waitForText } from "@/test/screenshots/steps";

const DRAG_HANDLE_ID = "drag-handle-Lilac aura";

const openWishlist = [openPath("/wishlist"), waitForText(/^Someday$/)];
const openIdeaEditor = [openIdea("/idea-editor?ideaId="), waitForText("Use this idea")];

export const WISHLIST_STATES: ScreenState[] = [
  { name: "demo", isPrimary: true, steps: openWishlist },
  { name: "empty", dataset: "empty", steps: [openPath("/wishlist"), waitForText("No ideas yet")] },
  { name: "next-empty", dataset: "sparse", steps: openWishlist },
  { name: "long-idea-without-photo", dataset: "extreme", steps: openWishlist },
  {
    name: "dragging",
    steps: [
      ...openWishlist,
      (page) => waitForDragHandle(page.getByTestId(DRAG_HANDLE_ID)),
      holdAndDrag(DRAG_HANDLE_ID, { x: 0, y: 40 }),
    ],
  },
  { name: "missing-photos", parameters: { photoStorageState: "failing" }, steps: openWishlist },
  { name: "done", isPrimary: true, steps: [openPath("/done-ideas"), waitForText("Tortoiseshell")] },
  { name: "new-idea-error", steps: [openPath("/idea-editor"), pressControl("Save")] },
  { name: "edit-idea", isPrimary: true, steps: openIdeaEditor },
  { name: "keyboard", steps: [...openIdeaEditor, openKeyboard("Notes")] },
  ...createQueryStates("/wishlist"),
];
