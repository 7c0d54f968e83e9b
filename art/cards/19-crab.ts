import {
  createBokashi,
  createContour,
  createCurve,
  createGradient,
  createSplinePath,
  drawBand,
  drawCircle,
  drawClipped,
  drawFoam,
  drawGroup,
  drawHatching,
  drawShape,
  drawSpecks,
  drawStroke,
  INK,
  mixInks,
  parsePoints,
  samplePath,
  type Layer,
  type Picture,
  type Point,
  type Random,
} from "../toolkit";

/** A shore crab seen from above with its eyes up. Paired parts describe the right side. */
const CARAPACE = createContour(
  "-30 -54; 0 -57, 30 -54; 38 -47, 54 -48; 68 -52; 70 -38; 77 -34; 74 -20; 76 4, 62 36, 38 56; 0 60, -38 56; -62 36, -76 4, -74 -20; -77 -34; -70 -38; -68 -52; -54 -48, -38 -47, -30 -54",
);
const LEG_JOINTS: Point[][] = [
  parsePoints("36 46, 84 84, 96 110, 88 140, 68 166"),
  parsePoints("52 30, 122 50, 144 74, 146 114, 132 150"),
  parsePoints("62 10, 138 4, 166 22, 182 62, 180 100"),
  parsePoints("64 -10, 128 -40, 156 -34, 184 -8, 196 24"),
];
const LEG_WIDTHS = [
  [14, 23, 24, 15],
  [13, 17, 13],
  [11, 14, 12, 8],
  [7, 6, 0],
];
const PALM = createContour(
  "-8 8; -26 -14, -30 -46, -38 -72, -36 -104; -24 -80, -12 -62, 2 -54; 20 -58; 28 -34, 22 -6, 8 10",
);
const FINGER = createContour("0 -54; 0 -74, -10 -94, -28 -110; 0 -102, 18 -82, 21 -54");
const KEY_COLOR = mixInks(INK.bark, INK.crimson, 0.2);
const LEG_COLOR = mixInks(INK.crimson, INK.rust, 0.55);

function drawLeg(random: Random, joints: Point[]): Layer {
  return LEG_WIDTHS.map((widths, index) => {
    const [[startX, startY], [endX, endY]] = joints.slice(index);
    const path = `M${startX} ${startY}Q${(startX + endX) / 2 + 3} ${(startY + endY) / 2 - 3} ${endX} ${endY}`;
    return [
      drawCircle(startX, startY, widths[0] * 0.55, INK.moon, 0.8),
      index > 1
        ? samplePath(path, 7).map(({ x, y, angleDeg }) =>
            drawGroup(
              { x, y, rotationDeg: angleDeg },
              drawStroke(`M0 0l5 ${-widths[1] / 2 - 6}`, [1.2, 0], KEY_COLOR),
            ),
          )
        : "",
      drawStroke(
        path,
        widths,
        createGradient([
          [0, INK.rust],
          [0.5, LEG_COLOR],
          [1, INK.brown],
        ]),
        1.1,
      ),
      drawStroke(path, [0, 1.6, 0], INK.peach),
      samplePath(path, 8).map(({ x, y }) =>
        drawCircle(x + random(-2, 2), y + random(-4, 4), random(0.4, 1.2), KEY_COLOR),
      ),
    ];
  }).reverse();
}

function drawClaw(random: Random, rotationDeg: number, scale: number): Layer {
  return [
    drawStroke("M50 -26Q82 -44 104 -74", [22, 30, 22], LEG_COLOR, 1.2),
    drawGroup(
      { x: 100, y: -92, rotationDeg, scale },
      ["M-30 -92Q-24 -74 -11 -61", "M-13 -97Q-2 -84 1 -64"].map((edge) =>
        samplePath(edge, 5).map(({ x, y }) => drawCircle(x, y, 2.3, INK.white, 0.6)),
      ),
      drawShape(
        FINGER,
        createGradient([
          [0, INK.white],
          [0.4, INK.moon],
          [1, INK.orange],
        ]),
        1.2,
        KEY_COLOR,
      ),
      drawShape(
        PALM,
        createGradient([
          [0, INK.white],
          [0.2, INK.moon],
          [0.48, INK.vermilion],
          [1, INK.crimson],
        ]),
        1.3,
        KEY_COLOR,
      ),
      drawClipped(
        PALM,
        drawSpecks(random, { left: -30, right: 30, top: -50, bottom: 10 }, 60, 1.6, INK.peach),
      ),
      drawStroke("M16 -44Q20 -22 10 -6", [0, 3.5, 0], INK.peach),
    ),
    drawShape(
      createContour("84 -80; 94 -94, 112 -94, 120 -78, 108 -62, 92 -66; 78 -70"),
      createBokashi(INK.vermilion, INK.crimson),
      1.2,
      KEY_COLOR,
    ),
  ];
}

