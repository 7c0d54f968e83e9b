import type { KeyValueStorage } from "@/services/types";
import { CARD_DRAWS } from "@/storage/records";
import { listRecordDates, readRecords } from "@/storage/serialization";

export interface AlbumEntry {
  drawCount: number;
  lastDate: string;
}

/** The opened cards, by card id. */
export type Album = ReadonlyMap<number, AlbumEntry>;

export async function loadAlbum(storage: KeyValueStorage): Promise<Album> {
  const dates = await listRecordDates(storage, CARD_DRAWS);
  const draws = await readRecords(storage, dates.map(CARD_DRAWS.locate));
  const album = new Map<number, AlbumEntry>();
  draws.forEach(({ value: draw }, index) => {
    if (!draw?.cardId) return;
    album.set(draw.cardId, {
      drawCount: (album.get(draw.cardId)?.drawCount ?? 0) + 1,
      lastDate: dates[index],
    });
  });
  return album;
}
