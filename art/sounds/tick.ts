import { applyFades, createSignal, mixInto, normalizePeak, type Signal } from "./dsp/signal";
import { createDampedSine } from "./dsp/sources";

const SAMPLE_RATE = 44100;

/** Inharmonic and quickly damped, like a small piece of wood, so that rapid repeats do not ring. */
const MODES = [
  { frequencyHz: 520, decaySeconds: 0.006, gain: 0.35 },
  { frequencyHz: 1180, decaySeconds: 0.0045, gain: 1 },
  { frequencyHz: 2030, decaySeconds: 0.0028, gain: 0.5 },
  { frequencyHz: 3470, decaySeconds: 0.0014, gain: 0.28 },
];

/** One detent of the moon dial. */
export function synthesizeTick(): Signal {
  const output = createSignal(SAMPLE_RATE, 0.06);
  for (const { frequencyHz, decaySeconds, gain } of MODES) {
    mixInto(output, createDampedSine(SAMPLE_RATE, frequencyHz, decaySeconds), 0, gain);
  }
  return normalizePeak(applyFades(output, 0.0006, 0.01), 0.25);
}
