import {
  createBokashi,
  createCurve,
  createEllipsePath,
  createGradient,
  createScallopedPath,
  drawBand,
  drawGroup,
  drawLine,
  drawRain,
  drawRepeated,
  drawShape,
  drawStreaks,
  drawStroke,
  INK,
  mixInks,
  type Layer,
  type Picture,
  type Random,
} from "../toolkit";

const RAIN_AREA = { top: -80, bottom: 500, left: 0, right: 440 };
const WATERLINE = 470;
const SHADE_COLOR = mixInks(INK.vermilion, INK.crimson, 0.6);
const PILLAR_FILL = createGradient(
  [
    [0, INK.orange],
    [0.3, INK.vermilion],
    [1, mixInks(INK.crimson, INK.bark, 0.35)],
  ],
  0,
);

function drawSupportPost(x: number, y: number, height: number): Layer {
  return drawGroup(
    { x, y },
    drawShape(`M-12 0L-10 ${-height}H10L12 0Q0 4 -12 0Z`, PILLAR_FILL, 1),
    drawShape("M-12 0V-18H12V0Q0 4 -12 0Z", INK.bark),
    drawShape(`M-19 ${-height}q14 -4 19 -13q5 9 19 13v3h-38Z`, INK.pine, 1),
  );
}

function drawLeg(x: number, lean: number): Layer {
  return drawGroup(
    { x },
    drawSupportPost(38, -12, 104),
    [-42, -90].map((y) => drawShape(`M-54 ${y + 10}L54 ${y - 12}v11L-54 ${y + 23}Z`, SHADE_COLOR, 1)),
    drawShape(`M-24 0Q-18 -80 ${lean - 15} -268h30Q20 -80 24 0Q0 7 -24 0Z`, PILLAR_FILL, 1.2),
    drawShape(
      "M-24 0L-22 -30H22L24 0Q0 7 -24 0Z",
      createGradient([
        [0, INK.bark, 0],
        [0.5, INK.bark],
      ]),
    ),
    [-42, -90].map((y) => drawShape(`M-54 ${y + 10}L-8 ${y}v12L-54 ${y + 23}Z`, INK.vermilion, 1)),
    drawSupportPost(-40, 18, 122),
    drawShape(`M${lean - 21} -266h42v9h-42Z`, SHADE_COLOR, 1),
  );
}

/** Draws a four-legged gate whose pillars meet the water at y = 0. */
function drawTorii(): Layer {
  return [
    drawShape("M-150 -222H150V-200H-150Z", createBokashi(INK.vermilion, SHADE_COLOR), 1.2),
    drawLeg(-92, 12),
    drawLeg(92, -12),
    drawShape("M-166 -292Q0 -266 166 -292L158 -270Q0 -252 -158 -270Z", SHADE_COLOR, 1.2),
    drawShape("M-182 -314Q0 -278 182 -314L172 -291Q0 -264 -172 -291Z", INK.vermilion, 1.2),
    drawShape(
      "M-196 -330Q0 -296 196 -330L190 -312Q0 -278 -190 -312Z",
      mixInks(INK.pine, INK.slate, 0.4),
      1.2,
    ),
    drawStroke("M-196 -331Q0 -298 196 -331", [2, 4, 2], INK.aqua),
    drawShape("M-17 -268H17V-216H-17Z", INK.ochre, 1),
    drawShape("M-11 -262H11V-222H-11Z", INK.indigo, 0.6),
  ];
}

function drawMistyHills(random: Random): Layer {
  const ridges = [
    "-10 250; 60 200, 130 216, 220 280, 300 300, 410 270",
    "-10 350; 80 330, 180 346, 280 310, 350 320, 410 350",
    "-10 384; 50 376, 130 396, 230 404, 330 386, 410 380",
  ];
  return ridges.map((ridge, index) =>
    drawShape(
      createScallopedPath(random, createCurve(`-10 426; ${ridge}; 410 426`), 130),
      createGradient([
        [0, mixInks(INK.gray, INK.pine, 0.25 + index * 0.22)],
        [0.85, mixInks(INK.mist, INK.teal, index * 0.18)],
      ]),
    ),
  );
}

function drawReflection(random: Random): Layer {
  return [
    [104, 12],
    [150, 24],
    [186, 10],
    [290, 12],
    [338, 24],
    [378, 10],
  ].map(([x, halfWidth]) =>
    drawRepeated(30, (row) => {
      const start = x - halfWidth - 4 + Math.sin(row * 0.8) * (2 + row * 0.2) + random(-3, 3);
      return drawStroke(
        `M${start} ${WATERLINE - 6 + row * 4.8}h${halfWidth * 2 + 8}`,
        [0, 4.6 - row * 0.1, 4 - row * 0.1, 0],
        mixInks(SHADE_COLOR, INK.teal, 0.15 + row / 60),
      );
    }),
  );
}

export const picture: Picture = {
  description: "雨にけむる山を背に、朱色の大鳥居が満ち潮の海に立ち、水面に映っています。",
  draw: (random) => [
    drawBand(0, 430, [
      [0, mixInks(INK.slate, INK.indigo, 0.4)],
      [0.25, INK.gray],
      [0.6, INK.mist],
    ]),
    drawMistyHills(random),
    drawBand(424, 600, [
      [0, INK.mist],
      [0.35, mixInks(INK.aqua, INK.gray, 0.5)],
      [1, mixInks(INK.teal, INK.indigo, 0.55)],
    ]),
    drawStreaks(random, { top: 428, bottom: 470 }, 24, 70, mixInks(INK.teal, INK.gray, 0.6)),
    drawReflection(random),
    drawRepeated(16, () =>
      drawGroup(
        { x: random(0, 400), y: random(490, 595), scale: random(0.6, 1.3) },
        [8, 17].map((radius) => drawLine(createEllipsePath(0, 0, radius, radius / 5), 0.6, INK.mist)),
      ),
    ),
    drawGroup({ x: 244, y: WATERLINE, scale: 1.03 }, drawTorii()),
    drawGroup(
      { opacity: 0.6 },
      drawRain(random, RAIN_AREA, 50, -0.16, INK.slate),
      drawRain(random, RAIN_AREA, 100, -0.16, INK.white),
    ),
  ],
};
