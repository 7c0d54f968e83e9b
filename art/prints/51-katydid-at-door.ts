import {
  createBokashi,
  createEllipsePath,
  createGradient,
  createRectanglePath,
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
  type Random,
} from "../toolkit";

const WOOD = mixInks(INK.brown, INK.rust, 0.35);
const GREEN_SHELL = createGradient([
  [0, INK.green],
  [0.5, INK.leaf],
  [1, INK.paleGreen],
]);
const ABDOMEN = "M46 -70C0 -84 -70 -76 -108 -50C-84 -26 -20 -20 30 -31C46 -34 62 -38 68 -48Z";
const FOREWING = "M34 -88C0 -97 -60 -90 -116 -68C-104 -54 -40 -48 0 -52C20 -54 36 -60 42 -66Z";

function drawNightGarden(random: Random): Layer {
  return [
    drawBand(0, 200, [
      [0, INK.night],
      [1, INK.blue],
    ]),
    drawSpecks(random, { top: 0, bottom: 130, left: 400 }, 22, 1.1, INK.moon),
    drawShape("M500 58A23 23 0 1 0 522 96A23.5 23.5 0 0 1 500 58Z", INK.moon),
    drawShape("M470 192C500 180 520 164 556 170L610 158V192Z", INK.indigo),
    drawBand(190, 320, [
      [0, INK.indigo],
      [1, INK.night],
    ]),
    drawRipples(random, { top: 194, bottom: 270, left: 450, right: 520 }, 18, INK.paleBlue),
    drawRepeated(16, () =>
      drawStroke(
        `M${random(540, 620)} 320q-6 ${-random(70, 130)} ${-random(20, 90)} ${-random(60, 120)}`,
        [3.4, 2.4, 0],
        mixInks(INK.pine, INK.teal, random(0, 0.6)),
      ),
    ),
  ];
}

function drawShoji(random: Random): Layer {
  return [
    drawShape(
      createRectanglePath(0, 0, 400, 310),
      createGradient(
        [
          [0, mixInks(INK.ochre, INK.orange, 0.5)],
          [0.45, mixInks(INK.moon, INK.yellow, 0.3)],
          [1, INK.moon],
        ],
        60,
      ),
    ),
    drawRepeated(70, () =>
      drawLine(`M${random(0, 380)} ${random(0, 290)}q${random(-5, 5)} 4 ${random(-8, 8)} 8`, 0.4, INK.ochre),
    ),
    drawRepeated(3, (index) =>
      drawShape(createRectanglePath(42 + index * 118, -5, 5, 300), INK.rust, 0.6, INK.brown),
    ),
    drawRepeated(4, (index) =>
      drawShape(createRectanglePath(-5, 26 + index * 68, 400, 5), INK.rust, 0.6, INK.brown),
    ),
    drawShape(createRectanglePath(-5, 288, 400, 24), WOOD, 1),
    drawShape(createRectanglePath(392, -5, 24, 317), createBokashi(INK.rust, INK.bark, 0), 1),
    drawShape(createEllipsePath(404, 62, 5, 19), INK.bark, 1.4, INK.ochre),
  ];
}

function drawFloor(random: Random): Layer {
  return [
    drawShape(
      createRectanglePath(-5, 310, 610, 95),
      createGradient(
        [
          [0.2, mixInks(INK.rust, INK.ochre, 0.45)],
          [0.65, WOOD],
          [1, INK.bark],
        ],
        0,
      ),
      1,
    ),
    drawRepeated(34, () =>
      drawStroke(
        `M${random(-100, 520)} ${random(324, 400)}q60 ${random(-5, 5)} 120 0t120 0`,
        [0, 1.1, 0],
        INK.brown,
      ),
    ),
    drawLine("M0 319H600M0 362H600", 2, INK.bark),
  ];
}

function drawLeg(femur: string, femurWidths: number[], tibia: string, tarsus: string, color: string): Layer {
  return [
    samplePath(tibia, 10)
      .slice(2)
      .map(({ x, y, angleDeg }) =>
        drawGroup({ x, y, rotationDeg: angleDeg }, drawLine("M3 -5L0 0L3 5", 0.7)),
      ),
    drawStroke(tibia, [5, 3.4, 3.2], mixInks(color, INK.ochre, 0.5), 0.9),
    samplePath(tarsus, 4).map(({ x, y }) => drawShape(createEllipsePath(x, y, 3.8, 2.2), INK.brown, 0.7)),
    drawStroke(femur, femurWidths, color, 1),
    drawStroke(femur, [0, femurWidths[1] / 7, 0], INK.pine),
  ];
}

