import { CITIES, type City } from "@/content/cities";
import { Observer } from "astronomy-engine";
import { locateCenter, locateMembers, type Observation } from "./observation";
import { CIRCULAR_QUANTITIES, QUANTITIES } from "./quantities";
import { listKeywords, parseTime, WORD_RANGES } from "./vocabulary";

export interface Claim {
  /** The words of the note that make this claim. */
  word: string;
  /** A key of `QUANTITIES`. */
  quantity: string;
  body: string;
  reference?: string;
  /** Minimum and maximum, for a `word` that is not in `WORD_RANGES`. */
  range?: number[];
}

export interface SkyNoteClaims {
  time: string;
  /** The one city that the note names. Without it, the claims hold in all cities. */
  city?: string;
  claims: Claim[];
}

const MIN_ALTITUDE_DEG = 5;
/** Anything fainter needs a fully dark, moonless sky. */
const FAINT_MAGNITUDE = 3.5;

/** Returns the highest altitude of the Sun at which a body of `magnitude` is easy to see. */
function getMaxSunAltitudeDeg(magnitude: number): number {
  if (magnitude < -5) return 90;
  if (magnitude < 0) return -6;
  if (magnitude < 1.5) return -9;
  return magnitude < FAINT_MAGNITUDE ? -12 : -18;
}

function listVisibilityProblems(body: string, observation: Observation): string[] {
  const sunAltitudeDeg = locateCenter("太陽", observation).altitudeDeg;
  if (body === "太陽")
    return sunAltitudeDeg < -1 ? [`太陽 is at altitude ${sunAltitudeDeg.toFixed(1)}°`] : [];
  const isMoonUp = locateCenter("月", observation).altitudeDeg > 0;
  return locateMembers(body, observation).flatMap(({ altitudeDeg, magnitude }) => {
    if (altitudeDeg < MIN_ALTITUDE_DEG) return `${body} is at altitude ${altitudeDeg.toFixed(1)}°`;
    if (sunAltitudeDeg > getMaxSunAltitudeDeg(magnitude))
      return `${body} is too faint with the Sun at ${sunAltitudeDeg.toFixed(1)}°`;
    if (magnitude >= FAINT_MAGNITUDE && isMoonUp) return `${body} is too faint with the Moon up`;
    return [];
  });
}

function listRangeProblems(
  { word, quantity, body, reference = "", range }: Claim,
  observation: Observation,
): string[] {
  const expectedRange = WORD_RANGES[quantity]?.[word] ?? range;
  if (!expectedRange)
    throw new RangeError(`word must be in WORD_RANGES.${quantity} or have a range, received ${word}`);
  const [min, max] = expectedRange;
  const value = QUANTITIES[quantity](observation, body, reference);
  const candidates = CIRCULAR_QUANTITIES.includes(quantity) ? [value - 360, value, value + 360] : [value];
  if (candidates.some((candidate) => candidate >= min && candidate <= max)) return [];
  return [`${word} requires ${quantity} of ${body} in ${min} to ${max}, received ${value.toFixed(2)}`];
}

function listBodies(claims: Claim[]): string[] {
  return [...new Set(claims.flatMap(({ body, reference }) => (reference ? [body, reference] : [body])))];
}

function listCityProblems(date: string, { time, claims }: SkyNoteClaims, city: City): string[] {
  const observer = new Observer(city.latitude, city.longitude, 0);
  const observation = { observer, date, instant: parseTime(time, date, observer) };
  return [
    ...listBodies(claims).flatMap((body) => listVisibilityProblems(body, observation)),
    ...claims.flatMap((claim) => listRangeProblems(claim, observation)),
  ].map((problem) => `${city.id}: ${problem}`);
}

/** Lists each way in which the computed sky of `date` contradicts `noteClaims`. */
export function listSkyProblems(date: string, noteClaims: SkyNoteClaims): string[] {
  const cities = CITIES.filter(({ nameJa }) => nameJa === (noteClaims.city ?? nameJa));
  if (cities.length === 0)
    throw new RangeError(`city must be a bundled city name, received ${noteClaims.city}`);
  return cities.flatMap((city) => listCityProblems(date, noteClaims, city));
}

/** Lists each claimed word that `text` lacks, and each keyword of `text` that nothing claims. */
export function listTextProblems(text: string, { time, city, claims }: SkyNoteClaims): string[] {
  const claimedWords = [time, ...(city ? [city] : []), ...claims.map(({ word }) => word)];
  const claimedKeywords = claimedWords.flatMap(listKeywords);
  const textKeywords = listKeywords(text);
  const allowedKeywords = [...claimedKeywords, ...listBodies(claims)];
  return [
    ...claimedWords.filter((word) => !text.includes(word)).map((word) => `The text lacks ${word}`),
    ...claimedKeywords
      .filter((word) => text.includes(word) && !textKeywords.includes(word))
      .map((word) => `The text has ${word} only inside a longer keyword`),
    ...textKeywords
      .filter((word) => !allowedKeywords.includes(word))
      .map((word) => `No claim covers ${word}`),
  ];
}
