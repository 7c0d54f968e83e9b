import {
  createBokashi,
  createEllipsePath,
  createGradient,
  createStrokeOutline,
  drawBand,
  drawCircle,
  drawGroup,
  drawRepeated,
  drawRipples,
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

const HORIZON_Y = 88;
/** Terrace banks, from the lowest by the sea to the nearest. */
const BANKS = [
  "M-10 108C60 104 150 116 200 124S330 126 350 140S300 160 330 170L610 190",
  "M-10 122C70 120 130 134 190 142S280 146 290 160S380 176 450 180S570 190 610 206",
  "M-10 144C60 138 110 158 180 166S260 190 350 194S520 210 610 232",
  "M-10 176C70 166 120 196 200 206S330 222 420 232S560 254 610 270",
  "M-10 226C80 208 160 240 250 252S420 268 500 296S580 318 610 322",
];
const WATER_INKS = [INK.peach, INK.moon, INK.pink, INK.moon, INK.mist];

function drawSeedling(random: Random, x: number, y: number, height: number): Layer {
  return [
    drawStroke(
      `M${x} ${y + 1}q2 ${height * 0.2} -1 ${height * 0.45}`,
      [height / 14, 0],
      mixInks(INK.teal, INK.paleBlue, 0.5),
    ),
    drawStroke(
      `M${x - height * 0.25} ${y}q${height * 0.25} ${height * 0.1} ${height * 0.5} 0`,
      [0, 1.1, 0],
      INK.white,
    ),
    drawRepeated(5, (blade) => {
      const spread = (blade - 2 + random(-0.5, 0.5)) * height * 0.18;
      return drawStroke(
        `M${x} ${y}q${spread * 0.2} ${-height * 0.6} ${spread} ${-height * random(0.7, 1.1)}`,
        [height / 30, height / 18, 0],
        blade % 2 ? INK.leaf : INK.green,
      );
    }),
  ];
}

function drawTerrace(random: Random, bank: string, index: number): Layer {
  return [
    drawShape(
      `${bank}V400H-10Z`,
      createGradient([
        [0, WATER_INKS[index]],
        [0.35, INK.paleBlue],
        [1, INK.blue],
      ]),
    ),
    drawStroke(bank, [4 + index * 2, 3 + index * 2.6, 5 + index * 2.4], INK.brown),
    drawGroup(
      { y: -1 - index * 0.6 },
      drawStroke(bank, [3 + index * 1.4, 2 + index * 1.8, 4 + index * 1.6], INK.green),
    ),
    drawRepeated(2, (row) =>
      samplePath(bank, 56 - index * 9).map(({ x, y }) =>
        drawSeedling(
          random,
          x + row * 6,
          y + (9 + index * 6) * (1 + row * 0.7),
          4 + index * 3.4 + row * index,
        ),
      ),
    ),
  ];
}

function drawBundle(random: Random, transform: Transform): Layer {
  return drawGroup(
    transform,
    [40, 60, 84].map((radius) =>
      drawStroke(`M${-radius} 0a${radius} ${radius / 6} 0 1 0 ${radius * 2} 0`, [0, 2.2, 0], INK.white),
    ),
    drawShape("M-30 4Q-32 -14 -14 -20H14Q32 -14 30 4Q0 14 -30 4Z", INK.brown, 0.7),
    drawRepeated(70, (index) => {
      const spread = random(-1, 1);
      const height = random(150, 235) - index * 0.6 - Math.abs(spread) * 30;
      const blade = `M${spread * 24} -10Q${spread * 12} -40 ${spread * 15} -62C${spread * 24} -110 ${spread * 46} ${-height * 0.9} ${spread * random(55, 95)} ${-height}`;
      const ink = mixInks(INK.green, mixInks(INK.leaf, INK.yellow, 0.25), index / 90 + random(0, 0.22));
      return drawShape(
        createStrokeOutline(blade, [3, 3, 5.5, 5, 0]),
        createGradient([
          [0.45, ink],
          [0.8, INK.paleGreen],
          [1, INK.white],
        ]),
        0.45,
        INK.pine,
      );
    }),
    drawRepeated(44, () =>
      drawStroke(
        `M${random(-24, 24)} -12q${random(-8, 8)} 8 ${random(-10, 10)} ${random(12, 22)}`,
        [1.5, 0.3],
        INK.sand,
      ),
    ),
    drawRepeated(8, (index) =>
      drawGroup(
        { x: index * 6 - 21, y: random(-10, -3), rotationDeg: random(-60, 60) },
        drawShape(createEllipsePath(0, 0, 1.8, 3.6), INK.ochre, 0.4),
      ),
    ),
    [-58, -53, -48].map((y) => drawStroke(`M-18 ${y}q18 7 36 0`, [4, 5, 4], INK.ochre, 0.6)),
    ["M6 -50q18 -12 36 -8", "M6 -50q20 2 30 18", "M3 -56q6 5 1 14"].map((end) =>
      drawStroke(end, [5, 4, 2], INK.sand, 0.6),
    ),
  );
}

export const picture: Picture = {
  description: "朝日の海へ下る棚田に稲の苗がならび、手前には藁で束ねた青い苗が置かれています。",
  draw: (random) => [
    drawBand(0, HORIZON_Y, [
      [0, INK.paleBlue],
      [0.55, INK.moon],
      [1, INK.peach],
    ]),
    drawShape("M400 89Q450 62 490 70T610 50V89Z", createBokashi(INK.slate, INK.lavender)),
    drawCircle(176, HORIZON_Y - 6, 27, createBokashi(INK.vermilion, INK.orange)),
    drawBand(HORIZON_Y, 220, [
      [0, INK.blue],
      [0.3, INK.paleBlue],
      [0.8, INK.mist],
    ]),
    drawRepeated(9, (index) =>
      drawStroke(`M${random(146, 166)} ${91 + index * 3}h${random(30, 54)}`, [0, 1.8, 0], INK.peach),
    ),
    drawRipples(random, { top: 96, bottom: 180, left: 260 }, 20, INK.white),
    BANKS.map((bank, index) => drawTerrace(random, bank, index)),
    drawRepeated(2, (row) =>
      drawRepeated(6, (column) =>
        drawSeedling(random, 14 + column * (46 + row * 12), 326 + row * 54 + column * 5, 42 + row * 20),
      ),
    ),
    drawBundle(random, { x: 516, y: 338, scale: 0.8, rotationDeg: 7 }),
    drawBundle(random, { x: 392, y: 352, scale: 1.25, rotationDeg: -3 }),
  ],
};
