import { loadArchiveMonth } from "@/archive/archiveQueries";
import { loadAlbum } from "@/cards/album";
import { offerCards, pickCard } from "@/cards/cardActions";
import { saveDiaryLine } from "@/diary/diaryActions";
import { updatePreferences } from "@/settings/settingsActions";
import { createStore } from "@/storage/store";
import { loadTodayRecords, recordUncoveredSheet, tearSheet } from "@/today/sheetActions";
import { createDailyUseItems, createStorage } from "../support/storedItems";

const TODAY = "2027-01-17";
const [SHEET_KEY, LINE_KEY, DRAW_KEY] = ["sheet", "line", "draw"].map((kind) => `${kind}:${TODAY}`);
const KEYS = ["settings", SHEET_KEY, LINE_KEY, DRAW_KEY];
const HISTORY = createDailyUseItems(TODAY, 3);

/** Returns the status of each of `KEYS` after a launch in which `key` holds `json`. */
async function loadStatuses(key: string, json: string): Promise<(string | undefined)[]> {
  const store = createStore(createStorage(HISTORY, { [key]: json }));
  await loadTodayRecords(store, TODAY);
  return KEYS.map((loadedKey) => store.records[loadedKey]?.status);
}

function listExpectedStatuses(invalidKey: string): string[] {
  return KEYS.map((key) => (key === invalidKey ? "invalid" : "valid"));
}

describe("an invalid record leaves the others readable", () => {
  it.each(["", "null", "7", "[]", '{"formatVersion":1'])("when its value is %j", async (json) => {
    expect(await loadStatuses(LINE_KEY, json)).toEqual(listExpectedStatuses(LINE_KEY));
  });

  it.each([
    ["settings", { cityId: "kyoto" }],
    ["settings", { lastTornDate: "2101-01-01" }],
    [SHEET_KEY, { tornAt: "morning" }],
    [LINE_KEY, { text: 7 }],
    [LINE_KEY, { formatVersion: 2 }],
    [DRAW_KEY, { offeredIds: [1, 2, 23] }],
    [DRAW_KEY, { offeredIds: [1, 2] }],
    [DRAW_KEY, { offeredIds: [1, 1, 2] }],
    [DRAW_KEY, { cardId: 4 }],
  ])("when %s has %j", async (key, changes) => {
    const json = JSON.stringify({ ...JSON.parse(HISTORY[key]), ...changes });

    expect(await loadStatuses(key, json)).toEqual(listExpectedStatuses(key));
  });

  it("in the album", async () => {
    const album = await loadAlbum(createStorage(HISTORY, { [DRAW_KEY]: "{" }));

    expect(album.get(1)).toEqual({ drawCount: 2, lastDate: "2027-01-16" });
  });

  it("in the archive, where an invalid sheet still shows its line", async () => {
    const days = await loadArchiveMonth(createStorage(HISTORY, { [SHEET_KEY]: "{" }), "2027-01");

    expect(days.map(({ line }) => line.status)).toEqual(["valid", "valid", "valid"]);
  });
});

it.each(KEYS)("no action overwrites an invalid %s", async (key) => {
  const storage = createStorage(HISTORY, { [key]: "{" });
  const store = createStore(storage);

  await Promise.allSettled([
    recordUncoveredSheet(store, TODAY, 0),
    tearSheet(store, TODAY, 0),
    saveDiaryLine(store, TODAY, "凪", 0),
    saveDiaryLine(store, TODAY, "", 0),
    offerCards(store, TODAY, () => 0),
    pickCard(store, TODAY, 1, 0),
    updatePreferences(store, { sound: false }),
  ]);

  expect(storage.items.get(key)).toBe("{");
});
