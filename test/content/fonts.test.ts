import { execFileSync } from "node:child_process";
import { BUNDLED_FONTS, FONT_DIRECTORY } from "../../scripts/fonts/bundledFonts";
import { listAppTextCharacters, listDiaryCharacters } from "../../scripts/fonts/characterSets";

function inspectFont(path: string): { postScriptName: string; characters: string } {
  return JSON.parse(
    execFileSync(process.execPath, ["test/content/inspectFont.mjs", path], { encoding: "utf8" }),
  );
}

describe.each(BUNDLED_FONTS)("$postScriptName", ({ postScriptName, listCharacters }) => {
  const font = inspectFont(`${FONT_DIRECTORY}/${postScriptName}.ttf`);

  it("has its file name as its PostScript name", () => {
    expect(font.postScriptName).toBe(postScriptName);
  });

  it("has a glyph for every required character", () => {
    const problems = listCharacters()
      .filter((character) => !font.characters.includes(character))
      .map((character) => `No glyph for ${character}: run \`npm run fonts\``);

    expect(problems).toEqual([]);
  });
});

describe("character sets", () => {
  it("include the rare kanji of the bundled JSON", () => {
    expect(listAppTextCharacters()).toEqual(expect.arrayContaining([..."睍睆鱖雊"]));
  });

  it("include the holiday names", () => {
    expect(listAppTextCharacters()).toEqual(expect.arrayContaining([..."即位礼正殿の儀"]));
  });

  it("include the 2,965 kanji of JIS X 0208 level 1 for diary lines", () => {
    expect(listDiaryCharacters().filter((character) => /[一-鿿]/.test(character))).toHaveLength(2965);
  });
});
