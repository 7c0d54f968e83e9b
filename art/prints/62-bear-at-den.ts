import {
  createBokashi,
  createContour,
  createEllipsePath,
  createGradient,
  drawBand,
  drawBlurred,
  drawCircle,
  drawClipped,
  drawEye,
  drawGrassBlades,
  drawGroup,
  drawHaze,
  drawLine,
  drawRepeated,
  drawShape,
  drawSpecks,
  drawStroke,
  INK,
  interpolatePaths,
  mixInks,
  parsePoints,
  samplePath,
  type Fill,
  type Layer,
  type Picture,
  type Random,
} from "../toolkit";

const FUR_COLOR = mixInks(INK.black, INK.night, 0.4);
const SNOW_SHADE = mixInks(INK.paleBlue, INK.lavender, 0.35);
const BODY = createContour(
  "-136 -70; -122 -82, -112 -90, -102 -106, -82 -115, -58 -119, -28 -133, 8 -131, 48 -137, 84 -127, 106 -100, 109 -72, 104 -50, 112 -30, 124 -12, 124 0; 90 0; 91 -8, 98 -14; 80 -30, 62 -48; 34 -42, 4 -42, -16 -48; -30 -28, -44 -10, -48 0; -84 0; -82 -9, -72 -15; -66 -36, -62 -54; -80 -60, -102 -58, -124 -57, -133 -61",
);
const FAR_LEGS = [
  "-40 -70; 4 -70; 6 -36, 16 -14, 14 -4; -18 -4; -16 -12, -10 -16; -24 -40",
  "40 -70; 90 -70; 74 -34, 66 -16, 68 -4; 30 -4; 32 -12, 42 -17; 38 -44",
].map(createContour);
const TRUNK = createContour(
  "20 -20; 34 80, 26 180, 0 260, -40 310; 250 320; 206 280, 182 200, 172 90, 184 -20",
);
const HOLLOW = createContour(
  "62 316; 56 276, 66 240, 62 214, 82 186, 94 150; 108 172, 130 190, 138 226, 158 256, 162 290, 176 318",
);

function drawForest(random: Random): Layer {
  const drawTrees = (count: number, baseY: number, width: number, color: string): Layer =>
    drawRepeated(count, (index) => {
      const trunk = `M${210 + (index * 420) / count + random(0, 40)} ${baseY + random(0, 10)}q${random(-14, 14)} -140 ${random(-24, 24)} -300`;
      return [
        drawStroke(trunk, [width, width * 0.45], color),
        samplePath(trunk, 8)
          .slice(3)
          .map(({ x, y, index: node }) => {
            const side = node % 2 ? 1 : -1;
            const limb = `M${x} ${y}q${side * 22} -8 ${side * random(30, 52)} ${random(-44, -20)}`;
            return [
              drawGroup({ y: -1.5 }, drawStroke(limb, [width * 0.35, 0.6], INK.mist)),
              drawStroke(limb, [width * 0.3, 0.3], color),
            ];
          }),
      ];
    });
  return [
    drawBand(0, 230, [
      [0, INK.night],
      [0.5, INK.slate],
      [1, INK.mist],
    ]),
    drawBand(222, 280, [
      [0, INK.blue],
      [1, INK.paleBlue],
    ]),
    drawTrees(8, 264, 5, mixInks(INK.slate, INK.paleBlue, 0.4)),
    drawShape(
      "M-10 236Q300 276 610 250V410H-10Z",
      createGradient([
        [0, INK.mist],
        [0.4, INK.white],
        [1, SNOW_SHADE],
      ]),
    ),
    drawTrees(3, 272, 12, INK.slate),
  ];
}

