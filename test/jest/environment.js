const initializeCanvasKit = require("canvaskit-wasm/bin/full/canvaskit");
const ExpoEnvironment = require(require("jest-expo/jest-preset").testEnvironment);

const canvasKitPromise = initializeCanvasKit();

/** Provides the `CanvasKit` global that Skia's Jest mock reads, with one WebAssembly instance per worker. */
module.exports = class CanvasKitEnvironment extends ExpoEnvironment {
  constructor(config, context) {
    super(config, context);
    this.customExportConditions = config.projectConfig.testEnvironmentOptions.customExportConditions;
  }

  async setup() {
    await super.setup();
    this.global.CanvasKit = await canvasKitPromise;
  }
};
