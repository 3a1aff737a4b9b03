const initializeCanvasKit = require("canvaskit-wasm/bin/full/canvaskit");
const ExpoEnvironment = require(require("jest-expo/jest-preset").testEnvironment);

const canvasKitPromise = initializeCanvasKit();

const initialTimeZone = process.env.TZ ?? Intl.DateTimeFormat().resolvedOptions().timeZone;

/** A test file gets a copy of `process.env`, so only the environment can change the time zone of the process. */
function setProcessTimeZone(timeZone = initialTimeZone) {
  process.env.TZ = timeZone;
}

/** Provides `setProcessTimeZone`, and the `CanvasKit` global that Skia's Jest mock reads (one instance per worker). */
module.exports = class TestEnvironment extends ExpoEnvironment {
  constructor(config, context) {
    super(config, context);
    this.customExportConditions = config.projectConfig.testEnvironmentOptions.customExportConditions;
  }

  async setup() {
    await super.setup();
    this.global.CanvasKit = await canvasKitPromise;
    this.global.setProcessTimeZone = setProcessTimeZone;
  }
};
