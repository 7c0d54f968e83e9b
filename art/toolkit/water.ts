import { createGradient, drawCircle, drawRepeated, drawShape, drawStroke, type Layer } from "./brushes";
import { createSplinePath, samplePath } from "./geometry";
import { INK, mixInks } from "./palette";
import { drawHatching } from "./patterns";
import type { Random } from "./random";
import { MAX_CANVAS_WIDTH, type Area } from "./scenery";

/** Scatters ripples that grow toward the bottom of `area`. */
export function drawRipples(random: Random, area: Area, count: number, color: string): string {
  const { top, bottom, left = -40, right = MAX_CANVAS_WIDTH } = area;
  return drawRepeated(count, () => {
    const proximity = random() ** 1.5;
    const length = 16 + proximity * random(30, 60);
    const start = `M${random(left, right)} ${top + proximity * (bottom - top)}`;
    const path = `${start}q${length / 2} ${-1 - proximity * 4} ${length} 0t${length} 0`;
    return drawStroke(path, [0, 0.7 + proximity * 1.8, 0], color);
  });
}

/** Draws one wave below `crest`, which runs left to right, with carved lines that follow the crest. */
export function drawSwell(
  crest: string,
  depth: number,
  crestColor: string,
  troughColor: string,
  lineColor: string,
): Layer {
  const samples = samplePath(crest, 12);
  const trough = createSplinePath(samples.map(({ x, y }) => [x - depth * 0.3, y + depth * 0.7]));
  const bottom = Math.max(...samples.map(({ y }) => y)) + depth;
  return [
    drawShape(
      `${crest}V${bottom}H${samples[0].x}Z`,
      createGradient([
        [0, crestColor],
        [0.8, troughColor],
      ]),
    ),
    drawHatching(crest, trough, 7, [0.2, 1, 0, 1.2, 0.1, 0.9, 0], lineColor),
    drawStroke(crest, [1, depth / 16, 1, depth / 14, 1], INK.white),
  ];
}

/** Draws foam as a scalloped band along `path`, with spray around it. */
export function drawFoam(random: Random, path: string, width: number, color: string = INK.white): Layer {
  const samples = samplePath(path, 110);
  const drawBubbles = (size: number, fill: string, offsetY: number): Layer =>
    samples.map(({ x, y, progress }) => {
      const radius = size * (0.2 + 0.8 * Math.sin(progress * Math.PI));
      return drawCircle(
        x + random(-radius, radius),
        y + offsetY + random(-radius, radius),
        radius * random(0.4, 1),
        fill,
      );
    });
  return [
    drawBubbles(width / 3, mixInks(color, INK.blue, 0.35), width / 5),
    drawStroke(path, [1, width * 0.7, width * 0.4, width * 0.8, width * 0.5, 1], color),
    drawBubbles(width / 3, color, 0),
    samples
      .filter(({ index }) => index % 3 === 0)
      .map(({ x, y }) =>
        drawCircle(x + random(-width, width), y - width * random(0, 1.6), random(0.4, 1.4), color),
      ),
  ];
}
