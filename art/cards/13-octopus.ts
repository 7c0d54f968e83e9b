import {
  createGradient,
  createRadialGradient,
  createSplinePath,
  drawBand,
  drawCircle,
  drawClipped,
  drawGroup,
  drawLine,
  drawRepeated,
  drawShape,
  drawSpecks,
  drawStroke,
  INK,
  mixInks,
  samplePath,
  type Layer,
  type Picture,
  type Point,
  type Random,
} from "../toolkit";
import {
  createContour,
  createCurve,
  drawCells,
  drawHatching,
  drawRock,
  drawSmallFish,
  offsetPoint,
} from "./motifs";

interface Arm {
  spine: string;
  width: number;
  /** Side of the direction of travel that shows the suckers: 1 is right and -1 is left. */
  suckerSide: number;
}

const ARMS: Arm[] = [
  { spine: "170 280, 116 270, 76 226, 78 168, 56 124, 28 132, 30 160, 48 156", width: 28, suckerSide: -1 },
  { spine: "214 286, 276 290, 330 256, 348 200, 372 172, 390 190, 376 206", width: 28, suckerSide: 1 },
  { spine: "164 292, 110 324, 56 318, 22 346, 30 386, 60 386, 58 364", width: 34, suckerSide: -1 },
  { spine: "214 296, 266 340, 326 340, 370 370, 366 412, 336 414, 338 390", width: 34, suckerSide: 1 },
  { spine: "186 300, 184 380, 160 440, 178 500, 164 546, 136 548, 140 528", width: 32, suckerSide: 1 },
  { spine: "204 300, 244 370, 292 420, 304 480, 338 508, 362 490, 346 474", width: 34, suckerSide: 1 },
  { spine: "174 296, 142 362, 104 418, 98 478, 62 506, 32 484, 44 458, 62 468", width: 42, suckerSide: -1 },
  {
    spine: "194 296, 214 366, 232 430, 222 496, 244 548, 284 552, 286 524, 268 524",
    width: 42,
    suckerSide: -1,
  },
];
const MANTLE = createContour(
  "140 330, 154 290, 150 256, 160 228, 172 204, 166 160, 186 110, 236 78, 290 84, 316 126, 300 178, 258 214, 240 240, 238 272, 236 300, 252 338, 222 336, 206 350, 180 336, 160 346",
);
const SKIN_COLOR = mixInks(INK.vermilion, INK.rust, 0.45);
const SPOT_COLOR = mixInks(INK.crimson, INK.bark, 0.35);

function drawArm(random: Random, { spine, width, suckerSide }: Arm): Layer {
  const path = createCurve(spine);
  const samples = samplePath(path, 70);
  const getWidth = (progress: number): number => 2.5 + width * (1 - progress);
  const createEdge = (ratio: number): Point[] =>
    samples.map((sample) =>
      offsetPoint(sample, sample.angleDeg + 90 * suckerSide, getWidth(sample.progress) * ratio),
    );
  const createStrip = (from: number, to: number): string =>
    createSplinePath([...createEdge(from), ...createEdge(to).reverse()], true);
  const suckers = samples
    .filter(({ index }) => index > 9 && index < 66 && index % 2 === 0)
    .map((sample) => {
      const radius = 0.8 + getWidth(sample.progress) * 0.135;
      const [x, y] = offsetPoint(
        sample,
        sample.angleDeg + 90 * suckerSide,
        getWidth(sample.progress) * (sample.index % 4 ? 0.52 : 0.28),
      );
      return [drawCircle(x, y, radius, INK.moon, 0.6), drawCircle(x, y, radius * 0.4, INK.rust)];
    });
  return [
    drawShape(createStrip(-0.5, 0.5), SKIN_COLOR, 1.2, INK.bark),
    drawShape(createStrip(0.14, 0.47), INK.peach),
    createEdge(-0.25).map(([x, y], index) =>
      drawCircle(
        x + random(-2, 2),
        y + random(-2, 2),
        random(0.5, 3 - index / 30),
        index % 3 ? SPOT_COLOR : INK.peach,
      ),
    ),
    suckers,
  ];
}

