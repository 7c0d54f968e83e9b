import {
  createBokashi,
  createContour,
  createCurve,
  createGradient,
  drawBand,
  drawCells,
  drawClipped,
  drawFoam,
  drawGroup,
  drawHatching,
  drawLine,
  drawRepeated,
  drawShape,
  drawSpecks,
  drawStroke,
  INK,
  interpolatePaths,
  mixInks,
  offsetPoint,
  samplePath,
  type Layer,
  type Picture,
  type Random,
  type Transform,
} from "../toolkit";

/** A trumpet shell with its apex up and its aperture toward the viewer. */
const BODY_WHORL = createContour(
  "-60 -44; -88 -10, -98 44, -78 106, -38 156, -12 196, 2 208; 40 150, 76 60, 72 -20, 56 -62",
);
const LIP = createContour(
  "44 -34; 84 -22, 118 24, 126 84, 100 146, 52 184, 18 198, 4 210; -6 178, -18 130, -14 70, 8 10, 44 -34",
);
const APERTURE = createContour(
  "48 -16; 78 -2, 100 36, 104 84, 84 132, 46 166, 12 194; 14 156, 4 116, 10 66, 30 22, 48 -16",
);
const SPIRE_WHORL = createContour("-43 -54; -60 -34, -67 -10, -60 14; 0 12, 58 -6; 62 -28, 55 -50, 40 -68");
const SPIRE_SCALES = [0.13, 0.2, 0.3, 0.45, 0.67, 1];
const APEX_Y = -238;
const SHELL_FILL = createGradient(
  [
    [0, mixInks(INK.sand, INK.rust, 0.5)],
    [0.3, INK.paper],
    [0.55, INK.white],
    [1, INK.sand],
  ],
  0,
);

/** Draws spiral cords between two guide paths, each marked with brown crescents. */
function drawCords(random: Random, cords: string[], markCount: number, markHeight: number): Layer {
  return cords.map((cord) => [
    samplePath(cord, markCount).map(({ x, y, angleDeg }) =>
      drawGroup(
        { x: x + random(-4, 4), y, rotationDeg: angleDeg, scale: markHeight / 12 },
        drawShape(
          `M0 0q7 6 0 12h${random(3, 8)}q${random(5, 10)} -6 0 -12Z`,
          mixInks(INK.rust, random() < 0.6 ? INK.bark : INK.ochre, random(0.1, 0.7)),
        ),
      ),
    ),
    drawLine(cord, 0.9, INK.brown),
  ]);
}

function drawShell(random: Random): Layer {
  const spire = SPIRE_SCALES.map((scale) =>
    drawGroup(
      { y: APEX_Y + 188 * scale, scale },
      drawShape(SPIRE_WHORL, SHELL_FILL),
      drawClipped(
        SPIRE_WHORL,
        drawCords(random, interpolatePaths("M-70 -54Q0 -44 66 -76", "M-70 0Q0 10 66 -22", 5), 7, 13),
      ),
      drawLine(SPIRE_WHORL, 1.4 / Math.sqrt(scale), INK.bark),
    ),
  );
  return [
    drawShape(BODY_WHORL, SHELL_FILL),
    drawClipped(
      BODY_WHORL,
      drawCords(random, interpolatePaths("M-104 -46Q-10 -20 80 -62", "M-104 176Q-10 214 80 170", 16), 9, 14),
      drawGroup({ opacity: 0.3 }, drawStroke("M-80 -30Q-130 70 -10 200", [20, 50, 20], INK.brown)),
    ),
    drawLine(BODY_WHORL, 1.5, INK.bark),
    spire.reverse(),
    drawShape(
      LIP,
      createGradient(
        [
          [0, INK.orange],
          [0.3, INK.peach],
          [1, INK.white],
        ],
        0,
      ),
    ),
    drawClipped(
      LIP,
      samplePath(createCurve("70 -20, 104 20, 116 84, 92 140, 44 180"), 12).map(({ x, y, angleDeg }) =>
        drawGroup(
          { x, y, rotationDeg: angleDeg },
          drawStroke("M-2.5 -14V14", [4, 1], INK.brown),
          drawStroke("M2.5 -14V14", [4, 1], INK.brown),
        ),
      ),
      samplePath(createCurve("22 14, 0 66, -6 120, 4 176"), 22).map(({ x, y }) =>
        drawStroke(`M${x - 12} ${y - 2}l26 5`, [0, 3.4, 2], INK.brown),
      ),
    ),
    drawLine(LIP, 1.5, INK.bark),
    drawShape(
      APERTURE,
      createGradient(
        [
          [0, mixInks(INK.crimson, INK.bark, 0.5)],
          [0.35, INK.vermilion],
          [0.7, INK.orange],
          [1, INK.peach],
        ],
        5,
      ),
      0.8,
      INK.rust,
    ),
    drawClipped(
      APERTURE,
      drawHatching("M30 30Q60 24 90 4", "M10 150Q30 160 56 164", 11, [0, 0.8, 2], INK.peach),
    ),
  ];
}

