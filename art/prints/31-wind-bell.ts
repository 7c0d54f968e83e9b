import {
  createBokashi,
  createEllipsePath,
  createGradient,
  createRadialGradient,
  createRectanglePath,
  createSplinePath,
  drawBand,
  drawCircle,
  drawClipped,
  drawGroup,
  drawLine,
  drawRepeated,
  drawRipples,
  drawSailboat,
  drawShape,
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

const BELL = "M-40 46C-72 20-68-52 0-56C68-52 72 20 40 46Q0 58-40 46Z";
const PAPER_STRIP =
  "M388 222C420 232 440 262 470 270S530 262 556 278L528 312C500 296 478 312 448 298S400 256 366 246Z";
const BLIND_LEFT_EDGE = "M-70 20C-70 110-50 200 20 276";
const BLIND_RIGHT_EDGE = "M176 20C180 100 206 168 272 204";
const SLAT_COUNT = 62;

function drawCloudTier(random: Random, ridge: string, count: number, shade: string): Layer {
  const fill = createGradient([
    [0, INK.white],
    [0.55, INK.moon],
    [1, shade],
  ]);
  const lobes = samplePath(ridge, count)
    .slice(1)
    .map(({ x, y }) => `A${random(9, 15)} ${random(9, 13)} 0 0 1 ${x + random(-4, 4)} ${y + random(-3, 3)}`);
  const [start] = samplePath(ridge, 1);
  return drawShape(`M${start.x} 300V${start.y}${lobes.join("")}V300Z`, fill);
}

function drawBlind(random: Random): Layer {
  const leftEnds = samplePath(BLIND_LEFT_EDGE, SLAT_COUNT);
  const rightEnds = samplePath(BLIND_RIGHT_EDGE, SLAT_COUNT);
  const createCordPath = (ratio: number): string =>
    createSplinePath(
      leftEnds.map(({ x, y, index }): Point => [
        x + (rightEnds[index].x - x) * ratio,
        y + (rightEnds[index].y - y) * ratio,
      ]),
    );
  return [
    leftEnds.map(({ x, y, index }) =>
      drawLine(
        `M${x} ${y}L${rightEnds[index].x} ${rightEnds[index].y}`,
        2.7,
        mixInks(INK.brown, INK.ochre, random(0.15, 0.6) + index / 170),
      ),
    ),
    [0.3, 0.52, 0.74].map((ratio) => drawLine(createCordPath(ratio), 1.3, INK.bark)),
    drawLine(createCordPath(0.98), 10, INK.pine),
    samplePath(createCordPath(0.98), 17).map(({ x, y }) =>
      drawShape(`M${x} ${y - 3}l3 3-3 3-3-3Z`, INK.sand),
    ),
    drawStroke("M16 278L276 204", [7, 7], INK.ochre, 1),
  ];
}

function drawGoldfish(transform: Transform): Layer {
  return drawGroup(
    transform,
    drawShape(
      "M8 0C18-14 28-14 36-10Q26-4 25 0Q34 4 36 15C24 16 14 10 8 0ZM-8-8Q0-19 8-6ZM-9 7Q-6 17 2 16L-2 7Z",
      createGradient(
        [
          [0.4, INK.vermilion],
          [1, INK.peach],
        ],
        0,
      ),
    ),
    drawShape("M-22 0C-16-12 4-12 13 0C4 11-14 12-22 0Z", INK.vermilion),
    drawLine("M-11-5q3 5 0 10M-5-4q2 2 0 4q2 2 0 4M1-4q2 2 0 4q2 2 0 4", 0.6, INK.peach),
    drawCircle(-16, -1.5, 1.1, INK.black),
  );
}

function drawBell(): Layer {
  return drawGroup(
    { x: 338, y: 134, rotationDeg: -17, scale: 1.12 },
    drawShape(
      BELL,
      createRadialGradient([
        [0, INK.white, 0.9],
        [0.75, INK.white, 0.8],
        [1, INK.aqua, 0.95],
      ]),
      1.2,
      INK.indigo,
    ),
    drawClipped(
      BELL,
      drawShape(
        "M-70-60H70V-40Q0-24-70-40Z",
        createGradient([
          [0.3, INK.vermilion],
          [1, INK.vermilion, 0.5],
        ]),
      ),
      drawStroke("M-66 18Q-36 40 0 30T66 26", [2, 5, 1], INK.blue),
      drawStroke("M-60 30Q-30 46 4 38T60 34", [1, 2.5, 1], INK.blue),
      ["M-40 32Q-54 10-42-16", "M-36 32Q-34 16-26 8", "M44 26Q54 12 48-4"].map((path) =>
        drawStroke(path, [1, 4.5, 0], INK.green),
      ),
    ),
    drawLine("M0-56L6 52", 0.8, INK.rust),
    drawGoldfish({ x: -6, y: -6, rotationDeg: -14, scale: 1.1 }),
    drawGoldfish({ x: 24, y: 18, scale: 0.5, isMirrored: true }),
    drawShape(createEllipsePath(0, 47, 40, 8), createBokashi(INK.aqua, INK.white), 1, INK.indigo),
    drawStroke("M6 42L14 68", [4, 4.5], INK.white, 0.8),
    drawStroke("M20-44Q46-34 51-8", [0, 5, 0], INK.white),
    drawCircle(0, -58, 3.5, INK.crimson),
  );
}

function drawVeranda(): Layer {
  return [
    drawShape(createRectanglePath(0, 0, 600, 22), INK.bark),
    drawRepeated(12, (index) => drawShape(`M${index * 54} 0h18l5 26v8h-18v-8Z`, INK.brown, 1)),
    [70, 250, 430].map((x) => drawShape(`M${x} ${346 + x / 20}h13V404h-13Z`, INK.bark, 1)),
    drawStroke("M-10 380L610 418", [9, 9], INK.brown, 1),
    drawStroke("M-10 340L610 374", [15, 17], INK.rust, 1.2),
    drawLine("M10 338L220 350M150 350L420 364M330 356L590 370", 0.7, INK.brown),
  ];
}

export const picture: Picture = {
  description: "夏の海から吹く熱い風にすだれがあおられ、金魚の絵の風鈴が赤い短冊をなびかせています。",
  draw: (random) => [
    drawBand(0, 292, [
      [0.05, INK.indigo],
      [0.3, INK.blue],
      [0.68, INK.paleBlue],
      [1, INK.moon],
    ]),
    drawCloudTier(random, "M420 230C440 200 450 190 462 150S540 90 560 140Q600 140 630 170", 16, INK.peach),
    drawCloudTier(random, "M90 284C180 270 220 244 290 254S420 220 480 222Q540 190 630 216", 26, INK.peach),
    drawBand(288, 400, [
      [0, INK.indigo],
      [0.25, INK.teal],
      [1, INK.aqua],
    ]),
    drawRipples(random, { top: 294, bottom: 400 }, 50, INK.white),
    drawSailboat({ x: 176, y: 304, rotationDeg: 7, scale: 0.85 }),
    [
      "M196 96C240 70 250 110 286 96",
      "M410 110C450 120 470 80 520 70",
      "M412 126C460 138 490 96 560 90",
      "M230 236C280 210 300 240 350 228",
    ].map((path) => drawStroke(path, [0, 1.6, 0], INK.white)),
    drawBlind(random),
    drawLine("M304 20L319 70M374 202L378 236", 1.6, INK.crimson),
    drawShape(
      PAPER_STRIP,
      createGradient(
        [
          [0, INK.crimson],
          [0.4, INK.vermilion],
          [1, INK.orange],
        ],
        0,
      ),
      1,
    ),
    drawClipped(
      PAPER_STRIP,
      drawRepeated(3, (index) =>
        drawLine(
          `M${390 + index * 16} ${240 + index * 14}c30 30 50 ${44 - index * 8} 80 ${40 - index * 8}s50-8 80 14`,
          1,
          INK.moon,
        ),
      ),
    ),
    drawBell(),
    drawLine("M371 200L378 238", 1.4, INK.crimson),
    drawVeranda(),
  ],
};
