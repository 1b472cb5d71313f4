import type { ExpoConfig } from "expo/config";

import permissionTexts from "./config/permissionTexts.json";
import { version } from "./package.json";

const APPLICATION_ID = "app.centimin";
const BRAND_BACKGROUND_COLOR = "#1c1917";

export default {
  name: "Centimin",
  slug: "centimin",
  version,
  platforms: ["ios", "android"],
  // "portrait" would block the video timer's rotation on iOS. The navigator locks the other screens.
  orientation: "default",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  locales: permissionTexts,
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: { RCTAsyncStorageExcludeFromBackup: true },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: Object.entries({
        NSPrivacyAccessedAPICategoryDiskSpace: "E174.1",
        NSPrivacyAccessedAPICategoryFileTimestamp: "C617.1",
        NSPrivacyAccessedAPICategorySystemBootTime: "35F9.1",
        NSPrivacyAccessedAPICategoryUserDefaults: "CA92.1",
      }).map(([category, reasonCode]) => ({
        NSPrivacyAccessedAPIType: category,
        NSPrivacyAccessedAPITypeReasons: [reasonCode],
      })),
    },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/monochrome-icon.png",
      backgroundColor: BRAND_BACKGROUND_COLOR,
    },
    blockedPermissions: [
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.READ_MEDIA_IMAGES",
      "android.permission.READ_MEDIA_VIDEO",
      "android.permission.SYSTEM_ALERT_WINDOW",
    ],
  },
  plugins: [
    [
      "expo-image-picker",
      {
        cameraPermission: permissionTexts.en.ios.NSCameraUsageDescription,
        photosPermission: permissionTexts.en.ios.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    ["expo-localization", { supportedLocales: Object.keys(permissionTexts) }],
    [
      "expo-splash-screen",
      {
        image: "./assets/splash-icon.png",
        imageWidth: 96,
        backgroundColor: "#f5f5f4",
        dark: { backgroundColor: "#0c0a09" },
      },
    ],
    ["./config/withAndroidDatabaseLimit", { sizeMegabytes: 512 }],
    "./config/withLegacyCameraPermission",
  ],
} satisfies ExpoConfig;
