import { createRandom } from "../toolkit/random";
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
import { createCrackle, createNoise, createRandomCurve } from "./dsp/sources";

const SAMPLE_RATE = 44100;
const DURATION_SECONDS = 0.72;
const SEPARATION_SECONDS = 0.46;

/** Thin paper: a short catch, an accelerating rip, and the flutter of the loose sheet. */
export function synthesizeTear(): Signal {
  const random = createRandom(1);
  const output = createSignal(SAMPLE_RATE, DURATION_SECONDS);

  const getSpeed = createCurve([
    [0, 0.2],
    [0.025, 0.65],
    [0.075, 0.22],
    [0.16, 0.75],
    [0.38, 1],
    [SEPARATION_SECONDS - 0.015, 0.9],
    [SEPARATION_SECONDS + 0.01, 0],
  ]);
  // The tear sticks and slips, so fibres break in bursts instead of at a steady rate.
  const getSlip = createRandomCurve(random, DURATION_SECONDS, 130, 0.4);
  const crackle = createCrackle(
    random,
    SAMPLE_RATE,
    DURATION_SECONDS,
    (time) => 16000 * getSpeed(time) * getSlip(time) ** 2,
  );
  const fibres = applyGain(crackle, (time) => Math.sqrt(getSpeed(time)) * getSlip(time));

  // The attached strip shortens as the tear advances, which raises its resonances.
  const getPitchRatio = createCurve([
    [0, 0.8],
    [SEPARATION_SECONDS, 1.3],
  ]);
  for (const { frequencyHz, gain } of [
    { frequencyHz: 750, gain: 1.3 },
    { frequencyHz: 1700, gain: 1.5 },
    { frequencyHz: 3300, gain: 1 },
    { frequencyHz: 6200, gain: 0.45 },
  ]) {
    mixInto(
      output,
      applyFilter(fibres, "bandPass", (time) => frequencyHz * getPitchRatio(time), 1.8),
      0,
      gain,
    );
  }

  const friction = applyFilter(createNoise(random, SAMPLE_RATE, DURATION_SECONDS), "bandPass", 3800);
  mixInto(output, applyGain(friction, getSpeed), 0, 0.05);

  const flutter = applyFilter(createNoise(random, SAMPLE_RATE, 0.25), "bandPass", 900);
  const getFlutterGain = createCurve([
    [0, 0],
    [0.008, 1],
    [0.05, 0.15],
    [0.085, 0.45],
    [0.13, 0.08],
    [0.16, 0.15],
    [0.25, 0],
  ]);
  mixInto(output, applyGain(flutter, getFlutterGain), SEPARATION_SECONDS, 0.3);

  return normalizePeak(applyFades(applyFilter(output, "lowPass", 10000), 0.002, 0.02), 0.7);
}
