import {
  createGradient,
  createStrokeOutline,
  drawBand,
  drawCircle,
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
  type Point,
  type Random,
  type Transform,
} from "../toolkit";

const SHORE_Y = 262;
const PLUMAGE = mixInks(INK.brown, INK.gray, 0.3);
const BODY =
  "M-88 4C-60 -12 -20 -24 18 -20C44 -18 62 -20 88 -32C98 -42 114 -42 122 -33L123 -23C112 -19 104 -20 96 -17C74 -8 62 2 48 13C20 34 -36 32 -66 16Z";
const RIDGE =
  "M-5 190L30 168L52 176L96 138L120 152L150 146L200 182L250 170L300 186L352 150L376 156L420 112L446 104L470 76L492 98L512 102L548 140L574 132L605 156V264H-5Z";
const PEAKS: Point[] = [
  [96, 138],
  [150, 146],
  [352, 150],
  [420, 112],
  [470, 76],
  [512, 102],
  [574, 132],
];

function drawWing(shade: number): Layer {
  const roots = samplePath("M18 -76Q8 -40 -2 -4", 19);
  const tips = samplePath("M-14 -152C-44 -128 -50 -92 -46 -66S-48 -24 -44 -4", 19);
  const covertInk = mixInks(PLUMAGE, INK.bark, shade);
  return [
    roots
      .map(({ x, y, index }) =>
        drawShape(
          createStrokeOutline(
            `M${x} ${y}Q${(x + tips[index].x) / 2 + 4} ${(y + tips[index].y) / 2 - 5} ${tips[index].x} ${tips[index].y}`,
            [8, 11, 12, 12, 11, 9, 1],
          ),
          index < 9 ? INK.black : INK.bark,
          0.6,
          INK.gray,
        ),
      )
      .reverse(),
    [36, 24, 13].map((length, row) =>
      samplePath(`M${18 + row} -80Q${12 + row * 5} -40 ${8 + row * 3} -4`, 13).map(({ x, y, progress }) =>
        drawGroup(
          { x, y, rotationDeg: 62 * (1 - progress) ** 2 + 4 },
          drawShape(
            `M4 -4H${6 - length}q-9 4 0 8H4Z`,
            mixInks(covertInk, INK.gray, 0.45 - row * 0.2),
            0.7,
            mixInks(INK.paper, covertInk, 0.3),
          ),
        ),
      ),
    ),
    drawShape("M28 -4C22 -30 34 -58 27 -78Q20 -96 6 -112Q18 -84 16 -62T8 -4Z", covertInk),
  ];
}

/** Draws a greater white-fronted goose; a negative `wingScale` gives the downstroke. */
function drawGoose(transform: Transform, wingScale: number): Layer {
  return drawGroup(
    transform,
    drawGroup(
      { x: 14, y: -10, rotationDeg: 20 * Math.sign(wingScale), scaleY: wingScale * 0.88 },
      drawWing(0.6),
    ),
    [0, 1].map((leg) =>
      drawGroup(
        { x: -34 + leg * 12, y: 20, rotationDeg: -leg * 24 },
        drawStroke("M0 0L-12 14L-30 20", [7, 4, 3.5], INK.orange, 0.6),
        drawShape("M-28 18L-48 17L-45 23L-48 27L-43 28L-41 34Z", INK.orange, 0.6),
      ),
    ),
    drawShape("M-70 -4L-100 -2Q-106 8 -98 16L-64 15Z", INK.white, 0.7),
    drawShape("M-70 -4L-95 -1Q-99 7 -94 13L-64 12Z", INK.bark),
    drawShape(
      BODY,
      createGradient([
        [0.2, PLUMAGE],
        [0.55, mixInks(PLUMAGE, INK.sand, 0.4)],
        [1, INK.sand],
      ]),
    ),
    drawClipped(
      BODY,
      drawShape("M-90 -4L-56 -2Q-40 10 -30 34H-90Z", INK.white),
      drawRepeated(6, (bar) =>
        drawStroke(`M${-22 + bar * 11} ${10 + (bar % 2) * 4}q-4 8 2 18`, [0, 4.5, 1], INK.bark),
      ),
      drawRepeated(10, (feather) => drawStroke(`M${-40 + feather * 9} -6q-7 6 0 12`, [0, 1.4, 0], INK.paper)),
      drawRepeated(4, (furrow) =>
        drawStroke(`M${62 + furrow * 4} ${-7 - furrow * 4}l24 -12`, [0, 0.8, 0], INK.bark),
      ),
      drawShape("M114 -44Q119 -32 116 -18H130V-44Z", INK.white),
    ),
    drawShape(BODY, "none", 0.9),
    drawShape(
      "M122 -34Q131 -30 139 -27Q137 -23 121 -23Q119 -28 122 -34Z",
      mixInks(INK.orange, INK.pink, 0.4),
      0.7,
    ),
    drawLine("M121 -26H137", 0.5),
    drawCircle(109, -32, 1.8, INK.black),
    drawGroup({ x: -2, y: -6, rotationDeg: -6, scaleY: wingScale }, drawWing(0)),
  );
}

