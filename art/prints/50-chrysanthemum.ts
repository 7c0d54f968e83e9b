import {
  createBokashi,
  createStrokeOutline,
  drawBand,
  drawCircle,
  drawGroup,
  drawLine,
  drawRepeated,
  drawRipples,
  drawShape,
  drawStroke,
  INK,
  mixInks,
  samplePath,
  type Layer,
  type Picture,
  type Random,
  type Transform,
} from "../toolkit";

interface BloomInks {
  tip: string;
  base: string;
  line: string;
}

const YELLOW_BLOOM = {
  tip: mixInks(INK.yellow, INK.moon, 0.45),
  base: mixInks(INK.ochre, INK.orange, 0.4),
  line: INK.rust,
};
const WHITE_BLOOM = { tip: INK.white, base: INK.paleGreen, line: INK.slate };
const CRIMSON_BLOOM = { tip: INK.pink, base: INK.crimson, line: mixInks(INK.crimson, INK.bark, 0.4) };
const FLORET_COUNT = 190;
const GOLDEN_ANGLE_RAD = 2.39996;
const TILT_RAD = 0.85;
const LEAF =
  "M0 0C12 -2 18 -6 20 -12C18 -20 22 -28 28 -32L31 -28L38 -32C42 -24 40 -16 38 -10C44 -14 46 -24 54 -29L57 -25L67 -28L66 -22L73 -21C70 -14 64 -10 62 -7C68 -10 74 -13 81 -12L81 -7L88 -7L97 0L88 7L82 7L81 12C74 13 68 10 62 7C64 10 70 14 72 22L65 22L65 29L57 25L53 30C46 24 44 14 38 10C40 16 42 24 36 32L31 28L26 31C20 26 18 20 20 12C18 6 12 2 0 0Z";

/** Projects a point on the flower head, a sphere tilted toward the viewer, to x, y and depth. */
function projectPoint(polarRad: number, azimuthRad: number, radius: number): [number, number, number] {
  const height = Math.cos(polarRad) * radius * 0.85;
  const forward = Math.sin(polarRad) * Math.sin(azimuthRad) * radius;
  return [
    Math.sin(polarRad) * Math.cos(azimuthRad) * radius,
    forward * Math.sin(TILT_RAD) - height * Math.cos(TILT_RAD),
    forward * Math.cos(TILT_RAD) + height * Math.sin(TILT_RAD),
  ];
}

function drawFloret(path: string, width: number, color: string, inks: BloomInks): Layer {
  return [
    drawShape(
      createStrokeOutline(
        path,
        [0.4, 0.6, 0.8, 0.95, 1, 1, 0.85, 0.15].map((ratio) => ratio * width),
      ),
      color,
      0.7,
      inks.line,
    ),
    drawStroke(path, [3, 1.6, 0.6, 0], mixInks(color, inks.base, 0.75)),
  ];
}

function drawBloom(random: Random, transform: Transform, inks: BloomInks): Layer {
  const incurvedFlorets = Array.from({ length: FLORET_COUNT }, (_, index) => {
    const polarRad = 0.05 + 1.75 * (index / FLORET_COUNT) ** 0.7;
    const azimuthRad = index * GOLDEN_ANGLE_RAD;
    const span = 0.3 + polarRad * 0.3;
    const radius = 66 + polarRad * 12 + random(0, 7);
    const points = [
      projectPoint(polarRad + span, azimuthRad, radius * 0.8),
      projectPoint(polarRad + span * 0.3, azimuthRad + 0.05, radius * 1.2),
      projectPoint(polarRad, azimuthRad + random(0.05, 0.25), radius),
    ];
    const [base, control, tip] = points.map(([x, y]) => `${x} ${y}`);
    return { path: `M${base}Q${control} ${tip}`, polarRad, depth: points[1][2] };
  });
  return drawGroup(
    transform,
    drawRepeated(44, (index) => {
      const extent = random(88, 128);
      const rotationDeg = -14 + ((index * 47) % 208);
      const curl = (rotationDeg < 90 ? -1 : 1) * random(4, 24);
      return drawGroup(
        { y: 10, rotationDeg },
        drawFloret(
          `M30 0C70 ${-curl * 0.3} ${extent + 8} ${-curl * 0.6} ${extent} ${curl}`,
          9,
          mixInks(inks.tip, inks.base, random(0.1, 0.5)),
          inks,
        ),
      );
    }),
    drawCircle(0, 2, 70, inks.base),
    // Outer florets overlap inner ones on the near side; the far side is ordered by depth.
    incurvedFlorets
      .filter(({ depth }) => depth > -45)
      .sort(
        (first, second) =>
          first.polarRad * 40 + first.depth * 0.3 - (second.polarRad * 40 + second.depth * 0.3),
      )
      .sort((first, second) => Math.min(first.depth, 25) - Math.min(second.depth, 25))
      .map(({ path, polarRad }) =>
        drawFloret(
          path,
          7 + polarRad * 4.5,
          mixInks(inks.tip, inks.base, random(0, 0.25) + Math.max(0, 0.5 - polarRad)),
          inks,
        ),
      ),
  );
}

