import holidayJp from "@holiday-jp/holiday_jp";
import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { TextDecoder } from "node:util";
import {
  createSourceFile,
  forEachChild,
  isJsxText,
  isStringLiteral,
  isTemplateLiteralToken,
  ScriptTarget,
  type Node,
} from "typescript";

const SOURCE_DIRECTORY = "src";

function listIntegers(first: number, last: number): number[] {
  return Array.from({ length: last - first + 1 }, (_, offset) => first + offset);
}

function createCharacterRange(first: string, last: string): string {
  return String.fromCharCode(...listIntegers(first.charCodeAt(0), last.charCodeAt(0)));
}

/** Returns the distinct characters of `text` in sorted order, without control and format characters. */
function listDistinctCharacters(text: string): string[] {
  return [...new Set(text.replace(/\p{C}/gu, ""))].sort();
}

const BASE_CHARACTERS = [
  createCharacterRange(" ", "~"),
  createCharacterRange("ぁ", "ゖ"),
  createCharacterRange("ァ", "ヾ"),
  "゛゜ゝゞ　、。々〆〈〉《》「」『』【】〔〕〜～！？（），．／：；‘’“”…‥—―–−°×",
  "〇一二三四五六七八九十百千万",
].join("");

/** Returns the text of the string literals, templates and JSX text under `node`. Comments are never displayed. */
function extractLiteralText(node: Node): string {
  if (isStringLiteral(node) || isTemplateLiteralToken(node) || isJsxText(node)) return node.text;
  let text = "";
  forEachChild(node, (child) => {
    text += extractLiteralText(child);
  });
  return text;
}

function readSourceText(): string {
  return readdirSync(SOURCE_DIRECTORY, { recursive: true, encoding: "utf8" })
    .filter((path) => /\.(tsx?|json)$/.test(path))
    .map((path) => {
      const source = readFileSync(join(SOURCE_DIRECTORY, path), "utf8");
      return extractLiteralText(createSourceFile(path, source, ScriptTarget.Latest));
    })
    .join("");
}

/** Returns the 2,965 kanji of JIS X 0208 level 1 (rows 16 to 47), decoded from their EUC-JP bytes. */
function decodeJisLevel1Kanji(): string {
  const bytes = listIntegers(16, 47).flatMap((row) =>
    listIntegers(1, row === 47 ? 51 : 94).flatMap((cell) => [0xa0 + row, 0xa0 + cell]),
  );
  return new TextDecoder("euc-jp", { fatal: true }).decode(Uint8Array.from(bytes));
}

/** Lists the characters that the app itself can display. */
export function listAppTextCharacters(): string[] {
  const holidayNames = Object.values(holidayJp.holidays).map((holiday) => holiday.name);
  return listDistinctCharacters(BASE_CHARACTERS + holidayNames.join("") + readSourceText());
}

/** Lists the characters covered for diary lines. Any other character falls back to the system font. */
export function listDiaryCharacters(): string[] {
  const fullWidthForms = createCharacterRange("！", "～");
  const symbols = "￥℃○●◎△▲□■◇◆☆★※→←↑↓♪";
  return listDistinctCharacters(BASE_CHARACTERS + fullWidthForms + symbols + decodeJisLevel1Kanji());
}
