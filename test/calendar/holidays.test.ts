import holidayJp from "@holiday-jp/holiday_jp";

import { addDays, computeDayAstro, getHolidayName } from "@/calendar";

const HOLIDAY_DATES = Object.keys(holidayJp.holidays);

it("lists the holidays of 2027", () => {
  const holidays = Array.from({ length: 365 }, (_, index) => addDays("2027-01-01", index))
    .filter((date) => getHolidayName(date) !== null)
    .map((date) => `${date.slice(5)} ${getHolidayName(date)}`);
  expect(holidays).toEqual([
    "01-01 元日",
    "01-11 成人の日",
    "02-11 建国記念の日",
    "02-23 天皇誕生日",
    "03-21 春分の日",
    "03-22 振替休日",
    "04-29 昭和の日",
    "05-03 憲法記念日",
    "05-04 みどりの日",
    "05-05 こどもの日",
    "07-19 海の日",
    "08-11 山の日",
    "09-20 敬老の日",
    "09-23 秋分の日",
    "10-11 スポーツの日",
    "11-03 文化の日",
    "11-23 勤労感謝の日",
  ]);
});

it.each([
  ["2026-09-22", "国民の休日"],
  ["2019-05-01", "即位の日"],
  ["2019-10-14", "体育の日"],
  ["2019-10-22", "即位礼正殿の儀"],
])("names %s %s", (date, expected) => {
  expect(getHolidayName(date)).toBe(expected);
});

it.each(["1969-01-01", "2051-01-01"])("returns null for %s, outside the data", (date) => {
  expect(getHolidayName(date)).toBeNull();
});

it("keeps every name within seven characters", () => {
  expect(Math.max(...HOLIDAY_DATES.map((date) => getHolidayName(date)?.length ?? 0))).toBe(7);
});

it("puts every equinox holiday on the first day of a solar term", () => {
  const equinoxDates = HOLIDAY_DATES.filter((date) => getHolidayName(date)?.endsWith("分の日"));
  expect(equinoxDates.filter((date) => computeDayAstro(date).isSolarTermStart)).toHaveLength(2 * 81);
});
