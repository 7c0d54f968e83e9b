import type { Layer } from "./brushes";
import type { Random } from "./random";

export interface Picture {
  /** What a screen reader says about the picture, in Japanese. */
  description: string;
  /** Draws on a 600×400 canvas for a print and a 400×600 canvas for a card. */
  draw: (random: Random) => Layer;
}
