import { fireEvent, screen, userEvent } from "@testing-library/react-native";
import { upsertIdea } from "@/db/ideas";
import { buildColor, buildIdea, buildPhoto, buildRecord } from "@/test/support/builders";
import { pressControl } from "@/test/support/controls";
import { getCardLabels } from "@/test/support/journal-screen";
import { encodeJpeg } from "@/test/support/jpeg-fixtures";
import { advanceTimers, renderApp } from "@/test/support/render-app";
import { layOutViewport, tapSamplerPhoto } from "@/test/support/sampler";
import { seedRecords } from "@/test/support/seed";
import { createTestAdapters } from "@/test/support/test-adapters";

const CHERRY = { brand: "Éclat", code: "Cherry", hex: "#C8102E" };
const GARNET = { brand: "Éclat", code: "Garnet", hex: "#B01030" };
const NAVY = { brand: "Mochi", code: "Navy", hex: "#1B2A55" };
const RECORDS = [
  { date: "2025-03-04", wearRating: 2, colors: [NAVY] },
  { date: "2025-03-03", wearRating: 5, colors: [GARNET] },
  { date: "2025-03-02", wearRating: 4, colors: [NAVY, CHERRY] },
];

async function renderRoute(initialUrl, records = RECORDS, prepareAdapters = async () => {}) {
  const adapters = await createTestAdapters();
  await seedRecords(
    adapters,
    records.map((record) => buildRecord({ ...record, colors: record.colors.map(buildColor) })),
  );
  await prepareAdapters(adapters);
  const app = await renderApp({ adapters, initialUrl });
  await advanceTimers();
  return app;
}

/** Returns the names of the rated polishes on screen, in order. */
function getPolishNames() {
  return screen
    .queryAllByRole("button", { name: /, wear \d/ })
    .map((row) => row.props.accessibilityLabel.split(",")[0]);
}

describe("My polishes", () => {
  test("the Colors tile opens the list, with each polish's use and wear", async () => {
    await renderRoute("/trends");
    await pressControl("3 Colors");
    const name = "Navy, Mochi, 2 times, last Mar 4, 2025, wear 3.0 from 2 ratings";
    expect(screen.getByRole("button", { name })).toBeOnTheScreen();
  });

  test("a search narrows the list", async () => {
    await renderRoute("/polishes");
    await userEvent.type(screen.getByRole("searchbox", { name: "Search polishes" }), "mochi");
    expect(getPolishNames()).toEqual(["Navy"]);
  });

  test("a search without matches offers to show all polishes", async () => {
    await renderRoute("/polishes");
    await userEvent.type(screen.getByRole("searchbox", { name: "Search polishes" }), "zz");
    await pressControl("Show all polishes");
    expect(getPolishNames()).toHaveLength(3);
  });

  test("a journal without colors says how to add one", async () => {
    await renderRoute("/polishes", []);
    expect(screen.getByRole("heading", { name: "No polishes yet" })).toBeOnTheScreen();
  });
});

