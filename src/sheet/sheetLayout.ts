import { useWindowDimensions } from "react-native";
import { MAX_CONTENT_WIDTH } from "@/ui/theme";

/** The distance from the screen's edge to the paper. */
export const PAD_MARGIN = 18;
/** The distance from the paper's edge to its print. */
export const SHEET_PADDING = 18;
/** The space under the pad that its shadow needs inside the scroll view. */
export const PAD_SHADOW_HEIGHT = 18;
/** The height that the paper leaves free below it on every screen, so that it keeps its size between them. */
export const CAPTION_AREA_HEIGHT = 92;

const REFERENCE_PRINT_WIDTH = 318;

/** Returns the paper's printed width relative to that on a 390 pt screen. */
export function useSheetScale(): number {
  const screenWidth = Math.min(useWindowDimensions().width, MAX_CONTENT_WIDTH);
  return (screenWidth - 2 * (PAD_MARGIN + SHEET_PADDING)) / REFERENCE_PRINT_WIDTH;
}
