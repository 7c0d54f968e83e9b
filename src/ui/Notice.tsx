import type { ReactElement, ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { Emblem } from "./Emblem";
import { useIsLargeText } from "./FontScaleContext";
import { Text } from "./Text";
import { colors, SCREEN_PADDING } from "./theme";
import { WavePattern } from "./WavePattern";

interface NoticeProps {
  title: string;
  message: string;
  /** The buttons that say what to do next. */
  children?: ReactNode;
}

/** An empty or error state that fills its parent. */
export function Notice({ title, message, children }: NoticeProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <ScrollView contentContainerStyle={styles.container} alwaysBounceVertical={false}>
      <WavePattern color={colors.link} opacity={0.3} />
      <Emblem />
      <Text variant="heading" role="heading" maxScale={1.25} isCentered style={styles.title}>
        {title}
      </Text>
      <Text color={colors.textSecondary} maxScale={1.6} isCentered>
        {/* The line breaks of a message are set for the default text size. */}
        {isLargeText ? message.replaceAll("\n", "") : message}
      </Text>
      <View style={styles.actions}>{children}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    padding: SCREEN_PADDING,
    paddingBottom: 96,
  },
  title: { marginTop: 22, marginBottom: 10 },
  actions: { gap: 12, marginTop: 26, minWidth: 200 },
});
