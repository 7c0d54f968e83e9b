import {
  createBokashi,
  createContour,
  createCurve,
  createEllipsePath,
  createGradient,
  createSplinePath,
  drawBand,
  drawBlurred,
  drawCircle,
  drawClipped,
  drawGroup,
  drawHatching,
  drawLine,
  drawRepeated,
  drawRock,
  drawShape,
  drawSmallFish,
  drawSpecks,
  drawStroke,
  INK,
  mixInks,
  offsetPoint,
  samplePath,
  type Layer,
  type Picture,
  type Point,
  type Random,
} from "../toolkit";

interface Arm {
  spine: string;
  width: number;
  /** Side of the direction of travel that shows the suckers: 1 is right and -1 is left. */
  suckerSide: number;
}

const ARMS: Arm[] = [
  {
    spine: "200 316, 140 290, 104 230, 118 160, 100 100, 58 84, 34 114, 52 142, 74 128, 66 112",
    width: 30,
    suckerSide: -1,
  },
  { spine: "236 326, 300 330, 352 352, 386 326, 378 292, 354 296, 360 314", width: 28, suckerSide: 1 },
  { spine: "196 324, 130 336, 72 312, 46 258, 16 232, -14 250", width: 34, suckerSide: -1 },
  { spine: "228 330, 282 368, 304 420, 338 452, 368 436, 360 410, 344 418", width: 34, suckerSide: 1 },
  {
    spine: "196 328, 146 374, 120 440, 84 500, 40 508, 22 472, 48 450, 66 468, 54 480",
    width: 38,
    suckerSide: -1,
  },
  {
    spine: "212 326, 204 384, 176 436, 186 488, 226 502, 248 474, 228 452, 212 466",
    width: 42,
    suckerSide: -1,
  },
];
const POT = createContour(
  "-88 0; -78 30, -100 80, -112 140, -94 204, -56 236, 0 244, 56 236, 94 204, 112 140, 100 80, 78 30, 88 0",
);
const MANTLE = createContour(
  "160 346, 170 312, 166 280, 176 252, 198 234, 208 190, 242 146, 298 124, 348 140, 360 188, 330 234, 282 256, 256 276, 254 306, 272 346, 242 350, 222 368, 192 356",
);
const SKIN_COLOR = mixInks(INK.vermilion, INK.rust, 0.45);
const SPOT_COLOR = mixInks(INK.crimson, INK.bark, 0.35);

function drawArm(random: Random, { spine, width, suckerSide }: Arm): Layer {
  const path = createCurve(spine);
  const samples = samplePath(path, 90);
  const getWidth = (progress: number): number => 2.5 + width * (1 - progress);
  const createEdge = (ratio: number): Point[] =>
    samples.map((sample) =>
      offsetPoint(sample, sample.angleDeg + 90 * suckerSide, getWidth(sample.progress) * ratio),
    );
  const createStrip = (from: number, to: number): string =>
    createSplinePath([...createEdge(from), ...createEdge(to).reverse()], true);
  const suckers = samples
    .filter(({ index }) => index > 11 && index < 86 && index % 2 === 0)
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
        random(0.5, 3 - index / 38),
        index % 3 ? SPOT_COLOR : INK.peach,
      ),
    ),
    suckers,
  ];
}

