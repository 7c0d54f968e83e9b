import { createStore } from "@/storage/store";
import { recordUncoveredSheet, tearSheet } from "@/today/sheetActions";
import { parseJapanTime } from "../support/fakeClock";
import { createDailyUseItems, createStorage, createTornItems } from "../support/storedItems";

const TODAY = "2027-01-17";
const NOW_MS = parseJapanTime(`${TODAY} 07:30`);

describe("tearSheet", () => {
  it("records the instant of the tear", async () => {
    const storage = createStorage(createTornItems(["2027-01-16"]));

    await tearSheet(createStore(storage), TODAY, NOW_MS);

    expect(storage.getRecord(`sheet:${TODAY}`)).toMatchObject({
      date: TODAY,
      tornAt: "2027-01-16T22:30:00.000Z",
    });
  });

  it("changes only lastTornDate in the settings", async () => {
    const storage = createStorage(createTornItems(["2027-01-16"], { cityId: "naha", sound: false }));
    const settings = storage.getRecord("settings");

    await tearSheet(createStore(storage), TODAY, NOW_MS);

    expect(storage.getRecord("settings")).toEqual({ ...settings, lastTornDate: TODAY });
  });

  it("writes once for two overlapping calls", async () => {
    const storage = createStorage(createTornItems(["2027-01-16"]));
    const store = createStore(storage);

    await Promise.all([tearSheet(store, TODAY, NOW_MS), tearSheet(store, TODAY, NOW_MS)]);

    expect(storage.writtenKeys).toEqual([`sheet:${TODAY}`, "settings"]);
  });

  it("leaves lastTornDate unchanged when the sheet cannot be written", async () => {
    const storage = createStorage(createTornItems(["2027-01-16"]));
    storage.failWrites((key) => key.startsWith("sheet:"));

    await expect(tearSheet(createStore(storage), TODAY, NOW_MS)).rejects.toThrow();

    expect(storage.getRecord("settings")?.lastTornDate).toBe("2027-01-16");
  });

  it("completes a tear that stopped between its two writes", async () => {
    const storage = createStorage(createTornItems(["2027-01-16", TODAY], { lastTornDate: "2027-01-16" }));

    await tearSheet(createStore(storage), TODAY, NOW_MS);

    expect([storage.writtenKeys, storage.getRecord("settings")?.lastTornDate]).toEqual([["settings"], TODAY]);
  });
});

describe("recordUncoveredSheet", () => {
  it("makes today the first and the last torn date on a fresh install", async () => {
    const storage = createStorage();

    await recordUncoveredSheet(createStore(storage), TODAY, NOW_MS);

    expect(storage.getRecord("settings")).toMatchObject({ firstTornDate: TODAY, lastTornDate: TODAY });
  });

  it.each([
    ["an earlier sheet covers today's", "2027-01-16"],
    ["today is already recorded", TODAY],
  ])("writes nothing when %s", async (_, lastTornDate) => {
    const storage = createStorage(createTornItems([lastTornDate]));

    await recordUncoveredSheet(createStore(storage), TODAY, NOW_MS);

    expect(storage.writtenKeys).toEqual([]);
  });

  it("moves lastTornDate back to today and changes nothing else after the clock has gone backwards", async () => {
    const items = createDailyUseItems("2027-01-20", 10);
    const storage = createStorage(items);

    await recordUncoveredSheet(createStore(storage), TODAY, NOW_MS);

    expect(storage.copyItems()).toEqual({ ...items, settings: items.settings.replace("2027-01-20", TODAY) });
  });

  it("rejects and writes nothing when the settings cannot be read", async () => {
    const storage = createStorage(createTornItems(["2027-01-16"]));
    storage.failReads((key) => key === "settings");

    await expect(recordUncoveredSheet(createStore(storage), TODAY, NOW_MS)).rejects.toThrow();

    expect(storage.writtenKeys).toEqual([]);
  });
});
