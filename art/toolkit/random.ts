/** Returns a uniform number in [`min`, `max`), by default [0, 1). */
export type Random = (min?: number, max?: number) => number;

/** Creates a seeded linear congruential generator, so that every render is identical. */
export function createRandom(seed: number): Random {
  let state = Math.imul(seed, 2654435761) >>> 0;
  return (min = 0, max = 1) => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return min + ((max - min) * state) / 2 ** 32;
  };
}
