import {
  createGradient,
  drawBand,
  drawGroup,
  drawLine,
  drawRepeated,
  drawRipples,
  drawShape,
  drawStroke,
  INK,
  mixInks,
  samplePath,
  type Layer,
  type Picture,
  type Random,
  type Transform,
} from "../toolkit";

const WHORL_COUNT = 7;
const WHORL_HEIGHT = 11;
/** `floweringWhorls` counts the whorls that still hold corollas; 0 is a fully browned spike. */
const PLANTS = [
  { stem: "M70 410Q60 330 72 268", scale: 0.8, floweringWhorls: 6, dryness: 0 },
  { stem: "M540 410Q530 340 548 276", scale: 0.85, floweringWhorls: 0, dryness: 1 },
  { stem: "M176 410Q180 320 152 232", scale: 1.25, floweringWhorls: 6, dryness: 0 },
  { stem: "M420 410Q420 300 446 214", scale: 1.45, floweringWhorls: 0, dryness: 1 },
  { stem: "M300 410Q304 300 290 204", scale: 1.65, floweringWhorls: 4, dryness: 0.6 },
];

function drawCorolla(transform: Transform): Layer {
  const petalInk = mixInks(INK.violet, INK.lavender, 0.25);
  return drawGroup(
    transform,
    drawShape(
      "M10 0Q18 1 24 6l-1 3l-3 -1l-1 4l-3 -2l-2 2Q12 6 8 3Z",
      mixInks(INK.lavender, INK.white, 0.35),
      0.45,
      INK.violet,
    ),
    drawShape(
      "M0 2Q4 -6 11 -12C18 -18 27 -13 27 -6Q20 -8 16 -3Q12 3 2 5Z",
      createGradient(
        [
          [0, INK.lavender],
          [0.55, petalInk],
          [1, INK.violet],
        ],
        0,
      ),
      0.5,
      INK.indigo,
    ),
    drawStroke("M9 -8Q16 -15 23 -11", [0, 1.2, 0], INK.lavender),
    drawLine("M16 -3l6 -1", 0.6, INK.white),
  );
}

/** Draws a corolla from the front: the hooded upper lip over the fringed lower lip. */
function drawCorollaFace(x: number): Layer {
  return drawGroup(
    { x, y: -14, rotationDeg: x * 1.5 },
    drawShape(
      "M-3 -2L-8 3L-4 5L-5 10l2 -1l1 2l2 -1l2 1l1 -2l2 1L4 5L8 3L3 -2Z",
      mixInks(INK.lavender, INK.white, 0.4),
      0.45,
      INK.violet,
    ),
    drawShape(
      "M-6 0C-8 -14 8 -14 6 0Q0 -4 -6 0Z",
      createGradient([
        [0, INK.lavender],
        [0.7, INK.violet],
      ]),
      0.5,
      INK.indigo,
    ),
  );
}

function drawSpike(random: Random, floweringWhorls: number, dryness: number): Layer {
  const bractInk = mixInks(INK.leaf, mixInks(INK.ochre, INK.rust, 0.4), dryness);
  const rimInk = mixInks(mixInks(INK.violet, INK.crimson, 0.5), INK.brown, dryness);
  return drawRepeated(WHORL_COUNT, (index) => {
    const y = (index - WHORL_COUNT + 1) * WHORL_HEIGHT;
    const hasFlowers = index < floweringWhorls;
    return drawGroup(
      { y, scale: Math.min(0.66 + index * 0.17, 1) },
      [-14, 14, -7, 7, 0].map((x) =>
        drawGroup(
          { x, y: -3, rotationDeg: x * 2.4 },
          drawShape(
            "M-4 2L-5 -11L-3 -16L-1 -12L1 -17L3 -12L5 -15L4 2Z",
            createGradient([
              [0, rimInk],
              [0.6, bractInk],
            ]),
            0.45,
          ),
        ),
      ),
      [-9, 9, 0].map((x) =>
        drawGroup(
          { x, y: x ? 0 : 2, rotationDeg: x * 2 },
          drawShape(
            "M-11 -5Q-4 -5 0 -10Q4 -5 11 -5Q8 5 0 5T-11 -5Z",
            createGradient([
              [0, rimInk],
              [0.55, mixInks(bractInk, INK.sand, 0.3)],
            ]),
            0.5,
          ),
          drawLine("M0 4V-7M0 4L-6 -4M0 4L6 -4", 0.3, rimInk),
        ),
      ),
      [-1, 1].map((side) =>
        drawRepeated(4, (hair) => drawLine(`M${side * 18} ${-hair * 2.5}l${side * 4} -2`, 0.35, INK.white)),
      ),
      hasFlowers
        ? [
            [-1, 1].map((side) =>
              drawCorolla({
                x: side * 13,
                y: -6,
                isMirrored: side < 0,
                rotationDeg: side * (index * 8 - 26) + random(-10, 10),
                scale: random(0.85, 1.05),
              }),
            ),
            drawCorollaFace(index % 2 ? 7 : -7),
          ]
        : "",
    );
  });
}

