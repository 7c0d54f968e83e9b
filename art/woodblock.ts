import { Resvg } from "@resvg/resvg-js";
import sharp from "sharp";
import { INK, joinLayers, type Layer } from "./toolkit";

export interface CanvasSize {
  width: number;
  height: number;
}

const PIXELS_PER_UNIT = 1.5;
/** Fraction cropped from each side, which hides the edge that the displacement filter distorts. */
const CROP_RATIO = 0.005;

/** Rasterizes `scene` with the edge displacement, wood grain and ink mottling that all pictures share. */
export function renderWoodblock(scene: Layer, { width, height }: CanvasSize, seed: number): Promise<Buffer> {
  const region = `filterUnits="userSpaceOnUse" x="0" y="0" width="${width}" height="${height}" color-interpolation-filters="sRGB"`;
  const paperTint = "0 0 0 0 .95  0 0 0 0 .92  0 0 0 0 .84";
  const viewBox = [
    CROP_RATIO * width,
    CROP_RATIO * height,
    (1 - 2 * CROP_RATIO) * width,
    (1 - 2 * CROP_RATIO) * height,
  ];
  const canvas = `width="${width}" height="${height}"`;
  // The scene is rasterized at twice the output size because the displacement filter does not antialias.
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox.join(" ")}">
    <filter id="edge" ${region}>
      <feTurbulence type="fractalNoise" baseFrequency=".08" numOctaves="1" seed="${seed}"/>
      <feDisplacementMap in="SourceGraphic" scale="0.6" xChannelSelector="R" yChannelSelector="G"/>
    </filter>
    <filter id="grain" ${region}>
      <feTurbulence type="fractalNoise" baseFrequency=".004 .24" numOctaves="2" seed="${seed}"/>
      <feColorMatrix values="${paperTint}  .24 0 0 0 -.1"/>
    </filter>
    <filter id="mottle" ${region}>
      <feTurbulence type="fractalNoise" baseFrequency=".7" numOctaves="1" seed="${seed}"/>
      <feColorMatrix values="${paperTint}  .45 0 0 0 -.21"/>
    </filter>
    <rect ${canvas} fill="${INK.paper}"/>
    <g filter="url(#edge)">${joinLayers(scene)}</g>
    <rect ${canvas} filter="url(#grain)"/>
    <rect ${canvas} filter="url(#mottle)"/>
  </svg>`;
  const image = new Resvg(svg, {
    fitTo: { mode: "width", value: width * PIXELS_PER_UNIT * 2 },
    font: { loadSystemFonts: false },
  }).render();
  // Baseline JPEG, which PDF engines embed without re-encoding.
  return sharp(image.pixels, { raw: { width: image.width, height: image.height, channels: 4 } })
    .resize(width * PIXELS_PER_UNIT, height * PIXELS_PER_UNIT)
    .jpeg({ quality: 84, trellisQuantisation: true, quantisationTable: 3 })
    .toBuffer();
}
