import {
  createEllipsePath,
  createGradient,
  createRadialGradient,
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

function drawSnowAndShore(random: Random): Layer {
  const snowEdge = "M330 -10C380 30 420 20 456 62S540 96 560 140S600 170 610 176";
  return [
    drawBand(0, 400, [
      [0, INK.white],
      [0.6, mixInks(INK.white, SNOW_SHADOW, 0.35)],
      [1, SNOW_SHADOW],
    ]),
    drawRepeated(22, () =>
      drawStroke(
        `M${random(-60, 560)} ${random(0, 400)}q40 -4 70 14t70 16`,
        [0, random(1, 4), 0],
        mixInks(SNOW_SHADOW, INK.white, 0.3),
      ),
    ),
    drawSpecks(random, { top: 0, bottom: 400 }, 500, 0.9, SNOW_SHADOW),
    drawShape(`${snowEdge}V-10Z`, mixInks(INK.slate, INK.sand, 0.35), 0.8, INK.slate),
    drawGroup(
      { x: 22, y: -20 },
      drawShape(
        `${snowEdge}V-10Z`,
        createGradient(
          [
            [0.35, INK.indigo],
            [0.6, INK.aqua],
          ],
          135,
        ),
      ),
      [0, 14, 30].map((offset) =>
        drawGroup(
          { x: offset, y: -offset },
          drawStroke(
            snowEdge,
            [2, 5, 1, 6, 2, 4].map((width) => width / (1 + offset / 14)),
            INK.white,
          ),
        ),
      ),
    ),
  ];
}

function drawThawedSoil(random: Random, x: number, y: number, radius: number): Layer {
  const outline = createSplinePath(
    samplePath(createEllipsePath(0, 0, radius), 20)
      .slice(1)
      .map((point): Point => {
        const ratio = random(0.82, 1.1);
        return [x + point.x * ratio, y + point.y * ratio];
      }),
    true,
  );
  return [
    drawBlurred(4, drawLine(outline, 14, SNOW_SHADOW)),
    drawShape(
      outline,
      createRadialGradient([
        [0.4, INK.bark],
        [1, mixInks(INK.brown, INK.slate, 0.4)],
      ]),
    ),
    drawClipped(
      outline,
      drawSpecks(
        random,
        { top: y - radius, bottom: y + radius, left: x - radius, right: x + radius },
        radius * 3,
        1.3,
        INK.mist,
      ),
    ),
    samplePath(outline, 140).map((point) =>
      drawCircle(point.x + random(-3, 3), point.y + random(-3, 3), random(0.6, 2.2), INK.white),
    ),
  ];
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
        Math.min(1, youth * 1.6),
      );
      return drawGroup(
        {
          rotationDeg: pair * 90 + Math.floor(pair / 2) * 41 + (index % 2) * 180 + random(-7, 7),
          scale: 1 - youth ** 1.6 * 0.8,
        },
        drawShape(
          LEAF,
          createGradient(
            [
              [0.1, INK.paleGreen],
              [0.45, color],
              [1, pair < 2 ? mixInks(color, INK.violet, 0.5) : color],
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
              .map(({ x, y }) => drawCircle(x, y * random(0.85, 1), random(0.4, 1.2), INK.white))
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
  description: "渚の薄雪を割って靫草の緑の若葉が広がり、かたわらに枯れた花穂が残っています。",
  draw: (random) => [
    drawSnowAndShore(random),
    drawThawedSoil(random, 232, 196, 122),
    drawThawedSoil(random, 66, 330, 68),
    drawThawedSoil(random, 78, 66, 46),
    drawThawedSoil(random, 384, 336, 50),
    drawRosette(random, { x: 66, y: 330, scale: 0.92, rotationDeg: 50 }, 6),
    drawRosette(random, { x: 78, y: 66, scale: 0.62, rotationDeg: 10 }, 5),
    drawRosette(random, { x: 384, y: 336, scale: 0.68, rotationDeg: 70 }, 5),
    drawRosette(random, { x: 232, y: 196, scale: 1.6, rotationDeg: 18 }, 9),
    drawDrySpike({ x: 466, y: 204, rotationDeg: -12, scale: 1.12 }),
  ],
};
