import { useWindowDimensions } from "react-native";
import { MAX_CONTENT_WIDTH, SCREEN_PADDING } from "@/ui/theme";

export const CARD_ASPECT_RATIO = 2 / 3;
export const CARD_GAP = 12;
/** Reserved under the cards in every state, so that they keep their position. */
export const CARD_CAPTION_HEIGHT = 126;
const CARDS_PER_ROW = 3;

/** A single card takes at most `heightRatio` of the screen, and leaves `textHeight` for what surrounds it. */
const OPEN_CARD = { heightRatio: 0.5, textHeight: 330 };
const FULL_CARD = { heightRatio: 0.62, textHeight: 220 };

interface CardWidths {
  /** In a row of three. */
  rowCardWidth: number;
  /** Turned over on the table. */
  openCardWidth: number;
  /** Opened from the album. */
  fullCardWidth: number;
}

export function useCardWidths(): CardWidths {
  const { width, height } = useWindowDimensions();
  const contentWidth = Math.min(width, MAX_CONTENT_WIDTH) - 2 * SCREEN_PADDING;
  const fitWidth = ({ heightRatio, textHeight }: typeof OPEN_CARD): number =>
    Math.round(
      Math.min(contentWidth, Math.min(height * heightRatio, height - textHeight) * CARD_ASPECT_RATIO),
    );
  return {
    rowCardWidth: Math.floor((contentWidth - CARD_GAP * (CARDS_PER_ROW - 1)) / CARDS_PER_ROW),
    openCardWidth: fitWidth(OPEN_CARD),
    fullCardWidth: fitWidth(FULL_CARD),
  };
}
