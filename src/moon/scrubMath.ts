import { countDaysBetween, MAX_DATE, MIN_DATE } from "@/calendar";

/** One turn of the dial is one mean lunation. */
export const DEGREES_PER_DAY = 360 / 29.53;
export const LAST_DAY_INDEX = countDaysBetween(MIN_DATE, MAX_DATE);

/** Within this fraction of the dial's radius the pointer's angle changes too fast to follow. */
const DEAD_ZONE_RATIO = 0.28;
/** A larger step between two events is a pointer that crossed the center, not a turn. */
const MAX_STEP_DEG = 120;

export interface Scrub {
  /** Days since 1900-01-01 at the start of the gesture. */
  startDayIndex: number;
  dayIndex: number;
  /** Clockwise rotation since the start of the gesture, limited to the supported dates. */
  rotationDeg: number;
  /** Null while the pointer is in the dead zone. */
  pointerAngleDeg: number | null;
  isAtLimit: boolean;
}

/** Returns the rotation in [-180, 180] that leads from `fromDeg` to `toDeg`. */
export function getShortestRotationDeg(fromDeg: number, toDeg: number): number {
  "worklet";
  const difference = toDeg - fromDeg;
  return difference - 360 * Math.round(difference / 360);
}

export function startScrub(dayIndex: number): Scrub {
  "worklet";
  return { startDayIndex: dayIndex, dayIndex, rotationDeg: 0, pointerAngleDeg: null, isAtLimit: false };
}

/** Applies a pointer position, given in dial radii from the center with y pointing down. */
export function moveScrub(scrub: Scrub, x: number, y: number): Scrub {
  "worklet";
  if (Math.hypot(x, y) < DEAD_ZONE_RATIO) return { ...scrub, pointerAngleDeg: null };

  const pointerAngleDeg = (Math.atan2(y, x) * 180) / Math.PI;
  const stepDeg = getShortestRotationDeg(scrub.pointerAngleDeg ?? pointerAngleDeg, pointerAngleDeg);
  if (stepDeg === 0 || Math.abs(stepDeg) > MAX_STEP_DEG) return { ...scrub, pointerAngleDeg };

  const { startDayIndex } = scrub;
  const requestedDeg = scrub.rotationDeg + stepDeg;
  const rotationDeg = Math.min(
    Math.max(requestedDeg, -startDayIndex * DEGREES_PER_DAY),
    (LAST_DAY_INDEX - startDayIndex) * DEGREES_PER_DAY,
  );
  const dayIndex = startDayIndex + Math.round(rotationDeg / DEGREES_PER_DAY);
  // The limit holds until the date changes, so that a trembling finger does not repeat its haptic.
  const isAtLimit = rotationDeg !== requestedDeg || (scrub.isAtLimit && dayIndex === scrub.dayIndex);
  return { startDayIndex, dayIndex, rotationDeg, pointerAngleDeg, isAtLimit };
}
