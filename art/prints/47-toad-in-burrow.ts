import {
  createBokashi,
  createEllipsePath,
  createGradient,
  createRadialGradient,
  createSplinePath,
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
  type Area,
  type Layer,
  type Picture,
  type Point,
  type Random,
} from "../toolkit";

const SURFACE = "M-10 132C100 116 220 112 340 124S520 146 610 140";
const CHAMBER =
  "M196 300C184 230 250 184 340 186C430 186 484 240 474 304C466 350 400 356 330 356S204 350 196 300Z";
const TUNNEL = "M238 232C190 210 160 170 156 120";
const SOIL_PLUG = "M192 198Q162 166 156 122";
const TOAD_BODY =
  "M-112-12C-108-26-94-34-84-38C-80-54-58-56-50-44C-20-58 40-62 78-34C106-14 112 26 92 50C50 62-20 62-56 44C-74 30-84 16-98 6Q-112-2-112-12Z";
const TOAD_THIGH = "M96 10C74-12 30-8 18 18C12 38 40 46 62 50L98 54C112 42 108 22 96 10Z";
const TOAD_SKIN = mixInks(INK.ochre, INK.rust, 0.55);

function drawWarts(random: Random, area: Required<Area>, count: number): Layer {
  return drawRepeated(count, () =>
    drawGroup(
      { x: random(area.left, area.right), y: random(area.top, area.bottom), scale: random(0.5, 1.2) },
      drawShape("M-3.4 1Q0-6 3.4 1Z", INK.ochre),
      drawLine("M-3.4 1Q0 4 3.4 1", 0.9, INK.bark),
    ),
  );
}

function drawToad(random: Random): Layer {
  const skin = createGradient([
    [0, INK.brown],
    [0.35, TOAD_SKIN],
    [0.65, INK.ochre],
    [0.85, INK.moon],
  ]);
  return [
    drawStroke("M-60 30L-66 52-90 56", [14, 11, 5], INK.rust, 1),
    drawShape(TOAD_BODY, skin),
    drawClipped(
      TOAD_BODY,
      drawWarts(random, { top: -58, bottom: -8, left: -30, right: 104 }, 100),
      drawSpecks(random, { top: -50, bottom: 24, left: -110, right: 60 }, 260, 1, INK.brown),
      drawStroke("M-54-28C-20-14 10 2 60 4", [5, 11, 8, 0], INK.bark),
      drawStroke("M-30-24C-4-12 20-4 60-3", [0, 3, 0], INK.moon),
      drawRepeated(26, () =>
        drawStroke(`M${random(-70, 30)} ${random(18, 54)}q3-3 7 1`, [0.5, 3, 0.5], INK.brown),
      ),
    ),
    drawLine(TOAD_BODY, 1.4),
    drawShape("M-46-38C-34-46-10-40-4-28C-14-20-38-26-46-38Z", TOAD_SKIN, 0.9),
    drawShape(createEllipsePath(-46, -20, 5, 6.5), INK.brown, 0.7),
    drawShape("M-82-34C-80-52-58-52-54-34Q-68-22-82-34Z", createBokashi(INK.brown, INK.ochre), 0.8),
    drawStroke("M-83-35Q-68-30-53-36", [0.6, 3, 0.6]),
    drawStroke("M-111-8Q-80-2-48-6", [0.8, 2, 0.4]),
    drawCircle(-102, -21, 1.3, INK.black),
    ["l-26 2", "l-22 8", "l-12 11"].map((toe) => drawStroke(`M-38 52${toe}`, [7, 4, 3], INK.ochre, 0.9)),
    drawShape(
      "M-32 4C-14-2 2 18 0 34Q-12 52-40 57L-43 47Q-28 42-21 32Q-32 22-32 4",
      createBokashi(TOAD_SKIN, INK.ochre),
      1.1,
    ),
    drawShape(TOAD_THIGH, createBokashi(TOAD_SKIN, INK.ochre), 1.2),
    drawClipped(
      TOAD_THIGH,
      [40, 62, 84].map((x) => drawStroke(`M${x} 0q-8 16 2 34`, [0, 9, 0], INK.brown)),
      drawWarts(random, { top: 0, bottom: 44, left: 20, right: 104 }, 30),
    ),
    drawStroke("M24 22Q60 22 98 46", [0, 1.8, 0]),
    ["l-30-2", "l-36 5", "l-22 9"].map((toe) => drawStroke(`M54 55${toe}`, [7, 4, 2.4], INK.ochre, 0.9)),
    drawStroke("M101 51Q80 60 50 56", [9, 12, 9], INK.ochre, 1),
  ];
}

function drawPebble(random: Random, x: number, y: number, radius: number, color: string): Layer {
  const edge = samplePath(createEllipsePath(x, y, radius, radius * 0.7), 7)
    .slice(1)
    .map((sample): Point => [
      sample.x + (random(-1, 1) * radius) / 5,
      sample.y + (random(-1, 1) * radius) / 5,
    ]);
  return drawShape(createSplinePath(edge, true), color, 0.7);
}

