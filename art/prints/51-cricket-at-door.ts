import {
  createBokashi,
  createContour,
  createEllipsePath,
  createGradient,
  createRectanglePath,
  drawBand,
  drawCircle,
  drawClipped,
  drawGrassBlades,
  drawGroup,
  drawHatching,
  drawHaze,
  drawLine,
  drawRepeated,
  drawRock,
  drawShape,
  drawSpecks,
  drawStreaks,
  drawStroke,
  INK,
  mixInks,
  parsePoints,
  samplePath,
  type Layer,
  type Picture,
  type Random,
} from "../toolkit";

const CHITIN_COLOR = mixInks(INK.bark, INK.black, 0.5);
const DOOR_PAPER = createRectanglePath(236, -10, 374, 252);
const STEP_TOP = createContour(
  "150 304; 176 272, 230 262; 330 256, 450 262; 512 272, 540 298; 500 318, 470 336; 370 338, 300 348; 196 334",
);

function drawPampasGrass(random: Random, stalk: string, color: string): Layer {
  const [root, tip] = samplePath(stalk, 2);
  return [
    drawStroke(stalk, [2.4, 1], color),
    drawRepeated(9, (index) =>
      drawStroke(
        `M${tip.x - index * 0.8} ${tip.y + index * 3}q${random(10, 20)} ${random(-34, -22)} ${random(34, 48)} ${index * 2 - 14}`,
        [0.5, 2.6, 2, 0],
        color,
      ),
    ),
    drawRepeated(4, () =>
      drawStroke(
        `M${root.x} ${root.y}q${random(-10, 30)} ${random(-220, -130)} ${random(-70, 120)} ${random(-130, -70)}`,
        [2, 3.4, 0],
        color,
      ),
    ),
  ];
}

function drawGarden(random: Random): Layer {
  return [
    drawBand(0, 190, [
      [0, INK.night],
      [1, INK.blue],
    ]),
    drawHaze([120, 84], 80, 80, INK.paleBlue, 0.4),
    drawCircle(120, 84, 28, INK.moon),
    drawBand(186, 400, [
      [0, INK.indigo],
      [0.5, INK.night],
    ]),
    drawStreaks(random, { top: 190, bottom: 236, left: 100, right: 140 }, 14, 50, INK.moon),
    ["M10 410Q10 220 40 128", "M50 410Q56 250 78 168", "M96 410Q110 220 146 138"].map((stalk) =>
      drawPampasGrass(random, stalk, mixInks(INK.paleBlue, INK.blue, 0.35)),
    ),
  ];
}

function drawDoor(random: Random): Layer {
  return [
    drawShape(
      DOOR_PAPER,
      createGradient(
        [
          [0, INK.ochre],
          [0.55, INK.moon],
          [1, INK.moon],
        ],
        110,
      ),
    ),
    drawClipped(
      DOOR_PAPER,
      drawGroup(
        { opacity: 0.2 },
        ["M500 290Q480 160 510 70", "M550 290Q548 180 570 120"].map((stalk) =>
          drawPampasGrass(random, stalk, INK.brown),
        ),
      ),
      drawLine(
        "M326 0V242M416 0V242M506 0V242M236 34H600M236 86H600M236 138H600M236 190H600",
        1.8,
        mixInks(INK.rust, INK.ochre, 0.5),
      ),
    ),
    drawShape(createRectanglePath(212, -10, 24, 280), createBokashi(INK.black, INK.brown, 0), 1),
    drawShape(createRectanglePath(200, 240, 410, 36), createBokashi(INK.rust, INK.bark), 1),
    drawHatching(
      "M202 246q100 4 200 0t200 2",
      "M202 272q100 -4 200 0t200 -2",
      6,
      [0, 1, 0.2, 1, 0],
      INK.bark,
    ),
    drawHaze([470, 330], 220, 70, INK.ochre, 0.3),
  ];
}

function drawStep(random: Random): Layer {
  return [
    drawRock(random, "M151 304L538 298L532 346L480 382L330 394L190 382L146 346Z", INK.slate, INK.night),
    drawShape(
      STEP_TOP,
      createGradient(
        [
          [0, mixInks(INK.blue, INK.gray, 0.6)],
          [0.45, INK.sand],
          [1, INK.moon],
        ],
        0,
      ),
      1,
    ),
    drawClipped(
      STEP_TOP,
      drawSpecks(random, { top: 256, bottom: 344 }, 320, 1.1, INK.gray),
      drawHaze([340, 304], 130, 16, INK.indigo, 0.45),
    ),
  ];
}

