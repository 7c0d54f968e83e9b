import {
  createBokashi,
  createGradient,
  drawBand,
  drawBlurred,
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
} from "../toolkit";

const OLIVE = mixInks(INK.leaf, mixInks(INK.brown, INK.rust, 0.4), 0.55);
const BODY =
  "M232 112C240 98 262 94 278 104C292 114 300 128 320 140C350 156 376 176 398 196L392 214C370 226 346 240 316 238C280 234 256 210 248 180C244 166 232 156 230 140C229 132 231 126 231 122Z";
const LIMBS: [path: string, widths: number[]][] = [
  ["M620 372L540 338 500 344 430 296 360 284 300 270 230 282 170 250 96 258", [50, 36, 24, 17, 12, 5]],
  ["M506 340L516 270 494 220 520 150 512 90 540 10", [20, 13, 8, 3]],
  ["M496 224L460 130 440 50", [7, 4, 1.5]],
  ["M172 252L130 190 118 120 84 60", [8, 5, 1.5]],
  ["M232 282L190 330 110 356", [8, 5, 1.5]],
  ["M518 156L566 130 604 84", [7, 3]],
  ["M420 296L380 350 322 372", [8, 5, 1.5]],
];
const BLOSSOMS = [
  [132, 188, 1.05],
  [108, 116, 0.85],
  [160, 240, 0.8],
  [104, 258, 0.95],
  [196, 322, 1.15],
  [150, 342, 0.8],
  [386, 342, 1],
  [446, 300, 1.2],
  [484, 322, 0.85],
  [506, 222, 1.1],
  [528, 258, 0.8],
  [462, 132, 0.85],
  [520, 146, 1],
  [562, 128, 0.8],
  [516, 76, 0.9],
  [152, 214, 0.7],
  [222, 292, 0.75],
  [484, 190, 0.75],
  [548, 322, 0.95],
  [574, 346, 0.7],
  [356, 362, 0.7],
];

function drawMorningSea(random: Random): Layer {
  return [
    drawBand(0, 400, [
      [0, mixInks(INK.teal, INK.aqua, 0.45)],
      [0.5, mixInks(INK.aqua, INK.moon, 0.55)],
      [0.8, INK.moon],
    ]),
    drawCircle(
      214,
      132,
      104,
      createGradient([
        [0, INK.moon],
        [1, INK.moon, 0.1],
      ]),
    ),
    drawGroup(
      { x: 290, y: 60, scale: 0.5, isMirrored: true, opacity: 0.35 },
      LIMBS.map(([path, widths]) => drawStroke(path, widths, INK.teal)),
      BLOSSOMS.map(([x, y, scale]) =>
        drawRepeated(5, (index) =>
          drawGroup({ x, y, scale, rotationDeg: index * 72 }, drawCircle(0, -9, 7, INK.white)),
        ),
      ),
    ),
    drawShape("M-10 296Q30 290 60 306T150 326H-10Z", mixInks(INK.aqua, INK.slate, 0.3)),
    drawBand(324, 400, [
      [0, INK.aqua],
      [1, INK.teal],
    ]),
    drawRipples(random, { top: 328, bottom: 400 }, 36, INK.moon),
  ];
}

function drawPlumBlossom(random: Random, x: number, y: number, scale: number): Layer {
  const petal = createBokashi(mixInks(INK.rose, INK.vermilion, 0.3), INK.crimson);
  return drawGroup(
    { x, y, scale, rotationDeg: random(0, 180), scaleY: random(0.72, 1) },
    drawRepeated(5, (index) =>
      drawGroup(
        { rotationDeg: index * 72 },
        drawShape("M0 0C-16-8-13-23 0-23S16-8 0 0Z", petal, 0.7, INK.bark),
      ),
    ),
    drawRepeated(18, (index) => {
      const length = random(9, 14);
      return drawGroup(
        { rotationDeg: index * 20 },
        drawLine(`M0 0V${-length}`, 0.55, INK.white),
        drawCircle(0, -length, 1.1, INK.yellow),
      );
    }),
    drawCircle(0, 0, 2.4, INK.paleGreen),
  );
}

