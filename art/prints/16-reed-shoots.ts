import {
  createBokashi,
  createEllipsePath,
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
  samplePath,
  type Layer,
  type Picture,
  type Random,
} from "../toolkit";

const SHORE_Y = 96;
const SHEATH_INK = mixInks(INK.crimson, INK.rust, 0.6);
const SHOOTS = [
  { x: 470, y: 280, height: 110, leanDeg: 5 },
  { x: 112, y: 276, height: 76, leanDeg: -7 },
  { x: 384, y: 296, height: 150, leanDeg: 6 },
  { x: 336, y: 316, height: 120, leanDeg: -2 },
  { x: 166, y: 322, height: 180, leanDeg: -8 },
  { x: 520, y: 330, height: 72, leanDeg: 9 },
  { x: 292, y: 338, height: 285, leanDeg: 5 },
  { x: 218, y: 352, height: 240, leanDeg: -4 },
  { x: 436, y: 354, height: 130, leanDeg: 8 },
  { x: 368, y: 362, height: 62, leanDeg: 3 },
];

function drawBlade(y: number, length: number, side: number): Layer {
  const midrib = `M0 ${y}Q${side * length * 0.12} ${y - length * 0.55} ${side * length * 0.58} ${y - length * 0.85}`;
  return [
    drawStroke(midrib, [3, 8, 7.5, 4, 0], createBokashi(INK.green, INK.leaf), 0.6),
    drawStroke(midrib, [1.2, 0.8, 0], INK.paleGreen),
  ];
}

function drawShoot(random: Random, height: number): Layer {
  const width = 3.6 + height / 100;
  const nodeCount = Math.round(height / 38);
  const spear = `M${-width} 0C${-width} ${-height * 0.5} ${-width * 0.7} ${-height * 0.8} 0 ${-height}C${width * 0.7} ${-height * 0.8} ${width} ${-height * 0.5} ${width} 0Z`;
  return [
    drawRepeated(Math.max(nodeCount - 2, 0), (node) =>
      drawBlade(-height * 0.32 - node * 27, 66 + height * 0.14, (node % 2 ? 1 : -1) * random(0.5, 1.3)),
    ),
    drawShape(
      spear,
      createGradient([
        [0, INK.green],
        [0.4, INK.leaf],
        [0.75, INK.paleGreen],
        [1, SHEATH_INK],
      ]),
      0.8,
    ),
    drawClipped(
      spear,
      drawLine(`M${width} 0V${-height}`, width * 0.8, mixInks(INK.green, INK.leaf, 0.4)),
      drawRepeated(nodeCount, (node) =>
        drawGroup(
          { y: -node * 30, isMirrored: node % 2 === 1 },
          drawShape(
            "M-9 0V-10Q0 -14 9 -32V0Z",
            createGradient([
              [0, SHEATH_INK, 0.9 - node * 0.15],
              [0.8, INK.paleGreen, 0],
            ]),
          ),
          drawLine("M-9 -10Q0 -14 9 -32", 0.6),
        ),
      ),
    ),
  ];
}

function drawDryReed(random: Random, stem: string): Layer {
  const samples = samplePath(stem, 40);
  return [
    drawStroke(stem, [3.6, 2.4, 0.8], INK.sand, 0.5),
    [12, 19, 26].map((index) =>
      drawStroke(
        `M${samples[index].x} ${samples[index].y}q22 -16 ${random(34, 54)} ${random(0, 30)}`,
        [1, 5, 0],
        INK.ochre,
        0.4,
      ),
    ),
    samples
      .slice(33)
      .map(({ x, y }) =>
        drawRepeated(7, () =>
          drawStroke(
            `M${x} ${y}q12 -10 ${random(16, 34)} ${random(-6, 18)}`,
            [0.3, 2.2, 0],
            mixInks(INK.sand, INK.brown, random(0, 0.7)),
          ),
        ),
      ),
  ];
}

