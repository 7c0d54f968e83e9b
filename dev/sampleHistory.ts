import { addDays, getJapanMidnightMs } from "@/calendar";
import { CARD_COUNT } from "@/content/cards";
import {
  ALBUM_TOTALS,
  CARD_DRAWS,
  DEFAULT_SETTINGS,
  DIARY_LINES,
  SETTINGS,
  SHEETS,
  type AlbumEntry,
} from "@/storage/records";
import { serializeRecord } from "@/storage/serialization";

const SAMPLE_LINES = [
  "浜で凧をあげた。風がつめたい。",
  "大根を煮た。",
  "月がなくて星が多い。",
  "初めて海まで走った。",
  "干潮の磯で、小さな蟹を三匹見つけた。",
  "夕方の防波堤で、遠くの船の灯りがひとつずつ増えていくのを、ずっと見ていた。",
  "雨。一日じゅう本を読む。",
];

interface SampleHistoryOptions {
  lastDate: string;
  dayCount: number;
  /** Leaves out some days and most lines, as a real user does. Otherwise each day has a sheet, a line and a draw. */
  hasGaps?: boolean;
}

/** Returns the stored items of a user who has torn sheets for `dayCount` days up to `lastDate`. */
export function createSampleHistory({
  lastDate,
  dayCount,
  hasGaps = false,
}: SampleHistoryOptions): Record<string, string> {
  const firstTornDate = addDays(lastDate, 1 - dayCount);
  const albumEntries = new Map<number, AlbumEntry>();
  const items = {
    [SETTINGS.key]: serializeRecord({ ...DEFAULT_SETTINGS, firstTornDate, lastTornDate: lastDate }),
  };

  for (let age = 0; age < dayCount; age++) {
    if (hasGaps && (age % 7 === 2 || age % 11 === 5)) continue;
    const date = addDays(lastDate, -age);
    const instant = new Date(getJapanMidnightMs(date)).toISOString();
    items[SHEETS.locate(date).key] = serializeRecord({ date, tornAt: instant });
    if (hasGaps && age % 3 !== 0) continue;

    const text = SAMPLE_LINES[age % SAMPLE_LINES.length];
    const offeredIds = [0, 5, 11].map((offset) => ((age * 5 + offset) % CARD_COUNT) + 1);
    items[DIARY_LINES.locate(date).key] = serializeRecord({ date, text, updatedAt: instant });
    items[CARD_DRAWS.locate(date).key] = serializeRecord({
      date,
      offeredIds,
      cardId: offeredIds[0],
      pickedAt: instant,
    });
    const entry = albumEntries.get(offeredIds[0]) ?? { drawCount: 0, lastDate: date };
    if (age > 0) albumEntries.set(offeredIds[0], { ...entry, drawCount: entry.drawCount + 1 });
  }
  items[ALBUM_TOTALS.key] = serializeRecord({ entries: [...albumEntries], uncountedDate: lastDate });
  return items;
}
