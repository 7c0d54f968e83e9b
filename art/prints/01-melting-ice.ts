import {
  createGradient,
  drawBand,
  drawClipped,
  drawGroup,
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
} from "../toolkit";

const ICE = createGradient(
  [
    [0, INK.white],
    [0.6, mixInks(INK.white, INK.paleBlue, 0.3)],
    [1, mixInks(INK.paleBlue, INK.white, 0.2)],
  ],
  60,
);
const ICE_EDGE = mixInks(INK.aqua, INK.blue, 0.3);
const SHORE_ICE =
  "M610 168L540 176 520 190 470 196 486 214 440 226 452 246 414 266 446 284 420 312 468 330 446 362 480 410H610Z";

function drawBay(random: Random): Layer {
  return [
    drawBand(0, 120, [
      [0, mixInks(INK.rose, INK.peach, 0.55)],
      [0.7, INK.moon],
    ]),
    drawShape(
      "M250 112Q330 104 380 80T450 66 520 44 610 60V114Z",
      createGradient([
        [0, INK.white],
        [0.35, INK.lavender],
        [1, mixInks(INK.lavender, INK.moon, 0.6)],
      ]),
    ),
    drawBand(110, 400, [
      [0, mixInks(INK.aqua, INK.moon, 0.5)],
      [0.25, mixInks(INK.aqua, INK.blue, 0.4)],
      [0.65, INK.blue],
      [1, INK.indigo],
    ]),
    drawRipples(random, { top: 120, bottom: 400 }, 70, INK.paleBlue),
  ];
}

function drawIceSlab(random: Random, outline: string, thickness: number): Layer {
  const edgeSamples = samplePath(outline, 9);
  return [
    drawGroup({ y: thickness * 1.9, opacity: 0.35 }, drawShape(outline, INK.aqua, thickness, INK.aqua)),
    drawRepeated(4, (index) =>
      drawGroup(
        { y: thickness * (1 - index / 4) },
        drawShape(outline, ICE_EDGE, index ? 0 : 0.8, INK.indigo),
      ),
    ),
    drawShape(outline, ICE, 0.6, INK.blue),
    drawClipped(
      outline,
      edgeSamples
        .slice(1, 3)
        .map(({ x, y, angleDeg }) =>
          drawGroup(
            { x, y, rotationDeg: angleDeg + random(50, 130), scale: thickness / 9 },
            drawStroke("M0 0l14 3 10-5 20 5", [1.8, 0], INK.blue),
            drawStroke("M14 3l12 10", [1, 0], INK.blue),
          ),
        ),
    ),
  ];
}

function drawFloe(random: Random, x: number, y: number, radius: number): Layer {
  const corners = Array.from({ length: 9 }, (_, index) => {
    const angle = ((index + random(-0.4, 0.4)) / 9) * Math.PI * 2;
    const distance = radius * random(0.68, 1.15);
    return `${x + Math.cos(angle) * distance} ${y + Math.sin(angle) * distance * (y / 900)}`;
  });
  return drawIceSlab(random, `M${corners.join("L")}Z`, 1 + radius / 10);
}

function drawFloes(random: Random): Layer {
  const nearFloes = [
    [400, 190, 44],
    [300, 196, 34],
    [205, 206, 24],
    [346, 240, 70],
    [240, 246, 36],
    [150, 256, 22],
    [176, 292, 17],
    [385, 292, 22],
    [282, 318, 104],
    [124, 340, 44],
    [400, 372, 42],
    [180, 378, 18],
  ];
  return [
    drawRepeated(34, (index) =>
      drawFloe(random, random(150 - index, 610), 116 + index * 1.6, random(10, 18) + index * 0.5),
    ),
    drawIceSlab(random, SHORE_ICE, 9),
    ["M452 246l44 6 22-10 50 14 44-6", "M468 330l40-14 26 10 34-22 44 4", "M518 242l14 34-8 22 10 28"].map(
      (crack) => drawStroke(crack, [5, 2.6, 1.6, 0], INK.blue),
    ),
    nearFloes.map(([x, y, radius]) => drawFloe(random, x, y, radius)),
  ];
}

function drawWind(): Layer {
  const gusts = ["M120 176C240 196 330 120 440 140Q500 152 560 138", "M220 70C300 96 380 20 540 34"];
  return gusts.map((gust) =>
    drawRepeated(3, (index) =>
      drawGroup(
        { x: -index * 12, y: -index * 5, opacity: 0.9 - index * 0.2 },
        drawStroke(gust, [0, 2.4, 1.6, 0], INK.white),
      ),
    ),
  );
}

function drawWillow(random: Random): Layer {
  const limb = "M26 190C52 110 60 50 170-12";
  return [
    drawStroke("M4 420C44 330 0 270 26 190S60 50 170-12", [76, 48, 38, 30, 20, 10], INK.bark, 1),
    drawRepeated(22, (index) =>
      drawStroke(`M${random(8, 30)} ${180 + index * 10}q4 14-2 34`, [0, 2.4, 0], INK.brown),
    ),
    drawRepeated(20, (index) => {
      const root = samplePath(limb, 36)[16 + index];
      const twig = `M${root.x} ${root.y}c${random(30, 60)}-24 ${random(40, 80)} ${random(50, 100)} ${random(110, 270)} ${random(40, 120)}`;
      return [
        drawStroke(twig, [1.8, 1, 0.4], mixInks(INK.brown, INK.leaf, 0.3)),
        samplePath(twig, 14)
          .slice(2)
          .map(({ x, y, angleDeg, index: budIndex }) =>
            drawGroup(
              { x, y, rotationDeg: angleDeg + (budIndex % 2 ? 26 : -26) },
              drawShape(
                "M0 0Q5-4 13 0Q5 3 0 0Z",
                mixInks(INK.leaf, INK.yellow, random(0, 0.5)),
                0.3,
                INK.pine,
              ),
            ),
          ),
      ];
    }),
  ];
}

export const picture: Picture = {
  description:
    "芽吹いた柳を春風がなびかせ、入り江に張っていた氷が割れて、青い水の上をゆっくり流れていきます。",
  draw: (random) => [drawBay(random), drawFloes(random), drawWind(), drawWillow(random)],
};
