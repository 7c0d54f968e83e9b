import { useIsFocused } from "expo-router";
import { StatusBar, type StatusBarStyle } from "expo-status-bar";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors, MAX_CONTENT_WIDTH } from "./theme";

interface ScreenProps {
  /** Drawn edge to edge behind the content. */
  backdrop?: ReactNode;
  statusBarStyle?: StatusBarStyle;
  children: ReactNode;
}

/** A full screen whose content starts below the status bar. Content pads itself with `useBottomPadding`. */
export function Screen({ backdrop, statusBarStyle = "dark", children }: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      {backdrop}
      {isFocused && <StatusBar style={statusBarStyle} />}
      <View style={styles.content}>{children}</View>
    </View>
  );
}

/** Returns the padding that keeps the end of scrolling content clear of the home bar. */
export function useBottomPadding(): { paddingBottom: number } {
  return { paddingBottom: useSafeAreaInsets().bottom + 24 };
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flex: 1, width: "100%", maxWidth: MAX_CONTENT_WIDTH, alignSelf: "center" },
});