function drawPlumTree(random: Random): Layer {
  return [
    LIMBS.map(([path, widths]) => drawStroke(path, widths, INK.bark, 1)),
    samplePath(LIMBS[0][0], 46).map(({ x, y, angleDeg, progress }) =>
      drawGroup(
        { x, y: y + random(-12, 12) * (1 - progress), rotationDeg: angleDeg, scale: 1.3 - progress },
        drawStroke("M-12 0q12-5 24 0", [0, 2.4, 0], INK.brown),
        random() < 0.35 ? [drawCircle(0, 0, 4, INK.aqua, 0.6), drawCircle(5, 3, 2.6, INK.mist, 0.6)] : "",
      ),
    ),
    LIMBS.slice(1).map(([path]) =>
      samplePath(path, 7)
        .slice(2)
        .map(({ x, y, angleDeg, index }) =>
          drawGroup(
            { x, y, rotationDeg: angleDeg + (index % 2 ? 65 : -65), scale: random(0.7, 1.1) },
            drawCircle(8, 0, 5.6, INK.rose, 0.6),
            drawShape("M0 0L7-6 5-1 9 0 5 2 7 6Z", INK.crimson, 0.5),
          ),
        ),
    ),
    BLOSSOMS.map(([x, y, scale]) => drawPlumBlossom(random, x, y, scale)),
  ];
}

function drawWing(): Layer {
  return [
    drawRepeated(8, (index) => {
      const quill = `M${300 + index * 2} ${188 - index * 4.4}Q${340 + index} ${212 - index * 6.4} ${392 - index * 3} ${213 - index * 4.2}`;
      return [
        drawStroke(quill, [9, 10, 9, 8, 1], mixInks(OLIVE, INK.bark, 0.45), 0.6),
        drawGroup({ y: 3 }, drawStroke(quill, [0, 1.4, 0], INK.paleGreen)),
      ];
    }),
    ["M296 188L314 152", "M282 174L298 144"].map((row) =>
      samplePath(row, 6).map(({ x, y }) =>
        drawGroup(
          { x, y, rotationDeg: 32 },
          drawShape(
            "M0-4C12-6 25-4 27 0C25 4 12 6 0 4",
            createGradient(
              [
                [0.3, OLIVE],
                [1, mixInks(OLIVE, INK.bark, 0.2)],
              ],
              0,
            ),
            0.5,
            INK.bark,
          ),
        ),
      ),
    ),
  ];
}

function drawWarbler(random: Random): Layer {
  const legColor = mixInks(INK.peach, INK.rust, 0.5);
  return [
    [296, 324].map((x, index) =>
      drawGroup(
        { x, y: 264 + index * 5 },
        drawStroke("M20-42L0 0", [4.5, 3, 3.6], legColor, 0.7),
        ["M0 0q-11 1-11 11", "M0 0q-4 5-2 13", "M0 0q10 1 11 9"].map((toe) =>
          drawStroke(toe, [3.4, 2.8, 0.6], legColor, 0.6),
        ),
      ),
    ),
    drawRepeated(4, (index) =>
      drawStroke(
        `M376 ${206 - index * 4}L${474 - index * 3} ${214 - index * 7}`,
        [10, 11, 12, 12, 11, 10, 3],
        mixInks(OLIVE, INK.brown, 0.6 - index * 0.12),
        0.7,
      ),
    ),
    drawShape("M236 112L206 101 232 121Z", INK.bark, 0.7),
    drawShape("M234 122L205 121 232 130Z", INK.ochre, 0.7),
    drawShape(
      BODY,
      createGradient([
        [0.3, INK.paper],
        [1, mixInks(INK.sand, INK.gray, 0.3)],
      ]),
    ),
    drawClipped(
      BODY,
      drawBlurred(3.5, drawShape("M222 118L250 130C270 136 268 170 286 190S370 226 410 214V90H230Z", OLIVE)),
      drawRepeated(260, () =>
        drawStroke(
          `M${random(225, 380)} ${random(100, 236)}q3 5 10 8`,
          [0, 0.6, 0],
          mixInks(OLIVE, INK.brown, 0.3),
        ),
      ),
    ),
    drawLine(BODY, 0.9, INK.bark),
    drawWing(),
    drawStroke("M235 112Q254 102 278 119", [1, 4.4, 3.4, 0], INK.moon),
    drawStroke("M232 119Q252 110 276 125", [1.6, 3.6, 0], INK.bark),
    [
      drawCircle(252, 116, 4.6, INK.sand),
      drawCircle(252, 115.6, 3.9, INK.black),
      drawCircle(250.8, 114.4, 0.8, INK.white),
    ],
  ];
}

export const picture: Picture = {
  description: "朝の海を背に、紅梅の枝にとまった鶯が、のどをふくらませてさえずっています。",
  draw: (random) => [drawMorningSea(random), drawPlumTree(random), drawWarbler(random)],
};
