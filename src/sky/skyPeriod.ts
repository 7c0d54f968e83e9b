export type SkyPeriod = "day" | "twilight" | "night";

/** The end of civil twilight, below which the stars are drawn. */
const NIGHT_ALTITUDE_DEG = -6;
/** Below this the low sun already colors the sky. */
const DAY_ALTITUDE_DEG = 2;

export function getSkyPeriod(sunAltitudeDeg: number): SkyPeriod {
  if (sunAltitudeDeg < NIGHT_ALTITUDE_DEG) return "night";
  return sunAltitudeDeg < DAY_ALTITUDE_DEG ? "twilight" : "day";
}
