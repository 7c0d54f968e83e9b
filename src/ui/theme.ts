export const colors = {
  paper: "#FFFDF8",
  /** The reverse side and the stacked edges of the paper. */
  paperShade: "#E6E0D0",
  background: "#F1EDE2",
  text: "#23262B",
  textSecondary: "#5F6368",
  separator: "#CFC8B8",
  /** Sundays, holidays, seals and errors. */
  accent: "#B93A26",
  /** Saturdays, tides and links. */
  link: "#2B5C85",
  errorBackground: "#FCF1EA",
  marker: "#C9992E",
  binding: "#1C3557",
  night: "#0D1A2E",
  textOnDark: "#F6F1E1",
  textOnDarkSecondary: "#B9C7D6",
  separatorOnDark: "#4C6380",
  moonLit: "#F3DF9F",
  moonMaria: "#E0C679",
  moonUnlit: "#1C3557",
  scrim: "rgba(13, 26, 46, 0.62)",
} as const;

export type DayColorRole = "weekday" | "saturday" | "holiday";

export const dayColors: Record<DayColorRole, string> = {
  weekday: colors.text,
  saturday: colors.link,
  holiday: colors.accent,
};

/** Each weight is its own family, because Android does not select a custom font by `fontWeight`. */
export const fonts = {
  regular: "ShipporiMincho-Medium",
  bold: "ShipporiMincho-Bold",
  handwriting: "KleeOne-Regular",
} as const;

export const shadows = {
  small: "0 1px 2px rgba(35, 38, 43, 0.2)",
  large: "0 5px 13px rgba(6, 16, 32, 0.4)",
} as const;

export const MIN_TOUCH_SIZE = 44;
export const SCREEN_PADDING = 20;
/** Keeps a phone layout on foldables and tablets. */
export const MAX_CONTENT_WIDTH = 460;
