import { defineConfig } from "@playwright/test";
import which from "which";

const PORT = 8090;

/** The address of a preview that is already running. When unset, the tests start their own. */
const previewUrl = process.env.PREVIEW_URL;

function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    ["chromium", "chromium-browser", "google-chrome"].map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) {
    throw new Error("Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.");
  }
  return executablePath;
}

// Workers load this file again, and inherit the variable from the main process.
process.env.PREVIEW_RUN_ID ??= String(process.pid);

export default defineConfig({
  testDir: "test/browser",
  globalSetup: "./test/browser/support/compile-bundle.ts",
  // A run empties its output directory, so concurrent runs against one preview need one each.
  outputDir: `test-results/${previewUrl ? `run-${process.env.PREVIEW_RUN_ID}` : "default"}`,
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: previewUrl ? 1 : "50%",
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: "list",
  use: {
    baseURL: previewUrl ?? `http://localhost:${PORT}`,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: "en-US",
    screenshot: "only-on-failure",
    launchOptions: {
      executablePath: findChromium(),
      args: [
        "--disable-gpu",
        "--disable-quic",
        "--no-first-run",
        "--disable-background-networking",
        "--disable-component-update",
        "--disable-sync",
      ],
    },
  },
  webServer: previewUrl
    ? undefined
    : {
        // Development mode: --no-dev serves no CSS, and expo serve answers 404 on every route but the root.
        command: `expo start dev --port ${PORT}`,
        port: PORT,
        // CI turns off file watching.
        env: { CI: "1", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
        timeout: 120_000,
      },
});
