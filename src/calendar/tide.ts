export type TideName = "大潮" | "中潮" | "小潮" | "長潮" | "若潮";

const CYCLE_DAYS = 15;

/** The Japan Coast Guard table, in which lunar days 16–30 repeat days 1–15. */
export function getTideName(lunarDay: number): TideName {
  const cycleDay = lunarDay > CYCLE_DAYS ? lunarDay - CYCLE_DAYS : lunarDay;
  if (cycleDay <= 2) return "大潮";
  if (cycleDay <= 6) return "中潮";
  if (cycleDay <= 9) return "小潮";
  if (cycleDay === 10) return "長潮";
  if (cycleDay === 11) return "若潮";
  if (cycleDay <= 13) return "中潮";
  return "大潮";
}
