import {
  createBokashi,
  createEllipsePath,
  createGradient,
  createRadialGradient,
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

type Petal = readonly [rotationDeg: number, length: number, halfWidth: number];

const PETAL_LINE = mixInks(INK.crimson, INK.rose, 0.35);
const BACK_PETALS: Petal[] = [
  [-68, 134, 27],
  [56, 140, 27],
  [-38, 138, 30],
  [30, 146, 30],
  [-6, 142, 32],
  [-22, 116, 26],
  [14, 120, 26],
];
const FRONT_PETALS: Petal[] = [
  [-128, 96, 20],
  [100, 124, 20],
  [-88, 120, 22],
  [70, 112, 24],
  [-52, 108, 25],
  [40, 100, 24],
  [-12, 68, 27],
];
const BUD_PETALS: Petal[] = [
  [0, 130, 36],
  [-11, 114, 27],
  [12, 108, 26],
];

function drawPetal([rotationDeg, length, halfWidth]: Petal): Layer {
  const bend = -rotationDeg * 0.16;
  const createSide = (offset: number): string =>
    `M0 0C${offset * 1.2 - bend} ${-length * 0.15} ${offset * 1.6 - bend} ${-length * 0.72} ${bend} ${-length}`;
  const outline = `${createSide(-halfWidth)}C${halfWidth * 1.6 - bend} ${-length * 0.72} ${halfWidth * 1.2 - bend} ${-length * 0.15} 0 0Z`;
  return drawGroup(
    { rotationDeg },
    drawShape(
      outline,
      createGradient([
        [0, mixInks(INK.rose, INK.crimson, 0.3)],
        [0.1, INK.rose],
        [0.36, INK.pink],
        [0.72, INK.white],
        [1, INK.moon],
      ]),
      0.9,
      PETAL_LINE,
    ),
    drawGroup(
      { opacity: 0.5 },
      drawRepeated(9, (index) => drawLine(createSide(((index - 4) * halfWidth) / 5), 0.45, INK.rose)),
    ),
  );
}

function drawFlower(random: Random): Layer {
  return [
    BACK_PETALS.map(drawPetal),
    drawRepeated(90, () => {
      const angle = random(-1.25, 1.25);
      const x = Math.sin(angle) * random(34, 46);
      const y = -50 - Math.cos(angle) * random(12, 36);
      return [
        drawLine(`M0-36Q${x} -46 ${x} ${y}`, 1.3, mixInks(INK.yellow, INK.orange, random(0, 0.6))),
        drawCircle(x, y, 1.2, INK.white),
      ];
    }),
    drawShape("M-22-80Q-18-56 0-48Q18-56 22-80Z", INK.yellow, 0.6, INK.brown),
    drawShape(createEllipsePath(0, -80, 22, 10), mixInks(INK.yellow, INK.paleGreen, 0.6), 0.6, INK.brown),
    samplePath(createEllipsePath(0, -80, 14, 5.5), 9).map(({ x, y }) => drawCircle(x, y, 1.7, INK.green)),
    drawCircle(0, -80, 1.7, INK.green),
    FRONT_PETALS.map(drawPetal),
  ];
}

/** Draws a peltate leaf whose veins radiate from the origin and fork near the rim. */
function drawLeaf(random: Random, transform: Transform, color: string): Layer {
  const rim = samplePath(createEllipsePath(0, -14, 130), 23)
    .slice(1)
    .map(({ x, y, index }): Point => {
      const ratio = 1 + (index % 2) * 0.05 + random(-0.04, 0.04);
      return [x * ratio, y * ratio + Math.sin(index * 1.3) * 9];
    });
  const outline = createSplinePath(rim, true);
  const veinColor = mixInks(color, INK.moon, 0.45);
  return drawGroup(
    transform,
    drawGroup({ y: 9 }, drawShape(outline, mixInks(color, INK.mist, 0.55), 1.2, INK.pine)),
    drawShape(
      outline,
      createRadialGradient([
        [0, mixInks(color, INK.night, 0.55)],
        [0.6, color],
        [1, mixInks(color, INK.paleGreen, 0.35)],
      ]),
      1.3,
      INK.pine,
    ),
    drawClipped(
      outline,
      rim.map(([x, y]) => [
        drawStroke(`M0 0Q${x * 0.3} ${y * 0.4 - 14} ${x * 0.72} ${y * 0.72 - 6}`, [2, 1], veinColor),
        drawLine(
          `M${x - y * 0.07} ${y + x * 0.07}L${x * 0.72} ${y * 0.72 - 6}L${x + y * 0.07} ${y - x * 0.07}`,
          0.7,
          veinColor,
        ),
      ]),
    ),
    drawCircle(0, 0, 6, INK.paleGreen),
  );
}

function drawStalk(path: string): Layer {
  return [
    drawStroke(path, [6, 8], INK.leaf, 0.9),
    samplePath(path, 26).map(({ x, y, index }) => drawCircle(x + (index % 2 ? 1.6 : -1.6), y, 0.7, INK.pine)),
  ];
}

export const picture: Picture = {
  description: "朝もやの池で、大きな葉のあいだから薄紅色の蓮の花が開き、つぼみが寄り添っています。",
  draw: (random) => [
    drawBand(0, 400, [
      [0, INK.ochre],
      [0.2, mixInks(INK.yellow, INK.moon, 0.65)],
      [0.42, INK.paper],
      [0.62, INK.aqua],
      [1, INK.indigo],
    ]),
    drawShape(
      "M300 150C360 140 380 116 430 122S520 96 610 110V170H300Z",
      createGradient([
        [0, INK.gray, 0.7],
        [0.75, INK.mist, 0],
      ]),
    ),
    drawRepeated(46, (index) => {
      const [x, y, radius] = [random(0, 600), 166 + index * 1.6, 9 + index * 0.5];
      const color = mixInks(INK.mist, INK.teal, 0.12 + index / 100);
      return drawGroup(
        { x, y, rotationDeg: random(-12, 12) },
        drawLine(`M0 0v${radius}`, 0.9, color),
        drawShape(`M${-radius} -3Q0-10 ${radius} -4Q4 8 ${-radius} -3Z`, color),
      );
    }),
    drawRipples(random, { top: 270, bottom: 400 }, 22, INK.aqua),
    drawStalk("M540 250Q530 330 540 410"),
    drawLeaf(random, { x: 548, y: 246, rotationDeg: -16, scaleY: 0.42, scale: 0.85 }, INK.leaf),
    drawStalk("M60 230Q80 320 70 410"),
    drawLeaf(random, { x: 66, y: 210, rotationDeg: 28, scaleY: 0.7, scale: 1.05 }, INK.green),
    drawStalk("M462 168Q440 280 452 410"),
    drawGroup({ x: 462, y: 170, rotationDeg: 9, scale: 0.72 }, BUD_PETALS.map(drawPetal)),
    drawStalk("M256 216Q272 310 256 410"),
    drawLeaf(
      random,
      { x: 420, y: 372, rotationDeg: -8, scaleY: 0.52, scale: 1.2 },
      mixInks(INK.green, INK.teal, 0.5),
    ),
    drawLeaf(random, { x: 96, y: 388, rotationDeg: 8, scaleY: 0.48 }, INK.leaf),
    drawShape(
      "M448 350C446 338 468 336 472 346S452 360 448 350Z",
      createBokashi(INK.white, INK.aqua),
      0.6,
      INK.pine,
    ),
    drawGroup({ x: 256, y: 222, rotationDeg: -5, scale: 1.24 }, drawFlower(random)),
  ],
};
