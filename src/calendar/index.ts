export {
  addDays,
  countDaysBetween,
  type DateParts,
  formatDate,
  getDaysInMonth,
  getWeekdayIndex,
  getYearAgoDate,
  isSupportedDate,
  MAX_DATE,
  MIN_DATE,
  parseDate,
} from "./dates";
export { computeDayAstro, type DayAstro } from "./dayAstro";
export { getJapaneseEra } from "./era";
export { getHolidayName } from "./holidays";
export { formatJapanTime, getJapanDate, getJapanMidnightMs } from "./japanTime";
export { computeRiseSetTimes, type RiseSetTimes } from "./riseSetTimes";
export { computeTermDateRange } from "./termDateRange";
export { formatTermId } from "./termId";
export { getTideName } from "./tide";
