import { createAudioOutput } from "@/services/device/audioOutput";
import type { HapticName, Services } from "@/services/types";
import { browserPdfOutput } from "./browserPdfOutput";
import { browserStorage } from "./browserStorage";
import { getPreviewOptions } from "./previewOptions";

/** Every haptic that the app has played since the page loaded. */
export const hapticLog: HapticName[] = [];

let widgetSnapshot: string | null = null;

export const browserServices: Services = {
  clock: { now: () => Date.now() + getPreviewOptions().clockOffsetMs },
  storage: browserStorage,
  random: Math.random,
  haptics: { play: (name) => hapticLog.push(name) },
  audio: createAudioOutput(),
  pdf: browserPdfOutput,
  widgets: {
    readSnapshot: async () => widgetSnapshot,
    writeSnapshot: async (json) => {
      widgetSnapshot = json;
    },
  },
};
