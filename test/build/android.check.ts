import assert from "node:assert/strict";
import { existsSync, readdirSync } from "node:fs";
import { join } from "node:path";
import { describe, it } from "node:test";
import { fonts } from "@/ui/theme";
import { listLinkedPackageDirectories, prebuildProject, readText, runTool } from "./support";

const WIDGET_SOURCE_DIRECTORY = "modules/calendar-widget/android/src/main";

const productionDirectory = join(prebuildProject("android", "production"), "android");
const developmentDirectory = join(prebuildProject("android", "development"), "android");
const mainManifest = readText(productionDirectory, "app/src/main/AndroidManifest.xml");
const releaseManifest = readText(productionDirectory, "app/src/release/AndroidManifest.xml");

/** Returns the permissions that `manifests` request and that none of them marks for removal. */
function mergePermissions(manifests: string[]): string[] {
  const elements = manifests.flatMap((manifest) => manifest.match(/<uses-permission[^>]*>/g) ?? []);
  const parseName = (element: string): string => element.split('android:name="')[1].split('"')[0];
  const removedNames = elements.filter((element) => element.includes('tools:node="remove"')).map(parseName);
  return [...new Set(elements.map(parseName))].filter((name) => !removedNames.includes(name)).sort();
}

describe("Android variants", () => {
  it("identifies production as jp.shiotsuki.koyomi", () => {
    assert.match(readText(productionDirectory, "app/build.gradle"), /applicationId 'jp\.shiotsuki\.koyomi'/);
  });

  it("identifies development as jp.shiotsuki.koyomi.dev", () => {
    assert.match(
      readText(developmentDirectory, "app/build.gradle"),
      /applicationId 'jp\.shiotsuki\.koyomi\.dev'/,
    );
  });

  it("rejects an unknown APP_VARIANT", () => {
    assert.throws(() => runTool(["expo", "config"], "staging"), /APP_VARIANT must be .* received "staging"/);
  });
});

describe("Android release", () => {
  it("check 12: has no INTERNET, location, microphone, storage or exact-alarm permission", () => {
    const libraryManifests = listLinkedPackageDirectories("android")
      .map((directory) => join(directory, "android/src/main/AndroidManifest.xml"))
      .filter((path) => existsSync(path))
      .map((path) => readText(path));

    assert.deepEqual(mergePermissions([releaseManifest, mainManifest, ...libraryManifests]), [
      "android.permission.ACCESS_NETWORK_STATE",
      "android.permission.MODIFY_AUDIO_SETTINGS",
      "android.permission.RECEIVE_BOOT_COMPLETED",
      "android.permission.VIBRATE",
    ]);
  });

  it("keeps INTERNET in debug builds, which load from Metro", () => {
    const debugManifest = readText(productionDirectory, "app/src/debug/AndroidManifest.xml");

    assert.ok(mergePermissions([debugManifest, mainManifest]).includes("android.permission.INTERNET"));
  });

  it("check 12: disables backup", () => {
    assert.match(mainManifest, /android:allowBackup="false"/);
  });

  it("check 12: excludes the database from device transfer", () => {
    const rules = readText(productionDirectory, "app/src/main/res/xml/data_extraction_rules.xml");

    assert.match(mainManifest, /android:dataExtractionRules="@xml\/data_extraction_rules"/);
    assert.match(rules, /<device-transfer>.*<exclude domain="database" path="\."\/>.*<\/device-transfer>/s);
  });

  it("has no background service", () => {
    assert.doesNotMatch(mainManifest, /<service/);
  });

  it("is portrait only", () => {
    assert.match(mainManifest, /android:screenOrientation="portrait"/);
  });

  it("raises the AsyncStorage size limit", () => {
    assert.match(readText(productionDirectory, "gradle.properties"), /^AsyncStorage_db_size_in_MB=64$/m);
  });

  it("embeds exactly the theme's fonts", () => {
    const expectedFileNames = Object.values(fonts).map((fontName) => `${fontName}.ttf`);

    assert.deepEqual(
      readdirSync(join(productionDirectory, "app/src/main/assets/fonts")).sort(),
      expectedFileNames.sort(),
    );
  });
});

describe("Android widget", () => {
  const sourcePaths = readdirSync(WIDGET_SOURCE_DIRECTORY, { recursive: true, encoding: "utf8" });
  const source = sourcePaths
    .filter((path) => /\.(kt|xml)$/.test(path))
    .map((path) => readText(WIDGET_SOURCE_DIRECTORY, path))
    .join("");

  it("is autolinked", () => {
    const modules = runTool(
      ["expo-modules-autolinking", "resolve", "--platform", "android", "--json"],
      "production",
    );

    assert.match(modules, /"jp\.shiotsuki\.widget\.CalendarWidgetModule"/);
  });

  it("defines every receiver class that its manifest names", () => {
    const classNames = [...source.matchAll(/android:name="jp\.shiotsuki\.widget\.(\w+)"/g)].map(
      ([, name]) => name,
    );

    assert.deepEqual(
      classNames.filter((name) => source.includes(`class ${name} `)),
      ["SmallWidgetProvider", "MediumWidgetProvider", "WidgetRefreshReceiver"],
    );
  });

  it("defines every resource that it refers to", () => {
    const isDefined = (name: string): boolean =>
      source.includes(`name="${name}"`) ||
      source.includes(`@+id/${name}"`) ||
      sourcePaths.some((path) => path.includes(`${name}.`));

    assert.deepEqual(
      source.match(/calendar_widget\w*/g)?.filter((name) => !isDefined(name)),
      [],
    );
  });
});
