import {
  createBokashi,
  createGradient,
  drawBand,
  drawCircle,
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

type Dewdrop = readonly [sampleIndex: number, radius: number];

const BLADE_SAMPLE_COUNT = 21;
const PETAL_BLUE = mixInks(INK.blue, INK.lavender, 0.3);

function drawDewdrop(x: number, y: number, radius: number): Layer {
  return drawGroup(
    { x, y, scale: radius / 10 },
    drawCircle(
      0,
      0,
      10,
      createGradient([
        [0, INK.teal],
        [0.4, INK.paleBlue],
        [0.7, INK.white],
        [1, INK.moon],
      ]),
      0.5,
    ),
    drawShape(
      "M-9-1C-8-11 8-11 9-1Q0-5-9-1Z",
      createGradient([
        [0, INK.night, 0.6],
        [1, INK.teal, 0.2],
      ]),
    ),
    drawShape("M-6-4Q-4-8 0-8Q-3-6-3.5-3Z", INK.white),
    drawCircle(4.5, -5, 0.8, INK.white),
  );
}

function drawBlade(random: Random, path: string, width: number, dewdrops: Dewdrop[]): Layer {
  const samples = samplePath(path, BLADE_SAMPLE_COUNT);
  return [
    drawStroke(
      path,
      [width * 0.7, width, width * 0.9, width * 0.55, 0],
      createGradient([
        [0, INK.paleGreen],
        [0.35, INK.leaf],
        [1, INK.green],
      ]),
      0.9,
    ),
    drawStroke(path, [width * 0.3, width * 0.45, width * 0.4, width * 0.2, 0], INK.green),
    drawStroke(path, [1.4, 1, 0], INK.paleGreen),
    samplePath(path, 40)
      .slice(6, 32)
      .map(({ x, y, angleDeg }) =>
        drawGroup(
          { x, y, rotationDeg: angleDeg },
          drawCircle(random(-3, 3), width * random(-0.4, 0.4), random(0.5, 1.6), INK.white),
        ),
      ),
    dewdrops.map(([sampleIndex, radius]) => {
      const { x, y } = samples[sampleIndex];
      const isHanging = sampleIndex === BLADE_SAMPLE_COUNT - 1;
      return drawDewdrop(isHanging ? x - radius * 0.7 : x, y + radius * (isHanging ? 0.4 : -0.6), radius);
    }),
  ];
}

function drawDayflowerLeaf(transform: Transform): Layer {
  return drawGroup(
    transform,
    drawShape("M0 0C14-22 60-20 104 0C60 18 14 18 0 0Z", createBokashi(INK.leaf, INK.green), 0.9),
    [-14, -7, 0, 7, 14].map((bulge) => drawLine(`M2 0Q36 ${bulge * 1.5} 100 0`, 0.5, INK.paleGreen)),
    drawDewdrop(52, -5, 7),
  );
}

function drawDayflower(transform: Transform): Layer {
  const petal = [
    drawShape(
      "M0 0C-6-12-8-34 12-42C36-48 48-24 36-11Q22 0 0 0Z",
      createGradient([
        [0, PETAL_BLUE],
        [0.6, INK.blue],
        [1, INK.indigo],
      ]),
      0.9,
      INK.paleBlue,
    ),
    [
      [6, -34],
      [18, -38],
      [30, -31],
      [35, -19],
    ].map(([x, y]) => drawStroke(`M1-2Q${x * 0.3} ${y * 0.6} ${x} ${y}`, [0.9, 0], INK.indigo)),
  ];
  return drawGroup(
    transform,
    drawShape("M-22 2Q4-8 32 30Q-18 42-22 2Z", INK.leaf, 0.8),
    drawShape("M0 0Q-12 12 0 20Q12 12 0 0Z", INK.white),
    petal,
    drawGroup({ isMirrored: true }, petal),
    drawLine("M0 2Q-10 24-6 36M0 2Q12 22 9 36", 1, INK.white),
    [-6, 9].map((x) => drawCircle(x, 36, 1.8, INK.ochre)),
    [
      [-6, -3],
      [0, -8],
      [6, -3],
      [0, 9],
    ].map(([x, y]) => drawLine(`M${x - 2} ${y - 2}l4 4m0-4l-4 4`, 2, INK.yellow)),
  );
}

export const picture: Picture = {
  description: "夜明けの草むらで、弓なりの葉に並んだ朝露が白く光り、青い露草が咲いています。",
  draw: (random) => [
    drawBand(0, 400, [
      [0, INK.night],
      [0.3, INK.indigo],
      [0.48, mixInks(INK.blue, INK.gray, 0.4)],
      [0.64, INK.mist],
      [0.76, INK.moon],
      [0.9, INK.aqua],
      [1, INK.green],
    ]),
    drawRepeated(90, (index) => {
      const lean = random(-70, 110);
      const path = `M${random(-20, 600)} 410q${lean * 0.1} ${random(-190, -90)} ${lean} ${random(-210, -90)}`;
      return [
        drawStroke(path, [5, 3.5, 0], mixInks(INK.aqua, INK.pine, 0.15 + index / 130)),
        samplePath(path, 9)
          .slice(5, index % 2 ? 6 : 8)
          .map(({ x, y }) => drawCircle(x, y, random(1, 2.6), INK.white)),
      ];
    }),
    drawBlade(random, "M20 410C10 240 50 90 170 30", 13, [[20, 6]]),
    drawBlade(random, "M30 410C60 150 280 20 500 116", 24, [
      [9, 7],
      [11, 13],
      [13, 21],
      [15, 10],
      [17, 6],
      [20, 15],
    ]),
    drawBlade(random, "M60 410C100 230 230 160 350 222", 21, [
      [9, 6],
      [12, 17],
      [15, 10],
      [20, 11],
    ]),
    drawBlade(random, "M96 410C90 280 60 200-10 170", 17, [[15, 8]]),
    drawBlade(random, "M80 410C130 320 210 300 280 330", 15, [
      [12, 9],
      [15, 5],
      [20, 7],
    ]),
    ["M520 410Q480 340 462 254", "M420 410Q400 370 376 330"].map((stem) =>
      drawStroke(stem, [6, 4], INK.leaf, 0.8),
    ),
    drawDayflowerLeaf({ x: 487, y: 340, rotationDeg: -26 }),
    drawDayflowerLeaf({ x: 504, y: 380, rotationDeg: 24, isMirrored: true, scale: 0.9 }),
    drawDayflowerLeaf({ x: 408, y: 390, rotationDeg: 10, isMirrored: true }),
    drawDayflower({ x: 462, y: 246, rotationDeg: 10, scale: 1.15 }),
    drawDayflower({ x: 372, y: 318, rotationDeg: -18, scale: 0.8 }),
  ],
};
