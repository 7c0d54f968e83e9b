/** The bundler's references to the audio files. */
export const SOUND_ASSETS: Record<"tear" | "flip" | "tick" | "waves", number> = {
  tear: require("@/assets/audio/tear.wav"),
  flip: require("@/assets/audio/flip.wav"),
  tick: require("@/assets/audio/tick.wav"),
  waves: require("@/assets/audio/waves.wav"),
};
