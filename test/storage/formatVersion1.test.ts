// Installed apps hold data in this format. Never edit the fixture: every later release must open it whole.
import { listArchiveMonths, loadArchiveMonth } from "@/archive/archiveQueries";
import { loadAlbum } from "@/cards/album";
import { getCard } from "@/content/cards";
import {
  ALBUM_TOTALS,
  CARD_DRAWS,
  DIARY_LINES,
  SETTINGS,
  SHEETS,
  type RecordLocator,
} from "@/storage/records";
import { readRecords } from "@/storage/serialization";
import { createStore } from "@/storage/store";
import { loadTodayRecords, recordUncoveredSheet } from "@/today/sheetActions";
import items from "../fixtures/storageFormat1.json";
import { createStorage } from "../support/storedItems";

function locateRecord(key: string): RecordLocator<unknown> {
  const kind = [SHEETS, DIARY_LINES, CARD_DRAWS].find(({ prefix }) => key.startsWith(prefix));
  return kind
    ? kind.locate(key.slice(kind.prefix.length))
    : [SETTINGS, ALBUM_TOTALS].find((locator) => locator.key === key)!;
}

describe("storage format 1", () => {
  it.each(Object.entries(items))("opens %s with every field", async (key, json) => {
    const { formatVersion: _, ...fields } = JSON.parse(json);

    const [record] = await readRecords(createStorage(items), [locateRecord(key)]);

    expect(record).toMatchObject({ status: "valid", value: fields });
  });

  it("launches without a write", async () => {
    const storage = createStorage(items);
    const store = createStore(storage);

    await loadTodayRecords(store, "2027-01-17");
    await recordUncoveredSheet(store, "2027-01-17", 0);

    expect(storage.writtenKeys).toEqual([]);
  });

  it("fills the archive with every sheet and line", async () => {
    const storage = createStorage(items);

    const months = await listArchiveMonths(storage);
    const days = await Promise.all(months.map(({ yearMonth }) => loadArchiveMonth(storage, yearMonth)));

    expect(days.flat().map(({ date, line }) => [date, line.value?.text])).toEqual([
      ["2027-01-16", undefined],
      ["2027-01-17", undefined],
      ["2026-12-31", '𠮷田さんと年越し🇯🇵 <b>&"</b>'],
      ["2026-01-17", "はじめての一枚"],
    ]);
  });

  it("fills the album with the same cards", async () => {
    const album = await loadAlbum(createStorage(items));

    expect([...album].map(([cardId, entry]) => [getCard(cardId).title, entry])).toEqual([
      ["雪の舟屋", { drawCount: 2, lastDate: "2026-12-31" }],
      ["灯台", { drawCount: 1, lastDate: "2027-01-16" }],
    ]);
  });
});
