// Expected values from astronomy-engine, an independent implementation, under the app's definitions.
import { Body, Equator, Horizon, Observer, SearchAltitude } from "astronomy-engine";

import type { Coordinates, HorizontalPosition } from "@/astronomy";
import { findMoonRiseSet, findSunRiseSet } from "@/astronomy/riseSet";

const MS_PER_DAY = 86_400_000;
const RISING = 1;
const SETTING = -1;

export const CITIES = {
  sapporo: { latitude: 43.0667, longitude: 141.35 },
  sendai: { latitude: 38.2667, longitude: 140.8667 },
  tokyo: { latitude: 35.6581, longitude: 139.7414 },
  nagoya: { latitude: 35.1667, longitude: 136.9167 },
  osaka: { latitude: 34.6833, longitude: 135.4833 },
  hiroshima: { latitude: 34.3833, longitude: 132.45 },
  fukuoka: { latitude: 33.5833, longitude: 130.4 },
  naha: { latitude: 26.2167, longitude: 127.6667 },
};

export function computeExpectedHorizontal(
  body: Body,
  instantMs: number,
  { latitude, longitude }: Coordinates,
): HorizontalPosition {
  const observer = new Observer(latitude, longitude, 0);
  const { ra, dec } = Equator(body, new Date(instantMs), observer, true, true);
  const { azimuth, altitude } = Horizon(new Date(instantMs), observer, ra, dec);
  return { azimuthDeg: azimuth, altitudeDeg: altitude };
}

/** The angle between two nearby directions, each given as [longitude, latitude] in degrees. */
export function computeSeparationDeg(first: [number, number], second: [number, number]): number {
  const longitudeDeg = ((first[0] - second[0] + 540) % 360) - 180;
  return Math.hypot(longitudeDeg * Math.cos((first[1] * Math.PI) / 180), first[1] - second[1]);
}

export function computeHorizontalErrorDeg(actual: HorizontalPosition, expected: HorizontalPosition): number {
  return computeSeparationDeg(
    [actual.azimuthDeg, actual.altitudeDeg],
    [expected.azimuthDeg, expected.altitudeDeg],
  );
}

/**
 * The errors of sunrise, sunset, moonrise and moonset in the 24 hours from `startMs`. If only one side has
 * an event, the error is the distance from that event to the nearest midnight.
 */
export function computeRiseSetErrorsSeconds(startMs: number, coordinates: Coordinates): number[] {
  const observer = new Observer(coordinates.latitude, coordinates.longitude, 0);

  function computeErrorSeconds(actualMs: number | null, body: Body, direction: number): number {
    const altitudeDeg = body === Body.Sun ? -0.833 : -34 / 60;
    const expected = SearchAltitude(body, observer, direction, new Date(startMs), 1, altitudeDeg);
    const expectedMs = expected?.date.getTime() ?? null;
    if (actualMs !== null && expectedMs !== null) return Math.abs(actualMs - expectedMs) / 1000;
    const eventMs = actualMs ?? expectedMs;
    return eventMs === null ? 0 : Math.min(eventMs - startMs, startMs + MS_PER_DAY - eventMs) / 1000;
  }

  const sun = findSunRiseSet(startMs, coordinates);
  const moon = findMoonRiseSet(startMs, coordinates);
  return [
    computeErrorSeconds(sun.riseMs, Body.Sun, RISING),
    computeErrorSeconds(sun.setMs, Body.Sun, SETTING),
    computeErrorSeconds(moon.riseMs, Body.Moon, RISING),
    computeErrorSeconds(moon.setMs, Body.Moon, SETTING),
  ];
}
