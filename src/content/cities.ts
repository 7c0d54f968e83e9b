import cityDetails from "./data/cities.json";

/** From north to south. */
export const CITY_IDS = [
  "sapporo",
  "sendai",
  "tokyo",
  "nagoya",
  "osaka",
  "hiroshima",
  "fukuoka",
  "naha",
] as const;

export type CityId = (typeof CITY_IDS)[number];

/** The coordinates, in degrees, are those of the National Astronomical Observatory of Japan's rise and set tables. */
export type City = { id: CityId; nameJa: string; latitude: number; longitude: number };

export function getCity(id: CityId): City {
  return { id, ...cityDetails[id] };
}

export const CITIES: readonly City[] = CITY_IDS.map(getCity);
