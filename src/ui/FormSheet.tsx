import { StatusBar } from "expo-status-bar";
import type { ReactElement, ReactNode } from "react";
import { Platform, ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { DialogCloseButton } from "./DialogCloseButton";
import { Text } from "./Text";
import { colors, SCREEN_PADDING } from "./theme";

/** iOS adds the bottom inset to a fitted sheet itself. */
export function useFormSheetBottomPadding(): number {
  const { bottom } = useSafeAreaInsets();
  return (Platform.OS === "ios" ? 0 : bottom) + 24;
}

/** The content of a `formSheet` route, which is as tall as its content and scrolls beyond the screen's height. */
export function FormSheet({ title, children }: { title: string; children: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const paddingBottom = useFormSheetBottomPadding();
  return (
    <ScrollView
      testID="form-sheet"
      nestedScrollEnabled
      alwaysBounceVertical={false}
      style={[styles.sheet, { maxHeight: height - insets.top }]}
      contentContainerStyle={[styles.content, { paddingBottom }]}
    >
      <StatusBar style="light" />
      <View style={styles.header}>
        <Text variant="heading" role="heading" style={styles.title}>
          {title}
        </Text>
        <DialogCloseButton />
      </View>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  sheet: { backgroundColor: colors.background },
  content: { gap: 16, padding: SCREEN_PADDING },
  header: { flexDirection: "row", alignItems: "center", gap: 12 },
  title: { flexShrink: 1 },
});
