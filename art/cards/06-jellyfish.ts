import {
  createContour,
  createCurve,
  createEllipsePath,
  createGradient,
  createRadialGradient,
  createSplinePath,
  drawBand,
  drawCircle,
  drawClipped,
  drawGroup,
  drawLine,
  drawRepeated,
  drawShape,
  drawSpecks,
  drawStreaks,
  drawStroke,
  INK,
  mixInks,
  offsetPoint,
  samplePath,
  type Layer,
  type Picture,
  type Point,
  type Random,
  type Transform,
} from "../toolkit";

const BELL = createContour(
  "-100 0; -92 -38, -56 -74, 0 -86, 56 -74, 92 -38, 100 0; 60 17, 0 23, -60 17, -100 0",
);
const BELL_RIM = createCurve("-100 0, -60 17, 0 23, 60 17, 100 0");

function createTrail(random: Random, startX: number, length: number, sway: number): string {
  const phase = random(0, 2.2);
  return createSplinePath(
    Array.from({ length: 8 }, (_, index): Point => {
      const progress = index / 7;
      return [
        startX * (1 - 0.3 * Math.sin(progress * 3)) +
          Math.sin(phase + progress * 7) * sway * progress +
          90 * progress ** 2,
        8 + progress * length,
      ];
    }),
  );
}

function drawOralArm(random: Random, startX: number, length: number, color: string): Layer {
  const spine = createTrail(random, startX, length, 42);
  const samples = samplePath(spine, 90);
  const createFrill = (side: number): Point[] =>
    samples.map((sample) =>
      offsetPoint(
        sample,
        sample.angleDeg + side * 90,
        (1.05 - sample.progress) * (11 + Math.sin(sample.index * 0.9 + side) * 4 + random(-4, 4)),
      ),
    );
  return [
    drawShape(
      createSplinePath([...createFrill(1), ...createFrill(-1).reverse()], true),
      createGradient([
        [0, color, 0.9],
        [1, INK.lavender, 0.6],
      ]),
      0.8,
      INK.white,
    ),
    drawLine(
      createSplinePath(
        samples.map((sample) =>
          offsetPoint(
            sample,
            sample.angleDeg + 90,
            Math.sin(sample.index * 0.7) * random(2, 9) * (1 - sample.progress),
          ),
        ),
      ),
      0.9,
      INK.rose,
    ),
  ];
}

function drawBell(): Layer {
  return [
    samplePath(BELL_RIM, 17).map(({ x, y }) =>
      drawShape(createEllipsePath(x * 0.95, y, 7, 8), INK.peach, 0.8, INK.white),
    ),
    drawShape(
      BELL,
      createGradient([
        [0, INK.white, 0.95],
        [0.45, INK.moon, 0.85],
        [1, INK.pink, 0.6],
      ]),
      1.2,
      INK.white,
    ),
    drawClipped(
      BELL,
      drawCircle(
        0,
        -10,
        60,
        createRadialGradient([
          [0, INK.rose, 0.7],
          [1, INK.rose, 0],
        ]),
      ),
      samplePath(BELL_RIM, 11).map(({ x, y }) =>
        drawStroke(
          `M${x * 0.08} -77Q${x * 0.95} ${-72 + y} ${x * 0.98} ${y}`,
          [0, 3.5, 6, 1.5],
          mixInks(INK.vermilion, INK.rust, 0.5),
        ),
      ),
      drawStroke("M-98 -2Q0 -30 98 -2", [0, 1.2, 0], INK.white),
    ),
  ];
}

function drawJellyfish(random: Random, transform: Transform): Layer {
  return drawGroup(
    transform,
    drawCircle(
      0,
      -16,
      160,
      createRadialGradient([
        [0.3, INK.lavender, 0.4],
        [1, INK.violet, 0],
      ]),
    ),
    drawRepeated(20, (index) =>
      drawStroke(
        createTrail(random, index * 10 - 95, random(280, 450), 34),
        [1.6, 1, 0.1],
        index % 2 ? INK.peach : INK.rose,
      ),
    ),
    drawStroke(
      "M0 -44V14",
      [20, 50, 80],
      createGradient([
        [0, INK.rose, 0],
        [1, INK.pink],
      ]),
    ),
    drawOralArm(random, -34, 270, INK.lavender),
    drawOralArm(random, 34, 300, INK.lavender),
    drawOralArm(random, -14, 380, INK.pink),
    drawOralArm(random, 12, 330, INK.white),
    drawBell(),
  );
}

export const picture: Picture = {
  description: "暗い海の中を、赤い縞の傘をもつくらげが、長い触手をなびかせてただよっています。",
  draw: (random) => [
    drawBand(0, 600, [
      [0, mixInks(INK.violet, INK.blue, 0.4)],
      [0.4, INK.indigo],
      [1, INK.night],
    ]),
    drawStreaks(random, { top: 0, bottom: 50 }, 22, 110, mixInks(INK.violet, INK.paleBlue, 0.4)),
    drawSpecks(random, { top: 40, bottom: 600, right: 400 }, 150, 1.4, mixInks(INK.blue, INK.aqua, 0.6)),
    drawJellyfish(random, { x: 62, y: 92, scale: 0.3, rotationDeg: -6, opacity: 0.45 }),
    drawJellyfish(random, { x: 342, y: 440, scale: 0.46, rotationDeg: 4, opacity: 0.6, isMirrored: true }),
    drawJellyfish(random, { x: 238, y: 168, scale: 1.16, rotationDeg: 24 }),
  ],
};
