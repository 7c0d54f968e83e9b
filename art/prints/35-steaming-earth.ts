import {
  createBokashi,
  createEllipsePath,
  createGradient,
  createRadialGradient,
  createSplinePath,
  drawBand,
  drawBlurred,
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

const BUCKET_WALL = "M-72 0L-60 122C-40 148 40 148 60 122L72 0Z";
const WOOD = mixInks(INK.sand, INK.ochre, 0.5);
const STEAM_PATHS = [
  "M70 330C20 280 110 250 70 200S90 130 60 80",
  "M340 290C300 250 380 220 346 176S380 110 350 60",
  "M440 250C410 216 474 190 444 150S470 100 456 70",
  "M540 330C500 280 580 250 546 200S570 150 556 120",
];

function drawFence(random: Random): Layer {
  return [
    drawRepeated(12, (index) => {
      const x = 14 + index * 54;
      return [
        drawStroke(
          `M${x} ${index % 2 ? 26 : 6}V${196 - index * 3}`,
          [8, 9],
          mixInks(INK.ochre, INK.brown, random(0.3, 0.6)),
          0.6,
        ),
        drawLine(`M${x - 4} ${random(80, 100)}h8`, 1, INK.bark),
      ];
    }),
    ["M-10 62L610 46", "M-10 138L610 112"].map((rail) => drawStroke(rail, [7, 6], INK.ochre, 0.7)),
  ];
}

function drawMorningGloryLeaf(transform: Transform, color: string): Layer {
  return drawGroup(
    transform,
    drawShape(
      "M0 0C-8-14-24-8-30 10Q-20 14-11 12Q-12 28 0 42Q12 28 11 12Q20 14 30 10C24-8 8-14 0 0Z",
      color,
      0.7,
      INK.pine,
    ),
    drawLine("M-24 8L0 1 24 8M0 0V35M-6 22L0 14 6 22", 0.6, INK.paleGreen),
  );
}

function drawMorningGlory(transform: Transform): Layer {
  const rim = samplePath(createEllipsePath(0, 0, 25), 11)
    .slice(1)
    .map(({ x, y, index }): Point => (index % 2 ? [x, y] : [x * 0.92, y * 0.92]));
  return drawGroup(
    transform,
    drawShape(
      createSplinePath(rim, true),
      createRadialGradient([
        [0.2, INK.white],
        [0.55, mixInks(INK.blue, INK.lavender, 0.4)],
        [1, INK.blue],
      ]),
      0.8,
      INK.paleBlue,
    ),
    rim
      .filter((_, index) => index % 2 === 0)
      .map(([x, y]) => drawStroke(`M0 0L${x} ${y}`, [4, 0], INK.white)),
    drawCircle(0, 0, 2.4, INK.yellow),
  );
}

function drawBucket(random: Random): Layer {
  const woodFill = createGradient(
    [
      [0, INK.rust],
      [0.3, WOOD],
      [0.65, INK.moon],
      [1, INK.ochre],
    ],
    0,
  );
  return [
    drawShape(BUCKET_WALL, woodFill, 1.3),
    drawClipped(
      BUCKET_WALL,
      drawRepeated(44, () =>
        drawLine(`M${random(-70, 70)} ${random(10, 110)}q1 14 0 ${random(14, 40)}`, 0.35, INK.rust),
      ),
      [-60, -40, -14, 14, 40, 60].map((x) => drawLine(`M${x} 0L${x * 0.83} 146`, 0.8, INK.brown)),
    ),
    ["M-68 38C-46 68 46 68 68 38", "M-62 102C-42 130 42 130 62 102"].map((hoop) => [
      drawStroke(hoop, [9, 11, 9], INK.leaf, 0.9),
      samplePath(hoop, 15)
        .slice(1, -1)
        .map(({ x, y, angleDeg }) =>
          drawGroup({ x, y, rotationDeg: angleDeg }, drawLine("M-6 4L6-4", 0.8, INK.pine)),
        ),
    ]),
    drawShape(createEllipsePath(0, 0, 72, 25), INK.moon, 1.2),
    drawShape(createEllipsePath(0, 0, 65, 20), INK.rust, 0.8),
    drawClipped(
      createEllipsePath(0, 0, 65, 20),
      drawShape(
        createEllipsePath(0, 10, 64, 19),
        createGradient([
          [0, INK.indigo],
          [0.7, INK.aqua],
        ]),
      ),
      drawLine("M-36 8q30-12 66 0M-20 13q16-6 36 0", 1, INK.white),
    ),
    [false, true].map((isMirrored) =>
      drawGroup({ isMirrored }, drawShape("M-72 4L-79-106-64-110-59 10Z", woodFill, 1.1)),
    ),
    drawShape("M-90-92Q0-104 90-92V-79Q0-90-90-79Z", createBokashi(INK.moon, INK.ochre), 1.1),
  ];
}

function drawLadle(): Layer {
  return [
    drawShape(
      "M-24 0V28C-16 40 16 40 24 28V0Z",
      createGradient(
        [
          [0, INK.ochre],
          [0.6, INK.moon],
          [1, WOOD],
        ],
        0,
      ),
      1,
    ),
    drawShape(createEllipsePath(0, 0, 24, 10), INK.moon, 1),
    drawShape(
      createEllipsePath(0, 1, 20, 7),
      createGradient([
        [0, INK.rust],
        [0.5, INK.blue],
        [1, INK.aqua],
      ]),
      0.6,
    ),
    drawStroke("M-16 20L-150 54", [6, 6], WOOD, 0.9),
  ];
}

function drawCrab(): Layer {
  const side = [
    ["M16-2L34-10 48 2", "M17 2L38 0 50 16", "M16 6L34 10 43 26", "M13 9L26 17 30 30"].map((leg) =>
      drawStroke(leg, [5, 4.6, 3, 0.4], INK.rust, 0.7),
    ),
    drawStroke("M14 6L24 16 16 22", [5, 6], INK.vermilion, 0.7),
    drawShape(
      "M22 18C16 12 6 16 1 24L9 22 3 29C12 32 24 28 22 18Z",
      createGradient(
        [
          [0, INK.moon],
          [0.5, INK.vermilion],
        ],
        0,
      ),
      0.7,
    ),
  ];
  return [
    side,
    drawGroup({ isMirrored: true }, side),
    drawShape(
      "M-16-13Q0-17 16-13L20 8Q0 14-20 8Z",
      createGradient([
        [0, INK.bark],
        [0.6, INK.vermilion],
        [1, INK.orange],
      ]),
      0.9,
    ),
    drawLine("M-6-9Q-2-4-7 2M6-9Q2-4 7 2M-3-4h6M-13 10l-2 3M13 10l2 3", 0.8),
  ];
}

export const picture: Picture = {
  description:
    "朝顔の垣根の前に打ち水の手桶と柄杓が置かれ、濡れた土から湯気が立つなかを赤い蟹が歩いています。",
  draw: (random) => [
    drawBand(0, 400, [
      [0, INK.ochre],
      [0.17, INK.moon],
      [0.18, INK.aqua],
      [0.36, INK.teal],
      [0.48, INK.rust],
      [0.68, INK.brown],
      [1, INK.bark],
    ]),
    drawRipples(random, { top: 76, bottom: 130 }, 24, INK.moon),
    drawRepeated(420, (index) => {
      const x = random(-10, 610);
      const hedgeTop = 120 - Math.max(0, x - 260) * 0.5;
      return drawGroup(
        { x, y: random(Math.max(hedgeTop, 0), 190), rotationDeg: random(-160, -20) },
        drawShape(
          "M-16 0Q0-15 20 0Q0 15-16 0Z",
          mixInks(INK.pine, INK.green, random(0, index / 420)),
          0.5,
          INK.pine,
        ),
      );
    }),
    drawFence(random),
    drawRepeated(130, () =>
      drawStroke(
        `M${random(0, 600)} ${random(196, 210)}q0-14 ${random(-14, 14)} ${random(-48, -18)}`,
        [3.4, 0],
        mixInks(INK.green, INK.paleGreen, random()),
      ),
    ),
    drawRepeated(7, (index) =>
      drawLine(`M${330 + index * 44} 170c-24-30 22-50 0-80s18-50 4-80`, 1.2, INK.green),
    ),
    drawRepeated(44, () =>
      drawMorningGloryLeaf(
        {
          x: 620 - random() ** 1.4 * 290,
          y: random(0, 140),
          rotationDeg: random(-50, 50),
          scale: random(0.6, 0.95),
        },
        mixInks(INK.green, INK.leaf, random(0.4, 1)),
      ),
    ),
    [
      [400, 70],
      [492, 112],
      [530, 50],
      [448, 26],
    ].map(([x, y]) => drawMorningGlory({ x, y, rotationDeg: random(-40, 40), scaleY: 0.85 })),
    drawSpecks(random, { top: 220, bottom: 400 }, 320, 1.6, INK.rust),
    drawShape(
      "M290 346C310 326 380 336 420 322S560 312 580 336 520 356 500 372 400 392 350 378 270 366 290 346Z",
      createGradient([
        [0, INK.moon],
        [0.4, INK.paleBlue],
        [1, INK.slate],
      ]),
    ),
    [54, 70].map((radius) => drawLine(createEllipsePath(440, 350, radius, radius / 4), 0.7, INK.white)),
    [
      { x: 520, y: 228, scale: 0.65 },
      { x: 420, y: 268 },
      { x: 180, y: 340, scale: 1.7 },
    ].map((transform) =>
      drawGroup(
        transform,
        drawShape("M-72 0V9L-52 23-8 28 44 23 70 7 72-4Z", INK.black),
        drawShape(
          "M-72 0Q-68-12-46-16L-14-17Q16-24 44-19L72-4Q62 8 42 14L-8 19Q-34 16-52 13Z",
          createBokashi(INK.gray, INK.slate),
          0.9,
        ),
        drawSpecks(random, { top: -12, bottom: 10, left: -54, right: 54 }, 60, 0.8, INK.mist),
      ),
    ),
    STEAM_PATHS.map((path) => [
      drawGroup({ opacity: 0.45 }, drawBlurred(7, drawStroke(path, [14, 40, 26, 0], INK.white))),
      [-9, 0, 8].map((x) =>
        drawGroup({ x, y: x * 1.5, opacity: 0.4 }, drawStroke(path, [0, 2, 1.2, 0], INK.white)),
      ),
    ]),
    drawGroup({ x: 186, y: 190, scale: 1.16 }, drawBucket(random)),
    drawGroup({ x: 450, y: 238, rotationDeg: -6 }, drawLadle()),
    drawGroup({ x: 440, y: 332, rotationDeg: -8, scale: 1.05 }, drawCrab()),
  ],
};
