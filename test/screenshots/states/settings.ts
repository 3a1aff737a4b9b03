import { createQueryStates } from "@/test/screenshots/query-states";
import type { ScreenState } from "@/test/screenshots/screen-state";
import { fillField, openKeyboard, openPath, pressControl, scrollToText, waitForText } from "@/test/screenshots/steps";

const openSettings = [openPath("/settings"), waitForText("Default currency")];
const openSalon = [openPath("/settings/salons"), pressControl(/^Studio Lunula/), waitForText("Edit salon")];
const typeExistingName = fillField("Name", "petal & pearl");

export const SETTINGS_STATES: ScreenState[] = [
  { name: "demo", isPrimary: true, steps: [...openSettings, waitForText("More apps")] },
  {
    name: "notifications-off",
    parameters: { notificationPermission: "denied" },
    steps: openSettings,
  },
  {
    name: "more-apps-hidden",
    parameters: { networkState: "offline" },
    steps: [...openSettings, scrollToText("Version")],
  },
  {
    name: "reminder-delay",
    isPrimary: true,
    steps: [...openSettings, pressControl(/^Rating reminder/), waitForText("7 days")],
  },
  { name: "no-salons", dataset: "empty", steps: [openPath("/settings/salons"), waitForText("No salons yet")] },
  { name: "no-tags", dataset: "empty", steps: [openPath("/settings/tags"), waitForText("No tags yet")] },
  { name: "tags", isPrimary: true, steps: [openPath("/settings/tags"), waitForText("Tap a tag")] },
  { name: "name-collision", isPrimary: true, steps: [...openSalon, typeExistingName] },
  { name: "merge", steps: [...openSalon, typeExistingName, pressControl("Merge")] },
  { name: "delete", steps: [...openSalon, pressControl("Delete salon")] },
  { name: "keyboard", steps: [...openSalon, openKeyboard("Name")] },
  ...createQueryStates("/settings/salons"),
];
