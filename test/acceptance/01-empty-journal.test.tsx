import { screen, userEvent } from "@testing-library/react-native";
import { renderApp } from "@/test/support/render-app";

test("a fresh install shows the empty state with Add and Import", async () => {
  await renderApp();

  expect(await screen.findByRole("heading", { name: "No manicures yet" })).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Add a manicure" })).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Import from photos" })).toBeOnTheScreen();
});

test.each([
  ["Add a manicure", "/editor"],
  ["Import from photos", "/import"],
  ["Restore from a backup", "/settings/backup"],
])("the %j button opens %s", async (name, expectedPathname) => {
  const app = await renderApp();

  await userEvent.press(await screen.findByRole("button", { name }));

  expect(app.getPathname()).toBe(expectedPathname);
});
