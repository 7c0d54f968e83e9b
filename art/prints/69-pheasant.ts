import {
  createBokashi,
  createGradient,
  createStrokeOutline,
  drawBand,
  drawCircle,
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
} from "../toolkit";

const BODY =
  "M236 240C262 200 300 178 342 168C366 160 378 140 380 116C380 96 388 80 406 77C418 75 428 80 434 86L436 102C428 112 424 124 428 144C436 172 442 196 428 228C412 264 372 284 330 282C296 280 262 266 236 256Z";
const WING =
  "M384 186C392 214 364 246 320 254C296 258 268 256 246 250C268 218 320 176 358 174C372 173 381 178 384 186Z";
const SLOPE = "M-10 372C80 380 170 356 250 338S390 316 440 326 500 356 530 380 580 398 610 402V410H-10Z";
const TAIL_COLOR = mixInks(INK.sand, INK.gray, 0.35);

function drawCoast(random: Random): Layer {
  return [
    drawBand(0, 400, [
      [0, mixInks(INK.ochre, INK.rust, 0.45)],
      [0.3, mixInks(INK.ochre, INK.moon, 0.4)],
      [0.7, INK.moon],
    ]),
    drawBand(215, 400, [
      [0, INK.paleBlue, 0],
      [0.45, INK.paleBlue],
      [1, INK.blue],
    ]),
    drawRipples(random, { top: 270, bottom: 390 }, 60, INK.white),
    drawShape(
      "M440 262q30-4 50-20t40-14 40-16 44-4v62Z",
      createGradient([
        [0, INK.slate],
        [0.9, INK.gray, 0],
      ]),
    ),
  ];
}

function drawPineBough(random: Random): Layer {
  const limbs = [
    "M-10 150C40 120 50 84 104 84S190 50 290 52",
    "M60 98C90 130 130 120 186 142",
    "M120 82Q130 40 180 18",
    "M10 136Q10 70 56 34",
  ];
  return [
    limbs.map((limb, index) => drawStroke(limb, index ? [9, 6, 3] : [26, 14, 9, 3], INK.bark, 0.8)),
    limbs.map((limb, index) =>
      samplePath(limb, index ? 5 : 10)
        .slice(index ? 2 : 4)
        .map(({ x, y }) =>
          drawGroup(
            { x, y: y + random(-8, 4), rotationDeg: random(-14, 14), scale: random(0.85, 1.2) },
            drawRepeated(34, (needle) =>
              drawGroup(
                { y: -6, rotationDeg: needle * 6.4 - 16 },
                drawStroke(`M0 0H${random(24, 34)}`, [2, 1.4, 0], needle % 3 ? INK.pine : INK.green),
              ),
            ),
            drawShape(
              "M-27-6C-24-18-12-17-5-22S14-22 18-16 29-12 27-5C20 0 14-5 8-1S-4-4-10-1-22-1-27-6Z",
              createGradient([
                [0.5, INK.white],
                [1, INK.mist],
              ]),
              0.5,
              INK.slate,
            ),
          ),
        ),
    ),
  ];
}

function drawDryGrass(random: Random, x: number, lean: number): Layer {
  return drawRepeated(20, (index) => {
    const height = random(70, 250);
    const extent = lean + random(-60, 60);
    const stem = `M${x + random(-25, 25)} 410q${extent * 0.1} ${-height} ${extent} ${-height * (index % 4 ? 0.8 : 1.1)}`;
    const tip = samplePath(stem, 2)[1];
    if (index % 4) return drawStroke(stem, [2, 4.5, 0], mixInks(INK.ochre, INK.brown, random()), 0.3);
    return [
      drawStroke(stem, [2.4, 1], INK.brown),
      drawRepeated(9, (plume) =>
        drawStroke(
          `M${tip.x} ${tip.y}q${8 + plume} ${plume * 2 - 26} ${26 + plume} ${plume * 5 - 26}`,
          [0.5, 3, 0],
          INK.white,
          0.25,
        ),
      ),
    ];
  });
}

function drawTail(): Layer {
  return [
    "M262 254Q200 288 140 312",
    "M262 250Q180 284 84 306",
    "M262 238Q170 262 64 262",
    "M262 244Q160 280 20 286",
  ].map((shaft) => {
    const outline = createStrokeOutline(shaft, [16, 19, 16, 11, 0]);
    return [
      drawShape(outline, TAIL_COLOR),
      drawClipped(
        outline,
        drawLine(outline, 5, mixInks(INK.rust, INK.violet, 0.3)),
        samplePath(shaft, 20).map(({ x, y }) =>
          drawStroke(`M${x - 3} ${y - 7}l3 7-1 7`, [0, 4, 0], INK.bark),
        ),
      ),
      drawLine(outline, 0.8),
      drawLine(shaft, 0.6, INK.brown),
    ];
  });
}

function drawLeg(x: number, rotationDeg: number): Layer {
  const color = mixInks(INK.gray, INK.sand, 0.4);
  return drawGroup(
    { x, y: 272, rotationDeg },
    ["M4 57q14-2 28 3", "M4 57q10 4 20 10", "M4 57l-14 4", "M-1 40l-10-2"].map((toe) =>
      drawStroke(toe, [5, 3.5, 0.5], color, 0.7),
    ),
    drawStroke("M-6 14L4 58", [9, 6, 7], color, 0.8),
    drawLine("M-5 30h5M-3 36h5M-2 42h5M0 48h5", 0.6),
    drawShape("M-20-8Q-16 14-10 22L-2 21Q10 8 16-8Z", mixInks(INK.pine, INK.black, 0.5), 0.8),
  );
}

