import { addDays, computeDayAstro } from "@/calendar";

describe("invalid dates", () => {
  it.each(["1899-12-31", "2101-01-01"])("throws a RangeError that names the range for %s", (date) => {
    expect(() => computeDayAstro(date)).toThrow(
      new RangeError(`date must be between 1900-01-01 and 2100-12-31, received ${date}`),
    );
  });

  it("throws a RangeError for a date that does not exist", () => {
    expect(() => computeDayAstro("2027-02-30")).toThrow(RangeError);
  });
});

describe("tide name", () => {
  it("follows the Japan Coast Guard table through a 30-day month", () => {
    const initials = Array.from(
      { length: 30 },
      (_, index) => computeDayAstro(addDays("2027-01-08", index)).tideName[0],
    );
    expect(initials.join("")).toBe("大大中中中中小小小長若中中大大大大中中中中小小小長若中中大大");
  });
});

describe("moon", () => {
  it.each([
    ["2027-01-08", "moon-new"],
    ["2027-01-09", "moon-day-02"],
    ["2027-01-16", "moon-first-quarter"],
    ["2027-01-22", "moon-full"],
    ["2027-01-29", "moon-last-quarter"],
    ["2027-02-06", "moon-day-30"],
  ])("names the moon of %s %s", (date, expected) => {
    expect(computeDayAstro(date).moonNameId).toBe(expected);
  });

  it("separates lunar day 15 from the full moon when they fall on different dates", () => {
    const moonNameIds = ["2019-09-13", "2019-09-14"].map((date) => computeDayAstro(date).moonNameId);
    expect(moonNameIds).toEqual(["moon-day-15", "moon-full"]);
  });

  it("counts the age from the previous new moon when the new moon of day 1 is after noon", () => {
    expect(computeDayAstro("2027-03-08")).toMatchObject({ lunarDay: 1, moonAge: expect.closeTo(29.5, 1) });
  });

  it("gives the phase at noon, nine hours before the full moon of 2027-01-22", () => {
    expect(computeDayAstro("2027-01-22")).toMatchObject({
      phaseAngle: expect.closeTo(174.6, 0),
      illumination: expect.closeTo(1, 2),
    });
  });
});
