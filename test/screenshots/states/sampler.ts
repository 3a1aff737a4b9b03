import type { ScreenState } from "@/test/screenshots/screen-state";
import { holdAndDrag, openRecord, pressControl, pressControlAt, waitForText } from "@/test/screenshots/steps";

const openEditor = openRecord("/editor?recordId=");
const pressSample = pressControl("Pick a shade from a photo");
const openSampler = [openEditor, pressSample, waitForText("Tap a nail")];
const tapPhoto = pressControlAt("Photo to pick a shade from", { x: 115, y: 200 });

export const SAMPLER_STATES: ScreenState[] = [
  { name: "before-first-tap", isPrimary: true, steps: openSampler },
  { name: "decoding", parameters: { photoStorageState: "stalled" }, steps: [openEditor, pressSample] },
  { name: "failed", parameters: { photoStorageState: "failing" }, steps: [openEditor, pressSample] },
  { name: "add", steps: [...openSampler, tapPhoto, waitForText("fine-tune")] },
  { name: "zoomed", steps: [...openSampler, tapPhoto, waitForText("fine-tune"), pressControl("Zoom in")] },
  { name: "loupe-at-edge", steps: [...openSampler, holdAndDrag("photo-viewport", { x: 190, y: -190 })] },
  {
    name: "replace",
    steps: [
      openEditor,
      pressControl(/^M01 Milk Bath/),
      waitForText("Edit color"),
      pressSample,
      waitForText("Tap a nail"),
      tapPhoto,
      waitForText("fine-tune"),
    ],
  },
  { name: "choice-of-photo", steps: [...openSampler, pressControl(/, 2 of 3$/)] },
];
