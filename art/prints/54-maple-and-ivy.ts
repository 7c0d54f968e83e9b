import {
  createBokashi,
  createGradient,
  drawBand,
  drawClipped,
  drawGroup,
  drawLine,
  drawRepeated,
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

const MAPLE_COLORS = [INK.vermilion, INK.crimson, INK.vermilion, INK.orange];
/** Direction in degrees and length of each of the seven lobes. */
const MAPLE_LOBES = [-118, 118, -76, 76, -37, 37, 0].map((angleDeg) => ({
  angleDeg,
  length: 46 - (angleDeg / 23) ** 2,
}));
const MAPLE_LOBE =
  "M-2 0L10 -5.5L18 -7L19 -6L24 -6.4L25 -5L30 -4.8L31 -3.4L36 -2.6L48 0L36 2.6L31 3.4L30 4.8L25 5L24 6.4L19 6L18 7L10 5.5Z";
const IVY_LEAF =
  "M0 0C-8 -4 -12 -16 -4 -23L2 -24L6 -28L13 -27L29 -31L26 -21L27 -17L23 -11L31 -11L35 -7L40 -6L51 0L40 6L35 7L31 11L23 11L27 17L26 21L29 31L13 27L6 28L2 24L-4 23C-12 16 -8 4 0 0Z";
const CLIFF = "M-10 128L30 140L52 168L96 180L112 220L158 246L170 290L222 322L236 364L274 410H-10Z";

function drawMapleLeaf(transform: Transform, color: string): Layer {
  const drawLobes = (layer: Layer): Layer =>
    MAPLE_LOBES.map(({ angleDeg, length }) =>
      drawGroup({ rotationDeg: angleDeg, scale: length / 46 }, layer),
    );
  const lineColor = mixInks(color, INK.bark, 0.6);
  return drawGroup(
    transform,
    drawLine("M0 0Q-14 2 -28 0", 1.1, INK.crimson),
    drawLobes(drawLine(MAPLE_LOBE, 1.5, lineColor)),
    drawLobes(
      drawShape(
        MAPLE_LOBE,
        createGradient(
          [
            [0.15, mixInks(color, INK.yellow, 0.35)],
            [0.8, color],
          ],
          0,
        ),
      ),
    ),
    drawLobes(drawLine("M0 0H40", 0.5, lineColor)),
  );
}

function drawMapleBranch(
  random: Random,
  path: string,
  width: number,
  pairCount: number,
  scale: number,
): Layer {
  return [
    drawStroke(path, [width, width * 0.5, 1.2], INK.bark),
    samplePath(path, pairCount + 1)
      .slice(1)
      .map(({ x, y, angleDeg, progress }) =>
        (progress === 1 ? [-62, 62, 0] : [-58, 58]).map((turnDeg) => {
          const size = scale * random(0.8, 1.1);
          return drawGroup(
            { x, y, rotationDeg: angleDeg + turnDeg + random(-18, 18) },
            drawMapleLeaf(
              { x: 28 * size, scale: size, scaleY: random(0.8, 1) },
              MAPLE_COLORS[Math.floor(random(0, MAPLE_COLORS.length))],
            ),
          );
        }),
      ),
  ];
}

function drawIvyVine(random: Random, path: string, leafCount: number): Layer {
  return [
    drawStroke(path, [3, 1.2], INK.rust),
    samplePath(path, leafCount).map(({ x, y, index, progress }) =>
      drawGroup(
        {
          x,
          y,
          rotationDeg: 80 + (index % 2 ? 42 : -42) + random(-14, 14),
          scale: random(0.72, 0.9) - progress * 0.3,
        },
        drawShape(
          IVY_LEAF,
          createGradient(
            [
              [0, index % 3 ? INK.yellow : INK.paleGreen],
              [0.5, INK.yellow],
              [1, index % 2 ? INK.orange : INK.ochre],
            ],
            0,
          ),
          1,
          INK.bark,
        ),
        drawLine("M0 0H44M0 0L25 -26M0 0L25 26M0 0L-2 -18M0 0L-2 18M18 0l12 -7M18 0l12 7", 0.8, INK.rust),
      ),
    ),
  ];
}

function drawInlet(random: Random): Layer {
  return [
    drawBand(0, 400, [
      [0, INK.aqua],
      [0.4, INK.teal],
      [1, INK.indigo],
    ]),
    drawRepeated(30, (index) => {
      const y = index * 15 + random(-4, 4);
      return drawStroke(
        `M${random(-80, 120)} ${y}C200 ${y - 44} 300 ${y + 36} ${random(480, 700)} ${y - 30}`,
        [0, 0.3, 1.3, 0.2, 0.9, 0],
        mixInks(INK.aqua, INK.teal, 0.2),
      );
    }),
    samplePath("M150 200C230 250 250 340 400 390", 18).map(({ x, y, index }) =>
      drawMapleLeaf(
        {
          x: x + random(0, 60),
          y: y + random(-16, 16),
          scale: random(0.13, 0.2),
          rotationDeg: random(0, 360),
        },
        MAPLE_COLORS[index % 4],
      ),
    ),
    [6, 16, 30].map((offset) =>
      drawGroup(
        { x: offset, y: -offset / 3 },
        drawStroke(
          "M40 140C110 160 110 210 160 240S180 290 224 316S250 380 290 410",
          [0, 5, 0.5, 4, 0.5, 5, 0].map((width) => width / (1 + offset / 12)),
          INK.mist,
        ),
      ),
    ),
  ];
}

function drawBoat(): Layer {
  return drawGroup(
    { x: 452, y: 322, rotationDeg: -10 },
    drawStroke("M-66 6Q10 30 128 20", [0, 2.4, 0], INK.white),
    drawStroke("M60 -8Q90 -10 130 -4", [0, 2, 0], INK.white),
    drawShape("M-72 -8C-40 16 20 20 60 12L64 0Z", INK.brown, 0.9),
    drawShape("M-72 -8C-30 -16 24 -16 60 -12L64 2C20 10 -36 8 -72 -8Z", INK.sand, 0.9),
    drawLine("M-40 -12l3 14M-14 -14l3 19M14 -14l3 20", 2.4, INK.rust),
    drawLine("M40 -6l3 -12l7 13", 3.2, INK.bark),
    drawShape("M38 -16L34 -34L44 -36L51 -17Z", INK.indigo, 0.7),
    drawLine("M38 -30L26 -26M16 -36L92 16", 1.8, INK.bark),
    drawShape("M25 -34L36 -45L50 -38Q38 -30 25 -34Z", INK.moon, 0.7),
  );
}

export const picture: Picture = {
  description: "小舟の行く青緑の入り江を見下ろして、楓の枝が赤く、岩をはう蔦が黄に色づいています。",
  draw: (random) => [
    drawInlet(random),
    drawBoat(),
    drawShape(CLIFF, createBokashi(INK.slate, INK.black, 110), 1.4),
    ["M52 168L30 220L40 280", "M112 220L84 270L96 340", "M170 290L140 340L150 400", "M222 322L196 380"].map(
      (crack) => drawStroke(crack, [3, 2, 0]),
    ),
    drawClipped(
      CLIFF,
      drawRepeated(90, (index) =>
        drawStroke(
          `M${random(0, 250)} ${random(130, 400)}l-8 ${random(8, 16)}l2 ${random(8, 20)}`,
          [0, random(1, 3), 0],
          [INK.black, INK.gray, INK.green][index % 3],
        ),
      ),
    ),
    drawIvyVine(random, "M-6 160C60 170 90 230 130 270S190 320 214 370", 11),
    drawIvyVine(random, "M0 230C50 240 50 310 110 360", 6),
    [
      "M620 20C560 60 520 110 490 150",
      "M600 0C500 20 440 60 350 70",
      "M480 0C400 10 320 50 230 100",
      "M620 110C590 140 580 190 570 220",
    ].map((path) =>
      samplePath(path, 14).map(({ x, y }) =>
        drawMapleLeaf(
          {
            x: x + random(-30, 30),
            y: y + random(-30, 30),
            scale: random(0.5, 0.7),
            rotationDeg: random(60, 170),
          },
          mixInks(INK.crimson, INK.bark, random(0, 0.4)),
        ),
      ),
    ),
    drawMapleBranch(random, "M620 60C570 80 550 130 540 180", 6, 3, 0.72),
    drawMapleBranch(random, "M470 42C380 14 260 24 150 62", 7, 5, 0.76),
    drawStroke("M620 6C560 40 520 30 470 44S420 66 400 84", [22, 13, 8], INK.bark),
    drawMapleBranch(random, "M480 42C470 90 450 130 424 176", 5, 2, 0.95),
    drawMapleBranch(random, "M402 82C370 120 320 130 272 168", 8, 2, 1.1),
  ],
};