function drawMantle(random: Random): Layer {
  const area = { left: 150, right: 370, top: 110, bottom: 370 };
  return [
    drawShape(MANTLE, SKIN_COLOR),
    drawClipped(
      MANTLE,
      drawBlurred(
        9,
        drawStroke(createCurve("310 116, 360 180, 324 240, 260 268, 250 310"), [20, 60, 40, 0], SPOT_COLOR),
        drawStroke(createCurve("214 226, 244 172, 296 146"), [0, 26, 0], INK.peach),
      ),
      drawHatching(
        createCurve("196 244, 216 196, 250 152, 304 132"),
        createCurve("250 272, 290 246, 332 220, 352 170"),
        8,
        [0, 1.2, 0.2, 1, 0],
        SPOT_COLOR,
      ),
      drawSpecks(random, area, 420, 2.6, SPOT_COLOR),
      drawSpecks(random, area, 300, 1.4, INK.peach),
    ),
    drawStroke(
      createCurve(
        "170 312, 166 280, 176 252, 198 234, 208 190, 242 146, 298 124, 348 140, 360 188, 330 234, 282 256, 256 276, 254 306",
      ),
      [0, 1.8, 1.4, 2.2, 2.4, 0],
      INK.bark,
    ),
    drawHatching("M200 240q26 0 46 26", "M210 222q34 2 56 32", 3, [0, 1.4, 0], INK.bark),
    [
      { x: 169, y: 268, scale: 0.7, rotationDeg: -40 },
      { x: 222, y: 282, rotationDeg: 6 },
    ].map((transform) =>
      drawGroup(
        transform,
        drawCircle(0, -1, 15, createBokashi(mixInks(SKIN_COLOR, INK.peach, 0.3), SKIN_COLOR)),
        drawStroke("M-15 0C-14 -20 12 -22 15 -2", [0, 2, 1.4, 0], INK.bark),
        drawStroke("M-10 10Q2 17 13 7", [0, 1.2, 0], SPOT_COLOR),
        drawShape(createEllipsePath(0, 0, 7, 5.5), mixInks(INK.ochre, INK.brown, 0.3), 1.2),
        drawLine("M-4 0H4", 3),
      ),
    ),
  ];
}

function drawPot(random: Random): Layer {
  return drawGroup(
    { x: 222, y: 346, rotationDeg: -9 },
    drawShape(
      POT,
      createGradient(
        [
          [0, INK.rust],
          [0.25, INK.sand],
          [0.65, mixInks(INK.ochre, INK.brown, 0.3)],
          [1, INK.brown],
        ],
        0,
      ),
      1.5,
    ),
    drawClipped(
      POT,
      drawHatching("M-116 60Q0 104 116 60", "M-116 200Q0 244 116 200", 13, [0, 1, 0.2, 1.4], INK.rust),
      drawShape(
        createContour(
          "-120 -10; 120 -10; 120 80; 86 84, 76 116, 64 90, 40 96, 30 130, 18 98, -30 96, -44 120, -56 92, -120 70",
        ),
        createBokashi(INK.night, INK.slate),
      ),
      drawSpecks(random, { left: -110, right: 110, top: 120, bottom: 244 }, 220, 1.6, INK.brown),
    ),
    drawLine("M-82 32Q0 70 82 32Q130 60 210 40", 8, INK.bark),
    samplePath("M-82 32Q0 70 82 32Q130 60 210 40", 56).map(({ x, y }) =>
      drawStroke(`M${x - 3} ${y + 3}l6 -6`, [1.5, 4, 1.5], INK.sand),
    ),
    drawShape(createEllipsePath(0, 0, 90, 30), INK.sand, 1.4),
    drawShape(createEllipsePath(0, -1, 76, 22), INK.night),
  );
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
      createContour("-20 420; 40 400, 100 430, 300 470, 360 440, 420 430; 420 560; -20 560"),
      mixInks(INK.slate, INK.teal, 0.3),
      INK.night,
    ),
    drawShape(
      createContour("-10 530; 100 516, 260 530, 410 510; 410 610; -10 610"),
      createBokashi(mixInks(INK.teal, INK.night, 0.4), mixInks(INK.teal, INK.sand, 0.5)),
    ),
    drawSpecks(random, { top: 534, bottom: 600, right: 400 }, 200, 1.6, INK.pine),
    drawShape(createEllipsePath(270, 578, 112, 18), INK.pine),
    drawRepeated(6, (index) =>
      drawSmallFish({ x: 190 + index * 22, y: random(30, 80), scale: 0.65, isMirrored: true }, INK.teal),
    ),
  ];
}

export const picture: Picture = {
  description: "海藻の茂る海の底で、赤茶色の蛸が壺から身を乗り出し、腕の先を巻いています。",
  draw: (random) => [
    drawSeabed(random),
    drawPot(random),
    ARMS.map((arm) => drawArm(random, arm)),
    drawMantle(random),
  ],
};
