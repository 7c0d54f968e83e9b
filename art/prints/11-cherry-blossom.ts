import {
  createBokashi,
  createGradient,
  createRadialGradient,
  createRectanglePath,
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
  samplePath,
  type Layer,
  type Picture,
  type Random,
} from "../toolkit";

const PETAL = "M0 0C-12-7-17-22-6-31L0-26 6-31C17-22 12-7 0 0Z";
const BARK = mixInks(INK.bark, INK.black, 0.45);
const TRUNK = "M590 420C560 320 590 220 556 130S540 30 560-20";
const LIMBS: [path: string, widths: number[]][] = [
  ["M560 150C500 110 450 84 380 90S270 70 200 84 110 70 50 84", [44, 22, 14, 9, 6, 2]],
  ["M440 92C420 140 370 160 340 200S280 240 250 262", [13, 8, 5, 2.5]],
  ["M330 86C300 50 260 40 220 14", [8, 3]],
  ["M566 290Q510 280 468 244", [12, 4]],
];
/** Position, direction and scale of each umbel, with its number of open flowers. */
const UMBELS = [
  [226, 18, 150, 0.7, 1],
  [286, 48, -30, 0.7, 0],
  [56, 83, 130, 0.8, 0],
  [470, 96, -100, 0.8, 2],
  [230, 80, 100, 0.9, 1],
  [402, 140, 40, 1, 2],
  [470, 246, 150, 0.95, 1],
  [252, 260, 120, 1, 0],
  [350, 90, 130, 1.15, 2],
  [340, 198, 100, 1.35, 3],
];

function drawNightHarbor(random: Random): Layer {
  return [
    drawBand(0, 300, [
      [0, INK.night],
      [0.55, mixInks(INK.indigo, INK.violet, 0.5)],
      [1, mixInks(INK.violet, INK.rose, 0.5)],
    ]),
    drawBand(298, 400, [
      [0, mixInks(INK.violet, INK.blue, 0.5)],
      [1, INK.night],
    ]),
    drawShape("M-10 250Q40 240 84 266T200 290 300 304L-10 318Z", mixInks(INK.night, INK.indigo, 0.5)),
    drawRipples(random, { top: 306, bottom: 400 }, 30, mixInks(INK.lavender, INK.indigo, 0.5)),
    drawRepeated(16, (index) => {
      const x = index * 14 + random(0, 9);
      const y = 310 - index * 0.6;
      return [
        drawShape(`M${x - 9} ${y - 5}l4-6h11l4 6Z`, INK.slate),
        drawShape(createRectanglePath(x - 2, y - 4, 4.5, 3.4), INK.yellow),
        index % 2
          ? drawRepeated(8, (row) =>
              drawStroke(
                `M${x - 5 + random(-2, 2)} ${y + 11 + row * 5}h${random(6, 13)}`,
                [0, 1.8 - row * 0.15, 0],
                INK.ochre,
              ),
            )
          : "",
      ];
    }),
  ];
}

function drawLantern(): Layer {
  const paper = "M-15-38C-36-30-36 30-15 38H15C36 30 36-30 15-38Z";
  return drawGroup(
    { x: 136, y: 172 },
    drawCircle(
      0,
      0,
      120,
      createRadialGradient([
        [0.1, INK.orange, 0.55],
        [1, INK.rose, 0],
      ]),
    ),
    drawLine("M0-94V-54M-13-42Q0-66 13-42", 1.2, INK.black),
    drawShape(
      paper,
      createRadialGradient([
        [0, INK.white],
        [0.6, INK.moon],
        [1, INK.ochre],
      ]),
    ),
    drawClipped(
      paper,
      drawShape("M-40 16Q0 26 40 16V44H-40ZM-40-26Q0-20 40-26V-44H-40Z", INK.vermilion),
      drawRepeated(15, (index) => drawLine(`M-34 ${index * 5.2 - 40}q34 7 68 0`, 0.4, INK.brown)),
    ),
    [-44, 37].map((y) => drawShape(createRectanglePath(-16, y, 32, 7), INK.black)),
  );
}

