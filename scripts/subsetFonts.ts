// Usage: npm run fonts
import { copyFileSync, mkdirSync, readFileSync, writeFileSync } from "node:fs";
import subsetFont from "subset-font";
import { BUNDLED_FONTS, FONT_DIRECTORY, FONT_LICENSES } from "./fonts/bundledFonts";

/** Omitting the other features drops the alternate glyphs that only they reference. */
const LAYOUT_FEATURES = ["ccmp", "kern", "liga", "mark", "mkmk", "palt", "tnum", "vert", "vpal", "vrt2"];
/** Name table entries for the licence description and URL, and the typographic family and subfamily. */
const PRESERVED_NAME_IDS = [13, 14, 16, 17];

async function writeFontSubsets(): Promise<void> {
  mkdirSync(FONT_DIRECTORY, { recursive: true });
  for (const { postScriptName, sourcePath, listCharacters } of BUNDLED_FONTS) {
    const characters = listCharacters();
    const subset = await subsetFont(readFileSync(sourcePath), characters.join(""), {
      targetFormat: "sfnt",
      keepFeatures: LAYOUT_FEATURES,
      preserveNameIds: PRESERVED_NAME_IDS,
    });
    const outputPath = `${FONT_DIRECTORY}/${postScriptName}.ttf`;
    writeFileSync(outputPath, subset);
    console.log(outputPath, `${characters.length} characters`, `${Math.round(subset.length / 1024)} KB`);
  }
  for (const [fileName, sourcePath] of Object.entries(FONT_LICENSES)) {
    copyFileSync(sourcePath, `${FONT_DIRECTORY}/${fileName}`);
  }
}

void writeFontSubsets();
