import {
  createContour,
  createEllipsePath,
  createRadialGradient,
  drawBand,
  drawCells,
  drawClipped,
  drawGroup,
  drawLine,
  drawRepeated,
  drawShape,
  drawSmallFish,
  drawSpecks,
  drawStroke,
  INK,
  mixInks,
  samplePath,
  type Layer,
  type Picture,
  type Random,
} from "../toolkit";

/** A green turtle seen from above with its head up. Paired parts describe the right side. */
const SHELL = createContour(
  "0 128; -34 104, -70 54, -86 -8, -76 -62, -44 -96, 0 -104, 44 -96, 76 -62, 86 -8, 70 54, 34 104, 0 128",
);
const HEAD = createContour(
  "-30 -92, -22 -116, -27 -142, -19 -168, 0 -182, 19 -168, 27 -142, 22 -116, 30 -92",
);
const FRONT_FLIPPER = createContour(
  "36 -94; 74 -114, 114 -116, 154 -86, 184 -34, 194 12; 164 -26, 132 -56, 102 -70, 66 -58",
);
const REAR_FLIPPER = createContour("54 70; 78 92, 92 126, 80 152, 58 146, 38 124, 28 100");
const VERTEBRAL_SCUTES = [
  "-20 -88; 20 -88; 30 -68; 18 -52; -18 -52; -30 -68",
  "-18 -52; 18 -52; 31 -30; 19 -8; -19 -8; -31 -30",
  "-19 -8; 19 -8; 30 14; 17 36; -17 36; -30 14",
  "-17 36; 17 36; 25 54; 12 74; -12 74; -25 54",
  "-12 74; 12 74; 24 92; 0 110; -24 92",
];
const COSTAL_SCUTES = [
  "20 -88; 48 -76, 64 -54, 70 -38; 31 -30; 18 -52; 30 -68",
  "31 -30; 70 -38; 73 -10, 69 18; 30 14; 19 -8",
  "30 14; 69 18; 61 42, 51 62; 25 54; 17 36",
  "25 54; 51 62; 38 80, 24 92; 12 74",
];
const SKIN_COLOR = mixInks(INK.brown, INK.green, 0.4);

function drawScaledSkin(random: Random, outline: string, scaleSize: number): Layer {
  return [
    drawShape(outline, SKIN_COLOR),
    drawClipped(
      outline,
      drawCells(random, { left: -40, right: 200, top: -190, bottom: 160 }, scaleSize, (path) =>
        drawShape(path, mixInks(SKIN_COLOR, INK.bark, random(0, 0.9)), 1, INK.sand),
      ),
      drawLine(outline, 4.5, INK.sand),
    ),
    drawLine(outline, 1.2),
  ];
}

function drawScute(random: Random, coordinates: string): Layer {
  const outline = createContour(coordinates);
  const samples = samplePath(outline, 26);
  const centerX = samples.reduce((sum, { x }) => sum + x, 0) / samples.length;
  const centerY = samples.reduce((sum, { y }) => sum + y, 0) / samples.length;
  return [
    drawShape(
      outline,
      createRadialGradient([
        [0, INK.ochre],
        [0.6, INK.rust],
        [1, INK.brown],
      ]),
    ),
    samples.map(({ x, y, index }) =>
      drawStroke(
        `M${centerX * 0.9} ${centerY + 7}L${x} ${y}`,
        [0, random(0.4, 1.6), random(0, 3)],
        index % 3 ? INK.bark : INK.ochre,
      ),
    ),
    drawLine(outline, 1.6, INK.sand),
  ];
}

function drawTurtle(random: Random): Layer {
  return [
    drawShape("M-9 116Q0 158 9 116Z", SKIN_COLOR, 1),
    [false, true].map((isMirrored) => drawGroup({ isMirrored }, drawScaledSkin(random, REAR_FLIPPER, 12))),
    drawScaledSkin(random, FRONT_FLIPPER, 15),
    drawGroup(
      { isMirrored: true, rotationDeg: 16, x: -16, y: 22 },
      drawScaledSkin(random, FRONT_FLIPPER, 15),
    ),
    drawScaledSkin(random, HEAD, 12),
    [-1, 1].map((side) =>
      drawGroup(
        { x: side * 20, y: -157, rotationDeg: side * -22 },
        drawShape(createEllipsePath(0, 0, 3.8, 7), INK.black, 1, INK.sand),
      ),
    ),
    drawShape(SHELL, mixInks(INK.brown, INK.rust, 0.4)),
    drawClipped(
      SHELL,
      samplePath(SHELL, 26).map(({ x, y }) => drawLine(`M0 0L${x} ${y}`, 1.4, INK.sand)),
    ),
    [false, true].map((isMirrored) =>
      drawGroup(
        { isMirrored },
        COSTAL_SCUTES.map((scute) => drawScute(random, scute)),
      ),
    ),
    VERTEBRAL_SCUTES.map((scute) => drawScute(random, scute)),
    drawLine(SHELL, 1.6),
  ];
}

function drawCoralBranch(random: Random, depth: number, color: string): Layer {
  const forks =
    depth === 0
      ? []
      : [-1, 1].map((side) =>
          drawGroup(
            { y: -28, rotationDeg: side * random(14, 36), scale: random(0.68, 0.86) },
            drawCoralBranch(random, depth - 1, mixInks(color, INK.white, 0.16)),
          ),
        );
  return [drawLine("M0 0Q3 -14 0 -28", 8, color), forks];
}

function drawLagoon(random: Random): Layer {
  return [
    drawBand(0, 600, [
      [0, mixInks(INK.teal, INK.blue, 0.5)],
      [0.4, INK.aqua],
      [1, mixInks(INK.aqua, INK.moon, 0.65)],
    ]),
    drawGroup(
      { opacity: 0.32, rotationDeg: -18, scaleY: 0.6 },
      drawCells(random, { left: -220, right: 440, top: -20, bottom: 1200 }, 76, (path) =>
        drawStroke(path, [0.4, 3, 0.4, 2, 0, 3, 0.4], INK.white),
      ),
    ),
    drawSpecks(random, { top: 380, bottom: 600, right: 400 }, 200, 1, INK.teal),
    [-80, -45, -10, 25].map((rotationDeg, index) =>
      drawGroup(
        { x: 384 - index * 14, y: 604, rotationDeg, scale: 1.25 },
        drawCoralBranch(random, 4, index % 2 ? INK.rose : INK.vermilion),
      ),
    ),
    drawRepeated(7, (index) =>
      drawSmallFish(
        { x: 40 + index * 22, y: 100 - index * 9 + random(-24, 24), scale: 0.8, rotationDeg: -30 },
        INK.yellow,
      ),
    ),
  ];
}

export const picture: Picture = {
  description: "珊瑚のある明るい浅瀬を、アオウミガメが前びれを広げて泳ぐ姿を上から見ています。",
  draw: (random) => [
    drawLagoon(random),
    drawGroup(
      { opacity: 0.35 },
      drawGroup(
        { x: 170, y: 368, rotationDeg: 26, scale: 1.08 },
        [SHELL, HEAD, FRONT_FLIPPER, REAR_FLIPPER].map((part) =>
          [false, true].map((isMirrored) => drawGroup({ isMirrored }, drawShape(part, INK.teal))),
        ),
      ),
    ),
    drawGroup({ x: 186, y: 306, rotationDeg: 26, scale: 1.12 }, drawTurtle(random)),
  ],
};
