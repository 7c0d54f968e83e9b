import {
  createGradient,
  createRadialGradient,
  createRectanglePath,
  drawBand,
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
  type Layer,
  type Picture,
  type Random,
  type Transform,
} from "../toolkit";

const HORIZON = 168;
const VANISHING_X = 440;
const SNOW_SHADOW = mixInks(INK.paleBlue, INK.lavender, 0.3);

function drawFarmhouse(transform: Transform): Layer {
  return drawGroup(
    transform,
    drawShape(createRectanglePath(-42, -22, 84, 24), INK.bark),
    drawShape(createRectanglePath(-6, -16, 26, 12), INK.yellow),
    drawLine("M0-16v12M7-16v12M14-16v12M-6-10h26", 0.7, INK.bark),
    drawShape("M-54-22L-48-16H48L54-22Z", INK.brown),
    drawShape(
      "M-55-22Q-36-38-26-60Q0-64 26-60Q36-38 55-22Q0-17-55-22Z",
      createGradient([
        [0.4, INK.white],
        [1, INK.mist],
      ]),
      0.7,
      INK.slate,
    ),
    drawLine("M-24-58Q-20-38-26-21", 0.5, INK.gray),
    drawShape("M-26-57l5 12h-11Z", INK.bark),
  );
}

function drawShore(random: Random): Layer {
  return [
    drawBand(0, HORIZON, [
      [0, INK.night],
      [0.45, INK.slate],
      [0.82, INK.gray],
    ]),
    drawBand(132, HORIZON + 10, [
      [0, INK.indigo],
      [1, INK.blue],
    ]),
    drawRipples(random, { top: 136, bottom: 166 }, 14, INK.paleBlue),
    drawRepeated(11, (index) =>
      drawGroup(
        {
          x: 372 + index * 23 + random(-7, 7),
          y: HORIZON + 2,
          rotationDeg: random(-4, 14),
          scale: random(0.65, 0.8) + index * 0.06,
        },
        drawStroke("M0 0C-8-26 8-44 0-84", [5, 3, 1.5], INK.night),
        drawRepeated(6, (tier) =>
          drawGroup(
            { x: (tier % 2 ? 1 : -1) * (15 - tier * 2.6), y: -40 - tier * 9, scale: 1 - tier * 0.07 },
            drawShape("M-20 2l5 4 4-2 5 4 5-3 5 3 5-4 5 2 6-4Q0-10-20 2Z", INK.pine),
            drawShape("M-19 1Q-12-7-5-6Q4-12 10-5Q17-4 19 1Q8 3 2 0Q-8 4-19 1Z", INK.mist),
          ),
        ),
      ),
    ),
    drawShape(
      "M-10 170Q200 160 610 166V410H-10Z",
      createGradient([
        [0, INK.mist],
        [0.3, INK.white],
      ]),
    ),
    [
      drawFarmhouse({ x: 515, y: 172, scale: 0.6 }),
      drawFarmhouse({ x: 440, y: 174, scale: 0.9, isMirrored: true }),
    ],
  ];
}

function drawRow(random: Random, nearX: number): Layer {
  const getX = (proximity: number): number => VANISHING_X + (nearX - VANISHING_X) * proximity;
  const getY = (proximity: number): number => HORIZON - 16 + 260 * proximity;
  return [
    drawShape(
      `M${getX(0.12)} ${getY(0.12)}L${nearX - 6} ${getY(1)}h95Z`,
      createGradient([
        [0, SNOW_SHADOW, 0.5],
        [1, SNOW_SHADOW, 0.8],
      ]),
    ),
    drawRepeated(34, (index) => {
      const proximity = 0.12 * 1.066 ** index;
      return drawGroup(
        { x: getX(proximity) + random(-5, 5) * proximity, y: getY(proximity), scale: proximity },
        drawRepeated(6, () =>
          drawStroke(
            `M${random(-6, 6)} 0q${random(-5, 5)}-26 ${random(-24, 24)} ${random(-48, -20)}`,
            [2.5, 4.5, 0],
            mixInks(INK.leaf, INK.pine, random(0, 0.6)),
          ),
        ),
      );
    }),
  ];
}

function drawShoots(random: Random, transform: Transform): Layer {
  const blades = [
    "M-4 0C-10-90-30-150-62-205",
    "M6 0C8-90 22-190 84-204",
    "M0 0C-8-90-6-200 40-236",
    "M10 0C20-100 60-170 122-150",
    "M-8 0C-20-90-64-150-118-118",
    "M3 0C6-60 24-120 70-172",
    "M-3 0C-6-50-18-100-44-138",
    "M14 0C26-50 64-92 112-62",
    "M-12 0C-22-44-56-76-96-48",
  ];
  return drawGroup(
    transform,
    drawGroup(
      { x: 20, y: 2, scaleY: 0.14 },
      drawCircle(
        0,
        0,
        90,
        createRadialGradient([
          [0.4, SNOW_SHADOW],
          [1, SNOW_SHADOW, 0],
        ]),
      ),
    ),
    drawStroke("M-34-3Q0-12 36-3", [0, 15, 12, 0], INK.bark),
    [...blades, ...blades.slice(2, 8)].map((blade, index) => {
      const color = mixInks(INK.green, INK.leaf, index / 16 + random(0, 0.1));
      return drawGroup(
        { x: random(-26, 26), rotationDeg: random(-7, 7), scale: random(0.75, 1) },
        drawStroke(
          blade,
          [3.5, 4.5, 10, 10, 7, 0],
          createGradient([
            [0, color],
            [0.55, mixInks(color, INK.leaf, 0.6)],
            [1, mixInks(INK.paleGreen, INK.yellow, 0.3)],
          ]),
          0.8,
        ),
        drawStroke(blade, [0, 1.2, 0], INK.pine),
        drawGroup({ x: 2.6 }, drawStroke(blade, [0, 0.3, 1, 0], INK.paleGreen)),
      );
    }),
    drawShape(
      "M-70 8Q-44-16-24-7T8-10 36-9 72 8Q0 26-70 8Z",
      createGradient([
        [0.7, INK.white],
        [1, INK.white, 0],
      ]),
    ),
    drawStroke("M-70 8Q-44-16-24-7T8-10 36-9 72 8", [0, 1.2, 1.2, 0], INK.slate),
  );
}

export const picture: Picture = {
  description: "雪の降る海辺の畑で、青い麦の芽が雪を押し上げ、畝に沿って茅葺きの家のほうへ並んでいます。",
  draw: (random) => [
    drawShore(random),
    [-1100, -640, -280, 20, 260, 470, 680, 920, 1250].map((nearX) => drawRow(random, nearX)),
    drawShape(
      "M-10 296C80 280 200 306 290 340S370 390 390 410H-10Z",
      createGradient([
        [0.2, INK.white],
        [1, SNOW_SHADOW],
      ]),
      0.7,
      INK.slate,
    ),
    drawShoots(random, { x: 62, y: 326, scale: 0.85, rotationDeg: -6, isMirrored: true }),
    drawShoots(random, { x: 178, y: 356, scale: 1.18, rotationDeg: 3 }),
    drawShoots(random, { x: 288, y: 386, scale: 0.6, rotationDeg: 9, isMirrored: true }),
    drawSpecks(random, { top: 0, bottom: 400 }, 260, 2.3, INK.white),
  ],
};
