import { drawRepeated, drawStroke, type Fill, type Layer } from "./brushes";
import { createSplinePath, samplePath, type Point } from "./geometry";
import type { Random } from "./random";
import type { Area } from "./scenery";

/** Returns `count` paths that change evenly from `fromPath` to `toPath`, both included. */
export function interpolatePaths(fromPath: string, toPath: string, count: number): string[] {
  const fromSamples = samplePath(fromPath, 18);
  const toSamples = samplePath(toPath, 18);
  return Array.from({ length: count }, (_, pathIndex) => {
    const ratio = pathIndex / (count - 1);
    return createSplinePath(
      fromSamples.map(({ x, y, index }) => [
        x + (toSamples[index].x - x) * ratio,
        y + (toSamples[index].y - y) * ratio,
      ]),
    );
  });
}

/** Draws `count` strokes between two guide paths: fin rays, wood grain or flowing water. */
export function drawHatching(
  fromPath: string,
  toPath: string,
  count: number,
  widths: readonly number[],
  fill: Fill,
): Layer {
  return interpolatePaths(fromPath, toPath, count).map((path) => drawStroke(path, widths, fill));
}

/** Tiles `area` with rounded irregular hexagons that are `size` apart: scales, stones or caustics. */
export function drawCells(
  random: Random,
  area: Required<Area>,
  size: number,
  drawCell: (path: string) => Layer,
): Layer {
  const rowCount = Math.ceil((area.bottom - area.top) / (size * 0.87)) + 1;
  const columnCount = Math.ceil((area.right - area.left) / size) + 1;
  const vertices = Array.from({ length: rowCount + 1 }, (_, row) =>
    Array.from({ length: columnCount * 2 + 2 }, (_, column): Point => [
      area.left + size * (column / 2 - 0.5 + random(-0.2, 0.2)),
      area.top + size * (row * 0.87 - ((row + column) % 2) * 0.29 + random(-0.2, 0.2)),
    ]),
  );
  return drawRepeated(rowCount, (row) =>
    drawRepeated(columnCount, (column) => {
      const start = column * 2 + (row % 2);
      const corners = [
        ...vertices[row].slice(start, start + 3),
        ...vertices[row + 1].slice(start, start + 3).reverse(),
      ];
      const getMidpoint = (index: number): string =>
        [0, 1].map((axis) => (corners[index][axis] + corners[(index + 1) % 6][axis]) / 2).join(" ");
      const curves = corners.map((corner, index) => `Q${corner.join(" ")} ${getMidpoint(index)}`);
      return drawCell(`M${getMidpoint(5)}${curves.join("")}Z`);
    }),
  );
}
