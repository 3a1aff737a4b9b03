import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen, userEvent } from "@testing-library/react-native";
import { openURL } from "expo-linking";
import { upsertIdea } from "@/db/ideas";
import { resolveNames } from "@/db/names";
import { getDefaultSettings } from "@/domain/settings";
import { saveSettings } from "@/services/settings";
import { emitAppStateChange } from "@/test/support/app-state";
import { buildIdea, buildRecord } from "@/test/support/builders";
import { enterText } from "@/test/support/controls";
import { failNextWrite, readRecords } from "@/test/support/drafts";
import { advanceTimers, renderApp } from "@/test/support/render-app";
import { seedRecords } from "@/test/support/seed";
import { createTestAdapters } from "@/test/support/test-adapters";

jest.mock("expo-linking", () => ({ ...jest.requireActual("expo-linking"), openURL: jest.fn(async () => true) }));

const LISTING = { name: "Sillage", description: "A perfume diary.", storeUrl: "https://example.com/sillage" };

let adapters;

beforeEach(async () => {
  adapters = await createTestAdapters();
});

async function seedJournal() {
  await seedRecords(adapters, [
    buildRecord({ salonName: "Iris", tagNames: ["Bridal"], price: 4500 }),
    buildRecord({ salonName: "Iris", tagNames: ["Bridal", "Wedding"], price: 4500 }),
    buildRecord({ salonName: "Lune", price: 4500 }),
  ]);
  await adapters.database.write((transaction) => upsertIdea(transaction, buildIdea({ tagNames: ["Bridal"] })));
}

async function renderRoute(initialUrl) {
  const app = await renderApp({ adapters, initialUrl });
  await advanceTimers();
  return app;
}

/** A sheet repeats the labels of the list beneath it, and comes later in the tree. */
async function pressLastControl(name, role = "button") {
  await userEvent.press((await screen.findAllByRole(role, { name })).at(-1));
  await advanceTimers();
}

const queryButton = (name) => screen.queryByRole("button", { name });

async function chooseEuro() {
  await pressLastControl("Default currency, USD");
  await enterText("Search currencies", "eur");
  await pressLastControl("Euro, EUR", "radio");
}

describe("Settings", () => {
  test("the default currency and the reminder delay survive a restart", async () => {
    const app = await renderRoute("/settings");
    await chooseEuro();
    await pressLastControl("Rating reminder, 14 days");
    await pressLastControl("21 days", "checkbox");
    await pressLastControl("One day later");

    await app.restart("/settings");
    expect(queryButton("Default currency, EUR")).toBeOnTheScreen();
    expect(queryButton("Rating reminder, 22 days")).toBeOnTheScreen();
  });

  test("changing the currency converts no price, and says so", async () => {
    await seedJournal();
    await renderRoute("/settings");
    await chooseEuro();
    expect(screen.getByRole("alert")).toHaveTextContent("New manicures start in EUR. Nothing was converted.");
    expect((await readRecords(adapters))[0]).toMatchObject({ price: 4500, currency: "USD" });
  });

  test.each([
    [1, "One day sooner"],
    [90, "One day later"],
  ])("a reminder delay of %i disables “%s”", async (reminderDelayDays, label) => {
    await saveSettings({ ...getDefaultSettings("USD"), reminderDelayDays });
    await renderRoute("/settings");
    await pressLastControl(/^Rating reminder/);
    expect(queryButton(label)).toBeDisabled();
  });

  test("a delay that fails to save shows an error and keeps the previous value", async () => {
    await renderRoute("/settings");
    await pressLastControl("Rating reminder, 14 days");
    jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error("write failed"));
    await pressLastControl("7 days", "checkbox");
    expect(screen.getByRole("alert")).toHaveTextContent(/^Couldn’t save/);
    expect(screen.getByRole("checkbox", { name: "14 days" })).toBeChecked();
  });

  test("with notifications off, the reminder row says so and opens the system settings", async () => {
    adapters.reminderScheduler.setPermission("denied");
    await renderRoute("/settings");
    expect(queryButton("Rating reminder, Notifications off, 14 days")).toBeOnTheScreen();
    await pressLastControl("Open Settings");
    expect(adapters.openSettings).toHaveBeenCalledTimes(1);
  });

  test("the notifications notice goes away when the app returns with the permission granted", async () => {
    adapters.reminderScheduler.setPermission("denied");
    await renderRoute("/settings");
    adapters.reminderScheduler.setPermission("granted");
    await emitAppStateChange("active");
    expect(queryButton("Rating reminder, 14 days")).toBeOnTheScreen();
  });

  test("the backup row shows the date of the last backup", async () => {
    await saveSettings({ ...getDefaultSettings("USD"), lastBackupAt: new Date(2025, 1, 28, 23, 30).toISOString() });
    await renderRoute("/settings");
    expect(queryButton("Save a backup, Last saved Feb 28, 2025")).toBeOnTheScreen();
  });

  test.each([
    ["Tags, None yet", "/settings/tags"],
    ["Import from photos", "/import"],
    ["Save a backup, No backup yet", "/settings/backup"],
    ["Restore from a backup", "/settings/backup"],
  ])("“%s” opens %s", async (label, expectedPathname) => {
    const app = await renderRoute("/settings");
    await pressLastControl(label);
    expect(app.getPathname()).toBe(expectedPathname);
  });

  test("a More apps row opens its store link", async () => {
    adapters.moreApps.list.mockResolvedValue([LISTING]);
    await renderRoute("/settings");
    await pressLastControl("Sillage, A perfume diary.", "link");
    expect(openURL).toHaveBeenCalledWith(LISTING.storeUrl);
  });

  test.each([
    ["fails", () => Promise.reject(new Error("Network Error"))],
    ["is pending", () => new Promise(() => {})],
    ["gives no listings", async () => []],
  ])("More apps is hidden when its one request %s", async (_, listApps) => {
    adapters.moreApps.list.mockImplementation(listApps);
    await renderRoute("/settings");
    expect(adapters.moreApps.list).toHaveBeenCalledTimes(1);
    expect(screen.queryByRole("heading", { name: "More apps" })).toBeNull();
  });
});

