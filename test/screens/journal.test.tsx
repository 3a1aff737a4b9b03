import { act, screen, userEvent, waitFor } from "@testing-library/react-native";
import { deleteRecord } from "@/services/delete-record";
import { emitAppStateChange } from "@/test/support/app-state";
import { buildRecord } from "@/test/support/builders";
import { pressControl } from "@/test/support/controls";
import { getCardLabels } from "@/test/support/journal-screen";
import { advanceTimers, renderApp } from "@/test/support/render-app";
import { seedRecords } from "@/test/support/seed";
import { createTestAdapters } from "@/test/support/test-adapters";

async function renderJournal(fieldSets, adapterOverrides) {
  const adapters = await createTestAdapters(adapterOverrides);
  await seedRecords(
    adapters,
    fieldSets.map((fields) => buildRecord(fields)),
  );
  const app = await renderApp({ adapters });
  await waitFor(() => expect(getCardLabels()).not.toEqual([]));
  return app;
}

const pressChip = (name) => pressControl(name, "checkbox");
const typeSearch = (text) => userEvent.type(screen.getByRole("searchbox", { name: "Search" }), text);
const expectCards = (labels) => waitFor(() => expect(getCardLabels()).toEqual(labels));
const queryWearingNow = () => screen.queryByRole("button", { name: /^Wearing now/ });

describe("grid", () => {
  test("a card names its date, salon, wear rating and favorite mark", async () => {
    await renderJournal([{ salonName: "Studio Iris", wearRating: 4, favorite: true }]);
    expect(getCardLabels()).toEqual(["March 1, 2025, Studio Iris, 4 stars, favorite"]);
  });

  test("cards are grouped by year, newest first", async () => {
    await renderJournal([{ date: "2024-12-31" }, { date: "2025-01-01" }, { date: "2025-02-01" }]);
    const headings = screen.getAllByRole("heading", { name: /^\d{4}$/ });
    expect(headings.map((heading) => heading.props.children)).toEqual(["2025", "2024"]);
  });

  test("a card opens its record", async () => {
    const app = await renderJournal([{ id: "record" }]);
    await userEvent.press(screen.getByRole("button", { name: "March 1, 2025" }));
    expect(app.getPathname()).toBe("/record/record");
  });

  test("the header's buttons stay mounted when the records arrive, so a press is not lost", async () => {
    const adapters = await createTestAdapters();
    await renderApp({ adapters });
    const settingsButton = await screen.findByRole("button", { name: "Settings" });

    await act(() => seedRecords(adapters, [buildRecord()]));
    await expectCards(["March 1, 2025"]);

    expect(settingsButton).toBeOnTheScreen();
  });

  test("a failed load offers Retry", async () => {
    const adapters = await createTestAdapters();
    await seedRecords(adapters, [buildRecord()]);
    const readSpy = jest.spyOn(adapters.database, "read").mockRejectedValue(new Error("disk I/O error"));
    await renderApp({ adapters });
    const retryButton = await screen.findByRole("button", { name: "Retry" });
    readSpy.mockRestore();
    await userEvent.press(retryButton);
    await expectCards(["March 1, 2025"]);
  });

  test("the Rate badge appears once the reminder time has passed", async () => {
    const { adapters } = await renderJournal([
      { imported: true, ratingReminderAt: new Date(2025, 2, 11).toISOString() },
    ]);
    expect(screen.queryByRole("button", { name: "Rate March 1, 2025" })).toBeNull();
    adapters.clock.setCurrentTime(new Date(2025, 2, 12));
    await emitAppStateChange("active");
    expect(await screen.findByRole("button", { name: "Rate March 1, 2025" })).toBeOnTheScreen();
  });
});

describe("filters", () => {
  test("Favorites shows only favorites", async () => {
    await renderJournal([{ favorite: true }, { date: "2025-03-02" }]);
    await pressChip("Favorites");
    await expectCards(["March 1, 2025, favorite"]);
  });

  test("seasons follow the hemisphere of the device region", async () => {
    const locale = { languageTag: "en-AU", regionCode: "AU", currencyCode: "AUD", decimalSeparator: "." };
    await renderJournal([{ date: "2024-12-15" }, { date: "2024-07-15" }], { locale });
    await pressChip("Summer");
    await expectCards(["December 15, 2024"]);
  });

  test("Clear brings the records back after a search without matches", async () => {
    await renderJournal([{}]);
    await typeSearch("zzz");
    await userEvent.press(await screen.findByRole("button", { name: "Clear search and filters" }));
    await expectCards(["March 1, 2025"]);
  });

  test("a selected tag stops filtering when its last record is deleted", async () => {
    const { adapters } = await renderJournal([{ id: "tagged", date: "2025-03-02", tagNames: ["Wedding"] }, {}]);
    await pressChip("Wedding");
    await act(() => deleteRecord(adapters, "tagged"));
    await expectCards(["March 1, 2025"]);
  });
});

describe("Wearing now", () => {
  test("shows the days worn and the suggested next visit", async () => {
    await renderJournal([{ date: "2025-01-01" }, { date: "2025-01-29" }, { date: "2025-02-26" }]);
    expect(queryWearingNow()).toHaveAccessibleName("Wearing now, Day 12, Next visit around Mar 26");
  });

  test("opens Salon View in one tap", async () => {
    const app = await renderJournal([{}]);
    await userEvent.press(screen.getByRole("button", { name: "Show at salon" }));
    expect(app.getPathname()).toBe("/salon-view");
  });

  test("disappears when the newest record becomes 60 days old", async () => {
    const { adapters } = await renderJournal([{ date: "2025-01-10" }]);
    expect(queryWearingNow()).toHaveAccessibleName(/Day 59/);
    adapters.clock.setCurrentTime(new Date(2025, 2, 11));
    await advanceTimers(60_000);
    expect(queryWearingNow()).toBeNull();
  });

  test("is hidden while searching", async () => {
    await renderJournal([{ notes: "chrome" }]);
    await typeSearch("c");
    expect(queryWearingNow()).toBeNull();
  });

  test("is hidden while filtering", async () => {
    await renderJournal([{}]);
    await pressChip("Spring");
    expect(queryWearingNow()).toBeNull();
  });
});
