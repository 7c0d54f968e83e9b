import AsyncStorage from "@react-native-async-storage/async-storage";
import type { Services } from "../types";
import { createAudioOutput } from "./audioOutput";
import { deviceFormModifiers } from "./formModifiers";
import { deviceHaptics } from "./haptics";
import { devicePdfOutput } from "./pdfOutput";
import { deviceWidgetHost } from "./widgetHost";

export const deviceServices: Services = {
  clock: { now: Date.now },
  storage: AsyncStorage,
  random: Math.random,
  haptics: deviceHaptics,
  audio: createAudioOutput(),
  pdf: devicePdfOutput,
  widgets: deviceWidgetHost,
  formModifiers: deviceFormModifiers,
};
