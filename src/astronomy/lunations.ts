// Instants of the four principal phases, after Meeus, Astronomical Algorithms, chapter 49.
// A lunation is numbered from the new moon of 2000-01-06, which starts lunation 0.
import { cosDeg, sinDeg } from "./angles";
import { convertToInstantMs, DAYS_PER_CENTURY, J2000_MS, MS_PER_DAY } from "./timeScales";

export type PrincipalPhase = "new" | "firstQuarter" | "full" | "lastQuarter";

const SYNODIC_MONTH_DAYS = 29.530588861;
const LUNATIONS_PER_CENTURY = 1236.85;
/** The mean new moon of lunation 0, in days since J2000. */
const EPOCH_DAYS = 5.09766;

/** The position of each phase in its lunation, and the column of PERIODIC_TERMS with its amplitudes. */
const PHASES: Record<PrincipalPhase, { fraction: number; amplitudeColumn: number }> = {
  new: { fraction: 0, amplitudeColumn: 3 },
  firstQuarter: { fraction: 0.25, amplitudeColumn: 5 },
  full: { fraction: 0.5, amplitudeColumn: 4 },
  lastQuarter: { fraction: 0.75, amplitudeColumn: 5 },
};

/** Columns: the multiples of M, M′ and F, then the amplitude in days at new moon, full moon and a quarter. */
const PERIODIC_TERMS = [
  [0, 1, 0, -0.4072, -0.40614, -0.62801],
  [1, 0, 0, 0.17241, 0.17302, 0.17172],
  [0, 2, 0, 0.01608, 0.01614, 0.00862],
  [0, 0, 2, 0.01039, 0.01043, 0.00804],
  [-1, 1, 0, 0.00739, 0.00734, 0.00454],
  [1, 1, 0, -0.00514, -0.00515, -0.01183],
  [2, 0, 0, 0.00208, 0.00209, 0.00204],
  [0, 1, -2, -0.00111, -0.00111, -0.0018],
  [0, 1, 2, -0.00057, -0.00057, -0.0007],
  [1, 2, 0, 0.00056, 0.00056, 0.00027],
  [0, 3, 0, -0.00042, -0.00042, -0.0004],
  [1, 0, 2, 0.00042, 0.00042, 0.00032],
  [1, 0, -2, 0.00038, 0.00038, 0.00032],
  [-1, 2, 0, -0.00024, -0.00024, -0.00034],
  [2, 1, 0, -0.00007, -0.00007, -0.00028],
  [0, 2, -2, 0.00004, 0.00004, 0.00002],
  [3, 0, 0, 0.00004, 0.00004, 0.00003],
  [1, 1, -2, 0.00003, 0.00003, 0.00003],
  [0, 2, 2, 0.00003, 0.00003, 0.00004],
  [1, 1, 2, -0.00003, -0.00003, -0.00004],
  [-1, 1, 2, 0.00003, 0.00003, 0.00002],
  [-1, 1, -2, -0.00002, -0.00002, -0.00005],
  [1, 3, 0, -0.00002, -0.00002, -0.00002],
  [0, 4, 0, 0.00002, 0.00002, 0],
  [-2, 1, 0, 0, 0, 0.00004],
];

