import {
  createBokashi,
  createGradient,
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

const TWIG = "M-10 150C60 110 130 70 250 -10";
const BLADE = "M120 420C200 330 400 296 630 330";
const EGG_CASE =
  "M-6 -48Q8 -58 22 -46Q42 -42 42 -20Q54 -4 44 14Q42 34 24 42L10 56L-6 46Q-30 46 -36 24Q-50 10 -42 -10Q-40 -42 -6 -48Z";

function drawWalkingLeg(joints: readonly Point[], ink: string): Layer {
  return joints.slice(1).map((joint, index) => [
    drawStroke(
      `M${joints[index].join(" ")}L${joint.join(" ")}`,
      [5 - index * 1.6, 3.4 - index * 1.2],
      createGradient([
        [0.3, ink],
        [1, INK.ochre],
      ]),
      0.6,
    ),
    drawCircle(...joint, 1.9 - index * 0.5, INK.rust, 0.4),
  ]);
}

function drawForeleg(transform: Transform, ink: string): Layer {
  return drawGroup(
    transform,
    drawShape("M-3 -2Q2 -6 5 1Q2 22 -9 41L-14 39Q-12 16 -3 -2Z", ink, 0.7),
    samplePath("M-22 37L-52 13", 7).map(({ x, y }) => drawStroke(`M${x} ${y}l-7 9`, [2.2, 0], INK.bark)),
    drawShape(
      "M-9 40C-12 24 -36 8 -55 2Q-59 3 -57 7C-46 22 -28 42 -13 43Z",
      createGradient(
        [
          [0.3, ink],
          [1, INK.moon],
        ],
        130,
      ),
      0.7,
    ),
    drawStroke("M-14 37Q-32 18 -52 7", [0, 0.9, 0], INK.green),
    samplePath("M-60 12L-63 30", 5).map(({ x, y }) => drawStroke(`M${x} ${y}l6 3`, [1.6, 0], INK.bark)),
    drawStroke("M-56 4Q-68 22 -60 42", [5, 5, 0], ink, 0.7),
    drawStroke("M-63 32L-74 52", [2, 1], ink, 0.5),
  );
}

function drawHead(ink: string): Layer {
  return drawGroup(
    { x: -46, y: -92, rotationDeg: 14 },
    drawStroke("M-3 -7Q-14 -40 -50 -54", [1.2, 0.3], INK.bark),
    drawStroke("M3 -7Q4 -42 -14 -66", [1.2, 0.3], INK.bark),
    drawShape("M-17 -9Q0 -14 17 -9Q14 6 4 17Q0 21 -4 17Q-14 6 -17 -9Z", ink, 0.8),
    [false, true].map((isMirrored) =>
      drawGroup(
        { isMirrored },
        drawShape(
          "M10 -10C18 -18 26 -10 20 -2Q16 4 12 4Q8 -2 10 -10Z",
          createBokashi(INK.paleGreen, INK.green),
          0.7,
        ),
        drawCircle(16, -6, 0.8, INK.bark),
        drawLine("M3 17l2 5", 0.7),
      ),
    ),
    drawLine("M-7 3Q0 0 7 3M-6 9H6M-4 14H4", 0.5),
  );
}

/** Draws a wingless nymph facing left, with the abdomen curled upward. */
function drawNymph(transform: Transform, ink: string): Layer {
  const shade = mixInks(ink, INK.green, 0.45);
  const abdomen = "M34 2C70 10 104 -6 112 -56";
  const outline = createStrokeOutline(abdomen, [12, 21, 24, 19, 3]);
  return drawGroup(
    transform,
    drawWalkingLeg(
      [
        [8, -2],
        [-22, 8],
        [-40, 50],
        [-54, 54],
      ],
      shade,
    ),
    drawWalkingLeg(
      [
        [28, 2],
        [56, -30],
        [74, 44],
        [86, 48],
      ],
      shade,
    ),
    drawForeleg({ x: -34, y: -66, rotationDeg: 24, scale: 0.92 }, shade),
    drawLine("M112 -54l-4 -11M112 -54l7 -9", 1.2, INK.brown),
    drawShape(outline, createBokashi(mixInks(ink, INK.moon, 0.4), shade), 0.8),
    drawClipped(
      outline,
      samplePath(abdomen, 11).map(({ x, y, angleDeg }) =>
        drawGroup(
          { x, y, rotationDeg: angleDeg },
          drawLine("M0 -14q4 14 0 28", 0.6),
          drawCircle(-3, 4, 0.9, INK.brown),
        ),
      ),
    ),
    drawShape("M-4 -10Q14 -10 38 -5Q42 2 37 8Q12 12 -2 0Z", createBokashi(shade, ink), 0.8),
    drawLine("M18 -8q3 9 -1 17", 0.6),
    drawStroke("M2 -4Q-18 -40 -42 -84", [11, 8, 8, 13, 7], ink, 0.8),
    drawStroke("M3 -8Q-16 -42 -36 -76", [0, 1.6, 0], INK.rust),
    drawWalkingLeg(
      [
        [10, 2],
        [30, 26],
        [6, 62],
        [-8, 66],
      ],
      ink,
    ),
    drawWalkingLeg(
      [
        [30, 5],
        [84, 14],
        [122, 58],
        [138, 62],
      ],
      ink,
    ),
    drawForeleg({ x: -28, y: -54, rotationDeg: -22 }, ink),
    drawHead(ink),
  );
}

function drawEggCase(random: Random): Layer {
  return drawGroup(
    { x: 122, y: 104, rotationDeg: 16 },
    drawShape(
      EGG_CASE,
      createGradient(
        [
          [0, INK.sand],
          [0.5, mixInks(INK.sand, INK.rust, 0.5)],
          [1, INK.brown],
        ],
        50,
      ),
      1,
    ),
    drawClipped(
      EGG_CASE,
      drawRepeated(12, (index) =>
        drawStroke(
          `M-50 ${index * 9 - 64 + random(-3, 3)}q26 ${random(6, 24)} 50 14t50 -12`,
          [0, 1.6, 0, 1, 0],
          INK.brown,
        ),
      ),
      drawSpecks(random, { top: -50, bottom: 50, left: -48, right: 48 }, 120, 1.1, INK.white),
      drawRepeated(10, (index) =>
        drawShape(`M0 ${44 - index * 8}q9 10 18 0v-6H0Z`, INK.sand, 0.6, INK.brown),
      ),
    ),
  );
}

function drawFoxtail(random: Random, stem: string, rotationDeg: number): Layer {
  const [, { x, y }] = samplePath(stem, 2);
  return [
    drawStroke(stem, [3.4, 1.6], INK.green),
    drawGroup(
      { x, y, rotationDeg },
      samplePath("M0 0Q0 -40 -22 -70", 70).map((seed) => [
        drawStroke(`M${seed.x} ${seed.y}l${random(-20, 16)} ${-random(6, 18)}`, [0.9, 0], INK.green),
        drawCircle(seed.x + random(-4, 4), seed.y, 2.2, INK.leaf, 0.3),
      ]),
    ),
  ];
}

export const picture: Picture = {
  description: "枝の卵のうから小さな蟷螂がつぎつぎに生まれ、一匹が草の葉の上で鎌をかまえています。",
  draw: (random) => [
    drawBand(0, 400, [
      [0, INK.peach],
      [0.35, INK.moon],
      [0.7, INK.white],
      [1, INK.paleGreen],
    ]),
    drawRepeated(18, (index) =>
      drawStroke(
        `M${180 + index * 27} 410q${random(-10, 20)} -190 ${random(-110, 90)} ${-random(220, 420)}`,
        [12, 14, 9, 0],
        createGradient([
          [0, INK.paleGreen, 0.45],
          [1, INK.aqua, 0.3],
        ]),
      ),
    ),
    drawRepeated(120, (index) =>
      drawStroke(
        `M${random(-20, 620)} 410q0 -40 ${random(-30, 40)} ${-random(40, 150 - index * 0.6)}`,
        [5, 4, 0],
        mixInks(INK.paleGreen, INK.teal, index / 150),
      ),
    ),
    drawFoxtail(random, "M560 410Q590 200 560 120", -28),
    drawFoxtail(random, "M60 410Q56 330 36 290", -26),
    drawStroke("M96 86Q170 100 250 72", [6, 2], INK.brown, 0.7),
    drawStroke(TWIG, [13, 10, 7], INK.bark, 0.8),
    samplePath(TWIG, 20).map(({ x, y }) =>
      drawStroke(`M${x} ${y + random(-3, 2)}l9 -5`, [0, 1.2, 0], INK.rust),
    ),
    [
      [84, 200],
      [138, 236],
      [96, 272],
      [162, 182],
    ].map(([x, y]) => [
      drawLine(`M118 150L${x} ${y - 12}`, 0.5, INK.slate),
      drawNymph({ x, y, scale: 0.3, rotationDeg: random(-130, -80) }, INK.ochre),
    ]),
    drawEggCase(random),
    drawNymph({ x: 208, y: 72, scale: 0.25, rotationDeg: -14, isMirrored: true }, INK.ochre),
    drawNymph({ x: 40, y: 102, scale: 0.25, rotationDeg: -28 }, INK.ochre),
    drawStroke(BLADE, [44, 56, 54, 34], createBokashi(INK.green, INK.pine), 0.9),
    [-16, -8, 8, 16].map((y) => drawGroup({ y }, drawLine(BLADE, 0.5, INK.leaf))),
    drawStroke(BLADE, [3.4, 1.6], INK.paleGreen),
    [
      [300, 334, 5],
      [432, 328, 7],
      [450, 334, 3.4],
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
    drawNymph({ x: 212, y: 336, scale: 0.3, rotationDeg: -22 }, INK.ochre),
    drawNymph({ x: 362, y: 238, scale: 1.45, rotationDeg: -2 }, mixInks(INK.leaf, INK.yellow, 0.2)),
  ],
};
