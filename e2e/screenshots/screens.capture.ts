import { test } from "../support/preview";
import { PDF_SCENES } from "./pdfScenes";
import { SCENES } from "./scenes";

const DEVICES = [
  { name: "320x568", width: 320, height: 568, insets: { top: 20, bottom: 0 }, fontScale: 1 },
  { name: "375x667", width: 375, height: 667, insets: { top: 20, bottom: 0 }, fontScale: 1 },
  { name: "390x844", width: 390, height: 844, insets: { top: 47, bottom: 34 }, fontScale: 1 },
  { name: "430x932", width: 430, height: 932, insets: { top: 59, bottom: 34 }, fontScale: 1 },
  { name: "large-text", width: 390, height: 844, insets: { top: 47, bottom: 34 }, fontScale: 2 },
];

for (const { name: deviceName, width, height, insets, fontScale } of DEVICES) {
  test.describe(deviceName, () => {
    test.use({ viewport: { width, height }, deviceScaleFactor: 2 });

    for (const [sceneName, { act, ...launchOptions }] of Object.entries({ ...SCENES, ...PDF_SCENES })) {
      test(sceneName, async ({ preview, page }) => {
        await preview.session.send("Emulation.setSafeAreaInsetsOverride", { insets });
        await preview.launch({ ...launchOptions, fontScale });
        await act?.(preview);
        await preview.waitForTransitions();
        await page.screenshot({ path: `output/screenshots/${deviceName}/${sceneName}.png` });
      });
    }
  });
}
