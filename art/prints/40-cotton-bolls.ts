import {
  createBokashi,
  createGradient,
  drawBand,
  drawCircle,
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

const LEAF =
  "M0 0C-12 10-34 8-52-6Q-42-18-30-20C-44-30-52-46-54-64C-36-62-22-54-14-44C-18-64-10-84 0-98C10-84 18-64 14-44C22-54 36-62 54-64C52-46 44-30 30-20Q42-18 52-6C34 8 12 10 0 0Z";
const STEM_COLOR = mixInks(INK.rust, INK.crimson, 0.3);
const STEMS = [
  "M120 410C150 330 170 270 226 176",
  "M160 306C230 310 310 280 366 244",
  "M176 268C150 220 120 170 110 108",
  "M214 196C270 150 320 110 372 92",
  "M270 294C340 330 420 330 484 322",
  "M144 348C110 320 80 290 62 250",
];

function drawLeaf(transform: Transform, color: string): Layer {
  return drawGroup(
    transform,
    drawStroke("M0 0Q4 30 0 66", [2.4, 3], STEM_COLOR),
    drawShape(
      LEAF,
      createGradient([
        [0, mixInks(color, INK.ochre, 0.45)],
        [0.5, color],
        [1, mixInks(color, INK.pine, 0.5)],
      ]),
      1,
      INK.night,
    ),
    ["M0 0V-92", "M0 0Q-22-32-50-60", "M0 0Q22-32 50-60", "M0 0Q-24-8-47-7", "M0 0Q24-8 47-7"].map((vein) => [
      drawStroke(vein, [1.8, 0.2], INK.paleGreen),
      samplePath(vein, 6)
        .slice(2, 5)
        .map(({ x, y, angleDeg }) =>
          drawGroup({ x, y, rotationDeg: angleDeg }, drawLine("M8-6L0 0 8 6", 0.4, INK.paleGreen)),
        ),
    ]),
  );
}

/** Draws one lock of fibre that swells upward from the centre of the boll. */
function drawLock(random: Random): Layer {
  const edge = samplePath("M0 2C-26-10-38-56-4-60C34-64 32-12 0 2", 17).slice(1);
  const lobes = edge.map(({ x, y }) => `A9 9 0 0 1 ${x + random(-1, 1)} ${y + random(-1, 1)}`);
  return [
    drawShape(
      `M0 2${lobes.join("")}Z`,
      createGradient([
        [0, INK.white],
        [0.45, INK.white],
        [0.75, INK.mist],
        [1, INK.gray],
      ]),
      0.6,
      INK.gray,
    ),
    drawRepeated(7, () =>
      drawStroke(`M${random(-16, 6)} ${random(-46, -22)}q4-6 10-1`, [0, 1, 0], INK.paleBlue),
    ),
  ];
}

function drawOpenBoll(random: Random, transform: Transform): Layer {
  const carpel = "M0 0Q-9-22-4-36L0-56Q10-28 0 0Z";
  return drawGroup(
    transform,
    drawRepeated(5, (index) =>
      drawGroup(
        { rotationDeg: index * 72 + 36 },
        drawShape("M0 0L-20-44-9-46-8-60-2-54 2-72 7-53 13-58 12-44 20-42Z", INK.rust, 0.8),
      ),
    ),
    drawRepeated(5, (index) =>
      drawGroup({ rotationDeg: index * 72 + random(-5, 5), scale: random(0.92, 1.08) }, drawLock(random)),
    ),
    drawRepeated(5, (index) =>
      drawGroup(
        { rotationDeg: index * 72 + 36, scale: 0.95 },
        drawShape(carpel, createBokashi(INK.bark, INK.ochre), 0.6, INK.brown),
      ),
    ),
  );
}

function drawSideBoll(random: Random, transform: Transform): Layer {
  return drawGroup(
    transform,
    [-28, 30, -76, 78].map((rotationDeg) =>
      drawGroup({ rotationDeg, scale: Math.abs(rotationDeg) > 50 ? 0.9 : 1.2 }, drawLock(random)),
    ),
    drawGroup({ scale: 0.95 }, drawLock(random)),
    [-96, 96, -36, 38].map((rotationDeg) =>
      drawGroup(
        { y: 6, rotationDeg },
        drawShape("M0 3C-14-10-11-30 0-52C8-30 14-10 0 3Z", createBokashi(INK.bark, INK.rust), 0.8),
        drawLine("M0 0V-40", 0.7, INK.ochre),
      ),
    ),
  );
}

function drawClosedBoll(transform: Transform): Layer {
  return drawGroup(
    transform,
    drawShape("M0 0C-26-4-26-36 0-52C26-36 26-4 0 0Z", createBokashi(INK.paleGreen, INK.leaf, 0), 0.9),
    drawStroke("M0-51Q-8-30-2-4", [0, 4, 0], INK.white),
    drawShape(
      "M0 4Q-26 2-30-26L-21-18-21-32-13-17-9-27-3-10 6-26 11-15 20-31 21-17 30-24Q26 2 0 4Z",
      INK.green,
      0.8,
    ),
  );
}

export const picture: Picture = {
  description: "藍色の宵の海を背に、綿の実がはじけて、真っ白な綿毛がふくらんでいます。",
  draw: (random) => [
    drawBand(0, 230, [
      [0, INK.night],
      [0.55, INK.indigo],
      [0.9, INK.blue],
      [1, INK.paleBlue],
    ]),
    drawSpecks(random, { top: 0, bottom: 130 }, 40, 1.1, INK.moon),
    drawBand(228, 300, [
      [0, INK.indigo],
      [1, INK.blue],
    ]),
    drawRepeated(7, (index) =>
      drawGroup(
        { x: 450 + index * 21 + random(-6, 6), y: 231 + random(0, 7) },
        drawCircle(0, -1, 1.6, INK.yellow),
        drawStroke("M0 2v12", [2, 0], INK.ochre),
      ),
    ),
    drawShape("M-10 262Q300 256 610 284V410H-10Z", createBokashi(INK.pine, INK.night)),
    drawRepeated(7, (row) =>
      samplePath(
        `M-10 ${268 + row * row * 2.6}Q300 ${262 + row * row * 3} 610 ${290 + row * row * 3}`,
        70 - row * 7,
      ).map(({ x, y }) =>
        drawCircle(
          x + random(-5, 5),
          y + random(-2, 2) * row * 0.7,
          0.9 + row * 0.35,
          mixInks(INK.paleBlue, INK.pine, random(0, 0.6)),
        ),
      ),
    ),
    drawLeaf({ x: 100, y: 190, rotationDeg: -62, scale: 0.9 }, INK.green),
    drawLeaf({ x: 252, y: 102, rotationDeg: -12, scale: 0.9 }, INK.green),
    drawLeaf({ x: 356, y: 142, rotationDeg: 124, scale: 0.8 }, INK.green),
    drawLeaf({ x: 206, y: 338, rotationDeg: 128 }, INK.leaf),
    drawLeaf({ x: 92, y: 356, rotationDeg: -100, scale: 0.9 }, INK.leaf),
    drawLeaf({ x: 404, y: 366, rotationDeg: 146, scale: 0.8 }, INK.green),
    STEMS.map((stem, index) => drawStroke(stem, index === 0 ? [11, 6] : [6, 4], STEM_COLOR, 0.9)),
    drawClosedBoll({ x: 62, y: 252, rotationDeg: -24, scale: 0.8 }),
    drawSideBoll(random, { x: 482, y: 322, rotationDeg: 56, scale: 0.8 }),
    drawSideBoll(random, { x: 110, y: 108, rotationDeg: -12, scale: 0.85 }),
    drawSideBoll(random, { x: 372, y: 92, rotationDeg: 52, scale: 0.85 }),
    drawSideBoll(random, { x: 352, y: 254, rotationDeg: 52, scale: 1.1 }),
    drawOpenBoll(random, { x: 222, y: 184, rotationDeg: 14, scale: 1.3, scaleY: 0.92 }),
  ],
};
