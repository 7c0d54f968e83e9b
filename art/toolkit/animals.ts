import { drawCircle, drawGroup, drawShape, drawStroke, type Layer, type Transform } from "./brushes";
import { INK } from "./palette";

export function drawEye(x: number, y: number, radius: number, irisColor: string): Layer {
  return [
    drawCircle(x, y, radius, irisColor, Math.min(radius / 4, 1)),
    drawCircle(x, y, radius * 0.58, INK.black),
  ];
}

/** Draws the silhouette of a flying bird, 30 units wide at scale 1. */
export function drawDistantBird(transform: Transform, color: string): Layer {
  return drawGroup(
    transform,
    drawStroke("M-15 -2Q-7 -9 0 1", [0, 2.8, 1.8], color),
    drawStroke("M0 1Q5 -9 15 -7", [1.8, 2.8, 0], color),
    drawStroke("M-3 3L4 0", [0.5, 3, 0.5], color),
  );
}

/** Draws the silhouette of a fish that faces right, 30 units long at scale 1. */
export function drawSmallFish(transform: Transform, color: string): Layer {
  const outline = "M15 0Q9 -4 2 -3.6L-1 -6L-2 -3.2L-10 -1L-16 -4.5L-13.5 0L-16 4.5L-10 1Q6 7 15 0Z";
  return drawGroup(transform, drawShape(outline, color));
}
