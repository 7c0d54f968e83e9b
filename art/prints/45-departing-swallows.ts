import {
  createGradient,
  createSplinePath,
  createStrokeOutline,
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
  type Point,
  type Random,
  type Transform,
} from "../toolkit";

const PLUMAGE = createGradient(
  [
    [0, INK.night],
    [0.45, mixInks(INK.indigo, INK.blue, 0.6)],
    [1, INK.night],
  ],
  0,
);
const SEA_BLUE = mixInks(INK.blue, INK.teal, 0.2);
const CAPE = "M-10 250L22 262 40 286 78 292 96 318 136 326 150 352 128 372 160 394 156 410H-10Z";

function drawFeather(path: string, width: number): Layer {
  return drawShape(createStrokeOutline(path, [width, width, width * 0.8, 0]), INK.night, 0.5, INK.blue);
}

/** Draws the right wing from the shoulder at the origin; `sweepDeg` rotates the hand about the wrist. */
function drawWing(sweepDeg: number): Layer {
  return [
    drawRepeated(7, (index) => drawFeather(`M${2 + index * 5} ${-8 - index * 1.5}q3 16 ${4 + index} 34`, 7)),
    drawGroup(
      { x: 38, y: -22, rotationDeg: sweepDeg },
      drawRepeated(9, (index) => {
        const rank = 8 - index;
        return drawFeather(
          `M${4 - rank} ${rank * 1.2 + 1}Q${56 - rank * 6.4} ${rank * 2.6 - 2} ${108 - rank * 12} ${36 + rank * 0.9}`,
          8,
        );
      }),
      drawShape("M-6-3Q16-8 42 3L28 5 32 11 20 10 21 17 10 14 6 22-6 16Z", INK.indigo, 0.5, INK.blue),
    ),
    drawShape("M0-16Q16-16 28-24Q38-29 46-23L38-4Q20 8 0 8Z", PLUMAGE),
    [0, 7].map((y) =>
      samplePath(`M8 ${y - 8}L38 ${y - 18}`, 7).map((sample) =>
        drawLine(`M${sample.x - 2} ${sample.y}q3 7 5-1`, 0.5, INK.paleBlue),
      ),
    ),
  ];
}

function drawSwallow(transform: Transform, sweepDeg: number): Layer {
  const tailHalf = [
    drawRepeated(4, (index) => drawFeather(`M${index * 1.4} 38L${1 + index * 6} ${68 + index * 4}`, 7)),
    drawStroke("M5 38Q18 70 30 126", [6, 5, 2, 0.5], INK.night),
    drawRepeated(4, (index) =>
      drawStroke(`M${3 + index * 4} ${58 + index * 2}l1 6`, [0.5, 2.6, 0.5], INK.white),
    ),
  ];
  return drawGroup(
    transform,
    drawGroup({ x: 6 }, drawWing(sweepDeg)),
    drawGroup({ x: -6, isMirrored: true, scale: 0.94 }, drawWing(sweepDeg + 8)),
    tailHalf,
    drawGroup({ isMirrored: true }, tailHalf),
    drawShape("M10-28Q19-8 14 16L6 40Z", INK.white, 0.6),
    drawShape("M4-48Q16-42 14-25L6-22Z", INK.vermilion),
    drawShape(
      "M2-49C9-48 11-40 10-30C16-12 12 20 7 44Q0 52-7 44C-12 20-17-10-11-28C-13-42-7-49 2-49Z",
      PLUMAGE,
    ),
    drawShape("M-4-48Q2-53 9-46Q2-42-4-48Z", INK.vermilion),
    drawShape("M0-50L5-58 7-48Z", INK.black),
    drawCircle(7.5, -41, 1.8, INK.black),
    drawRepeated(14, (index) =>
      drawStroke(`M${((index * 5) % 13) - 7} ${index * 4 - 24}v9`, [0, 0.7, 0], INK.paleBlue),
    ),
  );
}

