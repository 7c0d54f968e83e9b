import { mkdir } from "node:fs/promises";
import {
  drawIconForeground,
  drawMonochromeMark,
  drawSplashMark,
  fitToAdaptiveLayer,
} from "./icons/compositions";
import { drawDevelopmentBand, drawSky } from "./icons/motifs";
import { applyWoodGrain, rasterizeIcon } from "./icons/rasterize";

const OUTPUT_DIRECTORY = "assets/icons";

export async function renderIcons(): Promise<void> {
  const foreground = drawIconForeground();
  const developmentForeground = [foreground, drawDevelopmentBand()];
  const images = {
    // The App Store rejects an icon that has an alpha channel.
    icon: rasterizeIcon(applyWoodGrain([drawSky(), foreground])).removeAlpha(),
    "icon-development": rasterizeIcon(applyWoodGrain([drawSky(), developmentForeground])).removeAlpha(),
    "adaptive-foreground": rasterizeIcon(applyWoodGrain(fitToAdaptiveLayer(foreground))),
    "adaptive-foreground-development": rasterizeIcon(
      applyWoodGrain(fitToAdaptiveLayer(developmentForeground)),
    ),
    "adaptive-background": rasterizeIcon(applyWoodGrain(fitToAdaptiveLayer(drawSky()))).removeAlpha(),
    "adaptive-monochrome": rasterizeIcon(fitToAdaptiveLayer(drawMonochromeMark())),
    splash: rasterizeIcon(applyWoodGrain(drawSplashMark())),
  };

  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  for (const [name, image] of Object.entries(images)) {
    const outputPath = `${OUTPUT_DIRECTORY}/${name}.png`;
    const { size } = await image.png({ compressionLevel: 9, adaptiveFiltering: true }).toFile(outputPath);
    console.log(outputPath, `${Math.round(size / 1024)} KB`);
  }
}
