import {
  AngleBetween,
  Body,
  DefineStar,
  Equator,
  Horizon,
  HorizonFromVector,
  Illumination,
  Observer,
  SearchRiseSet,
  Spherical,
  Vector,
  VectorFromHorizon,
} from "astronomy-engine";
import { BODIES, type Star } from "./bodies";

export interface Observation {
  observer: Observer;
  /** `YYYY-MM-DD` in Japan time. */
  date: string;
  instant: Date;
}

export interface Sighting {
  azimuthDeg: number;
  altitudeDeg: number;
  magnitude: number;
}

const RADIANS_PER_DEGREE = Math.PI / 180;
/** Any distance that makes parallax negligible. */
const STAR_DISTANCE_LIGHT_YEARS = 1000;

export function getJapanMidnight(date: string): Date {
  return new Date(`${date}T00:00+09:00`);
}

/** Returns the minutes from Japan midnight to the Sun's rise or set on `date`. */
export function computeSunEventMinutes(
  observer: Observer,
  date: string,
  event: "sunrise" | "sunset",
): number {
  const midnight = getJapanMidnight(date);
  const time = SearchRiseSet(Body.Sun, observer, event === "sunrise" ? 1 : -1, midnight, 1)!;
  return (time.date.getTime() - midnight.getTime()) / 60_000;
}

function locateMember(member: Body | Star, { observer, instant }: Observation): Sighting {
  const isStar = typeof member !== "string";
  if (isStar) DefineStar(Body.Star1, member[0], member[1], STAR_DISTANCE_LIGHT_YEARS);
  const { ra, dec } = Equator(isStar ? Body.Star1 : member, instant, observer, true, true);
  const { azimuth, altitude } = Horizon(instant, observer, ra, dec);
  return {
    azimuthDeg: azimuth,
    altitudeDeg: altitude,
    magnitude: isStar ? member[2] : Illumination(member, instant).mag,
  };
}

/** Locates each star of an asterism, or the single member of any other body. */
export function locateMembers(bodyName: string, observation: Observation): Sighting[] {
  if (!BODIES[bodyName]) throw new RangeError(`bodyName must be a key of BODIES, received ${bodyName}`);
  return BODIES[bodyName].map((member) => locateMember(member, observation));
}

function computeCenterVector(bodyName: string, observation: Observation): Vector {
  return locateMembers(bodyName, observation)
    .map(({ altitudeDeg, azimuthDeg }) =>
      VectorFromHorizon(new Spherical(altitudeDeg, azimuthDeg, 1), observation.instant, ""),
    )
    .reduce((sum, { x, y, z, t }) => new Vector(sum.x + x, sum.y + y, sum.z + z, t));
}

export function locateCenter(bodyName: string, observation: Observation): Omit<Sighting, "magnitude"> {
  const { lat, lon } = HorizonFromVector(computeCenterVector(bodyName, observation), "");
  return { azimuthDeg: lon, altitudeDeg: lat };
}

export function computeSeparationDeg(
  bodyName: string,
  referenceName: string,
  observation: Observation,
): number {
  return AngleBetween(
    computeCenterVector(bodyName, observation),
    computeCenterVector(referenceName, observation),
  );
}

/** Returns where `bodyName` appears from `referenceName`: 0° is above and 90° is to the right. */
export function computePositionAngleDeg(
  bodyName: string,
  referenceName: string,
  observation: Observation,
): number {
  const body = locateCenter(bodyName, observation);
  const reference = locateCenter(referenceName, observation);
  const azimuthDifference = (body.azimuthDeg - reference.azimuthDeg) * RADIANS_PER_DEGREE;
  const bodyAltitude = body.altitudeDeg * RADIANS_PER_DEGREE;
  const referenceAltitude = reference.altitudeDeg * RADIANS_PER_DEGREE;
  // The initial great-circle bearing, with the zenith as the pole.
  const rightward = Math.sin(azimuthDifference);
  const upward =
    Math.cos(referenceAltitude) * Math.tan(bodyAltitude) -
    Math.sin(referenceAltitude) * Math.cos(azimuthDifference);
  return Math.atan2(rightward, upward) / RADIANS_PER_DEGREE;
}
