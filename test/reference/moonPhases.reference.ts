import { computePhaseInstantMs, findNearestLunation, type PrincipalPhase } from "@/astronomy/lunations";
import { computeDayAstro } from "@/calendar";

import { SUPPORTED_DATES } from "./support/dates";
import { reportMaxError } from "./support/errors";
import { parseJapanInstantMs, readTable } from "./support/tables";

const MS_PER_DAY = 86_400_000;

const PHASES: Record<string, { phase: PrincipalPhase; meanAgeDays: number; moonNameId: string }> = {
  new: { phase: "new", meanAgeDays: 0, moonNameId: "moon-new" },
  first_quarter: { phase: "firstQuarter", meanAgeDays: 7, moonNameId: "moon-first-quarter" },
  full: { phase: "full", meanAgeDays: 15, moonNameId: "moon-full" },
  last_quarter: { phase: "lastQuarter", meanAgeDays: 22, moonNameId: "moon-last-quarter" },
};

const phaseRows = readTable("naoj_rekiyoko_moon_phases.csv");

it("is within a minute of every NAOJ moon phase", () => {
  const errors = phaseRows.map((row) => {
    const { phase, meanAgeDays } = PHASES[row.phase];
    const expectedMs = parseJapanInstantMs(row.date_jst, row.time_jst);
    const lunation = findNearestLunation(expectedMs - meanAgeDays * MS_PER_DAY);
    return (computePhaseInstantMs(lunation, phase) - expectedMs) / 1000;
  });
  expect(reportMaxError("Moon phases against NAOJ (s)", errors)).toBeLessThanOrEqual(60);
});

it("names a principal phase on exactly the NAOJ dates", () => {
  const lastRow = phaseRows[phaseRows.length - 1];
  const actual = SUPPORTED_DATES.filter((date) => phaseRows[0].date_jst <= date && date <= lastRow.date_jst)
    .map((date) => [date, computeDayAstro(date).moonNameId])
    .filter(([, moonNameId]) => !moonNameId.startsWith("moon-day-"));
  expect(actual).toEqual(phaseRows.map((row) => [row.date_jst, PHASES[row.phase].moonNameId]));
});

it("gives every NAOJ moon age to one decimal", () => {
  const mismatches = readTable("naoj_moon_rise_set.csv").filter(
    (row) => computeDayAstro(row.date_jst).moonAge.toFixed(1) !== row.noon_moon_age_days,
  );
  expect(mismatches).toEqual([]);
});
