import type { GradientStops } from "@/ui/Gradient";
import { colors } from "@/ui/theme";
import type { SkyPeriod } from "./skyPeriod";

interface SkyPalette {
  sky: GradientStops;
  /** From the zenith to the horizon. */
  dome: GradientStops;
  sea: GradientStops;
  /** The title and the compass points. */
  text: string;
  moonUnlit: string;
  moonPath: string;
}

export const SKY_PALETTES: Record<SkyPeriod, SkyPalette> = {
  day: {
    sky: [
      [0, "#A9CADA"],
      [0.62, "#EEF0E4"],
    ],
    dome: [
      [0, "#3F7BAE"],
      [0.7, "#6FA5C8"],
      [1, "#C3DCE3"],
    ],
    sea: [
      [0, "#5E97B5"],
      [0.25, "#25527A"],
      [1, colors.binding],
    ],
    text: "#14263F",
    moonUnlit: "#5A8FB8",
    moonPath: colors.binding,
  },
  twilight: {
    sky: [
      [0, "#1B2750"],
      [0.42, "#3C3F6B"],
      [0.56, "#6E5170"],
      [0.66, "#C9795F"],
    ],
    dome: [
      [0, "#232F5E"],
      [0.7, "#47508A"],
      [1, "#9C82A0"],
    ],
    sea: [
      [0, "#7B6480"],
      [0.26, "#33436B"],
      [1, "#172544"],
    ],
    text: "#FFFFFF",
    moonUnlit: "#3B4676",
    moonPath: colors.moonLit,
  },
  night: {
    sky: [
      [0, "#070F1D"],
      [0.62, "#0D1A2E"],
    ],
    dome: [
      [0, "#0F1E3C"],
      [0.78, "#16294B"],
      [1, "#2B4D73"],
    ],
    sea: [
      [0, "#27486B"],
      [0.4, "#142640"],
      [1, colors.night],
    ],
    text: colors.textOnDark,
    moonUnlit: "#2C4468",
    moonPath: colors.moonLit,
  },
};
