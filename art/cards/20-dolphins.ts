import {
  createContour,
  createCurve,
  createGradient,
  createScallopedPath,
  drawBand,
  drawBlurred,
  drawCircle,
  drawClipped,
  drawFoam,
  drawGroup,
  drawHatching,
  drawLine,
  drawRepeated,
  drawRipples,
  drawShape,
  drawStreaks,
  drawStroke,
  drawSwell,
  INK,
  mixInks,
  samplePath,
  type Layer,
  type Picture,
  type Random,
  type Transform,
} from "../toolkit";

/** A bottlenose dolphin in mid-leap, facing right. */
const BODY = createContour(
  "196 34; 186 24, 168 13; 160 -8, 132 -32, 80 -54, 20 -62, -40 -52, -96 -20, -136 26, -162 76; -148 84; -118 50, -76 28, -20 20, 40 22, 100 26, 146 34, 178 43, 193 42, 196 34",
);
const DORSAL_FIN = createContour("36 -58; 12 -82, -18 -100, -44 -102; -30 -86, -28 -68, -42 -48");
const FLUKES = createContour(
  "-160 70; -182 80, -202 96, -212 118; -188 108, -166 104; -154 118, -134 136; -132 112, -138 94, -146 78",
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
      drawHatching(
        createCurve("120 -20, 40 -40, -50 -30, -120 24"),
        createCurve("110 0, 40 -8, -50 0, -120 42"),
        7,
        [0, 0.7, 0.1, 0.7, 0],
        mixInks(INK.blue, INK.paleBlue, 0.4),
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
    "10 372; 130 318, 220 226, 278 132; 290 136; 300 130; 312 135; 322 132; 360 196, 420 262; 420 372",
  );
  const snowline = samplePath("M226 206Q300 222 376 204", 23).map(
    ({ x, y, index }) =>
      `L${x + (x - 300) * (index % 2) * 0.2} ${y + (index % 2 ? random(0, 24) : random(-34, -14))}`,
  );
  return [
    drawBand(0, 372, [
      [0, INK.indigo],
      [0.2, INK.blue],
      [0.55, INK.paleBlue],
      [0.85, INK.moon],
    ]),
    drawStreaks(random, { top: 30, bottom: 150 }, 20, 110, INK.mist),
    drawShape(
      mountain,
      createGradient([
        [0.1, mixInks(INK.rose, INK.rust, 0.4)],
        [0.55, INK.peach],
        [0.95, INK.paper],
      ]),
    ),
    drawClipped(
      mountain,
      drawHatching(
        "M282 140Q220 250 110 340",
        "M318 140Q370 240 430 300",
        12,
        [0, 1.6, 0],
        mixInks(INK.rose, INK.rust, 0.5),
      ),
      drawShape(
        `M200 120V206${snowline.join("")}V120Z`,
        createGradient([
          [0.3, INK.white],
          [1, INK.pink],
        ]),
      ),
    ),
    drawShape(
      createScallopedPath(random, createCurve("280 372; 320 362, 360 354, 410 356; 410 372"), 60),
      INK.green,
    ),
    drawBand(370, 600, [
      [0, INK.mist],
      [0.3, INK.aqua],
    ]),
    drawRipples(random, { top: 373, bottom: 420, right: 400 }, 30, INK.white),
    drawSwell(
      createCurve("-20 424, 60 410, 160 428, 260 414, 340 428, 420 412"),
      50,
      INK.paleBlue,
      INK.aqua,
      INK.white,
    ),
    drawSwell(
      createCurve("-20 458, 80 476, 190 456, 290 482, 370 460, 420 464"),
      70,
      INK.aqua,
      INK.teal,
      INK.mist,
    ),
  ];
}

function drawSplash(random: Random, x: number, y: number): Layer {
  return drawRepeated(26, (index) => {
    const extent = (index - 13) * 5 + random(-4, 4);
    const height = random(26, 74) - Math.abs(extent) * 0.4;
    return [
      drawStroke(
        `M${x + extent * 0.3} ${y}q${extent * 0.2} ${-height * 0.8} ${extent * 0.8} ${-height}`,
        [6, 2.6, 0],
        index % 3 ? INK.white : INK.paleBlue,
      ),
      drawCircle(x + extent * 1.2, y - height - random(4, 26), random(0.8, 2.4), INK.white),
    ];
  });
}

export const picture: Picture = {
  description: "富士山の見える朝の海で、二頭のいるかがしぶきを上げ、並んで跳んでいます。",
  draw: (random) => [
    drawBay(random),
    drawDolphin({ x: 168, y: 268, scale: 1.02, rotationDeg: -22 }),
    drawSplash(random, 60, 500),
    drawSwell(
      createCurve("-20 510, 60 494, 150 512, 260 514, 340 498, 420 508"),
      70,
      mixInks(INK.teal, INK.aqua, 0.4),
      INK.blue,
      INK.paleBlue,
    ),
    drawFoam(random, createCurve("-10 508, 60 494, 130 508"), 17),
    drawDolphin({ x: 240, y: 446, scale: 0.74, rotationDeg: -30 }),
    drawSplash(random, 174, 554),
    drawSwell(
      createCurve("-20 548, 80 532, 180 556, 290 530, 360 540, 420 560"),
      80,
      INK.blue,
      INK.night,
      INK.paleBlue,
    ),
    drawFoam(random, createCurve("110 538, 180 555, 260 538"), 17),
  ],
};
