import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated from "react-native-reanimated";
import { useTearAnimation, type TearOptions } from "../hooks/useTearAnimation";
import { FoldedPaper } from "./FoldedPaper";

interface TearablePageProps extends TearOptions {
  /** Whether another page lies on this one. */
  isCovered: boolean;
  /** Whether this page lies on the one before it. */
  isCovering: boolean;
  children: ReactNode;
}

/** One page of the pad. Pages are siblings in a row, so that the pad is as tall as the taller of them. */
export function TearablePage({
  isCovered,
  isCovering,
  children,
  ...tearOptions
}: TearablePageProps): ReactElement {
  const { gesture, lift, detachStyle } = useTearAnimation(tearOptions);
  const { phase, isSwipeEnabled } = tearOptions;
  return (
    <View
      aria-hidden={isCovered}
      style={[
        styles.page,
        isCovering && styles.covering,
        (isCovered || phase === "detaching") && styles.inert,
      ]}
    >
      <GestureDetector
        gesture={gesture}
        touchAction={isSwipeEnabled && phase === "waiting" ? "pan-up" : "pan-y"}
      >
        <Animated.View style={[styles.paper, detachStyle]}>
          <FoldedPaper lift={lift} isFoldable={phase !== "flat"}>
            {phase === "detaching" && <View testID="detaching-shadow" style={styles.shadow} />}
            {children}
          </FoldedPaper>
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { width: "100%" },
  covering: { marginLeft: "-100%" },
  // Starts below the torn edge, which is not rectangular.
  shadow: { position: "absolute", inset: 0, top: 8, boxShadow: "2px 1px 10px rgba(6, 16, 32, 0.4)" },
  inert: { pointerEvents: "none" },
  paper: { flexGrow: 1, transformOrigin: "top left" },
});
