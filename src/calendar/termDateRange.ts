import { normalizeDegrees } from "../astronomy/angles";
import { findSolarCrossingMs, TROPICAL_YEAR_DAYS } from "../astronomy/sun";
import { MS_PER_DAY } from "../astronomy/timeScales";
import { convertSupportedDateToEpochDay, convertToDate, parseDate } from "./dates";
import { getJapanEpochDay } from "./japanTime";
import { getTermLongitudes } from "./solarTerms";

/** Both dates are inclusive. */
export type DateRange = { startDate: string; endDate: string };

/** The Sun reaches this longitude on 31 December or 1 January. */
const YEAR_START_LONGITUDE_DEG = 280;

/**
 * The occurrence of a solar term or micro-season that contains `date`, else the one that starts in the year
 * of `date`. At the ends of the supported range, the result can extend into 1899 or 2101.
 */
export function computeTermDateRange(termId: string, date: string): DateRange {
  convertSupportedDateToEpochDay(date);
  const { year } = parseDate(date);
  const occurrences = [year - 1, year, year + 1].map((solarYear) => computeOccurrence(termId, solarYear));
  return (
    occurrences.find(({ startDate, endDate }) => startDate <= date && date <= endDate) ??
    occurrences.find(({ startDate }) => parseDate(startDate).year === year) ??
    // Micro-season 66 has no start in some years: it starts on 2025-12-31, then on 2027-01-01.
    occurrences[1]
  );
}

/** `solarYear` starts when the Sun reaches YEAR_START_LONGITUDE_DEG. */
function computeOccurrence(termId: string, solarYear: number): DateRange {
  const { startDeg, spanDeg } = getTermLongitudes(termId);
  const yearFraction = normalizeDegrees(startDeg - YEAR_START_LONGITUDE_DEG) / 360;
  const estimateMs = Date.UTC(solarYear, 0, 1) + yearFraction * TROPICAL_YEAR_DAYS * MS_PER_DAY;
  const startMs = findSolarCrossingMs(startDeg, estimateMs);
  const nextStartMs = findSolarCrossingMs(startDeg + spanDeg, startMs);
  return {
    startDate: convertToDate(getJapanEpochDay(startMs)),
    endDate: convertToDate(getJapanEpochDay(nextStartMs) - 1),
  };
}
