import { sinDeg } from "@/astronomy/angles";
import type { SkyState } from "./skyState";

/** The sea's SVG coordinates. */
export const SEA_SIZE = { width: 390, height: 130 };

const GLITTER_ROW_COUNT = 26;
const RIPPLE_COUNT = 46;

export interface Glitter {
  source: "sun" | "moon";
  /** The center of the streak. The view faces south, so east is on the left, as on the dome. */
  x: number;
  /** 0 to 1. */
  intensity: number;
}

/** Returns the light that lies on the sea: the sun's while it is up, the moon's at night, or none. */
export function getGlitter({ period, sun, moon }: SkyState): Glitter | null {
  const getX = (azimuthDeg: number): number => SEA_SIZE.width * (0.5 - 0.4 * sinDeg(azimuthDeg));
  if (sun.isUp) return { source: "sun", x: getX(sun.azimuthDeg), intensity: 0.9 };
  if (period !== "night" || !moon.isUp) return null;
  return { source: "moon", x: getX(moon.azimuthDeg), intensity: Math.sqrt(moon.illumination) };
}

/** A fixed scatter in [0, 1), so that the waves do not jump when the sky updates. */
function getNoise(index: number): number {
  const value = Math.abs(Math.sin(index * 12.9898) * 43758.5453);
  return value % 1;
}

function createLensPath(x: number, y: number, halfLength: number, thickness: number): string {
  const [length, control] = [(halfLength * 2).toFixed(1), halfLength.toFixed(1)];
  const bulge = thickness.toFixed(1);
  return `M${(x - halfLength).toFixed(1)} ${y.toFixed(1)}q${control} -${bulge} ${length} 0q-${control} ${bulge} -${length} 0`;
}

export function createGlitterPath({ x, intensity }: Glitter): string {
  return Array.from({ length: GLITTER_ROW_COUNT }, (_, row) => {
    const proximity = row / GLITTER_ROW_COUNT;
    const spread = (10 + proximity * 34) * (0.45 + 0.55 * intensity);
    const centerX = x + (getNoise(row + 1) - 0.5) * spread * 1.3;
    const y = 3 + proximity ** 1.25 * (SEA_SIZE.height - 6);
    return createLensPath(centerX, y, spread * (0.45 + getNoise(row + 50) * 0.75), 1.5 + proximity);
  }).join("");
}

export function createRipplesPath(): string {
  return Array.from({ length: RIPPLE_COUNT }, (_, index) => {
    const proximity = (index + 1) / RIPPLE_COUNT;
    const y = 3 + proximity ** 1.4 * (SEA_SIZE.height - 8);
    return createLensPath(
      getNoise(index + 100) * SEA_SIZE.width,
      y,
      7 + proximity * 20,
      0.7 + proximity * 0.6,
    );
  }).join("");
}
