import { computePhaseInstantMs, findNearestLunation } from "../astronomy/lunations";
import { MS_PER_DAY } from "../astronomy/timeScales";
import { getDayStartMs, getJapanEpochDay } from "./japanTime";
import { memoize } from "./memoize";

const getNewMoonMs = memoize((lunation) => computePhaseInstantMs(lunation, "new"));

/** The epoch day that contains the new moon of `lunation`: day 1 of its lunar month. */
export function getMonthStartDay(lunation: number): number {
  return getJapanEpochDay(getNewMoonMs(lunation));
}

/** The lunation of the lunar month that contains `epochDay`. */
export function findLunation(epochDay: number): number {
  const nearestLunation = findNearestLunation(getDayStartMs(epochDay));
  return getMonthStartDay(nearestLunation) <= epochDay ? nearestLunation : nearestLunation - 1;
}

/** Days since the latest new moon. */
export function computeMoonAge(instantMs: number): number {
  const nearestLunation = findNearestLunation(instantMs);
  const lunation = getNewMoonMs(nearestLunation) <= instantMs ? nearestLunation : nearestLunation - 1;
  return (instantMs - getNewMoonMs(lunation)) / MS_PER_DAY;
}
