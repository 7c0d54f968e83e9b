import {
  createBokashi,
  createGradient,
  drawBand,
  drawCircle,
  drawClipped,
  drawGroup,
  drawLine,
  drawRepeated,
  drawRipples,
  drawShape,
  drawStroke,
  INK,
  mixInks,
  type Layer,
  type Picture,
  type Random,
  type Transform,
} from "../toolkit";

const BRACT = "M-10 0C-30-20-32-56-14-80Q-4-92 2-104Q8-90 18-78C34-54 28-20 10 0Z";
const BRACT_LINE = mixInks(INK.green, INK.bark, 0.3);
const LIME = mixInks(INK.paleGreen, INK.yellow, 0.22);
const SNOW_SHADOW = mixInks(INK.paleBlue, INK.lavender, 0.55);

function drawBract(transform: Transform, baseColor: string, tipColor: string): Layer {
  return drawGroup(
    transform,
    drawShape(
      BRACT,
      createGradient([
        [0, tipColor],
        [0.45, mixInks(tipColor, INK.leaf, 0.3)],
        [1, baseColor],
      ]),
      0.9,
      BRACT_LINE,
    ),
    [-24, -16, -8, 0, 8, 16, 24].map((bulge) =>
      drawStroke(
        `M${bulge / 4} 0C${bulge * 1.1}-30 ${bulge * 1.2}-60 ${1 + bulge / 5}-92`,
        [0.9, 0.6, 0],
        BRACT_LINE,
      ),
    ),
    drawShape(
      "M18-78C34-54 28-20 10 0C22-26 22-54 2-104Q8-90 18-78Z",
      mixInks(tipColor, INK.moon, 0.55),
      0.5,
      BRACT_LINE,
    ),
  );
}

/** Draws a dome of flower heads, arranged by the golden angle. */
function drawInflorescence(random: Random): Layer {
  return drawGroup(
    { y: -68 },
    drawCircle(0, 0, 42, INK.green),
    drawRepeated(24, (order) => {
      const index = 23 - order;
      const radius = Math.sqrt(index) * 8.6;
      return drawGroup(
        {
          x: Math.cos(index * 2.4) * radius,
          y: Math.sin(index * 2.4) * radius * 0.9 - 4,
          scale: 1.1 - index * 0.012,
        },
        drawCircle(0, 1.5, 9.6, LIME, 0.6),
        drawCircle(0, 0, 7, mixInks(INK.ochre, INK.leaf, 0.5)),
        drawRepeated(11, (floret) =>
          drawGroup(
            {
              x: Math.cos(floret * 2.4) * Math.sqrt(floret) * 1.8,
              y: Math.sin(floret * 2.4) * Math.sqrt(floret) * 1.7,
              rotationDeg: random(0, 70),
            },
            drawShape("M0-3L1-1 3-1 1.4 .7 2 3 0 1.6-2 3-1.4 .7-3-1-1-1Z", floret % 3 ? INK.moon : INK.white),
          ),
        ),
      );
    }),
  );
}

function drawOpenShoot(random: Random, transform: Transform): Layer {
  return drawGroup(
    transform,
    [-98, 100, -66, 70, -36, 40, 2].map((rotationDeg) =>
      drawBract(
        {
          y: -30,
          rotationDeg: rotationDeg + random(-8, 8),
          scale: random(0.92, 1.2),
          isMirrored: rotationDeg < 0,
        },
        INK.pine,
        INK.leaf,
      ),
    ),
    [-82, 84, -50, 54, -17, 21].map((rotationDeg) =>
      drawBract(
        { y: -36, rotationDeg, scale: random(0.88, 1), isMirrored: rotationDeg < 0 },
        INK.green,
        LIME,
      ),
    ),
    drawInflorescence(random),
    [-128, 130].map((rotationDeg) =>
      drawBract(
        { y: -22, rotationDeg, scale: 0.85, scaleY: 0.85 },
        INK.brown,
        mixInks(INK.leaf, INK.crimson, 0.3),
      ),
    ),
    [-108, 110, -152, 158].map((rotationDeg) =>
      drawBract(
        {
          x: Math.sign(rotationDeg) * 6,
          y: -32,
          rotationDeg,
          scale: 0.9,
          scaleY: 1.5 - Math.abs(rotationDeg) / 170,
          isMirrored: rotationDeg < 0,
        },
        INK.leaf,
        LIME,
      ),
    ),
    [-58, 60].map((rotationDeg) =>
      drawBract(
        { x: -Math.sign(rotationDeg) * 4, y: -20, rotationDeg, scale: 0.58, isMirrored: rotationDeg < 0 },
        INK.leaf,
        mixInks(LIME, INK.moon, 0.4),
      ),
    ),
  );
}

