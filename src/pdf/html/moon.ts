import { createMoonShadowPath, DIAL, MARE_SOFT_EDGE, MARIA, type Mare } from "@/moon/moonGeometry";
import { colors } from "@/ui/theme";
import { encodeBitmap, type Rgb } from "./bitmap";

/** The surface has no sharp detail; the outline and the shadow over it are vectors. */
const SURFACE_SIZE_PX = 96;

function parseColor(hexColor: string): Rgb {
  return [1, 3, 5].map((index) => parseInt(hexColor.slice(index, index + 2), 16));
}

/** Evaluates the radial fade that the screen fills `mare` with, at the point (`x`, `y`) of the unit disc. */
function computeMareOpacity(mare: Mare, x: number, y: number): number {
  const { scale, stops } = MARE_SOFT_EDGE;
  const offset = Math.hypot((x - mare.x) / mare.radiusX, (y - mare.y) / mare.radiusY) / scale;
  if (offset >= 1) return 0;
  const outerIndex = stops.findIndex(([stopOffset]) => stopOffset > offset);
  const [outerOffset, outerOpacity] = stops[outerIndex];
  const [innerOffset, innerOpacity] = stops[outerIndex - 1] ?? [0, outerOpacity];
  return (
    innerOpacity + ((outerOpacity - innerOpacity) * (offset - innerOffset)) / (outerOffset - innerOffset)
  );
}

/** A PDF stores a bitmap once, but repeats vector shapes on every page: about 50 KB a page for the maria. */
export function createMoonSurfaceRule(): string {
  const [litColor, mareColor] = [colors.moonLit, colors.moonMaria].map(parseColor);
  const bitmap = encodeBitmap(SURFACE_SIZE_PX, (column, row) => {
    const [x, y] = [column, row].map((index) => ((index + 0.5) / SURFACE_SIZE_PX) * 2 - 1);
    const litShare = MARIA.reduce((share, mare) => share * (1 - computeMareOpacity(mare, x, y)), 1);
    return litColor.map((lit, channel) => Math.round(lit * litShare + mareColor[channel] * (1 - litShare)));
  });
  return `.moon{content:url(data:image/bmp;base64,${bitmap})}`;
}

/** The SVG parts of the dial that are the same on every page. */
export const MOON_DEFINITIONS = `
  <g id="dial" fill="none" stroke-width="${DIAL.lineWidth}">
    <path d="${DIAL.tickPath}" stroke="${colors.textSecondary}" stroke-opacity="0.55"/>
    <circle r="1" stroke="${colors.moonUnlit}"/>
  </g>
  <circle id="marker" cy="${-DIAL.markerDistance}" r="${DIAL.markerRadius}" fill="${colors.accent}"/>`;

export function renderMoon(phaseAngleDeg: number): string {
  return `
    <div class="moon"></div>
    <svg viewBox="${DIAL.viewBox}">
      <path d="${createMoonShadowPath(phaseAngleDeg)}"/>
      <use href="#dial"/>
      <use href="#marker" transform="rotate(${phaseAngleDeg.toFixed(1)})"/>
    </svg>`;
}