function drawCarapace(random: Random): Layer {
  const grooves = [
    "M12 -52Q8 -34 0 -26",
    "M46 -42Q40 -10 20 4Q10 8 0 6",
    "M20 6Q26 26 14 42L0 44",
    "M72 -14L48 -4",
    "M70 4L46 12",
    "M62 24L42 26",
  ];
  return [
    [false, true].map((isMirrored) =>
      drawGroup(
        { isMirrored },
        drawStroke("M32 -46L50 -56", [8, 6], INK.rust, 0.9),
        drawShape(createContour("46 -58, 53 -62, 58 -58, 52 -52"), INK.black),
      ),
    ),
    drawShape(
      CARAPACE,
      createGradient([
        [0, INK.orange],
        [0.22, INK.vermilion],
        [0.6, mixInks(INK.crimson, INK.bark, 0.6)],
        [1, mixInks(INK.pine, INK.bark, 0.6)],
      ]),
      1.6,
      KEY_COLOR,
    ),
    drawClipped(
      CARAPACE,
      drawSpecks(random, { left: -80, right: 80, top: -56, bottom: 60 }, 260, 1.3, INK.ochre),
    ),
    [false, true].map((isMirrored) =>
      drawGroup(
        { isMirrored },
        grooves.map((groove) => drawStroke(groove, [0, 2, 0.6], KEY_COLOR)),
      ),
    ),
  ];
}

function drawSandyShore(random: Random): Layer {
  const waterEdge = createCurve("-20 216, 40 170, 110 158, 180 104, 290 92, 420 30");
  const water = `${waterEdge}V-10H-20Z`;
  const tracks = samplePath(createCurve("150 470, 90 530, 10 570"), 9).map(({ x, y }) =>
    [-22, -12, 14, 24].map((offset) =>
      drawStroke(`M${x + offset * 0.6 + random(-2, 2)} ${y + offset}l-6 3`, [0, 2, 0], INK.slate),
    ),
  );
  const pebbles = parsePoints("380 560, 316 590, 392 500, 372 130, 322 540, 268 574, 344 146").map(
    ([x, y], index) => {
      const scale = 1.9 / (1 + index * 0.45);
      const outline = createContour("-26 2, -16 -16, 10 -19, 27 -4, 18 15, -8 18");
      return drawGroup(
        { x, y, scale, rotationDeg: random(-50, 50) },
        drawShape(outline, createBokashi(mixInks(INK.slate, INK.gray, random()), INK.indigo), 1 / scale),
        drawClipped(outline, drawStroke("M-10 -22Q4 -4 0 20", [0.5, 2, 0.5], INK.mist)),
      );
    },
  );
  return [
    drawBand(0, 600, [
      [0.1, mixInks(INK.gray, INK.teal, 0.3)],
      [0.5, INK.mist],
      [1, INK.paper],
    ]),
    drawGroup(
      { opacity: 0.55 },
      drawHatching(
        createCurve("-20 250, 50 210, 120 196, 200 140, 300 128, 420 76"),
        createCurve("-20 660, 70 640, 150 590, 240 586, 330 530, 420 520"),
        15,
        [0, 3, 0.3, 3.4, 0, 2.6, 0],
        INK.gray,
      ),
    ),
    drawSpecks(random, { top: 100, bottom: 600, right: 400 }, 700, 1.1, INK.gray),
    tracks,
    pebbles,
    drawShape(
      water,
      createGradient(
        [
          [0, INK.indigo],
          [0.4, INK.blue],
          [0.8, INK.paleBlue],
        ],
        62,
      ),
    ),
    drawHatching(waterEdge, createCurve("-20 40, 60 30, 140 -4, 300 -50"), 11, [0, 1.6, 0, 2, 0], INK.white),
    drawFoam(random, waterEdge, 22),
  ];
}

function drawLegShadows(): Layer {
  const shadows = LEG_JOINTS.map((joints) =>
    drawStroke(
      createSplinePath([[joints[0][0], joints[0][1] + 18], [joints[1][0] - 6, joints[1][1] + 34], joints[4]]),
      [22, 14, 1],
      INK.slate,
    ),
  );
  return drawGroup(
    { opacity: 0.22 },
    shadows,
    drawGroup({ isMirrored: true }, shadows),
    drawGroup({ y: 22 }, drawShape(CARAPACE, INK.slate)),
  );
}

export const picture: Picture = {
  description: "波打ちぎわの白い砂の上で、赤い蟹が二つのはさみを持ち上げています。",
  draw: (random) => [
    drawSandyShore(random),
    drawGroup(
      { x: 198, y: 350, rotationDeg: -26, scale: 0.98 },
      drawLegShadows(),
      [false, true].map((isMirrored) =>
        drawGroup(
          { isMirrored },
          LEG_JOINTS.map((joints) => drawLeg(random, joints)),
          drawClaw(random, isMirrored ? -44 : -12, isMirrored ? 0.85 : 1.1),
        ),
      ),
      drawCarapace(random),
    ),
  ],
};
