import {
  createBokashi,
  createEllipsePath,
  createGradient,
  createRadialGradient,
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
  type Transform,
} from "../toolkit";

const SOIL = mixInks(INK.brown, INK.bark, 0.5);
const SKIN = mixInks(INK.ochre, INK.rust, 0.4);
const BURROW =
  "M52 300C40 270 54 250 50 224S76 186 88 166 130 152 150 144 200 150 226 176 300 280 280 318 80 334 52 300Z";
const TOAD =
  "M84 306C72 236 116 180 186 166C226 158 262 148 300 146C310 132 334 128 348 142C370 144 394 154 399 172C402 184 398 194 392 200C388 238 354 250 334 276C300 306 250 320 200 322Z";

function drawBank(random: Random): Layer {
  const crest = "M-10 70C70 56 160 70 230 130S330 250 420 266 540 270 610 262";
  return [
    drawBand(0, 260, [
      [0, mixInks(INK.blue, INK.paleBlue, 0.5)],
      [0.5, INK.paper],
      [0.85, INK.moon],
    ]),
    drawBand(226, 290, [
      [0, INK.blue],
      [0.8, INK.paleBlue],
    ]),
    drawRipples(random, { top: 229, bottom: 250, left: 380 }, 16, INK.white),
    samplePath(crest, 190).map(({ x, y }) =>
      drawStroke(
        `M${x} ${y + 6}q${random(-4, 4)}-20 ${random(-14, 20)} ${-random(24, 62) * (1 - x / 1100)}`,
        [3.6, 2.6, 0],
        mixInks(INK.green, INK.paleGreen, random()),
      ),
    ),
    drawShape(
      `${crest}V410H-10Z`,
      createGradient([
        [0, INK.brown],
        [0.5, SOIL],
        [1, INK.bark],
      ]),
    ),
    drawRepeated(420, () => {
      const x = random(0, 600);
      return drawStroke(
        `M${x} ${random(Math.min(86 + x * 0.56, 284), 400)}q3-4 ${random(5, 11)} 0`,
        [0, 1.8, 0],
        random() < 0.5 ? INK.rust : INK.black,
      );
    }),
    samplePath(crest, 320).map(({ x, y }) =>
      drawStroke(
        `M${x} ${y + random(2, 18)}q${random(-3, 3)}-8 ${random(-9, 12)}-20`,
        [0.5, 3.4, 0],
        mixInks(INK.green, INK.leaf, random()),
      ),
    ),
    drawShape(BURROW, mixInks(INK.black, INK.night, 0.3), 7, INK.bark),
    drawRepeated(10, (index) =>
      drawStroke(
        `M${92 + index * 11} ${143 + (index - 5) ** 2 * 0.7}q${random(-8, 8)} 10 0 18t${random(-5, 5)} ${random(4, 16)}`,
        [2, 0],
        INK.rust,
      ),
    ),
  ];
}

function drawClods(random: Random, path: string, count: number): Layer {
  return samplePath(path, count).map(({ x, y }) =>
    drawGroup(
      { x, y: y + random(-9, 9), scale: random(0.4, 1.2), rotationDeg: random(-30, 30) },
      drawShape(
        "M-13 4L-10-6-1-10 10-6 14 3 5 9-6 9Z",
        createBokashi(mixInks(INK.brown, INK.rust, random()), INK.bark),
        0.8,
      ),
    ),
  );
}

function drawForeleg(random: Random, transform: Transform, color: string): Layer {
  const limb = "M-14-6C-34 14-44 44-34 62C-24 78-4 88 4 102L26 98C20 78 6 66-2 50C2 34 16 22 18 4";
  return drawGroup(
    transform,
    ["M10 98q-8 8-20 12", "M14 98q4 12 12 20", "M16 98q16 8 34 12", "M18 94q16 0 32 2"].map((toe) =>
      drawStroke(toe, [11, 7, 5, 6, 3], mixInks(color, INK.sand, 0.4), 0.9),
    ),
    drawShape(limb, color),
    drawClipped(
      limb,
      ["M-44 34l40 4", "M-36 66l40-12", "M-14 88l36-14"].map((bar) => drawStroke(bar, [4, 9, 3], INK.brown)),
      drawSpecks(random, { top: 0, bottom: 100, left: -40, right: 24 }, 90, 1.8, INK.sand),
    ),
    drawLine(limb, 1.2),
  );
}

