import {
  createBokashi,
  createContour,
  createCurve,
  createGradient,
  createRadialGradient,
  createSplinePath,
  drawBand,
  drawBlurred,
  drawCells,
  drawCircle,
  drawClipped,
  drawFoam,
  drawGroup,
  drawLine,
  drawRepeated,
  drawRipples,
  drawRock,
  drawShape,
  drawSmallFish,
  drawSpecks,
  drawStroke,
  drawSwell,
  INK,
  mixInks,
  offsetPoint,
  parsePoints,
  samplePath,
  type Layer,
  type Picture,
  type Random,
  type Transform,
} from "../toolkit";

const POOL = createContour(
  "90 200, 200 176, 320 150, 440 170, 450 400, 430 620, 250 630, 130 570, 50 490, 24 400, 40 290",
);
const BARNACLE_COLONIES = parsePoints("70 200, 46 540, 110 574");
const CANVAS = { left: -20, right: 420, top: -20, bottom: 620 };

function drawBarnacle(x: number, y: number, radius: number): Layer {
  return drawGroup(
    { x, y, scale: radius / 10 },
    drawShape(
      createContour("-10 2; -7 -7; 1 -10; 9 -6; 10 3; 4 9; -5 9"),
      createBokashi(INK.mist, INK.gray, 50),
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
      { x: random(30, 400), y: random(190, 600), rotationDeg: random(0, 180), scale: random(0.3, 1.1) },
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

function drawOpenSea(random: Random): Layer {
  return [
    drawBand(0, 50, [
      [0, INK.paleBlue],
      [1, INK.moon],
    ]),
    drawBand(44, 600, [
      [0, INK.indigo],
      [0.12, INK.blue],
      [0.3, INK.indigo],
    ]),
    drawRipples(random, { top: 47, bottom: 70, right: 400 }, 14, INK.paleBlue),
    drawSwell(
      createCurve("-20 76, 80 66, 170 78, 260 64, 340 74, 420 62"),
      34,
      INK.blue,
      INK.indigo,
      INK.paleBlue,
    ),
    drawFoam(random, createCurve("120 116, 200 102, 280 112, 350 92, 430 98"), 24),
  ];
}

function drawRimRocks(random: Random): Layer {
  const outlines = [
    "280 128; 330 104, 420 110; 420 186; 350 170, 290 182",
    "140 122; 210 112, 290 126; 312 180; 240 190, 170 214; 130 190",
    "-20 70; 40 52, 96 72; 150 120; 160 190; 104 226, 60 280; -20 290",
    "-20 270; 52 276, 58 330; 38 400; -20 420",
    "-20 390; 40 400, 70 478; 140 540, 230 574; 250 620; -20 620",
  ];
  return [
    outlines.map((outline) =>
      drawRock(
        random,
        createContour(outline),
        mixInks(INK.sand, INK.rust, 0.35),
        mixInks(INK.indigo, INK.bark, 0.45),
      ),
    ),
    BARNACLE_COLONIES.map(([x, y]) =>
      drawRepeated(12, () => drawBarnacle(x + random(-30, 30), y + random(-22, 22), random(3, 5 + y / 90))),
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
  description: "波の寄せる磯で潮だまりをのぞくと、赤いヒトデやイソギンチャク、ウニ、小魚が見えます。",
  draw: (random) => [
    drawOpenSea(random),
    drawPool(random),
    drawSeaweed(random, { x: 136, y: 190, rotationDeg: 60 }, INK.green),
    drawSeaweed(random, { x: 200, y: 574, rotationDeg: -60 }, INK.crimson),
    drawSeaweed(random, { x: 404, y: 600, rotationDeg: -130, scale: 1.4 }, INK.green),
    drawSeaweed(random, { x: 34, y: 350 }, INK.leaf),
    drawRimRocks(random),
    drawUrchin(random, 116, 300),
    drawAnemone(random, { x: 352, y: 248, scale: 1.15, scaleY: 0.82 }),
    drawAnemone(random, { x: 386, y: 336, scale: 0.66, scaleY: 0.85 }),
    drawAnemone(random, { x: 96, y: 446, scale: 0.7, scaleY: 0.85 }),
    drawStarfish(random, { x: 256, y: 426, scale: 1.22, rotationDeg: -28 }, INK.vermilion),
    parsePoints("236 222, 204 252, 252 256, 212 288").map(([x, y], index) =>
      drawSmallFish({ x, y, scale: 1.3, rotationDeg: -8 - index * 7 }, INK.indigo),
    ),
  ],
};
