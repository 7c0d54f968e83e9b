/** The inks that every picture is printed with. Derive tints and shades with `mixInks`. */
export const INK = {
  white: "#FFFDF6",
  paper: "#F4EEDF",
  sand: "#E2CFA5",
  mist: "#D5DEDB",
  gray: "#8C949B",
  slate: "#4A5A6C",
  black: "#23262B",
  night: "#101E36",
  indigo: "#1C3557",
  blue: "#3C6E96",
  paleBlue: "#A9C6D2",
  teal: "#2F7F7C",
  aqua: "#8CC4B8",
  pine: "#1F4034",
  green: "#3F6B52",
  leaf: "#6E9A4E",
  paleGreen: "#B5C27A",
  moon: "#F7EBC4",
  yellow: "#EFCB4F",
  ochre: "#D9A648",
  orange: "#E0813A",
  peach: "#F0BFA0",
  vermilion: "#C8452E",
  crimson: "#9C2438",
  rose: "#DB7C8C",
  pink: "#F0C4C4",
  violet: "#5B4A8F",
  lavender: "#AFA3CC",
  rust: "#A9643F",
  brown: "#6A4A38",
  bark: "#43332E",
} as const;

/** Blends two `#RRGGBB` colors; `ratio` 0 returns `from` and 1 returns `to`. */
export function mixInks(from: string, to: string, ratio: number): string {
  const channels = [1, 3, 5].map((offset) => {
    const start = parseInt(from.slice(offset, offset + 2), 16);
    const end = parseInt(to.slice(offset, offset + 2), 16);
    return Math.round(start + (end - start) * ratio)
      .toString(16)
      .padStart(2, "0");
  });
  return `#${channels.join("")}`;
}
