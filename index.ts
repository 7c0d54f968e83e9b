import "@expo/metro-runtime";
import { registerRootComponent } from "expo";
import * as SplashScreen from "expo-splash-screen";
import { createElement, type ReactElement } from "react";
import { useWindowDimensions } from "react-native";
import { deviceServices } from "@/services/device/deviceServices";
import { deleteStalePdfFiles } from "@/services/device/pdfOutput";
import { App } from "@/shell/App";

/** Keeps file operations out of the launch. */
const CLEANUP_DELAY_MS = 5000;

function DeviceApp(): ReactElement {
  const { fontScale } = useWindowDimensions();
  return createElement(App, { services: deviceServices, fontScale });
}

void SplashScreen.preventAutoHideAsync();
SplashScreen.setOptions({ fade: true });
registerRootComponent(DeviceApp);
setTimeout(deleteStalePdfFiles, CLEANUP_DELAY_MS);
