import { act, screen, userEvent } from "@testing-library/react-native";
import { updateSettings } from "@/hooks/use-settings";
import { emitAppStateChange } from "@/test/support/app-state";
import { buildColor, buildRecord } from "@/test/support/builders";
import { pressControl } from "@/test/support/controls";
import { advanceTimers, renderApp } from "@/test/support/render-app";
import { seedRecords } from "@/test/support/seed";
import { createTestAdapters } from "@/test/support/test-adapters";

/** These visits suggest March 10, the test clock's date. */
const VISITS_DUE_TODAY = [{ date: "2025-02-08" }, { date: "2025-02-18" }, { date: "2025-02-28" }];

async function renderTrends(records, initialUrl = "/trends") {
  const adapters = await createTestAdapters();
  await seedRecords(adapters, records.map(buildRecord));
  const app = await renderApp({ adapters, initialUrl });
  await advanceTimers();
  return app;
}

function getButtonLabels(name) {
  return screen.getAllByRole("button", { name }).map((button) => button.props.accessibilityLabel);
}

describe("states", () => {
  test("an empty journal offers to add a manicure", async () => {
    const app = await renderTrends([]);
    await screen.findByRole("heading", { name: "No trends yet" });
    await pressControl("Add a manicure");
    expect(app.getPathname()).toBe("/editor");
  });

  test("each card without data says what to add", async () => {
    await renderTrends([{}]);
    const hints = [
      /^Add manicures from 3/,
      /^Add a color/,
      /rate its wear/,
      /^Add a salon/,
      /^Rate the wear/,
      /^Add a price/,
    ];
    for (const hint of hints) {
      expect(screen.getByText(hint)).toBeOnTheScreen();
    }
  });

  test("a pending load shows a skeleton", async () => {
    const adapters = await createTestAdapters();
    jest.spyOn(adapters.database, "read").mockReturnValue(new Promise(() => {}));
    await renderApp({ adapters, initialUrl: "/trends" });
    expect(screen.getByRole("progressbar", { name: "Loading" })).toBeOnTheScreen();
  });

  test("Retry shows the figures after a failed load", async () => {
    const adapters = await createTestAdapters();
    await seedRecords(adapters, [buildRecord()]);
    const readSpy = jest.spyOn(adapters.database, "read").mockRejectedValue(new Error("disk I/O error"));
    await renderApp({ adapters, initialUrl: "/trends" });
    await screen.findByRole("button", { name: "Retry" });
    readSpy.mockRestore();
    await pressControl("Retry");
    expect(await screen.findByRole("group", { name: "1 Manicure" })).toBeOnTheScreen();
  });

  test("the tiles follow a new record", async () => {
    const { adapters } = await renderTrends([{}]);
    await act(() => seedRecords(adapters, [buildRecord({ salonName: "Iris", colors: [buildColor()] })]));
    expect(await screen.findByRole("group", { name: "2 Manicures" })).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "1 Color" })).toBeOnTheScreen();
    expect(screen.getByRole("group", { name: "1 Salon" })).toBeOnTheScreen();
  });
});

describe("suggested next visit", () => {
  test("two distinct days need one more visit", async () => {
    await renderTrends([{ date: "2025-01-01" }, { date: "2025-01-01" }, { date: "2025-01-29" }]);
    expect(screen.getByText("1 more visit to go")).toBeOnTheScreen();
  });

  test("a visit due today becomes 1 day ago at midnight", async () => {
    const { adapters } = await renderTrends(VISITS_DUE_TODAY);
    expect(screen.getByText("Due today · you go about every 10 days")).toBeOnTheScreen();
    adapters.clock.setCurrentTime(new Date(2025, 2, 11));
    await advanceTimers(60_000);
    expect(screen.getByText("1 day ago · you go about every 10 days")).toBeOnTheScreen();
  });

  test("a date long past shows its year", async () => {
    await renderTrends([{ date: "2023-05-01" }, { date: "2023-05-11" }, { date: "2023-05-21" }]);
    expect(screen.getByRole("group", { name: /May 31, 2023, 649 days ago/ })).toBeOnTheScreen();
  });
});

describe("color strip", () => {
  test("screen readers get each month's colors in hue order", async () => {
    await renderTrends([{ colors: [buildColor({ hex: "#1B2A55" }), buildColor({ hex: "#C8102E" })] }]);
    expect(screen.getByRole("img", { name: "March 2025, 2 colors: red, blue" })).toBeOnTheScreen();
    expect(screen.getByRole("img", { name: "April 2024, no colors" })).toBeOnTheScreen();
  });

  test("a month with 200 colors names each color family once", async () => {
    const colors = Array.from({ length: 200 }, (_, index) =>
      buildColor({ hex: `#0010${(56 + index).toString(16).toUpperCase()}` }),
    );
    await renderTrends(
      Array.from({ length: 10 }, (_, index) => ({ colors: colors.slice(20 * index, 20 * index + 20) })),
    );
    expect(screen.getByRole("img", { name: "March 2025, 200 colors: blue" })).toBeOnTheScreen();
  });
});

