import { loadAlbum } from "@/cards/album";
import { offerCards, pickCard, sampleCardIds } from "@/cards/cardActions";
import { createStore } from "@/storage/store";
import { parseJapanTime } from "../support/fakeClock";
import { createSeededRandom } from "../support/fakeServices";
import { createDailyUseItems, createDrawItem, createStorage } from "../support/storedItems";

const DATE = "2027-01-17";
const DRAW_KEY = `draw:${DATE}`;
const NOW_MS = parseJapanTime(`${DATE} 09:00`);

describe("sampleCardIds", () => {
  it("maps equally likely inputs to every ordered triple of distinct cards exactly once", () => {
    const offers: number[][] = [];
    for (let first = 0; first < 22; first++) {
      for (let second = 0; second < 21; second++) {
        for (let third = 0; third < 20; third++) {
          const inputs = [(first + 0.5) / 22, (second + 0.5) / 21, (third + 0.5) / 20];
          offers.push(sampleCardIds(() => inputs.shift()!));
        }
      }
    }

    expect(offers.filter((ids) => new Set(ids).size !== 3)).toEqual([]);
    expect(new Set(offers.map(String)).size).toBe(22 * 21 * 20);
  });

  it.each([
    [0, [1, 2, 3]],
    [1 - Number.EPSILON, [22, 21, 20]],
  ])("stays within the deck when random returns %d", (value, expectedIds) => {
    expect(sampleCardIds(() => value)).toEqual(expectedIds);
  });
});

describe("offerCards", () => {
  it("offers the same three cards after a restart", async () => {
    const storage = createStorage();
    await offerCards(createStore(storage), DATE, createSeededRandom(1));
    const offer = storage.getRecord(DRAW_KEY);

    await offerCards(createStore(storage), DATE, createSeededRandom(2));

    expect(offer).toMatchObject({ cardId: null });
    expect(storage.getRecord(DRAW_KEY)).toEqual(offer);
  });

  it("rejects without writing when the day's draw cannot be read", async () => {
    const storage = createStorage(createDrawItem(DATE, 2));
    storage.failReads();

    await expect(offerCards(createStore(storage), DATE, createSeededRandom(1))).rejects.toThrow(DRAW_KEY);

    expect(storage.writtenKeys).toEqual([]);
  });
});

describe("pickCard", () => {
  it("keeps the first of two overlapping picks", async () => {
    const storage = createStorage(createDrawItem(DATE, null));
    const store = createStore(storage);

    await Promise.all([pickCard(store, DATE, 3, NOW_MS), pickCard(store, DATE, 1, NOW_MS)]);

    expect(storage.getRecord(DRAW_KEY)).toMatchObject({ cardId: 3, pickedAt: "2027-01-17T00:00:00.000Z" });
  });

  it("rejects a card that was not offered", async () => {
    const store = createStore(createStorage(createDrawItem(DATE, null)));

    await expect(pickCard(store, DATE, 4, NOW_MS)).rejects.toThrow(
      "cardId must be one of the cards offered on 2027-01-17, received 4",
    );
  });
});

describe("loadAlbum", () => {
  it("gives each drawn card its count and its last date", async () => {
    const storage = createStorage(
      createDrawItem("2026-12-31", 1),
      createDrawItem(DATE, 1),
      createDrawItem("2027-01-02", 2),
    );

    expect(Object.fromEntries(await loadAlbum(storage))).toEqual({
      1: { drawCount: 2, lastDate: DATE },
      2: { drawCount: 1, lastDate: "2027-01-02" },
    });
  });

  it("reads two keys after ten years of draws", async () => {
    const storage = createStorage(createDailyUseItems("2027-01-16", 3653), createDrawItem(DATE, null));
    await pickCard(createStore(storage), DATE, 1, NOW_MS);
    storage.failReads((key) => key !== "album" && key !== DRAW_KEY);

    expect((await loadAlbum(storage)).get(1)).toEqual({ drawCount: 3654, lastDate: DATE });
  });

  it("counts the draws again when the totals are invalid", async () => {
    const album = await loadAlbum(createStorage(createDrawItem(DATE, 1), { album: "{" }));

    expect(album.get(1)).toEqual({ drawCount: 1, lastDate: DATE });
  });

  it("ignores an offer without a pick", async () => {
    expect((await loadAlbum(createStorage(createDrawItem(DATE, null)))).size).toBe(0);
  });

  it("counts every draw of ten years", async () => {
    const album = await loadAlbum(createStorage(createDailyUseItems(DATE, 3653)));

    expect(album.get(1)).toEqual({ drawCount: 3653, lastDate: DATE });
  });
});