function drawBoat(): Layer {
  return drawGroup(
    { x: 492, y: 144 },
    drawRepeated(6, (index) =>
      drawStroke(`M${-48 + index * 4} ${10 + index * 3.4}h${110 - index * 12}`, [0, 2.4, 0], INK.slate),
    ),
    drawShape("M-74 -16Q-10 -8 62 -13L66 -5L-30 2Z", INK.sand, 0.7),
    drawLine("M-24 -11l8 10M12 -11l8 10M42 -12l6 9", 2, INK.brown),
    drawShape("M-74 -16Q-30 2 66 -5L62 8H-40Q-60 2 -74 -16Z", INK.brown, 0.7),
    drawLine(createEllipsePath(-80, 10, 9, 2), 0.7, INK.slate),
    drawLine("M-84 -40L-80 10M-82 -18q4 8 10 3", 1.4, INK.bark),
  );
}

function drawEgret(): Layer {
  return drawGroup(
    { x: 510, y: 110, scale: 0.8 },
    drawLine("M2 10l2 12l-2 14M7 10l4 11l-1 15", 1.3),
    drawShape(
      "M-14 -40Q-6 -46 -2 -38C0 -30 -10 -26 -6 -19C10 -20 22 0 30 16C14 14 -8 14 -12 -8C-18 -22 -8 -30 -8 -35L-15 -36Z",
      INK.white,
      0.8,
    ),
    drawStroke("M-13 -38L-30 -35", [3.4, 0]),
    drawStroke("M-4 -41q10 -1 16 7", [1, 0]),
    drawStroke("M-4 -10Q0 6 24 12", [0, 1, 0]),
    drawCircle(-9, -39.5, 0.9, INK.black),
  );
}

export const picture: Picture = {
  description: "白鷺が小舟に休む朝焼けの河口で、水面から葦の若芽が角のようにつぎつぎと伸びています。",
  draw: (random) => [
    drawBand(0, SHORE_Y, [
      [0, mixInks(INK.rose, INK.lavender, 0.5)],
      [0.6, INK.peach],
      [1, INK.moon],
    ]),
    drawShape(
      "M180 97Q260 66 330 76T470 52T620 62V97Z",
      createBokashi(mixInks(INK.lavender, INK.slate, 0.4), INK.peach),
    ),
    drawBand(SHORE_Y, 400, [
      [0, INK.moon],
      [0.25, mixInks(INK.peach, INK.white, 0.45)],
      [0.6, INK.paleBlue],
      [0.85, INK.blue],
      [1, INK.indigo],
    ]),
    drawStroke("M-40 108Q120 100 300 108", [12, 8, 0], mixInks(INK.paleGreen, INK.gray, 0.4)),
    drawRepeated(150, () =>
      drawStroke(
        `M${random(0, 250)} ${random(102, 110)}l${random(-2, 3)} ${-random(5, 16)}`,
        [1.4, 0],
        mixInks(INK.leaf, INK.sand, random(0, 0.7)),
      ),
    ),
    drawRipples(random, { top: 112, bottom: 400 }, 40, INK.white),
    drawBoat(),
    drawEgret(),
    drawRepeated(90, (index) =>
      drawGroup(
        {
          opacity: 0.55,
          x: random(0, 240 + index * 4),
          y: 124 + index * 1.2,
          scale: 0.16 + index * 0.002,
          rotationDeg: random(-8, 8),
        },
        drawStroke("M0 3q5 12 0 22t0 22", [8, 0], INK.aqua),
        drawLine("M-18 2q18 6 36 0", 2, INK.white),
        drawShoot(random, random(50, 125)),
      ),
    ),
    SHOOTS.map(({ x, y, height, leanDeg }) =>
      drawGroup(
        { x, y },
        drawRepeated(Math.round(height / 12), (index) =>
          drawStroke(
            `M${-9 + Math.sin(index * 1.3) * 3} ${4 + index * 4}h18`,
            [0, 3.6 - index * 0.1, 0],
            INK.green,
          ),
        ),
        [15, 28, 42].map((radius) =>
          drawStroke(`M${-radius} -2a${radius} ${radius / 5} 0 1 0 ${radius * 2} 0`, [0, 1.5, 0], INK.white),
        ),
        drawGroup({ rotationDeg: leanDeg }, drawShoot(random, height)),
      ),
    ),
    ["M14 405Q0 200 30 60", "M44 405Q40 200 84 36", "M66 405Q56 260 70 130", "M574 405Q560 300 566 200"].map(
      (stem) => drawDryReed(random, stem),
    ),
  ],
};
