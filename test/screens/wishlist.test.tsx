import { fireEvent, screen } from "@testing-library/react-native";
import { impactAsync } from "expo-haptics";
import { buildIdea, buildPhoto, buildPickedImage, buildRecord } from "@/test/support/builders";
import { enterText, pressControl } from "@/test/support/controls";
import { failNextWrite, readRecords } from "@/test/support/drafts";
import { addLibraryPhotos } from "@/test/support/editor-screen";
import { readIdeas, readIdeaTitles, seedDoneIdea } from "@/test/support/ideas";
import { advanceTimers, renderApp } from "@/test/support/render-app";
import { renderWishlist } from "@/test/support/wishlist-screen";

function buildIdeas(count) {
  return Array.from({ length: count }, (_, index) => buildIdea({ title: `Idea ${index + 1}` }));
}

function getVisibleTitles() {
  return screen.getAllByText(/^Idea \d+$/).map((element) => element.children[0]);
}

async function performAction(name, actionName) {
  await fireEvent(screen.getByRole("button", { name }), "accessibilityAction", { nativeEvent: { actionName } });
  await advanceTimers();
}

async function openIdea(fields = {}) {
  const app = await renderWishlist([buildIdea({ title: "Chrome", ...fields })]);
  await pressControl("Chrome");
  return app;
}

async function openDoneList() {
  const app = await renderWishlist([], (adapters) =>
    seedDoneIdea(adapters, buildIdea({ title: "Chrome" }), buildRecord({ id: "record" })),
  );
  await pressControl("Done, 1");
  return app;
}

describe("Wishlist", () => {
  test("the empty state leads to a first idea", async () => {
    await renderWishlist();
    await pressControl("Add an idea");
    await enterText("Title", "Mocha chrome");
    await pressControl("Save");
    expect(screen.getByRole("button", { name: "Mocha chrome" })).toBeOnTheScreen();
  });

  test.each([
    ["someday", /^Pin an idea/],
    ["next", /keep it for later/],
  ])("with only a %s idea, the other section says what to do", async (pin, expectedHint) => {
    await renderWishlist([buildIdea({ pin })]);
    expect(screen.getByText(expectedHint)).toBeOnTheScreen();
  });

  test("a failed load offers Retry", async () => {
    const { adapters } = await renderWishlist(buildIdeas(1));
    const read = jest.spyOn(adapters.database, "read").mockRejectedValue(new Error("disk I/O error"));
    await pressControl("Pin Idea 1 as Next");
    read.mockRestore();
    await pressControl("Retry");
    expect(getVisibleTitles()).toEqual(["Idea 1"]);
  });

  test("one tap pins an idea, with haptic feedback", async () => {
    const { adapters } = await renderWishlist(buildIdeas(2));
    await pressControl("Pin Idea 2 as Next");
    expect(await readIdeaTitles(adapters, "next")).toEqual(["Idea 2"]);
    expect(impactAsync).toHaveBeenCalledTimes(1);
  });

  test("Undo returns a pinned idea to its position", async () => {
    const { adapters } = await renderWishlist(buildIdeas(3));
    await pressControl("Pin Idea 2 as Next");
    await pressControl("Undo");
    expect(await readIdeaTitles(adapters, "someday")).toEqual(["Idea 1", "Idea 2", "Idea 3"]);
  });

  test("Undo is not offered on another screen", async () => {
    await renderWishlist(buildIdeas(1));
    await pressControl("Pin Idea 1 as Next");
    await pressControl("Idea 1");
    expect(screen.queryByRole("button", { name: "Undo" })).toBeNull();
  });

  test.each([
    ["moveUp", "Idea 3", ["Idea 1", "Idea 3", "Idea 2"]],
    ["moveDown", "Idea 1", ["Idea 2", "Idea 1", "Idea 3"]],
    ["moveToTop", "Idea 3", ["Idea 3", "Idea 1", "Idea 2"]],
  ])("the screen reader action %s moves %s", async (actionName, title, expectedTitles) => {
    await renderWishlist(buildIdeas(3));
    await performAction(title, actionName);
    expect(getVisibleTitles()).toEqual(expectedTitles);
  });

  test("a failed move restores the order and says so", async () => {
    const { adapters } = await renderWishlist(buildIdeas(2));
    failNextWrite(adapters);
    await performAction("Idea 1", "moveDown");
    expect(getVisibleTitles()).toEqual(["Idea 1", "Idea 2"]);
    expect(screen.getByRole("alert")).toHaveTextContent(/back where it was/);
  });

  test("a long section shows the next page on request", async () => {
    await renderWishlist(buildIdeas(21));
    expect(getVisibleTitles()).toHaveLength(20);
    await pressControl("Show more Someday ideas");
    expect(getVisibleTitles()).toHaveLength(21);
  });

  test("a long wishlist can be searched, also beyond the first page", async () => {
    await renderWishlist([...buildIdeas(20), buildIdea({ title: "Idea 21", tagNames: ["Soirée"] })]);
    await enterText("Search ideas", "soiree");
    expect(getVisibleTitles()).toEqual(["Idea 21"]);
  });

  test("a search without matches offers all ideas again", async () => {
    await renderWishlist(buildIdeas(21));
    await enterText("Search ideas", "tartan");
    await pressControl("Show all ideas");
    expect(getVisibleTitles()).toHaveLength(20);
  });

  test("Show at salon opens Salon View", async () => {
    const app = await renderWishlist([buildIdea({ pin: "next", title: "", photos: [buildPhoto()] })]);
    await pressControl("Show at salon, Untitled idea");
    expect(app.getPathname()).toBe("/salon-view");
  });
});

