import { normalizeDegrees } from "../astronomy/angles";
import { MS_PER_DAY } from "../astronomy/timeScales";
import { findLunation, getMonthStartDay } from "./lunations";
import { memoize } from "./memoize";
import { computeLatestCrossingDeg } from "./solarLongitude";

type LunarMonth = { lunarYear: number; lunarMonth: number; leapMonth: boolean };

const WINTER_SOLSTICE_DEG = 270;
const WINTER_SOLSTICE_MONTH = 11;
const PRINCIPAL_TERM_SPAN_DEG = 30;
const MONTHS_PER_COMMON_YEAR = 12;

/** The lunation of month 11: the month that contains the winter solstice of `year`. */
const getSolsticeLunation = memoize((year) => {
  // The solstice falls on 21, 22 or 23 December.
  let epochDay = Date.UTC(year, 11, 21) / MS_PER_DAY;
  while (computeLatestCrossingDeg(epochDay) < WINTER_SOLSTICE_DEG) epochDay += 1;
  return findLunation(epochDay);
});

/** Compares by date: a principal term on day 1 belongs to the month even if it precedes the new moon. */
function containsPrincipalTerm(lunation: number): boolean {
  const previousMonthDeg = computeLatestCrossingDeg(getMonthStartDay(lunation) - 1);
  const currentMonthDeg = computeLatestCrossingDeg(getMonthStartDay(lunation + 1) - 1);
  const remainingDeg = PRINCIPAL_TERM_SPAN_DEG - (previousMonthDeg % PRINCIPAL_TERM_SPAN_DEG);
  return normalizeDegrees(currentMonthDeg - previousMonthDeg) >= remainingDeg;
}

/** The leap month between month 11 of `solsticeYear` and the next month 11, or null if they are 12 apart. */
const getLeapLunation = memoize((solsticeYear) => {
  const solsticeLunation = getSolsticeLunation(solsticeYear);
  if (getSolsticeLunation(solsticeYear + 1) - solsticeLunation === MONTHS_PER_COMMON_YEAR) return null;
  // The 12 months in between share 11 principal terms, so the search ends among them.
  let lunation = solsticeLunation + 1;
  while (containsPrincipalTerm(lunation)) lunation += 1;
  return lunation;
});

export const getLunarMonth = memoize((lunation): LunarMonth => {
  const year = new Date(getMonthStartDay(lunation) * MS_PER_DAY).getUTCFullYear();
  const solsticeYear = getSolsticeLunation(year) <= lunation ? year : year - 1;
  const leapLunation = getLeapLunation(solsticeYear);
  const leapMonthCount = leapLunation !== null && leapLunation <= lunation ? 1 : 0;
  // Counted from month 1 of `solsticeYear`, so 13 is month 1 of the next year.
  const ordinal = WINTER_SOLSTICE_MONTH + lunation - getSolsticeLunation(solsticeYear) - leapMonthCount;
  const isNextYear = ordinal > MONTHS_PER_COMMON_YEAR;
  return {
    lunarYear: isNextYear ? solsticeYear + 1 : solsticeYear,
    lunarMonth: isNextYear ? ordinal - MONTHS_PER_COMMON_YEAR : ordinal,
    leapMonth: lunation === leapLunation,
  };
});
