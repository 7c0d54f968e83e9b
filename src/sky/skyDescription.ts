import type { HorizontalPosition } from "@/astronomy";
import type { SkyState } from "./skyState";

const DIRECTION_NAMES = ["北", "北東", "東", "南東", "南", "南西", "西", "北西"];
const OVERHEAD_ALTITUDE_DEG = 80;
/** A thinner moon is lost in the sun's glare, and nobody should be sent to look for it there. */
const MIN_VISIBLE_ILLUMINATION = 0.02;

function getDirectionName(azimuthDeg: number): string {
  return DIRECTION_NAMES[Math.round(azimuthDeg / 45) % DIRECTION_NAMES.length];
}

function describePosition({ azimuthDeg, altitudeDeg }: HorizontalPosition): string {
  if (altitudeDeg >= OVERHEAD_ALTITUDE_DEG) return "ほぼ真上です。";
  const height = altitudeDeg < 1 ? "地平線すれすれ" : `高さ${Math.round(altitudeDeg)}度`;
  return `${getDirectionName(azimuthDeg)}の空、${height}です。`;
}

function describeMoon({ moon, moonPath }: SkyState): string {
  if (moon.illumination < MIN_VISIBLE_ILLUMINATION) return "月は太陽に近く、見えません。";
  if (moon.isUp) return `月は${describePosition(moon)}`;
  return `月は地平線の下。次は${getDirectionName(moonPath[0].azimuthDeg)}から出ます。`;
}

/** Says where to look, in one sentence for the moon and one for the sun. */
export function describeSky(sky: SkyState): string {
  const sunSentence = sky.sun.isUp ? `太陽は${describePosition(sky.sun)}` : "太陽は地平線の下です。";
  return `${describeMoon(sky)}\n${sunSentence}`;
}
