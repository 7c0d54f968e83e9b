import {
  createEllipsePath,
  createGradient,
  createRectanglePath,
  createSplinePath,
  drawBand,
  drawCircle,
  drawClipped,
  drawGroup,
  drawLine,
  drawRepeated,
  drawRipples,
  drawSailboat,
  drawShape,
  drawStroke,
  INK,
  mixInks,
  type Layer,
  type Picture,
  type Point,
  type Random,
  type Transform,
} from "../toolkit";

const WINDOW = createEllipsePath(470, 118, 140);
const PETAL_BASE = INK.crimson;
const PETAL_TIP = mixInks(INK.pink, INK.white, 0.6);
const LEAFLET =
  "M0 0C-14 -10 -28 -34 -30 -62Q-20 -56 -13 -46C-16 -64 -8 -82 0 -96C8 -82 16 -66 12 -48Q20 -60 31 -66C28 -36 14 -10 0 0Z";
/** Petal rings from the outside in; `y` raises the inner rings so that the flower reads as a cup. */
const PETAL_RINGS = [
  { count: 9, length: 138, y: 6 },
  { count: 9, length: 118, y: -2 },
  { count: 8, length: 94, y: -12 },
  { count: 8, length: 72, y: -22 },
  { count: 7, length: 50, y: -28 },
];

function drawPetal(random: Random, length: number, halfAngleDeg: number): Layer {
  const rim = Array.from({ length: 13 }, (_, index): Point => {
    const offset = index / 6 - 1;
    const angle = (offset * halfAngleDeg * Math.PI) / 180;
    const radius =
      length * (1 - 0.26 * offset ** 4) + (index % 2 ? 1 : -1) * random(0, 2) ** 2 * (length / 100);
    return [Math.sin(angle) * radius, -Math.cos(angle) * radius];
  });
  const outline = createSplinePath(
    [[0, 0], [rim[0][0] * 0.8, rim[0][1] * 0.6], ...rim, [rim[12][0] * 0.8, rim[12][1] * 0.6]],
    true,
  );
  return [
    drawShape(
      outline,
      createGradient([
        [0.02, PETAL_TIP],
        [0.24, mixInks(INK.rose, INK.pink, 0.2)],
        [0.6, PETAL_BASE],
      ]),
      0.7,
      INK.crimson,
    ),
    rim
      .slice(1, -1)
      .map(([x, y]) =>
        drawStroke(
          `M${x * 0.3} ${y * 0.2}Q${x * 0.8} ${y * 0.6} ${x * 0.92} ${y * random(0.84, 0.95)}`,
          [0.9, 0.5, 0],
          mixInks(INK.rose, INK.crimson, 0.4),
        ),
      ),
  ];
}

function drawBlossom(random: Random): Layer {
  return [
    PETAL_RINGS.map(({ count, length, y }, ring) =>
      drawGroup(
        { y, scaleY: 0.86 },
        drawRepeated(count, (index) =>
          drawGroup(
            {
              rotationDeg:
                (((index * (count === 8 ? 3 : 2)) % count) * 360) / count + ring * 23 + random(-8, 8),
            },
            drawPetal(random, length * random(0.84, 1.14), 23 + ring * 3),
          ),
        ),
      ),
    ),
    drawRepeated(90, () =>
      drawGroup(
        { y: -26, rotationDeg: random(-115, 115), scale: random(0.55, 1.15) },
        drawLine("M0 0V-22", 0.7, INK.moon),
        drawShape(createEllipsePath(0, -24, 1.6, 3.6), INK.yellow, 0.3, INK.rust),
      ),
    ),
    [-30, 30, 0].map((rotationDeg) =>
      drawGroup(
        { y: -24, rotationDeg },
        drawShape("M0 0Q-8 -8 0 -16Q8 -8 0 0Z", INK.paleGreen, 0.5),
        drawCircle(0, -15, 2, INK.crimson),
      ),
    ),
    [-32, 32, 0].map((x) =>
      drawGroup({ x: x * 0.5, y: 22 - Math.abs(x) * 0.2, rotationDeg: x * 1.2 }, drawPetal(random, 42, 40)),
    ),
  ];
}

