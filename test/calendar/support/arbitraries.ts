import * as fc from "fast-check";

import { addDays, countDaysBetween, getJapanMidnightMs, MAX_DATE, MIN_DATE } from "@/calendar";

/** A fixed seed makes every run check the same values. */
export const PROPERTY_OPTIONS = { seed: 20270101, numRuns: 100 };

/** Uniform over the supported dates except MAX_DATE, so the next date is supported too. */
export const dateArbitrary = fc
  .noBias(fc.nat(countDaysBetween(MIN_DATE, MAX_DATE) - 1))
  .map((dayCount) => addDays(MIN_DATE, dayCount));

export const instantArbitrary = fc
  .tuple(dateArbitrary, fc.noBias(fc.nat(86_399_999)))
  .map(([date, elapsedMs]) => getJapanMidnightMs(date) + elapsedMs);