/** Draws a leg along `joints`, from the hip to the tip of the foot, with spines on its tibia. */
function drawLeg(joints: string, femurWidth: number, color: string): Layer {
  const [hip, knee, ankle, toe] = parsePoints(joints).map((point) => point.join(" "));
  const tibia = `M${knee}L${ankle}`;
  return [
    drawStroke(tibia, [3.6, 2.6], color, 0.5),
    samplePath(tibia, 8)
      .slice(3)
      .map(({ x, y }) => drawStroke(`M${x} ${y}l${-femurWidth / 3} -1`, [1.4, 0], CHITIN_COLOR)),
    drawStroke(`M${ankle}L${toe}`, [2.6, 1.2, 2.4, 1], color, 0.4),
    drawStroke(
      `M${hip}L${knee}`,
      [0.5, 0.95, 1, 0.85, 0.55, 0.3].map((ratio) => ratio * femurWidth + 1),
      createBokashi(mixInks(color, INK.ochre, 0.35), color),
      0.7,
    ),
  ];
}

/** Draws a field cricket that faces right, with its forewings raised to sing. */
function drawCricket(): Layer {
  const abdomen = "M14 -46C-20 -54 -66 -46 -80 -28C-66 -12 -16 -10 18 -20Z";
  const wing = "M16 -48C0 -66 -40 -86 -66 -80C-72 -62 -30 -40 12 -36Z";
  const glossFill = createGradient([
    [0, INK.slate],
    [0.35, CHITIN_COLOR],
  ]);
  return [
    ["-4 -30, -36 -62, -62 -10, -78 -8", "40 -24, 62 -26, 72 -8, 84 -6"].map((joints, index) =>
      drawLeg(joints, index ? 6 : 14, CHITIN_COLOR),
    ),
    ["M-76 -30q-20 -4 -40 -18", "M-76 -27q-22 2 -46 -2"].map((cercus) =>
      drawStroke(cercus, [3, 0.3], INK.brown),
    ),
    drawShape(abdomen, glossFill, 0.8),
    drawClipped(
      abdomen,
      drawRepeated(9, (index) => drawLine(`M${index * 9 - 68} -54q-7 22 0 44`, 0.7, INK.rust)),
    ),
    [10, 0].map((rotationDeg) =>
      drawGroup(
        { x: rotationDeg * -0.7, y: rotationDeg * -0.3, rotationDeg },
        drawShape(wing, createBokashi(INK.rust, INK.bark, 0), 0.8),
        drawClipped(
          wing,
          drawHatching("M14 -48Q-24 -78 -66 -80", "M12 -38Q-40 -44 -68 -68", 6, [0.8, 0.4], INK.ochre),
          drawLine("M-10 -66q-10 8 -4 24M-30 -76q-12 12 -4 28M-48 -80q-8 10 -4 22", 0.5, INK.ochre),
        ),
      ),
    ),
    drawShape("M12 -50Q28 -55 42 -50L42 -22Q26 -16 12 -24Z", glossFill, 0.8),
    drawShape("M41 -49C58 -56 72 -42 68 -26Q66 -16 58 -13C48 -14 38 -26 41 -49Z", glossFill, 0.8),
    drawShape(createEllipsePath(58, -38, 4, 5.4), INK.black, 0.5, INK.gray),
    drawStroke("M51 -42Q57 -49 65 -43", [0, 2, 0], INK.sand),
    drawLine("M60 -15l6 5l5 -2M56 -14l2 6", 1.1, INK.brown),
    ["M66 -36C90 -90 120 -120 150 -124", "M67 -35C100 -66 136 -74 166 -52"].map((antenna) =>
      drawStroke(antenna, [1.6, 0.4], CHITIN_COLOR),
    ),
    drawLeg("32 -22, 44 -14, 50 4, 64 7", 6, INK.brown),
    drawLeg("16 -22, 2 -16, 4 6, -10 9", 6, INK.brown),
    drawLeg("2 -24, -56 -54, -84 4, -104 8", 19, INK.brown),
  ];
}

export const picture: Picture = {
  description: "灯りのともる障子の前の踏み石でこおろぎが羽を立てて鳴き、すすきの向こうの海に月が出ています。",
  draw: (random) => [
    drawGarden(random),
    drawDoor(random),
    drawStep(random),
    drawGroup({ x: 356, y: 296, scale: 1.42, rotationDeg: -3 }, drawCricket()),
    drawGrassBlades(random, { top: 390, bottom: 415, left: -10, right: 150 }, 50, 110, [
      INK.pine,
      INK.teal,
      INK.indigo,
    ]),
  ],
};
