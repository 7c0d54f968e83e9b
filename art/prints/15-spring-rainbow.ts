import {
  createBokashi,
  createEllipsePath,
  createGradient,
  createRadialGradient,
  drawBand,
  drawBlurred,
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
  type Random,
  type Transform,
} from "../toolkit";

const HORIZON_Y = 262;
const RAINBOW_INKS = [INK.vermilion, INK.orange, INK.yellow, INK.leaf, INK.teal, INK.blue, INK.violet];
const FIELD = "M-5 292C90 284 190 310 270 342S480 372 605 352V405H-5Z";

function drawRainbow(): Layer {
  return [
    drawCircle(
      352,
      282,
      190,
      createRadialGradient([
        [0.6, INK.white, 0],
        [1, INK.white, 0.55],
      ]),
    ),
    drawBlurred(
      1.6,
      RAINBOW_INKS.map((ink, index) =>
        drawLine(createEllipsePath(352, 282, 226 - index * 6.6), 7.4, mixInks(ink, INK.white, 0.2)),
      ),
    ),
    drawBand(200, HORIZON_Y, [
      [0, INK.moon, 0],
      [1, INK.moon, 0.6],
    ]),
  ];
}

function drawRainCloud(random: Random, edge: string, ink: string): Layer {
  const lobes = samplePath(edge, 12).map(
    ({ x, y }) => `A20 13 0 0 0 ${x + random(-6, 6)} ${y + random(-4, 4)}`,
  );
  return drawShape(
    `M-60 -20V60${lobes.join("")}V-20Z`,
    createGradient([
      [0.1, ink],
      [1, mixInks(ink, INK.white, 0.55)],
    ]),
    0.8,
    INK.mist,
  );
}

function drawIsland(random: Random, ridge: string, ink: string): Layer {
  return [
    drawShape(`${ridge}Z`, createBokashi(ink, mixInks(ink, INK.paleGreen, 0.6))),
    drawClipped(
      `${ridge}Z`,
      drawRepeated(4, (row) =>
        samplePath(ridge, 34).map(({ x, y }) =>
          drawCircle(
            x + random(-4, 4),
            y + row * 8 + random(2, 8),
            random(5, 8),
            createGradient([
              [0, random() < 0.15 ? INK.pink : mixInks(INK.leaf, INK.pine, random())],
              [0.8, ink, 0],
            ]),
          ),
        ),
      ),
    ),
  ];
}

function drawTraveller(): Layer {
  const canopy = createEllipsePath(0, 0, 34, 17);
  return [
    drawShape("M-9 -50Q0 -56 9 -49L12 -28L9 0Q0 3 -12 0L-9 -28Z", INK.indigo, 0.7),
    drawRepeated(5, (stripe) =>
      drawLine(`M${-7 + stripe * 3.6} -30l${stripe * 0.4 - 1.4} 30`, 0.5, INK.paleBlue),
    ),
    drawShape("M7 -48L18 -38L17 -22Q10 -20 8 -28Z", INK.blue, 0.7),
    drawShape("M-10 -38H9v11H-10Z", INK.ochre, 0.7),
    drawLine("M-6 4h5M3 4h5", 2.4, INK.bark),
    drawGroup(
      { x: -5, y: -58, rotationDeg: -20 },
      drawShape(canopy, INK.vermilion, 0.8),
      drawLine(createEllipsePath(0, -3, 17, 8), 4.5, INK.white),
      samplePath(canopy, 29).map(({ x, y }) => drawLine(`M0 -6L${x} ${y}`, 0.4, INK.bark)),
      drawCircle(0, -7, 2.4, INK.black),
    ),
  ];
}

