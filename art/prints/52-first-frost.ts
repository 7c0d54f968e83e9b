import {
  createEllipsePath,
  createGradient,
  createRadialGradient,
  drawBand,
  drawCircle,
  drawClipped,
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
  type Random,
  type Transform,
} from "../toolkit";

const FROST = mixInks(INK.white, INK.paleBlue, 0.15);
const SHADOW = mixInks(INK.violet, INK.indigo, 0.6);
const LEAFLET = "M0 0C6 -18 26 -24 46 -21C60 -18 70 -8 72 2C66 12 56 19 42 21C24 24 6 18 0 0Z";

/** Grows ice needles outward from both sides of `path`. */
function drawRime(random: Random, path: string, count: number, length: number): Layer {
  const needles = samplePath(path, count).map(({ x, y, angleDeg }) => {
    const angleRad = ((angleDeg + random(55, 125)) * Math.PI) / 180;
    const size = length * random(0.4, 1);
    const [offsetX, offsetY] = [Math.cos(angleRad) * size, Math.sin(angleRad) * size];
    return `M${x - offsetX} ${y - offsetY}L${x + offsetX * 0.6} ${y + offsetY * 0.6}`;
  });
  return drawLine(needles.join(""), 0.9, FROST);
}

function drawFrostedStem(random: Random, path: string, width: number): Layer {
  return [
    drawStroke(path, [width, width * 0.6], INK.brown, 0.7),
    drawGroup(
      { x: -width * 0.3, y: -width * 0.4 },
      drawStroke(path, [width * 0.3, 1], FROST),
      drawRime(random, path, width * 26, 1.6 + width * 0.3),
    ),
  ];
}

function drawLeaflet(random: Random, transform: Transform, color: string): Layer {
  const frostRatio = random(0.45, 0.85);
  return drawGroup(
    transform,
    drawLine(LEAFLET, 6, SHADOW),
    drawShape(
      LEAFLET,
      createRadialGradient([
        [0.1, mixInks(color, INK.ochre, random(0, 0.5))],
        [0.62, color],
        [1, mixInks(color, FROST, frostRatio)],
      ]),
    ),
    drawClipped(
      LEAFLET,
      drawShape(
        "M0 0Q36 -4 72 2V26H0Z",
        createGradient([
          [0, SHADOW, 0.45],
          [0.7, SHADOW, 0],
        ]),
      ),
      drawRepeated(7, (index) =>
        drawLine(
          `M${24 + index * 9} -24Q${12 + index * 9} -8 ${4 + index * 9} -1Q${12 + index * 9} 6 ${24 + index * 9} 24`,
          0.5,
          mixInks(color, FROST, 0.7),
        ),
      ),
      drawSpecks(random, { top: -24, bottom: 24, left: 0, right: 72 }, 90, 0.7, FROST),
    ),
    drawStroke("M0 0Q36 -4 72 2", [1.6, 0.5], FROST),
    drawStroke(LEAFLET, [1, 3, 2, 1, 2.4, 1], FROST),
    drawRime(random, LEAFLET, 170, 3.6),
  );
}

/** Draws a pinnate leaf of seven leaflets that arches along the positive x axis. */
function drawLeaf(random: Random, transform: Transform, color: string): Layer {
  const rachis = "M0 0Q80 -26 146 12";
  return drawGroup(
    transform,
    drawFrostedStem(random, rachis, 3.4),
    samplePath(rachis, 5)
      .slice(2)
      .map(({ x, y, angleDeg, progress }) =>
        (progress === 1 ? [-68, 68, 0] : [-66, 66]).map((turnDeg) =>
          drawLeaflet(
            random,
            {
              x,
              y,
              rotationDeg: angleDeg + turnDeg + random(-14, 14),
              scale: 0.45 + progress * random(0.45, 0.58),
              scaleY: random(0.7, 1.05),
            },
            color,
          ),
        ),
      ),
  );
}

function drawRoseHip(random: Random, transform: Transform): Layer {
  return drawGroup(
    transform,
    drawStroke("M0 46Q-4 30 0 14", [4, 3], INK.rust, 0.7),
    drawShape(
      createEllipsePath(0, 0, 22, 18),
      createGradient([
        [0, INK.peach],
        [0.35, INK.vermilion],
        [1, INK.crimson],
      ]),
      1,
    ),
    drawRepeated(5, (index) => {
      const sepal = `M0 -15q${(index - 2) * 2} -14 ${(index - 2) * 10} ${-26 + Math.abs(index - 2) * 4}`;
      return [drawStroke(sepal, [4, 4, 0], INK.brown), drawStroke(sepal, [0, 1.2, 0.6], FROST)];
    }),
    drawShape(
      createEllipsePath(0, 0, 22, 18),
      createGradient([
        [0, FROST, 0.9],
        [0.45, FROST, 0],
      ]),
    ),
    drawRime(random, "M-22 2A22 18 0 1 1 22 2", 90, 3.4),
    drawSpecks(random, { top: -14, bottom: -4, left: -14, right: 14 }, 30, 0.9, FROST),
  );
}

function drawDawnShore(random: Random): Layer {
  return [
    drawBand(0, 104, [
      [0, INK.slate],
      [0.5, INK.lavender],
      [1, INK.peach],
    ]),
    drawCircle(
      500,
      104,
      20,
      createGradient([
        [0, INK.white],
        [0.5, INK.moon],
      ]),
    ),
    drawBand(102, 190, [
      [0, INK.blue],
      [0.8, INK.paleBlue],
    ]),
    drawRipples(random, { top: 105, bottom: 146, left: 450, right: 504 }, 16, INK.moon),
    drawShape(
      "M-10 84C100 76 220 120 330 142S520 164 610 156V410H-10Z",
      createGradient([
        [0, SHADOW],
        [0.1, INK.lavender],
        [0.28, INK.mist],
        [0.55, SHADOW],
        [1, INK.night],
      ]),
    ),
    drawRepeated(240, (index) => {
      const [x, y] = [random(0, 600), 172 + index * 1.05];
      const height = 8 + index * 0.26;
      return drawRepeated(3, () =>
        drawStroke(
          `M${x} ${y}q${random(-5, 5)} ${-height} ${random(-0.5, 0.9) * height} ${-height * random(0.6, 1.1)}`,
          [0.4, 1 + index / 300, 0],
          mixInks(INK.slate, FROST, random(0.1, 0.8)),
        ),
      );
    }),
  ];
}

export const picture: Picture = {
  description: "夜明けの浜で、はまなすの紅葉と赤い実を初霜が白く縁取っています。",
  draw: (random) => [
    drawDawnShore(random),
    drawLeaf(random, { x: 130, y: 250, rotationDeg: 62, isMirrored: true, scale: 1.02 }, INK.green),
    drawLeaf(random, { x: 70, y: 370, rotationDeg: 40, isMirrored: true, scale: 0.9 }, INK.rust),
    drawLeaf(random, { x: 76, y: 350, rotationDeg: -2, scale: 1.15 }, INK.orange),
    drawLeaf(random, { x: 620, y: 420, rotationDeg: 26, isMirrored: true, scale: 0.9 }, INK.green),
    drawFrostedStem(random, "M50 420C80 300 150 220 222 160", 11),
    drawRoseHip(random, { x: 208, y: 106, rotationDeg: -14, scale: 1.3 }),
    drawRoseHip(random, { x: 270, y: 122, rotationDeg: 52, scale: 1.36 }),
    drawLeaf(
      random,
      { x: 156, y: 226, rotationDeg: 6, scale: 1.56 },
      mixInks(INK.crimson, INK.vermilion, 0.4),
    ),
  ],
};
