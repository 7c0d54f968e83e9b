import {
  createBokashi,
  createEllipsePath,
  createGradient,
  createRectanglePath,
  drawBand,
  drawCircle,
  drawClipped,
  drawGroup,
  drawLine,
  drawRepeated,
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

const TRAY = createEllipsePath(262, 214, 312, 290);
const STRIP_SHADOW = mixInks(INK.ochre, INK.brown, 0.4);
/** The part of the canvas that excludes the notch eaten into the top leaf. */
const UNEATEN_AREA = "M0 0H600V150H470q-22 -4 -28 14q-18 4 -16 22q-12 18 4 30q-2 20 20 24H600V400H0Z";
const LEAF_MARGIN =
  "M0 0C-20 26 -78 18 -80 -42C-82 -100 -30 -134 0 -184C30 -134 82 -100 80 -42C78 18 20 26 0 0";
/** Half-widths of the larva from the tail to the swollen thorax. */
const SEGMENT_RADII = [10, 14, 16, 17, 17.5, 17.5, 17.5, 17, 17, 19.5, 19, 13];
const HORN_SEGMENT = 1;
const STAR_SPOT_SEGMENT = 3;
const CRESCENT_SEGMENT = 6;
const EYE_SPOT_SEGMENT = 10;

function drawLeaf(transform: Transform, ink: string): Layer {
  const teeth = samplePath(LEAF_MARGIN, 121).map(
    ({ x, y, index }) => `${x * (index % 2 ? 1 : 0.95)} ${y + (index % 2 ? -2 : 1)}`,
  );
  const outline = `M${teeth.join("L")}Z`;
  const veinInk = mixInks(ink, INK.moon, 0.5);
  return drawGroup(
    transform,
    drawShape(outline, createBokashi(mixInks(ink, INK.pine, 0.45), ink), 0.9),
    drawClipped(
      outline,
      [false, true].map((isMirrored) =>
        drawGroup(
          { isMirrored },
          drawRepeated(6, (index) => {
            const vein = `M0 ${-index * 25}q${44 - index * 5} ${-6 - index * 3} ${74 - index * 11} ${-32 - Math.min(index, 2) * 9}`;
            return [
              drawStroke(vein, [2.2, 0.3], veinInk),
              samplePath(vein, 6).map(({ x, y }) => drawStroke(`M${x} ${y}q8 3 13 13`, [0.8, 0], veinInk)),
            ];
          }),
        ),
      ),
    ),
    drawStroke("M6 44Q0 20 0 0V-176", [4, 3, 0.4], veinInk),
  );
}

function drawSegment(index: number): Layer {
  const radius = SEGMENT_RADII[index];
  const hasProleg = index === 0 || (index >= 3 && index <= 6);
  return [
    hasProleg ? drawShape(`M-7 ${radius - 4}l2 12q5 3 9 0l3 -12Z`, INK.paper, 0.7) : "",
    index >= 9 ? drawShape(`M-2 ${radius - 3}l7 10l1 -11Z`, INK.sand, 0.7) : "",
    index === HORN_SEGMENT ? drawShape(`M-5 ${2 - radius}l-7 -14l15 12Z`, INK.paper, 0.7) : "",
    drawShape(
      `M-11 ${2 - radius}Q0 ${-radius - 3} 13 ${2 - radius}Q19 0 13 ${radius - 2}Q0 ${radius + 3} -11 ${radius - 2}Q-17 0 -11 ${2 - radius}Z`,
      createGradient([
        [0, INK.paper],
        [0.3, INK.white],
        [0.7, INK.paper],
        [1, mixInks(INK.mist, INK.gray, 0.45)],
      ]),
      0.7,
      INK.slate,
    ),
    drawStroke(`M-7 ${3 - radius}q-4 ${radius * 0.6} -2 ${radius * 1.2}`, [0, 0.7, 0], INK.gray),
    drawShape(createEllipsePath(-1, radius * 0.42, 1.2, 1.9), INK.black),
    index === CRESCENT_SEGMENT ? drawStroke("M3 -15q-10 4 0 11", [0.5, 3.6, 0.5], INK.brown) : "",
    index === STAR_SPOT_SEGMENT ? drawCircle(-1, -11, 2, INK.brown) : "",
    index === EYE_SPOT_SEGMENT ? drawStroke("M-2 -19q3 6 0 13", [5, 4, 1], INK.slate) : "",
  ];
}

function drawSilkworm(transform: Transform, spine: string): Layer {
  const samples = samplePath(spine, SEGMENT_RADII.length);
  const head = samples[samples.length - 1];
  return drawGroup(
    transform,
    drawGroup({ x: 3, y: 9, opacity: 0.5 }, drawLine(spine, 32, INK.pine)),
    samples.map(({ x, y, angleDeg, index }) =>
      drawGroup({ x, y, rotationDeg: angleDeg }, drawSegment(index)),
    ),
    drawGroup(
      { x: head.x, y: head.y, rotationDeg: head.angleDeg },
      drawShape("M12 -6C26 -8 30 6 23 11Q12 14 12 -6Z", mixInks(INK.sand, INK.brown, 0.5), 0.8),
      drawLine("M17 -6q6 5 6 15", 0.5),
    ),
  );
}

function drawTray(): Layer {
  return [
    drawClipped(
      TRAY,
      drawRepeated(17 * 12, (index) => {
        const column = index % 17;
        const row = Math.floor(index / 17);
        const isVertical = (row + column) % 2 === 0;
        return drawGroup(
          { x: column * 36, y: row * 36, rotationDeg: isVertical ? 90 : 0 },
          [-18, -6, 6].map((y) =>
            drawShape(
              createRectanglePath(-18, y, 36, 12),
              createGradient(
                [
                  [0, STRIP_SHADOW],
                  [0.3, INK.sand],
                  [0.7, INK.sand],
                  [1, STRIP_SHADOW],
                ],
                0,
              ),
              0.5,
              INK.brown,
            ),
          ),
        );
      }),
    ),
    drawLine(TRAY, 19, INK.bark),
    drawLine(TRAY, 16, INK.ochre),
    drawLine(TRAY, 0.8, INK.brown),
    samplePath(TRAY, 44).map(({ x, y, angleDeg }) =>
      drawGroup({ x, y, rotationDeg: angleDeg }, drawLine("M-3 -9l3 18M1 -9l3 18", 2.4, INK.brown)),
    ),
  ];
}

function drawWaveCloth(): Layer {
  return drawRepeated(42, (row) =>
    drawRepeated(5, (column) =>
      [20, 15, 10, 5].map((radius) =>
        drawShape(
          createEllipsePath(440 + column * 40 + (row % 2) * 20, row * 10, radius),
          INK.indigo,
          1,
          INK.paleBlue,
        ),
      ),
    ),
  );
}

function drawMulberry(random: Random, x: number, y: number, ink: string): Layer {
  return drawGroup(
    { x, y, rotationDeg: random(-50, 50) },
    drawStroke("M0 0q2 -12 8 -18", [2, 1.4], INK.leaf, 0.4),
    [2, 3, 4, 3, 4, 3, 2].map((count, row) =>
      drawRepeated(count, (column) =>
        drawCircle(
          (column - (count - 1) / 2) * 5.2,
          row * 4.6,
          3.2,
          mixInks(ink, INK.rose, random(0, 0.3)),
          0.5,
        ),
      ),
    ),
  );
}

export const picture: Picture = {
  description: "竹の平かごに敷いた桑の葉の上で、白い蚕たちがさかんに葉を食べています。",
  draw: (random) => [
    drawBand(0, 400, [
      [0, INK.indigo],
      [1, INK.indigo],
    ]),
    drawWaveCloth(),
    drawTray(),
    drawLeaf({ x: 190, y: 150, rotationDeg: -58, scale: 1.05 }, INK.green),
    drawLeaf({ x: 270, y: 140, rotationDeg: 56, scale: 1.15 }, INK.green),
    drawLeaf({ x: 250, y: 300, rotationDeg: 98, scale: 1.3 }, INK.leaf),
    drawLeaf({ x: 220, y: 290, rotationDeg: -112, scale: 1.1 }, INK.leaf),
    drawClipped(
      UNEATEN_AREA,
      drawLeaf({ x: 150, y: 232, rotationDeg: 84, scale: 1.95 }, mixInks(INK.green, INK.leaf, 0.5)),
    ),
    drawMulberry(random, 68, 160, INK.crimson),
    drawMulberry(random, 42, 170, INK.night),
    drawMulberry(random, 492, 250, INK.night),
    drawSilkworm(
      { x: 290, y: 62, scale: 0.72, isMirrored: true, rotationDeg: -8 },
      "M0 0C70 30 130 -10 230 20",
    ),
    drawSilkworm({ x: 440, y: 332, scale: 0.85, isMirrored: true }, "M0 0C70 -20 140 30 232 -4"),
    drawSilkworm({ x: 114, y: 226, scale: 1.32 }, "M0 0C50 12 90 -4 130 -34S200 -62 228 -30"),
  ],
};
