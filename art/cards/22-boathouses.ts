import {
  createBokashi,
  createContour,
  createCurve,
  createEllipsePath,
  createRadialGradient,
  createRectanglePath,
  drawBand,
  drawCircle,
  drawClipped,
  drawGroup,
  drawHatching,
  drawLine,
  drawRepeated,
  drawRipples,
  drawShape,
  drawSpecks,
  drawStreaks,
  drawStroke,
  INK,
  mixInks,
  samplePath,
  type Layer,
  type Picture,
  type Random,
  type Transform,
} from "../toolkit";

const WALL_COLOR = mixInks(INK.brown, INK.bark, 0.5);
const SNOW_FILL = createBokashi(INK.white, mixInks(INK.white, INK.paleBlue, 0.6));
const LAMP_FILL = createBokashi(INK.moon, mixInks(INK.yellow, INK.orange, 0.45));
const HOUSES = [
  { x: 366, y: 388, scale: 0.44 },
  { x: 272, y: 410, scale: 0.68 },
  { x: 102, y: 452, scale: 1.12 },
];

function drawWindow(x: number, y: number, paneCount: number): Layer {
  return [
    drawShape(createRectanglePath(x, y, paneCount * 11, 34), LAMP_FILL, 1.4),
    drawRepeated(paneCount, (index) =>
      drawLine(`M${x + index * 11} ${y}v34`, index % 2 ? 0.7 : 1.8, INK.bark),
    ),
    drawLine(`M${x} ${y + 11}h${paneCount * 11}m0 12h${-paneCount * 11}`, 0.7, INK.bark),
  ];
}

/** Draws a house with its gable toward the sea and its open boat bay on the waterline at y = 0. */
function drawBoathouse(random: Random, transform: Transform): Layer {
  const front = "M-72 0V-146L0 -188L72 -146V0Z";
  return drawGroup(
    transform,
    drawShape("M72 0L118 -20V-160L72 -146Z", mixInks(INK.bark, INK.night, 0.5), 1),
    drawHatching("M72 -10L118 -28", "M72 -136L118 -150", 12, [0.8, 0.5], INK.brown),
    drawShape(front, WALL_COLOR, 1.2),
    drawClipped(
      front,
      drawRepeated(16, (index) =>
        drawShape(
          createRectanglePath(index * 9 - 72, -150, 9, 150),
          mixInks(WALL_COLOR, INK.rust, random(0, 0.45)),
          0.6,
        ),
      ),
      drawShape("M-72 -146V-190H72V-146Z", INK.sand, 3, INK.bark),
      drawLine("M0 -188V-146M-34 -168v22M34 -168v22M-36 -164H36", 3, INK.bark),
    ),
    drawWindow(-44, -132, 8),
    drawLine("M-52 -96H52M-52 -106H52M-52 -96v-12M52 -96v-12M0 -96v-10", 2, INK.bark),
    drawShape("M-54 0V-62H54V0Z", createBokashi(INK.night, INK.bark), 1.2),
    drawCircle(
      20,
      -44,
      34,
      createRadialGradient([
        [0, INK.orange, 0.8],
        [1, INK.orange, 0],
      ]),
    ),
    drawLine("M20 -62v12", 0.8),
    drawCircle(20, -47, 3.4, INK.moon),
    drawShape("M-42 -24Q-24 -26 -12 -36Q0 -26 18 -24Q12 -6 2 0H-26Q-38 -8 -42 -24Z", INK.sand, 1),
    drawLine("M-12 -38V0M-38 -16Q-22 -16 -12 -26Q-2 -16 14 -16", 1, INK.brown),
    [-76, 54].map((x) => drawShape(`M${x} 3v-17h22v17Z`, INK.gray, 1)),
    drawShape("M-80 -66H80L74 -72H-74Z", INK.bark, 1),
    drawShape("M-82 -70Q-80 -84 -68 -83Q0 -87 68 -83Q80 -84 82 -70Q0 -73 -82 -70Z", SNOW_FILL, 0.7),
    drawStroke("M-90 -136L0 -189L90 -136", [7, 7], INK.night),
    drawShape(
      createContour(
        "-93 -139; -88 -153, -44 -181, 0 -204; 26 -210, 58 -212; 100 -188, 134 -166, 138 -154; 114 -147, 92 -139; 46 -165, 0 -192; -46 -165, -93 -139",
      ),
      SNOW_FILL,
      0.8,
      INK.slate,
    ),
    drawStroke("M2 -202Q50 -176 92 -148", [0, 2, 0], INK.paleBlue),
  );
}

