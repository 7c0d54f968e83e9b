import {
  createBokashi,
  createEllipsePath,
  createGradient,
  createRadialGradient,
  createSplinePath,
  drawBand,
  drawCircle,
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

const TEPAL = "M3 0C6 -13 17 -17 26 -11Q31 -7 32 -2L36 0L32 2Q31 7 26 11C17 17 6 13 3 0Z";
const BLADE_GREEN = mixInks(INK.green, INK.teal, 0.35);
const HEADLAND =
  "M610 92C580 90 560 108 536 110L514 126L500 128L494 152L480 158L476 186L462 192L456 216L478 224L500 220L520 234L556 232L610 252Z";

function drawSeaFromCliff(random: Random): Layer {
  return [
    drawBand(0, 82, [
      [0, INK.blue],
      [0.7, INK.mist],
      [1, INK.moon],
    ]),
    drawBand(80, 400, [
      [0, INK.night],
      [0.4, INK.indigo],
      [1, INK.blue],
    ]),
    drawRipples(random, { top: 86, bottom: 340 }, 56, mixInks(INK.blue, INK.paleBlue, 0.4)),
    drawShape("M610 50C570 54 550 76 520 84L500 104H610Z", INK.slate),
    drawRepeated(26, () =>
      drawStroke(`M${random(420, 590)} ${random(218, 280)}q10 4 20 0t20 2`, [0, random(1, 3), 0], INK.mist),
    ),
    drawShape(
      HEADLAND,
      createGradient([
        [0, INK.green],
        [0.35, INK.slate],
        [1, INK.night],
      ]),
      1,
    ),
    drawClipped(
      HEADLAND,
      drawRepeated(50, (index) =>
        drawStroke(
          `M${random(470, 610)} ${random(126, 220)}l${-random(2, 10)} ${random(8, 18)}l2 ${random(6, 16)}`,
          [0, random(2, 6), 0],
          index % 3 ? INK.night : INK.gray,
        ),
      ),
      drawSpecks(random, { top: 98, bottom: 146, left: 470 }, 150, 1.2, INK.white),
    ),
    drawShape("M440 276l5 -12l4 1l4 -14l7 2l3 13l7 2l6 10Z", INK.slate, 0.8),
    drawShape(
      "M-10 250C120 250 260 310 400 340S560 380 610 384V410H-10Z",
      createGradient([
        [0, INK.green],
        [0.6, INK.pine],
      ]),
    ),
    samplePath(
      "M0 262C120 262 260 322 400 348S560 384 610 388M0 304C120 304 260 356 460 400M0 350C100 350 200 380 290 408",
      110,
    ).map(({ x, y }) => [
      drawRepeated(3, () =>
        drawStroke(
          `M${x} ${y + 20}q0 -24 ${random(-10, 16)} ${-random(34, 52)}`,
          [2.6, 2.6, 0.6],
          mixInks(BLADE_GREEN, INK.aqua, random(0, 0.4)),
        ),
      ),
      drawFlower({ x: x + random(-5, 8), y: y - random(4, 36), scale: random(0.1, 0.2), scaleY: 0.8 }, 0),
    ]),
  ];
}

/** Draws six tepals and the corona, which `cupOffset` shifts to turn the flower sideways. */
function drawFlower(transform: Transform, cupOffset: number): Layer {
  return drawGroup(
    transform,
    [60, 180, 300, 0, 120, 240].map((rotationDeg, index) =>
      drawGroup(
        { rotationDeg },
        drawShape(
          TEPAL,
          createGradient(
            [
              [0.1, index < 3 ? INK.paleBlue : INK.mist],
              [0.6, INK.white],
            ],
            0,
          ),
          0.7,
          INK.slate,
        ),
        drawLine("M12 0H29M13 -4q6 -4 12 -3M13 4q6 4 12 3", 0.4, INK.paleBlue),
      ),
    ),
    drawCircle(0, 0, 9, INK.ochre, 0.6),
    drawShape(
      createSplinePath(
        samplePath(createEllipsePath(0, cupOffset, 11.5), 19)
          .slice(1)
          .map(({ x, y, index }): Point => [x * (index % 2 ? 1 : 0.93), y + (index % 2) * 0.6]),
        true,
      ),
      createRadialGradient([
        [0.2, INK.orange],
        [0.8, INK.yellow],
      ]),
      0.8,
      INK.rust,
    ),
    [-2.4, 0, 2.4].map((x) => drawCircle(x, cupOffset * 0.6 + (x ? 1 : -2.4), 1.4, INK.moon)),
  );
}

function drawUmbel(random: Random, transform: Transform, stem: string): Layer {
  const placements = [
    { x: 4, y: -48 },
    { x: 50, y: -28 },
    { x: -44, y: -26 },
    { x: 54, y: 26 },
    { x: -6, y: 12 },
  ];
  return drawGroup(
    transform,
    drawStroke(stem, [5.5, 8], INK.leaf, 0.8),
    drawStroke("M-6 14Q-30 40 -52 50", [5, 9, 0], INK.sand, 0.6),
    placements.map(({ x, y }) =>
      drawStroke(`M-6 10Q${x * 0.3} ${y - 24} ${x} ${y}`, [2.4, 3.4], INK.paleGreen, 0.6),
    ),
    placements.map(({ x, y }, index) =>
      drawFlower(
        {
          x,
          y,
          rotationDeg: (Math.atan2(y, x) * 180) / Math.PI - 90 + random(-14, 14),
          scale: index === 4 ? 1.1 : 0.95,
          scaleY: index === 4 ? 0.96 : random(0.62, 0.85),
        },
        index === 4 ? 2 : 7,
      ),
    ),
  );
}

function drawBlades(random: Random, baseX: number, count: number, height: number): Layer {
  return drawRepeated(count, (index) => {
    const spread = (index - count / 2 + 0.8) * random(22, 34);
    const rise = height * random(0.65, 1);
    const blade = `M${baseX + index * 5} 420c0 ${-rise * 0.5} ${spread * 0.3} ${-rise * 0.85} ${spread} ${-rise}`;
    return [
      drawStroke(
        blade,
        [10, 12, 13, 13, 13, 12, 11, 10, 8, 2],
        createBokashi(mixInks(BLADE_GREEN, INK.aqua, index % 2 ? 0.55 : 0.15), INK.pine),
        0.8,
      ),
      drawStroke(blade, [1, 1, 0], INK.pine),
    ];
  });
}

export const picture: Picture = {
  description: "冬の濃紺の海を見下ろす崖に、黄色い杯をのせた白い水仙が房になって咲いています。",
  draw: (random) => [
    drawSeaFromCliff(random),
    drawBlades(random, 60, 6, 330),
    drawBlades(random, 200, 8, 300),
    drawUmbel(
      random,
      { x: 122, y: 232, scale: 0.9, rotationDeg: -12, isMirrored: true },
      "M-6 10Q-10 120 20 240",
    ),
    drawUmbel(random, { x: 296, y: 166, scale: 1.45, rotationDeg: 6 }, "M-6 10Q-30 90 -26 220"),
    drawBlades(random, 250, 4, 190),
  ],
};
