import {
  createGradient,
  createSplinePath,
  drawBand,
  drawBlurred,
  drawCircle,
  drawClipped,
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
  type Point,
  type Random,
  type Transform,
} from "../toolkit";

const LEAF =
  "M0 -2L22 -2.5C26 -18 44 -22 58 -19L61 -17L70 -15L72 -12.5L80 -9C88 -5 91 -2 91 0C91 2 88 5 80 9L72 12.5L70 15L61 17L58 19C44 22 26 18 22 2.5L0 2Z";
const SNOW_SHADOW = mixInks(INK.paleBlue, INK.lavender, 0.35);
const BRACT = "M-13 0C-15 -10 -7 -14 -2 -15L0 -21L2 -15C7 -14 15 -10 13 0Q0 7 -13 0Z";

function drawThawedGround(random: Random): Layer {
  return [
    drawBand(0, 400, [
      [0, mixInks(INK.bark, INK.slate, 0.3)],
      [1, INK.bark],
    ]),
    drawRepeated(260, () =>
      drawStroke(
        `M${random(0, 600)} ${random(0, 400)}q${random(-10, 30)} ${random(-20, 20)} ${random(20, 70)} ${random(-50, 40)}`,
        [0.4, 1.8, 0],
        mixInks(INK.brown, INK.sand, random(0, 0.6)),
      ),
    ),
    drawSpecks(random, { top: 0, bottom: 400 }, 700, 1.2, INK.mist),
  ];
}

/** Draws thin snow inside `outline`, with a granular melting edge. */
function drawSnowPatch(random: Random, outline: string): Layer {
  const edge = createSplinePath(
    samplePath(outline, 90).map(({ x, y }): Point => [x + random(-4, 4), y + random(-4, 4)]),
    true,
  );
  return [
    drawGroup({ x: 2, y: 4 }, drawShape(edge, mixInks(SNOW_SHADOW, INK.slate, 0.3))),
    drawShape(edge, INK.white),
    drawClipped(
      edge,
      drawBlurred(9, drawLine(edge, 16, SNOW_SHADOW)),
      drawSpecks(random, { top: 0, bottom: 400 }, 900, 0.9, SNOW_SHADOW),
    ),
    samplePath(outline, 600).map(({ x, y }) =>
      drawCircle(x + random(-11, 11), y + random(-11, 11), random(0.4, 1.6), INK.white),
    ),
  ];
}

function drawScallopShell(transform: Transform): Layer {
  const outline = "M-8 2L-9 -5L-5 -7L-22 -24C-18 -46 18 -46 22 -24L5 -7L9 -5L8 2Z";
  return drawGroup(
    transform,
    drawShape(
      outline,
      createGradient([
        [0, INK.rose],
        [0.7, INK.paper],
      ]),
      0.8,
    ),
    drawClipped(
      outline,
      drawRepeated(11, (index) => drawLine(`M0 0L${(index - 5) * 7} -44`, 0.6, INK.rust)),
    ),
  );
}

/** Draws opposite leaf pairs, each turned about a quarter from the older pair below it. */
function drawRosette(random: Random, transform: Transform, pairCount: number): Layer {
  return drawGroup(
    transform,
    drawRepeated(pairCount * 2, (index) => {
      const pair = Math.floor(index / 2);
      const youth = pair / (pairCount - 1);
      const color = mixInks(
        INK.green,
        mixInks(INK.leaf, INK.paleGreen, youth * 0.6),
        Math.min(1, 0.35 + youth * 1.4),
      );
      return drawGroup(
        {
          rotationDeg: pair * 90 + Math.floor(pair / 2) * 41 + (index % 2) * 180 + random(-7, 7),
          scale: (1 - youth ** 1.6 * 0.8) * random(0.86, 1.08),
          scaleY: random(0.75, 1.05),
        },
        drawShape(
          LEAF,
          createGradient(
            [
              [0.1, INK.paleGreen],
              [0.45, color],
              [1, pair < 2 ? mixInks(color, INK.crimson, 0.3) : color],
            ],
            0,
          ),
          1,
          INK.pine,
        ),
        drawStroke("M0 0H86", [2.6, 0.4], mixInks(INK.paleGreen, INK.moon, 0.3)),
        drawLine(
          "M58 -15Q36 -12 26 0Q36 12 58 15M72 -10Q52 -9 42 0Q52 9 72 10M80 -5Q66 -5 60 0Q66 5 80 5",
          0.6,
          INK.pine,
        ),
        pair < 4
          ? samplePath(LEAF, 60)
              .slice(10, 50)
              .map(({ x, y }) =>
                drawRepeated(4, () =>
                  drawCircle(x + random(-2, 2), y * random(0.7, 1.05), random(0.25, 0.8), INK.white),
                ),
              )
          : "",
      );
    }),
  );
}

