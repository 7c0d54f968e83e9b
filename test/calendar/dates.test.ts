import * as fc from "fast-check";

import {
  addDays,
  countDaysBetween,
  formatDate,
  getDaysInMonth,
  getWeekdayIndex,
  getYearAgoDate,
  isSupportedDate,
  MAX_DATE,
  MIN_DATE,
  parseDate,
} from "@/calendar";

import { dateArbitrary, PROPERTY_OPTIONS } from "./support/arbitraries";

const MALFORMED_DATES = [
  "",
  "2027-1-10",
  "2027/01/10",
  "2027-00-10",
  "2027-13-01",
  "2027-01-00",
  "2027-04-31",
  "2027-02-29",
  "1900-02-29",
  "2100-02-29",
  "2027-01-10T00:00",
  " 2027-01-10",
  "2027-01-10\n",
  "２０２７-01-10",
];

describe("isSupportedDate", () => {
  it.each(["1900-01-01", "2000-02-29", "2100-12-31"])("accepts %s", (date) => {
    expect(isSupportedDate(date)).toBe(true);
  });

  it.each(["1899-12-31", "2101-01-01", ...MALFORMED_DATES])("rejects %j", (date) => {
    expect(isSupportedDate(date)).toBe(false);
  });
});

describe("parseDate", () => {
  it("numbers months from 1", () => {
    expect(parseDate("2027-01-09")).toEqual({ year: 2027, month: 1, day: 9 });
  });

  it("is the inverse of formatDate", () => {
    fc.assert(
      fc.property(dateArbitrary, (date) => {
        expect(formatDate(parseDate(date))).toBe(date);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it.each(MALFORMED_DATES)("throws a RangeError for %j", (date) => {
    expect(() => parseDate(date)).toThrow(RangeError);
  });
});

describe("day arithmetic", () => {
  it.each([
    ["2026-12-31", 1, "2027-01-01"],
    ["2028-03-01", -1, "2028-02-29"],
    ["2100-02-28", 1, "2100-03-01"],
    ["1900-01-01", -1, "1899-12-31"],
    ["2100-12-31", 1, "2101-01-01"],
  ])("moves %s by %i to %s", (date, dayCount, expected) => {
    expect(addDays(date, dayCount)).toBe(expected);
  });

  it("counts 73,414 supported dates", () => {
    expect(countDaysBetween(MIN_DATE, MAX_DATE) + 1).toBe(73_414);
  });

  it("counts the days that addDays adds, in both directions", () => {
    fc.assert(
      fc.property(dateArbitrary, fc.integer({ min: -100_000, max: 100_000 }), (date, dayCount) => {
        expect(countDaysBetween(date, addDays(date, dayCount))).toBe(dayCount);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it.each([
    ["2027-01-10", 0],
    ["1900-01-01", 1],
    ["2100-12-31", 5],
  ])("gives %s the weekday index %i", (date, expected) => {
    expect(getWeekdayIndex(date)).toBe(expected);
  });

  it.each([
    [1900, 2, 28],
    [2000, 2, 29],
    [2100, 2, 28],
    [2027, 4, 30],
    [2027, 12, 31],
  ])("gives year %i, month %i a length of %i days", (year, month, expected) => {
    expect(getDaysInMonth(year, month)).toBe(expected);
  });

  it.each([
    ["2027-01-10", "2026-01-10"],
    ["2028-02-29", "2027-02-28"],
    ["2028-03-01", "2027-03-01"],
    ["1900-01-01", "1899-01-01"],
  ])("dates a year before %s as %s", (date, expected) => {
    expect(getYearAgoDate(date)).toBe(expected);
  });
});
