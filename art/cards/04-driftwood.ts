import {
  createEllipsePath,
  createGradient,
  createRadialGradient,
  createSplinePath,
  createStrokeOutline,
  drawBand,
  drawCircle,
  drawClipped,
  drawGroup,
  drawLine,
  drawRepeated,
  drawRipples,
  drawShape,
  drawSpecks,
  drawStroke,
  INK,
  mixInks,
  samplePath,
  type Layer,
  type Picture,
  type Random,
  type Transform,
} from "../toolkit";
import { createContour, createCurve, drawFoam, drawHatching, drawStreaks, offsetPoint } from "./motifs";

interface Limb {
  spine: string;
  widths: number[];
}

/** Back-to-front order; the last limb is the trunk. */
const LIMBS: Limb[] = [
  { spine: "226 376, 270 350, 306 296, 348 270, 372 226", widths: [34, 24, 16, 10, 3] },
  { spine: "306 298, 298 262, 312 226", widths: [12, 8, 2] },
  { spine: "190 240, 150 212, 138 168, 108 140", widths: [18, 13, 9, 2] },
  { spine: "150 430, 112 376, 70 352, 52 312", widths: [34, 20, 13, 6] },
  { spine: "160 450, 240 462, 300 490, 366 486", widths: [40, 26, 15, 4] },
  {
    spine: "-40 540, 60 496, 150 440, 210 380, 212 310, 192 244, 206 180, 236 156, 276 152",
    widths: [104, 86, 66, 42, 26, 15, 7],
  },
];
const WOOD_COLOR = mixInks(INK.paper, INK.gray, 0.16);

function drawDawnBeach(random: Random): Layer {
  const shoreline = createCurve("-10 350, 70 346, 150 362, 260 372, 330 398, 410 408");
  return [
    drawBand(0, 270, [
      [0, mixInks(INK.violet, INK.blue, 0.5)],
      [0.45, INK.lavender],
      [0.8, INK.pink],
      [1, INK.moon],
    ]),
    drawStreaks(random, { top: 60, bottom: 220 }, 12, 190, mixInks(INK.pink, INK.lavender, 0.25)),
    drawShape(
      createContour("-10 270; -10 232; 30 226, 70 246, 104 250, 150 270"),
      mixInks(INK.lavender, INK.slate, 0.45),
    ),
    drawBand(268, 420, [
      [0, INK.indigo],
      [0.3, INK.blue],
      [0.8, INK.aqua],
    ]),
    drawRipples(random, { top: 274, bottom: 380, right: 400 }, 44, INK.pink),
    drawShape(
      `${shoreline}V610H-10Z`,
      createGradient([
        [0, mixInks(INK.brown, INK.lavender, 0.5)],
        [0.4, mixInks(INK.sand, INK.rust, 0.3)],
        [1, mixInks(INK.sand, INK.rust, 0.5)],
      ]),
    ),
    drawFoam(random, shoreline, 10),
    drawHatching(
      createCurve("-10 400, 90 404, 200 424, 300 430, 410 452"),
      createCurve("-10 600, 90 586, 200 610, 300 590, 410 620"),
      13,
      [0, 1.4, 0, 1.6, 0, 1],
      INK.sand,
    ),
    drawSpecks(random, { top: 420, bottom: 600, right: 400 }, 380, 1, INK.brown),
    drawGroup(
      { opacity: 0.4 },
      drawStroke(
        createCurve("-20 590, 100 528, 200 492, 300 506, 372 494"),
        [50, 56, 24, 2],
        mixInks(INK.violet, INK.bark, 0.5),
      ),
    ),
  ];
}

function drawGrain(random: Random, { spine, widths }: Limb): Layer {
  const samples = samplePath(createCurve(spine), 24);
  const createFiber = (offset: number, start: number, length: number): string =>
    createSplinePath(
      samples.slice(start, start + length).map((sample) => {
        const width = widths[0] + (widths[widths.length - 1] - widths[0]) * sample.progress;
        return offsetPoint(
          sample,
          sample.angleDeg + 90,
          width * (offset + Math.sin(sample.index * 0.7 + offset * 5) * 0.07),
        );
      }),
    );
  return [
    drawStroke(
      createFiber(0.4, 0, 24),
      widths.map((width) => width * 0.5),
      mixInks(INK.gray, INK.brown, 0.3),
    ),
    drawRepeated(widths[0], (index) =>
      drawStroke(
        createFiber(random(-0.5, 0.5), Math.floor(random(0, 17)), 9),
        [0, index % 9 ? 0.8 : 2.6, 0],
        index % 3 ? mixInks(INK.gray, INK.brown, 0.5) : INK.bark,
      ),
    ),
  ];
}