function drawDrySpike(transform: Transform): Layer {
  const stem = "M0 0Q-4 110 30 260";
  return drawGroup(
    transform,
    drawGroup(
      { x: 12, y: 6, opacity: 0.7 },
      drawStroke(stem, [5, 5], SNOW_SHADOW),
      drawStroke("M0 0V-100", [40, 46, 42, 20], SNOW_SHADOW),
    ),
    drawStroke(stem, [5, 6], INK.rust, 0.9),
    [false, true].map((isMirrored) =>
      drawGroup(
        { isMirrored, y: 4 },
        drawStroke("M0 0C20 -2 38 10 36 34", [2, 12, 9, 0], INK.brown, 0.8),
        drawStroke("M2 90C20 76 36 86 30 108", [2, 9, 7, 0], INK.brown, 0.8),
      ),
    ),
    drawRepeated(8, (index) =>
      drawGroup(
        { y: -88 + index * 12.5, scale: Math.min(1, 0.6 + index * 0.16) },
        [-1, 1].map((side) =>
          drawShape(
            `M${side * 8} 0L${side * 25} -17L${side * 19} -15L${side * 19} -23L${side * 6} -12Z`,
            INK.bark,
            0.6,
          ),
        ),
        (index % 2 ? [-13, 13, 0] : [-9, 9]).map((x) =>
          drawGroup(
            { x, rotationDeg: x * 1.8, scale: 0.85 },
            drawShape(
              BRACT,
              createGradient([
                [0.2, INK.brown],
                [0.6, INK.rust],
                [1, INK.sand],
              ]),
              0.9,
            ),
            drawLine("M0 2V-14M0 2L-8 -9M0 2L8 -9", 0.5, INK.sand),
          ),
        ),
      ),
    ),
  );
}

export const picture: Picture = {
  description: "貝殻の落ちた海辺の薄雪を割って靫草の緑の若葉が広がり、かたわらに枯れた花穂が残っています。",
  draw: (random) => [
    drawThawedGround(random),
    drawRosette(random, { x: 46, y: 250, scale: 0.95, rotationDeg: 50 }, 7),
    drawRosette(random, { x: 100, y: 96, scale: 0.72, rotationDeg: 10 }, 6),
    drawRosette(random, { x: 372, y: 342, scale: 0.9, rotationDeg: 70 }, 7),
    drawRosette(random, { x: 350, y: 130, scale: 0.5, rotationDeg: 30 }, 4),
    drawScallopShell({ x: 246, y: 384, rotationDeg: 24 }),
    drawSnowPatch(
      random,
      "M-20 -20H620V420H470C480 380 430 350 436 310C400 290 380 260 396 220C376 190 420 150 396 104C370 60 320 84 284 58C240 34 200 70 160 44C110 10 70 70 -20 84Z",
    ),
    drawSnowPatch(
      random,
      "M-20 304C30 280 70 320 110 306C150 310 150 350 186 362C200 380 196 400 210 420H-20Z",
    ),
    drawRosette(random, { x: 236, y: 200, scale: 1.62, rotationDeg: 18 }, 9),
    drawDrySpike({ x: 538, y: 270, rotationDeg: 14, scale: 0.76 }),
    drawDrySpike({ x: 462, y: 178, rotationDeg: -2, scale: 1.12 }),
  ],
};
