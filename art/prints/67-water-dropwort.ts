import {
  createEllipsePath,
  createGradient,
  createRadialGradient,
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
  type Point,
  type Random,
  type Transform,
} from "../toolkit";

const LEAF_LINE = mixInks(INK.pine, INK.black, 0.2);
const FRESH_GREEN = mixInks(INK.leaf, INK.yellow, 0.25);
const LEAFLET =
  "M0 0Q3-7 10-10L11-7.600L16-10L16.5-6.800L22-7.500L22-4.500L27-4L27-2L34 0L27 2L27 4L22 4.500L22 7.500L16.5 6.800L16 10L11 7.600L10 10Q3 7 0 0Z";
const BANK = "M-10 40C40 30 70 62 118 74S190 120 220 190S330 300 352 342S392 380 404 410H-10Z";
const CURRENT = "M40-30C130 50 230-10 280 80S300 200 390 240 480 330 500 440";

function drawLeaflet(transform: Transform, color: string): Layer {
  return drawGroup(
    transform,
    drawShape(
      LEAFLET,
      createGradient(
        [
          [0, mixInks(color, INK.moon, 0.4)],
          [0.8, color],
        ],
        0,
      ),
      0.8,
      LEAF_LINE,
    ),
    drawLine("M0 0H28M4 0l7-6M4 0l7 6M10 0l7-5M10 0l7 5M17 0l5-3M17 0l5 3", 0.5, INK.green),
  );
}

/** Draws a stalk that ends in a twice-pinnate leaf. */
function drawFrond(stalk: string, scale: number, color: string): Layer {
  const { x, y, angleDeg } = samplePath(stalk, 2)[1];
  const drawPinna = (offset: number, rotationDeg: number): Layer =>
    drawGroup(
      { x: offset, rotationDeg },
      drawStroke("M0 0H28", [2, 1.4], INK.paleGreen, 0.4),
      [-52, 52].map((angle) => drawLeaflet({ x: 17, rotationDeg: angle, scale: 0.68 }, color)),
      drawLeaflet({ x: 25, scale: 0.88 }, color),
    );
  return [
    drawStroke(stalk, [6.5 * scale, 4.4 * scale, 2.8 * scale], mixInks(INK.paleGreen, INK.moon, 0.3), 0.6),
    drawGroup(
      { x, y, rotationDeg: angleDeg, scale },
      drawStroke("M-2 0H50", [2.8, 2], INK.paleGreen, 0.4),
      [drawPinna(0, -62), drawPinna(0, 62), drawPinna(48, 0)],
      [-55, 55].map((angle) => drawLeaflet({ x: 37, rotationDeg: angle, scale: 0.8 }, color)),
    ),
  ];
}

function drawStream(random: Random): Layer {
  return [
    drawBand(0, 400, [
      [0, INK.night],
      [0.45, INK.indigo],
      [1, INK.blue],
    ]),
    drawRepeated(60, () =>
      drawGroup(
        {
          x: random(300, 600),
          y: 400 - random() ** 2 * 300,
          rotationDeg: random(0, 180),
          scale: random(0.5, 1.2),
          opacity: 0.22,
        },
        drawShape(
          "M-14 0C-12-10 8-11 14-3S4 10-4 9-15 5-14 0Z",
          mixInks(INK.blue, INK.aqua, random()),
          1,
          INK.night,
        ),
      ),
    ),
    drawRepeated(26, (index) =>
      drawGroup(
        {
          x: Math.floor(index / 5) * 62 + (index % 5) * 6 - 40,
          y: 20 - index * 5,
          opacity: random(0.3, 0.9),
        },
        drawStroke(
          CURRENT,
          Array.from({ length: 8 }, () => Math.max(0, random(-1, 2.4))),
          INK.paleBlue,
        ),
      ),
    ),
    drawGroup({ x: 5, y: 7 }, drawShape(BANK, INK.slate)),
    drawShape(
      BANK,
      createGradient(
        [
          [0.2, INK.white],
          [1, INK.paleBlue],
        ],
        50,
      ),
      1,
      INK.indigo,
    ),
    ["M-5 70q50-6 90 22", "M-5 104q30-4 52 10", "M95 84q50 6 76 32"].map((drift) =>
      drawStroke(drift, [0, 5, 0], INK.mist),
    ),
    drawRepeated(12, () =>
      drawStroke(
        `M${random(-30, -8)} ${random(100, 150)}q${random(20, 40)}-60 ${random(70, 150)} ${random(-110, -50)}`,
        [2, 4, 0],
        mixInks(INK.sand, INK.rust, random()),
        0.3,
      ),
    ),
  ];
}

