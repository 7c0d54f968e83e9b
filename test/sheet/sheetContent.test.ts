import { addDays } from "@/calendar";
import { buildSheetContent } from "@/sheet/sheetContent";

describe("buildSheetContent", () => {
  it("names every value of an ordinary day", () => {
    expect(buildSheetContent("2027-01-18")).toMatchObject({
      year: 2027,
      month: 1,
      day: 18,
      eraLabel: "令和九年",
      weekdayLabel: "月曜日",
      moonName: { kanji: "十一日月" },
      moonAgeLabel: "月齢 10.3",
      lunisolarLabel: "十二月十一日",
      lunarMonth: { kanji: "師走" },
      tide: { kanji: "若潮" },
      solarTerm: { kanji: "小寒" },
      microSeason: { kanji: "雉始雊" },
      microSeasonPosition: "末候",
    });
  });

  it.each([
    ["1900-01-01", "明治三十三年"],
    ["1912-07-29", "明治四十五年"],
    ["1912-07-30", "大正元年"],
    ["1926-12-24", "大正十五年"],
    ["1926-12-25", "昭和元年"],
    ["1989-01-07", "昭和六十四年"],
    ["1989-01-08", "平成元年"],
    ["2019-04-30", "平成三十一年"],
    ["2019-05-01", "令和元年"],
    ["2020-01-01", "令和二年"],
    ["2100-12-31", "令和八十二年"],
  ])("labels the year of %s as %s", (date, eraLabel) => {
    expect(buildSheetContent(date).eraLabel).toBe(eraLabel);
  });

  it.each([
    ["a weekday", "weekday", "2027-01-18", null],
    ["a Saturday", "saturday", "2027-01-16", null],
    ["a Sunday", "holiday", "2027-01-17", null],
    ["a holiday on a Monday", "holiday", "2027-01-11", "成人の日"],
    ["a holiday on a Saturday", "holiday", "2024-11-23", "勤労感謝の日"],
    ["New Year's Day after the holiday table ends", "weekday", "2052-01-01", null],
  ])("gives %s the %s color", (_, colorRole, date, holidayName) => {
    expect(buildSheetContent(date)).toMatchObject({ colorRole, holidayName });
  });

  it.each([
    ["2020-12-14", "十月三十日"],
    ["2025-07-25", "閏六月一日"],
    ["2025-08-23", "七月一日"],
    ["2033-12-22", "閏十一月一日"],
  ])("labels the lunisolar date of %s as %s", (date, lunisolarLabel) => {
    expect(buildSheetContent(date).lunisolarLabel).toBe(lunisolarLabel);
  });

  it("links a day of a leap month to the leap month's term", () => {
    expect(buildSheetContent("2025-07-25").lunarMonth.kanji).toBe("閏月");
  });

  it("marks only the first day of a solar term", () => {
    const dates = ["2027-01-19", "2027-01-20", "2027-01-21"];

    expect(dates.map((date) => buildSheetContent(date).isSolarTermStart)).toEqual([false, true, false]);
  });

  it.each([
    ["2026-12-31", false],
    ["2027-01-01", true],
    ["2100-01-01", false],
  ])("reports whether %s has a note as %s", (date, hasNote) => {
    expect(buildSheetContent(date).note !== null).toBe(hasNote);
  });

  it("finds all 72 micro-seasons and 24 solar terms in a year", () => {
    const sheets = Array.from({ length: 366 }, (_, index) => buildSheetContent(addDays("2028-01-01", index)));

    expect(new Set(sheets.map(({ microSeason }) => microSeason.kanji)).size).toBe(72);
    expect(new Set(sheets.map(({ solarTerm }) => solarTerm.kanji)).size).toBe(24);
  });
});
