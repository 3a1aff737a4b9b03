import { screen, userEvent, waitFor } from "@testing-library/react-native";
import { upsertIdea } from "@/db/ideas";
import { getRecord } from "@/db/record-queries";
import { buildColor, buildIdea, buildPhoto, buildRecord } from "@/test/support/builders";
import { pressControl } from "@/test/support/controls";
import { renderApp } from "@/test/support/render-app";
import { seedRecords } from "@/test/support/seed";
import { createTestAdapters } from "@/test/support/test-adapters";

async function renderRecord(fields = {}, seedOtherData = async (_adapters) => {}) {
  const adapters = await createTestAdapters();
  await seedOtherData(adapters);
  await seedRecords(adapters, [buildRecord({ id: "record", ...fields })]);
  const app = await renderApp({ adapters, initialUrl: "/record/record" });
  await screen.findByRole("heading", { name: "March 1, 2025" });
  return app;
}

const readRecord = ({ adapters }) => adapters.database.read((transaction) => getRecord(transaction, "record"));
const getFavoriteButton = () => screen.getByRole("checkbox", { name: "Favorite" });

test("Back works while the record loads", async () => {
  const adapters = await createTestAdapters();
  jest.spyOn(adapters.database, "read").mockReturnValue(new Promise(() => {}));
  const app = await renderApp({ adapters, initialUrl: "/record/record" });
  await pressControl("Back");
  expect(app.getPathname()).toBe("/");
});

describe("content", () => {
  test("a full record shows every field", async () => {
    await renderRecord({
      salonName: "Studio Iris",
      technician: "Mina",
      price: 6850,
      type: "gel",
      shape: "almond",
      length: "long",
      technique: "Marble",
      notes: "Chipped on day 12",
      tagNames: ["Wedding"],
      colors: [buildColor({ brand: "Atelier", code: "N-214", hex: "#14405C" })],
    });
    const visitText = "Studio Iris · with Mina · $68.50";
    const expectedTexts = [visitText, "Gel", "Almond", "Long", "Marble", "Chipped on day 12", "Wedding", "N-214"];
    expect(expectedTexts.filter((text) => screen.queryByText(text) === null)).toEqual([]);
  });

  test("the carousel opens on the finished photo", async () => {
    await renderRecord({ photos: [buildPhoto({ role: "before" }), buildPhoto({ role: "finished" })] });
    expect(screen.getByRole("button", { name: "Finished photo, 1 of 2" })).toBeOnTheScreen();
  });

  test("a bare import invites adding details in the editor", async () => {
    const app = await renderRecord({ imported: true });
    await pressControl("Add details");
    expect(app.getPathname()).toBe("/editor");
  });

  test("a deleted record says so and leads to the Journal", async () => {
    const app = await renderApp({ initialUrl: "/record/deleted" });
    await screen.findByRole("heading", { name: "This manicure was deleted" });
    await pressControl("Back to Journal");
    expect(app.getPathname()).toBe("/");
  });

  test("Retry shows the record after a failed load", async () => {
    const adapters = await createTestAdapters();
    await seedRecords(adapters, [buildRecord({ id: "record" })]);
    const readSpy = jest.spyOn(adapters.database, "read").mockRejectedValue(new Error("disk I/O error"));
    await renderApp({ adapters, initialUrl: "/record/record" });
    await screen.findByRole("button", { name: "Retry" });
    readSpy.mockRestore();
    await pressControl("Retry");
    expect(await screen.findByRole("heading", { name: "March 1, 2025" })).toBeOnTheScreen();
  });
});

describe("links", () => {
  test("a color opens its polish, also when the code has URL characters", async () => {
    await renderRecord({ photos: [], colors: [buildColor({ code: "50%50 R&B #2" })] });
    await pressControl(/^50%50 R&B #2/);
    expect(await screen.findByRole("heading", { name: "50%50 R&B #2" })).toBeOnTheScreen();
  });

  test("a copy opens its source record", async () => {
    const app = await renderRecord({ sourceRecordId: "source" }, (adapters) =>
      seedRecords(adapters, [buildRecord({ id: "source", date: "2024-06-02" })]),
    );
    await pressControl("Worn again from, June 2, 2024");
    expect(app.getPathname()).toBe("/record/source");
  });

  test("a record made from an idea opens that idea", async () => {
    const app = await renderRecord({ fromIdeaId: "idea" }, ({ database }) =>
      database.write((transaction) => upsertIdea(transaction, buildIdea({ id: "idea", title: "Chrome tips" }))),
    );
    await pressControl("From your wishlist, Chrome tips");
    expect(app.getPathname()).toBe("/idea-editor");
  });
});

describe("ratings and favorite", () => {
  test("a star stores the rating", async () => {
    const app = await renderRecord();
    await pressControl("Finish: 4 stars");
    expect(await readRecord(app)).toMatchObject({ finishRating: 4 });
  });

  test("the current star clears the rating", async () => {
    const app = await renderRecord({ wearRating: 3 });
    await pressControl("Wear: 3 stars");
    expect(await readRecord(app)).toMatchObject({ wearRating: null });
  });

  test("a rating shows before its write ends", async () => {
    const app = await renderRecord();
    jest.spyOn(app.adapters.database, "write").mockReturnValue(new Promise(() => {}));
    await pressControl("Wear: 5 stars");
    expect(screen.getByLabelText("Wear rating")).toHaveAccessibilityValue({ now: 5 });
  });

  test("the heart stores the favorite", async () => {
    const app = await renderRecord();
    await userEvent.press(getFavoriteButton());
    expect(await readRecord(app)).toMatchObject({ favorite: true });
  });

  test("a failed write is reported and reverted", async () => {
    const app = await renderRecord();
    jest.spyOn(app.adapters.database, "write").mockRejectedValue(new Error("disk I/O error"));
    await userEvent.press(getFavoriteButton());
    expect(await screen.findByRole("alert")).toHaveTextContent("Couldn’t update your favorites. Try again.");
    expect(getFavoriteButton()).not.toBeChecked();
  });
});

describe("deletion", () => {
  test("confirming deletes the record and returns to the Journal", async () => {
    const app = await renderRecord();
    app.adapters.dialogs.queueAnswer(true);
    await pressControl("Delete manicure");
    await waitFor(() => expect(app.getPathname()).toBe("/"));
    expect(await readRecord(app)).toBeNull();
  });

  test("cancelling keeps the record", async () => {
    const app = await renderRecord();
    app.adapters.dialogs.queueAnswer(false);
    await pressControl("Delete manicure");
    expect(await readRecord(app)).not.toBeNull();
  });

  test("a failed deletion is reported", async () => {
    const app = await renderRecord();
    jest.spyOn(app.adapters.database, "write").mockRejectedValue(new Error("disk I/O error"));
    app.adapters.dialogs.queueAnswer(true);
    await pressControl("Delete manicure");
    expect(await screen.findByRole("alert")).toHaveTextContent(/still in your journal/);
  });
});
