import type { ArchiveMonth } from "@/archive/archiveQueries";
import { parseDate } from "@/calendar";

export const MAX_MONTH_COUNT = 24;

/** Two `YYYY-MM` months, both included. */
export interface MonthRange {
  start: string;
  end: string;
}

export type RangeCheck =
  { status: "valid"; dates: string[] } | { status: "reversed" | "tooLong" | "empty"; dates?: undefined };

function convertToMonthIndex(yearMonth: string): number {
  const { year, month } = parseDate(`${yearMonth}-01`);
  return year * 12 + month - 1;
}

function convertToYearMonth(monthIndex: number): string {
  return `${Math.floor(monthIndex / 12)}-${String((monthIndex % 12) + 1).padStart(2, "0")}`;
}

/** Lists every month from the earliest to the latest of `yearMonths`, in ascending order. */
export function listSpannedMonths(yearMonths: string[]): string[] {
  const indices = yearMonths.map(convertToMonthIndex);
  const firstIndex = Math.min(...indices);
  const monthCount = Math.max(...indices) - firstIndex + 1;
  return Array.from({ length: monthCount }, (_, offset) => convertToYearMonth(firstIndex + offset));
}

/** Returns the torn dates within the range in ascending order, or the reason that it cannot be exported. */
export function checkMonthRange({ start, end }: MonthRange, months: ArchiveMonth[]): RangeCheck {
  if (start > end) return { status: "reversed" };
  if (convertToMonthIndex(end) - convertToMonthIndex(start) >= MAX_MONTH_COUNT) return { status: "tooLong" };
  const dates = months
    .filter(({ yearMonth }) => yearMonth >= start && yearMonth <= end)
    .flatMap((month) => month.dates)
    .sort();
  return dates.length > 0 ? { status: "valid", dates } : { status: "empty" };
}
