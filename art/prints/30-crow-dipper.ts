import {
  createGradient,
  createSplinePath,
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
  type Transform,
} from "../toolkit";

const SPATHE_GREEN = mixInks(INK.leaf, INK.paleGreen, 0.45);
const SPATHE_PURPLE = mixInks(INK.violet, INK.bark, 0.65);
const SPATHE =
  "M-3 2C-12-8-9-30-8-52C-16-74-17-104 0-119C14-130 36-120 46-94C34-104 22-106 14-102C4-92 14-72 13-58C7-46 13-10 3 2Z";
const SPATHE_INTERIOR = "M14-104C24-108 36-104 43-97C28-98 21-80 13-57C8-50 2-52 0-60C-5-78 0-98 14-104Z";
const LEAFLET = "M0 0C14-17 52-24 78-8Q90-2 102 0Q88 3 78 9C52 23 14 16 0 0Z";
const TERRACE_COUNT = 8;

/** Draws a flooded paddy and its bank; `index` 0 is the farthest. */
function drawTerrace(random: Random, index: number): Layer {
  const y = 112 + index * 11 + index ** 2 * 2.7;
  const depth = 8 + index * 3;
  const contour = samplePath(`M-30 ${y - 26}Q300 ${y - 6} 640 ${y + depth}`, 12);
  const edge = createSplinePath(
    contour.map(({ x, y: baseY }): Point => [
      x,
      baseY + Math.sin(x / 52 + index * 0.55) * (3 + index * 1.7) + random(-2, 2),
    ]),
  );
  const bankColor = mixInks(mixInks(INK.aqua, INK.gray, 0.4), INK.leaf, index / TERRACE_COUNT);
  return [
    drawShape(
      `${edge}V410H-20Z`,
      createGradient([
        [0, index % 3 === 1 ? INK.peach : INK.paleBlue],
        [0.22, INK.paper],
      ]),
    ),
    drawGroup(
      { y: -1 - index * 0.5 },
      drawStroke(edge, [2 + index, 1 + index * 0.3, 2 + index * 1.3, 2], mixInks(bankColor, INK.slate, 0.4)),
    ),
    drawStroke(edge, [2 + index * 0.6, 1.5 + index * 0.4, 3 + index, 2 + index], bankColor),
    drawRepeated(index > 2 ? 3 : 0, (row) =>
      samplePath(edge, 74 - index * 5).map(({ x, y: bankY }) =>
        drawGroup(
          { x: x + row * 5, y: bankY + (row + 1.4) * index * 1.55, scale: index * 0.13 },
          drawLine("M0 0l-3-6M0 0v-8M0 0l3-6", 1, bankColor),
        ),
      ),
    ),
  ];
}

function drawPlanter(transform: Transform): Layer {
  return drawGroup(
    transform,
    drawLine("M-10 2h14M6 3h14M-4 6h18", 0.8, INK.gray),
    drawStroke("M4 -22L0 -10L2 2", [7, 5, 3], INK.indigo),
    drawStroke("M9 -22L10 -10L13 2", [7, 5, 3], INK.indigo),
    drawShape("M-9 -40Q0 -48 7 -38Q15 -28 13 -18L0 -16Q-1 -26 -8 -30Z", INK.blue, 0.6),
    drawLine("M0 -24L12 -28", 2.4, INK.vermilion),
    drawStroke("M-4 -37L-8 -26L-17 -22", [6, 4, 2], INK.blue, 0.5),
    drawLine("M-18 -18l-5 -13M-18 -18l-1 -15M-18 -18l3 -13", 1.1, INK.green),
    drawCircle(-9, -43, 4, INK.peach, 0.4),
    drawShape("M-23 -40L-12 -54L4 -51Q-8 -43 -23 -40Z", INK.ochre, 0.7),
  );
}

function drawLeaf(transform: Transform, color: string): Layer {
  const leaflet = [
    drawShape(
      LEAFLET,
      createGradient([
        [0, mixInks(color, INK.paleGreen, 0.5)],
        [0.5, color],
        [0.51, mixInks(color, INK.pine, 0.35)],
        [1, color],
      ]),
      1,
      INK.pine,
    ),
    drawStroke("M0 0H98", [2, 1.2, 0], INK.paleGreen),
    drawRepeated(6, (index) =>
      drawLine(
        `M${22 + index * 11} ${-13 + Math.abs(index - 2) * 1.9}Q${14 + index * 11}-6 ${6 + index * 11} 0Q${14 + index * 11} 6 ${22 + index * 11} ${13 - Math.abs(index - 2) * 1.9}`,
        0.5,
        INK.paleGreen,
      ),
    ),
  ];
  return drawGroup(
    transform,
    drawStroke("M0 0Q-4 70 14 170", [3, 4], INK.leaf, 0.7),
    drawGroup({ rotationDeg: -172, scale: 0.8 }, leaflet),
    drawGroup({ rotationDeg: -6, scale: 0.8 }, leaflet),
    drawGroup({ rotationDeg: -86, scale: 0.9 }, leaflet),
  );
}