describe("top 3", () => {
  const RATED_RECORDS = [
    { id: "older", date: "2025-03-01", wearRating: 5, designRating: 2 },
    { id: "newer", date: "2025-03-02", wearRating: 3, designRating: 4 },
  ];

  test("the switch changes the rating that ranks the records", async () => {
    await renderTrends(RATED_RECORDS);
    await userEvent.press(screen.getByRole("radio", { name: "Design" }));
    expect(getButtonLabels(/^Number/)).toEqual([
      "Number 1, March 2, 2025, 4 stars",
      "Number 2, March 1, 2025, 2 stars",
    ]);
  });

  test("without wear ratings, the switch starts on a rating that has records", async () => {
    await renderTrends([{ designRating: 4 }]);
    expect(screen.getByRole("radio", { name: "Design" })).toBeChecked();
  });

  test("a photo opens its record", async () => {
    const app = await renderTrends(RATED_RECORDS);
    await pressControl(/^Number 1/);
    expect(app.getPathname()).toBe("/record/older");
  });
});

describe("salons", () => {
  test.each(["Iris, 1 visit", "Iris, wear 4.0 from 1 rating"])("'%s' shows only that salon's records", async (name) => {
    await renderTrends([
      { date: "2025-03-01", salonName: "Iris", wearRating: 4 },
      { date: "2025-03-02", salonName: "Lune" },
    ]);
    await pressControl(name);
    await screen.findByRole("heading", { name: "Iris" });
    await advanceTimers();
    expect(getButtonLabels(/^March \d, 2025/)).toEqual(["March 1, 2025, Iris, 4 stars"]);
  });

  test("Show more lists every rated salon", async () => {
    await renderTrends(["A", "B", "C", "D", "E"].map((salonName) => ({ salonName, wearRating: 4 })));
    expect(getButtonLabels(/wear 4.0/)).toHaveLength(4);
    await pressControl("Show more, Salons by wear rating");
    expect(getButtonLabels(/wear 4.0/)).toHaveLength(5);
  });

  test("a deleted salon's screen says that it has no manicures", async () => {
    await renderTrends([], "/salon/deleted");
    expect(screen.getByRole("heading", { name: "No manicures here" })).toBeOnTheScreen();
  });
});

describe("spending", () => {
  const PRICED_RECORDS = [
    { date: "2024-04-30", price: 4550 },
    { date: "2025-03-01", price: 7450 },
    { date: "2025-03-02", price: 3000, currency: "EUR" },
  ];

  test("the monthly average starts at the first priced month", async () => {
    await renderTrends([{ date: "2025-02-10", price: 9000 }]);
    expect(screen.getByText("Last 12 months · $45 a month")).toBeOnTheScreen();
  });

  test("the total covers the default currency, and other currencies are counted", async () => {
    await renderTrends(PRICED_RECORDS);
    expect(screen.getByText("$120")).toBeOnTheScreen();
    expect(screen.getByText("Last 12 months · $10 a month")).toBeOnTheScreen();
    expect(screen.getByText("1 record in other currencies")).toBeOnTheScreen();
  });

  test("a tap on a bar shows its amount", async () => {
    await renderTrends(PRICED_RECORDS);
    expect(screen.queryByText("$45.50")).toBeNull();
    await pressControl("April 2024, $45.50");
    expect(screen.getByText("$45.50")).toBeOnTheScreen();
  });

  test("Next month selects the bar after the selected one", async () => {
    await renderTrends(PRICED_RECORDS);
    await pressControl("April 2024, $45.50");
    await pressControl("Next month");
    expect(screen.getByRole("button", { name: "May 2024, $0" })).toBeSelected();
  });

  test("Previous month is disabled at the first bar", async () => {
    await renderTrends(PRICED_RECORDS);
    await pressControl("April 2024, $45.50");
    expect(screen.getByRole("button", { name: "Previous month" })).toBeDisabled();
  });

  test("the total follows the default currency", async () => {
    await renderTrends(PRICED_RECORDS);
    await act(() => updateSettings({ defaultCurrency: "EUR" }));
    expect(await screen.findByRole("button", { name: "March 2025, €30" })).toBeOnTheScreen();
  });

  test("the window moves when the app returns in a new month", async () => {
    const { adapters } = await renderTrends(PRICED_RECORDS);
    adapters.clock.setCurrentTime(new Date(2025, 3, 1));
    await emitAppStateChange("active");
    expect(await screen.findByRole("button", { name: "April 2025, $0" })).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: /^April 2024/ })).toBeNull();
  });
});
