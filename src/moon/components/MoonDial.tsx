import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedProps, useAnimatedStyle } from "react-native-reanimated";
import Svg, { Circle, Path } from "react-native-svg";
import { colors } from "@/ui/theme";
import { useMoonScrub, type MoonScrubOptions } from "../hooks/useMoonScrub";
import { createMoonShadowPath, DIAL } from "../moonGeometry";
import { MoonSurface } from "./Moon";

const AnimatedPath = Animated.createAnimatedComponent(Path);

const ACCESSIBILITY_ACTIONS = [
  { name: "increment", label: "次の日" },
  { name: "decrement", label: "前の日" },
];

interface MoonDialProps extends MoonScrubOptions {
  /** What a screen reader says after each step. */
  valueText: string;
}

/** The paper moon inside its ring of days. The surface turns with the finger while the shadow stays upright. */
export function MoonDial({ valueText, ...options }: MoonDialProps): ReactElement {
  const { gesture, phaseDeg, surfaceRotationDeg, stepByDays } = useMoonScrub(options);
  const surfaceStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${surfaceRotationDeg.get()}deg` }],
  }));
  const markerStyle = useAnimatedStyle(() => ({ transform: [{ rotate: `${phaseDeg.get()}deg` }] }));
  const shadowProps = useAnimatedProps(() => ({ d: createMoonShadowPath(phaseDeg.get()) }));
  const canvas = { width: options.size, height: options.size, viewBox: DIAL.viewBox };
  const isAdjustable = options.onDateChange !== undefined;

  return (
    <GestureDetector gesture={gesture} touchAction={isAdjustable ? "none" : "auto"}>
      <View
        accessible
        accessibilityRole={isAdjustable ? "adjustable" : "image"}
        aria-label="月"
        aria-valuetext={valueText}
        accessibilityActions={isAdjustable ? ACCESSIBILITY_ACTIONS : undefined}
        onAccessibilityAction={({ nativeEvent }) =>
          stepByDays(nativeEvent.actionName === "increment" ? 1 : -1)
        }
        style={{ width: options.size, height: options.size }}
      >
        <Animated.View style={[styles.layer, surfaceStyle]}>
          <Svg {...canvas}>
            <MoonSurface />
          </Svg>
        </Animated.View>
        <View style={styles.layer}>
          <Svg {...canvas}>
            <AnimatedPath animatedProps={shadowProps} fill={colors.moonUnlit} />
            <Circle r={1} fill="none" stroke={colors.moonUnlit} strokeWidth={DIAL.lineWidth} />
            <Path
              d={DIAL.tickPath}
              stroke={colors.textSecondary}
              strokeOpacity={0.55}
              strokeWidth={DIAL.lineWidth}
            />
          </Svg>
        </View>
        <Animated.View style={[styles.layer, markerStyle]}>
          <Svg {...canvas}>
            <Circle cy={-DIAL.markerDistance} r={DIAL.markerRadius} fill={colors.accent} />
          </Svg>
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  layer: { position: "absolute", pointerEvents: "none" },
});
