import { defineConfig } from "@playwright/test";
import browserConfig from "../../playwright.config";

export default defineConfig({
  ...browserConfig,
  testDir: ".",
  outputDir: "../../test-results/screenshots",
  use: { ...browserConfig.use, actionTimeout: 20_000 },
});
