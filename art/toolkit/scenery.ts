import {
  createGradient,
  drawCircle,
  drawRepeated,
  drawShape,
  drawStroke,
  type GradientStop,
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
const MAX_WIDTH = 600;

/** Fills the full width from `top` to `bottom` with a vertical gradient: a sky, a sea or a ground. */
export function drawBand(top: number, bottom: number, stops: readonly GradientStop[]): string {
  return drawShape(createRectanglePath(0, top, MAX_WIDTH, bottom - top), createGradient(stops));
}

/** Scatters ripples that grow toward the bottom of `area`. */
export function drawRipples(random: Random, area: Area, count: number, color: string): string {
  const { top, bottom, left = -40, right = MAX_WIDTH } = area;
  return drawRepeated(count, () => {
    const proximity = random() ** 1.5;
    const length = 16 + proximity * random(30, 60);
    const start = `M${random(left, right)} ${top + proximity * (bottom - top)}`;
    const path = `${start}q${length / 2} ${-1 - proximity * 4} ${length} 0t${length} 0`;
    return drawStroke(path, [0, 0.7 + proximity * 1.8, 0], color);
  });
}

/** Scatters dots over `area`: snow, stars, sand or spray. */
export function drawSpecks(
  random: Random,
  area: Area,
  count: number,
  maxRadius: number,
  color: string,
): string {
  const { top, bottom, left = 0, right = MAX_WIDTH } = area;
  return drawRepeated(count, () =>
    drawCircle(random(left, right), random(top, bottom), maxRadius * (0.3 + 0.7 * random() ** 2), color),
  );
}
