import {
  createGradient,
  drawClipped,
  drawGroup,
  drawLine,
  drawRepeated,
  drawShape,
  drawStroke,
  type Fill,
  type Layer,
  type Transform,
} from "./brushes";
import { createCurve, offsetPoint, parsePoints } from "./curves";
import { createRectanglePath, type Point } from "./geometry";
import { INK, mixInks } from "./palette";
import type { Random } from "./random";
import type { Area } from "./scenery";

/** Draws a flat pad of pine needles centered on `center`, as fans of needles over a dark mass. */
export function drawPinePad(
  random: Random,
  center: Point,
  width: number,
  darkColor: string,
  lightColor: string,
): Layer {
  const needleLength = 5 + width * 0.07;
  const drawFans = (color: string, baseColor: string, offsetY: number): Layer =>
    drawRepeated(Math.round(width / 3.4), () => {
      const spread = random(-1, 1);
      const origin = {
        x: center[0] + (spread * width) / 2,
        y: center[1] + offsetY - random(0, width * 0.17) * (1 - spread ** 2),
      };
      const tips = Array.from({ length: 11 }, (_, index) =>
        offsetPoint(origin, -172 + index * 16 + spread * 14, needleLength * random(0.85, 1.15)).join(" "),
      );
      const start = `M${origin.x} ${origin.y}`;
      return [
        drawShape(
          `${start}L${tips.join("L")}Z`,
          createGradient([
            [0, baseColor, 0.2],
            [0.6, baseColor],
          ]),
        ),
        drawLine(tips.map((tip) => `${start}L${tip}`).join(""), 0.65, color),
      ];
    });
  return [drawFans(darkColor, darkColor, 4), drawFans(lightColor, darkColor, 0)];
}

/** Draws a leaning pine, 100 units tall at scale 1, with its foot at the origin. */
export function drawPineTree(
  random: Random,
  transform: Transform,
  darkColor: string,
  lightColor: string,
): Layer {
  const barkColor = mixInks(darkColor, INK.bark, 0.5);
  const limbs = ["9 -40, 26 -46, 40 -42, 56 -46", "6 -54, -10 -56, -28 -62", "10 -72, 24 -70, 38 -74"];
  return drawGroup(
    transform,
    drawStroke(createCurve("0 4, 2 -18, 10 -38, 5 -58, 12 -76, 10 -92"), [9, 6, 4.5, 2], barkColor),
    limbs.map((limb) => drawStroke(createCurve(limb), [3.4, 1], barkColor)),
    parsePoints("48 -47, -22 -62, 32 -74, 6 -89").map((center) =>
      drawPinePad(random, center, random(30, 42), darkColor, lightColor),
    ),
  );
}

/** Scatters blades of grass that are rooted in `area` and lean right. */
export function drawGrassBlades(
  random: Random,
  area: Required<Area>,
  count: number,
  maxHeight: number,
  colors: readonly string[],
): Layer {
  return drawRepeated(count, (index) => {
    const height = maxHeight * random(0.4, 1);
    const root = `M${random(area.left, area.right)} ${random(area.top, area.bottom)}`;
    const blade = `${root}q0 ${-height * 0.8} ${height * random(-0.4, 0.7)} ${-height}`;
    return drawStroke(blade, [1 + height / 45, 0.8 + height / 60, 0], colors[index % colors.length]);
  });
}

/** Draws a leaf with pinnate veins. `outline` has its base at the origin and its tip at (100, 0). */
export function drawVeinedLeaf(transform: Transform, outline: string, fill: Fill, veinColor: string): Layer {
  const sideVeins = [2, 16, 32, 48, 64].flatMap((x) =>
    [-1, 1].map((side) => `M${x} 0q8 ${side * (24 - x / 5)} 34 ${side * (36 - x / 3)}`),
  );
  return drawGroup(
    transform,
    drawShape(outline, fill),
    drawClipped(
      outline,
      drawGroup({ opacity: 0.16 }, drawShape(createRectanglePath(-30, 0, 140, 60), INK.night)),
      sideVeins.map((vein) => drawStroke(vein, [1.2, 0], veinColor)),
      drawStroke("M0 0H98", [2.4, 0.3], veinColor),
    ),
    drawLine(outline, 0.7 / (transform.scale ?? 1)),
  );
}
