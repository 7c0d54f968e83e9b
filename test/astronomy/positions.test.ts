import { Body, DefineStar, Illumination, MoonPhase } from "astronomy-engine";
import * as fc from "fast-check";

import {
  computeMoonHorizontal,
  computeMoonPhase,
  computeSunHorizontal,
  createStarProjector,
} from "@/astronomy";

import { instantArbitrary, PROPERTY_OPTIONS } from "../calendar/support/arbitraries";
import {
  CITIES,
  computeExpectedHorizontal,
  computeHorizontalErrorDeg,
  computeSeparationDeg,
} from "./support/oracle";

const cityArbitrary = fc.constantFrom(...Object.values(CITIES));

it.each([
  { body: Body.Sun, computeHorizontal: computeSunHorizontal },
  { body: Body.Moon, computeHorizontal: computeMoonHorizontal },
])("places the $body within 0.05° of astronomy-engine", ({ body, computeHorizontal }) => {
  fc.assert(
    fc.property(instantArbitrary, cityArbitrary, (instantMs, city) => {
      const expected = computeExpectedHorizontal(body, instantMs, city);
      expect(computeHorizontalErrorDeg(computeHorizontal(instantMs, city), expected)).toBeLessThan(0.05);
    }),
    PROPERTY_OPTIONS,
  );
});

it("keeps the full moon above the horizon after midnight", () => {
  const { altitudeDeg } = computeMoonHorizontal(Date.parse("2027-01-23T00:30:00+09:00"), CITIES.tokyo);
  expect(altitudeDeg).toBeGreaterThan(60);
});

it.each([
  { name: "Sirius", rightAscensionDeg: 101.2872, declinationDeg: -16.7161 },
  { name: "Vega", rightAscensionDeg: 279.2347, declinationDeg: 38.7837 },
  { name: "Polaris", rightAscensionDeg: 37.9546, declinationDeg: 89.2641 },
])("places $name within 0.02° of astronomy-engine", ({ rightAscensionDeg, declinationDeg }) => {
  DefineStar(Body.Star1, rightAscensionDeg / 15, declinationDeg, 1000);
  fc.assert(
    fc.property(instantArbitrary, cityArbitrary, (instantMs, city) => {
      const actual = createStarProjector(instantMs, city)(rightAscensionDeg, declinationDeg);
      const expected = computeExpectedHorizontal(Body.Star1, instantMs, city);
      expect(computeHorizontalErrorDeg(actual, expected)).toBeLessThan(0.02);
    }),
    PROPERTY_OPTIONS,
  );
});

it("gives the phase angle within 0.1° of astronomy-engine", () => {
  fc.assert(
    fc.property(instantArbitrary, (instantMs) => {
      const { phaseAngle } = computeMoonPhase(instantMs);
      expect(computeSeparationDeg([phaseAngle, 0], [MoonPhase(new Date(instantMs)), 0])).toBeLessThan(0.1);
    }),
    PROPERTY_OPTIONS,
  );
});

it("gives the illumination within 0.005 of astronomy-engine", () => {
  fc.assert(
    fc.property(instantArbitrary, (instantMs) => {
      const expected = Illumination(Body.Moon, new Date(instantMs)).phase_fraction;
      expect(computeMoonPhase(instantMs).illumination).toBeCloseTo(expected, 2);
    }),
    PROPERTY_OPTIONS,
  );
});
