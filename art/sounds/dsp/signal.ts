/** Mono samples in [-1, 1]. */
export interface Signal {
  sampleRate: number;
  samples: Float64Array;
}

/** A value that varies with time, such as a gain or a cutoff frequency. */
export type Curve = (timeSeconds: number) => number;

export function createSignal(
  sampleRate: number,
  durationSeconds: number,
  getSample: Curve = () => 0,
): Signal {
  const length = Math.round(sampleRate * durationSeconds);
  return { sampleRate, samples: Float64Array.from({ length }, (_, index) => getSample(index / sampleRate)) };
}

/** Interpolates smoothly through `points`, and holds the first and last values outside them. */
export function createCurve(points: readonly (readonly [timeSeconds: number, value: number])[]): Curve {
  return (timeSeconds) => {
    const endIndex = points.findIndex(([pointTime]) => pointTime > timeSeconds);
    if (endIndex === 0) return points[0][1];
    if (endIndex === -1) return points[points.length - 1][1];
    const [startTime, startValue] = points[endIndex - 1];
    const [endTime, endValue] = points[endIndex];
    const progress = (timeSeconds - startTime) / (endTime - startTime);
    return startValue + ((endValue - startValue) * (1 - Math.cos(Math.PI * progress))) / 2;
  };
}

export function applyGain({ sampleRate, samples }: Signal, getGain: Curve): Signal {
  return { sampleRate, samples: samples.map((sample, index) => sample * getGain(index / sampleRate)) };
}

/** Ramps both ends to zero, so that starting and stopping do not click. */
export function applyFades(signal: Signal, fadeInSeconds: number, fadeOutSeconds: number): Signal {
  const endSeconds = (signal.samples.length - 1) / signal.sampleRate;
  return applyGain(
    signal,
    createCurve([
      [0, 0],
      [fadeInSeconds, 1],
      [endSeconds - fadeOutSeconds, 1],
      [endSeconds, 0],
    ]),
  );
}

/** Scales `signal` so that its largest sample has the magnitude `peak`. */
export function normalizePeak(signal: Signal, peak: number): Signal {
  const currentPeak = signal.samples.reduce((max, sample) => Math.max(max, Math.abs(sample)), 0);
  return applyGain(signal, () => peak / currentPeak);
}

/** Adds `source` to `target` in place. Samples past the end wrap to the start, which keeps a loop seamless. */
export function mixInto(target: Signal, source: Signal, startSeconds: number, gain = 1): void {
  const startIndex = Math.round(startSeconds * target.sampleRate);
  source.samples.forEach((sample, index) => {
    target.samples[(startIndex + index) % target.samples.length] += sample * gain;
  });
}
