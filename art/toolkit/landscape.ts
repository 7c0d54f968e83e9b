import {
  createBokashi,
  createGradient,
  drawClipped,
  drawGroup,
  drawLine,
  drawRepeated,
  drawShape,
  drawStroke,
  type Layer,
} from "./brushes";
import { createScallopedPath, offsetPoint } from "./curves";
import { createSplinePath, samplePath } from "./geometry";
import { INK, mixInks } from "./palette";
import type { Random } from "./random";
import type { Area } from "./scenery";

/** Draws `outline` as a rock with a broken edge, and with facets and cracks scattered over its bounds. */
export function drawRock(random: Random, outline: string, litColor: string, shadeColor: string): Layer {
  const samples = samplePath(outline, 90);
  const edge = `M${samples.map(({ x, y }) => `${x + random(-2, 2)} ${y + random(-2, 2)}`).join("L")}Z`;
  const [left, right] = [Math.min, Math.max].map((getBound) => getBound(...samples.map(({ x }) => x)));
  const [top, bottom] = [Math.min, Math.max].map((getBound) => getBound(...samples.map(({ y }) => y)));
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
    drawShape(edge, createBokashi(litColor, shadeColor)),
    drawClipped(edge, facets),
    drawLine(edge, 1.2, keyColor),
  ];
}

/** Draws a hill below `ridge`, which runs left to right, as rows of tree crowns down to `baseY`. */
export function drawWoodedHill(
  random: Random,
  ridge: string,
  baseY: number,
  topColor: string,
  baseColor: string,
): Layer {
  const [start, end] = samplePath(ridge, 2);
  const samples = samplePath(ridge, 12);
  return [1, 0.68, 0.38].map((heightRatio) => {
    const row = createSplinePath(
      samples.map(({ x, y }) => [x, baseY - (baseY - y) * heightRatio * random(0.85, 1.1)]),
    );
    const crowns = createScallopedPath(random, row, Math.round((end.x - start.x) / 6));
    return drawShape(crowns.replace("Z", `V${baseY}H${start.x}Z`), createBokashi(topColor, baseColor));
  });
}

/** Scatters pebbles or clods, lit from above, that grow toward the bottom of `area`. */
export function drawPebbles(
  random: Random,
  area: Required<Area>,
  count: number,
  litColor: string,
  shadeColor: string,
): Layer {
  return drawRepeated(count, (index) => {
    const proximity = index / count;
    const center = { x: random(area.left, area.right), y: area.top + proximity * (area.bottom - area.top) };
    const radius = 1.5 + random() ** 3 * (3 + proximity * 9);
    const corners = [0, 60, 120, 180, 240, 300].map((angleDeg) =>
      offsetPoint({ x: 0, y: 0 }, angleDeg, radius * random(0.7, 1.2)),
    );
    return drawGroup(
      { ...center, scaleY: 0.6 },
      drawShape(createSplinePath(corners, true), createBokashi(litColor, shadeColor), 0.5, shadeColor),
    );
  });
}