function drawDenTree(random: Random): Layer {
  return [
    drawStroke("M150 80Q230 66 262 36T370 -4", [30, 13, 5], INK.bark, 0.8),
    drawShape(
      TRUNK,
      createGradient(
        [
          [0.2, INK.bark],
          [0.8, mixInks(INK.brown, INK.gray, 0.3)],
        ],
        0,
      ),
      1,
    ),
    drawClipped(
      TRUNK,
      interpolatePaths("M24 -20C50 120 30 240 -40 320", "M180 -20C160 120 180 260 246 324", 30).map(
        (furrow, index) =>
          drawStroke(
            furrow,
            Array.from({ length: 14 }, () => random() ** 2 * 3.6),
            index % 4 ? INK.black : INK.gray,
          ),
      ),
    ),
    drawClipped(
      TRUNK,
      drawBlurred(7, drawLine(HOLLOW, 26, INK.black)),
      drawBand(0, 170, [
        [0, INK.night, 0.7],
        [1, INK.night, 0],
      ]),
    ),
    drawStroke(HOLLOW, [3, 9, 4, 8, 2, 10, 5, 11, 4, 0, 0], INK.brown, 0.6),
    drawShape(
      HOLLOW,
      createGradient([
        [0.6, INK.night],
        [1, INK.bark],
      ]),
      1.2,
    ),
    drawStroke("M176 60Q226 55 258 29T370 -8", [3, 12, 6, 9, 2], INK.white),
    drawStroke("M178 160Q186 260 244 314", [0, 5, 4, 13, 8], INK.white),
    drawShape(
      "M-10 286Q30 280 60 304T170 308Q220 298 280 320T610 350V410H-10Z",
      createGradient([
        [0, INK.white],
        [0.3, INK.white],
        [0.8, INK.white, 0],
      ]),
    ),
  ];
}

function drawFur(random: Random, outline: string, fill: Fill): Layer {
  return [
    drawShape(outline, fill),
    samplePath(outline, 230)
      .filter(({ x, y }) => x > -100 && y < -18)
      .map(({ x, y }) =>
        drawStroke(
          `M${x - 2} ${y - 1}q4 0 ${random(4, 8)} ${random(1, 4) + (y + 130) / 18}`,
          [2.6, 0],
          FUR_COLOR,
        ),
      ),
  ];
}

function drawBear(random: Random): Layer {
  const drawEar = (x: number, y: number): Layer => drawShape(createEllipsePath(x, y, 9.5, 10.5), FUR_COLOR);
  return [
    FAR_LEGS.map((leg) => drawFur(random, leg, INK.night)),
    drawEar(-88, -115),
    drawFur(random, BODY, FUR_COLOR),
    drawClipped(
      BODY,
      [
        drawHaze([-26, -100], 38, 44, INK.slate, 0.6),
        drawHaze([70, -100], 44, 46, INK.slate, 0.6),
        drawHaze([-92, -96], 24, 20, INK.slate, 0.55),
      ],
      drawRepeated(520, () => {
        const [x, y] = [random(-100, 116), random(-138, -20)];
        return drawGroup(
          { x, y, rotationDeg: (y + 145) * 0.8 + random(-10, 10), opacity: -y / 260 },
          drawStroke("M0 0q5 -1 10 2", [0, 0.8, 0], INK.gray),
        );
      }),
      drawHaze([-128, -66], 24, 17, mixInks(INK.rust, INK.sand, 0.4), 0.95),
      ["M-6 -104Q-2 -74 -16 -48", "M46 -104Q40 -70 62 -48", "M-66 -104Q-58 -78 -82 -60"].map((crease) =>
        drawStroke(crease, [0, 3.4, 0], INK.night),
      ),
      drawShape("M-76 -58Q-62 -60 -54 -74Q-53 -58 -64 -50Z", INK.paper),
    ),
    drawEar(-70, -118),
    drawShape(createEllipsePath(-71, -117, 4.5, 6), mixInks(INK.slate, INK.bark, 0.6)),
    drawShape("M-138 -70Q-134 -76 -129 -75Q-127 -68 -133 -64Z", INK.black),
    drawStroke("M-132 -62Q-120 -61 -110 -66", [1.2, 0], INK.black),
    drawEye(-107, -87, 2.6, INK.rust),
    drawCircle(-107.8, -87.8, 0.6, INK.white),
    [-84, -79, -74, 90, 95].map((x) => drawStroke(`M${x + 3} -6q-5 1 -6 6`, [1.6, 0], INK.sand)),
  ];
}

export const picture: Picture = {
  description: "雪の降る海辺の森で、月の輪熊が足あとを残しながら、大木のうろへ向かって歩いています。",
  draw: (random) => [
    drawForest(random),
    drawDenTree(random),
    drawHaze([394, 345], 160, 16, INK.blue, 0.45),
    parsePoints("536 338, 552 322, 572 326, 580 308, 598 310").map(([x, y]) =>
      drawShape(createEllipsePath(x, y, 9, 3), createBokashi(INK.blue, SNOW_SHADE)),
    ),
    drawGroup({ x: 376, y: 346, scale: 1.14 }, drawBear(random)),
    drawGrassBlades(random, { top: 366, bottom: 384, left: 30, right: 110 }, 18, 56, [INK.ochre, INK.rust]),
    drawSpecks(random, { top: 0, bottom: 400 }, 190, 1.9, INK.white),
  ],
};