function drawLeaf(transform: Transform, ink: string): Layer {
  return drawGroup(
    transform,
    drawStroke("M0 70V-30", [4, 2.5], INK.leaf, 0.5),
    [{ rotationDeg: -58, scale: 0.8 }, { rotationDeg: 56, scale: 0.8 }, { y: -22 }].map((leaflet) =>
      drawGroup(
        leaflet,
        drawShape(
          LEAFLET,
          createGradient([
            [0, mixInks(ink, INK.leaf, 0.5)],
            [0.8, mixInks(ink, INK.pine, 0.5)],
          ]),
          0.9,
        ),
        ["M0 0V-90", "M0 -8Q-16 -28 -27 -57", "M0 -8Q16 -30 28 -61", "M0 -42l-8 -18", "M0 -52l7 -16"].map(
          (vein) => drawStroke(vein, [1.6, 0.2], INK.paleGreen),
        ),
      ),
    ),
  );
}

function drawBud(): Layer {
  return [
    drawStroke("M400 400Q430 300 464 236", [6, 4], INK.leaf, 0.7),
    drawGroup(
      { x: 464, y: 238, rotationDeg: 22 },
      [
        "M0 0C-34 -8 -28 -44 0 -56C28 -44 34 -8 0 0Z",
        "M0 0C-32 -6 -30 -36 -12 -48C8 -40 18 -16 0 0Z",
        "M0 0C32 -6 30 -30 20 -41C0 -36 -12 -16 0 0Z",
      ].map((petal) =>
        drawShape(
          petal,
          createGradient([
            [0, INK.pink],
            [0.8, INK.crimson],
          ]),
          0.7,
          INK.crimson,
        ),
      ),
      [
        "M0 2Q-22 0 -26 -22",
        "M0 2Q22 0 26 -20",
        "M0 3Q-3 -8 0 -20",
        "M0 2Q-20 10 -38 4",
        "M0 2Q18 14 34 12",
      ].map((sepal) => drawStroke(sepal, [5, 12, 0], INK.leaf, 0.6)),
    ),
  ];
}

function drawSeaWindow(random: Random): Layer {
  return [
    drawClipped(
      WINDOW,
      drawBand(0, 116, [
        [0, INK.paleBlue],
        [1, INK.white],
      ]),
      drawShape("M470 117Q510 84 540 94T610 84V117Z", mixInks(INK.aqua, INK.blue, 0.3)),
      drawBand(116, 262, [
        [0, INK.indigo],
        [0.5, INK.blue],
        [1, INK.paleBlue],
      ]),
      drawRipples(random, { top: 122, bottom: 250, left: 310 }, 26, INK.white),
      drawSailboat({ x: 450, y: 132, scale: 0.6 }),
    ),
    drawLine(WINDOW, 7, INK.bark),
  ];
}

export const picture: Picture = {
  description: "海の見える丸窓の前で、紅色の大きな牡丹が幾重にも花びらを広げています。",
  draw: (random) => [
    drawBand(0, 400, [
      [0, INK.ochre],
      [0.5, mixInks(INK.moon, INK.ochre, 0.4)],
      [1, INK.ochre],
    ]),
    drawRepeated(40, (index) =>
      drawGroup(
        { opacity: random(0.05, 0.3) },
        drawShape(
          createRectanglePath((index % 8) * 80 - 20, Math.floor(index / 8) * 80, 80, 80),
          INK.moon,
          1.5,
          INK.rust,
        ),
      ),
    ),
    drawSeaWindow(random),
    drawStroke("M210 410Q200 330 236 240", [15, 9], INK.brown, 0.8),
    drawBud(),
    drawLeaf({ x: 122, y: 140, rotationDeg: -52 }, INK.green),
    drawLeaf({ x: 96, y: 270, rotationDeg: -104, scale: 1.05 }, INK.pine),
    drawLeaf({ x: 478, y: 340, rotationDeg: 76, scale: 0.9 }, INK.green),
    drawLeaf({ x: 160, y: 334, rotationDeg: -146, scale: 0.9 }, INK.teal),
    drawLeaf({ x: 336, y: 312, rotationDeg: 136, scale: 1.05 }, INK.pine),
    drawGroup({ x: 244, y: 194, rotationDeg: -12, scale: 1.12 }, drawBlossom(random)),
  ],
};
