import {
  createBokashi,
  createCurve,
  createGradient,
  drawBand,
  drawBlurred,
  drawCloudBank,
  drawCottage,
  drawDistantBird,
  drawGroup,
  drawHaze,
  drawPinePad,
  drawPineTree,
  drawRain,
  drawRipples,
  drawRock,
  drawSailboat,
  drawStreaks,
  drawStroke,
  drawWoodedHill,
  INK,
  mixInks,
  parsePoints,
  type Layer,
  type Picture,
  type Random,
  type Transform,
} from "../toolkit";

const HORIZON_Y = 252;
const RAINBOW_COLORS = [INK.rose, INK.orange, INK.yellow, INK.aqua, INK.blue, INK.violet];
const SUNLIT_GREEN = mixInks(INK.leaf, INK.yellow, 0.4);

function drawRainbow(): Layer {
  return drawBlurred(
    2.6,
    RAINBOW_COLORS.map((color, index) => {
      const radius = 330 - index * 6.5;
      const arc = `M${190 - radius} 372a${radius} ${radius} 0 0 1 ${radius * 2} 0`;
      const tint = mixInks(color, INK.white, 0.3);
      return drawStroke(
        arc,
        [7, 7],
        createGradient(
          [
            [0.2, tint, 0],
            [0.55, tint, 0.6],
            [0.85, tint, 0.85],
          ],
          0,
        ),
      );
    }),
  );
}

/** Draws a rock islet with pines, 130 units wide at scale 1, with its waterline at the origin. */
function drawIslet(random: Random, transform: Transform): Layer {
  return drawGroup(
    transform,
    drawStreaks(
      random,
      { top: 2, bottom: 30, left: -36, right: 36 },
      26,
      80,
      mixInks(INK.teal, INK.indigo, 0.4),
    ),
    [-34, -4, 24].map((x) =>
      drawPineTree(random, { x, y: -34, scale: random(0.4, 0.6), isMirrored: x < 0 }, INK.pine, INK.leaf),
    ),
    drawRock(
      random,
      "M-62 2L-50 -10L-54 -28L-36 -46L-8 -44L22 -38L38 -22L52 -20L58 -8L74 2Z",
      INK.sand,
      mixInks(INK.brown, INK.slate, 0.5),
    ),
    drawWoodedHill(random, "M-52 -32Q-30 -64 34 -28", -27, SUNLIT_GREEN, INK.green),
    drawStroke("M-76 2Q0 7 82 2", [0, 2.6, 1, 2.6, 0], INK.white),
  );
}

function drawShore(random: Random): Layer {
  return [
    drawWoodedHill(random, "M-20 290Q80 290 170 340T360 404", 410, SUNLIT_GREEN, INK.pine),
    parsePoints("150 366, 214 384, 96 388").map(([x, y]) =>
      drawCottage({ x, y, scale: 0.9 }, createBokashi(INK.sand, INK.brown), INK.brown, INK.paper),
    ),
    drawWoodedHill(random, "M-20 366Q60 390 150 388T330 404", 420, INK.green, INK.pine),
    drawStroke(
      createCurve("24 410, 36 330, 22 260, 44 196, 40 140, 62 104"),
      [30, 22, 16, 10, 4],
      createBokashi(INK.black, INK.brown, 0),
      0.8,
    ),
    ["28 250, 70 232, 104 242, 150 226", "44 190, 84 176, 124 180", "42 160, 14 150, -10 156"].map((limb) =>
      drawStroke(createCurve(limb), [9, 5, 2], INK.bark),
    ),
    parsePoints("60 104, 8 148, 74 140, 112 174, 84 230, 148 222, 0 214").map((center) =>
      drawPinePad(random, center, random(58, 78), INK.pine, INK.leaf),
    ),
  ];
}

export const picture: Picture = {
  description: "雨雲の残る空に淡い春の虹がかかり、日の差しはじめた松の島々のあいだを白帆が進んでいます。",
  draw: (random) => [
    drawBand(0, HORIZON_Y, [
      [0, INK.slate],
      [0.5, mixInks(INK.gray, INK.lavender, 0.4)],
      [1, INK.moon],
    ]),
    drawHaze([220, 230], 300, 170, INK.paper, 0.55),
    drawRainbow(),
    drawGroup(
      { opacity: 0.4 },
      drawRain(random, { top: 10, bottom: 110, left: 500, right: 650 }, 60, -0.2, INK.mist),
    ),
    drawGroup({ opacity: 0.7 }, drawCloudBank(random, "M-50 30Q200 -20 400 14T650 50", INK.slate)),
    drawWoodedHill(
      random,
      "M330 252Q400 240 450 226T620 222",
      254,
      mixInks(INK.blue, INK.gray, 0.5),
      INK.mist,
    ),
    drawWoodedHill(
      random,
      "M-20 226Q70 214 130 236T260 252",
      254,
      mixInks(INK.blue, INK.aqua, 0.5),
      INK.mist,
    ),
    drawBand(HORIZON_Y, 400, [
      [0, INK.mist],
      [0.3, INK.aqua],
      [1, INK.blue],
    ]),
    drawRipples(random, { top: 258, bottom: 400 }, 46, INK.white),
    drawIslet(random, { x: 262, y: 268, scale: 0.45, isMirrored: true }),
    drawIslet(random, { x: 462, y: 318, scale: 1.05 }),
    drawSailboat({ x: 318, y: 322, scale: 0.85 }),
    drawSailboat({ x: 352, y: 276, scale: 0.42 }),
    parsePoints("300 170, 332 186, 278 196").map(([x, y]) =>
      drawDistantBird({ x, y, scale: 0.6 }, INK.white),
    ),
    drawShore(random),
  ],
};
