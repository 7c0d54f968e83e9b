import * as fc from "fast-check";

import { addDays, computeDayAstro } from "@/calendar";

import { dateArbitrary, PROPERTY_OPTIONS } from "./support/arbitraries";

function formatLunisolarDate(date: string): string {
  const { lunarYear, lunarMonth, lunarDay, leapMonth } = computeDayAstro(date);
  return `${lunarYear}年${leapMonth ? "閏" : ""}${lunarMonth}月${lunarDay}日`;
}

it.each([
  ["2020-12-14", "2020年10月30日", "the new moon is just after the next midnight"],
  ["2017-02-26", "2017年2月1日", "the new moon is at 23:58"],
  ["2025-07-25", "2025年閏6月1日", "the next principal term is on day 1 of the next month"],
  ["2025-08-23", "2025年7月1日", "the principal term precedes the new moon on the same date"],
  ["2026-12-09", "2026年11月1日", "the month contains the winter solstice"],
  ["2027-02-06", "2026年12月30日", "a UTC+8 calendar starts the year"],
  ["2027-02-07", "2027年1月1日", "the year starts in UTC+9"],
  ["2033-08-25", "2033年8月1日", "a month without a principal term is in a 12-month span"],
  ["2033-12-22", "2033年閏11月1日", "the leap month follows month 11"],
  ["2034-02-19", "2034年1月1日", "a second month of the span has no principal term"],
  ["1947-03-23", "1947年閏2月1日", "published tables disagree"],
  ["1900-01-01", "1899年12月1日", "the supported range starts"],
  ["2100-12-31", "2100年12月1日", "the supported range ends"],
])("dates %s as %s, where %s", (date, expected) => {
  expect(formatLunisolarDate(date)).toBe(expected);
});

it("increments the lunar day, or restarts it after day 29 or 30", () => {
  fc.assert(
    fc.property(dateArbitrary, (date) => {
      const { lunarDay } = computeDayAstro(date);
      const expectedDays = { 29: [30, 1], 30: [1] }[lunarDay] ?? [lunarDay + 1];
      expect(expectedDays).toContain(computeDayAstro(addDays(date, 1)).lunarDay);
    }),
    PROPERTY_OPTIONS,
  );
});

it("puts the winter solstice in month 11", () => {
  fc.assert(
    fc.property(fc.integer({ min: 1900, max: 2100 }), (year) => {
      const solstice = [21, 22, 23]
        .map((day) => computeDayAstro(`${year}-12-${day}`))
        .find(({ isSolarTermStart }) => isSolarTermStart);
      expect(solstice).toMatchObject({ lunarYear: year, lunarMonth: 11, leapMonth: false });
    }),
    PROPERTY_OPTIONS,
  );
});
