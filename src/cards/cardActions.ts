import { CARDS } from "@/content/cards";
import { ALBUM_TOTALS, CARD_DRAWS } from "@/storage/records";
import { readForUpdate, runTransaction, type Store } from "@/storage/store";
import { computeAlbumTotals } from "./album";

const OFFER_SIZE = 3;

/** Samples distinct card ids uniformly, without replacement. */
export function sampleCardIds(random: () => number): number[] {
  const remainingIds = CARDS.map(({ id }) => id);
  return Array.from(
    { length: OFFER_SIZE },
    () => remainingIds.splice(Math.floor(random() * remainingIds.length), 1)[0],
  );
}

/** Stores the three cards offered on `date`, unless that date already has them. */
export function offerCards(store: Store, date: string, random: () => number): Promise<void> {
  return runTransaction(store, async (transaction) => {
    const locator = CARD_DRAWS.locate(date);
    if (await readForUpdate(transaction, locator)) return;
    await transaction.write(locator, {
      date,
      offeredIds: sampleCardIds(random),
      cardId: null,
      pickedAt: null,
    });
  });
}

/** Stores the pick of `date`. The first pick stands: a later call changes nothing. */
export function pickCard(store: Store, date: string, cardId: number, nowMs: number): Promise<void> {
  return runTransaction(store, async (transaction) => {
    const locator = CARD_DRAWS.locate(date);
    const draw = await readForUpdate(transaction, locator);
    if (!draw?.offeredIds.includes(cardId)) {
      throw new RangeError(`cardId must be one of the cards offered on ${date}, received ${cardId}`);
    }
    if (draw.cardId !== null) return;

    // The totals leave this date out, so the album is right whether or not the pick that follows is stored.
    await transaction.write(ALBUM_TOTALS, await computeAlbumTotals(store.storage, date));
    await transaction.write(locator, { ...draw, cardId, pickedAt: new Date(nowMs).toISOString() });
  });
}
