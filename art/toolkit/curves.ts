import { createSplinePath, interpolateValues, samplePath, type Point } from "./geometry";
import type { Random } from "./random";

/** Parses `coordinates`, written "x y, x y". */
export function parsePoints(coordinates: string): Point[] {
  return coordinates.split(",").map((pair) => {
    const [x, y] = pair.trim().split(/\s+/).map(Number);
    return [x, y];
  });
}

/** Returns a spline through `coordinates`, written "x y, x y; x y". A semicolon makes the point before it a corner. */
export function createCurve(coordinates: string): string {
  const runs = coordinates.split(";").map(parsePoints);
  const segments = runs.map((points, index) => {
    if (index === 0) return createSplinePath(points);
    return createSplinePath([...runs[index - 1].slice(-1), ...points]).replace("M", "L");
  });
  return segments.join("");
}

/** Returns a closed `createCurve`. If `coordinates` has a corner, its first and last points are corners too. */
export function createContour(coordinates: string): string {
  if (coordinates.includes(";")) return `${createCurve(coordinates)}Z`;
  return createSplinePath(parsePoints(coordinates), true);
}

/** Returns the point at `distance` from `origin`, with `angleDeg` clockwise from the positive x axis. */
export function offsetPoint(origin: { x: number; y: number }, angleDeg: number, distance: number): Point {
  const angle = (angleDeg * Math.PI) / 180;
  return [origin.x + Math.cos(angle) * distance, origin.y + Math.sin(angle) * distance];
}

/** Returns `outline`, which must run clockwise, with its edge broken into `count` uneven arcs: cloud, foam or foliage. */
export function createScallopedPath(random: Random, outline: string, count: number): string {
  const points = samplePath(outline, count * 3).filter(
    ({ index, progress }) => index === 0 || progress === 1 || random() < 0.36,
  );
  const arcs = points.slice(1).map(({ x, y }, index) => {
    const radius = Math.hypot(x - points[index].x, y - points[index].y) * 0.6;
    return `A${radius} ${radius} 0 0 1 ${x} ${y}`;
  });
  return `M${points[0].x} ${points[0].y}${arcs.join("")}Z`;
}

/** Returns a curve beside `path`, at a distance interpolated across `offsets`. Positive is right of travel. */
export function createParallelPath(path: string, offsets: readonly number[]): string {
  return createSplinePath(
    samplePath(path, 41).map((sample) =>
      offsetPoint(sample, sample.angleDeg + 90, interpolateValues(offsets, sample.progress)),
    ),
  );
}