function drawPeaks(random: Random): Layer {
  const shadow = mixInks(INK.paleBlue, INK.blue, 0.3);
  return [
    drawShape(RIDGE, INK.white, 0.7, INK.blue),
    drawClipped(
      RIDGE,
      PEAKS.map(([x, y]) => [
        drawShape(
          `M${x} ${y}l-5 20l11 14l-7 20l17 22l-4 24l26 60h40l-20 -110l-20 -40Z`,
          createGradient(
            [
              [0, shadow],
              [0.8, shadow, 0],
            ],
            40,
          ),
        ),
        drawRepeated(9, () =>
          drawStroke(
            `M${x + random(-34, 30)} ${y + random(22, 90)}l-6 8l1 7l-10 12`,
            [0, random(1.5, 4), 0],
            shadow,
          ),
        ),
      ]),
      drawBand(180, SHORE_Y, [
        [0, INK.blue, 0],
        [0.6, INK.blue, 0.7],
        [1, INK.mist],
      ]),
    ),
    drawRepeated(170, (index) =>
      drawShape(
        `M${index * 3.6} ${SHORE_Y + 1}l3 ${-random(4, 11) - 3 * Math.sin(index / 9)}L${index * 3.6 + 6} ${SHORE_Y + 1}Z`,
        mixInks(INK.teal, INK.slate, 0.6),
      ),
    ),
  ];
}

function drawSplash(random: Random, transform: Transform): Layer {
  return drawGroup(
    transform,
    [26, 42, 60].map((radius) =>
      drawStroke(`M${-radius} -2a${radius} ${radius / 6} 0 1 0 ${radius * 2} 0`, [0, 2.2, 0], INK.white),
    ),
    drawRepeated(18, () =>
      drawStroke(
        `M${random(-14, 14)} 0q-2 ${random(-22, -10)} ${random(-34, 12)} ${random(-32, -12)}`,
        [4, 2, 0],
        INK.white,
      ),
    ),
    drawSpecks(random, { top: -44, bottom: -10, left: -44, right: 24 }, 30, 1.8, INK.white),
  );
}

export const picture: Picture = {
  description: "雁の群れが水しぶきをあげて飛び立ち、雪の残る北の山なみへ向かっていきます。",
  draw: (random) => [
    drawBand(0, SHORE_Y, [
      [0, INK.blue],
      [0.35, INK.paleBlue],
      [0.75, INK.moon],
    ]),
    drawPeaks(random),
    drawBand(SHORE_Y, 400, [
      [0, INK.mist],
      [0.35, INK.paleBlue],
      [1, INK.blue],
    ]),
    drawRipples(random, { top: 270, bottom: 400 }, 40, INK.blue),
    drawRipples(random, { top: 270, bottom: 400 }, 24, INK.white),
    samplePath("M312 92Q380 50 500 36", 5).map(({ x, y, progress, index }) =>
      drawGoose({ x, y, rotationDeg: -12, scale: 0.19 - progress * 0.08 }, index % 2 ? -0.7 : 0.8),
    ),
    drawSplash(random, { x: 396, y: 334, scale: 0.7 }),
    drawGoose({ x: 456, y: 272, rotationDeg: -16, scale: 0.62 }, 0.85),
    drawSplash(random, { x: 52, y: 366, scale: 0.8 }),
    drawSplash(random, { x: 150, y: 346, scale: 1.15 }),
    drawGoose({ x: 216, y: 250, rotationDeg: -17, scale: 1.28 }, 1),
  ],
};
