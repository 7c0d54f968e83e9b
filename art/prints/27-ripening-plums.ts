import {
  createBokashi,
  createGradient,
  createRadialGradient,
  drawBand,
  drawBlurred,
  drawCircle,
  drawClipped,
  drawGroup,
  drawLine,
  drawRain,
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

const BOUGH = "M620 30L540 62L492 58L420 104L350 112L286 148L214 146L150 178L84 172";
const FRUIT = "M0 -36C14 -44 38 -32 39 -2C40 22 20 38 3 41C-18 40 -39 24 -39 -2C-38 -32 -14 -44 0 -36Z";
const LEAF_MARGIN = "M0 -8C-26 -16 -26 -48 -7 -64Q-2 -70 0 -82Q3 -70 8 -64C26 -48 26 -16 0 -8";
const LEAVES: Transform[] = [
  { x: 520, y: 62, rotationDeg: 170 },
  { x: 480, y: 64, rotationDeg: -30, scale: 0.8 },
  { x: 410, y: 104, rotationDeg: -16 },
  { x: 356, y: 110, rotationDeg: -54, scale: 0.9 },
  { x: 440, y: 94, rotationDeg: 124, scale: 1.05 },
  { x: 272, y: 146, rotationDeg: -10, scale: 0.95 },
  { x: 214, y: 146, rotationDeg: -46 },
  { x: 150, y: 176, rotationDeg: -34, scale: 0.85 },
  { x: 90, y: 172, rotationDeg: -72, scale: 0.85 },
  { x: 104, y: 174, rotationDeg: -146, scale: 0.9 },
  { x: 272, y: 284, rotationDeg: 130, scale: 0.8 },
  { x: 274, y: 288, rotationDeg: 196, scale: 0.7 },
  { x: 310, y: 130, rotationDeg: 20, scale: 0.8 },
  { x: 240, y: 146, rotationDeg: -20, scale: 0.7 },
  { x: 484, y: 226, rotationDeg: 128, scale: 0.85 },
  { x: 488, y: 216, rotationDeg: 70, scale: 0.8 },
  { x: 570, y: 50, rotationDeg: 150, scale: 0.9 },
];

const PLUMS = [
  { x: 136, y: 208, scale: 0.68, rotationDeg: 8, ripeness: 0 },
  { x: 456, y: 156, scale: 0.72, rotationDeg: 50, ripeness: 0.2 },
  { x: 458, y: 226, scale: 0.8, rotationDeg: 44, ripeness: 0.7 },
  { x: 206, y: 190, scale: 0.82, rotationDeg: 14, ripeness: 0.5 },
  { x: 378, y: 156, scale: 0.95, rotationDeg: -14, ripeness: 0.8 },
  { x: 232, y: 262, scale: 0.9, rotationDeg: 40, ripeness: 0.9 },
  { x: 312, y: 232, scale: 1.08, rotationDeg: -52, ripeness: 1 },
];

function drawLeaf(transform: Transform, ink: string): Layer {
  const teeth = samplePath(LEAF_MARGIN, 81).map(({ x, y, index }) => `${x * (index % 2 ? 1 : 0.92)} ${y}`);
  return drawGroup(
    transform,
    drawShape(
      `M${teeth.join("L")}Z`,
      createGradient(
        [
          [0, mixInks(ink, INK.leaf, 0.6)],
          [0.5, ink],
          [0.5, mixInks(ink, INK.pine, 0.5)],
          [1, ink],
        ],
        0,
      ),
      0.7,
    ),
    [14, 24, 34, 44].map((y) =>
      drawLine(
        `M${y / 5 - 19} ${-y - 16}Q-8 ${-y - 4} 0 ${-y}Q8 ${-y - 4} ${19 - y / 5} ${-y - 16}`,
        0.5,
        INK.paleGreen,
      ),
    ),
    drawStroke("M0 2V-76", [2, 1, 0], INK.paleGreen),
  );
}

/** Draws a plum hanging from its stalk; `ripeness` runs from 0 (green) to 1 (yellow with a blush). */
function drawPlum(random: Random, transform: Transform, ripeness: number): Layer {
  const skin = mixInks(mixInks(INK.leaf, INK.paleGreen, 0.6), INK.yellow, ripeness);
  return drawGroup(
    transform,
    drawShape(
      FRUIT,
      createGradient(
        [
          [0, mixInks(skin, INK.moon, 0.45)],
          [0.5, skin],
          [1, mixInks(skin, INK.leaf, 0.45)],
        ],
        110,
      ),
    ),
    drawClipped(
      FRUIT,
      drawCircle(
        28,
        -14,
        40,
        createRadialGradient([
          [0, INK.vermilion, ripeness ** 3 * 0.35],
          [1, INK.orange, 0],
        ]),
      ),
      drawSpecks(random, { top: -30, bottom: 16, left: 4, right: 38 }, 36 * ripeness, 0.8, INK.rust),
      drawBlurred(2.5, drawStroke("M-2 -35C-20 -18 -18 20 1 41", [2, 6, 1], mixInks(skin, INK.green, 0.2))),
    ),
    drawShape(FRUIT, "none", 0.9, INK.bark),
    drawStroke("M0 -34C-17 -18 -16 20 3 41", [1, 0.5, 0], INK.brown),
    drawStroke("M-8 -34q8 5 16 -1", [0, 1.6, 0], INK.brown),
    drawStroke("M0 -33V-48", [4, 3.4], INK.brown, 0.5),
    drawGroup(
      { rotationDeg: -(transform.rotationDeg ?? 0) },
      drawShape("M0 39q-5 9 0 11q5 -2 0 -11Z", INK.white, 0.4, INK.slate),
    ),
  );
}

function drawBough(random: Random): Layer {
  return [
    drawStroke("M500 60L496 130L484 170L488 228", [10, 6, 3], INK.bark, 0.7),
    drawStroke("M290 144L272 196L260 228L274 290", [9, 6, 2], INK.bark, 0.7),
    drawStroke(BOUGH, [34, 24, 17, 11, 4], INK.bark, 1),
    samplePath(BOUGH, 60)
      .slice(0, 48)
      .map(({ x, y, angleDeg, progress }) =>
        drawGroup(
          { x, y: y + random(-9, 7) * (1 - progress), rotationDeg: angleDeg },
          drawStroke("M-8 0l7 2l9 -2", [0, 1.8, 0], INK.rust),
          random() < 0.3
            ? drawSpecks(random, { top: -3, bottom: 3, left: -5, right: 5 }, 6, 2.4, INK.aqua)
            : "",
        ),
      ),
  ];
}

function drawFishingVillage(random: Random): Layer {
  return [
    drawShape("M-10 322C40 262 90 256 150 290S250 310 320 326Z", createBokashi(INK.slate, INK.mist)),
    drawBand(322, 400, [
      [0, INK.mist],
      [1, mixInks(INK.blue, INK.slate, 0.5)],
    ]),
    drawRipples(random, { top: 330, bottom: 400 }, 24, INK.mist),
    drawShape("M-10 340Q120 340 220 372Q120 376 60 402H-10Z", INK.slate),
    [
      [30, 342],
      [84, 346],
      [136, 356],
      [46, 372],
    ].map(([x, y]) =>
      drawGroup(
        { x, y },
        drawShape("M-19 0H19V13H-19Z", INK.gray, 0.5),
        drawShape("M-8 3H4V10H-8Z", INK.moon),
        drawShape("M-25 1L-13 -17H13L25 1Z", mixInks(INK.slate, INK.night, 0.5)),
      ),
    ),
    drawGroup(
      { x: 420, y: 356 },
      drawShape("M-34 -7Q0 2 30 -3L26 4H-22Z", INK.indigo),
      drawShape("M6 -2l4 -14h5l4 14ZM4 -15l8 -6l9 6Z", INK.indigo),
      drawLine("M12 -12L44 8", 0.9, INK.indigo),
    ),
  ];
}

export const picture: Picture = {
  description: "梅雨の雨にけむる漁村を背に、枝の梅の実が黄色く色づき、しずくをつけています。",
  draw: (random) => [
    drawBand(0, 324, [
      [0, INK.slate],
      [0.45, mixInks(INK.paleBlue, INK.gray, 0.5)],
      [1, INK.mist],
    ]),
    drawFishingVillage(random),
    [INK.slate, INK.white].map((color) =>
      drawRain(random, { top: -80, bottom: 330, left: 0, right: 660 }, 95, -0.2, color),
    ),
    LEAVES.map((transform, index) => drawLeaf(transform, index % 3 ? INK.green : INK.leaf)),
    drawBough(random),
    PLUMS.map(({ ripeness, ...transform }) => drawPlum(random, transform, ripeness)),
  ],
};
