/** All moon geometry is on a disc of radius 1 around the origin, with y pointing down. */
export const MOON_VIEW_BOX = "-1 -1 2 2";

export interface Mare {
  x: number;
  y: number;
  radiusX: number;
  radiusY: number;
}

/** The near side's main maria as ellipses, with lunar north up. */
export const MARIA: readonly Mare[] = [
  { x: -0.26, y: -0.53, radiusX: 0.27, radiusY: 0.22 }, // Imbrium
  { x: -0.66, y: -0.26, radiusX: 0.21, radiusY: 0.32 }, // Procellarum, north
  { x: -0.55, y: 0.04, radiusX: 0.24, radiusY: 0.2 }, // Procellarum, south
  { x: -0.27, y: 0.34, radiusX: 0.19, radiusY: 0.16 }, // Nubium
  { x: -0.58, y: 0.42, radiusX: 0.1, radiusY: 0.11 }, // Humorum
  { x: 0.03, y: -0.22, radiusX: 0.11, radiusY: 0.08 }, // Vaporum
  { x: 0.26, y: -0.45, radiusX: 0.18, radiusY: 0.17 }, // Serenitatis
  { x: 0.48, y: -0.15, radiusX: 0.2, radiusY: 0.19 }, // Tranquillitatis
  { x: 0.8, y: -0.3, radiusX: 0.09, radiusY: 0.13 }, // Crisium
  { x: 0.74, y: 0.12, radiusX: 0.11, radiusY: 0.19 }, // Fecunditatis
  { x: 0.53, y: 0.24, radiusX: 0.08, radiusY: 0.12 }, // Nectaris
];

/** Draws each mare larger, with a radial fade of [offset, opacity], so that neighbors merge as on the real moon. */
export const MARE_SOFT_EDGE = {
  scale: 1.4,
  stops: [
    [0.35, 0.95],
    [0.68, 0.6],
    [1, 0],
  ],
} as const;

/**
 * Returns the SVG path of the unlit part of the disc as seen from Japan: a waxing moon is lit on the right.
 * The terminator is a half ellipse whose horizontal radius is |cos(`phaseAngleDeg`)|.
 */
export function createMoonShadowPath(phaseAngleDeg: number): string {
  "worklet";
  const phaseAngleRad = (phaseAngleDeg * Math.PI) / 180;
  const isWaxing = Math.sin(phaseAngleRad) >= 0;
  const isCrescent = Math.cos(phaseAngleRad) > 0;
  // A zero radius is not drawn as a straight line by every SVG renderer.
  const terminatorRadius = Math.max(Math.abs(Math.cos(phaseAngleRad)), 0.001).toFixed(3);
  const limbSweep = isWaxing ? 0 : 1;
  const terminatorSweep = isCrescent ? limbSweep : 1 - limbSweep;
  return `M0 -1A1 1 0 0 ${limbSweep} 0 1A${terminatorRadius} 1 0 0 ${terminatorSweep} 0 -1Z`;
}

const TICK_COUNT = 30;

function createTickPath(index: number): string {
  const angleRad = (index / TICK_COUNT) * 2 * Math.PI;
  const isNewOrFull = index % (TICK_COUNT / 2) === 0;
  const [start, end] = [1.12, isNewOrFull ? 1.23 : 1.18].map(
    (radius) => `${(radius * Math.sin(angleRad)).toFixed(3)} ${(-radius * Math.cos(angleRad)).toFixed(3)}`,
  );
  return `M${start}L${end}`;
}

/** The ring of days around the sheet's moon. Its marker stands at the phase angle, clockwise from the top. */
export const DIAL = {
  viewBox: "-1.24 -1.24 2.48 2.48",
  tickPath: Array.from({ length: TICK_COUNT }, (_, index) => createTickPath(index)).join(""),
  lineWidth: 0.018,
  markerDistance: 1.15,
  markerRadius: 0.06,
} as const;
