import { addDays } from "@/calendar";
import { DEFAULT_SETTINGS, type Settings } from "@/storage/records";
import { serializeRecord } from "@/storage/serialization";
import { MemoryStorage } from "./memoryStorage";

/** Serialized records by storage key. */
export type StoredItems = Record<string, string>;

function getNoonInstant(date: string): string {
  return `${date}T03:00:00.000Z`;
}

export function createSettingsItem(changes: Partial<Settings>): StoredItems {
  return { settings: serializeRecord({ ...DEFAULT_SETTINGS, ...changes }) };
}

/** The sheets of `dates`, which are in ascending order, and the settings that name the first and the last. */
export function createTornItems(dates: string[], changes: Partial<Settings> = {}): StoredItems {
  const sheets = dates.map((date) => [
    `sheet:${date}`,
    serializeRecord({ date, tornAt: getNoonInstant(date) }),
  ]);
  return {
    ...Object.fromEntries(sheets),
    ...createSettingsItem({ firstTornDate: dates[0], lastTornDate: dates.at(-1), ...changes }),
  };
}

export function createLineItem(date: string, text: string): StoredItems {
  return { [`line:${date}`]: serializeRecord({ date, text, updatedAt: getNoonInstant(date) }) };
}

/** A draw that offers cards 1, 2 and 3. With a null `cardId`, none has been picked. */
export function createDrawItem(date: string, cardId: 1 | 2 | 3 | null): StoredItems {
  const pickedAt = cardId === null ? null : getNoonInstant(date);
  return { [`draw:${date}`]: serializeRecord({ date, offeredIds: [1, 2, 3], cardId, pickedAt }) };
}

/** A sheet, a line and a draw for each of `dayCount` days up to `lastDate`. */
export function createDailyUseItems(lastDate: string, dayCount: number): StoredItems {
  const dates = Array.from({ length: dayCount }, (_, index) => addDays(lastDate, index + 1 - dayCount));
  const items = createTornItems(dates);
  for (const date of dates)
    Object.assign(items, createLineItem(date, `${date}の海`), createDrawItem(date, 1));
  return items;
}

/** Where two arguments have the same key, the later one wins. */
export function createStorage(...items: StoredItems[]): MemoryStorage {
  return new MemoryStorage(Object.assign({}, ...items));
}
