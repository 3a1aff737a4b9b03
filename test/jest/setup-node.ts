// Skia's own Jest mock imports React Native. Its headless entry point provides the same `Skia` object without it.
jest.mock("@shopify/react-native-skia", () => {
  const headlessSkia = require("@shopify/react-native-skia/lib/commonjs/headless");
  return { ...headlessSkia, ...headlessSkia.getSkiaExports() };
});

jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
