import { clear, del, entries, getMany, keys, set, setMany } from "idb-keyval";
import type { KeyValueStorage } from "@/services/types";
import { getPreviewOptions } from "./previewOptions";

function checkRead(readKeys: readonly string[]): void {
  const prefix = getPreviewOptions().failingReadPrefix;
  if (prefix !== null && readKeys.some((key) => key.startsWith(prefix))) {
    throw new Error(`failingReadPrefix is "${prefix}"`);
  }
}

function checkWrite(): void {
  if (getPreviewOptions().failWrites) throw new Error("failWrites is true");
}

/** Every key that the app has read since the page loaded. */
export const readKeyLog: string[] = [];

/** IndexedDB, which like the phone's storage reads a key without loading the others. */
export const browserStorage: KeyValueStorage = {
  async multiGet(requestedKeys) {
    checkRead(requestedKeys);
    requestedKeys.forEach((key) => readKeyLog.push(key));
    const values = await getMany<string | undefined>([...requestedKeys]);
    return requestedKeys.map((key, index) => [key, values[index] ?? null]);
  },
  async getAllKeys() {
    checkRead([""]);
    return getPreviewOptions().stallKeyListing ? new Promise(() => {}) : keys<string>();
  },
  async setItem(key, value) {
    checkWrite();
    await set(key, value);
  },
  async removeItem(key) {
    checkWrite();
    await del(key);
  },
};

export async function replaceStoredItems(items: Record<string, string>): Promise<void> {
  await clear();
  await setMany(Object.entries(items));
}

export async function listStoredItems(): Promise<Record<string, string>> {
  return Object.fromEntries(await entries<string, string>());
}