function drawBasket(): Layer {
  const bowl = createEllipsePath(0, 0, 150);
  return drawGroup(
    { x: 152, y: 272, rotationDeg: 14, scale: 1.08, scaleY: 0.9 },
    drawGroup({ x: 10, y: 12, opacity: 0.35 }, drawCircle(0, 0, 155, INK.indigo)),
    drawShape(bowl, INK.brown),
    drawClipped(
      bowl,
      drawRepeated(34, (row) =>
        drawRepeated(11, (column) => {
          const strip = `M${column * 32 - 176 + (row % 2) * 16} ${row * 9 - 150}q15-2 30 0`;
          return drawStroke(strip, [5, 8.2, 8.2, 5], mixInks(INK.ochre, INK.rust, ((row * 7) % 5) / 9));
        }),
      ),
      drawShape(
        bowl,
        createRadialGradient([
          [0, INK.bark, 0.55],
          [0.7, INK.bark, 0.25],
          [1, INK.bark, 0.5],
        ]),
      ),
    ),
    [drawLine(bowl, 15, INK.bark), drawLine(bowl, 13, INK.sand), drawLine(bowl, 0.8, INK.rust)],
    samplePath(bowl, 31).map(({ x, y, angleDeg }) =>
      drawGroup({ x, y, rotationDeg: angleDeg }, drawLine("M-3-7l3 14M1-7l3 14", 1.6, INK.brown)),
    ),
  );
}

function drawRoots(random: Random): Layer {
  return drawRepeated(54, () => {
    const root = `M0 ${random(-12, 12)}c-20 ${random(-12, 12)} -40 ${random(-22, 22)} ${random(-98, -55)} ${random(-14, 14)}`;
    return drawGroup(
      { x: 150, y: 302, rotationDeg: random(-62, 5) },
      drawStroke(root, [3.6, 2.8, 1.2], INK.bark),
      drawStroke(root, [2.7, 1.9, 0.6], INK.white),
    );
  });
}

function drawBundle(random: Random): Layer {
  const tips: Point[] = [
    [232, 140],
    [385, 238],
    [290, 112],
    [410, 178],
    [365, 122],
    [340, 165],
    [258, 168],
    [325, 232],
    [300, 180],
    [282, 205],
  ];
  return [
    drawRoots(random),
    tips.map(([x, y], index) => {
      const offset = (y + x * 0.75 - 410) / 9;
      const stalk = `M${148 + offset * 0.7} ${303 + offset}C200 ${266 + offset} 240 ${226 + offset} ${x} ${y}`;
      const color = index < 5 ? mixInks(INK.leaf, INK.green, 0.4) : FRESH_GREEN;
      return [
        drawFrond(stalk, index < 5 ? 1.3 : 1.15, color),
        drawStroke(
          `M${144 + offset * 0.7 - (index % 3) * 3} ${306 + offset + (index % 3) * 2}l42-31`,
          [3, 9, 6, 0],
          createGradient(
            [
              [0, INK.rust],
              [0.35, INK.rose],
              [1, INK.moon],
            ],
            0,
          ),
          0.4,
        ),
      ];
    }),
    drawRepeated(4, (index) =>
      drawStroke(`M${187 + index * 4} ${248 - index * 3}q18 10 22 33`, [3, 4.5, 3], INK.sand, 0.7),
    ),
    ["M202 258q-20-12-26-36", "M202 258q-4-20 6-40"].map((end) => drawStroke(end, [4, 3, 1], INK.sand, 0.7)),
  ];
}

export const picture: Picture = {
  description: "雪の残る小川の岸で、白い根のついた摘みたての芹が、竹ざるから青々とあふれています。",
  draw: (random) => [
    drawStream(random),
    [
      "M570 420Q560 380 505 352",
      "M580 420Q596 370 575 318",
      "M560 425Q520 400 468 392",
      "M590 430Q570 400 552 380",
      "M470 440Q470 400 448 372",
    ].map((stalk) => drawFrond(stalk, 0.8, INK.leaf)),
    drawBasket(),
    drawBundle(random),
  ],
};
