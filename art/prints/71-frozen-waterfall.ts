import {
  createBokashi,
  createEllipsePath,
  createGradient,
  createRadialGradient,
  createSplinePath,
  createStrokeOutline,
  drawBand,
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
  type Point,
  type Random,
} from "../toolkit";

const ICE_SHADOW = mixInks(INK.blue, INK.aqua, 0.35);
const MOONLIT_SNOW = createBokashi(
  mixInks(INK.white, INK.paleBlue, 0.2),
  mixInks(INK.paleBlue, INK.blue, 0.3),
);
const LEFT_CLIFF = "M-10-10H330L346 40 372 70 380 130 412 160 420 214 456 250 474 330H-10Z";
const RIGHT_CLIFF = "M610 120L572 140 560 196 530 226 524 280 492 340H610Z";

function drawNightSky(random: Random): Layer {
  return [
    drawBand(0, 330, [
      [0, INK.night],
      [0.55, INK.blue],
    ]),
    drawSpecks(random, { top: 0, bottom: 130, left: 300 }, 40, 1.1, INK.moon),
    drawCircle(
      478,
      84,
      56,
      createRadialGradient([
        [0.3, INK.paleBlue, 0.4],
        [1, INK.paleBlue, 0],
      ]),
    ),
    drawCircle(478, 84, 21, INK.moon),
    drawBand(190, 330, [
      [0, INK.night],
      [1, INK.indigo],
    ]),
    drawRepeated(16, (index) =>
      drawStroke(
        `M${470 + random(-8, 4) - index * 0.5} ${194 + index * 5}h${random(14, 26) + index}`,
        [0, 1.6, 0],
        INK.moon,
      ),
    ),
  ];
}

function drawCliff(random: Random, outline: string): Layer {
  return [
    drawShape(outline, mixInks(INK.night, INK.slate, 0.25), 1, INK.night),
    drawClipped(
      outline,
      drawRepeated(120, () =>
        drawGroup(
          { x: random(0, 600), y: random(20, 330), scale: random(0.6, 1.3), rotationDeg: random(-8, 16) },
          drawShape(
            "M-16 0L14 2 18 24 8 50-6 34-14 40Z",
            createBokashi(mixInks(INK.night, INK.slate, random(0.3, 0.9)), INK.night),
            0.8,
            INK.night,
          ),
          random() < 0.4 ? drawShape("M-19 1Q-10-8 0-5T18 4Q10 7 4 4T-6 4-19 1Z", INK.paleBlue) : "",
        ),
      ),
    ),
  ];
}

/** Draws a ledge of ice with icicles that hang up to `length` below it. */
function drawIceCurtain(random: Random, x: number, y: number, width: number, length: number): Layer {
  const slope = random(-22, 22);
  const rim = createSplinePath(
    [0, 0.25, 0.5, 0.75, 1].map((ratio): Point => [x + width * ratio, y + slope * ratio + random(-7, 7)]),
  );
  const drawIcicles = (ratio: number, color: string): Layer =>
    samplePath(rim, Math.round(width / 7)).map((root) => {
      const drop = length * ratio * random(0.45, 1) * (0.65 + 0.35 * Math.sin(root.progress * Math.PI));
      const icicle = `M${root.x} ${root.y}q${(root.progress - 0.5) * 10} ${drop / 5} ${(root.progress - 0.5) * 9} ${drop}`;
      const outline = createStrokeOutline(icicle, [7, random(8, 12), random(5, 8), random(3, 5), 0]);
      return [
        drawShape(
          outline,
          createGradient([
            [0, INK.white],
            [0.5, color],
            [1, mixInks(color, INK.white, 0.5)],
          ]),
          0.55,
          INK.indigo,
        ),
        drawStroke(icicle, [0, 1.6, 1, 0], INK.white),
      ];
    });
  return [
    drawIcicles(1, ICE_SHADOW),
    drawIcicles(0.6, mixInks(INK.paleBlue, INK.white, 0.35)),
    drawStroke(rim, [2, 9, 6, 11, 7, 2], INK.white),
  ];
}

