import { computePhaseInstantMs, type PrincipalPhase } from "../astronomy/lunations";
import { getJapanEpochDay } from "./japanTime";
import { getMonthStartDay } from "./lunations";
import { memoize } from "./memoize";
import { formatTermId } from "./termId";

const MOON_DAY_IDS = Array.from({ length: 30 }, (_, index) => formatTermId("moon-day", index + 1));

/** The lunar days on which the phases after the new moon fall in `lunation`. */
const getPhaseLunarDays = memoize((lunation) => {
  const computeLunarDay = (phase: PrincipalPhase): number =>
    getJapanEpochDay(computePhaseInstantMs(lunation, phase)) - getMonthStartDay(lunation) + 1;
  return {
    firstQuarter: computeLunarDay("firstQuarter"),
    full: computeLunarDay("full"),
    lastQuarter: computeLunarDay("lastQuarter"),
  };
});

/** The date of a principal phase takes its name. Every other date is named by its lunar day. */
export function getMoonNameId(lunation: number, lunarDay: number): string {
  const phaseLunarDays = getPhaseLunarDays(lunation);
  if (lunarDay === 1) return "moon-new";
  if (lunarDay === phaseLunarDays.firstQuarter) return "moon-first-quarter";
  if (lunarDay === phaseLunarDays.full) return "moon-full";
  if (lunarDay === phaseLunarDays.lastQuarter) return "moon-last-quarter";
  return MOON_DAY_IDS[lunarDay - 1];
}