function drawLeafyStem(random: Random, stem: string, leafCount: number): Layer {
  return [
    drawStroke(stem, [7, 4.5], INK.leaf, 0.8),
    samplePath(stem, leafCount + 1)
      .slice(0, -1)
      .map(({ x, y, index }) =>
        drawGroup(
          {
            x,
            y,
            isMirrored: index % 2 === 0,
            rotationDeg: random(-25, 25),
            scale: random(0.85, 1.1),
            scaleY: random(0.75, 1),
          },
          drawShape(LEAF, createBokashi(INK.leaf, mixInks(INK.pine, INK.green, random()), 0), 0.9),
          drawLine(
            "M0 0H90M16 0Q26 -8 31 -25M16 0Q26 8 31 25M38 0Q54 -8 63 -22M38 0Q54 8 62 22M62 0L78 -8M62 0L78 8",
            0.8,
            INK.paleGreen,
          ),
        ),
      ),
  ];
}

function drawBambooFence(): Layer {
  const drawCane = (path: string): Layer => [
    drawStroke(path, [12, 12], mixInks(INK.sand, INK.ochre, 0.4), 0.8),
    samplePath(path, 6).map(({ x, y, angleDeg }) =>
      drawGroup({ x, y, rotationDeg: angleDeg }, drawLine("M0 -6V6M3 -6V6", 0.9, INK.brown)),
    ),
  ];
  return [
    drawCane("M-10 346L620 352"),
    drawRepeated(8, (index) => [
      drawCane(`M${20 + index * 80} ${292 + (index % 2) * 18}V600`),
      drawLine(`M${12 + index * 80} 342l16 14m0 -14l-16 14m8 -7q-2 14 -8 20m8 -20q5 10 4 20`, 2),
    ]),
  ];
}

export const picture: Picture = {
  description: "秋晴れの海を望む竹垣のそばで、黄と白と紅の大輪の菊が咲いています。",
  draw: (random) => [
    drawBand(0, 262, [
      [0, INK.indigo],
      [0.5, INK.blue],
      [0.85, INK.paleBlue],
      [1, INK.paper],
    ]),
    drawShape("M-10 262V226C20 212 40 222 62 232S110 246 140 262Z", mixInks(INK.blue, INK.lavender, 0.4)),
    drawBand(260, 400, [
      [0, INK.blue],
      [0.6, INK.indigo],
    ]),
    drawRipples(random, { top: 266, bottom: 390 }, 40, INK.paleBlue),
    drawBambooFence(),
    drawLeafyStem(random, "M520 420Q530 260 496 130", 5),
    drawBloom(random, { x: 492, y: 112, scale: 0.74, rotationDeg: 18 }, WHITE_BLOOM),
    drawLeafyStem(random, "M380 420Q350 300 296 190", 5),
    drawLeafyStem(random, "M250 430Q200 340 140 280", 3),
    drawBloom(random, { x: 128, y: 252, scale: 0.56, rotationDeg: -32 }, CRIMSON_BLOOM),
    drawBloom(random, { x: 292, y: 150, scale: 1.16, rotationDeg: -14 }, YELLOW_BLOOM),
  ],
};
