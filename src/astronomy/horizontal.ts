import { atan2Deg, cosDeg, normalizeSignedDegrees, sinDeg } from "./angles";
import {
  type BodyPosition,
  convertEquatorialToHorizontal,
  type Coordinates,
  type HorizontalPosition,
} from "./coordinates";
import { computeMoonPosition } from "./moon";
import { computeSunPosition } from "./sun";
import { computeSiderealTimeDeg } from "./timeScales";

export function computeSunHorizontal(instantMs: number, coordinates: Coordinates): HorizontalPosition {
  return computeTopocentric(computeSunPosition(instantMs), instantMs, coordinates);
}

export function computeMoonHorizontal(instantMs: number, coordinates: Coordinates): HorizontalPosition {
  return computeTopocentric(computeMoonPosition(instantMs), instantMs, coordinates);
}

/** On a spherical Earth, parallax lowers the body and leaves its azimuth unchanged. */
function computeTopocentric(
  position: BodyPosition,
  instantMs: number,
  { latitude, longitude }: Coordinates,
): HorizontalPosition {
  const siderealTimeDeg = computeSiderealTimeDeg(instantMs, longitude);
  const { azimuthDeg, altitudeDeg } = convertEquatorialToHorizontal(position, siderealTimeDeg, latitude);
  const topocentricDeg = atan2Deg(sinDeg(altitudeDeg) - sinDeg(position.parallaxDeg), cosDeg(altitudeDeg));
  return { azimuthDeg, altitudeDeg: normalizeSignedDegrees(topocentricDeg) };
}
