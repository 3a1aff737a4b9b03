import { screen } from "@testing-library/react-native";
import { upsertIdea } from "@/db/ideas";
import { NAIL_POSITIONS } from "@/domain/nail";
import { buildColor, buildIdea, buildPhoto, buildRecord } from "@/test/support/builders";
import { renderApp } from "@/test/support/render-app";
import { seedRecords } from "@/test/support/seed";
import { createTestAdapters } from "@/test/support/test-adapters";

async function renderSalonView(fields) {
  const adapters = await createTestAdapters();
  await seedRecords(adapters, [buildRecord({ id: "record", ...fields })]);
  await renderApp({ adapters, initialUrl: "/salon-view?recordId=record" });
}

test("shows the type, shape, length and technique", async () => {
  await renderSalonView({ type: "gel", shape: "almond", length: "medium", technique: "Marble" });
  expect(await screen.findByText("Gel · Almond · Medium")).toBeOnTheScreen();
  expect(screen.getByText("Marble")).toBeOnTheScreen();
});

test("keeps the price, salon and notes private", async () => {
  await renderSalonView({ type: "gel", price: 6800, salonName: "Studio Iris", notes: "Rushed" });
  await screen.findByText("Gel");
  expect(screen.queryByText(/68|Studio Iris|Rushed/)).toBeNull();
});

test("a color without a code shows its hex value and color family", async () => {
  await renderSalonView({ photos: [], colors: [buildColor({ hex: "#14405C" })] });
  expect(await screen.findByLabelText("#14405C, Blue")).toBeOnTheScreen();
});

test("shows all of 20 colors", async () => {
  await renderSalonView({ colors: Array.from({ length: 20 }, (_, index) => buildColor({ code: `N-${index}` })) });
  expect(await screen.findAllByText(/^N-\d+$/)).toHaveLength(20);
});

test("two codes with the same shade each name their nails", async () => {
  const colors = ["Milk 01", "Milk 02"].map((code) => buildColor({ id: code, code, hex: "#F0E6DD" }));
  const nails = NAIL_POSITIONS.map((position) => ({
    ...position,
    colorId: position.finger === "ring" ? "Milk 02" : "Milk 01",
    note: "",
  }));
  await renderSalonView({ colors, nails });
  expect(await screen.findByLabelText("Milk 01, All except ring fingers")).toBeOnTheScreen();
  expect(screen.getByLabelText("Milk 02, Ring fingers")).toBeOnTheScreen();
});

test("shows ten long notes in full", async () => {
  const nails = NAIL_POSITIONS.map((position, index) => ({ ...position, colorId: null, note: `${index}`.repeat(120) }));
  await renderSalonView({ nails });
  expect(await screen.findAllByText(/^\d{120}$/)).toHaveLength(10);
});

test("an idea shows its photos, title and notes", async () => {
  const adapters = await createTestAdapters();
  const idea = buildIdea({ id: "idea", title: "Rose chrome", notes: "Keep it short", photos: [buildPhoto()] });
  await adapters.database.write((transaction) => upsertIdea(transaction, idea));
  await renderApp({ adapters, initialUrl: "/salon-view?ideaId=idea" });
  expect(await screen.findByRole("heading", { name: "Rose chrome" })).toBeOnTheScreen();
  expect(screen.getByText("Keep it short")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: /photo, 1 of 1/ })).toBeOnTheScreen();
});

test.each([
  ["recordId", "This manicure was deleted"],
  ["ideaId", "This idea was deleted"],
])("an unknown %s shows %j", async (parameterName, expectedTitle) => {
  await renderApp({ initialUrl: `/salon-view?${parameterName}=deleted` });
  expect(await screen.findByRole("heading", { name: expectedTitle })).toBeOnTheScreen();
});
