import {
  createBokashi,
  createContour,
  createCurve,
  createEllipsePath,
  createParallelPath,
  createSplinePath,
  createStrokeOutline,
  drawBand,
  drawBlurred,
  drawCircle,
  drawClipped,
  drawGrassBlades,
  drawGroup,
  drawHaze,
  drawLine,
  drawPebbles,
  drawRain,
  drawShape,
  drawSpecks,
  drawStroke,
  drawVeinedLeaf,
  drawWoodedHill,
  INK,
  mixInks,
  parsePoints,
  samplePath,
  type Layer,
  type Picture,
  type Random,
  type Transform,
} from "../toolkit";

const WORM = createCurve(
  "236 322, 252 296, 286 286, 322 308, 362 322, 398 300, 408 266, 438 246, 476 254, 504 244",
);
const WORM_WIDTHS = [14, 15, 16, 16, 16, 16, 16, 17, 17, 16, 15, 12, 4];
const HEART_LEAF = "M0 0C-22 -22 6 -52 44 -36C66 -26 80 -8 100 0C80 8 66 26 44 36C6 52 -22 22 0 0Z";
const STEM_COLOR = mixInks(INK.crimson, INK.rust, 0.6);
const STEMS = [
  "M70 350Q60 200 128 90",
  "M150 310Q180 210 250 140",
  "M30 370Q10 260 52 150",
  "M110 380Q116 280 156 200",
];
const PUDDLE = createContour(
  "372 362, 420 348, 460 334, 540 328, 620 318, 620 378, 540 372, 490 382, 430 374",
);

function drawField(random: Random): Layer {
  return [
    drawBand(0, 130, [
      [0, mixInks(INK.teal, INK.slate, 0.6)],
      [0.9, INK.mist],
    ]),
    drawBand(104, 170, [
      [0, mixInks(INK.paleBlue, INK.teal, 0.3)],
      [0.7, INK.mist],
    ]),
    drawWoodedHill(random, "M300 150Q400 126 460 84T620 60", 160, mixInks(INK.teal, INK.gray, 0.5), INK.mist),
    drawBand(150, 400, [
      [0, INK.mist],
      [0.14, mixInks(INK.green, INK.gray, 0.5)],
      [0.36, mixInks(INK.brown, INK.slate, 0.4)],
      [1, INK.black],
    ]),
    drawGrassBlades(random, { top: 164, bottom: 176, left: 0, right: 600 }, 260, 50, [
      mixInks(INK.aqua, INK.gray, 0.4),
      INK.mist,
    ]),
    drawGrassBlades(random, { top: 178, bottom: 198, left: 0, right: 600 }, 260, 40, [
      INK.green,
      mixInks(INK.leaf, INK.gray, 0.4),
    ]),
    drawPebbles(
      random,
      { top: 204, bottom: 405, left: 0, right: 600 },
      330,
      mixInks(INK.brown, INK.gray, 0.35),
      INK.black,
    ),
    drawShape(PUDDLE, createBokashi(INK.mist, INK.slate), 0.6),
    drawClipped(
      PUDDLE,
      parsePoints("450 356, 530 342").map(([x, y]) =>
        [7, 17, 30].map((radius) => drawLine(createEllipsePath(x, y, radius, radius / 4), 0.7, INK.white)),
      ),
    ),
  ];
}

function drawCastings(random: Random, ridge: string): Layer {
  return samplePath(ridge, 46).map(({ x, y }) =>
    drawCircle(
      x + random(-5, 5),
      y + random(-4, 5),
      random(2, 4.6),
      mixInks(INK.bark, INK.rust, random(0, 0.6)),
      0.4,
    ),
  );
}

