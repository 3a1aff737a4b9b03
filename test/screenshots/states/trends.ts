import { DEFAULT_CURRENT_DATE } from "@/test/browser/support/open-preview";
import { createQueryStates } from "@/test/screenshots/query-states";
import type { ScreenState } from "@/test/screenshots/screen-state";
import { executeSql, openPath, openRow, waitForText } from "@/test/screenshots/steps";

const openTrends = [openPath("/trends"), waitForText("Suggested next visit")];

export const TRENDS_STATES: ScreenState[] = [
  { name: "demo", isPrimary: true, steps: openTrends },
  { name: "no-records", dataset: "empty", steps: [openPath("/trends"), waitForText("No trends yet")] },
  { name: "cards-without-data", isPrimary: true, dataset: "sparse", steps: openTrends },
  {
    name: "due-today",
    changesData: true,
    steps: [
      // Visits are 21 days apart, and the last one was 21 days ago.
      executeSql(`UPDATE records SET date = date('${DEFAULT_CURRENT_DATE}', (rowid * -21) || ' days')`),
      ...openTrends,
      waitForText(/^Due today/),
    ],
  },
  { name: "overdue-and-crowded", isPrimary: true, dataset: "extreme", steps: openTrends },
  { name: "salon", isPrimary: true, steps: [openRow("/salon/", "SELECT id FROM salons"), waitForText(/^\d{4}$/)] },
  ...createQueryStates("/trends"),
];
