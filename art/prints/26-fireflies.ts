import {
  createBokashi,
  createEllipsePath,
  createGradient,
  createRadialGradient,
  createStrokeOutline,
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
  type Random,
  type Transform,
} from "../toolkit";

const GLOW = mixInks(INK.yellow, INK.paleGreen, 0.45);
const STREAM =
  "M150 168C110 190 240 204 170 236S20 280 -10 330V410H360C300 360 380 300 300 256S210 200 190 168Z";
const PERCH = "M620 380C540 280 400 214 190 236";

function drawGlow(x: number, y: number, radius: number): Layer {
  return drawCircle(
    x,
    y,
    radius,
    createRadialGradient([
      [0, INK.moon],
      [0.16, GLOW, 0.9],
      [0.45, INK.leaf, 0.4],
      [1, INK.teal, 0],
    ]),
  );
}

function drawElytron(): Layer {
  return [
    drawShape(
      "M0 -22L15 -22C21 -6 19 28 11 42Q4 46 1 38Z",
      createGradient(
        [
          [0, INK.slate],
          [0.4, INK.black],
          [1, INK.night],
        ],
        0,
      ),
      0.7,
      INK.gray,
    ),
    [6, 11].map((x) => drawStroke(`M${x} -18q4 26 -1 54`, [0, 0.7, 0], INK.gray)),
  ];
}

/** Draws a Genji firefly from above, head up, with the elytra opened by `openDeg`. */
function drawFirefly(transform: Transform, openDeg: number): Layer {
  const drawSides = (layer: Layer): Layer => [layer, drawGroup({ isMirrored: true }, layer)];
  return drawGroup(
    transform,
    drawGlow(0, 42, 96),
    drawSides([
      ["M8 -26l14 -6l4 -14l5 -4", "M10 -12l17 0l8 12l6 2", "M10 2l16 10l3 18l5 5"].map((leg) => [
        drawLine(leg, 3, INK.gray),
        drawLine(leg, 2, INK.black),
      ]),
      drawStroke("M3 -44Q8 -62 26 -70", [2.4, 1], INK.black),
    ]),
    drawShape(
      "M-12 -22H12C16 10 15 46 0 58C-15 46 -16 10 -12 -22Z",
      createGradient([
        [0.5, INK.bark],
        [0.56, INK.yellow],
        [0.8, INK.white],
      ]),
    ),
    [-4, 6, 16, 32, 44].map((y) => drawLine(`M-11 ${y}q11 4 22 0`, 0.6, INK.ochre)),
    openDeg > 20
      ? drawSides(
          drawShape(
            "M4 -16Q44 -12 58 26Q26 24 4 -8Z",
            createGradient([
              [0, INK.mist, 0.2],
              [1, INK.mist, 0.6],
            ]),
            0.5,
            INK.mist,
          ),
        )
      : "",
    drawSides(drawGroup({ y: -22, rotationDeg: -openDeg }, drawGroup({ y: 22 }, drawElytron()))),
    drawShape(createEllipsePath(0, -41, 8, 6), INK.black, 0.6, INK.gray),
    drawShape(
      "M-15 -21Q-16 -40 0 -41Q16 -40 15 -21Q0 -24 -15 -21Z",
      createBokashi(INK.rose, INK.vermilion),
      0.7,
    ),
    drawShape("M-1.4 -40h2.8v6l4 3l-4 3v5h-2.8v-5l-4 -3l4 -3Z", INK.black),
  );
}

function drawBridge(): Layer {
  const deck = "M70 176Q170 142 272 178";
  return [
    samplePath(deck, 9).map(({ x, y, index }) =>
      drawLine(`M${x} ${y - 14}v${index % 2 ? 14 : 38}`, 2.4, INK.night),
    ),
    drawLine(deck, 6, INK.night),
    drawGroup({ y: -12 }, drawLine(deck, 2, INK.night)),
  ];
}

