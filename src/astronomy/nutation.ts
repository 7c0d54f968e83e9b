import { ARCSECONDS_PER_DEGREE, sinDeg } from "./angles";

/**
 * The terms above 0.01″ of the IAU 1980 theory (Meeus, Astronomical Algorithms, table 22.A).
 * Columns: the multiples of D, M, M′, F and Ω, then the amplitude in arcseconds.
 */
const NUTATION_TERMS = [
  [0, 0, 0, 0, 1, -17.1996],
  [-2, 0, 0, 2, 2, -1.3187],
  [0, 0, 0, 2, 2, -0.2274],
  [0, 0, 0, 0, 2, 0.2062],
  [0, 1, 0, 0, 0, 0.1426],
  [0, 0, 1, 0, 0, 0.0712],
  [-2, 1, 0, 2, 2, -0.0517],
  [0, 0, 0, 2, 1, -0.0386],
  [0, 0, 1, 2, 2, -0.0301],
  [-2, -1, 0, 2, 2, 0.0217],
  [-2, 0, 1, 0, 0, -0.0158],
  [-2, 0, 0, 2, 1, 0.0129],
  [0, 0, -1, 2, 2, 0.0123],
];

export function computeNutationInLongitudeDeg(centuries: number): number {
  const elongationDeg = 297.85036 + 445267.11148 * centuries;
  const sunAnomalyDeg = 357.52772 + 35999.05034 * centuries;
  const moonAnomalyDeg = 134.96298 + 477198.867398 * centuries;
  const latitudeArgumentDeg = 93.27191 + 483202.017538 * centuries;
  const nodeDeg = 125.04452 - 1934.136261 * centuries;

  let nutationArcsec = 0;
  for (const [elongation, sunAnomaly, moonAnomaly, latitudeArgument, node, amplitude] of NUTATION_TERMS) {
    const argumentDeg =
      elongation * elongationDeg +
      sunAnomaly * sunAnomalyDeg +
      moonAnomaly * moonAnomalyDeg +
      latitudeArgument * latitudeArgumentDeg +
      node * nodeDeg;
    nutationArcsec += amplitude * sinDeg(argumentDeg);
  }
  return nutationArcsec / ARCSECONDS_PER_DEGREE;
}