function drawKatydid(): Layer {
  const hindFemur = "M14 -38Q-30 -74 -84 -142";
  const legColor = mixInks(INK.leaf, INK.paleGreen, 0.45);
  return drawGroup(
    { x: 258, y: 338, scale: 1.42 },
    drawGroup({ opacity: 0.35 }, drawShape(createEllipsePath(-10, -2, 130, 7), INK.bark)),
    drawLeg("M10 -50Q-14 -90 -48 -152", [14, 20, 13, 6, 6], "M-48 -152L-92 -14", "M-94 -13h-14", INK.green),
    drawLeg("M70 -46L116 -66", [7, 7, 5], "M116 -66L142 -14", "M143 -13h14", INK.green),
    drawShape(ABDOMEN, GREEN_SHELL, 1),
    drawClipped(
      ABDOMEN,
      drawRepeated(9, (index) => drawLine(`M${-90 + index * 13} -70q-8 26 4 50`, 0.8, INK.pine)),
    ),
    drawStroke("M-104 -52l-16 -4", [4, 0], INK.brown),
    drawShape(FOREWING, GREEN_SHELL),
    drawClipped(
      FOREWING,
      drawStroke("M40 -88C0 -94 -60 -88 -116 -68", [22, 16, 6], WOOD),
      drawRepeated(19, (index) => drawLine(`M${32 - index * 8} -78l-12 28`, 0.5, INK.pine)),
      samplePath("M16 -70Q-40 -74 -96 -66", 9).map(({ x, y }) =>
        drawShape(`M${x} ${y}l-2 5h-5l2 -5Z`, INK.black),
      ),
      drawLine("M38 -76Q-30 -82 -112 -67M38 -66Q-30 -58 -110 -65", 0.7, INK.paleGreen),
    ),
    drawLine(FOREWING, 1),
    drawStroke("M96 -78C130 -170 60 -214 -50 -206", [2, 1.2, 0.3], INK.bark),
    drawShape("M72 -85C84 -90 97 -83 102 -67C105 -54 105 -42 98 -33C88 -32 76 -44 70 -56Z", GREEN_SHELL, 1),
    drawShape(
      "M28 -92C44 -87 60 -87 74 -87C78 -72 76 -58 70 -48C58 -41 46 -46 42 -58C38 -70 30 -76 26 -84Z",
      GREEN_SHELL,
      1,
    ),
    drawStroke("M28 -87Q54 -80 88 -84", [8, 8, 3], WOOD),
    drawLine("M56 -80q-2 16 4 28M88 -46l15 -3M92 -38l8 -3M92 -35l3 9l6 2M99 -35l7 6l1 6", 1, INK.pine),
    drawShape(createEllipsePath(91, -72, 4, 5.4), createBokashi(INK.rust, INK.bark), 0.7),
    drawStroke("M98 -74C130 -130 180 -160 226 -146", [2.2, 1.3, 0.4], INK.ochre),
    drawLeg("M66 -44L98 -22", [8, 8, 5], "M98 -22L112 2", "M114 3h14", legColor),
    drawLeg("M42 -38L20 -62", [9, 8, 6], "M20 -62L26 3", "M24 4h-14", legColor),
    drawCircle(14, -38, 8.5, legColor, 1),
    drawLeg(hindFemur, [17, 26, 23, 15, 9, 6, 8], "M-84 -142L-130 0", "M-132 2h-16", legColor),
    samplePath(hindFemur, 20)
      .slice(2, 10)
      .map(({ x, y, angleDeg }) =>
        drawGroup({ x, y, rotationDeg: angleDeg }, drawLine("M-4 -7L0 0L-4 7", 0.5, INK.green)),
      ),
  );
}

export const picture: Picture = {
  description: "灯りのともる障子の戸口にきりぎりすがとまり、外の暗い海には細い月がかかっています。",
  draw: (random) => [drawNightGarden(random), drawShoji(random), drawFloor(random), drawKatydid()],
};
