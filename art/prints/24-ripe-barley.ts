import {
  createBokashi,
  createGradient,
  createStrokeOutline,
  drawBand,
  drawClipped,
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
} from "../toolkit";

const HORIZON_Y = 118;
const FIELD = "M-10 226C100 222 200 256 320 268S520 262 610 244V410H-10Z";
const GRAIN = "M0 0C-7 -4 -7 -15 0 -23C7 -15 7 -4 0 0Z";
const SPIKELET_COUNT = 10;
const STALKS = [
  { stem: "M-4 410Q0 320 22 252", scale: 0.85 },
  { stem: "M500 430Q504 390 532 356", scale: 0.85 },
  { stem: "M400 420Q410 370 446 330", scale: 0.95 },
  { stem: "M90 410Q70 300 70 196", scale: 1.1 },
  { stem: "M262 410Q280 310 340 256", scale: 1.2 },
  { stem: "M150 410Q130 300 150 206", scale: 1.25 },
  { stem: "M330 430Q334 390 356 366", scale: 1 },
  { stem: "M84 430Q90 370 112 322", scale: 1.15 },
  { stem: "M176 410Q186 320 228 258", scale: 1.6 },
];

function drawEar(random: Random): Layer {
  const spikelets = samplePath("M0 0Q0 -46 10 -88", SPIKELET_COUNT).reverse();
  const fill = createGradient([
    [0, INK.moon],
    [0.5, INK.yellow],
    [1, INK.rust],
  ]);
  return [
    spikelets.map(({ x, y, progress }) =>
      [-1, 0, 1].map((side) =>
        drawStroke(
          `M${x + side * 10} ${y - 16}q${side * 9 + 3} -30 ${side * (24 - progress * 14) + 14 + random(-4, 4)} ${-random(62, 84)}`,
          [1.2, 0.7, 0.1],
          side ? INK.moon : INK.yellow,
        ),
      ),
    ),
    spikelets.map(({ x, y, progress }) =>
      [-1, 1, 0].map((side) =>
        drawGroup(
          {
            x: x + side * 2.5,
            y: y + (side ? 0 : 4),
            rotationDeg: side * 25 + progress * 12,
            scale: 0.96 - (progress - 0.35) ** 2 * 0.6,
          },
          drawShape(GRAIN, fill, 0.7, INK.brown),
          drawLine("M0 -5V-20", 0.4, INK.rust),
        ),
      ),
    ),
  ];
}

function drawStalk(random: Random, stem: string, scale: number): Layer {
  const [, node, top] = samplePath(stem, 3);
  return [
    drawShape(
      createStrokeOutline(
        `M${node.x} ${node.y + 10}q${random(10, 40)} ${-random(30, 70)} ${random(46, 100)} ${random(-50, 40)}`,
        [2, 9, 6, 0],
      ),
      createBokashi(INK.moon, INK.ochre),
      0.6,
      INK.brown,
    ),
    drawShape(createStrokeOutline(stem, [4 * scale, 2.6 * scale]), INK.moon, 0.7, INK.brown),
    drawGroup({ x: top.x, y: top.y, rotationDeg: top.angleDeg + 86, scale }, drawEar(random)),
  ];
}

function drawField(random: Random): Layer {
  return [
    drawShape(
      FIELD,
      createGradient([
        [0, INK.yellow],
        [0.4, INK.ochre],
        [0.9, INK.brown],
      ]),
    ),
    drawRepeated(9, (row) =>
      samplePath(`M-10 ${230 + row * 19}c110 -4 210 30 330 42s200 -6 290 -24`, 110 - row * 7).map(
        ({ x, y }) =>
          drawGroup(
            {
              x: x + random(-3, 3),
              y: y + random(-5, 5),
              rotationDeg: random(12, 34),
              scale: 0.5 + row * 0.12,
            },
            drawLine("M0 16V0M0 -8l-3 -14M0 -8l3 -14M0 -8V-24", 0.45, row > 4 ? INK.ochre : INK.moon),
            drawStroke("M0 2V-14", [1, 4, 1], mixInks(INK.yellow, INK.rust, row * 0.08 + random(0, 0.45))),
          ),
      ),
    ),
  ];
}

function drawIsland(random: Random, ridge: string, ink: string): Layer {
  return [
    drawShape(`${ridge}Z`, createBokashi(ink, mixInks(ink, INK.aqua, 0.5))),
    drawClipped(
      `${ridge}Z`,
      samplePath(ridge, 14).map(({ x, y }) =>
        drawStroke(`M${x} ${y}q4 8 ${random(4, 14)} 16`, [2, 0], mixInks(ink, INK.pine, 0.5)),
      ),
    ),
  ];
}

export const picture: Picture = {
  description: "島々の浮かぶ青い海を見おろす畑で、黄金色に熟れた麦の穂が風になびいています。",
  draw: (random) => [
    drawBand(0, HORIZON_Y, [
      [0, INK.blue],
      [1, INK.paleBlue],
    ]),
    ["M380 72q120 -12 240 -2", "M430 86q90 -6 190 2", "M-20 50q90 -10 190 0"].map((cloud) =>
      drawStroke(cloud, [0, 10, 6, 0], INK.mist),
    ),
    drawBand(HORIZON_Y, 290, [
      [0, INK.indigo],
      [0.6, mixInks(INK.indigo, INK.blue, 0.6)],
      [1, INK.teal],
    ]),
    drawRipples(random, { top: 126, bottom: 250 }, 36, INK.blue),
    drawRipples(random, { top: 130, bottom: 240, left: 400 }, 8, INK.mist),
    drawIsland(random, "M400 126Q440 96 468 108T540 126", INK.teal),
    drawIsland(random, "M500 160Q540 116 570 128T660 160", INK.green),
    drawSailboat({ x: 506, y: 206, scale: 0.6 }),
    drawField(random),
    STALKS.map(({ stem, scale }) => drawStalk(random, stem, scale)),
  ],
};