function drawSoil(random: Random): Layer {
  const strata = [
    SURFACE,
    "M-10 186C120 160 200 200 340 176S520 210 610 196",
    "M-10 270C100 250 220 290 340 264S520 270 610 290",
    "M-10 350C100 370 220 330 340 350S520 340 610 356",
  ];
  const colors = [
    INK.bark,
    INK.brown,
    mixInks(INK.brown, INK.rust, 0.55),
    mixInks(INK.brown, INK.slate, 0.4),
  ];
  return [
    strata.map((edge, index) => [
      drawShape(`${edge}V410H-10Z`, colors[index]),
      samplePath(edge, 110).map(({ x, y }) =>
        drawLine(`M${x} ${y + random(6, 70)}h${random(2, 9)}`, 0.8, mixInks(colors[index], INK.sand, 0.3)),
      ),
    ]),
    drawRepeated(46, () =>
      drawPebble(
        random,
        random(0, 600),
        405 - random() ** 2 * 190,
        random(3, 11),
        mixInks(INK.slate, INK.sand, random(0, 0.6)),
      ),
    ),
    [
      [110, 366],
      [546, 374],
    ].map(([x, y]) =>
      drawGroup(
        { x, y, rotationDeg: x },
        drawShape("M0 12L-16-2Q-14-16 0-16T16-2Z", INK.sand, 0.7),
        [-12, -6, 0, 6, 12].map((tipX) =>
          drawLine(`M0 11L${tipX} ${Math.abs(tipX) / 2 - 15}`, 0.6, INK.rust),
        ),
      ),
    ),
  ];
}

function drawGrub(): Layer {
  const body = "M12-16C-8-28-28-10-21 8S2 27 12 20";
  return [
    drawShape(createEllipsePath(0, 0, 40, 35), INK.black, 2, INK.bark),
    drawLine("M8-10l-2 9 4 3M2-12l-3 9 3 4M-4-12l-2 9 2 4", 1.2, INK.ochre),
    drawCircle(12, 20, 7.6, INK.sand, 0.7),
    drawStroke(body, [13, 17, 18, 16], createBokashi(INK.white, INK.sand), 0.7),
    samplePath(body, 13)
      .slice(1, -1)
      .map(({ x, y, angleDeg }) =>
        drawGroup(
          { x, y, rotationDeg: angleDeg },
          drawLine("M0-8q2 8 0 16", 0.6, INK.brown),
          drawCircle(4, 0, 1, INK.rust),
        ),
      ),
    drawShape(createEllipsePath(16, -13, 7, 8), INK.rust, 0.8),
  ];
}

function drawPampasGrass(random: Random, x: number, y: number): Layer {
  return drawGroup(
    { x, y },
    drawRepeated(12, () => {
      const root = `M${random(-8, 8)} 2q${random(-26, 26)} 20 ${random(-30, 30)} 42t${random(-20, 20)} ${random(14, 54)}`;
      return drawStroke(root, [1.6, 0], mixInks(INK.sand, INK.brown, 0.35));
    }),
    drawRepeated(24, () => {
      const reach = random(-80, 90);
      return drawStroke(
        `M${random(-10, 10)} 3q${reach * 0.25} ${random(-100, -50)} ${reach} ${random(-66, -24)}`,
        [2.4, 3, 0],
        mixInks(INK.green, INK.ochre, random()),
      );
    }),
    [-26, 6, 40].map((lean) =>
      drawGroup(
        { rotationDeg: lean / 2, scale: random(0.85, 1.1) },
        drawLine("M0 0Q-2-40 3-76", 1.1, INK.brown),
        drawRepeated(7, (index) =>
          drawStroke(
            `M2 ${-62 - index * 2}q${12 - index} ${-16 - index * 2} 32 ${-index * 4}`,
            [0.6, 3, 0.4],
            INK.white,
          ),
        ),
      ),
    ),
  );
}

export const picture: Picture = {
  description: "すすきの揺れる野の土の中で、穴の入り口をふさいだひきがえるが、落ち葉の上で目を閉じています。",
  draw: (random) => [
    drawBand(0, 104, [
      [0, INK.slate],
      [0.55, mixInks(INK.peach, INK.gray, 0.4)],
      [1, INK.peach],
    ]),
    drawBand(102, 150, [
      [0, INK.slate],
      [1, INK.paleBlue],
    ]),
    drawSoil(random),
    drawStroke(TUNNEL, [54, 44, 40], INK.black),
    drawStroke(SOIL_PLUG, [46, 44, 46], INK.rust, 1),
    samplePath(SOIL_PLUG, 46).map(({ x, y, index }) =>
      drawPebble(
        random,
        x + ((index % 4) - 1.5) * 11,
        y + random(-2, 4),
        random(5, 8),
        mixInks(INK.brown, INK.ochre, random(0.2, 0.7)),
      ),
    ),
    samplePath(SURFACE, 260).map(({ x, y }) =>
      drawStroke(
        `M${x} ${y + 4}q0-10 ${random(-8, 12)} ${random(-30, -10)}`,
        [2.6, 0],
        mixInks(INK.green, INK.ochre, random()),
      ),
    ),
    [
      [60, 126],
      [346, 126],
      [410, 134],
      [530, 142],
    ].map(([x, y]) => drawPampasGrass(random, x, y)),
    drawGroup({ x: 96, y: 280 }, drawGrub()),
    drawShape(
      CHAMBER,
      createRadialGradient([
        [0.4, INK.indigo],
        [1, INK.black],
      ]),
      2.4,
      INK.bark,
    ),
    samplePath("M232 330Q330 356 444 332", 22).map(({ x, y }) =>
      drawGroup(
        { x, y, rotationDeg: random(-30, 30) },
        drawShape("M-20 0Q0-14 20 0Q0 12-20 0Z", mixInks(INK.crimson, INK.orange, random()), 0.7),
        drawLine("M-22 0H18M-8 0l6-5M-8 0l6 4M2 0l6-4", 0.5, INK.bark),
      ),
    ),
    drawGroup({ x: 338, y: 272, scale: 1.08 }, drawToad(random)),
  ],
};
