import * as fc from "fast-check";

import { getJapanMidnightMs } from "@/calendar";

import { dateArbitrary, PROPERTY_OPTIONS } from "../calendar/support/arbitraries";
import { CITIES, computeRiseSetErrorsSeconds } from "./support/oracle";

it.each(Object.entries(CITIES))("is within 15 s of astronomy-engine in %s", (_city, coordinates) => {
  fc.assert(
    fc.property(dateArbitrary, (date) => {
      expect(Math.max(...computeRiseSetErrorsSeconds(getJapanMidnightMs(date), coordinates))).toBeLessThan(
        15,
      );
    }),
    { ...PROPERTY_OPTIONS, numRuns: 15, examples: [["1900-01-01"], ["2100-12-31"]] },
  );
});
