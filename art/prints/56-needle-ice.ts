import {
  createBokashi,
  createEllipsePath,
  createGradient,
  createSplinePath,
  drawBand,
  drawCircle,
  drawClipped,
  drawGrassBlades,
  drawGroup,
  drawHaze,
  drawLine,
  drawPebbles,
  drawRepeated,
  drawShape,
  drawSpecks,
  drawStreaks,
  drawStroke,
  drawWoodedHill,
  INK,
  mixInks,
  offsetPoint,
  samplePath,
  type Layer,
  type Picture,
  type Random,
  type Transform,
} from "../toolkit";

const BIRD_BODY =
  "M-48 -78C-44 -94 -24 -100 -10 -88C2 -76 26 -68 44 -46L58 -32C40 -28 24 -16 2 -16C-28 -16 -48 -40 -47 -68Z";
const MAPLE_LEAF =
  "M0 0L-20 8L-13 -3L-36 -12L-15 -16L-28 -40L-7 -27L0 -54L7 -27L28 -40L15 -16L36 -12L13 -3L20 8Z";

function drawDawn(random: Random): Layer {
  return [
    drawBand(0, 170, [
      [0, mixInks(INK.blue, INK.lavender, 0.4)],
      [0.6, INK.pink],
      [1, INK.moon],
    ]),
    drawHaze([170, 150], 150, 90, INK.white, 0.8),
    drawCircle(170, 146, 24, createBokashi(INK.orange, INK.peach)),
    drawBand(158, 200, [
      [0, mixInks(INK.blue, INK.lavender, 0.5)],
      [1, INK.mist],
    ]),
    drawStreaks(random, { top: 160, bottom: 184, left: 150, right: 190 }, 10, 50, INK.moon),
    drawWoodedHill(
      random,
      "M400 168Q480 150 530 128T620 116",
      186,
      mixInks(INK.slate, INK.lavender, 0.6),
      INK.mist,
    ),
    drawBand(184, 400, [
      [0, INK.mist],
      [0.18, mixInks(INK.lavender, INK.brown, 0.5)],
      [0.55, INK.bark],
      [1, INK.night],
    ]),
    drawGrassBlades(random, { top: 186, bottom: 206, left: 0, right: 600 }, 130, 18, [INK.white, INK.sand]),
    drawPebbles(
      random,
      { top: 214, bottom: 405, left: 0, right: 600 },
      380,
      mixInks(INK.lavender, INK.brown, 0.5),
      INK.black,
    ),
    drawSpecks(random, { top: 200, bottom: 400 }, 380, 1, INK.paleBlue),
  ];
}

function drawSoilCrumb(random: Random, x: number, y: number, radius: number): Layer {
  const corners = [0, 60, 120, 180, 240, 300].map((angleDeg) =>
    offsetPoint({ x, y }, angleDeg, radius * random(0.6, 1.2)),
  );
  const outline = createSplinePath(corners, true);
  return [
    drawGroup({ y: -0.8 }, drawShape(outline, INK.mist)),
    drawShape(outline, mixInks(INK.bark, INK.rust, random(0, 0.45))),
  ];
}

/** Draws `count` bundles of ice needles that stand on `baseline`, each lifting a cap of soil. */
function drawNeedleIce(random: Random, baseline: string, count: number, maxHeight: number): Layer {
  const width = maxHeight / 5;
  return samplePath(baseline, count).map(({ x, y, progress }) => {
    const height = maxHeight * random(0.8, 1) * (0.45 + 0.55 * Math.sin(progress * Math.PI));
    const lean = height * (random(-0.12, 0.12) + (progress - 0.5) * 0.3);
    const baseY = y + random(-0.45, 0.45) * width;
    return [
      drawHaze([x, baseY], width * 1.6, width / 2, INK.paleBlue, 0.3),
      drawStroke(
        `M${x} ${baseY}q0 ${-height * 0.6} ${lean} ${-height}`,
        [width * 1.1, width * 1.1],
        createGradient([
          [0, INK.paleBlue],
          [0.6, INK.blue],
          [1, INK.indigo, 0.4],
        ]),
      ),
      drawRepeated(9, (index) => {
        const needle = `M${x + (index / 8 - 0.5) * width} ${baseY + random(-2, 2)}q0 ${-height * 0.6} ${lean} ${-height}`;
        const color = mixInks(INK.white, mixInks(INK.paleBlue, INK.blue, 0.35), random() ** 2);
        return drawStroke(
          needle,
          [0, random(0.02, 0.14) * width, random(0.04, 0.14) * width],
          createGradient([
            [0, INK.white],
            [0.45, color],
            [1, INK.paleBlue, 0.5],
          ]),
        );
      }),
      drawStroke(
        `M${x + lean / 2 - width / 2} ${baseY - height * random(0.3, 0.6)}l${width} ${random(-2, 2)}`,
        [0, width / 16, 0],
        INK.white,
      ),
      drawRepeated(26, () =>
        drawSoilCrumb(
          random,
          x + lean + random(-0.7, 0.7) * width,
          baseY - height - random(-0.1, 0.4) * width,
          width * random(0.06, 0.2),
        ),
      ),
    ];
  });
}

