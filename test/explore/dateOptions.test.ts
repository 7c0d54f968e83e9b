import { changeDateParts, listDayOptions, listYearOptions } from "@/explore/dateOptions";

describe("changeDateParts", () => {
  it.each([
    ["2027-01-17", { month: 2 }, "2027-02-17"],
    ["2027-01-31", { month: 4 }, "2027-04-30"],
    ["2028-01-31", { month: 2 }, "2028-02-29"],
    ["2028-02-29", { year: 2000 }, "2000-02-29"],
    ["2028-02-29", { year: 1900 }, "1900-02-28"],
    ["2028-02-29", { year: 2100 }, "2100-02-28"],
  ])("changes %s by %j to %s", (date, changes, expected) => {
    expect(changeDateParts(date, changes)).toBe(expected);
  });
});

describe("listDayOptions", () => {
  it.each([
    ["1900-02-01", "28日"],
    ["2000-02-01", "29日"],
    ["2100-02-01", "28日"],
    ["2027-12-01", "31日"],
  ])("ends the month of %s with %s", (date, label) => {
    expect(listDayOptions(date).at(-1)?.label).toBe(label);
  });
});

describe("listYearOptions", () => {
  it.each([
    ["2027-01-17", "1985年 昭和60年"],
    ["2027-01-07", "1989年 昭和64年"],
    ["2027-01-08", "1989年 平成元年"],
    ["2028-02-29", "2019年 平成31年"],
  ])("with %s selected includes %s", (date, expectedLabel) => {
    expect(listYearOptions(date).map(({ label }) => label)).toContain(expectedLabel);
  });
});
