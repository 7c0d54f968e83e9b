import {
  createGradient,
  createRadialGradient,
  drawBlurred,
  drawGroup,
  drawRepeated,
  drawShape,
  drawStroke,
  type Layer,
} from "./brushes";
import { createScallopedPath } from "./curves";
import { createEllipsePath, createSplinePath, samplePath, type Point } from "./geometry";
import { INK, mixInks } from "./palette";
import type { Random } from "./random";
import type { Area } from "./scenery";

/** Draws a cloud below `ridge`, which runs left to right, fading out toward its base. */
export function drawCloud(random: Random, ridge: string, litColor: string, baseColor: string): Layer {
  const samples = samplePath(ridge, 9);
  const base = Math.max(...samples.map(({ y }) => y));
  const fill = createGradient([
    [0.05, litColor],
    [0.55, baseColor, 0.85],
    [0.95, baseColor, 0],
  ]);
  const innerRidge = createSplinePath(samples.map(({ x, y }) => [x, base - (base - y) * random(0.4, 0.8)]));
  return [ridge, innerRidge].map((path) => drawShape(createScallopedPath(random, path, 24), fill));
}

/** Draws a cloud bank above `edge`, which runs left to right, with a pale lining under its billows. */
/** Draws an overcast from the top of the canvas down to `edge`, which runs left to right. */
export function drawCloudBank(random: Random, edge: string, color: string): Layer {
  const billows = samplePath(edge, 46).map(({ x, y }) =>
    createEllipsePath(x, y + random(-8, 10), random(16, 54), random(5, 15)),
  );
  const outline = `${edge}V-20H-50Z${billows.join("")}`;
  return [
    drawBlurred(5, drawGroup({ y: 5, opacity: 0.55 }, drawShape(outline, mixInks(color, INK.mist, 0.5)))),
    drawShape(
      outline,
      createGradient([
        [0.2, mixInks(color, INK.night, 0.45)],
        [1, color],
      ]),
    ),
  ];
}

/** Scatters streaks of rain that start in `area`; `slant` is the x distance per unit of fall. */
export function drawRain(
  random: Random,
  area: Required<Area>,
  count: number,
  slant: number,
  color: string,
): Layer {
  return drawRepeated(count, () => {
    const length = random(70, 170);
    const start = `M${random(area.left, area.right)} ${random(area.top, area.bottom)}`;
    return drawStroke(`${start}l${length * slant} ${length}`, [0, 0.9, 0], color);
  });
}

/** Draws an ellipse that fades from `opacity` at its center to nothing: mist, a halo or a soft shadow. */
export function drawHaze(
  [x, y]: Point,
  radiusX: number,
  radiusY: number,
  color: string,
  opacity: number,
): Layer {
  return drawShape(
    createEllipsePath(x, y, radiusX, radiusY),
    createRadialGradient([
      [0, color, opacity],
      [0.45, color, opacity * 0.65],
      [1, color, 0],
    ]),
  );
}
