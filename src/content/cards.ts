import cards from "./data/cards.json";

export interface Card {
  /** 1 to `CARD_COUNT`. Stored in draws, so an id never changes its card. */
  id: number;
  title: string;
  reading: string;
  phrase: string;
}

export const CARDS: readonly Card[] = cards;
export const CARD_COUNT = CARDS.length;

export function getCard(id: number): Card {
  return CARDS[id - 1];
}
