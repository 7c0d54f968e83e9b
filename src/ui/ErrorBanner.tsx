import type { ReactElement } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { Text } from "./Text";
import { colors } from "./theme";
import { Touchable } from "./Touchable";
import { useAnnouncement } from "./useAnnouncement";

const SAVE_ERROR_MESSAGE = "保存できませんでした。もう一度お試しください";

interface ErrorBannerProps {
  /** The save error by default. */
  message?: string;
  action?: { label: string; onPress: () => void };
  style?: StyleProp<ViewStyle>;
}

export function ErrorBanner({ message = SAVE_ERROR_MESSAGE, action, style }: ErrorBannerProps): ReactElement {
  useAnnouncement(message);
  return (
    <View style={[styles.banner, style]}>
      <Text
        role="alert"
        variant={action ? "caption" : "label"}
        color={colors.accent}
        maxScale={1.5}
        style={styles.message}
      >
        {message}
      </Text>
      {action && (
        <Touchable label={action.label} onPress={action.onPress}>
          <Text variant="strong" size={14} color={colors.link} maxScale={1.3}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    paddingHorizontal: 12,
    borderRadius: 4,
    borderWidth: 1,
    borderColor: colors.accent,
    backgroundColor: colors.errorBackground,
  },
  message: { flex: 1, paddingVertical: 10 },
});
