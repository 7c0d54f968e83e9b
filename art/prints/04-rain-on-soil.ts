import {
  createBokashi,
  createEllipsePath,
  createGradient,
  createSplinePath,
  drawBand,
  drawGroup,
  drawLine,
  drawRain,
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

const RAIN_AREA = { top: -80, bottom: 320, left: 0, right: 660 };
const WET_SOIL = mixInks(INK.bark, INK.black, 0.25);
const PUDDLE = createBokashi(INK.mist, mixInks(INK.paleBlue, INK.slate, 0.3));

function drawRainyCoast(random: Random): Layer {
  return [
    drawBand(0, 190, [
      [0, INK.black],
      [0.2, INK.slate],
      [0.55, mixInks(INK.mist, INK.gray, 0.3)],
      [0.8, INK.paper],
    ]),
    drawBand(138, 200, [
      [0, mixInks(INK.paleBlue, INK.slate, 0.35)],
      [1, INK.mist],
    ]),
    drawShape(
      "M-10 84Q40 70 80 96T170 112 290 146H-10Z",
      createGradient([
        [0, INK.slate, 0.7],
        [1, INK.gray, 0.3],
      ]),
    ),
    drawRepeated(46, (index) =>
      drawGroup(
        { x: index * 4.4 + random(-6, 6), y: 180, scale: random(0.6, 1.2) * (1.15 - index / 62) },
        drawShape(
          "M0-62l7 16-3 0 8 16-4-1 8 17-5-1 7 15H-18l7-15-5 1 8-17-4 1 8-16-3 0Z",
          mixInks(INK.pine, INK.gray, random(0.25, 0.6)),
        ),
      ),
    ),
  ];
}

function drawRidge(random: Random, index: number): Layer {
  const scale = 0.22 * 1.31 ** index;
  const y = 152 + scale * 112;
  const crest = `M-10 ${y + scale * 36}C160 ${y - scale * 4} 380 ${y - scale * 16} 610 ${y - scale * 10}`;
  const samples = samplePath(crest, Math.round(60 / scale));
  const outline = createSplinePath(
    samples.map((sample): Point => [sample.x, sample.y + random(-2.6, 2.6) * scale]),
  );
  return [
    drawGroup(
      { y: -6 * scale },
      drawStroke(
        crest,
        Array.from({ length: 9 }, () => Math.max(0, random(-5, 26)) * scale),
        PUDDLE,
      ),
    ),
    drawRepeated(9, () => {
      const { x, y: crestY } = samples[Math.floor(random(0, samples.length))];
      return [4, 9].map((radius) =>
        drawShape(
          createEllipsePath(x, crestY - 7 * scale, radius * scale, radius * scale * 0.3),
          "none",
          0.6,
          INK.white,
        ),
      );
    }),
    drawShape(
      `${outline}v${scale * 70}L-10 ${y + scale * 110}Z`,
      createGradient(
        [
          [0, mixInks(INK.brown, INK.gray, 0.4 - index * 0.05)],
          [0.5, WET_SOIL],
        ],
        86,
      ),
      0.8 * scale,
    ),
    samples.map((sample) =>
      drawGroup(
        { x: sample.x + random(-4, 4), y: sample.y + random(3, 18) * scale, scale: scale * random(0.4, 1) },
        drawShape("M-6 2L-4-3 2-4 7 0 4 3Z", WET_SOIL),
        drawStroke("M-6 1Q-2-7 6-2", [0, 2, 0], INK.rust),
      ),
    ),
  ];
}

function drawFarmer(random: Random): Layer {
  const skin = mixInks(INK.peach, INK.rust, 0.3);
  const capeRows = [
    "M-24-92Q14-84 42-100",
    "M-32-114Q6-104 34-120",
    "M-38-134Q-4-122 22-138",
    "M-42-150Q-16-142 6-152",
    "M-36-160L-14-161",
  ];
  return drawGroup(
    { x: 404, y: 312, scale: 1.22 },
    ["M22-76L34-40 48-6", "M4-76L-20-44-14-2"].map((leg) =>
      drawStroke(leg, [24, 18, 14, 15, 9], INK.indigo, 1),
    ),
    ["M52-8l1 9H30q6-5 13-9Z", "M-9-4l1 8H-34q8-5 15-8Z"].map((foot) => drawShape(foot, skin, 0.8)),
    drawStroke("M-22-104L-142-22", [4, 5], INK.sand, 0.8),
    drawShape("M-146-28L-136-27-112 4-126 10Z", createBokashi(INK.slate, INK.mist), 0.9),
    drawStroke("M-30-136L-52-108-72-76", [19, 16, 9], INK.blue, 0.9),
    drawShape("M-78-77q6-5 11 2l-1 9q-7 5-12-1Z", skin, 0.8),
    drawShape("M-60-160q-2 20 8 24l16-8v-20Z", skin, 0.8),
    drawShape("M-38-152Q10-160 40-104L44-72-22-66Z", INK.brown),
    capeRows.map((row) =>
      samplePath(row, 22).map(({ x, y, progress }) =>
        drawStroke(
          `M${x} ${y}q${progress * 16 - 2} 12 ${progress * 28 - 6 + random(-3, 3)} ${random(28, 42)}`,
          [3.4, 4, 0],
          mixInks(INK.ochre, INK.moon, random(0, 0.6)),
          0.35,
        ),
      ),
    ),
    drawGroup(
      { x: -46, y: -158, rotationDeg: -24 },
      drawShape("M-46 4Q-20-12 0-26Q20-12 46 4Q0 14-46 4Z", createBokashi(INK.moon, INK.sand), 1),
      drawRepeated(11, (index) =>
        drawLine(`M0-26L${index * 8 - 40} ${9 - Math.abs(index - 5) * 0.8}`, 0.4, INK.rust),
      ),
    ),
  );
}

function drawSeedling(transform: Transform): Layer {
  return drawGroup(
    transform,
    drawStroke("M0 0Q3-12 0-24", [3, 2], INK.paleGreen, 0.5),
    [false, true].map((isMirrored) =>
      drawGroup(
        { y: -23, isMirrored },
        drawShape("M0 0C2-12 16-15 24-10C20 0 8 3 0 0Z", createBokashi(INK.paleGreen, INK.leaf), 0.6),
        drawLine("M1-1L18-9", 0.5, INK.green),
      ),
    ),
  );
}

export const picture: Picture = {
  description: "早春の雨が黒い畑の畝にしみこみ、蓑と笠をつけた人が、水たまりの光る土に鍬を入れています。",
  draw: (random) => [
    drawRainyCoast(random),
    drawBand(176, 400, [
      [0, INK.brown],
      [0.3, WET_SOIL],
    ]),
    drawRepeated(9, (index) => drawRidge(random, index)),
    drawFarmer(random),
    [
      drawSeedling({ x: 92, y: 352, scale: 1.1, rotationDeg: -8 }),
      drawSeedling({ x: 148, y: 340, scale: 0.75, rotationDeg: 10 }),
    ],
    drawRain(random, RAIN_AREA, 110, -0.12, INK.slate),
    drawRain(random, RAIN_AREA, 190, -0.22, INK.mist),
  ],
};
