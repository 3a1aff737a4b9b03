import type { ExpoConfig } from "expo/config";

const APPLICATION_ID = "app.topcoat.journal";
const LIGHT_BACKGROUND_COLOR = "#F6F4F4";
const DARK_BACKGROUND_COLOR = "#000000";
const PRIMARY_COLOR = "#C2255C";

// The image picker and media library plugins write the same Info.plist key.
const PHOTOS_PERMISSION_TEXT =
  "Topcoat shows your photos so you can choose past manicures to add to your journal. They stay on your phone.";
const CAMERA_PERMISSION_TEXT = "Topcoat uses the camera to take photos of your nails. They stay on your phone.";

const config: ExpoConfig = {
  name: "Topcoat",
  slug: "topcoat",
  version: "1.0.0",
  scheme: "topcoat",
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/images/icon.png",
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: false,
    // Required by the `statusBarStyle` screen option.
    infoPlist: { UIViewControllerBasedStatusBarAppearance: true },
    config: { usesNonExemptEncryption: false },
    privacyManifests: { NSPrivacyTracking: false, NSPrivacyCollectedDataTypes: [] },
  },
  android: {
    package: APPLICATION_ID,
    // The default would copy the journal to Google Drive.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: "./assets/images/adaptive-icon.png",
      monochromeImage: "./assets/images/monochrome-icon.png",
      backgroundColor: PRIMARY_COLOR,
    },
    // Below Android 10 the camera requires WRITE_EXTERNAL_STORAGE, so it is not blocked.
    blockedPermissions: [
      "android.permission.READ_MEDIA_AUDIO",
      "android.permission.READ_MEDIA_VIDEO",
      "android.permission.RECORD_AUDIO",
      "android.permission.SYSTEM_ALERT_WINDOW",
    ],
  },
  // An unlisted plugin still runs, with default options that request more access than the app needs.
  plugins: [
    ["expo-router", { sitemap: false }],
    ["expo-file-system", { enableFileSharing: false, supportsOpeningDocumentsInPlace: false }],
    [
      "expo-image-picker",
      {
        photosPermission: PHOTOS_PERMISSION_TEXT,
        cameraPermission: CAMERA_PERMISSION_TEXT,
        microphonePermission: false,
      },
    ],
    [
      "expo-media-library",
      {
        photosPermission: PHOTOS_PERMISSION_TEXT,
        savePhotosPermission: false,
        granularPermissions: ["photo"],
        isAccessMediaLocationEnabled: false,
        preventAutomaticLimitedAccessAlert: true,
      },
    ],
    [
      "expo-notifications",
      { icon: "./assets/images/notification-icon.png", color: PRIMARY_COLOR, enableRemoteNotifications: false },
    ],
    [
      "expo-splash-screen",
      {
        image: "./assets/images/splash-icon.png",
        imageWidth: 200,
        backgroundColor: LIGHT_BACKGROUND_COLOR,
        dark: { image: "./assets/images/splash-icon-dark.png", backgroundColor: DARK_BACKGROUND_COLOR },
      },
    ],
    // With enforced contrast, Android keeps a light scrim behind its buttons on the always-dark screens.
    ["expo-navigation-bar", { enforceContrast: false }],
    // The text is English, and a mirrored layout would put each nail's touch target over a different finger.
    ["expo-localization", { supportsRTL: false }],
    "expo-status-bar",
  ],
  experiments: { typedRoutes: true, reactCompiler: true },
};

export default config;
