import {
  createBokashi,
  createEllipsePath,
  createGradient,
  createRectanglePath,
  drawBand,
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
  samplePath,
  type Layer,
  type Picture,
  type Random,
  type Transform,
} from "../toolkit";

const COAT = mixInks(INK.brown, INK.rust, 0.45);
const BODY =
  "M210 150C222 140 236 134 246 124C256 114 274 112 284 122C302 138 322 160 352 166C384 174 420 180 452 173C480 170 498 192 497 222C496 244 488 258 492 272L503 292C499 310 499 328 500 342L497 352H485L490 340C490 324 490 310 486 298C474 280 456 270 447 248C424 260 394 262 372 257C368 272 362 286 362 302C359 316 359 330 361 342L358 354H345L351 340C352 326 351 314 348 303C348 286 342 268 336 250C312 236 286 204 272 164C256 166 240 162 224 165C214 165 208 158 210 150Z";
const FAR_LEGS = [
  "M330 226C326 250 326 274 322 296C322 312 320 326 316 338L309 348H322L326 338C328 322 330 310 334 298C342 282 354 266 360 246Z",
  "M432 236C434 262 448 278 458 296C458 312 454 326 450 338L443 348H456L460 338C464 320 468 306 473 292C466 276 470 260 476 240Z",
];
const MANE =
  "M280 120C302 136 324 158 352 165C350 196 350 226 336 252C308 240 280 206 268 164C282 156 286 138 280 120Z";
const ANTLER_BEAM = "M0 0C12 -22 34 -34 48 -56S62 -90 58 -112";
const ANTLER_TINES = [
  "M5 -8Q-14 -12 -24 -34",
  "M30 -35Q12 -46 8 -70",
  "M53 -66Q36 -80 34 -102",
  "M58 -80Q76 -88 82 -104",
];

function drawAntler(transform: Transform): Layer {
  const drawParts = (color: string, margin: number): Layer => [
    drawStroke(
      ANTLER_BEAM,
      [9, 7, 6.4, 5, 0.5].map((width) => width + margin),
      color,
    ),
    ANTLER_TINES.map((tine) =>
      drawStroke(
        tine,
        [6, 4.4, 0.4].map((width) => width + margin),
        color,
      ),
    ),
  ];
  return drawGroup(
    transform,
    drawParts(INK.bark, 1.8),
    drawParts(mixInks(INK.sand, INK.moon, 0.4), 0),
    drawStroke(ANTLER_BEAM, [6, 3, 1, 0], INK.rust),
    drawStroke("M-6 -3L6 3", [3, 5, 3], INK.brown, 0.7),
  );
}

function drawSnowfield(random: Random): Layer {
  return [
    drawBand(0, 240, [
      [0, INK.slate],
      [0.35, mixInks(INK.lavender, INK.peach, 0.4)],
      [0.7, INK.peach],
      [1, INK.moon],
    ]),
    drawCircle(
      268,
      128,
      84,
      createGradient([
        [0, mixInks(INK.vermilion, INK.orange, 0.5)],
        [0.6, INK.orange, 0.6],
        [1, INK.peach, 0],
      ]),
    ),
    ["M330 84q140 -10 290 0", "M400 104q100 -6 220 2", "M-20 116q100 -10 220 0"].map((cloud) =>
      drawStroke(cloud, [0, 7, 4, 9, 0], mixInks(INK.peach, INK.moon, 0.6)),
    ),
    drawShape(
      "M-10 236V200L30 184L52 192L96 160L118 172L140 166L190 204L230 212L290 236Z",
      createBokashi(INK.white, INK.lavender),
    ),
    samplePath("M0 198L30 186L52 194L96 162L118 174L140 168L190 206L230 214", 34).map(({ x, y }) =>
      drawStroke(
        `M${x} ${y + 2}l${random(-5, 7)} 9l${random(-8, 10)} ${random(0.2, 0.7) * (226 - y)}`,
        [0.4, random(1, 4), 0],
        mixInks(INK.lavender, INK.blue, 0.4),
      ),
    ),
    drawBand(234, 290, [
      [0, INK.indigo],
      [1, INK.blue],
    ]),
    drawRipples(random, { top: 238, bottom: 270 }, 24, INK.peach),
    drawShape(
      "M-10 282C120 268 300 284 420 276S560 266 610 270V410H-10Z",
      createGradient([
        [0, mixInks(INK.white, INK.peach, 0.3)],
        [0.5, INK.white],
        [1, INK.lavender],
      ]),
    ),
    [
      { x: 40, y: 312 },
      { x: 560, y: 306 },
      { x: 584, y: 380 },
      { x: 14, y: 392 },
    ].map(({ x, y }) =>
      drawRepeated(14, () =>
        drawStroke(
          `M${x + random(-16, 16)} ${y}q0 ${-random(20, 40)} ${random(-22, 22)} ${-random(26, 60)}`,
          [1.6, 1, 0],
          mixInks(INK.ochre, INK.brown, random()),
        ),
      ),
    ),
    ["M310 362Q440 358 560 378", "M100 364Q180 372 270 362"].map((shadow) =>
      drawStroke(shadow, [0, 13, 9, 0], mixInks(INK.lavender, INK.white, 0.4)),
    ),
  ];
}

