import {
  createGradient,
  createSplinePath,
  drawCircle,
  drawClipped,
  drawLine,
  drawRepeated,
  drawShape,
  drawStroke,
  INK,
  mixInks,
  samplePath,
  type Area,
  type Fill,
  type Layer,
  type Point,
  type Random,
} from "../../toolkit";
import { offsetPoint } from "./curves";
import { drawHatching } from "./patterns";

/** Draws `outline` as a rock with a broken edge, and with facets and cracks scattered over its bounds. */
export function drawRock(random: Random, outline: string, litColor: string, shadeColor: string): Layer {
  const samples = samplePath(outline, 90);
  const edge = `M${samples.map(({ x, y }) => `${x + random(-2, 2)} ${y + random(-2, 2)}`).join("L")}Z`;
  const [left, right] = [Math.min, Math.max].map((pick) => pick(...samples.map(({ x }) => x)));
  const [top, bottom] = [Math.min, Math.max].map((pick) => pick(...samples.map(({ y }) => y)));
  const keyColor = mixInks(shadeColor, INK.night, 0.55);
  const size = Math.min(Math.sqrt((right - left) * (bottom - top)) / 4, 34);
  const facets = drawRepeated(Math.round(((right - left) * (bottom - top) * 1.3) / size ** 2), () => {
    const width = size * random(0.5, 1.2);
    const height = size * random(0.6, 1.8);
    const ridge = `M${random(left, right)} ${random(top, bottom)}l${width * 0.2} ${-height * 0.55}l${width * 0.25} ${-height * 0.1}l${width * 0.1} ${-height * 0.35}l${width * 0.6} ${random(-6, 3)}`;
    const facetColor = random() < 0.45 ? mixInks(litColor, shadeColor, 0.15) : shadeColor;
    return [
      drawShape(
        `${ridge}l${width * 0.2} ${height}Z`,
        createGradient(
          [
            [0, facetColor, 0.8],
            [1, facetColor, 0],
          ],
          60,
        ),
      ),
      drawStroke(ridge, [0, 0.9, 1.7, 0], keyColor),
    ];
  });
  return [
    drawShape(
      edge,
      createGradient([
        [0, litColor],
        [1, shadeColor],
      ]),
    ),
    drawClipped(edge, facets),
    drawLine(edge, 1.2, keyColor),
  ];
}

/** Returns `outline`, which must run clockwise, with its edge broken into `count` uneven arcs: cloud, foam or foliage. */
export function createScallopedPath(random: Random, outline: string, count: number): string {
  const points = samplePath(outline, count * 3).filter(
    ({ index, progress }) => index === 0 || progress === 1 || random() < 0.36,
  );
  const arcs = points.slice(1).map(({ x, y }, index) => {
    const radius = Math.hypot(x - points[index].x, y - points[index].y) * 0.6;
    return `A${radius} ${radius} 0 0 1 ${x} ${y}`;
  });
  return `M${points[0].x} ${points[0].y}${arcs.join("")}Z`;
}

/** Draws a cloud below `ridge`, which runs left to right, fading out toward its base. */
export function drawCloud(random: Random, ridge: string, litColor: string, baseColor: string): Layer {
  const samples = samplePath(ridge, 9);
  const base = Math.max(...samples.map(({ y }) => y));
  const fill = createGradient([
    [0.05, litColor],
    [0.55, baseColor, 0.85],
    [0.95, baseColor, 0],
  ]);
  const innerRidge = createSplinePath(samples.map(({ x, y }) => [x, base - (base - y) * random(0.4, 0.8)]));
  return [ridge, innerRidge].map((path) => drawShape(createScallopedPath(random, path, 24), fill));
}

/** Scatters thin horizontal strokes over `area`: stratus clouds, or reflections on calm water. */
export function drawStreaks(random: Random, area: Area, count: number, maxLength: number, fill: Fill): Layer {
  const { top, bottom, left = 0, right = 400 } = area;
  return drawRepeated(count, () => {
    const length = maxLength * random(0.35, 1);
    const path = `M${random(left, right) - length / 2} ${random(top, bottom)}q${length / 4} -2 ${length / 2} 0t${length / 2} 0`;
    return drawStroke(path, [0, length * random(0.02, 0.05), length * random(0.02, 0.05), 0], fill);
  });
}

/** Draws one wave below `crest`, which runs left to right, with carved lines that follow the crest. */
export function drawSwell(
  crest: string,
  depth: number,
  crestColor: string,
  troughColor: string,
  lineColor: string,
): Layer {
  const samples = samplePath(crest, 12);
  const trough = createSplinePath(samples.map(({ x, y }) => [x - depth * 0.3, y + depth * 0.7]));
  const bottom = Math.max(...samples.map(({ y }) => y)) + depth;
  return [
    drawShape(
      `${crest}V${bottom}H${samples[0].x}Z`,
      createGradient([
        [0, crestColor],
        [0.8, troughColor],
      ]),
    ),
    drawHatching(crest, trough, 7, [0.2, 1, 0, 1.2, 0.1, 0.9, 0], lineColor),
    drawStroke(crest, [1, depth / 16, 1, depth / 14, 1], INK.white),
  ];
}

/** Draws foam as a scalloped band along `path`, with spray around it. */
export function drawFoam(random: Random, path: string, width: number, color: string = INK.white): Layer {
  const samples = samplePath(path, 110);
  const drawBubbles = (size: number, fill: string, offsetY: number): Layer =>
    samples.map(({ x, y, progress }) => {
      const radius = size * (0.2 + 0.8 * Math.sin(progress * Math.PI));
      return drawCircle(
        x + random(-radius, radius),
        y + offsetY + random(-radius, radius),
        radius * random(0.4, 1),
        fill,
      );
    });
  return [
    drawBubbles(width / 3, mixInks(color, INK.blue, 0.35), width / 5),
    drawStroke(path, [1, width * 0.7, width * 0.4, width * 0.8, width * 0.5, 1], color),
    drawBubbles(width / 3, color, 0),
    samples
      .filter(({ index }) => index % 3 === 0)
      .map(({ x, y }) =>
        drawCircle(x + random(-width, width), y - width * random(0, 1.6), random(0.4, 1.4), color),
      ),
  ];
}

/** Draws a flat pad of pine needles centered on `center`, as fans of needles over a dark mass. */
export function drawPinePad(
  random: Random,
  center: Point,
  width: number,
  darkColor: string,
  lightColor: string,
): Layer {
  const needleLength = 5 + width * 0.07;
  const drawFans = (color: string, baseColor: string, offsetY: number): Layer =>
    drawRepeated(Math.round(width / 3.4), () => {
      const spread = random(-1, 1);
      const origin = {
        x: center[0] + (spread * width) / 2,
        y: center[1] + offsetY - random(0, width * 0.17) * (1 - spread ** 2),
      };
      const tips = Array.from({ length: 11 }, (_, index) =>
        offsetPoint(origin, -172 + index * 16 + spread * 14, needleLength * random(0.85, 1.15)).join(" "),
      );
      const start = `M${origin.x} ${origin.y}`;
      return [
        drawShape(
          `${start}L${tips.join("L")}Z`,
          createGradient([
            [0, baseColor, 0.2],
            [0.6, baseColor],
          ]),
        ),
        drawLine(tips.map((tip) => `${start}L${tip}`).join(""), 0.65, color),
      ];
    });
  return [drawFans(darkColor, darkColor, 4), drawFans(lightColor, darkColor, 0)];
}
