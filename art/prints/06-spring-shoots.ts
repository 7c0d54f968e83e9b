import {
  createGradient,
  createRectanglePath,
  createSplinePath,
  drawBand,
  drawCircle,
  drawClipped,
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
  type PathSample,
  type Picture,
  type Point,
  type Random,
} from "../toolkit";

const FRESH_GREEN = mixInks(INK.leaf, INK.yellow, 0.45);

function drawCoastalWood(random: Random): Layer {
  const trunks = [
    [356, 9],
    [150, 12],
    [300, 15],
    [60, 20],
    [196, 26],
    [8, 44],
    [596, 40],
  ];
  return [
    drawBand(0, 300, [
      [0, INK.aqua],
      [0.45, INK.moon],
    ]),
    drawBand(150, 300, [
      [0, INK.blue],
      [0.6, INK.aqua],
    ]),
    drawRipples(random, { top: 153, bottom: 220, left: 340 }, 22, INK.white),
    drawShape(
      createRectanglePath(0, 0, 450, 320),
      createGradient(
        [
          [0, INK.night],
          [0.45, INK.pine],
          [0.72, INK.teal],
          [1, INK.aqua, 0],
        ],
        0,
      ),
    ),
    trunks.map(([x, width]) => {
      const trunk = `M${x} 310q${random(-16, 16)}-150 ${random(-18, 18)}-320`;
      return [
        drawGroup({ x: width / 9 }, drawStroke(trunk, [width * 1.4, width, width * 0.8], INK.green)),
        drawStroke(trunk, [width * 1.4, width, width * 0.8], mixInks(INK.teal, INK.night, 0.35 + width / 70)),
      ];
    }),
    drawShape(
      "M-10 286C160 280 360 214 610 206V410H-10Z",
      createGradient([
        [0, INK.green],
        [0.4, INK.pine],
        [1, INK.night],
      ]),
    ),
    drawRepeated(150, () => {
      const x = random(0, 600);
      return drawGroup(
        { x, y: random(296 - x * 0.13, 400), rotationDeg: random(-30, 30), scale: random(0.6, 1.2) },
        drawShape(
          "M-16 0Q-2-10 16 0Q0 7-16 0Z",
          mixInks(INK.pine, INK.brown, random(0.2, 0.9)),
          0.5,
          INK.night,
        ),
        drawLine("M-18 0H12", 0.4, INK.night),
      );
    }),
    drawRepeated(4, (index) =>
      drawShape(
        `M${400 + index * 56} 0h26L${90 + index * 100} 400h-50Z`,
        createGradient([
          [0, INK.moon, 0.3],
          [1, INK.moon, 0],
        ]),
      ),
    ),
  ];
}

function drawFiddlehead(random: Random, x: number, y: number, radius: number, lean: number): Layer {
  const coilPoints = Array.from({ length: 23 }, (_, index): Point => {
    const angle = Math.PI + index * 0.6;
    const distance = radius * (1 - index / 24.5);
    return [Math.cos(angle) * distance, Math.sin(angle) * distance];
  });
  const stem = `M${-radius + lean} ${420 - y}C${-radius + lean} ${200 - y / 2} ${-radius - 6} 60 ${-radius} -1`;
  const width = radius * 0.25;
  const coil = createSplinePath(coilPoints);
  // Overlapping discs follow a spiral that is too tight for the samples of one tapered stroke.
  const drawCoil = (margin: number, color: string): Layer =>
    samplePath(coil, 220).map((sample) =>
      drawCircle(sample.x, sample.y, (width / 2) * (1 - sample.progress * 0.6) + margin, color),
    );
  const drawPinna = ({ x: rootX, y: rootY, angleDeg }: PathSample, size: number): Layer =>
    drawGroup(
      { x: rootX, y: rootY, rotationDeg: angleDeg + 58, scale: size },
      drawShape(
        "M0-4l5-2 1 2 4-2 1 2 4-1 5 5-5 4-3-1-2 2-3-2-2 2-5-1Z",
        mixInks(INK.leaf, INK.paleGreen, random(0, 0.7)),
        0.6,
        INK.pine,
      ),
    );
  return drawGroup(
    { x, y, isMirrored: lean < 0 },
    drawCircle(0, -radius * 0.08, radius * 0.72, INK.pine),
    samplePath(stem, 26)
      .slice(17)
      .map((sample) => drawPinna(sample, (radius / 34) * sample.progress ** 2)),
    samplePath(createSplinePath(coilPoints.slice(0, 17)), 34).map((sample) =>
      drawPinna(sample, (radius / 40) * (1 - sample.progress * 0.5)),
    ),
    [drawStroke(stem, [width * 1.25 + 2, width + 2], INK.pine), drawCoil(1, INK.pine)],
    [
      drawStroke(
        stem,
        [width * 1.25, width],
        createGradient([
          [0, FRESH_GREEN],
          [0.5, INK.leaf],
          [1, INK.brown],
        ]),
      ),
      drawCoil(0, FRESH_GREEN),
    ],
    [stem, createSplinePath(coilPoints.slice(0, 9))].map((path) =>
      drawStroke(path, [0, width * 0.2, width * 0.2, 0], INK.moon),
    ),
    samplePath(stem, 16).map((sample) =>
      drawStroke(
        `M${sample.x + random(-4, 4)} ${sample.y}q${random(-6, 6)}-3 ${random(-8, 8)}-10`,
        [2.4, 0],
        INK.rust,
      ),
    ),
  );
}

