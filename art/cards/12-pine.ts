import {
  createContour,
  createCurve,
  createRadialGradient,
  createScallopedPath,
  createStrokeOutline,
  drawBand,
  drawCells,
  drawCircle,
  drawClipped,
  drawFoam,
  drawGroup,
  drawPinePad,
  drawRepeated,
  drawRipples,
  drawRock,
  drawShape,
  drawStreaks,
  drawStroke,
  INK,
  mixInks,
  type Layer,
  type Picture,
  type Random,
} from "../toolkit";

const TRUNK = createCurve("60 462, 76 408, 124 356, 132 296, 104 240, 130 180, 186 140, 206 96");
const TRUNK_WIDTHS = [62, 40, 35, 31, 26, 19, 12, 5];
const BRANCHES = [
  { spine: "128 322, 178 296, 216 318, 268 306, 306 330, 356 326", width: 19 },
  { spine: "116 208, 168 214, 214 196, 258 220, 322 206", width: 14 },
  { spine: "112 258, 76 248, 52 262, 10 250", width: 13 },
  { spine: "140 172, 108 146, 66 148", width: 10 },
  { spine: "180 144, 226 146, 270 130", width: 9 },
  { spine: "268 306, 272 350, 250 376", width: 7 },
];
const NEEDLE_PADS = [
  [200, 66, 84],
  [206, 88, 140],
  [140, 108, 76],
  [280, 124, 104],
  [64, 122, 70],
  [70, 140, 120],
  [334, 182, 60],
  [326, 198, 110],
  [210, 188, 70],
  [20, 224, 70],
  [24, 242, 116],
  [356, 318, 100],
  [262, 292, 104],
  [244, 378, 84],
];
const BARK_COLOR = mixInks(INK.bark, INK.night, 0.35);

function drawMoonlitSea(random: Random): Layer {
  return [
    drawBand(0, 430, [
      [0, INK.indigo],
      [0.45, INK.blue],
      [1, mixInks(INK.paleBlue, INK.aqua, 0.4)],
    ]),
    drawCircle(
      268,
      214,
      150,
      createRadialGradient([
        [0.5, INK.moon, 0.35],
        [1, INK.moon, 0],
      ]),
    ),
    drawCircle(268, 214, 94, INK.moon),
    drawStreaks(random, { top: 370, bottom: 410, left: 150 }, 6, 160, INK.mist),
    drawShape(
      createScallopedPath(random, createCurve("300 430; 326 414, 360 408, 410 416; 410 430"), 30),
      mixInks(INK.blue, INK.indigo, 0.4),
    ),
    drawBand(428, 600, [
      [0, INK.blue],
      [0.6, INK.indigo],
      [1, INK.night],
    ]),
    drawRipples(
      random,
      { top: 434, bottom: 600, left: 120, right: 400 },
      34,
      mixInks(INK.blue, INK.paleBlue, 0.5),
    ),
    drawRepeated(18, (row) =>
      drawStreaks(
        random,
        { top: 431 + row * 7, bottom: 437 + row * 7, left: 256 - row * 1.4, right: 290 + row * 1.4 },
        row < 10 ? 3 : 1,
        46,
        INK.moon,
      ),
    ),
  ];
}

function drawPine(random: Random): Layer {
  const trunkOutline = createStrokeOutline(TRUNK, TRUNK_WIDTHS);
  return [
    BRANCHES.map(({ spine, width }) =>
      drawStroke(createCurve(spine), [width, width * 0.6, 2.5], BARK_COLOR, 1),
    ),
    ["64 440, 40 466, 4 478", "72 436, 104 466, 136 476, 150 500", "66 446, 72 482, 58 512"].map((root) =>
      drawStroke(createCurve(root), [40, 17, 3], BARK_COLOR, 1),
    ),
    drawShape(trunkOutline, BARK_COLOR),
    drawClipped(
      trunkOutline,
      drawGroup(
        { scaleY: 1.7 },
        drawCells(random, { left: 30, right: 210, top: 60, bottom: 280 }, 8, (path) =>
          drawShape(path, mixInks(BARK_COLOR, INK.rust, random(0.02, 0.36)), 1, INK.night),
        ),
      ),
    ),
    NEEDLE_PADS.map(([x, y, width]) => [
      [-0.32, -0.1, 0.3].map((ratio) =>
        drawStroke(`M${x} ${y + 11}q${width * ratio * 0.8} 0 ${width * ratio} -12`, [3.4, 1.2], BARK_COLOR),
      ),
      drawPinePad(
        random,
        [x, y],
        width,
        mixInks(INK.pine, INK.night, 0.45),
        mixInks(INK.green, INK.aqua, 0.3),
      ),
    ]),
  ];
}

export const picture: Picture = {
  description: "磯の岩に根を張った松が、満月を背に、光る夜の海へ枝をのばしています。",
  draw: (random) => [
    drawMoonlitSea(random),
    drawRock(
      random,
      createContour("-20 450; 50 452, 120 462; 160 486; 156 526; 190 556; 200 620; -20 620"),
      mixInks(INK.slate, INK.gray, 0.4),
      INK.night,
    ),
    drawRock(random, createContour("216 590; 228 560; 250 552; 274 590"), INK.slate, INK.night),
    drawFoam(random, createCurve("186 596, 220 586, 260 590, 310 586"), 11, INK.mist),
    drawPine(random),
  ],
};
