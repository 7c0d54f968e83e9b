import {
  createGradient,
  createStrokeOutline,
  drawBand,
  drawBlurred,
  drawCircle,
  drawClipped,
  drawGroup,
  drawLine,
  drawRepeated,
  drawShape,
  drawStroke,
  INK,
  mixInks,
  samplePath,
  type Layer,
  type Picture,
  type Random,
} from "../toolkit";

const BODY =
  "M428 104C418 90 394 90 382 108C372 126 356 136 334 146C300 160 270 178 232 184L228 198C262 204 286 224 330 226C378 226 412 192 418 158C421 142 426 130 432 120Z";
const BACK_GRAY = mixInks(INK.gray, INK.slate, 0.45);
const PERCH_ROCK =
  "M180 410L198 364 236 340 252 314 304 298 338 290 404 288 440 308 452 334 492 352 520 410Z";
const FAR_ROCKS = [
  "M214 84L232 44 262 30 280-10H400L420 30 446 44 452 66Q340 92 214 84Z",
  "M500 196L514 150 540 134 552 96 610 70V206Z",
  "M-10 300L30 284 70 296 84 322 118 340 124 360-10 368Z",
];
const WATERLINES = [
  "M196 84Q260 78 320 83T466 64",
  "M484 194Q520 202 550 198T630 208",
  "M-30 368Q20 360 60 365T142 358",
];

function drawFeather(path: string, width: number, color: string): Layer {
  return drawShape(
    createStrokeOutline(path, [width * 0.8, width, width, width * 0.8, 0.6]),
    color,
    0.8,
    INK.paper,
  );
}

function drawLeg(path: string, x: number, y: number): Layer {
  return [
    drawStroke(path, [5, 3.6, 2.8, 3], INK.rust, 0.6),
    ["q12-3 24 2", "q9 3 17 9", "q-8 0-17 5"].map((toe) =>
      drawStroke(`M${x} ${y}${toe}`, [3, 2.2, 0.6], INK.rust, 0.6),
    ),
  ];
}

function drawWagtail(random: Random): Layer {
  return [
    drawStroke("M250 196L78 168", [10, 10, 9, 4], INK.white, 0.8),
    drawStroke("M250 192L72 162", [12, 10, 10, 5], INK.black),
    drawFeather("M252 187L74 154", 8, INK.black),
    drawLeg("M346 218L338 246 366 290", 366, 290),
    drawLeg("M322 220L306 248 322 294", 322, 294),
    drawShape(
      BODY,
      createGradient([
        [0.2, INK.white],
        [0.4, INK.moon],
        [0.6, INK.yellow],
        [1, mixInks(INK.yellow, INK.ochre, 0.5)],
      ]),
    ),
    drawClipped(
      BODY,
      drawRepeated(70, () =>
        drawStroke(
          `M${random(270, 420)} ${random(150, 230)}q-3 6-11 9`,
          [0, 0.9, 0],
          random() < 0.5 ? INK.ochre : INK.moon,
        ),
      ),
      drawShape(
        "M434 112Q416 124 404 128Q392 140 388 158L300 190 226 190V80H434Z",
        createGradient(
          [
            [0, INK.leaf],
            [0.3, BACK_GRAY],
            [1, BACK_GRAY],
          ],
          0,
        ),
      ),
      drawRepeated(30, (index) =>
        drawStroke(`M${392 - index * 3} ${124 + index * 1.3 + random(0, 14)}l-10 6`, [0, 0.8, 0], INK.mist),
      ),
    ),
    drawLine(BODY, 1),
    drawRepeated(6, (index) =>
      drawFeather(
        `M${356 - index * 2} ${190 - index * 4}Q310 ${204 - index * 5} ${244 + index * 6} ${198 - index * 2.4}`,
        8,
        INK.black,
      ),
    ),
    drawRepeated(3, (index) =>
      drawFeather(
        `M346 ${174 - index * 7}Q316 ${184 - index * 7} ${270 + index * 13} ${186 - index * 6}`,
        11,
        mixInks(INK.black, INK.slate, 0.3),
      ),
    ),
    drawRepeated(6, (index) =>
      drawFeather(`M${372 - index * 3} ${180 - index * 5}q-12 10-34 13`, 7, INK.black),
    ),
    drawShape(
      "M378 146Q388 166 372 182Q366 172 358 175Q358 166 349 167Q350 158 338 158Q352 142 378 146Z",
      BACK_GRAY,
    ),
    drawStroke("M427 104Q408 97 388 114", [1, 4.4, 0], INK.white),
    drawStroke("M429 110L400 113", [3, 5, 0], INK.black),
    drawCircle(411, 111, 3.7, INK.black),
    drawCircle(412, 110, 0.8, INK.white),
    drawShape("M426 103L456 94 431 111 456 113 429 119 423 113Z", INK.black),
  ];
}

