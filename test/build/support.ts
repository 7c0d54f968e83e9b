import { execFileSync } from "node:child_process";
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import { join, resolve } from "node:path";

export type AppVariant = "development" | "production";

export const APPLE_TEAM_ID = "ABCDE12345";

const PREBUILD_INPUTS = ["app.config.ts", "package.json", "assets", "modules", "plugins", "targets"];

/** Returns a directory that is deleted when the process exits. */
export function createTemporaryDirectory(): string {
  const directory = mkdtempSync(join(tmpdir(), "build-check-"));
  process.on("exit", () => rmSync(directory, { recursive: true }));
  return directory;
}

/** Runs a locally installed command and returns its output. Throws with the error output if it fails. */
export function runTool(commandLine: string[], variant: string, projectDirectory = "."): string {
  return execFileSync("npx", ["--no", "--", ...commandLine], {
    cwd: projectDirectory,
    encoding: "utf8",
    stdio: "pipe",
    maxBuffer: Infinity,
    env: {
      ...process.env,
      APP_VARIANT: variant,
      APPLE_TEAM_ID,
      EXPO_OFFLINE: "1",
      EXPO_NO_TELEMETRY: "1",
      CI: "1",
    },
  });
}

/** Generates a native project in a copy of the checkout, and returns the copy's directory. */
export function prebuildProject(platform: "ios" | "android", variant: AppVariant): string {
  const projectDirectory = createTemporaryDirectory();
  for (const input of PREBUILD_INPUTS) cpSync(input, join(projectDirectory, input), { recursive: true });
  symlinkSync(resolve("node_modules"), join(projectDirectory, "node_modules"));
  runTool(["expo", "prebuild", "--no-install", "--platform", platform], variant, projectDirectory);
  return projectDirectory;
}

/** Lists the Expo modules and React Native libraries that a native build of `platform` links. */
export function listLinkedPackageDirectories(platform: "ios" | "android"): string[] {
  const runAutolinking = (command: string): string =>
    runTool(["expo-modules-autolinking", command, "--platform", platform, "--json"], "production");
  const expoModules: Record<string, { path: string }> = JSON.parse(runAutolinking("search"));
  const libraries: Record<string, { root: string }> = JSON.parse(
    runAutolinking("react-native-config"),
  ).dependencies;
  return [
    resolve("node_modules/react-native"),
    ...Object.values(expoModules).map(({ path }) => path),
    ...Object.values(libraries).map(({ root }) => root),
  ];
}

export function readText(...pathSegments: string[]): string {
  return readFileSync(join(...pathSegments), "utf8");
}
