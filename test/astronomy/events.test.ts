import { computePhaseInstantMs, findNearestLunation } from "@/astronomy/lunations";
import { findSolarCrossingMs } from "@/astronomy/sun";
import { computeDeltaTSeconds } from "@/astronomy/timeScales";

const MS_PER_DAY = 86_400_000;

// Computed with ERFA.
it.each([
  [280, "1907-01-01T22:26:28.9"],
  [280, "2097-12-31T07:15:35.5"],
])("finds the solar crossing of %i° at %s within 15 s", (longitudeDeg, japanTime) => {
  const expectedMs = Date.parse(`${japanTime}+09:00`);
  const actualMs = findSolarCrossingMs(longitudeDeg, expectedMs + 100 * MS_PER_DAY);
  expect(Math.abs(actualMs - expectedMs)).toBeLessThan(15_000);
});

// Published by NAOJ, to the minute.
it.each([
  ["new", "2011-01-04T18:03"],
  ["firstQuarter", "2011-01-12T20:31"],
  ["full", "2011-01-20T06:21"],
  ["lastQuarter", "2027-12-20T18:11"],
] as const)("finds the phase %s at %s within a minute", (phase, japanTime) => {
  const expectedMs = Date.parse(`${japanTime}+09:00`);
  const lunation = findNearestLunation(expectedMs - 11 * MS_PER_DAY);
  expect(Math.abs(computePhaseInstantMs(lunation, phase) - expectedMs)).toBeLessThan(60_000);
});

// Observed by the US Naval Observatory in years that the source has no sample for.
it.each([
  [1905, 3.92],
  [1970, 40.18],
  [2010, 66.07],
])("interpolates ΔT in %i within a second of %d s", (year, expectedSeconds) => {
  expect(Math.abs(computeDeltaTSeconds(Date.UTC(year, 0, 1)) - expectedSeconds)).toBeLessThan(1);
});
