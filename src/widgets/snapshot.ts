import { addDays, countDaysBetween, isSupportedDate, MAX_DATE } from "@/calendar";
import { FIELD_SEPARATOR, formatSnapshotRow } from "./snapshotRow";

/** Change the number here, in `Snapshot.swift` and in `Snapshot.kt` whenever the fields change. */
const FORMAT_NAME = "widget-snapshot-1";
const END_LINE = "end\n";

const FIVE_YEARS_IN_DAYS = 1827;
const MAX_AGE_DAYS = 30;
/** Small enough for a chunk to take a fraction of a frame. */
const ROWS_PER_CHUNK = 16;

function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Returns a header line, one line per day for five years from `firstDate` or until 2100, and an end line. */
export async function buildSnapshot(firstDate: string, appVersion: string): Promise<string> {
  const rowCount = Math.min(FIVE_YEARS_IN_DAYS, countDaysBetween(firstDate, MAX_DATE) + 1);
  const lines = [`${[FORMAT_NAME, appVersion, firstDate].join(FIELD_SEPARATOR)}\n`];
  for (let index = 0; index < rowCount; index++) {
    if (index % ROWS_PER_CHUNK === 0) await yieldToEventLoop();
    lines.push(formatSnapshotRow(addDays(firstDate, index)));
  }
  return lines.join("") + END_LINE;
}

/** Whether `snapshot` is complete, from `appVersion`, less than a month old and correct for `today`. */
export function isSnapshotCurrent(snapshot: string, today: string, appVersion: string): boolean {
  const header = snapshot.slice(0, snapshot.indexOf("\n"));
  const [formatName, snapshotAppVersion, firstDate = ""] = header.split(FIELD_SEPARATOR);
  return (
    formatName === FORMAT_NAME &&
    snapshotAppVersion === appVersion &&
    isSupportedDate(firstDate) &&
    countDaysBetween(firstDate, today) < MAX_AGE_DAYS &&
    snapshot.endsWith(END_LINE) &&
    snapshot.includes(`\n${formatSnapshotRow(today)}`)
  );
}
