import {
  createBokashi,
  createGradient,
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

const FOREWING = "M2-6C20-48 76-92 132-94C146-92 142-72 136-56C130-36 126-14 114 0C80 8 36 6 2 2Z";
const HINDWING = "M2 0C36-6 84-4 104 10C116 36 98 70 68 84C44 94 22 80 14 56C8 38 4 20 2 0Z";
const CHARCOAL = mixInks(INK.black, INK.gray, 0.2);
const STEM_GREEN = mixInks(INK.leaf, INK.paleGreen, 0.45);

function drawCoastalField(random: Random): Layer {
  return [
    drawBand(0, 330, [
      [0, INK.indigo],
      [0.35, INK.blue],
      [0.72, INK.paleBlue],
      [0.82, INK.white],
    ]),
    drawBand(270, 360, [
      [0, INK.blue],
      [0.7, INK.aqua],
    ]),
    drawRipples(random, { top: 273, bottom: 325 }, 22, INK.white),
    drawShape("M610 236Q560 230 520 250T430 272H610Z", mixInks(INK.green, INK.paleBlue, 0.45)),
    drawShape(
      "M-10 346C160 346 380 310 610 292V410H-10Z",
      createGradient([
        [0, INK.yellow],
        [0.5, INK.yellow],
        [1, INK.leaf],
      ]),
    ),
    drawRepeated(700, () => {
      const x = random(0, 600);
      const proximity = random();
      return drawCircle(
        x,
        348 - x * 0.09 + proximity * 100,
        1.2 + proximity * 3,
        [INK.moon, INK.yellow, INK.leaf, INK.ochre, INK.yellow][Math.floor(random(0, 5))],
      );
    }),
  ];
}

function drawFloret(random: Random, x: number, y: number): Layer {
  return drawGroup(
    { x, y, rotationDeg: random(0, 180), scaleY: random(0.7, 1) },
    [38, 142, 218, 322].map((rotationDeg) =>
      drawGroup(
        { rotationDeg },
        drawShape(
          "M0 0C-12-9-8-18 0-18S12-9 0 0Z",
          createGradient([
            [0, mixInks(INK.yellow, INK.moon, 0.3)],
            [0.6, INK.yellow],
            [1, INK.ochre],
          ]),
          0.6,
          INK.brown,
        ),
      ),
    ),
    drawCircle(0, 0, 2.4, INK.leaf),
    drawLine("M-3-3h.1M3-3h.1M-3 3h.1M3 3h.1", 1.8, INK.orange),
  );
}

function drawRapeStalk(random: Random, transform: Transform): Layer {
  const leaf = "M0 0C-6-18 20-24 36-20S62-20 92-6C70 0 60 8 42 8S2 18 0 0Z";
  return drawGroup(
    transform,
    drawStroke("M0-20Q-6 140 4 320", [3, 6, 8], STEM_GREEN, 0.7),
    [130, 180, 226].map((y, index) =>
      drawGroup(
        { x: -2, y, isMirrored: index === 1, rotationDeg: index === 1 ? 34 : -34 },
        drawShape(leaf, createBokashi(INK.leaf, INK.green), 0.7),
        drawLine("M0 0Q40-10 86-6M20-4l14-12M38-6l14-9M22-4l14 9M42-6l14 8", 0.7, INK.paleGreen),
      ),
    ),
    drawRepeated(7, (index) =>
      drawStroke(
        `M-2 ${46 + index * 8}q${index % 2 ? 20 : -20}-6 ${index % 2 ? 34 : -36}-26`,
        [1.2, 1.2, 3.4, 0.5],
        STEM_GREEN,
        0.4,
      ),
    ),
    [
      [-32, -8],
      [32, -10],
      [-14, -20],
      [16, -22],
      [-40, 14],
      [40, 12],
      [-20, 32],
      [22, 32],
      [-18, 6],
      [18, 6],
      [0, 22],
    ].map(([x, y]) => [drawLine(`M-1 44L${x} ${y}`, 1.2, STEM_GREEN), drawFloret(random, x, y)]),
    [-62, 62, -40, 40, -18, 18, 0].map((rotationDeg) =>
      drawGroup(
        { y: -12, rotationDeg },
        drawStroke(
          `M0 0V${-random(22, 30)}`,
          [1, 1.5, 6, 6, 2],
          mixInks(INK.paleGreen, INK.yellow, random(0, 0.5)),
          0.5,
        ),
      ),
    ),
  );
}

function drawWing(random: Random, outline: string, baseColor: string, markings: Layer): Layer {
  return [
    drawShape(
      outline,
      createGradient(
        [
          [0, baseColor],
          [0.55, INK.white],
        ],
        0,
      ),
    ),
    drawClipped(
      outline,
      markings,
      samplePath(outline, 22)
        .slice(6, 15)
        .map(({ x, y }) => drawStroke(`M2 0Q${x * 0.45} ${y * 0.62} ${x} ${y}`, [0.9, 0.5], INK.gray)),
      drawRepeated(170, () => drawCircle(random() ** 2 * 42, random(-26, 26), 0.55, INK.slate)),
    ),
    drawLine(outline, 0.9),
  ];
}

function drawButterfly(random: Random, transform: Transform): Layer {
  const forewingMarks = [
    drawShape("M92-96Q100-80 112-76T122-62 138-46L160-100Z", CHARCOAL),
    drawShape("M86-46c2-9 14-9 16-1s-6 11-11 9-6-4-5-8Z", CHARCOAL),
    drawShape("M78-14c2-7 12-7 13-1s-4 8-8 7-6-3-5-6Z", CHARCOAL),
  ];
  return drawGroup(
    transform,
    [false, true].map((isMirrored) =>
      drawGroup(
        { isMirrored, scale: isMirrored ? 0.84 : 1, scaleY: isMirrored ? 1.16 : 1 },
        drawWing(
          random,
          HINDWING,
          mixInks(INK.moon, INK.paleGreen, 0.3),
          drawStroke("M70 8l16 5", [0, 7, 0], CHARCOAL),
        ),
        drawWing(random, FOREWING, INK.mist, forewingMarks),
        drawStroke("M2-24Q8-52 26-74", [1.2, 0.9, 0.9, 0.9, 0.9, 1, 3.6]),
      ),
    ),
    drawStroke("M0-27V52", [5, 10, 7, 13, 12, 7, 9, 8, 6, 2], INK.slate, 0.8),
    drawRepeated(40, (index) => drawStroke(`M0 ${index - 20}l${random(-9, 9)} 7`, [0.8, 0], INK.mist)),
    [-4, 4].map((x) => drawCircle(x, -23, 2.4, INK.paleGreen, 0.6)),
  );
}

function drawCaterpillar(): Layer {
  const body = "M0 0C-8-14-14-24-8-38S-2-56-4-66";
  return drawGroup(
    { x: 114, y: 290 },
    drawStroke(body, [5, 11, 11, 11, 10, 8], mixInks(INK.paleGreen, INK.aqua, 0.4), 0.8),
    samplePath(body, 12).map(({ x, y, angleDeg }) =>
      drawGroup(
        { x, y, rotationDeg: angleDeg },
        drawLine("M0-4q2 4 0 8", 0.5, INK.pine),
        drawCircle(3, 1, 0.9, INK.yellow),
      ),
    ),
    drawCircle(-3, -68, 4.4, INK.leaf, 0.7),
  );
}

export const picture: Picture = {
  description: "海辺の菜の花畑で、羽化したばかりの紋白蝶が白い羽を広げ、茎には青虫がのぼっています。",
  draw: (random) => [
    drawCoastalField(random),
    drawRapeStalk(random, { x: 30, y: 226, scale: 0.85, rotationDeg: -6 }),
    drawRapeStalk(random, { x: 112, y: 128, scale: 1.2, rotationDeg: -3 }),
    drawCaterpillar(),
    drawRapeStalk(random, { x: 222, y: 284, scale: 1.1, rotationDeg: 8 }),
    drawRapeStalk(random, { x: 536, y: 340, scale: 0.9, rotationDeg: -8 }),
    drawButterfly(random, { x: 360, y: 166, rotationDeg: -22, scale: 0.98 }),
    drawButterfly(random, { x: 522, y: 196, rotationDeg: 30, scale: 0.24, scaleY: 0.9 }),
  ],
};
