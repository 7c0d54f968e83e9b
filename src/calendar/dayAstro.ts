import { computeMoonPhase } from "../astronomy/moon";
import { MS_PER_DAY } from "../astronomy/timeScales";
import { convertSupportedDateToEpochDay } from "./dates";
import { getDayStartMs } from "./japanTime";
import { computeMoonAge, findLunation, getMonthStartDay } from "./lunations";
import { getLunarMonth } from "./lunisolar";
import { getMoonNameId } from "./moonName";
import { computeSolarTerms } from "./solarTerms";
import { getTideName, type TideName } from "./tide";

export type DayAstro = {
  date: string;
  /** Days since the latest new moon at 12:00, unrounded. */
  moonAge: number;
  /** The illuminated fraction of the disc at 12:00, 0–1. */
  illumination: number;
  /** The Moon's ecliptic longitude minus the Sun's at 12:00, 0–360°, with 180 at full moon. */
  phaseAngle: number;
  /** "moon-new", "moon-first-quarter", "moon-full", "moon-last-quarter", or "moon-day-02" to "moon-day-30". */
  moonNameId: string;
  lunarYear: number;
  lunarMonth: number;
  lunarDay: number;
  leapMonth: boolean;
  tideName: TideName;
  /** "solar-term-01" (立春) to "solar-term-24". */
  solarTermId: string;
  /** Whether `date` is the first day of its solar term. */
  isSolarTermStart: boolean;
  /** "micro-season-01" (東風解凍) to "micro-season-72". */
  microSeasonId: string;
};

/** Throws a RangeError if `date` is malformed or outside MIN_DATE to MAX_DATE. */
export function computeDayAstro(date: string): DayAstro {
  const epochDay = convertSupportedDateToEpochDay(date);
  const noonMs = getDayStartMs(epochDay) + MS_PER_DAY / 2;
  const lunation = findLunation(epochDay);
  const lunarDay = epochDay - getMonthStartDay(lunation) + 1;
  const { lunarYear, lunarMonth, leapMonth } = getLunarMonth(lunation);
  const { phaseAngle, illumination } = computeMoonPhase(noonMs);
  const { solarTermId, isSolarTermStart, microSeasonId } = computeSolarTerms(epochDay);
  return {
    date,
    moonAge: computeMoonAge(noonMs),
    illumination,
    phaseAngle,
    moonNameId: getMoonNameId(lunation, lunarDay),
    lunarYear,
    lunarMonth,
    lunarDay,
    leapMonth,
    tideName: getTideName(lunarDay),
    solarTermId,
    isSolarTermStart,
    microSeasonId,
  };
}
