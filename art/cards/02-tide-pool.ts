import {
  createGradient,
  createRadialGradient,
  createSplinePath,
  drawBand,
  drawBlurred,
  drawCircle,
  drawClipped,
  drawGroup,
  drawLine,
  drawRepeated,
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
import { createContour, drawCells, drawRock, drawSmallFish, offsetPoint } from "./motifs";

const POOL = createContour(
  "170 62, 250 44, 330 80, 352 160, 384 240, 368 340, 378 430, 320 510, 230 556, 130 540, 50 490, 24 400, 46 310, 40 230, 92 170, 116 100",
);
const CANVAS = { left: -20, right: 420, top: -20, bottom: 620 };

function drawBarnacle(x: number, y: number, radius: number): Layer {
  return drawGroup(
    { x, y, scale: radius / 10 },
    drawShape(
      createContour("-10 2; -7 -7; 1 -10; 9 -6; 10 3; 4 9; -5 9"),
      createGradient(
        [
          [0, INK.mist],
          [1, INK.gray],
        ],
        50,
      ),
      1,
    ),
    drawRepeated(8, (index) =>
      drawGroup({ rotationDeg: index * 45 + x }, drawStroke("M3 0H9", [1.2, 0], INK.slate)),
    ),
    drawShape("M-5 -1L-1 -5L4 -2L0 3Z", INK.bark),
  );
}

function drawPool(random: Random): Layer {
  const pebbles = drawRepeated(90, () =>
    drawGroup(
      { x: random(30, 380), y: random(60, 550), rotationDeg: random(0, 180), scale: random(0.3, 1.1) },
      drawShape(
        createContour("-11 0, -5 -7, 8 -6, 11 3, 0 7"),
        mixInks(INK.teal, random() < 0.5 ? INK.sand : INK.indigo, random(0.2, 0.6)),
      ),
    ),
  );
  return [
    drawShape(
      POOL,
      createGradient(
        [
          [0, mixInks(INK.aqua, INK.white, 0.35)],
          [0.45, INK.aqua],
          [1, INK.teal],
        ],
        70,
      ),
    ),
    drawClipped(
      POOL,
      pebbles,
      drawGroup(
        { opacity: 0.3 },
        drawCells(random, CANVAS, 64, (path) => drawLine(path, 1.3, INK.white)),
      ),
      drawBlurred(9, drawLine(POOL, 44, mixInks(INK.teal, INK.indigo, 0.5))),
    ),
  ];
}

function drawRimRocks(random: Random): Layer {
  const outlines = [
    "-20 -20; 250 -20; 236 46; 176 76; 128 108; 104 172; 50 226; -20 240",
    "220 -20; 420 -20; 420 230; 376 220; 342 160; 320 92; 244 56",
    "-20 210; 48 220; 58 300; 34 390; -20 420",
    "420 200; 378 236; 360 340; 368 430; 420 460",
    "420 400; 366 424; 312 500; 226 546; 210 620; 420 620",
    "-20 380; 36 392; 62 478; 134 526; 240 552; 250 620; -20 620",
  ];
  return [
    outlines.map((outline) =>
      drawRock(
        random,
        createContour(outline),
        mixInks(INK.gray, INK.rust, 0.35),
        mixInks(INK.slate, INK.bark, 0.55),
      ),
    ),
    [
      [60, 96],
      [350, 540],
      [50, 550],
      [366, 60],
    ].map(([x, y]) =>
      drawRepeated(13, () => drawBarnacle(x + random(-36, 36), y + random(-34, 34), random(4, 10))),
    ),
  ];
}

function drawSeaweed(random: Random, transform: Transform, color: string): Layer {
  return drawGroup(
    transform,
    drawRepeated(13, (index) => {
      const blade = `M0 0q18 ${random(-12, 12)} 34 0t${random(18, 44)} ${random(-10, 10)}`;
      return drawGroup(
        { rotationDeg: index * 9 - 54 },
        drawStroke(blade, [2, 8, 11, 7, 0], mixInks(color, INK.moon, random(0, 0.35)), 0.5),
        drawStroke(blade, [1, 0], INK.pine),
      );
    }),
  );
}

function drawStarfish(random: Random, transform: Transform, color: string): Layer {
  const center = { x: 0, y: 0 };
  const angles = [0, 72, 144, 216, 288];
  const bends = [9, -7, 12, 4, -10];
  const outline = createSplinePath(
    angles.flatMap((angle, index) => [
      offsetPoint(center, angle - 36, 30),
      offsetPoint(center, angle - 13, 58),
      offsetPoint(center, angle + bends[index] - 2.5, 98),
      offsetPoint(center, angle + bends[index] + 2.5, 98),
      offsetPoint(center, angle + 14, 58),
    ]),
    true,
  );
  return drawGroup(
    transform,
    drawGroup({ x: 5, y: 8, opacity: 0.45 }, drawShape(outline, INK.indigo)),
    drawShape(
      outline,
      createRadialGradient([
        [0.1, color],
        [1, mixInks(color, INK.yellow, 0.55)],
      ]),
      1.3,
      INK.bark,
    ),
    drawClipped(
      outline,
      drawSpecks(random, { left: -100, right: 100, top: -100, bottom: 100 }, 900, 1.4, INK.peach),
    ),
    angles.map((angle, index) =>
      samplePath(
        createSplinePath([
          offsetPoint(center, angle, 9),
          offsetPoint(center, angle + 1, 56),
          offsetPoint(center, angle + bends[index], 94),
        ]),
        11,
      ).map(({ x, y, progress }) => drawCircle(x, y, 3.1 - progress * 1.7, INK.moon, 0.4)),
    ),
  );
}

function drawAnemone(random: Random, transform: Transform): Layer {
  const rings = [1, 0.74].map((scale) =>
    drawRepeated(32, (index) =>
      drawGroup(
        { rotationDeg: index * 11.25 + random(-4, 4), scale },
        drawStroke(
          `M16 0Q34 ${random(-8, 8)} ${random(44, 54)} ${random(-4, 12)}`,
          [5, 5.5, 1.5],
          createGradient(
            [
              [0.1, INK.leaf],
              [0.55, INK.moon],
              [1, INK.rose],
            ],
            0,
          ),
          0.45,
        ),
      ),
    ),
  );
  return drawGroup(
    transform,
    drawCircle(0, 0, 36, INK.pine),
    rings,
    drawCircle(
      0,
      0,
      15,
      createRadialGradient([
        [0, INK.paleGreen],
        [1, INK.green],
      ]),
      0.5,
    ),
    drawStroke("M-5 0H5", [0, 3, 0], INK.crimson),
  );
}

function drawUrchin(random: Random, x: number, y: number): Layer {
  const spines = drawRepeated(170, (index) =>
    drawGroup(
      { x, y, rotationDeg: random(0, 360) },
      drawStroke(
        `M${random(2, 14)} 0h${40 - index / 6}`,
        [2.8, 0],
        mixInks(INK.night, INK.violet, index / 170),
      ),
    ),
  );
  return [drawCircle(x, y, 22, INK.night), spines];
}

export const picture: Picture = {
  description: "岩に囲まれた潮だまりを上からのぞくと、赤いヒトデやイソギンチャク、ウニ、小魚が見えます。",
  draw: (random) => [
    drawBand(0, 600, [
      [0, INK.bark],
      [1, INK.bark],
    ]),
    drawPool(random),
    drawSeaweed(random, { x: 106, y: 130, rotationDeg: 0 }, INK.green),
    drawSeaweed(random, { x: 190, y: 552, rotationDeg: -100 }, INK.crimson),
    drawSeaweed(random, { x: 372, y: 330, rotationDeg: 170 }, INK.green),
    drawSeaweed(random, { x: 34, y: 350 }, INK.leaf),
    drawRimRocks(random),
    drawUrchin(random, 112, 268),
    drawAnemone(random, { x: 282, y: 150, scale: 1.15 }),
    drawAnemone(random, { x: 322, y: 250, scale: 0.72 }),
    drawAnemone(random, { x: 92, y: 440, scale: 0.7 }),
    drawStarfish(random, { x: 226, y: 396, scale: 1.22, rotationDeg: -28 }, INK.vermilion),
    [
      [190, 178],
      [172, 222],
      [218, 222],
      [236, 262],
    ].map(([x, y], index) => drawSmallFish({ x, y, scale: 1.3, rotationDeg: -70 - index * 14 }, INK.indigo)),
  ],
};
