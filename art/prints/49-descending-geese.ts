import {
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

const PLUMAGE = mixInks(INK.brown, INK.gray, 0.3);
const FEATHER_EDGE = mixInks(INK.sand, INK.paper, 0.4);
const BODY =
  "M-146 2C-140 -9 -126 -11 -116 -5C-96 2 -76 0 -56 -10C-30 -24 20 -26 60 -14C76 -10 90 -8 104 -6V8C84 18 60 32 20 36C-16 40 -44 32 -62 21C-80 15 -100 16 -116 16C-128 20 -138 18 -147 13Z";

function drawFeather(transform: Transform, length: number, color: string): Layer {
  const outline = `M0 -5C${length * 0.5} -10 ${length * 0.85} -8 ${length} 0C${length * 0.92} 7 ${length * 0.5} 8 0 5Z`;
  return drawGroup(
    transform,
    drawShape(outline, color, 0.7, FEATHER_EDGE),
    drawLine(`M0 0L${length * 0.85} -1`, 0.5),
  );
}

/** Draws a raised wing from its shoulder: primaries, secondaries, then three rows of coverts. */
function drawWing(transform: Transform): Layer {
  const drawRow = (lengthRatio: number, color: string): Layer => [
    samplePath("M-6 -116L-22 -76", 9).map(({ x, y, progress }) =>
      drawFeather({ x, y, rotationDeg: -66 + progress * 56 }, (88 - progress * 14) * lengthRatio, color),
    ),
    samplePath("M-20 -72Q-8 -40 -10 -4", 10).map(({ x, y, progress }) =>
      drawFeather({ x, y, rotationDeg: -5 + progress * 16 }, (72 - progress * 4) * lengthRatio, color),
    ),
  ];
  return drawGroup(
    transform,
    drawRow(1, mixInks(INK.black, INK.bark, 0.5)),
    drawRow(0.62, PLUMAGE),
    drawRow(0.38, mixInks(PLUMAGE, INK.sand, 0.2)),
    drawShape(
      "M-26 6C-16 -24 -34 -56 -31 -78C-26 -100 -14 -120 0 -138C-2 -116 -8 -98 -7 -78C0 -54 10 -24 8 6Z",
      PLUMAGE,
    ),
    drawStroke("M-25 2C-16 -24 -34 -56 -31 -78C-26 -100 -14 -120 0 -138", [0, 2, 1.6, 0.5]),
    samplePath("M-14 -102C-28 -76 -10 -40 -12 -4", 14).map(({ x, y }) =>
      drawLine(`M${x} ${y}q5 2 0 5m7 -2q5 2 0 5`, 0.6, FEATHER_EDGE),
    ),
  );
}

function drawGoose(transform: Transform, farWing: Transform, nearWing: Transform): Layer {
  return drawGroup(
    transform,
    drawWing(farWing),
    drawRepeated(6, (index) => drawFeather({ x: 84, y: 0, rotationDeg: index * 9 - 22 }, 42, INK.bark)),
    [0, 12].map((offset) =>
      drawGroup(
        { x: 44 + offset, y: 26 - offset / 3, rotationDeg: -offset },
        drawLine("M0 0L8 12L16 26", 3.6, INK.orange),
        drawShape("M15 24L36 34Q29 37 30 44Q23 41 17 46Z", INK.orange, 0.7),
      ),
    ),
    drawShape(
      BODY,
      createGradient([
        [0.15, PLUMAGE],
        [0.55, mixInks(PLUMAGE, INK.sand, 0.35)],
        [1, INK.paper],
      ]),
    ),
    drawClipped(
      BODY,
      drawShape(
        "M-160 -20H-40V50H-160Z",
        createGradient(
          [
            [0.3, INK.brown],
            [1, INK.brown, 0],
          ],
          0,
        ),
      ),
      drawShape("M80 -20C76 0 56 8 42 40H110V-20Z", INK.white),
      drawShape("M-150 -6H-138Q-143 6 -140 20H-150Z", INK.white),
      drawRepeated(7, (index) =>
        drawStroke(`M${-36 + index * 11} ${18 + (index % 2) * 4}q7 8 3 20`, [0, 4, 1]),
      ),
      drawRepeated(36, (index) =>
        drawLine(
          `M${-46 + Math.floor(index / 3) * 10 + (index % 3) * 4} ${-14 + (index % 3) * 9}q5 4 0 8`,
          0.7,
          FEATHER_EDGE,
        ),
      ),
      drawLine("M-114 1q16 5 34 2M-112 6q16 3 34 1M-110 11q12 1 26 0", 0.6, INK.bark),
    ),
    drawLine(BODY, 1),
    drawShape(
      "M-145 1C-152 6 -160 10 -167 14C-160 18 -152 16 -145 14Z",
      mixInks(INK.orange, INK.peach, 0.4),
      0.8,
    ),
    drawLine("M-165 14L-145 10", 0.6),
    drawCircle(-131, 0, 1.9, INK.black),
    drawCircle(-131.5, -0.5, 0.5, INK.white),
    drawWing(nearWing),
  );
}

function drawReed(random: Random, x: number, height: number, color: string, plumeColor: string): Layer {
  const lean = random(14, 44);
  const stem = `M${x} 410q0 ${-height * 0.6} ${lean} ${-height}`;
  return [
    drawStroke(stem, [2.6, 0.8], color),
    samplePath(stem, 7)
      .slice(1, 6)
      .map((node) => {
        const length = random(26, 52) * (random() < 0.25 ? -1 : 1);
        return drawStroke(
          `M${node.x} ${node.y}q${length * 0.4} ${-random(14, 26)} ${length} ${random(-18, 6)}`,
          [1, 4.4, 2.6, 0],
          color,
        );
      }),
    drawRepeated(13, (index) =>
      drawStroke(
        `M${x + lean - index * 0.3} ${410 - height + index}q${random(5, 11)} ${index - 18} ${random(16, 30)} ${index * 1.6 - 10}`,
        [0.3, 1.7, 0],
        plumeColor,
      ),
    ),
  ];
}

export const picture: Picture = {
  description: "大きな満月を背に、雁が翼を広げて入り江の葦原へ舞い降りていきます。",
  draw: (random) => [
    drawBand(0, 400, [
      [0, INK.night],
      [0.4, mixInks(INK.indigo, INK.teal, 0.4)],
      [0.8, mixInks(INK.aqua, INK.slate, 0.4)],
    ]),
    drawCircle(
      418,
      132,
      158,
      createGradient([
        [0.5, INK.moon],
        [0.8, mixInks(INK.moon, INK.aqua, 0.4)],
        [1, INK.aqua, 0],
      ]),
    ),
    drawShape("M230 336C300 326 330 314 380 321S480 308 610 318V338Z", mixInks(INK.indigo, INK.teal, 0.45)),
    drawBand(334, 400, [
      [0, mixInks(INK.aqua, INK.moon, 0.3)],
      [1, INK.indigo],
    ]),
    drawRipples(random, { top: 338, bottom: 396, left: 330, right: 450 }, 34, INK.moon),
    drawRepeated(20, (index) =>
      drawReed(
        random,
        index * 15 - 20,
        random(130, 170) - index * 5,
        mixInks(INK.indigo, INK.teal, 0.4),
        INK.paleBlue,
      ),
    ),
    drawGoose(
      { x: 520, y: 262, scale: 0.34, rotationDeg: -24 },
      { x: -24, y: -8, rotationDeg: -24 },
      { y: -2, rotationDeg: 12 },
    ),
    drawGoose(
      { x: 168, y: 112, scale: 0.48, rotationDeg: -34 },
      { x: -8, y: -10, rotationDeg: 8 },
      { x: -8, y: 2, scaleY: -0.8, rotationDeg: -8 },
    ),
    drawGoose(
      { x: 358, y: 208, scale: 0.98, rotationDeg: -26 },
      { x: -20, y: -12, rotationDeg: -4, scale: 0.92 },
      { x: -4, y: 0, rotationDeg: 42, scale: 1.05 },
    ),
    drawRepeated(11, (index) =>
      drawReed(random, index * 14 - 24, random(170, 230) - index * 11, INK.night, INK.sand),
    ),
    drawRepeated(4, (index) => drawReed(random, 540 + index * 14, random(50, 95), INK.night, INK.sand)),
  ],
};
