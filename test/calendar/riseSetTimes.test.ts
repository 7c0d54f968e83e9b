import { computeRiseSetTimes } from "@/calendar";

import { CITIES } from "../astronomy/support/oracle";

function parseMinutes(time: string | null): number {
  return Date.parse(`1970-01-01T${time}Z`) / 60_000;
}

it.each([
  { city: "sapporo", date: "2027-01-01", event: "sunrise", expected: "07:06" },
  { city: "naha", date: "2027-01-01", event: "sunrise", expected: "07:17" },
  { city: "tokyo", date: "2027-01-01", event: "sunset", expected: "16:38" },
  { city: "fukuoka", date: "2026-12-02", event: "moonset", expected: "13:00" },
] as const)("is within a minute of NAOJ's $event in $city on $date", ({ city, date, event, expected }) => {
  const actual = computeRiseSetTimes(date, CITIES[city])[event];
  expect(Math.abs(parseMinutes(actual) - parseMinutes(expected))).toBeLessThanOrEqual(1);
});

it("has no moonrise in Tokyo on 2026-01-10", () => {
  expect(computeRiseSetTimes("2026-01-10", CITIES.tokyo).moonrise).toBeNull();
});

it("has no moonset in Tokyo on 2026-01-26", () => {
  expect(computeRiseSetTimes("2026-01-26", CITIES.tokyo).moonset).toBeNull();
});

it("keeps a moonrise before 09:00, which is on the previous UTC date", () => {
  expect(computeRiseSetTimes("2027-03-31", CITIES.tokyo).moonrise).toBe("01:45");
});

it("shows an event in the last half minute of a date as 23:59", () => {
  // astronomy-engine: 23:59:44.
  expect(computeRiseSetTimes("2062-07-31", CITIES.tokyo).moonrise).toBe("23:59");
});

it.each(["2027-06-21", "2027-12-22"])("has no sunrise or sunset at 80° north on %s", (date) => {
  expect(computeRiseSetTimes(date, { latitude: 80, longitude: 135 })).toMatchObject({
    sunrise: null,
    sunset: null,
  });
});

it.each(["1899-12-31", "2101-01-01", "2027-02-30"])("throws a RangeError for %s", (date) => {
  expect(() => computeRiseSetTimes(date, CITIES.tokyo)).toThrow(RangeError);
});
