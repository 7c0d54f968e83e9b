import { Body } from "astronomy-engine";
import { CITIES, getCity } from "@/content/cities";
import { getGlitter, SEA_SIZE } from "@/sky/seaGlitter";
import { describeSky } from "@/sky/skyDescription";
import { getSkyPeriod } from "@/sky/skyPeriod";
import { computeSkyState, type SkyState } from "@/sky/skyState";
import { computeExpectedHorizontal, computeHorizontalErrorDeg } from "../astronomy/support/oracle";
import { parseJapanTime } from "../support/fakeClock";

const TOKYO = getCity("tokyo");

function computeTokyoSky(japanTime: string): SkyState {
  return computeSkyState(parseJapanTime(japanTime), TOKYO);
}

/** A night with a gibbous moon up, and with `changes` applied to that moon. */
function createNightSky(changes: Partial<SkyState["moon"]>): SkyState {
  const sky = computeTokyoSky("2027-01-17 20:00");
  return { ...sky, moon: { ...sky.moon, ...changes } };
}

describe("getSkyPeriod", () => {
  it.each([
    [-6.01, "night"],
    [-6, "twilight"],
    [0, "twilight"],
    [10, "day"],
  ])("calls a sun altitude of %d° %s", (altitudeDeg, period) => {
    expect(getSkyPeriod(altitudeDeg)).toBe(period);
  });
});

describe("computeSkyState", () => {
  it.each(CITIES)("puts the sun and the moon where astronomy-engine does in $id", (city) => {
    const instantMs = parseJapanTime("2027-01-17 15:00");
    const { sun, moon } = computeSkyState(instantMs, city);

    expect(computeHorizontalErrorDeg(sun, computeExpectedHorizontal(Body.Sun, instantMs, city))).toBeLessThan(
      0.05,
    );
    expect(
      computeHorizontalErrorDeg(moon, computeExpectedHorizontal(Body.Moon, instantMs, city)),
    ).toBeLessThan(0.05);
  });

  it("raises the moon at the NAOJ moonrise of 2026-01-11 00:03", () => {
    const skies = ["2026-01-11 00:01", "2026-01-11 00:05"].map(computeTokyoSky);

    expect(skies.map(({ moon }) => moon.isUp)).toEqual([false, true]);
  });

  it("raises the sun at the NAOJ sunrise of 2027-01-01 06:50", () => {
    const skies = ["2027-01-01 06:49", "2027-01-01 06:52"].map(computeTokyoSky);

    expect(skies.map(({ sun }) => sun.isUp)).toEqual([false, true]);
  });

  it("keeps the moon on its path after midnight", () => {
    const { moon, moonPath } = computeTokyoSky("2027-01-23 00:36");

    expect(moon.isUp).toBe(true);
    expect(moonPath).toContainEqual({ azimuthDeg: moon.azimuthDeg, altitudeDeg: moon.altitudeDeg });
  });

  // The moon's declination was at its 18.6-year extreme in March 2025.
  it.each(["sapporo", "naha"] as const)(
    "traces a path from the eastern to the western horizon all month in %s",
    (cityId) => {
      for (let hour = 0; hour < 30 * 24; hour += 11) {
        const instantMs = parseJapanTime("2025-03-01 00:00") + hour * 3_600_000;
        const { moonPath } = computeSkyState(instantMs, getCity(cityId));
        const [rise, set] = [moonPath[0], moonPath[moonPath.length - 1]];

        expect([rise.azimuthDeg < 180, set.azimuthDeg > 180]).toEqual([true, true]);
        expect(Math.max(rise.altitudeDeg, set.altitudeDeg)).toBeLessThan(3);
      }
    },
  );
});

describe("describeSky", () => {
  it.each([
    [0, "北"],
    [44, "北東"],
    [90, "東"],
    [200, "南"],
    [290, "西"],
    [350, "北"],
  ])("names azimuth %d° %s", (azimuthDeg, direction) => {
    expect(describeSky(createNightSky({ azimuthDeg, altitudeDeg: 33.6 }))).toBe(
      `月は${direction}の空、高さ34度です。\n太陽は地平線の下です。`,
    );
  });

  it.each([
    [85, "月はほぼ真上です。"],
    [-0.3, "月は東の空、地平線すれすれです。"],
  ])("describes altitude %d° without a number", (altitudeDeg, sentence) => {
    expect(describeSky(createNightSky({ azimuthDeg: 90, altitudeDeg }))).toContain(sentence);
  });

  it("says where a moon below the horizon will rise", () => {
    expect(describeSky(computeTokyoSky("2027-01-22 12:00"))).toContain(
      "月は地平線の下。次は北東から出ます。",
    );
  });

  it("sends nobody to look for the new moon beside the sun", () => {
    expect(describeSky(computeTokyoSky("2027-01-08 12:00"))).toContain("月は太陽に近く、見えません。");
  });

  it("puts the noon sun of the winter solstice 31° high in the south", () => {
    expect(describeSky(computeTokyoSky("2026-12-22 11:40"))).toContain("太陽は南の空、高さ31度です。");
  });
});

describe("getGlitter", () => {
  it.each([
    ["the moon at night while it is up", "2027-01-17 20:00", "moon"],
    ["nothing at night while the moon is down", "2027-01-17 03:00", undefined],
    ["nothing in twilight, although the moon is up", "2027-01-17 17:05", undefined],
    ["the sun by day, although the moon is up", "2027-01-17 15:00", "sun"],
  ])("reflects %s", (_, time, source) => {
    expect(getGlitter(computeTokyoSky(time))?.source).toBe(source);
  });

  it("lies left of center for an eastern moon and right of it for a western one", () => {
    const offsets = [100, 260].map(
      (azimuthDeg) => getGlitter(createNightSky({ azimuthDeg }))!.x - SEA_SIZE.width / 2,
    );

    expect(offsets.map(Math.sign)).toEqual([-1, 1]);
  });

  it("brightens with the moon's illumination", () => {
    const [crescent, full] = [0.1, 1].map((illumination) => getGlitter(createNightSky({ illumination }))!);

    expect(crescent.intensity).toBeLessThan(full.intensity);
  });
});
