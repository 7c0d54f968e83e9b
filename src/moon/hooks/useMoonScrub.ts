import { useEffect } from "react";
import { Gesture, type ComposedGesture } from "react-native-gesture-handler";
import { useAnimatedReaction, useSharedValue, withTiming, type SharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { addDays, countDaysBetween, MIN_DATE } from "@/calendar";
import { useServices } from "@/services/ServicesContext";
import { useSoundEffects } from "@/settings/hooks/useSound";
import { getShortestRotationDeg, LAST_DAY_INDEX, moveScrub, startScrub, type Scrub } from "../scrubMath";

const HOLD_DURATION_MS = 60;
const SETTLE_ANIMATION = { duration: 420 };

export interface MoonScrubOptions {
  date: string;
  phaseAngle: number;
  /** The dial's diameter in points. */
  size: number;
  /** Without it the dial does not turn. */
  onDateChange?: (date: string) => void;
}

interface MoonScrub {
  gesture: ComposedGesture;
  /** The phase angle to draw. It is not reduced to 0–360, so that it animates across the new moon. */
  phaseDeg: SharedValue<number>;
  surfaceRotationDeg: SharedValue<number>;
  stepByDays: (dayCount: number) => void;
}

function settleAngle(angleDeg: SharedValue<number>, targetDeg: number): void {
  "worklet";
  const rotationDeg = getShortestRotationDeg(angleDeg.get(), targetDeg);
  angleDeg.set(withTiming(angleDeg.get() + rotationDeg, SETTLE_ANIMATION));
}

/** Runs the dial on the UI thread, and calls into React only when the date changes. */
export function useMoonScrub({ date, phaseAngle, size, onDateChange }: MoonScrubOptions): MoonScrub {
  const { haptics } = useServices();
  const playSound = useSoundEffects();
  const dayIndex = countDaysBetween(MIN_DATE, date);

  const shownDay = useSharedValue({ dayIndex, phaseAngle });
  const scrub = useSharedValue<Scrub | null>(null);
  const phaseDeg = useSharedValue(phaseAngle);
  const surfaceRotationDeg = useSharedValue(0);

  useEffect(() => shownDay.set({ dayIndex, phaseAngle }), [shownDay, dayIndex, phaseAngle]);

  useAnimatedReaction(
    () => (scrub.get() ? null : shownDay.get().phaseAngle),
    (truePhaseDeg) => {
      if (truePhaseDeg === null) return;
      settleAngle(phaseDeg, truePhaseDeg);
      settleAngle(surfaceRotationDeg, 0);
    },
  );

  const signalLimit = (): void => haptics.play("limit");

  const showDay = (nextDayIndex: number): void => {
    if (nextDayIndex < 0 || nextDayIndex > LAST_DAY_INDEX) return signalLimit();
    haptics.play("tick");
    playSound("tick");
    onDateChange?.(addDays(MIN_DATE, nextDayIndex));
  };

  const radius = size / 2;
  const isEnabled = onDateChange !== undefined;
  const panGesture = Gesture.Pan()
    .withTestId("moon-scrub")
    .enabled(isEnabled)
    .minDistance(1)
    .maxPointers(1)
    .onBegin(({ x, y }) => {
      scrub.set(moveScrub(startScrub(shownDay.get().dayIndex), x / radius - 1, y / radius - 1));
    })
    .onUpdate(({ x, y }) => {
      const previous = scrub.get();
      if (!previous) return;
      const next = moveScrub(previous, x / radius - 1, y / radius - 1);
      const stepDeg = next.rotationDeg - previous.rotationDeg;
      scrub.set(next);
      phaseDeg.set(phaseDeg.get() + stepDeg);
      surfaceRotationDeg.set(surfaceRotationDeg.get() + stepDeg);
      if (next.dayIndex !== previous.dayIndex) scheduleOnRN(showDay, next.dayIndex);
      if (next.isAtLimit && !previous.isAtLimit) scheduleOnRN(signalLimit);
    })
    .onFinalize(() => scrub.set(null));

  // One of the two claims the touch at once, moving or still, before the tear, the sky or the scroll view can.
  const longPressGesture = Gesture.LongPress().enabled(isEnabled).minDuration(HOLD_DURATION_MS);
  const gesture = Gesture.Simultaneous(panGesture, longPressGesture);

  return { gesture, phaseDeg, surfaceRotationDeg, stepByDays: (dayCount) => showDay(dayIndex + dayCount) };
}