function drawDriftwood(random: Random): Layer {
  const outlines = LIMBS.map(({ spine, widths }) => createStrokeOutline(createCurve(spine), widths));
  return [
    outlines.map((outline) => drawLine(outline, 2.8, INK.bark)),
    LIMBS.map((limb, index) => [
      drawShape(outlines[index], WOOD_COLOR),
      drawClipped(outlines[index], drawGrain(random, limb)),
    ]),
    [
      { x: 128, y: 448, rotationDeg: -35 },
      { x: 208, y: 330, rotationDeg: 88, scale: 0.55 },
    ].map((transform) =>
      drawGroup(
        transform,
        [1, 0.72].map((ratio) =>
          drawShape(createEllipsePath(0, 0, 26 * ratio, 13 * ratio), WOOD_COLOR, 1, INK.brown),
        ),
        drawShape(createEllipsePath(0, 0, 12, 6), INK.bark),
      ),
    ),
  ];
}

function drawPlover(transform: Transform): Layer {
  const body = createContour(
    "-30 -24; -10 -32, 6 -37, 12 -46, 22 -46, 26 -38, 22 -28, 14 -16, -2 -13, -18 -19, -30 -24",
  );
  return drawGroup(
    transform,
    drawLine("M0 -14L-2 -7L0 0h5M6 -14L6 -7L8 -1h5", 1.1),
    drawShape(body, INK.white, 0.8),
    drawShape(
      createContour("-32 -24; -10 -33, 6 -35, 9 -27, -4 -21, -32 -24"),
      mixInks(INK.brown, INK.sand, 0.35),
      0.6,
    ),
    drawHatching("M2 -32L-22 -27", "M4 -25L-22 -24", 3, [0, 0.8, 0], INK.bark),
    drawStroke("M10 -42Q16 -50 23 -45", [2, 5, 1], INK.rust),
    drawStroke("M13 -39L24 -41L34 -38", [2, 2.6, 0]),
    drawStroke("M9 -35Q15 -30 21 -31", [3, 2.4, 0]),
  );
}

function drawMorningGlory(transform: Transform): Layer {
  return drawGroup(
    transform,
    [
      [-24, 10],
      [22, 14],
      [-2, 24],
    ].map(([x, y]) =>
      drawGroup(
        { x, y, rotationDeg: x * 3 },
        drawShape("M0 -6C-18 -18 -20 10 0 11C20 10 18 -18 0 -6Z", INK.green, 0.8),
        drawLine("M0 -6V8M0 -4L-9 3M0 -4L9 3", 0.6, INK.paleGreen),
      ),
    ),
    drawShape(
      createContour("0 -16, 10 -12, 16 -5, 14 6, 9 13, -1 14, -10 12, -16 3, -14 -6, -9 -13"),
      createRadialGradient([
        [0.2, INK.pink],
        [1, INK.rose],
      ]),
      0.7,
    ),
    drawRepeated(5, (index) =>
      drawGroup({ rotationDeg: index * 72 }, drawStroke("M0 0V-14", [4, 0], INK.white)),
    ),
    drawCircle(0, 0, 2.2, INK.yellow),
  );
}

export const picture: Picture = {
  description: "夜明けの砂浜に白くさらされた流木が横たわり、枝先に千鳥がとまっています。",
  draw: (random) => [
    drawDawnBeach(random),
    drawDriftwood(random),
    drawPlover({ x: 246, y: 147, scale: 1.15 }),
    drawMorningGlory({ x: 352, y: 548 }),
    drawMorningGlory({ x: 290, y: 572, scale: 0.85, rotationDeg: 30 }),
  ],
};
