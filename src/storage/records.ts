import { z } from "zod";
import { isSupportedDate } from "@/calendar";
import { CARD_COUNT } from "@/content/cards";
import { CITY_IDS } from "@/content/cities";

/** Stored in every record. See docs/storage.md before changing a schema. */
export const FORMAT_VERSION = 1;

export const dateSchema = z.string().refine(isSupportedDate);
const instantSchema = z.iso.datetime();
export const cardIdSchema = z.int().min(1).max(CARD_COUNT);

const settingsSchema = z.object({
  cityId: z.enum(CITY_IDS),
  showCard: z.boolean(),
  sound: z.boolean(),
  firstTornDate: dateSchema.nullable(),
  lastTornDate: dateSchema.nullable(),
});
const sheetSchema = z.object({ date: dateSchema, tornAt: instantSchema });
// The grapheme limit is not checked on read, because Unicode's segmentation rules change between versions.
const diaryLineSchema = z.object({ date: dateSchema, text: z.string().min(1), updatedAt: instantSchema });
const cardDrawSchema = z
  .object({
    date: dateSchema,
    offeredIds: z.array(cardIdSchema).length(3),
    /** Null from the time the cards are offered until one is picked. */
    cardId: cardIdSchema.nullable(),
    pickedAt: instantSchema.nullable(),
  })
  .refine(({ offeredIds }) => new Set(offeredIds).size === offeredIds.length)
  .refine(({ offeredIds, cardId }) => cardId === null || offeredIds.includes(cardId));

const albumEntrySchema = z.object({ drawCount: z.int().min(1), lastDate: dateSchema });
/** Derived from the draws: the totals of all of them except that of `uncountedDate`. */
const albumTotalsSchema = z.object({
  entries: z.array(z.tuple([cardIdSchema, albumEntrySchema])),
  uncountedDate: dateSchema,
});

export type AlbumEntry = z.infer<typeof albumEntrySchema>;
export type AlbumTotals = z.infer<typeof albumTotalsSchema>;
export type Settings = z.infer<typeof settingsSchema>;
export type TornSheet = z.infer<typeof sheetSchema>;
export type DiaryLine = z.infer<typeof diaryLineSchema>;
export type CardDraw = z.infer<typeof cardDrawSchema>;

/** Names one record and the schema of its value. */
export interface RecordLocator<Value> {
  key: string;
  schema: z.ZodType<Value>;
}

/** A kind of record that exists once per date, under the key `<prefix><date>`. */
export interface DailyRecordKind<Value> {
  prefix: string;
  locate(date: string): RecordLocator<Value>;
}

function defineDailyRecordKind<Value>(prefix: string, schema: z.ZodType<Value>): DailyRecordKind<Value> {
  return { prefix, locate: (date) => ({ key: prefix + date, schema }) };
}

export const SETTINGS: RecordLocator<Settings> = { key: "settings", schema: settingsSchema };
export const ALBUM_TOTALS: RecordLocator<AlbumTotals> = {
  key: "album",
  schema: albumTotalsSchema,
};
export const SHEETS: DailyRecordKind<TornSheet> = defineDailyRecordKind("sheet:", sheetSchema);
export const DIARY_LINES: DailyRecordKind<DiaryLine> = defineDailyRecordKind("line:", diaryLineSchema);
export const CARD_DRAWS: DailyRecordKind<CardDraw> = defineDailyRecordKind("draw:", cardDrawSchema);

export const DEFAULT_SETTINGS: Settings = {
  cityId: "tokyo",
  showCard: true,
  sound: true,
  firstTornDate: null,
  lastTornDate: null,
};
