import {
  createBokashi,
  createEllipsePath,
  createGradient,
  createRectanglePath,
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
  type Random,
  type Transform,
} from "../toolkit";

const LEAF =
  "M0 0C-16-24-52-22-66 8Q-74 26-76 44Q-64 56-60 78C-40 98-14 110 0 138C14 110 42 98 60 76Q64 56 77 42Q74 24 66 6C52-22 16-24 0 0Z";
const LEAF_VEINS = [
  "M0 0Q-30-10-58 4",
  "M0 0Q-40 14-73 43",
  "M0 2Q-26 44-57 76",
  "M0 42Q-12 74-32 96",
  "M0 78Q-5 98-14 112",
];
const CAPSULE = "M0 0C-16-2-17-22-7-30Q-2-33 0-39Q2-33 7-30C17-22 16-2 0 0Z";
const BRANCHES = ["M20 420C60 350 90 310 140 274S220 250 270 218", "M140 274Q176 250 180 216"];
const VELVET = mixInks(INK.ochre, INK.rust, 0.5);

function drawLeaf(transform: Transform, color: string): Layer {
  const veinColor = mixInks(color, INK.moon, 0.5);
  const halfVenation = LEAF_VEINS.map((vein) => [
    drawStroke(vein, [2, 0.3], veinColor),
    samplePath(vein, 6)
      .slice(1, 5)
      .map(({ x, y, angleDeg }) =>
        drawGroup({ x, y, rotationDeg: angleDeg }, drawLine("M11-9Q4-6 0 0Q4 6 12 9", 0.4, veinColor)),
      ),
  ]);
  return drawGroup(
    transform,
    drawShape(
      LEAF,
      createGradient(
        [
          [0, mixInks(color, INK.paleGreen, 0.35)],
          [0.5, color],
          [0.5, mixInks(color, INK.night, 0.25)],
          [1, color],
        ],
        0,
      ),
      1.1,
      INK.pine,
    ),
    drawClipped(LEAF, halfVenation, drawGroup({ isMirrored: true }, halfVenation)),
    drawStroke("M0 0V132", [3, 0.3], veinColor),
  );
}

function drawCapsule(transform: Transform): Layer {
  return drawGroup(
    transform,
    drawShape(
      CAPSULE,
      createGradient(
        [
          [0, INK.moon],
          [0.35, mixInks(INK.paleGreen, INK.yellow, 0.35)],
          [1, INK.leaf],
        ],
        10,
      ),
      0.9,
      INK.pine,
    ),
    drawStroke("M1-4Q5-20 0-38", [0.3, 1, 0.3], INK.green),
    drawShape("M0 3Q-9 3-12-6L-5-3-1-8 4-3 12-6Q9 3 0 3Z", VELVET, 0.7, INK.bark),
  );
}

/** Draws a conical panicle of green capsules along `axis`. */
function drawPanicle(random: Random, axis: string, scale: number): Layer {
  const nodes = samplePath(axis, 9).slice(3).reverse();
  const fruits = nodes.flatMap(({ x, y, angleDeg, progress }) =>
    (progress === 1 ? [0] : [-1, 1]).map((side) => {
      const headingDeg = angleDeg + side * random(30, 85);
      const extent = (1.1 - progress) * random(24, 74) * scale;
      const heading = (headingDeg * Math.PI) / 180;
      return {
        x,
        y,
        tipX: x + Math.cos(heading) * extent,
        tipY: y + Math.sin(heading) * extent,
        rotationDeg: headingDeg + 90 + side * random(-10, 40),
      };
    }),
  );
  return [
    drawStroke(axis, [7, 2.5], VELVET, 0.7),
    fruits.map(({ x, y, tipX, tipY }) =>
      drawStroke(
        `M${x} ${y}Q${(x + tipX) / 2} ${Math.min(y, tipY) - 3} ${tipX} ${tipY}`,
        [3, 3],
        VELVET,
        0.6,
      ),
    ),
    fruits.map(({ tipX, tipY, rotationDeg }) =>
      drawCapsule({ x: tipX, y: tipY, rotationDeg, scale: scale * random(0.85, 1.05) }),
    ),
  ];
}

