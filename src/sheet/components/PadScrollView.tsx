import { useState, type ReactElement, type ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { Gradient } from "@/ui/Gradient";
import { colors } from "@/ui/theme";
import { useScrollRemainder } from "../hooks/useScrollRemainder";
import { PAD_BOTTOM_MARGIN } from "../sheetLayout";

const EDGE_SHADOW_STOPS = [
  [0, colors.night, 0],
  [1, colors.night, 0.3],
] as const;

interface PadScrollViewProps {
  /** Called with the height of the content below the viewport. */
  onRemainderChange?: (remainder: number) => void;
  children: ReactNode;
}

/** Stretches a pad to the screen. When a short screen or large text makes it scroll, a shadow marks the cut. */
export function PadScrollView({ onRemainderChange, children }: PadScrollViewProps): ReactElement {
  const [isPadCut, setIsPadCut] = useState(false);
  const scrollProps = useScrollRemainder((remainder) => {
    setIsPadCut(remainder > PAD_BOTTOM_MARGIN);
    onRemainderChange?.(remainder);
  });
  return (
    <View style={styles.viewport}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content} {...scrollProps}>
        {children}
      </ScrollView>
      {isPadCut && <Gradient stops={EDGE_SHADOW_STOPS} style={styles.edgeShadow} />}
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1 },
  content: { flexGrow: 1, overflow: "hidden" },
  edgeShadow: { position: "absolute", left: 0, right: 0, bottom: 0, height: 16 },
});
