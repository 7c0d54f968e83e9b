import {
  createEllipsePath,
  createGradient,
  createRadialGradient,
  drawBand,
  drawBlurred,
  drawClipped,
  drawGroup,
  drawLine,
  drawPinePad,
  drawRepeated,
  drawShape,
  drawStroke,
  INK,
  mixInks,
  samplePath,
  type Layer,
  type Picture,
  type Point,
  type Random,
} from "../toolkit";

const HORIZON_Y = 268;
const CLOUD_LIGHT = mixInks(INK.lavender, INK.pink, 0.35);
const BOLT = "M318 62l22 30l-13 9l35 29l-9 17l31 14l-20 27l29 19l-8 15l24 15l-13 14l12 19";
const BOLT_BRANCHES = [
  "M353 147l-33 9l-6 19l-31 8l5 17l-26 18l-3 20",
  "M314 175l8 22l-9 13l9 22",
  "M361 129l40 -3l14 20l33 3l9 23l30 12l-3 19l21 25",
  "M448 149l30 -6l20 14l26 1",
  "M457 172l-12 21l8 14l-7 22",
  "M381 221l-24 11l2 15l-15 12",
];
const CLOUD_BANKS = [
  { edge: "M-30 200C80 205 150 150 250 132S460 120 640 170", shade: 0.45 },
  { edge: "M-30 140C90 165 190 110 290 92S480 75 640 120", shade: 0.65 },
  { edge: "M-30 70C90 100 200 50 320 66S500 40 640 62", shade: 0.85 },
  { edge: "M-30 26C120 50 200 -5 340 14S520 0 640 8", shade: 1 },
];
const PINE_PADS: Point[] = [
  [60, 186],
  [122, 172],
  [168, 196],
  [100, 204],
  [202, 226],
  [46, 228],
  [150, 232],
];

function drawThundercloud(random: Random, edge: string, shade: number): Layer {
  const lobes = samplePath(edge, 15).map(({ x, y }) => {
    const radius = random(28, 40);
    return `A${radius} ${radius * 0.7} 0 0 0 ${x + random(-14, 14)} ${y + random(-8, 8)}`;
  });
  const outline = `M-60 -40V20${lobes.join("")}V-40Z`;
  const ink = mixInks(INK.violet, INK.night, shade);
  return [
    drawShape(outline, ink),
    drawClipped(outline, drawBlurred(7, drawLine(outline, 13, mixInks(ink, CLOUD_LIGHT, 0.5)))),
    drawShape(outline, "none", 0.9, mixInks(CLOUD_LIGHT, INK.violet, shade * 0.7)),
  ];
}

function drawWaveRow(random: Random, row: number): Layer {
  const y = HORIZON_Y + 6 + row * row * 2.2 + row * 5;
  const length = 26 + row * 17;
  const height = 2 + row * 3.2;
  const offset = random(-length, 0);
  const fill = createGradient([
    [0, mixInks(INK.blue, INK.violet, 0.3)],
    [0.55, INK.night],
  ]);
  return drawRepeated(Math.ceil(640 / length) + 1, (index) => {
    const crest = `M${-length} ${height}Q${-length * 0.3} ${height * 0.6} 0 ${-height}Q${length * 0.15} ${height * 0.4} ${length * 0.8} ${height}`;
    const x = offset + index * length + random(-6, 6);
    const light = mixInks(INK.moon, INK.blue, Math.min(Math.abs(x - 408) / 220, 0.85));
    return drawGroup(
      { x, y: y + random(-0.4, 0.4) * height, scaleY: random(0.6, 1.3), rotationDeg: random(-2, 5) },
      drawShape(`${crest}Q0 ${height * 5} ${-length} ${height}Z`, fill),
      drawStroke(crest, [0, 0.3, 1.2 + row * 0.5, 0.5, 0], light),
      drawRepeated(3, (line) =>
        drawStroke(
          `M${-length * 0.6} ${height * (1 + line * 0.3)}Q${-length * 0.2} ${height * (0.7 + line * 0.3)} -2 ${height * (line * 0.45 - 0.4)}`,
          [0, 0.3 + row * 0.1, 0],
          mixInks(light, INK.indigo, 0.4),
        ),
      ),
    );
  });
}

function drawPineHeadland(random: Random): Layer {
  const rock = "M-5 280l45 4l38 14l34 2l16 22l26 10l8 30l28 16l10 30H-5Z";
  const ink = mixInks(INK.night, INK.black, 0.5);
  return [
    drawStroke("M40 300C40 260 95 262 88 228S100 190 124 176", [20, 13, 9, 3], ink),
    [
      "M86 240Q130 250 150 234T204 230",
      "M90 212Q70 205 60 188",
      "M98 196Q140 212 170 198",
      "M78 254Q55 248 46 230",
    ].map((limb) => drawStroke(limb, [7, 4, 2], ink)),
    PINE_PADS.map(([x, y]) => drawPinePad(random, [x, y + 3], 56, ink, INK.green)),
    drawShape(
      rock,
      createGradient([
        [0, mixInks(INK.slate, INK.night, 0.4)],
        [0.7, ink],
      ]),
      1.2,
      INK.lavender,
    ),
    drawClipped(
      rock,
      drawRepeated(46, () =>
        drawStroke(
          `M${random(-10, 170)} ${random(280, 390)}l${random(8, 18)} 4l5 ${random(8, 20)}l8 6`,
          [0, random(1, 4), 0],
          ink,
        ),
      ),
    ),
    ["M80 299l31 2l16 22l26 10l8 30l28 16", "M60 312l30 12l10 30l22 14", "M20 320l24 20l4 34"].map((edge) =>
      drawStroke(edge, [0, 2.4, 0], INK.violet),
    ),
  ];
}

export const picture: Picture = {
  description: "松の立つ岬の向こう、紫の雷雲から暗い春の海へ、ひとすじの稲妻が枝分かれしながら落ちています。",
  draw: (random) => [
    drawBand(0, HORIZON_Y, [
      [0.4, INK.indigo],
      [0.75, INK.violet],
      [1, CLOUD_LIGHT],
    ]),
    drawShape(
      createEllipsePath(385, 215, 210, 130),
      createRadialGradient([
        [0, INK.pink, 0.6],
        [1, INK.pink, 0],
      ]),
    ),
    drawRepeated(130, () =>
      drawStroke(
        `M${random(-30, 600)} ${random(120, 210)}l26 80`,
        [0, 0.7, 0],
        mixInks(INK.violet, INK.indigo, 0.3),
      ),
    ),
    drawShape("M470 269l30 -12l22 3l34 -20l50 8v22Z", INK.indigo),
    CLOUD_BANKS.slice(0, 2).map(({ edge, shade }) => drawThundercloud(random, edge, shade)),
    drawBand(HORIZON_Y, 400, [
      [0, INK.indigo],
      [1, INK.night],
    ]),
    drawBlurred(8, drawLine(BOLT, 13, INK.moon)),
    BOLT_BRANCHES.map((branch) => drawStroke(branch, [3.4, 2, 0.3], INK.moon)),
    drawLine(BOLT, 7, INK.yellow),
    drawLine(BOLT, 4.4, INK.white),
    CLOUD_BANKS.slice(2).map(({ edge, shade }) => drawThundercloud(random, edge, shade)),
    drawRepeated(8, (row) => drawWaveRow(random, row)),
    drawShape(
      createEllipsePath(408, 274, 80, 14),
      createRadialGradient([
        [0, INK.white],
        [1, INK.moon, 0],
      ]),
    ),
    drawPineHeadland(random),
  ],
};
