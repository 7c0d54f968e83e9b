import {
  createContour,
  createCurve,
  createGradient,
  drawBand,
  drawCircle,
  drawClipped,
  drawEye,
  drawFoam,
  drawGroup,
  drawLine,
  drawRepeated,
  drawShape,
  drawStreaks,
  drawStroke,
  drawSwell,
  INK,
  interpolatePaths,
  mixInks,
  samplePath,
  type Fill,
  type Layer,
  type Picture,
  type Random,
  type Transform,
} from "../toolkit";

const BODY = createContour(
  "170 2; 156 -14, 120 -25, 50 -29, -40 -24, -110 -13, -150 -6; -150 7; -100 16, -30 28, 50 30, 120 23, 156 13, 170 2",
);
const FIN_FILL = createGradient(
  [
    [0, INK.white, 0.85],
    [0.45, INK.paleBlue, 0.92],
    [1, INK.blue],
  ],
  -120,
);

/** Draws a fin between `leadingRay` and `trailingRay`, with its outer edge through the ray tips. */
function drawFin(leadingRay: string, trailingRay: string, rayCount: number, fill: Fill): Layer {
  const rays = interpolatePaths(leadingRay, trailingRay, rayCount);
  const membranes = rays.slice(1).map((ray, index) => {
    const returnEdge = samplePath(ray, 12)
      .reverse()
      .map(({ x, y }) => `L${x} ${y}`);
    return `${rays[index]}${returnEdge.join("")}Z`;
  });
  return [
    drawShape(membranes.join(""), fill),
    rays.map((ray) => drawStroke(ray, [1.4, 1, 0.5], INK.indigo)),
    drawStroke(leadingRay, [3.6, 2.4, 0.6], INK.indigo),
  ];
}

function drawFlyingFish(transform: Transform): Layer {
  const scales = drawRepeated(7, (row) =>
    drawRepeated(27, (column) =>
      drawLine(
        `M${104 - column * 9.5 - (row % 2) * 5} ${row * 7 - 29}q-7 4 0 8`,
        0.6,
        row < 3 ? INK.blue : INK.gray,
      ),
    ),
  );
  return drawGroup(
    transform,
    drawFin(
      "M100 16C86 90 26 166 -64 204",
      "M82 18Q40 44 -22 62",
      14,
      createGradient(
        [
          [0, INK.white, 0.85],
          [0.5, INK.paleBlue, 0.92],
          [1, INK.blue],
        ],
        110,
      ),
    ),
    drawFin("M-28 24Q-50 62 -96 78", "M-40 22Q-66 30 -92 32", 7, INK.paleBlue),
    drawFin("M-78 -16Q-86 -34 -98 -42", "M-128 -8L-136 -17", 8, INK.paleBlue),
    drawFin("M-144 -5Q-170 -30 -200 -44", "M-146 0L-168 2", 7, INK.blue),
    drawFin("M-144 6Q-176 44 -222 62", "M-146 0L-168 2", 8, INK.blue),
    drawShape(
      BODY,
      createGradient([
        [0.1, INK.night],
        [0.38, mixInks(INK.blue, INK.indigo, 0.4)],
        [0.52, INK.paleBlue],
        [0.7, INK.white],
      ]),
      1.3,
    ),
    drawClipped(BODY, scales),
    drawStroke("M118 -20Q100 2 122 22", [0, 1.8, 0]),
    drawStroke("M128 -10Q120 4 130 18", [0, 1, 0]),
    drawStroke("M170 1Q162 3 157 10", [1.6, 0]),
    drawEye(143, -4, 8.5, mixInks(INK.blue, INK.gray, 0.6)),
    drawFin("M102 -8C84 -96 16 -186 -86 -226", "M84 -2Q34 -32 -38 -56", 16, FIN_FILL),
  );
}

function drawOpenSea(random: Random): Layer {
  const crests = [
    "-20 376, 60 366, 130 378, 220 364, 310 378, 420 364",
    "-20 392, 50 406, 140 390, 240 408, 340 388, 420 402",
    "-20 436, 70 416, 170 444, 280 422, 360 440, 420 430",
    "-20 460, 70 490, 170 478, 270 492, 360 456, 420 466",
  ];
  return [
    drawBand(0, 360, [
      [0, mixInks(INK.rose, INK.peach, 0.55)],
      [0.4, mixInks(INK.peach, INK.paper, 0.6)],
      [1, INK.moon],
    ]),
    drawStreaks(random, { top: 30, bottom: 200 }, 9, 210, mixInks(INK.paper, INK.peach, 0.2)),
    drawCircle(
      372,
      352,
      34,
      createGradient([
        [0, INK.vermilion],
        [0.6, INK.orange],
      ]),
    ),
    drawBand(356, 600, [
      [0, INK.teal],
      [1, INK.indigo],
    ]),
    crests.map((crest, index) =>
      drawSwell(
        createCurve(crest),
        26 + index * 14,
        mixInks(INK.aqua, INK.teal, 0.4 + index * 0.15),
        INK.indigo,
        INK.aqua,
      ),
    ),
    drawSwell(
      createCurve("-20 540, 56 498, 120 520, 210 560, 310 548, 420 516"),
      100,
      INK.teal,
      INK.night,
      INK.aqua,
    ),
    drawFoam(random, createCurve("-20 540, 20 512, 58 498, 120 520, 190 554"), 20),
    drawRepeated(46, (index) =>
      drawCircle(
        50 + index * 0.9 + random(-16, 16),
        494 - index * 1.6 + random(-8, 8),
        random(0.8, 3 - index / 24),
        INK.white,
      ),
    ),
  ];
}

export const picture: Picture = {
  description: "朝日ののぼる海から飛魚が跳び出し、翼のような胸びれを広げて波の上を飛んでいます。",
  draw: (random) => [
    drawOpenSea(random),
    drawFlyingFish({ x: 316, y: 74, scale: 0.26, rotationDeg: -14 }),
    drawFlyingFish({ x: 214, y: 262, scale: 1.04, rotationDeg: -30 }),
  ],
};
