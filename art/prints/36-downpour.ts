import {
  createBokashi,
  createEllipsePath,
  createGradient,
  createSplinePath,
  drawBand,
  drawBlurred,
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
  type Point,
  type Random,
  type Transform,
} from "../toolkit";

const FAR_EDGE = "M-20 318C180 262 380 226 620 214";
const NEAR_EDGE = "M200 470C330 362 470 300 620 272";
const DECK = `${FAR_EDGE}V272C470 300 330 362 200 470H-20Z`;
const KIMONO =
  "M-24-182C-34-160-24-130-22-112C-32-90-18-56-20-22Q0-10 26-20Q38-22 44-34C16-46 34-86 22-112C26-136 32-160 20-184Z";
const SLEEVES = [
  "M-22-182C-36-174-42-156-42-140Q-42-116-34-98Q-24-94-21-106Z",
  "M18-184C34-176 40-160 42-148Q48-126 62-112Q48-94 32-110Q22-140 18-184Z",
];

function drawRailing(edge: string, height: number): Layer {
  const posts = samplePath(edge, 13).map(({ x, y, progress }) => ({
    x,
    y,
    postHeight: height * (1 - progress * 0.5),
  }));
  return [
    posts.map(({ x, y, postHeight }) =>
      drawStroke(`M${x} ${y + 2}v${-postHeight}`, [postHeight / 8, postHeight / 8], INK.bark),
    ),
    [0.5, 1].map((ratio) =>
      drawStroke(
        createSplinePath(posts.map(({ x, y, postHeight }): Point => [x, y - postHeight * ratio])),
        [height * ratio * 0.15, height * ratio * 0.08],
        INK.brown,
        0.8,
      ),
    ),
  ];
}

/** Draws an oiled-paper umbrella with a bull's-eye ring, seen from above and behind. */
function drawUmbrella(transform: Transform, color: string): Layer {
  const ribTips = samplePath(createEllipsePath(0, 0, 84, 52), 45);
  return drawGroup(
    transform,
    drawShape(
      `M${ribTips.map(({ x, y }) => `${x} ${y}`).join("L")}Z`,
      createBokashi(mixInks(color, INK.moon, 0.25), mixInks(color, INK.black, 0.25)),
      1.1,
    ),
    drawShape(createEllipsePath(0, -8, 56, 35), INK.moon),
    drawShape(createEllipsePath(0, -14, 36, 22), color),
    ribTips.map(({ x, y }) => drawLine(`M0-22L${x} ${y}`, 0.45, INK.bark)),
    drawShape("M-8-19L-5-31H5L8-19Q0-14-8-19Z", INK.black),
  );
}

function drawWoman(random: Random): Layer {
  const drawGarment = (path: string): Layer => [
    drawShape(
      path,
      createGradient([
        [0, INK.paleBlue],
        [0.4, INK.white],
      ]),
      1.1,
    ),
    drawClipped(
      path,
      drawRepeated(60, (index) =>
        drawGroup(
          {
            x: (index % 6) * 20 - 46 + (Math.floor(index / 6) % 2) * 10,
            y: Math.floor(index / 6) * 18 - 180,
            rotationDeg: random(0, 70),
          },
          drawRepeated(5, (petal) =>
            drawGroup({ rotationDeg: petal * 72 }, drawShape("M0-1Q-4-5 0-7.5Q4-5 0-1Z", INK.blue)),
          ),
        ),
      ),
    ),
  ];
  return [
    [
      { x: -12, y: 0 },
      { x: 20, y: -6, rotationDeg: 24 },
    ].map((transform) =>
      drawGroup(
        transform,
        drawShape("M-4-24H5L5-6H-11Q-6-12-4-14Z", INK.peach, 0.7),
        drawShape("M-13-6H8V-2H5V6H2V-2H-6V6H-9V-2H-13Z", INK.black),
      ),
    ),
    drawGarment(KIMONO),
    SLEEVES.map(drawGarment),
    ["M-20-92Q2-84 23-92", "M8-80Q4-46 22-18", "M-12-70Q-16-44-10-18"].map((fold) =>
      drawStroke(fold, [0, 1.3, 0]),
    ),
    drawShape("M-24-138Q0-132 25-139L24-112Q0-106-24-112Z", INK.indigo, 0.9),
    drawShape(
      "M0-126L-14-98-3-96 2-116 12-94 22-100ZM0-128L-19-144Q-26-128-19-114ZM4-128L24-144Q30-128 24-114Z",
      INK.ochre,
      0.9,
    ),
    drawShape("M-3-135H7V-119H-3Z", INK.yellow, 0.8),
    drawUmbrella({ x: -8, y: -196, rotationDeg: -18 }, INK.vermilion),
  ];
}