function drawFrostedLeaf(random: Random, transform: Transform, color: string): Layer {
  return drawGroup(
    transform,
    drawStroke("M0 0q2 14 10 24", [1.6, 1], color),
    drawShape(MAPLE_LEAF, createBokashi(color, INK.orange), 0.7, INK.white),
    drawLine("M0 -48V-4L-25 -36M-31 -12L0 -4L31 -12M0 -4L25 -36M-16 6L0 -4L16 6", 0.6, INK.moon),
    samplePath(MAPLE_LEAF, 150).map(({ x, y }) =>
      drawCircle(x + random(-1, 1), y + random(-1, 1), random(0.3, 0.9), INK.white),
    ),
  );
}

/** Draws a male Daurian redstart, with its feet at the origin. */
function drawRedstart(): Layer {
  return drawGroup(
    { x: 404, y: 222, scale: 1.15 },
    drawLine("M-2 -18L-10 0m-9 2l9 -2l7 2M12 -20L8 1m-9 2l9 -2l7 2", 1.7),
    drawShape("M44 -44L104 -16L100 -8L40 -28Z", INK.orange, 0.8),
    drawStroke("M50 -41L104 -15", [3, 5, 4], INK.bark),
    drawShape(
      BIRD_BODY,
      createGradient([
        [0.4, mixInks(INK.orange, INK.vermilion, 0.3)],
        [0.85, INK.orange],
        [1, INK.peach],
      ]),
    ),
    drawClipped(
      BIRD_BODY,
      samplePath("M-40 -50Q-24 -20 30 -26", 16).map(({ x, y }) =>
        drawLine(`M${x} ${y}q2 4 7 6m-3 -14q2 4 7 6`, 0.5, INK.rust),
      ),
      drawShape("M-52 -100H40V-60L-14 -62C-24 -56 -36 -52 -52 -56Z", INK.black),
      drawShape(
        "M-50 -81C-38 -87 -28 -86 -20 -78C-12 -72 -4 -73 3 -78L-10 -104H-50Z",
        createGradient([
          [0.2, INK.gray],
          [1, INK.white],
        ]),
      ),
    ),
    drawLine(BIRD_BODY, 0.9),
    drawShape(
      "M-16 -66C-4 -78 26 -66 40 -50L62 -30C36 -30 10 -34 -6 -46C-14 -52 -19 -60 -16 -66Z",
      INK.black,
    ),
    drawLine("M14 -58L46 -41M16 -52L54 -35M12 -44L46 -33M-8 -62q6 2 10 8M-10 -55q5 2 9 8", 0.7, INK.gray),
    drawShape("M8 -60L22 -55L19 -51L22 -48L16 -46L15 -41L5 -47Z", INK.white),
    drawShape("M-47 -80L-60 -75L-46 -73Z", INK.black),
    drawShape(createEllipsePath(-34, -78, 2.4), INK.night, 0.4, INK.slate),
    drawCircle(-34.8, -78.8, 0.7, INK.white),
  );
}

export const picture: Picture = {
  description: "朝日の差す海辺で細い霜柱が土を持ち上げ、霜のついた紅葉のそばに、じょうびたきが降りています。",
  draw: (random) => [
    drawDawn(random),
    drawNeedleIce(random, "M-20 222Q120 214 290 220", 56, 20),
    drawNeedleIce(random, "M470 232Q550 226 640 234", 28, 24),
    drawShape(
      "M330 250Q360 220 410 221T490 250Z",
      createGradient([
        [0, INK.brown],
        [1, INK.brown, 0],
      ]),
    ),
    drawRedstart(),
    drawNeedleIce(random, "M-40 276Q60 262 190 262", 24, 44),
    drawNeedleIce(random, "M380 304Q500 290 640 306", 24, 54),
    drawNeedleIce(random, "M70 326Q220 346 380 330", 15, 116),
    drawNeedleIce(random, "M170 378Q270 390 380 376", 19, 50),
    drawFrostedLeaf(random, { x: 520, y: 372, rotationDeg: 70, scale: 0.9 }, INK.ochre),
    drawFrostedLeaf(random, { x: 452, y: 360, rotationDeg: 24, scale: 1.15, scaleY: 0.8 }, INK.crimson),
    drawFrostedLeaf(random, { x: 112, y: 376, rotationDeg: -50, scale: 0.85 }, INK.vermilion),
  ],
};
