import AsyncStorage from "@react-native-async-storage/async-storage";
import "expo-router/testing-library";
import { installAppStateMock } from "@/test/support/app-state";
import { resetStores } from "@/test/support/stores";

jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("react-native-keyboard-controller", () => require("react-native-keyboard-controller/jest"));
jest.mock("react-native-safe-area-context", () => require("react-native-safe-area-context/jest/mock").default);

jest.mock("react-native-worklets", () => mockWorklets());
// expo-router/testing-library loads this entry point, which would compile and run a second copy of the library.
jest.mock("react-native-reanimated/mock", () => jest.requireActual("react-native-reanimated"));

jest.mock("react-native-screens", () => ({
  __esModule: true,
  ...jest.requireActual("react-native-screens"),
  Tabs: require("@/test/support/native-tabs").NativeTabsMock,
}));

jest.mock("expo-haptics", () => ({
  ...jest.requireActual("expo-haptics"),
  impactAsync: jest.fn(async () => {}),
  notificationAsync: jest.fn(async () => {}),
  performAndroidHapticsAsync: jest.fn(async () => {}),
  selectionAsync: jest.fn(async () => {}),
}));

jest.mock("uniwind", () => {
  const uniwind = jest.requireActual("uniwind");
  const { readThemeTokens } = require("@/test/support/theme-tokens");
  uniwind.Uniwind.updateCSSVariables("light", readThemeTokens("light"));
  uniwind.Uniwind.updateCSSVariables("dark", readThemeTokens("dark"));
  return uniwind;
});

jest.mock("zustand", () => {
  const zustand = jest.requireActual("zustand");
  const { registerStore } = require("@/test/support/stores");
  const createStore = (initializer) => registerStore(zustand.create(initializer));
  return { ...zustand, create: (initializer) => (initializer ? createStore(initializer) : createStore) };
});

// Importing expo-router/testing-library replaces both libraries with partial mocks. The full ones run in Jest.
jest.dontMock("react-native-reanimated");
jest.doMock("react-native-worklets", mockWorklets);

/** Gesture Handler calls `getUIRuntimeHolder` on import, and its JavaScript implementation throws. */
function mockWorklets() {
  return { ...jest.requireActual("react-native-worklets"), getUIRuntimeHolder: () => ({}) };
}

beforeEach(async () => {
  jest.useRealTimers();
  await AsyncStorage.clear();
  await resetStores();
  jest.clearAllMocks();
  installAppStateMock();
});
