import {
  APPROXIMATE_SUN_ERROR_DEG,
  computeApparentSunLongitudeDeg,
  computeApproximateSunLongitudeDeg,
} from "../astronomy/sun";
import { convertToCenturies } from "../astronomy/timeScales";
import { getDayStartMs } from "./japanTime";

export const MICRO_SEASON_SPAN_DEG = 5;

/**
 * The latest multiple of 5° that the Sun's apparent longitude has crossed by 24:00 of `epochDay`.
 * The full series runs only on the 1% of days when the approximation is too near a multiple to decide.
 */
export function computeLatestCrossingDeg(epochDay: number): number {
  const centuries = convertToCenturies(getDayStartMs(epochDay + 1));
  const approximateDeg = computeApproximateSunLongitudeDeg(centuries);
  const nearestCrossingDeg = Math.round(approximateDeg / MICRO_SEASON_SPAN_DEG) * MICRO_SEASON_SPAN_DEG;
  const isAmbiguous = Math.abs(approximateDeg - nearestCrossingDeg) < APPROXIMATE_SUN_ERROR_DEG;
  const longitudeDeg = isAmbiguous ? computeApparentSunLongitudeDeg(centuries) : approximateDeg;
  return Math.floor(longitudeDeg / MICRO_SEASON_SPAN_DEG) * MICRO_SEASON_SPAN_DEG;
}