function drawBody(random: Random): Layer {
  const plumage = createGradient([
    [0, INK.teal],
    [0.16, INK.indigo],
    [0.3, INK.violet],
    [0.45, mixInks(INK.teal, INK.pine, 0.3)],
    [0.75, INK.pine],
    [1, INK.night],
  ]);
  return [
    drawShape(BODY, plumage, 1.2),
    drawClipped(
      BODY,
      drawRepeated(20, (row) =>
        drawRepeated(18, (column) =>
          drawGroup(
            {
              x: 250 + column * 11 + (row % 2) * 5.5 + random(-1, 1),
              y: 122 + row * 8.4 + random(-1, 1),
              rotationDeg: row * 3.4,
              scale: 0.6 + row * 0.03,
            },
            drawStroke(
              "M-5 0q5 9 10 0",
              [0, 1.5, 0],
              row < 4 ? INK.blue : mixInks(INK.aqua, INK.pine, 0.1 + row / 26),
            ),
          ),
        ),
      ),
    ),
    drawRepeated(26, () =>
      drawStroke(
        `M${random(275, 300)} ${random(198, 222)}q-30 16-${random(44, 58)} ${random(34, 44)}`,
        [2, 6, 0],
        mixInks(INK.aqua, INK.slate, random(0.2, 0.8)),
        0.3,
      ),
    ),
  ];
}

function drawWing(): Layer {
  const feather = "M0-6C10-8 20-4 25 0C20 4 10 8 0 6Z";
  return [
    drawShape(WING, INK.slate, 1),
    drawRepeated(7, (index) => {
      const quill = `M340 ${240 - index * 6}Q300 ${258 - index * 7} ${244 + index * 5} ${256 - index * 5}`;
      return [
        drawStroke(quill, [9, 11, 9, 1], mixInks(INK.brown, INK.sand, 0.3), 0.7),
        samplePath(quill, 11)
          .slice(0, -1)
          .map(({ x, y }) => drawLine(`M${x} ${y}l2 3`, 1.4, INK.moon)),
      ];
    }),
    [
      "M338 238Q338 214 326 198",
      "M356 228Q358 206 344 192",
      "M372 216Q376 198 362 186",
      "M384 202Q386 190 378 184",
    ].map((row, rowIndex) =>
      samplePath(row, 6 - rowIndex).map(({ x, y }) =>
        drawGroup(
          { x, y, rotationDeg: 152, scale: 1.45 - rowIndex * 0.15, scaleY: 0.7 },
          drawShape(feather, mixInks(INK.paleBlue, INK.gray, 0.6 - rowIndex * 0.15), 0.5),
          drawLine("M2 0H18", 0.4, INK.slate),
        ),
      ),
    ),
    ["M312 204L304 190", "M330 200L320 181", "M347 192L338 173", "M364 182L355 167", "M378 174L370 162"].map(
      (row) =>
        samplePath(row, 3).map(({ x, y }) =>
          drawGroup(
            { x, y, rotationDeg: 150, scale: 0.92 },
            drawShape(feather, INK.rust, 0.7),
            drawShape("M3-3.500Q14-4 19 0Q14 4 3 3.500Z", INK.bark),
            drawLine("M5-2L15 0 5 2", 0.9, INK.moon),
          ),
        ),
    ),
  ];
}

function drawHead(): Layer {
  return [
    ["M396 84q-12-2-22-10", "M392 90q-10 0-19-4"].map((tuft) => drawStroke(tuft, [9, 6, 0], INK.pine, 0.6)),
    drawShape("M428 83C436 77 447 76 454 81C446 84 438 89 429 97Z", INK.moon, 0.9),
    drawShape("M429 97C438 95 444 94 451 92C446 99 439 103 430 104Z", INK.sand, 0.9),
    drawShape(
      "M430 88C426 80 420 73 411 76C403 79 406 87 402 93C396 102 400 118 410 121C422 123 430 110 430 88Z",
      createBokashi(INK.vermilion, mixInks(INK.vermilion, INK.crimson, 0.6)),
      0.8,
    ),
    drawLine(
      "M408 104h.1M413 109h.1M419 104h.1M409 113h.1M420 112h.1M424 99h.1M415 116h.1M413 81h.1",
      1.3,
      INK.crimson,
    ),
    drawStroke("M404 96q7 2 14 0", [0, 3, 0], INK.indigo),
    drawCircle(416, 89, 3.5, INK.ochre, 0.9),
    drawCircle(416.3, 89, 1.9, INK.black),
  ];
}

export const picture: Picture = {
  description: "枯れすすきの揺れる海辺の雪の丘で、赤い顔と緑の胸をした雄の雉が、長い尾を引いて鳴いています。",
  draw: (random) => [
    drawCoast(random),
    drawDryGrass(random, 540, 0),
    drawDryGrass(random, 490, 25),
    drawPineBough(random),
    drawShape(
      SLOPE,
      createGradient([
        [0.3, INK.white],
        [1, INK.mist],
      ]),
      0.8,
      INK.slate,
    ),
    ["M290 346q60 6 120-6", "M150 384q70-2 120-20", "M400 360q50 6 80 34"].map((drift) =>
      drawStroke(drift, [0, 7, 0], INK.paleBlue),
    ),
    drawGroup(
      { x: -8, y: 2 },
      drawLeg(372, -10),
      drawLeg(336, 4),
      drawTail(),
      drawBody(random),
      drawWing(),
      drawHead(),
    ),
    drawSpecks(random, { top: 0, bottom: 330 }, 70, 2, INK.white),
  ],
};
