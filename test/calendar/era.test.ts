import { getJapaneseEra } from "@/calendar";

it.each([
  ["1900-01-01", "明治", 33],
  ["1912-07-29", "明治", 45],
  ["1912-07-30", "大正", 1],
  ["1926-12-24", "大正", 15],
  ["1926-12-25", "昭和", 1],
  ["1989-01-07", "昭和", 64],
  ["1989-01-08", "平成", 1],
  ["2019-04-30", "平成", 31],
  ["2019-05-01", "令和", 1],
  ["2100-12-31", "令和", 82],
])("dates %s in %s %i", (date, name, year) => {
  expect(getJapaneseEra(date)).toEqual({ name, year });
});

it("throws a RangeError for a date before 明治", () => {
  expect(() => getJapaneseEra("1850-01-01")).toThrow(RangeError);
});
