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
  drawShape,
  drawStroke,
  INK,
  mixInks,
  samplePath,
  type Layer,
  type Picture,
  type Random,
} from "../toolkit";

const TRUNK = "M292-10C300 120 290 280 268 410H548C524 280 512 120 514-10Z";
const FOREWING = "M27-26C48-4 58 60 50 112C46 140 34 160 24 156C8 140 2 96 3 60C4 24 12-8 27-26Z";
const WING_VEINS =
  "M27-24C40 10 44 40 46 64L43 112 35 150M26-20Q30 24 34 58L34 108 28 152M25-18Q18 20 21 54L24 102 20 146M21 54L13 92 13 130M22-14Q10 20 9 58L6 96M53 66L46 64 34 58 21 54 9 58M48 120L43 112 34 116 34 108 24 110 24 102 14 102 13 92M46 84L52 96";
const MARKING_GREEN = mixInks(INK.leaf, INK.aqua, 0.5);

function drawMirrored(...layers: Layer[]): Layer {
  return [layers, drawGroup({ isMirrored: true }, layers)];
}

function drawCicada(): Layer {
  const abdomen = "M-25 0C-32 36-24 84 0 108C24 84 32 36 25 0Z";
  return [
    drawMirrored(
      ["M18-56L42-66 40-92 46-102", "M24-36L56-40 68-16 78-12", "M24-10L60 10 66 44 74 52"].map((leg) =>
        drawStroke(leg, [6.5, 5, 3, 1], INK.ochre, 0.8),
      ),
    ),
    drawShape(
      abdomen,
      createGradient([
        [0, INK.rust],
        [0.5, INK.orange],
        [1, INK.brown],
      ]),
      1,
    ),
    drawClipped(
      abdomen,
      drawRepeated(8, (index) => [
        drawLine(`M-32 ${14 + index * 11}q32 12 64 0`, 2.4, INK.bark),
        drawLine(`M-32 ${17 + index * 11}q32 12 64 0`, 0.8, INK.moon),
      ]),
    ),
    drawMirrored(
      drawShape(
        FOREWING,
        createGradient([
          [0, INK.aqua, 0.4],
          [0.45, INK.white, 0.55],
          [1, INK.moon, 0.9],
        ]),
        1,
      ),
      drawClipped(FOREWING, drawLine(WING_VEINS, 0.9, INK.bark)),
      [
        [43, 113],
        [34, 113],
        [24, 107],
        [14, 99],
        [37, 143],
        [29, 146],
        [21, 139],
      ].map(([x, y]) => drawCircle(x, y, 1.9, INK.brown)),
      drawStroke("M27-26C44-8 54 36 53 76", [4, 3, 1], MARKING_GREEN, 0.6),
    ),
    drawShape("M-28-36C-32-14-20 8 0 14C20 8 32-14 28-36Z", INK.rust, 1),
    drawMirrored(
      drawShape("M0-36H10L8-18 3-22 2-6 0-2ZM15-36H24Q25-16 17-4Q14-20 15-36Z", INK.black),
      drawStroke("M12-34Q13-18 6-8", [2, 4, 1], MARKING_GREEN),
      drawStroke("M0 5Q8 2 14 9", [5, 2], MARKING_GREEN, 0.5),
    ),
    drawShape("M-22-62Q-28-50-27-44L-33-34Q0-25 33-34L27-44Q28-50 22-62Z", MARKING_GREEN, 1),
    drawMirrored(
      drawShape("M3-60H20Q25-50 22-40L5-36Q2-46 3-60Z", INK.rust, 1.3),
      drawLine("M9-57l3 15M16-57l3 12", 1.2),
    ),
    drawShape("M-24-62Q-22-74-9-76Q0-85 9-76Q22-74 24-62Q0-58-24-62Z", MARKING_GREEN, 1),
    drawMirrored(
      drawShape("M0-74L8-72 16-69 13-64 6-66 0-62Z", INK.black),
      drawLine("M10-76l9-10", 0.9, INK.sand),
      drawGroup(
        { x: 24, y: -67, rotationDeg: -25 },
        drawShape(createEllipsePath(0, 0, 5.5, 7), createBokashi(INK.paleGreen, INK.brown), 0.9),
      ),
      drawCircle(3, -68, 1.1, INK.vermilion),
    ),
  ];
}

function drawTrunk(random: Random): Layer {
  return [
    drawShape(
      TRUNK,
      createGradient(
        [
          [0, INK.rust],
          [0.18, INK.bark],
          [1, mixInks(INK.bark, INK.night, 0.6)],
        ],
        0,
      ),
      1.4,
    ),
    drawClipped(
      TRUNK,
      drawRepeated(170, (index) => {
        const x = random(270, 545);
        const path = `M${x} ${random(-60, 380)}q${random(-5, 5)} 40 ${(x - 400) / 22} ${random(60, 120)}`;
        return drawStroke(
          path,
          [0, random(1, 4), 0],
          index % 2 ? INK.black : mixInks(INK.rust, INK.bark, Math.min(1, (x - 220) / 330)),
        );
      }),
    ),
  ];
}

function drawCedarSpray(random: Random, path: string, color: string): Layer {
  return [
    drawStroke(path, [4, 1], color),
    samplePath(path, 15).map(({ x, y, angleDeg, index, progress }) =>
      drawGroup(
        {
          x,
          y,
          rotationDeg: angleDeg + (index % 2 ? 30 : -44) + random(-8, 8),
          scale: 1.1 - progress * 0.45,
        },
        drawRepeated(12, (needle) =>
          drawLine(`M${needle * 4 + 7} ${needle ** 2 * -0.06 - 3.4}l-7 3.4 7 2.8`, 1.3, color),
        ),
      ),
    ),
  ];
}

export const picture: Picture = {
  description: "夕日が海に沈むころ、杉の幹にとまったひぐらしが、透きとおった羽をたたんで鳴いています。",
  draw: (random) => [
    drawBand(0, 256, [
      [0, INK.slate],
      [0.3, mixInks(INK.peach, INK.gray, 0.35)],
      [0.62, INK.peach],
      [1, INK.orange],
    ]),
    drawCircle(160, 226, 40, createBokashi(INK.white, INK.moon)),
    ["M40 204Q110 196 186 202", "M150 170Q220 162 300 168"].map((cloud) =>
      drawStroke(cloud, [0, 7, 4, 0], mixInks(INK.rust, INK.peach, 0.4)),
    ),
    drawBand(254, 400, [
      [0, INK.rust],
      [0.35, INK.slate],
      [1, INK.indigo],
    ]),
    drawRepeated(22, (index) =>
      drawStroke(`M${128 + random(-14, 14)} ${257 + index * 3.8}h${random(44, 76)}`, [0, 2.2, 0], INK.moon),
    ),
    drawRepeated(70, (index) =>
      drawGroup(
        { x: random(-10, 610), y: 326 + index * 0.9 + random(-12, 12), scale: random(0.9, 1.4) },
        drawShape(
          "M0-22L5-8 3-8 10 6 6 5 15 20 10 19 22 40 26 80H-26L-22 40-10 19-15 20-6 5-10 6-3-8-5-8Z",
          mixInks(INK.pine, INK.night, index / 70),
        ),
      ),
    ),
    ["M300 14Q210 10 150 84", "M260-10Q150-10 84 44", "M-10 30Q50 50 66 130", "M510 50Q570 50 600 110"].map(
      (path) => drawCedarSpray(random, path, INK.pine),
    ),
    drawTrunk(random),
    drawGroup({ x: 392, y: 162, rotationDeg: -8, scale: 1.3 }, drawCicada()),
  ],
};
