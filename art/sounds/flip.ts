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
import { createDampedSine, createNoise } from "./dsp/sources";

const SAMPLE_RATE = 44100;
const LANDING_SECONDS = 0.19;

/** A stiff card: its edge leaves the table, it sweeps through the air, and it lands flat. */
export function synthesizeFlip(): Signal {
  const random = createRandom(2);
  const output = createSignal(SAMPLE_RATE, 0.34);
  const createBurst = (frequencyHz: number, decaySeconds: number): Signal =>
    applyGain(
      applyFilter(createNoise(random, SAMPLE_RATE, decaySeconds * 8), "bandPass", frequencyHz),
      (time) => Math.exp(-time / decaySeconds),
    );

  mixInto(output, createBurst(3400, 0.005), 0.004, 0.5);

  const sweep = applyFilter(
    createNoise(random, SAMPLE_RATE, 0.2),
    "bandPass",
    createCurve([
      [0, 1100],
      [0.12, 3000],
      [0.2, 1700],
    ]),
    1.1,
  );
  mixInto(
    output,
    applyGain(
      sweep,
      createCurve([
        [0, 0],
        [0.11, 1],
        [0.2, 0],
      ]),
    ),
    0,
    0.26,
  );

  // One edge touches down just before the face.
  mixInto(output, createBurst(2600, 0.003), LANDING_SECONDS - 0.012, 0.55);
  mixInto(output, createBurst(1300, 0.011), LANDING_SECONDS, 1.5);
  mixInto(output, createDampedSine(SAMPLE_RATE, 210, 0.013), LANDING_SECONDS, 0.25);
  mixInto(output, createDampedSine(SAMPLE_RATE, 470, 0.008), LANDING_SECONDS, 0.18);

  return normalizePeak(applyFades(applyFilter(output, "lowPass", 8000), 0.002, 0.02), 0.5);
}
