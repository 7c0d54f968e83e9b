import {
  createContour,
  createCurve,
  createEllipsePath,
  createGradient,
  drawBand,
  drawCircle,
  drawClipped,
  drawEye,
  drawGroup,
  drawHatching,
  drawLine,
  drawRepeated,
  drawShape,
  drawSmallFish,
  drawSpecks,
  drawStreaks,
  drawStroke,
  INK,
  mixInks,
  samplePath,
  type Layer,
  type Picture,
  type Random,
  type Transform,
} from "../toolkit";

/** A humpback in side view, facing right. */
const BODY = createContour(
  "232 -6; 205 -22, 150 -38, 118 -47, 70 -54, 0 -56, -56 -48; -78 -56, -92 -57; -92 -42; -140 -22, -190 6, -222 22; -222 36; -170 32, -110 42, -40 62, 40 76, 120 66, 190 38, 226 12, 232 -6",
);
const THROAT = createContour("234 0; 190 2, 140 10, 104 28, 50 36, -10 46, -70 56; 0 100; 240 80");
const FLIPPER = createCurve("72 26, 66 70, 40 120, 2 166, -30 190");
const FLUKES = createContour(
  "-212 18; -236 -2, -262 -28, -296 -42; -284 -14, -270 12, -256 32; -266 54, -268 84, -262 112; -238 84, -222 54, -208 36",
);
const BACK_COLOR = mixInks(INK.night, INK.slate, 0.25);

function drawFlipper(random: Random, transform: Transform, tipColor: string): Layer {
  const outline = createContour("84 20; 82 66, 56 118, 14 166, -30 192; -14 160, 16 116, 36 72, 46 24");
  return drawGroup(
    transform,
    samplePath(createCurve("81 62, 55 116, 13 164, -22 186"), 10).map(({ x, y, progress }) =>
      drawCircle(x, y, 5 - progress * 2, tipColor, 0.8),
    ),
    drawShape(
      outline,
      createGradient([
        [0.03, BACK_COLOR],
        [0.22, INK.slate],
        [0.5, tipColor],
      ]),
    ),
    drawClipped(
      outline,
      drawSpecks(random, { left: 0, right: 84, top: 40, bottom: 140 }, 60, 2.2, INK.slate),
    ),
    drawStroke(createCurve("46 30, 36 72, 16 116, -14 160, -30 192"), [0, 1.6, 1]),
    drawGroup({ x: -6 }, drawStroke(FLIPPER, [0, 1, 0], INK.gray)),
  );
}

function drawWhale(random: Random, transform: Transform): Layer {
  return drawGroup(
    transform,
    drawFlipper(random, { x: 30, y: 4, rotationDeg: -22, scale: 0.8 }, INK.paleBlue),
    [BODY, FLUKES].map((outline) => drawLine(outline, 2.4, INK.night)),
    drawShape(FLUKES, BACK_COLOR),
    drawHatching("M-226 20Q-256 0 -286 -34", "M-226 36Q-250 60 -260 100", 9, [0, 0.9, 0], INK.slate),
    drawShape(
      BODY,
      createGradient([
        [0, mixInks(INK.slate, INK.blue, 0.5)],
        [0.4, BACK_COLOR],
      ]),
    ),
    drawClipped(
      BODY,
      drawSpecks(
        random,
        { left: -200, right: 130, top: -10, bottom: 50 },
        170,
        1.5,
        mixInks(INK.slate, INK.paleBlue, 0.3),
      ),
      drawShape(
        THROAT,
        createGradient(
          [
            [0, INK.paleBlue],
            [0.5, INK.white],
          ],
          0,
        ),
      ),
      drawHatching(
        createCurve("230 2, 180 9, 110 32, 40 41, -50 54"),
        createCurve("226 12, 188 40, 120 66, 40 76, -30 66"),
        9,
        [0.4, 1.8, 1.6, 0],
        INK.slate,
      ),
      drawHatching(
        createCurve("100 -44, 0 -50, -80 -36, -190 12"),
        createCurve("80 -30, 0 -36, -80 -22, -170 14"),
        3,
        [0, 1, 0, 0.8, 0],
        INK.blue,
      ),
    ),
    drawStroke(createCurve("231 -6, 190 -13, 146 -12, 120 -2, 104 14, 94 14"), [1, 2, 1.6, 0], INK.paleBlue),
    samplePath(createCurve("214 -16, 180 -25, 132 -35"), 7).map(({ x, y, index }) =>
      drawCircle(x, y + (index % 2) * 5, 2.3, INK.gray, 0.6),
    ),
    drawEye(94, 3, 3.6, INK.gray),
    drawStroke("M85 0Q94 -8 103 -1", [0, 1.2, 0], INK.gray),
    drawFlipper(random, { x: -8 }, INK.white),
  );
}

function drawSunlitWater(random: Random): Layer {
  const rays = drawRepeated(9, (index) => {
    const x = -260 + index * 85 + random(-20, 20);
    return drawShape(
      `M310 -120L${x} 560h${random(20, 55)}Z`,
      createGradient([
        [0.1, INK.white, 0.38],
        [0.95, INK.aqua, 0],
      ]),
    );
  });
  return [
    drawBand(0, 600, [
      [0, mixInks(INK.aqua, INK.white, 0.4)],
      [0.25, mixInks(INK.aqua, INK.blue, 0.4)],
      [0.65, INK.blue],
      [1, INK.indigo],
    ]),
    rays,
    drawStreaks(random, { top: 0, bottom: 70 }, 34, 110, mixInks(INK.aqua, INK.teal, 0.4)),
    drawStreaks(random, { top: 0, bottom: 54, left: 160 }, 34, 90, INK.white),
    drawRepeated(46, () => {
      const progress = random();
      return drawSmallFish(
        {
          x: 170 + progress * 230,
          y: 570 - progress ** 2 * 130 + random(-28, 28),
          scale: random(0.35, 0.6),
          rotationDeg: -progress * 45,
        },
        mixInks(INK.blue, INK.paleBlue, random(0.1, 0.7)),
      );
    }),
    drawRepeated(26, () =>
      drawLine(createEllipsePath(random(240, 272), random(50, 150), random(1, 4)), 0.8, INK.white),
    ),
  ];
}

export const picture: Picture = {
  description: "光の差しこむ青い海の中を、ザトウクジラの親子が水面へ向かって泳いでいます。",
  draw: (random) => [
    drawSunlitWater(random),
    drawWhale(random, { x: 122, y: 186, scale: 0.38, rotationDeg: -30 }),
    drawWhale(random, { x: 222, y: 290, scale: 0.97, rotationDeg: -48 }),
  ],
};
