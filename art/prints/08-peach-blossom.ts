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

const TWIG_COLOR = mixInks(INK.brown, INK.crimson, 0.2);
const PETAL = "M0 0C-13-7-15-20 0-30C15-20 13-7 0 0Z";
const TWIGS: [path: string, baseWidth: number, nodeCount: number][] = [
  ["M70 330Q56 180 78 20", 8, 7],
  ["M104 300Q250 230 440 72", 10, 9],
  ["M180 262Q216 150 290 34", 8, 6],
  ["M10 420C90 320 140 220 172 50", 24, 8],
];

function drawRiverMouth(random: Random): Layer {
  return [
    drawBand(0, 400, [
      [0, mixInks(INK.aqua, INK.moon, 0.45)],
      [0.4, mixInks(INK.aqua, INK.teal, 0.6)],
      [1, mixInks(INK.teal, INK.night, 0.6)],
    ]),
    drawRepeated(7, (band) => {
      const current = `M-20 ${band * 66 - 10}c110-50 190 ${random(20, 60)} 320 8s200-50 330-6`;
      return drawRepeated(4, (line) =>
        drawGroup(
          { y: line * (3 + band * 0.6), opacity: 0.55 },
          drawStroke(
            current,
            Array.from({ length: 7 }, () => Math.max(0, random(-0.8, 2.2))),
            INK.white,
          ),
        ),
      );
    }),
    drawRepeated(14, () =>
      drawGroup(
        { x: random(200, 590), y: random(150, 390), rotationDeg: random(50, 130), scale: random(0.4, 0.55) },
        drawShape(PETAL, INK.pink, 0.8, INK.rose),
      ),
    ),
  ];
}

function drawBlossom(random: Random, transform: Transform): Layer {
  const pink = mixInks(INK.rose, INK.pink, random(0.2, 0.65));
  const petalFill = createGradient([
    [0, mixInks(pink, INK.white, 0.45)],
    [0.6, pink],
    [1, INK.crimson],
  ]);
  return drawGroup(
    transform,
    drawRepeated(5, (index) =>
      drawGroup(
        { rotationDeg: index * 72 + random(-5, 5) },
        drawShape(PETAL, petalFill, 0.7, INK.crimson),
        drawLine("M0-8V-22M-2-9l-3-9M2-9l3-9", 0.4, INK.rose),
      ),
    ),
    drawRepeated(15, (index) => {
      const length = random(8, 14);
      return drawGroup(
        { rotationDeg: index * 24 },
        drawLine(`M0-2V${-length}`, 0.6, INK.white),
        drawCircle(0, -length, 1.1, INK.yellow),
      );
    }),
  );
}

function drawBud(transform: Transform): Layer {
  return drawGroup(
    transform,
    drawShape("M2 0C4-10 16-8 21 0C16 8 4 10 2 0Z", createBokashi(INK.rose, INK.pink, 0), 0.7, INK.crimson),
    drawShape("M0 0Q2-7 10-6L6-2 11 0 6 2 10 6Q2 7 0 0Z", TWIG_COLOR),
  );
}

function drawLeafTuft(transform: Transform): Layer {
  return drawGroup(
    transform,
    [-26, 20, -2].map((rotationDeg) =>
      drawGroup(
        { rotationDeg },
        drawShape("M0 0Q14-8 34-2Q16 6 0 0Z", createBokashi(INK.paleGreen, INK.leaf, 0), 0.6, INK.pine),
        drawLine("M2 0L28-2", 0.4, INK.pine),
      ),
    ),
  );
}

