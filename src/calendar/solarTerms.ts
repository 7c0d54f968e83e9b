import { normalizeDegrees } from "../astronomy/angles";
import { computeLatestCrossingDeg, MICRO_SEASON_SPAN_DEG } from "./solarLongitude";
import { formatTermId } from "./termId";

type SolarTerms = { solarTermId: string; microSeasonId: string; isSolarTermStart: boolean };

/** 立春, where solar term 1 and micro-season 1 start. */
const FIRST_TERM_LONGITUDE_DEG = 315;
const SOLAR_TERM_SPAN_DEG = 15;

const SOLAR_TERM_IDS = createIds("solar-term", SOLAR_TERM_SPAN_DEG);
const MICRO_SEASON_IDS = createIds("micro-season", MICRO_SEASON_SPAN_DEG);

function createIds(prefix: "solar-term" | "micro-season", spanDeg: number): string[] {
  return Array.from({ length: 360 / spanDeg }, (_, index) => formatTermId(prefix, index + 1));
}

export function computeSolarTerms(epochDay: number): SolarTerms {
  const crossingDeg = computeLatestCrossingDeg(epochDay);
  const offsetDeg = normalizeDegrees(crossingDeg - FIRST_TERM_LONGITUDE_DEG);
  return {
    solarTermId: SOLAR_TERM_IDS[Math.floor(offsetDeg / SOLAR_TERM_SPAN_DEG)],
    microSeasonId: MICRO_SEASON_IDS[offsetDeg / MICRO_SEASON_SPAN_DEG],
    isSolarTermStart:
      offsetDeg % SOLAR_TERM_SPAN_DEG === 0 && computeLatestCrossingDeg(epochDay - 1) !== crossingDeg,
  };
}

/** The solar longitudes that a solar term or micro-season covers. Throws a RangeError for any other id. */
export function getTermLongitudes(termId: string): { startDeg: number; spanDeg: number } {
  const ids = SOLAR_TERM_IDS.includes(termId) ? SOLAR_TERM_IDS : MICRO_SEASON_IDS;
  const index = ids.indexOf(termId);
  if (index === -1) {
    throw new RangeError(`termId must be a solar term id or a micro-season id, received ${termId}`);
  }
  const spanDeg = 360 / ids.length;
  return { startDeg: normalizeDegrees(FIRST_TERM_LONGITUDE_DEG + index * spanDeg), spanDeg };
}
