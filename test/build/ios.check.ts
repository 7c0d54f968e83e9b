import assert from "node:assert/strict";
import { readdirSync } from "node:fs";
import { join } from "node:path";
import { describe, it } from "node:test";
import plist from "@expo/plist";
import { IOSConfig } from "expo/config-plugins";
import { fonts } from "@/ui/theme";
import { APPLE_TEAM_ID, listLinkedPackageDirectories, prebuildProject, readText } from "./support";

const APP_GROUPS_KEY = "com.apple.security.application-groups";
const WIDGET_TARGET_NAME = "CalendarWidget";
/** Expo derives the name from the app's name, and falls back to this when it has no ASCII letter. */
const APP_TARGET_NAME = "app";

interface PrivacyManifest {
  NSPrivacyAccessedAPITypes?: {
    NSPrivacyAccessedAPIType: string;
    NSPrivacyAccessedAPITypeReasons: string[];
  }[];
}

const projectDirectories = {
  production: prebuildProject("ios", "production"),
  development: prebuildProject("ios", "development"),
};

function readPlist(...pathSegments: string[]) {
  return plist.parse(readText(...pathSegments));
}

function readReleaseSettings(projectDirectory: string, targetName: string): Record<string, unknown> {
  const project = IOSConfig.XcodeUtils.getPbxproj(projectDirectory);
  return IOSConfig.Target.getXCBuildConfigurationFromPbxproj(project, { targetName })?.buildSettings ?? {};
}

function listRequiredReasons(manifest: PrivacyManifest): string[] {
  return (manifest.NSPrivacyAccessedAPITypes ?? []).flatMap((api) =>
    api.NSPrivacyAccessedAPITypeReasons.map((reason) => `${api.NSPrivacyAccessedAPIType} ${reason}`),
  );
}

function listPrivacyManifestPaths(directory: string): string[] {
  return readdirSync(directory, { recursive: true, encoding: "utf8" })
    .filter((path) => path.endsWith(".xcprivacy"))
    .map((path) => join(directory, path));
}

for (const [variant, bundleIdentifier, displayName] of [
  ["production", "jp.shiotsuki.koyomi", "潮月ごよみ"],
  ["development", "jp.shiotsuki.koyomi.dev", "潮月ごよみ 開発版"],
] as const) {
  describe(`iOS ${variant} variant`, () => {
    const projectDirectory = projectDirectories[variant];

    it("has its own name", () => {
      assert.equal(readPlist(projectDirectory, "ios/app/Info.plist").CFBundleDisplayName, displayName);
    });

    for (const [targetName, targetIdentifier] of [
      [APP_TARGET_NAME, bundleIdentifier],
      [WIDGET_TARGET_NAME, `${bundleIdentifier}.widget`],
    ]) {
      const settings = readReleaseSettings(projectDirectory, targetName);

      it(`identifies the ${targetName} target as ${targetIdentifier}`, () => {
        assert.equal(settings.PRODUCT_BUNDLE_IDENTIFIER, targetIdentifier);
      });

      it(`entitles the ${targetName} target to the variant's App Group`, () => {
        const entitlements = readPlist(projectDirectory, "ios", String(settings.CODE_SIGN_ENTITLEMENTS));

        assert.deepEqual(entitlements[APP_GROUPS_KEY], [`group.${bundleIdentifier}`]);
      });

      it(`signs the ${targetName} target with APPLE_TEAM_ID`, () => {
        assert.equal(settings.DEVELOPMENT_TEAM, APPLE_TEAM_ID);
      });
    }
  });
}

describe("iOS release", () => {
  const projectDirectory = projectDirectories.production;
  const projectFile = readText(projectDirectory, "ios/app.xcodeproj/project.pbxproj");
  const infoPlist = readPlist(projectDirectory, "ios/app/Info.plist");
  const privacyManifest = readPlist(projectDirectory, "ios/app/PrivacyInfo.xcprivacy");
  const linkedDirectories = listLinkedPackageDirectories("ios");

  it("embeds the widget extension", () => {
    assert.match(projectFile, /CalendarWidget\.appex in Embed Foundation Extensions/);
  });

  it("builds the widget for iOS 17", () => {
    assert.equal(
      Number(readReleaseSettings(projectDirectory, WIDGET_TARGET_NAME).IPHONEOS_DEPLOYMENT_TARGET),
      17,
    );
  });

  it("links the module that reloads the widget", () => {
    assert.ok(linkedDirectories.some((directory) => directory.endsWith(join("@bacons", "apple-targets"))));
  });

  it("puts the fonts that the widget declares into its target", () => {
    const targetDirectory = join(projectDirectory, "targets/widget");
    const declaredFonts: string[] = readPlist(targetDirectory, "Info.plist").UIAppFonts;

    assert.deepEqual(readdirSync(join(targetDirectory, "Fonts")).sort(), declaredFonts.sort());
  });

  it("embeds exactly the theme's fonts", () => {
    assert.deepEqual(
      infoPlist.UIAppFonts,
      Object.values(fonts).map((fontName) => `${fontName}.ttf`),
    );
  });

  it("has Japanese as its development region", () => {
    assert.match(projectFile, /developmentRegion = ja;/);
  });

  it("is for iPhone only", () => {
    assert.equal(Number(readReleaseSettings(projectDirectory, APP_TARGET_NAME).TARGETED_DEVICE_FAMILY), 1);
  });

  it("has no landscape orientation", () => {
    assert.doesNotMatch(infoPlist.UISupportedInterfaceOrientations.join(), /Landscape/);
  });

  it("check 12: asks for no permission except the development launcher's", () => {
    const usageKeys = Object.keys(infoPlist).filter((key) => key.endsWith("UsageDescription"));

    assert.deepEqual(usageKeys, ["NSLocalNetworkUsageDescription"]);
  });

  it("check 12: strips the development launcher's permission from release builds", () => {
    assert.match(projectFile, /Strip Local Network Keys for Release/);
  });

  it("check 12: has no background mode", () => {
    assert.equal(infoPlist.UIBackgroundModes, undefined);
  });

  it("check 12: leaves AsyncStorage excluded from backup", () => {
    assert.notEqual(infoPlist.RCTAsyncStorageExcludeFromBackup, false);
  });

  it("check 12: declares no tracking", () => {
    assert.deepEqual(
      [privacyManifest.NSPrivacyTracking, privacyManifest.NSPrivacyTrackingDomains],
      [false, []],
    );
  });

  it("check 12: declares no collected data", () => {
    assert.deepEqual(privacyManifest.NSPrivacyCollectedDataTypes, []);
  });

  it("declares exactly the required-reason APIs of the linked libraries", () => {
    const libraryReasons = linkedDirectories
      .flatMap(listPrivacyManifestPaths)
      .flatMap((path) => listRequiredReasons(readPlist(path)));

    assert.deepEqual(new Set(listRequiredReasons(privacyManifest)), new Set(libraryReasons));
  });
});