/** The terms that all phases share: the lunar node Ω, then the planetary arguments A1 to A14. */
const COMMON_TERMS = [
  { amplitudeDays: -0.00017, phaseDeg: 124.7746, degPerLunation: -1.56375588 },
  { amplitudeDays: 0.000325, phaseDeg: 299.77, degPerLunation: 0.107408 },
  { amplitudeDays: 0.000165, phaseDeg: 251.88, degPerLunation: 0.016321 },
  { amplitudeDays: 0.000164, phaseDeg: 251.83, degPerLunation: 26.651886 },
  { amplitudeDays: 0.000126, phaseDeg: 349.42, degPerLunation: 36.412478 },
  { amplitudeDays: 0.00011, phaseDeg: 84.66, degPerLunation: 18.206239 },
  { amplitudeDays: 0.000062, phaseDeg: 141.74, degPerLunation: 53.303771 },
  { amplitudeDays: 0.00006, phaseDeg: 207.14, degPerLunation: 2.453732 },
  { amplitudeDays: 0.000056, phaseDeg: 154.84, degPerLunation: 7.30686 },
  { amplitudeDays: 0.000047, phaseDeg: 34.52, degPerLunation: 27.261239 },
  { amplitudeDays: 0.000042, phaseDeg: 207.19, degPerLunation: 0.121824 },
  { amplitudeDays: 0.00004, phaseDeg: 291.34, degPerLunation: 1.844379 },
  { amplitudeDays: 0.000037, phaseDeg: 161.72, degPerLunation: 24.198154 },
  { amplitudeDays: 0.000035, phaseDeg: 239.56, degPerLunation: 25.513099 },
  { amplitudeDays: 0.000023, phaseDeg: 331.55, degPerLunation: 3.592518 },
];

/** The lunation whose mean new moon is nearest to `instantMs`. The true new moon is within 15 hours of it. */
export function findNearestLunation(instantMs: number): number {
  return Math.round(((instantMs - J2000_MS) / MS_PER_DAY - EPOCH_DAYS) / SYNODIC_MONTH_DAYS);
}

/** Omits the terms in the third and fourth power of time, which stay under 0.1 s in 1900–2100. */
export function computePhaseInstantMs(lunation: number, phase: PrincipalPhase): number {
  const { fraction, amplitudeColumn } = PHASES[phase];
  const lunations = lunation + fraction;
  const centuries = lunations / LUNATIONS_PER_CENTURY;
  const centuriesSquared = centuries * centuries;
  const sunAnomalyDeg = 2.5534 + 29.1053567 * lunations;
  const moonAnomalyDeg = 201.5643 + 385.81693528 * lunations + 0.0107582 * centuriesSquared;
  const latitudeArgumentDeg = 160.7108 + 390.67050284 * lunations - 0.0016118 * centuriesSquared;

  let days = EPOCH_DAYS + SYNODIC_MONTH_DAYS * lunations + 0.00015437 * centuriesSquared;
  for (const term of PERIODIC_TERMS) {
    const argumentDeg = term[0] * sunAnomalyDeg + term[1] * moonAnomalyDeg + term[2] * latitudeArgumentDeg;
    // Terms in M shrink with the eccentricity of the Earth's orbit (Meeus 47.6).
    const eccentricityFactor = 1 - 0.002516 * centuries * Math.abs(term[0]);
    days += term[amplitudeColumn] * eccentricityFactor * sinDeg(argumentDeg);
  }
  for (const term of COMMON_TERMS) {
    days += term.amplitudeDays * sinDeg(term.phaseDeg + term.degPerLunation * lunations);
  }
  if (phase === "firstQuarter" || phase === "lastQuarter") {
    const offsetDays = computeQuarterOffsetDays(sunAnomalyDeg, moonAnomalyDeg, latitudeArgumentDeg);
    days += phase === "firstQuarter" ? offsetDays : -offsetDays;
  }
  return convertToInstantMs(days / DAYS_PER_CENTURY);
}

/** The correction that Meeus calls W. */
function computeQuarterOffsetDays(
  sunAnomalyDeg: number,
  moonAnomalyDeg: number,
  latitudeArgumentDeg: number,
): number {
  return (
    0.00306 -
    0.00038 * cosDeg(sunAnomalyDeg) +
    0.00026 * cosDeg(moonAnomalyDeg) -
    0.00002 * cosDeg(moonAnomalyDeg - sunAnomalyDeg) +
    0.00002 * cosDeg(moonAnomalyDeg + sunAnomalyDeg) +
    0.00002 * cosDeg(2 * latitudeArgumentDeg)
  );
}
