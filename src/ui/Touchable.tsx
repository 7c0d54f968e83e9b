import type { ReactElement } from "react";
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from "react-native";
import { MIN_TOUCH_SIZE } from "./theme";

interface TouchableProps extends Omit<PressableProps, "style"> {
  /** What a screen reader says, in Japanese. */
  label: string;
  style?: StyleProp<ViewStyle>;
  /** A large target dims less, so that the start of a swipe over it does not flash. */
  pressedOpacity?: number;
}

/** The base of every button: labelled, at least 44 pt square, and dimmed while pressed. */
export function Touchable({ label, style, pressedOpacity = 0.6, ...props }: TouchableProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      style={({ pressed }) => [styles.target, style, pressed && { opacity: pressedOpacity }]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE, justifyContent: "center" },
});