/** Draws the three-leaved paulownia crest with its 3-5-3 flower spikes. */
function drawCrest(): Layer {
  const leaf = [
    drawShape("M0 0C-12 2-11 14-7 17L-4 17 0 24 4 17 7 17C11 14 12 2 0 0Z", INK.indigo, 0.9, INK.white),
    drawLine("M0 2V19M-6 10L0 5 6 10M-4 15L0 11 4 15", 0.6, INK.white),
  ];
  return [
    drawShape(createEllipsePath(0, 0, 32), INK.white, 2.5, INK.indigo),
    [-15, 0, 15].map((x) => [
      drawLine(`M${x} 0V${x ? -16 : -25}`, 1, INK.indigo),
      drawCircle(x, x ? -16 : -24, 2.6, INK.indigo),
      (x ? [-9] : [-9, -17]).map((y) => [
        drawCircle(x - 4, y, 2.5, INK.indigo),
        drawCircle(x + 4, y, 2.5, INK.indigo),
      ]),
    ]),
    [62, -62, 0].map((rotationDeg) => drawGroup({ rotationDeg }, leaf)),
  ];
}

function drawStorehouse(): Layer {
  const tiledWall = createRectanglePath(-100, 134, 200, 80);
  const gable = "M-122 66Q-56 38 0 0Q56 38 122 66";
  return drawGroup(
    { x: 496, y: 238, scale: 0.85 },
    drawShape(
      "M-100 200V56L0 0 100 56V200Z",
      createGradient([
        [0, INK.paleBlue],
        [0.4, INK.white],
      ]),
      1,
    ),
    drawShape(tiledWall, INK.slate, 1),
    drawClipped(
      tiledWall,
      drawRepeated(13, (index) => drawLine(`M${index * 24 - 180} 134l80 80m0-80l-80 80`, 3.5, INK.white)),
    ),
    drawLine("M-102 133H102", 5, INK.black),
    drawLine(gable, 17, INK.indigo),
    samplePath(gable, 29).map(({ x, y }) => drawCircle(x, y + 2, 3.6, INK.gray, 0.7)),
    drawShape("M-11 0Q-14-14-6-14L0-24 6-14Q14-14 11 0Z", INK.slate, 1),
    drawGroup({ y: 78 }, drawCrest()),
  );
}

export const picture: Picture = {
  description: "桐の紋を掲げた港の白い蔵のそばで、大きな葉を広げた桐が卵形の青い実を結んでいます。",
  draw: (random) => [
    drawBand(0, 290, [
      [0, mixInks(INK.violet, INK.indigo, 0.5)],
      [0.5, mixInks(INK.lavender, INK.slate, 0.3)],
      [0.85, INK.pink],
      [1, INK.moon],
    ]),
    ["M400 176Q500 164 620 170", "M470 194Q540 188 620 190"].map((cloud) =>
      drawStroke(cloud, [0, 7, 9, 3], INK.pink),
    ),
    drawShape("M250 290Q310 258 350 270T460 262L610 250V290Z", mixInks(INK.lavender, INK.slate, 0.4)),
    drawBand(286, 400, [
      [0, INK.paleBlue],
      [1, INK.blue],
    ]),
    drawRipples(random, { top: 292, bottom: 400 }, 30, INK.moon),
    drawStorehouse(),
    drawLeaf({ x: 70, y: 150, rotationDeg: 140, scale: 1.1 }, INK.pine),
    drawLeaf({ x: 150, y: 190, rotationDeg: -150, scale: 1.15, scaleY: 0.9 }, INK.pine),
    drawLeaf({ x: 40, y: 250, rotationDeg: 30, scale: 1.2 }, INK.green),
    ["M110 296Q80 220 70 150", "M140 270Q130 220 150 190", "M84 330Q70 260 40 250"].map((petiole) =>
      drawStroke(petiole, [5, 3], INK.leaf, 0.7),
    ),
    BRANCHES.map((branch, index) => [
      drawStroke(branch, index ? [13, 7] : [32, 18, 7], createBokashi(INK.brown, INK.bark), 1.1),
      samplePath(branch, 26).map(({ x, y }) =>
        drawCircle(x + random(-2, 2), y + random(-2, 2), 0.8, INK.sand),
      ),
    ]),
    ["M112 296Q140 296 156 322", "M214 250Q250 246 272 268"].map((petiole) =>
      drawStroke(petiole, [5, 3], INK.leaf, 0.7),
    ),
    drawLeaf({ x: 156, y: 322, rotationDeg: -8, scale: 1.05 }, INK.green),
    drawLeaf({ x: 272, y: 268, rotationDeg: -32, scale: 0.98 }, INK.leaf),
    drawPanicle(random, "M270 218C320 196 350 130 436 104", 1.1),
    drawPanicle(random, "M180 216C180 160 196 110 226 74", 1.15),
  ],
};
