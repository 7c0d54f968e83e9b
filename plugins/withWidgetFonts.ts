import fs from "node:fs/promises";
import path from "node:path";

import { type ConfigPlugin, withDangerousMod } from "expo/config-plugins";

/**
 * Copies `fonts` into the iOS widget target, whose directory Xcode synchronizes. An extension is a
 * separate bundle with its own `UIAppFonts`.
 */
const withWidgetFonts: ConfigPlugin<{ fonts: string[] }> = (config, { fonts }) =>
  withDangerousMod(config, [
    "ios",
    async (iosConfig) => {
      const { projectRoot } = iosConfig.modRequest;
      const outputDirectory = path.join(projectRoot, "targets/widget/Fonts");
      await fs.rm(outputDirectory, { recursive: true, force: true });
      for (const font of fonts) {
        await fs.cp(path.join(projectRoot, font), path.join(outputDirectory, path.basename(font)));
      }
      return iosConfig;
    },
  ]);

export default withWidgetFonts;
