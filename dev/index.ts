import "@expo/metro-runtime";
import { registerRootComponent } from "expo";
import { useFonts } from "expo-font";
import { createElement, type ReactElement } from "react";
import { App } from "@/shell/App";
import { fonts } from "@/ui/theme";
import { browserServices } from "./browserServices";
import { cancelClickAfterGesture } from "./cancelClickAfterGesture";
import { previewApi } from "./previewApi";

/** A phone build embeds these files natively; the browser has to load them. */
const FONT_ASSETS = {
  [fonts.regular]: require("@/assets/fonts/ShipporiMincho-Medium.ttf"),
  [fonts.bold]: require("@/assets/fonts/ShipporiMincho-Bold.ttf"),
  [fonts.handwriting]: require("@/assets/fonts/KleeOne-Regular.ttf"),
};

function PreviewApp(): ReactElement | null {
  const [areFontsLoaded] = useFonts(FONT_ASSETS);
  const { fontScale } = previewApi.getOptions();
  return areFontsLoaded ? createElement(App, { services: browserServices, fontScale }) : null;
}

window.preview = previewApi;
cancelClickAfterGesture();
registerRootComponent(PreviewApp);
