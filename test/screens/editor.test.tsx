import { act, fireEvent, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { upsertIdea } from "@/db/ideas";
import { buildIdea, buildPhoto, buildPickedImage, buildRecord } from "@/test/support/builders";
import { enterText, pressControl } from "@/test/support/controls";
import { failNextWrite, readDrafts, readRecords } from "@/test/support/drafts";
import { addLibraryPhotos, renderEdit, renderEditor, saveAndReadRecord } from "@/test/support/editor-screen";
import { advanceTimers, renderApp } from "@/test/support/render-app";
import { createTestAdapters } from "@/test/support/test-adapters";

const UNREADABLE_IMAGE = { uri: "file:///cache/unreadable.jpg", exifDateTime: null };

const buildPhotos = (count) => Array.from({ length: count }, () => buildPhoto());
const countPhotoTiles = () => screen.queryAllByLabelText(/^Photo \d+ of/).length;
const expectText = (text) => expect(screen.getByText(text)).toBeOnTheScreen();

/** Delays the next image encoding until the returned function is called. */
function delayEncoding({ photoStorage }) {
  const { encodeImage } = photoStorage;
  let resumeEncoding;
  const delay = new Promise((resolve) => (resumeEncoding = resolve));
  jest.spyOn(photoStorage, "encodeImage").mockImplementationOnce((...args) => delay.then(() => encodeImage(...args)));
  return async () => {
    resumeEncoding();
    await advanceTimers();
  };
}

async function selectDate(date) {
  await pressControl(/^Date/);
  await fireEvent(screen.getByLabelText("Date picker"), "change", date);
}

describe("fields", () => {
  test("a photo and Save make a record, whose detail replaces the editor", async () => {
    const app = await renderEditor();
    await addLibraryPhotos(app.adapters);
    const record = await saveAndReadRecord(app.adapters);
    expect(app.getPathname()).toBe(`/record/${record.id}`);
    await pressControl("Back");
    expect(app.getPathname()).toBe("/");
  });

  test("every field is saved", async () => {
    const { adapters } = await renderEdit();
    await selectDate("2025-02-14");
    await pressControl("Almond", "radio");
    await pressControl("Long", "radio");
    await pressControl("Gel", "checkbox");
    await enterText("Technique", "Marble");
    await enterText("Technician", "Mina");
    await enterText("Price", "45,5");
    await pressControl("Currency, USD");
    await enterText("Search currencies", "euro");
    await pressControl("Euro, EUR", "radio");
    await pressControl("Finish: 4 stars");
    await enterText("Notes", "Loved it");
    expect(await saveAndReadRecord(adapters)).toMatchObject({
      date: "2025-02-14",
      shape: "almond",
      length: "long",
      type: "gel",
      technique: "Marble",
      technician: "Mina",
      price: 4550,
      currency: "EUR",
      finishRating: 4,
      notes: "Loved it",
    });
  });

  test("saving an edit goes back to the record", async () => {
    const app = await renderEditor([buildRecord({ id: "record" })]);
    await act(() => router.replace("/record/record"));
    await pressControl("Edit");
    await enterText("Notes", "Edited");
    await pressControl("Save");
    expect(app.getPathname()).toBe("/record/record");
    expectText("Edited");
  });

  test("pressing the selected shape clears it", async () => {
    const { adapters } = await renderEdit({ shape: "oval" });
    await pressControl("Oval", "radio");
    expect((await saveAndReadRecord(adapters)).shape).toBeNull();
  });

  test("a new salon is created in place", async () => {
    const { adapters } = await renderEdit();
    await pressControl(/^Salon/);
    await enterText("Find or add a salon", " Studio  Iris ");
    await pressControl("Add “Studio Iris”");
    expect((await saveAndReadRecord(adapters)).salonName).toBe("Studio Iris");
  });

  test("a salon name past the limit is refused in the sheet", async () => {
    await renderEditor();
    await pressControl(/^Salon/);
    await enterText("Find or add a salon", "a".repeat(101));
    await pressControl("Done");
    expectText("A salon name can have up to 100 characters.");
  });

  test("closing the salon sheet does not save search text as a salon", async () => {
    const { adapters } = await renderEdit({ salonName: "Studio Iris" });
    await pressControl(/^Salon/);
    await enterText("Find or add a salon", "stu");
    await pressControl("Done");
    expect((await saveAndReadRecord(adapters)).salonName).toBe("Studio Iris");
  });

  test("a sheet hides while another screen covers the editor", async () => {
    await renderEditor();
    await pressControl(/^Salon/);
    await act(() => router.navigate("/rate"));
    expect(screen.queryByLabelText("Find or add a salon", { includeHiddenElements: true })).toBeNull();
  });

  test("a photo's menu opens it in the viewer", async () => {
    const app = await renderEdit();
    await pressControl(/^Photo 1 of 1/);
    await pressControl("View photo");
    expect(app.getPathname()).toBe("/photo-viewer");
  });

  test("closing the tag sheet keeps the typed tag, in its stored spelling", async () => {
    await renderEditor([buildRecord({ tagNames: ["Café"] })]);
    await pressControl("Add tag");
    await enterText("Find or add a tag", "CAFÉ");
    await pressControl("Done");
    expect(screen.getByRole("checkbox", { name: "Café" })).toBeChecked();
  });

  test("an earlier technician completes the typed text", async () => {
    await renderEditor([buildRecord({ technician: "Zoë" })]);
    await enterText("Technician", "zo");
    await pressControl("Technician: Zoë");
    expect(screen.getByLabelText("Technician")).toHaveDisplayValue("Zoë");
  });

  test("Same as last time fills in the last setup", async () => {
    const setup = { salonName: "Studio Iris", technician: "Mina", type: "gel", shape: "oval", length: "short" };
    const { adapters } = await renderEditor([buildRecord(setup)]);
    await addLibraryPhotos(adapters);
    await pressControl(/^Same as last time/);
    expect(await saveAndReadRecord(adapters)).toMatchObject({ ...setup, date: "2025-03-10" });
  });

  test.each([
    ["a future date", () => selectDate("2025-03-11"), "The date can’t be in the future."],
    ["a bad price", () => enterText("Price", "45+10"), "Enter the price as one number, like 45.50."],
  ])("%s blocks the save with a message", async (_name, enterValue, expectedMessage) => {
    const app = await renderEdit();
    await enterValue();
    await pressControl("Save");
    expectText(expectedMessage);
    expect(app.getPathname()).toBe("/editor");
  });

  test("an idea whose title and notes exceed the limit is shown whole, with the limit", async () => {
    const adapters = await createTestAdapters();
    const idea = buildIdea({ title: "Chrome", notes: "a".repeat(10_000) });
    await adapters.database.write((transaction) => upsertIdea(transaction, idea));
    await renderApp({ adapters, initialUrl: `/editor?ideaId=${idea.id}` });
    expect(await screen.findByLabelText("Notes")).toHaveDisplayValue(`Chrome\n\n${idea.notes}`);
    expectText("Notes can have up to 10,000 characters.");
  });
});

describe("photos", () => {
  test("the menu changes a photo's role", async () => {
    const { adapters } = await renderEdit();
    await pressControl("Photo 1 of 1, Finished");
    await pressControl("Before", "radio");
    expect((await saveAndReadRecord(adapters)).photos).toMatchObject([{ role: "before" }]);
  });

  test.each([
    ["Move earlier", [1, 0]],
    ["Remove photo", [0]],
  ])("%s changes the saved list", async (action, expectedIndexes) => {
    const photos = buildPhotos(2);
    const { adapters } = await renderEdit({ photos });
    await pressControl(/^Photo 2 of 2/);
    await pressControl(action);
    expect((await saveAndReadRecord(adapters)).photos).toEqual(expectedIndexes.map((index) => photos[index]));
  });

  test("a photo's earlier capture date applies in one tap", async () => {
    const { adapters } = await renderEditor();
    await addLibraryPhotos(adapters, [buildPickedImage(adapters, { exifDateTime: "2023:05:14 23:30:00" })]);
    await pressControl("Use photo date: May 14, 2023");
    expect((await saveAndReadRecord(adapters)).date).toBe("2023-05-14");
  });

  test("a 13th photo is refused before the picker opens", async () => {
    const { adapters } = await renderEdit({ photos: buildPhotos(12) });
    await pressControl("Library");
    expectText("You can add up to 12 photos.");
    expect(adapters.photoPicker.selectionLimits).toEqual([]);
  });

  test("a selection past the limit fills the free slots and names the limit", async () => {
    const { adapters } = await renderEdit({ photos: buildPhotos(11) });
    await addLibraryPhotos(adapters, [buildPickedImage(adapters), buildPickedImage(adapters)]);
    expect(countPhotoTiles()).toBe(12);
    expectText("You can add up to 12 photos.");
  });

  test("a denied camera offers the system settings", async () => {
    const { adapters } = await renderEditor();
    adapters.photoPicker.queueCameraResult("denied");
    await pressControl("Camera");
    await pressControl("Open Settings");
    expect(adapters.openSettings).toHaveBeenCalled();
  });

  test("a picker failure asks for another try", async () => {
    const { adapters } = await renderEditor();
    adapters.photoPicker.queueLibraryResult(new Error("Cannot load representation"));
    await pressControl("Library");
    expectText("Those photos couldn’t be opened. Try again.");
  });

  test("Save waits for a photo in progress", async () => {
    const { adapters } = await renderEditor();
    const resumeEncoding = delayEncoding(adapters);
    await addLibraryPhotos(adapters);
    await pressControl("Save");
    expect(screen.getByRole("progressbar", { name: "Adding photo" })).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Saving…" })).toBeDisabled();
    await resumeEncoding();
    expect(await readRecords(adapters)).toMatchObject([{ photos: [{ role: "finished" }] }]);
    expect(await readDrafts(adapters)).toEqual([]);
  });

  test("Save stops when a photo that it waited for is unreadable", async () => {
    const app = await renderEdit();
    const resumeEncoding = delayEncoding(app.adapters);
    await addLibraryPhotos(app.adapters, [UNREADABLE_IMAGE]);
    await pressControl("Save");
    await resumeEncoding();
    expectText("That photo couldn’t be read. Try another one.");
    expect(app.getPathname()).toBe("/editor");
  });

  test("discarding while a photo is in progress leaves no file", async () => {
    const { adapters } = await renderEditor();
    const resumeEncoding = delayEncoding(adapters);
    await addLibraryPhotos(adapters);
    adapters.dialogs.queueAnswer(true);
    await pressControl("Cancel");
    await resumeEncoding();
    expect(adapters.photoStorage.getFileNames()).toEqual([]);
    expect(await readDrafts(adapters)).toEqual([]);
  });
});

describe("faults", () => {
  test("low disk space is shown and the draft is kept", async () => {
    const { adapters } = await renderEditor();
    await addLibraryPhotos(adapters);
    adapters.photoStorage.setAvailableBytes(0);
    await pressControl("Save");
    expectText(/low on storage/);
    expect(await readDrafts(adapters)).toHaveLength(1);
  });

  test("a failed write is shown, and the next Save succeeds", async () => {
    const { adapters } = await renderEditor();
    await addLibraryPhotos(adapters);
    failNextWrite(adapters);
    await pressControl("Save");
    expectText(/didn’t save/);
    expect((await saveAndReadRecord(adapters)).photos).toHaveLength(1);
  });

  test("a deleted record has nothing to edit", async () => {
    await renderEditor([], "?recordId=deleted");
    expectText("This manicure was deleted.");
  });

  test("a failed load can be retried", async () => {
    const { adapters } = await renderApp();
    jest.spyOn(adapters.database, "read").mockRejectedValueOnce(new Error("disk I/O error"));
    await pressControl("New manicure");
    await pressControl("Retry");
    expect(screen.getByRole("button", { name: "Save" })).toBeOnTheScreen();
  });
});