function drawHorsetail(x: number, y: number, scale: number, rotationDeg: number): Layer {
  const cone = "M-5 0C-11-10-9-34 0-42C9-34 11-10 5 0Z";
  return drawGroup(
    { x, y, scale, rotationDeg },
    drawStroke("M0 0V190", [7, 9], mixInks(INK.peach, INK.sand, 0.5), 0.8),
    drawLine("M-1.5 0V190M1.5 0V190", 0.4, INK.rust),
    drawRepeated(5, (index) =>
      drawGroup(
        { y: 34 + index * 36 },
        drawShape(
          "M-4 0L-7-17-4-10-2.4-18 0-10 2.4-18 4-10 7-17 4 0Z",
          createGradient([
            [0.3, INK.bark],
            [1, INK.ochre],
          ]),
          0.5,
        ),
      ),
    ),
    drawShape(cone, INK.brown, 0.8),
    drawClipped(
      cone,
      drawRepeated(8, (row) =>
        drawRepeated(5, (column) =>
          drawCircle(
            column * 5 - 11 + (row % 2) * 2.5,
            -row * 5.2 - 2,
            2.1,
            mixInks(INK.sand, INK.ochre, column / 5),
          ),
        ),
      ),
    ),
  );
}

function drawBuddingBranch(random: Random): Layer {
  const twigs = [
    "M620 30C560 40 520 70 420 62",
    "M560 46Q540 100 490 126",
    "M520 60Q490 30 452 20",
    "M610 34Q590 80 572 122",
  ];
  return twigs.map((twig, twigIndex) => [
    drawStroke(twig, [twigIndex ? 4.5 : 10, 2], INK.brown, 0.6),
    samplePath(twig, 5)
      .slice(2)
      .map(({ x, y, angleDeg, index }) =>
        drawGroup(
          { x, y, rotationDeg: angleDeg + [50, -50, 0][index - 2], scale: random(0.75, 1.1) },
          [-26, 24].map((rotationDeg) =>
            drawGroup(
              { rotationDeg },
              drawShape("M0 0Q12-11 28 0Q12 9 0 0Z", FRESH_GREEN, 0.6, INK.pine),
              drawLine("M2 0H24M8 0l5-4M13 0l5-3M8 0l5 3M13 0l5 3", 0.4, INK.green),
            ),
          ),
          drawShape("M-2 0L8-5 5 0 8 5Z", INK.crimson, 0.4),
        ),
      ),
  ]);
}

function drawGrass(random: Random, top: number, count: number): Layer {
  return drawRepeated(count, () => {
    const x = random(0, 600);
    return drawStroke(
      `M${x} ${top + x * 0.07 + random(0, 60)}q${random(-2, 2)}-16 ${random(-12, 12)} ${(-random(30, 54) * top) / 330}`,
      [1, 3, 2, 0],
      mixInks(INK.green, INK.paleGreen, random()),
    );
  });
}

export const picture: Picture = {
  description: "海からの光が差す林の縁で、渦を巻いたこごみとつくしが伸び、木の枝にも若葉が芽吹いています。",
  draw: (random) => [
    drawCoastalWood(random),
    drawBuddingBranch(random),
    [
      drawFiddlehead(random, 104, 160, 42, -34),
      drawFiddlehead(random, 236, 116, 60, 10),
      drawFiddlehead(random, 304, 246, 46, 2),
      drawFiddlehead(random, 140, 286, 30, -6),
    ],
    [
      drawHorsetail(416, 240, 1.2, -4),
      drawHorsetail(462, 208, 1.3, 4),
      drawHorsetail(502, 262, 1.1, 10),
      drawHorsetail(378, 322, 0.9, -9),
      drawHorsetail(548, 244, 1, 8),
    ],
    drawGrass(random, 372, 130),
  ],
};
