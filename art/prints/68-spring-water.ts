import {
  createBokashi,
  createEllipsePath,
  createGradient,
  createRadialGradient,
  drawBand,
  drawBlurred,
  drawCircle,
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

const SNOW = createGradient([
  [0.35, INK.white],
  [1, mixInks(INK.paleBlue, INK.lavender, 0.4)],
]);
const STONE = createBokashi(INK.slate, INK.night);
const POOL = "M-10 232C120 205 420 200 610 236V410H-10Z";
const STEAM = [
  "M370 284C500 270 370 246 440 226S420 190 450 160",
  "M300 280C170 268 290 246 200 226",
  "M420 312C540 300 460 276 540 262",
];
const ROCKS = {
  sloped: {
    stone: "M-70 30L-62 12-48 6-40-14-8-28 26-38 50-20 56 4 68 18 62 31 30 37 8 33-30 38Z",
    snow: "M-66 10C-58-2-52-4-46-16S-20-32-2-38 30-52 44-38 58-20 54-14C46-10 42-22 34-18S28-4 18-8 6-14-2-6-10 8-22 4-34 0-42 8-58 16-66 10Z",
  },
  flat: {
    stone: "M-74 28L-70 2-56-16-10-20 30-8 58 4 78 28 44 35 10 31-20 38-52 33Z",
    snow: "M-70-6C-70-24-48-34-24-31S10-28 26-18 60-10 68 12C56 16 50 8 40 12S26 20 16 12 6 0-6 3-20 10-30 2-44-8-52-4-66 2-70-6Z",
  },
};

function drawBackground(random: Random): Layer {
  return [
    drawBand(0, 240, [
      [0, mixInks(INK.slate, INK.violet, 0.4)],
      [0.3, INK.peach],
      [0.5, INK.moon],
    ]),
    drawBand(122, 240, [
      [0, INK.blue],
      [0.6, INK.paleBlue],
    ]),
    drawRipples(random, { top: 125, bottom: 190, left: 260 }, 26, INK.moon),
    drawShape("M430 123q20-6 34-17t34-6 44-12 70 6v29Z", mixInks(INK.lavender, INK.slate, 0.45)),
    drawRepeated(26, (index) => {
      const x = random(-10, 235);
      const color = mixInks(INK.lavender, INK.pine, 0.3 + index / 38);
      return drawGroup(
        { x, y: -75 + x * 0.62 + random(0, 40), scale: random(0.9, 1.3) },
        drawShape("M0-4L24 140H-24Z", color),
        drawRepeated(11, (tier) =>
          drawGroup(
            { y: (10 - tier) * 12, scale: 1.5 - tier * 0.115 },
            drawShape("M0-8L20 16l-7-2 1 6-7-4-2 6-5-5-6 5-1-6-7 3 1-5-7 2Z", color),
            drawShape("M0-8L16 11 8 8 4 12-1 7-7 12-8 8-16 11Z", mixInks(INK.white, color, 0.3)),
          ),
        ),
      );
    }),
    drawShape("M-10 130C90 120 170 168 270 176S470 160 610 178V260H-10Z", SNOW, 0.8, INK.slate),
  ];
}

function drawSnowyRock(shape: keyof typeof ROCKS, transform: Transform): Layer {
  const { stone, snow } = ROCKS[shape];
  const facets = [
    "M-46 4l-6 14 4 14",
    "M-22 4l6 14-7 16",
    "M4-8l10 20-4 20",
    "M36-16l-4 20 12 12-2 16",
    "M-8 8l6 22",
  ];
  return drawGroup(
    transform,
    drawGroup({ y: 58, scaleY: -0.6, opacity: 0.3 }, drawShape(stone, INK.night)),
    drawShape(stone, STONE, 1),
    facets.map((facet) => [
      drawGroup({ x: 3 }, drawStroke(facet, [0, 6, 0], mixInks(INK.slate, INK.gray, 0.4))),
      drawStroke(facet, [0, 2, 0], INK.night),
    ]),
    drawStroke("M-82 32Q-30 46 10 38T80 32", [0, 1.6, 0, 1.6, 0], INK.aqua),
    drawShape(snow, SNOW, 0.7, INK.slate),
  );
}

function drawPool(random: Random): Layer {
  return [
    drawShape(
      POOL,
      createRadialGradient([
        [0, INK.aqua],
        [0.45, INK.teal],
        [1, mixInks(INK.teal, INK.night, 0.7)],
      ]),
    ),
    drawRepeated(8, (index) => {
      const radius = 20 + index ** 1.35 * 17;
      const widths = Array.from({ length: 9 }, () => random(0.2, 3.6 - index * 0.3));
      const ring = drawStroke(
        createEllipsePath(0, 0, radius),
        widths.map((width) => width * 1.8),
        mixInks(INK.white, INK.aqua, index / 8),
      );
      return drawGroup({ x: 335, y: 300 + index, scaleY: 0.3 }, ring);
    }),
  ];
}

function drawSpout(random: Random): Layer {
  const bamboo = createGradient([
    [0, INK.paleGreen],
    [0.5, INK.leaf],
    [1, INK.pine],
  ]);
  return [
    ["M96 96L146 240", "M156 96L92 232"].map((post) => drawStroke(post, [10, 11], INK.brown, 1)),
    drawGroup(
      { x: -10, y: 82, rotationDeg: 9 },
      drawRepeated(17, (index) =>
        drawStroke(
          `M${34 + index * 14} 14l3 ${random(10, 44)}`,
          [7, 3, 0],
          mixInks(INK.paleBlue, INK.white, 0.5),
          0.4,
        ),
      ),
      drawShape("M0-17H262L316 13Q316 18 306 18H0Z", bamboo, 1.2),
      drawLine("M10 6H290M0 11H240M60-2H250", 0.5, INK.pine),
      [62, 200].map((x) => [
        drawLine(`M${x}-18q-6 18 0 37`, 3.6, INK.pine),
        drawLine(`M${x + 3}-17q-6 18 0 35`, 1.6, INK.moon),
      ]),
      drawShape("M260-17C280-20 318 2 317 14C300 20 258 2 260-17Z", INK.sand, 1),
      drawShape("M266-13C282-13 308 2 312 12C296 13 268 0 266-13Z", INK.pine),
      drawShape(
        "M0-30C50-38 90-28 140-33S236-34 252-17C236-8 220-14 200-10S160-15 130-9 60-14 0-8Z",
        SNOW,
        0.7,
        INK.slate,
      ),
    ),
  ];
}

function drawJet(random: Random): Layer {
  const jet = "M270 124C322 146 334 210 335 300";
  return [
    drawStroke(
      jet,
      [9, 17, 15, 13, 19],
      createGradient([
        [0, INK.paleBlue],
        [0.7, INK.white],
      ]),
      0.5,
    ),
    drawRepeated(4, (index) =>
      drawGroup({ x: index * 3 - 5 }, drawStroke(jet, [0, random(0, 2), 0, random(0, 2), 0], INK.blue)),
    ),
    drawRepeated(13, (index) =>
      drawStroke(
        `M${323 + index * 2} 303q${(index - 6) * 2} ${-random(16, 30)} ${(index - 6) * 6} ${-random(10, 26)}`,
        [5, 3, 0],
        INK.white,
      ),
    ),
    drawSpecks(random, { top: 255, bottom: 310, left: 290, right: 382 }, 34, 2.4, INK.white),
  ];
}

function drawNandina(random: Random): Layer {
  const twigs = [
    "M620 150Q560 70 470 62",
    "M620 130Q590 50 530 18",
    "M620 190Q590 150 545 160",
    "M620 100Q575 95 540 84",
  ];
  const stalk = "M620 150Q540 80 500 128T478 196";
  return [
    twigs.map((twig) => [
      drawStroke(twig, [3.5, 1], INK.bark),
      samplePath(twig, 7).map(({ x, y, angleDeg, index }) =>
        (index === 6 ? [-42, 0, 42] : [-42, 42]).map((offset) =>
          drawGroup(
            { x, y, rotationDeg: angleDeg + offset + random(-9, 9) },
            drawShape("M0 0Q12-10 36 0Q12 9 0 0Z", mixInks(INK.green, INK.crimson, random() ** 3), 0.6),
            drawLine("M2 0H28", 0.5, INK.paleGreen),
          ),
        ),
      ),
    ]),
    drawStroke(stalk, [3, 1], INK.bark),
    drawRepeated(58, (index) => {
      const x = 502 - index * 0.45 + random(-1, 1) * (24 - index * 0.33);
      const y = 126 + index * 1.25;
      return [
        drawCircle(x, y, 4.4, mixInks(INK.vermilion, INK.crimson, random(0, 0.6)), 0.6),
        drawCircle(x - 1, y - 1.4, 0.9, INK.peach),
      ];
    }),
  ];
}

export const picture: Picture = {
  description:
    "雪の朝、つららの下がる竹の筧から清水が泉に落ち、湯気と波紋が南天の赤い実の下に広がっています。",
  draw: (random) => [
    drawBackground(random),
    drawPool(random),
    [
      drawSnowyRock("flat", { x: 440, y: 208, scale: 0.6, isMirrored: true }),
      drawSnowyRock("flat", { x: 232, y: 212, scale: 0.8 }),
    ],
    drawSnowyRock("sloped", { x: 548, y: 240, scale: 1.15 }),
    drawBlurred(
      6,
      drawGroup(
        { opacity: 0.5 },
        STEAM.map((wisp) => drawStroke(wisp, [0, 14, 22, 10, 0], INK.white)),
      ),
    ),
    drawSpout(random),
    drawSnowyRock("sloped", { x: 92, y: 244, scale: 1.3, scaleY: 0.8, isMirrored: true }),
    drawJet(random),
    drawSnowyRock("flat", { x: 50, y: 362, scale: 1.8 }),
    drawSnowyRock("sloped", { x: 575, y: 388, scale: 1.2 }),
    drawNandina(random),
  ],
};
