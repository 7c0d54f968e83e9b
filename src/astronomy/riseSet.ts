// A body rises when its hour angle is −H₀ and sets when it is +H₀, where H₀ is the semi-diurnal arc
// (Meeus, Astronomical Algorithms, chapter 15). Up to 60° of latitude, "hour angle ± H₀" increases steadily,
// so its values at the two ends of a day determine whether the day has the event.
import { acosDeg, cosDeg, normalizeDegrees, normalizeSignedDegrees, sinDeg } from "./angles";
import type { BodyPosition, Coordinates } from "./coordinates";
import { computeMoonPosition } from "./moon";
import { computeSunPosition } from "./sun";
import { computeSiderealTimeDeg, MS_PER_DAY } from "./timeScales";

/** The first rise and set in a period of 24 hours, or null where the period has none. */
export type RiseSet = { riseMs: number | null; setMs: number | null };

/** A quantity as a function of the elapsed fraction of the day. */
type DayFunction = (fraction: number) => number;

type DailyMotion = { getHourAngleDeg: DayFunction; getSemiArcCosine: DayFunction };

/** The topocentric altitude of the centre: the upper limb, with refraction, is on the horizon. */
export const SUN_HORIZON_DEG = -0.833;
/** The topocentric altitude of the centre: NAOJ times the Moon by its centre, with 34′ of refraction. */
export const MOON_HORIZON_DEG = -34 / 60;
const SIDEREAL_DEG_PER_DAY = 360.98564736629;
const REFINEMENT_COUNT = 3;

export function findSunRiseSet(startMs: number, coordinates: Coordinates): RiseSet {
  return findRiseSet(createDailyMotion(computeSunPosition, SUN_HORIZON_DEG, startMs, coordinates), startMs);
}

export function findMoonRiseSet(startMs: number, coordinates: Coordinates): RiseSet {
  return findRiseSet(createDailyMotion(computeMoonPosition, MOON_HORIZON_DEG, startMs, coordinates), startMs);
}

/** Evaluates the series three times, and interpolates for every other instant of the day. */
function createDailyMotion(
  computePosition: (instantMs: number) => BodyPosition,
  horizonDeg: number,
  startMs: number,
  { latitude, longitude }: Coordinates,
): DailyMotion {
  const start = computePosition(startMs);
  const middle = computePosition(startMs + MS_PER_DAY / 2);
  const end = computePosition(startMs + MS_PER_DAY);

  const getRightAscensionChangeDeg = createParabola(
    0,
    normalizeSignedDegrees(middle.rightAscensionDeg - start.rightAscensionDeg),
    normalizeSignedDegrees(end.rightAscensionDeg - start.rightAscensionDeg),
  );
  const getDeclinationDeg = createParabola(start.declinationDeg, middle.declinationDeg, end.declinationDeg);
  const getParallaxDeg = createParabola(start.parallaxDeg, middle.parallaxDeg, end.parallaxDeg);
  const startHourAngleDeg = computeSiderealTimeDeg(startMs, longitude) - start.rightAscensionDeg;
  const sinLatitude = sinDeg(latitude);
  const cosLatitude = cosDeg(latitude);

  return {
    getHourAngleDeg: (fraction) =>
      startHourAngleDeg + SIDEREAL_DEG_PER_DAY * fraction - getRightAscensionChangeDeg(fraction),
    getSemiArcCosine: (fraction) => {
      const declinationDeg = getDeclinationDeg(fraction);
      const geocentricAltitudeDeg = horizonDeg + getParallaxDeg(fraction);
      return (
        (sinDeg(geocentricAltitudeDeg) - sinLatitude * sinDeg(declinationDeg)) /
        (cosLatitude * cosDeg(declinationDeg))
      );
    },
  };
}

/** The parabola through the values at fractions 0, 0.5 and 1. */
function createParabola(startValue: number, middleValue: number, endValue: number): DayFunction {
  const quadratic = 2 * (startValue - 2 * middleValue + endValue);
  const linear = endValue - startValue - quadratic;
  return (fraction) => startValue + (linear + quadratic * fraction) * fraction;
}

function findRiseSet(motion: DailyMotion, startMs: number): RiseSet {
  return { riseMs: findEventMs(motion, "rise", startMs), setMs: findEventMs(motion, "set", startMs) };
}

function findEventMs(motion: DailyMotion, event: "rise" | "set", startMs: number): number | null {
  const arcSign = event === "rise" ? 1 : -1;
  // A multiple of 360 at the event.
  const getEventAngleDeg: DayFunction = (fraction) =>
    motion.getHourAngleDeg(fraction) + arcSign * acosDeg(motion.getSemiArcCosine(fraction));

  const startDeg = getEventAngleDeg(0);
  const degPerDay = getEventAngleDeg(1) - startDeg;
  const remainingDeg = normalizeDegrees(-startDeg);
  if (remainingDeg >= degPerDay) return null;

  let fraction = remainingDeg / degPerDay;
  for (let iteration = 0; iteration < REFINEMENT_COUNT; iteration += 1) {
    fraction += (startDeg + remainingDeg - getEventAngleDeg(fraction)) / degPerDay;
  }
  const reachesHorizon = Math.abs(motion.getSemiArcCosine(fraction)) < 1;
  return reachesHorizon ? startMs + fraction * MS_PER_DAY : null;
}
