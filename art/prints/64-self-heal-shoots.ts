import {
  createBokashi,
  createContour,
  createGradient,
  drawBand,
  drawCircle,
  drawClipped,
  drawGrassBlades,
  drawGroup,
  drawHaze,
  drawLine,
  drawPebbles,
  drawShape,
  drawStreaks,
  drawStroke,
  drawVeinedLeaf,
  INK,
  mixInks,
  samplePath,
  type Layer,
  type Picture,
  type Random,
  type Transform,
} from "../toolkit";

const HORIZON_Y = 190;
const LEAF = createContour("0 0; 16 -3; 30 -19, 56 -22, 82 -12, 100 0; 82 12, 56 22, 30 19, 16 3; 0 0");
const SNOW_SHADE = mixInks(INK.lavender, INK.paleBlue, 0.5);
const THAWED_GROUND = createContour(
  "60 420, 96 372, 70 350, 128 330, 140 306, 210 298, 270 304, 320 282, 400 286, 450 270, 540 280, 620 266, 630 420",
);
/** Pairs of opposite leaves from the ground up; `angleDeg` is their elevation. */
const LEAF_PAIRS = [
  { y: -4, angleDeg: -6, scale: 0.9 },
  { y: -24, angleDeg: 20, scale: 0.8 },
  { y: -48, angleDeg: 42, scale: 0.58 },
  { y: -64, angleDeg: 68, scale: 0.36 },
];

function drawSolsticeShore(random: Random): Layer {
  return [
    drawBand(0, HORIZON_Y, [
      [0, mixInks(INK.teal, INK.indigo, 0.6)],
      [0.5, mixInks(INK.aqua, INK.sand, 0.5)],
      [0.82, mixInks(INK.yellow, INK.moon, 0.6)],
      [1, INK.moon],
    ]),
    drawHaze([452, 178], 130, 80, INK.moon, 0.8),
    drawCircle(452, 180, 22, createBokashi(INK.vermilion, INK.orange)),
    drawStreaks(random, { top: 110, bottom: 160, left: 330, right: 600 }, 6, 150, INK.peach),
    drawBand(HORIZON_Y, 270, [
      [0, INK.indigo],
      [1, INK.blue],
    ]),
    drawStreaks(random, { top: 193, bottom: 250, left: 432, right: 472 }, 22, 54, INK.peach),
    drawShape(
      "M-10 200Q140 196 300 236T610 250V410H-10Z",
      createGradient([
        [0, mixInks(INK.white, INK.peach, 0.3)],
        [0.35, INK.white],
        [1, SNOW_SHADE],
      ]),
      0.6,
      INK.slate,
    ),
    drawGrassBlades(random, { top: 214, bottom: 250, left: 0, right: 200 }, 44, 40, [INK.sand, INK.ochre]),
    drawStreaks(random, { top: 260, bottom: 400, right: 300 }, 12, 120, SNOW_SHADE),
    drawShape(THAWED_GROUND, createBokashi(INK.brown, INK.black)),
    drawClipped(
      THAWED_GROUND,
      drawPebbles(random, { top: 270, bottom: 405, left: 60, right: 600 }, 220, INK.brown, INK.black),
      drawGrassBlades(random, { top: 290, bottom: 400, left: 80, right: 600 }, 170, 22, [
        INK.rust,
        INK.brown,
        INK.ochre,
      ]),
    ),
    drawStroke(THAWED_GROUND, [4, 9, 3, 10, 4, 8, 3, 7, 4, 4, 4, 4, 4], SNOW_SHADE),
    samplePath(THAWED_GROUND, 420).map(({ x, y }) =>
      drawCircle(x + random(-8, 8), y + random(-5, 9), random(0.4, 1.8), INK.white),
    ),
  ];
}

