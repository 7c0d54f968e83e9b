import {
  createBokashi,
  createEllipsePath,
  createGradient,
  createRectanglePath,
  createStrokeOutline,
  drawBand,
  drawCircle,
  drawClipped,
  drawGroup,
  drawLine,
  drawRepeated,
  drawRipples,
  drawSailboat,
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

const PLUMAGE = mixInks(INK.night, INK.indigo, 0.4);
const SHEEN = mixInks(INK.blue, INK.indigo, 0.3);
const BODY =
  "M-72 0C-66 -15 -50 -21 -32 -16C-10 -21 30 -16 72 -4L74 9C45 15 20 28 -14 27C-40 26 -52 15 -72 5Z";

function drawWing(): Layer {
  const roots = samplePath("M-18 -62Q-8 -40 -2 -10", 17);
  const tips = samplePath("M88 -138C56 -98 32 -72 31 -50S36 -22 34 -8", 17);
  const feathers = roots.map((root, index) => {
    const tip = tips[index];
    const bend = (1 - root.progress) * 16;
    const shaft = `M${root.x} ${root.y}Q${(root.x + tip.x) / 2 - bend * 0.6} ${(root.y + tip.y) / 2 - bend} ${tip.x} ${tip.y}`;
    return drawShape(
      createStrokeOutline(shaft, [7, 11, 12, 11, 9, 0]),
      INK.night,
      0.6,
      mixInks(INK.slate, INK.paleBlue, 0.25),
    );
  });
  return [
    feathers.reverse(),
    samplePath("M-16 -66Q-16 -40 -10 -12", 10).map(({ x, y, progress }) =>
      drawGroup(
        { x, y, rotationDeg: progress * 48 - 48 },
        drawShape("M0 -4Q20 -5 29 0Q20 5 0 4Z", PLUMAGE, 0.6, INK.blue),
      ),
    ),
    drawShape(
      "M-28 -8C-24 -28 -36 -48 -25 -63Q-16 -74 -4 -80C-12 -58 4 -34 6 -8Z",
      createGradient(
        [
          [0, INK.blue],
          [0.8, PLUMAGE],
        ],
        0,
      ),
    ),
    drawRepeated(14, (index) =>
      drawLine(`M${-22 + (index % 2) * 9 + index * 0.6} ${-60 + index * 3.3}q5 1 1 5`, 0.6, INK.night),
    ),
  ];
}

function drawSwallow(): Layer {
  return [
    drawGroup({ y: 6, scaleY: -0.85, rotationDeg: 6 }, drawWing()),
    drawShape("M60 -6Q105 -20 178 -32Q112 -12 98 3Q112 20 172 42Q100 24 60 11Z", INK.night),
    samplePath("M108 -14Q74 3 106 19", 8).map(({ x, y }) => [
      drawLine(`M68 3L${x} ${y}`, 0.5, INK.blue),
      drawShape(createEllipsePath(x - 4, y, 3, 1.5), INK.white),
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
      drawShape("M-80 -20H-40V30H-80Z", createBokashi(INK.crimson, INK.vermilion)),
      drawShape(
        "M-62 -22L-62 -6L-72 1Q-52 1 -44 7Q-40 14 -44 26L-33 28Q-33 10 -20 4Q20 -2 80 5V-25Z",
        createGradient([
          [0.1, SHEEN],
          [0.55, PLUMAGE],
        ]),
      ),
      drawRepeated(12, (index) =>
        drawStroke(`M${-24 + index * 6} ${10 + (index % 3) * 4}q6 2 13 -1`, [0, 0.7, 0], INK.gray),
      ),
    ),
    drawShape(BODY, "none", 0.9),
    drawGroup({ y: 1 }, drawWing()),
    drawShape("M-69 -3Q-78 -1 -84 3L-68 6L-63 2Z", INK.black),
    drawShape(createEllipsePath(-56, -5, 3.2), INK.black, 0.6, INK.gray),
    drawCircle(-57, -6, 0.8, INK.white),
  ];
}

function drawHouse(random: Random, transform: Transform): Layer {
  const wall = random() < 0.5 ? INK.white : mixInks(INK.rust, INK.sand, random(0.1, 0.6));
  return drawGroup(
    transform,
    drawShape("M-30 0H14L26 -16L38 0V40H-30Z", wall, 0.6),
    drawShape("M14 0L26 -16L38 0V40H14Z", mixInks(wall, INK.slate, 0.3), 0.6),
    drawRepeated(9, (index) => drawLine(`M${-24 + index * 3 + (index > 3 ? 6 : 0)} 7v8`, 1.5, INK.bark)),
    drawShape("M-22 -18H26L41 2L38 3L26 -13L12 3H-36Z", mixInks(INK.slate, INK.gray, random(0, 0.6)), 0.7),
    drawRepeated(10, (index) => drawLine(`M${-18 + index * 4.5} -17l-13 19`, 0.5, INK.indigo)),
  );
}

function drawHarbor(random: Random): Layer {
  return [
    drawShape("M300 290Q380 262 420 268T510 240T610 250V290Z", createBokashi(INK.aqua, INK.mist)),
    drawBand(286, 400, [
      [0, INK.blue],
      [0.5, INK.paleBlue],
    ]),
    drawRipples(random, { top: 292, bottom: 390 }, 30, INK.white),
    drawShape("M290 326L470 316v6L290 335Z", INK.sand, 0.6),
    drawShape("M458 317l2 -22h6l2 22Z", INK.white, 0.6),
    drawShape("M458 295l5 -7l5 7Z", INK.vermilion),
    [
      [504, 358],
      [546, 328],
    ].map(([x, y]) => drawSailboat({ x, y, scale: 0.8 })),
    drawRepeated(4, (row) =>
      drawRepeated(6 + (row > 2 ? 1 : 0), (column) =>
        drawHouse(random, {
          x: 60 + column * (52 + row * 11) + random(-8, 8),
          y: 298 + row * 30 + column * 3 + random(-5, 5),
          scale: 0.7 + row * 0.17,
        }),
      ),
    ),
  ];
}

function drawEaves(random: Random): Layer {
  return [
    drawShape(
      "M0 0H150V400H0Z",
      createGradient([
        [0.1, INK.rust],
        [0.35, INK.sand],
        [0.6, INK.paper],
      ]),
    ),
    drawShape(createRectanglePath(22, 196, 104, 48), INK.indigo, 4, INK.brown),
    drawRepeated(10, (index) => drawLine(`M${31 + index * 9.5} 196v48`, 3, INK.rust)),
    drawShape("M0 262H150V400H0Z", INK.brown),
    drawRepeated(11, (index) => drawLine(`M${6 + index * 13} 268V400`, 5, INK.bark)),
    drawLine("M0 262H150M152 0V400M0 178H150", 13, INK.bark),
    drawShape("M0 0H262L250 34L0 112Z", INK.bark),
    samplePath("M0 116L232 44", 9).map(({ x, y }) => [
      drawShape(`M${x} ${y}l-30 -34l10 -4l30 34Z`, INK.rust, 0.7),
      drawShape(`M${x} ${y}l10 -4v-9l-10 4Z`, INK.sand, 0.7),
    ]),
    drawShape("M0 0H280L266 18L0 96Z", INK.slate, 1),
    samplePath("M-4 90L262 12", 11).map(({ x, y }) => [
      drawLine(`M${x} ${y}l-70 -80`, 17),
      drawLine(`M${x} ${y}l-70 -80`, 14, INK.gray),
      drawCircle(x, y, 10, INK.slate, 1),
      drawShape(`M${x - 5} ${y}a5 5 0 1 1 5 5a3 3 0 1 1 1 -6`, "none", 1.3, INK.mist),
    ]),
    drawRepeated(26, () =>
      drawStroke(`M${random(60, 136)} 133l${random(-16, 16)} ${random(-13, -4)}`, [1.4, 0.3], INK.brown),
    ),
    drawRepeated(8, (row) => {
      const count = Math.round(12 * Math.sqrt(1 - (row / 7.3) ** 2));
      return drawRepeated(count, (column) =>
        drawShape(
          createEllipsePath(
            98 + (column - (count - 1) / 2) * 7.4 + random(-1, 1),
            134 + row * 5.4 + random(-1, 1),
            5,
            4,
          ),
          mixInks(INK.sand, INK.brown, random(0.15, 0.6) + row * 0.05),
          0.5,
        ),
      );
    }),
  ];
}

export const picture: Picture = {
  description: "赤いのどの燕が長い尾を広げ、港町の瓦屋根の軒下にある巣へ舞いこんでいきます。",
  draw: (random) => [
    drawBand(0, 290, [
      [0, INK.aqua],
      [0.45, INK.moon],
      [1, INK.peach],
    ]),
    drawHarbor(random),
    drawEaves(random),
    drawGroup({ x: 318, y: 172, rotationDeg: 9, scale: 1.25, scaleY: 0.92 }, drawSwallow()),
  ],
};
