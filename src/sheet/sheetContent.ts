import { computeDayAstro, getHolidayName, getWeekdayIndex, parseDate, type DayAstro } from "@/calendar";
import { getNote } from "@/content/notes";
import { getLunarMonthTermId, getTerm, getTideTermId, LEAP_MONTH_TERM_ID, type Term } from "@/content/terms";
import { getMicroSeasonPosition } from "@/terms/termLabels";
import { formatEraYear, formatKanjiNumber, WEEKDAY_NAMES } from "@/ui/japaneseFormat";
import type { DayColorRole } from "@/ui/theme";

/** Everything printed on one day's sheet. The screen, the PDF and the widgets all show these values. */
export interface SheetContent {
  date: string;
  year: number;
  month: number;
  day: number;
  /** 令和九年 */
  eraLabel: string;
  /** 日曜日 */
  weekdayLabel: string;
  holidayName: string | null;
  colorRole: DayColorRole;
  phaseAngle: number;
  moonName: Term;
  /** 月齢 9.3 */
  moonAgeLabel: string;
  /** 閏六月一日 */
  lunisolarLabel: string;
  lunarMonth: Term;
  tide: Term;
  solarTerm: Term;
  isSolarTermStart: boolean;
  microSeason: Term;
  /** 初候, 次候 or 末候 */
  microSeasonPosition: string;
  note: string | null;
}

/** Captions that the screen and the PDF print above or beside the values. */
export const SHEET_CAPTIONS = {
  title: "潮月ごよみ",
  lunisolar: "旧暦",
  tide: "潮",
  solarTerm: "二十四節気",
  solarTermStart: "この日から",
} as const;

export function getWeekdayColorRole(weekdayIndex: number): DayColorRole {
  if (weekdayIndex === 0) return "holiday";
  return weekdayIndex === 6 ? "saturday" : "weekday";
}

function formatLunisolarDate({ leapMonth, lunarMonth, lunarDay }: DayAstro): string {
  return `${leapMonth ? "閏" : ""}${formatKanjiNumber(lunarMonth)}月${formatKanjiNumber(lunarDay)}日`;
}

export function buildSheetContent(date: string): SheetContent {
  const astro = computeDayAstro(date);
  const weekdayIndex = getWeekdayIndex(date);
  const holidayName = getHolidayName(date);
  return {
    date,
    ...parseDate(date),
    eraLabel: formatEraYear(date, formatKanjiNumber),
    weekdayLabel: `${WEEKDAY_NAMES[weekdayIndex]}曜日`,
    holidayName,
    colorRole: holidayName ? "holiday" : getWeekdayColorRole(weekdayIndex),
    phaseAngle: astro.phaseAngle,
    moonName: getTerm(astro.moonNameId),
    moonAgeLabel: `月齢 ${astro.moonAge.toFixed(1)}`,
    lunisolarLabel: formatLunisolarDate(astro),
    lunarMonth: getTerm(astro.leapMonth ? LEAP_MONTH_TERM_ID : getLunarMonthTermId(astro.lunarMonth)),
    tide: getTerm(getTideTermId(astro.tideName)),
    solarTerm: getTerm(astro.solarTermId),
    isSolarTermStart: astro.isSolarTermStart,
    microSeason: getTerm(astro.microSeasonId),
    microSeasonPosition: getMicroSeasonPosition(astro.microSeasonId),
    note: getNote(date)?.text ?? null,
  };
}
