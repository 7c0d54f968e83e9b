import {
  createBokashi,
  createEllipsePath,
  createGradient,
  createSplinePath,
  drawBand,
  drawBlurred,
  drawClipped,
  drawGroup,
  drawLine,
  drawRepeated,
  drawRipples,
  drawShape,
  drawSpecks,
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

const FOREWING = "M0-3C30-12 84-17 112-12C128-8 126 6 108 10C76 16 26 12 0 3Z";
const HINDWING = "M0-3C30-8 80-10 106-5C122 0 118 13 100 18C66 28 16 36 4 18Z";
const MOUNTAIN =
  "M180 268C290 246 372 192 424 126L434 123 442 127 452 122 466 126C510 186 560 222 620 244V268Z";

function drawWing(outline: string, transform: Transform): Layer {
  return drawGroup(
    transform,
    drawShape(
      outline,
      createGradient(
        [
          [0, INK.orange, 0.9],
          [0.2, INK.moon, 0.75],
          [1, INK.white, 0.65],
        ],
        0,
      ),
      0.8,
      INK.bark,
    ),
    drawClipped(
      outline,
      drawRepeated(8, (row) => {
        const vein = `M0 ${row - 3}Q56 ${row * 3.4 - 13} ${124 - row * row * 1.5} ${row * 6 - 8}`;
        return [
          drawLine(vein, 0.5, INK.brown),
          samplePath(vein, 19 - row).map(({ x, y }) =>
            drawLine(`M${x} ${y}l-1 ${2.5 + x / 34}`, 0.3, INK.brown),
          ),
        ];
      }),
    ),
    drawLine(outline === FOREWING ? "M98-12l11 1.5" : "M93-5l11 1.5", 3.2, INK.crimson),
  );
}

function drawDragonfly(): Layer {
  const abdomen = "M-7 16C-9 30-4 46-5 70C-7 96-6 116-2 132H2C6 116 7 96 5 70C4 46 9 30 7 16Z";
  const side = [
    drawLine("M6-16L17-26 9-41M8-10L22-18 15-34", 1.5),
    drawWing(HINDWING, { x: 5, y: 6, rotationDeg: 5 }),
    drawWing(FOREWING, { x: 5, y: -7, rotationDeg: -15 }),
    drawStroke("M2 130l1 11", [2.4, 0.4], INK.crimson),
  ];
  return [
    side,
    drawGroup({ isMirrored: true }, side),
    drawShape(
      abdomen,
      createGradient(
        [
          [0, INK.orange],
          [0.35, INK.vermilion],
          [1, INK.crimson],
        ],
        0,
      ),
      0.9,
    ),
    drawRepeated(9, (index) => drawLine(`M-4.5 ${25 + index * 12}q4.5 2 9 0`, 0.7, INK.bark)),
    drawShape("M-6-21C-14-14-12 8-7 19H7C12 8 14-14 6-21Z", createBokashi(INK.brown, INK.vermilion), 0.9),
    drawLine("M0-20V-8M-7-6Q0-10 7-6M-6 4Q0 0 6 4M-6 12h12", 0.8, INK.bark),
    drawShape(createEllipsePath(0, -35, 6, 4), INK.ochre, 0.7),
    [false, true].map((isMirrored) =>
      drawGroup(
        { isMirrored },
        drawShape("M0-30C4-38 14-34 13-26C12-19 3-20 0-25Z", createBokashi(INK.rust, INK.crimson), 0.8),
      ),
    ),
  ];
}

function drawFuji(random: Random): Layer {
  return [
    drawShape(
      MOUNTAIN,
      createGradient([
        [0, INK.indigo],
        [0.5, INK.blue],
        [1, INK.mist],
      ]),
    ),
    drawClipped(
      MOUNTAIN,
      drawRepeated(15, (index) =>
        drawStroke(
          `M${424 + index * 3} ${random(124, 136)}q${(index - 7) * 2} 26 ${(index - 7) * random(5, 8)} ${random(44, 70)}`,
          [0, 2.6, 0],
          mixInks(INK.blue, INK.pink, 0.45),
        ),
      ),
    ),
    ["M300 244Q400 234 500 242", "M440 222Q520 214 630 220"].map((cloud) =>
      drawBlurred(2, drawStroke(cloud, [0, 9, 11, 0], INK.paper)),
    ),
  ];
}

function drawFenceStake(x: number, top: number, width: number, lean: number): Layer {
  const path = `M${x} ${top}L${x + lean} 410`;
  return [
    drawStroke(
      path,
      [width, width * 1.15],
      createBokashi(INK.sand, mixInks(INK.brown, INK.gray, 0.4), 0),
      0.9,
    ),
    samplePath(path, Math.ceil((410 - top) / 70) + 1).map(({ x: nodeX, y }) =>
      drawLine(`M${nodeX - width / 2} ${y + 12}q${width / 2} 3 ${width} 0`, 1.3, INK.bark),
    ),
    drawShape(createEllipsePath(x, top, width / 2, width / 5), INK.bark, 0.8),
  ];
}

export const picture: Picture = {
  description: "暑さの引いた朝の浜で、竹垣の先に赤とんぼがとまり、海の向こうに青い富士が澄んで見えます。",
  draw: (random) => [
    drawBand(0, 268, [
      [0, INK.blue],
      [0.3, INK.paleBlue],
      [0.7, INK.paper],
      [1, INK.pink],
    ]),
    drawGroup({ x: 130, y: 53.6, scale: 0.8 }, drawFuji(random)),
    drawBand(266, 400, [
      [0, INK.paleBlue],
      [0.3, INK.blue],
      [0.8, INK.indigo],
    ]),
    drawRipples(random, { top: 270, bottom: 340 }, 30, INK.mist),
    drawRepeated(3, (index) => {
      const shoreline = createSplinePath(
        samplePath(`M-20 ${286 + index * 11}Q300 ${300 + index * 18} 620 ${366 + index * 22}`, 16).map(
          ({ x, y }): Point => [x, y + random(-4, 4)],
        ),
      );
      return [
        drawShape(
          `${shoreline}V420H-20Z`,
          [mixInks(INK.blue, INK.aqua, 0.5), INK.paleBlue, mixInks(INK.sand, INK.gray, 0.35)][index],
        ),
        drawStroke(shoreline, [2, 5, 2, 6, 3], INK.white),
      ];
    }),
    drawSpecks(random, { top: 356, bottom: 400, right: 380 }, 160, 0.9, INK.brown),
    drawRepeated(15, (index) =>
      drawFenceStake(index * 21 + random(-4, 4), 296 + index * 5 + random(-16, 12), 9, random(-6, 6)),
    ),
    drawFenceStake(146, 128, 24, -50),
    drawStroke("M-10 346L320 402", [7, 7], INK.brown, 0.9),
    drawRepeated(30, () =>
      drawStroke(
        `M${random(250, 400)} 410q0-26 ${random(-24, 36)} ${random(-60, -26)}`,
        [3, 0],
        mixInks(INK.green, INK.ochre, random(0, 0.7)),
      ),
    ),
    drawGroup({ x: 190, y: 152, rotationDeg: -72, scale: 1.14 }, drawDragonfly()),
    [
      { x: 400, y: 62, scale: 0.24 },
      { x: 510, y: 84, scale: 0.17 },
    ].map((transform) => drawGroup({ ...transform, rotationDeg: -66 }, drawDragonfly())),
  ],
};
