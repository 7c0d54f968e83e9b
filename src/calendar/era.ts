import { parseDate } from "./dates";

/** `year` 1 is written 元年. */
export type JapaneseEra = { name: "明治" | "大正" | "昭和" | "平成" | "令和"; year: number };

/** Newest first. */
const ERAS = [
  { name: "令和", startDate: "2019-05-01" },
  { name: "平成", startDate: "1989-01-08" },
  { name: "昭和", startDate: "1926-12-25" },
  { name: "大正", startDate: "1912-07-30" },
  { name: "明治", startDate: "1868-10-23" },
] as const;

/** Throws a RangeError if `date` is malformed or precedes 明治. */
export function getJapaneseEra(date: string): JapaneseEra {
  const { year } = parseDate(date);
  const era = ERAS.find(({ startDate }) => startDate <= date);
  if (era === undefined) {
    throw new RangeError(`date must be ${ERAS[ERAS.length - 1].startDate} or later, received ${date}`);
  }
  return { name: era.name, year: year - parseDate(era.startDate).year + 1 };
}
