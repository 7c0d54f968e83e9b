import { semantics } from "@expo/ui/jetpack-compose/modifiers";
import { buttonStyle, scrollContentBackground } from "@expo/ui/swift-ui/modifiers";
import { Platform } from "react-native";
import type { FormModifiers } from "../types";

/** SwiftUI paints its own gray over a form's background, and a plain button is tappable only on its text. */
const IOS_MODIFIERS: FormModifiers = {
  group: [scrollContentBackground("hidden")],
  linkRow: [buttonStyle("automatic")],
  createSwitchModifiers: () => [],
};

/** Compose does not associate a switch with the label beside it. */
const ANDROID_MODIFIERS: FormModifiers = {
  group: [],
  linkRow: [],
  createSwitchModifiers: (label) => [semantics({ contentDescription: label })],
};

export const deviceFormModifiers = Platform.OS === "ios" ? IOS_MODIFIERS : ANDROID_MODIFIERS;
