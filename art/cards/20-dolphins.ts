import {
  createGradient,
  drawBand,
  drawBlurred,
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
  type Layer,
  type Picture,
  type Random,
  type Transform,
} from "../toolkit";
import { createContour, createCurve, drawCloud, drawFoam, drawStreaks, drawSwell } from "./motifs";

/** A bottlenose dolphin in mid-leap, facing right. */
const BODY = createContour(
  "196 34; 186 24, 168 13; 160 -8, 132 -32, 80 -54, 20 -62, -40 -52, -96 -20, -136 26, -162 76; -148 84; -118 50, -76 28, -20 20, 40 22, 100 26, 146 34, 178 43, 193 42, 196 34",
);
const DORSAL_FIN = createContour("36 -58; 12 -82, -18 -100, -44 -102; -30 -86, -28 -68, -42 -48");
const FLUKES = createContour(
  "-160 70; -184 78, -208 96, -220 120; -194 110, -166 108; -150 126, -130 148; -128 118, -136 94, -146 78",
);
const FLIPPER = createContour("96 14; 84 42, 60 66, 34 74; 48 54, 58 34, 62 14");
const BACK_COLOR = mixInks(INK.slate, INK.indigo, 0.45);
const FLANK_COLOR = mixInks(INK.gray, INK.blue, 0.4);

function drawDolphin(transform: Transform): Layer {
  return drawGroup(
    transform,
    drawGroup({ x: 30, y: 6, rotationDeg: -6, scale: 0.85 }, drawShape(FLIPPER, BACK_COLOR, 1.2)),
    [BODY, DORSAL_FIN, FLUKES].map((outline) => drawLine(outline, 2.6, INK.night)),
    [DORSAL_FIN, FLUKES].map((outline) => drawShape(outline, BACK_COLOR)),
    drawShape(BODY, FLANK_COLOR),
    drawClipped(
      BODY,
      drawBlurred(
        3,
        drawShape(
          createContour(
            "200 30; 160 14, 110 -14, 50 -20, -10 -14, -70 0, -116 40, -140 100; -220 60; -60 -110; 180 -60",
          ),
          BACK_COLOR,
        ),
        drawShape(createContour("200 38; 150 23, 100 10, 40 4, -30 8, -80 26, -100 50; 190 70"), INK.white),
      ),
      drawStroke(createCurve("148 -10, 116 -32, 70 -47, 20 -53"), [0, 4, 2, 0], INK.paleBlue),
      drawStroke(createCurve("-20 -48, -70 -28, -110 8"), [0, 2.2, 0], INK.paleBlue),
    ),
    drawShape(
      FLIPPER,
      createGradient([
        [0, FLANK_COLOR, 0],
        [0.2, FLANK_COLOR],
        [0.8, BACK_COLOR],
      ]),
    ),
    drawStroke(createCurve("95 18, 84 42, 60 66, 34 74; 48 54, 58 34, 61 20"), [0, 1.5, 1.5, 0], INK.night),
    drawStroke(createCurve("195 37, 172 30, 152 22, 140 13"), [1, 1.8, 0], INK.night),
    drawStroke("M168 13Q160 14 152 10", [1.4, 0], INK.night),
    drawGroup(
      { x: 130, y: 4, rotationDeg: 24 },
      drawShape("M-5 0Q0 -5 5 0Q0 4 -5 0Z", INK.night),
      drawStroke("M-7 -2Q0 -8 7 -2", [0, 0.9, 0], INK.paleBlue),
    ),
  );
}

function drawBay(random: Random): Layer {
  const mountain = createContour(
    "200 400; 260 384, 304 360, 330 336; 337 338; 343 335; 350 337; 376 360, 410 378; 410 400",
  );
  return [
    drawBand(0, 402, [
      [0, INK.blue],
      [0.2, INK.paleBlue],
      [0.6, mixInks(INK.mist, INK.white, 0.5)],
      [1, mixInks(INK.moon, INK.yellow, 0.35)],
    ]),
    drawCloud(random, createCurve("-40 390, 0 310, 50 290, 100 320, 160 340, 220 390"), INK.white, INK.mist),
    drawStreaks(random, { top: 20, bottom: 56, left: 290 }, 4, 150, INK.mist),
    drawShape(
      mountain,
      createGradient([
        [0.2, mixInks(INK.blue, INK.lavender, 0.5)],
        [1, INK.mist],
      ]),
    ),
    drawClipped(
      mountain,
      drawShape(
        "M300 330H380V360L364 355L366 364L354 353L353 367L345 353L341 362L336 352L327 367L328 354L316 363L318 355L300 362Z",
        INK.white,
      ),
    ),
    drawStreaks(random, { top: 386, bottom: 396, left: 160 }, 5, 130, INK.paper),
    drawBand(400, 600, [
      [0, INK.blue],
      [1, INK.indigo],
    ]),
    drawRipples(random, { top: 403, bottom: 440, right: 400 }, 26, INK.paleBlue),
    drawSwell(
      createCurve("-20 440, 60 430, 160 448, 260 434, 340 448, 420 432"),
      44,
      mixInks(INK.blue, INK.paleBlue, 0.3),
      INK.indigo,
      INK.paleBlue,
    ),
    drawSwell(
      createCurve("-20 474, 80 492, 190 470, 290 494, 370 474, 420 478"),
      60,
      INK.blue,
      INK.indigo,
      INK.paleBlue,
    ),
  ];
}

function drawSplash(random: Random, x: number, y: number): Layer {
  return drawRepeated(26, (index) => {
    const reach = (index - 13) * 5 + random(-4, 4);
    const height = random(26, 74) - Math.abs(reach) * 0.4;
    return [
      drawStroke(
        `M${x + reach * 0.3} ${y}q${reach * 0.2} ${-height * 0.8} ${reach * 0.8} ${-height}`,
        [6, 2.6, 0],
        index % 3 ? INK.white : INK.paleBlue,
      ),
      drawCircle(x + reach * 1.2, y - height - random(4, 26), random(0.8, 2.4), INK.white),
    ];
  });
}

export const picture: Picture = {
  description: "富士山の見える朝の海で、二頭のいるかがしぶきを上げ、並んで跳んでいます。",
  draw: (random) => [
    drawBay(random),
    drawDolphin({ x: 216, y: 142, scale: 0.82, rotationDeg: 2 }),
    drawDolphin({ x: 162, y: 366, scale: 1.04, rotationDeg: -38 }),
    drawSplash(random, 80, 540),
    drawSwell(
      createCurve("-20 548, 80 532, 180 556, 290 530, 360 540, 420 560"),
      80,
      INK.blue,
      INK.night,
      INK.paleBlue,
    ),
    drawFoam(random, createCurve("0 544, 80 532, 170 554"), 17),
  ],
};