function drawMantle(random: Random): Layer {
  const area = { left: 140, right: 320, top: 70, bottom: 340 };
  return [
    drawStroke("M228 250Q256 258 268 238", [20, 15, 10], INK.peach, 1),
    drawShape(
      MANTLE,
      createGradient([
        [0, SPOT_COLOR],
        [0.45, SKIN_COLOR],
      ]),
    ),
    drawClipped(
      MANTLE,
      drawCircle(
        222,
        140,
        60,
        createRadialGradient([
          [0, INK.peach, 0.55],
          [1, INK.peach, 0],
        ]),
      ),
      drawGroup(
        { opacity: 0.45 },
        drawCells(random, { ...area, bottom: 200 }, 13, (path) => drawLine(path, 0.8, SPOT_COLOR)),
      ),
      drawSpecks(random, area, 260, 2.4, SPOT_COLOR),
      drawSpecks(random, area, 200, 1.4, INK.peach),
    ),
    drawStroke(
      createCurve(
        "154 290, 150 256, 160 228, 172 204, 166 160, 186 110, 236 78, 290 84, 316 126, 300 178, 258 214, 240 240, 238 272",
      ),
      [0, 1.8, 1.4, 2.2, 2.4, 0],
      INK.bark,
    ),
    drawHatching("M176 204q26 4 40 18", "M196 190q30 6 52 24", 3, [0, 1.2, 0], SPOT_COLOR),
    [
      { x: 154, y: 244, isMirrored: true, scale: 0.8, rotationDeg: 10 },
      { x: 218, y: 252, rotationDeg: 10 },
    ].map((transform) =>
      drawGroup(
        transform,
        drawCircle(0, -1, 15, SKIN_COLOR),
        drawStroke("M-14 -4C-10 -20 12 -20 15 -2C15 6 12 11 6 14", [0, 1.8, 1.4, 0], INK.bark),
        drawShape("M-8 1Q1 -9 10 0Q2 8 -8 1Z", INK.ochre, 1),
        drawLine("M-4 0H6", 2.6),
      ),
    ),
  ];
}

function drawSeabed(random: Random): Layer {
  const drawKelp = (color: string, x: number): Layer => {
    const blade = createCurve(
      `${x} 520, ${x + random(-24, 24)} 380, ${x + random(-10, 40)} 250, ${x + random(-20, 20)} 130, ${x + random(10, 50)} ${random(-40, 60)}`,
    );
    return [
      drawStroke(blade, [4, 24, 16, 28, 18, 26, 14, 0], color),
      drawStroke(blade, [1.6, 0], mixInks(color, INK.aqua, 0.35)),
    ];
  };
  return [
    drawBand(0, 600, [
      [0, mixInks(INK.aqua, INK.moon, 0.3)],
      [0.45, INK.teal],
      [0.85, INK.pine],
    ]),
    [10, 104, 150, 320, 380].map((x) => drawKelp(mixInks(INK.teal, INK.aqua, 0.25), x)),
    [-6, 46, 360].map((x) => drawKelp(mixInks(INK.teal, INK.pine, 0.4), x)),
    drawRock(
      random,
      createContour("-20 450; 60 420, 130 372, 230 362, 310 400, 420 440; 420 620; -20 620"),
      mixInks(INK.slate, INK.teal, 0.3),
      INK.night,
    ),
    drawRepeated(6, (index) =>
      drawSmallFish({ x: 100 + index * 17, y: random(30, 80), scale: 0.65, isMirrored: true }, INK.teal),
    ),
  ];
}

export const picture: Picture = {
  description: "海藻の茂る海の底で、赤茶色の蛸が岩の上に八本の腕を広げ、先を巻いています。",
  draw: (random) => [drawSeabed(random), ARMS.map((arm) => drawArm(random, arm)), drawMantle(random)],
};
