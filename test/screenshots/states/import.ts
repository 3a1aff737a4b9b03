import { createQueryStates } from "@/test/screenshots/query-states";
import type { ScreenState } from "@/test/screenshots/screen-state";
import { openPath, pressControl, waitForText } from "@/test/screenshots/steps";

const openImport = openPath("/import");
// The photos of the preview's library are a minute apart. The one at :52 is unreadable.
const selectPhotos = [openImport, pressControl(/:00 [AP]M$/), pressControl(/:59 [AP]M$/)];
const pressImport = pressControl(/^Import \d/);

export const IMPORT_STATES: ScreenState[] = [
  { name: "selection", isPrimary: true, steps: selectPhotos },
  {
    name: "explanation",
    isPrimary: true,
    parameters: { libraryPermission: "undetermined" },
    steps: [openImport, waitForText("Bring in")],
  },
  { name: "denied", parameters: { libraryPermission: "denied" }, steps: [openImport, waitForText("access is off")] },
  { name: "limited", parameters: { libraryPermission: "limited" }, steps: [openImport, waitForText("Choose more")] },
  { name: "empty-library", parameters: { librarySize: "empty" }, steps: [openImport, waitForText("No photos here")] },
  {
    name: "progress",
    isPrimary: true,
    dataset: "empty",
    parameters: { photoStorageState: "stalled" },
    steps: [...selectPhotos, pressImport, waitForText("Importing")],
  },
  {
    name: "result-with-failures",
    isPrimary: true,
    dataset: "empty",
    changesData: true,
    steps: [...selectPhotos, pressControl(/:52 [AP]M$/), pressImport, waitForText("couldn’t be imported")],
  },
  {
    name: "already-in-journal",
    dataset: "empty",
    changesData: true,
    steps: [
      ...selectPhotos,
      pressImport,
      pressControl("Done"),
      waitForText(/^Imported$/),
      openImport,
      waitForText("In your journal"),
    ],
  },
  ...createQueryStates("/import"),
];