function drawStag(random: Random): Layer {
  return drawGroup(
    { x: 8, y: 14 },
    FAR_LEGS.map((leg) => drawShape(leg, createBokashi(INK.bark, INK.brown), 0.9)),
    drawShape("M256 122C246 114 240 104 240 94C252 98 262 108 264 120Z", INK.brown, 0.9),
    drawAntler({ x: 263, y: 119, scale: 0.92, rotationDeg: 14 }),
    drawShape(
      BODY,
      createGradient([
        [0.2, INK.brown],
        [0.42, COAT],
        [0.6, mixInks(COAT, INK.sand, 0.4)],
        [0.85, INK.brown],
      ]),
    ),
    drawClipped(
      BODY,
      drawRepeated(700, (index) =>
        drawLine(
          `M${random(340, 500)} ${random(166, 266)}q4 1 8 4`,
          0.4,
          index % 3 ? INK.brown : mixInks(COAT, INK.sand, 0.5),
        ),
      ),
      drawShape(
        "M484 180C470 200 476 230 492 250H510V180Z",
        createGradient(
          [
            [0, INK.sand],
            [0.4, INK.white],
          ],
          0,
        ),
      ),
      drawShape("M206 158Q232 154 262 168H206Z", INK.sand),
      drawShape(createRectanglePath(330, 345, 180, 12), INK.black),
    ),
    drawLine(BODY, 1),
    drawStroke("M488 187Q500 194 500 212", [3, 8, 0], INK.white, 0.8),
    ["M366 190Q382 224 372 257", "M452 196Q436 220 447 248", "M250 158Q268 158 272 144"].map((muscle) =>
      drawStroke(muscle, [0, 1.6, 0.8], INK.bark),
    ),
    drawShape(
      MANE,
      createGradient(
        [
          [0.2, INK.bark],
          [0.6, INK.bark],
          [1, INK.brown, 0],
        ],
        -20,
      ),
    ),
    samplePath("M272 164C282 204 308 236 336 250", 26).map(({ x, y }) =>
      drawStroke(`M${x + 4} ${y - 5}q-5 8 ${random(-6, -1)} ${random(14, 22)}`, [6, 0], INK.bark),
    ),
    samplePath("M286 140Q306 190 334 214", 90).map(({ x, y, progress }) =>
      drawStroke(
        `M${x + random(-1, 1) * (8 + progress * 14)} ${y + random(-14, 8)}q3 6 3 14`,
        [0, 1, 0],
        COAT,
      ),
    ),
    drawShape("M276 128C280 112 296 104 312 104C308 120 296 132 280 134Z", COAT, 0.9),
    drawShape("M283 127C288 116 296 112 305 109C300 120 294 126 283 127Z", INK.sand),
    drawShape(createEllipsePath(254, 119, 4.6, 2.8), INK.peach, 0.8),
    drawShape("M243 136Q248 129 256 133Q252 140 243 136Z", INK.black),
    drawStroke("M244 136l-6 5", [1.8, 0]),
    drawCircle(249, 133, 0.7, INK.white),
    drawShape("M209 150L217 145Q221 152 213 157Z", INK.black),
    drawStroke("M213 159Q224 160 234 156", [1, 0]),
  );
}

export const picture: Picture = {
  description: "夕映えの海辺の雪原に片角の大鹿が立ち、落ちたばかりの角が雪の上に横たわっています。",
  draw: (random) => [
    drawSnowfield(random),
    drawStag(random),
    drawAntler({ x: 108, y: 354, rotationDeg: 54, scale: 1.25 }),
    drawRepeated(8, (index) =>
      drawShape(createEllipsePath(520 + index * 11, 350 - index * 6 + (index % 2) * 7, 4, 1.5), INK.lavender),
    ),
  ],
};
