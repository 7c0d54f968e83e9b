import type { Random } from "../toolkit/random";
import { applyFilter } from "./dsp/filter";
import {
  applyFades,
  applyGain,
  createCurve,
  createSignal,
  mixInto,
  normalizePeak,
  type Signal,
} from "./dsp/signal";
import { createDampedSine, createNoise } from "./dsp/sources";

const DURATION_SECONDS = 5;
const PARTIAL_COUNT = 12;
/** Fraction of the string length. Plucking near the end gives the koto its bright attack. */
const PLUCK_POSITION = 0.11;
const INHARMONICITY = 0.00012;

/** One plucked note. `bendSemitones` raises it after the attack, as when the player presses the string. */
export function synthesizeKotoNote(
  random: Random,
  sampleRate: number,
  frequencyHz: number,
  bendSemitones: number,
): Signal {
  // The pluck stretches the string, so the pitch starts slightly sharp.
  const getSemitones = createCurve([
    [0, 0.14],
    [0.12, 0],
    [0.4, 0],
    [0.62, bendSemitones],
  ]);
  let phase = 0;
  const string = createSignal(sampleRate, DURATION_SECONDS, (time) => {
    phase += (2 * Math.PI * frequencyHz * 2 ** (getSemitones(time) / 12)) / sampleRate;
    let sample = 0;
    for (let partial = 1; partial <= PARTIAL_COUNT; partial++) {
      const amplitude = Math.sin(Math.PI * partial * PLUCK_POSITION) / partial ** 1.25;
      const decayRate = 0.55 + 0.35 * partial;
      const envelope = 0.45 * Math.exp(-time * decayRate * 6) + 0.55 * Math.exp(-time * decayRate);
      sample +=
        amplitude * envelope * Math.sin(phase * partial * Math.sqrt(1 + INHARMONICITY * partial ** 2));
    }
    return sample;
  });

  const plectrumNoise = applyFilter(createNoise(random, sampleRate, 0.04), "bandPass", 2600);
  mixInto(
    string,
    applyGain(plectrumNoise, (time) => Math.exp(-time / 0.005)),
    0,
    0.35,
  );
  const bodyResonance = createDampedSine(sampleRate, 170, 0.03);
  mixInto(string, bodyResonance, 0, 0.12);
  return normalizePeak(applyFades(string, 0.0015, 1), 1);
}
