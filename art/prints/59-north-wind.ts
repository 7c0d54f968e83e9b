import {
  createGradient,
  drawBand,
  drawCircle,
  drawClipped,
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
  const project = (directionDeg: number, distance: number): Point => [
    x + Math.cos((directionDeg * Math.PI) / 180) * distance,
    y + Math.sin((directionDeg * Math.PI) / 180) * distance,
  ];
  const end = project(angleDeg, length);
  const limb = drawStroke(
    `M${x} ${y}Q${project(angleDeg - 13, length / 2)} ${end}`,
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
  const trunk = "M44 400C70 340 62 280 96 214";
  return [
    drawLimb(random, [88, 232], -88, 88, 14),
    drawLimb(random, [92, 222], -60, 80, 15),
    drawLimb(random, [78, 264], -38, 62, 8),
    drawStroke(trunk, [66, 38, 30, 26, 18], INK.bark),
    drawRepeated(26, () => {
      const y = random(250, 390);
      return drawStroke(`M${80 - (y - 250) * 0.2 + random(-10, 10)} ${y}q0 10 -5 22`, [0, 1.6, 0], INK.rust);
    }),
  ];
}

/** Draws a traveler who leans into the wind and holds on to a sedge hat. */
function drawTraveler(): Layer {
  const cape =
    "M-24 -88C-6 -98 20 -92 44 -96C56 -98 66 -104 76 -102C70 -92 72 -84 62 -78C66 -70 56 -62 48 -60C40 -48 10 -48 -14 -50C-24 -62 -28 -76 -24 -88Z";
  return drawGroup(
    { x: 384, y: 350, scale: 1.1 },
    drawStroke("M14 -46L24 -24L44 -8", [15, 10, 6], INK.slate, 0.8),
    drawStroke("M4 -48L-16 -28L-12 -2", [16, 11, 6], INK.slate, 0.8),
    drawShape("M-8 -4V2H-26L-16 -5ZM42 -12L49 -7L38 3L33 2Z", INK.sand, 0.8),
    drawShape("M-14 -56H26L40 -38Q10 -30 -14 -36Z", INK.rust, 0.8),
    drawShape(cape, INK.indigo),
    drawClipped(
      cape,
      drawRepeated(11, (index) =>
        drawLine(
          `M-26 ${-96 + index * 1.4}Q${10 - index * 3} ${-92 + index * 7} 80 ${-104 + index * 7}`,
          1,
          INK.paleBlue,
        ),
      ),
    ),
    drawLine(cape, 0.9),
    drawCircle(-27, -90, 8, INK.peach, 0.7),
    drawStroke("M-14 -74L-34 -66L-46 -80", [12, 9, 5], INK.indigo, 0.8),
    drawShape(
      "M-54 -76L-43 -108L-10 -118Q-24 -90 -54 -76Z",
      createGradient([
        [0, INK.moon],
        [1, INK.ochre],
      ]),
      0.9,
    ),
    drawLine("M-43 -108L-44 -82M-43 -108L-34 -89M-43 -108L-24 -98M-43 -108L-16 -108", 0.5, INK.rust),
    drawCircle(-47, -81, 3.2, INK.peach, 0.7),
  );
}

export const picture: Picture = {
  description: "北風が海辺のけやきをしならせて木の葉を吹き払い、旅人が笠を押さえて歩いています。",
  draw: (random) => [
    drawBand(0, 290, [
      [0, INK.slate],
      [0.35, INK.paleBlue],
      [0.9, INK.paper],
    ]),
    drawBand(276, 370, [
      [0, INK.indigo],
      [1, INK.teal],
    ]),
    drawRipples(random, { top: 280, bottom: 350 }, 60, INK.white),
    GUSTS.map((gust) =>
      drawRepeated(5, (index) =>
        drawGroup(
          { x: random(-50, 20), y: index * 6 - 6, opacity: 0.8 },
          drawStroke(gust, [0, 0.4, 2, 0.6, 1.4, 0], INK.white),
        ),
      ),
    ),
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
    drawTraveler(),
    drawRepeated(130, () =>
      drawStroke(
        `M${random(-40, 600)} ${random(384, 412)}q6 ${-random(14, 30)} ${random(30, 60)} ${-random(14, 32)}`,
        [2.2, 1.4, 0],
        mixInks(INK.bark, INK.sand, random()),
      ),
    ),
    GUSTS.map((gust, index) =>
      samplePath(gust, 14).map(({ x, y, progress }) =>
        drawLeaf(
          random,
          x + random(-16, 16),
          y + random(-24, 30),
          random(0.2, 0.36) + progress * random(0.1, index === 2 ? 0.3 : 0.8),
        ),
      ),
    ),
    drawRepeated(9, () => drawLeaf(random, random(150, 590), random(230, 370), 0.26)),
  ],
};
