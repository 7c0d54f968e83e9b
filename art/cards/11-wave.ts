import {
  createBokashi,
  createContour,
  createCurve,
  createScallopedPath,
  drawBand,
  drawCircle,
  drawClipped,
  drawDistantBird,
  drawGroup,
  drawHatching,
  drawRepeated,
  drawShape,
  drawSpecks,
  drawStreaks,
  drawStroke,
  drawSwell,
  INK,
  mixInks,
  parsePoints,
  samplePath,
  type Layer,
  type Picture,
  type Random,
} from "../toolkit";

const WAVE = createContour(
  "-20 300; 14 214, 70 142, 150 104, 230 112, 288 154, 306 206; 270 186, 222 190, 184 228, 172 300, 200 384, 274 452, 420 486; 420 620; -20 620",
);
const WAVE_FACE = createCurve("300 200, 262 184, 216 194, 180 236, 174 310, 206 392, 280 456, 420 488");
const WAVE_BACK = createCurve("230 130, 150 116, 70 160, 10 250, -30 370, -30 500, 40 620, 200 700");
const CAP = createContour(
  "-20 296, 12 210, 68 138, 150 100, 232 108, 290 150, 300 190, 256 170, 204 166, 160 184, 122 176, 96 218, 60 226, 40 280, 6 300, -16 350",
);
const CLAW =
  "M-12 -7C0 -14 16 -12 24 0C19 -4 15 -5 12 -4C18 0 20 6 19 13C16 7 12 4 8 3C11 8 10 14 6 18C6 10 0 5 -12 7";

/** Draws claws of foam along `path`, turned `turnDeg` from its direction. */
function drawClaws(random: Random, path: string, count: number, scale: number, turnDeg: number): Layer {
  return samplePath(path, count)
    .reverse()
    .map(({ x, y, angleDeg }) =>
      drawGroup(
        {
          x: x + random(-3, 3),
          y: y + random(-3, 3),
          rotationDeg: angleDeg + turnDeg + random(-16, 16),
          scale: scale * random(0.75, 1.2),
        },
        drawGroup({ x: -1, y: 4 }, drawShape(CLAW, INK.paleBlue)),
        drawShape(CLAW, INK.white, 0.9, INK.indigo),
      ),
    );
}

function drawBreaker(random: Random): Layer {
  return [
    drawShape(WAVE, createBokashi(INK.indigo, INK.night), 1.4, INK.night),
    drawClipped(
      WAVE,
      drawHatching(WAVE_FACE, WAVE_BACK, 8, [2, 11, 15, 9, 0], INK.blue),
      drawHatching(WAVE_FACE, WAVE_BACK, 22, [0, 1.3, 0.8, 1.3, 0], INK.paleBlue),
      drawSpecks(random, { top: 180, bottom: 400, right: 200 }, 70, 2.6, INK.white),
    ),
    drawShape(createScallopedPath(random, CAP, 60), INK.white, 1, INK.indigo),
    drawClaws(
      random,
      createCurve("0 306, 38 272, 60 226, 96 210, 124 176, 166 178, 208 164, 256 170, 292 196"),
      19,
      0.95,
      70,
    ),
    drawClaws(random, createCurve("196 106, 250 122, 292 156, 312 198, 308 226"), 9, 1.25, -14),
    drawClaws(random, createCurve("14 254, 54 190, 110 150, 170 138, 230 146, 282 178"), 16, 0.95, 35),
    drawClaws(random, createCurve("50 164, 100 128, 160 112, 220 120, 272 152"), 10, 0.8, 15),
    drawRepeated(90, () => {
      const fall = random();
      return drawCircle(
        290 + random(-70, 60) - fall * 20,
        190 + fall ** 1.5 * 170,
        random(0.8, 3) * (1.2 - fall),
        INK.white,
      );
    }),
  ];
}

function drawForegroundWave(random: Random): Layer {
  const crest = createCurve("-20 590, 70 570, 160 530, 236 494, 290 512, 350 548, 420 552");
  return [
    drawSwell(crest, 80, INK.blue, INK.night, INK.paleBlue),
    drawStroke(crest, [2, 8, 24, 20, 4], INK.white),
    drawClaws(random, createCurve("90 566, 160 532, 230 496, 286 508, 350 546"), 17, 0.8, 42),
  ];
}

export const picture: Picture = {
  description: "藍色の大きな波が高く巻き上がり、白い波頭からしぶきを散らしています。",
  draw: (random) => [
    drawBand(0, 440, [
      [0, mixInks(INK.ochre, INK.rust, 0.3)],
      [0.25, INK.sand],
      [0.6, mixInks(INK.sand, INK.gray, 0.45)],
      [1, INK.slate],
    ]),
    drawStreaks(random, { top: 20, bottom: 110 }, 8, 240, mixInks(INK.paper, INK.sand, 0.4)),
    drawBand(410, 600, [
      [0, INK.indigo],
      [0.4, INK.blue],
    ]),
    drawSwell(
      createCurve("190 430, 250 412, 300 426, 360 404, 420 416"),
      30,
      INK.blue,
      INK.indigo,
      INK.paleBlue,
    ),
    drawSwell(
      createCurve("190 440, 270 448, 330 432, 380 448, 420 442"),
      44,
      INK.blue,
      INK.indigo,
      INK.paleBlue,
    ),
    drawBreaker(random),
    drawForegroundWave(random),
    parsePoints("340 70, 366 104, 310 48").map(([x, y]) =>
      drawDistantBird({ x, y, scale: 0.7, rotationDeg: -15 }, INK.indigo),
    ),
  ],
};
