import { Resvg } from "@resvg/resvg-js";
import sharp, { type Sharp } from "sharp";
import { joinLayers, type Layer } from "../toolkit";
import { ICON_SIZE } from "./motifs";

/** Adds the wood grain of the prints to the inked parts of `layer`, and keeps the rest transparent. */
export function applyWoodGrain(layer: Layer): Layer {
  const filter = `<filter id="grain" filterUnits="userSpaceOnUse" x="0" y="0" width="${ICON_SIZE}" height="${ICON_SIZE}" color-interpolation-filters="sRGB">
    <feTurbulence type="fractalNoise" baseFrequency=".003 .13" numOctaves="2" seed="1"/>
    <feColorMatrix values="0 0 0 0 .95  0 0 0 0 .92  0 0 0 0 .84  .18 0 0 0 -.08"/>
    <feComposite in2="SourceGraphic" operator="atop"/>
  </filter>`;
  return `${filter}<g filter="url(#grain)">${joinLayers(layer)}</g>`;
}

export function rasterizeIcon(layer: Layer): Sharp {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${ICON_SIZE}" height="${ICON_SIZE}">${joinLayers(layer)}</svg>`;
  return sharp(new Resvg(svg, { font: { loadSystemFonts: false } }).render().asPng());
}
