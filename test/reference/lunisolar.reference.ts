import { addDays, computeDayAstro, isSupportedDate } from "@/calendar";

import { readTable } from "./support/tables";

/** Months whose new moon is so near midnight that the prediction of ΔT decides the date. */
const UNDECIDED_START_DATES = [
  ["2074-08-22", "2074-08-23"],
  ["2097-01-13", "2097-01-14"],
];

/** Published tables are split on 1947. The rule gives leap month 2, where the table has leap month 3. */
const RULE_MONTHS: Partial<Record<string, { lunarMonth: number; leapMonth: boolean }>> = {
  "1947-03-23": { lunarMonth: 2, leapMonth: true },
  "1947-04-21": { lunarMonth: 3, leapMonth: false },
};

function resolveStartDate(tableDate: string): string {
  const candidates = UNDECIDED_START_DATES.find((dates) => dates.includes(tableDate));
  return candidates?.find((date) => computeDayAstro(date).lunarDay === 1) ?? tableDate;
}

function listExpectedDays() {
  return readTable("lunisolar_months.csv").flatMap((row) => {
    const nextStartDate = resolveStartDate(addDays(row.start_date, Number(row.day_count)));
    const days = [];
    for (let date = resolveStartDate(row.start_date); date < nextStartDate; date = addDays(date, 1)) {
      days.push({
        date,
        lunarYear: Number(row.lunar_year),
        lunarMonth: Number(row.lunar_month),
        leapMonth: row.is_leap === "1",
        lunarDay: days.length + 1,
        ...RULE_MONTHS[row.start_date],
      });
    }
    return days.filter(({ date }) => isSupportedDate(date));
  });
}

const expectedDays = listExpectedDays();

it("covers all 73,414 days", () => {
  expect(new Set(expectedDays.map(({ date }) => date)).size).toBe(73_414);
});

it("gives the lunisolar date of the month table on every day", () => {
  const mismatches = expectedDays.filter((expected) => {
    const actual = computeDayAstro(expected.date);
    return (
      actual.lunarYear !== expected.lunarYear ||
      actual.lunarMonth !== expected.lunarMonth ||
      actual.leapMonth !== expected.leapMonth ||
      actual.lunarDay !== expected.lunarDay
    );
  });
  expect(mismatches).toEqual([]);
});

it("gives the tide name of the Japan Coast Guard on every day", () => {
  const tideNames = new Map(
    readTable("jcg_tide_names.csv").map((row) => [Number(row.lunar_day), row.tide_name]),
  );
  const mismatches = expectedDays.filter(
    ({ date, lunarDay }) => computeDayAstro(date).tideName !== tideNames.get(lunarDay),
  );
  expect(mismatches).toEqual([]);
});
