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
const LEAFLET = "M0 0C6 -20 28 -26 46 -21C58 -18 68 -8 72 0C68 8 58 18 46 21C28 26 6 20 0 0Z";
const LEAF_COLORS = [
  INK.crimson,
  INK.vermilion,
  INK.rust,
  INK.green,
  mixInks(INK.orange, INK.vermilion, 0.5),
];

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

function drawLeaflet(random: Random, transform: Transform, color: string): Layer {
  return drawGroup(
    transform,
    drawShape(
      LEAFLET,
      createRadialGradient([
        [0.5, mixInks(color, INK.ochre, random(0, 0.25))],
        [0.8, mixInks(color, INK.lavender, 0.25)],
        [1, mixInks(color, FROST, 0.6)],
      ]),
      3.4,
      SHADOW,
    ),
    drawClipped(
      LEAFLET,
      drawRepeated(7, (index) =>
        drawLine(
          `M${24 + index * 9} -24Q${12 + index * 9} -6 ${4 + index * 9} 0Q${12 + index * 9} 6 ${24 + index * 9} 24`,
          0.7,
          FROST,
        ),
      ),
      drawSpecks(random, { top: -24, bottom: 24, left: 0, right: 72 }, 50, 0.8, FROST),
    ),
    drawStroke("M0 0H70", [2, 0.6], FROST),
    drawLine(LEAFLET, 1.8, FROST),
    drawRime(random, LEAFLET, 100, 4.6),
  );
}

/** Draws a pinnate leaf of seven leaflets along the positive x axis. */
function drawLeaf(random: Random, transform: Transform, color: string): Layer {
  return drawGroup(
    transform,
    drawStroke("M0 0H150", [4, 2], INK.rust, 0.6),
    drawRime(random, "M0 0H150", 50, 4),
    drawRepeated(6, (index) => {
      const pair = Math.floor(index / 2);
      return drawLeaflet(
        random,
        {
          x: 44 + pair * 45,
          rotationDeg: (index % 2 ? 1 : -1) * random(56, 70),
          scale: 0.7 + pair * 0.1,
          scaleY: 0.9,
        },
        color,
      );
    }),
    drawLeaflet(random, { x: 148, rotationDeg: random(-8, 8) }, color),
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
      return [drawStroke(sepal, [4, 4, 0], INK.brown), drawRime(random, sepal, 8, 2.6)];
    }),
    drawRime(random, "M-22 2A22 18 0 1 1 22 2", 50, 4),
    drawSpecks(random, { top: -14, bottom: -4, left: -14, right: 14 }, 30, 0.9, FROST),
  );
}

function drawDawnShore(random: Random): Layer {
  return [
    drawBand(0, 104, [
      [0, INK.lavender],
      [0.6, INK.peach],
      [1, INK.moon],
    ]),
    drawCircle(
      486,
      102,
      24,
      createGradient([
        [0, INK.vermilion],
        [0.6, INK.orange],
      ]),
    ),
    drawBand(102, 190, [
      [0, INK.blue],
      [0.8, INK.lavender],
    ]),
    drawRipples(random, { top: 105, bottom: 146, left: 430, right: 490 }, 16, INK.peach),
    drawShape(
      "M-10 112C100 100 220 130 330 146S520 164 610 156V410H-10Z",
      createGradient([
        [0.08, FROST],
        [0.25, INK.lavender],
        [0.55, SHADOW],
        [1, INK.night],
      ]),
    ),
    drawRepeated(90, (index) => {
      const y = 168 + index * 3;
      const height = 8 + index * 0.9;
      const x = random(0, 600);
      return drawRepeated(4, () => {
        const blade = `M${x} ${y}q${random(-5, 5)} ${-height} ${random(-0.8, 0.9) * height} ${-height * random(0.6, 1.1)}`;
        return [
          drawStroke(blade, [1.4, 1 + index / 70, 0], mixInks(INK.lavender, FROST, random(0, 0.7))),
          index > 76 ? drawRime(random, blade, 22, 2.6) : "",
        ];
      });
    }),
  ];
}

export const picture: Picture = {
  description: "夜明けの浜で、はまなすの紅葉と赤い実を初霜が白く縁取っています。",
  draw: (random) => {
    const cane = "M20 420C70 330 150 260 236 150";
    return [
      drawDawnShore(random),
      drawLeaf(random, { x: 112, y: 294, rotationDeg: -98, scale: 0.92 }, LEAF_COLORS[3]),
      drawLeaf(random, { x: 60, y: 360, rotationDeg: 8, scale: 0.95 }, LEAF_COLORS[2]),
      drawStroke(cane, [11, 6], INK.bark, 0.8),
      drawRime(random, cane, 130, 9),
      drawRoseHip(random, { x: 226, y: 102, rotationDeg: -12, scale: 1.15 }),
      drawRoseHip(random, { x: 282, y: 124, rotationDeg: 58, scale: 1.15 }),
      drawLeaf(random, { x: 186, y: 214, rotationDeg: 12, scale: 1.42 }, LEAF_COLORS[0]),
    ];
  },
};