function drawInflorescence(transform: Transform): Layer {
  return drawGroup(
    transform,
    drawStroke("M0-4Q2 80-10 200", [6, 4.5, 5, 5.5], SPATHE_GREEN, 0.8),
    drawShape(SPATHE_INTERIOR, SPATHE_PURPLE, 0.8),
    drawShape(
      SPATHE,
      createGradient([
        [0, INK.green],
        [0.35, INK.leaf],
        [0.8, SPATHE_GREEN],
        [1, INK.paleGreen],
      ]),
      1,
    ),
    drawShape("M14-102C2-92-2-70 3-58Q8-52 13-58C13-74 6-90 14-102Z", SPATHE_PURPLE),
    drawClipped(
      SPATHE,
      drawRepeated(4, (index) =>
        drawLine(
          `M${index * 2 - 3} 0C${index * 5 - 9}-20 ${index * 3 - 4}-40 ${index * 3 - 6}-54C${index * 3 - 20}-110 14 ${index * 5 - 138} 45-95`,
          0.55,
          INK.paleGreen,
        ),
      ),
    ),
    drawStroke(
      "M7-58C10-78 30-76 44-84C66-98 50-140 66-196",
      [5, 4, 3, 2, 0.4],
      createGradient([
        [0, INK.green],
        [0.5, INK.pine],
        [0.85, SPATHE_PURPLE],
        [1, INK.violet],
      ]),
      0.4,
    ),
    drawStroke("M0-66Q4-50 13-58", [0.5, 3, 1], INK.paleGreen),
  );
}

export const picture: Picture = {
  description: "海へ続く棚田の畦で、烏柄杓が緑の苞から細長い穂を空へ伸ばしています。",
  draw: (random) => [
    drawBand(0, 70, [
      [0, mixInks(INK.peach, INK.rose, 0.2)],
      [1, INK.moon],
    ]),
    drawBand(62, 150, [
      [0, INK.blue],
      [0.35, INK.paleBlue],
      [1, INK.mist],
    ]),
    drawRipples(random, { top: 70, bottom: 115, left: 330 }, 12, INK.white),
    drawShape(
      "M-10 30C40 14 90 26 130 40S220 42 270 62Q300 74 330 84T400 112L300 130H-10Z",
      createGradient([
        [0, mixInks(INK.green, INK.gray, 0.5)],
        [0.85, INK.mist],
      ]),
    ),
    samplePath("M-10 30C40 14 90 26 130 40S220 42 270 62", 60).map(({ x, y }) =>
      drawShape(`M${x - 4} ${y + 5}l4 ${random(-14, -7)} 4 14Z`, mixInks(INK.green, INK.gray, 0.5)),
    ),
    drawRepeated(TERRACE_COUNT, (index) => drawTerrace(random, index)),
    drawPlanter({ x: 524, y: 276, scale: 1.05 }),
    drawPlanter({ x: 494, y: 196, scale: 0.7, isMirrored: true }),
    drawShape(
      "M-10 290C120 286 300 330 420 352S560 372 610 392V410H-10Z",
      createGradient([
        [0, INK.green],
        [0.6, INK.pine],
      ]),
    ),
    samplePath("M-10 296C120 292 300 336 420 358S560 378 610 398", 150).map(({ x, y }) =>
      drawStroke(
        `M${x} ${y + random(0, 10)}q0-14 ${random(-10, 12)} ${random(-34, -16)}`,
        [2.6, 0],
        mixInks(INK.pine, INK.green, random()),
      ),
    ),
    drawInflorescence({ x: 128, y: 268, scale: 1.12, rotationDeg: -3, isMirrored: true }),
    drawInflorescence({ x: 352, y: 320, scale: 1.2, rotationDeg: 9 }),
    drawInflorescence({ x: 222, y: 296, scale: 1.72, rotationDeg: 1 }),
    drawLeaf({ x: 62, y: 350, rotationDeg: -14, scale: 0.95 }, INK.leaf),
    drawLeaf({ x: 440, y: 386, rotationDeg: 24, scale: 0.95 }, INK.leaf),
    drawLeaf({ x: 286, y: 384, rotationDeg: 6, scale: 0.9 }, mixInks(INK.leaf, INK.green, 0.4)),
    drawLeaf({ x: 160, y: 398, rotationDeg: -8, scale: 0.85 }, SPATHE_GREEN),
  ],
};
