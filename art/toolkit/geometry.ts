import { svgPathProperties } from "svg-path-properties";

export type Point = readonly [x: number, y: number];

export interface PathSample {
  x: number;
  y: number;
  /** Direction of travel, clockwise from the positive x axis. */
  angleDeg: number;
  /** Fraction of the path length, 0 to 1. */
  progress: number;
  index: number;
}

/** Returns `count` samples spaced evenly along `path`, both ends included. */
export function samplePath(path: string, count: number): PathSample[] {
  const properties = new svgPathProperties(path);
  const totalLength = properties.getTotalLength();
  return Array.from({ length: count }, (_, index) => {
    const progress = index / Math.max(count - 1, 1);
    // The tangent is undefined at the exact ends of some curves.
    const length = Math.min(Math.max(progress, 0.001), 0.999) * totalLength;
    const { x, y, tangentX, tangentY } = properties.getPropertiesAtLength(length);
    return { x, y, angleDeg: (Math.atan2(tangentY, tangentX) * 180) / Math.PI, progress, index };
  });
}

/** Returns a Catmull-Rom spline through `points`. Repeat a point to make a corner there. */
export function createSplinePath(points: readonly Point[], isClosed = false): string {
  const count = points.length;
  const getPoint = (index: number): Point =>
    points[isClosed ? (index + count) % count : Math.min(Math.max(index, 0), count - 1)];
  const segments = Array.from({ length: isClosed ? count : count - 1 }, (_, index) => {
    const [previous, start, end, next] = [-1, 0, 1, 2].map((offset) => getPoint(index + offset));
    const firstControl = [0, 1].map((axis) => start[axis] + (end[axis] - previous[axis]) / 6);
    const secondControl = [0, 1].map((axis) => end[axis] - (next[axis] - start[axis]) / 6);
    return `C${firstControl.join(" ")} ${secondControl.join(" ")} ${end.join(" ")}`;
  });
  return `M${points[0].join(" ")}${segments.join("")}${isClosed ? "Z" : ""}`;
}

export function createRectanglePath(x: number, y: number, width: number, height: number): string {
  return `M${x} ${y}h${width}v${height}h${-width}Z`;
}

export function createEllipsePath(x: number, y: number, radiusX: number, radiusY = radiusX): string {
  const radii = `${radiusX} ${radiusY}`;
  return `M${x - radiusX} ${y}a${radii} 0 1 0 ${radiusX * 2} 0a${radii} 0 1 0 ${-radiusX * 2} 0Z`;
}

/** Interpolates linearly across evenly spaced `values`; `progress` runs from 0 to 1. */
export function interpolateValues(values: readonly number[], progress: number): number {
  const position = progress * (values.length - 1);
  const lower = Math.floor(position);
  return values[lower] + (values[Math.ceil(position)] - values[lower]) * (position - lower);
}

/** Returns the closed outline of `path` with a width interpolated across `widths`. */
export function createStrokeOutline(path: string, widths: readonly number[]): string {
  const leftEdge: string[] = [];
  const rightEdge: string[] = [];
  for (const { x, y, angleDeg, progress } of samplePath(path, 41)) {
    const halfWidth = interpolateValues(widths, progress) / 2;
    const offsetX = -Math.sin((angleDeg * Math.PI) / 180) * halfWidth;
    const offsetY = Math.cos((angleDeg * Math.PI) / 180) * halfWidth;
    leftEdge.push(`${(x + offsetX).toFixed(2)} ${(y + offsetY).toFixed(2)}`);
    rightEdge.unshift(`${(x - offsetX).toFixed(2)} ${(y - offsetY).toFixed(2)}`);
  }
  return `M${[...leftEdge, ...rightEdge].join("L")}Z`;
}
