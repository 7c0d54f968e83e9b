import type { ReactElement } from "react";
import { ScrollView, StyleSheet, type ScrollViewProps } from "react-native";

/** Stretches a pad to the screen, and scrolls only when a short screen or large text makes it overflow. */
export function PadScrollView(props: ScrollViewProps): ReactElement {
  return <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content} {...props} />;
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, overflow: "hidden" },
});