function drawToad(random: Random): Layer {
  return [
    drawForeleg(random, { x: 326, y: 232, rotationDeg: -24, scale: 0.8 }, mixInks(SKIN, INK.brown, 0.35)),
    drawShape(TOAD, INK.sand),
    drawClipped(
      TOAD,
      drawRepeated(150, () =>
        drawStroke(
          `M${random(150, 390)} ${random(208, 320)}q${random(-4, 6)} ${random(-6, 6)} ${random(3, 8)} 1t${random(3, 6)} ${random(-4, 4)}`,
          [0, random(1, 3.4), 0],
          mixInks(INK.brown, INK.sand, 0.25),
        ),
      ),
      drawShape(
        "M70 300C180 290 240 240 290 212Q350 204 404 186V110H70Z",
        createGradient([
          [0.1, INK.rust],
          [0.55, SKIN],
        ]),
      ),
      drawStroke("M322 166C280 186 230 220 120 280", [6, 14, 8, 15, 6, 12, 2], INK.bark),
      drawStroke("M300 162C260 180 210 212 110 266", [1, 3, 1, 3, 0], INK.sand),
      drawRepeated(260, () => {
        const x = random(100, 296);
        const y = 250 - (x - 100) * 0.42 + random(-62, 40);
        return drawGroup(
          { x, y, scale: random(0.4, 1.1) },
          drawCircle(0, 1, 3.8, INK.brown),
          drawCircle(0, 0, 2.8, INK.ochre),
        );
      }),
      drawShape(
        createRectanglePath(70, 150, 120, 180),
        createGradient(
          [
            [0.15, INK.black],
            [1, INK.black, 0],
          ],
          0,
        ),
      ),
    ),
    drawLine(TOAD, 1.3),
    drawShape("M298 156C290 146 250 160 240 176C244 188 292 174 298 156Z", INK.rust, 0.9),
    drawLine("M254 173h.1M264 167h.1M272 169h.1M280 161h.1M288 160h.1", 1.8, INK.bark),
    drawShape(createEllipsePath(303, 181, 6.5, 8), INK.brown, 0.8),
    drawStroke("M401 186C372 200 330 198 296 210", [1, 2.6, 2, 0]),
    drawShape(
      "M315 158C320 142 342 140 350 158C344 172 322 172 315 158Z",
      createBokashi(INK.yellow, INK.orange),
      1.4,
    ),
    drawShape("M321 158Q333 149 345 158Q333 165 321 158Z", INK.black),
    drawShape("M311 158C312 134 346 130 353 157Q334 143 311 158Z", SKIN, 1),
    [drawStroke("M354 154Q372 158 384 168", [2.6, 0], INK.brown), drawLine("M387 170l2 1", 2.4)],
    drawForeleg(random, { x: 262, y: 232, rotationDeg: -6 }, SKIN),
  ];
}

function drawLadybird(transform: Transform): Layer {
  return drawGroup(
    transform,
    drawLine("M-10 0l-6 7-4 1M0 0l-1 8h-4M9 0l5 6h4M-22-4l-6-3", 1.2),
    drawShape("M-14 1h-9q-2-8 3-10l6-6Z", INK.black),
    drawShape(
      "M-16 1C-18-26 20-26 20 1Q2 5-16 1Z",
      createGradient([
        [0, INK.orange],
        [0.5, INK.vermilion],
      ]),
      0.9,
    ),
    [
      [-8, -13, 2.6],
      [3, -10, 3.4],
      [-6, -3, 2.4],
      [12, -4, 2.8],
    ].map(([x, y, radius]) => drawCircle(x, y, radius, INK.black)),
    drawCircle(-18, -6, 1.7, INK.white),
  );
}

function drawAnt(transform: Transform): Layer {
  return drawGroup(
    transform,
    drawLine("M-2 0l-6 4-4 5M0 0l-1 5-2 4M2 0l5 3 4 6M-10-3l-3-6-5 1", 0.8),
    drawStroke("M-12-1Q0-4 15 0", [2, 6, 1.5, 4, 1, 7, 7, 1]),
  );
}

function drawViolet(transform: Transform): Layer {
  const petal = createGradient([
    [0, INK.violet],
    [0.6, mixInks(INK.violet, INK.lavender, 0.6)],
    [1, INK.white],
  ]);
  return drawGroup(
    transform,
    [-64, -28, 22, 60].map((rotationDeg) =>
      drawGroup(
        { rotationDeg },
        drawShape("M-1 0V-18C-22-10-16-40 0-54C16-40 22-10 1-18V0Z", createBokashi(INK.leaf, INK.green), 0.7),
        drawLine("M0-18V-48M0-22l-9-7M0-22l9-7M0-32l-6-7M0-32l6-7", 0.5, INK.paleGreen),
      ),
    ),
    drawStroke("M0 0C6-50 16-104-8-90", [2.6, 1.8], INK.paleGreen, 0.4),
    drawGroup(
      { x: -10, y: -84, rotationDeg: -10 },
      [-26, 26, -104, 104, 180].map((rotationDeg) =>
        drawGroup(
          { rotationDeg },
          drawShape("M0 0C-13-12-8-23 0-23S13-12 0 0Z", petal, 0.6),
          drawLine("M0-3v-9M0-3l-3-8M0-3l3-8", 0.4, INK.violet),
        ),
      ),
      drawCircle(0, 0, 2, INK.yellow),
    ),
  );
}

export const picture: Picture = {
  description: "春の土手の穴から蟇蛙が土を押しのけて這い出し、すみれのそばで天道虫と蟻も動きはじめています。",
  draw: (random) => [
    drawBank(random),
    drawGroup(
      { x: 340, y: 330, scaleY: 0.24 },
      drawCircle(
        0,
        0,
        260,
        createRadialGradient([
          [0, INK.sand, 0.75],
          [0.6, INK.rust, 0.5],
          [1, INK.rust, 0],
        ]),
      ),
    ),
    drawGroup({ x: -14, y: -40, scale: 1.12 }, drawToad(random)),
    [
      drawClods(random, "M50 290C90 330 160 328 226 330", 34),
      drawClods(random, "M40 330C110 350 170 340 220 350", 16),
      drawClods(random, "M20 376L340 384", 8),
    ],
    [
      drawViolet({ x: 512, y: 306, scale: 1.15 }),
      drawViolet({ x: 572, y: 344, scale: 0.95, isMirrored: true }),
    ],
    drawShape(
      "M422 360L430 342 446 334 484 332 508 344 518 364 486 372 446 370Z",
      createBokashi(INK.gray, INK.slate),
      0.9,
    ),
    drawLadybird({ x: 466, y: 328, scale: 1.05 }),
    [
      drawAnt({ x: 392, y: 350, isMirrored: true, rotationDeg: 8 }),
      drawAnt({ x: 354, y: 358, isMirrored: true, rotationDeg: -12 }),
    ],
  ],
};
