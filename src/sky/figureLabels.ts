import { DOME_RADIUS, type DomePoint } from "./domeProjection";
import type { StarChart } from "./starChart";

export const LABEL_FONT_SIZE = 12;

const FIGURE_GAP = 5;
const MOON_CLEARANCE = 18;
/** A star of this magnitude costs nothing to cover, and each brighter magnitude costs more. */
const FAINTEST_MAGNITUDE = 4.5;

/** A box around its center. */
interface Box extends DomePoint {
  halfWidth: number;
  halfHeight: number;
}

export interface FigureLabel extends Box {
  name: string;
}

function createSquare(center: DomePoint, halfSize: number): Box {
  return { ...center, halfWidth: halfSize, halfHeight: halfSize };
}

function isOverlapping(first: Box, second: Box): boolean {
  return (
    Math.abs(first.x - second.x) < first.halfWidth + second.halfWidth &&
    Math.abs(first.y - second.y) < first.halfHeight + second.halfHeight
  );
}

/** Returns the positions below, above, right and left of a figure that lie inside the dome. */
function listCandidates({ name, points }: StarChart["figures"][number]): FigureLabel[] {
  const halfWidth = (name.length * LABEL_FONT_SIZE) / 2;
  const halfHeight = LABEL_FONT_SIZE / 2;
  const xs = points.map(({ x }) => x);
  const ys = points.map(({ y }) => y);
  const [left, right, top, bottom] = [Math.min(...xs), Math.max(...xs), Math.min(...ys), Math.max(...ys)];
  return [
    { x: (left + right) / 2, y: bottom + FIGURE_GAP + halfHeight },
    { x: (left + right) / 2, y: top - FIGURE_GAP - halfHeight },
    { x: right + FIGURE_GAP + halfWidth, y: (top + bottom) / 2 },
    { x: left - FIGURE_GAP - halfWidth, y: (top + bottom) / 2 },
  ]
    .filter(({ x, y }) => Math.hypot(Math.abs(x) + halfWidth, Math.abs(y) + halfHeight) < DOME_RADIUS)
    .map((center) => ({ ...center, name, halfWidth, halfHeight }));
}

/** Puts each figure's name where it covers the least starlight, clear of the moon and the other names. */
export function layOutFigureLabels(
  { figures, stars }: StarChart,
  moonPoint: DomePoint | null,
): FigureLabel[] {
  const computeCost = (label: Box): number =>
    stars
      .filter((star) => isOverlapping(label, createSquare(star, 2)))
      .reduce((cost, { magnitude }) => cost + (FAINTEST_MAGNITUDE - magnitude) ** 2, 0);

  const labels: FigureLabel[] = [];
  for (const figure of figures) {
    const obstacles = moonPoint ? [...labels, createSquare(moonPoint, MOON_CLEARANCE)] : labels;
    const [bestLabel] = listCandidates(figure)
      .filter((label) => !obstacles.some((obstacle) => isOverlapping(label, obstacle)))
      .sort((first, second) => computeCost(first) - computeCost(second));
    if (bestLabel) labels.push(bestLabel);
  }
  return labels;
}
