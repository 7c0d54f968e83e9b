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
  type Point,
  type Random,
  type Transform,
} from "../toolkit";

const BODY =
  "M-208 17C-216 0 -194 -12 -170 -22C-140 -36 -110 -56 -60 -59C10 -61 90 -36 150 -15L170 -16V16L150 14C100 30 40 49 -30 49C-80 49 -120 42 -150 30C-168 25 -186 27 -197 20L-197 12C-188 19 -168 13 -144 9C-166 3 -188 1 -200 6Z";
const OLIVE = mixInks(INK.green, INK.ochre, 0.35);
const BAR_COLOR = mixInks(INK.crimson, INK.violet, 0.2);
const TAIL =
  "M160 -14C180 -26 200 -46 224 -48C220 -28 212 -12 210 0C212 12 220 28 222 46C200 44 180 26 160 14Z";

function drawFin(outline: string, [x, y]: Point): Layer {
  return [
    drawShape(outline, createBokashi(OLIVE, INK.bark, 0), 1),
    drawClipped(
      outline,
      samplePath(outline, 30).map((tip) => drawLine(`M${x} ${y}L${tip.x} ${tip.y}`, 0.5)),
    ),
  ];
}

/** Draws a male chum salmon in spawning colors, with its hooked jaw to the left. */
function drawSalmon(random: Random, transform: Transform): Layer {
  return drawGroup(
    transform,
    drawFin(TAIL, [140, 0]),
    drawFin("M-28 -56L-4 -92C10 -86 24 -66 36 -48Z", [-30, -26]),
    drawShape("M100 -31C108 -44 122 -42 124 -34L118 -24Z", INK.pine, 1),
    drawFin("M70 34L98 64C110 54 118 38 124 20Z", [66, 10]),
    drawShape("M-186 2L-140 5V14L-184 19Q-178 10 -186 2Z", INK.bark),
    drawShape("M-197 4l2 5l1 -5ZM-190 3l2 4l1 -4ZM-190 17l1 -5l2 5Z", INK.sand),
    drawShape(
      BODY,
      createGradient([
        [0, INK.pine],
        [0.3, OLIVE],
        [0.6, mixInks(INK.paleGreen, INK.sand, 0.6)],
        [0.9, INK.paper],
      ]),
    ),
    drawClipped(
      BODY,
      drawStroke(
        "M-100 4Q20 14 160 2",
        [50, 60, 14],
        createGradient([
          [0, BAR_COLOR, 0],
          [0.5, BAR_COLOR, 0.35],
          [1, BAR_COLOR, 0],
        ]),
      ),
      drawRepeated(10, (index) => {
        const height = 44 - index * 3 + random(-6, 6);
        const x = -88 + index * 24 + random(-4, 4);
        return drawStroke(
          `M${x} ${-height}q${random(-10, 10)} ${height / 2} 0 ${height}t${random(-6, 6)} ${height}`,
          [0, random(6, 14), random(10, 18), random(12, 24), random(8, 18), random(6, 14), 0],
          createGradient([
            [0, INK.bark, 0.6],
            [0.45, BAR_COLOR, 0.9],
            [1, index % 3 ? INK.rose : INK.slate, 0.5],
          ]),
        );
      }),
      drawGroup(
        { opacity: 0.4 },
        drawRepeated(34, (column) =>
          drawLine(`M${-104 + column * 8} ${-60 + (column % 2) * 4}${"q6 4 0 8".repeat(12)}`, 0.5, INK.moon),
        ),
      ),
      drawStroke("M-108 -16C-40 -20 60 -4 166 0", [1.2, 0.8], INK.bark),
      drawShape(
        "M-210 -50H-124C-98 -20 -94 20 -122 48H-210Z",
        createGradient([
          [0.15, INK.pine],
          [0.55, OLIVE],
          [0.85, INK.moon],
        ]),
        1.1,
      ),
      drawStroke("M-136 -22C-120 -6 -120 18 -138 32", [0, 1.4, 0]),
      drawStroke("M-192 -2Q-160 -6 -138 12", [0, 1.2, 0.6]),
      drawLine("M-160 28Q-134 36 -116 30M-146 34Q-130 41 -118 37", 0.6),
    ),
    drawLine(BODY, 1.2),
    drawCircle(-156, -12, 4.2, INK.sand, 0.7),
    drawCircle(-156.5, -12, 3, INK.black),
    drawFin("M-104 26C-84 24 -62 36 -48 54C-66 62 -92 48 -104 32Z", [-108, 25]),
    drawFin("M0 44C18 44 32 54 40 66C22 70 8 60 0 48Z", [-3, 42]),
  );
}

function drawRiverWater(random: Random): Layer {
  return [
    drawBand(0, 400, [
      [0, INK.aqua],
      [0.25, INK.teal],
      [0.8, INK.indigo],
    ]),
    [60, 190, 280, 430].map((x, index) =>
      drawShape(
        `M${x} 0h${24 + (index % 2) * 26}l170 340h-90Z`,
        createGradient([
          [0, INK.moon, 0.3],
          [1, INK.aqua, 0],
        ]),
      ),
    ),
    drawRipples(random, { top: 0, bottom: 36 }, 46, INK.mist),
    drawRepeated(22, (index) =>
      drawGroup(
        {
          x: (index * 167) % 640,
          y: 56 + index * 13,
          rotationDeg: random(8, 18),
          scale: random(0.2, 0.32),
          opacity: 0.5,
        },
        [BODY, TAIL, "M-28 -56L-4 -92L36 -48ZM70 34L98 64L124 20Z"].map((part) => drawShape(part, INK.night)),
      ),
    ),
    drawRepeated(150, (index) => {
      const x = random(-10, 610);
      const radius = random(8, 14) + index / 16;
      return drawGroup(
        { x, y: 352 + index * 0.3 + x * 0.04, rotationDeg: random(-25, 25) },
        drawShape(
          createEllipsePath(0, 0, radius, radius * 0.6),
          createGradient([
            [0, [INK.gray, INK.teal, INK.brown, INK.slate][index % 4]],
            [1, INK.indigo],
          ]),
          0.8,
          INK.night,
        ),
      );
    }),
  ];
}

export const picture: Picture = {
  description: "光の差しこむ河口の水中を、紅い婚姻色をまとった鮭の群れがさかのぼっていきます。",
  draw: (random) => [
    drawRiverWater(random),
    drawSalmon(random, { x: 548, y: 168, scale: 0.5, rotationDeg: 18 }),
    drawSalmon(random, { x: 396, y: 88, scale: 0.62, rotationDeg: 8 }),
    drawSalmon(random, { x: 150, y: 292, scale: 0.56, rotationDeg: 16 }),
    drawSalmon(random, { x: 470, y: 346, scale: 0.7, rotationDeg: 9 }),
    drawSalmon(random, { x: 294, y: 204, scale: 1.08, rotationDeg: 14 }),
    drawRepeated(14, (index) =>
      drawLine(
        createEllipsePath(70 + random(-12, 12) + index * 3, 140 - index * 8, random(1, 3.6)),
        0.8,
        INK.white,
      ),
    ),
  ],
};
