import assert from "node:assert/strict";
import { readdirSync, readFileSync, statSync } from "node:fs";
import { join } from "node:path";
import { describe, it } from "node:test";
import { createTemporaryDirectory, readText, runTool } from "./support";

const HERMES_BYTECODE_MAGIC = "c61fbc03c103191f";
const MAX_SIZE_BYTES = 25_000_000;
const FONT_DIRECTORY = "assets/fonts";

interface PlatformFiles {
  bundle: string;
  assets: { path: string; ext: string }[];
}

const outputDirectory = createTemporaryDirectory();
runTool(["expo", "export", "--source-maps", "--output-dir", outputDirectory], "production");
const filesByPlatform: Record<string, PlatformFiles> = JSON.parse(
  readText(outputDirectory, "metadata.json"),
).fileMetadata;

// The native project embeds these, so they add to the app's size without being in the export.
const embeddedFontPaths = readdirSync(FONT_DIRECTORY)
  .filter((fileName) => fileName.endsWith(".ttf"))
  .map((fileName) => join(FONT_DIRECTORY, fileName));

for (const platform of ["ios", "android"]) {
  describe(`${platform} production export`, () => {
    const bundlePath = join(outputDirectory, filesByPlatform[platform].bundle);
    const assets = filesByPlatform[platform].assets.map(({ path, ext }) => ({
      path: join(outputDirectory, path),
      ext,
    }));
    // Each path starts with a slash and is relative to the project root.
    const modulePaths: string[] = JSON.parse(readText(`${bundlePath}.map`)).sources;

    it("is Hermes bytecode", () => {
      assert.equal(readFileSync(bundlePath).toString("hex", 0, 8), HERMES_BYTECODE_MAGIC);
    });

    it("has the routes", () => {
      assert.ok(modulePaths.includes("/src/app/index.tsx"));
    });

    it("has no module from dev/, test/ or the tooling directories", () => {
      assert.deepEqual(
        modulePaths.filter((path) => /^\/(dev|test|e2e|art|bench|scripts)\//.test(path)),
        [],
      );
    });

    it("has no test oracle and no browser library", () => {
      const pattern =
        /\/node_modules\/(astronomy-engine|astronomia|lunar-javascript|suncalc|react-native-web)\//;

      assert.deepEqual(
        modulePaths.filter((path) => pattern.test(path)),
        [],
      );
    });

    it("has no font except the app's own", () => {
      const ownFonts = embeddedFontPaths.map((path) => readFileSync(path));
      const foreignFonts = assets
        .filter(({ ext }) => /^(ttf|otf|woff2?)$/.test(ext))
        .filter(({ path }) => !ownFonts.some((font) => font.equals(readFileSync(path))));

      assert.deepEqual(foreignFonts, []);
    });

    it("has no icon set", () => {
      assert.deepEqual(
        modulePaths.filter((path) => /vector-icons|material-symbols|expo-symbols/.test(path)),
        [],
      );
    });

    it("is at most 25 MB with assets and embedded fonts", (context) => {
      const paths = new Set([bundlePath, ...assets.map(({ path }) => path), ...embeddedFontPaths]);
      const sizeBytes = [...paths].reduce((sum, path) => sum + statSync(path).size, 0);
      context.diagnostic(
        `${platform}: ${sizeBytes} bytes, of which ${statSync(bundlePath).size} are bytecode`,
      );

      assert.ok(
        sizeBytes <= MAX_SIZE_BYTES,
        `size must be at most ${MAX_SIZE_BYTES} bytes, received ${sizeBytes}`,
      );
    });
  });
}
