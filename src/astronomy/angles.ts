export const RADIANS_PER_DEGREE = Math.PI / 180;
export const ARCSECONDS_PER_DEGREE = 3600;

/** Reduces `angleDeg` to the range 0 to 360. */
export function normalizeDegrees(angleDeg: number): number {
  return angleDeg - 360 * Math.floor(angleDeg / 360);
}

/** Reduces `angleDeg` to the range −180 to 180. */
export function normalizeSignedDegrees(angleDeg: number): number {
  return normalizeDegrees(angleDeg + 180) - 180;
}

export function sinDeg(angleDeg: number): number {
  return Math.sin(angleDeg * RADIANS_PER_DEGREE);
}

export function cosDeg(angleDeg: number): number {
  return Math.cos(angleDeg * RADIANS_PER_DEGREE);
}

/** Clamps `sine` to ±1, which rounding can exceed at the zenith and the poles. */
export function asinDeg(sine: number): number {
  return Math.asin(Math.max(-1, Math.min(1, sine))) / RADIANS_PER_DEGREE;
}

/** Clamps `cosine` to ±1. */
export function acosDeg(cosine: number): number {
  return 90 - asinDeg(cosine);
}

/** Returns an angle in the range 0 to 360. */
export function atan2Deg(y: number, x: number): number {
  return normalizeDegrees(Math.atan2(y, x) / RADIANS_PER_DEGREE);
}
