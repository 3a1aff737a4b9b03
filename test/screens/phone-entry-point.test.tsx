import { render, screen } from "@testing-library/react-native";
import { registerRootComponent } from "expo";
import { Directory, Paths } from "expo-file-system";
import "@/main";
import { advanceTimers } from "@/test/support/render-app";
import { openSqlJsConnection } from "@/test/support/sql-js-connection";

const mockExcludeDirectory = jest.fn(async (_url: string) => {});

// In development this module connects to the Metro server.
jest.mock("@expo/metro-runtime", () => ({}));

jest.mock("expo", () => {
  const expo = jest.requireActual("expo");
  return {
    ...expo,
    isRunningInExpoGo: () => false,
    registerRootComponent: jest.fn(),
    requireOptionalNativeModule: (name) =>
      name === "BackupExclusion" ? { excludeDirectory: mockExcludeDirectory } : expo.requireOptionalNativeModule(name),
  };
});

// jest-expo lacks Android's channel module, and its other notification modules return no subscriptions or results.
jest.mock("expo-notifications", () => ({
  PermissionStatus: { GRANTED: "granted" },
  addNotificationResponseReceivedListener: () => ({ remove() {} }),
  getAllScheduledNotificationsAsync: async () => [],
  getLastNotificationResponse: () => null,
  getPermissionsAsync: async () => ({ status: "undetermined", granted: false, canAskAgain: true }),
  setNotificationHandler() {},
}));

jest.mock("expo-sqlite", () => ({
  defaultDatabaseDirectory: "/mock/document/SQLite",
  async openDatabaseAsync() {
    const connection = await require("@/test/support/sql-js-connection").openSqlJsConnection();
    return { execAsync: connection.executeScript, getAllAsync: connection.execute };
  },
}));

// Only Metro implements `require.context`, from which AppRoot reads the routes.
jest.mock("@/components/app/app-root", () => {
  const { ExpoRoot } = require("expo-router");
  const { getMockContext } = require("expo-router/testing-library");
  const { AdaptersContext } = require("@/hooks/use-adapters");
  const routeContext = getMockContext("./app");
  return {
    AppRoot: ({ adapters }) => (
      <AdaptersContext value={adapters}>
        <ExpoRoot context={routeContext} location="/" />
      </AdaptersContext>
    ),
  };
});

const [RootComponent] = jest.mocked(registerRootComponent).mock.lastCall!;

test("main.tsx opens the Journal on storage that is excluded from iCloud backups", async () => {
  // sql.js compiles its WebAssembly in real time, on first use.
  await openSqlJsConnection();
  // With real timers, the router and the queries would update the tree outside `act`, and after the test has ended.
  jest.useFakeTimers();
  await render(<RootComponent />);
  await advanceTimers();

  expect(screen.getByRole("heading", { name: "Journal" })).toBeOnTheScreen();
  const photoDirectory = new Directory(Paths.document, "photos");
  expect(photoDirectory.exists).toBe(true);
  expect(mockExcludeDirectory.mock.calls).toEqual([[photoDirectory.uri], ["/mock/document/SQLite"]]);
});
