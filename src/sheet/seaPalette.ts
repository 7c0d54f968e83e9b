import type { StatusBarStyle } from "expo-status-bar";
import { useSkyPeriod } from "@/sky/hooks/useSkyPeriod";
import type { SkyPeriod } from "@/sky/skyPeriod";
import type { GradientStops } from "@/ui/Gradient";
import { colors } from "@/ui/theme";

/** The colors of the sea behind the pad, and of the text that lies on it. */
export interface SeaPalette {
  background: GradientStops;
  waveOpacity: number;
  text: string;
  textSecondary: string;
  statusBarStyle: StatusBarStyle;
}

const DARK_SEA = {
  text: colors.textOnDark,
  textSecondary: colors.textOnDarkSecondary,
  statusBarStyle: "light",
} as const;

export const SEA_PALETTES: Record<SkyPeriod, SeaPalette> = {
  day: {
    background: [
      [0, "#C9DDE2"],
      [0.42, "#E9EEE6"],
      [0.76, "#A9C8D2"],
      [1, "#84AFC2"],
    ],
    waveOpacity: 0.5,
    text: "#14263F",
    textSecondary: "#263F5C",
    statusBarStyle: "dark",
  },
  twilight: {
    ...DARK_SEA,
    background: [
      [0, "#34416F"],
      [0.24, "#A0788F"],
      [0.44, "#F0B48C"],
      [0.6, "#3A4C77"],
      [1, "#223759"],
    ],
    waveOpacity: 0.2,
  },
  night: {
    ...DARK_SEA,
    background: [
      [0, colors.night],
      [1, colors.binding],
    ],
    waveOpacity: 0.16,
  },
};

export function useSeaPalette(): SeaPalette {
  return SEA_PALETTES[useSkyPeriod()];
}
