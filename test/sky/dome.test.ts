import { Body, DefineStar } from "astronomy-engine";
import * as fc from "fast-check";
import type { HorizontalPosition } from "@/astronomy";
import { getCity, type CityId } from "@/content/cities";
import { computeSunwardAngleDeg, DOME_RADIUS, projectToDome, type DomePoint } from "@/sky/domeProjection";
import { computeStarChart, type StarChart } from "@/sky/starChart";
import { computeExpectedHorizontal } from "../astronomy/support/oracle";
import { parseJapanTime } from "../support/fakeClock";

const RADIANS_PER_DEGREE = Math.PI / 180;

function computeChart(japanTime: string, cityId: CityId = "tokyo"): StarChart {
  return computeStarChart(parseJapanTime(japanTime), getCity(cityId));
}

function getDistance(first: DomePoint, second: DomePoint): number {
  return Math.hypot(first.x - second.x, first.y - second.y);
}

describe("projectToDome", () => {
  it.each([
    ["the zenith at the center", 0, 90, 0, 0],
    ["north at the top", 0, 0, 0, -DOME_RADIUS],
    ["east on the left", 90, 0, -DOME_RADIUS, 0],
    ["south at the bottom", 180, 0, 0, DOME_RADIUS],
  ])("puts %s", (_, azimuthDeg, altitudeDeg, x, y) => {
    expect(getDistance(projectToDome({ azimuthDeg, altitudeDeg }), { x, y })).toBeCloseTo(0);
  });
});

describe("computeSunwardAngleDeg", () => {
  function convertToVector({ azimuthDeg, altitudeDeg }: HorizontalPosition): number[] {
    const [azimuth, altitude] = [azimuthDeg * RADIANS_PER_DEGREE, altitudeDeg * RADIANS_PER_DEGREE];
    return [
      Math.cos(altitude) * Math.cos(azimuth),
      Math.cos(altitude) * Math.sin(azimuth),
      Math.sin(altitude),
    ];
  }

  /** How far the sun lies along the sky direction from `moon` to `neighbor`, as a vector on the dome. */
  function computeSunComponent(
    moon: HorizontalPosition,
    neighbor: HorizontalPosition,
    sun: HorizontalPosition,
  ): DomePoint {
    const step = convertToVector(neighbor).map((value, axis) => value - convertToVector(moon)[axis]);
    const length =
      convertToVector(sun).reduce((sum, value, axis) => sum + value * step[axis], 0) / Math.hypot(...step);
    const [from, to] = [moon, neighbor].map(projectToDome);
    const scale = length / getDistance(from, to);
    return { x: (to.x - from.x) * scale, y: (to.y - from.y) * scale };
  }

  it("agrees with the direction of the sun found by vector algebra", () => {
    const moons = fc.record({
      azimuthDeg: fc.integer({ min: 0, max: 359 }),
      altitudeDeg: fc.integer({ min: 0, max: 85 }),
    });
    // The half degree keeps the sun off the moon and off its antipode, where it has no direction.
    const suns = fc.record({
      azimuthDeg: fc.integer({ min: 0, max: 359 }),
      altitudeDeg: fc.integer({ min: -85, max: 85 }).map((altitudeDeg) => altitudeDeg + 0.5),
    });

    fc.assert(
      fc.property(moons, suns, (moon, sun) => {
        const upward = computeSunComponent(moon, { ...moon, altitudeDeg: moon.altitudeDeg + 1e-5 }, sun);
        const sideways = computeSunComponent(moon, { ...moon, azimuthDeg: moon.azimuthDeg + 1e-5 }, sun);
        const expectedRad = Math.atan2(upward.y + sideways.y, upward.x + sideways.x);

        expect(Math.cos(computeSunwardAngleDeg(moon, sun) * RADIANS_PER_DEGREE - expectedRad)).toBeCloseTo(
          1,
          5,
        );
      }),
      { seed: 1, numRuns: 300 },
    );
  });
});

describe("computeStarChart", () => {
  it.each([
    ["sapporo", "2027-01-17 20:00"],
    ["naha", "2027-07-17 03:00"],
  ] as const)("puts Polaris in the north at the latitude of %s", (cityId, time) => {
    const pole = projectToDome({ azimuthDeg: 0, altitudeDeg: getCity(cityId).latitude });

    const starsAtPole = computeChart(time, cityId).stars.filter((star) => getDistance(star, pole) < 3);

    expect(starsAtPole).toEqual([expect.objectContaining({ magnitude: expect.closeTo(2, 1) })]);
  });

  it.each(["1900-01-17 20:00", "2027-01-17 20:00", "2100-01-17 23:00"])(
    "puts its brightest star where astronomy-engine puts Sirius at %s",
    (time) => {
      DefineStar(Body.Star1, 6.75248, -16.7161, 8.6);
      const sirius = projectToDome(
        computeExpectedHorizontal(Body.Star1, parseJapanTime(time), getCity("tokyo")),
      );

      const [brightest] = computeChart(time).stars.sort(
        (first, second) => first.magnitude - second.magnitude,
      );

      expect(getDistance(brightest, sirius)).toBeLessThan(0.2);
    },
  );

  it.each([
    ["January", "2027-01-17 21:00", "オリオン座", "さそり座"],
    ["July", "2027-07-17 21:00", "さそり座", "オリオン座"],
  ])("draws the figures of a %s evening", (_, time, visibleName, hiddenName) => {
    const names = computeChart(time).figures.map(({ name }) => name);

    expect(names).toContain(visibleName);
    expect(names).not.toContain(hiddenName);
  });

  it("omits the stars below the horizon", () => {
    const radii = computeChart("2027-01-17 21:00").stars.map(({ x, y }) => Math.hypot(x, y));

    expect(radii.length).toBeGreaterThan(200);
    expect(Math.max(...radii)).toBeLessThan(DOME_RADIUS);
  });
});
