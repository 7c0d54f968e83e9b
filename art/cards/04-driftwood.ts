import {
  createContour,
  createCurve,
  createEllipsePath,
  createGradient,
  createRadialGradient,
  createScallopedPath,
  createSplinePath,
  createStrokeOutline,
  drawBand,
  drawCircle,
  drawClipped,
  drawCloud,
  drawFoam,
  drawGroup,
  drawHatching,
  drawLine,
  drawRepeated,
  drawRipples,
  drawShape,
  drawSpecks,
  drawStreaks,
  drawStroke,
  drawSwell,
  INK,
  mixInks,
  offsetPoint,
  parsePoints,
  samplePath,
  type Layer,
  type Picture,
  type Random,
  type Transform,
} from "../toolkit";

interface Limb {
  spine: string;
  widths: number[];
}

/** Back-to-front order; the last limb is the trunk. */
const LIMBS: Limb[] = [
  { spine: "262 388, 284 330, 268 282, 284 232, 270 196", widths: [44, 26, 17, 10, 1] },
  { spine: "276 300, 244 270, 238 236", widths: [13, 9, 1] },
  { spine: "262 388, 314 346, 338 300, 372 278, 380 244", widths: [48, 28, 16, 9, 1] },
  { spine: "262 392, 320 392, 356 370, 396 376", widths: [46, 26, 13, 1] },
  { spine: "258 394, 300 428, 340 436, 372 466", widths: [46, 25, 13, 2] },
  { spine: "132 452, 112 404, 118 368, 102 340", widths: [44, 24, 17, 13] },
  { spine: "52 502, 110 466, 170 446, 230 408, 284 376, 318 344", widths: [84, 78, 68, 66, 62, 20] },
];
const WOOD_COLOR = mixInks(INK.paper, INK.gray, 0.16);

function drawDawnBeach(random: Random): Layer {
  const shoreline = createCurve("-10 330, 60 312, 140 316, 230 288, 320 284, 410 258");
  const hazeColor = mixInks(INK.lavender, INK.slate, 0.4);
  return [
    drawBand(0, 172, [
      [0, hazeColor],
      [0.5, INK.pink],
      [1, INK.moon],
    ]),
    drawCloud(random, createCurve("150 170, 220 130, 290 116, 340 80, 400 76, 450 170"), INK.white, INK.pink),
    drawStreaks(random, { top: 30, bottom: 110, right: 240 }, 7, 170, mixInks(INK.pink, INK.paper, 0.4)),
    drawShape(
      createScallopedPath(random, createCurve("-10 172; -10 132; 30 126, 70 146, 104 150, 150 172"), 50),
      hazeColor,
    ),
    drawBand(170, 340, [
      [0, INK.indigo],
      [0.35, INK.blue],
      [0.9, INK.paleBlue],
    ]),
    drawRipples(random, { top: 174, bottom: 230, right: 400 }, 30, INK.pink),
    drawSwell(
      createCurve("-20 240, 60 226, 150 232, 240 214, 330 218, 420 200"),
      30,
      INK.indigo,
      mixInks(INK.blue, INK.paleBlue, 0.3),
      INK.paleBlue,
    ),
    drawSwell(
      createCurve("-20 276, 70 268, 150 252, 240 256, 330 238, 420 236"),
      60,
      INK.blue,
      INK.paleBlue,
      INK.white,
    ),
    drawShape(
      `${shoreline}V610H-10Z`,
      createGradient([
        [0, mixInks(INK.bark, INK.violet, 0.4)],
        [0.45, mixInks(INK.brown, INK.lavender, 0.4)],
        [1, mixInks(INK.sand, INK.brown, 0.35)],
      ]),
    ),
    drawFoam(random, shoreline, 12),
    drawHatching(
      createCurve("-10 356, 90 340, 200 332, 300 312, 410 296"),
      createCurve("-10 620, 90 596, 200 604, 300 574, 410 570"),
      14,
      [0, 1.2, 0, 1.4, 0, 1],
      mixInks(INK.pink, INK.brown, 0.3),
    ),
    drawSpecks(random, { top: 400, bottom: 600, right: 400 }, 380, 1, INK.bark),
    drawGroup(
      { opacity: 0.5 },
      drawStroke(
        createCurve("40 548, 130 508, 220 462, 300 450, 378 470"),
        [0, 54, 50, 56, 44, 26, 2],
        mixInks(INK.violet, INK.night, 0.6),
      ),
    ),
    samplePath(createCurve("130 600, 180 556, 250 534, 300 496"), 11).map(({ x, y, angleDeg, index }) =>
      drawGroup(
        { x, y: y + (index % 2) * 7, rotationDeg: angleDeg },
        drawLine("M0 0h7M0 0l5 -4M0 0l5 4", 0.9, INK.bark),
      ),
    ),
  ];
}

