import { useEffect, useEffectEvent } from "react";
import { useWindowDimensions, type ViewStyle } from "react-native";
import { Gesture, type PanGesture } from "react-native-gesture-handler";
import {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSpring,
  withTiming,
  type AnimatedStyle,
  type SharedValue,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { isTearSwipe, RESTING_LIFT } from "../foldGeometry";

/** Below the scroll views' own thresholds (8 on Android, 10 on iOS), so that an enabled tear wins. */
const ACTIVATION_DISTANCE = 6;
const LIFT_PER_POINT = 0.72;
const MAX_LIFT = 340;
const DETACHED_LIFT = 270;
const SETTLE_SPRING = { duration: 520, dampingRatio: 0.9, overshootClamping: true };
const DETACH_DURATION_MS = 720;
const CROSS_FADE_DURATION_MS = 300;

export interface TearOptions {
  /** `flat` cannot be torn, `waiting` can, and `detaching` is leaving after its tear has been stored. */
  phase: "flat" | "waiting" | "detaching";
  isSwipeEnabled: boolean;
  /** Stores the tear and resolves to whether that succeeded. */
  onTear: () => Promise<boolean>;
  onDetached: () => void;
}

interface TearAnimation {
  gesture: PanGesture;
  lift: SharedValue<number>;
  detachStyle: AnimatedStyle<ViewStyle>;
}

export function useTearAnimation({ phase, isSwipeEnabled, onTear, onDetached }: TearOptions): TearAnimation {
  const isReducedMotion = useReducedMotion();
  const { width: screenWidth } = useWindowDimensions();
  const lift = useSharedValue(0);
  const detachProgress = useSharedValue(0);

  const startDetaching = useEffectEvent(() => {
    if (!isReducedMotion) {
      lift.set(
        withTiming(DETACHED_LIFT, { duration: DETACH_DURATION_MS * 0.6, easing: Easing.out(Easing.quad) }),
      );
    }
    const duration = isReducedMotion ? CROSS_FADE_DURATION_MS : DETACH_DURATION_MS;
    const timing = { duration, easing: Easing.linear, reduceMotion: ReduceMotion.Never };
    detachProgress.set(withTiming(1, timing, () => scheduleOnRN(onDetached)));
  });

  useEffect(() => {
    if (phase === "detaching") return startDetaching();
    // A page that was leaving stays when the clock goes back to its date.
    detachProgress.set(0);
    lift.set(phase === "waiting" ? withSpring(RESTING_LIFT, SETTLE_SPRING) : 0);
  }, [phase, lift, detachProgress]);

  const requestTear = async (): Promise<void> => {
    if (!(await onTear())) lift.set(withSpring(RESTING_LIFT, SETTLE_SPRING));
  };

  const gesture = Gesture.Pan()
    .withTestId(`tear-${phase}`)
    .enabled(isSwipeEnabled && phase === "waiting")
    .activeOffsetY(-ACTIVATION_DISTANCE)
    .failOffsetY(ACTIVATION_DISTANCE)
    .onUpdate(({ translationY }) => {
      if (isReducedMotion) return;
      lift.set(Math.min(RESTING_LIFT + Math.max(-translationY, 0) * LIFT_PER_POINT, MAX_LIFT));
    })
    .onEnd(({ translationY, velocityY }, isReleased) => {
      if (isReleased && isTearSwipe(-translationY, -velocityY)) scheduleOnRN(requestTear);
      else lift.set(withSpring(RESTING_LIFT, SETTLE_SPRING));
    });

  // The sheet rotates about its top left corner as the tear runs across it, then leaves the screen and fades.
  const detachStyle = useAnimatedStyle(() => {
    const progress = detachProgress.get();
    const motion = isReducedMotion ? 0 : progress;
    return {
      opacity: isReducedMotion ? 1 - progress : Math.min((1 - progress) * 5, 1),
      transform: [
        { translateX: -screenWidth * 1.1 * motion ** 3.5 },
        { translateY: -90 * motion ** 4 },
        { rotate: `${15 * motion}deg` },
      ],
    };
  });

  return { gesture, lift, detachStyle };
}