describe("Salons and tags", () => {
  test.each(["salons", "tags"])("an empty list of %s says so", async (table) => {
    await renderRoute(`/settings/${table}`);
    expect(screen.getByRole("heading", { name: `No ${table} yet` })).toBeOnTheScreen();
  });

  test("a failed load can be retried", async () => {
    await seedJournal();
    await renderRoute("/settings");
    jest.spyOn(adapters.database, "read").mockRejectedValueOnce(new Error("disk I/O error"));
    await pressLastControl("Salons, 2");
    await pressLastControl("Retry");
    expect(queryButton("Iris, 2 manicures")).toBeOnTheScreen();
  });

  test("a search finds one of 2,000 names", async () => {
    const names = [...Array.from({ length: 1999 }, (_, index) => `Salon ${index}`), "Zoë’s"];
    await adapters.database.write((transaction) => resolveNames(transaction, "salons", names));
    await renderRoute("/settings/salons");
    await enterText("Search salons", "zoe's");
    expect(screen.getAllByRole("button", { name: /Not in use$/ })).toEqual([queryButton("Zoë’s, Not in use")]);
  });

  describe("with a salon open", () => {
    beforeEach(async () => {
      await seedJournal();
      await renderRoute("/settings/salons");
      await pressLastControl("Iris, 2 manicures");
    });

    test("a change of case renames it", async () => {
      await enterText("Name", "IRIS");
      await pressLastControl("Rename");
      expect(queryButton(/^IRIS, 2 manicures$/)).toBeOnTheScreen();
    });

    test("a blank name shows its error", async () => {
      await enterText("Name", " ");
      await pressLastControl("Rename");
      expect(screen.getByRole("alert")).toHaveTextContent("Enter a name.");
    });

    test("a failed rename shows an error and keeps the typed name", async () => {
      await enterText("Name", "Opal");
      failNextWrite(adapters);
      await pressLastControl("Rename");
      expect(screen.getByRole("alert")).toHaveTextContent(/^Couldn’t rename it/);
      expect(screen.getByDisplayValue("Opal")).toBeOnTheScreen();
    });

    test("Cancel asks before it discards a typed name", async () => {
      await enterText("Name", "Opal");
      await pressLastControl("Cancel");
      expect(adapters.dialogs.requests).toMatchObject([{ title: "Discard the new name?" }]);
      expect(screen.getByDisplayValue("Opal")).toBeOnTheScreen();
    });

    test("the name of another salon offers to merge the two", async () => {
      await enterText("Name", " lune");
      expect(screen.getByRole("alert")).toHaveTextContent(/^You already have “Lune”/);
      adapters.dialogs.queueAnswer(true);
      await pressLastControl("Merge");
      expect(queryButton("Lune, 3 manicures")).toBeOnTheScreen();
    });

    test("a deletion states the affected count, and removes the row", async () => {
      adapters.dialogs.queueAnswer(true);
      await pressLastControl("Delete salon");
      expect(adapters.dialogs.requests[0].message).toContain("takes the salon off 2 manicures.");
      expect(queryButton(/^Iris/)).toBeNull();
    });

    test("a declined deletion changes nothing", async () => {
      await pressLastControl("Delete salon");
      await pressLastControl("Cancel");
      expect(queryButton("Iris, 2 manicures")).toBeOnTheScreen();
    });
  });

  test("merging into a chosen tag states the affected records and ideas", async () => {
    await seedJournal();
    await renderRoute("/settings/tags");
    await pressLastControl("Bridal, 2 manicures and 1 idea");
    await pressLastControl("Merge into another tag");
    adapters.dialogs.queueAnswer(true);
    await pressLastControl("Wedding, 1 manicure");
    expect(adapters.dialogs.requests[0].message).toContain("2 manicures and 1 idea will move to “Wedding”");
    expect(queryButton("Wedding, 2 manicures and 1 idea")).toBeOnTheScreen();
  });
});
