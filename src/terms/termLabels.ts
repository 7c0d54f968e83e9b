import { computeTermDateRange, formatTermId } from "@/calendar";
import { getTerm, type Term } from "@/content/terms";
import { DEGREES_PER_DAY } from "@/moon/scrubMath";
import { formatKanjiNumber, formatMonthDay } from "@/ui/japaneseFormat";

/** The three micro-seasons of a solar term, in order. */
const POSITION_NAMES = ["初候", "次候", "末候"];

const PRINCIPAL_PHASE_ANGLES: Record<string, number | undefined> = {
  "moon-new": 0,
  "moon-first-quarter": 90,
  "moon-full": 180,
  "moon-last-quarter": 270,
};

function getTermNumber(termId: string): number {
  return Number(termId.slice(-2));
}

export function getMicroSeasonPosition(microSeasonId: string): string {
  return POSITION_NAMES[(getTermNumber(microSeasonId) - 1) % POSITION_NAMES.length];
}

/** Returns the ids of the three micro-seasons of a solar term. */
export function listMicroSeasonIds(solarTermId: string): string[] {
  const firstNumber = (getTermNumber(solarTermId) - 1) * POSITION_NAMES.length + 1;
  return POSITION_NAMES.map((_, index) => formatTermId("micro-season", firstNumber + index));
}

/** Returns the typical phase angle of the moon that has the name `moonNameId`. */
export function getMoonNamePhaseAngle(moonNameId: string): number {
  return PRINCIPAL_PHASE_ANGLES[moonNameId] ?? (getTermNumber(moonNameId) - 1) * DEGREES_PER_DAY;
}

/** Returns the line above a term's name, such as 第六十九候　小寒の末候. */
export function formatTermCategory({ id, kind }: Term): string {
  switch (kind) {
    case "microSeason": {
      const solarTermNumber = Math.ceil(getTermNumber(id) / POSITION_NAMES.length);
      const solarTerm = getTerm(formatTermId("solar-term", solarTermNumber));
      return `第${formatKanjiNumber(getTermNumber(id))}候　${solarTerm.kanji}の${getMicroSeasonPosition(id)}`;
    }
    case "solarTerm":
      return `二十四節気　第${formatKanjiNumber(getTermNumber(id))}`;
    case "tide":
      return "潮の名前";
    case "moonName":
      return "月の名前";
    case "lunarMonth":
      return "旧暦の月";
  }
}

/** Returns the days that a solar term or micro-season covers around `date`, and null for other kinds. */
export function formatTermDateRange({ id, kind }: Term, date: string): string | null {
  if (kind !== "solarTerm" && kind !== "microSeason") return null;
  const { startDate, endDate } = computeTermDateRange(id, date);
  return `${formatMonthDay(startDate)} 〜 ${formatMonthDay(endDate)}`;
}