function drawRunner(transform: Transform): Layer {
  return drawGroup(
    transform,
    ["M-4-34L12-22 8-2 16 0", "M-6-34L-12-16-28-12-28-5"].map((leg) =>
      drawStroke(leg, [12, 9, 7, 4, 3], mixInks(INK.peach, INK.rust, 0.3), 0.7),
    ),
    drawShape("M14-68C-6-72-20-54-30-34L-18-36-18-28-8-32-4-25 4-32 14-30Q22-50 14-68Z", INK.ochre, 0.8),
    drawRepeated(16, (index) =>
      drawLine(
        `M${(index % 8) * 3 - 7} ${index < 8 ? -63 : -48}l${(index % 8) * 1.4 - 12} 14`,
        0.6,
        INK.brown,
      ),
    ),
    drawShape("M-8-74L22-82 38-56Q12-58-8-74Z", INK.sand, 0.8),
  );
}

function drawRain(random: Random, count: number, slant: number, color: string): Layer {
  return drawRepeated(count, (index) => {
    const y = random(-60, 200);
    const length = random(180, 360);
    return drawLine(
      `M${-130 + (index * 740) / count + y * slant} ${y}l${length * slant} ${length}`,
      random(0.3, 0.75),
      color,
    );
  });
}

export const picture: Picture = {
  description: "黒い雲から激しい夕立が降り、河口の橋を赤い蛇の目傘の人と蓑を着た人が急いで渡っています。",
  draw: (random) => [
    drawBand(0, 400, [
      [0, INK.slate],
      [0.36, mixInks(INK.gray, INK.mist, 0.5)],
      [0.55, mixInks(INK.blue, INK.gray, 0.5)],
      [1, INK.night],
    ]),
    drawShape(
      "M-10 110C40 76 90 96 150 92S260 120 330 128L420 150-10 160Z",
      createGradient([
        [0, INK.slate],
        [1, INK.slate, 0.2],
      ]),
    ),
    drawRepeated(8, (index) =>
      drawGroup(
        { x: 290 + index * 42, y: 152 + random(-4, 4), scale: random(0.7, 1.1), opacity: 0.7 },
        drawShape("M-20-6Q0 0 22-9L14 2H-15Z", INK.slate),
        drawLine("M0-2V-44L18-6M0-44L-17-5", 0.8, INK.slate),
      ),
    ),
    drawBlurred(
      5,
      drawShape("M-30-20H630V52C560 84 520 44 450 62S340 34 280 46 160 18 100 36-30 30-30 30Z", INK.black),
    ),
    drawRipples(random, { top: 300, bottom: 400, left: 280 }, 26, INK.blue),
    samplePath(NEAR_EDGE, 7)
      .slice(2)
      .map(({ x, y }) =>
        drawLine(
          `M${x} ${y}l3 112M${x + 24} ${y - 8}l6 100M${x} ${y + 30}l27 44M${x + 26} ${y + 22}l-24 60`,
          6,
          INK.black,
        ),
      ),
    drawGroup({ y: 7 }, drawLine(NEAR_EDGE, 14, INK.bark)),
    drawShape(DECK, createBokashi(INK.sand, INK.brown), 1),
    drawClipped(
      DECK,
      samplePath(FAR_EDGE, 44).map(({ x, y }) => drawLine(`M${x - 110} ${y - 70}l330 210`, 0.5, INK.brown)),
    ),
    drawRailing(FAR_EDGE, 50),
    drawRunner({ x: 510, y: 250, scale: 0.8 }),
    drawRunner({ x: 390, y: 280, scale: 1.15 }),
    drawBlurred(3, drawStroke("M172 356l-2 50", [50, 26], INK.bark)),
    drawGroup({ x: 174, y: 354, scale: 1.12, rotationDeg: -2 }, drawWoman(random)),
    drawRailing(NEAR_EDGE, 48),
    drawGroup({ opacity: 0.6 }, drawRain(random, 104, 0.3, INK.night), drawRain(random, 96, 0.22, INK.white)),
  ],
};
