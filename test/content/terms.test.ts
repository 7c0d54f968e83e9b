import { addDays, computeDayAstro } from "@/calendar";
import lunarMonths from "@/content/data/lunarMonths.json";
import microSeasons from "@/content/data/microSeasons.json";
import moonNames from "@/content/data/moonNames.json";
import solarTerms from "@/content/data/solarTerms.json";
import tides from "@/content/data/tides.json";
import { findTerm, getLunarMonthTermId, getTerm, getTideTermId, LEAP_MONTH_TERM_ID } from "@/content/terms";

const ALL_RECORDS = [...solarTerms, ...microSeasons, ...tides, ...moonNames, ...lunarMonths];
const MONTH_NUMERALS = ["一", "二", "三", "四", "五", "六", "七", "八", "九", "十", "十一", "十二"];

function listNumberedIds(prefix: string, first: number, last: number): string[] {
  return Array.from(
    { length: last - first + 1 },
    (_, offset) => `${prefix}-${String(first + offset).padStart(2, "0")}`,
  );
}

describe.each([
  { kind: "solarTerm", records: solarTerms, expectedIds: listNumberedIds("solar-term", 1, 24) },
  { kind: "microSeason", records: microSeasons, expectedIds: listNumberedIds("micro-season", 1, 72) },
  {
    kind: "tide",
    records: tides,
    expectedIds: ["tide-spring", "tide-middle", "tide-neap", "tide-long", "tide-young"],
  },
  {
    kind: "moonName",
    records: moonNames,
    expectedIds: [
      "moon-new",
      "moon-first-quarter",
      "moon-full",
      "moon-last-quarter",
      ...listNumberedIds("moon-day", 2, 30),
    ],
  },
  {
    kind: "lunarMonth",
    records: lunarMonths,
    expectedIds: [...listNumberedIds("lunar-month", 1, 12), LEAP_MONTH_TERM_ID],
  },
])("$kind terms", ({ kind, records, expectedIds }) => {
  it("have the expected ids in order", () => {
    expect(records.map(({ id }) => id)).toEqual(expectedIds);
  });

  it("are returned with their kind", () => {
    expect(expectedIds.map(getTerm)).toEqual(records.map((record) => ({ ...record, kind })));
  });
});

describe("term text", () => {
  it("has a name in kanji", () => {
    expect(ALL_RECORDS.filter(({ kanji }) => !/^\p{Script=Han}+$/u.test(kanji))).toEqual([]);
  });

  it("has a reading of at most 14 hiragana", () => {
    expect(ALL_RECORDS.filter(({ reading }) => !/^[ぁ-ん]{1,14}$/.test(reading))).toEqual([]);
  });

  it("has a meaning of at most 120 characters", () => {
    expect(ALL_RECORDS.filter(({ meaning }) => meaning.length > 120)).toEqual([]);
  });

  it("ends each meaning in the polite style", () => {
    expect(ALL_RECORDS.filter(({ meaning }) => !/(です|ます|ません|ました|でした)。$/.test(meaning))).toEqual(
      [],
    );
  });

  it.each(["kanji", "meaning"] as const)("repeats no %s", (field) => {
    expect(new Set(ALL_RECORDS.map((record) => record[field])).size).toBe(ALL_RECORDS.length);
  });

  it.each(tides)("says that $kanji follows the lunar day and can differ from other tables", ({ meaning }) => {
    expect(meaning).toMatch(/旧暦の日付.*ほかの潮見表と異なる/);
  });
});

describe("term lookups", () => {
  it("finds every term id that the calendar returns in a year", () => {
    const ids = Array.from({ length: 365 }, (_, index) =>
      computeDayAstro(addDays("2027-01-01", index)),
    ).flatMap(({ solarTermId, microSeasonId, moonNameId }) => [solarTermId, microSeasonId, moonNameId]);

    expect(ids.filter((id) => !findTerm(id))).toEqual([]);
  });

  it.each(["", "micro-season-73", "constructor", "__proto__"])("finds no term for the id %j", (id) => {
    expect(findTerm(id)).toBeUndefined();
  });

  it("throws an error that names an unknown id", () => {
    expect(() => getTerm("moon-day-01")).toThrow("id must identify a bundled term, received moon-day-01");
  });

  it.each(["大潮", "中潮", "小潮", "長潮", "若潮"] as const)(
    "maps the tide name %s to its term",
    (tideName) => {
      expect(getTerm(getTideTermId(tideName)).kanji).toBe(tideName);
    },
  );

  it.each([...MONTH_NUMERALS.entries()])(
    "maps month index %i to the term that explains 旧暦%s月",
    (index, numeral) => {
      expect(getTerm(getLunarMonthTermId(index + 1)).meaning).toContain(`旧暦${numeral}月`);
    },
  );
});