describe("Done list", () => {
  test("an idea opens its record", async () => {
    const app = await openDoneList();
    await pressControl("Chrome, Worn Mar 1, 2025");
    expect(app.getPathname()).toBe("/record/record");
  });

  test("deleting the last idea shows the empty state and keeps the record", async () => {
    const { adapters } = await openDoneList();
    await pressControl("Edit idea, Chrome");
    adapters.dialogs.queueAnswer(true);
    await pressControl("Delete idea");
    expect(screen.getByRole("heading", { name: "Nothing done yet" })).toBeOnTheScreen();
    expect(await readRecords(adapters)).toHaveLength(1);
  });
});

describe("Idea Editor", () => {
  test("saving a blank idea asks for a title or a photo", async () => {
    await renderApp({ initialUrl: "/idea-editor" });
    await pressControl("Save");
    expect(screen.getByText("Add a title or a photo.")).toBeOnTheScreen();
  });

  test("stores the notes and the pin", async () => {
    const { adapters } = await openIdea();
    await enterText("Notes", "Short almond");
    await pressControl("Next", "radio");
    await pressControl("Save");
    expect(await readIdeas(adapters)).toMatchObject([{ notes: "Short almond", pin: "next" }]);
  });

  test("adds a photo without the role of a finished look", async () => {
    const { adapters } = await openIdea();
    await addLibraryPhotos(adapters);
    await pressControl("Save");
    expect((await readIdeas(adapters))[0].photos).toMatchObject([{ role: "other" }]);
  });

  test("takes at most six photos", async () => {
    const { adapters } = await openIdea();
    await addLibraryPhotos(
      adapters,
      Array.from({ length: 7 }, () => buildPickedImage(adapters)),
    );
    expect(screen.getByText("You can add up to 6 photos.")).toBeOnTheScreen();
    await pressControl("Save");
    expect((await readIdeas(adapters))[0].photos).toHaveLength(6);
  });

  test("a failed save is shown and keeps the text", async () => {
    const { adapters } = await openIdea();
    await enterText("Title", "Edited");
    failNextWrite(adapters);
    await pressControl("Save");
    expect(screen.getByText(/That didn’t save/)).toBeOnTheScreen();
    expect(screen.getByLabelText("Title")).toHaveDisplayValue("Edited");
  });

  test.each([
    [false, "/idea-editor"],
    [true, "/wishlist"],
  ])("Cancel with changes and the discard answer %s ends on %s", async (isConfirmed, expectedPathname) => {
    const app = await openIdea();
    await enterText("Title", "Edited");
    app.adapters.dialogs.queueAnswer(isConfirmed);
    await pressControl("Cancel");
    expect(app.getPathname()).toBe(expectedPathname);
    expect(await readIdeaTitles(app.adapters, "someday")).toEqual(["Chrome"]);
  });

  test("a draft is offered on the Wishlist after the process ends", async () => {
    const app = await renderApp({ initialUrl: "/idea-editor" });
    await enterText("Title", "Half an idea");
    await app.restart("/wishlist");
    await pressControl("Continue draft");
    expect(screen.getByLabelText("Title")).toHaveDisplayValue("Half an idea");
  });

  test("Mark as done starts the record from the unsaved changes", async () => {
    await openIdea();
    await enterText("Title", "Edited");
    await pressControl("Mark as done");
    expect(await screen.findByLabelText("Notes")).toHaveDisplayValue("Edited");
  });

  test("Show at salon shows the unsaved changes", async () => {
    await openIdea();
    await enterText("Title", "Edited");
    await pressControl("Show at salon");
    expect(await screen.findByRole("heading", { name: "Edited" })).toBeOnTheScreen();
  });

  test("deleting an idea with changes asks once", async () => {
    const app = await openIdea();
    await enterText("Title", "Edited");
    app.adapters.dialogs.queueAnswer(true);
    await pressControl("Delete idea");
    expect(app.adapters.dialogs.requests).toMatchObject([{ title: "Delete this idea?" }]);
    expect(screen.getByRole("heading", { name: "No ideas yet" })).toBeOnTheScreen();
  });

  test("a failed deletion is shown", async () => {
    const { adapters } = await openIdea();
    adapters.dialogs.queueAnswer(true);
    failNextWrite(adapters);
    await pressControl("Delete idea");
    expect(screen.getByText(/Couldn’t delete the idea/)).toBeOnTheScreen();
  });

  test("an unknown id says that the idea was deleted", async () => {
    await renderApp({ initialUrl: "/idea-editor?ideaId=unknown" });
    expect(await screen.findByText("This idea was deleted.")).toBeOnTheScreen();
  });
});
