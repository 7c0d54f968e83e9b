import { ARCSECONDS_PER_DEGREE, asinDeg, atan2Deg, cosDeg, sinDeg } from "./angles";
import { convertEquatorialToHorizontal, type Coordinates, type HorizontalPosition } from "./coordinates";
import { computeSiderealTimeDeg, convertToCenturies } from "./timeScales";

/** Converts a J2000 catalogue position to horizontal coordinates. */
export type StarProjector = (rightAscensionDeg: number, declinationDeg: number) => HorizontalPosition;

/**
 * Computes precession (Meeus, Astronomical Algorithms, 21.3 and 21.4) and sidereal time once, for any
 * number of stars. Omits nutation and aberration (0.01° together) and proper motion.
 */
export function createStarProjector(instantMs: number, { latitude, longitude }: Coordinates): StarProjector {
  const centuries = convertToCenturies(instantMs);
  const zetaDeg = ((2306.2181 + 0.30188 * centuries) * centuries) / ARCSECONDS_PER_DEGREE;
  const zDeg = ((2306.2181 + 1.09468 * centuries) * centuries) / ARCSECONDS_PER_DEGREE;
  const thetaDeg = ((2004.3109 - 0.42665 * centuries) * centuries) / ARCSECONDS_PER_DEGREE;
  const sinTheta = sinDeg(thetaDeg);
  const cosTheta = cosDeg(thetaDeg);
  const siderealTimeDeg = computeSiderealTimeDeg(instantMs, longitude);

  return (rightAscensionDeg, declinationDeg) => {
    const cosDeclination = cosDeg(declinationDeg);
    const x = cosDeclination * cosDeg(rightAscensionDeg + zetaDeg);
    const y = cosDeclination * sinDeg(rightAscensionDeg + zetaDeg);
    const z = sinDeg(declinationDeg);
    const positionOfDate = {
      rightAscensionDeg: atan2Deg(y, x * cosTheta - z * sinTheta) + zDeg,
      declinationDeg: asinDeg(x * sinTheta + z * cosTheta),
    };
    return convertEquatorialToHorizontal(positionOfDate, siderealTimeDeg, latitude);
  };
}
