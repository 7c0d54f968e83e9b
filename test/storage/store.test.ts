import { DIARY_LINES } from "@/storage/records";
import { createStore, loadRecords, runTransaction, type Store } from "@/storage/store";
import { createLineItem, createStorage } from "../support/storedItems";

const DATE = "2027-01-17";
const LINE = DIARY_LINES.locate(DATE);

function writeLine(store: Store, text: string): Promise<void> {
  const line = { date: DATE, text, updatedAt: "2027-01-17T03:00:00.000Z" };
  return runTransaction(store, (transaction) => transaction.write(LINE, line));
}

describe("loadRecords", () => {
  it("reads a key once", async () => {
    const storage = createStorage();
    const store = createStore(storage);

    await Promise.all([loadRecords(store, [LINE]), loadRecords(store, [LINE])]);

    expect(storage.readKeys).toEqual([LINE.key]);
  });

  it("tells a failed read from an absent record, and repeats it", async () => {
    const storage = createStorage();
    const store = createStore(storage);
    storage.failReads();
    await loadRecords(store, [LINE]);
    expect(store.records[LINE.key]?.status).toBe("failed");

    storage.clearFailures();
    await loadRecords(store, [LINE]);

    expect(store.records[LINE.key]?.status).toBe("absent");
  });
});

describe("runTransaction", () => {
  it("updates the cache only after storage has accepted the write", async () => {
    const storage = createStorage();
    const store = createStore(storage);
    const recordsDuringWrite: unknown[] = [];
    jest
      .spyOn(storage, "setItem")
      .mockImplementation(async (key) => void recordsDuringWrite.push(store.records[key]));

    await writeLine(store, "凪");

    expect(recordsDuringWrite).toEqual([undefined]);
    expect(store.records[LINE.key]?.value).toMatchObject({ text: "凪" });
  });

  // On iOS a rejected write can be readable from AsyncStorage's memory without having reached the disk.
  it("does not acknowledge a write that was applied and then rejected", async () => {
    const storage = createStorage(createLineItem(DATE, "凪"));
    const store = createStore(storage);
    await loadRecords(store, [LINE]);
    storage.failWrites(undefined, { isApplied: true });

    await expect(writeLine(store, "時化")).rejects.toThrow();

    expect(store.records[LINE.key]?.value).toMatchObject({ text: "凪" });
  });

  it("runs the next task after one has rejected", async () => {
    const store = createStore(createStorage());

    const results = await Promise.allSettled([
      runTransaction(store, () => Promise.reject(new Error("injected failure"))),
      writeLine(store, "凪"),
    ]);

    expect(results.map(({ status }) => status)).toEqual(["rejected", "fulfilled"]);
  });
});
