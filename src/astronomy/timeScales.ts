import { normalizeDegrees } from "./angles";

export const MS_PER_DAY = 86_400_000;
export const J2000_MS = Date.UTC(2000, 0, 1, 12);
export const DAYS_PER_CENTURY = 36_525;

const MS_PER_CENTURY = DAYS_PER_CENTURY * MS_PER_DAY;

/**
 * ΔT = TT − UT. Observed values of the US Naval Observatory until 2019, then the prediction that the
 * tables of the National Astronomical Observatory of Japan (NAOJ) imply.
 */
const DELTA_T_SAMPLES = [
  { year: 1900, seconds: -2.7 },
  { year: 1910, seconds: 10.4 },
  { year: 1915, seconds: 17.2 },
  { year: 1920, seconds: 21.4 },
  { year: 1927, seconds: 24.3 },
  { year: 1938, seconds: 23.9 },
  { year: 1950, seconds: 29.2 },
  { year: 1964, seconds: 34.9 },
  { year: 1980, seconds: 50.5 },
  { year: 1984, seconds: 53.8 },
  { year: 1990, seconds: 56.9 },
  { year: 1999, seconds: 63.5 },
  { year: 2006, seconds: 64.8 },
  { year: 2019, seconds: 69.2 },
  { year: 2027, seconds: 70 },
  { year: 2050, seconds: 72 },
  { year: 2075, seconds: 85 },
  { year: 2100, seconds: 98 },
];

/** Interpolates ΔT linearly, and extends the first and last segment outside 1900–2100. */
export function computeDeltaTSeconds(instantMs: number): number {
  const year = 2000 + (100 * (instantMs - J2000_MS)) / MS_PER_CENTURY;
  let index = DELTA_T_SAMPLES.length - 2;
  while (index > 0 && DELTA_T_SAMPLES[index].year > year) index -= 1;
  const start = DELTA_T_SAMPLES[index];
  const end = DELTA_T_SAMPLES[index + 1];
  return start.seconds + ((end.seconds - start.seconds) * (year - start.year)) / (end.year - start.year);
}

/** Converts a UT instant to Julian centuries of Terrestrial Time since J2000, the argument of every series. */
export function convertToCenturies(instantMs: number): number {
  return (instantMs + 1000 * computeDeltaTSeconds(instantMs) - J2000_MS) / MS_PER_CENTURY;
}

/** The inverse of `convertToCenturies`. */
export function convertToInstantMs(centuries: number): number {
  const terrestrialMs = J2000_MS + centuries * MS_PER_CENTURY;
  return terrestrialMs - 1000 * computeDeltaTSeconds(terrestrialMs);
}

/** Local mean sidereal time at `longitudeDeg` east (Meeus, Astronomical Algorithms, 12.4). */
export function computeSiderealTimeDeg(instantMs: number, longitudeDeg: number): number {
  const days = (instantMs - J2000_MS) / MS_PER_DAY;
  const centuries = days / DAYS_PER_CENTURY;
  return normalizeDegrees(
    280.46061837 + 360.98564736629 * days + 0.000387933 * centuries * centuries + longitudeDeg,
  );
}
