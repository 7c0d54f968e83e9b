import {
  createGradient,
  createRadialGradient,
  drawBand,
  drawCircle,
  drawClipped,
  drawGroup,
  drawShape,
  drawSpecks,
  drawStroke,
  INK,
  mixInks,
  samplePath,
  type Layer,
  type Picture,
  type Point,
  type Random,
} from "../toolkit";
import { createContour, createCurve, drawCells, drawFoam, drawHatching } from "./motifs";

/** A shore crab seen from above with its eyes up. Paired parts describe the right side. */
const CARAPACE = createContour(
  "-30 -54; 0 -57, 30 -54; 38 -47, 54 -48; 68 -52; 70 -38; 77 -34; 74 -20; 76 4, 62 36, 38 56; 0 60, -38 56; -62 36, -76 4, -74 -20; -77 -34; -70 -38; -68 -52; -54 -48, -38 -47, -30 -54",
);
const LEG_JOINTS: Point[][] = [
  [
    [36, 46],
    [84, 84],
    [96, 110],
    [88, 140],
    [68, 166],
  ],
  [
    [52, 30],
    [122, 50],
    [144, 74],
    [146, 114],
    [132, 150],
  ],
  [
    [62, 10],
    [138, 4],
    [166, 22],
    [182, 62],
    [180, 100],
  ],
  [
    [64, -10],
    [128, -40],
    [156, -34],
    [184, -8],
    [196, 24],
  ],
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
const LEG_COLOR = mixInks(INK.vermilion, INK.rust, 0.5);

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
          [0, INK.orange],
          [0.5, LEG_COLOR],
          [1, INK.crimson],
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
      ["M-30 -88L-12 -62", "M-12 -94L0 -64"].map((edge) =>
        samplePath(edge, 5).map(({ x, y }) => drawCircle(x, y, 2.8, INK.white, 0.6)),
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
      INK.vermilion,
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
        drawStroke("M32 -48L48 -61", [8, 6], INK.orange, 0.9),
        drawShape(createContour("45 -63, 52 -68, 57 -64, 51 -57"), INK.black),
      ),
    ),
    drawShape(
      CARAPACE,
      createGradient([
        [0, INK.orange],
        [0.25, INK.vermilion],
        [1, mixInks(INK.crimson, INK.bark, 0.5)],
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

function drawPebbleShore(random: Random): Layer {
  const waterEdge = createCurve("-20 150, 50 118, 130 116, 210 70, 310 66, 420 20");
  const area = { left: -30, right: 430, top: 0, bottom: 630 };
  return [
    drawBand(0, 600, [
      [0, INK.slate],
      [1, INK.night],
    ]),
    drawCells(random, area, 46, (path) => {
      const color = mixInks(
        INK.slate,
        [INK.gray, INK.sand, INK.indigo, INK.teal][Math.floor(random(0, 4))],
        random(0.1, 0.5),
      );
      return drawShape(
        path,
        createGradient(
          [
            [0, color],
            [1, mixInks(color, INK.night, 0.45)],
          ],
          60,
        ),
        2.5,
        INK.night,
      );
    }),
    drawShape(
      `${waterEdge}V-10H-20Z`,
      createGradient(
        [
          [0, INK.blue],
          [1, INK.aqua, 0.65],
        ],
        70,
      ),
    ),
    drawHatching(waterEdge, createCurve("-20 40, 60 30, 140 -4, 300 -50"), 6, [0, 2, 0, 2.4, 0], INK.white),
    drawFoam(random, waterEdge, 18),
    drawShape(
      createContour("30 270, 130 184, 270 170, 400 220, 460 370, 400 500, 250 540, 90 500, 10 400"),
      createGradient(
        [
          [0, INK.paper],
          [0.6, INK.mist],
          [1, INK.gray],
        ],
        70,
      ),
      2,
      INK.night,
    ),
    drawSpecks(random, { left: 70, right: 400, top: 225, bottom: 485 }, 420, 1.3, INK.gray),
    drawHatching(
      createCurve("30 410, 110 480, 250 510, 410 460"),
      createCurve("50 456, 110 500, 250 530, 410 484"),
      3,
      [0, 1.4, 0, 1.2, 0],
      INK.slate,
    ),
  ];
}

export const picture: Picture = {
  description: "波打ちぎわの白い石の上で、赤い蟹が二つのはさみを持ち上げています。",
  draw: (random) => [
    drawPebbleShore(random),
    drawGroup(
      { x: 214, y: 356, rotationDeg: -22, scale: 1.02 },
      drawCircle(
        -8,
        24,
        120,
        createRadialGradient([
          [0.5, INK.slate, 0.5],
          [1, INK.slate, 0],
        ]),
      ),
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
