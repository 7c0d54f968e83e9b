import { BlurView } from "expo-blur";
import { StatusBar } from "expo-status-bar";
import type { ReactElement, ReactNode } from "react";
import { KeyboardAvoidingView, Pressable, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { closeScreen } from "./navigation";
import { colors, shadows } from "./theme";

interface PaperDialogProps {
  /** `top` keeps a dialog with a text field in the part of the screen that the keyboard leaves free. */
  position?: "center" | "top";
  children: ReactNode;
}

/** A paper card over the previous screen, for a `transparentModal` route. A tap outside closes it. */
export function PaperDialog({ position = "center", children }: PaperDialogProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View style={styles.fill} accessibilityViewIsModal onAccessibilityEscape={closeScreen}>
      <StatusBar style="light" />
      {/* Android cannot blur another screen and shows the scrim alone. */}
      <BlurView intensity={18} tint="dark" style={StyleSheet.absoluteFill} />
      <KeyboardAvoidingView behavior="padding" style={[styles.fill, styles.scrim]}>
        <ScrollView
          style={{ marginTop: insets.top }}
          contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + 12 }]}
          keyboardShouldPersistTaps="always"
          alwaysBounceVertical={false}
        >
          <Pressable
            testID="dialog-backdrop"
            accessible={false}
            focusable={false}
            onPress={closeScreen}
            style={StyleSheet.absoluteFill}
          />
          <View style={position === "top" ? styles.shortSpacer : styles.spacer} />
          <View role="dialog" style={styles.card}>
            {children}
          </View>
          <View style={styles.spacer} />
        </ScrollView>
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  scrim: { backgroundColor: colors.scrim },
  content: { flexGrow: 1, alignItems: "center", paddingHorizontal: 20, paddingTop: 12 },
  spacer: { flexGrow: 1, pointerEvents: "none" },
  shortSpacer: { flexGrow: 0.25, maxHeight: 96, pointerEvents: "none" },
  card: {
    width: "100%",
    maxWidth: 360,
    padding: 18,
    borderRadius: 3,
    backgroundColor: colors.paper,
    boxShadow: shadows.large,
  },
});
