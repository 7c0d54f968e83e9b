import {
  createBokashi,
  createContour,
  createCurve,
  createGradient,
  createScallopedPath,
  drawBand,
  drawCloud,
  drawDistantBird,
  drawEye,
  drawGroup,
  drawHatching,
  drawRipples,
  drawShape,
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
  "66 300, 78 280, 102 274, 130 286, 176 296, 236 312, 290 338, 310 356, 280 366, 224 376, 166 366, 122 342, 96 318, 74 310",
);
const MANTLE_COLOR = mixInks(INK.gray, INK.paleBlue, 0.4);

function drawFeatherRow(fromPath: string, toPath: string, count: number, width: number, fill: Fill): Layer {
  return interpolatePaths(fromPath, toPath, count).map((path) =>
    drawStroke(
      path,
      [0.6, 0.9, 1, 1, 1, 1, 1, 0.9, 0.7, 0.05].map((ratio) => ratio * width),
      fill,
      0.6,
    ),
  );
}

/** Draws a raised wing whose root is at the origin. */
function drawWing(transform: Transform, color: string): Layer {
  const coverts = createContour(
    "-30 14; -32 -40, -42 -92, -30 -126, 6 -172, 36 -200; 30 -160, 16 -116, 26 -70, 38 -24, 44 24",
  );
  const paleColor = mixInks(color, INK.white, 0.6);
  return drawGroup(
    transform,
    drawFeatherRow(
      "M-14 -104Q24 -114 62 -112",
      "M-14 -128Q26 -160 80 -170",
      5,
      14,
      createGradient(
        [
          [0.4, color],
          [0.82, color],
          [0.86, INK.white],
        ],
        0,
      ),
    ),
    drawFeatherRow(
      "M-10 -134Q34 -176 88 -186",
      "M-20 -134Q34 -218 116 -274",
      6,
      14,
      createGradient(
        [
          [0.45, color],
          [0.58, INK.black],
        ],
        -45,
      ),
    ),
    ["M98 -259l8 -7", "M92 -238l7 -5"].map((mirror) => drawStroke(mirror, [2, 5, 2], INK.white)),
    drawFeatherRow(
      "M10 14Q44 14 76 26",
      "M-14 -100Q24 -104 60 -100",
      12,
      13,
      createGradient(
        [
          [0.4, color],
          [0.8, color],
          [0.84, INK.white],
        ],
        0,
      ),
    ),
    drawShape(
      coverts,
      createGradient(
        [
          [0, INK.white],
          [0.5, paleColor],
          [1, color],
        ],
        0,
      ),
    ),
    drawFeatherRow("M14 12q16 0 34 8", "M-8 -104q16 -6 34 -4", 12, 9, paleColor),
    drawFeatherRow("M-8 -114q18 -8 36 -10", "M2 -160q18 -22 40 -40", 7, 9, paleColor),
    interpolatePaths(
      createCurve("-18 -4, -22 -50, -28 -100, -14 -134"),
      createCurve("6 0, 0 -46, -10 -92, -6 -122"),
      3,
    ).map((row) =>
      samplePath(row, 14).map(({ x, y }) => drawStroke(`M${x} ${y - 4}q11 3 1 8`, [0, 0.9, 0], INK.gray)),
    ),
    drawStroke(createCurve("-30 6, -32 -40, -42 -92, -30 -126, 6 -172, 40 -206"), [0, 1.8, 1.8, 0.6]),
  );
}

function drawGull(): Layer {
  return [
    drawWing({ x: 158, y: 304, rotationDeg: -32, scale: 0.9 }, mixInks(MANTLE_COLOR, INK.slate, 0.55)),
    drawFeatherRow(
      "M270 340L362 352",
      "M262 358L336 402",
      7,
      13,
      createGradient(
        [
          [0.66, INK.white],
          [0.68, INK.black],
          [0.86, INK.black],
          [0.88, INK.white],
        ],
        8,
      ),
    ),
    [0, 8].map((offset) =>
      drawGroup(
        { x: -offset, y: offset * 0.6 },
        drawStroke("M238 368L258 382L280 390", [5, 3, 3], INK.yellow, 0.6),
        drawShape("M277 388L300 392L295 396L298 402Z", INK.yellow, 0.6),
      ),
    ),
    drawShape(
      BODY,
      createGradient(
        [
          [0.5, INK.white],
          [1, INK.paleBlue],
        ],
        105,
      ),
    ),
    drawStroke(
      createCurve(
        "284 365, 224 376, 166 366, 122 342, 96 318, 74 310, 66 300, 78 280, 102 274, 130 286, 176 296, 236 312, 296 340",
      ),
      [0, 2, 1.2, 1, 1.2, 1.4, 0.3],
    ),
    drawHatching("M124 326q16 14 34 20", "M230 356q16 2 34 -2", 6, [0, 0.8, 0], INK.gray),
    drawWing({ x: 190, y: 310, rotationDeg: 9, scale: 1.02 }, MANTLE_COLOR),
    drawShape(
      createContour("72 293; 56 296, 42 300, 36 309; 42 307; 48 311; 60 307, 76 306; 70 300"),
      INK.yellow,
      0.9,
    ),
    drawStroke("M44 300L47 310", [3, 4]),
    drawStroke("M39 303L41 307", [3, 3], INK.vermilion),
    drawStroke("M40 306Q58 300 80 303", [0.8, 0.8, 0]),
    drawStroke("M85 289Q92 285 101 290", [0, 1.4, 0], INK.gray),
    drawEye(90, 290, 2.8, INK.ochre),
  ];
}

function drawSummerSea(random: Random): Layer {
  return [
    drawBand(0, 520, [
      [0, mixInks(INK.blue, INK.indigo, 0.4)],
      [0.35, mixInks(INK.blue, INK.paleBlue, 0.3)],
      [0.75, mixInks(INK.blue, INK.paleBlue, 0.7)],
      [1, INK.paper],
    ]),
    drawCloud(
      random,
      createCurve("-40 520, -6 430, 40 400, 84 420, 120 462, 190 470, 250 520"),
      INK.white,
      INK.mist,
    ),
    drawCloud(random, createCurve("220 520, 280 480, 350 466, 390 420, 450 520"), INK.white, INK.mist),
    drawShape(
      createScallopedPath(random, createCurve("250 520; 280 504, 330 498, 370 486, 410 490; 410 520"), 50),
      createBokashi(INK.green, INK.teal),
    ),
    drawBand(518, 600, [
      [0, INK.indigo],
      [1, INK.blue],
    ]),
    drawRipples(random, { top: 522, bottom: 556, right: 400 }, 22, INK.paleBlue),
    drawSwell(
      createCurve("-10 566, 50 552, 110 568, 200 560, 280 572, 350 554, 420 564"),
      36,
      INK.blue,
      INK.indigo,
      INK.paleBlue,
    ),
    drawSwell(
      createCurve("-10 584, 70 592, 150 576, 230 592, 320 582, 420 594"),
      36,
      INK.blue,
      INK.indigo,
      INK.paleBlue,
    ),
    drawDistantBird({ x: 226, y: 440, rotationDeg: -10 }, INK.white),
    drawDistantBird({ x: 186, y: 420, scale: 0.65, rotationDeg: 16 }, INK.white),
  ];
}

export const picture: Picture = {
  description: "白い雲のわく青空を、かもめが翼を高く上げて海の上を飛んでいます。",
  draw: (random) => [drawSummerSea(random), drawGull()],
};
