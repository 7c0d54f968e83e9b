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
  drawSpecks,
  drawStroke,
  INK,
  mixInks,
  samplePath,
  type Layer,
  type Picture,
  type Random,
} from "../toolkit";

const SURFACE = "M-10 214C60 204 140 226 220 222S340 214 400 226S540 226 610 212";
const SOIL = `${SURFACE}V410H-10Z`;
const BURROW = "C104 366 160 362 204 330C240 304 238 254 256 218";
const TAIL = "70 318";
const WORM = `M${TAIL}${BURROW}C276 178 316 170 352 190S420 214 452 204S496 196 520 212`;
const WORM_WIDTHS = [8, 23, 28, 29, 30, 30, 31, 31, 31, 29, 24, 9];
const WORM_INK = mixInks(INK.rose, INK.rust, 0.45);
const SEGMENT_COUNT = 112;
/** Range of the body length that the pale, unsegmented clitellum covers. */
const CLITELLUM = { start: 0.77, end: 0.825 };

function drawWorm(): Layer {
  const samples = samplePath(WORM, SEGMENT_COUNT);
  const segments = samples.map(({ x, y, angleDeg, progress }) => {
    const position = progress * (WORM_WIDTHS.length - 1);
    const lower = Math.floor(position);
    const radius =
      (WORM_WIDTHS[lower] + (WORM_WIDTHS[Math.ceil(position)] - WORM_WIDTHS[lower]) * (position - lower)) / 2;
    const isClitellum = progress > CLITELLUM.start && progress < CLITELLUM.end;
    const ink = isClitellum
      ? mixInks(INK.peach, INK.rose, 0.25)
      : mixInks(WORM_INK, INK.crimson, progress * 0.3);
    const fill = createGradient([
      [0, mixInks(ink, INK.crimson, 0.3)],
      [0.25, mixInks(ink, INK.white, 0.4)],
      [0.45, ink],
      [0.8, ink],
      [1, mixInks(ink, INK.bark, 0.35)],
    ]);
    const ring = `M-3 ${-radius}Q1 ${-radius - 1.5} 5 ${-radius}Q9 0 5 ${radius}Q1 ${radius + 1.5} -3 ${radius}Q-6 0 -3 ${-radius}Z`;
    return drawGroup(
      { x, y, rotationDeg: angleDeg, scale: isClitellum ? 1.1 : 1 },
      drawShape(ring, fill, isClitellum ? 0 : 0.6, INK.brown),
    );
  });
  return [
    drawStroke(
      WORM,
      WORM_WIDTHS.map((width) => width + 3),
      INK.bark,
    ),
    segments.reverse(),
  ];
}

function drawRoot(random: Random, x: number, length: number, width: number): Layer {
  const root = `M${x} 222q${random(-14, 14)} ${length * 0.3} 0 ${length * 0.55}t${random(-12, 12)} ${length * 0.45}`;
  return [
    samplePath(root, 10).map((node) =>
      drawStroke(
        `M${node.x} ${node.y}q${node.index % 2 ? 12 : -12} 2 ${(node.index % 2 ? 1 : -1) * random(12, 26)} ${random(10, 22)}`,
        [Math.min(width / 3, 1.2), 0],
        INK.sand,
      ),
    ),
    drawStroke(root, [width, width * 0.5, 0], INK.sand),
  ];
}

function drawClover(x: number, y: number, rootX: number, rotationDeg: number): Layer {
  return [
    drawStroke(`M${rootX} 224Q${rootX} ${y + 20} ${x} ${y}`, [2.4, 1.6], INK.leaf, 0.4),
    drawGroup(
      { x, y, rotationDeg, scaleY: 0.8 },
      drawRepeated(3, (leaflet) =>
        drawGroup(
          { rotationDeg: leaflet * 120 },
          drawShape(
            "M0 0C-16 -8 -16 -28 -3 -27L0 -25L3 -27C16 -28 16 -8 0 0Z",
            createBokashi(INK.green, INK.leaf),
            0.7,
          ),
          drawStroke("M-9 -11L0 -17L9 -11", [0.5, 2.6, 0.5], INK.mist),
          drawLine("M0 0V-24", 0.4, INK.pine),
        ),
      ),
    ),
  ];
}

function drawCloverFlower(random: Random, x: number, y: number): Layer {
  return [
    drawStroke(`M${x + 8} 222Q${x - 6} 160 ${x} ${y}`, [2.6, 2], INK.leaf, 0.4),
    [5, 7, 8, 7, 5].map((count, row) =>
      drawRepeated(count, (column) => {
        const offset = column - (count - 1) / 2;
        return drawGroup(
          { x: x + offset * 3, y: y - 10 + row * 4.6, rotationDeg: offset * (14 + row * 7) + random(-6, 6) },
          drawShape(
            "M0 0Q-5 -10 0 -15Q5 -10 0 0Z",
            createGradient([
              [0.3, INK.white],
              [1, row > 2 ? INK.pink : INK.paleGreen],
            ]),
            0.45,
            INK.green,
          ),
        );
      }),
    ),
  ];
}

