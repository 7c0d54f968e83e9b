// Japan time is fixed UTC+9. The Asia/Tokyo zone would add the summer time of 1948–1951.
import { MS_PER_DAY } from "../astronomy/timeScales";
import { convertToDate, convertToEpochDay } from "./dates";

const JAPAN_OFFSET_MS = 9 * 3_600_000;

export function getJapanEpochDay(instantMs: number): number {
  return Math.floor((instantMs + JAPAN_OFFSET_MS) / MS_PER_DAY);
}

/** The instant of 00:00 Japan time on `epochDay`. */
export function getDayStartMs(epochDay: number): number {
  return epochDay * MS_PER_DAY - JAPAN_OFFSET_MS;
}

export function getJapanDate(instantMs: number): string {
  return convertToDate(getJapanEpochDay(instantMs));
}

/** The instant of 00:00 Japan time at the start of `date`. */
export function getJapanMidnightMs(date: string): number {
  return getDayStartMs(convertToEpochDay(date));
}

/** Returns "HH:mm" as a clock shows it: the seconds are dropped, not rounded. */
export function formatJapanTime(instantMs: number): string {
  const shifted = new Date(Math.floor(instantMs) + JAPAN_OFFSET_MS);
  return [shifted.getUTCHours(), shifted.getUTCMinutes()]
    .map((part) => String(part).padStart(2, "0"))
    .join(":");
}
