import { computeMoonPhase } from "@/astronomy";
import { computeMoonPosition } from "@/astronomy/moon";
import { computeSunPosition } from "@/astronomy/sun";
import { computeDeltaTSeconds } from "@/astronomy/timeScales";

import { computeSeparationDeg } from "../astronomy/support/oracle";
import { reportMaxError } from "./support/errors";
import { readTable, type Row } from "./support/tables";

const EARTH_RADIUS_KM = 6371;

function getInstantMs(row: Row): number {
  const terrestrialMs = Date.parse(`${row.instant_tt}Z`);
  return terrestrialMs - 1000 * computeDeltaTSeconds(terrestrialMs);
}

it.each([
  { body: "Sun", fileName: "horizons_sun_positions.csv", computePosition: computeSunPosition },
  { body: "Moon", fileName: "horizons_moon_positions.csv", computePosition: computeMoonPosition },
])("places the $body within 0.05° of JPL Horizons", ({ body, fileName, computePosition }) => {
  const errors = readTable(fileName).map((row) => {
    const { rightAscensionDeg, declinationDeg } = computePosition(getInstantMs(row));
    return computeSeparationDeg(
      [rightAscensionDeg, declinationDeg],
      [Number(row.ra_deg), Number(row.dec_deg)],
    );
  });
  expect(reportMaxError(`${body} against Horizons (deg)`, errors)).toBeLessThanOrEqual(0.05);
});

it("gives the lunar parallax within 0.002° of JPL Horizons", () => {
  const errors = readTable("horizons_moon_positions.csv").map((row) => {
    const expectedDeg = (Math.asin(EARTH_RADIUS_KM / Number(row.distance_km)) * 180) / Math.PI;
    return computeMoonPosition(getInstantMs(row)).parallaxDeg - expectedDeg;
  });
  expect(reportMaxError("Lunar parallax against Horizons (deg)", errors)).toBeLessThanOrEqual(0.002);
});

it("gives the illuminated fraction within 0.005 of JPL Horizons", () => {
  const errors = readTable("horizons_moon_positions.csv").map(
    (row) => computeMoonPhase(getInstantMs(row)).illumination - Number(row.illuminated_fraction),
  );
  expect(reportMaxError("Illumination against Horizons", errors)).toBeLessThanOrEqual(0.005);
});

it("follows the ΔT of the US Naval Observatory within a second", () => {
  const errors = readTable("usno_delta_t.csv").map(
    (row) => computeDeltaTSeconds(Date.UTC(Number(row.year), 0, 1)) - Number(row.delta_t_seconds),
  );
  expect(reportMaxError("ΔT against USNO (s)", errors)).toBeLessThanOrEqual(1);
});
