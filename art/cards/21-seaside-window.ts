import {
  createBokashi,
  createContour,
  createCurve,
  createGradient,
  createRadialGradient,
  createRectanglePath,
  createScallopedPath,
  drawBand,
  drawCircle,
  drawClipped,
  drawCloud,
  drawGroup,
  drawHatching,
  drawLine,
  drawRepeated,
  drawRipples,
  drawSailboat,
  drawShape,
  drawSmallFish,
  drawStroke,
  INK,
  mixInks,
  offsetPoint,
  type Layer,
  type Picture,
  type Random,
} from "../toolkit";

const WOOD_COLOR = mixInks(INK.brown, INK.bark, 0.4);
const SILL_Y = 452;

function drawTimber(x: number, y: number, width: number, height: number, color = WOOD_COLOR): Layer {
  const [firstEdge, lastEdge] =
    width > height
      ? [`M${x} ${y}h${width}`, `M${x} ${y + height}h${width}`]
      : [`M${x} ${y}v${height}`, `M${x + width} ${y}v${height}`];
  return [
    drawShape(createRectanglePath(x, y, width, height), color, 1),
    drawHatching(
      firstEdge,
      lastEdge,
      2 + Math.floor(Math.min(width, height) / 6),
      [0.8, 0, 0.9, 0.2, 0.7],
      INK.bark,
    ),
  ];
}

function drawView(random: Random): Layer {
  const drawIsland = (outline: string, color: string): Layer =>
    drawShape(
      createScallopedPath(random, createCurve(outline), 44),
      createBokashi(color, mixInks(color, INK.aqua, 0.5)),
    );
  return [
    drawBand(0, 290, [
      [0.2, INK.blue],
      [0.6, INK.paleBlue],
      [1, INK.paper],
    ]),
    drawCloud(
      random,
      createCurve("70 290, 110 210, 140 150, 184 140, 210 196, 262 230, 330 290"),
      INK.white,
      INK.mist,
    ),
    drawIsland("90 290; 130 272, 170 276, 220 290", mixInks(INK.blue, INK.paleBlue, 0.5)),
    drawBand(288, 460, [
      [0, mixInks(INK.indigo, INK.blue, 0.5)],
      [0.45, mixInks(INK.blue, INK.aqua, 0.35)],
      [1, INK.aqua],
    ]),
    drawRipples(random, { top: 294, bottom: 450, left: 80, right: 400 }, 40, INK.white),
    drawIsland("270 312; 296 286, 336 270, 390 274; 390 312", INK.green),
    [
      { x: 176, y: 336 },
      { x: 234, y: 306, scale: 0.55 },
    ].map(drawSailboat),
    [376, 400, 436].map((y, index) => drawTimber(80, y, 330, index ? 5 : 10, INK.rust)),
    [150, 240, 330].map((x) => drawTimber(x, 386, 8, 70, INK.rust)),
  ];
}

function drawShoji(): Layer {
  return [
    drawShape(
      createRectanglePath(0, 50, 104, SILL_Y - 50),
      createGradient(
        [
          [0, INK.sand],
          [0.4, INK.paper],
          [1, INK.white],
        ],
        60,
      ),
    ),
    [18, 58].map((x) => drawLine(`M${x} 50V${SILL_Y}`, 2.6, INK.brown)),
    drawRepeated(8, (row) => drawLine(`M0 ${98 + row * 44}H104`, 2.6, INK.brown)),
    drawTimber(98, 50, 11, SILL_Y - 50),
    drawTimber(0, SILL_Y - 14, 98, 14),
  ];
}

function drawWindChime(): Layer {
  const bell = "M-22 24C-46 4 -32 -32 0 -32C32 -32 46 4 22 24Q0 30 -22 24Z";
  return drawGroup(
    { x: 282, y: 128, rotationDeg: 9 },
    drawLine("M0 -76V52", 1.3, INK.crimson),
    drawShape(
      bell,
      createRadialGradient([
        [0.4, INK.white, 0.55],
        [1, INK.white, 0.95],
      ]),
      1,
      INK.indigo,
    ),
    drawClipped(
      bell,
      drawHatching("M-36 12q18 -9 36 0t36 0", "M-36 22q18 -9 36 0t36 0", 3, [0, 2.4, 0], INK.blue),
    ),
    drawSmallFish({ x: 4, y: -8, scale: 1.1, rotationDeg: 20, isMirrored: true }, INK.vermilion),
    drawStroke("M0 16V38", [3, 3], INK.mist, 0.5),
    drawShape(
      "M-11 50L11 54C8 90 -2 120 -22 146L-42 132C-22 108 -14 84 -11 50Z",
      createGradient([
        [0, INK.white],
        [0.45, INK.pink],
        [1, INK.vermilion],
      ]),
      0.8,
    ),
  );
}

function drawRoom(): Layer {
  return [
    drawTimber(-4, -4, 410, 58),
    drawTimber(376, 54, 30, SILL_Y - 54),
    drawBand(SILL_Y, 500, [
      [0, INK.bark],
      [1, INK.brown],
    ]),
    drawTimber(-4, SILL_Y, 410, 16, INK.brown),
    drawBand(496, 600, [
      [0, mixInks(INK.paleGreen, INK.brown, 0.5)],
      [1, mixInks(INK.paleGreen, INK.ochre, 0.4)],
    ]),
    drawShape(
      "M130 520H400V600H70Z",
      createGradient([
        [0, INK.moon, 0.7],
        [1, INK.moon, 0.3],
      ]),
    ),
    drawHatching("M0 498H400", "M0 600H400", 30, [0.4, 0.6, 0.4], mixInks(INK.paleGreen, INK.brown, 0.55)),
    drawStroke("M96 496L14 606", [7, 12], INK.pine),
    drawLine("M0 496H400", 3, INK.bark),
  ];
}

function drawFan(): Layer {
  const face = createContour("0 -56, 40 -46, 58 -10, 44 30, 0 44, -44 30, -58 -10, -40 -46");
  return drawGroup(
    { x: 272, y: 546, scaleY: 0.55 },
    drawGroup(
      { rotationDeg: 68 },
      drawShape(
        face,
        createGradient([
          [0, INK.indigo],
          [0.6, INK.blue],
          [0.85, INK.white],
        ]),
        1.2,
      ),
      drawClipped(
        face,
        drawRepeated(23, (index) =>
          drawLine(
            `M0 40L${offsetPoint({ x: 0, y: 40 }, -178 + index * 8, 100).join(" ")}`,
            0.6,
            INK.paleBlue,
          ),
        ),
        drawCircle(-16, -22, 16, INK.moon),
      ),
      drawStroke("M0 26V112", [7, 9], INK.ochre, 1),
    ),
  );
}

export const picture: Picture = {
  description: "障子を開けた窓の向こうに夏の海と入道雲が広がり、風鈴が風にゆれています。",
  draw: (random) => [drawView(random), drawWindChime(), drawShoji(), drawRoom(), drawFan()],
};