function drawDrySpike(random: Random, stem: string, scale: number): Layer {
  const { x, y, angleDeg } = samplePath(stem, 2)[1];
  const bract = "M0 4C-10 2 -11 -7 -8 -13L-4 -9L0 -17L4 -9L8 -13C11 -7 10 2 0 4Z";
  return [
    drawStroke(stem, [5 * scale, 3 * scale], INK.brown, 0.6),
    drawGroup(
      { x, y, scale, rotationDeg: angleDeg + 90 },
      [
        "M0 2C-20 -6 -30 8 -24 30",
        "M0 2C18 -6 32 4 30 22",
        "M0 70C-16 60 -30 76 -22 94",
        "M0 70C16 62 22 78 18 90",
      ].map((leaf) => drawStroke(leaf, [2, 7, 5, 0], INK.rust, 0.5)),
      [-58, -47, -35, -23, -11, 0].map((tierY) =>
        [-1, 1, 0].map((side) =>
          drawGroup(
            {
              x: side * (9 + tierY / 20),
              y: tierY - Math.abs(side) * 3,
              rotationDeg: side * 32 + random(-6, 6),
            },
            drawShape(bract, createBokashi(INK.bark, side < 0 ? INK.rust : INK.ochre), 0.6),
            drawLine("M0 3V-12M0 3L-6 -8M0 3L6 -8", 0.35, INK.bark),
          ),
        ),
      ),
      drawShape(
        "M-19 -64C-20 -76 -10 -76 -5 -80C6 -84 19 -76 19 -66Q12 -60 6 -67Q0 -60 -6 -66Q-12 -58 -19 -64Z",
        INK.white,
        0.5,
        INK.slate,
      ),
    ),
  ];
}

function drawShoot(random: Random, transform: Transform): Layer {
  const drawLeaf = (leafTransform: Transform, lightness: number): Layer =>
    drawVeinedLeaf(
      leafTransform,
      LEAF,
      createBokashi(mixInks(INK.leaf, INK.paleGreen, lightness), mixInks(INK.green, INK.leaf, lightness), 0),
      INK.moon,
    );
  return drawGroup(
    transform,
    drawStroke("M0 4V-66", [6, 3], mixInks(INK.leaf, INK.crimson, 0.3), 0.6),
    LEAF_PAIRS.map(({ y, angleDeg, scale }, index) => [
      [-1, 1].map((side) =>
        drawLeaf(
          {
            y,
            rotationDeg: -side * (angleDeg + random(-8, 8)),
            scale,
            scaleY: random(0.7, 0.95),
            isMirrored: side < 0,
          },
          index / 3,
        ),
      ),
      index % 2
        ? ""
        : drawLeaf(
            { y: y - 8, rotationDeg: random(55, 125), scale: scale * 0.55, scaleY: 1.5 },
            index / 3 + 0.2,
          ),
    ]),
  );
}

export const picture: Picture = {
  description: "冬至の低い日が差す海辺で、雪をのせた枯れ穂の足もとに、靫草の緑の若葉が育っています。",
  draw: (random) => [
    drawSolsticeShore(random),
    drawDrySpike(random, "M150 330Q134 260 100 204", 0.8),
    drawDrySpike(random, "M200 312Q196 220 176 140", 1.1),
    drawDrySpike(random, "M244 304Q250 240 270 178", 0.75),
    drawShoot(random, { x: 560, y: 300, scale: 0.45, rotationDeg: 12 }),
    drawShoot(random, { x: 290, y: 312, scale: 0.5, rotationDeg: -10 }),
    drawShoot(random, { x: 478, y: 314, scale: 0.7, rotationDeg: 8 }),
    drawShoot(random, { x: 210, y: 340, scale: 0.68, rotationDeg: -8 }),
    drawShoot(random, { x: 356, y: 346, scale: 1.15, rotationDeg: 5 }),
    drawShoot(random, { x: 520, y: 396, scale: 0.8, rotationDeg: 14 }),
    drawShoot(random, { x: 240, y: 408, scale: 0.7, rotationDeg: -12 }),
  ],
};
