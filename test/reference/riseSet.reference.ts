import { computeRiseSetTimes, getJapanMidnightMs, type RiseSetTimes } from "@/calendar";

import { CITIES, computeRiseSetErrorsSeconds } from "../astronomy/support/oracle";
import { SUPPORTED_DATES } from "./support/dates";
import { reportMaxError } from "./support/errors";
import { parseJapanInstantMs, readTable, type Row } from "./support/tables";

/** Each city starts on a different day, so the eight cities together check every third day. */
const SWEEP_INTERVAL_DAYS = 24;

const cityCoordinates = Object.fromEntries(
  readTable("naoj_city_coordinates.csv").map((row) => [
    row.city,
    { latitude: Number(row.latitude_deg), longitude: Number(row.longitude_deg) },
  ]),
);

/** Infinity if only one side has the event. */
function computeErrorMinutes(row: Row, event: keyof RiseSetTimes): number {
  const actual = computeRiseSetTimes(row.date_jst, cityCoordinates[row.city])[event];
  const expected = row[`${event}_jst`] || null;
  if (actual === null || expected === null) return actual === expected ? 0 : Infinity;
  return (parseJapanInstantMs(row.date_jst, actual) - parseJapanInstantMs(row.date_jst, expected)) / 60_000;
}

it.each([
  { fileName: "naoj_sun_rise_set.csv", events: ["sunrise", "sunset"] },
  { fileName: "naoj_sun_rise_set_yokohama.csv", events: ["sunrise", "sunset"] },
  { fileName: "naoj_moon_rise_set.csv", events: ["moonrise", "moonset"] },
] as const)(
  "is within a minute of $fileName and has the same days without an event",
  ({ fileName, events }) => {
    const errors = readTable(fileName).flatMap((row) =>
      events.map((event) => computeErrorMinutes(row, event)),
    );
    const exactCount = errors.filter((error) => error === 0).length;
    expect(reportMaxError(`${fileName} (min, ${exactCount} exact)`, errors)).toBeLessThanOrEqual(1);
  },
);

it("uses the NAOJ coordinates of the eight cities in the comparisons with astronomy-engine", () => {
  expect(cityCoordinates).toMatchObject(CITIES);
});

it("is within 15 s of astronomy-engine in the eight cities over 1900–2100", () => {
  const errors = Object.values(CITIES).flatMap((coordinates, cityIndex) =>
    SUPPORTED_DATES.filter((_, dayIndex) => dayIndex % SWEEP_INTERVAL_DAYS === 3 * cityIndex).flatMap(
      (date) => computeRiseSetErrorsSeconds(getJapanMidnightMs(date), coordinates),
    ),
  );
  expect(reportMaxError("Rise and set against astronomy-engine (s)", errors)).toBeLessThanOrEqual(15);
});
