import holidayJp from "@holiday-jp/holiday_jp";

const HOLIDAYS_BY_DATE: Partial<Record<string, { name: string }>> = holidayJp.holidays;

const SUBSTITUTE_HOLIDAY = "振替休日";

/** The names that calendars printed in 2019, for which the library has only an annotated label. */
const PRINTED_NAMES_BY_DATE: Partial<Record<string, string>> = {
  "2019-05-01": "即位の日",
  "2019-10-14": "体育の日",
  "2019-10-22": "即位礼正殿の儀",
};

/** The name of the national holiday as a calendar prints it, or null. The data covers 1970–2050. */
export function getHolidayName(date: string): string | null {
  const name = PRINTED_NAMES_BY_DATE[date] ?? HOLIDAYS_BY_DATE[date]?.name;
  if (name === undefined) return null;
  // The library prefixes a substitute holiday with the holiday that it replaces.
  if (name.endsWith(SUBSTITUTE_HOLIDAY)) return SUBSTITUTE_HOLIDAY;
  // The library's label for a weekday between two holidays.
  if (name === "休日") return "国民の休日";
  return name;
}
