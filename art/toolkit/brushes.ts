import { createHash } from "node:crypto";
import { createEllipsePath, createStrokeOutline } from "./geometry";
import { INK } from "./palette";

/** SVG markup, or a nested list of it in back-to-front order. */
export type Layer = string | readonly Layer[];

export type GradientStop = readonly [offset: number, color: string, opacity?: number];

/** A flat color, or a gradient (bokashi) across the bounding box of the filled shape. */
export type Fill = string | { stops: readonly GradientStop[]; angleDeg: number | "radial" };

export interface Transform {
  x?: number;
  y?: number;
  rotationDeg?: number;
  scale?: number;
  /** Extra vertical scale, for foreshortening. */
  scaleY?: number;
  isMirrored?: boolean;
  opacity?: number;
}

export function joinLayers(layer: Layer): string {
  return typeof layer === "string" ? layer : layer.map(joinLayers).join("");
}

/** Derives an element id from its content, so that output does not depend on drawing order. */
function createElementId(content: string): string {
  return `id${createHash("sha1").update(content).digest("hex").slice(0, 12)}`;
}

/** Creates a linear gradient; `angleDeg` 90 runs top to bottom and 0 runs left to right. */
export function createGradient(stops: readonly GradientStop[], angleDeg = 90): Fill {
  return { stops, angleDeg };
}

/** Creates a gradient between two colors; `angleDeg` is as in `createGradient`. */
export function createBokashi(fromColor: string, toColor: string, angleDeg?: number): Fill {
  return createGradient(
    [
      [0, fromColor],
      [1, toColor],
    ],
    angleDeg,
  );
}

export function createRadialGradient(stops: readonly GradientStop[]): Fill {
  return { stops, angleDeg: "radial" };
}

function resolveFill(fill: Fill): { definition: string; paint: string } {
  if (typeof fill === "string") return { definition: "", paint: fill };
  const id = createElementId(JSON.stringify(fill));
  const stops = fill.stops
    .map(
      ([offset, color, opacity = 1]) =>
        `<stop offset="${offset}" stop-color="${color}" stop-opacity="${opacity}"/>`,
    )
    .join("");
  const definition =
    fill.angleDeg === "radial"
      ? `<radialGradient id="${id}">${stops}</radialGradient>`
      : `<linearGradient id="${id}" gradientTransform="rotate(${fill.angleDeg} .5 .5)">${stops}</linearGradient>`;
  return { definition, paint: `url(#${id})` };
}

/** Fills `path`, with a key line around it when `outlineWidth` is above 0. */
export function drawShape(
  path: string,
  fill: Fill,
  outlineWidth = 0,
  outlineColor: string = INK.black,
): string {
  const { definition, paint } = resolveFill(fill);
  const outline = `stroke="${outlineColor}" stroke-width="${outlineWidth}" stroke-linejoin="round" stroke-linecap="round"`;
  return `${definition}<path d="${path}" fill="${paint}" ${outline}/>`;
}

/** Draws a line of constant width. */
export function drawLine(path: string, width: number, color: string = INK.black): string {
  return drawShape(path, "none", width, color);
}

/** Draws a tapered stroke along one subpath, with a width interpolated across `widths`. */
export function drawStroke(
  path: string,
  widths: readonly number[],
  fill: Fill = INK.black,
  outlineWidth = 0,
): string {
  return drawShape(createStrokeOutline(path, widths), fill, outlineWidth);
}

export function drawCircle(x: number, y: number, radius: number, fill: Fill, outlineWidth = 0): string {
  return drawShape(createEllipsePath(x, y, radius), fill, outlineWidth);
}

export function drawGroup(transform: Transform, ...layers: Layer[]): string {
  const { x = 0, y = 0, rotationDeg = 0, scale = 1, scaleY = 1, isMirrored = false, opacity = 1 } = transform;
  const matrix = `translate(${x} ${y}) rotate(${rotationDeg}) scale(${isMirrored ? -scale : scale} ${scale * scaleY})`;
  return `<g transform="${matrix}" opacity="${opacity}">${joinLayers(layers)}</g>`;
}

/** Draws `layers` only inside `path`. */
export function drawClipped(path: string, ...layers: Layer[]): string {
  const id = createElementId(path);
  return `<clipPath id="${id}"><path d="${path}"/></clipPath><g clip-path="url(#${id})">${joinLayers(layers)}</g>`;
}

/** Softens the edges of `layers`, as ink wiped on the block. */
export function drawBlurred(radius: number, ...layers: Layer[]): string {
  const id = createElementId(`blur${radius}`);
  const filter = `<filter id="${id}" x="-.5" y="-1" width="2" height="3"><feGaussianBlur stdDeviation="${radius}"/></filter>`;
  return `${filter}<g filter="url(#${id})">${joinLayers(layers)}</g>`;
}

export function drawRepeated(count: number, draw: (index: number) => Layer): string {
  return joinLayers(Array.from({ length: count }, (_, index) => draw(index)));
}
