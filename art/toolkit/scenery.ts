import {
  createGradient,
  drawCircle,
  drawRepeated,
  drawShape,
  drawStroke,
  type Fill,
  type GradientStop,
  type Layer,
} from "./brushes";
import { createRectanglePath } from "./geometry";
import type { Random } from "./random";

export interface Area {
  top: number;
  bottom: number;
  left?: number;
  right?: number;
}

/** The longer side of every canvas, in drawing units. */
export const MAX_CANVAS_WIDTH = 600;

/** Fills the full width from `top` to `bottom` with a vertical gradient: a sky, a sea or a ground. */
export function drawBand(top: number, bottom: number, stops: readonly GradientStop[]): string {
  return drawShape(createRectanglePath(0, top, MAX_CANVAS_WIDTH, bottom - top), createGradient(stops));
}

/** Scatters dots over `area`: snow, stars, sand or spray. */
export function drawSpecks(
  random: Random,
  area: Area,
  count: number,
  maxRadius: number,
  color: string,
): string {
  const { top, bottom, left = 0, right = MAX_CANVAS_WIDTH } = area;
  return drawRepeated(count, () =>
    drawCircle(random(left, right), random(top, bottom), maxRadius * (0.3 + 0.7 * random() ** 2), color),
  );
}

/** Scatters thin horizontal strokes over `area`: stratus clouds, or reflections on calm water. */
export function drawStreaks(random: Random, area: Area, count: number, maxLength: number, fill: Fill): Layer {
  const { top, bottom, left = 0, right = 400 } = area;
  return drawRepeated(count, () => {
    const length = maxLength * random(0.35, 1);
    const path = `M${random(left, right) - length / 2} ${random(top, bottom)}q${length / 4} -2 ${length / 2} 0t${length / 2} 0`;
    return drawStroke(path, [0, length * random(0.02, 0.05), length * random(0.02, 0.05), 0], fill);
  });
}
