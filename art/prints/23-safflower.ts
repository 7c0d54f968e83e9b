import {
  createBokashi,
  createGradient,
  createStrokeOutline,
  drawBand,
  drawCircle,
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

const HORIZON_Y = 236;
const LEAF_MARGIN = "M0 0C-20 -14 -16 -46 0 -70C16 -46 20 -14 0 0";

function drawSpinyLeaf(transform: Transform, ink: string): Layer {
  const spines = samplePath(LEAF_MARGIN, 31).map(({ x, y, index }) =>
    index % 2 ? `${x * 0.88} ${y}` : `${x * 1.16} ${y - 4}`,
  );
  return drawGroup(
    transform,
    drawShape(`M${spines.join("L")}Z`, createBokashi(mixInks(ink, INK.pine, 0.5), ink), 0.7),
    drawStroke("M0 0V-68", [1.8, 0.2], INK.paleGreen),
    [10, 22, 34].map((y) => drawLine(`M-9 ${-y - 14}L0 ${-y}L9 ${-y - 14}`, 0.45, INK.paleGreen)),
  );
}

function drawFloret(random: Random, angleDeg: number, length: number, ink: string): Layer {
  return drawGroup(
    { x: angleDeg / 14, y: -24, rotationDeg: angleDeg },
    drawStroke(
      `M0 0Q${random(-3, 3)} ${-length / 2} 0 ${-length}`,
      [2.4, 1.6],
      mixInks(ink, INK.vermilion, 0.5),
    ),
    [-5, 5, 0].map((spread) =>
      drawShape(
        createStrokeOutline(
          `M0 ${8 - length}q${spread * 0.2} -8 ${spread} ${-random(13, 18)}`,
          [1.4, 3.2, 0],
        ),
        ink,
        0.3,
        INK.crimson,
      ),
    ),
  );
}

/** Draws a flower head; `redness` runs from 0 (newly open, yellow) to 1 (ready to pick). */
function drawFlowerHead(random: Random, redness: number): Layer {
  const crownInk = mixInks(INK.yellow, INK.orange, redness);
  return [
    [-100, 104, -62, 66].map((rotationDeg) => drawSpinyLeaf({ y: 14, rotationDeg, scale: 0.62 }, INK.green)),
    drawShape("M-8 -26C-12 -14 -23 -8 -21 6Q0 30 21 6C23 -8 12 -14 8 -26Z", INK.paleGreen, 0.8),
    [3, 4, 4].map((count, row) =>
      drawRepeated(count, (column) => {
        const offset = column - (count - 1) / 2;
        return drawGroup(
          { x: offset * (6 + row * 1.6), y: row * 10 - 5, rotationDeg: offset * (row * 12 - 8) },
          drawShape("M-5 0Q-7 -9 0 -19Q7 -9 5 0", createBokashi(INK.green, INK.paleGreen), 0.5),
        );
      }),
    ),
    drawRepeated(26, (index) =>
      drawFloret(
        random,
        index * 8 - 100 + random(-4, 4),
        random(25, 33),
        mixInks(INK.orange, INK.vermilion, 0.3 + redness * 0.7),
      ),
    ),
    drawRepeated(20, (index) =>
      drawFloret(
        random,
        index * 8.4 - 80 + random(-4, 4),
        random(21, 33),
        mixInks(crownInk, INK.orange, random(0, 0.5)),
      ),
    ),
    drawRepeated(16, () =>
      drawFloret(random, random(-70, 70), random(8, 20), mixInks(crownInk, INK.yellow, 0.5)),
    ),
  ];
}

function drawPlant(random: Random, stem: string, scale: number, redness: number): Layer {
  const samples = samplePath(stem, 6);
  const top = samples[samples.length - 1];
  return [
    samples
      .slice(0, -2)
      .map(({ x, y, angleDeg, index }) =>
        drawSpinyLeaf(
          { x, y, rotationDeg: angleDeg + 90 + (index % 2 ? 52 : -52), scale: scale * 0.72 },
          index % 2 ? INK.leaf : INK.green,
        ),
      ),
    drawStroke(stem, [5 * scale, 3 * scale], INK.paleGreen, 0.7),
    drawGroup({ x: top.x, y: top.y, rotationDeg: top.angleDeg + 90, scale }, drawFlowerHead(random, redness)),
  ];
}

function drawCargoShip(transform: Transform): Layer {
  return drawGroup(
    transform,
    drawLine("M0 -66V0M0 -64L-44 -16", 0.8),
    drawShape("M-20 -60H22Q16 -36 25 -14H-22Q-30 -38 -20 -60Z", INK.white, 0.6),
    drawRepeated(6, (panel) => drawLine(`M${-14 + panel * 6} -60q-7 24 0 46`, 0.35)),
    drawShape("M-46 -19Q-24 -4 16 -9L18 -15L40 -19L32 2H-26Z", INK.brown, 0.7),
    drawLine("M-32 -6Q0 0 34 -7", 0.7, INK.sand),
  );
}

export const picture: Picture = {
  description: "北前船のゆく朝の海を背に、とげのある紅花が黄色から紅色へと咲きそろっています。",
  draw: (random) => [
    drawBand(0, HORIZON_Y, [
      [0, INK.indigo],
      [0.5, INK.blue],
      [0.85, INK.paleBlue],
      [1, INK.moon],
    ]),
    drawShape(
      "M-10 232Q30 216 56 190l14 2l20 -20l12 6l10 -2Q150 220 230 237H-10Z",
      createGradient([
        [0, INK.white],
        [0.3, INK.slate],
        [1, INK.paleBlue],
      ]),
    ),
    ["M-20 96q110 -10 250 0", "M20 112q80 -4 170 2", "M440 60q90 -8 190 0"].map((cloud) =>
      drawStroke(cloud, [0, 9, 5, 0], mixInks(INK.blue, INK.pink, 0.5)),
    ),
    drawBand(HORIZON_Y, 340, [
      [0, INK.blue],
      [0.8, INK.mist],
    ]),
    drawRipples(random, { top: 240, bottom: 305 }, 26, INK.white),
    drawCargoShip({ x: 104, y: 282, scale: 0.9 }),
    drawBand(316, 400, [
      [0, INK.paleGreen],
      [0.4, INK.green],
      [1, INK.pine],
    ]),
    drawRepeated(260, (index) =>
      drawGroup(
        { x: random(0, 600), y: 314 + (index / 260) ** 2 * 80, scale: 0.35 + index / 300 },
        drawLine("M0 0V16M-4 7l4 4l4 -6", 1.2, INK.green),
        drawCircle(0, 2, 2.6, INK.leaf),
        drawRepeated(9, (floret) =>
          drawGroup(
            { rotationDeg: floret * 20 - 80 },
            drawLine("M0 0V-5.5", 1.3, [INK.yellow, INK.orange, INK.vermilion][index % 3]),
          ),
        ),
      ),
    ),
    drawPlant(random, "M520 420Q560 360 556 296", 0.8, 0.2),
    drawPlant(random, "M430 420Q440 280 486 160", 1.25, 0),
    drawPlant(random, "M290 430Q270 350 228 288", 1.1, 1),
    drawPlant(random, "M370 430Q364 290 328 166", 1.7, 0.55),
  ],
};
