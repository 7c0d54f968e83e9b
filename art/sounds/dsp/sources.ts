import type { Random } from "../../toolkit/random";
import { createCurve, createSignal, type Curve, type Signal } from "./signal";

export function createNoise(random: Random, sampleRate: number, durationSeconds: number): Signal {
  return createSignal(sampleRate, durationSeconds, () => random(-1, 1));
}

/** Creates impulses at random times. Most are small and a few are large, as in breaking fibres or bursting foam. */
export function createCrackle(
  random: Random,
  sampleRate: number,
  durationSeconds: number,
  getImpulsesPerSecond: Curve,
): Signal {
  return createSignal(sampleRate, durationSeconds, (timeSeconds) =>
    random() < getImpulsesPerSecond(timeSeconds) / sampleRate ? random(-1, 1) ** 3 : 0,
  );
}

/** Creates one resonant mode of a struck object; `decaySeconds` is the time to fall to 1/e. */
export function createDampedSine(sampleRate: number, frequencyHz: number, decaySeconds: number): Signal {
  return createSignal(
    sampleRate,
    decaySeconds * 8,
    (timeSeconds) =>
      Math.sin(2 * Math.PI * frequencyHz * timeSeconds) * Math.exp(-timeSeconds / decaySeconds),
  );
}

/** Creates a curve that moves to a new value between `min` and 1, `rateHz` times a second. */
export function createRandomCurve(
  random: Random,
  durationSeconds: number,
  rateHz: number,
  min: number,
): Curve {
  const length = Math.ceil(durationSeconds * rateHz) + 1;
  return createCurve(Array.from({ length }, (_, index) => [index / rateHz, random(min, 1)]));
}
