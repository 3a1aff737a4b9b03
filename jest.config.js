const androidPreset = require("jest-expo/android/jest-preset");
const iosPreset = require("jest-expo/ios/jest-preset");

/** Tests of code that imports no React Native module. They run once, in the `node` project. */
const NODE_TEST_PATTERN = "<rootDir>/(bench|db|dev|domain|services|test/config|test/database)/.*\\.test\\.ts$";
/** The acceptance checks and the tests of code that differs by platform. The other screen tests run as iOS only. */
const ANDROID_TEST_PATTERNS = [
  "<rootDir>/(adapters|components|test/acceptance)/**/*.test.ts?(x)",
  "<rootDir>/test/screens/(app|navigation|phone-entry-point).test.tsx",
];
const SOURCE_PATTERN = "\\.[jt]sx?$";
const COMPONENT_PATTERN = "^(?!.*/node_modules/).*/(app|components|hooks)/.*\\.tsx?$";
const ES_MODULE_PACKAGES = "@shopify|uniwind|lodash-es|culori";

const sharedConfig = {
  testEnvironment: "<rootDir>/test/jest/environment.js",
  modulePathIgnorePatterns: ["<rootDir>/(dist|ios|android|dev/dist)/"],
  restoreMocks: true,
  transformIgnorePatterns: iosPreset.transformIgnorePatterns.map((pattern) =>
    pattern.replace("(?!(", `(?!(${ES_MODULE_PACKAGES}|`),
  ),
};

/** Targets Hermes, as Metro does. The default target rewrites more syntax, which is slower to compile and to run. */
function createBabelTransform(preset, callerOptions = {}) {
  const [babelJest, options] = preset.transform[SOURCE_PATTERN];
  return [babelJest, { ...options, caller: { ...options.caller, engine: "hermes", ...callerOptions } }];
}

/** Extends a jest-expo preset, without its options that Jest accepts only at the top level. */
function createNativeProject(displayName, { watchPlugins, passWithNoTests, maxWorkers, ...preset }, testMatch) {
  return {
    ...preset,
    ...sharedConfig,
    displayName,
    testEnvironmentOptions: { customExportConditions: ["react-native", "require"] },
    testMatch,
    testPathIgnorePatterns: ["/node_modules/", NODE_TEST_PATTERN],
    resolver: "react-native-reanimated/jest/resolver.js",
    moduleNameMapper: { "\\.css$": "<rootDir>/test/jest/stylesheet.js", ...preset.moduleNameMapper },
    transform: {
      // As in Metro, React Compiler processes the app's components and hooks, and no library.
      [COMPONENT_PATTERN]: createBabelTransform(preset, { supportsReactCompiler: true }),
      ...preset.transform,
      [SOURCE_PATTERN]: createBabelTransform(preset),
    },
    setupFiles: [
      ...preset.setupFiles,
      "react-native-gesture-handler/jestSetup.js",
      "@shopify/flash-list/jestSetup.js",
      "@shopify/react-native-skia/jestSetup.js",
    ],
    setupFilesAfterEnv: ["<rootDir>/test/jest/setup.ts", "<rootDir>/test/jest/setup-native.ts"],
  };
}

/** @type {import("jest").Config} */
module.exports = {
  // The first render of a test file compiles the routes when the transform cache is empty. The cache key covers
  // this config and the --silent and --verbose flags, so a change to any of them costs a minute on the next run.
  testTimeout: 300_000,
  // The default leaves one core idle, which is half of a two-core machine.
  maxWorkers: "100%",
  // A worker ends with a heap of about 1.5 GB, and freeing it can exceed the default of 500 ms on a busy machine.
  workerGracefulExitTimeout: 5000,
  projects: [
    {
      ...sharedConfig,
      displayName: "node",
      testEnvironmentOptions: { customExportConditions: ["node", "require"] },
      testRegex: NODE_TEST_PATTERN.replace("<rootDir>", ""),
      moduleNameMapper: { "^@/(.*)$": "<rootDir>/$1" },
      transform: { [SOURCE_PATTERN]: createBabelTransform(iosPreset) },
      setupFilesAfterEnv: ["<rootDir>/test/jest/setup.ts", "<rootDir>/test/jest/setup-node.ts"],
    },
    createNativeProject("ios", iosPreset, ["**/*.test.ts?(x)"]),
    createNativeProject("android", androidPreset, ANDROID_TEST_PATTERNS),
  ],
};
