import { act, screen } from "@testing-library/react-native";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { router } from "expo-router";
import { emitAppStateChange } from "@/test/support/app-state";
import { importVisiblePhotos, pressButton, pressButtonImmediately } from "@/test/support/import-screen";
import { buildAsset, seedLibrary } from "@/test/support/library";
import { advanceTimers, renderApp } from "@/test/support/render-app";
import { createTestAdapters, type TestAdapters } from "@/test/support/test-adapters";

jest.mock("expo-keep-awake", () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));

const TWO_DAYS = ["2023-05-06T11:00", "2023-05-27T16:00"];

let adapters: TestAdapters;

beforeEach(async () => {
  adapters = await createTestAdapters();
});

const openImport = () => renderApp({ adapters, initialUrl: "/import" });
const findHeading = (name: string) => screen.findByRole("heading", { name });

describe("while the second of two photos is loading", () => {
  async function startImport() {
    const [, cloudAsset] = seedLibrary(adapters, TWO_DAYS);
    const storage = { ...adapters.photoStorage };
    adapters.photoStorage.encodeImage = (uri, ...parameters) =>
      uri === cloudAsset!.uri ? new Promise(() => {}) : storage.encodeImage(uri, ...parameters);
    const app = await openImport();
    await importVisiblePhotos();
    return app;
  }

  test("the progress is shown and the screen stays awake until the import ends", async () => {
    await startImport();
    expect(screen.getByRole("progressbar", { name: "Import progress" })).toHaveAccessibilityValue({ now: 50 });
    expect(activateKeepAwakeAsync).toHaveBeenCalledTimes(1);
    jest.mocked(deactivateKeepAwake).mockClear();

    adapters.dialogs.queueAnswer(true);
    await pressButton("Cancel");

    expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
  });

  test("Cancel does not stop the import without a confirmation", async () => {
    await startImport();

    await pressButton("Cancel");

    expect(await findHeading("Importing")).toBeOnTheScreen();
  });

  test("Cancel keeps the first photo and offers the rest", async () => {
    await startImport();

    adapters.dialogs.queueAnswer(true);
    await pressButton("Cancel");

    expect(await findHeading("1 photo imported")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Resume import" })).toBeOnTheScreen();
  });

  test.each([
    [false, "Importing"],
    [true, "1 photo imported"],
  ])("going back asks to stop, and the answer %p shows %j", async (answer, expectedHeading) => {
    await startImport();
    adapters.dialogs.queueAnswer(answer);

    await act(async () => router.back());
    await advanceTimers();

    expect(adapters.dialogs.requests).toMatchObject([{ title: "Stop importing?" }]);
    expect(await findHeading(expectedHeading)).toBeOnTheScreen();
  });
});

describe("result", () => {
  test("it counts imported, undated and failed photos, and retries the failures", async () => {
    const cloudAsset = buildAsset("2023-05-07T10:00");
    adapters.photoLibrary.setAssets([...seedLibrary(adapters, ["2023-05-06T11:00", null]), cloudAsset]);
    await openImport();
    await importVisiblePhotos();
    expect(await findHeading("2 photos imported")).toBeOnTheScreen();
    expect(screen.getByText("1 photo had no date")).toBeOnTheScreen();
    expect(screen.getByText("1 photo couldn’t be imported")).toBeOnTheScreen();

    adapters.photoStorage.addSourceImage(cloudAsset.uri);
    await pressButton("Try again");

    expect(await findHeading("3 photos imported")).toBeOnTheScreen();
    expect(adapters.reminderScheduler.pendingReminders.size).toBe(3);
  });

  test("low disk space is explained", async () => {
    seedLibrary(adapters, TWO_DAYS);
    adapters.photoStorage.setAvailableBytes(0);
    await openImport();

    await importVisiblePhotos();

    expect(screen.getByText(/low on storage/)).toBeOnTheScreen();
  });

  test("a double tap on Import leaves an immediate result open", async () => {
    seedLibrary(adapters, TWO_DAYS);
    adapters.photoStorage.setAvailableBytes(0);
    await openImport();
    await importVisiblePhotos();

    await pressButtonImmediately("Done");

    expect(await findHeading("Out of space")).toBeOnTheScreen();
  });

  test("it does not wait for the scheduler", async () => {
    seedLibrary(adapters, TWO_DAYS);
    adapters.reminderScheduler.schedule = () => new Promise(() => {});
    await openImport();

    await importVisiblePhotos();

    expect(await findHeading("2 photos imported")).toBeOnTheScreen();
  });

  test("Remind me asks for permission and schedules the reminder", async () => {
    seedLibrary(adapters, TWO_DAYS);
    adapters.reminderScheduler.setPermission("undetermined");
    await openImport();
    await importVisiblePhotos();
    expect(await adapters.reminderRegistry.getPermission()).toBe("undetermined");

    await pressButton("Remind me");

    expect(screen.getByText("Reminder set for Mar 24")).toBeOnTheScreen();
    expect(adapters.reminderScheduler.pendingReminders.size).toBe(2);
  });

  test("denied notifications give each record the Rate badge", async () => {
    seedLibrary(adapters, TWO_DAYS);
    adapters.reminderScheduler.setPermission("denied");
    await openImport();
    await importVisiblePhotos();

    await pressButton("Done");

    expect(await screen.findAllByRole("button", { name: /^Rate May/ })).toHaveLength(2);
  });

  test("allowing notifications in Settings schedules the reminder on return", async () => {
    seedLibrary(adapters, TWO_DAYS);
    adapters.reminderScheduler.setPermission("denied");
    await openImport();
    await importVisiblePhotos();

    adapters.reminderScheduler.setPermission("granted");
    await emitAppStateChange("active");

    expect(await screen.findByText("Reminder set for Mar 24")).toBeOnTheScreen();
    expect(adapters.reminderScheduler.pendingReminders.size).toBe(2);
  });
});
