import type { ExpoConfig } from "expo/config";

import { version } from "./package.json";

const APP_VARIANTS = {
  development: {
    name: "潮月ごよみ 開発版",
    applicationId: "jp.shiotsuki.koyomi.dev",
    scheme: "shiotsuki-dev",
    icon: "./assets/icons/icon-development.png",
    adaptiveForeground: "./assets/icons/adaptive-foreground-development.png",
  },
  production: {
    name: "潮月ごよみ",
    applicationId: "jp.shiotsuki.koyomi",
    scheme: "shiotsuki",
    icon: "./assets/icons/icon.png",
    adaptiveForeground: "./assets/icons/adaptive-foreground.png",
  },
};

type AppVariantName = keyof typeof APP_VARIANTS;

const BACKGROUND_COLOR = "#1C3557";

// Android uses the file's base name as `fontFamily` and iOS the PostScript name; the two are equal.
const PRINT_FONTS = ["./assets/fonts/ShipporiMincho-Medium.ttf", "./assets/fonts/ShipporiMincho-Bold.ttf"];
const HANDWRITING_FONT = "./assets/fonts/KleeOne-Regular.ttf";

/** The union of the privacy manifests in the native dependencies. */
const REQUIRED_REASON_APIS = {
  NSPrivacyAccessedAPICategoryDiskSpace: ["85F4.1", "E174.1"],
  NSPrivacyAccessedAPICategoryFileTimestamp: ["0A2A.1", "3B52.1", "C617.1"],
  NSPrivacyAccessedAPICategorySystemBootTime: ["35F9.1"],
  NSPrivacyAccessedAPICategoryUserDefaults: ["CA92.1"],
};

function readAppVariantName(): AppVariantName {
  const variantName = process.env.APP_VARIANT ?? "development";
  if (variantName !== "development" && variantName !== "production") {
    throw new Error(`APP_VARIANT must be "development" or "production", received "${variantName}"`);
  }
  return variantName;
}

/** Derives Android's build number from `version`, so that every store update has a new version. */
function computeVersionCode(): number {
  const [major, minor, patch] = version.split(".").map(Number);
  return major * 1_000_000 + minor * 1_000 + patch;
}

export default function createAppConfig(): ExpoConfig {
  const variantName = readAppVariantName();
  const variant = APP_VARIANTS[variantName];

  return {
    name: variant.name,
    slug: "tide-moon-calendar",
    version,
    scheme: variant.scheme,
    icon: variant.icon,
    platforms: ["ios", "android"],
    orientation: "portrait",
    userInterfaceStyle: "light",
    backgroundColor: BACKGROUND_COLOR,
    experiments: { typedRoutes: true, reactCompiler: true },
    ios: {
      bundleIdentifier: variant.applicationId,
      appleTeamId: process.env.APPLE_TEAM_ID,
      supportsTablet: false,
      config: { usesNonExemptEncryption: false },
      infoPlist: {
        CFBundleName: variant.name,
        CFBundleDevelopmentRegion: "ja",
        CFBundleLocalizations: ["ja"],
      },
      entitlements: { "com.apple.security.application-groups": [`group.${variant.applicationId}`] },
      privacyManifests: {
        NSPrivacyTracking: false,
        NSPrivacyTrackingDomains: [],
        NSPrivacyCollectedDataTypes: [],
        NSPrivacyAccessedAPITypes: Object.entries(REQUIRED_REASON_APIS).map(([category, reasons]) => ({
          NSPrivacyAccessedAPIType: category,
          NSPrivacyAccessedAPITypeReasons: reasons,
        })),
      },
    },
    android: {
      package: variant.applicationId,
      versionCode: computeVersionCode(),
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: variant.adaptiveForeground,
        backgroundImage: "./assets/icons/adaptive-background.png",
        monochromeImage: "./assets/icons/adaptive-monochrome.png",
        backgroundColor: BACKGROUND_COLOR,
      },
      blockedPermissions: [
        "android.permission.READ_EXTERNAL_STORAGE",
        "android.permission.WRITE_EXTERNAL_STORAGE",
        "android.permission.RECORD_AUDIO",
        "android.permission.SYSTEM_ALERT_WINDOW",
      ],
    },
    plugins: [
      ["expo-router", { root: "src/app", sitemap: false }],
      ["expo-font", { fonts: [...PRINT_FONTS, HANDWRITING_FONT] }],
      [
        "expo-splash-screen",
        { image: "./assets/icons/splash.png", imageWidth: 160, backgroundColor: BACKGROUND_COLOR },
      ],
      [
        "expo-audio",
        { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
      ],
      // With both variants installed, the development server's QR code must open the development one.
      ["expo-dev-client", { addGeneratedScheme: variantName === "development" }],
      "@bacons/apple-targets",
      ["./plugins/withWidgetFonts.ts", { fonts: PRINT_FONTS }],
      ["./plugins/withDevelopmentRegion.ts", { language: "ja" }],
      ["./plugins/withAsyncStorageSize.ts", { sizeMegabytes: 64 }],
      "./plugins/withoutDataExtraction.ts",
      "./plugins/withoutReleaseInternetPermission.ts",
    ],
  };
}
