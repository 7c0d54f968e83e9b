import type { HorizontalPosition } from "@/astronomy";
import { atan2Deg, cosDeg, sinDeg } from "@/astronomy/angles";

/** The horizon's radius in the dome's SVG coordinates, whose origin is the zenith. */
export const DOME_RADIUS = 170;

export interface DomePoint {
  x: number;
  y: number;
}

export function getAltitudeRadius(altitudeDeg: number): number {
  return DOME_RADIUS * (1 - altitudeDeg / 90);
}

/**
 * Projects the sky as it is seen looking up with north at the top, so that east is on the left.
 * The projection is azimuthal equidistant: altitude falls evenly from the center to the rim.
 */
export function projectToDome({ azimuthDeg, altitudeDeg }: HorizontalPosition): DomePoint {
  const radius = getAltitudeRadius(altitudeDeg);
  return { x: -radius * sinDeg(azimuthDeg), y: -radius * cosDeg(azimuthDeg) };
}

/** Returns the direction of the moon's lit limb on the dome, clockwise from the positive x axis. */
export function computeSunwardAngleDeg(moon: HorizontalPosition, sun: HorizontalPosition): number {
  const azimuthDifferenceDeg = sun.azimuthDeg - moon.azimuthDeg;
  // The initial bearing of the great circle, from the zenith's direction toward increasing azimuth.
  const bearingDeg = atan2Deg(
    cosDeg(sun.altitudeDeg) * sinDeg(azimuthDifferenceDeg),
    cosDeg(moon.altitudeDeg) * sinDeg(sun.altitudeDeg) -
      sinDeg(moon.altitudeDeg) * cosDeg(sun.altitudeDeg) * cosDeg(azimuthDifferenceDeg),
  );
  const zenithAngleDeg = 90 - moon.azimuthDeg;
  return zenithAngleDeg + bearingDeg;
}

export function formatPoint({ x, y }: DomePoint): string {
  return `${x.toFixed(1)} ${y.toFixed(1)}`;
}

/** Returns one path of discs, which draws much faster than an element for each. */
export function createDiscsPath(discs: readonly (DomePoint & { radius: number })[]): string {
  return discs
    .map(({ x, y, radius }) => {
      const [radii, diameter] = [`${radius.toFixed(2)} `.repeat(2), (radius * 2).toFixed(2)];
      return `M${formatPoint({ x: x - radius, y })}a${radii}0 1 0 ${diameter} 0a${radii}0 1 0 -${diameter} 0`;
    })
    .join("");
}
