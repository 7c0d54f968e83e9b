import { z } from "zod";
import { formatDate, getDaysInMonth, isSupportedDate, parseDate } from "@/calendar";
import type { KeyValueStorage } from "@/services/types";
import { DIARY_LINES, SHEETS, type DiaryLine } from "@/storage/records";
import { listRecordDates, readRecords, type StoredRecord } from "@/storage/serialization";

export const yearMonthSchema = z.string().refine((yearMonth) => isSupportedDate(`${yearMonth}-01`));

export interface ArchiveMonth {
  /** `YYYY-MM` */
  yearMonth: string;
  /** The torn dates, in ascending order. */
  dates: string[];
}

export interface ArchiveDay {
  date: string;
  line: StoredRecord<DiaryLine>;
}

export function getYearMonth(date: string): string {
  return date.slice(0, "YYYY-MM".length);
}

export function listMonthDates(yearMonth: string): string[] {
  const { year, month } = parseDate(`${yearMonth}-01`);
  return Array.from({ length: getDaysInMonth(year, month) }, (_, index) =>
    formatDate({ year, month, day: index + 1 }),
  );
}

/** Lists the months that have a torn sheet, newest first. Reads keys only. */
export async function listArchiveMonths(storage: KeyValueStorage): Promise<ArchiveMonth[]> {
  const months: ArchiveMonth[] = [];
  for (const date of await listRecordDates(storage, SHEETS)) {
    const yearMonth = getYearMonth(date);
    if (months.at(-1)?.yearMonth !== yearMonth) months.push({ yearMonth, dates: [] });
    months[months.length - 1].dates.push(date);
  }
  return months.reverse();
}

export async function loadArchiveDays(storage: KeyValueStorage, tornDates: string[]): Promise<ArchiveDay[]> {
  const lines = await readRecords(storage, tornDates.map(DIARY_LINES.locate));
  return tornDates.map((date, index) => ({ date, line: lines[index] }));
}

/** Loads the torn days of one month in ascending order, reading only that month's keys. */
export async function loadArchiveMonth(storage: KeyValueStorage, yearMonth: string): Promise<ArchiveDay[]> {
  const dates = listMonthDates(yearMonth);
  const sheets = await readRecords(storage, dates.map(SHEETS.locate));
  return loadArchiveDays(
    storage,
    dates.filter((_, index) => sheets[index].status !== "absent"),
  );
}

export function countSheets(months: ArchiveMonth[]): number {
  return months.reduce((sheetCount, { dates }) => sheetCount + dates.length, 0);
}
