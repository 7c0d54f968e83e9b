import { formatJapanTime, getJapanDate, getJapanMidnightMs } from "@/calendar";

it.each([
  ["2027-01-10T14:59:59.999Z", "2027-01-10"],
  ["2027-01-10T15:00:00.000Z", "2027-01-11"],
  ["1899-12-31T14:59:59.999Z", "1899-12-31"],
])("dates the instant %s as %s", (instant, expected) => {
  expect(getJapanDate(Date.parse(instant))).toBe(expected);
});

it("starts a date at 15:00 UTC of the previous date", () => {
  expect(getJapanMidnightMs("2027-01-11")).toBe(Date.parse("2027-01-10T15:00:00Z"));
});

it("ignores the summer time of 1948", () => {
  expect(formatJapanTime(Date.parse("1948-07-01T14:30:00Z"))).toBe("23:30");
});

it("pads the hour and minute", () => {
  expect(formatJapanTime(Date.parse("2027-01-10T00:05:00+09:00"))).toBe("00:05");
});

it("shows 23:59:40 as 23:59", () => {
  expect(formatJapanTime(Date.parse("2027-01-10T23:59:40+09:00"))).toBe("23:59");
});
