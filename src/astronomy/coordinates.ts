import { asinDeg, atan2Deg, cosDeg, sinDeg } from "./angles";

/** An observer at sea level, in degrees north and east. */
export type Coordinates = { latitude: number; longitude: number };

/** `azimuthDeg` runs from north through east. `altitudeDeg` is geometric: it excludes refraction. */
export type HorizontalPosition = { azimuthDeg: number; altitudeDeg: number };

export type EquatorialPosition = { rightAscensionDeg: number; declinationDeg: number };

/**
 * A geocentric position for the mean equinox of date, with the horizontal parallax of the body.
 * Nutation (under 0.005°) is omitted here and in sidereal time, where it would largely cancel.
 */
export type BodyPosition = EquatorialPosition & { parallaxDeg: number };

/** Meeus, Astronomical Algorithms, 13.3 and 13.4, with the mean obliquity of 22.2. */
export function convertEclipticToEquatorial(
  longitudeDeg: number,
  latitudeDeg: number,
  centuries: number,
): EquatorialPosition {
  const obliquityDeg = 23.4392911 - 0.0130042 * centuries;
  const sinObliquity = sinDeg(obliquityDeg);
  const cosObliquity = cosDeg(obliquityDeg);
  const cosLatitude = cosDeg(latitudeDeg);
  const x = cosLatitude * cosDeg(longitudeDeg);
  const y = cosLatitude * sinDeg(longitudeDeg);
  const z = sinDeg(latitudeDeg);
  return {
    rightAscensionDeg: atan2Deg(y * cosObliquity - z * sinObliquity, x),
    declinationDeg: asinDeg(y * sinObliquity + z * cosObliquity),
  };
}

/** Meeus 13.5 and 13.6, with the azimuth measured from north. */
export function convertEquatorialToHorizontal(
  position: EquatorialPosition,
  siderealTimeDeg: number,
  latitudeDeg: number,
): HorizontalPosition {
  const hourAngleDeg = siderealTimeDeg - position.rightAscensionDeg;
  const sinLatitude = sinDeg(latitudeDeg);
  const cosLatitude = cosDeg(latitudeDeg);
  const cosDeclination = cosDeg(position.declinationDeg);
  const meridian = cosDeclination * cosDeg(hourAngleDeg);
  const east = -cosDeclination * sinDeg(hourAngleDeg);
  const pole = sinDeg(position.declinationDeg);
  return {
    azimuthDeg: atan2Deg(east, pole * cosLatitude - meridian * sinLatitude),
    altitudeDeg: asinDeg(pole * sinLatitude + meridian * cosLatitude),
  };
}
