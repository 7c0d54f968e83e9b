import {
  createBokashi,
  createEllipsePath,
  createGradient,
  createRectanglePath,
  drawBand,
  drawBlurred,
  drawClipped,
  drawGroup,
  drawLine,
  drawRain,
  drawRepeated,
  drawRipples,
  drawShape,
  drawStroke,
  INK,
  mixInks,
  samplePath,
  type Layer,
  type Picture,
  type Random,
} from "../toolkit";

const STONE = mixInks(INK.slate, INK.gray, 0.4);
const QUAY = "M-10 268L470 262L540 280L610 330V410H-10Z";
const KIMONO =
  "M-28 -190C-34 -150 -30 -130 -35 -104C-38 -76 -20 -50 -20 -30Q-22 -18 -28 -9C-8 -2 18 -6 38 -20C24 -30 22 -50 26 -70C32 -100 28 -130 30 -190Z";
const SLEEVES =
  "M-28 -196C-46 -180 -50 -150 -56 -126C-62 -100 -58 -86 -46 -86Q-34 -88 -30 -100L26 -112C32 -96 50 -92 62 -102C64 -130 54 -176 30 -196Z";

function drawHarbor(random: Random): Layer {
  return [
    drawBand(0, 200, [
      [0, INK.slate],
      [0.5, INK.gray],
      [0.9, mixInks(INK.moon, INK.peach, 0.3)],
    ]),
    drawBlurred(
      12,
      drawShape(
        "M-40 -40H640V30C520 40 480 80 410 76C330 110 120 110 -40 140Z",
        createBokashi(INK.indigo, INK.slate),
      ),
    ),
    drawShape(
      "M-10 192V140C40 120 70 150 120 146S220 170 280 168S340 186 380 192Z",
      createBokashi(INK.slate, INK.mist),
    ),
    drawShape("M490 192C520 184 530 160 560 164S590 150 610 152V192Z", createBokashi(INK.rust, INK.sand)),
    drawBand(190, 340, [
      [0, INK.moon],
      [0.25, mixInks(INK.aqua, INK.gray, 0.4)],
      [1, INK.teal],
    ]),
    drawRipples(random, { top: 196, bottom: 300 }, 40, INK.mist),
    drawGroup(
      { x: 352, y: 214 },
      drawShape("M-24 -3Q0 2 26 -7L19 4H-19Z", INK.bark),
      drawShape("M-12 -1Q-4 -12 10 -2Z", INK.ochre, 0.6),
      drawLine("M-2 -6V-34L22 -6", 0.7),
    ),
  ];
}

function drawQuay(random: Random): Layer {
  return [
    drawShape(QUAY, INK.slate, 1.2),
    drawClipped(
      QUAY,
      drawRepeated(8, (row) =>
        drawRepeated(16, (column) => {
          const width = 44 + row * 9;
          const height = 8 + row * 3;
          const x = (column - (row % 2) / 2) * width - row * 11;
          return drawShape(
            `M${x} ${263 + row * (6.5 + row * 1.5)}h${width}l-6 ${height}h${-width}Z`,
            createGradient([
              [0, mixInks(STONE, INK.mist, Math.round(random(0, 4)) / 8)],
              [1, STONE],
            ]),
            0.9,
            INK.indigo,
          );
        }),
      ),
    ),
    drawRepeated(16, () => {
      const [x, y] = [random(20, 560), random(300, 390)];
      return [4, 10].map((radius) => drawLine(createEllipsePath(x, y, radius, radius / 4), 0.7, INK.mist));
    }),
  ];
}

function drawHarborLantern(): Layer {
  const stoneFill = createBokashi(INK.slate, INK.gray, 0);
  return drawGroup(
    { x: 452, y: 282 },
    drawRepeated(14, (index) =>
      drawStroke(
        `M${-18 + ((index * 5) % 9)} ${24 + index * 5}h${32 - index}`,
        [0, 3 - index * 0.15, 0],
        INK.yellow,
      ),
    ),
    [
      "M-44 0V-15H44V0Z",
      "M-33 -15V-29H33V-15Z",
      "M-22 -29Q-4 -62 -16 -92H16Q4 -62 22 -29Z",
      "M-16 -92L-29 -101V-108H29V-101L16 -92Z",
      "M-18 -108V-138H18V-108Z",
      "M-42 -138L-47 -149Q-16 -148 -6 -166H6Q16 -148 47 -149L42 -138Z",
      "M-5 -166C-14 -174 -4 -179 0 -187C4 -179 14 -174 5 -166Z",
    ].map((block) => drawShape(block, stoneFill, 1)),
    drawShape(createRectanglePath(-11, -133, 22, 20), INK.yellow, 0.8),
    drawLine("M0 -133v20M-11 -123h22M-20 0v-15M14 0v-15M-4 -15v-14", 0.8),
  );
}

