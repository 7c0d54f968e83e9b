import {
  createBokashi,
  createGradient,
  drawBand,
  drawBlurred,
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

const PURPLE = mixInks(INK.violet, INK.indigo, 0.15);
const FALL =
  "M0 0C-6 8 -8 16 -16 22C-40 32 -42 60 -28 76Q-22 88 -12 88Q-4 98 4 92Q18 92 24 80C42 64 40 32 16 22C8 16 6 8 0 0Z";
const SIDE_FALL =
  "M0 0C14 -12 40 -18 60 -6C82 6 90 34 84 56Q84 68 74 70Q66 78 58 66C40 58 36 30 26 18Q14 8 0 6Z";
const STANDARD = "M0 0C-2 -16 -16 -32 -14 -54Q-12 -72 0 -82Q6 -72 11 -68C22 -44 4 -20 0 0Z";

function drawFall(outline: string, veinEnds: string, signal: string, ink: string): Layer {
  const [throat, , origin] = samplePath(signal, 5);
  return [
    drawShape(
      outline,
      createGradient([
        [0.1, mixInks(ink, INK.lavender, 0.8)],
        [0.55, ink],
        [1, mixInks(ink, INK.indigo, 0.45)],
      ]),
      0.8,
      INK.night,
    ),
    drawClipped(
      outline,
      drawBlurred(2.5, drawStroke(signal, [6, 20, 22, 4], INK.white)),
      drawStroke(signal, [5, 11, 8, 0], INK.yellow),
      samplePath(veinEnds, 17).map(({ x, y }) =>
        drawStroke(
          `M${throat.x} ${throat.y}Q${origin.x + (x - origin.x) * 0.5} ${origin.y} ${x} ${y}`,
          [0, 0.5, 0.8, 0],
          mixInks(PURPLE, INK.night, 0.3),
        ),
      ),
    ),
  ];
}

function drawFlower(ink: string): Layer {
  const standardFill = createBokashi(ink, mixInks(ink, INK.lavender, 0.9));
  return [
    drawStroke("M0 4Q-3 60 0 112", [8, 17, 6], INK.leaf, 0.7),
    [-36, 34, -2].map((rotationDeg) =>
      drawGroup(
        { rotationDeg, scale: rotationDeg === -2 ? 0.9 : 0.8 },
        drawShape(STANDARD, standardFill, 0.8, INK.night),
        ["M0 -6Q-2 -40 0 -76", "M0 -18Q-9 -40 -8 -62", "M0 -18Q8 -40 8 -60"].map((vein) =>
          drawStroke(vein, [0, 0.9, 0], INK.indigo),
        ),
      ),
    ),
    [false, true].map((isMirrored) =>
      drawGroup(
        { isMirrored, rotationDeg: isMirrored ? 7 : -2 },
        drawFall(SIDE_FALL, "M40 44Q80 100 86 16", "M4 2Q36 -8 58 18", ink),
        drawShape("M0 2Q14 -16 34 -16l7 -6l-1 9l5 3Q24 0 0 5Z", INK.lavender, 0.6, INK.indigo),
      ),
    ),
    drawFall(FALL, "M-38 42C-34 110 34 110 38 42", "M0 6V56", ink),
    drawShape("M0 -4Q-10 6 -9 20l6 -3l3 4l3 -4l6 3Q10 6 0 -4Z", INK.lavender, 0.6, INK.indigo),
  ];
}

function drawBud(transform: Transform): Layer {
  return drawGroup(
    transform,
    drawStroke("M0 20V300", [5, 6], INK.leaf, 0.7),
    drawShape("M0 0C-14 -16 -8 -44 1 -64C10 -42 13 -16 0 0Z", createBokashi(PURPLE, INK.lavender), 0.7),
    drawLine("M-7 -16Q6 -28 4 -52M-7 -30Q0 -38 2 -56", 0.5, INK.night),
    drawStroke("M0 34Q-8 4 -10 -22", [5, 11, 0], INK.leaf, 0.6),
    drawStroke("M0 34Q7 8 9 -12", [5, 10, 0], INK.green, 0.6),
  );
}

function drawSwordLeaf(midrib: string, ink: string): Layer {
  return [
    drawStroke(midrib, [12, 15, 14, 10, 0], createBokashi(ink, mixInks(ink, INK.pine, 0.6)), 0.7),
    drawStroke(midrib, [1.2, 0.8, 0], INK.paleGreen),
  ];
}

function drawDistantClump(random: Random, x: number, y: number): Layer {
  return drawGroup(
    { x, y, scale: 0.4 + y / 330 },
    drawStroke("M-30 0q30 4 60 0", [0, 6, 0], INK.green),
    drawRepeated(18, () =>
      drawStroke(
        `M${random(-18, 18)} 0q0 -20 ${random(-9, 9)} ${-random(26, 48)}`,
        [3, 2.6, 0],
        mixInks(INK.leaf, INK.teal, random()),
      ),
    ),
    drawRepeated(4, (index) =>
      drawGroup(
        { x: index * 12 - 18, y: -random(32, 50), scale: 0.1 },
        drawFlower(index === 2 ? INK.white : PURPLE),
      ),
    ),
  );
}

function drawPlankBridge(): Layer {
  return ["M620 96L440 132", "M470 124L560 208", "M574 200L400 262", "M420 250L630 380"].map(
    (span, index) => {
      const width = 13 + index * 8;
      return [
        samplePath(span, 5)
          .filter((post) => post.index % 2 === 1)
          .map(({ x, y }) => drawLine(`M${x} ${y}v${width * 1.3}`, 3 + index, INK.bark)),
        drawGroup({ y: 3 + index }, drawStroke(span, [width, width + 4], INK.brown, 0.7)),
        drawStroke(span, [width, width + 4], createBokashi(INK.sand, mixInks(INK.sand, INK.rust, 0.4)), 0.7),
        drawStroke(span, [width / 3, width / 3 + 1], "none", 0.5),
      ];
    },
  );
}

export const picture: Picture = {
  description: "八つ橋のかかる水辺で、紫のあやめが剣のような葉のあいだに大きく咲いています。",
  draw: (random) => [
    drawBand(0, 400, [
      [0.16, INK.moon],
      [0.5, INK.mist],
      [0.8, INK.aqua],
      [1, INK.teal],
    ]),
    drawRipples(random, { top: 70, bottom: 400 }, 60, INK.white),
    drawShape(
      "M-10 -10H610V84Q500 78 420 62T200 44T-10 60Z",
      createGradient([
        [0, INK.teal],
        [0.7, INK.paleGreen],
        [1, INK.moon],
      ]),
    ),
    samplePath("M-10 50Q200 10 380 50T610 76", 26).map(({ x, y }) =>
      drawDistantClump(random, x, y + random(-8, 8)),
    ),
    drawPlankBridge(),
    drawDistantClump(random, 586, 290),
    drawDistantClump(random, 470, 420),
    drawRepeated(12, (index) =>
      drawSwordLeaf(
        `M${40 + index * 27} 410q${random(-10, 10)} -120 ${(index - 6) * 7 + random(-24, 24)} ${-random(170, 340)}`,
        index % 2 ? INK.leaf : INK.green,
      ),
    ),
    drawBud({ x: 392, y: 190, rotationDeg: 12 }),
    drawStroke("M117 330Q120 370 126 410", [5, 6], INK.leaf, 0.7),
    drawStroke("M254 290Q250 340 240 410", [7, 8], INK.leaf, 0.7),
    drawGroup(
      { x: 104, y: 252, rotationDeg: -9, scale: 0.82 },
      drawFlower(mixInks(INK.blue, INK.violet, 0.5)),
    ),
    drawGroup({ x: 262, y: 156, rotationDeg: 3, scale: 1.28 }, drawFlower(PURPLE)),
    ["M180 410Q170 330 200 280", "M300 410C310 290 360 270 400 330", "M60 410Q50 350 10 310"].map((midrib) =>
      drawSwordLeaf(midrib, INK.leaf),
    ),
  ],
};
