import {
  createBokashi,
  createEllipsePath,
  createGradient,
  drawCircle,
  drawGroup,
  drawLine,
  drawRepeated,
  drawShape,
  INK,
  mixInks,
  type Layer,
  type Picture,
} from "../toolkit";

const WAVE_RADIUS = 46;
const CENTER = { x: 200, y: 300 };

function drawWaveScale(x: number, y: number): Layer {
  return [
    drawCircle(x, y, WAVE_RADIUS, INK.indigo),
    drawShape(
      createEllipsePath(x, y, WAVE_RADIUS),
      createGradient([
        [0, INK.blue, 0.75],
        [0.4, INK.indigo, 0],
      ]),
      2.6,
      INK.paleBlue,
    ),
    [0.77, 0.54, 0.31].map((ratio) =>
      drawLine(
        createEllipsePath(x, y, WAVE_RADIUS * ratio),
        1.7,
        mixInks(INK.blue, INK.paleBlue, ratio * 0.7),
      ),
    ),
  ];
}

function drawSeigaiha(): Layer {
  return drawRepeated(29, (row) =>
    drawRepeated(7, (column) =>
      drawWaveScale(CENTER.x + (column * 2 - 6 + (row % 2)) * WAVE_RADIUS, (row * WAVE_RADIUS) / 2),
    ),
  );
}

function drawBorder(): Layer {
  const createFrame = (inset: number, radius: number): string => {
    const [width, height] = [400, 600].map((side) => side - 2 * (inset + radius));
    const createNotch = (x: number, y: number): string =>
      `a${radius} ${radius} 0 0 0 ${x * radius} ${y * radius}`;
    return `M${inset + radius} ${inset}h${width}${createNotch(1, 1)}v${height}${createNotch(-1, 1)}h${-width}${createNotch(-1, -1)}v${-height}${createNotch(1, -1)}Z`;
  };
  return [
    drawShape(`M0 0V600H400V0Z${createFrame(27, 21)}`, INK.indigo),
    drawLine(createFrame(19, 19), 3, INK.moon),
    drawLine(createFrame(27, 21), 1.2, INK.ochre),
  ];
}

function drawMoonEmblem(): Layer {
  return drawGroup(
    CENTER,
    drawCircle(0, 0, 82, INK.night),
    drawLine(createEllipsePath(0, 0, 76), 3, INK.moon),
    drawLine(createEllipsePath(0, 0, 69), 1, INK.ochre),
    drawGroup(
      { rotationDeg: 32 },
      drawShape(
        "M-18 -51A54 54 0 1 1 -18 51A52 52 0 0 0 -18 -51Z",
        createBokashi(INK.moon, mixInks(INK.moon, INK.yellow, 0.6)),
      ),
    ),
  );
}

export const picture: Picture = {
  description: "藍色の青海波の模様を細い枠が囲み、中央に三日月の紋があります。",
  draw: () => [drawSeigaiha(), drawBorder(), drawMoonEmblem()],
};
