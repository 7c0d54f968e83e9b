import { impactAsync, ImpactFeedbackStyle, selectionAsync } from "expo-haptics";
import type { HapticName, Haptics } from "../types";

const HAPTIC_EFFECTS: Record<HapticName, () => Promise<void>> = {
  tick: selectionAsync,
  press: () => impactAsync(ImpactFeedbackStyle.Light),
  tear: () => impactAsync(ImpactFeedbackStyle.Medium),
  limit: () => impactAsync(ImpactFeedbackStyle.Heavy),
};

export const deviceHaptics: Haptics = { play: (name) => void HAPTIC_EFFECTS[name]() };