function drawMossyRock(random: Random, outline: string): Layer {
  const edge = samplePath(outline, 30);
  return [
    drawShape(
      outline,
      createGradient([
        [0, INK.gray],
        [0.5, INK.slate],
        [1, INK.night],
      ]),
      1.4,
    ),
    drawClipped(
      outline,
      drawGroup({ x: 22, y: 30, opacity: 0.45 }, drawShape(outline, INK.night, 1.6)),
      edge.map(({ x, y }) =>
        drawStroke(
          `M${x} ${y + 4}l${random(-10, 4)} 14 ${random(0, 10)} ${random(8, 24)}`,
          [0, random(0.5, 2.2), 0],
          INK.night,
        ),
      ),
      edge
        .filter(({ index }) => index % 9 < 3)
        .map(({ x, y }) =>
          drawRepeated(34, () =>
            drawCircle(
              x + random(-13, 13),
              y + random(0, 4) ** 2,
              random(0.7, 2.2),
              mixInks(INK.green, INK.paleGreen, random(0, 0.7)),
            ),
          ),
        ),
    ),
  ];
}

function drawFern(path: string): Layer {
  return [
    samplePath(path, 20).map(({ x, y, angleDeg, progress }) =>
      [-62, 62].map((offsetDeg) =>
        drawGroup(
          { x, y, rotationDeg: angleDeg + offsetDeg, scale: 1.05 - progress * 0.85 },
          drawShape(
            "M0 0L4-5 7-2 11-5 14-2 18-4 21-1 25-3 34 0 25 3 21 1 18 4 14 2 11 5 7 2 4 5Z",
            mixInks(INK.leaf, INK.paleGreen, progress),
            0.6,
            INK.pine,
          ),
        ),
      ),
    ),
    drawStroke(path, [2.2, 0.5], INK.pine),
  ];
}

function drawCascade(random: Random): Layer {
  return [
    drawShape(
      "M-10-10H300Q250 40 236 92Q100 116-10 90Z",
      createGradient([
        [0, INK.indigo],
        [0.6, INK.blue],
        [1, INK.white],
      ]),
    ),
    drawRepeated(50, (index) =>
      drawStroke(
        `M${index * 6} ${random(-20, 20)}q-30 26-42 ${random(70, 100)}`,
        [0, random(1, 3.4), 0],
        INK.white,
      ),
    ),
    drawBlurred(5, drawStroke("M-30 90Q110 114 250 86", [30, 28, 14], INK.white)),
    samplePath("M-10 92Q110 116 244 88", 160).map(({ x, y }) =>
      drawCircle(x, y + random(-24, 12), random(0.5, 1.8), INK.white),
    ),
  ];
}

export const picture: Picture = {
  description: "渓流の岩の上で、胸の黄色い鶺鴒が長い尾を上げ、くちばしを開いて鳴いています。",
  draw: (random) => [
    drawBand(0, 400, [
      [0, INK.teal],
      [0.3, mixInks(INK.aqua, INK.white, 0.4)],
      [0.6, INK.aqua],
      [0.85, INK.teal],
      [1, INK.indigo],
    ]),
    drawRepeated(54, (index) => {
      const y = 60 + index * 6;
      return drawStroke(
        `M${random(-140, 520)} ${y}c50-8 70 18 120 18s60-6 110 8`,
        [0, 1 + index / 22, 0],
        index % 3 ? INK.white : INK.teal,
      );
    }),
    drawCascade(random),
    [...FAR_ROCKS, PERCH_ROCK].map((outline) => drawMossyRock(random, outline)),
    WATERLINES.map((waterline) =>
      drawRepeated(5, (index) =>
        drawGroup(
          { x: random(-14, 14), y: index * 3 - 2 },
          drawStroke(waterline, [0, 6 - index, 1, 5 - index, 0], index % 2 ? INK.aqua : INK.white),
        ),
      ),
    ),
    ["M620 400Q590 290 500 262", "M620 420Q560 350 488 366"].map(drawFern),
    drawWagtail(random),
  ],
};
