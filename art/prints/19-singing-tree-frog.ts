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

const SKIN = mixInks(INK.leaf, INK.yellow, 0.22);
const SKIN_FILL = createGradient([
  [0, INK.leaf],
  [0.6, SKIN],
  [1, INK.paleGreen],
]);
const BODY =
  "M108 -84C104 -98 86 -106 70 -108C62 -120 40 -120 32 -104C10 -98 -10 -88 -30 -72L-62 -54C-84 -40 -102 -22 -100 -8C-90 6 -40 4 -6 -4C30 -12 56 -36 70 -54C90 -62 108 -72 108 -84Z";
const PERCH = "M-20 372C100 312 260 286 400 292S560 330 620 372";

function drawFoot(transform: Transform, toes: readonly Point[]): Layer {
  return drawGroup(
    transform,
    toes.map(([x, y]) => [
      drawStroke(
        `M0 0Q${x * 0.6} ${y * 0.15} ${x} ${y}`,
        [7, 4, 3.6],
        mixInks(INK.paleGreen, INK.sand, 0.5),
        0.6,
      ),
      drawShape(createEllipsePath(x, y, 4.2, 3.4), mixInks(INK.sand, INK.ochre, 0.4), 0.6),
    ]),
    drawCircle(0, 0, 4.6, INK.paleGreen),
  );
}

function drawFrog(random: Random): Layer {
  return [
    drawStroke("M44 -40Q50 -12 66 0", [15, 11, 8], INK.leaf, 0.8),
    drawFoot({ x: 66, y: 0 }, [
      [22, -4],
      [28, 4],
      [16, 11],
    ]),
    drawShape(
      BODY,
      createGradient([
        [0.5, INK.white],
        [1, INK.sand],
      ]),
    ),
    drawClipped(
      BODY,
      drawShape(
        "M112 -82Q80 -72 44 -72C20 -62 -10 -36 -104 -4V-130H112Z",
        createGradient(
          [
            [0.1, mixInks(INK.green, INK.leaf, 0.6)],
            [0.7, SKIN],
          ],
          70,
        ),
      ),
      drawSpecks(random, { top: -110, bottom: -50, left: -80, right: 30 }, 110, 1, INK.paleGreen),
      drawRepeated(70, () => drawLine(`M${random(-20, 50)} ${random(-34, -4)}q1.5 2 3 0`, 0.5, INK.ochre)),
      drawStroke("M103 -90Q70 -98 44 -91T-4 -60", [0, 3, 3, 3, 0], INK.moon),
      drawStroke("M103 -88Q70 -95 44 -87T-4 -56", [1, 6, 13, 8, 0], INK.brown),
    ),
    drawShape(BODY, "none", 1.1),
    drawShape(
      "M101 -74C128 -62 126 -20 92 -15C62 -12 42 -40 50 -68Q78 -68 101 -74Z",
      createRadialGradient([
        [0, INK.white],
        [0.6, INK.moon],
        [1, mixInks(INK.peach, INK.ochre, 0.4)],
      ]),
      0.8,
    ),
    ["M60 -60q-4 22 10 36", "M68 -62q-3 14 2 24", "M104 -64q12 14 6 30"].map((crease) =>
      drawStroke(crease, [0, 0.8, 0], INK.ochre),
    ),
    drawStroke("M108 -81Q80 -69 40 -72", [0.8, 1.8, 0.3]),
    drawCircle(98, -90, 1.3, INK.black),
    drawCircle(33, -82, 5, INK.rust, 0.6),
    drawCircle(
      56,
      -98,
      11.5,
      createRadialGradient([
        [0.4, INK.ochre],
        [1, INK.brown],
      ]),
      1.2,
    ),
    drawShape(createEllipsePath(56.5, -98, 8.6, 5.6), INK.black),
    drawCircle(60, -102, 1.4, INK.white),
    drawStroke("M42 -98Q48 -116 69 -104", [0.5, 4.5, 0.5], SKIN, 0.6),
    drawShape("M-96 -12C-84 -42 -44 -64 -20 -54C-6 -44 -30 -16 -80 -2Z", SKIN_FILL, 0.9),
    drawStroke("M-94 3Q-66 10 -42 8", [11, 10, 8], INK.paleGreen, 0.8),
    drawShape("M-20 -52C-4 -44 -22 -18 -52 -6C-70 0 -92 8 -98 3C-100 -6 -60 -44 -20 -52Z", SKIN_FILL, 0.9),
    drawFoot({ x: -42, y: 8 }, [
      [26, -5],
      [36, 4],
      [28, 13],
      [14, 17],
    ]),
    drawShape(
      "M12 -58C2 -54 -8 -32 -1 -22C8 -10 18 0 22 10L31 7C28 -6 21 -18 15 -29Q24 -40 25 -50Q22 -60 12 -58Z",
      SKIN_FILL,
      0.9,
    ),
    drawFoot({ x: 27, y: 9 }, [
      [22, 1],
      [26, 12],
      [12, 18],
      [-6, 14],
    ]),
  ];
}

