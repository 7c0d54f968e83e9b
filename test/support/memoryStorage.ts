import type { KeyValueStorage } from "@/services/types";

type KeyFilter = (key: string) => boolean;

const matchAnyKey: KeyFilter = () => true;
const matchNoKey: KeyFilter = () => false;

/** An in-memory `KeyValueStorage` that logs its requests and can reject them. */
export class MemoryStorage implements KeyValueStorage {
  readonly items: Map<string, string>;
  /** Every key passed to `multiGet`, in order. */
  readonly readKeys: string[] = [];
  /** Every key passed to `setItem` or `removeItem`, in order, rejected requests included. */
  readonly writtenKeys: string[] = [];
  keyListingCount = 0;

  private isReadRejected = matchNoKey;
  private isWriteRejected = matchNoKey;
  private isRejectedWriteApplied = false;

  constructor(items: Record<string, string> = {}) {
    this.items = new Map(Object.entries(items));
  }

  /** Rejects each read that includes a matching key. A key listing includes every stored key. */
  failReads(filter: KeyFilter = matchAnyKey): void {
    this.isReadRejected = filter;
  }

  /** Rejects each write to a matching key. With `isApplied`, the write takes effect before it rejects. */
  failWrites(filter: KeyFilter = matchAnyKey, { isApplied = false } = {}): void {
    this.isWriteRejected = filter;
    this.isRejectedWriteApplied = isApplied;
  }

  clearFailures(): void {
    this.isReadRejected = matchNoKey;
    this.isWriteRejected = matchNoKey;
  }

  clearLogs(): void {
    this.readKeys.length = 0;
    this.writtenKeys.length = 0;
    this.keyListingCount = 0;
  }

  /** Returns the parsed value of `key` without logging a read. */
  getRecord(key: string): Record<string, any> | undefined {
    const json = this.items.get(key);
    return json === undefined ? undefined : JSON.parse(json);
  }

  listKeys(prefix: string): string[] {
    return [...this.items.keys()].filter((key) => key.startsWith(prefix)).sort();
  }

  copyItems(): Record<string, string> {
    return Object.fromEntries(this.items);
  }

  async multiGet(keys: readonly string[]): Promise<[string, string | null][]> {
    this.readKeys.push(...keys);
    if (keys.some((key) => this.isReadRejected(key))) throw new Error(`injected failure reading ${keys}`);
    return keys.map((key) => [key, this.items.get(key) ?? null]);
  }

  async getAllKeys(): Promise<string[]> {
    this.keyListingCount++;
    const keys = [...this.items.keys()];
    if (keys.some((key) => this.isReadRejected(key))) throw new Error("injected failure listing keys");
    // AsyncStorage promises no order.
    return keys.reverse();
  }

  async setItem(key: string, value: string): Promise<void> {
    this.write(key, () => this.items.set(key, value));
  }

  async removeItem(key: string): Promise<void> {
    this.write(key, () => this.items.delete(key));
  }

  private write(key: string, applyWrite: () => void): void {
    this.writtenKeys.push(key);
    const isRejected = this.isWriteRejected(key);
    if (!isRejected || this.isRejectedWriteApplied) applyWrite();
    if (isRejected) throw new Error(`injected failure writing ${key}`);
  }
}
