import {
  createGradient,
  drawBand,
  drawBlurred,
  drawClipped,
  drawGroup,
  drawLine,
  drawRepeated,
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

const RAINBOW_COLORS = [INK.vermilion, INK.orange, INK.yellow, INK.leaf, INK.blue, INK.violet];
const CLOUD = mixInks(INK.slate, INK.gray, 0.4);
const STACK =
  "M420 330L432 270L424 236L440 200L438 172L462 150L498 146L522 164L530 204L552 222L560 262L610 280V340Z";

function drawRainbow(): Layer {
  return RAINBOW_COLORS.map((color, index) => {
    const radius = 290 - index * 9;
    const arc = `M${410 - radius} 270A${radius} ${radius} 0 0 1 410 ${270 - radius}`;
    const tint = mixInks(color, INK.white, 0.2);
    return drawStroke(
      arc,
      [9.4, 9.4],
      createGradient([
        [0.08, tint, 0],
        [0.3, tint, 0.6],
        [0.6, tint, 0.85],
        [0.95, tint, 0.1],
      ]),
    );
  });
}

/** Draws a cloud bank whose billows hang from `edge`. */
function drawCloudBank(random: Random, edge: string, color: string): Layer {
  const billows = samplePath(edge, 17).map(
    ({ x, y }, index) => `${index ? "A46 34 0 0 1" : "L"}${x + random(-14, 14)} ${y + random(-7, 7)}`,
  );
  const outline = `M660 -20${billows.join("")}V-20Z`;
  return [
    drawBlurred(7, drawGroup({ y: 8, opacity: 0.6 }, drawShape(outline, color))),
    drawShape(
      outline,
      createGradient([
        [0, mixInks(color, INK.night, 0.5)],
        [1, color],
      ]),
    ),
  ];
}

function drawSeaStack(random: Random): Layer {
  return [
    drawShape(
      STACK,
      createGradient(
        [
          [0, INK.brown],
          [0.6, INK.bark],
          [1, INK.black],
        ],
        30,
      ),
      1.2,
    ),
    drawClipped(
      STACK,
      drawRepeated(34, (index) =>
        drawStroke(
          `M${random(430, 590)} ${random(140, 290)}l-7 14l3 12l-8 18`,
          [0, 2.6, 0],
          index % 3 ? INK.black : INK.rust,
        ),
      ),
    ),
    drawStroke("M474 152C470 130 490 128 490 112S520 96 550 92", [8, 5, 2], INK.black),
    drawStroke("M484 128Q510 128 548 124", [4, 1], INK.black),
    [
      { x: 502, y: 98 },
      { x: 546, y: 90 },
      { x: 548, y: 122 },
      { x: 520, y: 122 },
      { x: 526, y: 84 },
    ].map(({ x, y }) =>
      drawRepeated(34, () =>
        drawLine(
          `M${x + random(-18, 18)} ${y + random(-3, 3)}m-5 -4l5 4l0 -7m0 7l5 -6m-5 6l8 -2`,
          1,
          INK.pine,
        ),
      ),
    ),
  ];
}

function drawBreaker(random: Random, transform: Transform): Layer {
  const crest = "M-150 30C-90 24 -60 -34 0 -42C24 -44 44 -32 48 -14";
  const body = `${crest}C30 -26 14 -16 20 4C30 30 90 36 150 34V90H-150Z`;
  return drawGroup(
    transform,
    drawShape(
      body,
      createGradient([
        [0, INK.aqua],
        [0.25, INK.teal],
        [0.6, INK.indigo],
        [1, INK.indigo, 0],
      ]),
    ),
    drawRepeated(7, (index) =>
      drawStroke(
        `M${-130 + index * 20} ${40 + index}C${-80 + index * 14} 30 ${-54 + index * 9} ${-20 + index * 2} ${6 + index * 2} ${-32 + index * 2}`,
        [0, 1.5, 0.4],
        INK.paleBlue,
      ),
    ),
    drawStroke(crest, [0, 2, 5, 12, 8], INK.white),
    samplePath(crest, 34)
      .slice(15)
      .map(({ x, y, angleDeg, progress }) =>
        drawGroup(
          { x, y, rotationDeg: angleDeg + random(-10, 50), scale: progress * random(0.7, 1.2) },
          ["M0 0q12 -6 18 6", "M0 0q8 2 8 13", "M0 0q14 -12 22 -3"].map((claw) =>
            drawStroke(claw, [5, 4, 0], INK.white),
          ),
        ),
      ),
    drawSpecks(random, { top: -60, bottom: 6, left: 10, right: 84 }, 36, 1.8, INK.white),
  );
}

export const picture: Picture = {
  description: "白波の立つ荒磯の上で、消えかけた虹のかけらが灰色の冬雲に隠れていきます。",
  draw: (random) => [
    drawBand(0, 262, [
      [0, INK.slate],
      [0.5, INK.gray],
      [0.85, INK.mist],
      [1, INK.sand],
    ]),
    drawRainbow(),
    drawCloudBank(random, "M650 190C520 170 440 150 340 104S160 30 -50 60", mixInks(CLOUD, INK.gray, 0.6)),
    drawCloudBank(random, "M650 110C500 110 400 70 300 44S100 0 -50 10", CLOUD),
    drawShape("M-10 258V226L24 230L40 242L70 246L92 258Z", INK.slate),
    drawBand(254, 400, [
      [0, INK.slate],
      [0.4, INK.indigo],
      [1, INK.night],
    ]),
    drawRipples(random, { top: 258, bottom: 330 }, 44, INK.mist),
    drawBreaker(random, { x: 90, y: 280, scale: 0.4 }),
    drawBreaker(random, { x: 270, y: 282, scale: 0.5 }),
    drawSeaStack(random),
    drawBreaker(random, { x: 392, y: 302, scale: 0.95 }),
    drawBreaker(random, { x: 560, y: 350, scale: 0.95 }),
    drawBreaker(random, { x: 170, y: 356, scale: 1.35 }),
    [
      { x: 300, y: 180, scale: 1 },
      { x: 344, y: 204, scale: 0.7 },
    ].map((transform) =>
      drawGroup(
        transform,
        drawShape("M-20 -4Q-8 -10 0 0Q8 -14 22 -14Q10 -8 3 4L-4 5Q-8 -4 -20 -4Z", INK.white, 0.6),
      ),
    ),
  ],
};
