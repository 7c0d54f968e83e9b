import { formatDate, getDaysInMonth, MAX_DATE, MIN_DATE, parseDate, type DateParts } from "@/calendar";
import { formatEraYear } from "@/ui/japaneseFormat";
import type { PickerOption } from "@/ui/OptionPicker";

/** Replaces parts of `date`, and moves a day that the resulting month lacks to that month's last day. */
export function changeDateParts(date: string, changes: Partial<DateParts>): string {
  const { year, month, day } = { ...parseDate(date), ...changes };
  return formatDate({ year, month, day: Math.min(day, getDaysInMonth(year, month)) });
}

function listOptions(first: number, last: number, formatLabel: (value: number) => string): PickerOption[] {
  return Array.from({ length: last - first + 1 }, (_, index) => ({
    value: String(first + index),
    label: formatLabel(first + index),
  }));
}

/** In a year with two eras, the label names the era of the selected month and day. */
export function listYearOptions(date: string): PickerOption[] {
  return listOptions(
    parseDate(MIN_DATE).year,
    parseDate(MAX_DATE).year,
    (year) => `${year}年 ${formatEraYear(changeDateParts(date, { year }), String)}`,
  );
}

export const MONTH_OPTIONS = listOptions(1, 12, (month) => `${month}月`);

export function listDayOptions(date: string): PickerOption[] {
  const { year, month } = parseDate(date);
  return listOptions(1, getDaysInMonth(year, month), (day) => `${day}日`);
}
