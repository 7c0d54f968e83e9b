import {
  createBokashi,
  createContour,
  createCurve,
  createGradient,
  drawBand,
  drawCircle,
  drawClipped,
  drawDistantBird,
  drawGroup,
  drawHatching,
  drawLine,
  drawRipples,
  drawShape,
  drawStreaks,
  drawStroke,
  INK,
  interpolatePaths,
  mixInks,
  parsePoints,
  samplePath,
  type Layer,
  type Picture,
  type Random,
} from "../toolkit";

const SAIL_LEFT = createCurve("-84 -330, -116 -250, -122 -160, -92 -72");
const SAIL_RIGHT = createCurve("96 -346, 72 -260, 68 -170, 92 -82");
const SAIL = createContour(
  "-84 -330, -116 -250, -122 -160, -92 -72; 0 -94, 92 -82; 68 -170, 72 -260, 96 -346",
);
const HULL = createContour(
  "-170 -74; -140 -46, -90 -30, 0 -26, 80 -34, 146 -62; 138 -26; 116 0; 0 6, -104 0; -140 -30, -170 -74",
);

function drawSail(): Layer {
  return [
    drawStroke("M16 -30L8 -378", [9, 5], INK.bark),
    drawLine("M8 -374L-166 -72M8 -374L140 -62M-84 -330L8 -368L96 -346M96 -346L128 -58", 0.9, INK.bark),
    drawShape(
      SAIL,
      createGradient(
        [
          [0, INK.white],
          [0.55, INK.paper],
          [1, INK.peach],
        ],
        10,
      ),
      1.3,
      INK.bark,
    ),
    drawClipped(
      SAIL,
      interpolatePaths(SAIL_LEFT, SAIL_RIGHT, 13).map((seam, index) => [
        drawGroup({ x: -3, opacity: 0.3 }, drawStroke(seam, [1, 6, 7, 2], INK.ochre)),
        drawStroke(seam, index % 3 ? [0.5, 0.7] : [1, 1.8, 1], INK.brown),
      ]),
      drawStroke("M-110 -300Q0 -306 100 -318", [15, 15], INK.indigo),
      drawStroke("M-114 -282Q0 -288 100 -300", [5, 5], INK.indigo),
    ),
    drawStroke("M-98 -329L110 -347", [4, 7, 4], INK.bark),
    samplePath("M-92 -72Q0 -112 92 -82", 7).map(({ x, y }) =>
      drawLine(`M${x} ${y}L${x * 0.9 + 16} -30`, 0.8, INK.bark),
    ),
  ];
}

function drawHull(): Layer {
  return [
    drawShape("M-70 -28Q-62 -58 -46 -58H36Q50 -56 56 -30Z", INK.ochre, 1),
    drawHatching("M-46 -58Q-60 -50 -66 -28", "M36 -58Q48 -50 52 -30", 26, [0.3, 0.9], INK.brown),
    drawStroke("M98 -40Q94 -58 101 -72", [13, 15, 8], INK.indigo),
    drawStroke("M100 -66L114 -58L124 -62", [5, 4, 3], INK.indigo),
    drawCircle(102, -71, 4.5, INK.peach, 0.6),
    drawShape("M87 -73Q100 -88 114 -75Z", INK.sand, 0.8),
    drawStroke("M118 -66L170 6", [3, 4, 9], INK.bark),
    drawShape(HULL, createBokashi(INK.rust, INK.bark), 1.4),
    drawClipped(
      HULL,
      drawHatching(
        createCurve("-166 -62, -90 -20, 0 -16, 80 -24, 146 -50"),
        createCurve("-130 -14, -80 0, 0 2, 80 -2, 130 -16"),
        3,
        [0.8, 1.4, 0.8],
        INK.bark,
      ),
      samplePath(createCurve("-120 -31, -70 -23, 0 -21, 80 -29, 126 -46"), 16).map(({ x, y }) =>
        drawLine(`M${x} ${y}h4`, 2.2, INK.sand),
      ),
    ),
    drawStroke("M-172 -80Q-146 -34 -104 0", [8, 7, 4], INK.bark),
    drawStroke("M-171 -74q-5 14 -3 30", [2, 8, 3]),
  ];
}

function drawSunset(random: Random): Layer {
  return [
    drawBand(0, 410, [
      [0, mixInks(INK.slate, INK.violet, 0.3)],
      [0.28, mixInks(INK.rose, INK.rust, 0.45)],
      [0.62, mixInks(INK.orange, INK.peach, 0.3)],
      [1, mixInks(INK.yellow, INK.moon, 0.4)],
    ]),
    drawCircle(44, 356, 29, createBokashi(INK.vermilion, INK.orange)),
    drawStreaks(random, { top: 40, bottom: 250 }, 13, 200, mixInks(INK.orange, INK.peach, 0.5)),
    drawStreaks(random, { top: 330, bottom: 385, right: 130 }, 4, 110, INK.moon),
    drawShape(
      createContour("170 410; 250 376, 300 380, 360 346, 410 352; 410 410"),
      createBokashi(mixInks(INK.slate, INK.violet, 0.3), INK.peach),
    ),
    drawShape(
      createContour("-10 410; -10 396; 20 392, 60 404, 110 410"),
      mixInks(INK.slate, INK.peach, 0.45),
    ),
    drawBand(408, 600, [
      [0, INK.ochre],
      [0.25, mixInks(INK.blue, INK.peach, 0.3)],
      [0.6, mixInks(INK.blue, INK.indigo, 0.6)],
      [1, INK.night],
    ]),
    drawStreaks(random, { top: 412, bottom: 480, left: 20, right: 70 }, 30, 44, INK.moon),
    drawRipples(random, { top: 420, bottom: 600, right: 400 }, 60, INK.orange),
    drawStreaks(
      random,
      { top: 508, bottom: 534, left: 130, right: 320 },
      30,
      100,
      mixInks(INK.bark, INK.night, 0.5),
    ),
    drawStreaks(random, { top: 534, bottom: 600, left: 150, right: 280 }, 30, 64, INK.peach),
  ];
}

export const picture: Picture = {
  description: "夕焼けの海を、白い帆に風をはらんだ木の舟がゆっくり進んでいます。",
  draw: (random) => [
    drawSunset(random),
    drawGroup({ x: 222, y: 502, scale: 1.06, rotationDeg: -1 }, drawSail(), drawHull()),
    drawStroke(
      createCurve("84 504, 116 499, 160 508, 230 509, 300 505, 350 502, 410 510"),
      [0, 4, 1.5, 3, 1, 3, 0],
      INK.moon,
    ),
    parsePoints("50 130, 80 152, 38 172").map(([x, y]) => drawDistantBird({ x, y, scale: 0.6 }, INK.bark)),
  ],
};
