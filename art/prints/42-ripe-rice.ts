import {
  createBokashi,
  createGradient,
  drawBand,
  drawCircle,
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
  type Transform,
} from "../toolkit";

const GRAIN = "M0 0C3-6 12-6 17-1.5L20 0 17 1.5C12 5.5 3 5.5 0 0Z";
const STRAW = mixInks(INK.ochre, INK.paleGreen, 0.5);

function drawGrain(random: Random, transform: Transform): Layer {
  return drawGroup(
    transform,
    drawShape(
      GRAIN,
      createGradient([
        [0, INK.moon],
        [0.45, INK.yellow],
        [1, mixInks(INK.ochre, INK.rust, random(0, 0.5))],
      ]),
      0.65,
      INK.brown,
    ),
    drawLine("M2 0Q9-2 17 0", 0.45, INK.rust),
  );
}

/** Draws a culm and its panicle, whose branches hang from `rachis` under the weight of the grain. */
function drawPanicle(random: Random, culm: string, rachis: string, grainScale: number): Layer {
  return [
    drawStroke(culm, [5, 2.6], STRAW, 0.7),
    drawStroke(rachis, [2.6, 1], STRAW, 0.5),
    samplePath(rachis, 13)
      .slice(1)
      .reverse()
      .map(({ x, y, angleDeg, index }) => {
        const heading = ((angleDeg + (index % 2 ? 16 : -12)) * Math.PI) / 180;
        const [extentX, extentY] = [Math.cos(heading) * 34 * grainScale, Math.sin(heading) * 34 * grainScale];
        const branch = `M${x} ${y}q${extentX} ${extentY} ${extentX * 1.35} ${extentY + 44 * grainScale}`;
        return [
          drawLine(branch, 0.9, INK.brown),
          samplePath(branch, 9)
            .reverse()
            .map((sample) =>
              drawGrain(random, {
                x: sample.x,
                y: sample.y,
                rotationDeg: sample.angleDeg + (sample.index % 2 ? 24 : -18),
                scale: grainScale * 0.85,
              }),
            ),
        ];
      }),
  ];
}

function drawBlade(path: string, color: string): Layer {
  return [
    drawStroke(
      path,
      [6, 11, 9, 0],
      createGradient([
        [0, INK.ochre],
        [0.6, color],
      ]),
      0.7,
    ),
    drawStroke(path, [1, 0.8, 0], INK.moon),
  ];
}

function drawScarecrow(): Layer {
  return [
    drawLine("M0-10V86M-50 4L50-2", 3, INK.brown),
    drawShape("M-16 30H16L24 56 12 52 8 60 0 53-8 60-12 52-24 56Z", INK.rust, 0.6),
    drawShape("M-40-2L-6-6H6L40-7 38 17 16 14 18 40H-16L-15 16-36 21Z", INK.indigo, 0.8),
    drawLine("M-6-5L5 14M6-5L0 5M-15 26H17", 1.6, INK.paper),
    drawShape("M-32 4h9v9h-9Z", INK.vermilion),
    drawCircle(0, -15, 10, INK.white, 0.7),
    drawShape("M-28-12L-2-36 28-20Q0-12-28-12Z", INK.sand, 0.8),
    drawLine("M-2-36L-14-13M-2-36L2-15M-2-36L16-17", 0.4, INK.brown),
  ];
}

function drawField(random: Random): Layer {
  return [
    drawBand(302, 400, [
      [0, INK.moon],
      [0.25, INK.yellow],
      [0.6, INK.ochre],
      [1, mixInks(INK.green, INK.brown, 0.4)],
    ]),
    drawStroke("M-10 303L610 302", [3, 4], INK.green),
    drawRepeated(420, (index) => {
      const proximity = (index / 420) ** 1.4;
      return drawGroup(
        {
          x: random(-10, 610),
          y: 314 + proximity * 106,
          scale: 0.35 + proximity * 0.9,
          rotationDeg: random(-10, 10),
        },
        drawLine("M0 0Q-2-20-8-32M1 0Q0-24 8-25", 0.9, mixInks(INK.leaf, INK.brown, random())),
        drawShape("M6-26Q20-28 21-8Q15-20 6-26Z", index % 3 ? INK.yellow : mixInks(INK.ochre, INK.rust, 0.5)),
      );
    }),
  ];
}

export const picture: Picture = {
  description: "案山子の立つ海辺の田で、黄金色に実った稲穂が重そうに頭を垂れています。",
  draw: (random) => [
    drawBand(0, 270, [
      [0, INK.indigo],
      [0.6, INK.blue],
      [1, INK.paleBlue],
    ]),
    ["M420 120Q510 100 620 104", "M460 138Q540 126 620 130"].map((cloud) =>
      drawStroke(cloud, [0, 5, 7, 2], INK.paleBlue),
    ),
    drawShape("M430 264Q470 234 510 240T570 220L610 226V264Z", createBokashi(INK.green, INK.aqua)),
    drawBand(262, 304, [
      [0, INK.indigo],
      [1, INK.teal],
    ]),
    drawRipples(random, { top: 266, bottom: 298 }, 12, INK.paleBlue),
    drawField(random),
    drawGroup({ x: 500, y: 278, rotationDeg: 7, scale: 0.85 }, drawScarecrow()),
    [
      "M20 410Q10 200 60 30",
      "M70 410C80 220 160 60 290 10",
      "M110 410C110 300 60 220-10 190",
      "M150 410C190 300 300 300 380 372",
    ].map((path) => drawBlade(path, INK.leaf)),
    drawPanicle(random, "M80 410C90 250 130 110 210 66", "M210 66C290 24 390 70 408 190", 1.25),
    drawPanicle(random, "M40 410C36 300 50 190 96 142", "M96 142C160 80 262 124 276 240", 1.3),
    drawPanicle(random, "M10 410C14 340 30 280 58 252", "M58 252C96 216 150 240 162 310", 1),
    ["M56 410Q70 330 24 250", "M94 410Q120 350 230 396"].map((path) => drawBlade(path, INK.green)),
  ],
};
