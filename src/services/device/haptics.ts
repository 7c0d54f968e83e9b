import {
  AndroidHaptics,
  impactAsync,
  ImpactFeedbackStyle,
  performAndroidHapticsAsync,
  selectionAsync,
} from "expo-haptics";
import { Platform } from "react-native";
import type { HapticName, Haptics } from "../types";

const IOS_EFFECTS: Record<HapticName, () => Promise<void>> = {
  tick: selectionAsync,
  press: () => impactAsync(ImpactFeedbackStyle.Light),
  tear: () => impactAsync(ImpactFeedbackStyle.Medium),
  limit: () => impactAsync(ImpactFeedbackStyle.Heavy),
};

/** On Android the calls above run the vibrator for 50 ms, which would turn a scrub into one long buzz. */
const ANDROID_EFFECTS: Record<HapticName, AndroidHaptics> = {
  tick: AndroidHaptics.Clock_Tick,
  press: AndroidHaptics.Virtual_Key,
  tear: AndroidHaptics.Context_Click,
  limit: AndroidHaptics.Long_Press,
};

export const deviceHaptics: Haptics = {
  play(name) {
    void (Platform.OS === "android"
      ? performAndroidHapticsAsync(ANDROID_EFFECTS[name])
      : IOS_EFFECTS[name]());
  },
};
