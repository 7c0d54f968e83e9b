import type { ReactElement, ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { DialogCloseButton } from "./DialogCloseButton";
import { useBottomPadding } from "./Screen";
import { Text } from "./Text";
import { colors, SCREEN_PADDING } from "./theme";

/** The content of a `formSheet` route. */
export function FormSheet({ title, children }: { title: string; children: ReactNode }): ReactElement {
  const bottomPadding = useBottomPadding();
  return (
    <ScrollView
      nestedScrollEnabled
      alwaysBounceVertical={false}
      style={styles.sheet}
      contentContainerStyle={[styles.content, bottomPadding]}
    >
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
