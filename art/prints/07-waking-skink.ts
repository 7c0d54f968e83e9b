import {
  createBokashi,
  createContour,
  createCurve,
  createEllipsePath,
  createGradient,
  createParallelPath,
  createStrokeOutline,
  drawBand,
  drawCircle,
  drawClipped,
  drawEye,
  drawGrassBlades,
  drawGroup,
  drawHatching,
  drawHaze,
  drawLine,
  drawRepeated,
  drawRipples,
  drawRock,
  drawSailboat,
  drawShape,
  drawSpecks,
  drawStroke,
  drawVeinedLeaf,
  drawWoodedHill,
  INK,
  mixInks,
  offsetPoint,
  parsePoints,
  samplePath,
  type Layer,
  type Picture,
  type Random,
  type Transform,
} from "../toolkit";

const SPINE = createCurve(
  "428 214, 388 208, 346 222, 308 254, 262 280, 214 282, 172 258, 160 220, 176 188, 160 160, 118 150",
);
const BODY_WIDTHS = [6, 24, 29, 25, 31, 36, 38, 37, 33, 27, 21, 17, 15, 13, 11, 9, 8, 6, 5, 3, 1];
const SKIN_COLOR = mixInks(INK.bark, INK.black, 0.5);
const WALL_STONES = [
  "-20 -20; 96 -20; 118 40; 92 106; 20 124; -20 110",
  "104 -20; 226 -20; 250 34; 196 62; 126 38",
  "126 48; 196 70; 256 44; 290 112; 276 146; 200 140; 150 112; 102 110",
  "-20 120; 22 132; 66 128; 82 190; 50 250; -20 270",
];
const SLAB = createContour(
  "-20 290; 56 252, 100 190; 200 168, 300 152; 420 168, 486 206; 508 270, 470 334; 360 372, 240 420; -20 420",
);
const VIOLET_LEAF = "M0 0C-6 -26 50 -20 100 0C50 20 -6 26 0 0Z";

function drawCoast(random: Random): Layer {
  return [
    drawBand(0, 100, [
      [0, INK.paleBlue],
      [0.85, INK.moon],
    ]),
    drawWoodedHill(
      random,
      "M420 96Q480 84 520 64T620 56",
      98,
      mixInks(INK.blue, INK.lavender, 0.6),
      INK.mist,
    ),
    drawBand(96, 200, [
      [0, INK.paleBlue],
      [1, INK.blue],
    ]),
    drawRipples(random, { top: 102, bottom: 180, left: 260 }, 20, INK.white),
    drawSailboat({ x: 400, y: 114, scale: 0.55 }),
    drawShape("M200 170Q440 170 610 196V410H200Z", createBokashi(INK.paleGreen, INK.pine)),
    drawGrassBlades(random, { top: 190, bottom: 410, left: 400, right: 610 }, 190, 36, [
      INK.leaf,
      INK.paleGreen,
      INK.green,
    ]),
  ];
}

function drawStonework(random: Random): Layer {
  return [
    drawShape("M-10 -10H218L250 44L282 116L268 146L290 170L-10 320Z", INK.night),
    WALL_STONES.map((stone) =>
      drawRock(random, createContour(stone), mixInks(INK.gray, INK.sand, 0.35), INK.slate),
    ),
    ["M14 122Q60 118 96 102", "M130 42Q190 72 250 40", "M206 142L280 146"].map((joint) =>
      samplePath(joint, 70).map(({ x, y }) =>
        drawCircle(
          x + random(-5, 5),
          y + random(-6, 4),
          random(1, 3.4),
          mixInks(INK.green, INK.paleGreen, random()),
        ),
      ),
    ),
    drawGroup({ x: 8, y: 20 }, drawShape(SLAB, INK.slate, 1)),
    drawShape(
      SLAB,
      createGradient(
        [
          [0, INK.gray],
          [0.25, INK.sand],
          [0.55, INK.paper],
          [1, mixInks(INK.sand, INK.gray, 0.5)],
        ],
        70,
      ),
      1,
    ),
    drawClipped(
      SLAB,
      drawSpecks(random, { top: 150, bottom: 400 }, 700, 1.2, INK.gray),
      drawGroup(
        { opacity: 0.35 },
        drawHatching(
          "M-20 340C100 290 140 200 330 170",
          "M120 420C260 380 400 370 500 250",
          13,
          [0, 1.6, 0, 0, 2.4, 0.4, 0, 1.4, 0],
          INK.gray,
        ),
      ),
      parsePoints("50 350, 84 366, 150 372, 440 190, 20 300").map(([x, y]) =>
        drawRepeated(60, () =>
          drawCircle(
            ...offsetPoint({ x, y }, random(0, 360), random(0, 17)),
            random(1, 3),
            mixInks(INK.aqua, INK.sand, random(0.1, 0.7)),
          ),
        ),
      ),
      ["M40 400l36 -46l34 -8l20 -26", "M500 280l-40 4l-22 16l-30 2", "M0 320l44 -14l22 -26"].map((crack) =>
        drawStroke(crack, [3, 1.2, 0], INK.slate),
      ),
      drawHaze([130, 160], 130, 60, INK.night, 0.5),
    ),
  ];
}

