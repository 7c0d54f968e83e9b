import { useEffect, useSyncExternalStore } from "react";
import { AppState } from "react-native";
import { useServices } from "@/services/ServicesContext";
import type { SoundEffectName } from "@/services/types";
import { useSettings } from "./useSettings";

/** Returns a function that plays a sound effect when the sound setting is on. */
export function useSoundEffects(): (name: SoundEffectName) => void {
  const { audio } = useServices();
  const { sound } = useSettings();
  return (name) => {
    if (sound) audio.playEffect(name);
  };
}

function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener("change", listener);
  return () => subscription.remove();
}

/** Plays the ambient loop while the calling component is mounted, visible and allowed to make sound. */
export function useAmbientLoop(isVisible: boolean = true): void {
  const { audio } = useServices();
  const { sound } = useSettings();
  const isInBackground = useSyncExternalStore(
    subscribeToAppState,
    () => AppState.currentState === "background",
  );
  const shouldPlay = sound && isVisible && !isInBackground;
  useEffect(() => (shouldPlay ? audio.startLoop() : undefined), [audio, shouldPlay]);
}
