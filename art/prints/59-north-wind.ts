import {
  createBokashi,
  createGradient,
  createStrokeOutline,
  drawBand,
  drawBlurred,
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
  type Point,
  type Random,
} from "../toolkit";

const LEAF =
  "M0 0C6 -12 16 -14 22 -13L24 -11L29 -12L31 -9L36 -9L37 -6L42 -5L52 1L42 4L37 5L36 8L31 8L29 11L24 10L22 13C14 13 6 10 0 0Z";
const LEAF_COLORS = [INK.rust, INK.orange, INK.ochre, INK.vermilion, INK.yellow];
const GUSTS = [
  "M170 110C270 60 340 130 430 100S560 50 640 70",
  "M190 150C280 130 330 210 440 186S560 130 640 150",
  "M230 60C320 20 420 60 500 30S600 20 640 20",
];

function drawLeaf(random: Random, x: number, y: number, scale: number): Layer {
  const color = LEAF_COLORS[Math.floor(random(0, LEAF_COLORS.length))];
  return drawGroup(
    { x, y, scale, rotationDeg: random(-70, 70), scaleY: random(0.55, 1) },
    drawShape(
      LEAF,
      createGradient([
        [0.45, color],
        [0.55, mixInks(color, INK.brown, 0.3)],
      ]),
      0.9,
      INK.bark,
    ),
    drawLine("M-8 2Q20 -2 47 1M8 0l10 -10M17 0l10 -9M26 0l8 -7M8 0l10 10M17 0l10 8M26 0l8 6", 0.7, INK.bark),
  );
}

/** Draws a limb that forks recursively, each fork bent further downwind, toward 0 degrees. */
function drawLimb(random: Random, [x, y]: Point, angleDeg: number, length: number, width: number): Layer {
  const projectPoint = (directionDeg: number, distance: number): Point => [
    x + Math.cos((directionDeg * Math.PI) / 180) * distance,
    y + Math.sin((directionDeg * Math.PI) / 180) * distance,
  ];
  const end = projectPoint(angleDeg, length);
  const limb = drawStroke(
    `M${x} ${y}Q${projectPoint(angleDeg - 13, length / 2)} ${end}`,
    [width, width * 0.66],
    INK.bark,
  );
  if (width < 1.1) return [limb, random() < 0.3 ? drawLeaf(random, end[0], end[1], 0.22) : ""];
  return [
    limb,
    [-1, 1].map((side) =>
      drawLimb(
        random,
        end,
        angleDeg * 0.74 + side * random(8, 24),
        length * random(0.62, 0.84),
        width * 0.62,
      ),
    ),
  ];
}

function drawTree(random: Random): Layer {
  const trunk = "M44 420C74 340 66 280 90 216";
  return [
    drawLimb(random, [88, 232], -88, 88, 14),
    drawLimb(random, [92, 222], -60, 80, 15),
    drawLimb(random, [78, 264], -38, 62, 8),
    drawStroke(trunk, [74, 40, 30, 25, 16], INK.bark),
    drawRepeated(26, () => {
      const y = random(250, 390);
      return drawStroke(`M${80 - (y - 250) * 0.2 + random(-10, 10)} ${y}q0 10 -5 22`, [0, 1.6, 0], INK.rust);
    }),
  ];
}

