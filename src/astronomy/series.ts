/** `amplitude · cos(phase + frequency · centuries)`, with `phase` in radians and `frequency` per century. */
type PeriodicTerm = { amplitude: number; phase: number; frequency: number };

/** A Poisson series: the terms at index n are multiplied by `centuries` to the power n. */
export type Series = readonly (readonly PeriodicTerm[])[];

export function evaluateSeries(series: Series, centuries: number): number {
  let total = 0;
  let timeFactor = 1;
  for (const terms of series) {
    let sum = 0;
    for (const term of terms) {
      sum += term.amplitude * Math.cos(term.phase + term.frequency * centuries);
    }
    total += sum * timeFactor;
    timeFactor *= centuries;
  }
  return total;
}
