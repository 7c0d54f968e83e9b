import {
  createGradient,
  drawBand,
  drawCircle,
  drawClipped,
  drawGroup,
  drawLine,
  drawRepeated,
  drawRipples,
  drawSailboat,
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

const CHESTNUT = mixInks(INK.rust, INK.brown, 0.45);
const TAWNY = mixInks(INK.ochre, INK.rust, 0.45);
const TILE = createGradient(
  [
    [0, INK.gray],
    [0.4, INK.slate],
    [1, INK.night],
  ],
  0,
);
const BODY =
  "M-62-52C-56-72-30-78-14-66C-4-58 0-46 14-38C40-26 62-2 78 18L66 32C44 44 10 52-18 40C-46 28-60 2-60-22C-60-30-64-38-62-52Z";

function drawHarbor(random: Random): Layer {
  return [
    drawBand(0, 300, [
      [0, mixInks(INK.paleBlue, INK.blue, 0.35)],
      [0.35, INK.paper],
      [0.75, INK.peach],
    ]),
    drawShape("M-10 206Q40 190 90 216T220 250H-10Z", mixInks(INK.lavender, INK.paleBlue, 0.5)),
    drawBand(248, 400, [
      [0, INK.paleBlue],
      [0.7, INK.blue],
    ]),
    drawRipples(random, { top: 252, bottom: 350, right: 260 }, 26, INK.white),
    [
      [60, 284, 1],
      [116, 268, 0.65],
    ].map(([x, y, scale]) => drawSailboat({ x, y, scale: scale * 0.75 })),
    drawShape("M-10 338Q120 346 330 372V410H-10Z", mixInks(INK.green, INK.paleBlue, 0.4)),
    [
      [20, 338, 0.7],
      [110, 346, 0.6],
      [190, 360, 0.8],
      [66, 368, 1],
      [250, 392, 1.1],
      [146, 398, 1.2],
      [8, 402, 1.2],
    ].map(([x, y, scale]) =>
      drawGroup(
        { x, y, scale, isMirrored: random() < 0.4 },
        drawShape("M-38 0H14L26-18 38-2V30H-38Z", INK.paper, 0.5),
        drawLine("M14 0V30M14 8H38M26-16V8M-30 4v26M-22 4v26M-14 4v26M-6 4v26M2 4v26", 1, INK.brown),
        drawShape(
          "M-44 3L-28-20H26L43-1H39L26-15 13 3Z",
          mixInks(INK.slate, INK.paleBlue, 0.9 - scale * 0.6),
          0.5,
        ),
        drawRepeated(11, (index) => drawLine(`M${index * 5 - 26}-20l-15 23`, 0.5, INK.slate)),
      ),
    ),
  ];
}

function drawRoof(random: Random): Layer {
  return drawGroup(
    { x: 236, y: 304, rotationDeg: -9 },
    drawShape("M0 20H420V200H70L50 74 16 62Z", mixInks(INK.bark, INK.black, 0.5)),
    drawRepeated(8, (index) => [
      drawShape(`M${38 + index * 50} 52h16l30 70h-16Z`, INK.brown, 0.8),
      drawLine(`M${46 + index * 50} 52l30 70`, 0.5, INK.bark),
    ]),
    drawShape("M128 20H262V62H128Z", INK.night),
    drawNest(random),
    drawStroke("M14 66H420", [14, 14], INK.brown, 0.9),
    drawRepeated(22, () =>
      drawStroke(
        `M${random(130, 260)} 54q${random(-14, 14)} 6 ${random(-18, 18)} ${random(10, 46)}`,
        [2.4, 2, 0],
        INK.sand,
        0.3,
      ),
    ),
    drawShape("M0-10L130-86H440V20H0Z", INK.night),
    drawRepeated(7, (column) => [
      drawRepeated(5, (row) =>
        drawGroup(
          { x: column * 62 + (4 - row) * 26, y: (row - 4) * 19 },
          drawShape("M8 8Q32 26 56 8L82-12Q58 4 34-12Z", mixInks(INK.slate, INK.gray, random(0, 0.5)), 0.9),
        ),
      ),
      drawShape(`M${column * 62 + 8} 8q24 18 48 0v13q-24 18-48 0Z`, INK.slate, 0.9),
    ]),
    drawRepeated(7, (column) =>
      drawGroup(
        { x: column * 62 },
        drawRepeated(4, (row) =>
          drawGroup(
            { x: (3 - row) * 31, y: (row - 3) * 22.5, scale: 0.85 + row * 0.05 },
            drawShape("M-11-14L22-36A16 16 0 0 1 44-14L12 13Z", TILE, 0.9),
          ),
        ),
        [drawCircle(0, 0, 18, INK.slate, 1.1), drawCircle(0, 0, 13.5, mixInks(INK.slate, INK.night, 0.6))],
        drawRepeated(3, (index) =>
          drawGroup(
            { rotationDeg: index * 120 },
            drawCircle(0, -5, 3.8, INK.gray),
            drawStroke("M0-6Q12-7 9 6", [6, 0], INK.gray),
          ),
        ),
      ),
    ),
  );
}

function drawNest(random: Random): Layer {
  return drawRepeated(230, () =>
    drawGroup(
      { x: random(140, 250), y: random(20, 52), rotationDeg: random(-34, 28), isMirrored: random() < 0.5 },
      drawStroke(
        `M-30 0Q0 ${random(4, 22)} ${random(20, 48)} ${random() ** 5 * 50}`,
        [0.6, 2.4, 0.6],
        mixInks(INK.ochre, INK.moon, random()),
        0.3,
      ),
    ),
  );
}

function drawFeather(transform: Transform, tipColor: string = TAWNY): Layer {
  return drawGroup(
    transform,
    drawShape(
      "M0-5C12-7 28-5 30 0C28 5 12 7 0 5Z",
      createGradient(
        [
          [0.78, TAWNY],
          [0.82, tipColor],
        ],
        0,
      ),
      0.5,
    ),
    drawStroke("M1 0H24", [3, 6, 1], INK.bark),
  );
}

function drawFoldedWing(): Layer {
  return [
    drawRepeated(6, (index) =>
      drawFeather({
        x: 12 + index * 2,
        y: 12 - index * 5,
        rotationDeg: 16 + index * 3.5,
        scale: 2.3 - index * 0.13,
        scaleY: 0.42,
      }),
    ),
    ["M-4 8L14-20", "M-16-2L0-28"].map((row, index) =>
      samplePath(row, 5).map(({ x, y }) =>
        drawFeather({ x, y, rotationDeg: 30, scale: 0.92 - index * 0.2 }, INK.white),
      ),
    ),
    drawShape("M-14 3C-34-8-30-30-14-32L4-28Q-2-8-14 3Z", CHESTNUT),
    ["M-12-30L-4-42", "M0-26L8-37", "M14-22L20-29"].map((row) =>
      samplePath(row, 3).map(({ x, y }) => drawStroke(`M${x} ${y}l17 12`, [0, 3.6, 0], INK.black)),
    ),
  ];
}

function drawSpreadWing(transform: Transform): Layer {
  const arm = "M26 2Q4-18 2-52";
  const drawFeatherRow = (length: number, tipColor: string): Layer =>
    samplePath(arm, 14).map(({ x, y, progress }) => {
      const scale = length * (0.62 + progress ** 2 * 0.42);
      return drawFeather({ x, y, rotationDeg: -6 - progress * 58, scale, scaleY: 1.05 / scale }, tipColor);
    });
  return drawGroup(
    transform,
    [drawFeatherRow(2.9, CHESTNUT), drawFeatherRow(1.4, INK.white)],
    drawShape(
      "M-18 2C-8-14-16-40 2-58C12-50 10-36 18-24S34-6 34 6Q8 18-18 2Z",
      createGradient([
        [0, CHESTNUT],
        [0.6, CHESTNUT],
        [1, TAWNY],
      ]),
    ),
    drawStroke("M-18 2C-8-14-16-40 2-58", [0, 1.4, 1]),
    drawLine("M-4-36l7-3M-2-26l8-2M2-16l9-1M-4-10l8 0M12-6l9 1M2 0l8 2", 1.2, INK.brown),
  );
}

/** Draws a tree sparrow that faces left, without wings or legs. */
function drawSparrowBody(random: Random): Layer {
  return [
    drawRepeated(4, (index) =>
      drawStroke(
        `M60 ${22 - index * 4}L${120 + index * 2} ${66 - index * 6}`,
        [9, 10, 10, 10, 10, 9, 4],
        mixInks(INK.brown, TAWNY, index / 6),
        0.7,
      ),
    ),
    drawShape(
      BODY,
      createGradient([
        [0.4, INK.white],
        [1, mixInks(INK.sand, INK.gray, 0.3)],
      ]),
    ),
    drawClipped(
      BODY,
      drawRepeated(70, () =>
        drawStroke(`M${random(-56, 60)} ${random(-14, 46)}q2 5 9 8`, [0, 0.7, 0], INK.gray),
      ),
      drawShape("M-2-50Q-22-36-22-14L70 28 100 0Z", TAWNY),
      drawShape("M-66-56L-44-54C-30-52-20-44-14-40L2-54-20-90-70-80Z", CHESTNUT),
      drawShape("M-66-56L-44-56-42-50-54-44Q-48-32-50-20L-66-18Z", INK.black),
      drawShape("M-37-42q8-4 12 3t-4 10-8-13Z", INK.black),
    ),
    drawLine(BODY, 1),
    [
      drawShape("M-60-56Q-70-54-78-46Q-68-41-59-42L-56-48Z", INK.black),
      drawLine("M-76-46L-58-48", 0.6, INK.gray),
    ],
    [
      drawCircle(-45, -54, 4.6, INK.sand),
      drawCircle(-45, -54, 3.8, INK.black),
      drawCircle(-46, -55.2, 0.9, INK.white),
    ],
  ];
}

function drawLegs(): Layer {
  return [-8, 16].map((x) =>
    drawGroup(
      { x, y: 66 },
      ["M14-26L0 0", "M0 0q-10 0-17 6", "M0 0q-5 4-7 10", "M0 0l11 3"].map((bone) =>
        drawStroke(bone, [3.8, 2], INK.peach, 0.7),
      ),
    ),
  );
}

function drawCarriedStraw(): Layer {
  return ["M-104-84Q-66-56-66-20T-84 30", "M-58-90Q-68-40-112-8"].map((straw) =>
    drawStroke(straw, [1, 3, 2.6, 0.6], INK.yellow, 0.5),
  );
}

export const picture: Picture = {
  description: "港町の瓦屋根で、二羽の雀がわらをくわえて運び、軒の隙間に巣をつくっています。",
  draw: (random) => [
    drawHarbor(random),
    drawRoof(random),
    drawGroup(
      { x: 436, y: 152, scale: 1.15 },
      drawLegs(),
      drawCarriedStraw(),
      drawSparrowBody(random),
      drawFoldedWing(),
    ),
    drawGroup(
      { x: 184, y: 168, scale: 0.88, scaleY: 0.9, rotationDeg: 14, isMirrored: true },
      drawSpreadWing({ x: 0, y: -30, rotationDeg: -22, scale: 0.95 }),
      drawCarriedStraw(),
      drawSparrowBody(random),
      drawSpreadWing({ x: 12, y: -8, rotationDeg: 22, scale: 1.15 }),
    ),
  ],
};
