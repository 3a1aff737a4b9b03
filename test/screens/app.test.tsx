import { act, screen, userEvent } from "@testing-library/react-native";
import { createDatabase } from "@/db/database";
import { getRecord } from "@/db/record-queries";
import * as startupHooks from "@/hooks/use-startup";
import { buildRecord } from "@/test/support/builders";
import { renderApp } from "@/test/support/render-app";
import { seedRecords } from "@/test/support/seed";
import { openSqlJsConnection } from "@/test/support/sql-js-connection";
import { createTestAdapters } from "@/test/support/test-adapters";

describe("tabs", () => {
  test("the app opens on the Journal", async () => {
    await renderApp();

    expect(screen.getByRole("tab", { selected: true })).toHaveAccessibleName("Journal");
    expect(screen.getByRole("heading", { name: "Journal" })).toBeOnTheScreen();
  });

  test.each(["Trends", "Wishlist"])("the %s tab opens its screen", async (name) => {
    await renderApp();

    await userEvent.press(screen.getByRole("tab", { name }));

    expect(await screen.findByRole("heading", { name })).toBeOnTheScreen();
    expect(screen.queryByRole("heading", { name: "Journal" })).not.toBeOnTheScreen();
  });
});

describe("start-up", () => {
  test("Retry opens the Journal after the database failed to open", async () => {
    const adapters = await createTestAdapters();
    jest.spyOn(adapters.database, "open").mockRejectedValueOnce(new Error("SQLITE_CANTOPEN"));
    await renderApp({ adapters });
    expect(screen.getByText("Your journal didn’t open")).toBeOnTheScreen();

    await userEvent.press(screen.getByRole("button", { name: "Retry" }));

    expect(await screen.findByRole("heading", { name: "Journal" })).toBeOnTheScreen();
  });

  test("a database from a newer release is refused and left unchanged", async () => {
    const connection = await openSqlJsConnection();
    await connection.executeScript("PRAGMA user_version = 999");
    const originalBytes = connection.exportBytes();

    await renderApp({ adapters: await createTestAdapters({ database: createDatabase(async () => connection) }) });

    expect(screen.getByText(/saved by a newer version of Topcoat/)).toBeOnTheScreen();
    expect(connection.exportBytes()).toEqual(originalBytes);
  });

  test("a restart deletes an old file that nothing references and keeps the records' photos", async () => {
    const app = await renderApp();
    const { clock, database, photoStorage } = app.adapters;
    const record = buildRecord();
    await act(() => seedRecords(app.adapters, [record]));
    const referencedFileNames = photoStorage.getFileNames();
    await photoStorage.writeFile("orphan.jpg", new Uint8Array(1));
    clock.setCurrentTime(new Date(2025, 2, 12));

    await app.restart();

    expect(photoStorage.getFileNames()).toEqual(referencedFileNames);
    expect(await database.read((transaction) => getRecord(transaction, record.id))).toEqual(record);
  });
});

test("an unknown link offers the way back to the Journal", async () => {
  const app = await renderApp({ initialUrl: "/no/such/screen" });
  expect(screen.getByText("Nothing here")).toBeOnTheScreen();

  await userEvent.press(screen.getByRole("button", { name: "Go to Journal" }));

  expect(app.getPathname()).toBe("/");
});

test("Retry restores the app after a render error", async () => {
  jest.spyOn(console, "error").mockImplementation(() => {});
  const startupSpy = jest.spyOn(startupHooks, "useStartup").mockImplementation(() => {
    throw new Error("Render failed");
  });
  await renderApp();
  expect(screen.getByText("Something went wrong")).toBeOnTheScreen();
  startupSpy.mockRestore();

  await userEvent.press(screen.getByRole("button", { name: "Retry" }));

  expect(await screen.findByRole("heading", { name: "Journal" })).toBeOnTheScreen();
});
