import {
  createBokashi,
  createGradient,
  createStrokeOutline,
  drawBand,
  drawCircle,
  drawGroup,
  drawLine,
  drawRepeated,
  drawRipples,
  drawShape,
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

const RED = mixInks(INK.vermilion, INK.crimson, 0.25);
const TEPALS = [
  "M0-22C-8-34-24-36-24-24Q-23-18-18-20",
  "M0-22C8-34 24-38 25-26Q25-19 19-21",
  "M0-22C-2-40-12-50-18-42Q-20-37-15-36",
  "M0-22C4-40 12-50 18-43Q20-38 15-37",
  "M0-20C2-34-8-36-9-27",
];

function drawTepals(random: Random): Layer {
  return TEPALS.map((tepal) =>
    drawShape(
      createStrokeOutline(tepal, [2, 5, 3.6, 5, 3, 0.5]),
      mixInks(RED, INK.orange, random(0, 0.4)),
      0.6,
      INK.crimson,
    ),
  );
}

/** Draws one floret, with recurved tepals and stamens that bow upward. */
function drawFloret(random: Random, headingDeg: number): Layer {
  const [extentX, extentY] = [
    Math.sin((headingDeg * Math.PI) / 180),
    -Math.cos((headingDeg * Math.PI) / 180),
  ];
  return [
    drawRepeated(6, () => {
      const length = random(58, 82);
      const [tipX, tipY] = [extentX * length + random(-9, 9), extentY * 30 - random(26, 52)];
      return [
        drawStroke(
          `M${extentX * 20} ${extentY * 14}Q${tipX * 1.02} ${extentY * 22 + 4} ${tipX} ${tipY}`,
          [1.3, 0.6],
          RED,
        ),
        drawCircle(tipX, tipY, 1.1, INK.ochre),
      ];
    }),
    drawGroup(
      { scaleY: 0.75 },
      drawGroup(
        { rotationDeg: headingDeg },
        drawLine("M0 0V-16", 2, INK.green),
        drawLine("M0-14V-24", 3.6, INK.crimson),
        drawTepals(random),
      ),
    ),
  ];
}

function drawLily(random: Random, transform: Transform): Layer {
  return drawGroup(
    transform,
    drawStroke("M0 0Q4 110-2 240", [4, 6], INK.leaf, 0.6),
    [-18, 24, -56, 62, -94, 96].map((headingDeg) => drawFloret(random, headingDeg + random(-6, 6))),
    [-30, 34].map((rotationDeg) =>
      drawGroup({ x: rotationDeg / 8, y: 15, rotationDeg, scale: 0.8 }, drawTepals(random)),
    ),
  );
}

function drawMackerelClouds(random: Random): Layer {
  return drawRepeated(15, (row) => {
    const size = 1.2 - row * 0.06;
    const y = row * 17 - row * row * 0.45;
    return samplePath(`M${-30 + row * 14} ${y + 26}Q300 ${y - 24} 630 ${y - 16}`, 26 + row * 2).map(
      ({ x, y: cloudY }) => {
        const density = 0.6 + 0.4 * Math.sin(x / 64 + row * 0.55);
        return drawGroup(
          {
            x: x + random(-5, 5),
            y: cloudY + random(-3, 3),
            scale: size * density * random(0.8, 1.2),
            rotationDeg: random(-24, -4),
            opacity: 0.9,
          },
          drawShape(
            "M-13 2Q-11-4-6-3Q-3-8 2-5Q8-7 10-2L14 1Q6 6 0 4Q-6 6-13 2Z",
            mixInks(INK.white, INK.peach, row / 24),
          ),
        );
      },
    );
  });
}

/** Draws one tier of the thunderhead as large billows edged with small lobes. */
function drawBillow(random: Random, summits: Point[], color: string): Layer {
  const arcs = summits.slice(1).map(([x, y]) => `A22 22 0 0 1 ${x} ${y}`);
  const ridge = `M${summits[0].join(" ")}${arcs.join("")}`;
  const lobes = samplePath(ridge, summits.length * 4).map(
    ({ x, y }) => `A6.5 6.5 0 0 1 ${x + random(-1, 1)} ${y + random(-1, 1)}`,
  );
  const fill = createGradient([
    [0, color],
    [0.3, mixInks(color, INK.gray, 0.45)],
    [0.9, INK.slate],
  ]);
  return drawShape(`M${summits[0][0]} 300V${summits[0][1]}${lobes.join("")}V300Z`, fill, 0.3, INK.slate);
}

export const picture: Picture = {
  description: "高いうろこ雲の下、入道雲が海の彼方へ遠ざかり、手前の土手に赤い彼岸花が咲いています。",
  draw: (random) => [
    drawBand(0, 300, [
      [0, INK.blue],
      [0.45, INK.paleBlue],
      [0.75, INK.paper],
      [1, INK.moon],
    ]),
    drawMackerelClouds(random),
    drawBillow(
      random,
      [
        [416, 290],
        [426, 256],
        [440, 222],
        [460, 192],
        [496, 190],
        [520, 226],
        [548, 258],
        [574, 300],
      ],
      INK.white,
    ),
    drawBillow(
      random,
      [
        [460, 296],
        [478, 260],
        [514, 252],
        [548, 272],
        [584, 286],
        [614, 300],
      ],
      INK.peach,
    ),
    drawBillow(
      random,
      [
        [364, 302],
        [384, 290],
        [406, 274],
        [434, 264],
        [460, 280],
        [484, 302],
      ],
      INK.pink,
    ),
    drawStroke("M506 266l-8 12 8 2-11 16", [3, 2, 0.6], INK.moon),
    drawBand(284, 300, [
      [0, INK.paper, 0],
      [1, INK.paper, 0.6],
    ]),
    drawBand(298, 400, [
      [0, INK.indigo],
      [0.6, INK.blue],
      [1, INK.paleBlue],
    ]),
    drawRipples(random, { top: 302, bottom: 380, left: 240 }, 24, INK.mist),
    drawShape(
      "M-10 318C140 316 300 350 420 372S560 384 610 394V410H-10Z",
      createBokashi(INK.green, INK.pine),
    ),
    samplePath("M-10 324C140 322 300 356 420 378S560 390 610 400", 130).map(({ x, y }) =>
      drawStroke(
        `M${x} ${y + random(0, 16)}q0-12 ${random(-9, 11)} ${random(-30, -14)}`,
        [2.4, 0],
        mixInks(INK.pine, INK.leaf, random(0, 0.8)),
      ),
    ),
    [
      { x: 30, y: 286, scale: 0.7, rotationDeg: -8 },
      { x: 392, y: 338, scale: 0.6, rotationDeg: 8 },
      { x: 316, y: 264, scale: 1.05, rotationDeg: 9 },
      { x: 156, y: 208, scale: 1.5, rotationDeg: -3 },
      { x: 108, y: 336, scale: 0.9, rotationDeg: -6 },
      { x: 236, y: 358, scale: 0.75, rotationDeg: 4 },
    ].map((transform) => drawLily(random, transform)),
  ],
};
