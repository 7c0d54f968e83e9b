import {
  createBokashi,
  createEllipsePath,
  createGradient,
  drawBand,
  drawBlurred,
  drawCircle,
  drawGroup,
  drawLine,
  drawRepeated,
  drawRipples,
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
  type Transform,
} from "../toolkit";

const STRAW_LINE = mixInks(INK.rust, INK.brown, 0.4);
const MUD = mixInks(INK.brown, INK.sand, 0.42);
const PUDDLE =
  "M392 330C420 316 470 320 506 312C550 304 590 312 610 308V352C570 362 540 350 500 360C460 368 440 352 410 352C384 350 372 338 392 330Z";

function drawCoast(random: Random): Layer {
  return [
    drawBand(0, 132, [
      [0, INK.blue],
      [0.35, INK.paleBlue],
      [1, INK.moon],
    ]),
    drawShape(
      "M380 131C420 122 440 104 474 108S520 84 556 90L610 76V131Z",
      createBokashi(mixInks(INK.blue, INK.lavender, 0.5), INK.mist),
    ),
    drawBand(130, 215, [
      [0, INK.indigo],
      [0.4, INK.blue],
      [1, INK.aqua],
    ]),
    drawRipples(random, { top: 136, bottom: 185, left: 300 }, 16, INK.mist),
    drawRepeated(4, (index) => {
      const edge = `M-10 ${160 + index * 14}C200 ${150 + index * 18} 330 ${168 + index * 16} 420 ${182 + index * 11}S540 ${176 + index * 16} 610 ${192 + index * 11}`;
      return [
        drawShape(`${edge}V400H-10Z`, [INK.ochre, INK.sand, INK.yellow, MUD][index]),
        drawStroke(edge, [6, 3, 5, 3 + index], INK.green),
      ];
    }),
  ];
}

function drawStubble(random: Random, transform: Transform): Layer {
  return drawGroup(
    transform,
    drawRepeated(8, (index) =>
      drawShape(
        `M${index * 1.5 - 6} ${random(0, 2)}l${index - 3.5} ${-random(10, 17)}h2l${3.5 - index} 15Z`,
        index % 2 ? INK.moon : INK.ochre,
        0.5,
        INK.brown,
      ),
    ),
  );
}

function drawCrack(random: Random, [startX, startY]: Point, [endX, endY]: Point, scale: number): Layer {
  const bends = [0.25, 0.5, 0.75].map(
    (ratio) =>
      `${startX + (endX - startX) * ratio + random(-6, 6) * scale} ${startY + (endY - startY) * ratio + random(-3.4, 3.4) * scale}`,
  );
  const widths = [1, random(1.4, 3.6), random(0.3, 1.6)].map((width) => width * scale);
  return drawStroke(`M${startX} ${startY}L${bends.join("L")}L${endX} ${endY}`, widths, INK.bark);
}

/** Draws cracks along a jittered perspective grid, with one rice stubble in each cell. */
function drawCrackedField(random: Random): Layer {
  const rows = Array.from({ length: 9 }, (_, row) =>
    Array.from({ length: 27 }, (_, column): Point => [
      520 + (column - 21 + (row % 2) / 2 + random(-0.3, 0.3)) * (26 + row * 6),
      232 + (row + random(-0.35, 0.35)) ** 2 * 1.7 + row * 10,
    ]),
  );
  const cells = rows
    .slice(1)
    .flatMap((row, rowIndex) =>
      row.slice(1).map((corner, column) => ({
        corner,
        left: row[column],
        above: rows[rowIndex][column + 1],
        scale: 0.4 + rowIndex * 0.15,
      })),
    )
    .filter(({ corner }) => corner[0] > -10);
  return [
    drawBand(228, 400, [
      [0, INK.sand, 0],
      [0.2, INK.sand, 0.7],
      [1, INK.brown, 0.3],
    ]),
    drawSpecks(random, { top: 236, bottom: 400 }, 400, 0.9, INK.brown),
    cells.map(({ corner, left, above, scale }) => [
      drawCrack(random, corner, left, scale),
      drawCrack(random, corner, above, scale),
    ]),
    drawBlurred(4, drawLine(PUDDLE, 16, INK.brown)),
    drawShape(
      PUDDLE,
      createGradient([
        [0, INK.moon],
        [0.5, INK.paleBlue],
        [1, INK.blue],
      ]),
    ),
    cells.map(({ corner: [x, y], scale }) =>
      drawStubble(random, { x: x - 26 * scale, y: y - 9 * scale, scale }),
    ),
  ];
}

