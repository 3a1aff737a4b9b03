import { act, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { deleteRecord } from "@/services/delete-record";
import { buildPhoto, buildPickedImage, buildRecord } from "@/test/support/builders";
import { enterText, pressControl } from "@/test/support/controls";
import { readDrafts, seedDraft } from "@/test/support/drafts";
import { addLibraryPhotos, renderEdit, renderEditor, saveAndReadRecord } from "@/test/support/editor-screen";
import { advanceTimers, renderApp } from "@/test/support/render-app";
import { seedRecords } from "@/test/support/seed";
import { createTestAdapters } from "@/test/support/test-adapters";

const queryDraftBanner = () => screen.queryByRole("button", { name: "Continue draft" });

describe("leaving", () => {
  test("an unchanged form closes without a question", async () => {
    const app = await renderEditor();
    await pressControl("Cancel");
    expect(app.adapters.dialogs.requests).toEqual([]);
    expect(app.getPathname()).toBe("/");
  });

  test("the system's back action asks first, and Keep editing stays", async () => {
    const app = await renderEditor();
    await enterText("Notes", "Typed");
    await act(() => router.back());
    expect(app.adapters.dialogs.requests).toMatchObject([{ title: "Discard changes?" }]);
    expect(screen.getByLabelText("Notes")).toHaveDisplayValue("Typed");
  });
});

describe("drafts", () => {
  test("typed text and photos survive a restart", async () => {
    const app = await renderEditor();
    await addLibraryPhotos(app.adapters);
    await enterText("Notes", "Half a sente");
    await app.restart();
    await pressControl("Continue draft");
    expect(await saveAndReadRecord(app.adapters)).toMatchObject({ notes: "Half a sente", photos: [{}] });
  });

  test("saving a continued edit opens the record", async () => {
    const app = await renderEdit();
    await enterText("Notes", "Edited");
    await app.restart();
    await pressControl("Continue draft");
    const record = await saveAndReadRecord(app.adapters);
    expect(app.getPathname()).toBe(`/record/${record.id}`);
  });

  test("a photo taken while the process ended joins the draft", async () => {
    const app = await renderEditor();
    jest.spyOn(app.adapters.photoPicker, "takePhoto").mockReturnValue(new Promise(() => {}));
    await pressControl("Camera");
    app.adapters.photoPicker.setPendingImages([buildPickedImage(app.adapters)]);
    await app.restart();
    await pressControl("Continue draft");
    expect(await screen.findByRole("button", { name: "Photo 1 of 1, Finished" })).toBeOnTheScreen();
  });

  test.each([
    ["Save", () => pressControl("Save")],
    ["Discard", () => pressControl("Cancel")],
    ["reverting the change", () => enterText("Notes", "")],
  ])("no draft is offered after %s", async (_name, finishEditing) => {
    const app = await renderEdit();
    app.adapters.dialogs.queueAnswer(true);
    await enterText("Notes", "Typed");
    await finishEditing();
    await app.restart();
    await advanceTimers();
    expect(queryDraftBanner()).not.toBeOnTheScreen();
    expect(await readDrafts(app.adapters)).toEqual([]);
  });

  test("a cancelled camera leaves no draft", async () => {
    const { adapters } = await renderEditor();
    await pressControl("Camera");
    expect(await readDrafts(adapters)).toEqual([]);
  });

  test("editing a record continues its draft", async () => {
    const app = await renderEdit();
    await enterText("Notes", "Typed");
    await app.restart("/editor?recordId=record");
    expect(await screen.findByLabelText("Notes")).toHaveDisplayValue("Typed");
  });

  test("the Journal discards a draft with its photos", async () => {
    const adapters = await createTestAdapters();
    await seedDraft(adapters, {}, { photos: [buildPhoto()] });
    await renderApp({ adapters });
    adapters.dialogs.queueAnswer(true);
    await pressControl("Discard draft");
    expect(queryDraftBanner()).not.toBeOnTheScreen();
    expect(adapters.photoStorage.getFileNames()).toEqual([]);
  });

  test("a draft whose source was deleted keeps its photos, even after its change is reverted", async () => {
    const adapters = await createTestAdapters();
    await seedRecords(adapters, [buildRecord({ id: "source" })]);
    await seedDraft(adapters, { sourceRecordId: "source" }, { notes: "Typed" });
    await deleteRecord(adapters, "source");
    await renderApp({ adapters });
    await pressControl("Continue draft");
    await enterText("Notes", "");
    const { photos } = await saveAndReadRecord(adapters);
    expect(adapters.photoStorage.hasFile(photos[0].fileName)).toBe(true);
  });
});
