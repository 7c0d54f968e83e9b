import {
  createBokashi,
  createEllipsePath,
  createGradient,
  createRectanglePath,
  drawBand,
  drawCloudBank,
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

const SNOW = createGradient([
  [0.3, INK.white],
  [1, mixInks(INK.paleBlue, INK.mist, 0.5)],
]);
const TIMBER = mixInks(INK.bark, INK.slate, 0.25);
const WATER_LINE = 306;

function drawOvercastSky(random: Random): Layer {
  return [
    drawBand(0, 262, [
      [0, INK.slate],
      [0.7, INK.gray],
      [0.9, INK.mist],
      [1, INK.sand],
    ]),
    drawCloudBank(random, "M-50 190C200 190 400 214 650 200", INK.gray),
    drawCloudBank(random, "M-50 110C200 120 380 170 650 136", mixInks(INK.slate, INK.gray, 0.45)),
    drawCloudBank(random, "M-50 30C160 70 400 50 650 84", INK.slate),
  ];
}

function drawCedar(x: number, y: number, scale: number): Layer {
  return drawGroup(
    { x, y, scale },
    drawRepeated(4, (tier) =>
      drawGroup(
        { y: -tier * 9, scale: 1 - tier * 0.2 },
        drawShape("M0 -20L14 2L7 0L3 4L-3 1L-8 4L-14 1Z", mixInks(INK.pine, INK.slate, 0.5)),
        drawShape("M0 -21L11 -3L4 -6L0 -2L-4 -6L-11 -3Z", INK.mist),
      ),
    ),
  );
}

function drawHillside(random: Random): Layer {
  const ridge = "M-10 84C60 70 110 110 170 132S290 200 350 220S430 250 470 262";
  return [
    drawShape(
      `${ridge}V290H-10Z`,
      createGradient([
        [0, INK.mist],
        [0.8, INK.slate],
      ]),
    ),
    [6, 30, 56].map((offset) =>
      samplePath(ridge, 26)
        .filter(({ y }) => y + offset < 262)
        .map(({ x, y, progress }) =>
          drawCedar(x + random(-9, 9), y + offset + random(0, 14), random(0.7, 1.1) - progress * 0.4),
        ),
    ),
  ];
}

/** Draws a boathouse from the water, with the center of its open ground floor at the origin. */
function drawBoathouse(transform: Transform, isLit: boolean): Layer {
  const windowColor = isLit ? INK.yellow : INK.gray;
  return drawGroup(
    transform,
    drawRepeated(16, (index) =>
      drawStroke(
        `M${-62 + (index % 3) * 6} ${5 + index * 4}h${136 - index * 3}`,
        [0, 4 - index * 0.2, 3, 0],
        INK.night,
      ),
    ),
    isLit
      ? drawRepeated(10, (index) =>
          drawStroke(
            `M${-26 + ((index * 7) % 12)} ${24 + index * 4.4}h${42 - index * 2}`,
            [0, 2.4, 0],
            INK.yellow,
          ),
        )
      : "",
    drawShape("M50 0L92 -12V-92L50 -88Z", INK.black),
    drawShape("M-50 0V-88L0 -116L50 -88V0Z", createBokashi(INK.bark, mixInks(TIMBER, INK.rust, 0.35)), 1),
    drawRepeated(13, (index) => drawLine(`M${index * 7.5 - 45} -90V0`, 0.5)),
    drawShape(createRectanglePath(-36, -38, 72, 38), INK.night, 1),
    drawShape("M-22 -16L-2 -24L20 -16L10 0H-12Z", INK.brown, 0.8),
    drawLine("M-2 -26V0", 1.6, INK.sand),
    drawShape(
      createRectanglePath(-28, -82, 56, 26),
      createBokashi(mixInks(windowColor, INK.rust, 0.3), windowColor),
      1,
    ),
    drawLine("M-14 -82v26M0 -82v26M14 -82v26M-28 -73h56M-28 -64h56", 0.8, INK.bark),
    drawShape("M-57 -42Q-55 -52 -46 -52H46Q55 -52 57 -42Z", SNOW, 0.7),
    drawLine("M-63 -80L0 -113L63 -80", 4),
    drawShape(
      "M-66 -82Q-68 -91 -58 -95L-6 -124Q0 -128 10 -128L50 -126L102 -97Q108 -92 104 -87L64 -82L0 -115Z",
      SNOW,
      0.8,
    ),
    drawStroke("M2 -124L62 -90", [0, 1, 0], INK.gray),
    drawShape("M-54 -4H-36V5H-54ZM36 -4H54L94 -15V-8L54 5H36Z", INK.gray, 0.8),
  );
}

function drawMooredBoat(): Layer {
  return drawGroup(
    { x: 462, y: 352 },
    drawRepeated(5, (index) =>
      drawStroke(`M${-56 + index * 6} ${12 + index * 4}h${130 - index * 14}`, [0, 3, 0], INK.night),
    ),
    drawShape("M-84 -24C-40 -6 20 -4 72 -10L68 10H-46Z", INK.brown, 1),
    drawLine("M-66 -9Q0 6 70 0", 0.7),
    drawShape(
      "M-86 -25C-70 -28 -50 -17 -24 -17C-14 -36 26 -38 42 -17L72 -16L74 -9C20 0 -40 -4 -86 -25Z",
      SNOW,
      0.8,
    ),
    drawShape("M18 -9Q28 -30 40 -10Z", INK.bark),
    drawLine("M-80 -20Q-92 0 -108 -18", 0.8, INK.sand),
    drawStroke("M-108 18L-110 -40", [5, 4], INK.bark),
    drawShape(createEllipsePath(-110, -41, 4.4, 3), INK.white),
  );
}

export const picture: Picture = {
  description: "重い雲が空をふさぎ、雪をかぶった舟屋の並ぶ入り江に窓の灯りが映っています。",
  draw: (random) => [
    drawOvercastSky(random),
    drawHillside(random),
    drawBand(260, 400, [
      [0, INK.gray],
      [0.25, INK.slate],
      [1, INK.indigo],
    ]),
    drawRipples(random, { top: 266, bottom: 396, left: 240 }, 26, INK.paleBlue),
    drawBoathouse({ x: 398, y: WATER_LINE - 36, scale: 0.36 }, false),
    drawBoathouse({ x: 336, y: WATER_LINE - 26, scale: 0.54 }, true),
    drawBoathouse({ x: 242, y: WATER_LINE - 10, scale: 0.8 }, false),
    drawBoathouse({ x: 104, y: WATER_LINE + 14, scale: 1.18 }, true),
    drawBoathouse({ x: -84, y: WATER_LINE + 40, scale: 1.4 }, false),
    drawMooredBoat(),
    drawSpecks(random, { top: 0, bottom: 400 }, 330, 1.9, INK.white),
  ],
};
