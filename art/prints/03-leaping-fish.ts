import {
  createBokashi,
  createEllipsePath,
  createGradient,
  createStrokeOutline,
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
  type Random,
  type Transform,
} from "../toolkit";

const BODY =
  "M-150 2C-140-14-112-30-70-37C-20-46 50-34 96-14C108-9 118-8 128-9L128 12C116 10 106 12 94 16C50 34-10 44-66 36C-104 30-136 18-148 8L-126 6Z";
const FINS = [
  "M-16-38L6-66Q26-58 36-42L38-30Z",
  "M80-20Q90-32 100-22L98-12Z",
  "M48 26L70 50Q82 40 86 30L82 18Z",
  "M-4 36L20 58Q30 48 26 36Z",
  "M122-8Q146-26 176-36Q168-12 158 0Q170 16 178 38Q146 30 122 11Z",
];
const ICE_EDGE = createGradient([
  [0, INK.paleBlue],
  [1, INK.aqua, 0.75],
]);

function drawFin(outline: string): Layer {
  const { x, y } = samplePath(outline, 2)[0];
  return [
    drawShape(outline, mixInks(INK.sand, INK.rust, 0.35), 0.9),
    drawClipped(
      outline,
      samplePath(outline, 26).map((tip) =>
        drawLine(`M${x - 14} ${y * 0.7}L${tip.x} ${tip.y}`, 0.5, INK.brown),
      ),
    ),
  ];
}

/** Draws a masu trout that faces left, with its parr marks. */
function drawTrout(random: Random, transform: Transform): Layer {
  return drawGroup(
    transform,
    FINS.map(drawFin),
    drawShape(
      BODY,
      createGradient([
        [0, INK.pine],
        [0.25, mixInks(INK.leaf, INK.ochre, 0.5)],
        [0.45, INK.sand],
        [0.56, INK.peach],
        [0.72, INK.white],
        [1, INK.mist],
      ]),
    ),
    drawClipped(
      BODY,
      drawRepeated(9, (index) =>
        drawShape(
          createEllipsePath(-68 + index * 22, -2 + random(-2, 2), 6.4 - index * 0.25, 16 - index * 1.2),
          createGradient([
            [0, INK.indigo, 0.85],
            [1, INK.violet, 0.55],
          ]),
        ),
      ),
      drawRepeated(11, (row) =>
        drawRepeated(36, (column) =>
          drawLine(`M${-86 + column * 6 + (row % 2) * 3} ${row * 6 - 40}q4 3 0 6`, 0.22, INK.slate),
        ),
      ),
      drawSpecks(random, { top: -42, bottom: -17, left: -100, right: 100 }, 80, 2, INK.black),
      drawSpecks(random, { top: 19, bottom: 27, left: -60, right: 40 }, 12, 3, INK.gray),
      drawStroke("M-88-6Q20-4 126 1", [0.9, 0.5], INK.rust),
    ),
    drawLine(BODY, 1.2),
    ["M-98-24C-82-10-82 14-100 29", "M-108-12Q-100 8-114 22", "M-146 2Q-130 9-116 8"].map((line) =>
      drawStroke(line, [0, 1.6, 0.4]),
    ),
    drawFin("M-86 20Q-70 46-50 48Q-46 32-58 24Z"),
    [drawCircle(-124, -6, 5.6, INK.sand, 0.8), drawCircle(-124.4, -6, 3.6, INK.black)],
  );
}

function drawWinterShore(random: Random): Layer {
  return [
    drawBand(0, 250, [
      [0, INK.blue],
      [0.35, INK.paleBlue],
      [0.75, INK.moon],
    ]),
    drawShape(
      "M-10 150Q40 120 80 140T170 150 270 180 400 186 500 160 610 170V210H-10Z",
      createBokashi(INK.white, mixInks(INK.lavender, INK.paleBlue, 0.5)),
    ),
    drawRepeated(90, () =>
      drawStroke(
        `M${random() < 0.6 ? random(0, 170) : random(480, 600)} 208v${-random(8, 26)}`,
        [8, 0],
        mixInks(INK.slate, INK.paleBlue, random(0.1, 0.6)),
      ),
    ),
    drawBand(206, 270, [
      [0, INK.mist],
      [0.4, INK.white],
    ]),
  ];
}

