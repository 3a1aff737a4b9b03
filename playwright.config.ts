import { defineConfig } from "@playwright/test";
import which from "which";

const PORT = 8090;

const DISABLED_FEATURES = [
  // Each browser context would render the address bar's popups, which costs a second of CPU time per test.
  "WebUIOmniboxPopup",
  "WebUIOmniboxAimPopup",
  // The flag replaces Playwright's own list, so its entries that affect requests and navigation are repeated.
  "AimEnabled",
  "HttpsUpgrades",
  "MediaRouter",
  "NetworkTimeServiceQuerying",
  "OptimizationHints",
  "PaintHolding",
];

/** The address of a preview that is already running. When unset, the tests export and serve their own. */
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

/** Returns the zone in which the local hour is now 12, so that the preview's running clock never crosses midnight. */
function getNoonTimeZone(): string {
  const hoursBehindUtc = new Date().getUTCHours() - 12;
  return `Etc/GMT${hoursBehindUtc < 0 ? "" : "+"}${hoursBehindUtc}`;
}

// Workers load this file again, and inherit the variable from the main process.
process.env.PREVIEW_RUN_ID ??= String(process.pid);

export default defineConfig({
  testDir: "test/browser",
  // A run empties its output directory, so concurrent runs against one preview need one each.
  outputDir: `test-results/${previewUrl ? `run-${process.env.PREVIEW_RUN_ID}` : "default"}`,
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: previewUrl ? 1 : 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: "list",
  use: {
    baseURL: previewUrl ?? `http://localhost:${PORT}`,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: "en-US",
    timezoneId: getNoonTimeZone(),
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
        `--disable-features=${DISABLED_FEATURES.join(",")}`,
      ],
    },
  },
  webServer: previewUrl
    ? undefined
    : {
        command: `npm run preview -- --port ${PORT}`,
        cwd: __dirname,
        port: PORT,
        env: { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
        timeout: 600_000,
      },
});