function drawRapeFlower(random: Random, transform: Transform): Layer {
  return drawGroup(
    transform,
    drawStroke("M0 0Q4 40 -2 90", [1.6, 3], INK.green),
    [22, 32, 44].map((y, index) =>
      drawStroke(
        `M2 ${y + 10}q${index % 2 ? 10 : -10} -4 ${index % 2 ? 17 : -15} -14`,
        [1, 2 + index * 2, 0],
        INK.green,
      ),
    ),
    drawRepeated(13, () =>
      drawGroup(
        { x: random(-11, 11), y: random(-8, 12), rotationDeg: random(0, 90) },
        drawRepeated(4, (petal) =>
          drawGroup(
            { rotationDeg: petal * 90 },
            drawShape(
              createEllipsePath(3, 0, 2.8, 2.2),
              mixInks(INK.yellow, INK.moon, random(0, 0.4)),
              0.35,
              INK.rust,
            ),
          ),
        ),
        drawCircle(0, 0, 1, INK.leaf),
      ),
    ),
    drawSpecks(random, { top: -14, bottom: -8, left: -4, right: 4 }, 10, 2.2, INK.leaf),
  );
}

export const picture: Picture = {
  description: "春の雨があがった入り江に大きな虹がかかり、菜の花の丘から赤い傘の人が見あげています。",
  draw: (random) => [
    drawBand(0, HORIZON_Y, [
      [0, INK.blue],
      [0.5, INK.paleBlue],
      [1, INK.mist],
    ]),
    drawRainbow(),
    drawRepeated(70, () =>
      drawStroke(`M${random(0, 150)} ${random(30, 130)}l-22 110`, [0, 0.7, 0], INK.mist),
    ),
    drawRainCloud(random, "M-30 128Q120 130 300 -6", INK.slate),
    drawRainCloud(random, "M-30 72Q90 76 220 -12", mixInks(INK.slate, INK.indigo, 0.6)),
    drawShape("M250 263Q300 240 330 248T400 242T480 263Z", mixInks(INK.paleBlue, INK.blue, 0.3)),
    drawBand(HORIZON_Y, 400, [
      [0, INK.blue],
      [0.3, INK.teal],
      [0.8, INK.aqua],
    ]),
    drawRipples(random, { top: 268, bottom: 360 }, 40, INK.mist),
    drawIsland(random, "M-20 272C10 226 50 214 90 236S160 244 214 272", INK.green),
    drawIsland(random, "M478 280C500 250 520 258 548 240S600 236 640 280", INK.green),
    [
      { x: 372, y: 294 },
      { x: 424, y: 276, scale: 0.6 },
    ].map((transform) =>
      drawGroup(
        transform,
        drawShape("M-20 -4Q0 1 18 -2L14 4H-13Z", INK.bark),
        drawShape("M-8 -28H9Q6 -16 11 -4H-9Q-13 -16 -8 -28Z", INK.white, 0.5),
        drawLine("M-2 -28q-3 12 0 24M4 -28q-3 12 0 24", 0.4),
      ),
    ),
    drawShape(
      FIELD,
      createGradient([
        [0, INK.yellow],
        [0.45, INK.paleGreen],
        [1, INK.green],
      ]),
    ),
    drawClipped(
      FIELD,
      drawSpecks(random, { top: 285, bottom: 390 }, 1000, 2.4, INK.yellow),
      drawSpecks(random, { top: 285, bottom: 400 }, 300, 1.4, INK.leaf),
    ),
    drawStroke("M205 318C160 326 230 346 170 366S130 400 130 410", [3, 22, 50], INK.sand),
    drawGroup({ x: 186, y: 350, scale: 1.15 }, drawTraveller()),
    drawRepeated(7, (index) =>
      drawRapeFlower(random, {
        x: index * 18,
        y: random(325, 385),
        scale: 1.25,
        rotationDeg: random(-10, 14),
      }),
    ),
    drawRepeated(17, (index) =>
      drawRapeFlower(random, {
        x: 270 + index * 21,
        y: random(372, 400) - index * 2.4,
        scale: 1 + index * 0.025,
        rotationDeg: random(-12, 12),
      }),
    ),
  ],
};