function drawSheaf(random: Random, transform: Transform): Layer {
  return drawGroup(
    transform,
    drawShape(
      "M-11 -20L10 -22L6 0C16 20 21 50 22 80H-22C-21 50 -16 20 -6 0Z",
      createGradient([
        [0, INK.moon],
        [0.35, mixInks(INK.paleGreen, INK.yellow, random(0.3, 0.9))],
        [1, INK.rust],
      ]),
      0.8,
      INK.brown,
    ),
    drawRepeated(9, (index) => {
      const spread = index - 4;
      const length = random(56, 70);
      return [
        drawLine(
          `M${spread * 2.3} -21L${spread * 1.3} 0Q${spread * 4} 26 ${spread * 4.8} ${length}`,
          0.5,
          STRAW_LINE,
        ),
        drawRepeated(7, (grain) =>
          drawShape(
            createEllipsePath(spread * 5 + (grain % 2) * 2.4, length + grain * 4, 1.9, 3.2),
            grain % 3 ? INK.yellow : INK.ochre,
            0.45,
            STRAW_LINE,
          ),
        ),
      ];
    }),
    drawLine("M-7 -2H7M-7 1H7", 1.6, INK.brown),
  );
}

function drawDryingRack(random: Random): Layer {
  const drawTier = (rail: string): Layer => [
    drawStroke(rail, [4, 9], INK.brown, 0.8),
    drawRepeated(15, (index) => {
      const scale = 0.5 + index * 0.05;
      const [start, end] = samplePath(rail, 2);
      const progress = 0.06 + (index * (index + 19)) / 490;
      return drawSheaf(random, {
        x: start.x + (end.x - start.x) * progress,
        y: start.y + (end.y - start.y) * progress,
        scale,
        scaleY: random(0.92, 1.08),
        rotationDeg: random(-3, 3),
      });
    }),
  ];
  return [
    drawGroup({ opacity: 0.3 }, drawShape("M0 322L370 254L396 262L0 384Z", INK.bark)),
    ["M364 104L352 262", "M350 108L390 258", "M226 54L232 302", "M60 10L52 352"].map((pole, index) =>
      drawStroke(pole, [3 + index * 1.6, 5 + index * 2], INK.brown, 0.8),
    ),
    drawTier("M380 182L-10 176"),
    drawTier("M380 132L-10 68"),
  ];
}

function drawEgret(): Layer {
  return drawGroup(
    { x: 474, y: 340, scale: 1.02 },
    drawLine("M-22 0a26 4 0 1 0 30 -3", 0.9, INK.white),
    drawLine("M4 -62L9 -32L4 0M14 -58L23 -33L1 -22l-2 9", 2.2),
    drawShape(
      "M-30 -140C-26 -147 -14 -148 -10 -139C-6 -130 -16 -120 -15 -110C-14 -104 -4 -106 6 -100C24 -90 38 -68 46 -46C30 -52 10 -52 -4 -63C-20 -74 -28 -92 -26 -108C-25 -120 -17 -128 -19 -133L-30 -135Z",
      createGradient([
        [0.6, INK.white],
        [1, INK.mist],
      ]),
      0.9,
    ),
    drawStroke("M-10 -94C-14 -76 14 -60 40 -52", [0, 1.1, 0], INK.slate),
    drawLine("M6 -86q14 10 26 28M2 -78q10 10 20 16M-25 -100q-3 14 2 26", 0.6, INK.gray),
    drawShape("M-28 -141L-55 -132L-27 -134Z", INK.ochre, 0.6),
    drawCircle(-23, -140, 1.1, INK.black),
  );
}

export const picture: Picture = {
  description: "水を落としてひび割れた海辺の田に稲の束が干され、最後の水たまりに白鷺が立っています。",
  draw: (random) => [drawCoast(random), drawCrackedField(random), drawDryingRack(random), drawEgret()],
};
