import type { HapticName, Services } from "@/services/types";
import { browserAudio } from "./browserAudio";
import { browserPdfOutput } from "./browserPdfOutput";
import { browserStorage } from "./browserStorage";
import { getPreviewOptions } from "./previewOptions";

/** Every haptic that the app has played since the page loaded. */
export const hapticLog: HapticName[] = [];

let widgetSnapshot: string | null = null;

function getPreviewTime(): number {
  const { clockOffsetMs, failRender } = getPreviewOptions();
  if (failRender) throw new Error("failRender is true");
  return Date.now() + clockOffsetMs;
}

export const browserServices: Services = {
  clock: { now: getPreviewTime },
  storage: browserStorage,
  random: Math.random,
  haptics: { play: (name) => hapticLog.push(name) },
  audio: browserAudio,
  pdf: browserPdfOutput,
  formModifiers: { group: [], linkRow: [], createSwitchModifiers: () => [] },
  widgets: {
    async readSnapshot() {
      performance.mark("widget-snapshot-read");
      return widgetSnapshot;
    },
    async writeSnapshot(snapshot) {
      performance.measure("widget-snapshot", "widget-snapshot-read");
      widgetSnapshot = snapshot;
    },
  },
};
