import type { Coordinates } from "../astronomy/coordinates";
import { findMoonRiseSet, findSunRiseSet } from "../astronomy/riseSet";
import { MS_PER_DAY } from "../astronomy/timeScales";
import { convertSupportedDateToEpochDay } from "./dates";
import { formatJapanTime, getDayStartMs } from "./japanTime";

/** Each time is "HH:mm" in Japan time, or null if the date has no such event. */
export type RiseSetTimes = {
  sunrise: string | null;
  sunset: string | null;
  moonrise: string | null;
  moonset: string | null;
};

const HALF_MINUTE_MS = 30_000;

/** Throws a RangeError if `date` is malformed or outside MIN_DATE to MAX_DATE. */
export function computeRiseSetTimes(date: string, coordinates: Coordinates): RiseSetTimes {
  const startMs = getDayStartMs(convertSupportedDateToEpochDay(date));
  const sun = findSunRiseSet(startMs, coordinates);
  const moon = findMoonRiseSet(startMs, coordinates);
  return {
    sunrise: formatEventTime(sun.riseMs, startMs),
    sunset: formatEventTime(sun.setMs, startMs),
    moonrise: formatEventTime(moon.riseMs, startMs),
    moonset: formatEventTime(moon.setMs, startMs),
  };
}

/** Rounds to the nearest minute, except that an event after 23:59:30 stays on its date as 23:59. */
function formatEventTime(eventMs: number | null, dayStartMs: number): string | null {
  if (eventMs === null) return null;
  return formatJapanTime(Math.min(eventMs + HALF_MINUTE_MS, dayStartMs + MS_PER_DAY - 1));
}