function drawWillow(random: Random): Layer {
  return drawRepeated(11, (index) => {
    const twig = `M${640 - index * 5} -20Q${590 - index * 17} -10 ${584 - index * 15} ${random(150, 220) - index * 12}`;
    return [
      drawStroke(twig, [2, 0.4], INK.bark),
      samplePath(twig, 18).map(({ x, y }) =>
        drawStroke(
          `M${x} ${y}q${random(-4, 4)} 8 ${random(-9, 5)} 17`,
          [0, 3, 0],
          mixInks(INK.green, INK.yellow, random(0.2, 0.9)),
        ),
      ),
    ];
  });
}

function drawWoman(): Layer {
  const drawCloth = (path: string): Layer => [
    drawShape(path, INK.indigo),
    drawClipped(
      path,
      drawRepeated(17, (index) =>
        drawLine(
          `M${index * 7 - 54} -200q${(8 - index) * -0.8} 100 ${(8 - index) * 1.4} 200`,
          0.8,
          INK.paleBlue,
        ),
      ),
    ),
    drawLine(path, 1.1),
  ];
  return [
    drawShape("M-18 -12v12h14v-12ZM8 -18l1 12l14 -2l-2 -12Z", INK.white, 0.7),
    drawShape("M-21 0h20v3h-3v7h-14v-7h-3ZM7 -6l19 -3v3l-2 7l-13 2l-1 -6h-3Z", INK.rust, 0.8),
    drawStroke("M-27 -8Q6 0 38 -19", [2, 6, 3], INK.vermilion),
    drawCloth(SLEEVES),
    drawCloth(KIMONO),
    ["M-34 -96Q0 -86 29 -98", "M-30 -76Q-6 -62 20 -64", "M-18 -40Q2 -44 18 -56", "M-4 -8Q8 -20 10 -40"].map(
      (fold) => drawStroke(fold, [0, 2.2, 0], INK.night),
    ),
    ["M-35 -124L-37 -92", "M31 -124Q30 -108 38 -98"].map((lining) =>
      drawStroke(lining, [0, 3.4, 0], INK.vermilion),
    ),
    drawShape("M-33 -150H33L31 -122H-31Z", INK.ochre, 1),
    drawShape(
      "M-24 -154H22Q28 -132 22 -114L20 -103H-21L-23 -114Q-30 -132 -24 -154Z",
      createBokashi(INK.ochre, INK.moon),
      1,
    ),
    drawLine("M-23 -114Q0 -110 22 -114", 1),
    drawRepeated(6, (index) =>
      drawShape(
        `M${-14 + (index % 3) * 13} ${-143 + Math.floor(index / 3) * 14}l5 6l-5 6l-5 -6Z`,
        INK.vermilion,
      ),
    ),
  ];
}

function drawUmbrella(): Layer {
  const ribTips = samplePath(createEllipsePath(0, 0, 104, 72), 49);
  return drawGroup(
    { x: -4, y: -214, rotationDeg: -20 },
    drawShape(
      `M${ribTips.map(({ x, y }) => `${x} ${y}`).join("L")}Z`,
      createBokashi(INK.vermilion, INK.crimson),
      1.2,
    ),
    drawShape(createEllipsePath(-2, -7, 68, 46), createBokashi(INK.white, INK.sand)),
    drawShape(createEllipsePath(-3, -12, 44, 29), INK.vermilion),
    ribTips.map(({ x, y }) => drawLine(`M-5 -20L${x * 1.015} ${y * 1.015}`, 0.6, INK.bark)),
    drawShape("M-15 -18L-10 -31H-1L5 -18Q-5 -11 -15 -18Z", INK.black),
  );
}

export const picture: Picture = {
  description: "薄日の残る港に小雨が降り、赤い蛇の目傘をさした人が濡れた石畳にたたずんでいます。",
  draw: (random) => [
    drawHarbor(random),
    drawQuay(random),
    drawHarborLantern(),
    drawWillow(random),
    drawGroup({ x: 206, y: 362, scaleY: -0.6, opacity: 0.35 }, drawWoman()),
    drawGroup({ x: 206, y: 346, scale: 1.04 }, drawWoman(), drawUmbrella()),
    drawGroup(
      { opacity: 0.7 },
      drawRain(random, { top: -60, bottom: 340, left: 0, right: 660 }, 150, -0.2, INK.white),
    ),
  ],
};
