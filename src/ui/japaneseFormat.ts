import { getJapaneseEra, parseDate } from "@/calendar";

const KANJI_DIGITS = ["", "一", "二", "三", "四", "五", "六", "七", "八", "九"];

export const WEEKDAY_NAMES = ["日", "月", "火", "水", "木", "金", "土"];

/** Formats an integer from 1 to 99: 23 gives 二十三. */
export function formatKanjiNumber(value: number): string {
  const tens = Math.floor(value / 10);
  const tensText = tens === 0 ? "" : `${tens === 1 ? "" : KANJI_DIGITS[tens]}十`;
  return tensText + KANJI_DIGITS[value % 10];
}

/** Formats a count as 3,650. `toLocaleString` builds a formatter on each call, which slows the moon dial. */
export function formatCount(count: number): string {
  return String(count).replace(/\B(?=(\d{3})+$)/g, ",");
}

/** Formats the era year of `date`, such as 令和九年 or 令和9年. The first year of an era is 元年. */
export function formatEraYear(date: string, formatNumber: (year: number) => string): string {
  const { name, year } = getJapaneseEra(date);
  return `${name}${year === 1 ? "元" : formatNumber(year)}年`;
}

/** Formats `date` as 1月17日. */
export function formatMonthDay(date: string): string {
  const { month, day } = parseDate(date);
  return `${month}月${day}日`;
}

/** Formats `date` as 2027年1月17日. */
export function formatFullDate(date: string): string {
  return `${parseDate(date).year}年${formatMonthDay(date)}`;
}

/** Formats a `YYYY-MM` month as 2027年1月. */
export function formatYearMonth(yearMonth: string): string {
  const { year, month } = parseDate(`${yearMonth}-01`);
  return `${year}年${month}月`;
}
