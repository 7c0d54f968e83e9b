import { createRandom, type Random } from "../toolkit/random";
import { applyFilter } from "./dsp/filter";
import { applyGain, createCurve, createSignal, mixInto, normalizePeak, type Signal } from "./dsp/signal";
import { createCrackle, createNoise, createRandomCurve } from "./dsp/sources";
import { synthesizeKotoNote } from "./koto";

const SAMPLE_RATE = 22050;
const LOOP_SECONDS = 30;
const WAVE_SECONDS = 11;
const DISTANT_SURF_SEGMENT_SECONDS = 10;

/** Unevenly spaced, so that the loop has no audible beat. */
const WAVES = [
  { startSeconds: 0, gain: 0.9, brightness: 1 },
  { startSeconds: 7.1, gain: 0.65, brightness: 0.8 },
  { startSeconds: 14.9, gain: 1, brightness: 1.15 },
  { startSeconds: 23.2, gain: 0.7, brightness: 0.9 },
];

/** Pitches of the hirajōshi tuning on D, placed in the lulls between waves. */
const NOTES = [
  { startSeconds: 5.6, frequencyHz: 440, gain: 0.8, bendSemitones: 0 },
  { startSeconds: 6.4, frequencyHz: 587.33, gain: 1, bendSemitones: 0 },
  { startSeconds: 12.7, frequencyHz: 466.16, gain: 0.7, bendSemitones: 0 },
  { startSeconds: 13.25, frequencyHz: 440, gain: 0.6, bendSemitones: 0 },
  { startSeconds: 14.4, frequencyHz: 392, gain: 0.85, bendSemitones: 0 },
  { startSeconds: 21.6, frequencyHz: 392, gain: 0.9, bendSemitones: 2 },
  { startSeconds: 28.4, frequencyHz: 293.66, gain: 0.9, bendSemitones: 0 },
];
const NOTE_GAIN = 0.4;

/** One wave on sand: it swells, breaks, runs up the beach and drains away as foam. */
function synthesizeWave(random: Random, brightness: number): Signal {
  const output = createSignal(SAMPLE_RATE, WAVE_SECONDS);
  const mixLayer = (layer: Signal, envelope: [number, number][], turbulenceHz: number): void => {
    const getEnvelope = createCurve(envelope);
    const getTurbulence = createRandomCurve(random, WAVE_SECONDS, turbulenceHz, 0.65);
    mixInto(
      output,
      applyGain(layer, (time) => getEnvelope(time) * getTurbulence(time)),
      0,
    );
  };

  const getSwellCutoffHz = createCurve([
    [0, 220],
    [1.9, 420],
    [2.7, 900 * brightness],
    [6, 350],
  ]);
  const swell = applyFilter(createNoise(random, SAMPLE_RATE, WAVE_SECONDS), "lowPass", getSwellCutoffHz);
  mixLayer(
    swell,
    [
      [0, 0],
      [2.6, 0.8],
      [4.6, 0.3],
      [8.5, 0],
    ],
    5,
  );

  const getWashCenterHz = createCurve([
    [1.8, 800],
    [3.4, 1500 * brightness],
    [8, 2600 * brightness],
  ]);
  const wash = applyFilter(createNoise(random, SAMPLE_RATE, WAVE_SECONDS), "bandPass", getWashCenterHz, 0.5);
  mixLayer(
    applyFilter(wash, "lowPass", 4500),
    [
      [1.6, 0],
      [3.2, 0.3],
      [5.6, 0.1],
      [10, 0],
    ],
    9,
  );

  const foam = createCrackle(
    random,
    SAMPLE_RATE,
    WAVE_SECONDS,
    createCurve([
      [3, 3000],
      [10, 250],
    ]),
  );
  mixLayer(
    applyFilter(foam, "bandPass", 4200),
    [
      [2.6, 0],
      [4.8, 0.16],
      [WAVE_SECONDS, 0],
    ],
    3,
  );
  return output;
}

/** Sine-windowed, so that segments overlapping by half add up to constant power. */
function synthesizeDistantSurf(random: Random): Signal {
  const noise = applyFilter(
    createNoise(random, SAMPLE_RATE, DISTANT_SURF_SEGMENT_SECONDS),
    "bandPass",
    320,
    0.4,
  );
  return applyGain(noise, (time) => Math.sin((Math.PI * time) / DISTANT_SURF_SEGMENT_SECONDS));
}

/** Every part starts and ends in silence and wraps around the end, so the loop has no seam. */
export function synthesizeWaves(): Signal {
  const random = createRandom(3);
  const loop = createSignal(SAMPLE_RATE, LOOP_SECONDS);
  for (let startSeconds = 0; startSeconds < LOOP_SECONDS; startSeconds += DISTANT_SURF_SEGMENT_SECONDS / 2) {
    mixInto(loop, synthesizeDistantSurf(random), startSeconds, 0.11);
  }
  for (const { startSeconds, gain, brightness } of WAVES) {
    // Phone speakers cannot reproduce the lowest frequencies, which would only use up headroom.
    mixInto(loop, applyFilter(synthesizeWave(random, brightness), "highPass", 70), startSeconds, gain);
  }
  for (const { startSeconds, frequencyHz, gain, bendSemitones } of NOTES) {
    mixInto(
      loop,
      synthesizeKotoNote(random, SAMPLE_RATE, frequencyHz, bendSemitones),
      startSeconds,
      gain * NOTE_GAIN,
    );
  }
  return normalizePeak(loop, 0.3);
}
