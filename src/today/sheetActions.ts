import { getYearAgoDate } from "@/calendar";
import {
  CARD_DRAWS,
  DEFAULT_SETTINGS,
  DIARY_LINES,
  SETTINGS,
  SHEETS,
  type Settings,
} from "@/storage/records";
import { loadRecords, runTransaction, type Store, type Transaction } from "@/storage/store";

/** Reads everything that the Today screen shows: five keys, however long the history is. */
export function loadTodayRecords(store: Store, today: string): Promise<void> {
  return loadRecords(store, [
    SETTINGS,
    SHEETS.locate(today),
    DIARY_LINES.locate(today),
    DIARY_LINES.locate(getYearAgoDate(today)),
    CARD_DRAWS.locate(today),
  ]);
}

/** Returns the date of the earlier sheet that still covers today's, or null when today's is on top. */
export function getCoveringDate({ lastTornDate }: Settings, today: string): string | null {
  return lastTornDate !== null && lastTornDate < today ? lastTornDate : null;
}

/** Adds `date` to the archive unless it is already there. */
export async function ensureSheet(transaction: Transaction, date: string, nowMs: number): Promise<void> {
  const locator = SHEETS.locate(date);
  if ((await transaction.read(locator)).status !== "absent") return;
  await transaction.write(locator, { date, tornAt: new Date(nowMs).toISOString() });
}

async function recordToday(transaction: Transaction, today: string, nowMs: number): Promise<void> {
  // The sheet is written first: after an interruption the user tears again, and no day is skipped.
  await ensureSheet(transaction, today, nowMs);
  const { status, value: settings = DEFAULT_SETTINGS } = await transaction.read(SETTINGS);
  if (status === "invalid" || settings.lastTornDate === today) return;
  await transaction.write(SETTINGS, {
    ...settings,
    firstTornDate: settings.firstTornDate ?? today,
    lastTornDate: today,
  });
}

export function tearSheet(store: Store, today: string, nowMs: number): Promise<void> {
  return runTransaction(store, (transaction) => recordToday(transaction, today, nowMs));
}

/** Records today when there is no sheet to tear: on first launch, and after the clock has gone backwards. */
export function recordUncoveredSheet(store: Store, today: string, nowMs: number): Promise<void> {
  return runTransaction(store, async (transaction) => {
    const { value: settings = DEFAULT_SETTINGS } = await transaction.read(SETTINGS);
    if (getCoveringDate(settings, today) === null) await recordToday(transaction, today, nowMs);
  });
}