function drawSwash(random: Random): Layer {
  const edges = [
    "420 250, 350 236, 290 190, 210 196, 130 170, 60 196, -20 180",
    "420 130, 340 134, 260 96, 170 104, 80 70, -20 84",
  ];
  return edges.map((edge, index) => {
    const path = createCurve(edge);
    const water = `${path}V-10H420Z`;
    return [
      drawGroup({ y: 16, opacity: 0.25 }, drawShape(water, INK.brown)),
      drawShape(
        water,
        createGradient(
          index
            ? [
                [0, INK.indigo],
                [0.55, INK.blue],
                [1, INK.paleBlue],
              ]
            : [
                [0.3, INK.teal],
                [0.7, INK.aqua],
                [1, INK.mist],
              ],
        ),
      ),
      drawClipped(
        water,
        drawGroup(
          { scaleY: 0.45, rotationDeg: 10, opacity: 0.8 },
          drawCells(random, { left: -10, right: 460, top: index ? 70 : 260, bottom: 500 }, 36, (cell) =>
            drawStroke(cell, [0, 2.6, 0.5, 3, 0], INK.white),
          ),
        ),
      ),
      drawFoam(random, path, 17),
    ];
  });
}

function drawSmallShell(transform: Transform, color: string): Layer {
  return drawGroup(
    transform,
    drawShape("M0 -14L-20 2C-22 22 22 22 20 2Z", createBokashi(INK.white, color), 0.8, INK.brown),
    drawRepeated(7, (index) =>
      drawStroke(`M0 -13L${offsetPoint({ x: 0, y: -10 }, 51 + index * 13, 26).join(" ")}`, [0, 1], INK.rust),
    ),
  );
}

export const picture: Picture = {
  description: "波が寄せる砂浜に、茶色の模様の大きな巻き貝が、橙色の口を見せて横たわっています。",
  draw: (random) => [
    drawBand(0, 600, [
      [0.25, mixInks(INK.sand, INK.gray, 0.55)],
      [0.6, mixInks(INK.sand, INK.gray, 0.25)],
      [1, INK.sand],
    ]),
    drawSpecks(random, { top: 200, bottom: 600, right: 400 }, 600, 1.1, mixInks(INK.brown, INK.sand, 0.4)),
    drawHatching(
      createCurve("-10 260, 100 250, 220 280, 320 284, 410 320"),
      createCurve("-10 570, 100 590, 220 574, 320 606, 410 590"),
      10,
      [0, 1.6, 0, 2, 0],
      INK.paper,
    ),
    drawSwash(random),
    drawGroup(
      { x: 196, y: 380, rotationDeg: -36, opacity: 0.35 },
      drawShape(
        createContour("0 -238; 60 -60, 118 40, 100 146, 4 210; -78 106, -98 30, -64 -60, 0 -238"),
        INK.slate,
      ),
    ),
    drawGroup({ x: 202, y: 358, rotationDeg: -34, scale: 1.04 }, drawShell(random)),
    drawSmallShell({ x: 58, y: 516, rotationDeg: 24 }, INK.rose),
    drawSmallShell({ x: 112, y: 562, rotationDeg: -50, scale: 0.7 }, INK.lavender),
  ],
};
