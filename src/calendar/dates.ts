// A date is a "YYYY-MM-DD" string of the Gregorian calendar. An epoch day counts days since 1970-01-01.
//
// date-fns receives UTCDateMini, because the full UTCDate class constructs Intl formatters at import.
// It receives the middle of a month or a day, because a Date subclass that is defined while fake timers
// are installed reads host time.
import { UTCDateMini } from "@date-fns/utc/date/mini";
import { getDaysInMonth as getDaysInMonthOfDate } from "date-fns/getDaysInMonth";
import { subYears } from "date-fns/subYears";

import { MS_PER_DAY } from "../astronomy/timeScales";

/** `month` is 1–12. */
export type DateParts = { year: number; month: number; day: number };

export const MIN_DATE = "1900-01-01";
export const MAX_DATE = "2100-12-31";

const DATE_PATTERN = /^[1-9]\d{3}-(?:0[1-9]|1[0-2])-(?:0[1-9]|[12]\d|3[01])$/;
const SHORTEST_MONTH_DAYS = 28;

function parseDateOrNull(date: string): DateParts | null {
  if (!DATE_PATTERN.test(date)) return null;
  const year = Number(date.slice(0, 4));
  const month = Number(date.slice(5, 7));
  const day = Number(date.slice(8));
  return day <= SHORTEST_MONTH_DAYS || day <= getDaysInMonth(year, month) ? { year, month, day } : null;
}

/** Throws a RangeError if `date` is malformed or does not exist. */
export function parseDate(date: string): DateParts {
  const parts = parseDateOrNull(date);
  if (parts === null) {
    throw new RangeError(`date must be an existing date in YYYY-MM-DD format, received ${date}`);
  }
  return parts;
}

export function formatDate({ year, month, day }: DateParts): string {
  return `${year}-${String(month).padStart(2, "0")}-${String(day).padStart(2, "0")}`;
}

export function isSupportedDate(date: string): boolean {
  return parseDateOrNull(date) !== null && date >= MIN_DATE && date <= MAX_DATE;
}

export function convertToEpochDay(date: string): number {
  const { year, month, day } = parseDate(date);
  return Date.UTC(year, month - 1, day) / MS_PER_DAY;
}

/** As `convertToEpochDay`, but also throws a RangeError outside MIN_DATE to MAX_DATE. */
export function convertSupportedDateToEpochDay(date: string): number {
  const epochDay = convertToEpochDay(date);
  if (date < MIN_DATE || date > MAX_DATE) {
    throw new RangeError(`date must be between ${MIN_DATE} and ${MAX_DATE}, received ${date}`);
  }
  return epochDay;
}

export function convertToDate(epochDay: number): string {
  return formatUtcDate(new Date(epochDay * MS_PER_DAY));
}

function formatUtcDate(value: Date): string {
  return formatDate({
    year: value.getUTCFullYear(),
    month: value.getUTCMonth() + 1,
    day: value.getUTCDate(),
  });
}

export function addDays(date: string, dayCount: number): string {
  return convertToDate(convertToEpochDay(date) + dayCount);
}

/** Negative if `toDate` precedes `fromDate`. */
export function countDaysBetween(fromDate: string, toDate: string): number {
  return convertToEpochDay(toDate) - convertToEpochDay(fromDate);
}

/** 0 is Sunday. */
export function getWeekdayIndex(date: string): number {
  return new Date(convertToEpochDay(date) * MS_PER_DAY).getUTCDay();
}

/** `month` is 1–12. */
export function getDaysInMonth(year: number, month: number): number {
  return getDaysInMonthOfDate(new UTCDateMini(year, month - 1, 15));
}

/** 29 February becomes 28 February. */
export function getYearAgoDate(date: string): string {
  const { year, month, day } = parseDate(date);
  return formatUtcDate(subYears(new UTCDateMini(year, month - 1, day, 12), 1));
}
