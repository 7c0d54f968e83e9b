import type { Observer } from "astronomy-engine";
import { BODIES } from "./bodies";
import { computeSunEventMinutes, getJapanMidnight } from "./observation";

export type Range = readonly [min: number, max: number];

function createAngleRange(centerDeg: number, toleranceDeg: number): Range {
  return [centerDeg - toleranceDeg, centerDeg + toleranceDeg];
}

/** Wider than half a compass point (22.5°), because one sentence serves cities 17° of latitude apart. */
const TOLERANCE_DEG = 30;

/** For each kind of claim, the words that a note can use and the values for which each is true. */
export const WORD_RANGES: Record<string, Record<string, Range>> = {
  azimuth: {
    ...Object.fromEntries(
      ["北", "北東", "東", "南東", "南", "南西", "西", "北西"].map((word, index) => [
        word,
        createAngleRange(index * 45, TOLERANCE_DEG),
      ]),
    ),
    東南東: createAngleRange(112.5, 11.25),
    真西: createAngleRange(270, 2),
  },
  altitude: { 低い: [0, 30], 高い: [50, 90], 真上: [70, 90] },
  positionAngle: Object.fromEntries(
    ["上", "右上", "右", "右下", "下", "左下", "左", "左上"].map((word, index) => [
      word,
      createAngleRange(index * 45, TOLERANCE_DEG),
    ]),
  ),
  separation: {
    すぐそば: [0.4, 3],
    そば: [0.4, 6],
    近く: [0.4, 10],
    こぶし一つ: [7, 13],
    こぶし二つ: [17, 25],
  },
  moonIllumination: { 新月: [0, 0.01], 細い: [0.02, 0.25], 半月: [0.4, 0.6], 満月: [0.99, 1] },
  brightnessRank: { いちばん明るい: [1, 1] },
};

const HOUR_NUMERALS = ["一", "二", "三", "四", "五", "六", "七", "八", "九", "十", "十一", "十二"];
const CLOCK_TIME_PATTERN = /(朝|午後|夕方|夜)([一二三四五六七八九十]+)時(半)?/;
const OTHER_TIMES: Record<string, { origin: "midnight" | "sunrise" | "sunset"; offsetMinutes: number }> = {
  正午: { origin: "midnight", offsetMinutes: 12 * 60 },
  日の出: { origin: "sunrise", offsetMinutes: 0 },
  日の出の四十分前: { origin: "sunrise", offsetMinutes: -40 },
  日の入り: { origin: "sunset", offsetMinutes: 0 },
  日の入りの四十分後: { origin: "sunset", offsetMinutes: 40 },
  日の入りの一時間後: { origin: "sunset", offsetMinutes: 60 },
};

function computeMinutesFromMidnight(time: string, date: string, observer: Observer): number {
  if (OTHER_TIMES[time]) {
    const { origin, offsetMinutes } = OTHER_TIMES[time];
    return offsetMinutes + (origin === "midnight" ? 0 : computeSunEventMinutes(observer, date, origin));
  }
  const match = CLOCK_TIME_PATTERN.exec(time);
  if (!match) throw new RangeError(`time must be a clock time or a key of OTHER_TIMES, received ${time}`);
  const [, period, numeral, halfHour] = match;
  const hour = HOUR_NUMERALS.indexOf(numeral) + 1 + (period === "朝" ? 0 : 12);
  return hour * 60 + (halfHour ? 30 : 0);
}

/** Converts a time as a note words it, such as 夜八時半 or 日の出の四十分前, to an instant. */
export function parseTime(time: string, date: string, observer: Observer): Date {
  return new Date(
    getJapanMidnight(date).getTime() + computeMinutesFromMidnight(time, date, observer) * 60_000,
  );
}

const KEYWORDS = [
  ...Object.keys(BODIES),
  ...Object.keys(OTHER_TIMES),
  ...Object.values(WORD_RANGES).flatMap(Object.keys),
];
// Longest first, so that 南東 is not read as 南 and 東.
const KEYWORD_PATTERN = new RegExp(
  [CLOCK_TIME_PATTERN.source, ...KEYWORDS.sort((first, second) => second.length - first.length)].join("|"),
  "g",
);

/** Lists the times, body names and range words in `text`. */
export function listKeywords(text: string): string[] {
  return text.match(KEYWORD_PATTERN) ?? [];
}
