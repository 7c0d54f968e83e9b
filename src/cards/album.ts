import type { KeyValueStorage } from "@/services/types";
import { ALBUM_TOTALS, CARD_DRAWS, type AlbumEntry, type AlbumTotals } from "@/storage/records";
import { listRecordDates, readRecords } from "@/storage/serialization";

/** The opened cards, by card id. */
export type Album = ReadonlyMap<number, AlbumEntry>;

/** Adds the draws that `totals` leaves out, or every draw without it, apart from that of `excludedDate`. */
async function countDraws(
  storage: KeyValueStorage,
  totals?: AlbumTotals,
  excludedDate?: string,
): Promise<Album> {
  const uncountedDates = totals ? [totals.uncountedDate] : await listRecordDates(storage, CARD_DRAWS);
  const locators = uncountedDates.filter((date) => date !== excludedDate).map(CARD_DRAWS.locate);

  const album = new Map(totals?.entries);
  for (const { value: draw } of await readRecords(storage, locators)) {
    if (!draw?.cardId) continue;
    const { drawCount, lastDate } = album.get(draw.cardId) ?? { drawCount: 0, lastDate: draw.date };
    album.set(draw.cardId, {
      drawCount: drawCount + 1,
      lastDate: draw.date > lastDate ? draw.date : lastDate,
    });
  }
  return album;
}

/** Reads two keys, however long the history is. */
export async function loadAlbum(storage: KeyValueStorage): Promise<Album> {
  const [{ value: totals }] = await readRecords(storage, [ALBUM_TOTALS]);
  return countDraws(storage, totals);
}

/** Returns the totals to store before a card is picked on `date`. */
export async function computeAlbumTotals(storage: KeyValueStorage, date: string): Promise<AlbumTotals> {
  const [{ value: totals }] = await readRecords(storage, [ALBUM_TOTALS]);
  // After the clock has gone backwards, the stored totals may include `date`, and are counted again.
  const isBeforeDate = totals?.entries.every(([, { lastDate }]) => lastDate < date);
  const album = await countDraws(storage, isBeforeDate ? totals : undefined, date);
  return { entries: [...album], uncountedDate: date };
}
