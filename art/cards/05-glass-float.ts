import {
  createBokashi,
  createContour,
  createCurve,
  createEllipsePath,
  createGradient,
  createRadialGradient,
  createScallopedPath,
  createSplinePath,
  drawBand,
  drawCircle,
  drawClipped,
  drawCloud,
  drawGroup,
  drawHatching,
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

const RADIUS = 100;

function drawRope(path: string, width: number, twistCount: number): Layer {
  return [
    drawLine(path, width + 1.6, INK.bark),
    drawLine(path, width, mixInks(INK.sand, INK.ochre, 0.4)),
    samplePath(path, twistCount).map(({ x, y, angleDeg }) =>
      drawGroup(
        { x, y, rotationDeg: angleDeg },
        drawLine(`M${-width / 2} ${-width / 2}l${width} ${width}`, 0.7, INK.brown),
      ),
    ),
  ];
}

/** Projects the knot at `row` and `column` of the net onto the sphere. */
function projectKnot(row: number, column: number): Point {
  const latitude = (row * Math.PI) / 6;
  const longitude = (column * Math.PI) / 6;
  return [Math.sin(latitude) * Math.sin(longitude) * (RADIUS + 1), -Math.cos(latitude) * (RADIUS + 1)];
}

function drawNet(): Layer {
  const knots = [0, 1, 2, 3, 4, 5].flatMap((row) =>
    [-3, -2, -1, 0, 1, 2, 3].filter((column) => (row + column) % 2 === 0).map((column) => ({ row, column })),
  );
  return [
    knots.map(({ row, column }) =>
      [-1, 1]
        .filter((step) => Math.abs(column + step) <= 3)
        .map((step) =>
          drawRope(
            createSplinePath([0, 0.5, 1].map((ratio) => projectKnot(row + ratio, column + step * ratio))),
            3.4,
            13,
          ),
        ),
    ),
    knots.map(({ row, column }) => {
      const [x, y] = projectKnot(row, column);
      return [
        drawShape(createEllipsePath(x, y, 4.6, 5.6), INK.sand, 0.9, INK.bark),
        drawLine(`M${x - 4} ${y}l7 -3m-6 6l7 -3`, 0.7, INK.brown),
      ];
    }),
  ];
}

function drawFloat(random: Random, transform: Transform, lightColor: string, darkColor: string): Layer {
  return drawGroup(
    transform,
    drawRope("M0 -100V-420", 6, 52),
    drawCircle(
      0,
      0,
      RADIUS,
      createRadialGradient([
        [0, lightColor, 0.7],
        [0.65, mixInks(lightColor, darkColor, 0.4), 0.88],
        [1, darkColor],
      ]),
      1.3,
    ),
    drawClipped(
      createEllipsePath(0, 0, RADIUS - 5),
      drawShape(
        "M-100 -100H100V-18Q0 14 -100 -18Z",
        createGradient([
          [0, darkColor, 0.1],
          [1, darkColor, 0.6],
        ]),
      ),
      drawCircle(
        30,
        56,
        62,
        createRadialGradient([
          [0, INK.moon, 0.95],
          [1, lightColor, 0],
        ]),
      ),
      drawRepeated(34, () =>
        drawLine(createEllipsePath(random(-90, 90), random(-90, 90), random(0.7, 2.6)), 0.6, INK.white),
      ),
    ),
    drawStroke("M-80 -18A82 82 0 0 1 -24 -78", [0, 15, 12, 0], INK.white),
    drawStroke("M86 20A88 88 0 0 1 10 88", [0, 5, 0], mixInks(lightColor, INK.white, 0.6)),
    drawNet(),
    [-104, -110, -116].map((y) => drawRope(`M-5 ${y}h10`, 4.5, 2)),
    drawRepeated(7, (index) =>
      drawStroke(`M0 103q${index - 3} 14 ${(index - 3) * 3} 26`, [3, 1.4], INK.sand, 0.5),
    ),
  );
}

function drawHarbor(random: Random): Layer {
  const roofs = drawRepeated(16, (index) =>
    drawGroup(
      {
        x: index < 6 ? index * 22 : (index - 6) * 20 + 6,
        y: index < 6 ? 484 + random(-6, 2) : 497,
        scale: random(0.6, 0.8),
      },
      drawShape("M-11 0v-10h22v10Z", INK.paper, 0.5),
      drawShape("M-15 -9l5 -8h20l5 8Z", INK.slate, 0.5),
      drawLine("M-5 -4h3m5 0h3", 3, INK.brown),
    ),
  );
  return [
    drawBand(0, 500, [
      [0, INK.ochre],
      [0.35, mixInks(INK.moon, INK.yellow, 0.25)],
      [0.75, INK.paper],
      [1, INK.peach],
    ]),
    drawCloud(
      random,
      createCurve("180 490, 240 420, 300 390, 340 330, 400 320, 460 490"),
      INK.white,
      INK.peach,
    ),
    drawShape(createContour("200 498; 270 474, 320 480, 370 464, 410 470; 410 498"), INK.paleBlue),
    drawShape(
      createScallopedPath(random, createCurve("-10 498; -10 410; 50 416, 120 450, 190 466, 250 498"), 60),
      createBokashi(INK.green, INK.aqua),
    ),
    drawBand(496, 600, [
      [0, INK.paleBlue],
      [0.5, INK.blue],
      [1, INK.indigo],
    ]),
    roofs,
    drawRipples(random, { top: 502, bottom: 600, right: 400 }, 44, INK.moon),
  ];
}

function drawEaves(): Layer {
  return drawGroup(
    { rotationDeg: -6, y: 6 },
    drawShape("M-20 -20H430V46H-20Z", INK.bark),
    drawRepeated(10, (index) => drawShape(`M${index * 46 - 10} -10h14l8 66h-14Z`, INK.brown, 1)),
    drawShape("M-20 46H430V72H-20Z", mixInks(INK.brown, INK.rust, 0.5), 1.2),
    drawHatching(
      createCurve("-20 50, 120 52, 260 49, 430 51"),
      createCurve("-20 68, 140 64, 280 69, 430 66"),
      5,
      [1, 0, 1, 0.2, 1],
      INK.bark,
    ),
  );
}

export const picture: Picture = {
  description: "港を見下ろす軒先に、縄で編んだ網に包まれたガラスの浮き玉が三つ下がり、日に透けています。",
  draw: (random) => [
    drawHarbor(random),
    drawFloat(random, { x: 372, y: 132, scale: 0.46 }, INK.yellow, INK.rust),
    drawFloat(random, { x: 70, y: 178, scale: 0.6 }, INK.paleBlue, mixInks(INK.blue, INK.indigo, 0.5)),
    drawFloat(random, { x: 226, y: 318, scale: 1.26 }, INK.aqua, mixInks(INK.teal, INK.pine, 0.25)),
    drawEaves(),
  ],
};
