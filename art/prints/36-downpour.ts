import {
  createBokashi,
  createCurve,
  createGradient,
  createRectanglePath,
  drawBand,
  drawBlurred,
  drawCloud,
  drawCottage,
  drawGroup,
  drawRain,
  drawRepeated,
  drawRipples,
  drawSailboat,
  drawShape,
  drawStroke,
  drawWoodedHill,
  INK,
  mixInks,
  parsePoints,
  samplePath,
  type Layer,
  type Picture,
  type Random,
} from "../toolkit";

const HORIZON_Y = 268;
const RAIN_SLANT = -0.28;
const STORM_COLOR = mixInks(INK.slate, INK.night, 0.6);
/** Tiers of the cumulonimbus from back to front; `shade` is the share of `STORM_COLOR` in each. */
const CLOUD_TIERS = [
  { ridge: "250 150, 290 70, 350 48, 384 18, 446 22, 474 62, 516 84, 520 130, 560 170", shade: 0 },
  { ridge: "300 190, 336 116, 392 92, 436 112, 456 146, 510 150, 548 200", shade: 0.05 },
  { ridge: "120 130, 170 30, 240 10, 300 40, 322 84, 366 120, 380 190", shade: 0.28 },
  { ridge: "-40 90, 0 -20, 130 -20, 196 30, 222 76, 280 92, 310 132, 380 150, 430 190", shade: 0.66 },
];

function drawCumulonimbus(random: Random): Layer {
  return CLOUD_TIERS.map(({ ridge, shade }) => {
    const litColor = mixInks(INK.white, STORM_COLOR, shade);
    const baseColor = mixInks(
      mixInks(INK.paleBlue, INK.lavender, 0.4),
      STORM_COLOR,
      Math.min(shade * 1.5, 1),
    );
    return drawCloud(random, createCurve(ridge), litColor, baseColor);
  });
}

function drawBay(random: Random): Layer {
  return [
    drawWoodedHill(random, "M440 268Q490 250 530 244T620 236", 270, INK.leaf, INK.aqua),
    drawShape(
      createRectanglePath(0, HORIZON_Y, 600, 132),
      createGradient(
        [
          [0.2, STORM_COLOR],
          [0.6, INK.blue],
          [0.9, INK.aqua],
        ],
        0,
      ),
    ),
    drawBand(HORIZON_Y, 400, [
      [0, INK.indigo, 0],
      [1, INK.indigo, 0.8],
    ]),
    drawRipples(random, { top: 274, bottom: 400, left: 220 }, 56, INK.mist),
    drawSailboat({ x: 470, y: 312, scale: 0.95, rotationDeg: 6 }),
    drawSailboat({ x: 524, y: 284, scale: 0.48, rotationDeg: 4 }),
  ];
}

function drawBamboo(random: Random, culm: string, color: string): Layer {
  return [
    drawStroke(culm, [4, 2.4, 0.5], color),
    samplePath(culm, 20)
      .slice(7)
      .map(({ x, y }) =>
        drawRepeated(9, () =>
          drawGroup(
            {
              x: x + random(-10, 6),
              y: y + random(-5, 12),
              rotationDeg: random(110, 190),
              scale: random(0.7, 1.2),
            },
            drawShape("M0 0Q7 -4 22 0Q7 2.5 0 0Z", color),
          ),
        ),
      ),
  ];
}

function drawVillage(random: Random): Layer {
  const drawGrove = (count: number, height: number, color: string): Layer =>
    drawRepeated(count, (index) =>
      drawBamboo(
        random,
        `M${50 + index * 34} 380q0 ${-height} ${random(-90, -60)} ${-height * random(0.85, 1.15) + index * 9}`,
        color,
      ),
    );
  return [
    drawGrove(7, 170, mixInks(INK.slate, INK.teal, 0.2)),
    drawGrove(5, 140, mixInks(INK.pine, INK.night, 0.5)),
    drawWoodedHill(random, "M-20 330Q160 320 280 356T420 404", 410, INK.pine, INK.night),
    parsePoints("196 350, 290 380, 104 372, 196 404").map(([x, y]) =>
      drawCottage({ x, y, scale: 1.3 }, createBokashi(INK.sand, INK.brown), INK.bark, INK.yellow),
    ),
  ];
}

export const picture: Picture = {
  description: "高くわいた入道雲から岬の村へ激しい夕立が落ち、日の当たる沖へ白帆が逃れていきます。",
  draw: (random) => [
    drawBand(0, HORIZON_Y, [
      [0, INK.indigo],
      [0.45, INK.blue],
      [1, INK.moon],
    ]),
    drawCumulonimbus(random),
    drawBlurred(12, drawShape("M-40 130L390 176L356 290H-40Z", createBokashi(STORM_COLOR, INK.gray))),
    drawBlurred(7, drawStroke("M-40 130Q200 150 450 182", [90, 60, 36, 0], STORM_COLOR)),
    drawBay(random),
    drawGroup(
      { opacity: 0.6 },
      drawRain(random, { top: 150, bottom: 190, left: 0, right: 410 }, 200, RAIN_SLANT, INK.night),
    ),
    drawVillage(random),
    drawGroup(
      { opacity: 0.65 },
      drawRain(random, { top: 130, bottom: 310, left: 0, right: 390 }, 230, RAIN_SLANT, INK.mist),
    ),
  ],
};
