import { proxy, ref } from "valtio";
import type { KeyValueStorage } from "@/services/types";
import type { RecordLocator } from "./records";
import { readRecords, serializeRecord, type StoredRecord } from "./serialization";

/** `failed` means that the read was rejected, so the stored value is unknown. */
export type CachedRecord<Value> = StoredRecord<Value> | { status: "failed"; value?: undefined };

/** A write-through cache of the records that screens have asked for. */
export interface Store {
  storage: KeyValueStorage;
  /** A Valtio proxy, by storage key. A record changes here only after storage has accepted it. */
  records: Record<string, CachedRecord<unknown> | undefined>;
  lastTask: Promise<unknown>;
}

export interface Transaction {
  /** Rejects when the read fails. */
  read<Value>(locator: RecordLocator<Value>): Promise<StoredRecord<Value>>;
  write<Value extends object>(locator: RecordLocator<Value>, value: Value): Promise<void>;
  remove(locator: RecordLocator<unknown>): Promise<void>;
}

export function createStore(storage: KeyValueStorage): Store {
  return { storage, records: proxy({}), lastTask: Promise.resolve() };
}

function enqueueTask<Result>(store: Store, task: () => Promise<Result>): Promise<Result> {
  const result = store.lastTask.then(task);
  // The caller handles the rejection through `result`; the queue only has to continue.
  store.lastTask = result.catch(() => undefined);
  return result;
}

function cacheRecord(store: Store, key: string, record: CachedRecord<unknown>): void {
  store.records[key] = ref(record);
}

async function fillCache(store: Store, locators: readonly RecordLocator<unknown>[]): Promise<void> {
  const unread = locators.filter(({ key }) => (store.records[key]?.status ?? "failed") === "failed");
  const records = await readRecords(store.storage, unread).catch(() => null);
  unread.forEach(({ key }, index) => cacheRecord(store, key, records?.[index] ?? { status: "failed" }));
}

/** Caches the records that are not yet known. Never rejects: a failed read is cached as `failed`. */
export function loadRecords(store: Store, locators: readonly RecordLocator<unknown>[]): Promise<void> {
  return enqueueTask(store, () => fillCache(store, locators));
}

/**
 * Runs `task` after all earlier ones have settled, so that a read and the write that depends on it never
 * interleave with another action. There is no rollback: each write must leave a valid state.
 */
export function runTransaction<Result>(
  store: Store,
  task: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  return enqueueTask(store, () =>
    task({
      async read<Value>(locator: RecordLocator<Value>) {
        await fillCache(store, [locator]);
        const record = store.records[locator.key] as CachedRecord<Value>;
        if (record.status === "failed") throw new Error(`reading key ${locator.key} failed`);
        return record;
      },
      async write({ key }, value) {
        await store.storage.setItem(key, serializeRecord(value));
        cacheRecord(store, key, { status: "valid", value });
      },
      async remove({ key }) {
        await store.storage.removeItem(key);
        cacheRecord(store, key, { status: "absent" });
      },
    }),
  );
}

/** Reads a value that is about to be replaced. Rejects for an invalid record, which must not be overwritten. */
export async function readForUpdate<Value>(
  transaction: Transaction,
  locator: RecordLocator<Value>,
): Promise<Value | undefined> {
  const record = await transaction.read(locator);
  if (record.status === "invalid") throw new Error(`key ${locator.key} holds an invalid record`);
  return record.value;
}
