import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { MAX_CONTENT_WIDTH } from "@/ui/theme";

/** The distance from the screen's edge to the paper. */
export const PAD_MARGIN = 18;
/** The distance from the paper's edge to its print. */
export const SHEET_PADDING = 18;
/** The space under the pad for its stacked edges and its shadow. */
export const PAD_BOTTOM_MARGIN = 16;

const REFERENCE_PRINT_WIDTH = 318;
/** The safe height of a 390×844 screen, and the part of it that text and controls take on any screen. */
const REFERENCE_HEIGHT = { total: 763, fixed: 460 };
const MIN_GRAPHIC_SCALE = 0.72;
const COMPACT_HEIGHT_SCALE = 0.85;

interface SheetScales {
  /** The paper's printed width, relative to that on a 390 pt screen. */
  widthScale: number;
  /** The size of the numeral, the moon and the print. They also shrink to fit a short screen. */
  graphicScale: number;
  /** Whether the screen is short enough for the spacing to tighten. */
  isCompact: boolean;
}

export function useSheetScales(): SheetScales {
  const { width, height } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const widthScale =
    (Math.min(width, MAX_CONTENT_WIDTH) - 2 * (PAD_MARGIN + SHEET_PADDING)) / REFERENCE_PRINT_WIDTH;
  const heightScale =
    (height - top - bottom - REFERENCE_HEIGHT.fixed) / (REFERENCE_HEIGHT.total - REFERENCE_HEIGHT.fixed);
  return {
    widthScale,
    graphicScale: Math.min(widthScale, Math.max(heightScale, MIN_GRAPHIC_SCALE)),
    isCompact: heightScale < COMPACT_HEIGHT_SCALE,
  };
}