function drawSnowyHill(random: Random): Layer {
  const drawCedar = (x: number, y: number, scale: number): Layer =>
    drawGroup(
      { x, y, scale },
      [0, 1, 2, 3].map((tier) =>
        drawGroup(
          { y: -tier * 11, scale: 1 - tier * 0.2 },
          drawShape("M0 -24L17 2L8 -1L0 3L-8 -1L-17 2Z", mixInks(INK.pine, INK.slate, 0.6)),
          drawShape("M0 -25Q6 -12 14 -4L5 -8L0 -3L-5 -8L-14 -4Q-6 -12 0 -25Z", INK.mist),
        ),
      ),
    );
  return [
    drawBand(0, 380, [
      [0, INK.night],
      [0.35, INK.slate],
      [0.9, INK.gray],
    ]),
    drawShape(
      createContour("150 380; 190 240, 250 206, 290 170, 330 184, 366 176, 410 200; 410 380"),
      createBokashi(mixInks(INK.mist, INK.gray, 0.4), INK.slate),
    ),
    drawShape(
      createContour("-10 110; 60 116, 150 170, 250 256, 340 296, 410 310; 410 380; -10 380"),
      createBokashi(INK.mist, INK.gray),
    ),
    [0, 28, 56, 88, 120].map((offset) =>
      samplePath(createCurve("-10 124, 60 130, 150 184, 250 270, 340 306, 410 320"), 19).map(
        ({ x, y, progress }) =>
          drawCedar(x + random(-9, 9), y + offset + random(-10, 10), random(0.7, 1.1) - progress * 0.35),
      ),
    ),
  ];
}

function drawInlet(random: Random): Layer {
  return [
    drawBand(372, 600, [
      [0, mixInks(INK.slate, INK.teal, 0.4)],
      [0.5, mixInks(INK.indigo, INK.teal, 0.3)],
      [1, INK.night],
    ]),
    HOUSES.map(({ x, y, scale }) =>
      drawGroup(
        { x, y, scale },
        drawStreaks(
          random,
          { top: 0, bottom: 60, left: -50, right: 80 },
          44,
          90,
          mixInks(INK.night, INK.bark, 0.4),
        ),
        drawStreaks(
          random,
          { top: 50, bottom: 116, left: -30, right: 30 },
          26,
          56,
          mixInks(INK.yellow, INK.orange, 0.35),
        ),
      ),
    ),
    drawRipples(random, { top: 430, bottom: 600, left: 180, right: 400 }, 14, INK.gray),
  ];
}

function drawMooredBoat(): Layer {
  return drawGroup(
    { x: 318, y: 548 },
    drawStroke("M-60 12H100", [0, 14, 0], INK.night),
    drawLine(createEllipsePath(-98, 14, 12, 2.5), 0.7, INK.gray),
    drawStroke("M-98 14V-62", [5, 4], INK.brown, 0.8),
    drawShape("M-102 -61q4 -10 8 0Z", INK.white),
    drawLine("M-98 -44Q-92 -20 -76 -30", 0.9, INK.sand),
    drawShape("M-80 -32Q-30 -8 100 -18L96 6Q0 12 -44 4Q-66 -10 -80 -32Z", INK.brown, 1.2),
    drawLine("M-64 -14Q-10 2 98 -6", 0.9),
    drawShape("M-80 -33Q-50 -30 -10 -30Q50 -36 100 -30V-17Q-30 -6 -80 -33Z", SNOW_FILL, 0.7, INK.slate),
  );
}

export const picture: Picture = {
  description: "雪の降る夕暮れの入り江に舟屋が並び、窓の明かりが水面にゆれています。",
  draw: (random) => [
    drawSnowyHill(random),
    drawInlet(random),
    HOUSES.map((transform) => drawBoathouse(random, transform)),
    drawMooredBoat(),
    drawSpecks(random, { top: 0, bottom: 600, right: 400 }, 340, 2.3, INK.white),
  ],
};
