import { addDays } from "@/calendar";
import { Body, Illumination } from "astronomy-engine";
import { BODIES } from "./bodies";
import {
  computePositionAngleDeg,
  computeSeparationDeg,
  computeSunEventMinutes,
  getJapanMidnight,
  locateCenter,
  locateMembers,
  type Observation,
} from "./observation";

type Quantity = (observation: Observation, body: string, reference: string) => number;

function getNewYearsDay(date: string): string {
  return `${date.slice(0, 4)}-01-01`;
}

function listSurroundingDates(date: string): string[] {
  return Array.from({ length: 61 }, (_, index) => addDays(date, index - 30));
}

function computeShadowLength(observation: Observation): number {
  return 1 / Math.tan((locateCenter("太陽", observation).altitudeDeg * Math.PI) / 180);
}

function computeMarsDistanceAu(date: string): number {
  return Illumination(Body.Mars, getJapanMidnight(date)).geo_dist;
}

/** Everything that a claim can measure. Angles are in degrees. */
export const QUANTITIES: Record<string, Quantity> = {
  azimuth: (observation, body) => locateCenter(body, observation).azimuthDeg,
  altitude: (observation, body) => locateCenter(body, observation).altitudeDeg,
  positionAngle: (observation, body, reference) => computePositionAngleDeg(body, reference, observation),
  separation: (observation, body, reference) => computeSeparationDeg(body, reference, observation),
  moonIllumination: ({ instant }) => Illumination(Body.Moon, instant).phase_fraction,
  moonAltitude: (observation) => locateCenter("月", observation).altitudeDeg,
  moonLitSideAngle: (observation) => computePositionAngleDeg("太陽", "月", observation),

  /** 1 for the brightest star or planet above the horizon. */
  brightnessRank: (observation, body) => {
    const [{ magnitude }] = locateMembers(body, observation);
    const brighterMembers = Object.keys(BODIES)
      .filter((name) => name !== "月" && BODIES[name].length === 1)
      .flatMap((name) => locateMembers(name, observation))
      .filter((other) => other.altitudeDeg > 0 && other.magnitude < magnitude);
    return brighterMembers.length + 1;
  },

  dayLengthHours: ({ observer, date }) =>
    (computeSunEventMinutes(observer, date, "sunset") - computeSunEventMinutes(observer, date, "sunrise")) /
    60,

  minutesBeforeLatestSunrise: ({ observer, date }) =>
    Math.max(
      ...listSurroundingDates(date).map((other) => computeSunEventMinutes(observer, other, "sunrise")),
    ) - computeSunEventMinutes(observer, date, "sunrise"),

  sunsetDelaySinceNewYearMinutes: ({ observer, date }) =>
    computeSunEventMinutes(observer, date, "sunset") -
    computeSunEventMinutes(observer, getNewYearsDay(date), "sunset"),

  shadowReductionSinceNewYear: (observation) => {
    const timeOfDayMs = observation.instant.getTime() - getJapanMidnight(observation.date).getTime();
    const date = getNewYearsDay(observation.date);
    const instant = new Date(getJapanMidnight(date).getTime() + timeOfDayMs);
    return 1 - computeShadowLength(observation) / computeShadowLength({ ...observation, date, instant });
  },

  /** The number of surrounding dates on which Mars is closer to the Earth. */
  closerMarsDateCount: ({ date }) =>
    listSurroundingDates(date).filter((other) => computeMarsDistanceAu(other) < computeMarsDistanceAu(date))
      .length,
};

/** The quantities whose values repeat every 360°. */
export const CIRCULAR_QUANTITIES = ["azimuth", "positionAngle", "moonLitSideAngle"];