/** Draws a traveler in a straw cape who leans into the wind, face hidden under a sedge hat. */
function drawTraveler(random: Random): Layer {
  const drawStrawTier = (path: string, count: number): Layer =>
    samplePath(path, count).map(({ x, y, progress }) =>
      drawShape(
        createStrokeOutline(
          `M${x} ${y}q12 ${4 + progress * 10} ${random(30, 44) - progress * 10} ${random(0, 8) + progress * 12}`,
          [4, 3.4, 0],
        ),
        mixInks(INK.ochre, INK.moon, random(0, 0.7)),
        0.4,
        INK.brown,
      ),
    );
  return drawGroup(
    { x: 392, y: 356, scale: 1.08 },
    drawLine("M-42 -72L-50 2", 2, INK.bark),
    drawShape(
      "M8 -52C10 -40 14 -30 20 -25L38 -11L32 -1L35 1L45 -11C40 -18 36 -28 29 -32L26 -52Z",
      INK.night,
      0.7,
    ),
    drawShape(
      "M-6 -54C-12 -46 -20 -38 -20 -30L-17 -5L-27 -1V1H-10L-11 -6C-9 -14 -7 -22 -10 -29L12 -46Z",
      INK.indigo,
      0.7,
    ),
    drawLine("M-28 2H-9M34 3L47 -11M-19 -26l10 1M23 -23l7 -7", 1.6, INK.sand),
    drawShape("M-26 -94C0 -100 26 -76 40 -46Q14 -34 -12 -46C-20 -60 -28 -76 -26 -94Z", INK.indigo, 0.8),
    drawShape("M-20 -84L-42 -70L-40 -63L-26 -64Q-18 -54 -10 -62Z", INK.blue, 0.8),
    drawShape("M-41 -70q-7 0 -6 6q3 3 7 1Z", INK.peach, 0.6),
    drawStrawTier("M18 -80Q14 -62 -4 -58", 14),
    drawStrawTier("M0 -93Q2 -74 -14 -70", 14),
    drawStrawTier("M-18 -100Q-16 -86 -24 -82", 11),
    drawGroup(
      { x: -28, y: -98, rotationDeg: -36 },
      drawShape("M-31 3Q-14 -6 0 -16Q14 -6 31 3Q0 16 -31 3Z", createBokashi(INK.moon, INK.sand), 0.9),
      drawRepeated(9, (index) =>
        drawLine(`M0 -16L${(index - 4) * 6.5} ${9 - (index - 4) ** 2 / 4}`, 0.4, INK.rust),
      ),
    ),
  );
}

export const picture: Picture = {
  description: "北風が海辺のけやきをしならせて木の葉を吹き払い、蓑笠の旅人が身をかがめて歩いています。",
  draw: (random) => [
    drawBand(0, 290, [
      [0, INK.indigo],
      [0.4, mixInks(INK.blue, INK.gray, 0.6)],
      [0.9, INK.paper],
    ]),
    drawShape(
      "M420 278C460 270 490 246 520 240S570 256 610 250V278Z",
      createGradient([
        [0.1, INK.white],
        [0.7, INK.slate],
      ]),
    ),
    drawBand(276, 370, [
      [0, INK.indigo],
      [1, INK.teal],
    ]),
    drawRipples(random, { top: 280, bottom: 350 }, 60, INK.white),
    GUSTS.map((gust) => [
      drawBlurred(7, drawGroup({ opacity: 0.55 }, drawStroke(gust, [0, 30, 10, 24, 0], INK.white))),
      drawRepeated(2, () =>
        drawGroup(
          { x: random(-140, 0), y: random(-24, 24), rotationDeg: random(-3, 5) },
          drawStroke(gust, [0, 0, 1.6, 0.3, 0], INK.white),
        ),
      ),
    ]),
    drawShape(
      "M-10 316C120 306 260 336 400 336S560 350 610 356V410H-10Z",
      createGradient([
        [0, INK.sand],
        [0.5, INK.ochre],
        [1, INK.brown],
      ]),
      0.9,
    ),
    drawTree(random),
    drawTraveler(random),
    drawRepeated(130, () =>
      drawStroke(
        `M${random(-40, 600)} ${random(384, 412)}q6 ${-random(14, 30)} ${random(30, 60)} ${-random(14, 32)}`,
        [2.2, 1.4, 0],
        mixInks(INK.bark, INK.sand, random()),
      ),
    ),
    GUSTS.map((gust, index) =>
      samplePath(gust, 22).map(({ x, y, progress }) =>
        drawLeaf(
          random,
          x + random(-16, 16),
          y + random(-24, 30),
          random(0.2, 0.36) + progress * random(0.1, index === 2 ? 0.3 : 0.8),
        ),
      ),
    ),
    drawRepeated(22, () => drawLeaf(random, random(150, 590), random(200, 380), random(0.18, 0.34))),
    drawLeaf(random, 470, 190, 1.5),
    drawLeaf(random, 380, 90, 1.3),
    drawLeaf(random, 226, 256, 1.1),
  ],
};
