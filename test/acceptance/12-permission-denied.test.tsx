import { screen } from "@testing-library/react-native";
import { emitAppStateChange } from "@/test/support/app-state";
import { pressButton } from "@/test/support/import-screen";
import { seedLibrary } from "@/test/support/library";
import { renderApp } from "@/test/support/render-app";
import { createTestAdapters } from "@/test/support/test-adapters";

async function openImportWithoutAccess() {
  const adapters = await createTestAdapters();
  seedLibrary(adapters, ["2023-05-06T11:00"]);
  adapters.photoLibrary.setPermission("denied");
  await renderApp({ adapters });
  await pressButton("Import from photos");
  return adapters;
}

test("denied library access shows the explanation and a button that opens Settings", async () => {
  const adapters = await openImportWithoutAccess();

  await pressButton("Open Settings");

  expect(screen.getByText(/needs to see your photos and their dates/)).toBeOnTheScreen();
  expect(adapters.openSettings).toHaveBeenCalledTimes(1);
});

test("the grid appears by itself on return from Settings", async () => {
  const adapters = await openImportWithoutAccess();

  adapters.photoLibrary.setPermission("granted");
  await emitAppStateChange("active");

  expect(await screen.findByRole("checkbox", { name: "Photo, May 6, 2023, 11:00 AM" })).toBeOnTheScreen();
});
