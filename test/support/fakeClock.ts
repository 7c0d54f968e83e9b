import type { Clock } from "@/services/types";

/** Converts a Japan time such as "2027-01-17 18:00" or "2027-01-17 17:59:30" to epoch milliseconds. */
export function parseJapanTime(japanTime: string): number {
  return Date.parse(`${japanTime.replace(" ", "T")}+09:00`);
}

/** A device clock that runs with Jest's fake timers, and that `setTime` moves without firing any of them. */
export class FakeClock implements Clock {
  private offsetMs = 0;

  constructor(japanTime: string) {
    this.setTime(japanTime);
  }

  now(): number {
    return jest.now() + this.offsetMs;
  }

  setTime(japanTime: string): void {
    this.offsetMs = parseJapanTime(japanTime) - jest.now();
  }
}
