import { isSupportedDate } from "@/calendar";
import type { KeyValueStorage } from "@/services/types";
import { FORMAT_VERSION, type DailyRecordKind, type RecordLocator } from "./records";

/** A record that storage returned. `invalid` means that a value exists but does not match its schema. */
export type StoredRecord<Value> =
  { status: "valid"; value: Value } | { status: "absent" | "invalid"; value?: undefined };

/** `multiGet` takes time quadratic in its key count, and merges concurrent calls, so batches run in sequence. */
const READ_BATCH_SIZE = 200;

export function serializeRecord(value: object): string {
  return JSON.stringify({ formatVersion: FORMAT_VERSION, ...value });
}

function parseRecord<Value>({ schema }: RecordLocator<Value>, json: string | null): StoredRecord<Value> {
  if (json === null) return { status: "absent" };
  try {
    const { formatVersion, ...fields } = JSON.parse(json);
    return formatVersion === FORMAT_VERSION
      ? { status: "valid", value: schema.parse(fields) }
      : { status: "invalid" };
  } catch {
    return { status: "invalid" };
  }
}

/** Reads records and returns them in the order of `locators`. Rejects when the read fails. */
export async function readRecords<Value>(
  storage: KeyValueStorage,
  locators: readonly RecordLocator<Value>[],
): Promise<StoredRecord<Value>[]> {
  const jsonByKey = new Map<string, string | null>();
  for (let start = 0; start < locators.length; start += READ_BATCH_SIZE) {
    const keys = locators.slice(start, start + READ_BATCH_SIZE).map(({ key }) => key);
    for (const [key, json] of await storage.multiGet(keys)) jsonByKey.set(key, json);
  }
  return locators.map((locator) => parseRecord(locator, jsonByKey.get(locator.key) ?? null));
}

/** Returns the dates that have a record of `kind`, in ascending order, without reading any value. */
export async function listRecordDates(
  storage: KeyValueStorage,
  kind: DailyRecordKind<unknown>,
): Promise<string[]> {
  const keys = await storage.getAllKeys();
  return keys
    .filter((key) => key.startsWith(kind.prefix))
    .map((key) => key.slice(kind.prefix.length))
    .filter(isSupportedDate)
    .sort();
}
