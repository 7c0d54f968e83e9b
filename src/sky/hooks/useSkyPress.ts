import { useState } from "react";
import { Gesture, type PanGesture } from "react-native-gesture-handler";
import { ReduceMotion, useSharedValue, withTiming, type SharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { useServices } from "@/services/ServicesContext";

const LONG_PRESS_MS = 420;
/** A fade is also the Reduce Motion form of this transition. */
const FADE_TIMING = { duration: 280, reduceMotion: ReduceMotion.Never };

interface SkyPress {
  gesture: PanGesture;
  /** True from the long press until the sky has faded out. */
  isOpen: boolean;
  /** 0 while closed and 1 while open. */
  progress: SharedValue<number>;
}

export function useSkyPress(): SkyPress {
  const { haptics } = useServices();
  const [isOpen, setIsOpen] = useState(false);
  const progress = useSharedValue(0);

  const open = (): void => {
    haptics.play("press");
    setIsOpen(true);
  };

  // Unlike a long-press gesture, a pan stays active when the finger moves aside to uncover the sky.
  const gesture = Gesture.Pan()
    .withTestId("sky-press")
    .activateAfterLongPress(LONG_PRESS_MS)
    // Beyond the distance at which the long press fails, so that only its timer activates the pan.
    .minDistance(100)
    .onStart(() => {
      scheduleOnRN(open);
      progress.set(withTiming(1, FADE_TIMING));
    })
    .onEnd(() => {
      progress.set(
        withTiming(0, FADE_TIMING, (isFinished) => {
          if (isFinished) scheduleOnRN(setIsOpen, false);
        }),
      );
    });

  return { gesture, isOpen, progress };
}
