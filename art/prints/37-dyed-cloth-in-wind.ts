import {
  createBokashi,
  createRadialGradient,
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

interface Cloth {
  path: string;
  color: string;
  motif: Layer;
}

const WILLOW_LEAF = "M0 0Q9-5 24 0Q9 3.5 0 0Z";
const CLOTH_WIDTHS = [42, 46, 50, 42, 14, 44, 52, 40, 12, 32, 42];
const WAVE_MOTIF = [-22, 0, 22].map((y) =>
  [11, 7, 3].map((radius) =>
    drawLine(`M6 ${y - radius}a${radius * 1.3} ${radius} 0 0 0 0 ${radius * 2}`, 1.4, INK.white),
  ),
);
const FLOWER_MOTIF = [
  [-5, -10],
  [6, 10],
].map(([x, y]) =>
  drawGroup(
    { x, y },
    drawRepeated(5, (index) =>
      drawGroup({ rotationDeg: index * 72 }, drawShape("M0-1L-3.6-5.5 0-10 3.6-5.5Z", INK.violet)),
    ),
  ),
);
const ARROW_MOTIF = [-16, 0, 16].map((y, index) =>
  drawShape(`M${(index % 2) * 10 - 12} ${y - 7}l6 7-6 7h10l6-7-6-7Z`, INK.white),
);
const DOT_MOTIF = drawRepeated(12, (index) =>
  drawCircle((index % 2) * 10 - 5, index * 4 - 22, 2, INK.indigo),
);
const CLOTHS: Cloth[] = [
  {
    path: "M268 40C274 104 330 124 386 96S470 132 512 108S580 70 630 92",
    color: INK.teal,
    motif: ARROW_MOTIF,
  },
  {
    path: "M210 48C218 140 270 186 340 160S420 130 460 160S540 190 570 150",
    color: INK.white,
    motif: FLOWER_MOTIF,
  },
  {
    path: "M152 56C160 170 210 236 280 214S370 180 410 214S480 262 526 238",
    color: INK.indigo,
    motif: WAVE_MOTIF,
  },
  {
    path: "M94 64C104 170 130 250 190 268S280 240 320 256S370 284 400 268",
    color: INK.paleBlue,
    motif: DOT_MOTIF,
  },
];

function drawCloth({ path, color, motif }: Cloth): Layer {
  const outline = createStrokeOutline(path, CLOTH_WIDTHS);
  const samples = samplePath(path, 21);
  return [
    drawShape(outline, color),
    drawClipped(
      outline,
      samples.map(({ x, y, angleDeg }) => drawGroup({ x, y, rotationDeg: angleDeg }, motif)),
      [samples[8], samples[16]].map(({ x, y }) =>
        drawCircle(
          x,
          y,
          30,
          createRadialGradient([
            [0, INK.night, 0.4],
            [1, INK.night, 0],
          ]),
        ),
      ),
      [samples[8], samples[16]].map(({ x, y, angleDeg }) =>
        drawGroup({ x, y, rotationDeg: angleDeg }, drawStroke("M-34-18Q0-8 30 18", [0, 1.4, 0], INK.night)),
      ),
    ),
    drawLine(outline, 1, INK.night),
  ];
}

function drawScaffold(): Layer {
  return [
    ["M44 20L36 410", "M-10 82L330 36", "M-10 200L46 76"].map((pole) => [
      drawStroke(pole, [9, 8], INK.ochre, 1),
      samplePath(pole, 8)
        .slice(1, -1)
        .map(({ x, y, angleDeg }) =>
          drawGroup({ x, y, rotationDeg: angleDeg }, drawLine("M0-4v8", 1, INK.brown)),
        ),
    ]),
    drawLine("M36 68l14 14M50 67l-14 16M37 64l15 14", 1.6, INK.bark),
  ];
}

function drawHouse(transform: Transform): Layer {
  const roof = "M-52 0H52L70 32H-70Z";
  return drawGroup(
    transform,
    drawShape(createRectanglePath(-58, 30, 116, 70), INK.bark),
    drawShape(createRectanglePath(-24, 40, 54, 22), INK.yellow),
    drawRepeated(8, (index) => drawLine(`M${index * 7 - 21} 40v22`, 1, INK.bark)),
    drawShape(roof, createBokashi(INK.gray, INK.indigo), 1),
    drawRepeated(17, (index) => drawLine(`M${index * 6.2 - 50} 1L${index * 8.4 - 67} 31`, 1, INK.night)),
    drawLine("M-54-4l2 4H52l2-4", 4, INK.night),
  );
}

function drawWillowShoot(random: Random, path: string): Layer {
  return [
    drawStroke(path, [1.6, 0.4], INK.pine),
    samplePath(path, 20).map(({ x, y, angleDeg, index }) =>
      drawGroup(
        { x, y, rotationDeg: angleDeg + (index % 2 ? 18 : -26) + random(-8, 8) },
        drawShape(WILLOW_LEAF, mixInks(INK.green, INK.paleGreen, random(0, 0.8)), 0.3, INK.pine),
      ),
    ),
  ];
}

export const picture: Picture = {
  description: "夕暮れの港町で、高く干された浴衣の反物と柳の枝が、涼しい風に長くなびいています。",
  draw: (random) => [
    drawBand(0, 322, [
      [0, INK.blue],
      [0.3, INK.paleBlue],
      [0.65, INK.paper],
      [1, INK.peach],
    ]),
    drawShape("M520 34a17 17 0 1 1-15 28a16 16 0 0 0 15-28Z", INK.moon),
    drawShape("M380 322Q440 290 480 298T560 282L610 290V322Z", createBokashi(INK.slate, INK.lavender)),
    drawBand(320, 400, [
      [0, INK.paleBlue],
      [1, INK.blue],
    ]),
    drawRipples(random, { top: 324, bottom: 400, left: 300 }, 26, INK.white),
    drawHouse({ x: 100, y: 312, scale: 0.8 }),
    drawHouse({ x: 296, y: 356, scale: 0.85 }),
    drawHouse({ x: 204, y: 334 }),
    drawHouse({ x: 50, y: 358, scale: 1.3 }),
    [
      { x: 450, y: 352 },
      { x: 528, y: 338, scale: 0.65 },
    ].map(drawSailboat),
    drawScaffold(),
    CLOTHS.map(drawCloth),
    drawRepeated(7, (index) =>
      drawWillowShoot(
        random,
        `M-10 ${170 + index * 17}C${random(30, 50)} ${200 + index * 20} 50 ${270 + index * 14} ${random(130, 200)} ${286 + index * 14}`,
      ),
    ),
    [
      [400, 290],
      [520, 206],
      [566, 262],
      [446, 52],
      [420, 302],
      [300, 150],
    ].map(([x, y]) => drawGroup({ x, y, rotationDeg: random(-40, 20) }, drawShape(WILLOW_LEAF, INK.green))),
  ],
};
