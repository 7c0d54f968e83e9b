import {
  computeMoonHorizontal,
  computeMoonPhase,
  computeSunHorizontal,
  type Coordinates,
  type HorizontalPosition,
  type MoonPhase,
} from "@/astronomy";
import { MOON_HORIZON_DEG, SUN_HORIZON_DEG } from "@/astronomy/riseSet";
import { getSkyPeriod, type SkyPeriod } from "./skyPeriod";

const PATH_STEP_MS = 12 * 60_000;
/** The moon is never above or below the horizon for this many steps (24 hours) in Japan. */
const MAX_PATH_STEP_COUNT = 120;

export interface SkyState {
  period: SkyPeriod;
  sun: HorizontalPosition & { isUp: boolean };
  moon: HorizontalPosition & MoonPhase & { isUp: boolean };
  /** From rise to set: the current passage, or the next one while the moon is down. */
  moonPath: HorizontalPosition[];
}

function isMoonUp({ altitudeDeg }: HorizontalPosition): boolean {
  return altitudeDeg > MOON_HORIZON_DEG;
}

function computeMoonPath(instantMs: number, coordinates: Coordinates): HorizontalPosition[] {
  const getPosition = (step: number): HorizontalPosition =>
    computeMoonHorizontal(instantMs + step * PATH_STEP_MS, coordinates);

  let step = 0;
  while (step < MAX_PATH_STEP_COUNT && !isMoonUp(getPosition(step))) step++;
  while (step > -MAX_PATH_STEP_COUNT && isMoonUp(getPosition(step - 1))) step--;
  const path: HorizontalPosition[] = [];
  while (path.length < MAX_PATH_STEP_COUNT) {
    const position = getPosition(step++);
    if (!isMoonUp(position)) break;
    path.push(position);
  }
  return path;
}

/** A body is up between its rise and set times, so that the dome agrees with the times under it. */
export function computeSkyState(instantMs: number, coordinates: Coordinates): SkyState {
  const sun = computeSunHorizontal(instantMs, coordinates);
  const moon = computeMoonHorizontal(instantMs, coordinates);
  return {
    period: getSkyPeriod(sun.altitudeDeg),
    sun: { ...sun, isUp: sun.altitudeDeg > SUN_HORIZON_DEG },
    moon: { ...moon, ...computeMoonPhase(instantMs), isUp: isMoonUp(moon) },
    moonPath: computeMoonPath(instantMs, coordinates),
  };
}
