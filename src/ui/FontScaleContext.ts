import { createContext, use } from "react";

/** The system's text size multiplier, supplied by the entry point. */
export const FontScaleContext = createContext(1);

const MAX_FONT_SCALE = 2;
/** Above this scale, rows of several texts are stacked. */
const LARGE_TEXT_SCALE = 1.25;

export function useFontScale(maxScale = MAX_FONT_SCALE): number {
  return Math.min(use(FontScaleContext), maxScale);
}

export function useIsLargeText(): boolean {
  return useFontScale() > LARGE_TEXT_SCALE;
}
