import {
  createGradient,
  createStrokeOutline,
  drawBand,
  drawBlurred,
  drawCircle,
  drawGroup,
  drawLine,
  drawPinePad,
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
} from "../toolkit";

const FOG = mixInks(INK.mist, INK.white, 0.55);
const LACQUER = createGradient([
  [0, INK.vermilion],
  [0.55, mixInks(INK.vermilion, INK.peach, 0.25)],
  [1, INK.peach],
]);

function drawForestRidge(random: Random, ridge: string, color: string, treeScale: number): Layer {
  return [
    drawShape(`${ridge}V280H-10Z`, color),
    samplePath(ridge, 90).map(({ x, y }) =>
      drawGroup(
        { x, y: y + random(0, 8), scale: treeScale * random(0.6, 1.2) },
        drawShape("M0-20L4-10H2L7-1H4L10 10H-10L-4-1H-7L-2-10H-4Z", color),
      ),
    ),
  ];
}

function drawFogBank(path: string, width: number, opacity: number): Layer {
  const outline = createStrokeOutline(path, [0, width * 0.7, width, width * 0.6, 0]);
  return drawGroup({ opacity }, drawBlurred(width / 7, drawShape(outline, FOG)));
}

/** Draws a four-legged torii with its origin at the centre of the waterline. */
function drawTorii(): Layer {
  const side = [
    drawShape("M34-10V-66H43V-10Z", INK.peach),
    drawShape("M50 0L48-142H64L72 0Z", LACQUER, 0.7, INK.crimson),
    drawShape("M36-52L100-44V-37L36-46ZM36-28L100-18V-11L36-22Z", LACQUER, 0.5, INK.crimson),
    drawShape("M82 10V-62H95L96 10Z", LACQUER, 0.6, INK.crimson),
    drawShape("M75-61L88-72 102-61ZM29-65L38-73 48-65Z", INK.slate),
    drawShape("M45-145H67V-139H45Z", INK.crimson),
  ];
  return [
    side,
    drawGroup({ isMirrored: true }, side),
    drawShape("M-94-118H94V-106H-94Z", INK.vermilion, 0.7, INK.crimson),
    drawShape("M-112-165Q0-150 112-165L105-148Q0-137-105-148Z", INK.vermilion, 0.8, INK.crimson),
    drawStroke("M-108-157Q0-144 108-157", [0.6, 1.4, 0.6], INK.crimson),
    drawShape("M-126-177Q0-154 126-177L117-164Q0-148-117-164Z", INK.slate, 0.8),
    drawShape("M-10-148H10V-114H-10Z", INK.slate, 1.6, INK.ochre),
  ];
}

function drawBoat(): Layer {
  return [
    drawShape(
      "M-70 10H50L40 26H-54Z",
      createGradient([
        [0, INK.indigo, 0.6],
        [1, INK.indigo, 0],
      ]),
    ),
    drawShape("M-42-2C-42-28-4-30 6-22L10 0Z", INK.sand, 0.8),
    drawRepeated(7, (index) => drawLine(`M${index * 6 - 34} -1q-2-14 5-22`, 0.5, INK.brown)),
    drawLine("M36-20L32-2M42-20L48-3", 4.5, INK.night),
    drawShape("M32-44Q40-49 46-42L47-17H31L33-30 21-32 22-37Z", INK.indigo, 0.7),
    drawCircle(36, -48, 4, INK.peach),
    drawShape("M22-47L35-58 50-51Z", INK.ochre, 0.7),
    drawLine("M8-66L50 26", 1.4, INK.bark),
    drawShape("M-92-16Q-40 4 66-7L60 8Q0 16-62 9Z", INK.bark, 0.9),
    drawLine("M-80-8Q-30 8 62-1", 0.7, INK.rust),
  ];
}

function drawPineBough(random: Random): Layer {
  const clusters: Point[] = [
    [26, 30],
    [96, 20],
    [170, 44],
    [60, 84],
    [124, 92],
    [6, 110],
  ];
  return [
    [
      "M-10 60C30 40 60 66 100 46S150 60 180 50",
      "M20 52C40 100 90 84 130 98",
      "M90 50L98 20",
      "M30 50L26 28",
      "M24 62Q24 96 6 110",
    ].map((path) => drawStroke(path, [9, 5, 2], INK.bark)),
    clusters.map(([x, y]) =>
      drawPinePad(random, [x, y + 2], 64, INK.pine, mixInks(INK.green, INK.mist, 0.4)),
    ),
  ];
}

export const picture: Picture = {
  description: "深い霧が山と海を包み、朱の大鳥居が浮かぶ手前を、小舟が静かに進んでいます。",
  draw: (random) => [
    drawBand(0, 280, [
      [0, mixInks(INK.gray, INK.paleBlue, 0.6)],
      [0.25, INK.mist],
      [1, FOG],
    ]),
    drawForestRidge(
      random,
      "M-10 130C120 120 220 50 340 40S500 70 610 30",
      mixInks(INK.gray, INK.slate, 0.3),
      0.7,
    ),
    drawBand(44, 280, [
      [0, FOG, 0],
      [0.42, FOG],
      [1, FOG],
    ]),
    drawForestRidge(
      random,
      "M-10 170C80 140 160 190 280 170S480 110 610 126",
      mixInks(INK.slate, INK.paleBlue, 0.45),
      1.1,
    ),
    drawBand(130, 400, [
      [0, FOG, 0],
      [0.36, FOG],
      [0.56, FOG],
      [0.8, mixInks(INK.paleBlue, INK.gray, 0.4)],
      [1, INK.slate],
    ]),
    drawRepeated(26, (index) =>
      [318, 474].map((x) =>
        drawStroke(
          `M${x - 18 + random(-8, 8)} ${304 + index * 3}h${random(26, 44)}`,
          [0, 2.4 - index * 0.07, 0],
          mixInks(INK.vermilion, INK.mist, 0.5),
        ),
      ),
    ),
    drawGroup({ x: 396, y: 290, scale: 1.25 }, drawTorii()),
    drawFogBank("M60 278C240 250 380 310 680 276", 62, 0.96),
    drawFogBank("M330 190C420 160 520 196 700 150", 44, 0.88),
    drawFogBank("M60 150C160 110 220 130 320 80", 34, 0.8),
    drawRipples(random, { top: 326, bottom: 400 }, 18, INK.mist),
    drawGroup({ x: 160, y: 330, isMirrored: true, scale: 1.05 }, drawBoat()),
    drawFogBank("M120 366C240 336 300 356 460 336", 26, 0.6),
    drawPineBough(random),
  ],
};
