import { transformFileSync } from "@babel/core";
import { readdirSync, readFileSync } from "node:fs";

const workletFiles = readdirSync("src", { recursive: true, encoding: "utf8" })
  .filter((fileName) => /\.tsx?$/.test(fileName))
  .map((fileName) => `src/${fileName}`)
  .filter((path) => /useAnimated|useDerivedValue|Gesture\./.test(readFileSync(path, "utf8")));

function listWorkletClosures(path: string): string[] {
  const caller = {
    name: "metro",
    bundler: "metro",
    platform: "ios",
    isDev: false,
    supportsReactCompiler: true,
  };
  const { code } = transformFileSync(path, { caller, envName: "production" })!;
  return code!.match(/__closure ?= ?\{[^}]*\}/g) ?? [];
}

// React Compiler moves a nested function that captures nothing to module scope, as `_temp`. It is then not a
// worklet, and calling it crashes on a phone. A browser has one thread and does not show this.
it.each(workletFiles)("captures no function that React Compiler hoisted in the worklets of %s", (path) => {
  const closures = listWorkletClosures(path);
  expect(closures).not.toEqual([]);
  expect(closures.filter((closure) => /\b_temp\d*\b/.test(closure))).toEqual([]);
});
