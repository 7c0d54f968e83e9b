import {
  createEllipsePath,
  createGradient,
  drawBand,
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

const GROUND = "M-10 250C120 244 260 280 380 286S540 280 610 270V410H-10Z";
const SHOOT = "M-46 0C-48 -70 -32 -150 4 -214C34 -150 50 -70 46 0Q0 14 -46 0Z";
const SHEATH_COUNT = 9;

function drawCulm(transform: Transform, width: number, ink: string, outlineWidth: number): Layer {
  const half = width / 2;
  const fill = createGradient(
    [
      [0, mixInks(ink, INK.moon, 0.35)],
      [0.4, ink],
      [1, mixInks(ink, INK.pine, 0.35)],
    ],
    0,
  );
  return drawGroup(
    transform,
    drawShape(`M${-half} 0V-460H${half}V0q${-half} ${half * 0.5} ${-width} 0Z`, fill, outlineWidth),
    drawRepeated(9, (node) => {
      const y = -14 - node * (22 + width * 0.5) - node * node * 3;
      const ring = `M${-half - 1} ${y}q${half + 1} ${half * 0.3} ${width + 2} 0`;
      return [
        drawGroup({ y: width / 14 }, drawLine(ring, width / 12, mixInks(ink, INK.white, 0.6))),
        drawLine(ring, width / 20, mixInks(ink, INK.black, 0.55)),
      ];
    }),
  );
}

function drawSheath(random: Random, index: number): Layer {
  const progress = index / (SHEATH_COUNT - 1);
  const tipY = -204 + progress ** 1.25 * 142;
  const halfWidth = 9 + Math.sin(progress * 1.4) * 39;
  const baseY = Math.min(tipY + 96, 6);
  const baseHalfWidth = Math.min(halfWidth + 18, 49);
  const outline = `M${halfWidth * 0.86} ${tipY}C${halfWidth * 0.2} ${tipY + 14} ${-baseHalfWidth} ${tipY + 40} ${-baseHalfWidth} ${baseY}Q0 ${baseY + 10} ${baseHalfWidth} ${baseY}Q${baseHalfWidth} ${tipY + 44} ${halfWidth * 0.86} ${tipY}Z`;
  return drawGroup(
    { isMirrored: index % 2 === 1 },
    drawStroke(
      `M${halfWidth * 0.8} ${tipY + 6}q6 -8 ${random(3, 11)} ${-26 + progress * 10}`,
      [4, 5, 0],
      INK.leaf,
      0.6,
    ),
    drawShape(
      outline,
      createGradient([
        [0, INK.bark],
        [0.2, INK.brown],
        [0.42, INK.rust],
        [0.75, INK.sand],
      ]),
    ),
    drawClipped(
      outline,
      drawRepeated(16, (vein) =>
        drawLine(
          `M${halfWidth * 0.86} ${tipY}Q${-baseHalfWidth + (vein * baseHalfWidth) / 7.5} ${tipY + 44} ${-baseHalfWidth + (vein * baseHalfWidth) / 7.5} ${baseY + 8}`,
          0.4,
          INK.bark,
        ),
      ),
      drawSpecks(random, { top: tipY, bottom: tipY + 70, left: -48, right: 48 }, 70, 2, INK.bark),
      drawLine(outline, 2.6, INK.sand),
    ),
    drawShape(outline, "none", 0.8),
  );
}

function drawShoot(random: Random, transform: Transform): Layer {
  return drawGroup(
    transform,
    drawShape(createEllipsePath(14, 6, 76, 14), mixInks(INK.brown, INK.ochre, 0.3)),
    [-14, 15, -5, 6].map((lean) =>
      drawStroke(
        `M0 -192q${lean * 0.1} -20 ${lean} ${-44 + Math.abs(lean) * 0.6}`,
        [6, 6, 0],
        mixInks(INK.leaf, INK.yellow, 0.35),
        0.6,
      ),
    ),
    drawShape(SHOOT, INK.bark),
    drawRepeated(SHEATH_COUNT, (index) => drawSheath(random, index)),
    drawRepeated(26, (index) =>
      drawGroup(
        {
          x: index * 4.6 - 58,
          y: 6 + random(-4, 6) + Math.sin(index / 8) * 4,
          rotationDeg: random(0, 360),
          scale: random(0.6, 1.2),
        },
        drawShape("M-8 -2l5 -5l8 1l3 7l-7 5l-7 -2Z", mixInks(INK.bark, INK.rust, random(0, 0.5)), 0.6),
      ),
    ),
  );
}

function drawLeafSpray(random: Random, twig: string): Layer {
  return [
    drawStroke(twig, [2.2, 0.8], INK.pine),
    samplePath(twig, 4)
      .slice(1)
      .map(({ x, y, angleDeg }) =>
        drawRepeated(4, (index) =>
          drawGroup(
            { x, y, rotationDeg: angleDeg - 45 + index * 32 + random(-10, 10), scale: random(0.7, 1.1) },
            drawShape("M0 0Q14 -9 54 0Q16 7 0 0Z", index % 2 ? INK.green : INK.pine),
            drawLine("M2 0H44", 0.4, INK.paleGreen),
          ),
        ),
      ),
  ];
}

export const picture: Picture = {
  description: "海の光がすける竹林で、茶色い皮をかさねた筍が落ち葉の土を割って伸びています。",
  draw: (random) => [
    drawBand(0, 200, [
      [0, INK.green],
      [0.3, INK.paleGreen],
      [0.7, INK.moon],
      [1, INK.white],
    ]),
    drawBand(196, 300, [
      [0, mixInks(INK.blue, INK.aqua, 0.4)],
      [0.8, INK.mist],
    ]),
    drawRipples(random, { top: 200, bottom: 270 }, 20, INK.white),
    drawRepeated(300, () =>
      drawGroup(
        { x: random(0, 600), y: random() ** 2 * 120, rotationDeg: random(20, 160) },
        drawShape("M0 0Q6 -4 22 0Q7 3 0 0Z", mixInks(INK.leaf, INK.paleGreen, random())),
      ),
    ),
    [16, 104, 148, 196, 236, 352, 420, 476, 560, 590].map((x) =>
      drawCulm(
        { x, y: 296, rotationDeg: random(-3, 3) },
        random(6, 11),
        mixInks(INK.aqua, INK.paleGreen, 0.5),
        0,
      ),
    ),
    drawShape(
      GROUND,
      createGradient([
        [0, INK.paleGreen],
        [0.3, INK.sand],
        [0.65, INK.ochre],
        [1, INK.rust],
      ]),
    ),
    drawRepeated(240, (index) =>
      drawGroup(
        { x: random(0, 600), y: 288 + index * 0.48, rotationDeg: random(-30, 30), scale: 0.4 + index / 400 },
        drawShape("M-20 0Q-8 -7 22 0Q-6 5 -20 0Z", mixInks(INK.sand, INK.brown, random(0, 0.8)), 0.4),
      ),
    ),
    drawCulm({ x: 122, y: 282, rotationDeg: -2 }, 20, INK.leaf, 0.5),
    drawCulm({ x: 478, y: 300, rotationDeg: 3 }, 22, INK.leaf, 0.5),
    drawCulm({ x: 58, y: 420, rotationDeg: -3 }, 48, mixInks(INK.green, INK.leaf, 0.5), 1),
    drawCulm({ x: 540, y: 412, rotationDeg: 2 }, 38, mixInks(INK.green, INK.teal, 0.5), 1),
    drawLeafSpray(random, "M548 10Q470 4 400 44"),
    drawLeafSpray(random, "M56 30Q110 6 170 30"),
    drawShoot(random, { x: 152, y: 330, scale: 0.48, rotationDeg: -9 }),
    drawShoot(random, { x: 410, y: 338, scale: 0.76, rotationDeg: 8 }),
    drawShoot(random, { x: 272, y: 354, scale: 1.3, rotationDeg: -2 }),
  ],
};
