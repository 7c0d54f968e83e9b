export type { Coordinates, HorizontalPosition } from "./coordinates";
export { computeMoonHorizontal, computeSunHorizontal } from "./horizontal";
export { computeMoonPhase, type MoonPhase } from "./moon";
export { createStarProjector } from "./stars";
