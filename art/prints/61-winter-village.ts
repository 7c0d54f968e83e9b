import {
  createBokashi,
  createCurve,
  createGradient,
  createRectanglePath,
  drawBand,
  drawClipped,
  drawCloudBank,
  drawCottage,
  drawGroup,
  drawHaze,
  drawLine,
  drawRipples,
  drawShape,
  drawSpecks,
  drawStreaks,
  drawStroke,
  INK,
  mixInks,
  parsePoints,
  samplePath,
  type Layer,
  type Picture,
  type Random,
  type Transform,
} from "../toolkit";

const HORIZON_Y = 196;
const SNOW_SHADE = mixInks(INK.paleBlue, INK.gray, 0.45);
const SNOW_FILL = createGradient([
  [0.2, INK.white],
  [1, SNOW_SHADE],
]);
const SHORE = createCurve("-20 226, 140 232, 270 246, 250 268, 300 296, 400 326, 440 362, 560 410");

function drawOvercastSea(random: Random): Layer {
  return [
    drawBand(0, HORIZON_Y, [
      [0.5, INK.slate],
      [0.86, INK.gray],
      [1, mixInks(INK.moon, INK.ochre, 0.3)],
    ]),
    drawCloudBank(random, "M-50 180Q200 170 380 156T650 150", mixInks(INK.slate, INK.gray, 0.5)),
    drawCloudBank(random, "M-50 100Q160 140 340 110T650 112", INK.slate),
    drawCloudBank(random, "M-50 56Q150 30 330 62T650 44", mixInks(INK.slate, INK.night, 0.6)),
    drawBand(HORIZON_Y, 400, [
      [0, INK.slate],
      [0.3, INK.indigo],
      [1, INK.night],
    ]),
    drawStreaks(random, { top: 198, bottom: 214, left: 440, right: 590 }, 12, 70, INK.sand),
    drawRipples(random, { top: 214, bottom: 380, left: 260 }, 40, INK.blue),
    [8, 22, 40].map((distance) =>
      drawGroup(
        { x: distance * 1.4, y: 4 },
        drawStroke(SHORE, [0, 0, 0, 2, 0.4, 3, 0, 3.4, 1, 3], mixInks(INK.white, INK.blue, distance / 56)),
      ),
    ),
  ];
}

function drawSnowyCedar(transform: Transform): Layer {
  return drawGroup(
    transform,
    drawLine("M0 0V-10", 1.6, INK.night),
    [1, 0.8, 0.6, 0.4].map((scale, tier) =>
      drawGroup(
        { y: -4 - tier * 7, scale },
        drawShape("M0 -16L11 2L4 0L0 3L-4 0L-11 2Z", mixInks(INK.pine, INK.slate, 0.5)),
        drawShape("M0 -17L9 -2L3 -5L0 -2L-4 -5L-9 -2Z", INK.white),
      ),
    ),
  );
}

function drawMountain(random: Random, ridge: string, shadeColor: string): Layer {
  const outline = `${ridge}V260H-20Z`;
  return [
    drawShape(
      outline,
      createGradient([
        [0.05, INK.white],
        [0.8, shadeColor],
      ]),
      0.7,
      INK.slate,
    ),
    drawClipped(
      outline,
      samplePath(ridge, 26).map(({ x, y }) =>
        drawStroke(
          `M${x} ${y + random(3, 16)}l${random(-8, -2)} ${random(8, 16)}l4 6l${random(-16, -6)} ${random(10, 26)}`,
          [0, random(1.5, 5), 0],
          shadeColor,
        ),
      ),
    ),
  ];
}

function drawVillage(random: Random): Layer {
  const cottages = parsePoints(
    "208 248, 150 252, 92 262, 196 282, 246 304, 130 306, 318 334, 204 346, 110 366, 290 384",
  );
  return [
    drawGroup({ x: 4, y: 6 }, drawShape(`${SHORE}H-20Z`, INK.black)),
    drawShape(`${SHORE}H-20Z`, createBokashi(SNOW_SHADE, INK.white), 0.7, INK.slate),
    samplePath("M-10 196Q90 200 250 236", 34).map(({ x, y }) =>
      drawSnowyCedar({ x, y: y + random(-12, 14), scale: random(0.6, 1) }),
    ),
    cottages.map(([x, y], index) => {
      const scale = (y - 150) / 160;
      return [
        drawHaze([x, y + 2], 50 * scale, 9 * scale, INK.slate, 0.4),
        drawCottage(
          { x, y, scale, isMirrored: index % 3 === 1 },
          SNOW_FILL,
          INK.bark,
          index % 4 === 1 ? INK.gray : INK.yellow,
        ),
      ];
    }),
    parsePoints("20 330, 48 380, 6 410").map(([x, y]) => drawSnowyCedar({ x, y, scale: 2.8 })),
    parsePoints("384 348, 402 372").map(([x, y]) =>
      drawGroup(
        { x, y, rotationDeg: -6 },
        drawShape("M-26 -6L32 -11L20 3H-22Z", INK.brown, 0.7),
        drawShape("M-27 -6Q-8 -16 33 -11Q4 -2 -27 -6Z", INK.white, 0.5),
      ),
    ),
  ];
}

export const picture: Picture = {
  description: "重い雪雲が空をふさぎ、暗い海に面した雪の漁村に、窓の灯りがともっています。",
  draw: (random) => [
    drawOvercastSea(random),
    drawClipped(
      createRectanglePath(0, 0, 600, 204),
      drawMountain(
        random,
        createCurve("-20 170, 120 150, 210 126; 250 146, 290 150; 340 180, 410 204"),
        INK.slate,
      ),
    ),
    drawMountain(
      random,
      createCurve("-20 120, 30 100, 70 88; 120 124, 160 140; 210 196, 266 246"),
      mixInks(INK.slate, INK.paleBlue, 0.45),
    ),
    drawVillage(random),
    drawSpecks(random, { top: 0, bottom: 400 }, 330, 1.7, INK.white),
  ],
};
