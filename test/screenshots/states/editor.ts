import { createQueryStates } from "@/test/screenshots/query-states";
import type { ScreenState } from "@/test/screenshots/screen-state";
import {
  chooseImages,
  fillField,
  openIdea,
  openKeyboard,
  openPath,
  openRecord,
  pressControl,
  setParameters,
  waitForText,
} from "@/test/screenshots/steps";

const openNew = openPath("/editor");
const openEdit = openRecord("/editor?recordId=");
const waitForForm = waitForText("Length");

export const EDITOR_STATES: ScreenState[] = [
  { name: "new", steps: [openNew, waitForText("Same as last time")] },
  { name: "edit", isPrimary: true, steps: [openEdit, waitForForm] },
  { name: "wear-again", steps: [openRecord("/editor?sourceRecordId="), waitForForm] },
  { name: "from-idea", steps: [openIdea("/editor?ideaId="), waitForForm] },
  {
    name: "photo-processing",
    parameters: { photoStorageState: "stalled" },
    steps: [openNew, chooseImages("Library", 2)],
  },
  { name: "camera-denied", parameters: { cameraPermission: "denied" }, steps: [openNew, pressControl("Camera")] },
  { name: "photo-limit", dataset: "extreme", steps: [openEdit, pressControl("Library")] },
  { name: "color-limit", dataset: "extreme", steps: [openEdit, pressControl("Add a color")] },
  { name: "missing-content", steps: [openNew, pressControl("Save")] },
  { name: "field-error", steps: [openEdit, fillField("Price", "-5"), pressControl("Save")] },
  { name: "saving", steps: [openEdit, waitForForm, setParameters({ databaseState: "stalled" }), pressControl("Save")] },
  {
    name: "failed-save",
    steps: [openEdit, waitForForm, setParameters({ databaseState: "failing" }), pressControl("Save")],
  },
  { name: "low-disk", parameters: { diskState: "full" }, steps: [openNew, pressControl("Library")] },
  { name: "discard", steps: [openNew, fillField("Technique", "French tips"), pressControl("Cancel")] },
  { name: "keyboard", steps: [openEdit, openKeyboard("Technician")] },
  { name: "missing-photos", parameters: { photoStorageState: "failing" }, steps: [openEdit, waitForForm] },
  { name: "photo-menu", steps: [openEdit, pressControl(/^Photo 2 of/)] },
  { name: "salon-sheet", isPrimary: true, steps: [openNew, pressControl(/^Salon,/), waitForText("Studio Lunula")] },
  { name: "tag-sheet", steps: [openNew, pressControl("Add tag"), fillField("Find or add a tag", "Wedding, Gala")] },
  { name: "currency-sheet", steps: [openNew, pressControl(/^Currency/)] },
  {
    name: "color-form",
    isPrimary: true,
    steps: [openEdit, pressControl("Add a color"), waitForText("Add a recent polish")],
  },
  ...createQueryStates("/editor?recordId=any"),
];