function drawIceColumns(random: Random): Layer {
  return drawRepeated(70, (index) => {
    const ratio = ((index * 29) % 70) / 70;
    const column = `M${140 + ratio * 150}-10C${135 + ratio * 165} 120 ${90 + ratio * 280} 150 ${84 + ratio * 320} ${random(312, 326)}`;
    const color = mixInks(INK.blue, INK.aqua, random(0.1, 0.7));
    return drawStroke(
      column,
      Array.from({ length: 9 }, () => random(5, 13)),
      createGradient([
        [0, INK.paleBlue],
        [0.5, color],
        [1, mixInks(color, INK.white, 0.4)],
      ]),
      0.35,
    );
  });
}

function drawFrozenPool(random: Random): Layer {
  return [
    drawShape(
      "M-10 322C120 300 420 300 610 326V410H-10Z",
      createGradient([
        [0, INK.paleBlue],
        [0.4, ICE_SHADOW],
        [1, INK.indigo],
      ]),
    ),
    drawRepeated(36, () =>
      drawStroke(
        `M${random(110, 410)} 322v${random(24, 80)}`,
        [random(3, 9), 0],
        createGradient([
          [0, INK.white, 0.5],
          [1, INK.white, 0.1],
        ]),
      ),
    ),
    [
      "M190 410l60-34 50-6 30-20 70-8 40-18",
      "M300 370l60 12 30 24",
      "M250 376l-50-18-60-2",
      "M400 342l50 16 60-2",
      "M330 350l-30-14",
    ].map((crack) => drawStroke(crack, [0.5, 2, 0.8, 1.6, 0], INK.white)),
    drawShape(
      "M-10 300C30 284 60 300 78 318S130 330 140 352 190 384 196 410H-10Z",
      MOONLIT_SNOW,
      0.8,
      INK.indigo,
    ),
    drawShape(
      "M610 306C570 300 540 316 524 330S480 340 478 360 440 386 436 410H610Z",
      MOONLIT_SNOW,
      0.8,
      INK.indigo,
    ),
  ];
}

function drawTraveler(): Layer {
  return drawGroup(
    { x: 512, y: 362, scale: 1.1 },
    drawCircle(
      -22,
      -18,
      30,
      createRadialGradient([
        [0, INK.yellow, 0.7],
        [1, INK.yellow, 0],
      ]),
    ),
    drawLine("M-4-14L-5 0h-4M5-14L7 0h-4", 3.4, INK.night),
    drawLine("M-4-28L-22-32v8", 1, INK.bark),
    drawShape(createEllipsePath(-22, -18, 4.5, 6.5), INK.orange, 0.6),
    drawShape("M-5-44Q-13-30-13-12L-7-15-3-10 2-14 7-10 10-14 16-12Q14-32 5-44Z", INK.rust, 0.7),
    drawLine("M-4-38l-3 18M1-38v20M5-36l5 18", 0.6, INK.bark),
    drawShape("M-17-44L3-53 16-37Q-2-37-17-44Z", INK.sand, 0.7),
  );
}

export const picture: Picture = {
  description:
    "月夜の谷で、滝が無数のつららとなって青白く凍りつき、提灯を持つ旅人が厚い氷の岸から見上げています。",
  draw: (random) => [
    drawNightSky(random),
    [drawCliff(random, LEFT_CLIFF), drawCliff(random, RIGHT_CLIFF)],
    ["M344 36L374 72", "M378 128L414 160", "M418 212L458 250", "M610 118L570 140"].map((ridge) =>
      drawStroke(ridge, [3, 12, 9, 3], MOONLIT_SNOW),
    ),
    drawIceColumns(random),
    drawFrozenPool(random),
    [
      drawIceCurtain(random, 80, 250, 84, 84),
      drawIceCurtain(random, 318, 228, 90, 110),
      drawIceCurtain(random, 206, 270, 70, 62),
    ],
    [drawIceCurtain(random, 104, 136, 84, 160), drawIceCurtain(random, 262, 104, 92, 190)],
    [drawIceCurtain(random, -10, 70, 90, 90), drawIceCurtain(random, 552, 200, 60, 60)],
    drawIceCurtain(random, 128, -22, 176, 240),
    drawTraveler(),
  ],
};
