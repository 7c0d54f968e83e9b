import { MAX_DATE, MIN_DATE } from "@/calendar";
import moonNames from "@/content/data/moonNames.json";
import { getTerm } from "@/content/terms";
import {
  formatTermCategory,
  formatTermDateRange,
  getMoonNamePhaseAngle,
  listMicroSeasonIds,
} from "@/terms/termLabels";

describe("formatTermCategory", () => {
  it.each([
    ["micro-season-01", "第一候　立春の初候"],
    ["micro-season-68", "第六十八候　小寒の次候"],
    ["micro-season-72", "第七十二候　大寒の末候"],
    ["solar-term-10", "二十四節気　第十"],
    ["tide-spring", "潮の名前"],
    ["moon-full", "月の名前"],
    ["lunar-month-leap", "旧暦の月"],
  ])("labels %s as %s", (termId, expected) => {
    expect(formatTermCategory(getTerm(termId))).toBe(expected);
  });
});

describe("formatTermDateRange", () => {
  it.each([
    ["micro-season-69", "2027-01-17", "1月15日 〜 1月19日"],
    ["solar-term-23", "2027-01-17", "1月5日 〜 1月19日"],
    ["solar-term-22", MIN_DATE, "12月22日 〜 1月5日"],
    ["solar-term-22", MAX_DATE, "12月22日 〜 1月4日"],
  ])("gives %s around %s as %s", (termId, date, expected) => {
    expect(formatTermDateRange(getTerm(termId), date)).toBe(expected);
  });

  it("gives no range for a tide", () => {
    expect(formatTermDateRange(getTerm("tide-long"), "2027-01-17")).toBeNull();
  });
});

describe("listMicroSeasonIds", () => {
  it("lists the three micro-seasons of a solar term", () => {
    expect(listMicroSeasonIds("solar-term-03")).toEqual([
      "micro-season-07",
      "micro-season-08",
      "micro-season-09",
    ]);
  });
});

describe("getMoonNamePhaseAngle", () => {
  it("gives every moon name an angle within one lunation", () => {
    const invalidNames = moonNames.filter(({ id }) => {
      const phaseAngle = getMoonNamePhaseAngle(id);
      return !(phaseAngle >= 0 && phaseAngle < 360);
    });

    expect(invalidNames).toEqual([]);
  });

  it("draws 十五夜 within a day of the full moon", () => {
    expect(Math.abs(getMoonNamePhaseAngle("moon-day-15") - 180)).toBeLessThan(12.2);
  });
});