function drawWorm(): Layer {
  const outline = createStrokeOutline(WORM, WORM_WIDTHS);
  const segments = samplePath(WORM, 92);
  const clitellum = createSplinePath(segments.slice(68, 75).map(({ x, y }) => [x, y]));
  return [
    drawGroup({ x: 2, y: 6, opacity: 0.35 }, drawShape(outline, INK.bark)),
    drawShape(
      outline,
      createBokashi(mixInks(INK.rust, INK.peach, 0.55), mixInks(INK.rust, INK.rose, 0.65), 0),
    ),
    drawClipped(
      outline,
      drawBlurred(
        2,
        drawLine(createParallelPath(WORM, [7, 7, 7, 5]), 6, mixInks(INK.crimson, INK.bark, 0.6)),
      ),
      drawLine(createParallelPath(WORM, [-3.5, -3.5, -3.5, -1]), 2, INK.pink),
      segments.map(({ x, y, angleDeg }) =>
        drawGroup({ x, y, rotationDeg: angleDeg }, drawLine("M-1 -9q4 9 0 18", 0.45, INK.bark)),
      ),
    ),
    drawLine(outline, 0.9),
    drawStroke(
      clitellum,
      [17, 19, 19, 17],
      createBokashi(INK.pink, mixInks(INK.peach, INK.rust, 0.4), 40),
      0.7,
    ),
  ];
}

function drawHouttuyniaFlower(random: Random, transform: Transform): Layer {
  return drawGroup(
    transform,
    drawGroup(
      { scaleY: 0.72 },
      [-50, 42, 134, 222].map((rotationDeg) =>
        drawGroup(
          { rotationDeg },
          drawShape("M0 0C6 -18 30 -15 35 0C30 15 6 18 0 0Z", createBokashi(INK.mist, INK.white, 0), 0.6),
          drawLine("M4 0h22M4 0q9 -7 20 -6M4 0q9 7 20 6", 0.35, INK.gray),
        ),
      ),
    ),
    drawStroke("M0 2V-28", [8, 9, 7, 3], INK.paleGreen, 0.5),
    drawSpecks(random, { top: -28, bottom: -2, left: -4.5, right: 4.5 }, 44, 1.5, INK.yellow),
  );
}

function drawHouttuynia(random: Random): Layer {
  return STEMS.map((stem) => {
    const nodes = samplePath(stem, 6);
    const { x, y } = nodes[5];
    return [
      drawStroke(stem, [4.5, 2.6], STEM_COLOR, 0.5),
      nodes
        .slice(0, 5)
        .reverse()
        .map((node) => {
          const side = node.index % 2 ? 1 : -1;
          const color = mixInks(INK.green, INK.leaf, random(0, 0.6));
          const transform = {
            x: node.x + side * 12,
            y: node.y - 6,
            rotationDeg: 90 - side * random(60, 100),
            scale: random(0.55, 0.75) - node.index * 0.03,
            scaleY: 0.85,
          };
          return [
            drawLine(`M${node.x} ${node.y}L${transform.x} ${transform.y}`, 2, STEM_COLOR),
            drawVeinedLeaf(
              transform,
              HEART_LEAF,
              createBokashi(mixInks(color, INK.leaf, 0.6), color, 0),
              INK.paleGreen,
            ),
          ];
        }),
      drawHouttuyniaFlower(random, { x, y, rotationDeg: random(-8, 24) }),
    ];
  });
}

export const picture: Picture = {
  description: "小雨の降る海辺の畑で、白いどくだみの花のそばの土から、みみずがはい出しています。",
  draw: (random) => [
    drawField(random),
    drawHaze([90, 340], 170, 60, INK.night, 0.55),
    drawHouttuynia(random),
    drawCastings(random, "M212 324Q234 302 262 322"),
    drawShape(createEllipsePath(237, 323, 16, 7), INK.black),
    drawWorm(),
    drawCastings(random, "M210 326Q236 338 264 325"),
    drawGrassBlades(random, { top: 250, bottom: 316, left: 540, right: 610 }, 40, 170, [
      INK.pine,
      INK.green,
      INK.leaf,
    ]),
    drawGrassBlades(random, { top: 350, bottom: 415, left: -10, right: 170 }, 70, 60, [INK.pine, INK.green]),
    drawGroup(
      { opacity: 0.45 },
      drawRain(random, { top: -60, bottom: 240, left: 0, right: 640 }, 90, -0.12, INK.white),
    ),
  ],
};
