import {
  createBokashi,
  createContour,
  createCurve,
  createEllipsePath,
  createGradient,
  createSplinePath,
  drawBand,
  drawCircle,
  drawClipped,
  drawEye,
  drawGroup,
  drawHatching,
  drawLine,
  drawRepeated,
  drawShape,
  drawSpecks,
  drawStroke,
  INK,
  mixInks,
  offsetPoint,
  samplePath,
  type Layer,
  type Picture,
  type Point,
  type Random,
  type Transform,
} from "../toolkit";

const BODY_RINGS = createCurve(
  "220 142, 248 172, 240 220, 214 272, 210 322, 218 372, 214 422, 222 470, 214 510, 188 530, 160 520, 154 496, 168 482, 183 490, 178 502",
);
const HALF_WIDTHS = [25, 25, 38, 54, 46, 26, 18, 15, 12, 9, 7, 5, 2.5];
const HEAD = createContour(
  "238 128; 214 112, 188 118, 170 138, 152 160, 124 180, 106 188; 108 198, 116 207; 132 196, 164 182, 190 184, 216 184, 236 166, 238 128",
);
const RING_COUNT = 46;
const KEY_COLOR = mixInks(INK.rust, INK.bark, 0.5);

/** Returns the points at `ratio` of the half-width from the body axis; 1 is the belly and -1 is the back. */
function createRidge(ratio: number): Point[] {
  return samplePath(BODY_RINGS, RING_COUNT).map((sample) => {
    const position = sample.progress * (HALF_WIDTHS.length - 1);
    const [lower, upper] = [HALF_WIDTHS[Math.floor(position)], HALF_WIDTHS[Math.ceil(position)]];
    return offsetPoint(sample, sample.angleDeg + 90, ratio * (lower + (upper - lower) * (position % 1)));
  });
}

function drawBody(random: Random): Layer {
  const ridges = [-1, -0.45, 0.3, 1].map(createRidge);
  const colors = [INK.orange, mixInks(INK.ochre, INK.yellow, 0.5), mixInks(INK.yellow, INK.moon, 0.55)];
  const outline = createSplinePath([...ridges[0], ...[...ridges[3]].reverse()], true);
  const spines = createRidge(-1.26)
    .slice(1, -1)
    .map((tip, index) =>
      drawShape(
        `M${ridges[0][index].join(" ")}Q${ridges[0][index + 1].join(" ")} ${tip.join(" ")}Q${ridges[0][index + 1].join(" ")} ${ridges[0][index + 2].join(" ")}L${ridges[1][index + 1].join(" ")}Z`,
        INK.orange,
        1,
        KEY_COLOR,
      ),
    );
  return [
    spines,
    colors.map((color, index) =>
      drawShape(createSplinePath([...ridges[index], ...[...ridges[index + 1]].reverse()], true), color),
    ),
    drawClipped(
      outline,
      drawSpecks(random, { left: 140, right: 280, top: 130, bottom: 540 }, 600, 1.2, INK.rust),
    ),
    drawRepeated(RING_COUNT, (ring) =>
      drawStroke(
        `M${ridges[0][ring].join(" ")}L${ridges[1][ring][0]} ${ridges[1][ring][1] + 2}L${ridges[2][ring][0]} ${ridges[2][ring][1] + 3}L${ridges[3][ring].join(" ")}`,
        [0.6, 1.8, 1.4, 0.5],
        KEY_COLOR,
      ),
    ),
    ridges
      .slice(1, 3)
      .map((ridge) => [
        drawLine(createSplinePath(ridge), 0.7, INK.rust),
        ridge.map(([x, y], ring) => drawCircle(x, y + 2, 2.6 - ring / 22, INK.moon, 0.4)),
      ]),
    drawLine(createSplinePath(ridges[3]), 1.5, KEY_COLOR),
  ];
}