function drawBud(transform: Transform): Layer {
  return drawGroup(
    transform,
    drawBract({ scale: 1.08 }, INK.leaf, LIME),
    [-1, 1].map((side) =>
      drawBract({ x: side * 20, rotationDeg: -side * 7, isMirrored: side < 0 }, INK.green, LIME),
    ),
    drawBract({ y: 6, scale: 0.9, scaleY: 0.9 }, INK.brown, LIME),
    [-1, 1].map((side) =>
      drawBract(
        { x: side * 12, y: 8, rotationDeg: side * 34, scale: 0.72, isMirrored: side < 0 },
        mixInks(INK.crimson, INK.bark, 0.5),
        mixInks(INK.leaf, INK.rose, 0.35),
      ),
    ),
  );
}

function drawThawedGround(random: Random, outline: string): Layer {
  const leaf = "M0 0Q4-8 9-6Q13-13 19-9Q25-14 30-8Q37-9 44 0Q37 9 30 8Q25 14 19 9Q13 13 9 6Q4 8 0 0Z";
  return [
    drawGroup(
      { y: -16 },
      drawShape(
        outline,
        createGradient([
          [0, INK.mist],
          [0.5, SNOW_SHADOW],
        ]),
      ),
    ),
    drawShape(outline, mixInks(INK.bark, INK.black, 0.4)),
    drawClipped(
      outline,
      drawRepeated(300, () =>
        drawGroup(
          {
            x: random(0, 600),
            y: random(210, 400),
            rotationDeg: random(-40, 40),
            scale: random(0.8, 1.3),
            scaleY: 0.75,
          },
          drawShape(leaf, mixInks(INK.bark, INK.rust, random(0.1, 0.9)), 0.6),
          drawLine("M-5 0H40M8 0l7-8M8 0l7 8M18 0l8-9M18 0l8 9M29 0l6-6M29 0l6 6", 0.5, INK.bark),
        ),
      ),
    ),
  ];
}

function drawBambooGrass(random: Random, x: number, y: number): Layer {
  return [
    drawStroke(`M620 ${y + 70}Q${x + 40} ${y - 6} ${x} ${y}`, [3, 1.6], INK.brown),
    [112, 146, 178, 212].map((angle) =>
      drawGroup(
        { x, y, rotationDeg: angle + random(-8, 8), scale: random(0.8, 1.05) },
        drawShape("M0 0C14-14 52-12 84 0C52 11 14 13 0 0Z", INK.sand, 0.7),
        drawShape("M2 0C14-10 48-8 72 0C48 7 14 9 2 0Z", createBokashi(INK.pine, INK.green, 0)),
        drawLine("M0 0H72M6-2Q30-7 60-1M6 2Q30 6 60 1", 0.4, INK.paleGreen),
      ),
    ),
  ];
}

export const picture: Picture = {
  description:
    "海を見下ろす雪の斜面で、蕗の薹が落ち葉の間から顔を出し、黄緑の苞を開いて小さな花をのぞかせています。",
  draw: (random) => [
    drawBand(0, 150, [
      [0, INK.peach],
      [0.3, INK.moon],
    ]),
    drawBand(48, 170, [
      [0, INK.indigo],
      [1, INK.blue],
    ]),
    drawRipples(random, { top: 52, bottom: 140, left: 250 }, 26, INK.paleBlue),
    drawShape(
      "M-10 14C90 6 190 40 290 70S500 112 610 150V410H-10Z",
      createGradient([
        [0, SNOW_SHADOW],
        [0.35, INK.white],
        [1, INK.white],
      ]),
      0.8,
      INK.slate,
    ),
    drawRepeated(14, () => {
      const x = random(10, 130);
      const y = 34 + x * 0.2 + random(0, 40);
      return [
        drawStroke(`M${x} ${y}q30 10 60 34`, [1.6, 0], SNOW_SHADOW),
        drawStroke(
          `M${x} ${y}q${random(-8, 8)}-40 ${random(-30, 40)} ${random(-80, -30)}`,
          [2.4, 1.8, 0],
          mixInks(INK.ochre, INK.brown, random()),
        ),
      ];
    }),
    ["M330 136q90 14 170 60", "M400 200q60 0 110 18", "M-10 170q50-10 100 6"].map((drift) =>
      drawStroke(drift, [0, 9, 0], mixInks(SNOW_SHADOW, INK.white, 0.5)),
    ),
    [drawBambooGrass(random, 590, 160), drawBambooGrass(random, 545, 92)],
    drawThawedGround(
      random,
      "M-10 268Q20 284 36 262T84 244 150 220 300 222 390 250Q410 274 436 262T490 266 548 270 610 296V420H-10Z",
    ),
    drawBud({ x: 492, y: 292, scale: 0.95, rotationDeg: 12 }),
    drawOpenShoot(random, { x: 236, y: 288, scale: 1.55, rotationDeg: -7 }),
    drawBud({ x: 412, y: 352, scale: 0.7, rotationDeg: -4 }),
    [
      "M-10 312C20 300 50 312 66 326S110 322 132 342 190 344 214 366 280 376 300 410H-10Z",
      "M610 330C580 322 560 340 540 342S500 346 484 364 430 372 410 410H610Z",
    ].map((drift) =>
      drawShape(
        drift,
        createGradient([
          [0.25, INK.white],
          [1, SNOW_SHADOW],
        ]),
        0.8,
        INK.slate,
      ),
    ),
  ],
};