function drawPeachBranch(random: Random): Layer {
  return [
    TWIGS.map(([path, baseWidth]) => [
      drawStroke(path, [baseWidth, baseWidth * 0.55, 2.5], TWIG_COLOR, 0.9),
      drawStroke(path, [baseWidth / 6, 0], INK.rust),
    ]),
    TWIGS.map(([path, , nodeCount]) =>
      samplePath(path, nodeCount + 1)
        .slice(2)
        .map(({ x, y, angleDeg, progress, index }) => {
          const side = index % 2 ? 1 : -1;
          if (progress === 1) return drawLeafTuft({ x, y, rotationDeg: angleDeg });
          const bud = drawBud({ x, y, rotationDeg: angleDeg - side * 42, scale: 1.1 });
          if (progress > 0.83) return [bud, drawBud({ x, y, rotationDeg: angleDeg + side * 40, scale: 0.8 })];
          return [
            index % 3 === 0 ? drawLeafTuft({ x, y, rotationDeg: angleDeg - side * 55 }) : bud,
            drawBlossom(random, {
              x: x + side * 12,
              y: y + side * 6,
              rotationDeg: random(0, 180),
              scale: random(0.9, 1.22),
              scaleY: random(0.75, 1),
            }),
          ];
        }),
    ),
  ];
}

function drawPaperDoll(transform: Transform, robe: string, color: string, hair: string): Layer {
  return drawGroup(
    transform,
    drawShape(robe, color, 0.8),
    drawClipped(
      robe,
      [
        [-10, 8],
        [8, 20],
        [-4, 38],
        [20, 6],
        [-22, 14],
        [8, 46],
      ].map(([x, y]) =>
        drawRepeated(5, (index) =>
          drawGroup({ x, y, rotationDeg: index * 72 }, drawCircle(0, -2.4, 1.5, INK.white)),
        ),
      ),
    ),
    drawShape("M-8-2L0 13 8-2Z", INK.white, 0.6),
    drawShape(createRectanglePath(-12, 24, 24, 7), INK.yellow, 0.6),
    drawShape(createEllipsePath(0, -10, 7.5, 9.5), INK.white, 0.7),
    drawShape(hair, INK.black),
    [drawLine("M-4.6-9h2.600M2-9h2.6", 0.7), drawCircle(0, -4.4, 0.9, INK.vermilion)],
  );
}

function drawDollRaft(random: Random): Layer {
  return drawGroup(
    { x: 446, y: 284, scaleY: 0.8 },
    [88, 100].map((radius) => drawStroke(createEllipsePath(0, 8, radius), [0, 2.4, 0, 2, 0], INK.aqua)),
    [drawCircle(0, 9, 76, INK.brown, 1), drawCircle(0, 0, 74, INK.ochre, 1)],
    drawRepeated(90, (index) =>
      drawGroup(
        { rotationDeg: index * 4 },
        drawStroke("M6 0H68", [0.4, 3], mixInks(INK.sand, INK.moon, random())),
      ),
    ),
    samplePath(createEllipsePath(0, 0, 71), 40).map(({ x, y, angleDeg }) =>
      drawGroup(
        { x, y, rotationDeg: angleDeg + 32 },
        drawShape("M-10 0Q0-8 10 0Q0 8-10 0Z", INK.sand, 0.7, INK.brown),
      ),
    ),
    drawPaperDoll(
      { x: -24, y: -24, rotationDeg: 6, scaleY: 1.25 },
      "M-8-2H-30V22H-12L-16 56H16L12 22H30V-2Z",
      INK.violet,
      "M-8-11Q-9-20-3-21L-2-32H4V-20Q9-18 8-11Q0-19-8-11Z",
    ),
    drawPaperDoll(
      { x: 26, y: -12, rotationDeg: 12, scaleY: 1.25, scale: 0.9 },
      "M-8-2Q-18 6-17 26L-13 54H13L17 26Q18 6 8-2Z",
      INK.vermilion,
      "M-10 0C-14-28 14-28 10 0H7Q8-12 0-16Q-8-12-7 0Z",
    ),
  );
}

export const picture: Picture = {
  description: "まっすぐな枝に桃の花が咲きそろい、その下の川を、桟俵にのせた流し雛が海へ下っていきます。",
  draw: (random) => [drawRiverMouth(random), drawDollRaft(random), drawPeachBranch(random)],
};
