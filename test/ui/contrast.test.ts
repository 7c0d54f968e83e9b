import { SEA_PALETTES } from "@/sheet/seaPalette";
import { SKY_PALETTES } from "@/sky/skyPalette";
import type { GradientStops } from "@/ui/Gradient";
import { colors } from "@/ui/theme";

const MIN_CONTRAST = 4.5;
const PERIODS = ["day", "twilight", "night"] as const;

/** WCAG 2's relative luminance of a `#RRGGBB` color. */
function computeLuminance(color: string): number {
  const [red, green, blue] = [1, 3, 5]
    .map((start) => parseInt(color.slice(start, start + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(firstColor: string, secondColor: string): number {
  const luminances = [firstColor, secondColor].map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

/** The lowest contrast of any of `textColors` on the stops from `minOffset` down. */
function computeLowestContrast(textColors: string[], stops: GradientStops, minOffset = 0): number {
  const backgrounds = stops.filter(([offset]) => offset >= minOffset).map(([, color]) => color);
  if (backgrounds.length === 0) throw new RangeError(`no stop has an offset of at least ${minOffset}`);
  return Math.min(...textColors.flatMap((text) => backgrounds.map((color) => computeContrast(text, color))));
}

describe("text has a contrast of at least 4.5:1", () => {
  it.each([
    ["text", "paper"],
    ["text", "background"],
    ["textSecondary", "paper"],
    ["textSecondary", "background"],
    ["textSecondary", "paperShade"],
    ["accent", "paper"],
    ["accent", "background"],
    ["accent", "errorBackground"],
    ["link", "paper"],
    ["link", "background"],
    ["link", "errorBackground"],
    ["paper", "binding"],
    ["textOnDark", "binding"],
    ["textOnDarkSecondary", "binding"],
  ] as const)("for %s on %s", (text, background) => {
    expect(computeContrast(colors[text], colors[background])).toBeGreaterThanOrEqual(MIN_CONTRAST);
  });

  it.each(PERIODS)("on the %s sea below the pad", (period) => {
    const { text, textSecondary, background } = SEA_PALETTES[period];

    expect(computeLowestContrast([text, textSecondary], background, 0.6)).toBeGreaterThanOrEqual(
      MIN_CONTRAST,
    );
  });

  it("on the whole night sea of the card screens", () => {
    const textColors = [colors.textOnDark, colors.textOnDarkSecondary];

    expect(computeLowestContrast(textColors, SEA_PALETTES.night.background)).toBeGreaterThanOrEqual(
      MIN_CONTRAST,
    );
  });

  it.each(PERIODS)("for the title at the top of the %s sky", (period) => {
    const { text, sky } = SKY_PALETTES[period];

    expect(computeLowestContrast([text], sky.slice(0, 2))).toBeGreaterThanOrEqual(MIN_CONTRAST);
  });

  // On the shortest screen the times start a quarter of the way down the sea.
  it.each(PERIODS)("for the times on the sea under the %s sky", (period) => {
    const textColors = [colors.textOnDark, colors.textOnDarkSecondary];

    expect(computeLowestContrast(textColors, SKY_PALETTES[period].sea, 0.25)).toBeGreaterThanOrEqual(
      MIN_CONTRAST,
    );
  });
});
