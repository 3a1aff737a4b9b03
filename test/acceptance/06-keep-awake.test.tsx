import { act, screen } from "@testing-library/react-native";
import { millisecondsInMinute } from "date-fns/constants";
import { router } from "expo-router";
import { emitAppStateChange } from "@/test/support/app-state";
import { buildRecord } from "@/test/support/builders";
import { pressControl } from "@/test/support/controls";
import { advanceTimers, renderApp } from "@/test/support/render-app";
import { seedRecords } from "@/test/support/seed";
import { createTestAdapters } from "@/test/support/test-adapters";

/** Follows ExpoKeepAwakeManager.kt: only the first tag sets the window flag, and only the last one clears it. */
const mockDevice = { tags: new Set(), isScreenKeptOn: false };

jest.mock("expo-keep-awake", () => ({
  async activateKeepAwakeAsync(tag) {
    mockDevice.isScreenKeptOn ||= mockDevice.tags.size === 0;
    mockDevice.tags.add(tag);
  },
  async deactivateKeepAwake(tag) {
    if (mockDevice.tags.delete(tag) && mockDevice.tags.size === 0) {
      mockDevice.isScreenKeptOn = false;
    }
  },
}));

async function openSalonView() {
  const adapters = await createTestAdapters();
  await seedRecords(adapters, [buildRecord({ id: "record" })]);
  await renderApp({ adapters, initialUrl: "/record/record" });
  await pressControl("Salon View");
  await screen.findByRole("button", { name: "Close" });
}

test("the screen stays on while Salon View is idle past the auto-lock time", async () => {
  await openSalonView();
  await advanceTimers(6 * millisecondsInMinute);
  expect(mockDevice.isScreenKeptOn).toBe(true);
});

test("auto-lock resumes after Close, also after a return from the background", async () => {
  await openSalonView();
  await pressControl("Close");
  await emitAppStateChange("background");
  await emitAppStateChange("active");
  expect(mockDevice.isScreenKeptOn).toBe(false);
});

test("the screen stays on after a return from the background to a new window", async () => {
  await openSalonView();
  await emitAppStateChange("background");
  mockDevice.isScreenKeptOn = false;
  await emitAppStateChange("active");
  expect(mockDevice.isScreenKeptOn).toBe(true);
});

test("auto-lock resumes while another screen covers Salon View", async () => {
  await openSalonView();
  await act(() => router.push("/nails"));
  expect(mockDevice.isScreenKeptOn).toBe(false);
});

test("the screen stays on while a photo of Salon View is open", async () => {
  await openSalonView();
  await pressControl(/^Finished photo/);
  await screen.findByRole("button", { name: "Close photo" });
  expect(mockDevice.isScreenKeptOn).toBe(true);
});