function drawDandelion(random: Random): Layer {
  const leaf =
    "M0 0L-2 -30L-10 -27Q-8 -38 -3 -46L-14 -42Q-11 -56 -4 -64L-17 -59Q-14 -74 -5 -82L-16 -79Q-12 -92 -5 -97L-12 -96Q-10 -114 0 -122Q10 -114 12 -96L5 -97Q12 -92 16 -79L5 -82Q14 -74 17 -59L4 -64Q11 -56 14 -42L3 -46Q8 -38 10 -27L2 -30Z";
  return [
    [-46, -24, 46, 16].map((rotationDeg) =>
      drawGroup(
        { x: 388, y: 224, rotationDeg, scale: 1.05 },
        drawShape(leaf, createBokashi(INK.green, INK.leaf), 0.7),
        drawStroke("M0 0V-112", [3, 0.4], INK.paleGreen),
      ),
    ),
    drawStroke("M388 224Q392 130 356 78", [5, 4], INK.paleGreen, 0.6),
    drawGroup(
      { x: 354, y: 76, rotationDeg: -20, scaleY: 0.7 },
      [38, 29, 19, 10].map((length, ring) =>
        drawRepeated(30 - ring * 5, (index) =>
          drawGroup(
            { rotationDeg: (index * 360) / (30 - ring * 5) + random(-4, 4) },
            drawShape(
              `M0 0L-3 ${-length}l2 1l1 -2l1 2l2 -1Z`,
              mixInks(INK.yellow, INK.orange, ring * 0.1),
              0.4,
              INK.rust,
            ),
          ),
        ),
      ),
    ),
  ];
}

function drawSoil(random: Random): Layer {
  return [
    drawShape(
      SOIL,
      createGradient([
        [0, INK.brown],
        [0.5, INK.bark],
        [1, INK.black],
      ]),
      1,
    ),
    drawClipped(
      SOIL,
      [268, 326, 376].map((y) =>
        drawStroke(
          `M-20 ${y}q160 -22 320 0t320 -6`,
          [10, 22, 6, 18],
          mixInks(INK.brown, INK.bark, (y - 240) / 200),
        ),
      ),
      drawSpecks(random, { top: 210, bottom: 400 }, 600, 1.5, INK.rust),
      drawRepeated(34, () =>
        drawGroup(
          { x: random(0, 600), y: random(250, 400), rotationDeg: random(0, 180), scale: random(0.3, 1) },
          drawShape(
            "M-12 0Q-10 -9 1 -8T13 2Q8 9 -3 8T-12 0Z",
            mixInks(INK.gray, INK.brown, random(0.2, 0.8)),
            0.8,
          ),
        ),
      ),
    ),
    drawRepeated(16, () => drawRoot(random, random(0, 600), random(20, 46), 1.2)),
    drawRoot(random, 118, 80, 4),
    drawRoot(random, 50, 56, 3),
    drawRoot(random, 388, 150, 9),
    drawRoot(random, 548, 140, 6),
  ];
}

export const picture: Picture = {
  description: "たんぽぽと白詰草の咲く海辺で、みみずが土の中から地上へはい出しています。",
  draw: (random) => [
    drawBand(0, 120, [
      [0, INK.aqua],
      [0.7, INK.white],
      [1, INK.moon],
    ]),
    drawShape("M170 119Q210 92 240 102T310 119Z", INK.aqua),
    drawBand(118, 230, [
      [0, INK.blue],
      [0.3, INK.paleBlue],
      [0.7, INK.mist],
      [1, INK.sand],
    ]),
    drawRipples(random, { top: 122, bottom: 180 }, 14, INK.white),
    drawRepeated(44, (index) => {
      const x = index % 2 ? random(-10, 90) : random(530, 610);
      return drawStroke(
        `M${x} 224q0 -70 ${random(-40, 40)} ${-random(80, 190)}`,
        [3, 4, 0],
        mixInks(INK.paleGreen, INK.green, index / 60),
      );
    }),
    drawCloverFlower(random, 128, 78),
    drawCloverFlower(random, 66, 116),
    drawCloverFlower(random, 540, 92),
    drawClover(178, 132, 130, 20),
    drawClover(104, 156, 116, -14),
    drawClover(36, 178, 50, 8),
    drawClover(164, 186, 126, 40),
    drawClover(560, 170, 546, -12),
    drawClover(510, 136, 544, 24),
    drawDandelion(random),
    samplePath(SURFACE, 170).map(({ x, y }) =>
      drawStroke(
        `M${x} ${y + 2}q0 -8 ${random(-6, 6)} ${-random(5, 17)}`,
        [2.6, 0],
        random() < 0.5 ? INK.leaf : INK.green,
      ),
    ),
    drawSoil(random),
    drawStroke(`M-10 300Q44 284 ${TAIL}${BURROW}`, [26, 32, 40, 40, 40], INK.black),
    drawWorm(),
    drawRepeated(50, (index) => {
      const offset = random(-44, 44);
      return drawCircle(
        256 + offset,
        212 + Math.abs(offset) * 0.2 + index * 0.2,
        random(2.5, 5),
        mixInks(INK.brown, INK.rust, random(0, 0.7)),
        0.6,
      );
    }),
  ],
};
