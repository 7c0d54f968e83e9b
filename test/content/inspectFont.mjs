// Usage: node inspectFont.mjs <font path>
// fontkit is ESM-only, so the Jest tests run it in this child process.
import { openSync } from "fontkit";

const font = openSync(process.argv[2]);
const codePoints = font.characterSet.filter((codePoint) => font.hasGlyphForCodePoint(codePoint));
console.log(
  JSON.stringify({ postScriptName: font.postscriptName, characters: String.fromCodePoint(...codePoints) }),
);
