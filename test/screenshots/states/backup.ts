import { createQueryStates } from "@/test/screenshots/query-states";
import type { ScreenState } from "@/test/screenshots/screen-state";
import { chooseImages, openPath, pressControl, waitForText } from "@/test/screenshots/steps";

const openBackup = [openPath("/settings/backup"), waitForText("Good to know")];
const pressSave = pressControl("Save a backup");

export const BACKUP_STATES: ScreenState[] = [
  { name: "overview", isPrimary: true, steps: openBackup },
  { name: "empty-journal", dataset: "empty", steps: openBackup },
  {
    name: "progress",
    parameters: { photoStorageState: "stalled" },
    steps: [...openBackup, pressSave, waitForText("Saving your")],
  },
  {
    name: "saved",
    isPrimary: true,
    dataset: "sparse",
    changesData: true,
    steps: [...openBackup, pressSave, waitForText("Backup saved")],
  },
  {
    name: "invalid-file",
    steps: [...openBackup, chooseImages("Restore from a backup"), waitForText("Couldn’t restore")],
  },
  ...createQueryStates("/settings/backup"),
];