describe("a polish", () => {
  test("shows only its records", async () => {
    await renderRoute("/polishes");
    await pressControl(/^Navy/);
    expect(getCardLabels()).toEqual(["March 4, 2025, 2 stars", "March 2, 2025, 4 stars"]);
  });

  test("shows the wear of the records that it shares with another polish", async () => {
    await renderRoute("/polishes");
    await pressControl(/^Cherry/);
    expect(
      screen.getByRole("button", { name: "Navy, Mochi, Together once, wear 4.0 from 1 rating" }),
    ).toBeOnTheScreen();
  });

  test("opens once on a double tap", async () => {
    const app = await renderRoute("/polishes");
    const row = screen.getByRole("button", { name: /^Navy/ });
    await fireEvent.press(row);
    await fireEvent.press(row);
    await advanceTimers();
    await pressControl("Back");
    expect(app.getPathname()).toBe("/polishes");
  });

  test("Back pops one screen at a time when a polish is in the stack twice", async () => {
    await renderRoute("/polishes");
    await pressControl(/^Cherry/);
    await pressControl(/^Navy, Mochi, Together/);
    await pressControl(/^Cherry, Éclat, Together/);
    await pressControl("Back");
    await pressControl("Back");
    expect(screen.getByRole("button", { name: /^Navy, Mochi, Together/ })).toBeOnTheScreen();
  });

  test("without companions, says to add base and top coats", async () => {
    await renderRoute("/polishes");
    await pressControl(/^Garnet/);
    expect(screen.getByText(/^Add your base and top coats/)).toBeOnTheScreen();
  });

  test.each(["", "Mix 50%50", "R&B #2 + 美甲?", "1/2 ../x", "(new) [2]"])(
    "opens when its code is '%s'",
    async (code) => {
      await renderRoute("/polishes", [{ wearRating: 4, colors: [{ code }] }]);
      await pressControl(/, wear 4/);
      expect(screen.getByRole("group", { name: "1 Time worn" })).toBeOnTheScreen();
    },
  );

  test("that no record uses says so", async () => {
    await renderRoute("/polish/unknown");
    expect(screen.getByRole("heading", { name: "Polish not in use" })).toBeOnTheScreen();
  });

  test("finds similar shades", async () => {
    await renderRoute("/polishes");
    await pressControl(/^Garnet/);
    await pressControl("Find similar");
    expect(getPolishNames()).toEqual(["Garnet", "Cherry"]);
  });
});

describe("find by color", () => {
  test("a chosen shade lists the closest polishes and manicures, without far ones", async () => {
    await renderRoute("/find-by-color");
    await pressControl("Classic red", "radio");
    await pressControl("Show matches");
    expect(getPolishNames()).toEqual(["Cherry", "Garnet"]);
    expect(getCardLabels()).toEqual(["March 2, 2025, 4 stars", "March 3, 2025, 5 stars"]);
  });

  test("an incomplete hex value gets a message and stays in the field", async () => {
    await renderRoute("/find-by-color");
    await userEvent.type(screen.getByLabelText("Hex value"), "#C8");
    await pressControl("Show matches");
    expect(screen.getByText(/^Choose a shade, or type/)).toBeOnTheScreen();
    expect(screen.getByLabelText("Hex value")).toHaveDisplayValue("#C8");
  });

  test("an invalid hex parameter opens the picker", async () => {
    await renderRoute("/find-by-color?hex=red");
    expect(screen.getByRole("button", { name: "Show matches" })).toBeOnTheScreen();
  });

  test("a shade without matches says so", async () => {
    await renderRoute("/find-by-color?hex=00FF00");
    expect(screen.getByRole("heading", { name: "A new shade for you" })).toBeOnTheScreen();
  });

  test("Change shade returns to the picker with the current shade", async () => {
    await renderRoute("/find-by-color?hex=c8102e");
    await pressControl("Change shade");
    expect(screen.getByRole("radio", { name: "Classic red" })).toBeChecked();
  });

  test("a shade sampled from a wishlist photo lists its matches", async () => {
    const photo = buildPhoto({ width: 30, height: 40 });
    await renderRoute("/find-by-color", RECORDS, async ({ database, photoStorage }) => {
      await photoStorage.writeFile(
        photo.fileName,
        encodeJpeg(photo, () => NAVY.hex),
      );
      await database.write((transaction) => upsertIdea(transaction, buildIdea({ title: "Midnight", photos: [photo] })));
    });
    await pressControl("Pick a shade from Midnight, photo 1");
    await layOutViewport();
    await tapSamplerPhoto({ x: 150, y: 200 });
    await pressControl("Find this shade");
    expect(getPolishNames()).toEqual(["Navy"]);
  });
});

test.each(["/polishes", "/polish/unknown", "/find-by-color?hex=C8102E", "/salon/unknown"])(
  "a failed load of %s offers Retry",
  async (url) => {
    await renderRoute(url, [], async ({ database }) => {
      jest.spyOn(database, "read").mockRejectedValue(new Error("disk I/O error"));
    });
    expect(screen.getByRole("button", { name: "Retry" })).toBeOnTheScreen();
  },
);