function drawUnderwater(random: Random): Layer {
  return [
    drawBand(262, 400, [
      [0, INK.teal],
      [1, INK.night],
    ]),
    drawRepeated(6, (index) =>
      drawShape(
        `M${150 + index * 34} 262h18l${index * 22 - 30} 140h-34Z`,
        createGradient([
          [0, INK.aqua, 0.5],
          [1, INK.aqua, 0],
        ]),
      ),
    ),
    drawRepeated(16, () =>
      drawStroke(
        `M${random(0, 70)} 405c-16-30 20-40 ${random(-6, 24)} ${-random(50, 100)}`,
        [3, 5, 0],
        mixInks(INK.pine, INK.leaf, random(0, 0.5)),
      ),
    ),
    drawTrout(random, { x: 440, y: 340, scale: 0.52, rotationDeg: 16, opacity: 0.85 }),
    drawTrout(random, { x: 170, y: 352, scale: 0.38, rotationDeg: -22, isMirrored: true, opacity: 0.65 }),
    drawRepeated(22, () =>
      drawShape(
        createEllipsePath(random(220, 340), random(275, 350), random(1, 3.4)),
        "none",
        0.7,
        INK.paleBlue,
      ),
    ),
  ];
}

function drawIceHole(): Layer {
  return [
    drawShape(
      "M128 264L104 250 140 240 150 226 214 224 240 216 310 226 350 224 366 240 404 248 380 264Z",
      createBokashi(INK.indigo, INK.teal),
      0.8,
      INK.indigo,
    ),
    [
      "M104 250l-40-8-30 6-40-8",
      "M404 248l50-10 30 6 70-14",
      "M350 224l40-8 30 2",
      "M150 226l-30-10-40 2",
    ].map((crack) => drawStroke(crack, [2.6, 0], INK.blue)),
    [
      "M-10 262H128L134 274 116 290 80 284 50 294 20 286-10 292Z",
      "M610 262H380L372 276 396 290 440 284 490 294 540 284 610 292Z",
    ].map((edge) => drawShape(edge, ICE_EDGE, 0.9, INK.indigo)),
    drawLine(
      "M30 264l6 18M72 264l-5 16M106 264l4 18M410 264l6 18M470 264l-6 20M530 264l5 14M574 264l-4 18",
      0.8,
      INK.white,
    ),
    [
      [416, 224, 4],
      [156, 250, 4],
    ].map(([x, y, rotationDeg]) =>
      drawGroup(
        { x, y, rotationDeg },
        drawShape("M-18 0v5l20 6 16-8v-5Z", INK.aqua, 0.7, INK.indigo),
        drawShape("M-18 0L-4-9 18-2 2 6Z", INK.white, 0.7, INK.indigo),
      ),
    ),
  ];
}

function drawSplash(random: Random): Layer {
  return [
    drawRepeated(20, (index) => {
      const side = index % 2 ? 1 : -1;
      const extent = side * random(24, 116);
      const jet = `M${240 + extent * 0.3} 258q${extent * 0.2} ${-random(40, 90)} ${extent} ${-random(14, 84)}`;
      const tip = samplePath(jet, 2)[1];
      return [
        drawShape(
          createStrokeOutline(jet, [16, 8, 1]),
          createGradient([
            [0.4, INK.white],
            [1, INK.aqua],
          ]),
          0.5,
          INK.blue,
        ),
        drawShape(createEllipsePath(tip.x + side * 5, tip.y - 3, 2.4), INK.white, 0.5, INK.blue),
      ];
    }),
    drawStroke("M176 256Q240 270 310 255", [0, 7, 0], INK.white),
  ];
}

export const picture: Picture = {
  description: "割れた氷の間から山女魚がしぶきを上げて跳ね、氷の下でも二匹の魚が光のほうへ泳いでいます。",
  draw: (random) => [
    drawWinterShore(random),
    drawUnderwater(random),
    drawIceHole(),
    drawSplash(random),
    drawTrout(random, { x: 350, y: 142, scale: 1.02, rotationDeg: -29, isMirrored: true }),
  ],
};
