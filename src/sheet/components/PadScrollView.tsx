import type { ReactElement, ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { Gradient } from "@/ui/Gradient";
import { colors } from "@/ui/theme";
import { useScrollEnd } from "../hooks/useScrollEnd";

const EDGE_SHADOW_STOPS = [
  [0, colors.night, 0],
  [1, colors.night, 0.3],
] as const;

interface PadScrollViewProps {
  /** Called when the end of the content comes into view or leaves it. */
  onEndVisibilityChange?: (isEndVisible: boolean) => void;
  children: ReactNode;
}

/** Stretches a pad to the screen. When a short screen or large text makes it scroll, a shadow marks the cut. */
export function PadScrollView({ onEndVisibilityChange, children }: PadScrollViewProps): ReactElement {
  const { isAtEnd, scrollProps } = useScrollEnd(onEndVisibilityChange);
  return (
    <View style={styles.viewport}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content} {...scrollProps}>
        {children}
      </ScrollView>
      {!isAtEnd && <Gradient stops={EDGE_SHADOW_STOPS} style={styles.edgeShadow} />}
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1 },
  content: { flexGrow: 1, overflow: "hidden" },
  edgeShadow: { position: "absolute", left: 0, right: 0, bottom: 0, height: 16 },
});
