import {
  createEllipsePath,
  drawClipped,
  drawGroup,
  drawLine,
  drawShape,
  joinLayers,
  type Layer,
} from "../toolkit";
import {
  BLEED,
  CENTER,
  drawBinding,
  drawCrescent,
  drawMoon,
  drawSea,
  drawSky,
  drawWaveScale,
  FULL_CANVAS_PATH,
  ICON_SIZE,
  THEME,
} from "./motifs";

/** The night sea where a sheet has just been torn off. `drawSky` goes behind it. */
export function drawIconForeground(): Layer {
  return [drawMoon(CENTER - 6, 505, 212), drawSea(722), drawBinding()];
}

/** An Android adaptive layer is 108 dp, of which a launcher shows the central 72 dp. */
export function fitToAdaptiveLayer(layer: Layer): Layer {
  const scale = ICON_SIZE / (ICON_SIZE + 2 * BLEED);
  return drawGroup({ x: BLEED * scale, y: BLEED * scale, scale }, layer);
}

/** Android tints this layer and reads only its alpha, so overlaps are cut out with a mask. */
export function drawMonochromeMark(): Layer {
  const radius = 350;
  const waveCenters = [
    [-140, 750],
    [140, 750],
    [-280, 825],
    [0, 825],
    [280, 825],
    [-140, 900],
    [140, 900],
  ];
  const mask = [
    drawClipped(
      createEllipsePath(CENTER, CENTER, radius),
      drawCrescent(CENTER - 6, 400, 165, "#FFF"),
      waveCenters.map(([offset, y]) => drawWaveScale(CENTER + offset, y, 150, "#FFF", "#000")),
    ),
    drawLine(createEllipsePath(CENTER, CENTER, radius), 22, "#FFF"),
  ];
  return `<mask id="mark">${joinLayers(mask)}</mask><g mask="url(#mark)">${drawShape(FULL_CANVAS_PATH, "#FFF")}</g>`;
}

/** A round window on the same sea. It fills the image, so a circular mask of that size removes nothing. */
export function drawSplashMark(): Layer {
  const windowPath = createEllipsePath(CENTER, CENTER, CENTER - 16);
  return [
    drawClipped(windowPath, drawSky(), drawMoon(CENTER - 6, 370, 230), drawSea(630)),
    drawLine(windowPath, 18, THEME.paper),
  ];
}
