import { act, screen } from "@testing-library/react-native";
import { readRecords } from "@/test/support/drafts";
import { importVisiblePhotos, pressButton } from "@/test/support/import-screen";
import { seedLibrary } from "@/test/support/library";
import { renderApp } from "@/test/support/render-app";
import { createTestAdapters } from "@/test/support/test-adapters";

const FOURTEEN_DAYS_LATER = new Date("2025-03-24T12:00");

async function importMayPhotos() {
  const adapters = await createTestAdapters();
  seedLibrary(adapters, ["2023-05-06T11:00", "2023-05-27T16:00"]);
  await renderApp({ adapters });
  await pressButton("Import from photos");
  await importVisiblePhotos();
  await pressButton("Done");
  return adapters;
}

test("two photos from May 2023 become two records of May 2023, with reminders 14 days later", async () => {
  const adapters = await importMayPhotos();

  const records = await readRecords(adapters);
  expect(records.map((record) => record.date)).toEqual(["2023-05-27", "2023-05-06"]);
  expect(adapters.reminderScheduler.pendingReminders).toEqual(
    new Map(records.map(({ id }) => [id, FOURTEEN_DAYS_LATER])),
  );
  expect(await screen.findByLabelText("May 27, 2023")).toBeOnTheScreen();
});

test("the reminder fires and the user rates both records", async () => {
  const adapters = await importMayPhotos();

  adapters.clock.setCurrentTime(FOURTEEN_DAYS_LATER);
  await act(async () => adapters.reminderScheduler.fireReminders(FOURTEEN_DAYS_LATER));
  await pressButton("Wear: 4 stars");
  await pressButton("Next");
  await pressButton("Wear: 2 stars");
  await pressButton("Done");

  expect(screen.getByText("You rated 2 manicures.")).toBeOnTheScreen();
  expect(await readRecords(adapters)).toMatchObject([
    { wearRating: 4, ratingReminderAt: null },
    { wearRating: 2, ratingReminderAt: null },
  ]);
});
