import {
  createCurve,
  createGradient,
  drawBand,
  drawCircle,
  drawCottage,
  drawGroup,
  drawHaze,
  drawLine,
  drawRepeated,
  drawShape,
  drawStreaks,
  drawStroke,
  drawVeinedLeaf,
  drawWoodedHill,
  INK,
  mixInks,
  samplePath,
  type Layer,
  type Picture,
  type Random,
  type Transform,
} from "../toolkit";

const BRANCH = createCurve("-20 40, 70 62, 150 58; 236 84, 310 78; 400 100, 470 92; 540 110");
const TWIGS = ["M70 62Q96 110 84 160", "M150 58Q190 30 240 26", "M400 100Q430 60 476 48"];
const PERSIMMON_LEAF = "M0 0C14 -34 62 -36 100 0C66 28 18 32 0 0Z";
const CASE_OUTLINE = "M0 0C-12 4 -27 36 -25 66C-23 100 -8 126 0 150C8 126 23 100 25 66C27 36 12 4 0 0Z";
const LEAVES: Transform[] = [
  { x: 84, y: 158, rotationDeg: 104, scale: 0.95 },
  { x: 88, y: 132, rotationDeg: 44, scale: 0.85, scaleY: 0.7 },
  { x: 110, y: 56, rotationDeg: -52, scale: 0.7, scaleY: 0.6 },
  { x: 436, y: 66, rotationDeg: -110, scale: 0.6, scaleY: 0.7 },
  { x: 40, y: 56, rotationDeg: 110, scale: 0.8 },
  { x: 238, y: 26, rotationDeg: 8, scale: 0.7 },
  { x: 474, y: 48, rotationDeg: -8, scale: 0.7 },
  { x: 488, y: 96, rotationDeg: 66, scale: 0.9, scaleY: 0.75 },
  { x: 538, y: 110, rotationDeg: 48, scale: 0.6 },
];

function drawMoonrise(random: Random): Layer {
  return [
    drawBand(0, 330, [
      [0, mixInks(INK.indigo, INK.violet, 0.3)],
      [0.55, mixInks(INK.blue, INK.lavender, 0.55)],
      [1, INK.peach],
    ]),
    drawHaze([300, 200], 190, 190, INK.moon, 0.4),
    drawCircle(
      300,
      200,
      112,
      createGradient([
        [0, INK.moon],
        [0.7, INK.moon],
        [1, INK.peach],
      ]),
    ),
    drawWoodedHill(random, "M380 330Q460 316 510 296T620 284", 332, INK.slate, INK.lavender),
    drawBand(330, 400, [
      [0, mixInks(INK.lavender, INK.blue, 0.5)],
      [1, INK.indigo],
    ]),
    drawStreaks(random, { top: 334, bottom: 398, left: 260, right: 340 }, 24, 90, INK.moon),
    drawWoodedHill(random, "M-20 326Q60 330 120 366T230 404", 410, INK.indigo, INK.night),
    drawCottage({ x: 104, y: 378, scale: 0.8 }, INK.slate, INK.night, INK.yellow),
  ];
}

/** Draws a case that hangs from the origin, shingled upward from its tip with twigs and scraps of leaf. */
function drawBagworm(random: Random, transform: Transform, threadLength: number): Layer {
  const drawFragment = (y: number, position: number): Layer => {
    const halfWidth = 4 + 20 * Math.sin(((y + 8) / 132) * Math.PI);
    const color = mixInks(INK.bark, random() < 0.5 ? INK.ochre : INK.rust, random(0.1, 0.8) + position * 0.1);
    const length = random(24, 40);
    const twig = [
      drawStroke(`M0 0l${random(-2, 2)} ${length}`, [3.6, 4.6], color, 0.6),
      drawLine(`M0 5v${length - 10}`, 0.5, INK.sand),
    ];
    const leafScrap = [
      drawShape("M0 0L7 8L8 20L3 19L0 27L-7 18L-6 7Z", color, 0.6),
      drawLine("M0 2v21M0 9l5 6M0 12l-5 5", 0.4),
    ];
    return drawGroup(
      { x: position * halfWidth, y: y + random(-5, 5), rotationDeg: position * (y / 4 - 24) + random(-8, 8) },
      random() < 0.3 ? leafScrap : twig,
    );
  };
  return drawGroup(
    transform,
    drawLine(`M0 0v${threadLength + 4}`, 1.1, INK.bark),
    drawGroup(
      { y: threadLength },
      drawShape(CASE_OUTLINE, INK.bark),
      [108, 90, 72, 54, 36, 20, 8].map((y) =>
        [-1, 1, -0.6, 0.6, -0.2, 0.2].map((position) => drawFragment(y, position)),
      ),
      drawShape("M0 -6Q-2 6 -9 14Q0 18 9 14Q2 6 0 -6Z", mixInks(INK.sand, INK.gray, 0.5), 0.6),
    ),
  );
}

function drawPersimmonLeaf(random: Random, transform: Transform): Layer {
  const fill = createGradient(
    [
      [0, INK.ochre],
      [0.45, mixInks(INK.orange, INK.vermilion, random())],
      [1, INK.crimson],
    ],
    20,
  );
  return [
    drawVeinedLeaf(transform, PERSIMMON_LEAF, fill, INK.sand),
    drawGroup(
      transform,
      drawRepeated(4, () => {
        const [x, y, radius] = [random(24, 70), random(-14, 14), random(1.5, 4)];
        return [
          drawHaze([x, y], radius * 2.6, radius * 2.2, INK.leaf, 0.9),
          drawCircle(x, y, radius * 0.6, INK.bark),
        ];
      }),
    ),
  ];
}

function drawPersimmon(transform: Transform): Layer {
  return drawGroup(
    transform,
    drawShape(
      "M0 14C-34 4 -36 52 -8 60Q0 64 8 60C36 52 34 4 0 14Z",
      createGradient(
        [
          [0, INK.ochre],
          [0.4, INK.orange],
          [1, INK.vermilion],
        ],
        110,
      ),
      0.8,
    ),
    drawStroke("M12 24Q22 32 18 44", [0, 3, 0], INK.peach),
    drawShape(
      "M0 10Q-12 4 -21 15Q-14 20 -7 17Q-6 25 1 27Q8 23 8 17Q16 20 22 13Q12 4 0 10Z",
      mixInks(INK.green, INK.brown, 0.4),
      0.7,
    ),
    drawStroke("M0 0V14", [3, 4], INK.bark),
  );
}

export const picture: Picture = {
  description: "海にのぼる月を背に、色づいた柿の枝から、口を閉じた蓑虫がふたつ下がっています。",
  draw: (random) => [
    drawMoonrise(random),
    drawBagworm(random, { x: 262, y: 84, scale: 1.08, rotationDeg: 2 }, 40),
    drawBagworm(random, { x: 362, y: 90, scale: 0.7, rotationDeg: 2 }, 62),
    TWIGS.map((twig) => drawStroke(twig, [7, 4, 2.4], INK.bark, 0.7)),
    drawStroke(BRANCH, [24, 17, 14, 10, 7, 3], INK.bark, 0.9),
    samplePath(BRANCH, 44)
      .slice(0, 34)
      .map(({ x, y }) => drawStroke(`M${x} ${y + random(-4, 3)}l${random(6, 14)} 2`, [0, 1.5, 0], INK.gray)),
    drawPersimmon({ x: 146, y: 62, rotationDeg: -8 }),
    drawPersimmon({ x: 444, y: 96, rotationDeg: 8, scale: 0.85 }),
    LEAVES.map((transform) => drawPersimmonLeaf(random, transform)),
  ],
};
