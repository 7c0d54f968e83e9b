import assert from "node:assert/strict";
import { execFileSync, spawnSync } from "node:child_process";
import { join } from "node:path";
import { it } from "node:test";
import { describeWidgetCore } from "./describeWidgetCore";
import { createProbe, listFiles, workDirectory } from "./support";

const MODULE_DIRECTORY = "modules/calendar-widget";
const CORE_DIRECTORY = `${MODULE_DIRECTORY}/android/src/main/java/jp/shiotsuki/widget/core`;
const probePath = join(workDirectory, "probe.jar");

execFileSync("kotlinc", [
  "-Werror",
  "-include-runtime",
  "-d",
  probePath,
  CORE_DIRECTORY,
  "test/native/kotlin",
]);

describeWidgetCore(createProbe("java", ["-jar", probePath]));

it("passes ktlint, which also parses the files that need the Android SDK", () => {
  const { status, stdout } = spawnSync("ktlint", listFiles(MODULE_DIRECTORY, ".kt"), { encoding: "utf8" });

  assert.equal(status, 0, stdout);
});
