import { computeMoonHorizontal, computeSunHorizontal, createStarProjector } from "../../../src/astronomy";
import * as calendar from "../../../src/calendar";

const TOKYO = { latitude: 35.6581, longitude: 139.7414 };
const SAMPLE_INTERVAL_DAYS = 1499;

/** Ends of months and of the range, and changes of summer time in Japan and the United States. */
const EDGE_DATES = [
  "1948-05-02",
  "1948-05-05",
  "2027-03-01",
  "2027-03-14",
  "2027-11-07",
  "2028-02-29",
  "2100-12-31",
];

function computeResults(date: string) {
  const { year, month } = calendar.parseDate(date);
  const midnightMs = calendar.getJapanMidnightMs(date);
  const dayAstro = calendar.computeDayAstro(date);
  return {
    dayAstro,
    midnightMs,
    japanDates: [calendar.getJapanDate(midnightMs - 1), calendar.getJapanDate(midnightMs)],
    japanTime: calendar.formatJapanTime(midnightMs),
    nextDate: calendar.addDays(date, 1),
    dayIndex: calendar.countDaysBetween(calendar.MIN_DATE, date),
    weekdayIndex: calendar.getWeekdayIndex(date),
    daysInMonth: calendar.getDaysInMonth(year, month),
    yearAgoDate: calendar.getYearAgoDate(date),
    era: calendar.getJapaneseEra(date),
    holidayName: calendar.getHolidayName(`${year}-01-01`),
    termDateRange: calendar.computeTermDateRange(dayAstro.microSeasonId, date),
    riseSetTimes: calendar.computeRiseSetTimes(date, TOKYO),
    sun: computeSunHorizontal(midnightMs, TOKYO),
    moon: computeMoonHorizontal(midnightMs, TOKYO),
    star: createStarProjector(midnightMs, TOKYO)(101.287, -16.716),
  };
}

/** The results of the public API over 1900–2100, rounded because engines differ in the last bits of a sine. */
export function computeSampleResults(): unknown {
  const dates = [...EDGE_DATES];
  for (
    let date = calendar.MIN_DATE;
    date < calendar.MAX_DATE;
    date = calendar.addDays(date, SAMPLE_INTERVAL_DAYS)
  ) {
    dates.push(date);
  }
  return JSON.parse(JSON.stringify(dates.map(computeResults)), (_key, value) =>
    typeof value === "number" ? Number(value.toFixed(6)) : value,
  );
}
