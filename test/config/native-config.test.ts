import { execFileSync } from "node:child_process";

function runExpoCommand(...commandArguments: string[]) {
  const output = execFileSync("npx", [...commandArguments, "--json"], {
    encoding: "utf8",
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
    maxBuffer: 16 * 1024 ** 2,
  });
  return JSON.parse(output);
}

function listLinkedPackages(platform: string): string[] {
  const { modules } = runExpoCommand("expo-modules-autolinking", "resolve", "--platform", platform);
  return modules.map((module) => module.packageName);
}

const { ios, android } = runExpoCommand("expo", "config", "--type", "introspect")._internal.modResults;

describe("iOS", () => {
  test("the app asks only for the camera and photos, and says why", () => {
    const usageDescriptions = Object.entries(ios.infoPlist).filter(([key]) => key.endsWith("UsageDescription"));

    expect(Object.fromEntries(usageDescriptions)).toEqual({
      NSCameraUsageDescription: expect.stringContaining("photos of your nails"),
      NSPhotoLibraryUsageDescription: expect.stringContaining("past manicures"),
    });
  });

  test("the app has no entitlement and no background mode", () => {
    expect(ios.entitlements).toEqual({});
    expect(ios.infoPlist).not.toHaveProperty("UIBackgroundModes");
  });

  test("the Files app cannot browse the journal's directory", () => {
    expect(ios.infoPlist).toMatchObject({ UIFileSharingEnabled: false, LSSupportsOpeningDocumentsInPlace: false });
  });

  test("the settings keep AsyncStorage's default exclusion from iCloud backups", () => {
    expect(ios.infoPlist).not.toHaveProperty("RCTAsyncStorageExcludeFromBackup");
  });

  test("each screen can set the status bar style", () => {
    expect(ios.infoPlist.UIViewControllerBasedStatusBarAppearance).toBe(true);
  });

  test("the backup exclusion module is linked", () => {
    expect(listLinkedPackages("apple")).toContain("backup-exclusion");
  });
});

describe("Android", () => {
  const { manifest } = android.manifest;

  function listPermissions({ isRemoved }: { isRemoved: boolean }): string[] {
    return manifest["uses-permission"]
      .filter((element) => (element.$["tools:node"] === "remove") === isRemoved)
      .map((element) => element.$["android:name"].replace("android.permission.", ""))
      .sort();
  }

  // The manifests of the image picker and notifications libraries add the camera and notification permissions.
  test("the app's manifest declares only photo access, network access and vibration", () => {
    expect(listPermissions({ isRemoved: false })).toEqual([
      "INTERNET",
      "READ_EXTERNAL_STORAGE",
      "READ_MEDIA_IMAGES",
      "READ_MEDIA_VISUAL_USER_SELECTED",
      "VIBRATE",
      "WRITE_EXTERNAL_STORAGE",
    ]);
  });

  test("no library can add the microphone, audio, video or overlay permission", () => {
    expect(listPermissions({ isRemoved: true })).toEqual([
      "READ_MEDIA_AUDIO",
      "READ_MEDIA_VIDEO",
      "RECORD_AUDIO",
      "SYSTEM_ALERT_WINDOW",
    ]);
  });

  test("a right-to-left system language does not mirror the layout", () => {
    expect(manifest.application[0].$["android:supportsRtl"]).toBe("false");
  });

  test("cloud backup is off", () => {
    expect(manifest.application[0].$["android:allowBackup"]).toBe("false");
  });
});