function drawTree(random: Random): Layer {
  return [
    LIMBS.map(([path, widths]) => [
      drawGroup({ y: 1.6 }, drawStroke(path, widths, INK.rust)),
      drawStroke(path, widths, BARK),
    ]),
    drawStroke(
      TRUNK,
      [110, 84, 80, 64],
      createGradient(
        [
          [0, INK.brown],
          [0.45, BARK],
        ],
        0,
      ),
      1,
    ),
    samplePath(TRUNK, 70).map(({ x, y }) =>
      drawStroke(
        `M${x + random(-34, 14)} ${y}q10 3 ${random(14, 28)} 0`,
        [0, 2, 0],
        mixInks(INK.brown, INK.gray, random(0, 0.6)),
      ),
    ),
  ];
}

function drawFlower(random: Random): Layer {
  const petalFill = createGradient([
    [0, mixInks(INK.pink, INK.white, 0.55)],
    [0.5, INK.white],
    [0.8, INK.pink],
    [1, INK.rose],
  ]);
  return drawGroup(
    { rotationDeg: random(0, 180), scaleY: random(0.78, 1) },
    drawRepeated(5, (index) =>
      drawGroup(
        { rotationDeg: index * 72 + random(-4, 4) },
        drawShape(PETAL, petalFill, 0.55, mixInks(INK.rose, INK.brown, 0.4)),
        drawLine("M0-12V-22M-3-12l-3-9M3-12l3-9", 0.4, INK.pink),
      ),
    ),
    drawShape("M0-5L1.6-2 5-1.5 2.4 1 3 4.5 0 2.6-3 4.5-2.4 1-5-1.5-1.6-2Z", INK.crimson),
    drawRepeated(16, (index) => {
      const length = random(7, 12);
      return drawGroup(
        { rotationDeg: index * 22.5 },
        drawLine(`M0-3V${-length}`, 0.4, INK.rose),
        drawCircle(0, -length, 0.95, INK.ochre),
      );
    }),
    drawCircle(0, 0, 1.4, INK.paleGreen),
  );
}

function drawBud(): Layer {
  return [
    drawShape("M0 0C2-9 15-8 20 0C15 8 2 9 0 0Z", createBokashi(INK.pink, INK.rose, 0), 0.5, INK.crimson),
    drawLine("M5 4Q12 2 17-3", 0.4, INK.crimson),
    drawShape("M-9-1.500L-1-3 6-6 3-1.5 8 0 3 1.5 6 6-1 3-9 1.500Z", mixInks(INK.crimson, INK.rust, 0.6)),
  ];
}

function drawUmbel(random: Random, [x, y, rotationDeg, scale, flowerCount]: number[]): Layer {
  const pedicelAngles = [0, -66, 62, -112, 26].map((angle, index) => ({
    angle,
    isOpen: index < flowerCount,
  }));
  return drawGroup(
    { x, y, rotationDeg, scale },
    pedicelAngles.reverse().map(({ angle, isOpen }) => {
      const length = isOpen ? random(34, 42) : random(26, 46);
      return drawGroup(
        { rotationDeg: angle + random(-6, 6) },
        drawStroke(`M0 0Q${length / 2}-5 ${length} 0`, [1.8, 1.3], INK.paleGreen),
        drawGroup({ x: length }, isOpen ? drawFlower(random) : drawBud()),
      );
    }),
    drawShape("M-4-3L8-7 5-2 11 0 5 2 8 7-4 3Z", INK.rust, 0.4),
  );
}

export const picture: Picture = {
  description: "港の灯を見下ろす宵の丘で、提灯に照らされた桜が、たくさんのつぼみの中から咲きはじめています。",
  draw: (random) => [
    drawNightHarbor(random),
    drawLantern(),
    drawTree(random),
    UMBELS.map((umbel) => drawUmbel(random, umbel)),
  ],
};