function drawBlade(midrib: string, width: number, ink: string): Layer {
  return [
    drawStroke(
      midrib,
      [width * 0.8, width, width, width * 0.7, 0],
      createBokashi(mixInks(ink, INK.teal, 0.4), ink),
      0.9,
    ),
    [0.25, 0.5, 0.75].map((ratio) =>
      drawShape(
        createStrokeOutline(
          midrib,
          [0.8, 1, 1, 0.7, 0].map((factor) => factor * width * ratio),
        ),
        "none",
        0.5,
        mixInks(ink, INK.aqua, 0.4),
      ),
    ),
    drawStroke(midrib, [2.6, 0.4], mixInks(ink, INK.aqua, 0.6)),
  ];
}

export const picture: Picture = {
  description: "月の映る夕暮れの水田で、葉の上の雨蛙がのどを大きくふくらませて鳴いています。",
  draw: (random) => [
    drawBand(0, 200, [
      [0, INK.indigo],
      [0.55, INK.blue],
      [1, INK.peach],
    ]),
    drawCircle(
      496,
      84,
      70,
      createRadialGradient([
        [0.4, INK.moon, 0.35],
        [1, INK.moon, 0],
      ]),
    ),
    drawCircle(496, 84, 34, INK.moon),
    ["M390 104q110 -8 220 0", "M450 116q80 -4 170 2", "M130 62q100 -8 220 0"].map((cloud) =>
      drawStroke(cloud, [0, 7, 4, 0], mixInks(INK.blue, INK.lavender, 0.35)),
    ),
    drawShape("M0 150Q70 120 140 156T300 176T450 172T600 160V202H0Z", createBokashi(INK.indigo, INK.slate)),
    drawBand(200, 400, [
      [0, INK.pink],
      [0.35, mixInks(INK.paleBlue, INK.blue, 0.4)],
      [1, INK.indigo],
    ]),
    ["M0 212Q300 204 600 212", "M0 232Q360 244 600 226"].map((bank) => [
      drawStroke(bank, [2.5, 4], INK.indigo),
      samplePath(bank, 150).map(({ x, y }) =>
        drawStroke(`M${x} ${y}l${random(-2, 2)} ${-random(2, 7)}`, [1.8, 0], INK.indigo),
      ),
    ]),
    drawRepeated(9, (index) =>
      drawStroke(`M${random(466, 484)} ${246 + index * 4}h${random(30, 54)}`, [0, 2.6, 0], INK.moon),
    ),
    drawRepeated(6, (row) =>
      drawRepeated(22, (column) =>
        drawGroup(
          {
            x: 300 + (column - 10.5) * (28 + row * 5),
            y: 250 + row * 16 + row * row * 2.6,
            scale: 0.5 + row * 0.2,
          },
          [-6, -1, 5].map((lean) => drawStroke(`M0 0q0 -9 ${lean + random(-2, 2)} -16`, [1.6, 0], INK.pine)),
        ),
      ),
    ),
    drawBlade("M10 410C10 240 30 100 130 10", 30, INK.pine),
    drawBlade("M40 410C60 300 40 200 -6 90", 26, INK.green),
    drawBlade(PERCH, 66, INK.pine),
    [
      [462, 296, 5],
      [484, 310, 3],
      [92, 338, 4],
    ].map(([x, y, radius]) =>
      drawCircle(
        x,
        y,
        radius,
        createGradient([
          [0, INK.white],
          [0.7, INK.teal],
        ]),
        0.5,
      ),
    ),
    drawGroup({ x: 270, y: 284, rotationDeg: -6, scale: 1.52 }, drawFrog(random)),
  ],
};