function drawBrokenEnd(random: Random): Layer {
  const createRing = (radius: number, roughness: number): string =>
    createSplinePath(
      Array.from({ length: 22 }, (_, index) =>
        offsetPoint({ x: 0, y: 0 }, (index * 360) / 22, radius + random(-roughness, roughness)),
      ),
      true,
    );
  return drawGroup(
    { x: 52, y: 502, rotationDeg: 56, scaleY: 0.62 },
    drawShape(createRing(43, 2.5), INK.sand, 1.6, INK.bark),
    [36, 30, 24].map((radius) => drawLine(createRing(radius, 1), 0.9, INK.brown)),
    [20, 95, 170, 250, 310].map((rotationDeg) =>
      drawGroup({ rotationDeg }, drawStroke("M12 0l14 2l16 -2", [4, 0], INK.bark)),
    ),
    drawShape(createRing(17, 3), INK.bark),
  );
}

function drawGrain(random: Random, { spine, widths }: Limb): Layer {
  const samples = samplePath(createCurve(spine), 24);
  const createFiber = (offset: number, start: number, length: number): string =>
    createSplinePath(
      samples.slice(start, start + length).map((sample) => {
        const width = widths[0] + (widths[widths.length - 1] - widths[0]) * sample.progress;
        return offsetPoint(
          sample,
          sample.angleDeg + 90,
          width * (offset + Math.sin(sample.index * 0.7 + offset * 5) * 0.07),
        );
      }),
    );
  return [
    drawStroke(
      createFiber(0.4, 0, 24),
      widths.map((width) => width * 0.5),
      mixInks(INK.gray, INK.brown, 0.3),
    ),
    drawRepeated(widths[0], (index) =>
      drawStroke(
        createFiber(random(-0.5, 0.5), Math.floor(random(0, 17)), 9),
        [0, index % 9 ? 0.8 : 2.6, 0],
        index % 3 ? mixInks(INK.gray, INK.brown, 0.5) : INK.bark,
      ),
    ),
  ];
}

function drawDriftwood(random: Random): Layer {
  const outlines = LIMBS.map(({ spine, widths }) => createStrokeOutline(createCurve(spine), widths));
  return [
    outlines.map((outline) => drawLine(outline, 2.8, INK.bark)),
    LIMBS.map((limb, index) => [
      drawShape(outlines[index], WOOD_COLOR),
      drawClipped(outlines[index], drawGrain(random, limb)),
    ]),
    [
      { x: 178, y: 436, rotationDeg: -26, scale: 0.9 },
      { x: 102, y: 340, rotationDeg: -30, scale: 0.3 },
    ].map((transform) =>
      drawGroup(
        transform,
        [1, 0.72].map((ratio) =>
          drawShape(createEllipsePath(0, 0, 26 * ratio, 13 * ratio), WOOD_COLOR, 1, INK.brown),
        ),
        drawShape(createEllipsePath(0, 0, 12, 6), INK.bark),
      ),
    ),
  ];
}

function drawPlover(transform: Transform): Layer {
  const body = createContour(
    "-30 -24; -10 -32, 6 -37, 12 -46, 22 -46, 26 -38, 22 -28, 14 -16, -2 -13, -18 -19, -30 -24",
  );
  return drawGroup(
    transform,
    drawLine("M0 -14L-2 -7L0 0h5M6 -14L6 -7L8 -1h5", 1.1),
    drawShape(body, INK.white, 0.8),
    drawShape(
      createContour("-32 -24; -10 -33, 6 -35, 9 -27, -4 -21, -32 -24"),
      mixInks(INK.brown, INK.sand, 0.35),
      0.6,
    ),
    drawHatching("M2 -32L-22 -27", "M4 -25L-22 -24", 3, [0, 0.8, 0], INK.bark),
    drawStroke("M10 -42Q16 -50 23 -45", [2, 5, 1], INK.rust),
    drawStroke("M13 -39L24 -41L34 -38", [2, 2.6, 0]),
    drawStroke("M9 -35Q15 -30 21 -31", [3, 2.4, 0]),
  );
}

function drawMorningGlory(transform: Transform): Layer {
  return drawGroup(
    transform,
    parsePoints("-24 10, 22 14, -2 24").map(([x, y]) =>
      drawGroup(
        { x, y, rotationDeg: x * 3 },
        drawShape("M0 -6C-18 -18 -20 10 0 11C20 10 18 -18 0 -6Z", INK.green, 0.8),
        drawLine("M0 -6V8M0 -4L-9 3M0 -4L9 3", 0.6, INK.paleGreen),
      ),
    ),
    drawShape(
      createContour("0 -16, 10 -12, 16 -5, 14 6, 9 13, -1 14, -10 12, -16 3, -14 -6, -9 -13"),
      createRadialGradient([
        [0.2, INK.pink],
        [1, INK.rose],
      ]),
      0.7,
    ),
    drawRepeated(5, (index) =>
      drawGroup({ rotationDeg: index * 72 }, drawStroke("M0 0V-14", [4, 0], INK.white)),
    ),
    drawCircle(0, 0, 2.2, INK.yellow),
  );
}

export const picture: Picture = {
  description: "夜明けの砂浜に白くさらされた流木が横たわり、その上に千鳥がとまっています。",
  draw: (random) => [
    drawDawnBeach(random),
    drawDriftwood(random),
    drawBrokenEnd(random),
    drawPlover({ x: 186, y: 402, scale: 1.15, isMirrored: true }),
    drawMorningGlory({ x: 372, y: 548 }),
    drawMorningGlory({ x: 316, y: 576, scale: 0.85, rotationDeg: 30 }),
  ],
};
