import {
  createBokashi,
  createContour,
  createCurve,
  createGradient,
  drawBand,
  drawCircle,
  drawClipped,
  drawEye,
  drawGroup,
  drawHatching,
  drawLine,
  drawRepeated,
  drawRock,
  drawShape,
  drawStroke,
  INK,
  interpolatePaths,
  mixInks,
  samplePath,
  type Layer,
  type Picture,
  type Random,
  type Transform,
} from "../toolkit";

/** A red sea bream in side view, facing left. */
const BODY = createContour(
  "-170 16; -160 -8, -134 -50, -90 -82, -30 -92, 36 -76, 92 -42, 130 -18, 152 -16; 152 16; 126 18, 84 42, 24 70, -44 78, -108 64, -150 42, -166 28; -150 24; -170 16",
);
const HEAD = createContour("-96 -80; -80 -44, -66 -8; -70 22, -86 48, -112 66; -190 60; -190 -80");
const TAIL = createContour("144 -16; 176 -44, 226 -72; 210 -34, 190 0; 208 32, 222 70; 176 44, 144 16");
const FIN_COLOR = mixInks(INK.rose, INK.peach, 0.5);
const KEY_COLOR = mixInks(INK.crimson, INK.bark, 0.4);

function drawSpinyFin(basePath: string, tipPath: string, spineCount: number): Layer {
  const bases = samplePath(basePath, spineCount);
  const tips = samplePath(tipPath, spineCount);
  return bases.map((base, index) => {
    const nextIndex = Math.min(index + 1, spineCount - 1);
    const [tip, nextBase, nextTip] = [tips[index], bases[nextIndex], tips[nextIndex]];
    const notch = `${nextTip.x * 0.62 + nextBase.x * 0.38} ${nextTip.y * 0.62 + nextBase.y * 0.38}`;
    return [
      drawShape(
        `M${base.x} ${base.y}L${tip.x} ${tip.y}L${notch}L${nextBase.x} ${nextBase.y}Z`,
        FIN_COLOR,
        0.5,
        KEY_COLOR,
      ),
      drawStroke(`M${base.x} ${base.y}L${tip.x} ${tip.y}`, [2.6, 0.5], INK.crimson),
    ];
  });
}

function drawScales(random: Random): Layer {
  return interpolatePaths(
    createCurve("-100 -76, -30 -88, 40 -70, 100 -36, 150 -14"),
    createCurve("-100 62, -40 72, 30 62, 100 30, 150 14"),
    16,
  ).map((row, rowIndex) =>
    samplePath(row, 47)
      .filter(({ index }) => (index + rowIndex) % 2 === 0)
      .map(({ x, y, progress }) => [
        drawGroup(
          { x, y, scale: 1.1 - progress * 0.6 },
          drawStroke("M0 -7Q11 0 0 7", [0, 1.3, 0], mixInks(INK.crimson, INK.pink, 0.15 + rowIndex / 22)),
        ),
        rowIndex < 7 && random() < 0.25 ? drawCircle(x, y, 1.8, mixInks(INK.paleBlue, INK.aqua, 0.3)) : "",
      ]),
  );
}

function drawSeaBream(random: Random, transform: Transform): Layer {
  const bodyFill = createGradient([
    [0, mixInks(INK.crimson, INK.vermilion, 0.6)],
    [0.35, INK.rose],
    [0.65, INK.pink],
    [0.9, INK.white],
  ]);
  return drawGroup(
    transform,
    drawSpinyFin(
      createCurve("-76 -82, -30 -88, 36 -72, 112 -26"),
      createCurve("-62 -108, -14 -132, 44 -110, 100 -74, 142 -38"),
      18,
    ),
    drawSpinyFin(createCurve("40 60, 112 22"), createCurve("70 90, 108 64, 138 34"), 9),
    drawSpinyFin("M-62 72L-38 74", createCurve("-18 122, -12 104, -14 86"), 5),
    drawShape(TAIL, createBokashi(FIN_COLOR, INK.vermilion, 0), 1, KEY_COLOR),
    drawClipped(
      TAIL,
      drawHatching("M146 -14L228 -70", "M146 14L226 68", 18, [0.5, 1.2], KEY_COLOR),
      drawStroke("M226 -72L190 0L222 70", [1, 9, 1], INK.bark),
    ),
    drawShape(BODY, bodyFill),
    drawClipped(BODY, drawScales(random), drawClipped(HEAD, drawShape(BODY, bodyFill))),
    drawLine(BODY, 1.5, KEY_COLOR),
    drawStroke(createCurve("-92 -62, -80 -40, -66 -8; -70 22, -86 48, -112 62"), [0, 2, 2.4, 0], KEY_COLOR),
    drawStroke(createCurve("-100 -16, -94 16, -106 38, -132 46"), [0, 1.4, 0], KEY_COLOR),
    drawStroke(createCurve("-80 -46, -20 -54, 60 -32, 144 -2"), [0, 1.4, 0.5], KEY_COLOR),
    drawStroke("M-168 15Q-152 14 -140 28", [4, 6, 2], INK.pink, 0.8),
    drawShape(
      "M-64 18Q-10 4 52 22Q-10 48 -62 34Z",
      createGradient(
        [
          [0, INK.pink],
          [1, INK.vermilion, 0.8],
        ],
        0,
      ),
      0.8,
      KEY_COLOR,
    ),
    drawHatching("M-62 21Q-10 10 46 22", "M-62 32Q-40 38 -16 37", 6, [0.9, 0.4], KEY_COLOR),
    drawStroke("M-134 -28Q-124 -46 -108 -32", [0, 4, 0], INK.lavender),
    drawEye(-121, -26, 10.5, mixInks(INK.sand, INK.rust, 0.4)),
    drawStroke("M-148 -16l4 -5", [0, 2.4, 0], KEY_COLOR),
  );
}

