import {
  createGradient,
  drawBand,
  drawBlurred,
  drawClipped,
  drawCloudBank,
  drawGroup,
  drawPinePad,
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
  "M412 340L424 296L420 274L434 258L432 226L444 214L440 186L452 176L456 156L474 148L496 152L508 170L518 172L520 204L534 216L532 246L548 252L556 226L570 220L582 250L596 258L610 290V350Z";

function drawRainbow(): Layer {
  return RAINBOW_COLORS.map((color, index) => {
    const radius = 290 - index * 9;
    const arc = `M${410 - radius} 270A${radius} ${radius} 0 0 1 410 ${270 - radius}`;
    const tint = mixInks(color, INK.white, 0.2);
    return drawStroke(
      arc,
      [9.4, 9.4],
      createGradient([
        [0.16, tint, 0],
        [0.36, tint, 0.7],
        [0.55, tint, 0.6],
        [0.86, tint, 0],
      ]),
    );
  });
}

function drawSeaStack(random: Random): Layer {
  return [
    drawShape(
      STACK,
      createGradient(
        [
          [0, mixInks(INK.slate, INK.sand, 0.3)],
          [0.5, INK.slate],
          [1, INK.night],
        ],
        30,
      ),
      1.2,
    ),
    drawClipped(
      STACK,
      drawShape(
        "M480 150L474 190L486 214L476 256L490 284L482 350H540L548 252L530 160Z",
        mixInks(INK.night, INK.slate, 0.25),
      ),
      drawRepeated(80, (index) =>
        drawStroke(
          `M${random(424, 600)} ${random(140, 320)}l${-random(4, 12)} ${random(2, 6)}l${random(-3, 2)} ${random(10, 28)}`,
          [0.4, random(1, 3.4), 0],
          index % 4 ? INK.night : INK.gray,
        ),
      ),
    ),
    drawStroke("M474 152C470 130 490 128 490 112S520 96 550 92", [8, 5, 2], INK.black),
    drawStroke("M450 130Q470 138 484 128T548 124", [1, 4, 1], INK.black),
    [
      { x: 452, y: 128 },
      { x: 502, y: 98 },
      { x: 546, y: 90 },
      { x: 548, y: 122 },
      { x: 520, y: 122 },
      { x: 526, y: 84 },
    ].map(({ x, y }) => drawPinePad(random, [x, y + 2], 40, INK.pine, INK.green)),
  ];
}

function drawBreaker(random: Random, transform: Transform): Layer {
  const crest = "M-150 30C-90 24 -60 -34 0 -42C24 -44 44 -32 48 -14";
  const body = `${crest}C30 -26 14 -16 20 4C30 30 90 36 150 40Q0 130 -150 30Z`;
  return drawGroup(
    transform,
    drawShape(
      body,
      createGradient([
        [0, INK.aqua],
        [0.25, mixInks(INK.teal, INK.slate, 0.5)],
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
    drawCloudBank(random, "M-50 50C120 26 240 50 340 96S520 170 650 176", mixInks(CLOUD, INK.gray, 0.8)),

    drawCloudBank(random, "M-50 14C100 4 200 24 300 50S500 104 650 104", CLOUD),
    drawBlurred(
      5,
      ["M60 128Q170 116 300 134", "M110 186Q200 180 330 192"].map((wisp) =>
        drawStroke(wisp, [0, 13, 9, 0], mixInks(INK.gray, INK.mist, 0.3)),
      ),
    ),
    drawShape("M-10 258V226L24 230L40 242L70 246L92 258Z", INK.slate),
    drawBand(254, 400, [
      [0, INK.slate],
      [0.4, INK.indigo],
      [1, INK.night],
    ]),
    drawRipples(random, { top: 258, bottom: 330 }, 44, INK.mist),
    drawRepeated(7, (index) =>
      drawBreaker(random, {
        x: index * 72 + random(-16, 16),
        y: 266 + (index % 3) * 14,
        scale: 0.24 + (index % 3) * 0.14,
        scaleY: 0.6,
      }),
    ),
    drawSeaStack(random),
    drawSpecks(random, { top: 220, bottom: 320, left: 404, right: 470 }, 150, 2, INK.white),
    drawBreaker(random, { x: 392, y: 318, scale: 0.95, rotationDeg: -12 }),
    drawBreaker(random, { x: 540, y: 356, scale: 1.15, scaleY: 0.7 }),
    drawRipples(random, { top: 350, bottom: 400, left: 220 }, 22, INK.paleBlue),
    drawBreaker(random, { x: 170, y: 356, scale: 1.35 }),
  ],
};
