import {
  createBokashi,
  createGradient,
  drawClipped,
  drawLine,
  drawRepeated,
  drawShape,
  drawStroke,
  type Layer,
} from "./brushes";
import { samplePath } from "./geometry";
import { INK, mixInks } from "./palette";
import type { Random } from "./random";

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
    drawShape(edge, createBokashi(litColor, shadeColor)),
    drawClipped(edge, facets),
    drawLine(edge, 1.2, keyColor),
  ];
}
