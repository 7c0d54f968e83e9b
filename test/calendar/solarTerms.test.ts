import * as fc from "fast-check";

import { addDays, computeDayAstro, computeTermDateRange } from "@/calendar";

import { dateArbitrary, PROPERTY_OPTIONS } from "./support/arbitraries";

describe("solar terms", () => {
  // The dates are NAOJ's.
  it.each([
    ["立春", "2021-02-03", "solar-term-01", "at 23:59"],
    ["夏至", "2023-06-21", "solar-term-10", "at 23:58"],
    ["白露", "1964-09-07", "solar-term-15", "at 23:59"],
    ["小寒", "2027-01-05", "solar-term-23", "at 23:10"],
    ["立夏", "1948-05-05", "solar-term-07", "during summer time"],
    ["秋分", "1917-09-24", "solar-term-16", "seconds after midnight"],
    ["雨水", "2030-02-18", "solar-term-02", "seconds before midnight"],
  ])("starts %s on %s (%s), where the crossing is %s", (_name, date, solarTermId) => {
    expect(computeDayAstro(date)).toMatchObject({ solarTermId, isSolarTermStart: true });
  });

  it("marks exactly the days on which the solar term changes", () => {
    const days = Array.from({ length: 366 }, (_, index) => computeDayAstro(addDays("2026-12-31", index)));
    const changes = days.slice(1).map((day, index) => day.solarTermId !== days[index].solarTermId);
    expect(days.slice(1).map((day) => day.isSolarTermStart)).toEqual(changes);
  });
});

describe("micro-seasons", () => {
  it("passes through all 72 in order from 立春", () => {
    const ids = Array.from(
      { length: 365 },
      (_, index) => computeDayAstro(addDays("2027-02-04", index)).microSeasonId,
    );
    const expected = Array.from(
      { length: 72 },
      (_, index) => `micro-season-${String(index + 1).padStart(2, "0")}`,
    );
    expect([...new Set(ids)]).toEqual(expected);
  });
});

describe("computeTermDateRange", () => {
  it.each([
    ["contains the date", "solar-term-23", "2027-01-10", "2027-01-05", "2027-01-19"],
    ["contains the date and started last year", "solar-term-22", "2027-01-02", "2026-12-22", "2027-01-04"],
    ["starts later in the year", "solar-term-22", "2027-01-10", "2027-12-22", "2028-01-05"],
    ["started earlier in the year", "micro-season-67", "2027-12-01", "2027-01-05", "2027-01-09"],
    ["starts on the last day of the year", "micro-season-66", "2025-06-01", "2025-12-31", "2026-01-04"],
    [
      "covers January, if none starts in the year",
      "micro-season-66",
      "2026-06-01",
      "2025-12-31",
      "2026-01-04",
    ],
    ["starts before the supported range", "solar-term-22", "1900-01-01", "1899-12-22", "1900-01-05"],
    ["ends after the supported range", "solar-term-22", "2100-12-31", "2100-12-22", "2101-01-04"],
  ])("returns the occurrence that %s", (_description, termId, date, startDate, endDate) => {
    expect(computeTermDateRange(termId, date)).toEqual({ startDate, endDate });
  });

  it.each(["solarTermId", "microSeasonId"] as const)("contains the date for the %s of that date", (field) => {
    fc.assert(
      fc.property(dateArbitrary, (date) => {
        const { startDate, endDate } = computeTermDateRange(computeDayAstro(date)[field], date);
        return startDate <= date && date <= endDate;
      }),
      { ...PROPERTY_OPTIONS, numRuns: 30 },
    );
  });

  it.each(["solar-term-00", "solar-term-25", "micro-season-73", "moon-full"])(
    "throws a RangeError for the id %s",
    (termId) => {
      expect(() => computeTermDateRange(termId, "2027-01-10")).toThrow(RangeError);
    },
  );

  it("throws a RangeError for a date outside the supported range", () => {
    expect(() => computeTermDateRange("solar-term-01", "2101-01-01")).toThrow(RangeError);
  });
});
