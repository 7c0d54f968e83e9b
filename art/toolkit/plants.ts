import { createGradient, drawLine, drawRepeated, drawShape, type Layer } from "./brushes";
import { offsetPoint } from "./curves";
import type { Point } from "./geometry";
import type { Random } from "./random";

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