function drawLeg(joints: string, footAngleDeg: number): Layer {
  const [[x, y]] = parsePoints(joints).slice(-1);
  return [
    drawStroke(createCurve(joints), [14, 11, 7, 6], INK.brown, 0.8),
    [11, 17, 21, 24, 14].map((length, index) =>
      drawGroup(
        { x, y, rotationDeg: footAngleDeg + (index - 2) * 27 },
        drawStroke(`M0 0q${length / 2} -3 ${length} 0`, [3, 1.8, 0.6], INK.brown, 0.4),
      ),
    ),
  ];
}

function drawSkink(): Layer {
  const outline = createStrokeOutline(SPINE, BODY_WIDTHS);
  const createStripe = (ratio: number): string =>
    createParallelPath(
      SPINE,
      BODY_WIDTHS.map((width) => width * ratio),
    );
  return [
    drawGroup({ x: -5, y: 8, opacity: 0.25 }, drawShape(outline, INK.indigo)),
    drawLeg("352 218, 334 198, 332 190, 346 180", -30),
    drawLeg("354 222, 358 246, 364 252, 384 252", 0),
    drawLeg("252 280, 258 252, 254 244, 234 240", -130),
    drawLeg("252 286, 256 310, 248 316, 224 318", 130),
    drawShape(
      outline,
      createGradient(
        [
          [0.1, mixInks(INK.blue, INK.teal, 0.3)],
          [0.26, INK.blue],
          [0.46, SKIN_COLOR],
          [0.85, SKIN_COLOR],
          [1, INK.rust],
        ],
        0,
      ),
    ),
    drawClipped(
      outline,
      [-0.38, -0.2, 0, 0.2, 0.38].map((ratio) =>
        drawStroke(
          createStripe(ratio),
          [0, 2, 2.2, 2, 1, 0.5, 0],
          createGradient(
            [
              [0.15, INK.aqua],
              [0.45, INK.moon],
              [1, INK.ochre],
            ],
            0,
          ),
        ),
      ),
      samplePath(SPINE, 96)
        .slice(8)
        .map(({ x, y, angleDeg }) =>
          drawGroup(
            { x, y, rotationDeg: angleDeg, opacity: 0.4 },
            drawLine(`M0 -20${"q4 2.5 0 5".repeat(8)}`, 0.5),
          ),
        ),
    ),
    drawLine(outline, 0.9),
    parsePoints("408 200, 404 219").map(([x, y]) => [
      drawEye(x, y, 3.4, INK.ochre),
      drawCircle(x + 1, y - 1, 0.7, INK.white),
    ]),
  ];
}

function drawViolet(x: number, y: number, scale: number): Layer {
  const petalFill = createGradient([
    [0, INK.violet],
    [0.6, mixInks(INK.violet, INK.lavender, 0.4)],
    [1, INK.white],
  ]);
  return [
    drawStroke(`M520 384Q${x + 34} ${y - 30} ${x} ${y}`, [2.6, 1.8], INK.paleGreen, 0.4),
    drawGroup(
      { x, y, scale, rotationDeg: -14 },
      [-24, 24, -104, 104, 180].map((rotationDeg) =>
        drawGroup(
          { rotationDeg },
          drawShape("M0 0C-16 -14 -8 -27 0 -26C9 -27 15 -14 0 0Z", petalFill, 0.5),
          drawLine("M0 -2v-11M0 -2l-3 -9M0 -2l3 -9", 0.5, INK.violet),
        ),
      ),
      drawCircle(0, 0, 2, INK.yellow),
    ),
  ];
}

function drawAnt(transform: Transform): Layer {
  return drawGroup(
    transform,
    drawLine("M-8 -7l4 3L4 4l4 3M-8 7l4 -3L4 -4l4 -3M-1 -8L0 0l-1 8M7 0l3 -4l4 1M7 0l3 4l4 -1", 0.6),
    drawShape(
      createEllipsePath(-7, 0, 4.4, 2.8) + createEllipsePath(0, 0, 3, 1.5) + createEllipsePath(5, 0, 2.2),
      INK.black,
    ),
  );
}

export const picture: Picture = {
  description: "石垣のすきまから青い尾のとかげが日なたの石へ這い出し、すみれのそばを蟻が歩いています。",
  draw: (random) => [
    drawCoast(random),
    drawStonework(random),
    drawSkink(),
    parsePoints("310 338, 352 322, 392 298").map(([x, y]) =>
      drawAnt({ x, y, rotationDeg: random(-45, -10) }),
    ),
    [-172, -140, -20, -52, -112, -84].map((rotationDeg) =>
      drawVeinedLeaf(
        { x: 520, y: 386, rotationDeg, scale: random(0.7, 0.9), scaleY: 0.8 },
        VIOLET_LEAF,
        createBokashi(INK.green, INK.leaf, 0),
        INK.paleGreen,
      ),
    ),
    [drawViolet(512, 226, 0.95), drawViolet(466, 280, 1.05), drawViolet(552, 276, 0.8)],
  ],
};