function drawFin(transform: Transform): Layer {
  return drawGroup(
    transform,
    drawShape(
      "M0 -22L36 -38Q58 0 34 38L0 22Z",
      createGradient(
        [
          [0, INK.ochre],
          [1, INK.white, 0.75],
        ],
        0,
      ),
      0.7,
      KEY_COLOR,
    ),
    drawRepeated(13, (index) =>
      drawStroke(
        `M0 ${(index - 6) * 3.4}L${46 - (index - 6) ** 2 * 0.28} ${(index - 6) * 6}`,
        [1, 0.4],
        KEY_COLOR,
      ),
    ),
  );
}

function drawHead(random: Random): Layer {
  return [
    drawShape(
      createContour(
        "186 122; 184 108; 198 112; 206 100, 204 84; 213 92; 220 80; 224 92; 236 88; 230 104, 236 116; 250 114; 244 134",
      ),
      INK.orange,
      1.2,
      KEY_COLOR,
    ),
    drawShape(
      HEAD,
      createGradient(
        [
          [0, INK.orange],
          [0.5, mixInks(INK.ochre, INK.yellow, 0.5)],
          [1, INK.moon],
        ],
        70,
      ),
      1.3,
      KEY_COLOR,
    ),
    drawClipped(
      HEAD,
      drawSpecks(random, { left: 100, right: 240, top: 110, bottom: 210 }, 170, 1.2, INK.rust),
    ),
    drawHatching("M202 150L226 140", "M198 158L202 180", 7, [0, 1.1, 0], KEY_COLOR),
    drawStroke("M220 132Q240 160 210 182", [0, 1.6, 0], KEY_COLOR),
    drawStroke("M170 164Q140 182 112 196", [0, 1.2, 0], KEY_COLOR),
    drawCircle(183, 149, 10, INK.orange, 0.6),
    drawEye(183, 149, 5.5, INK.ochre),
    drawFin({ x: 232, y: 170, scale: 0.45, rotationDeg: 24 }),
  ];
}

function drawEelgrass(random: Random, count: number, color: string, left: number, right: number): Layer {
  return drawRepeated(count, () => {
    const x = random(left, right);
    const top = random(-40, 300);
    const blade = `M${x} 610C${x - 40} 450 ${x + random(-20, 40)} ${top + 160} ${x + random(10, 70)} ${top}`;
    return [
      drawStroke(
        blade,
        [8, 12, 11, 9, 1],
        createBokashi(mixInks(color, INK.paleGreen, 0.35), mixInks(color, INK.night, 0.4)),
      ),
      drawStroke(blade, [0, 0.8, 0], mixInks(color, INK.moon, 0.3)),
    ];
  });
}

export const picture: Picture = {
  description: "緑のアマモの茂みで、黄色い竜の落とし子が尾を葉に巻きつけて休んでいます。",
  draw: (random) => [
    drawBand(0, 600, [
      [0, mixInks(INK.aqua, INK.paleGreen, 0.5)],
      [0.3, mixInks(INK.teal, INK.green, 0.5)],
      [0.7, INK.pine],
      [1, INK.night],
    ]),
    drawGroup({ opacity: 0.45 }, drawEelgrass(random, 24, INK.teal, -20, 400)),
    drawEelgrass(random, 6, INK.green, -20, 40),
    drawEelgrass(random, 7, INK.green, 330, 410),
    drawStroke(
      createCurve("196 610, 170 500, 152 458, 110 380, 66 230, 60 90, 96 -20"),
      [10, 12, 13, 12, 9],
      createGradient([
        [0, INK.paleGreen],
        [0.5, INK.leaf],
        [1, INK.green],
      ]),
      0.8,
    ),
    drawFin({ x: 240, y: 334, rotationDeg: 14 }),
    drawBody(random),
    drawStroke("M171 502L152 458", [10, 11], mixInks(INK.leaf, INK.green, 0.55)),
    drawHead(random),
    drawRepeated(22, () =>
      drawLine(createEllipsePath(random(290, 350), random(20, 260), random(1, 4)), 0.8, INK.mist),
    ),
  ],
};
