import { ARCSECONDS_PER_DEGREE, normalizeDegrees, normalizeSignedDegrees } from "./angles";
import { EARTH_DISTANCE, EARTH_LONGITUDE_MAJOR, EARTH_LONGITUDE_MINOR } from "./coefficients";
import { type BodyPosition, convertEclipticToEquatorial } from "./coordinates";
import { computeNutationInLongitudeDeg } from "./nutation";
import { evaluateSeries } from "./series";
import { convertToCenturies, MS_PER_DAY } from "./timeScales";

export const TROPICAL_YEAR_DAYS = 365.2422;

/** An upper bound of the difference between the approximate and the apparent longitude in 1900–2100. */
export const APPROXIMATE_SUN_ERROR_DEG = 0.02;

/** Aberration at 1 au (Meeus, Astronomical Algorithms, 25.10). */
const ABERRATION_ARCSEC = 20.4898;
/** Offset from the VSOP87 frame to FK5 (Meeus 25.9). */
const FRAME_OFFSET_ARCSEC = -0.09033;
/** VSOP87D uses the IAU 1976 precession rate, which IAU 2000 corrects by this amount. */
const PRECESSION_CORRECTION_ARCSEC_PER_CENTURY = -0.29965;
const SUN_PARALLAX_DEG = 8.794 / ARCSECONDS_PER_DEGREE;
const CROSSING_TOLERANCE_MS = 1;

/** The Sun's ecliptic longitude from the major terms alone, at under a tenth of the cost of the full series. */
export function computeApproximateSunLongitudeDeg(centuries: number): number {
  const geometricDeg = evaluateSeries(EARTH_LONGITUDE_MAJOR, centuries) + 180;
  return normalizeDegrees(geometricDeg - ABERRATION_ARCSEC / ARCSECONDS_PER_DEGREE);
}

/** The Sun's ecliptic longitude for the true equinox of date, which defines the solar terms. */
export function computeApparentSunLongitudeDeg(centuries: number): number {
  const geometricDeg =
    evaluateSeries(EARTH_LONGITUDE_MAJOR, centuries) + evaluateSeries(EARTH_LONGITUDE_MINOR, centuries) + 180;
  const correctionArcsec =
    FRAME_OFFSET_ARCSEC +
    PRECESSION_CORRECTION_ARCSEC_PER_CENTURY * centuries -
    ABERRATION_ARCSEC / evaluateSeries(EARTH_DISTANCE, centuries);
  return normalizeDegrees(
    geometricDeg + correctionArcsec / ARCSECONDS_PER_DEGREE + computeNutationInLongitudeDeg(centuries),
  );
}

export function computeSunPosition(instantMs: number): BodyPosition {
  const centuries = convertToCenturies(instantMs);
  const { rightAscensionDeg, declinationDeg } = convertEclipticToEquatorial(
    computeApproximateSunLongitudeDeg(centuries),
    0,
    centuries,
  );
  return { rightAscensionDeg, declinationDeg, parallaxDeg: SUN_PARALLAX_DEG };
}

/** Finds the instant within half a year of `estimateMs` at which the apparent longitude is `longitudeDeg`. */
export function findSolarCrossingMs(longitudeDeg: number, estimateMs: number): number {
  const meanMsPerDegree = (TROPICAL_YEAR_DAYS * MS_PER_DAY) / 360;
  let instantMs = estimateMs;
  let correctionMs: number;
  // The true rate is within 3.5% of the mean rate, so each iteration divides the error by about 30.
  do {
    const currentDeg = computeApparentSunLongitudeDeg(convertToCenturies(instantMs));
    correctionMs = normalizeSignedDegrees(longitudeDeg - currentDeg) * meanMsPerDegree;
    instantMs += correctionMs;
  } while (Math.abs(correctionMs) > CROSSING_TOLERANCE_MS);
  return instantMs;
}
