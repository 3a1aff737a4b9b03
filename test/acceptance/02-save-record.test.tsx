import { screen } from "@testing-library/react-native";
import { getThumbnailFileName } from "@/domain/photo";
import { enterText, pressControl } from "@/test/support/controls";
import { addLibraryPhotos, saveAndReadRecord } from "@/test/support/editor-screen";
import { renderApp } from "@/test/support/render-app";

const CARD_LABEL = "March 10, 2025, 4 stars";

async function addColor(hex) {
  await pressControl("Add a color");
  await enterText("Hex value", hex);
  await pressControl("Add color");
}

/** Saves a record with 1 photo, 2 colors and wear rating 4, and returns to the Journal. */
async function saveExampleRecord() {
  const app = await renderApp();
  await pressControl("New manicure");
  await addLibraryPhotos(app.adapters);
  await addColor("#14405C");
  await addColor("#D99A2B");
  await pressControl("Wear: 4 stars");
  const record = await saveAndReadRecord(app.adapters);
  await pressControl("Back");
  return { app, record };
}

test("the card shows the photo and 4 stars", async () => {
  const { app, record } = await saveExampleRecord();

  const card = await screen.findByRole("button", { name: CARD_LABEL });
  const thumbnailUri = app.adapters.photoStorage.getUri(getThumbnailFileName(record.photos[0].fileName));
  expect(card.queryAll((element) => element.props.source?.[0]?.uri === thumbnailUri)).toHaveLength(1);
});

test("Trends shows 1 record and 2 colors", async () => {
  await saveExampleRecord();

  await pressControl("Trends", "tab");

  expect(await screen.findByLabelText("1 Manicure")).toBeOnTheScreen();
  expect(screen.getByLabelText("2 Colors")).toBeOnTheScreen();
});

test("the record is still there after a restart", async () => {
  const { app } = await saveExampleRecord();

  await app.restart();

  expect(await screen.findByRole("button", { name: CARD_LABEL })).toBeOnTheScreen();
});
