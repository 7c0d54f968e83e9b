import { Asset } from "expo-asset";
import { SOUND_ASSETS } from "@/content/sounds";
import type { AudioOutput } from "@/services/types";

function playSound(name: keyof typeof SOUND_ASSETS, loop: boolean): HTMLAudioElement {
  const audio = Object.assign(new Audio(Asset.fromModule(SOUND_ASSETS[name]).uri), { loop });
  // A browser refuses to play before the first interaction with the page.
  audio.play().catch(() => undefined);
  return audio;
}

export const browserAudio: AudioOutput = {
  playEffect: (name) => void playSound(name, false),
  startLoop() {
    const audio = playSound("waves", true);
    return () => audio.pause();
  },
};
