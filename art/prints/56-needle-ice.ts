import {
  createBokashi,
  createEllipsePath,
  createGradient,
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

const SOIL = mixInks(INK.bark, INK.brown, 0.4);
const BIRD_BODY =
  "M-48 -78C-44 -94 -24 -100 -10 -88C2 -76 26 -68 44 -46L58 -32C40 -28 24 -16 2 -16C-28 -16 -48 -40 -47 -68Z";

function drawShore(random: Random): Layer {
  return [
    drawBand(0, 140, [
      [0, INK.paleBlue],
      [0.5, INK.paper],
      [1, INK.peach],
    ]),
    drawShape("M-10 138V112C30 100 60 108 90 118S160 128 200 138Z", mixInks(INK.slate, INK.lavender, 0.5)),
    drawBand(136, 200, [
      [0, INK.indigo],
      [1, INK.paleBlue],
    ]),
    drawRipples(random, { top: 140, bottom: 170 }, 16, INK.peach),
    drawShape(
      "M-10 176C140 166 300 184 610 170V410H-10Z",
      createGradient([
        [0, INK.mist],
        [0.14, INK.brown],
        [0.5, INK.bark],
        [1, INK.black],
      ]),
    ),
    drawSpecks(random, { top: 178, bottom: 400 }, 420, 1.2, INK.gray),
  ];
}

function drawSoilCrumb(random: Random, x: number, y: number, radius: number): Layer {
  const corners = samplePath(createEllipsePath(x, y, radius, radius * 0.7), 8)
    .slice(1)
    .map((point): Point => [point.x + random(-0.25, 0.25) * radius, point.y + random(-0.25, 0.25) * radius]);
  return [
    drawShape(createSplinePath(corners, true), mixInks(SOIL, INK.rust, random(0, 0.5)), 0.7),
    drawLine(`M${corners.slice(3, 6).join("L")}`, 1, INK.mist),
  ];
}

/** Draws a glassy bundle of ice fibers that rises from the origin to a broken top. */
function drawIceColumn(random: Random, transform: Transform, height: number): Layer {
  const bend = random(-5, 5);
  const tint = mixInks(INK.paleBlue, INK.aqua, random(0, 0.5));
  return drawGroup(
    transform,
    drawShape(
      `M-7 0Q${bend - 7} ${-height / 2} -8 ${-height}l4 -5l2 4l4 -8l3 7l3 -2Q${bend + 7} ${-height / 2} 6 1L0 4Z`,
      createGradient([
        [0, INK.white],
        [0.3, tint],
        [0.8, INK.blue, 0.9],
        [1, INK.indigo, 0.7],
      ]),
      0.6,
      INK.white,
    ),
    drawRepeated(5, (index) =>
      drawStroke(
        `M${index * 2.6 - 6} ${-height}q${bend} ${height / 2} 0 ${height * random(0.5, 1)}`,
        [0.4, random(0.5, 2.2), 0],
        index === 3 ? INK.blue : INK.white,
      ),
    ),
    drawLine(`M${bend / 2 - 7} ${-height * random(0.3, 0.6)}l6 2l7 -3`, 0.7, INK.white),
  );
}

/** Draws a frosted crust of soil, whose front edge is `edge`, lifted by ice columns of `height`. */
function drawLiftedCrust(random: Random, edge: string, count: number, height: number, scale: number): Layer {
  const samples = samplePath(edge, count);
  return [
    samples.map(({ x, y }) =>
      drawIceColumn(random, { x, y: y + height * scale, scale, rotationDeg: random(-6, 6) }, height - 2),
    ),
    [22, 15, 8, 0].map((depth) =>
      samples.map(({ x, y }) => [
        drawSoilCrumb(
          random,
          x + random(-6, 6) * scale,
          y - (depth * 0.6 + random(0, 4)) * scale,
          random(6, 11) * scale,
        ),
        drawSoilCrumb(random, x + random(-9, 9) * scale, y - depth * 0.6 * scale, random(2, 4) * scale),
      ]),
    ),
    samples.map(({ x, y, index }) => [
      index % 2
        ? drawIceColumn(
            random,
            { x, y: y + (height + 8) * scale, scale: scale * 0.8, rotationDeg: random(-16, 16) },
            height * random(0.25, 0.75),
          )
        : "",
      drawRepeated(4, () =>
        drawSoilCrumb(
          random,
          x + random(-10, 10) * scale,
          y + (height + random(6, 16)) * scale,
          random(2, 5) * scale,
        ),
      ),
    ]),
  ];
}

/** Draws a male Daurian redstart, with its feet at the origin. */
function drawRedstart(): Layer {
  return drawGroup(
    { x: 352, y: 190, scale: 1.3 },
    drawLine("M-2 -18L-10 0m-9 2l9 -2l7 2M12 -20L8 1m-9 2l9 -2l7 2", 1.7),
    drawShape("M44 -44L104 -16L100 -8L40 -28Z", INK.orange, 0.8),
    drawStroke("M50 -41L104 -15", [3, 5, 4], INK.bark),
    drawShape(
      BIRD_BODY,
      createGradient([
        [0.4, mixInks(INK.orange, INK.vermilion, 0.3)],
        [0.85, INK.orange],
        [1, INK.peach],
      ]),
    ),
    drawClipped(
      BIRD_BODY,
      samplePath("M-40 -50Q-24 -20 30 -26", 16).map(({ x, y }) =>
        drawLine(`M${x} ${y}q2 4 7 6m-3 -14q2 4 7 6`, 0.5, INK.rust),
      ),
      drawShape("M-52 -100H40V-60L-14 -62C-24 -56 -36 -52 -52 -56Z", INK.black),
      drawShape(
        "M-50 -81C-38 -87 -28 -86 -20 -78C-12 -72 -4 -73 3 -78L-10 -104H-50Z",
        createGradient([
          [0.2, INK.gray],
          [1, INK.white],
        ]),
      ),
    ),
    drawLine(BIRD_BODY, 0.9),
    drawShape(
      "M-16 -66C-4 -78 26 -66 40 -50L62 -30C36 -30 10 -34 -6 -46C-14 -52 -19 -60 -16 -66Z",
      INK.black,
    ),
    drawLine("M14 -58L46 -41M16 -52L54 -35M12 -44L46 -33M-8 -62q6 2 10 8M-10 -55q5 2 9 8", 0.7, INK.gray),
    drawShape("M8 -60L22 -55L19 -51L22 -48L16 -46L15 -41L5 -47Z", INK.white),
    drawShape("M-47 -80L-60 -75L-46 -73Z", INK.black),
    drawShape(createEllipsePath(-34, -78, 2.4), INK.night, 0.4, INK.slate),
    drawCircle(-34.8, -78.8, 0.7, INK.white),
  );
}

function drawOakLeaf(transform: Transform): Layer {
  return drawGroup(
    transform,
    drawShape(
      "M0 0Q10 -14 20 -9Q28 -26 42 -16Q54 -32 66 -19Q82 -26 84 -11Q104 -4 86 9Q84 24 68 18Q56 30 44 15Q28 24 22 9Q10 13 0 0Z",
      createBokashi(INK.ochre, INK.rust, 0),
      1.8,
      INK.white,
    ),
    drawLine(
      "M-12 1L90 0M20 0l14 -15M20 0l14 14M40 0l18 -20M40 0l18 19M60 0l18 -15M60 0l17 14",
      0.9,
      INK.moon,
    ),
  );
}

export const picture: Picture = {
  description: "冷えこんだ朝の海辺で霜柱が黒い土を持ち上げ、その上にじょうびたきがとまっています。",
  draw: (random) => [
    drawShore(random),
    drawLiftedCrust(random, "M-10 188Q50 180 120 190", 22, 50, 0.36),
    drawLiftedCrust(random, "M500 200Q560 188 610 194", 16, 56, 0.45),
    drawLiftedCrust(random, "M-10 244Q30 232 84 246", 8, 60, 0.8),
    drawLiftedCrust(random, "M150 226C220 190 330 204 450 222", 15, 84, 1.4),
    drawRedstart(),
    drawOakLeaf({ x: 40, y: 374, rotationDeg: -12, scale: 1.15, scaleY: 0.75 }),
    drawIceColumn(random, { x: 380, y: 378, rotationDeg: 80, scale: 1.2 }, 56),
    drawIceColumn(random, { x: 330, y: 384, rotationDeg: -76 }, 40),
    drawLiftedCrust(random, "M530 304Q570 284 620 290", 5, 60, 1.5),
  ],
};
