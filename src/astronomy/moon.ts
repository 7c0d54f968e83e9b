import { asinDeg, cosDeg, normalizeDegrees } from "./angles";
import { MOON_DISTANCE, MOON_LATITUDE, MOON_LONGITUDE_MAJOR, MOON_LONGITUDE_MINOR } from "./coefficients";
import { type BodyPosition, convertEclipticToEquatorial } from "./coordinates";
import { evaluateSeries } from "./series";
import { computeApproximateSunLongitudeDeg } from "./sun";
import { convertToCenturies } from "./timeScales";

export type MoonPhase = {
  /** The Moon's ecliptic longitude minus the Sun's, 0–360°: 0 at new moon and 180 at full moon. */
  phaseAngle: number;
  /** The illuminated fraction of the disc, 0–1. */
  illumination: number;
};

/** The geocentric radius at 35° north, which is also the mean radius. */
const EARTH_RADIUS_KM = 6371;

export function computeMoonPosition(instantMs: number): BodyPosition {
  const centuries = convertToCenturies(instantMs);
  const { rightAscensionDeg, declinationDeg } = convertEclipticToEquatorial(
    evaluateSeries(MOON_LONGITUDE_MAJOR, centuries) + evaluateSeries(MOON_LONGITUDE_MINOR, centuries),
    evaluateSeries(MOON_LATITUDE, centuries),
    centuries,
  );
  const parallaxDeg = asinDeg(EARTH_RADIUS_KM / evaluateSeries(MOON_DISTANCE, centuries));
  return { rightAscensionDeg, declinationDeg, parallaxDeg };
}

/** Uses the major terms alone: the phase determines the drawn shape, and no date depends on it. */
export function computeMoonPhase(instantMs: number): MoonPhase {
  const centuries = convertToCenturies(instantMs);
  const phaseAngle = normalizeDegrees(
    evaluateSeries(MOON_LONGITUDE_MAJOR, centuries) - computeApproximateSunLongitudeDeg(centuries),
  );
  return { phaseAngle, illumination: (1 - cosDeg(phaseAngle)) / 2 };
}
