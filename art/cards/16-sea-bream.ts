import {
  createGradient,
  drawBand,
  drawCircle,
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
import { createContour, createCurve, drawEye, drawHatching, interpolatePaths } from "./motifs";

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
    const notch = `${nextTip.x * 0.72 + nextBase.x * 0.28} ${nextTip.y * 0.72 + nextBase.y * 0.28}`;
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
      createCurve("-68 -112, -26 -134, 30 -116, 90 -80, 136 -44"),
      18,
    ),
    drawSpinyFin(createCurve("40 60, 112 22"), createCurve("58 94, 100 68, 132 38"), 9),
    drawSpinyFin("M-62 72L-38 74", createCurve("-18 122, -12 104, -14 86"), 5),
    drawShape(
      TAIL,
      createGradient(
        [
          [0, FIN_COLOR],
          [1, INK.vermilion],
        ],
        0,
      ),
      1,
      KEY_COLOR,
    ),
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
  const petal = "M0 9C-9 2 -7 -7 -2.5 -9L0 -6L2.5 -9C7 -7 9 2 0 9Z";
  return [
    drawBand(0, 600, [
      [0, INK.paleBlue],
      [0.3, INK.blue],
      [0.8, INK.indigo],
      [1, INK.night],
    ]),
    drawGroup(
      { opacity: 0.45 },
      drawHatching(
        createCurve("-10 20, 90 50, 220 10, 320 24, 410 60"),
        createCurve("-10 150, 100 130, 200 70, 310 70, 410 110"),
        9,
        [0, 2, 0.3, 2.4, 0],
        INK.white,
      ),
      drawHatching(
        createCurve("-10 440, 100 470, 220 450, 410 330"),
        createCurve("-10 520, 120 530, 260 480, 410 440"),
        8,
        [0, 1.6, 0.2, 1.6, 0],
        INK.blue,
      ),
    ),
    drawRepeated(9, (index) => {
      const blade = createCurve(
        `${index * 16} 610, ${index * 20 + random(-8, 8)} 560, ${index * 24 + 26} ${random(505, 525)}, ${index * 26 + 50} ${random(450, 500)}`,
      );
      return [
        drawStroke(blade, [3, 14, 9, 15, 8, 0], mixInks(INK.pine, INK.teal, random()), 0.6),
        drawStroke(blade, [1.2, 0], INK.aqua),
      ];
    }),
    drawRepeated(26, () =>
      drawGroup(
        {
          x: random(0, 400),
          y: 10 + random() ** 1.5 * 115,
          rotationDeg: random(0, 360),
          scale: random(0.6, 1.1),
        },
        drawShape(
          petal,
          createGradient([
            [0, INK.white],
            [1, INK.pink],
          ]),
          0.5,
          INK.rose,
        ),
      ),
    ),
  ];
}

export const picture: Picture = {
  description: "桜の花びらが流れる春の海を、青い斑点のある桜色の真鯛が泳いでいます。",
  draw: (random) => [
    drawSpringWater(random),
    drawSeaBream(random, { x: 336, y: 540, scale: 0.34, rotationDeg: 20, opacity: 0.5 }),
    drawSeaBream(random, { x: 184, y: 286, scale: 1.04, rotationDeg: 32 }),
  ],
};
