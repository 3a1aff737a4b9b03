import { act, screen, userEvent } from "@testing-library/react-native";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { router } from "expo-router";
import { getCaptureTime } from "@/domain/library-asset";
import { emitAppStateChange } from "@/test/support/app-state";
import { buildPhoto, buildRecord } from "@/test/support/builders";
import { pressControl } from "@/test/support/controls";
import { readRecords } from "@/test/support/drafts";
import { importVisiblePhotos, pressButton } from "@/test/support/import-screen";
import { buildAsset, listCaptureTimes, seedLibrary } from "@/test/support/library";
import { advanceTimers, renderApp } from "@/test/support/render-app";
import { seedRecords } from "@/test/support/seed";
import { createTestAdapters, type TestAdapters } from "@/test/support/test-adapters";

jest.mock("expo-keep-awake", () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));

const TWO_DAYS = ["2023-05-06T11:00", "2023-05-27T16:00"];
const COMBINE_OPTION = { name: "Combine photos from the same day" };

let adapters: TestAdapters;

beforeEach(async () => {
  adapters = await createTestAdapters();
});

const openImport = () => renderApp({ adapters, initialUrl: "/import" });
const findHeading = (name: string) => screen.findByRole("heading", { name });
const findPhotos = () => screen.findAllByRole("checkbox", { name: /^Photo/ });
const pressPhoto = (name) => pressControl(name, "checkbox");

describe("access", () => {
  test("the explanation comes before the prompt", async () => {
    adapters.photoLibrary.setPermission("undetermined");
    await openImport();
    expect(await findHeading("Bring in your history")).toBeOnTheScreen();
    expect(await adapters.photoLibrary.getPermission()).toBe("undetermined");

    await pressButton("Continue");

    expect(await findHeading("No photos here yet")).toBeOnTheScreen();
  });

  test("limited access offers Choose more in an empty grid, and shows the chosen photos", async () => {
    adapters.photoLibrary.setPermission("limited");
    adapters.photoLibrary.presentAccessPicker = async () => void seedLibrary(adapters, TWO_DAYS);
    await openImport();

    await pressButton("Choose more");

    expect(await findPhotos()).toHaveLength(2);
  });

  test.each(["getPermission", "listAssets"] as const)("a failure of %s offers Retry", async (method) => {
    seedLibrary(adapters, TWO_DAYS);
    jest.spyOn(adapters.photoLibrary, method).mockRejectedValueOnce(new Error("Native failure"));
    await openImport();

    await pressButton("Retry");

    expect(await findPhotos()).toHaveLength(2);
  });
});

describe("selection", () => {
  test("Cancel asks before it drops a selection", async () => {
    seedLibrary(adapters, TWO_DAYS);
    await openImport();
    await pressButton("Select all, May 2023");

    await pressButton("Cancel");

    expect(screen.getByRole("button", { name: "Import 2 photos" })).toBeOnTheScreen();
  });

  test("a photo in the journal is marked, and Select all leaves it out", async () => {
    const [asset] = seedLibrary(adapters, TWO_DAYS);
    await seedRecords(adapters, [
      buildRecord({ photos: [buildPhoto({ assetId: asset!.id, takenAt: getCaptureTime(asset!) })] }),
    ]);
    await openImport();

    await pressButton("Select all, May 2023");

    expect(screen.getByRole("checkbox", { name: /May 6.*in your journal/ })).toBeDisabled();
    expect(screen.getByRole("button", { name: "Import 1 photo" })).toBeOnTheScreen();
  });

  test("Select all and Deselect all cover a month that spans several pages", async () => {
    seedLibrary(adapters, [...listCaptureTimes("2023-05-06T10:00", 700), "2023-04-30T23:59"]);
    await openImport();

    await pressButton("Select all, May 2023");
    expect(screen.getByRole("button", { name: "Import 700 photos" })).toBeOnTheScreen();

    await pressButton("Deselect all, May 2023");
    expect(screen.getByRole("button", { name: "Select photos to import" })).toBeDisabled();
  });

  test("a selection over the limit is refused with the limit", async () => {
    seedLibrary(adapters, listCaptureTimes("2023-05-06T10:00", 2001));
    await openImport();

    await pressButton("Select all, May 2023");

    expect(screen.getByText("You can import up to 2,000 photos at a time.")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Select photos to import" })).toBeDisabled();
  });

  test("choosing a year shows its photos and keeps the selection", async () => {
    seedLibrary(adapters, ["2025-01-05T10:00", "2023-05-06T11:00"]);
    await openImport();
    await pressPhoto(/2025/);

    await pressButton("Year");
    await userEvent.press(screen.getByRole("radio", { name: "2023" }));
    await advanceTimers();

    expect(await findPhotos()).toEqual([screen.getByRole("checkbox", { name: /2023/ })]);
    expect(screen.getByRole("button", { name: "Import 1 photo" })).toBeOnTheScreen();
  });

  test("a selected photo that leaves the library is deselected", async () => {
    const assets = seedLibrary(adapters, TWO_DAYS);
    await openImport();
    await pressButton("Select all, May 2023");

    await act(async () => adapters.photoLibrary.setAssets(assets.slice(1)));

    expect(await screen.findByRole("button", { name: "Import 1 photo" })).toBeOnTheScreen();
  });

  test("combining is offered, unchecked, only once two selected photos share a day", async () => {
    seedLibrary(adapters, [...TWO_DAYS, "2023-05-06T09:00"]);
    await openImport();

    await pressPhoto(/May 27/);
    await pressPhoto(/11:00 AM/);
    expect(screen.queryByRole("checkbox", COMBINE_OPTION)).toBeNull();

    await pressPhoto(/9:00 AM/);
    expect(screen.getByRole("checkbox", COMBINE_OPTION)).not.toBeChecked();
  });

  test("combining makes one record of a day's photos", async () => {
    seedLibrary(adapters, listCaptureTimes("2023-05-06T10:00", 3));
    await openImport();
    await pressButton("Select all, May 2023");

    await userEvent.press(screen.getByRole("checkbox", COMBINE_OPTION));
    await pressButton("Import 3 photos");

    expect((await readRecords(adapters)).map((record) => record.photos.length)).toEqual([3]);
  });
});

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
