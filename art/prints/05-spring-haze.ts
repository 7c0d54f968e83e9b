import {
  createGradient,
  drawBand,
  drawBlurred,
  drawCircle,
  drawGroup,
  drawLine,
  drawPinePad,
  drawRepeated,
  drawSailboat,
  drawShape,
  drawStroke,
  INK,
  mixInks,
  samplePath,
  type Layer,
  type Picture,
  type Point,
  type Random,
  type Transform,
} from "../toolkit";

const HAZE = mixInks(INK.pink, INK.white, 0.55);

function drawMountain(random: Random, ridge: string, color: string, treeHeight: number): Layer {
  return [
    drawShape(
      `${ridge}q20 20 -40 70H-10Z`,
      createGradient([
        [0, color],
        [0.34, color],
        [0.72, mixInks(color, HAZE, 0.6), 0],
      ]),
    ),
    treeHeight > 0
      ? samplePath(ridge, 190).map(({ x, y }) =>
          drawGroup(
            { x, y: y + random() ** 2 * treeHeight * 1.6 + 2, scale: (treeHeight / 20) * random(0.6, 1.1) },
            drawShape("M0-20l3 7h-1l4 7h-2l4 8H-8l4-8h-2l4-7h-1Z", mixInks(color, INK.night, random(0, 0.2))),
          ),
        )
      : "",
  ];
}

/** Draws a stepped band of haze in the yamato-e manner, fading toward its trailing end. */
function drawHazeBand(transform: Transform): Layer {
  const band =
    "M-330-18H70a8 8 0 0 1 0 16H20a4 4 0 0 0 0 8H150a10 10 0 0 1 0 20H-40a3.5 3.5 0 0 0 0 7H10a6 6 0 0 1 0 12H-330Z";
  return drawGroup(
    transform,
    drawBlurred(
      9,
      drawShape(
        band,
        createGradient(
          [
            [0, HAZE, 0.3],
            [1, HAZE, 0.9],
          ],
          0,
        ),
      ),
    ),
    drawShape(
      band,
      createGradient(
        [
          [0, HAZE, 0],
          [0.5, HAZE, 0.55],
          [0.8, INK.white, 0.8],
          [1, INK.moon, 0.85],
        ],
        0,
      ),
    ),
    drawStroke("M-120-18H70", [0, 1], INK.ochre),
    drawStroke("M-20 26H150", [0, 1], INK.ochre),
  );
}

function drawPagoda(transform: Transform): Layer {
  return drawGroup(
    transform,
    drawRepeated(5, (storey) =>
      drawGroup(
        { y: -storey * 27, scale: 1 - storey * 0.06, scaleY: 1 + storey * 0.06 },
        drawShape("M-17 0V-14L-27-21H27L17-14V0Z", INK.vermilion, 0.6),
        drawShape("M-12-4v-8h6v8ZM6-4v-8h6v8Z", INK.moon),
        drawShape("M-3 0v-12h6V0Z", INK.bark),
        drawLine("M-23-3H23M-23-3v3M23-3v3M-20-16H20", 1.1, INK.crimson),
        drawShape("M-44-24Q-26-23-13-32H13Q26-23 44-24Q36-18 24-19H-24Q-36-18-44-24Z", INK.slate, 0.7),
      ),
    ),
    drawShape("M-18-136L0-146 18-136Z", INK.slate, 0.6),
    drawStroke("M0-144V-190", [2.6, 1], INK.bark),
    drawRepeated(8, (index) =>
      drawLine(`M${-4.4 + index * 0.25} ${-151 - index * 3.6}h${8.8 - index * 0.5}`, 1.5, INK.brown),
    ),
  );
}

function drawPine(random: Random): Layer {
  const crowns: Point[] = [
    [520, 268],
    [565, 236],
    [470, 306],
    [590, 290],
    [530, 330],
    [505, 226],
    [440, 344],
  ];
  return [
    drawStroke("M590 410C600 350 540 330 552 286S520 250 512 230", [22, 13, 8, 3], INK.bark, 0.8),
    [
      "M580 360Q520 336 444 342",
      "M552 306Q510 316 470 304",
      "M552 290L592 286",
      "M550 270Q560 250 566 238",
    ].map((limb) => drawStroke(limb, [7, 2], INK.bark)),
    crowns.map((center) => drawPinePad(random, center, 66, INK.pine, mixInks(INK.green, INK.leaf, 0.5))),
  ];
}

function drawSails(): Layer {
  return [
    [430, 186, 0.9],
    [476, 172, 0.6],
    [520, 180, 0.7],
  ].map(([x, y, scale]) => drawSailboat({ x, y, scale: scale / 2 }));
}

export const picture: Picture = {
  description: "薄紅の霞が山あいに幾筋もたなびき、朱い五重塔と遠くの海の白帆が、その間に浮かんでいます。",
  draw: (random) => [
    drawBand(0, 400, [
      [0, mixInks(INK.violet, INK.lavender, 0.55)],
      [0.17, INK.pink],
      [0.33, INK.moon],
    ]),
    drawCircle(
      452,
      92,
      24,
      createGradient([
        [0, mixInks(INK.vermilion, INK.peach, 0.35)],
        [1, INK.peach, 0.5],
      ]),
    ),
    drawBand(148, 400, [
      [0, mixInks(INK.paleBlue, INK.blue, 0.3)],
      [0.3, INK.paleBlue],
      [0.6, INK.lavender],
      [1, INK.slate],
    ]),
    drawShape("M470 150q24-4 40-16t36 0 64-6v22Z", INK.lavender),
    drawMountain(
      random,
      "M-10 96L24 84 52 66 72 62 96 46 116 56 134 72 176 86 214 78 244 64 268 74 296 100 330 112 366 140 420 160",
      INK.lavender,
      0,
    ),
    ["M96 48l-6 20 8 14-12 24", "M244 66l4 18-10 20", "M52 68l-8 22", "M268 76l8 26 16 14"].map((gully) =>
      drawStroke(gully, [0, 4, 0], mixInks(INK.lavender, INK.violet, 0.25)),
    ),
    drawHazeBand({ x: 400, y: 104, scale: 0.9, scaleY: 0.55, isMirrored: true }),
    drawMountain(
      random,
      "M-10 132C30 112 70 116 110 136S220 140 270 150 340 196 400 216",
      mixInks(INK.violet, INK.paleBlue, 0.42),
      7,
    ),
    drawSails(),
    drawHazeBand({ x: 210, y: 166, scale: 1, scaleY: 0.7 }),
    drawMountain(
      random,
      "M-10 300C120 300 230 262 320 226S420 222 480 232 560 196 610 200",
      mixInks(INK.blue, INK.lavender, 0.3),
      11,
    ),
    drawHazeBand({ x: 380, y: 252, scale: 1.1, scaleY: 0.75, isMirrored: true }),
    drawPagoda({ x: 160, y: 276, scale: 1.06 }),
    drawMountain(
      random,
      "M-10 240C40 240 90 280 160 286S280 320 380 350 520 380 610 380",
      mixInks(INK.pine, INK.blue, 0.35),
      24,
    ),
    drawHazeBand({ x: 215, y: 336, scale: 1.2, scaleY: 0.8 }),
    drawMountain(
      random,
      "M-10 392C100 380 200 420 320 412S520 384 610 390",
      mixInks(INK.pine, INK.night, 0.3),
      26,
    ),
    drawPine(random),
  ],
};
