import { BlurTargetView, BlurView } from "expo-blur";
import { useRef, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { PanGesture } from "react-native-gesture-handler";
import Animated, { interpolate, useAnimatedStyle } from "react-native-reanimated";
import { SeaScreen } from "@/sheet/components/SeaScreen";
import { Gradient } from "@/ui/Gradient";
import { useSkyPeriod } from "../hooks/useSkyPeriod";
import { useSkyPress } from "../hooks/useSkyPress";
import { SKY_PALETTES } from "../skyPalette";
import { SkyView } from "./SkyView";

const FADED_SHEET_OPACITY = 0.3;

interface SkyPressScreenProps {
  /** Receives the long-press gesture, to attach to the paper. */
  children: (gesture: PanGesture) => ReactNode;
}

/**
 * A sea screen whose content turns translucent during a long press, with the sky showing through.
 * The sky is drawn in place, because presenting a native modal would cancel the touch.
 */
export function SkyPressScreen({ children }: SkyPressScreenProps): ReactElement {
  const { gesture, isOpen, progress } = useSkyPress();
  const period = useSkyPeriod();
  const blurTarget = useRef<View>(null);
  const skyStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const sheetStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 1], [1, FADED_SHEET_OPACITY]),
  }));

  const skyBackground = isOpen && (
    <Animated.View style={[styles.layer, skyStyle]}>
      <Gradient stops={SKY_PALETTES[period].sky} />
    </Animated.View>
  );

  return (
    <View style={styles.fill}>
      <BlurTargetView ref={blurTarget} style={styles.fill}>
        <SeaScreen underlay={skyBackground}>
          <Animated.View testID="sheet-layer" style={[styles.fill, sheetStyle]}>
            {children(gesture)}
          </Animated.View>
        </SeaScreen>
      </BlurTargetView>
      {isOpen && (
        <Animated.View style={[styles.layer, skyStyle]}>
          <BlurView
            blurTarget={blurTarget}
            blurMethod="dimezisBlurViewSdk31Plus"
            intensity={36}
            tint={period === "day" ? "light" : "dark"}
            style={StyleSheet.absoluteFill}
          />
          <SkyView />
        </Animated.View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  layer: { position: "absolute", inset: 0, pointerEvents: "none" },
});
