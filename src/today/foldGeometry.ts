/** The lifted corner of a sheet that is waiting to be torn, in points. */
export const RESTING_LIFT = 26;

const FOLD_ANGLE_DEG = { atCorner: -40, atFullLift: -13 };
/** The lift at which the fold has turned to its flattest angle. */
const FULL_LIFT = 300;

const TEAR_DISTANCE = 130;
const FLICK = { minDistance: 48, minSpeed: 900 };

/** The line along which the paper is folded back. */
export interface Fold {
  /** Where the line crosses the sheet's vertical axis, in points below the bottom edge. */
  offsetY: number;
  angleDeg: number;
}

/** Returns the fold that meets the sheet's right edge `lift` points above its bottom corner. */
export function computeFold(lift: number, sheetWidth: number): Fold {
  "worklet";
  if (lift <= 0) return { offsetY: 0, angleDeg: 0 };
  const progress = Math.min(lift / FULL_LIFT, 1);
  const angleDeg = FOLD_ANGLE_DEG.atCorner + (FOLD_ANGLE_DEG.atFullLift - FOLD_ANGLE_DEG.atCorner) * progress;
  return { offsetY: (sheetWidth / 2) * Math.tan((-angleDeg * Math.PI) / 180) - lift, angleDeg };
}

/** Decides whether a released swipe tears the sheet. `distance` and `speed` are positive upward. */
export function isTearSwipe(distance: number, speed: number): boolean {
  "worklet";
  return distance >= TEAR_DISTANCE || (distance >= FLICK.minDistance && speed >= FLICK.minSpeed);
}