function drawSpringWater(random: Random): Layer {
  const surface = createCurve("-20 128, 60 112, 150 130, 250 116, 340 134, 420 120");
  return [
    drawBand(0, 140, [
      [0, INK.pink],
      [0.7, INK.paper],
    ]),
    drawShape(
      createContour("-10 136; -10 84; 40 72, 100 96, 150 102, 210 136"),
      createBokashi(INK.aqua, INK.paper),
    ),
    drawShape(
      `${surface}V610H-20Z`,
      createGradient([
        [0, INK.paleBlue],
        [0.25, INK.blue],
        [0.75, INK.indigo],
        [1, INK.night],
      ]),
    ),
    drawHatching(
      surface,
      createCurve("-20 176, 80 184, 170 168, 270 190, 420 176"),
      7,
      [0, 2, 0.3, 1.6, 0],
      INK.white,
    ),
    drawHatching(
      createCurve("-10 410, 100 450, 220 440, 410 300"),
      createCurve("-10 500, 120 520, 260 480, 410 420"),
      9,
      [0, 1.6, 0.2, 1.6, 0],
      INK.blue,
    ),
    drawRepeated(7, (index) => {
      const blade = createCurve(
        `${index * 18} 590, ${index * 20 + random(-14, 14)} 540, ${index * 22 + random(10, 36)} 505, ${index * 25 + 30} ${random(430, 490)}`,
      );
      return [
        drawStroke(blade, [3, 14, 9, 15, 8, 0], mixInks(INK.pine, INK.teal, random()), 0.6),
        drawStroke(blade, [1.2, 0], INK.aqua),
      ];
    }),
    drawRock(
      random,
      createContour("-20 540; 40 548, 110 562; 170 584, 210 620; -20 620"),
      INK.slate,
      INK.night,
    ),
  ];
}

function drawCherryBough(random: Random): Layer {
  const petal = drawShape(
    "M0 0C-9 -7 -7 -16 -2.5 -18L0 -15L2.5 -18C7 -16 9 -7 0 0Z",
    createGradient([
      [0.2, INK.white],
      [1, INK.rose],
    ]),
    0.6,
    INK.rose,
  );
  const blossom = [
    drawRepeated(5, (index) => drawGroup({ rotationDeg: index * 72 }, petal)),
    drawCircle(0, 0, 2.4, INK.crimson),
  ];
  const twigs = ["420 10, 350 30, 290 26, 230 52, 170 50", "370 26, 340 70, 296 92"].map(createCurve);
  return [
    twigs.map((twig) => drawStroke(twig, [10, 5, 2], INK.bark)),
    twigs.map((twig) =>
      samplePath(twig, 11).map(({ x, y, index }) =>
        drawGroup(
          { x, y: y + (index % 2 ? 9 : -8), rotationDeg: random(0, 72), scale: random(0.6, 0.9) },
          blossom,
        ),
      ),
    ),
    drawRepeated(16, () =>
      drawGroup(
        { x: random(10, 400), y: random(110, 160), rotationDeg: random(0, 360), scale: random(0.5, 0.8) },
        petal,
      ),
    ),
  ];
}

export const picture: Picture = {
  description: "桜の枝から花びらが散る春の海を、青い斑点のある桜色の真鯛が泳いでいます。",
  draw: (random) => [
    drawSpringWater(random),
    drawCherryBough(random),
    drawSeaBream(random, { x: 290, y: 546, scale: 0.3, rotationDeg: 20, opacity: 0.5 }),
    drawSeaBream(random, { x: 184, y: 330, scale: 1.02, rotationDeg: 24 }),
  ],
};
