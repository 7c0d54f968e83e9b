import { formatFullDate, formatKanjiNumber, formatYearMonth } from "@/ui/japaneseFormat";

describe("formatKanjiNumber", () => {
  it.each([
    [1, "一"],
    [10, "十"],
    [11, "十一"],
    [20, "二十"],
    [31, "三十一"],
    [99, "九十九"],
  ])("formats %d as %s", (value, expected) => {
    expect(formatKanjiNumber(value)).toBe(expected);
  });
});

it("formats dates and months without leading zeros", () => {
  expect([formatFullDate("2027-01-05"), formatYearMonth("2027-01")]).toEqual(["2027年1月5日", "2027年1月"]);
});
