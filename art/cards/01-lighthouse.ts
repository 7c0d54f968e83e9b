import {
  createBokashi,
  createContour,
  createCurve,
  createGradient,
  createRadialGradient,
  createRectanglePath,
  createScallopedPath,
  drawBand,
  drawCircle,
  drawClipped,
  drawCloud,
  drawDistantBird,
  drawFoam,
  drawGroup,
  drawHatching,
  drawLine,
  drawRepeated,
  drawRipples,
  drawRock,
  drawShape,
  drawSpecks,
  drawStreaks,
  drawStroke,
  INK,
  mixInks,
  type Layer,
  type Picture,
  type Random,
} from "../toolkit";

const TOWER = "M-27 0H27L41 236H-41Z";
const CLIFF = createContour(
  "420 392; 330 398, 240 404, 186 414; 170 446; 176 470; 146 492; 138 536; 104 560; 84 620; 420 620",
);
const WALL_FILL = createGradient(
  [
    [0, INK.peach],
    [0.22, INK.white],
    [0.55, INK.white],
    [0.72, INK.paleBlue],
    [1, mixInks(INK.lavender, INK.blue, 0.5)],
  ],
  0,
);

function drawDusk(random: Random): Layer {
  return [
    drawBand(0, 440, [
      [0, INK.night],
      [0.3, INK.indigo],
      [0.6, INK.blue],
      [0.82, INK.peach],
      [1, INK.orange],
    ]),
    drawSpecks(random, { top: 0, bottom: 190, right: 400 }, 45, 1.1, INK.moon),
    drawCloud(
      random,
      createCurve("-30 390, 0 320, 50 300, 90 330, 140 340, 210 390"),
      INK.peach,
      INK.lavender,
    ),
    drawCloud(random, createCurve("250 370, 310 310, 350 262, 400 250, 450 370"), INK.pink, INK.lavender),
    drawStreaks(random, { top: 380, bottom: 420, right: 200 }, 7, 130, mixInks(INK.violet, INK.peach, 0.55)),
    drawShape(createContour("-10 434; 20 420, 46 414, 80 426, 124 434"), mixInks(INK.violet, INK.blue, 0.5)),
    drawBand(433, 600, [
      [0, INK.blue],
      [0.6, INK.indigo],
      [1, INK.night],
    ]),
    drawStreaks(random, { top: 437, bottom: 475, right: 130 }, 26, 40, INK.peach),
    drawRipples(random, { top: 450, bottom: 600, right: 150 }, 32, INK.paleBlue),
    drawShape(
      "M262 122L-10 56V196L262 130Z",
      createGradient(
        [
          [0, INK.moon, 0.12],
          [1, INK.moon, 0.9],
        ],
        0,
      ),
    ),
    drawShape(
      "M262 124L-10 98V152L262 128Z",
      createGradient(
        [
          [0, INK.moon, 0.15],
          [1, INK.moon, 0.9],
        ],
        0,
      ),
    ),
    drawCircle(
      262,
      126,
      70,
      createRadialGradient([
        [0.2, INK.moon, 0.8],
        [1, INK.moon, 0],
      ]),
    ),
  ];
}

function drawTower(): Layer {
  return drawGroup(
    { x: 262, y: 178 },
    drawShape(TOWER, WALL_FILL, 1.2),
    drawClipped(
      TOWER,
      drawRepeated(22, (row) =>
        drawStroke(`M${row % 2 ? -4 : 8} ${14 + row * 10}q20 -1 42 3`, [0, 0.7, 0.4], INK.gray),
      ),
    ),
    [42, 116].map((y) => [
      drawShape(`M-15 ${y + 19}v-14a5 5 0 0 1 10 0v14Z`, INK.indigo, 1),
      drawLine(`M-18 ${y + 21}h16`, 1.4, INK.slate),
    ]),
    drawShape("M-24 234v-30a10 10 0 0 1 20 0v30Z", INK.bark, 1),
    drawShape("M-27 8L-41 -6V-11H41V-6L27 8Q0 3 -27 8Z", WALL_FILL, 1.1),
    drawShape("M-24 -11V-34H24V-11Z", WALL_FILL, 1),
    drawShape(
      "M-22 -34V-70H22V-34Z",
      createRadialGradient([
        [0.3, INK.white],
        [1, INK.yellow],
      ]),
      1,
    ),
    drawLine("M-22 -70L-7 -34L8 -70L22 -34M-22 -34L-7 -70L8 -34L22 -70", 0.7, INK.rust),
    drawShape("M-27 -70Q-22 -94 0 -96Q22 -94 27 -70Z", WALL_FILL, 1.1),
    drawCircle(0, -99, 4.5, INK.white, 0.8),
    drawLine("M0 -104v-26", 1.1, INK.mist),
    drawRepeated(11, (index) => drawLine(`M${-40 * Math.cos((index * Math.PI) / 10)} -11v-16`, 1, INK.night)),
    drawLine("M-40 -27Q0 -31 40 -27M-40 -19Q0 -22 40 -19", 1.1, INK.night),
  );
}

function drawKeeperHouse(): Layer {
  return [
    drawShape("M296 372H392V412H296Z", mixInks(INK.white, INK.lavender, 0.45), 1),
    drawShape("M290 374L308 352H380L400 374Z", mixInks(INK.vermilion, INK.bark, 0.4), 1),
    drawHatching("M308 352L292 374", "M380 352L398 374", 14, [0.5, 0.8], INK.bark),
    [320, 346, 370].map((x) => [
      drawShape(createRectanglePath(x, 382, 12, 16), INK.yellow, 1),
      drawLine(`M${x + 6} 382v16m-6 -8h12`, 0.7),
    ]),
  ];
}

function drawHeadland(random: Random): Layer {
  const turf = createContour(
    "180 417; 230 406, 300 410, 410 398; 410 480; 350 452, 300 456, 250 434, 210 434, 180 417",
  );
  return [
    drawRock(random, CLIFF, mixInks(INK.rust, INK.slate, 0.35), mixInks(INK.bark, INK.night, 0.6)),
    drawShape(createScallopedPath(random, turf, 70), createBokashi(INK.green, INK.pine), 0.8),
    drawClipped(
      turf,
      drawRepeated(130, () =>
        drawStroke(`M${random(180, 400)} ${random(412, 475)}q0 -5 4 -9`, [1.2, 0], INK.leaf),
      ),
    ),
    drawRock(random, createContour("22 560; 34 524; 52 508; 66 530; 80 562"), INK.brown, INK.night),
    drawFoam(random, createCurve("4 566, 30 562, 60 565, 108 560"), 10),
    drawDistantBird({ x: 96, y: 240 }, INK.white),
    drawDistantBird({ x: 136, y: 266, scale: 0.7, rotationDeg: 14 }, INK.white),
  ];
}

export const picture: Picture = {
  description: "夕暮れの岬に立つ白い灯台が、暮れてゆく海へ光を投げかけています。",
  draw: (random) => [drawDusk(random), drawKeeperHouse(), drawTower(), drawHeadland(random)],
};
