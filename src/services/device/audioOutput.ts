import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from "expo-audio";
import { SOUND_ASSETS } from "@/content/sounds";
import type { AudioOutput } from "../types";

type SoundName = keyof typeof SOUND_ASSETS;

const FADE = { intervalMs: 40, volumeStep: 0.05 };

/** Creates each player at its first use, so that launching the app touches no audio. */
export function createAudioOutput(): AudioOutput {
  const players = new Map<SoundName, AudioPlayer>();
  let audioMode: Promise<void> | undefined;
  let fadeTimer: ReturnType<typeof setInterval> | undefined;
  let loopUserCount = 0;

  async function getPlayer(name: SoundName): Promise<AudioPlayer> {
    audioMode ??= setAudioModeAsync({
      playsInSilentMode: false,
      interruptionMode: "mixWithOthers",
      shouldPlayInBackground: false,
    });
    await audioMode;
    // iOS would otherwise restart its audio session, on the JavaScript thread, between two ticks of the dial.
    const player =
      players.get(name) ?? createAudioPlayer(SOUND_ASSETS[name], { keepAudioSessionActive: true });
    players.set(name, player);
    return player;
  }

  /** Fades the loop in while anything uses it, and out when nothing does. */
  async function updateLoop(): Promise<void> {
    const player = await getPlayer("waves");
    const isAudible = loopUserCount > 0;
    if (isAudible && !player.playing) {
      player.loop = true;
      player.volume = 0;
      player.play();
    }
    let volume = player.volume;
    clearInterval(fadeTimer);
    fadeTimer = setInterval(() => {
      volume = Math.min(Math.max(volume + (isAudible ? FADE.volumeStep : -FADE.volumeStep), 0), 1);
      player.volume = volume;
      if (volume === 0) player.pause();
      if (volume === 0 || volume === 1) clearInterval(fadeTimer);
    }, FADE.intervalMs);
  }

  async function playEffect(name: SoundName): Promise<void> {
    const player = await getPlayer(name);
    // On Android, seeking a finished player that is not paused restarts it without the silent mode check.
    player.pause();
    await player.seekTo(0);
    player.play();
  }

  /** A sound that fails, as during a call, is skipped, and the next one sets the audio mode again. */
  function resetAudioMode(): void {
    audioMode = undefined;
  }

  function changeLoopUserCount(change: number): void {
    loopUserCount += change;
    updateLoop().catch(resetAudioMode);
  }

  return {
    playEffect: (name) => void playEffect(name).catch(resetAudioMode),
    startLoop() {
      changeLoopUserCount(1);
      return () => changeLoopUserCount(-1);
    },
  };
}
