import {
  createEllipsePath,
  createGradient,
  createRadialGradient,
  createRandom,
  createRectanglePath,
  drawCircle,
  drawClipped,
  drawGroup,
  drawLine,
  drawRepeated,
  drawShape,
  drawStroke,
  INK,
  mixInks,
  type Fill,
  type Layer,
} from "../toolkit";

/** The visible square of an icon, in drawing units. */
export const ICON_SIZE = 1024;
export const CENTER = ICON_SIZE / 2;
/** How far the motifs extend past each side, for the hidden margin of an Android adaptive layer. */
export const BLEED = ICON_SIZE / 4;
const FULL_SIZE = ICON_SIZE + 2 * BLEED;
export const FULL_CANVAS_PATH = createRectanglePath(-BLEED, -BLEED, FULL_SIZE, FULL_SIZE);

/** The app's theme colors, which differ slightly from the inks of the prints. */
export const THEME = { moon: "#F3DF9F", paper: "#FFFDF8", seal: "#B93A26", tide: "#2B5C85" };

export function drawSky(): Layer {
  return drawShape(
    FULL_CANVAS_PATH,
    createGradient([
      [0.25, INK.night],
      [0.45, INK.indigo],
      [0.68, INK.blue],
    ]),
  );
}

/** Draws the lit part of a waxing moon, tilted as it is in the evening sky. */
export function drawCrescent(x: number, y: number, radius: number, fill: Fill): Layer {
  // The horns reach past the diameter, as in a family crest, so that the shape still reads as round when small.
  const path = "M-47 -88.3A100 100 0 1 1 -47 88.3A88.5 88.5 0 1 0 -47 -88.3Z";
  return drawGroup({ x, y, rotationDeg: 38, scale: radius / 100 }, drawShape(path, fill));
}

/** Draws the crescent with a halo and earthshine. */
export function drawMoon(x: number, y: number, radius: number): Layer {
  const halo = createRadialGradient([
    [0.55, INK.paleBlue, 0.14],
    [1, INK.paleBlue, 0],
  ]);
  const earthshine = createGradient(
    [
      [0, INK.indigo, 0.25],
      [0.7, INK.indigo],
    ],
    38,
  );
  return [
    drawCircle(x, y, radius * 1.5, halo),
    drawCircle(x, y, radius - 1, earthshine),
    drawCrescent(
      x,
      y,
      radius,
      createGradient(
        [
          [0, mixInks(THEME.moon, INK.ochre, 0.3)],
          [0.6, THEME.moon],
          [1, INK.moon],
        ],
        0,
      ),
    ),
  ];
}

/** Draws one scale of the seigaiha wave pattern. */
export function drawWaveScale(x: number, y: number, radius: number, fill: Fill, lineColor: string): Layer {
  const createArcPath = (arcRadius: number): string =>
    `M${x - arcRadius} ${y}a${arcRadius} ${arcRadius} 0 0 1 ${2 * arcRadius} 0`;
  return [
    drawCircle(x, y, radius, fill),
    drawLine(createEllipsePath(x, y, radius), radius * 0.085, lineColor),
    [0.76, 0.53, 0.3].map((ratio) =>
      drawStroke(
        createArcPath(radius * ratio),
        [0, radius * 0.05, radius * 0.075, radius * 0.05, 0],
        lineColor,
      ),
    ),
  ];
}

/** Draws rows of waves from `top` to the bottom of the canvas, darker toward the viewer. */
export function drawSea(top: number): Layer {
  const radius = 205;
  return drawRepeated(7, (rowIndex) => {
    const color = mixInks(INK.blue, INK.indigo, Math.min(rowIndex / 3, 1));
    const fill = createGradient([
      [0, color],
      [0.45, mixInks(color, INK.night, 0.55)],
    ]);
    return drawRepeated(6, (columnIndex) => {
      const x = CENTER + (2 * columnIndex - 5 + (rowIndex % 2)) * radius;
      return drawWaveScale(x, top + radius + rowIndex * radius * 0.5, radius, fill, THEME.paper);
    });
  });
}

/** Returns the outline of what a torn sheet leaves under the binding, `depth` units from the top on average. */
function createStubPath(depth: number, seed: number): string {
  const random = createRandom(seed);
  let edge = "";
  for (let x = -BLEED; x < ICON_SIZE + BLEED + 30; x += random(10, 30)) {
    const y = depth - 0.05 * (x - CENTER) + 9 * Math.sin(x / 57 + seed) + random(-5, 5);
    edge += `L${x.toFixed(1)} ${y.toFixed(1)}`;
  }
  return `M${-BLEED} 0${edge}V0Z`;
}

/** Draws the binding of the calendar pad, with its rivets and the stubs of torn sheets. */
export function drawBinding(): Layer {
  const bottom = 172;
  const stubPath = createStubPath(232, 4);
  const shadow = createGradient([
    [0, INK.bark, 0.3],
    [1, INK.bark, 0],
  ]);
  const red = createGradient([
    [0.6, mixInks(THEME.seal, INK.orange, 0.15)],
    [1, THEME.seal],
  ]);
  const brass = createGradient(
    [
      [0, INK.moon],
      [1, INK.ochre],
    ],
    60,
  );
  return [
    drawShape(createStubPath(248, 9), mixInks(INK.sand, INK.mist, 0.5)),
    drawShape(stubPath, THEME.paper),
    drawClipped(stubPath, drawShape(createRectanglePath(-BLEED, bottom, FULL_SIZE, 26), shadow)),
    drawShape(createRectanglePath(-BLEED, -BLEED, FULL_SIZE, BLEED + bottom), red),
    [-180, 180].map((offset) => [
      drawCircle(CENTER + offset, 111, 27, mixInks(THEME.seal, INK.bark, 0.45)),
      drawCircle(CENTER + offset, 106, 26, brass),
    ]),
  ];
}

/** Draws a band that reads DEV, inside the Android safe zone. */
export function drawDevelopmentBand(): Layer {
  const letters = "M-150 -45V45H-122A45 45 0 0 0 -122 -45ZM30 -45H-32V45H30M-32 0H20M72 -45L112 45L152 -45";
  return drawGroup(
    { x: CENTER, y: 842 },
    drawShape(createRectanglePath(-FULL_SIZE / 2, -88, FULL_SIZE, 176), INK.yellow),
    drawLine(letters, 24, INK.night),
  );
}
