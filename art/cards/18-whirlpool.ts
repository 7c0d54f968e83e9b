import {
  createBokashi,
  createContour,
  createCurve,
  createEllipsePath,
  createRadialGradient,
  createSplinePath,
  drawBand,
  drawCircle,
  drawFoam,
  drawGroup,
  drawHatching,
  drawPinePad,
  drawRepeated,
  drawRipples,
  drawRock,
  drawSailboat,
  drawShape,
  drawStroke,
  INK,
  mixInks,
  offsetPoint,
  parsePoints,
  samplePath,
  type Layer,
  type Picture,
  type Point,
  type Random,
  type Transform,
} from "../toolkit";

const ORIGIN = { x: 0, y: 0 };
const OUTER_RADIUS = 340;

/** Returns part of a logarithmic spiral, foreshortened and sinking toward its center; `start` and `end` run from 0 at the rim to 1. */
function createSpiral(phaseDeg: number, start: number, end: number): string {
  return createSplinePath(
    Array.from({ length: 24 }, (_, index): Point => {
      const progress = start + ((end - start) * index) / 23;
      const [x, y] = offsetPoint(ORIGIN, phaseDeg + progress * 640, OUTER_RADIUS * Math.exp(-progress * 3.2));
      return [x, y * 0.68 + progress ** 2 * 34];
    }),
  );
}

function drawFoamArm(random: Random, phaseDeg: number): Layer {
  const curls = samplePath(createSpiral(phaseDeg, 0.03, 0.6), 66).map(({ x, y, angleDeg, progress }) =>
    drawGroup(
      { x, y, rotationDeg: angleDeg + random(-15, 15), scale: (1.55 - progress * 1.1) * random(0.5, 1.2) },
      drawStroke("M-22 1C0 0 12 -4 12 -12C12 -18 4 -18 4 -13", [0, 7, 4.5, 2.4, 0], INK.white),
      drawCircle(random(-8, 8), random(-28, -18), random(0.6, 2), INK.white),
    ),
  );
  return [
    drawStroke(createSpiral(phaseDeg - 7, 0, 0.5), [0, 16, 14, 12, 9], mixInks(INK.paleBlue, INK.blue, 0.3)),
    drawStroke(createSpiral(phaseDeg - 7, 0.49, 0.95), [9, 4, 0], mixInks(INK.paleBlue, INK.blue, 0.3)),
    drawStroke(createSpiral(phaseDeg, 0, 0.5), [0, 10, 10, 9, 7], INK.white),
    drawStroke(createSpiral(phaseDeg, 0.49, 1), [7, 3, 0], INK.white),
    curls,
  ];
}

function drawVortex(random: Random, transform: Transform): Layer {
  const drawCurrents = (count: number, width: number, color: string): Layer =>
    drawRepeated(count, () => {
      const start = random(0.04, 0.62);
      return drawStroke(
        createSpiral(random(0, 360), start, start + 0.36),
        [0, width * (1.1 - start), width * (0.8 - start), 0],
        color,
      );
    });
  return drawGroup(
    transform,
    drawShape(
      createEllipsePath(0, 16, 300, 210),
      createRadialGradient([
        [0.08, INK.night],
        [0.45, INK.indigo],
        [1, INK.blue, 0],
      ]),
    ),
    drawCurrents(26, 14, mixInks(INK.blue, INK.teal, 0.5)),
    drawCurrents(110, 1.7, INK.paleBlue),
    [20, 140, 260].map((phaseDeg) => drawFoamArm(random, phaseDeg)),
  );
}

function drawStrait(random: Random): Layer {
  return [
    drawBand(0, 110, [
      [0, INK.vermilion],
      [0.3, INK.peach],
      [0.8, INK.moon],
    ]),
    drawShape(
      createContour("90 106; 160 74, 220 80, 290 48, 350 62, 410 56; 410 106"),
      createBokashi(mixInks(INK.blue, INK.lavender, 0.5), INK.mist),
    ),
    drawBand(104, 600, [
      [0, INK.paleBlue],
      [0.12, mixInks(INK.blue, INK.aqua, 0.35)],
      [0.6, INK.blue],
      [1, INK.indigo],
    ]),
    drawRipples(random, { top: 110, bottom: 190, right: 400 }, 40, INK.white),
    drawHatching("M-20 430Q20 600 260 610", "M-60 560Q-20 620 60 640", 8, [0, 1.6, 0], INK.paleBlue),
    parsePoints("250 116, 300 111").map(([x, y]) => drawSailboat({ x, y: y + 2, scale: 0.4 })),
  ];
}

function drawIslet(random: Random): Layer {
  return [
    drawRock(
      random,
      createContour("-20 84; 20 76, 62 92; 78 124; 104 134; 124 172; -20 190"),
      mixInks(INK.ochre, INK.gray, 0.45),
      INK.bark,
    ),
    ["20 82, 26 62, 18 42", "50 92, 66 70, 88 62"].map((trunk) =>
      drawStroke(createCurve(trunk), [6, 2], INK.bark),
    ),
    parsePoints("18 42, 40 62, 88 62, -2 64").map(([x, y]) =>
      drawPinePad(random, [x, y], 38, INK.pine, INK.leaf),
    ),
    drawFoam(random, createCurve("-20 190, 40 184, 100 176, 150 168"), 13),
  ];
}

export const picture: Picture = {
  description: "松の生えた岩のそばの海峡で、青い潮が白い泡を巻きこんで大きな渦をつくっています。",
  draw: (random) => [
    drawStrait(random),
    drawVortex(random, { x: 222, y: 404, rotationDeg: -6 }),
    drawIslet(random),
  ],
};
