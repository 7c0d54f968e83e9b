import { SunPosition } from "astronomy-engine";

import {
  APPROXIMATE_SUN_ERROR_DEG,
  computeApparentSunLongitudeDeg,
  computeApproximateSunLongitudeDeg,
  findSolarCrossingMs,
} from "@/astronomy/sun";
import { convertToCenturies } from "@/astronomy/timeScales";
import {
  addDays,
  computeDayAstro,
  computeTermDateRange,
  getJapanMidnightMs,
  isSupportedDate,
} from "@/calendar";

import { computeSeparationDeg } from "../astronomy/support/oracle";
import { SUPPORTED_DATES } from "./support/dates";
import { reportMaxError } from "./support/errors";
import { parseJapanInstantMs, readTable, type Row } from "./support/tables";

const microSeasonRows = readTable("micro_seasons.csv");
const solarTermNames = [...new Set(microSeasonRows.map((row) => row.solar_term))];
const solarTermRows = readTable("naoj_longterm_solar_terms.csv");
const crossingRows = readTable("computed_solar_crossings.csv");

function getSolarTermId(row: Row): string {
  return `solar-term-${String(solarTermNames.indexOf(row.name) + 1).padStart(2, "0")}`;
}

const microSeasonIds = new Map(
  microSeasonRows.map((row) => [
    Number(row.start_longitude_deg),
    `micro-season-${row.index.padStart(2, "0")}`,
  ]),
);

function getMicroSeasonId(longitudeDeg: number): string | undefined {
  return microSeasonIds.get((5 * Math.floor(longitudeDeg / 5) + 360) % 360);
}

function computeCrossingErrorSeconds(longitudeDeg: string, expectedMs: number): number {
  return (findSolarCrossingMs(Number(longitudeDeg), expectedMs) - expectedMs) / 1000;
}

describe("NAOJ solar terms", () => {
  const terms = solarTermRows.slice(0, -1).map((row, index) => ({
    termId: getSolarTermId(row),
    startDate: row.resolved_date_jst,
    endDate: addDays(solarTermRows[index + 1].resolved_date_jst, -1),
  }));

  it("gives the solar term and its first day on every day", () => {
    let termIndex = 0;
    const mismatches = SUPPORTED_DATES.filter((date) => {
      while (terms[termIndex].endDate < date) termIndex += 1;
      const { termId, startDate } = terms[termIndex];
      const actual = computeDayAstro(date);
      return actual.solarTermId !== termId || actual.isSolarTermStart !== (date === startDate);
    });
    expect(mismatches).toEqual([]);
  });

  it("gives the date range of every term", () => {
    const mismatches = terms
      .filter(({ startDate }) => isSupportedDate(startDate))
      .filter(({ termId, startDate, endDate }) => {
        const actual = computeTermDateRange(termId, startDate);
        return actual.startDate !== startDate || actual.endDate !== endDate;
      });
    expect(mismatches).toEqual([]);
  });

  it("is within a minute of every published time", () => {
    const errors = solarTermRows.map((row) =>
      computeCrossingErrorSeconds(row.longitude_deg, parseJapanInstantMs(row.date_jst, row.time_jst)),
    );
    expect(reportMaxError("Solar terms against NAOJ (s)", errors)).toBeLessThanOrEqual(60);
  });
});

describe("computed 5° crossings", () => {
  it("is within 15 s of every crossing", () => {
    const errors = crossingRows.map((row) =>
      computeCrossingErrorSeconds(row.longitude_deg, Date.parse(`${row.instant_jst}+09:00`)),
    );
    expect(reportMaxError("Solar crossings against ERFA (s)", errors)).toBeLessThanOrEqual(15);
  });

  it("changes the micro-season on the date of every crossing", () => {
    const mismatches = crossingRows.filter((row) => {
      const date = row.instant_jst.slice(0, 10);
      const longitudeDeg = Number(row.longitude_deg);
      return (
        computeDayAstro(date).microSeasonId !== getMicroSeasonId(longitudeDeg) ||
        computeDayAstro(addDays(date, -1)).microSeasonId !== getMicroSeasonId(longitudeDeg - 5)
      );
    });
    expect(mismatches).toEqual([]);
  });

  it("gives the micro-season of every crossing among the sky events of 2027", () => {
    const rows = readTable("computed_sky_events_2027.csv").filter((row) => row.kind === "sun_longitude");
    const actualIds = rows.map((row) => computeDayAstro(row.time_jst.slice(0, 10)).microSeasonId);
    expect(actualIds).toEqual(rows.map((row) => getMicroSeasonId(parseInt(row.description, 10))));
  });
});

describe("solar longitude at the end of every day", () => {
  const getDayEndMs = (date: string): number => getJapanMidnightMs(addDays(date, 1));

  it("keeps the approximation within the margin that selects the full series", () => {
    const errors = SUPPORTED_DATES.map((date) => {
      const centuries = convertToCenturies(getDayEndMs(date));
      return computeSeparationDeg(
        [computeApproximateSunLongitudeDeg(centuries), 0],
        [computeApparentSunLongitudeDeg(centuries), 0],
      );
    });
    expect(reportMaxError("Approximate solar longitude (deg)", errors)).toBeLessThan(
      APPROXIMATE_SUN_ERROR_DEG,
    );
  });

  it("gives the micro-season of astronomy-engine, unless the crossing is within its error of midnight", () => {
    // Its accuracy is about a minute, and its ΔT is 100 s higher in 2100.
    const toleranceMs = 150_000;
    const mismatches = SUPPORTED_DATES.filter((date) => {
      const acceptedIds = [-toleranceMs, toleranceMs].map((offsetMs) =>
        getMicroSeasonId(SunPosition(new Date(getDayEndMs(date) + offsetMs)).elon),
      );
      return !acceptedIds.includes(computeDayAstro(date).microSeasonId);
    });
    expect(mismatches).toEqual([]);
  });
});
