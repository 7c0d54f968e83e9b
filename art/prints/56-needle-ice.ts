import {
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
      [0, INK.blue],
      [0.55, INK.paleBlue],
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

/** Draws a bundle of ice fibers that rises from the origin and lifts a cap of soil. */
function drawIceColumn(random: Random, transform: Transform, height: number): Layer {
  const lean = random(-10, 16);
  return drawGroup(
    transform,
    drawRepeated(9, (index) => {
      const x = (index - 4) * 3.8;
      const rise = height + random(-5, 5);
      const bottom = random(-3, 5);
      const shade = index > 5 ? INK.paleBlue : INK.white;
      return drawShape(
        `M${x} ${bottom}q${-lean * 0.2} ${-rise / 2} ${lean} ${-rise}l2 -3l2 3q${-lean * 1.2} ${rise / 2} ${-lean} ${rise}Z`,
        createGradient([
          [0, INK.white],
          [index % 3 ? 0.55 : 0.15, shade],
          [1, INK.blue],
        ]),
        0.45,
        INK.blue,
      );
    }),
    drawLine(`M${-14 + lean * 0.3} ${-height * 0.6}q14 3 30 0`, 0.6, INK.white),
    drawRepeated(4, (index) =>
      drawSoilCrumb(random, lean - 10 + index * 8, -height - random(0, 5), random(4, 9)),
    ),
    drawRepeated(4, (index) => drawSoilCrumb(random, -14 + index * 11, random(3, 8), random(3, 7))),
  );
}

function drawIceRow(random: Random, path: string, count: number, scale: number): Layer {
  return samplePath(path, count).map(({ x, y }) =>
    drawIceColumn(random, { x: x + random(-6, 6), y: y + random(-6, 6), scale }, random(48, 78)),
  );
}

/** Draws a male Daurian redstart, with its feet at the origin. */
function drawRedstart(): Layer {
  return drawGroup(
    { x: 396, y: 186, scale: 1.22 },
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
    drawShape(createEllipsePath(-34, -78, 2.6), INK.black, 0.6, INK.gray),
    drawCircle(-34.8, -78.8, 0.7, INK.white),
  );
}

function drawOakLeaf(transform: Transform): Layer {
  return drawGroup(
    transform,
    drawShape(
      "M0 0Q10 -14 20 -9Q28 -26 42 -16Q54 -32 66 -19Q82 -26 84 -11Q104 -4 86 9Q84 24 68 18Q56 30 44 15Q28 24 22 9Q10 13 0 0Z",
      createGradient(
        [
          [0, INK.ochre],
          [1, INK.rust],
        ],
        0,
      ),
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
  description: "冷えこんだ朝の海辺で霜柱が黒い土を持ち上げ、そばの石にじょうびたきがとまっています。",
  draw: (random) => [
    drawShore(random),
    drawIceRow(random, "M-10 214L610 210", 36, 0.42),
    drawShape(
      "M322 276L334 222L368 190L428 184L470 206L496 272Z",
      createGradient([
        [0, INK.mist],
        [0.2, INK.gray],
        [0.7, INK.slate],
      ]),
      1.2,
    ),
    drawLine("M368 190L380 214L364 250M380 214L436 210L470 206M436 210L452 256", 0.9, INK.slate),
    drawRedstart(),
    drawIceRow(random, "M-10 270Q300 280 610 304", 19, 0.85),
    drawIceRow(random, "M10 352Q160 376 330 366", 7, 1.65),
    drawIceRow(random, "M550 396L610 390", 2, 1.4),
    drawOakLeaf({ x: 392, y: 368, rotationDeg: -14, scale: 1.2, scaleY: 0.8 }),
  ],
};
