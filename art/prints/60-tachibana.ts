import {
  createBokashi,
  createGradient,
  createRadialGradient,
  drawBand,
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
  type Random,
  type Transform,
} from "../toolkit";

const LEAF = "M0 0L7 -1.5C18 -17 48 -18 66 -5L76 1C54 18 22 17 7 1.5Z";
const FRUIT = "M0 -25C16 -30 32 -18 32 1C32 18 16 27 0 25C-16 27 -32 18 -32 1C-32 -18 -16 -30 0 -25Z";
const SHRINE_RED = createBokashi(mixInks(INK.vermilion, INK.orange, 0.3), INK.crimson);

function drawBay(random: Random): Layer {
  return [
    drawBand(0, 280, [
      [0, INK.peach],
      [0.4, INK.paper],
      [1, INK.moon],
    ]),
    drawShape(
      "M160 274C220 250 260 256 310 236S380 244 430 216S500 196 530 206S580 190 610 196V276Z",
      createBokashi(mixInks(INK.blue, INK.lavender, 0.5), INK.mist),
    ),
    drawShape("M-10 276V232C30 226 60 246 100 248S170 268 220 276Z", createBokashi(INK.teal, INK.paleBlue)),
    drawBand(274, 400, [
      [0, INK.paleBlue],
      [0.5, INK.blue],
      [1, INK.indigo],
    ]),
    drawRipples(random, { top: 280, bottom: 396 }, 50, INK.mist),
  ];
}

function drawTorii(): Layer {
  return drawGroup(
    { x: 470, y: 340, scale: 0.92 },
    [-32, 32].map((x) => [
      drawRepeated(11, (index) =>
        drawStroke(
          `M${x - 15 + (index % 3) * 3} ${4 + index * 4.5}h${26 - index}`,
          [0, 2.6, 0],
          INK.vermilion,
        ),
      ),
      drawShape(
        `M${x - 15} -2v-34h5v34ZM${x + 10} 3v-36h5v36ZM${x - 15} -28l30 3v4l-30 -3Z`,
        SHRINE_RED,
        0.6,
      ),
      drawShape(`M${x - 6} 1L${x * 0.88 - 4} -84h8L${x + 6} 1Z`, SHRINE_RED, 0.7),
      drawLine(`M${x - 18} -37h11M${x + 7} -34h11`, 2.4),
    ]),
    drawShape("M-48 -68h96v7h-96ZM-4 -84h8v16h-8Z", INK.vermilion, 0.7),
    drawStroke("M-56 -88Q0 -76 56 -88", [8, 8], INK.vermilion, 0.7),
    drawStroke("M-63 -96Q0 -82 63 -96", [4, 6, 4], INK.bark),
  );
}

function drawLeaf(random: Random, transform: Transform): Layer {
  const color = mixInks(INK.green, INK.leaf, random(0, 0.7));
  return drawGroup(
    transform,
    drawShape(
      LEAF,
      createGradient([
        [0, color],
        [0.48, mixInks(color, INK.pine, 0.3)],
        [0.52, INK.pine],
        [1, INK.green],
      ]),
      0.8,
    ),
    drawStroke("M0 0Q36 -2 72 1", [1.8, 0.3], INK.paleGreen),
    drawRepeated(5, (index) =>
      drawLine(
        `M${26 + index * 8} ${-10 + index ** 2 / 4}L${15 + index * 9} -1L${26 + index * 8} ${10 - index ** 2 / 4}`,
        0.4,
        INK.paleGreen,
      ),
    ),
  );
}

function drawBranch(random: Random, path: string, width: number, leafCount: number): Layer {
  return [
    drawStroke(path, [width, 2.4], createBokashi(INK.bark, INK.green, 0), 0.7),
    samplePath(path, leafCount + 1)
      .slice(1)
      .map(({ x, y, angleDeg, index, progress }) => {
        const side = index % 2 ? 1 : -1;
        return drawGroup(
          { x, y, rotationDeg: angleDeg },
          drawStroke(`M0 0l2 ${-side * 11}`, [2.6, 0], INK.green),
          drawLeaf(random, {
            rotationDeg: side * (progress === 1 ? 10 : random(30, 75)),
            scale: random(0.75, 1.1),
            scaleY: random(0.7, 1.1),
          }),
        );
      }),
  ];
}

/** Draws a fruit whose yellow spreads over the green as `ripeness` goes from 0 to 1. */
function drawFruit(random: Random, transform: Transform, ripeness: number): Layer {
  return drawGroup(
    transform,
    drawStroke("M0 -20Q2 -32 -3 -44", [3, 2.6], INK.green, 0.6),
    drawShape(
      FRUIT,
      createGradient(
        [
          [0, mixInks(INK.leaf, INK.yellow, ripeness ** 2)],
          [0.95 - ripeness * 0.6, INK.yellow],
          [1, mixInks(INK.yellow, INK.orange, ripeness * 0.8)],
        ],
        70,
      ),
      0.9,
      INK.bark,
    ),
    drawClipped(
      FRUIT,
      drawCircle(
        -12,
        -7,
        13,
        createRadialGradient([
          [0, INK.moon, 0.8],
          [1, INK.moon, 0],
        ]),
      ),
      drawSpecks(
        random,
        { top: -26, bottom: 26, left: -32, right: 32 },
        170,
        0.75,
        mixInks(INK.ochre, INK.rust, 0.4),
      ),
    ),
    drawLine("M-6 -19q-7 1 -11 5M6 -19q7 1 11 5M1 -16l1 6", 0.5, INK.rust),
    drawShape("M0 -25l3 2l5 0l-3 3l0 3l-5 -1l-5 1l0 -3l-3 -3l5 0Z", INK.green, 0.6),
  );
}

export const picture: Picture = {
  description: "海に立つ朱の鳥居を遠くに望み、濃い緑の葉のあいだで橘の実が黄色く色づきはじめています。",
  draw: (random) => [
    drawBay(random),
    drawTorii(),
    drawBranch(random, "M-10 20C60 0 130 30 200 14", 7, 10),
    drawBranch(random, "M150 84C240 40 340 44 440 62", 7, 13),
    drawBranch(random, "M30 70C70 120 80 170 110 230", 8, 10),
    drawBranch(random, "M-10 56C120 70 220 110 350 136", 16, 17),
    drawBranch(random, "M140 86C170 130 200 160 214 200", 6, 6),
    drawFruit(random, { x: 404, y: 95, scale: 0.9, rotationDeg: -10 }, 0.25),
    drawFruit(random, { x: 78, y: 216, scale: 1.1, rotationDeg: 8 }, 0.5),
    drawFruit(random, { x: 172, y: 136, scale: 1.1, rotationDeg: 14 }, 0.7),
    drawFruit(random, { x: 326, y: 184, scale: 1.45, rotationDeg: -16 }, 0.75),
    drawFruit(random, { x: 232, y: 260, scale: 1.62, rotationDeg: -12 }, 1),
    drawLeaf(random, { x: 208, y: 190, rotationDeg: 136, scale: 1 }),
  ],
};
