import { useWindowDimensions } from "react-native";
import { MAX_CONTENT_WIDTH, SCREEN_PADDING } from "@/ui/theme";

export const CARD_ASPECT_RATIO = 2 / 3;
export const CARD_GAP = 12;
const CARDS_PER_ROW = 3;

/** The share of the screen's height that a single card may take. */
const HEIGHT_RATIOS = { open: 0.5, full: 0.62 };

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
  const fitWidth = (heightRatio: number): number =>
    Math.round(Math.min(contentWidth, height * heightRatio * CARD_ASPECT_RATIO));
  return {
    rowCardWidth: Math.floor((contentWidth - CARD_GAP * (CARDS_PER_ROW - 1)) / CARDS_PER_ROW),
    openCardWidth: fitWidth(HEIGHT_RATIOS.open),
    fullCardWidth: fitWidth(HEIGHT_RATIOS.full),
  };
}
