import type { Curve, Signal } from "./signal";

/** Applies a 12 dB per octave state-variable filter. Its trapezoidal integrators stay stable while the cutoff moves. */
export function applyFilter(
  { sampleRate, samples }: Signal,
  response: "lowPass" | "bandPass" | "highPass",
  cutoffHz: number | Curve,
  qualityFactor = Math.SQRT1_2,
): Signal {
  const damping = 1 / qualityFactor;
  let bandState = 0;
  let lowState = 0;
  const filtered = samples.map((sample, index) => {
    const frequencyHz = typeof cutoffHz === "number" ? cutoffHz : cutoffHz(index / sampleRate);
    const gain = Math.tan((Math.PI * frequencyHz) / sampleRate);
    const highPass = (sample - (damping + gain) * bandState - lowState) / (1 + gain * (damping + gain));
    const band = gain * highPass + bandState;
    const lowPass = gain * band + lowState;
    bandState = band + gain * highPass;
    lowState = lowPass + gain * band;
    return { lowPass, bandPass: band * damping, highPass }[response];
  });
  return { sampleRate, samples: filtered };
}
