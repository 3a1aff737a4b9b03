import { screen } from "@testing-library/react-native";
import { buildRecord } from "@/test/support/builders";
import { renderApp } from "@/test/support/render-app";
import { seedRecords } from "@/test/support/seed";
import { createTestAdapters } from "@/test/support/test-adapters";

test("records on Jan 1, Jan 29 and Feb 26 suggest a visit on Mar 26", async () => {
  const adapters = await createTestAdapters();
  const records = ["2025-01-01", "2025-01-29", "2025-02-26"].map((date) => buildRecord({ date }));
  await seedRecords(adapters, records);

  await renderApp({ adapters, initialUrl: "/trends" });

  expect(await screen.findByRole("group", { name: /^Suggested next visit, Wednesday, Mar 26,/ })).toBeOnTheScreen();
});
