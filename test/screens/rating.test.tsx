import { act, screen } from "@testing-library/react-native";
import { deleteRecord } from "@/services/delete-record";
import { emitAppStateChange } from "@/test/support/app-state";
import { buildRecord } from "@/test/support/builders";
import { readRecords } from "@/test/support/drafts";
import { pressButton, pressButtonImmediately } from "@/test/support/import-screen";
import { advanceTimers, renderApp } from "@/test/support/render-app";
import { seedRecords } from "@/test/support/seed";
import { createTestAdapters, type TestAdapters } from "@/test/support/test-adapters";

const march = buildRecord({ date: "2023-03-04", imported: true });
const april = buildRecord({ date: "2023-04-15", imported: true });
const may = buildRecord({ date: "2023-05-27", imported: true });

let adapters: TestAdapters;

beforeEach(async () => {
  adapters = await createTestAdapters();
});

const findHeading = (name: string) => screen.findByRole("heading", { name });

test("the Rate badge opens the queue at its own record", async () => {
  await seedRecords(adapters, [march, april, may]);
  await renderApp({ adapters });

  await pressButton("Rate April 15, 2023");

  expect(await findHeading("1 of 3")).toBeOnTheScreen();
  expect(screen.getByLabelText("Manicure from April 15, 2023")).toBeOnTheScreen();
});

test("a single record is rated, and Done returns to the Journal", async () => {
  await seedRecords(adapters, [may]);
  const app = await renderApp({ adapters, initialUrl: `/rate?recordId=${may.id}` });

  await pressButton("Wear: 4 stars");
  expect(screen.getByText("Held up well")).toBeOnTheScreen();
  await pressButton("Done");

  expect(app.getPathname()).toBe("/");
  expect(await readRecords(adapters)).toMatchObject([{ wearRating: 4 }]);
});

test("Skip advances and leaves the record unrated", async () => {
  await seedRecords(adapters, [april, may]);
  await renderApp({ adapters, initialUrl: "/rate" });

  await pressButton("Skip this one");
  await pressButton("Wear: 5 stars");
  await pressButton("Done");

  expect(screen.getByText(/You rated 1 manicure\. The ones you skipped/)).toBeOnTheScreen();
  expect(await readRecords(adapters)).toMatchObject([{ wearRating: null }, { wearRating: 5 }]);
});

describe("a double tap", () => {
  test.each([
    ["Skip", ["Skip this one"]],
    ["Next", ["Wear: 4 stars", "Next"]],
  ])("on %s advances by one record", async (_, buttonNames) => {
    await seedRecords(adapters, [march, april, may]);
    await renderApp({ adapters, initialUrl: "/rate" });
    for (const name of buttonNames) {
      await pressButton(name);
    }

    await pressButtonImmediately("Skip this one");

    expect(screen.getByLabelText("Manicure from April 15, 2023")).toBeOnTheScreen();
  });

  test("on the last record leaves the result open", async () => {
    await seedRecords(adapters, [april, may]);
    const app = await renderApp({ adapters, initialUrl: "/rate" });
    await pressButton("Skip this one");
    await pressButton("Skip this one");

    await pressButtonImmediately("Close");

    expect(app.getPathname()).toBe("/rate");
  });
});

test("Skip is ignored until the next record has loaded", async () => {
  await seedRecords(adapters, [march, april, may]);
  await renderApp({ adapters, initialUrl: "/rate" });
  await screen.findByLabelText("Manicure from May 27, 2023");
  jest.spyOn(adapters.database, "read").mockReturnValue(new Promise(() => {}));
  await pressButton("Skip this one");

  await pressButton("Skip this one");

  expect(await findHeading("2 of 3")).toBeOnTheScreen();
});

test("a reminder that is tapped while the finished queue is open shows its record", async () => {
  await seedRecords(adapters, [{ ...may, ratingReminderAt: "2025-03-24T12:00:00.000Z" }]);
  await renderApp({ adapters, initialUrl: "/rate" });
  await findHeading("All caught up");

  adapters.clock.setCurrentTime(new Date("2025-03-24T12:00:30.000Z"));
  await emitAppStateChange("active");
  await act(() => adapters.reminderScheduler.tapNotification());

  expect(await screen.findByLabelText("Manicure from May 27, 2023")).toBeOnTheScreen();
});

test("Later closes the queue and keeps the badges", async () => {
  await seedRecords(adapters, [april, may]);
  await renderApp({ adapters, initialUrl: "/rate" });

  await pressButton("Later");

  expect(await screen.findAllByRole("button", { name: /^Rate / })).toHaveLength(2);
});

test.each([
  ["already rated", [{ ...may, wearRating: 3 as const }]],
  ["deleted", []],
])("a record that is %s gives the finished state", async (_, records) => {
  await seedRecords(adapters, records);

  await renderApp({ adapters, initialUrl: `/rate?recordId=${may.id}` });

  expect(await findHeading("All caught up")).toBeOnTheScreen();
});

test("a record that is deleted while the queue is open is skipped", async () => {
  await seedRecords(adapters, [march, april, may]);
  await renderApp({ adapters, initialUrl: "/rate" });
  void deleteRecord(adapters, april.id);
  await advanceTimers();

  await pressButton("Skip this one");

  expect(screen.getByLabelText("Manicure from March 4, 2023")).toBeOnTheScreen();
});

test("a failed save is shown and does not offer Next", async () => {
  await seedRecords(adapters, [april, may]);
  await renderApp({ adapters, initialUrl: "/rate" });
  jest.spyOn(adapters.database, "write").mockRejectedValueOnce(new Error("disk I/O error"));

  await pressButton("Wear: 4 stars");

  expect(screen.getByText("Couldn’t save that rating. Try again.")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Next" })).toBeNull();
});

test("the tap that launches the app opens the queue, and the next launch does not", async () => {
  await seedRecords(adapters, [may]);
  adapters.reminderScheduler.tapNotification();

  const app = await renderApp({ adapters });
  expect(await findHeading("How well did it last?")).toBeOnTheScreen();

  await app.restart();
  expect(app.getPathname()).toBe("/");
});

test("notifications that were switched off give the Rate badge on return to the foreground", async () => {
  await seedRecords(adapters, [{ ...may, ratingReminderAt: "2025-03-24T12:00:00.000Z" }]);
  await renderApp({ adapters });
  expect(screen.queryByRole("button", { name: /^Rate / })).toBeNull();

  adapters.reminderScheduler.setPermission("denied");
  await emitAppStateChange("active");

  expect(await screen.findByRole("button", { name: "Rate May 27, 2023" })).toBeOnTheScreen();
});
