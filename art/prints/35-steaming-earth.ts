import {
  createBokashi,
  createContour,
  createGradient,
  drawBand,
  drawBlurred,
  drawCircle,
  drawCottage,
  drawGrassBlades,
  drawGroup,
  drawHaze,
  drawLine,
  drawRepeated,
  drawSailboat,
  drawShape,
  drawStreaks,
  drawStroke,
  drawVeinedLeaf,
  drawWoodedHill,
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

const HORIZON_Y = 196;
const VANISHING_X = 420;
const GOLDEN_ANGLE_DEG = 137.508;
const SUNFLOWER_LEAF = createContour(
  "0 0; -6 -20, 12 -36; 20 -34; 28 -38; 36 -33; 46 -33; 52 -26; 62 -24; 68 -16, 100 0; 70 15; 64 24; 54 25; 46 33; 36 32; 28 38; 20 34; 12 36; -6 20, 0 0",
);

function drawCalmSea(random: Random): Layer {
  return [
    drawBand(0, HORIZON_Y, [
      [0, mixInks(INK.violet, INK.rust, 0.55)],
      [0.45, mixInks(INK.orange, INK.peach, 0.5)],
      [1, INK.moon],
    ]),
    drawHaze([VANISHING_X, 118], 150, 130, INK.moon, 0.7),
    drawCircle(
      VANISHING_X,
      118,
      44,
      createGradient([
        [0.1, INK.vermilion],
        [1, INK.orange, 0.45],
      ]),
    ),
    drawGroup(
      { opacity: 0.6 },
      drawStreaks(random, { top: 128, bottom: 168, left: 340, right: 560 }, 7, 170, INK.moon),
    ),
    drawBand(HORIZON_Y, 250, [
      [0, INK.peach],
      [1, INK.moon],
    ]),
    drawStreaks(random, { top: 200, bottom: 230, left: 404, right: 436 }, 12, 60, INK.orange),
    drawWoodedHill(
      random,
      "M-20 140Q120 130 220 170T350 200",
      204,
      mixInks(INK.rust, INK.lavender, 0.55),
      INK.peach,
    ),
    drawSailboat({ x: 340, y: 216, scale: 0.4 }),
    drawWoodedHill(
      random,
      "M470 236Q510 200 550 184T620 170",
      240,
      mixInks(INK.green, INK.rust, 0.4),
      INK.sand,
    ),
    drawCottage({ x: 520, y: 240, scale: 0.8 }, mixInks(INK.brown, INK.peach, 0.3), INK.brown, INK.sand),
  ];
}

function drawWetField(random: Random): Layer {
  return [
    drawBand(236, 400, [
      [0, mixInks(INK.rust, INK.sand, 0.5)],
      [0.45, INK.brown],
      [1, INK.black],
    ]),
    drawRepeated(13, (row) => {
      const glareFalloff = Math.min(Math.abs(row - 9) / 4, 1);
      const createRow = (position: number): string =>
        `M${VANISHING_X + position * 30} 238Q${VANISHING_X + position * 62 + 14} 290 ${VANISHING_X + position * 150} 420`;
      return [
        drawStroke(
          createRow(row - 9),
          [2, random(4, 9), random(2, 6), random(10, 18), random(5, 12), random(18, 30), 20],
          createBokashi(
            mixInks(INK.moon, INK.rust, glareFalloff),
            mixInks(INK.orange, INK.bark, 0.15 + glareFalloff * 0.8),
          ),
        ),
        samplePath(createRow(row - 8.5), 20).map(({ x, y, progress }) => {
          const spread = 4 + progress * 16;
          const colors = [INK.pine, INK.green, INK.leaf].map((color) =>
            mixInks(INK.sand, color, 0.4 + progress * 0.6),
          );
          return drawGrassBlades(
            random,
            { top: y - 2, bottom: y + 2, left: x - spread, right: x + spread },
            12,
            7 + progress * 40,
            colors,
          );
        }),
      ];
    }),
  ];
}

function drawVapor(random: Random): Layer {
  return [
    drawHaze([380, 244], 330, 26, INK.moon, 0.85),
    drawHaze([470, 290], 170, 18, INK.paper, 0.5),
    drawBlurred(
      5,
      parsePoints("290 320, 350 290, 410 340, 478 300, 540 336").map(([x, y]) =>
        drawStroke(
          `M${x} ${y}c-26 -24 26 -40 8 -64s6 -36 ${random(10, 30)} -52`,
          [22, 14, 9, 0],
          createGradient([
            [0, INK.white, 0.3],
            [0.55, INK.white, 0.55],
            [1, INK.white, 0],
          ]),
        ),
      ),
    ),
  ];
}

function drawSunflowerHead(random: Random, transform: Transform): Layer {
  const drawPetals = (baseColor: string, tipColor: string, phaseDeg: number): Layer =>
    drawRepeated(19, (index) => {
      const [length, bend] = [random(68, 82), random(-9, 9)];
      return drawGroup(
        { rotationDeg: phaseDeg + index * 18.9 + random(-4, 4) },
        drawShape(
          `M30 -4C46 -13 62 -9 ${length} ${bend}C62 8 46 12 30 4Z`,
          createBokashi(baseColor, tipColor, 0),
          0.55,
          INK.brown,
        ),
        drawLine(`M34 -2Q52 -4 ${length - 10} ${bend / 2}M34 2q12 3 24 1`, 0.4, INK.rust),
      );
    });
  return drawGroup(
    transform,
    drawPetals(INK.rust, INK.ochre, 9),
    drawPetals(INK.orange, INK.yellow, 0),
    drawCircle(0, 0, 36, INK.bark, 0.8),
    drawRepeated(260, (index) => {
      const [x, y] = offsetPoint({ x: 0, y: 0 }, index * GOLDEN_ANGLE_DEG, Math.sqrt(index) * 2.15);
      return drawCircle(x, y, 1.3, index > 150 ? INK.ochre : mixInks(INK.green, INK.rust, index / 150));
    }),
  );
}

function drawSunflower(random: Random, stem: string, head: Transform): Layer {
  return [
    drawStroke(stem, [10, 7], mixInks(INK.green, INK.leaf, 0.5), 0.7),
    samplePath(stem, 8)
      .slice(1, 5)
      .map(({ x, y, index }) => {
        const side = index % 2 ? 1 : -1;
        return [
          drawStroke(`M${x} ${y}q${side * 14} -22 ${side * 28} -14`, [4, 2.4], INK.leaf, 0.5),
          drawVeinedLeaf(
            {
              x: x + side * 27,
              y: y - 15,
              rotationDeg: 90 - side * random(25, 55),
              scale: random(0.65, 0.9),
              scaleY: 0.85,
            },
            SUNFLOWER_LEAF,
            createBokashi(mixInks(INK.green, INK.leaf, random()), INK.pine, 0),
            INK.paleGreen,
          ),
        ];
      }),
    drawSunflowerHead(random, head),
  ];
}

export const picture: Picture = {
  description: "夕凪の海に赤い日がにじみ、ひまわりの咲く畑では、濡れた土から熱気が立ちのぼっています。",
  draw: (random) => [
    drawCalmSea(random),
    drawWetField(random),
    drawVapor(random),
    drawSunflower(random, "M60 420C50 280 20 130 62 150", {
      x: 70,
      y: 160,
      rotationDeg: -38,
      scale: 0.72,
      scaleY: 0.7,
    }),
    drawSunflower(random, "M196 420C190 280 150 100 216 140", {
      x: 222,
      y: 150,
      rotationDeg: -42,
      scale: 1.1,
      scaleY: 0.78,
    }),
  ],
};