function drawGrass(random: Random, left: number, right: number, count: number, lean: number): Layer {
  return drawRepeated(count, () =>
    drawShape(
      createStrokeOutline(
        `M${random(left, right)} 410q${lean * 0.1} ${-random(90, 150)} ${lean * random(0.2, 1.4)} ${-random(70, 220)}`,
        [5, 6, 0],
      ),
      mixInks(INK.night, INK.green, random(0.1, 0.7)),
      0.4,
      INK.teal,
    ),
  );
}

export const picture: Picture = {
  description: "夜の小川に無数の光が舞い、手前の草の葉では赤い胸の蛍が明るく光っています。",
  draw: (random) => [
    drawBand(0, 200, [
      [0, INK.night],
      [0.3, INK.indigo],
      [0.7, INK.blue],
    ]),
    drawShape("M0 140L170 156L600 92V210H0Z", mixInks(INK.indigo, INK.night, 0.45)),
    drawRepeated(46, (index) =>
      drawCircle(
        index * 14,
        150 - Math.abs(index - 12) * 2 + random(-10, 10),
        random(12, 26),
        mixInks(INK.indigo, INK.night, 0.45),
      ),
    ),
    drawBand(150, 400, [
      [0, INK.indigo, 0],
      [0.12, mixInks(INK.indigo, INK.teal, 0.55)],
      [0.6, INK.night],
    ]),
    drawShape(
      STREAM,
      createGradient([
        [0, INK.paleBlue],
        [0.25, INK.blue],
        [1, INK.indigo],
      ]),
    ),
    drawClipped(
      STREAM,
      drawRipples(random, { top: 190, bottom: 400, right: 340 }, 46, INK.indigo),
      drawRipples(random, { top: 220, bottom: 400, right: 300 }, 12, INK.paleGreen),
    ),
    samplePath(STREAM, 260).map(({ x, y }) =>
      drawStroke(
        `M${x} ${y + 3}q0 -8 ${random(-8, 8)} ${-random(0.04, 0.2) * (y - 110)}`,
        [2.4, 0],
        INK.pine,
      ),
    ),
    drawBridge(),
    [
      [70, 200],
      [272, 202],
    ].map(([x, y]) =>
      drawRepeated(40, () =>
        drawStroke(
          `M${x + random(-34, 34)} ${y + random(0, 6)}q0 -12 ${random(-9, 9)} ${-random(14, 30)}`,
          [2.6, 0],
          INK.night,
        ),
      ),
    ),
    drawRepeated(9, (index) => {
      const strand = `M${index * 11} -5q${random(8, 22)} 50 ${random(8, 22)} ${random(90, 170) - index * 7}`;
      return [
        drawLine(strand, 0.6, INK.teal),
        samplePath(strand, 14).map(({ x, y, index: leaf }) =>
          drawStroke(`M${x} ${y}l${leaf % 2 ? 5 : -5} 13`, [0, 3, 0], INK.green),
        ),
      ];
    }),
    drawGrass(random, -20, 60, 16, 70),
    drawGrass(random, 330, 640, 54, -70),
    drawRepeated(80, () => drawGlow(random(20, 580), random(70, 340), random(5, 15))),
    drawStroke(
      PERCH,
      [40, 76, 100, 78, 0],
      createGradient(
        [
          [0, INK.green],
          [0.4, INK.leaf],
          [1, INK.pine],
        ],
        20,
      ),
      0.8,
    ),
    [-12, -6, 0, 6, 12].map((y) =>
      drawStroke(
        `M620 ${380 + y}C540 ${280 + y * 3.4} 400 ${214 + y * 5} 194 236`,
        [0.8, 0.8, 0],
        INK.paleGreen,
      ),
    ),
    drawFirefly({ x: 196, y: 96, rotationDeg: 52, scale: 0.62 }, 62),
    drawFirefly({ x: 470, y: 92, rotationDeg: -34, scale: 0.44 }, 62),
    drawFirefly({ x: 404, y: 254, rotationDeg: -72, scale: 1.2 }, 7),
  ],
};
