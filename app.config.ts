import type { ExpoConfig } from "expo/config";

// Set these two values. The App Group and the extensions' bundle ids are derived from them.
const APPLE_TEAM_ID = "XXXXXXXXXX";
const APP_BUNDLE_ID = "com.example.doorsill";

/** Equals `palette.base`, so that the launch has no flash. */
const BACKGROUND_COLOR = "#121216";

const appConfig: ExpoConfig = {
  name: "Doorsill",
  slug: "doorsill",
  version: "1.0.0",
  platforms: ["ios"],
  orientation: "portrait",
  userInterfaceStyle: "dark",
  backgroundColor: BACKGROUND_COLOR,
  icon: "./assets/images/icon.png",
  ios: {
    appleTeamId: APPLE_TEAM_ID,
    bundleIdentifier: APP_BUNDLE_ID,
    deploymentTarget: "16.4",
    supportsTablet: false,
    entitlements: {
      "com.apple.developer.family-controls": true,
      "com.apple.developer.usernotifications.time-sensitive": true,
      "com.apple.security.application-groups": [`group.${APP_BUNDLE_ID}`],
    },
    infoPlist: {
      ITSAppUsesNonExemptEncryption: false,
      RCTAsyncStorageExcludeFromBackup: false,
    },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: [
        {
          // The monotonic clock measures the duration of a sit.
          NSPrivacyAccessedAPIType:
            "NSPrivacyAccessedAPICategorySystemBootTime",
          NSPrivacyAccessedAPITypeReasons: ["35F9.1"],
        },
      ],
    },
  },
  plugins: [
    // Mods run in reverse order, so this plugin can undo what expo-notifications adds.
    "./modules/screen-time/plugin/with-screen-time.ts",
    "expo-notifications",
    // An app built with the iOS 27 SDK must use the scene life cycle.
    ["expo-build-properties", { ios: { enableSceneSupport: true } }],
    [
      "expo-audio",
      { microphonePermission: false, enableBackgroundPlayback: false },
    ],
    [
      "expo-splash-screen",
      {
        image: "./assets/images/splash.png",
        imageWidth: 120,
        backgroundColor: BACKGROUND_COLOR,
      },
    ],
  ],
  experiments: { reactCompiler: true },
};

export default appConfig;
