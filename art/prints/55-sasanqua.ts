import {
  createBokashi,
  createEllipsePath,
  createGradient,
  createRectanglePath,
  drawBand,
  drawCircle,
  drawGroup,
  drawLine,
  drawRepeated,
  drawRipples,
  drawSailboat,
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

const PETAL =
  "M0 0C12 -12 28 -30 48 -29C58 -31 66 -24 69 -17C75 -12 72 -4 66 0C73 4 74 13 68 18C64 27 52 28 44 27C26 26 12 12 0 0Z";
const LEAF = "M0 0C10 -16 34 -19 50 -8L63 0L50 7C34 18 10 15 0 0Z";
const PETAL_LINE = mixInks(INK.crimson, INK.rose, 0.35);
const DEEP_PINK = mixInks(INK.rose, INK.crimson, 0.25);
const TILE = mixInks(INK.slate, INK.gray, 0.25);

function drawPetal(transform: Transform): Layer {
  return drawGroup(
    transform,
    drawShape(
      PETAL,
      createGradient(
        [
          [0.2, INK.white],
          [0.55, INK.pink],
          [1, DEEP_PINK],
        ],
        0,
      ),
      0.8,
      PETAL_LINE,
    ),
    drawLine("M20 -4Q36 -16 52 -19M22 -1Q40 -7 58 -8M22 2Q40 7 56 9M20 5Q34 15 50 19", 0.5, INK.rose),
    drawShape("M44 27C52 28 64 27 68 18C60 18 52 20 44 27Z", INK.pink, 0.6, PETAL_LINE),
  );
}

function drawFlower(random: Random, transform: Transform): Layer {
  return drawGroup(
    transform,
    [0, 4, 2, 6, 1, 5, 3].map((index) =>
      drawPetal({
        rotationDeg: index * 51.4 + random(-11, 11),
        scale: random(0.88, 1.14),
        scaleY: random(0.7, 0.92),
      }),
    ),
    drawCircle(0, 0, 11, INK.ochre),
    drawRepeated(56, (index) => {
      const length = 25 - index * 0.25 + random(-3, 3);
      return drawGroup(
        { rotationDeg: index * 137.5 },
        drawLine(`M3 0Q${length / 2} 2 ${length} 0`, 0.9, INK.yellow),
        drawShape(createEllipsePath(length, 0, 1.7, 2.2), INK.yellow, 0.5, INK.rust),
      );
    }),
    drawCircle(0, 0, 2.6, INK.paleGreen),
  );
}

function drawBud(transform: Transform): Layer {
  return drawGroup(
    transform,
    drawShape(
      "M2 0C6 -16 26 -14 37 0C26 14 6 15 2 0Z",
      createGradient(
        [
          [0.2, INK.pink],
          [1, INK.crimson],
        ],
        0,
      ),
      0.8,
      PETAL_LINE,
    ),
    drawLine("M12 9Q26 6 31 -5", 0.7, PETAL_LINE),
    drawShape("M-2 0Q0 -13 15 -11Q14 -5 10 -3L17 1L10 4Q14 7 14 11Q0 12 -2 0Z", INK.paleGreen, 0.7),
  );
}

function drawBranch(random: Random, path: string, width: number, leafCount: number): Layer {
  const teeth = samplePath(LEAF, 34)
    .map(({ x, y }) => `M${x} ${y}l2.4 ${Math.sign(y) * 0.8}`)
    .join("");
  return [
    drawStroke(path, [width, 2.4], INK.brown, 0.7),
    samplePath(path, leafCount + 1)
      .slice(1)
      .map(({ x, y, angleDeg, index }) => {
        const color = mixInks(INK.pine, INK.green, random());
        return drawGroup(
          {
            x,
            y,
            rotationDeg: angleDeg + (index % 2 ? 1 : -1) * random(35, 70),
            scale: random(0.8, 1.15),
            scaleY: random(0.7, 1),
          },
          drawLine(teeth, 1.1, INK.pine),
          drawShape(
            LEAF,
            createGradient([
              [0, mixInks(color, INK.leaf, 0.6)],
              [0.48, color],
              [0.52, INK.pine],
              [1, color],
            ]),
            0.8,
          ),
          drawLine("M0 0Q30 -2 56 0M14 -1l10 -8M26 -1l10 -8M14 -1l10 8M26 -1l10 8", 0.6, INK.paleGreen),
        );
      }),
  ];
}

function drawTiledWall(): Layer {
  return drawGroup(
    { x: -20, y: 262, rotationDeg: 4 },
    drawShape(
      createRectanglePath(0, 50, 660, 120),
      createGradient([
        [0, INK.gray],
        [0.4, INK.paper],
      ]),
    ),
    drawShape(createRectanglePath(0, 8, 660, 54), createBokashi(INK.night, TILE)),
    drawRepeated(19, (index) =>
      drawGroup(
        { x: index * 36 },
        [22, 35, 48].map((y) => drawLine(`M${-y / 4} ${y}q18 7 36 0`, 0.8)),
        drawStroke("M-14 62q18 10 36 0", [6, 6], TILE, 0.8),
        drawShape("M-7 10H7L-5 60H-23Z", createBokashi(INK.gray, INK.slate, 0), 0.8),
        drawCircle(-14, 62, 9.5, TILE, 0.9),
        drawLine(createEllipsePath(-14, 62, 5.5), 0.9, INK.mist),
      ),
    ),
    drawShape(createRectanglePath(0, -4, 660, 16), createBokashi(INK.gray, INK.slate), 0.9),
    drawRepeated(12, (index) => drawLine(`M${index * 56} -4q4 8 0 16`, 0.9)),
  );
}

export const picture: Picture = {
  description: "海辺の瓦塀の上で薄紅の山茶花が咲き、花びらが一枚ずつ瓦に散っています。",
  draw: (random) => [
    drawBand(0, 226, [
      [0, mixInks(INK.aqua, INK.blue, 0.3)],
      [0.5, INK.mist],
      [1, INK.moon],
    ]),
    drawShape("M420 226C450 216 470 196 500 202S560 216 610 210V226Z", INK.paleBlue),
    drawBand(224, 320, [
      [0, INK.blue],
      [0.8, INK.aqua],
    ]),
    drawRipples(random, { top: 230, bottom: 290, left: 260 }, 18, INK.white),
    drawSailboat({ x: 520, y: 250, scale: 0.65 }),
    drawTiledWall(),
    drawBranch(random, "M-20 20C30 60 40 140 30 220", 5, 10),
    drawBranch(random, "M20 110C70 150 110 190 160 236", 5, 8),
    drawBranch(random, "M-10 60C60 20 160 10 250 26", 6, 11),
    drawBranch(random, "M-10 170C20 220 50 260 96 300", 6, 7),
    drawBranch(random, "M200 130C290 70 380 60 474 76", 6, 9),
    drawBranch(random, "M-10 110C110 100 220 150 380 200", 12, 15),
    drawBud({ x: 472, y: 76, rotationDeg: 6 }),
    drawBud({ x: 94, y: 298, rotationDeg: 36, scale: 0.9 }),
    drawFlower(random, { x: 112, y: 104, scale: 0.86, scaleY: 0.78, rotationDeg: -34 }),
    drawFlower(random, { x: 392, y: 114, scale: 0.76, scaleY: 0.72, rotationDeg: 40 }),
    drawFlower(random, { x: 250, y: 172, scale: 1.36, scaleY: 0.92, rotationDeg: -10 }),
    drawPetal({ x: 424, y: 258, rotationDeg: 30, scale: 0.55, scaleY: 0.7 }),
    drawPetal({ x: 470, y: 330, rotationDeg: -14, scale: 0.55 }),
    drawPetal({ x: 370, y: 322, rotationDeg: 170, scale: 0.5, scaleY: 0.8 }),
  ],
};
