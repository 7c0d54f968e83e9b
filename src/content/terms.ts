import { formatTermId } from "@/calendar";
import lunarMonths from "./data/lunarMonths.json";
import microSeasons from "./data/microSeasons.json";
import moonNames from "./data/moonNames.json";
import solarTerms from "./data/solarTerms.json";
import tides from "./data/tides.json";

type TermKind = "solarTerm" | "microSeason" | "tide" | "moonName" | "lunarMonth";

export type Term = {
  id: string;
  kind: TermKind;
  kanji: string;
  /** In hiragana. */
  reading: string;
  /** At most 120 characters. */
  meaning: string;
};

export const LEAP_MONTH_TERM_ID = "lunar-month-leap";

const TIDE_TERM_IDS = {
  大潮: "tide-spring",
  中潮: "tide-middle",
  小潮: "tide-neap",
  長潮: "tide-long",
  若潮: "tide-young",
} as const;

function createEntries(kind: TermKind, records: Omit<Term, "kind">[]): [string, Term][] {
  return records.map((record) => [record.id, { ...record, kind }]);
}

const termsById = new Map([
  ...createEntries("solarTerm", solarTerms),
  ...createEntries("microSeason", microSeasons),
  ...createEntries("tide", tides),
  ...createEntries("moonName", moonNames),
  ...createEntries("lunarMonth", lunarMonths),
]);

/** Looks up an id that may be unknown, such as a route parameter. */
export function findTerm(id: string): Term | undefined {
  return termsById.get(id);
}

/** Looks up an id that the app computed. Throws a `RangeError` if it is unknown. */
export function getTerm(id: string): Term {
  const term = findTerm(id);
  if (!term) throw new RangeError(`id must identify a bundled term, received ${id}`);
  return term;
}

export function getTideTermId(tideName: keyof typeof TIDE_TERM_IDS): string {
  return TIDE_TERM_IDS[tideName];
}

/** Returns the term id of `lunarMonth`, 1 to 12. */
export function getLunarMonthTermId(lunarMonth: number): string {
  return formatTermId("lunar-month", lunarMonth);
}