function drawLeafPair(transform: Transform, ink: string): Layer {
  return drawGroup(
    transform,
    [false, true].map((isMirrored) =>
      drawGroup(
        { isMirrored, rotationDeg: isMirrored ? -8 : -4 },
        drawShape(
          "M0 0L8 -1C18 -15 44 -10 62 6C42 14 18 13 8 2Z",
          createGradient([
            [0, mixInks(ink, INK.paleGreen, 0.4)],
            [0.5, ink],
            [1, INK.pine],
          ]),
          0.6,
        ),
        drawStroke("M0 0Q30 -2 59 6", [1.4, 0.2], INK.paleGreen),
        [14, 24, 34].map((x) => drawLine(`M${x + 12} -6L${x} 0L${x + 11} 8`, 0.35, INK.paleGreen)),
      ),
    ),
  );
}

function drawPlant(
  random: Random,
  { stem, scale, floweringWhorls, dryness }: (typeof PLANTS)[number],
): Layer {
  const [, node, top] = samplePath(stem, 3);
  const transform = { x: top.x, y: top.y, rotationDeg: top.angleDeg + 90, scale };
  return [
    drawLeafPair(
      { x: node.x, y: node.y + random(-6, 46), scale: scale * 0.95, rotationDeg: random(-26, 26) },
      INK.green,
    ),
    drawStroke(stem, [5 * scale, 4 * scale], mixInks(INK.leaf, INK.rust, dryness * 0.8), 0.7),
    drawLine(stem, 0.6, INK.pine),
    drawLeafPair(
      { ...transform, y: top.y + 7 * scale, scale: scale * 0.72 },
      mixInks(INK.leaf, INK.ochre, dryness * 0.6),
    ),
    drawGroup(transform, drawSpike(random, floweringWhorls, dryness)),
  ];
}

export const picture: Picture = {
  description: "夏草の茂る岬で、紫の花を残すウツボグサの穂と、茶色く枯れた穂がならんでいます。",
  draw: (random) => [
    drawBand(0, 130, [
      [0, INK.paleBlue],
      [0.8, INK.white],
    ]),
    drawBand(104, 240, [
      [0, INK.blue],
      [0.6, INK.aqua],
    ]),
    drawRipples(random, { top: 110, bottom: 180, left: 440 }, 10, INK.white),
    drawShape(
      "M-10 44C120 30 260 50 380 96S520 196 610 206V410H-10Z",
      createGradient([
        [0, INK.paleGreen],
        [0.3, mixInks(INK.paleGreen, INK.moon, 0.6)],
        [0.6, INK.paleGreen],
        [1, INK.green],
      ]),
    ),
    samplePath("M-10 46C120 32 260 52 380 98S520 198 610 208", 220).map(({ x, y }) =>
      drawStroke(
        `M${x} ${y + 4}q0 -8 ${random(-3, 9)} ${-random(7, 18)}`,
        [2, 0],
        mixInks(INK.paleGreen, INK.leaf, random()),
      ),
    ),
    drawRepeated(260, () =>
      drawStroke(
        `M${random(0, 380)} ${random(110, 240)}q2 -10 ${random(2, 12)} ${-random(10, 24)}`,
        [1.4, 0],
        mixInks(INK.paleGreen, INK.leaf, 0.4),
      ),
    ),
    drawRepeated(170, (index) =>
      drawStroke(
        `M${random(-20, 620)} 410q0 -70 ${random(-50, 70)} ${-random(40, 240 - index)}`,
        [4, 3.4, 0],
        mixInks(INK.paleGreen, INK.green, 0.15 + index / 230),
      ),
    ),
    drawRepeated(16, (index) =>
      drawGroup(
        {
          x: 14 + index * 39 + random(-12, 12),
          y: random(250, 330),
          scale: random(0.3, 0.45),
          rotationDeg: random(-12, 12),
          opacity: 0.7,
        },
        drawStroke("M0 0V300", [5, 5], INK.green),
        drawLeafPair({ y: 6, scale: 0.7 }, INK.leaf),
        drawSpike(random, index % 3 ? 6 : 0, index % 3 ? 0 : 1),
      ),
    ),
    PLANTS.map((plant) => drawPlant(random, plant)),
  ],
};
