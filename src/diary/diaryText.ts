import { countGraphemes } from "unicode-segmenter/grapheme";

export const UNREADABLE_LINE_MESSAGE = "ひとことを読み込めませんでした";

export const MAX_GRAPHEME_COUNT = 40;
/** Bounds the cost of counting, and the size of a record made of few but very long graphemes. */
const MAX_CODE_UNIT_COUNT = 1000;

const LINE_BREAKS = /\r\n|[\n\r\v\f\u0085\u2028\u2029]/g;
/** Matches white space, U+3000 included, and the zero-width characters that a paste can bring. */
const INVISIBLE_TEXT = /^[\s\u200B-\u200D\u2060]+$/;

export interface DiaryTextCheck {
  /** `empty` deletes the line and `valid` saves it. The other states cannot be saved. */
  status: "empty" | "valid" | "blank" | "tooLong";
  /** Null when the input exceeds the code unit limit and was not counted. */
  graphemeCount: number | null;
}

export function replaceLineBreaks(input: string): string {
  return input.replace(LINE_BREAKS, " ");
}

export function checkDiaryText(input: string): DiaryTextCheck {
  if (input.length > MAX_CODE_UNIT_COUNT) return { status: "tooLong", graphemeCount: null };
  const text = replaceLineBreaks(input);
  const graphemeCount = countGraphemes(text);
  if (graphemeCount === 0) return { status: "empty", graphemeCount };
  if (graphemeCount > MAX_GRAPHEME_COUNT) return { status: "tooLong", graphemeCount };
  return { status: INVISIBLE_TEXT.test(text) ? "blank" : "valid", graphemeCount };
}
