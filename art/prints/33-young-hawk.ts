import {
  createGradient,
  createSplinePath,
  drawBand,
  drawCircle,
  drawClipped,
  drawGroup,
  drawLine,
  drawPinePad,
  drawRepeated,
  drawRipples,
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

const BUFF = mixInks(INK.sand, INK.white, 0.45);
const BODY =
  "M-98-6C-92-20-72-24-56-20C-30-30 10-30 44-18L84-8V12C50 26 10 36-26 30C-50 26-62 16-76 12Q-90 10-98 4Z";
const COVERTS = "M-40-14C-44-46-66-76-64-102Q-60-126-48-146C-32-136-14-112-4-92C10-68 16-40 18-14Z";
const PRIMARY_LENGTHS = [62, 88, 102, 106, 102, 96, 90, 88];
const CLIFF = "M610 196L566 204 540 230 528 268 500 282 492 322 462 346 450 410H610Z";

function drawFeather(transform: Transform, length: number, halfWidth: number, barCount: number): Layer {
  const outline = `M0 ${-halfWidth * 0.6}Q${length * 0.5} ${-halfWidth * 1.3} ${length - 10} ${-halfWidth * 0.7}Q${length + 8} 0 ${length - 9} ${halfWidth * 0.75}Q${length * 0.5} ${halfWidth * 1.3} 0 ${halfWidth * 0.6}Z`;
  return drawGroup(
    transform,
    drawShape(
      outline,
      createGradient(
        [
          [0.3, INK.white],
          [0.75, INK.sand],
          [1, INK.brown],
        ],
        0,
      ),
      0.8,
      INK.bark,
    ),
    drawClipped(
      outline,
      drawRepeated(barCount, (index) =>
        drawLine(`M${length - 12 - index * 15} -12l3 12-3 12`, 5 - index * 0.5, INK.brown),
      ),
    ),
    drawLine(`M0 0H${length - 4}`, 0.5, INK.bark),
  );
}

function drawWing(random: Random): Layer {
  return [
    samplePath("M-8-16Q-14-50-26-88", 9).map(({ x, y, progress }) =>
      drawFeather({ x, y, rotationDeg: 4 - progress * 28 }, 74 + progress * 16, 8.5, 4),
    ),
    samplePath("M-52-130Q-38-112-30-92", 8)
      .reverse()
      .map(({ x, y, progress, index }) =>
        drawFeather(
          { x, y, rotationDeg: -100 + progress * 68 },
          PRIMARY_LENGTHS[index],
          6 + progress * 2.5,
          5,
        ),
      ),
    samplePath("M-2-18Q-6-80-48-132", 16).map(({ x, y, progress }) =>
      drawFeather({ x, y, rotationDeg: -progress * progress * 80 }, 32, 6, 1),
    ),
    drawShape(
      COVERTS,
      createGradient(
        [
          [0, INK.rust],
          [0.3, INK.sand],
          [1, BUFF],
        ],
        0,
      ),
    ),
    drawClipped(
      COVERTS,
      drawRepeated(5, (row) =>
        samplePath(`M${-34 + row * 11} -16Q${-56 + row * 17}-80 ${-60 + row * 5}-136`, 15).map(({ x, y }) => [
          drawLine(`M${x} ${y - 4}q13 2 0 8`, 0.5, INK.brown),
          drawStroke(`M${x - 3} ${y}l${random(5, 8)} -1`, [0.4, 2.4, 0.4], INK.brown),
        ]),
      ),
    ),
    drawStroke("M-40-14C-44-46-66-76-64-102Q-60-126-48-146", [4, 5, 3, 0.6], INK.bark),
  ];
}

function drawHead(): Layer {
  return [
    drawShape(
      "M-98-6C-92-20-72-25-56-20L-36-25Q-44-8-62-2Q-76 2-84-4Z",
      createGradient([
        [0, INK.bark],
        [0.6, INK.brown],
        [1, INK.sand],
      ]),
    ),
    drawLine("M-78-19l12-1M-68-17l14 1M-58-19l12-1M-66-7l12-3", 0.6, INK.sand),
    drawShape("M-96 2L-107 4Q-102 9-92 8Z", INK.slate, 0.6),
    drawShape(
      "M-96-9C-108-10-115-1-110 10Q-108 3-102 3L-92 2Z",
      createGradient(
        [
          [0, INK.black],
          [0.7, INK.slate],
        ],
        0,
      ),
      0.7,
    ),
    drawShape("M-96-9L-101-8-100-1-93 0-85 4-98 3-92-3Z", INK.yellow, 0.4),
    drawCircle(-84, -7, 4.3, INK.yellow, 0.9),
    drawCircle(-84.6, -7.2, 2.2, INK.black),
    drawStroke("M-93-8Q-84-12-72-11", [0.5, 2.8, 0], INK.black),
    drawStroke("M-91-11Q-80-16-60-12", [0, 2.8, 0], INK.white),
  ];
}

function drawHawk(random: Random): Layer {
  const foot = [
    drawStroke("M0 0L24 8", [6, 4], INK.yellow, 0.7),
    ["M24 8q9-4 14 2", "M24 8q9 2 10 10", "M24 8q-2 6 0 11"].map((path) =>
      drawStroke(path, [3.4, 2.4], INK.yellow, 0.6),
    ),
    drawLine("M38 10q3 3 0 6M34 18q0 4-4 5M24 19q2 3 5 2", 1.3),
    drawShape("M-34-14Q-8-16 6 2L-2 1 0 7Q-24 8-34-4", BUFF, 0.6),
    drawLine("M-24-8l6 2M-14-5l6 3M-22-1l6 2", 1.2, INK.brown),
  ];
  return [
    [-24, 24, -16, 16, -8, 8, 0].map((rotationDeg) => drawFeather({ x: 58, y: 2, rotationDeg }, 112, 9.5, 5)),
    drawGroup({ y: 8, scaleY: -0.82 }, drawWing(random)),
    drawWing(random),
    drawShape(
      BODY,
      createGradient([
        [0, INK.sand],
        [0.45, INK.white],
        [1, INK.sand],
      ]),
      0.9,
      INK.bark,
    ),
    drawClipped(
      BODY,
      drawRepeated(13, (column) =>
        drawRepeated(7, (row) =>
          drawStroke(
            `M${-76 + column * 10 + random(-3, 3)} ${-22 + row * 8 + (column % 2) * 4}l${4 + Math.min(column, 5)} ${random(-1, 1)}`,
            [0, 1, 1 + Math.min(column, 5) * 0.35, 0],
            INK.brown,
          ),
        ),
      ),
    ),
    drawGroup({ x: 52, y: 0 }, foot),
    drawGroup({ x: 44, y: 19, rotationDeg: 10 }, foot),
    drawGroup(
      { x: -70, rotationDeg: -16, scale: 1.1 },
      drawGroup({ x: 68, y: -1 }, drawShape("M-98-6L-60-16V12Q-84 14-97 6Z", BUFF), drawHead()),
    ),
  ];
}

function drawSurf(random: Random): Layer {
  return drawRepeated(5, (index) => {
    const foamLine = samplePath(
      `M${330 + index * 24} 410Q${380 + index * 20} ${300 + index * 6} 540 ${240 + index * 14}`,
      14,
    ).map(({ x, y }): Point => [x + random(-6, 6), y + random(-5, 5)]);
    return drawStroke(
      createSplinePath(foamLine),
      [1, 2 + index * 2, 0.6, 1 + index * 2, 0],
      mixInks(INK.blue, INK.white, 0.3 + index * 0.17),
    );
  });
}

export const picture: Picture = {
  description: "松の生える海辺の崖から、若い鷹が縞模様の翼と尾をいっぱいに広げて飛び立っています。",
  draw: (random) => [
    drawBand(0, 400, [
      [0, INK.paleBlue],
      [0.1, INK.paleBlue],
      [0.5, INK.blue],
      [1, INK.indigo],
    ]),
    drawRipples(random, { top: 30, bottom: 400 }, 90, INK.paleBlue),
    drawBand(0, 26, [
      [0, INK.peach],
      [1, INK.moon],
    ]),
    drawShape("M-10 27V10Q30 2 60 14T130 16L170 27Z", INK.gray),
    drawSurf(random),
    drawShape(
      CLIFF,
      createGradient([
        [0, INK.ochre],
        [0.4, INK.rust],
        [1, INK.bark],
      ]),
      1.2,
    ),
    drawClipped(
      CLIFF,
      [
        "M566 204L560 244 544 262 540 300 516 330 508 410H610V196Z",
        "M596 200L586 260 570 290 572 340 548 410H610Z",
      ].map((face) =>
        drawShape(
          face,
          createGradient([
            [0, INK.brown, 0.55],
            [1, INK.night, 0.7],
          ]),
          0.8,
        ),
      ),
      drawRepeated(40, () =>
        drawStroke(
          `M${random(460, 610)} ${random(190, 390)}l${random(-12, -3)} 9 1 ${random(8, 30)}-4 8`,
          [0, random(0.6, 2.4), 0],
          INK.bark,
        ),
      ),
      drawStroke("M536 232L566 206 612 198", [4, 18, 22], INK.green),
    ),
    drawStroke("M590 208C596 176 560 176 566 146S540 110 530 104", [15, 10, 4], INK.bark),
    drawStroke("M570 168Q530 180 498 172", [6, 2], INK.bark),
    [
      [534, 104],
      [590, 134],
      [506, 168],
    ].map(([x, y]) => drawPinePad(random, [x, y + 2], 70, INK.pine, INK.leaf)),
    drawGroup({ x: 258, y: 216, rotationDeg: 44, scale: 1.04 }, drawHawk(random)),
  ],
};
