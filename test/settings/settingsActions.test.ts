import { resetSettings, updatePreferences } from "@/settings/settingsActions";
import { createStore } from "@/storage/store";
import { tearSheet } from "@/today/sheetActions";
import { createDailyUseItems, createStorage, createTornItems } from "../support/storedItems";

const TODAY = "2027-01-17";

describe("updatePreferences", () => {
  it("starts from Tokyo with the card and the sound on", async () => {
    const storage = createStorage();

    await updatePreferences(createStore(storage), {});

    expect(storage.getRecord("settings")).toMatchObject({ cityId: "tokyo", showCard: true, sound: true });
  });

  it("loses neither of two changes that overlap with a tear", async () => {
    const storage = createStorage(createTornItems(["2027-01-16"]));
    const store = createStore(storage);

    await Promise.all([
      updatePreferences(store, { cityId: "naha" }),
      tearSheet(store, TODAY, 0),
      updatePreferences(store, { sound: false }),
    ]);

    expect(storage.getRecord("settings")).toMatchObject({
      cityId: "naha",
      sound: false,
      lastTornDate: TODAY,
    });
  });

  it("does not carry a failed change into the next write", async () => {
    const storage = createStorage(createTornItems([TODAY]));
    const store = createStore(storage);
    storage.failWrites();
    await expect(updatePreferences(store, { cityId: "naha" })).rejects.toThrow();

    storage.clearFailures();
    await updatePreferences(store, { sound: false });

    expect(storage.getRecord("settings")).toMatchObject({ cityId: "tokyo", sound: false });
  });

  it("writes no defaults over settings that cannot be read", async () => {
    const storage = createStorage(createTornItems([TODAY], { cityId: "naha" }));
    storage.failReads();

    await expect(updatePreferences(createStore(storage), { sound: false })).rejects.toThrow("settings");

    expect(storage.writtenKeys).toEqual([]);
  });
});

describe("resetSettings", () => {
  it("replaces the settings and no other record", async () => {
    const history = createDailyUseItems(TODAY, 3);
    const storage = createStorage(history, { settings: "{" });

    await resetSettings(createStore(storage), TODAY);

    expect(storage.copyItems()).toEqual({ ...history, settings: createTornItems([TODAY]).settings });
  });
});
