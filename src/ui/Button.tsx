import type { ReactElement } from "react";
import { StyleSheet, type StyleProp, type ViewStyle } from "react-native";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { colors } from "./theme";
import { Touchable } from "./Touchable";

const APPEARANCES = {
  filled: { backgroundColor: colors.binding, borderColor: colors.binding, color: colors.paper },
  outlined: { backgroundColor: colors.paper, borderColor: colors.separator, color: colors.link },
  destructive: { backgroundColor: colors.paper, borderColor: colors.accent, color: colors.accent },
  disabled: {
    backgroundColor: colors.paperShade,
    borderColor: colors.paperShade,
    color: colors.textSecondary,
  },
} as const;

interface ButtonProps {
  label: string;
  onPress: () => void;
  appearance?: "filled" | "outlined" | "destructive";
  icon?: IconName;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  appearance = "filled",
  icon,
  disabled,
  style,
}: ButtonProps): ReactElement {
  const { color, ...surface } = APPEARANCES[disabled ? "disabled" : appearance];
  return (
    <Touchable label={label} onPress={onPress} disabled={disabled} style={[styles.button, surface, style]}>
      {icon && <Icon name={icon} color={color} />}
      <Text variant="strong" color={color} maxScale={1.6} isCentered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    minHeight: 48,
    paddingHorizontal: 18,
    paddingVertical: 8,
    borderWidth: 1,
    borderRadius: 4,
  },
  label: { flexShrink: 1, letterSpacing: 0.5 },
});
