import { checkDiaryText, replaceLineBreaks } from "@/diary/diaryText";

const FAMILY_EMOJI = "👨\u200D👩\u200D👧\u200D👦";

describe("checkDiaryText", () => {
  it.each([
    ["a family emoji", FAMILY_EMOJI],
    ["a flag", "🇯🇵"],
    ["a kanji outside the BMP", "𠮷"],
    ["が as two code points", "か\u3099"],
    ["a kanji with a variation selector", "葛\u{E0100}"],
    ["a half-width kana with its voicing mark", "ｶﾞ"],
  ])("counts %s as one", (_, grapheme) => {
    expect(checkDiaryText(grapheme.repeat(40))).toEqual({ status: "valid", graphemeCount: 40 });
  });

  it("refuses 41 graphemes", () => {
    expect(checkDiaryText("波".repeat(41))).toEqual({ status: "tooLong", graphemeCount: 41 });
  });

  it("tells an empty input from a blank one", () => {
    expect(checkDiaryText("")).toEqual({ status: "empty", graphemeCount: 0 });
  });

  it.each([
    ["spaces", "  "],
    ["ideographic spaces", "\u3000\u3000"],
    ["line breaks and tabs", "\n\t\u0085"],
    ["zero-width characters", "\u200B\uFEFF"],
  ])("calls an input of only %s blank", (_, input) => {
    expect(checkDiaryText(input).status).toBe("blank");
  });

  it("accepts 1,000 code units that form one grapheme", () => {
    expect(checkDiaryText("a" + "\u0301".repeat(999))).toEqual({ status: "valid", graphemeCount: 1 });
  });

  it("refuses 1,001 code units without counting them", () => {
    expect(checkDiaryText("a" + "\u0301".repeat(1000))).toEqual({ status: "tooLong", graphemeCount: null });
  });
});

describe("replaceLineBreaks", () => {
  it.each([
    ["LF", "\n"],
    ["CR", "\r"],
    ["CRLF", "\r\n"],
    ["U+2028", "\u2028"],
  ])("replaces each %s with one space", (_, lineBreak) => {
    expect(replaceLineBreaks(["朝", "昼", "夜"].join(lineBreak))).toBe("朝 昼 夜");
  });
});
