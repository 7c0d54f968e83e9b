import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Icon } from "./Icon";
import { closeScreen } from "./navigation";
import { Text } from "./Text";
import { colors, SCREEN_PADDING } from "./theme";
import { Touchable } from "./Touchable";

const MAX_LABEL_SCALE = 1.4;

interface NavigationActionProps {
  label: string;
  /** What a screen reader adds to the label. */
  hint?: string;
  onPress: () => void;
  color?: string;
}

export function NavigationAction({
  label,
  hint,
  onPress,
  color = colors.link,
}: NavigationActionProps): ReactElement {
  return (
    <Touchable label={label} accessibilityHint={hint} onPress={onPress} style={styles.action}>
      <Text size={16} color={color} maxScale={MAX_LABEL_SCALE}>
        {label}
      </Text>
    </Touchable>
  );
}

interface NavigationBarProps {
  color?: string;
  /** `NavigationAction`s, at the trailing edge. */
  children?: ReactNode;
}

export function NavigationBar({ color = colors.link, children }: NavigationBarProps): ReactElement {
  return (
    <View style={styles.bar}>
      <Touchable label="戻る" onPress={closeScreen} style={styles.back}>
        <Icon name="back" color={color} />
        <Text size={16} color={color} maxScale={MAX_LABEL_SCALE}>
          戻る
        </Text>
      </Touchable>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    gap: 20,
    minHeight: 48,
    paddingHorizontal: SCREEN_PADDING,
  },
  back: { flexDirection: "row", alignItems: "center", marginLeft: -6, marginRight: "auto" },
  action: { alignItems: "flex-end" },
});
