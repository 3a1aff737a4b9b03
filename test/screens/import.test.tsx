import { act, screen, userEvent } from "@testing-library/react-native";
import { router } from "expo-router";
import { parseExifDateTime } from "@/domain/exif-date";
import { getCaptureTime } from "@/domain/library-asset";
import { buildPhoto, buildRecord } from "@/test/support/builders";
import { pressControl } from "@/test/support/controls";
import { readRecords } from "@/test/support/drafts";
import { pressButton } from "@/test/support/import-screen";
import { listCaptureTimes, seedLibrary } from "@/test/support/library";
import { advanceTimers, renderApp } from "@/test/support/render-app";
import { seedRecords } from "@/test/support/seed";
import { createTestAdapters, type TestAdapters } from "@/test/support/test-adapters";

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

  test("a photo that was added in the editor is marked by its capture second", async () => {
    seedLibrary(adapters, ["2023-05-06T11:00:07.480", "2023-05-06T11:00:08.100"]);
    const takenAt = parseExifDateTime("2023:05:06 11:00:07");
    await seedRecords(adapters, [buildRecord({ photos: [buildPhoto({ assetId: null, takenAt })] })]);
    await openImport();

    await findPhotos();

    expect(screen.getAllByRole("checkbox", { name: /in your journal/ })).toHaveLength(1);
  });

  test("a photo that is marked only by its capture second can still be selected", async () => {
    seedLibrary(adapters, ["2023-05-06T11:00:07.480"]);
    const takenAt = parseExifDateTime("2023:05:06 11:00:07");
    await seedRecords(adapters, [buildRecord({ photos: [buildPhoto({ assetId: null, takenAt })] })]);
    await openImport();

    await pressPhoto(/in your journal/);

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

  test("a photo with a future capture date is listed without a date", async () => {
    seedLibrary(adapters, ["2030-01-01T10:00"]);

    await openImport();

    expect(await screen.findByRole("checkbox", { name: "Photo, no date" })).toBeOnTheScreen();
    expect(screen.getAllByRole("heading", { name: "No date" })[0]).toBeOnTheScreen();
  });

  test("Retry after a failed refresh shows the new photos", async () => {
    seedLibrary(adapters, ["2023-05-06T11:00"]);
    await openImport();
    await findPhotos();
    jest.spyOn(adapters.photoLibrary, "listAssets").mockRejectedValueOnce(new Error("Native failure"));
    await act(async () => void seedLibrary(adapters, TWO_DAYS));

    await pressButton("Retry");

    expect(await findPhotos()).toHaveLength(2);
  });

  test("a month that finishes loading after Cancel is not selected in the next import", async () => {
    const assets = seedLibrary(adapters, listCaptureTimes("2023-05-06T10:00", 700));
    await openImport();
    await findPhotos();
    const page = Promise.withResolvers<typeof assets>();
    jest.spyOn(adapters.photoLibrary, "listAssets").mockReturnValueOnce(page.promise);
    await pressButton("Select all, May 2023");
    await pressButton("Cancel");
    await act(async () => page.resolve([]));

    await act(async () => router.navigate("/import"));

    expect(await screen.findByRole("button", { name: "Select photos to import" })).toBeDisabled();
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
