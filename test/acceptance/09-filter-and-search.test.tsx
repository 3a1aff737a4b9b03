import { screen, userEvent, waitFor } from "@testing-library/react-native";
import { buildRecord } from "@/test/support/builders";
import { getCardLabels } from "@/test/support/journal-screen";
import { renderApp } from "@/test/support/render-app";
import { seedRecords } from "@/test/support/seed";
import { createTestAdapters } from "@/test/support/test-adapters";

test("the Wedding chip and the search 'almond' show only almond-shaped Wedding records", async () => {
  const adapters = await createTestAdapters();
  await seedRecords(adapters, [
    buildRecord({ date: "2025-03-04", shape: "almond", tagNames: ["Wedding"] }),
    buildRecord({ date: "2025-03-03", shape: "square", tagNames: ["Wedding"] }),
    buildRecord({ date: "2025-03-02", shape: "almond", tagNames: ["Office"] }),
    buildRecord({ date: "2025-03-01", shape: "almond", tagNames: ["Office", "Wedding"] }),
  ]);
  await renderApp({ adapters });

  await userEvent.press(await screen.findByRole("checkbox", { name: "Wedding" }));
  await userEvent.type(screen.getByRole("searchbox", { name: "Search" }), "almond");

  await waitFor(() => expect(getCardLabels()).toEqual(["March 4, 2025", "March 1, 2025"]));
});
