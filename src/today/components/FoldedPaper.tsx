import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
  type SharedValue,
} from "react-native-reanimated";
import { Gradient } from "@/ui/Gradient";
import { colors } from "@/ui/theme";
import { computeFold } from "../foldGeometry";

/** How far the clip extends past the sheet's top and sides, so that only its bottom edge cuts even the tallest sheet. */
const CLIP_OVERHANG = { top: 320, side: 1100 };
const SHADING_HEIGHT = 110;

const CAST_SHADOW_STOPS = [
  [0, colors.night, 0.36],
  [0.25, colors.night, 0.1],
  [0.6, colors.night, 0],
] as const;
const CURL_STOPS = [
  [0, "#B9B09A"],
  [0.09, colors.paperShade],
  [0.26, "#FFFFFF"],
  [1, colors.background],
] as const;

interface FoldedPaperProps {
  /** The height of the fold at the right edge, in points. */
  lift: SharedValue<number>;
  /** Whether the reverse side and the shadows are mounted. */
  isFoldable: boolean;
  children: ReactNode;
}

/**
 * Folds its children back from the bottom right corner, with transforms alone.
 *
 * The clip view is moved and rotated so that its bottom edge lies on the fold. Inside it, the front undoes that
 * transform and stays where it was, and the reverse side is the same rectangle mirrored in the fold.
 */
export function FoldedPaper({ lift, isFoldable, children }: FoldedPaperProps): ReactElement {
  const sheetWidth = useSharedValue(0);
  const fold = useDerivedValue(() => computeFold(sheetWidth.get() > 0 ? lift.get() : 0, sheetWidth.get()));

  const onFoldStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: fold.get().offsetY }, { rotate: `${fold.get().angleDeg}deg` }],
  }));
  const frontStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${-fold.get().angleDeg}deg` }, { translateY: -fold.get().offsetY }],
  }));
  const reverseStyle = useAnimatedStyle(() => ({
    transform: [
      { scaleY: -1 },
      { rotate: `${-fold.get().angleDeg}deg` },
      { translateY: -fold.get().offsetY },
    ],
  }));

  return (
    <View style={styles.sheet} onLayout={({ nativeEvent }) => sheetWidth.set(nativeEvent.layout.width)}>
      {isFoldable && (
        <View style={styles.shadowClip}>
          <Animated.View style={[styles.shading, onFoldStyle]}>
            <Gradient stops={CAST_SHADOW_STOPS} style={styles.shadingGradient} />
          </Animated.View>
        </View>
      )}
      <Animated.View style={[styles.clip, onFoldStyle]}>
        <View style={styles.sheet}>
          <Animated.View style={[styles.front, frontStyle]}>{children}</Animated.View>
          {isFoldable && (
            <Animated.View style={[styles.reverse, reverseStyle]}>
              <View style={styles.shadowClip}>
                <Animated.View style={[styles.shading, onFoldStyle]}>
                  <Gradient stops={CURL_STOPS} style={styles.shadingGradient} />
                </Animated.View>
              </View>
            </Animated.View>
          )}
        </View>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  sheet: { flexGrow: 1 },
  clip: {
    flexGrow: 1,
    marginTop: -CLIP_OVERHANG.top,
    marginHorizontal: -CLIP_OVERHANG.side,
    paddingTop: CLIP_OVERHANG.top,
    paddingHorizontal: CLIP_OVERHANG.side,
    overflow: "hidden",
    transformOrigin: "bottom",
    pointerEvents: "box-none",
  },
  front: { flexGrow: 1, transformOrigin: "bottom" },
  reverse: {
    position: "absolute",
    inset: 0,
    backgroundColor: colors.background,
    boxShadow: "0 2px 10px rgba(6, 16, 32, 0.38)",
    transformOrigin: "bottom",
    pointerEvents: "none",
  },
  shadowClip: { position: "absolute", inset: 0, overflow: "hidden", pointerEvents: "none" },
  // Centered on the sheet's bottom edge, so that it turns about the same point as the clip.
  shading: {
    position: "absolute",
    left: "-25%",
    right: "-25%",
    bottom: -SHADING_HEIGHT,
    height: SHADING_HEIGHT * 2,
  },
  shadingGradient: { height: SHADING_HEIGHT, marginTop: SHADING_HEIGHT },
});