function drawWaveRow(random: Random, index: number): Layer {
  const baseline = `M-60 ${index * 25 - 150}L660 ${index * 29 + 10}`;
  const crest = createSplinePath(
    samplePath(baseline, 13).map(({ x, y, index: column }): Point => [
      x + random(-12, 12),
      y + ((column + index) % 2 ? 7 : -7) + random(-3, 3),
    ]),
  );
  const color =
    index < 9
      ? mixInks(INK.moon, INK.paleBlue, index / 9)
      : mixInks(INK.paleBlue, SEA_BLUE, Math.min(1, (index - 9) / 10));
  return [
    drawShape(`${crest}V700H-60Z`, color),
    drawGroup(
      { y: 3, opacity: 0.35 },
      drawStroke(crest, [2, 9, 3, 10, 2, 8, 3], mixInks(color, INK.blue, 0.5)),
    ),
    [8, 13, 18].map((y) => drawGroup({ y }, drawLine(crest, 0.5, mixInks(color, INK.blue, 0.35)))),
    drawStroke(
      crest,
      Array.from({ length: 12 }, () => random() ** 2 * 4.4),
      INK.white,
    ),
    samplePath(crest, 110)
      .filter(({ x }) => Math.sin(x / 46 + index * 2.1) > 0.6)
      .map(({ x, y }) =>
        drawStroke(
          `M${x} ${y}q-5 1-${random(4, 7)} ${random(3, 9)}`,
          [2.6, 0],
          index < 8 ? INK.ochre : INK.white,
        ),
      ),
  ];
}

function drawCape(random: Random): Layer {
  const crowns = [INK.pine, INK.green, INK.green, INK.rust, INK.ochre];
  return [
    [1.14, 1.07].map((scale) =>
      drawGroup(
        { y: 410 * (1 - scale), scale },
        drawStroke(
          createSplinePath(
            samplePath(CAPE, 44)
              .slice(0, 24)
              .map(({ x, y }): Point => [x + random(-3, 3), y + random(-3, 3)]),
          ),
          [1, 4, 1, 5, 1, 4],
          INK.white,
        ),
      ),
    ),
    drawShape(CAPE, INK.brown, 1),
    samplePath(CAPE, 90).map(({ x, y }) => drawStroke(`M${x} ${y}l-9 8`, [1.6, 0], INK.bark)),
    drawGroup(
      { x: -14, y: 12 },
      drawShape(CAPE, INK.pine),
      samplePath(CAPE, 130).map(({ x, y }) =>
        [1, 0.7, 0.4].map((ratio) =>
          drawGroup(
            {
              x: x * ratio + random(-6, 2),
              y: 400 + (y - 400) * ratio + random(-2, 8),
              scale: random(0.6, 1),
            },
            drawShape(
              "M-9 3Q-11-4-5-5Q0-12 5-5Q11-4 9 3Q0 7-9 3Z",
              createGradient([
                [0, crowns[Math.floor(random(0, crowns.length))]],
                [1, INK.pine],
              ]),
            ),
          ),
        ),
      ),
    ),
  ];
}

function drawBoat(): Layer {
  return [
    ["M-14-3Q-40-8-70-20", "M-14 3Q-40 8-70 20"].map((wake) => drawStroke(wake, [2.4, 0], INK.white)),
    drawShape("M-16-4Q6-8 20 0Q6 8-16 4Z", INK.rust, 0.7),
    drawShape("M0-13Q16 0 0 13Q4 0 0-13Z", INK.white, 0.6),
  ];
}

export const picture: Picture = {
  description: "色づく岬をあとに、秋の日に光る海の上を南へ去っていく燕の群れを、空から見下ろしています。",
  draw: (random) => [
    drawBand(0, 400, [
      [0, INK.moon],
      [1, INK.moon],
    ]),
    drawRepeated(21, (index) => drawWaveRow(random, index)),
    drawCape(random),
    drawGroup({ x: 268, y: 344, rotationDeg: -18, scale: 0.9 }, drawBoat()),
    [
      [520, 46],
      [556, 84],
      [470, 30],
      [548, 140],
      [390, 44],
    ].map(([x, y]) =>
      drawSwallow({ x, y, rotationDeg: random(48, 66), scale: random(0.15, 0.22) }, random(-10, 24)),
    ),
    drawSwallow({ x: 450, y: 112, rotationDeg: 50, scale: 0.46 }, 20),
    drawSwallow({ x: 486, y: 270, rotationDeg: 42, scale: 0.7 }, -8),
    drawSwallow({ x: 264, y: 176, rotationDeg: 58, scale: 1.3 }, 2),
  ],
};
